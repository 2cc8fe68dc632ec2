package weather

import (
	"encoding/json"
	"fmt"
	"math"
	"time"
)

// hourLayout is Open-Meteo's time format, which has neither seconds nor a zone.
const hourLayout = "2006-01-02T15:04"

// variable describes one hourly variable of the Open-Meteo protocol.
type variable struct {
	name, unit string
	// A value outside this range is a placeholder or corrupt, and counts as missing.
	minimum, maximum float64
	selectSeries     func(*forecast) *[]float32
}

var variables = []variable{
	{"temperature_2m", "°C", -100, 70, func(f *forecast) *[]float32 { return &f.TempC }},
	{"apparent_temperature", "°C", -120, 90, func(f *forecast) *[]float32 { return &f.FeelsLikeC }},
	{"precipitation", "mm", 0, 500, func(f *forecast) *[]float32 { return &f.PrecipMm }},
	{"precipitation_probability", "%", 0, 100, func(f *forecast) *[]float32 { return &f.PrecipProbabilityPercent }},
	{"wind_speed_10m", "km/h", 0, 500, func(f *forecast) *[]float32 { return &f.WindKmh }},
	{"wind_gusts_10m", "km/h", 0, 500, func(f *forecast) *[]float32 { return &f.GustKmh }},
	{"wind_direction_10m", "°", 0, 360, func(f *forecast) *[]float32 { return &f.WindFromDeg }},
	{"weather_code", "wmo code", 0, 99, func(f *forecast) *[]float32 { return &f.Code }},
}

type locationReply struct {
	UTCOffsetSeconds int                        `json:"utc_offset_seconds"`
	HourlyUnits      map[string]string          `json:"hourly_units"`
	Hourly           map[string]json.RawMessage `json:"hourly"`
}

// parseReply returns one forecast per cell. Locations are matched by index, because the reply's coordinates are those
// of the model's grid.
func parseReply(body []byte, cells []cell) ([]*forecast, error) {
	locations := make([]locationReply, 1)
	var target any = &locations
	if len(cells) == 1 {
		// A single location comes as an object, not as an array.
		target = &locations[0]
	}
	if err := json.Unmarshal(body, target); err != nil {
		return nil, fmt.Errorf("decode forecast reply: %w", err)
	}
	if len(locations) != len(cells) {
		return nil, fmt.Errorf("forecast reply has %d locations, expected %d", len(locations), len(cells))
	}
	forecasts := make([]*forecast, len(cells))
	for index, location := range locations {
		parsed, err := location.parseForecast(cells[index])
		if err != nil {
			return nil, fmt.Errorf("parse forecast location index=%d: %w", index, err)
		}
		forecasts[index] = parsed
	}
	return forecasts, nil
}

func (l locationReply) parseForecast(key cell) (*forecast, error) {
	parsed := &forecast{cell: key}
	if l.Hourly == nil {
		return parsed, nil
	}
	firstHourAt, hourCount, err := l.parseHours()
	if err != nil {
		return nil, fmt.Errorf("hourly.time: %w", err)
	}
	parsed.FirstHourAt = firstHourAt
	for _, variable := range variables {
		if *variable.selectSeries(parsed), err = l.parseSeries(variable, hourCount); err != nil {
			return nil, fmt.Errorf("hourly.%s: %w", variable.name, err)
		}
	}
	return parsed, nil
}

func (l locationReply) parseHours() (firstHourAt time.Time, hourCount int, err error) {
	var texts []string
	if err := json.Unmarshal(l.Hourly["time"], &texts); err != nil {
		return time.Time{}, 0, err
	}
	zone := time.FixedZone("", l.UTCOffsetSeconds)
	for index, text := range texts {
		hourAt, err := time.ParseInLocation(hourLayout, text, zone)
		if err != nil {
			return time.Time{}, 0, err
		}
		if index == 0 {
			firstHourAt = hourAt.UTC()
		} else if hourAt.Sub(firstHourAt) != time.Duration(index)*time.Hour {
			return time.Time{}, 0, fmt.Errorf("%q is not one hour after %q", text, texts[index-1])
		}
	}
	return firstHourAt, len(texts), nil
}

// parseSeries returns hourCount values, with NaN for each missing one.
func (l locationReply) parseSeries(variable variable, hourCount int) ([]float32, error) {
	values := make([]*float64, hourCount)
	if encoded, isPresent := l.Hourly[variable.name]; isPresent {
		if err := json.Unmarshal(encoded, &values); err != nil {
			return nil, err
		}
	}
	if len(values) != hourCount {
		return nil, fmt.Errorf("%d values, expected %d", len(values), hourCount)
	}
	unit, hasUnit := l.HourlyUnits[variable.name]
	series := make([]float32, hourCount)
	for index, value := range values {
		switch {
		case value == nil || *value < variable.minimum || *value > variable.maximum:
			series[index] = float32(math.NaN())
		case hasUnit && unit != variable.unit:
			// Checked per value, because a variable that the model lacks is all null with the unit "undefined".
			return nil, fmt.Errorf("unit %q, expected %q", unit, variable.unit)
		default:
			series[index] = float32(*value)
		}
	}
	return series, nil
}
