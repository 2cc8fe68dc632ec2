package locale

import (
	"math"
	"strconv"
	"strings"
	"time"

	"golang.org/x/text/language"
	"golang.org/x/text/message"
	"golang.org/x/text/number"
)

const (
	metresPerKilometre = 1000
	metresPerMile      = 1609.344
	metresPerFoot      = 0.3048
	millimetresPerInch = 25.4

	// shortLengthLimit is the number of metres or feet from which a distance is given in kilometres or miles.
	shortLengthLimit = 1000

	noBreakSpace = "\u00a0"
	minusSign    = "\u2212"
)

var typographyReplacer = strings.NewReplacer(noBreakSpace, " ", minusSign, "-")

// SimplifyTypography replaces the no-break spaces and minus signs of a rendered text with their ASCII forms, for
// devices whose fonts lack them.
func SimplifyTypography(text string) string {
	return typographyReplacer.Replace(text)
}

// FormatNumber rounds value to at most maxDecimals decimals and uses the language's separators.
func (l Locale) FormatNumber(value float64, maxDecimals int) string {
	scale := math.Pow10(maxDecimals)
	rounded := math.Round(value*scale) / scale
	if rounded == 0 {
		return "0" // Negative zero would print as "-0".
	}
	printer := message.NewPrinter(language.Make(string(l.Language)))
	return strings.Replace(printer.Sprint(number.Decimal(rounded, number.MaxFractionDigits(maxDecimals))), "-", minusSign, 1)
}

// formatQuantity keeps the number and its unit on one line.
func (l Locale) formatQuantity(value float64, maxDecimals int, unit string) string {
	return l.FormatNumber(value, maxDecimals) + noBreakSpace + unit
}

// FormatDistance returns a length such as "850 m", "2.9 km", "490 ft" or "1.8 mi".
func (l Locale) FormatDistance(distanceM float64) string {
	switch {
	case l.Units == Imperial && math.Round(distanceM/metresPerFoot) >= shortLengthLimit:
		return l.formatQuantity(distanceM/metresPerMile, 1, "mi")
	case math.Round(distanceM) >= shortLengthLimit:
		return l.formatQuantity(distanceM/metresPerKilometre, 1, "km")
	default:
		return l.FormatElevation(distanceM)
	}
}

// FormatPosition returns a position along a route as a phrase, such as "at km 4.2" or "at mile 2.6".
func (l Locale) FormatPosition(distanceM float64) string {
	if l.Units == Imperial {
		return l.Translate("position.mile", Values{"Number": l.FormatNumber(distanceM/metresPerMile, 1)})
	}
	return l.Translate("position.kilometre", Values{"Number": l.FormatNumber(distanceM/metresPerKilometre, 1)})
}

// FormatElevation returns a height such as "2,408 m" or "7,900 ft".
func (l Locale) FormatElevation(elevationM float64) string {
	if l.Units == Imperial {
		return l.formatQuantity(elevationM/metresPerFoot, 0, "ft")
	}
	return l.formatQuantity(elevationM, 0, "m")
}

// FormatSpeed returns a speed such as "80 km/h" or "50 mph".
func (l Locale) FormatSpeed(speedKmh float64) string {
	if l.Units == Imperial {
		return l.formatQuantity(speedKmh*metresPerKilometre/metresPerMile, 0, "mph")
	}
	return l.formatQuantity(speedKmh, 0, "km/h")
}

// FormatTemperature returns a temperature such as "−3 °C" or "27 °F".
func (l Locale) FormatTemperature(temperatureC float64) string {
	if l.Units == Imperial {
		return l.formatQuantity(temperatureC*9/5+32, 0, "°F")
	}
	return l.formatQuantity(temperatureC, 0, "°C")
}

// FormatPrecipitation returns a rate such as "2.5 mm/h" or "0.1 in/h".
func (l Locale) FormatPrecipitation(millimetresPerHour float64) string {
	if l.Units == Imperial {
		return l.formatQuantity(millimetresPerHour/millimetresPerInch, 2, "in/h")
	}
	return l.formatQuantity(millimetresPerHour, 1, "mm/h")
}

// FormatDate returns the day and month in date's own time zone, such as "1 April" or "1 d'abril".
func (l Locale) FormatDate(date time.Time) string {
	return l.Translate("date."+strings.ToLower(date.Month().String()), Values{"Day": date.Day()})
}

// FormatDateWithYear returns a date such as "1 April 2027" or "1 de abril de 2027".
func (l Locale) FormatDateWithYear(date time.Time) string {
	return l.Translate("date.with_year", Values{"Date": date, "Year": strconv.Itoa(date.Year())})
}
