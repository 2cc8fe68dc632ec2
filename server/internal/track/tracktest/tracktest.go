// Package tracktest builds tracks for tests.
package tracktest

import (
	"math/rand/v2"

	"voral/server/internal/roadtest"
	"voral/server/internal/track"
)

// BuildLine returns points without elevation, spacingM apart, from startM to endM north of roadtest's origin.
func BuildLine(startM, endM, spacingM float64) []track.Point {
	var points []track.Point
	for northM := startM; northM <= endM; northM += spacingM {
		points = append(points, roadtest.At(0, northM))
	}
	return points
}

// GenerateTrack returns a random walk of one to four segments at storage precision, some points without elevation.
func GenerateTrack(seed uint64) track.Track {
	random := rand.New(rand.NewPCG(seed, 0))
	lat, lon := random.Float64()*160-80, random.Float64()*340-170
	segments := make([][]track.Point, 1+random.IntN(4))
	for index := range segments {
		for range 2 + random.IntN(100) {
			lat, lon = lat+random.NormFloat64()/1000, lon+random.NormFloat64()/1000
			point := track.Point{Lat: lat, Lon: lon}
			if random.IntN(10) > 0 {
				point.ElevationM, point.HasElevation = random.Float64()*3000-100, true
			}
			segments[index] = append(segments[index], point.Round())
		}
	}
	return track.New(segments...)
}
