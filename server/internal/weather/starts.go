package weather

import (
	"cmp"
	"context"
	"math"
	"slices"
	"time"
	// Days must be right on a host without a time zone database.
	_ "time/tzdata"
)

const (
	// maxGoodPenalty is the combined penalty up to which a start is good.
	maxGoodPenalty = 0.4
	// bestDiscomfortTolerance lets starts that a rider could not tell apart share RatingBest.
	bestDiscomfortTolerance = 0.01
	// representativeCodeQuantile makes weather that lasts over a quarter of a day represent it.
	representativeCodeQuantile = 0.75
)

// Rating grades a start time. The values are those of the API's StartRating.
type Rating string

// Ratings.
const (
	RatingBest        Rating = "best"
	RatingGood        Rating = "good"
	RatingFair        Rating = "fair"
	RatingPoor        Rating = "poor"
	RatingUnavailable Rating = "unavailable"
)

// StartOption is the result of starting at one time.
type StartOption struct {
	StartAt time.Time
	Rating  Rating
	// Discomfort ranges from 0 to 1, and lower is better. It is nil for RatingUnavailable.
	Discomfort  *float64
	HazardCount int
	// IsDaylight is true when the whole ride is in daylight.
	IsDaylight bool
}

// StartDay holds the start hours of one calendar day that lie within forecastWindow.
type StartDay struct {
	// Date is the first start, in the requested time zone.
	Date time.Time
	// Code is the WMO code that represents the day along the route, or nil without a forecast.
	Code   *int
	Starts []StartOption
	// Best is nil when no start of the day can be suggested.
	Best *Suggestion
}

// CompareStarts rates each full hour of forecastWindow as a start time, grouped by the calendar days of zone.
func (s *Service) CompareStarts(ctx context.Context, ride Ride, zone *time.Location) ([]StartDay, error) {
	now := s.now()
	plan, err := s.loadPlan(ctx, ride, now)
	if err != nil {
		return nil, err
	}
	return plan.compareStarts(now, zone), nil
}

func (p samplingPlan) compareStarts(now time.Time, zone *time.Location) []StartDay {
	var days []StartDay
	for remaining := p.assessStartHours(now, zone); len(remaining) > 0; {
		date := remaining[0].startAt.In(zone)
		startCount := 1
		for startCount < len(remaining) && remaining[startCount].startAt.In(zone).Day() == date.Day() {
			startCount++
		}
		days = append(days, p.buildStartDay(date, remaining[:startCount]))
		remaining = remaining[startCount:]
	}
	return days
}

// assessStartHours steps in elapsed hours, so a day on which the clocks change has 23 or 25 starts.
func (p samplingPlan) assessStartHours(now time.Time, zone *time.Location) []assessment {
	// Full hours of a zone such as Asia/Kolkata are not full hours of UTC.
	_, offsetSeconds := now.In(zone).Zone()
	offset := time.Duration(offsetSeconds) * time.Second
	var assessments []assessment
	for at := now.UTC().Add(offset).Truncate(time.Hour).Add(-offset); at.Before(now.Add(forecastWindow)); at = at.Add(time.Hour) {
		if !at.Before(now) {
			assessments = append(assessments, p.assessStart(at))
		}
	}
	return assessments
}

func (p samplingPlan) buildStartDay(date time.Time, assessments []assessment) StartDay {
	day := StartDay{Date: date, Code: p.selectDayCode(assessments)}
	var bestDiscomfort float64
	if candidates := selectCandidates(assessments); len(candidates) > 0 {
		best := slices.MinFunc(candidates, func(first, second assessment) int {
			return cmp.Compare(first.calculateDiscomfort(), second.calculateDiscomfort())
		})
		day.Best, bestDiscomfort = best.buildSuggestion(selectReason(best, candidates)), best.calculateDiscomfort()
	}
	for _, start := range assessments {
		option := StartOption{
			StartAt:     start.startAt,
			Rating:      start.selectRating(bestDiscomfort),
			HazardCount: len(start.hazards),
			IsDaylight:  start.isDaylight,
		}
		if start.hasFullForecast {
			option.Discomfort = new(math.Round(start.calculateDiscomfort()*1000) / 1000)
		}
		day.Starts = append(day.Starts, option)
	}
	return day
}

func (a assessment) selectRating(bestDiscomfort float64) Rating {
	switch {
	case !a.hasFullForecast:
		return RatingUnavailable
	case a.calculateRisk() > 0:
		return RatingPoor
	case !a.isDaylight || a.hasNotice || a.combinePenalties() > maxGoodPenalty:
		return RatingFair
	case a.calculateDiscomfort() <= bestDiscomfort+bestDiscomfortTolerance:
		return RatingBest
	default:
		return RatingGood
	}
}

// selectDayCode considers every position at the day's daylight hours, or at its other hours when none is left. A
// thunderstorm prevails however short it is.
func (p samplingPlan) selectDayCode(assessments []assessment) *int {
	codesByDaylight := map[bool][]int{}
	for _, start := range assessments {
		isDaylightHour := isDaylight(p.positions[0].lat, p.positions[0].lon, start.startAt)
		for index := range p.positions {
			if values := p.readValues(index, start.startAt); values != nil && values.Code != nil {
				codesByDaylight[isDaylightHour] = append(codesByDaylight[isDaylightHour], *values.Code)
			}
		}
	}
	codes, hasDaylight := codesByDaylight[true]
	if !hasDaylight {
		codes = codesByDaylight[false]
	}
	if len(codes) == 0 {
		return nil
	}
	slices.Sort(codes)
	if highest := codes[len(codes)-1]; slices.Contains(thunderstormCodes, highest) {
		return &highest
	}
	return new(codes[int(representativeCodeQuantile*float64(len(codes)-1))])
}
