package weather

import (
	"math"
	"time"
)

const lapseRateCPerM = 0.0065

// forecast holds the hourly values of one cell, valid at the centre of its elevation band.
type forecast struct {
	cell
	FetchedAt   time.Time
	FirstHourAt time.Time
	// Instantaneous values.
	TempC, FeelsLikeC, WindKmh, WindFromDeg []float32
	// Values of the hour that ends at the element's time.
	PrecipMm, PrecipProbabilityPercent, GustKmh []float32
	// Code is instantaneous for clouds and fog, and covers the preceding hour for precipitation.
	Code []float32
}

// readValues returns the values at a time, for a position heightAboveBandM above the centre of the elevation band.
// The source has already applied the altitude up to that centre. The result is nil when temperature, precipitation or
// wind is missing, and for a nil forecast.
func (f *forecast) readValues(at time.Time, heightAboveBandM float64) *Values {
	if f == nil {
		return nil
	}
	hours := at.Sub(f.FirstHourAt).Hours()
	hourEndIndex := int(math.Floor(hours)) + 1
	coolingC := heightAboveBandM * lapseRateCPerM
	tempC := interpolateHourly(f.TempC, hours) - coolingC
	windKmh := interpolateHourly(f.WindKmh, hours)
	precipMm := getHourly(f.PrecipMm, hourEndIndex)
	if math.IsNaN(tempC) || math.IsNaN(windKmh) || math.IsNaN(precipMm) {
		return nil
	}
	return &Values{
		TempC:                    roundToTenth(tempC),
		PrecipMm:                 roundToTenth(precipMm),
		WindKmh:                  roundToTenth(windKmh),
		FeelsLikeC:               makeOptional[float64](interpolateHourly(f.FeelsLikeC, hours) - coolingC),
		PrecipProbabilityPercent: makeOptional[int](getHourly(f.PrecipProbabilityPercent, hourEndIndex)),
		GustKmh:                  makeOptional[float64](getHourly(f.GustKmh, hourEndIndex)),
		WindFromDeg:              makeOptional[float64](interpolateDirectionDeg(f.WindFromDeg, hours)),
		Code:                     makeOptional[int](selectCode(f.Code, hours)),
	}
}

// hasValues reports whether any hour is usable.
func (f *forecast) hasValues() bool {
	for index := range f.TempC {
		if f.readValues(f.FirstHourAt.Add(time.Duration(index)*time.Hour), 0) != nil {
			return true
		}
	}
	return false
}

// getHourly returns NaN, the mark of a missing value, for an index outside the series.
func getHourly(series []float32, index int) float64 {
	if index < 0 || index >= len(series) {
		return math.NaN()
	}
	return float64(series[index])
}

// getSurroundingValues returns the values on both sides of a fractional index, and the weight of the second.
func getSurroundingValues(series []float32, hours float64) (before, after, fraction float64) {
	wholeHours := math.Floor(hours)
	return getHourly(series, int(wholeHours)), getHourly(series, int(math.Ceil(hours))), hours - wholeHours
}

func interpolateHourly(series []float32, hours float64) float64 {
	before, after, fraction := getSurroundingValues(series, hours)
	return before + (after-before)*fraction
}

// interpolateDirectionDeg follows the shorter arc, so that halfway between 350° and 10° is 0°.
func interpolateDirectionDeg(series []float32, hours float64) float64 {
	before, after, fraction := getSurroundingValues(series, hours)
	return math.Mod(math.Round(before+math.Remainder(after-before, 360)*fraction)+360, 360)
}

// selectCode takes precipitation from the end of the hour, like PrecipMm, and the sky from the nearest full hour.
func selectCode(codes []float32, hours float64) float64 {
	hourEndCode := getHourly(codes, int(math.Floor(hours))+1)
	nearestCode := getHourly(codes, int(math.Round(hours)))
	if hourEndCode < firstPrecipitationCode && nearestCode < firstPrecipitationCode {
		return nearestCode
	}
	return hourEndCode
}

func makeOptional[Number int | float64](value float64) *Number {
	if math.IsNaN(value) {
		return nil
	}
	return new(Number(roundToTenth(value)))
}

// roundToTenth rounds halves up. Unlike math.Round it never returns -0, which would be displayed with its sign.
func roundToTenth(value float64) float64 {
	return math.Floor(value*10+0.5) / 10
}
