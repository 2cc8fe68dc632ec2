package roadgraph

import (
	"math"
	"regexp"
	"strconv"
	"strings"
)

const (
	kmhPerMph = 1.609344
	// A higher number is a tagging error.
	maxPlausibleSpeedKmh = 200
	// "ES:rural" means this on an unpaved road.
	spanishUnpavedSpeedKmh = 30
)

// speedKmhByCode lists only the codes that have one value: "ES:urban" and "AD:rural" have several.
var speedKmhByCode = map[string]float64{
	"walk": 6, "AD:urban": 50,
	"ES:living_street": 20, "ES:rural": 90, "ES:trunk": 90, "ES:motorway": 120,
	"FR:living_street": 20, "FR:urban": 50, "FR:rural": 80, "FR:motorway": 130,
	"PT:urban": 50, "PT:rural": 90, "PT:trunk": 100, "PT:motorway": 120,
	"IT:urban": 50, "IT:rural": 90, "IT:trunk": 110, "IT:motorway": 130,
	"CH:urban": 50, "CH:rural": 80, "CH:trunk": 100, "CH:motorway": 120,
	"AT:urban": 50, "AT:rural": 100, "AT:motorway": 130,
	"DE:urban": 50, "DE:rural": 100,
	"GB:nsl_single": 60 * kmhPerMph, "GB:nsl_dual": 70 * kmhPerMph, "GB:motorway": 70 * kmhPerMph,
}

// speedPattern matches "80", "80 km/h", "50 mph" and the numbered zones "ES:zone30", "DE:zone:30" and "DE:30".
var speedPattern = regexp.MustCompile(`^(?:[A-Z]{2}:(?:zone:?)?)?(\d{1,3}(?:\.\d+)?) ?(mph|km/h|kmh|kph)?$`)

func parseMaxSpeedKmh(tags Tags, directionalKey string) int16 {
	for _, key := range []string{directionalKey, "maxspeed", "maxspeed:type", "source:maxspeed", "zone:maxspeed", "zone:traffic"} {
		limits, isTagged := tags[key]
		if !isTagged {
			continue
		}
		if limits == "ES:rural" && parseSurface(tags).IsUnpaved() {
			return spanishUnpavedSpeedKmh
		}
		// Of several limits, the highest is the one that endangers the rider.
		var highestKmh float64
		for value := range strings.SplitSeq(limits, ";") {
			highestKmh = max(highestKmh, parseSpeedKmh(strings.TrimSpace(value)))
		}
		if highestKmh > 0 {
			return int16(math.Round(highestKmh))
		}
	}
	return 0
}

// parseSpeedKmh returns 0 for a value that names no single limit.
func parseSpeedKmh(value string) float64 {
	match := speedPattern.FindStringSubmatch(value)
	if match == nil {
		return speedKmhByCode[value]
	}
	speed, err := strconv.ParseFloat(match[1], 64)
	if match[2] == "mph" {
		speed *= kmhPerMph
	}
	if err != nil || speed > maxPlausibleSpeedKmh {
		return 0
	}
	return speed
}
