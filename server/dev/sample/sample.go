// Package sample routes the sample rides along the roads of the bundled extract.
package sample

import (
	"fmt"
	"math"

	"voral/server/internal/analysis"
	"voral/server/internal/roadgraph"
	"voral/server/internal/track"
)

const (
	snapRadiusM      = 400
	sketchRoundCount = 3
	maxLegCost       = 500_000
	// avoidedCost is the cost per metre of a road that a ride takes only where its waypoints require it.
	avoidedCost = 6
	// localRoadCost keeps a ride from cutting through every side street.
	localRoadCost = 1.5
)

// Route is a sample ride. Along roads its track has no elevations, which the sample terrain supplies.
type Route struct {
	Name     string
	FileName string
	BikeType analysis.BikeType
	Track    track.Track
}

// Plan describes a ride by latitude and longitude pairs.
type Plan struct {
	// Waypoints are joined along roads.
	Waypoints [][2]float64
	// Sketch continues the ride where the extract has no roads, as a curve near these positions and altitudes.
	Sketch      [][3]float64
	UsesUnpaved bool
	UsesTunnels bool
	// IgnoresAccess admits roads that ban bicycles, as a planner for cars would.
	IgnoresAccess bool
}

// BuildRoutes returns every sample ride. graph must hold the bundled extract.
func BuildRoutes(graph *roadgraph.Graph) ([]Route, error) {
	routes := make([]Route, len(definitions))
	for index, definition := range definitions {
		routeTrack, err := definition.plan.BuildTrack(graph)
		if err != nil {
			return nil, fmt.Errorf("build sample %s: %w", definition.fileName, err)
		}
		routes[index] = Route{Name: definition.name, FileName: definition.fileName, BikeType: definition.bikeType, Track: routeTrack}
	}
	return routes, nil
}

// FindRoute returns the element of routes that has fileName.
func FindRoute(routes []Route, fileName string) (Route, bool) {
	for _, route := range routes {
		if route.FileName == fileName {
			return route, true
		}
	}
	return Route{}, false
}

// BuildTrack routes the plan on graph.
func (p Plan) BuildTrack(graph *roadgraph.Graph) (track.Track, error) {
	var path roadgraph.Path
	var previous roadgraph.Location
	for index, waypoint := range p.Waypoints {
		nearest, isFound := graph.FindNearest(toPoint(waypoint), snapRadiusM, p.acceptRoad)
		if !isFound {
			return track.Track{}, fmt.Errorf("no road within %d m of waypoint %v", snapRadiusM, waypoint)
		}
		if index > 0 {
			leg, isFound := graph.FindPath(previous, nearest.Location, p.getCost, maxLegCost)
			if !isFound {
				return track.Track{}, fmt.Errorf("no path to waypoint %v", waypoint)
			}
			path = append(path, leg...)
		}
		previous = nearest.Location
	}
	points := append(path.ListPoints(), drawSketch(p.Sketch)...)
	for index, point := range points {
		points[index] = point.Round()
	}
	return track.New(points), nil
}

func (p Plan) acceptRoad(road *roadgraph.Road) bool {
	isOpen := road.Access == roadgraph.AccessAllowed || p.IgnoresAccess
	return isOpen && !road.Class.IsPath() && (p.UsesUnpaved || !road.Surface.IsUnpaved())
}

func (p Plan) getCost(arc roadgraph.Arc) float64 {
	road := arc.Edge.Road
	switch {
	case arc.Lane().IsWrongWay || !p.acceptRoad(road):
		return math.Inf(1)
	case road.Class == roadgraph.ClassService || road.IsTunnel && !p.UsesTunnels:
		return avoidedCost
	case road.Class == roadgraph.ClassLocal:
		return localRoadCost
	default:
		return 1
	}
}

// drawSketch rounds the corners of a line by Chaikin's algorithm.
func drawSketch(sketch [][3]float64) []track.Point {
	var points []track.Point
	for _, corner := range sketch {
		points = append(points, track.Point{Lat: corner[0], Lon: corner[1], ElevationM: corner[2], HasElevation: true})
	}
	for round := 0; round < sketchRoundCount && len(points) > 0; round++ {
		line := track.New(points)
		points = []track.Point{line.Points[0]}
		for index, toM := range line.DistancesM[1:] {
			quarterM := (toM - line.DistancesM[index]) / 4
			points = append(points, line.InterpolatePoint(toM-3*quarterM), line.InterpolatePoint(toM-quarterM))
		}
		points = append(points, line.Points[len(line.Points)-1])
	}
	return points
}

func toPoint(position [2]float64) track.Point {
	return track.Point{Lat: position[0], Lon: position[1]}
}
