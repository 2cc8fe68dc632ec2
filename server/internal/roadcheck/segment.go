package roadcheck

import (
	"voral/server/internal/hazard"
	"voral/server/internal/roadgraph"
)

// unknownValue is the road type and the surface of an unmatched stretch.
const unknownValue = "unknown"

// roadTypeByClass maps to the API's RoadType enumeration.
var roadTypeByClass = map[roadgraph.Class]string{
	roadgraph.ClassMotorway:  "motorway",
	roadgraph.ClassTrunk:     "main",
	roadgraph.ClassPrimary:   "main",
	roadgraph.ClassSecondary: "secondary",
	roadgraph.ClassTertiary:  "secondary",
	roadgraph.ClassLocal:     "local",
	roadgraph.ClassService:   "local",
	roadgraph.ClassTrack:     "track",
	roadgraph.ClassCycleway:  "cycleway",
	roadgraph.ClassPath:      "path",
	roadgraph.ClassFootway:   "path",
	roadgraph.ClassSteps:     "path",
}

func (r matchedRoute) listSegments() []hazard.RoadSegment {
	segments := make([]hazard.RoadSegment, len(r.legs))
	for index, leg := range r.legs {
		first, last := leg[0], leg[len(leg)-1]
		segments[index] = describeRoad(first)
		segments[index].Extent = r.buildExtent(first, last, first.startM, last.endM)
	}
	return segments
}

func describeRoad(piece routePiece) hazard.RoadSegment {
	if !piece.IsMatched() {
		return hazard.RoadSegment{RoadType: unknownValue, Surface: unknownValue}
	}
	road := piece.Edge.Road
	return hazard.RoadSegment{
		OSMWayID:    road.WayID,
		RoadType:    roadTypeByClass[road.Class],
		Surface:     string(road.Surface),
		IsUnpaved:   road.Surface.IsUnpaved(),
		IsTunnel:    road.IsTunnel,
		IsBridge:    road.IsBridge,
		MaxSpeedKmh: int(piece.Arc().Lane().MaxSpeedKmh),
		RoadRef:     road.Ref,
		RoadName:    road.Name,
	}
}
