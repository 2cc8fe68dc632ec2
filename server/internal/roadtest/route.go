package roadtest

import (
	"math"
	"math/rand/v2"

	"github.com/paulmach/orb"

	"voral/server/internal/roadgraph"
	"voral/server/internal/track"
)

// BundledBound lies inside the bundled extract.
var BundledBound = orb.Bound{Min: orb.Point{1.45, 42.44}, Max: orb.Point{1.72, 42.62}}

const (
	waypointRadiusM = 300.0
	// A waypoint lies at most this far east or west, and north or south, of the previous one.
	waypointReachM = 3_000.0
	maxLegCost     = 60_000.0
	// A start from which this many legs fail lies on an island of the network.
	maxFailedLegCount = 40
)

// rider holds the cost per metre of each kind of way for a simulated cyclist.
type rider struct {
	mainRoad, minorRoad, unpaved, cycleway, footway, wrongWay float64
}

var riders = []rider{
	{mainRoad: 1, minorRoad: 1.5, unpaved: 20, cycleway: 3, footway: 20, wrongWay: 50},
	{mainRoad: 2, minorRoad: 1, unpaved: 10, cycleway: 2, footway: 10, wrongWay: 3},
	{mainRoad: 3, minorRoad: 2, unpaved: 1, cycleway: 2, footway: 8, wrongWay: 50},
	{mainRoad: 3, minorRoad: 2, unpaved: 3, cycleway: 1, footway: 5, wrongWay: 50},
}

func (r rider) getCost(arc roadgraph.Arc) float64 {
	road, cost := arc.Edge.Road, r.minorRoad
	switch {
	case road.Class == roadgraph.ClassSteps:
		return math.Inf(1)
	case road.Class == roadgraph.ClassFootway:
		cost = r.footway
	case road.Class == roadgraph.ClassCycleway:
		cost = r.cycleway
	case road.Surface.IsUnpaved():
		cost = r.unpaved
	case road.Class <= roadgraph.ClassSecondary:
		cost = r.mainRoad
	}
	if arc.Lane().IsWrongWay {
		cost *= r.wrongWay
	}
	return cost
}

// NewRandom returns a generator with a fixed seed.
func NewRandom(seed uint64) *rand.Rand {
	return rand.New(rand.NewPCG(seed, 0))
}

// GeneratePath returns a ride of at least minLengthM that starts in bound and visits random waypoints, with the U-turns
// that they cause. Its rider prefers main roads, quiet roads, gravel or cycleways, and ignores access rules.
func GeneratePath(random *rand.Rand, graph *roadgraph.Graph, bound orb.Bound, minLengthM float64) roadgraph.Path {
	rider := riders[random.IntN(len(riders))]
	for {
		start := track.Point{
			Lat: bound.Bottom() + random.Float64()*(bound.Top()-bound.Bottom()),
			Lon: bound.Left() + random.Float64()*(bound.Right()-bound.Left()),
		}
		if path := rider.visitWaypoints(random, graph, start, minLengthM); path.LengthM() >= minLengthM {
			return path
		}
	}
}

func (r rider) visitWaypoints(random *rand.Rand, graph *roadgraph.Graph, start track.Point, minLengthM float64) roadgraph.Path {
	isStreet := func(road *roadgraph.Road) bool { return road.Class <= roadgraph.ClassLocal && !road.IsTunnel }
	var path roadgraph.Path
	from, hasStart := graph.FindNearest(start, waypointRadiusM, isStreet)
	for failedCount := 0; hasStart && failedCount < maxFailedLegCount && path.LengthM() < minLengthM; failedCount++ {
		waypoint := MovePoint(from.ToPoint(), (2*random.Float64()-1)*waypointReachM, (2*random.Float64()-1)*waypointReachM)
		to, isFound := graph.FindNearest(waypoint, waypointRadiusM, isStreet)
		if !isFound {
			continue
		}
		if leg, _ := graph.FindPath(from.Location, to.Location, r.getCost, maxLegCost); len(leg) > 0 {
			path, from, failedCount = append(path, leg...), to, 0
		}
	}
	return path
}
