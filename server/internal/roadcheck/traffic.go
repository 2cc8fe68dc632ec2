package roadcheck

import (
	"voral/server/internal/hazard"
	"voral/server/internal/roadgraph"
	"voral/server/internal/track"
)

const (
	dangerousRoadMergeGapM = 1_000.0
	// Up to this length on a road is a crossing.
	maxCrossingLengthM = 50.0
	fastSpeedKmh       = 80
	veryFastSpeedKmh   = 100

	// A cycleway runs beside a road when it is within this distance at most of the samples.
	cyclewayDistanceM   = 25.0
	cyclewaySampleCount = 15
)

func findDangerousRoads(graph *roadgraph.Graph, route matchedRoute) []hazard.Hazard {
	var hazards []hazard.Hazard
	for _, run := range hazard.MergeStretches(route.listStretches(classifyTraffic), dangerousRoadMergeGapM) {
		if run.CoveredLengthM() <= maxCrossingLengthM {
			continue
		}
		for _, part := range run.SplitIntoParts() {
			part.Facts.HasCyclewayBeside = hasCyclewayBeside(graph, route, part)
			hazards = append(hazards, route.buildHazard(hazard.DangerousRoad, part))
		}
	}
	return hazards
}

// RateTraffic returns the severity of arc as a dangerous road, or 0 when it is none.
func RateTraffic(arc roadgraph.Arc) hazard.Severity {
	if stretch, applies := classifyTraffic(arc); applies {
		return stretch.Severity
	}
	return 0
}

func classifyTraffic(arc roadgraph.Arc) (hazard.Stretch, bool) {
	road, lane := arc.Edge.Road, arc.Lane()
	hasShoulder := lane.Shoulder == roadgraph.ShoulderPresent
	isMotorway := road.Class == roadgraph.ClassMotorway || road.IsMotorroad
	isMainRoad := road.Class == roadgraph.ClassTrunk || road.Class == roadgraph.ClassPrimary
	isFast := lane.MaxSpeedKmh >= fastSpeedKmh

	severity, cause := hazard.SeverityLow, hazard.CauseNoShoulder
	switch {
	case road.Access == roadgraph.AccessNoBicycles:
		severity, cause = hazard.SeverityHigh, hazard.CauseBicycleBan
	case isMotorway:
		severity, cause = hazard.SeverityHigh, hazard.CauseMotorway
	case lane.MaxSpeedKmh >= veryFastSpeedKmh:
		severity, cause = hazard.SeverityHigh, hazard.CauseSpeedLimit
	case isFast && !hasShoulder:
		severity, cause = hazard.SeverityMedium, hazard.CauseSpeedLimit
	case isFast:
		cause = hazard.CauseSpeedLimit
	}
	facts := hazard.Facts{
		MaxSpeedKmh:        int(lane.MaxSpeedKmh),
		HasShoulder:        hasShoulder,
		IsShoulderRecorded: lane.Shoulder != roadgraph.ShoulderUnrecorded,
	}
	return hazard.Stretch{Severity: severity, Cause: cause, Facts: facts}, isMotorway || isFast || isMainRoad && !hasShoulder
}

func hasCyclewayBeside(graph *roadgraph.Graph, route matchedRoute, part hazard.Stretch) bool {
	besideCount := 0
	for index := range cyclewaySampleCount {
		axisM := part.StartM + part.LengthM()*(float64(index)+0.5)/cyclewaySampleCount
		sample := route.locateExtent(axisM, axisM)
		if _, isBeside := graph.FindNearest(track.Point{Lat: sample.Lat, Lon: sample.Lon}, cyclewayDistanceM, isOpenCycleway); isBeside {
			besideCount++
		}
	}
	return besideCount > cyclewaySampleCount/2
}

func isOpenCycleway(road *roadgraph.Road) bool {
	return road.Class == roadgraph.ClassCycleway && road.Access == roadgraph.AccessAllowed
}
