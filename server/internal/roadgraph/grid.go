package roadgraph

import (
	"iter"
	"math"

	"github.com/paulmach/orb"

	"voral/server/internal/track"
)

const (
	// A cell of the spatial index spans 2^13 units of 1e-7 degrees: 91 m of latitude.
	cellSideBits = 13
	unitsPerCell = 1 << cellSideBits
	// A tile spans 16 x 16 cells: 1.46 km of latitude.
	tileSideBits     = 4
	cellsPerTileSide = 1 << tileSideBits
	cellsPerTile     = cellsPerTileSide * cellsPerTileSide
	unitsPerTile     = unitsPerCell * cellsPerTileSide

	// corridorMarginM is how far beside a track its tiles reach at least.
	corridorMarginM = 300.0
	// Points within corridorStrideM of the last one covered are skipped, and the margin is that much wider.
	corridorStrideM = 100.0
	// MaxStepM is the longest step between two track points whose roads are loaded. No road tunnel is longer.
	MaxStepM = 25_000.0
	// The road between the ends of a step, such as a curved tunnel, may stray this share of its length from it.
	stepMarginShare = 0.3
	maxStepMarginM  = 1_500.0
)

// TileID locates a tile in a global grid of degrees.
type TileID struct {
	X int32
	Y int32
}

// Bound returns the tile's extent in degrees.
func (id TileID) Bound() orb.Bound {
	const sideDegrees = unitsPerTile / unitsPerDegree
	return orb.Bound{
		Min: orb.Point{float64(id.X) * sideDegrees, float64(id.Y) * sideDegrees},
		Max: orb.Point{float64(id.X+1) * sideDegrees, float64(id.Y+1) * sideDegrees},
	}
}

// IterateAreaTiles yields the tiles that cover bound.
func IterateAreaTiles(bound orb.Bound) iter.Seq[TileID] {
	southWest, northEast := track.Point{Lat: bound.Bottom(), Lon: bound.Left()}, track.Point{Lat: bound.Top(), Lon: bound.Right()}
	return coverBox(southWest, northEast, 0).iterateTiles()
}

// IterateTrackTiles yields, from start to finish, the tiles that matching ride needs. It may yield a tile repeatedly.
func IterateTrackTiles(ride track.Track) iter.Seq[TileID] {
	return func(yield func(TileID) bool) {
		for cells := range coverTrack(ride) {
			for id := range cells.iterateTiles() {
				if !yield(id) {
					return
				}
			}
		}
	}
}

func coverTrack(ride track.Track) iter.Seq[cellRange] {
	return func(yield func(cellRange) bool) {
		var from track.Point
		var fromPlane plane
		for index, point := range ride.Points {
			// On the plane, a step across the antimeridian is as long as one around the world.
			stepM := fromPlane.projectPoint(point).LengthM()
			if index == 0 || stepM > MaxStepM {
				from, stepM = point, 0
			} else if stepM < corridorStrideM {
				continue
			}
			marginM := min(max(stepM*stepMarginShare, corridorMarginM+corridorStrideM), maxStepMarginM)
			for cells := range coverLine(from, point, unitsPerTile, marginM) {
				if !yield(cells) {
					return
				}
			}
			from, fromPlane = point, newPlane(point)
		}
	}
}

// cell locates a cell of the spatial index in a global grid.
type cell struct {
	x int32
	y int32
}

func findCell(latE7, lonE7 float64) cell {
	return cell{int32(math.Floor(lonE7 / unitsPerCell)), int32(math.Floor(latE7 / unitsPerCell))}
}

func (c cell) findTile() TileID {
	return TileID{c.x >> tileSideBits, c.y >> tileSideBits}
}

func (c cell) findIndexInTile() int {
	return int(c.y&(cellsPerTileSide-1))*cellsPerTileSide + int(c.x&(cellsPerTileSide-1))
}

// cellRange is a rectangle of cells. Both corners belong to it.
type cellRange struct {
	first cell
	last  cell
}

func (r cellRange) iterateCells() iter.Seq[cell] {
	return func(yield func(cell) bool) {
		for y := r.first.y; y <= r.last.y; y++ {
			for x := r.first.x; x <= r.last.x; x++ {
				if !yield(cell{x, y}) {
					return
				}
			}
		}
	}
}

func (r cellRange) iterateTiles() iter.Seq[TileID] {
	first, last := r.first.findTile(), r.last.findTile()
	return func(yield func(TileID) bool) {
		for y := first.Y; y <= last.Y; y++ {
			for x := first.X; x <= last.X; x++ {
				if !yield(TileID{x, y}) {
					return
				}
			}
		}
	}
}

// coverBox returns the cells within marginM of the box that has a and b as opposite corners.
func coverBox(a, b track.Point, marginM float64) cellRange {
	latMarginE7, lonMarginE7 := marginM/metresPerUnit, marginM/newPlane(a).metresPerLonUnit
	return cellRange{
		first: findCell(min(a.Lat, b.Lat)*unitsPerDegree-latMarginE7, min(a.Lon, b.Lon)*unitsPerDegree-lonMarginE7),
		last:  findCell(max(a.Lat, b.Lat)*unitsPerDegree+latMarginE7, max(a.Lon, b.Lon)*unitsPerDegree+lonMarginE7),
	}
}

// coverLine covers a line with boxes of at most boxSideE7, so that the area grows linearly with a diagonal's length.
func coverLine(from, to track.Point, boxSideE7, marginM float64) iter.Seq[cellRange] {
	return func(yield func(cellRange) bool) {
		extentE7 := max(math.Abs(to.Lat-from.Lat), math.Abs(to.Lon-from.Lon)) * unitsPerDegree
		boxCount := max(math.Ceil(extentE7/boxSideE7), 1)
		for index := 0.0; index < boxCount; index++ {
			start, end := interpolatePoint(from, to, index/boxCount), interpolatePoint(from, to, (index+1)/boxCount)
			if !yield(coverBox(start, end, marginM)) {
				return
			}
		}
	}
}
