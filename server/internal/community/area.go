package community

import (
	"math"

	"voral/server/internal/track"
)

// Area is a box in degrees. It crosses the antimeridian when West exceeds East, or when either lies beyond ±180.
type Area struct {
	West, South, East, North float64
}

func (a Area) isValid() bool {
	return a.South <= a.North && isPositionValid(a.South, a.West) && isPositionValid(a.North, a.East)
}

// isPositionValid is false for NaN.
func isPositionValid(lat, lon float64) bool {
	return math.Abs(lat) <= 90 && math.Abs(lon) <= 360
}

func (a Area) measureWidthDeg() float64 {
	if a.West > a.East {
		return math.Mod(a.East-a.West, 360) + 360
	}
	return a.East - a.West
}

func (a Area) findCentre() track.Point {
	return track.Point{Lat: (a.South + a.North) / 2, Lon: math.Remainder(a.West+a.measureWidthDeg()/2, 360)}
}

// splitLongitudes returns the bounds of one or two disjoint ranges within ±180 that cover the area.
func (a Area) splitLongitudes() (wests, easts []float64) {
	west, east := math.Remainder(a.West, 360), math.Remainder(a.East, 360)
	switch {
	case a.measureWidthDeg() >= 360:
		return []float64{-180}, []float64{180}
	case west > east:
		return []float64{west, -180}, []float64{180, east}
	default:
		return []float64{west}, []float64{east}
	}
}
