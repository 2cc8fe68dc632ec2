package privacy_test

import (
	"math"
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/internal/privacy"
	"voral/server/internal/roadtest"
	"voral/server/internal/track"
	"voral/server/internal/track/tracktest"
)

const seedCount = 200

func locateZone(point track.Point) privacy.Zone {
	return privacy.Zone{Lat: point.Lat, Lon: point.Lon}
}

func createRandom(seed uint64) *rand.Rand {
	return rand.New(rand.NewPCG(seed, 1))
}

// listSegmentLengthsM rounds to whole metres.
func listSegmentLengthsM(ride track.Track) (lengthsM []float64) {
	for _, segment := range ride.Segments() {
		lengthsM = append(lengthsM, math.Round(track.New(segment).LengthM()))
	}
	return lengthsM
}

// measureClearanceM returns the distance from target to the nearest point of ride, or position between its points.
func measureClearanceM(ride track.Track, target track.Point) float64 {
	clearanceM := math.Inf(1)
	for _, point := range ride.Points {
		clearanceM = min(clearanceM, track.MeasureDistanceM(point, target))
	}
	for distanceM := 0.0; distanceM < ride.LengthM(); distanceM += 20 {
		clearanceM = min(clearanceM, track.MeasureDistanceM(ride.InterpolatePoint(distanceM), target))
	}
	return clearanceM
}

func TestTrimTrack(t *testing.T) {
	line := track.New(tracktest.BuildLine(0, 5000, 40))
	cases := []struct {
		name             string
		ride             track.Track
		centres          []track.Point
		expectedLengthsM []float64
	}{
		{"cuts at 500 m from the centre", line, []track.Point{roadtest.At(0, 100)}, []float64{4400}},
		{"leaves a gap at a pass in the middle", line, []track.Point{roadtest.At(0, 2000)}, []float64{1500, 2500}},
		{"merges overlapping zones", line, []track.Point{roadtest.At(0, 2600), roadtest.At(0, 2000)}, []float64{1500, 1900}},
		{"drops a fragment between two zones", line, []track.Point{roadtest.At(0, 0), roadtest.At(0, 1020)}, []float64{3480}},
		{"keeps a track that misses every zone", line, []track.Point{roadtest.At(510, 2000)}, []float64{5000}},
		{"leaves nothing of a track inside a zone", line.Slice(0, 800), []track.Point{roadtest.At(0, 400)}, nil},
		{
			"cuts a step whose ends are both outside", track.New(tracktest.BuildLine(0, 5000, 5000)),
			[]track.Point{roadtest.At(300, 2000)}, []float64{1600, 2600},
		},
		{
			"removes a lone point inside a zone", track.New([]track.Point{roadtest.At(0, 0)}, tracktest.BuildLine(1000, 2000, 100)),
			[]track.Point{roadtest.At(0, 0)}, []float64{1000},
		},
		{
			"keeps the gaps of the track", track.New(tracktest.BuildLine(0, 1000, 100), tracktest.BuildLine(3000, 5000, 100)),
			[]track.Point{roadtest.At(0, 2000)}, []float64{1000, 2000},
		},
		{
			"cuts across the antimeridian", track.New([]track.Point{{Lon: 179.99}, {Lon: -179.99}}),
			[]track.Point{{Lon: -180}}, []float64{612, 612},
		},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			var zones []privacy.Zone
			for _, centre := range testCase.centres {
				zones = append(zones, locateZone(centre))
			}

			assert.Equal(t, testCase.expectedLengthsM, listSegmentLengthsM(privacy.TrimTrack(testCase.ride, zones)))
		})
	}
}

func TestCreateZones(t *testing.T) {
	loop := track.New([]track.Point{roadtest.At(0, 0), roadtest.At(0, 3000), roadtest.At(0, 0)})

	t.Run("adds a zone at each end of a line", func(t *testing.T) {
		assert.Len(t, privacy.CreateZones(loop.Slice(0, 3000), nil, createRandom(0)), 2)
	})

	t.Run("reuses a centre within 200 m", func(t *testing.T) {
		assert.Empty(t, privacy.CreateZones(loop, []privacy.Zone{locateZone(roadtest.At(0, 199))}, createRandom(0)))
	})

	t.Run("adds a zone when the nearest centre is over 200 m away", func(t *testing.T) {
		assert.Len(t, privacy.CreateZones(loop, []privacy.Zone{locateZone(roadtest.At(0, 201))}, createRandom(0)), 1)
	})

	t.Run("spreads a loop's only centre over the 200 m around its start", func(t *testing.T) {
		var offsetSumM float64
		for seed := range uint64(seedCount) {
			zones := privacy.CreateZones(loop, nil, createRandom(seed))
			require.Len(t, zones, 1)
			offsetM := track.MeasureDistanceM(loop.Points[0], track.Point{Lat: zones[0].Lat, Lon: zones[0].Lon})
			require.LessOrEqual(t, offsetM, 200.0)
			offsetSumM += offsetM
		}

		assert.InDelta(t, 130, offsetSumM/seedCount, 10)
	})
}

func TestTrimTrackProperties(t *testing.T) {
	checkProperty := func(name string, holds func(ride, trimmed track.Track, zones []privacy.Zone) bool) {
		t.Run(name, func(t *testing.T) {
			for seed := range uint64(seedCount) {
				ride := tracktest.GenerateTrack(seed)
				zones := append(privacy.CreateZones(ride, nil, createRandom(seed)), locateZone(ride.InterpolatePoint(ride.LengthM()/2)))
				require.True(t, holds(ride, privacy.TrimTrack(ride, zones), zones), "seed=%d", seed)
			}
		})
	}

	checkProperty("stays 300 m from the start and the finish", func(ride, trimmed track.Track, _ []privacy.Zone) bool {
		return min(measureClearanceM(trimmed, ride.Points[0]), measureClearanceM(trimmed, ride.Points[len(ride.Points)-1])) >= 300
	})

	checkProperty("enters no zone", func(_, trimmed track.Track, zones []privacy.Zone) bool {
		clearanceM := math.Inf(1)
		for _, zone := range zones {
			clearanceM = min(clearanceM, measureClearanceM(trimmed, track.Point{Lat: zone.Lat, Lon: zone.Lon}))
		}
		return clearanceM > 499.5
	})

	checkProperty("keeps every point over 550 m from the centres, in order", func(ride, trimmed track.Track, zones []privacy.Zone) bool {
		listDistantPoints := func(points []track.Point) (distant []track.Point) {
			for _, point := range points {
				nearestM := math.Inf(1)
				for _, zone := range zones {
					nearestM = min(nearestM, track.MeasureDistanceM(point, track.Point{Lat: zone.Lat, Lon: zone.Lon}))
				}
				if nearestM > 550 {
					distant = append(distant, point)
				}
			}
			return distant
		}
		return assert.ObjectsAreEqual(listDistantPoints(ride.Points), listDistantPoints(trimmed.Points))
	})
}
