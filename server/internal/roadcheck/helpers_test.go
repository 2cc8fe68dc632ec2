package roadcheck

import (
	"math"
	"slices"

	"voral/server/internal/hazard"
	"voral/server/internal/roadgraph"
	"voral/server/internal/roadtest"
	"voral/server/internal/track"
)

const (
	street = "highway=residential"
	trunk  = "highway=trunk"
	tunnel = "highway=residential tunnel=yes"
	dirt   = "highway=track surface=dirt"
)

var (
	at     = roadtest.At
	newWay = roadtest.NewWay
)

// section is a part of a straight road that runs east.
type section struct {
	tags    string
	lengthM float64
}

// buildRoad returns one way per section, with IDs from 1, and the road's eastern end.
func buildRoad(sections ...section) (*roadgraph.Graph, track.Point) {
	var ways []roadgraph.Way
	var eastM float64
	for _, section := range sections {
		ways = append(ways, newWay(section.tags, at(eastM, 0), at(eastM+section.lengthM, 0)))
		eastM += section.lengthM
	}
	return roadtest.BuildGraph(ways...), at(eastM, 0)
}

// checkSections rides 500 m of street, then sections, then 500 m of street.
func checkSections(sections ...section) Result {
	approach := []section{{street, 500}}
	graph, end := buildRoad(slices.Concat(approach, sections, approach)...)
	return checkSegments(graph, drawLine(at(0, 0), end))
}

func checkSegments(graph *roadgraph.Graph, segments ...[]track.Point) Result {
	return CheckTrack(graph, track.New(segments...), true)
}

func drawLine(points ...track.Point) []track.Point {
	return roadtest.ResamplePoints(20, points...)
}

func recordLine(seed uint64, noiseM float64, points ...track.Point) []track.Point {
	return roadtest.Receiver{IntervalM: 7, NoiseM: noiseM, CorrelationM: 70}.RecordLine(roadtest.NewRandom(seed), points...)
}

// summary is a hazard with its start and length rounded to 10 m.
type summary struct {
	hazardType hazard.Type
	severity   hazard.Severity
	startM     float64
	lengthM    float64
}

func summariseHazards(result Result) []summary {
	var summaries []summary
	for _, found := range result.Hazards {
		summaries = append(summaries, summary{found.Type, found.Severity, roundTo10(found.StartDistanceM), roundTo10(found.LengthM)})
	}
	return summaries
}

func roundTo10(value float64) float64 {
	return math.Round(value/10) * 10
}

func listHazardTypes(result Result) []hazard.Type {
	var types []hazard.Type
	for _, found := range result.Hazards {
		types = append(types, found.Type)
	}
	return types
}

// listWayIDs returns the way of each segment, and 0 for an unmatched one.
func listWayIDs(result Result) []int64 {
	var wayIDs []int64
	for _, segment := range result.Segments {
		wayIDs = append(wayIDs, segment.OSMWayID)
	}
	return wayIDs
}
