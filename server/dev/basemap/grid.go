package basemap

import (
	"math"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"
)

const gridSize = 1280

// A grid is a square of gridSize × gridSize values, row by row. Reads outside it repeat its edge.
type grid []float64

func (g grid) getValue(x, y int) float64 {
	return g[min(max(y, 0), gridSize-1)*gridSize+min(max(x, 0), gridSize-1)]
}

func (g grid) interpolateValue(x, y float64) float64 {
	column, row := int(math.Floor(x)), int(math.Floor(y))
	fractionX, fractionY := x-float64(column), y-float64(row)
	upper := g.getValue(column, row)*(1-fractionX) + g.getValue(column+1, row)*fractionX
	lower := g.getValue(column, row+1)*(1-fractionX) + g.getValue(column+1, row+1)*fractionX
	return upper*(1-fractionY) + lower*fractionY
}

// measureDistances returns each cell's approximate distance, in cells, to the nearest of lines, whose points must be
// inside the grid.
func measureDistances(lines []orb.LineString) grid {
	distances := slices.Repeat(grid{gridSize}, gridSize*gridSize)
	for _, line := range lines {
		for index := 1; index < len(line); index++ {
			from, to := line[index-1], line[index]
			stepCount := math.Ceil(planar.Distance(from, to))
			for step := 0.0; step < stepCount; step++ {
				x := from.X() + (to.X()-from.X())*step/stepCount
				y := from.Y() + (to.Y()-from.Y())*step/stepCount
				distances[int(y)*gridSize+int(x)] = 0
			}
		}
	}
	// A chamfer transform: one sweep from each of two opposite corners.
	for range 2 {
		for index, distance := range distances {
			x, y := index%gridSize, index/gridSize
			straight := min(distances.getValue(x-1, y), distances.getValue(x, y-1)) + 1
			diagonal := min(distances.getValue(x-1, y-1), distances.getValue(x+1, y-1)) + math.Sqrt2
			distances[index] = min(distance, straight, diagonal)
		}
		slices.Reverse(distances)
	}
	return distances
}

// blurGrid applies a binomial filter of five cells along both axes.
func blurGrid(source grid) grid {
	// Each pass filters the rows and transposes the result.
	for range 2 {
		blurred := make(grid, len(source))
		for index := range source {
			x, y := index%gridSize, index/gridSize
			for offset, weight := range [...]float64{1, 4, 6, 4, 1} {
				blurred[x*gridSize+y] += source.getValue(x+offset-2, y) * weight / 16
			}
		}
		source = blurred
	}
	return source
}
