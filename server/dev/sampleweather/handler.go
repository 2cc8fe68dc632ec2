// Package sampleweather is a stand-in for the forecast source. It speaks the Open-Meteo protocol.
package sampleweather

import (
	"encoding/json"
	"fmt"
	"log/slog"
	"math"
	"net/http"
	"net/url"
	"slices"
	"strconv"
	"strings"
	"time"
)

// Attribution is the credit to show with the stand-in's values.
const Attribution = "Sample weather"

const (
	hourLayout = "2006-01-02T15:04"
	// terrainElevationM applies to a request without elevations.
	terrainElevationM = 400
	maxLocationCount  = 1000
	maxRange          = 16 * 24 * time.Hour
)

// Query is a position and a full hour.
type Query struct {
	Lat, Lon, ElevationM float64
	Time                 time.Time
}

// Conditions is the weather for a Query. Precipitation and gusts cover the hour before its time. NaN is sent as null.
type Conditions struct {
	TempC, FeelsLikeC                  float64
	PrecipMm, PrecipProbabilityPercent float64
	WindKmh, GustKmh, WindFromDeg      float64
	// Code is a WMO weather code.
	Code float64
}

// Model calculates the weather anywhere.
type Model func(Query) Conditions

var variables = map[string]struct {
	unit     string
	getValue func(Conditions) float64
}{
	"temperature_2m":            {"°C", func(c Conditions) float64 { return c.TempC }},
	"apparent_temperature":      {"°C", func(c Conditions) float64 { return c.FeelsLikeC }},
	"precipitation":             {"mm", func(c Conditions) float64 { return c.PrecipMm }},
	"precipitation_probability": {"%", func(c Conditions) float64 { return math.Round(c.PrecipProbabilityPercent) }},
	"wind_speed_10m":            {"km/h", func(c Conditions) float64 { return c.WindKmh }},
	"wind_gusts_10m":            {"km/h", func(c Conditions) float64 { return c.GustKmh }},
	"wind_direction_10m":        {"°", func(c Conditions) float64 { return math.Round(c.WindFromDeg) }},
	"weather_code":              {"wmo code", func(c Conditions) float64 { return c.Code }},
}

type locationReply struct {
	Latitude         float64           `json:"latitude"`
	Longitude        float64           `json:"longitude"`
	Elevation        float64           `json:"elevation"`
	LocationID       int               `json:"location_id,omitempty"`
	UTCOffsetSeconds int               `json:"utc_offset_seconds"`
	Timezone         string            `json:"timezone"`
	HourlyUnits      map[string]string `json:"hourly_units"`
	Hourly           map[string]any    `json:"hourly"`
}

// NewHandler serves GET /v1/forecast from model, for requests with start_hour and end_hour in GMT.
func NewHandler(model Model) http.Handler {
	mux := http.NewServeMux()
	mux.HandleFunc("GET /v1/forecast", func(writer http.ResponseWriter, request *http.Request) {
		locations, err := buildReply(model, request.URL.Query())
		switch {
		case err != nil:
			writeJSON(writer, http.StatusBadRequest, map[string]any{"error": true, "reason": err.Error()})
		case len(locations) == 1:
			writeJSON(writer, http.StatusOK, locations[0])
		default:
			writeJSON(writer, http.StatusOK, locations)
		}
	})
	return mux
}

func buildReply(model Model, parameters url.Values) ([]locationReply, error) {
	positions, err := parsePositions(parameters)
	if err != nil {
		return nil, err
	}
	hours, err := parseHours(parameters)
	if err != nil {
		return nil, err
	}
	names := strings.Split(parameters.Get("hourly"), ",")
	for _, name := range names {
		if _, isKnown := variables[name]; !isKnown {
			return nil, fmt.Errorf("unknown hourly variable %q", name)
		}
	}
	locations := make([]locationReply, len(positions))
	for index, position := range positions {
		locations[index] = buildLocation(model, position, hours, names)
		locations[index].LocationID = index
	}
	return locations, nil
}

func buildLocation(model Model, query Query, hours []time.Time, names []string) locationReply {
	times := make([]string, len(hours))
	conditions := make([]Conditions, len(hours))
	for index, hour := range hours {
		query.Time = hour
		times[index], conditions[index] = hour.Format(hourLayout), model(query)
	}
	location := locationReply{
		Latitude:    query.Lat,
		Longitude:   query.Lon,
		Elevation:   query.ElevationM,
		Timezone:    "GMT",
		HourlyUnits: map[string]string{"time": "iso8601"},
		Hourly:      map[string]any{"time": times},
	}
	for _, name := range names {
		variable := variables[name]
		values := make([]*float64, len(hours))
		for index := range values {
			if value := variable.getValue(conditions[index]); !math.IsNaN(value) {
				values[index] = new(math.Round(value*10) / 10)
			}
		}
		location.HourlyUnits[name], location.Hourly[name] = variable.unit, values
	}
	return location
}

func parsePositions(parameters url.Values) ([]Query, error) {
	lats, err := parseNumbers(parameters, "latitude", 90)
	if err != nil {
		return nil, err
	}
	lons, err := parseNumbers(parameters, "longitude", 180)
	if err != nil {
		return nil, err
	}
	elevationsM := slices.Repeat([]float64{terrainElevationM}, len(lats))
	if parameters.Has("elevation") {
		if elevationsM, err = parseNumbers(parameters, "elevation", math.MaxFloat32); err != nil {
			return nil, err
		}
	}
	if len(lons) != len(lats) || len(elevationsM) != len(lats) || len(lats) > maxLocationCount {
		return nil, fmt.Errorf("latitude, longitude and elevation must have equal lengths of at most %d", maxLocationCount)
	}
	positions := make([]Query, len(lats))
	for index := range positions {
		positions[index] = Query{Lat: lats[index], Lon: lons[index], ElevationM: elevationsM[index]}
	}
	return positions, nil
}

func parseNumbers(parameters url.Values, name string, maxMagnitude float64) ([]float64, error) {
	var numbers []float64
	for text := range strings.SplitSeq(parameters.Get(name), ",") {
		number, err := strconv.ParseFloat(text, 64)
		if err != nil || math.IsNaN(number) || math.Abs(number) > maxMagnitude {
			return nil, fmt.Errorf("invalid %s %q", name, text)
		}
		numbers = append(numbers, number)
	}
	return numbers, nil
}

func parseHours(parameters url.Values) ([]time.Time, error) {
	start, err := time.Parse(hourLayout, parameters.Get("start_hour"))
	if err != nil {
		return nil, fmt.Errorf("parse start_hour: %w", err)
	}
	end, err := time.Parse(hourLayout, parameters.Get("end_hour"))
	if err != nil {
		return nil, fmt.Errorf("parse end_hour: %w", err)
	}
	if end.Before(start) || end.Sub(start) > maxRange {
		return nil, fmt.Errorf("end_hour must be at most %s after start_hour", maxRange)
	}
	var hours []time.Time
	for hour := start; !hour.After(end); hour = hour.Add(time.Hour) {
		hours = append(hours, hour)
	}
	return hours, nil
}

func writeJSON(writer http.ResponseWriter, status int, body any) {
	writer.Header().Set("Content-Type", "application/json; charset=utf-8")
	writer.WriteHeader(status)
	if err := json.NewEncoder(writer).Encode(body); err != nil {
		slog.Warn("write sample forecast", "error", err)
	}
}
