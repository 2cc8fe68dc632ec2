package mapmatch

import (
	"slices"

	"voral/server/internal/roadgraph"
)

const (
	// Rounding to five decimals moves an interpolated point up to this far from the line between two others.
	maxLineOffsetM = 1.5
	// Shorter lines are common in any track.
	minLineLengthM = 100.0
)

// removeInterpolations removes, in place, the points that an app interpolated from one portal of a tunnel to the other.
// The chord of a curved tunnel may lie beyond besideTunnelRadiusM, whereas a single step spans any tunnel.
func (d *decoder) removeInterpolations(observations []observation) []observation {
	kept := observations[:1]
	for len(observations) > 1 {
		endIndex := findLineEnd(observations)
		if line := observations[:endIndex+1]; d.isTunnelChord(line) {
			end := line[endIndex]
			end.movement, end.followsLostFixes = roadgraph.MeasureDisplacement(line[0].point, end.point), true
			kept = append(kept, end)
		} else {
			kept = append(kept, line[1:]...)
		}
		observations = observations[endIndex:]
	}
	return kept
}

// findLineEnd returns the index, at least 1, at which the straight line from observations[0] ends.
func findLineEnd(observations []observation) int {
	line := observations[1].movement
	for index := 2; index < len(observations); index++ {
		extended := line.Add(observations[index].movement)
		fraction := line.LengthM() / extended.LengthM()
		if fraction >= 1 || line.Subtract(extended.Scale(fraction)).LengthM() > maxLineOffsetM {
			return index - 1
		}
		line = extended
	}
	return len(observations) - 1
}

// isTunnelChord reports whether a tunnel joins the ends of line, and no road runs along it.
func (d *decoder) isTunnelChord(line []observation) bool {
	start, end := line[0], line[len(line)-1]
	lengthM := end.distanceM - start.distanceM
	if len(line) == 2 || lengthM < minLineLengthM {
		return false
	}
	entries := d.graph.AppendNearby(nil, start.point, maxPortalDistanceM, isTunnelRoad)
	if len(entries) == 0 || !slices.ContainsFunc(line, d.isFarFromRoads) {
		return false
	}
	// Every pair is tried, because the nearest tunnel may be another tube or a service tunnel.
	for _, exit := range d.graph.AppendNearby(nil, end.point, maxPortalDistanceM, isTunnelRoad) {
		for _, entry := range entries {
			if path, isFound := d.findTunnelPath(entry.Location, exit.Location, lengthM); isFound && measureTunnelLengthM(path) > lengthM*minTunnelShare {
				return true
			}
		}
	}
	return false
}

func (d *decoder) isFarFromRoads(observed observation) bool {
	_, isNear := d.graph.FindNearest(observed.point, baseRadiusM, nil)
	return !isNear
}
