package weather

import (
	"math"
	"slices"
	"time"

	"voral/server/internal/hazard"
)

const (
	// A start with a hazard or a thunderstorm has more than this discomfort, and any other start at most this.
	maxHazardFreeDiscomfort = 0.6
	// halfScaleRisk is the risk that lies halfway between maxHazardFreeDiscomfort and 1.
	halfScaleRisk    = 10
	thunderstormRisk = 20

	// A penalty reaches 1 at these values.
	maxPenaltyPrecipMm = 2
	maxPenaltyWindKmh  = 40
	maxPenaltyTempC    = 35
	// Temperatures in this range have no penalty.
	minComfortableTempC = 15
	maxComfortableTempC = 24
	// certainRainPenalty applies to a dry forecast with a 100% probability of rain.
	certainRainPenalty = 0.5

	rainWeight        = 0.8
	windWeight        = 0.5
	temperatureWeight = 0.35
	darknessWeight    = 0.5
	noticeWeight      = 0.35
)

var windFactorByRelation = map[WindRelation]float64{Headwind: 1, Crosswind: 0.8, Tailwind: 0.4, "": 0.8}

// assessment holds what one start time is ranked by.
type assessment struct {
	startAt         time.Time
	hasFullForecast bool
	isDaylight      bool
	hazards         []hazard.Hazard
	hasNotice       bool
	hasThunderstorm bool
	// The penalties and darkShare are means over the distance, from 0 to 1.
	rainPenalty, windPenalty, temperaturePenalty, darkShare float64
}

func (p samplingPlan) assessStart(startAt time.Time) assessment {
	samples := p.readSamples(startAt)
	result := assessment{
		startAt:         startAt,
		hasFullForecast: calculateStatus(samples) == hazard.StatusChecked,
		isDaylight:      !slices.ContainsFunc(samples, func(sample Sample) bool { return !sample.IsDaylight }),
		hazards:         p.findHazards(samples),
		hasNotice:       len(p.findNotices(samples)) > 0,
		hasThunderstorm: slices.ContainsFunc(samples, func(sample Sample) bool { return sample.Values.hasCode(thunderstormCodes) }),
	}
	for index, sample := range samples {
		share := (p.positions[index].sectionEndM - p.positions[index].sectionStartM) / max(p.ride.Track.LengthM(), 1)
		if !sample.IsDaylight {
			result.darkShare += share
		}
		if values := sample.Values; values != nil {
			result.rainPenalty += share * calculateRainPenalty(values)
			result.windPenalty += share * min(values.WindKmh/maxPenaltyWindKmh, 1) * windFactorByRelation[sample.WindRelation]
			result.temperaturePenalty += share * calculateTemperaturePenalty(values.TempC)
		}
	}
	return result
}

// calculateRainPenalty takes a square root because getting wet matters more than how wet.
func calculateRainPenalty(values *Values) float64 {
	penalty := math.Sqrt(min(values.PrecipMm/maxPenaltyPrecipMm, 1))
	if values.PrecipProbabilityPercent != nil {
		penalty = max(penalty, certainRainPenalty*float64(*values.PrecipProbabilityPercent)/100)
	}
	return penalty
}

func calculateTemperaturePenalty(tempC float64) float64 {
	coldPenalty := (minComfortableTempC - tempC) / (minComfortableTempC - freezingPointC)
	heatPenalty := (tempC - maxComfortableTempC) / (maxPenaltyTempC - maxComfortableTempC)
	return min(max(coldPenalty, heatPenalty, 0), 1)
}

// combinePenalties ranges from 0 to below 1. Each penalty takes its weighted share of the comfort that the others leave.
func (a assessment) combinePenalties() float64 {
	comfort := (1 - rainWeight*a.rainPenalty) * (1 - windWeight*a.windPenalty) *
		(1 - temperatureWeight*a.temperaturePenalty) * (1 - darknessWeight*a.darkShare)
	if a.hasNotice {
		comfort *= 1 - noticeWeight
	}
	return 1 - comfort
}

// calculateRisk squares the severities, so that one severe hazard outweighs several slight ones.
func (a assessment) calculateRisk() int {
	risk := 0
	for _, found := range a.hazards {
		risk += int(found.Severity * found.Severity)
	}
	if a.hasThunderstorm {
		risk += thunderstormRisk
	}
	return risk
}

// calculateDiscomfort ranges from 0 to 1, and orders starts by risk first and by their penalties second.
func (a assessment) calculateDiscomfort() float64 {
	risk := a.calculateRisk()
	if risk == 0 {
		return maxHazardFreeDiscomfort * a.combinePenalties()
	}
	total := float64(risk) + a.combinePenalties()
	return maxHazardFreeDiscomfort + (1-maxHazardFreeDiscomfort)*total/(total+halfScaleRisk)
}
