// Package terrain stands in for SRTM tiles, so that the sample routes and their detours have profiles.
package terrain

import (
	"cmp"
	"math"
	"slices"

	"voral/server/internal/track"
)

const (
	// maxGradient stays below the gradient of a steep descent, which sample data cannot establish.
	maxGradient = 0.09
	// endRadiusM is how far from the end of a line the nearest landmark may be to give that end its altitude.
	endRadiusM = 2500
	// curvature makes a climb gentler at its foot than at its top.
	curvature = 0.25
	// metresPerDegreeLat is a lower bound, used to skip distant points cheaply.
	metresPerDegreeLat = 110_000
)

// Sample is an elevation.Terrain that interpolates along a line between the published altitudes of the Andorran towns
// and passes that it goes through. Elsewhere it has no data.
type Sample struct{}

// anchor is the closest point of one pass through a landmark.
type anchor struct {
	distanceM float64
	altitudeM float64
}

// Attribution implements elevation.Terrain.
func (Sample) Attribution() string {
	return "Sample terrain"
}

// AddElevations implements elevation.Terrain.
func (Sample) AddElevations(line []track.Point) error {
	route := track.New(line)
	anchors := findAnchors(route)
	if len(anchors) == 0 {
		return nil
	}
	anchors = append(anchors, findEndAnchors(route)...)
	slices.SortFunc(anchors, compareAnchors)
	for index, distanceM := range route.DistancesM {
		if distanceM >= anchors[0].distanceM && distanceM <= anchors[len(anchors)-1].distanceM {
			line[index].ElevationM, line[index].HasElevation = interpolateAltitudeM(anchors, distanceM), true
		}
	}
	return nil
}

func findAnchors(route track.Track) []anchor {
	var anchors []anchor
	for _, current := range landmarks {
		closestM := math.Inf(1)
		for index, point := range route.Points {
			offsetM := math.Abs(point.Lat-current.lat) * metresPerDegreeLat
			if offsetM <= current.radiusM {
				offsetM = current.measureDistanceM(point)
			}
			switch {
			case offsetM > current.radiusM:
				closestM = math.Inf(1)
			case math.IsInf(closestM, 1):
				closestM, anchors = offsetM, append(anchors, anchor{route.DistancesM[index], current.altitudeM})
			case offsetM < closestM:
				closestM, anchors[len(anchors)-1].distanceM = offsetM, route.DistancesM[index]
			}
		}
	}
	return anchors
}

func findEndAnchors(route track.Track) []anchor {
	var anchors []anchor
	for _, index := range []int{0, len(route.Points) - 1} {
		end := route.Points[index]
		nearest := slices.MinFunc(landmarks, func(first, second landmark) int {
			return cmp.Compare(first.measureDistanceM(end), second.measureDistanceM(end))
		})
		if nearest.measureDistanceM(end) <= endRadiusM {
			anchors = append(anchors, anchor{route.DistancesM[index], nearest.altitudeM})
		}
	}
	return anchors
}

func (l landmark) measureDistanceM(point track.Point) float64 {
	return track.MeasureDistanceM(track.Point{Lat: l.lat, Lon: l.lon}, point)
}

func compareAnchors(first, second anchor) int {
	return cmp.Compare(first.distanceM, second.distanceM)
}

func interpolateAltitudeM(anchors []anchor, distanceM float64) float64 {
	nextIndex, _ := slices.BinarySearchFunc(anchors, anchor{distanceM: distanceM}, compareAnchors)
	low, high := anchors[max(nextIndex-1, 0)], anchors[min(nextIndex, len(anchors)-1)]
	if low.altitudeM > high.altitudeM {
		low, high = high, low
	}
	altitudeM := low.altitudeM
	if low.distanceM != high.distanceM {
		fraction := (distanceM - low.distanceM) / (high.distanceM - low.distanceM)
		altitudeM += (high.altitudeM - low.altitudeM) * fraction * (1 - curvature + curvature*fraction)
	}
	for _, current := range anchors {
		altitudeM = max(altitudeM, current.altitudeM-maxGradient*math.Abs(distanceM-current.distanceM))
	}
	return altitudeM
}
