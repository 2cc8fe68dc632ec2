package weather

import (
	"math"
	"time"

	"voral/server/internal/hazard"
)

// samplingPlan holds the part of a ride's evaluation that does not depend on the start time.
type samplingPlan struct {
	ride        Ride
	positions   []position
	windowEndAt time.Time
}

// position is a sampled point with the section of the track that it stands for.
type position struct {
	samplePoint
	sectionStartM, sectionEndM float64
	lat, lon, headingDeg       float64
	elevationM                 *float64
	elapsed                    time.Duration
	climbedM                   float64
	cell                       cell
	// forecast is nil when none is available.
	forecast *forecast
}

func newSamplingPlan(ride Ride, earliestStartAt, windowEndAt time.Time) samplingPlan {
	points := ride.selectSamplePoints(ride.findReachM(windowEndAt.Sub(earliestStartAt)))
	positions := make([]position, len(points))
	for index, point := range points {
		location := ride.Track.InterpolatePoint(point.distanceM)
		current := position{
			samplePoint:   point,
			sectionStartM: (points[max(index-1, 0)].distanceM + point.distanceM) / 2,
			sectionEndM:   (point.distanceM + points[min(index+1, len(points)-1)].distanceM) / 2,
			lat:           location.Lat,
			lon:           location.Lon,
			headingDeg:    math.Mod(math.Round(ride.Track.MeasureHeadingDeg(point.distanceM)), 360),
			elapsed:       ride.Schedule.EstimateElapsed(point.distanceM),
			climbedM:      ride.Profile.InterpolateGainM(point.distanceM),
		}
		if elevationM, isKnown := ride.Profile.InterpolateElevationM(point.distanceM); isKnown {
			current.elevationM = new(roundToTenth(elevationM))
		}
		current.cell = findCell(current.lat, current.lon, current.elevationM)
		positions[index] = current
	}
	return samplingPlan{ride: ride, positions: positions, windowEndAt: windowEndAt}
}

// readValues returns the forecast of the position at index, or nil when it is unavailable at that time.
func (p samplingPlan) readValues(index int, at time.Time) *Values {
	if at.After(p.windowEndAt) {
		return nil
	}
	position := &p.positions[index]
	var heightAboveBandM float64
	if position.elevationM != nil {
		heightAboveBandM = *position.elevationM - position.cell.elevationM()
	}
	return position.forecast.readValues(at, heightAboveBandM)
}

// readSamples returns one sample per position. startAt must be in UTC.
func (p samplingPlan) readSamples(startAt time.Time) []Sample {
	samples := make([]Sample, len(p.positions))
	for index, position := range p.positions {
		passAt := startAt.Add(position.elapsed)
		values := p.readValues(index, passAt)
		samples[index] = Sample{
			Kind:         position.kind,
			DistanceM:    position.distanceM,
			Lat:          position.lat,
			Lon:          position.lon,
			ElevationM:   position.elevationM,
			HeadingDeg:   position.headingDeg,
			PassAt:       passAt,
			IsDaylight:   isDaylight(position.lat, position.lon, passAt),
			Values:       values,
			WindRelation: classifyWind(values, position.headingDeg),
		}
	}
	return samples
}

func (p samplingPlan) buildReport(startAt time.Time) Report {
	samples := p.readSamples(startAt)
	report := Report{
		Status:   calculateStatus(samples),
		StartAt:  startAt,
		FinishAt: samples[len(samples)-1].PassAt,
		Samples:  samples,
		Hazards:  p.findHazards(samples),
		Notices:  append(p.findNotices(samples), p.findDarkness(samples)...),
	}
	report.SunriseAt, report.SunsetAt = findDaylightPeriod(samples[0].Lat, samples[0].Lon, startAt)
	report.WindSections, report.WindShares = p.measureWind(samples)
	for index, sample := range samples {
		if sample.Values == nil {
			continue
		}
		if fetchedAt := p.positions[index].forecast.FetchedAt; report.DataAt == nil || fetchedAt.Before(*report.DataAt) {
			report.DataAt = &fetchedAt
		}
	}
	return report
}

func calculateStatus(samples []Sample) hazard.SourceStatus {
	availableCount := 0
	for _, sample := range samples {
		if sample.Values != nil {
			availableCount++
		}
	}
	switch availableCount {
	case 0:
		return hazard.StatusUnchecked
	case len(samples):
		return hazard.StatusChecked
	default:
		return hazard.StatusPartial
	}
}
