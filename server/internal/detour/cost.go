package detour

import (
	"math"
	"slices"

	"voral/server/internal/analysis"
	"voral/server/internal/hazard"
	"voral/server/internal/mapmatch"
	"voral/server/internal/roadcheck"
	"voral/server/internal/roadgraph"
)

// A cost is a multiple of an edge's length. The factors that apply to an edge are multiplied.
const (
	// maxMeanCost, per metre of the section, ends a search.
	maxMeanCost = 4.0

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

// strategy is the kind of detour that a search looks for.
type strategy int

// Strategies, in the order in which they are tried.
const (
	// strategyLeastChange follows the track for as long as that is the cheapest way.
	strategyLeastChange strategy = iota
	// strategyParallel leaves early and rejoins late, so that the section allows more added distance.
	strategyParallel
	// strategyDirect also gives up the preference for quiet roads.
	strategyDirect
)

var trackFactorByStrategy = [...]float64{strategyLeastChange: 1, strategyParallel: 3, strategyDirect: 3}

// costModel prices the arcs of a search.
type costModel struct {
	isRoadBike bool
	target     hazard.Hazard
	// passesByEdge holds the distances at which the track rides each of its edges.
	passesByEdge map[roadgraph.EdgeID][]float64
	strategy     strategy
	// factorByEdge holds the factors above 1 that hazards and earlier detours give to edges.
	factorByEdge map[roadgraph.EdgeID]float64
}

func newCostModel(problem Problem) costModel {
	return costModel{
		isRoadBike:   problem.Result.BikeType == analysis.BikeRoad,
		target:       problem.Target,
		passesByEdge: map[roadgraph.EdgeID][]float64{},
		factorByEdge: map[roadgraph.EdgeID]float64{},
	}
}

func (m *costModel) getCost(arc roadgraph.Arc) float64 {
	road := arc.Edge.Road
	if !arc.IsRideable() || road.IsSeasonal || road.IsFord || len(arc.Edge.FordOffsetsM) > 0 || isTrail(road) {
		return math.Inf(1)
	}
	return m.getRoadFactor(arc) * max(m.factorByEdge[arc.Edge.ID], 1)
}

func (m *costModel) getRoadFactor(arc roadgraph.Arc) float64 {
	// The track's other hazards are no reason to leave it, and must not use up the search's maxMeanCost.
	if passesM := m.passesByEdge[arc.Edge.ID]; len(passesM) > 0 && !slices.ContainsFunc(passesM, m.isWithinTarget) {
		return trackFactorByStrategy[m.strategy]
	}
	road, severity := arc.Edge.Road, roadcheck.RateTraffic(arc)
	factor := m.getSurfaceFactor(road.Surface)
	if road.IsTunnel {
		factor *= tunnelFactor
	}
	if m.target.Type == hazard.DangerousRoad && severity >= m.target.Severity {
		return factor * avoidedFactor
	}
	if m.strategy == strategyDirect {
		return factor
	}
	return factor * factorByClass[road.Class] * (1 + float64(severity))
}

func (m *costModel) isWithinTarget(distanceM float64) bool {
	return distanceM > m.target.StartDistanceM && distanceM < m.target.EndDistanceM
}

// isTrail reports whether road is a natural path, which the map cannot tell from a hiking trail.
func isTrail(road *roadgraph.Road) bool {
	return road.Class == roadgraph.ClassPath && road.Surface.IsUnpaved() &&
		road.Surface != roadgraph.SurfaceCompacted && road.Surface != roadgraph.SurfaceGravel
}

func (m *costModel) getSurfaceFactor(surface roadgraph.Surface) float64 {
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

// avoidHazards forbids the edge of piece if one of hazards lies on it. Traffic and surface need no such record, because
// getCost reads them from the road.
func (m *costModel) avoidHazards(piece mapmatch.Piece, hazards []hazard.Hazard) {
	for _, found := range hazards {
		isForbidden := found.Type == hazard.Closure || found.Type == hazard.Roadworks || found.Type == hazard.Tunnel && piece.Edge.Road.IsTunnel
		if isForbidden && overlapsInterval(found.Extent, piece.StartDistanceM, piece.EndDistanceM) {
			m.factorByEdge[piece.Edge.ID] = math.Inf(1)
		}
	}
}

// penalisePath makes the next search prefer other edges.
func (m *costModel) penalisePath(path roadgraph.Path) {
	for _, span := range path {
		m.factorByEdge[span.Edge.ID] = max(m.factorByEdge[span.Edge.ID], 1) * reuseFactor
	}
}
