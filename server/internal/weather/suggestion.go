package weather

import (
	"cmp"
	"context"
	"slices"
	"time"

	"voral/server/internal/hazard"
)

// penaltyTolerance is the difference below which two starts count as equally dry, calm or mild.
const penaltyTolerance = 0.02

// Reason tells why a start is suggested. The values are those of the API's BestStartReason.
type Reason string

// Reasons.
const (
	ReasonNoHazards     Reason = "no_hazards"
	ReasonFewestHazards Reason = "fewest_hazards"
	ReasonDriest        Reason = "driest"
	ReasonLeastWind     Reason = "least_wind"
	ReasonMildest       Reason = "mildest"
)

// Suggestion is a start time with a full forecast, daylight throughout and no thunderstorm.
type Suggestion struct {
	StartAt     time.Time
	Reason      Reason
	HazardCount int
}

// comfortCriteria is ordered by what riders care about most.
var comfortCriteria = []struct {
	reason     Reason
	getPenalty func(assessment) float64
}{
	{ReasonDriest, func(a assessment) float64 { return a.rainPenalty }},
	{ReasonLeastWind, func(a assessment) float64 { return a.windPenalty }},
	{ReasonMildest, func(a assessment) float64 { return a.temperaturePenalty }},
}

// FindBetterStart suggests a start time without adverse weather in avoided, the extent of a weather hazard of the ride
// that starts at currentStartAt. Among the starts of lowest risk it takes the nearest to currentStartAt. The result is
// nil when every such start has more hazards or more risk than the current one.
func (s *Service) FindBetterStart(ctx context.Context, ride Ride, currentStartAt time.Time, avoided hazard.Extent) (*Suggestion, error) {
	now := s.now()
	plan, err := s.loadPlan(ctx, ride, now)
	if err != nil {
		return nil, err
	}
	current := plan.assessStart(currentStartAt.UTC())
	candidates := slices.DeleteFunc(selectCandidates(plan.assessStartHours(now, time.UTC)), func(start assessment) bool {
		return start.hasHazardIn(avoided) || len(start.hazards) > len(current.hazards) || start.calculateRisk() > current.calculateRisk()
	})
	if len(candidates) == 0 {
		return nil, nil
	}
	best := slices.MinFunc(candidates, func(first, second assessment) int {
		return cmp.Or(
			cmp.Compare(first.calculateRisk(), second.calculateRisk()),
			cmp.Compare(first.startAt.Sub(currentStartAt).Abs(), second.startAt.Sub(currentStartAt).Abs()),
		)
	})
	return best.buildSuggestion(selectReason(best, append(candidates, current))), nil
}

// selectCandidates returns the starts that may be suggested.
func selectCandidates(assessments []assessment) []assessment {
	return slices.DeleteFunc(slices.Clone(assessments), func(start assessment) bool {
		return !start.hasFullForecast || !start.isDaylight || start.hasThunderstorm
	})
}

// selectReason names a criterion in which no candidate beats best, preferring one in which best beats another.
func selectReason(best assessment, candidates []assessment) Reason {
	hazardReason := ReasonFewestHazards
	if len(best.hazards) == 0 {
		hazardReason = ReasonNoHazards
	}
	hasFewestHazards, hasFewerHazards := rankAmong(best, candidates, func(a assessment) float64 { return float64(len(a.hazards)) })
	if hasFewestHazards && hasFewerHazards {
		return hazardReason
	}
	for _, criterion := range comfortCriteria {
		if isLowest, isBelowAnother := rankAmong(best, candidates, criterion.getPenalty); isLowest && isBelowAnother {
			return criterion.reason
		}
	}
	if hasFewestHazards {
		return hazardReason
	}
	// Another start has fewer hazards, but more severe ones.
	return ReasonMildest
}

func rankAmong(start assessment, candidates []assessment, getValue func(assessment) float64) (isLowest, isBelowAnother bool) {
	isLowest = true
	for _, other := range candidates {
		difference := getValue(other) - getValue(start)
		isLowest = isLowest && difference >= -penaltyTolerance
		isBelowAnother = isBelowAnother || difference > penaltyTolerance
	}
	return isLowest, isBelowAnother
}

func (a assessment) hasHazardIn(extent hazard.Extent) bool {
	return slices.ContainsFunc(a.hazards, func(found hazard.Hazard) bool {
		return found.StartDistanceM < extent.EndDistanceM && found.EndDistanceM > extent.StartDistanceM
	})
}

func (a assessment) buildSuggestion(reason Reason) *Suggestion {
	return &Suggestion{StartAt: a.startAt, Reason: reason, HazardCount: len(a.hazards)}
}
