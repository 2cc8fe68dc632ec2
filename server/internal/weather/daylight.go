package weather

import (
	"time"

	"github.com/nathan-osman/go-sunrise"

	"voral/server/internal/hazard"
)

const (
	// horizonElevationDeg is the elevation of the sun's centre at sunrise and sunset, refraction included.
	horizonElevationDeg = -0.83
	solarTimePerDegree  = 4 * time.Minute
)

func isDaylight(lat, lon float64, at time.Time) bool {
	return sunrise.Elevation(lat, lon, at) > horizonElevationDeg
}

// findDaylightPeriod returns the period that contains at or, at night, the next one. Both results are nil on a day
// without sunrise and sunset.
func findDaylightPeriod(lat, lon float64, at time.Time) (sunriseAt, sunsetAt *time.Time) {
	year, month, day := at.UTC().Add(time.Duration(lon * float64(solarTimePerDegree))).Date()
	riseAt, setAt := sunrise.SunriseSunset(lat, lon, year, month, day)
	if at.After(setAt) {
		riseAt, setAt = sunrise.SunriseSunset(lat, lon, year, month, day+1)
	}
	if riseAt.IsZero() {
		return nil, nil
	}
	return &riseAt, &setAt
}

// findDarkness returns the stretches between sunset and sunrise. It needs no forecast.
func (p samplingPlan) findDarkness(samples []Sample) []hazard.Notice {
	var boundariesM []float64
	if !samples[0].IsDaylight {
		boundariesM = append(boundariesM, 0)
	}
	for index, next := range samples[1:] {
		previous := samples[index]
		if previous.PassAt.After(p.windowEndAt) {
			// Only the finish is sampled from here on, and it may be several nights away.
			samples = samples[:index+1]
			break
		}
		if previous.IsDaylight != next.IsDaylight {
			boundariesM = append(boundariesM, searchDistanceM(previous.DistanceM, next.DistanceM, func(distanceM float64) bool {
				point := p.ride.Track.InterpolatePoint(distanceM)
				passAt := samples[0].PassAt.Add(p.ride.Schedule.EstimateElapsed(distanceM))
				return isDaylight(point.Lat, point.Lon, passAt) == next.IsDaylight
			}))
		}
	}
	if last := samples[len(samples)-1]; !last.IsDaylight {
		boundariesM = append(boundariesM, last.DistanceM)
	}
	var notices []hazard.Notice
	for index := 0; index < len(boundariesM); index += 2 {
		extent := p.ride.buildExtent(boundariesM[index], boundariesM[index+1])
		notices = append(notices, hazard.Notice{Kind: hazard.NoticeDarkness, Extent: extent})
	}
	return notices
}
