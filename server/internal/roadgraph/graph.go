// Package roadgraph is the road network in memory: OSM ways cut into edges between junctions, their interpreted tags,
// a spatial index and a path search.
package roadgraph

import (
	"math"

	"voral/server/internal/track"
)

// Graph is a set of tiles. It is immutable and safe for concurrent use, and has no roads outside its tiles.
type Graph struct {
	tileByID map[TileID]*Tile
}

// NewGraph joins tiles without copying them: edges meet at equal vertices. A nil tile has no roads.
func NewGraph(tileByID map[TileID]*Tile) *Graph {
	return &Graph{tileByID}
}

// ListArcs returns the arcs that leave junction, whatever their access rules. The caller must not modify the slice.
func (g *Graph) ListArcs(junction Vertex) []Arc {
	if tile := g.tileByID[junction.findTile()]; tile != nil {
		return tile.arcsByJunction[junction]
	}
	return nil
}

// Projection is a location on a road that is nearest to a point.
type Projection struct {
	Location
	// Displacement leads from the point to the location, and DistanceM is its length.
	Displacement Vector
	DistanceM    float64
}

// FindNearest returns the nearest location within radiusM of point on a road that accept allows. A nil accept allows
// every road.
func (g *Graph) FindNearest(point track.Point, radiusM float64, accept func(*Road) bool) (Projection, bool) {
	var nearest Projection
	for _, projection := range g.AppendNearby(nil, point, radiusM, accept) {
		if nearest.Edge == nil || projection.DistanceM < nearest.DistanceM {
			nearest = projection
		}
	}
	return nearest, nearest.Edge != nil
}

// AppendNearby appends to projections each location within radiusM at which an edge comes closest to point. An edge
// that approaches twice, like the two legs of a hairpin, gives two. accept works as in FindNearest.
func (g *Graph) AppendNearby(projections []Projection, point track.Point, radiusM float64, accept func(*Road) bool) []Projection {
	query := nearbyQuery{plane: newPlane(point), radiusM: radiusM, projections: projections, firstIndex: len(projections)}
	for cell := range coverBox(point, point, radiusM).iterateCells() {
		if tile := g.tileByID[cell.findTile()]; tile != nil {
			index := cell.findIndexInTile()
			for _, section := range tile.sections[tile.cellStarts[index]:tile.cellStarts[index+1]] {
				if accept == nil || accept(section.edge.Road) {
					query.scanSection(section)
				}
			}
		}
	}
	return query.projections
}

// Two locations on an edge belong to one approach unless the road between them is this much longer than the chord.
const separateApproachRatio = 1.2

type nearbyQuery struct {
	plane       plane
	radiusM     float64
	projections []Projection
	// firstIndex is the index in projections of this query's first result.
	firstIndex int
}

// scanSection adds each local minimum of the distance along section.
func (q *nearbyQuery) scanSection(section section) {
	edge := section.edge
	end := q.plane.projectVertex(edge.Vertices[section.firstIndex])
	wasApproaching := true
	for index := section.firstIndex + 1; index <= section.lastIndex; index++ {
		start := end
		end = q.plane.projectVertex(edge.Vertices[index])
		backward := start.Subtract(end)
		isApproaching := end.Dot(backward) >= 0
		hasMinimum := (wasApproaching || start.Dot(backward) > 0) && (!isApproaching || index == section.lastIndex)
		wasApproaching = isApproaching
		if !hasMinimum {
			continue
		}
		fraction := 1.0
		if !isApproaching {
			fraction = max(start.Dot(backward)/backward.Dot(backward), 0)
		}
		displacement := start.Scale(1 - fraction).Add(end.Scale(fraction))
		if displacement.Dot(displacement) <= q.radiusM*q.radiusM {
			offsetM := float64(edge.offsetsM[index-1])*(1-fraction) + float64(edge.offsetsM[index])*fraction
			q.addProjection(Projection{Location{edge, offsetM}, displacement, displacement.LengthM()})
		}
	}
}

func (q *nearbyQuery) addProjection(added Projection) {
	for index := q.firstIndex; index < len(q.projections); index++ {
		existing := &q.projections[index]
		if existing.Edge.ID != added.Edge.ID {
			continue
		}
		chordM := existing.Displacement.Subtract(added.Displacement).LengthM()
		if math.Abs(existing.OffsetM-added.OffsetM) <= chordM*separateApproachRatio {
			if added.DistanceM < existing.DistanceM {
				*existing = added
			}
			return
		}
	}
	q.projections = append(q.projections, added)
}
