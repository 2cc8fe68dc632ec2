package weather

import (
	"math"
	"slices"
)

const (
	// A wind within this angle of the heading is a headwind, and within it of the opposite direction a tailwind.
	maxAlignedAngleDeg = 60
	// Sections are built from equal bins, so that hairpins do not produce more than a profile can show.
	minWindBinLengthM  = 250
	maxWindBinCount    = 100
	headingCountPerBin = 20
)

var windRelations = []WindRelation{Headwind, Crosswind, Tailwind}

// classifyWind returns an empty relation when the wind's direction is unknown.
func classifyWind(values *Values, headingDeg float64) WindRelation {
	if values == nil || values.WindFromDeg == nil {
		return ""
	}
	switch angleDeg := math.Abs(math.Remainder(*values.WindFromDeg-headingDeg, 360)); {
	case angleDeg < maxAlignedAngleDeg:
		return Headwind
	case angleDeg > 180-maxAlignedAngleDeg:
		return Tailwind
	default:
		return Crosswind
	}
}

// measureWind compares the wind with the track's heading at equal steps. The shares count every step, while a section
// has the relation that prevails in each of its bins.
func (p samplingPlan) measureWind(samples []Sample) ([]WindSection, []WindShare) {
	lengthM := p.ride.Track.LengthM()
	binCount := min(max(math.Floor(lengthM/minWindBinLengthM), 1), maxWindBinCount)
	var sections []WindSection
	totalCounts := map[WindRelation]int{}
	for binIndex := 0.0; binIndex < binCount; binIndex++ {
		startM, endM := lengthM*(binIndex/binCount), lengthM*((binIndex+1)/binCount)
		counts := map[WindRelation]int{}
		for _, distanceM := range listStepCentresM(startM, endM) {
			if relation := classifyWind(findValues(samples, distanceM), p.ride.Track.MeasureHeadingDeg(distanceM)); relation != "" {
				counts[relation]++
				totalCounts[relation]++
			}
		}
		if len(counts) > 0 {
			prevailing := slices.MaxFunc(windRelations, func(first, second WindRelation) int { return counts[first] - counts[second] })
			sections = appendSection(sections, WindSection{StartDistanceM: startM, EndDistanceM: endM, Relation: prevailing})
		}
	}
	return sections, calculateShares(totalCounts)
}

func listStepCentresM(startM, endM float64) (distancesM [headingCountPerBin]float64) {
	for index := range distancesM {
		distancesM[index] = startM + (endM-startM)*(float64(index)+0.5)/headingCountPerBin
	}
	return distancesM
}

func appendSection(sections []WindSection, next WindSection) []WindSection {
	if len(sections) > 0 {
		if last := &sections[len(sections)-1]; last.Relation == next.Relation && last.EndDistanceM == next.StartDistanceM {
			last.EndDistanceM = next.EndDistanceM
			return sections
		}
	}
	return append(sections, next)
}

// calculateShares rounds the running total, so that the whole percentages add up to 100.
func calculateShares(counts map[WindRelation]int) []WindShare {
	totalCount := counts[Headwind] + counts[Crosswind] + counts[Tailwind]
	if totalCount == 0 {
		return nil
	}
	var shares []WindShare
	cumulativeCount, previousPercent := 0, 0.0
	for _, relation := range windRelations {
		cumulativeCount += counts[relation]
		cumulativePercent := math.Round(100 * float64(cumulativeCount) / float64(totalCount))
		shares = append(shares, WindShare{Relation: relation, Percent: cumulativePercent - previousPercent})
		previousPercent = cumulativePercent
	}
	return shares
}
