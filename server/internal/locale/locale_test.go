package locale

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

func TestMatchLanguage(t *testing.T) {
	for name, testCase := range map[string]struct {
		acceptLanguage string
		expected       Language
	}{
		"ignores the region":             {"ca-AD", Catalan},
		"prefers the highest weight":     {"en;q=0.5, ca;q=0.9", Catalan},
		"skips unsupported languages":    {"fr, en;q=0.5", English},
		"falls back without a header":    {"", Spanish},
		"falls back on a wildcard":       {"*", Spanish},
		"falls back on a malformed list": {"en;q=high", Spanish},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, MatchLanguage(testCase.acceptLanguage, Spanish))
		})
	}
}

func TestFormat(t *testing.T) {
	english, spanish, catalan := Locale{English, Metric}, Locale{Spanish, Metric}, Locale{Catalan, Metric}
	imperial := Locale{English, Imperial}
	april := time.Date(2027, time.April, 3, 12, 0, 0, 0, time.UTC)

	for name, testCase := range map[string]struct{ expected, actual string }{
		"short distance in metres":          {"850\u00a0m", english.FormatDistance(850.4)},
		"distance that rounds up to 1 km":   {"1\u00a0km", english.FormatDistance(999.6)},
		"distance with a decimal comma":     {"2,9\u00a0km", spanish.FormatDistance(2879)},
		"short distance in feet":            {"492\u00a0ft", imperial.FormatDistance(150)},
		"distance in miles":                 {"1.8\u00a0mi", imperial.FormatDistance(2879)},
		"elevation with a group separator":  {"2.408\u00a0m", catalan.FormatElevation(2408)},
		"speed in miles per hour":           {"50\u00a0mph", imperial.FormatSpeed(80.467)},
		"temperature without negative zero": {"0\u00a0°C", english.FormatTemperature(-0.3)},
		"temperature below zero":            {"−3\u00a0°C", catalan.FormatTemperature(-3.1)},
		"temperature in Fahrenheit":         {"95\u00a0°F", imperial.FormatTemperature(35)},
		"precipitation in millimetres":      {"2,5\u00a0mm/h", catalan.FormatPrecipitation(2.54)},
		"precipitation in inches":           {"0.08\u00a0in/h", imperial.FormatPrecipitation(2)},
		"Catalan date with an elision":      {"3\u00a0d'abril", catalan.FormatDate(april)},
		"year without a group separator":    {"3\u00a0de abril de 2027", spanish.FormatDateWithYear(april)},
		"date of the zero locale":           {"3\u00a0April", Locale{}.FormatDate(april)},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, testCase.actual)
		})
	}
}

func TestTranslateSelectsPluralByCount(t *testing.T) {
	actual := Locale{Language: Catalan}.Translate("error.code_incorrect", Values{"Count": 3})

	assert.Equal(t, "El codi no és correcte. Et queden 3 intents.", actual)
}

func TestTranslateNeverShowsMessageID(t *testing.T) {
	assert.Empty(t, Locale{}.Translate("missing.message", nil))
}
