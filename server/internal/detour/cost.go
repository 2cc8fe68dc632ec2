package detour

import (
	"math"

	"voral/server/internal/analysis"
	"voral/server/internal/hazard"
	"voral/server/internal/roadcheck"
	"voral/server/internal/roadgraph"
)

// A cost is a multiple of an edge's length. The factors that apply to an edge are multiplied.
const (
	// maxMeanCost, per metre of the section, ends a search.
	maxMeanCost = 4.0

	// trackFactor makes a detour leave early and rejoin late, so that a wider section gives a different one.
	trackFactor = 2.0
	reuseFactor = 1.7
	// avoidedFactor allows only a few metres, such as the crossing of a dangerous road.
	avoidedFactor = 25.0
	tunnelFactor  = 4.0
	cobblesFactor = 1.6
	gravelFactor  = 1.2
)

var factorByClass = [...]float64{
	roadgraph.ClassMotorway:  3,
	roadgraph.ClassTrunk:     1.5,
	roadgraph.ClassPrimary:   1.2,
	roadgraph.ClassSecondary: 1.1,
	roadgraph.ClassTertiary:  1,
	roadgraph.ClassLocal:     1.1,
	roadgraph.ClassService:   1.7,
	roadgraph.ClassTrack:     1.2,
	roadgraph.ClassCycleway:  1,
	roadgraph.ClassPath:      1.5,
	roadgraph.ClassFootway:   1.7,
	roadgraph.ClassSteps:     math.Inf(1),
}

// costModel prices the arcs of a search.
type costModel struct {
	isRoadBike bool
	target     hazard.Hazard
	// factorByEdge holds the factors above 1 that the track and earlier detours give to edges.
	factorByEdge map[roadgraph.EdgeID]float64
}

func newCostModel(problem Problem) costModel {
	return costModel{
		isRoadBike:   problem.Result.BikeType == analysis.BikeRoad,
		target:       problem.Target,
		factorByEdge: map[roadgraph.EdgeID]float64{},
	}
}

func (m costModel) getCost(arc roadgraph.Arc) float64 {
	road := arc.Edge.Road
	if !arc.IsRideable() || road.IsSeasonal || road.IsFord || len(arc.Edge.FordOffsetsM) > 0 || isTrail(road) {
		return math.Inf(1)
	}
	cost := factorByClass[road.Class] * m.getTrafficFactor(arc) * m.getSurfaceFactor(road.Surface) * max(m.factorByEdge[arc.Edge.ID], 1)
	if road.IsTunnel {
		cost *= tunnelFactor
	}
	return cost
}

// isTrail reports whether road is a natural path, which the map cannot tell from a hiking trail.
func isTrail(road *roadgraph.Road) bool {
	return road.Class == roadgraph.ClassPath && road.Surface.IsUnpaved() &&
		road.Surface != roadgraph.SurfaceCompacted && road.Surface != roadgraph.SurfaceGravel
}

func (m costModel) getTrafficFactor(arc roadgraph.Arc) float64 {
	severity := roadcheck.RateTraffic(arc)
	if m.target.Type == hazard.DangerousRoad && severity >= m.target.Severity {
		return avoidedFactor
	}
	return 1 + float64(severity)
}

func (m costModel) getSurfaceFactor(surface roadgraph.Surface) float64 {
	switch {
	case surface == roadgraph.SurfaceCobbles:
		return cobblesFactor
	case !surface.IsUnpaved():
		return 1
	case m.isRoadBike:
		return avoidedFactor
	default:
		return gravelFactor
	}
}

// avoidHazard forbids an arc within the extent of found. Traffic and surface need no such record, because getCost
// reads them from the road.
func (m costModel) avoidHazard(arc roadgraph.Arc, found hazard.Hazard) {
	if found.Type == hazard.Closure || found.Type == hazard.Roadworks || found.Type == hazard.Tunnel && arc.Edge.Road.IsTunnel {
		m.raiseFactor(arc.Edge, math.Inf(1))
	}
}

func (m costModel) raiseFactor(edge *roadgraph.Edge, factor float64) {
	m.factorByEdge[edge.ID] = max(m.factorByEdge[edge.ID], factor)
}

func (m costModel) multiplyFactor(edge *roadgraph.Edge, factor float64) {
	m.factorByEdge[edge.ID] = max(m.factorByEdge[edge.ID], 1) * factor
}
