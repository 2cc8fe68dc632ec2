package roadcheck

import (
	"voral/server/internal/hazard"
	"voral/server/internal/roadgraph"
)

const (
	unpavedMergeGapM = 100.0
	// A run is a hazard when more than this length of it is unpaved.
	minUnpavedLengthM = 200.0
)

func findUnpavedStretches(route matchedRoute) []hazard.Hazard {
	var hazards []hazard.Hazard
	for _, run := range hazard.MergeStretches(route.listStretches(classifySurface), unpavedMergeGapM) {
		if run.CoveredLengthM() <= minUnpavedLengthM {
			continue
		}
		for _, part := range run.SplitIntoParts() {
			hazards = append(hazards, route.buildHazard(hazard.Unpaved, part))
		}
	}
	return hazards
}

func classifySurface(arc roadgraph.Arc) (hazard.Stretch, bool) {
	surface := arc.Edge.Road.Surface
	stretch := hazard.Stretch{Severity: rateSurface(surface), Cause: hazard.CauseSurface, Facts: hazard.Facts{Surface: string(surface)}}
	return stretch, surface.IsUnpaved()
}

func rateSurface(surface roadgraph.Surface) hazard.Severity {
	switch surface {
	case roadgraph.SurfaceCompacted:
		return hazard.SeverityLow
	case roadgraph.SurfaceGrass, roadgraph.SurfaceSand, roadgraph.SurfaceMud, roadgraph.SurfaceRock:
		return hazard.SeverityHigh
	default:
		return hazard.SeverityMedium
	}
}
