package weather

import "voral/server/internal/hazard"

const freezingPointC = 0

// threshold gives a cause its severity from the intensity minimum upwards.
type threshold struct {
	severity hazard.Severity
	cause    hazard.Cause
	minimum  float64
}

// thresholds is ordered by precedence. See measureIntensity for the unit of each minimum.
var thresholds = []threshold{
	{hazard.SeverityHigh, hazard.CauseIce, 0.1},
	{hazard.SeverityHigh, hazard.CauseWind, 60},
	{hazard.SeverityHigh, hazard.CauseRain, 8},
	{hazard.SeverityHigh, hazard.CauseHeat, 40},
	{hazard.SeverityMedium, hazard.CauseWind, 50},
	{hazard.SeverityMedium, hazard.CauseRain, 4},
	{hazard.SeverityMedium, hazard.CauseHeat, 38},
	{hazard.SeverityMedium, hazard.CauseCold, 3},
	{hazard.SeverityLow, hazard.CauseWind, 40},
	{hazard.SeverityLow, hazard.CauseRain, 2},
	{hazard.SeverityLow, hazard.CauseHeat, 35},
	{hazard.SeverityLow, hazard.CauseCold, 0},
}

// measureIntensity returns a value that grows as cause gets worse: km/h for wind, mm/h for rain and ice, °C for heat
// and °C below freezing for cold.
func (v *Values) measureIntensity(cause hazard.Cause) float64 {
	switch {
	case cause == hazard.CauseWind:
		return v.WindKmh
	case cause == hazard.CauseHeat:
		return v.TempC
	case cause == hazard.CauseCold:
		return freezingPointC - v.TempC
	case cause == hazard.CauseIce && v.TempC > freezingPointC:
		return 0
	default:
		return v.PrecipMm
	}
}

// classifyValues returns the worst adverse condition. The severity is 0 when there is none or values is nil.
func classifyValues(values *Values) (hazard.Severity, hazard.Cause) {
	if values == nil {
		return 0, ""
	}
	for _, threshold := range thresholds {
		if values.measureIntensity(threshold.cause) >= threshold.minimum {
			return threshold.severity, threshold.cause
		}
	}
	return 0, ""
}

func (v *Values) buildFacts() hazard.Facts {
	return hazard.Facts{WindKmh: v.WindKmh, PrecipMm: v.PrecipMm, TempC: new(v.TempC)}
}

func (p samplingPlan) findHazards(samples []Sample) []hazard.Hazard {
	var stretches []hazard.Stretch
	for index, position := range p.positions {
		if severity, cause := classifyValues(samples[index].Values); severity > 0 {
			stretch := hazard.Stretch{StartM: position.sectionStartM, EndM: position.sectionEndM, Severity: severity, Cause: cause}
			stretches = append(stretches, stretch)
		}
	}
	var hazards []hazard.Hazard
	for _, run := range hazard.MergeStretches(stretches, 0) {
		for _, part := range run.SplitIntoParts() {
			hazards = append(hazards, hazard.Hazard{
				Type:     hazard.Weather,
				Severity: part.Severity,
				Extent:   p.ride.buildExtent(part.StartM, part.EndM),
				Cause:    part.Cause,
				Facts:    p.findPeakValues(samples, part).buildFacts(),
			})
		}
	}
	return hazards
}

// findPeakValues returns the most intense values among the sections that gave part its severity and cause.
func (p samplingPlan) findPeakValues(samples []Sample, part hazard.Stretch) *Values {
	var peak *Values
	for index := range p.positions {
		if position := &p.positions[index]; position.sectionEndM < part.StartM || position.sectionStartM > part.EndM {
			continue
		}
		values := samples[index].Values
		if severity, cause := classifyValues(values); severity != part.Severity || cause != part.Cause {
			continue
		}
		if peak == nil || values.measureIntensity(part.Cause) > peak.measureIntensity(part.Cause) {
			peak = values
		}
	}
	return peak
}
