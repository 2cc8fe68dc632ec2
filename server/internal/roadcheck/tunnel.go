package roadcheck

import (
	"voral/server/internal/hazard"
	"voral/server/internal/roadgraph"
)

const (
	tunnelMergeGapM = 300.0
	// A tunnel longer than these has SeverityMedium when unlit, SeverityMedium, and SeverityHigh.
	unlitTunnelLengthM  = 100.0
	mediumTunnelLengthM = 500.0
	highTunnelLengthM   = 1_000.0
)

func findTunnels(route matchedRoute) []hazard.Hazard {
	var hazards []hazard.Hazard
	for _, run := range listTunnelPasses(route) {
		for index := range run {
			run[index].Severity = rateTunnel(run[index].Cause, run.EndM()-run.StartM())
		}
		for _, part := range run.SplitIntoParts() {
			hazards = append(hazards, route.buildHazard(hazard.Tunnel, part))
		}
	}
	return hazards
}

// listTunnelPasses merges neighbouring tunnels, but starts a new run where the rider turns back. A sparse track may
// have its last point before the turn inside the tunnel.
func listTunnelPasses(route matchedRoute) []hazard.Run {
	var passes []hazard.Run
	for _, run := range hazard.MergeStretches(route.listStretches(classifyTunnel), tunnelMergeGapM) {
		firstIndex, isRidden := 0, map[int64]bool{}
		for index, stretch := range run {
			wayID := route.findPiece(stretch.EndM).Edge.Road.WayID
			if isRidden[wayID] {
				passes, firstIndex = append(passes, run[firstIndex:index]), index
				clear(isRidden)
			}
			isRidden[wayID] = true
		}
		passes = append(passes, run[firstIndex:])
	}
	return passes
}

// classifyTunnel leaves the severity unset, because it depends on the length of the whole run.
func classifyTunnel(arc roadgraph.Arc) (hazard.Stretch, bool) {
	road := arc.Edge.Road
	cause := hazard.CauseTunnel
	switch {
	case road.Access == roadgraph.AccessNoBicycles:
		cause = hazard.CauseBicycleBan
	case road.IsUnlit:
		cause = hazard.CauseUnlitTunnel
	case road.IsGallery:
		cause = hazard.CauseGallery
	}
	return hazard.Stretch{Cause: cause}, road.IsTunnel
}

func rateTunnel(cause hazard.Cause, lengthM float64) hazard.Severity {
	switch {
	case lengthM > highTunnelLengthM || cause == hazard.CauseBicycleBan:
		return hazard.SeverityHigh
	case lengthM > mediumTunnelLengthM || cause == hazard.CauseUnlitTunnel && lengthM > unlitTunnelLengthM:
		return hazard.SeverityMedium
	default:
		return hazard.SeverityLow
	}
}
