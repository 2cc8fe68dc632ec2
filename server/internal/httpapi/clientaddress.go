package httpapi

import (
	"net/http"
	"net/netip"
	"slices"
	"strings"
)

// findClientAddress returns the nearest hop that is not a trusted proxy. The client itself can write any earlier entry
// of X-Forwarded-For.
func findClientAddress(r *http.Request, trustedProxies []netip.Prefix) netip.Addr {
	hops := append(splitHeaderList(r.Header, "X-Forwarded-For"), r.RemoteAddr)
	var clientAddress netip.Addr
	for _, hop := range slices.Backward(hops) {
		address, err := parseHop(hop)
		if err != nil {
			break
		}
		clientAddress = address.Unmap()
		if !slices.ContainsFunc(trustedProxies, func(network netip.Prefix) bool { return network.Contains(clientAddress) }) {
			break
		}
	}
	return clientAddress
}

// parseHop reads an IP address with or without a port.
func parseHop(hop string) (netip.Addr, error) {
	if addressWithPort, err := netip.ParseAddrPort(hop); err == nil {
		return addressWithPort.Addr(), nil
	}
	return netip.ParseAddr(hop)
}

func splitHeaderList(header http.Header, name string) []string {
	return strings.Fields(strings.ReplaceAll(strings.Join(header.Values(name), " "), ",", " "))
}
