package weather

import "math"

const (
	// cellsPerDegree gives cells of at most 2.8 km, about the resolution of the finest forecast models.
	cellsPerDegree = 40
	bandHeightM    = 100
	// terrainBand is the band of a position of unknown elevation, for which the source uses its own terrain model.
	terrainBand = math.MinInt16
)

// cell is the key of a stored forecast.
type cell struct {
	LatIndex      int32
	LonIndex      int32
	ElevationBand int32
}

func findCell(lat, lon float64, elevationM *float64) cell {
	found := cell{
		LatIndex:      int32(math.Round(lat * cellsPerDegree)),
		LonIndex:      int32(math.Round(lon * cellsPerDegree)),
		ElevationBand: terrainBand,
	}
	if elevationM != nil {
		found.ElevationBand = int32(math.Round(*elevationM / bandHeightM))
	}
	return found
}

func (c cell) lat() float64        { return float64(c.LatIndex) / cellsPerDegree }
func (c cell) lon() float64        { return float64(c.LonIndex) / cellsPerDegree }
func (c cell) hasElevation() bool  { return c.ElevationBand != terrainBand }
func (c cell) elevationM() float64 { return float64(c.ElevationBand) * bandHeightM }
