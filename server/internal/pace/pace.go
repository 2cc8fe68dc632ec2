// Package pace estimates riding time.
package pace

import (
	"sort"
	"time"

	"voral/server/internal/elevation"
	"voral/server/internal/hazard"
)

const (
	// climbSecondsPerM adds one minute per 100 m of gain.
	climbSecondsPerM     = 0.6
	kmhPerMetrePerSecond = 3.6
	// maxDurationS keeps a track that jumps between continents from overflowing time.Duration.
	maxDurationS = 100 * 365 * 24 * 3600
)

// Pace is a rider's average speeds on one route. Both must be positive. It is stored as JSON, so field names are a
// storage format.
type Pace struct {
	RoadSpeedKmh   float64 `json:"roadSpeedKmh"`
	GravelSpeedKmh float64 `json:"gravelSpeedKmh"`
	// IsGravelBike selects the speed on unchecked stretches.
	IsGravelBike bool `json:"isGravelBike,omitempty"`
}

// Lengths divides a distance along a track by surface.
type Lengths struct {
	PavedM     float64
	UnpavedM   float64
	UncheckedM float64
}

// addRoad adds the part of a matched road that lies before distanceM.
func (l Lengths) addRoad(road hazard.RoadSegment, distanceM float64) Lengths {
	lengthM := min(distanceM, road.EndDistanceM) - road.StartDistanceM
	if road.IsMatched() && road.IsUnpaved {
		l.UnpavedM += lengthM
	} else if road.IsMatched() {
		l.PavedM += lengthM
	}
	return l
}

func (l Lengths) fillUnchecked(totalM float64) Lengths {
	l.UncheckedM = max(totalM-l.PavedM-l.UnpavedM, 0)
	return l
}

// EstimateDuration returns the riding time, rounded to seconds. An unknown gain is passed as 0.
func (p Pace) EstimateDuration(lengths Lengths, gainM float64) time.Duration {
	uncheckedSpeedKmh := p.RoadSpeedKmh
	if p.IsGravelBike {
		uncheckedSpeedKmh = p.GravelSpeedKmh
	}
	flatS := kmhPerMetrePerSecond *
		(lengths.PavedM/p.RoadSpeedKmh + lengths.UnpavedM/p.GravelSpeedKmh + lengths.UncheckedM/uncheckedSpeedKmh)
	return time.Duration(min(flatS+gainM*climbSecondsPerM, maxDurationS) * float64(time.Second)).Round(time.Second)
}

// Schedule gives the riding time to any position on a route.
type Schedule struct {
	pace         Pace
	profile      elevation.Profile
	roadSegments []hazard.RoadSegment
	// lengthsBefore holds the matched lengths that precede each road segment.
	lengthsBefore []Lengths
}

// NewSchedule returns the schedule of a route. roadSegments may be nil, and the zero profile is flat.
func NewSchedule(pace Pace, profile elevation.Profile, roadSegments []hazard.RoadSegment) Schedule {
	lengthsBefore := make([]Lengths, len(roadSegments)+1)
	for index, road := range roadSegments {
		lengthsBefore[index+1] = lengthsBefore[index].addRoad(road, road.EndDistanceM)
	}
	return Schedule{pace: pace, profile: profile, roadSegments: roadSegments, lengthsBefore: lengthsBefore}
}

// EstimateElapsed returns the riding time from the start to distanceM. At the finish it is the route's duration.
func (s Schedule) EstimateElapsed(distanceM float64) time.Duration {
	startedCount := sort.Search(len(s.roadSegments), func(index int) bool {
		return s.roadSegments[index].StartDistanceM > distanceM
	})
	var lengths Lengths
	if startedCount > 0 {
		lengths = s.lengthsBefore[startedCount-1].addRoad(s.roadSegments[startedCount-1], distanceM)
	}
	return s.pace.EstimateDuration(lengths.fillUnchecked(distanceM), s.profile.InterpolateGainM(distanceM))
}

// ListProfileElapsedS returns the riding time in seconds to each of the profile's distances.
func (s Schedule) ListProfileElapsedS() []int {
	elapsedS := make([]int, len(s.profile.DistancesM))
	for index, distanceM := range s.profile.DistancesM {
		elapsedS[index] = int(s.EstimateElapsed(distanceM).Seconds())
	}
	return elapsedS
}
