package mapmatch

import (
	"slices"

	"voral/server/internal/roadgraph"
	"voral/server/internal/track"
)

const (
	// A receiver needs some seconds to find its position again, so a segment may start this far from a portal.
	maxPortalDistanceM = 150.0
	// A horseshoe tunnel is at most this many times as long as the line between its portals.
	maxTunnelSinuosity = 8.0
)

// findGapTunnel returns the road through the gap between two segments, if the gap's ends lie at a tunnel's portals.
func (d *decoder) findGapTunnel(before, after Piece, gapM float64) (roadgraph.Path, bool) {
	if !before.IsMatched() || !after.IsMatched() {
		return nil, false
	}
	return d.findTunnelPath(before.InterpolateLocation(1), after.InterpolateLocation(0), gapM)
}

// findTunnelPath returns the road between two locations that are gapM apart, if they lie at a tunnel's portals.
func (d *decoder) findTunnelPath(from, to roadgraph.Location, gapM float64) (roadgraph.Path, bool) {
	if !d.canSearch(gapM) || !d.isNearTunnel(from.ToPoint()) || !d.isNearTunnel(to.ToPoint()) {
		return nil, false
	}
	// The open air is priced so that the search cannot stray far from the tunnels, however wide the gap is.
	maxTunnelM := gapM * maxTunnelSinuosity
	openAirCost := max(gapM/(2*maxPortalDistanceM), 1)
	getCost := func(arc roadgraph.Arc) float64 {
		if arc.Edge.Road.IsTunnel {
			return 1
		}
		return openAirCost
	}
	search := roadgraph.NewSearch(d.graph, getCost)
	search.Start(from, to.ToPoint(), 0)
	path, _ := search.AppendPath(nil, to, maxTunnelM+2*maxPortalDistanceM*openAirCost)
	d.search.SettledCount += search.SettledCount
	firstIndex := slices.IndexFunc(path, isTunnelSpan)
	if firstIndex < 0 {
		return nil, false
	}
	beforeEntryM := path[:firstIndex].LengthM()
	afterEntryM := path[firstIndex:].LengthM() - measureTunnelLengthM(path)
	return path, beforeEntryM <= maxPortalDistanceM && afterEntryM <= maxPortalDistanceM
}

func (d *decoder) isNearTunnel(point track.Point) bool {
	_, isNear := d.graph.FindNearest(point, maxPortalDistanceM, isTunnelRoad)
	return isNear
}

func isTunnelRoad(road *roadgraph.Road) bool {
	return road.IsTunnel
}

func isTunnelSpan(span roadgraph.Span) bool {
	return span.Edge.Road.IsTunnel
}

func measureTunnelLengthM(path roadgraph.Path) float64 {
	var lengthM float64
	for _, span := range path {
		if isTunnelSpan(span) {
			lengthM += span.LengthM()
		}
	}
	return lengthM
}
