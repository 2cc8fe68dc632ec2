package elevation

import (
	"encoding/binary"
	"fmt"
	"math"
)

const (
	oneArcSecondCellsPerSide   = 3601
	threeArcSecondCellsPerSide = 1201
	bytesPerCell               = 2
	voidValue                  = math.MinInt16
	// maxVoidReachDeg is how far, about 1 km, the search for the edge of a void extends.
	maxVoidReachDeg = 0.01
)

// tileCorner is the south-west corner of a tile, in degrees.
type tileCorner struct{ lat, lon int }

func (c tileCorner) formatName() string {
	latPrefix, lonPrefix := "N", "E"
	if c.lat < 0 {
		latPrefix, c.lat = "S", -c.lat
	}
	if c.lon < 0 {
		lonPrefix, c.lon = "W", -c.lon
	}
	return fmt.Sprintf("%s%02d%s%03d", latPrefix, c.lat, lonPrefix, c.lon)
}

// tile is one square degree of big-endian 16-bit elevations, in rows from north to south.
type tile struct {
	data         []byte
	cellsPerSide int
}

func parseTile(data []byte) (tile, error) {
	for _, cellsPerSide := range []int{oneArcSecondCellsPerSide, threeArcSecondCellsPerSide} {
		if len(data) == cellsPerSide*cellsPerSide*bytesPerCell {
			return tile{data: data, cellsPerSide: cellsPerSide}, nil
		}
	}
	return tile{}, fmt.Errorf("byte_count=%d matches neither a 1 nor a 3 arc-second tile", len(data))
}

// interpolateElevationM interpolates bilinearly at an offset in [0, 1] degrees from the south-west corner.
func (t tile) interpolateElevationM(northDeg, eastDeg float64) (float64, bool) {
	y, x := (1-northDeg)*float64(t.cellsPerSide-1), eastDeg*float64(t.cellsPerSide-1)
	topRow, leftColumn := min(int(y), t.cellsPerSide-2), min(int(x), t.cellsPerSide-2)
	var elevationM float64
	for row := topRow; row <= topRow+1; row++ {
		for column := leftColumn; column <= leftColumn+1; column++ {
			cellM, isKnown := t.readCell(row, column)
			if !isKnown {
				cellM, isKnown = t.estimateVoid(row, column)
			}
			if !isKnown {
				return 0, false
			}
			elevationM += cellM * (1 - math.Abs(y-float64(row))) * (1 - math.Abs(x-float64(column)))
		}
	}
	return elevationM, true
}

func (t tile) readCell(row, column int) (float64, bool) {
	if min(row, column) < 0 || max(row, column) >= t.cellsPerSide {
		return 0, false
	}
	value := int16(binary.BigEndian.Uint16(t.data[(row*t.cellsPerSide+column)*bytesPerCell:]))
	return float64(value), value != voidValue
}

// estimateVoid weights the nearest known cell in each compass direction by its inverse distance.
func (t tile) estimateVoid(row, column int) (float64, bool) {
	maxStepCount := int(maxVoidReachDeg * float64(t.cellsPerSide))
	var weightedSumM, weightSum float64
	for _, direction := range [][2]int{{-1, 0}, {1, 0}, {0, -1}, {0, 1}} {
		for stepCount := 1; stepCount <= maxStepCount; stepCount++ {
			if cellM, isKnown := t.readCell(row+direction[0]*stepCount, column+direction[1]*stepCount); isKnown {
				weightedSumM += cellM / float64(stepCount)
				weightSum += 1 / float64(stepCount)
				break
			}
		}
	}
	if weightSum == 0 {
		return 0, false
	}
	return weightedSumM / weightSum, true
}
