// Package privacy removes the surroundings of a rider's starts and finishes from a track. It stores nothing.
package privacy

import (
	"cmp"
	"math"
	"math/rand/v2"
	"slices"

	"github.com/paulmach/orb/geo"

	"voral/server/internal/track"
)

const (
	zoneRadiusM = 500.0
	// An end this close to a zone's centre gets no zone of its own, so that offsets cannot be averaged.
	maxReuseDistanceM = 200.0
	// maxOffsetM is under maxReuseDistanceM, so that an end still reuses its own zone after rounding.
	maxOffsetM = 195.0
	// minVisibleLengthM drops the fragments that a track leaves where it runs along the edge of a zone.
	minVisibleLengthM = 50.0
)

// Zone is the centre of a circle that a public track does not enter.
type Zone struct {
	Lat float64
	Lon float64
}

// interval is a range of distances along a track.
type interval struct {
	startM, endM float64
}

// CreateZones returns the zones that the start and finish of ride need in addition to existing. ride must not be empty.
func CreateZones(ride track.Track, existing []Zone, random *rand.Rand) []Zone {
	var created []Zone
	for _, end := range []track.Point{ride.Points[0], ride.Points[len(ride.Points)-1]} {
		isCovered := slices.ContainsFunc(slices.Concat(existing, created), func(zone Zone) bool {
			return track.MeasureDistanceM(end, track.Point{Lat: zone.Lat, Lon: zone.Lon}) <= maxReuseDistanceM
		})
		if !isCovered {
			// The square root makes the centre uniform over the disc.
			centre := geo.PointAtBearingAndDistance(end.ToOrb(), 360*random.Float64(), maxOffsetM*math.Sqrt(random.Float64()))
			created = append(created, Zone{Lat: centre.Lat(), Lon: math.Remainder(centre.Lon(), 360)})
		}
	}
	return created
}

// TrimTrack returns ride without its passes through zones, each of which leaves a gap. The result can be empty.
func TrimTrack(ride track.Track, zones []Zone) track.Track {
	hidden := []interval{{ride.LengthM(), ride.LengthM()}}
	for _, zone := range zones {
		hidden = append(hidden, zone.findPasses(ride)...)
	}
	slices.SortFunc(hidden, func(a, b interval) int { return cmp.Compare(a.startM, b.startM) })

	var segments [][]track.Point
	var visibleStartM float64
	for _, pass := range hidden {
		if pass.startM-visibleStartM >= minVisibleLengthM {
			segments = append(segments, ride.Slice(visibleStartM, pass.startM).Segments()...)
		}
		visibleStartM = max(visibleStartM, pass.endM)
	}
	for _, segment := range segments {
		segment[0], segment[len(segment)-1] = segment[0].Round(), segment[len(segment)-1].Round()
	}
	return track.New(segments...)
}

// findPasses tests steps instead of points, because a long step can cross the zone with both of its ends outside.
func (z Zone) findPasses(ride track.Track) []interval {
	var passes []interval
	for index := 1; index < len(ride.Points); index++ {
		step := interval{ride.DistancesM[index-1], ride.DistancesM[index]}
		if step.startM == step.endM {
			continue
		}
		entry, exit := z.intersectStep(ride.Points[index-1], ride.Points[index])
		if entry >= exit {
			continue
		}
		pass := interval{step.interpolateDistanceM(entry), step.interpolateDistanceM(exit)}
		if lastIndex := len(passes) - 1; lastIndex >= 0 && passes[lastIndex].endM == pass.startM {
			passes[lastIndex].endM = pass.endM
		} else {
			passes = append(passes, pass)
		}
	}
	return passes
}

// intersectStep returns the fractions of a step at which it enters and leaves the zone. entry >= exit when it misses.
func (z Zone) intersectStep(from, to track.Point) (entry, exit float64) {
	northM, stepNorthM := (from.Lat-z.Lat)*track.MetresPerDegree, (to.Lat-from.Lat)*track.MetresPerDegree
	if math.Abs(northM) > zoneRadiusM+math.Abs(stepNorthM) {
		return 0, 0
	}
	metresPerLonDegree := track.MetresPerDegree * math.Cos(z.Lat*math.Pi/180)
	eastM := math.Remainder(from.Lon-z.Lon, 360) * metresPerLonDegree
	stepEastM := math.Remainder(to.Lon-from.Lon, 360) * metresPerLonDegree

	// The fractions are the roots of |position + fraction × step|² = radius².
	squaredLength := stepEastM*stepEastM + stepNorthM*stepNorthM
	projection := eastM*stepEastM + northM*stepNorthM
	discriminant := projection*projection - squaredLength*(eastM*eastM+northM*northM-zoneRadiusM*zoneRadiusM)
	if discriminant <= 0 {
		return 0, 0
	}
	root := math.Sqrt(discriminant)
	return max((-projection-root)/squaredLength, 0), min((-projection+root)/squaredLength, 1)
}

// interpolateDistanceM is exact at fractions 0 and 1. A rounding error there would publish the end of a segment that
// lies inside a zone.
func (i interval) interpolateDistanceM(fraction float64) float64 {
	return (1-fraction)*i.startM + fraction*i.endM
}
