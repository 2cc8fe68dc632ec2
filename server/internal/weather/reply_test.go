package weather

import (
	"encoding/json"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const locationJSON = `{
	"latitude": 42.52, "utc_offset_seconds": 0,
	"hourly_units": {"time": "iso8601", "temperature_2m": "°C", "wind_gusts_10m": "undefined"},
	"hourly": {
		"time": ["2027-05-15T10:00", "2027-05-15T11:00"],
		"temperature_2m": [10, 16], "apparent_temperature": [8, 14],
		"precipitation": [0, 3.1], "precipitation_probability": [5, 80],
		"wind_speed_10m": [10, 22], "wind_gusts_10m": [null, null], "wind_direction_10m": [350, 20],
		"weather_code": [2, 63], "is_day": [1, 1]
	}
}`

// readAtTwentyPastTen parses locationJSON with one replacement.
func readAtTwentyPastTen(t *testing.T, oldText, newText string) *Values {
	t.Helper()
	forecasts, err := parseReply([]byte(strings.Replace(locationJSON, oldText, newText, 1)), []cell{{}})
	require.NoError(t, err)
	return forecasts[0].readValues(addHours(10).Add(20*time.Minute), 0)
}

func TestValuesInterpolateInstantsAndTakeSumsFromEndOfHour(t *testing.T) {
	expected := &Values{
		TempC: 12, FeelsLikeC: new(10.0), WindKmh: 14, WindFromDeg: new(0.0),
		PrecipMm: 3.1, PrecipProbabilityPercent: new(80), Code: new(63),
	}

	assert.Equal(t, expected, readAtTwentyPastTen(t, "", ""))
}

func TestValuesAreUnavailableWithoutTemperaturePrecipitationOrWind(t *testing.T) {
	for name, replacement := range map[string][2]string{
		"null temperature":   {"[10, 16]", "[10, null]"},
		"null precipitation": {"[0, 3.1]", "[0, null]"},
		"null wind":          {"[10, 22]", "[null, 22]"},
		"placeholder value":  {"[10, 16]", "[-999, 16]"},
		"absent variable":    {`"wind_speed_10m"`, `"other"`},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Nil(t, readAtTwentyPastTen(t, replacement[0], replacement[1]))
		})
	}
}

func TestCodeOfFogComesFromNearestHour(t *testing.T) {
	assert.Equal(t, new(45), readAtTwentyPastTen(t, "[2, 63]", "[45, 1]").Code)
}

func TestCodeOfPreviousHoursRainDoesNotApply(t *testing.T) {
	assert.Equal(t, new(2), readAtTwentyPastTen(t, "[2, 63]", "[63, 2]").Code)
}

func TestParseReplyAppliesUTCOffset(t *testing.T) {
	body := strings.Replace(locationJSON, `"utc_offset_seconds": 0`, `"utc_offset_seconds": 7200`, 1)

	forecasts, err := parseReply([]byte(body), []cell{{}})

	require.NoError(t, err)
	assert.Equal(t, addHours(8), forecasts[0].FirstHourAt)
}

func TestParseReplyMatchesLocationsByIndex(t *testing.T) {
	body := "[" + locationJSON + "," + strings.Replace(locationJSON, "[10, 16]", "[1, 2]", 1) + "]"

	forecasts, err := parseReply([]byte(body), []cell{{LatIndex: 7}, {LatIndex: 3}})

	require.NoError(t, err)
	assert.Equal(t, cell{LatIndex: 3}, forecasts[1].cell)
	assert.Equal(t, []float32{1, 2}, forecasts[1].TempC)
}

func TestParseReplyRejectsWrongLocationCount(t *testing.T) {
	_, err := parseReply([]byte("["+locationJSON+"]"), make([]cell, 2))

	assert.EqualError(t, err, "forecast reply has 1 locations, expected 2")
}

func TestParseReplyRejectsInconsistentLocation(t *testing.T) {
	for expected, replacement := range map[string][2]string{
		`hourly.temperature_2m: unit "°F", expected "°C"`:       {"°C", "°F"},
		`hourly.precipitation: 1 values, expected 2`:            {"[0, 3.1]", "[0]"},
		`hourly.time: "2027-05-15T13:00" is not one hour after`: {"T11:00", "T13:00"},
	} {
		_, err := parseReply([]byte(strings.Replace(locationJSON, replacement[0], replacement[1], 1)), []cell{{}})

		assert.ErrorContains(t, err, expected)
	}
}

func FuzzParseReply(f *testing.F) {
	f.Add([]byte(locationJSON), uint8(0))
	f.Add([]byte("["+locationJSON+","+locationJSON+"]"), uint8(1))
	f.Add([]byte(`{"error": true, "reason": "overloaded"}`), uint8(0))
	f.Fuzz(func(t *testing.T, body []byte, extraCellCount uint8) {
		cells := make([]cell, 1+extraCellCount%3)
		forecasts, err := parseReply(body, cells)
		if err != nil {
			return
		}
		require.Len(t, forecasts, len(cells))
		for _, parsed := range forecasts {
			for index := range parsed.TempC {
				// NaN and infinity cannot be encoded, so they would make a report unstorable.
				_, err := json.Marshal(parsed.readValues(parsed.FirstHourAt.Add(time.Duration(index)*50*time.Minute), 20))
				require.NoError(t, err)
			}
		}
	})
}
