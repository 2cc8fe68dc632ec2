// Package hazardtext renders hazards and notices in a reader's language and units.
package hazardtext

import (
	"cmp"
	"slices"
	"strings"
	"unicode"

	"voral/server/internal/hazard"
	"voral/server/internal/locale"
)

// namedSurfaces have a text of their own. Any other is called unpaved.
var namedSurfaces = []string{"compacted", "gravel", "dirt", "grass", "sand", "mud", "rock"}

// forecastMessageIDs quote a forecast's value. Each has a variant with the suffix "_without_value".
var forecastMessageIDs = []string{"hazard.wind", "hazard.rain", "hazard.heat", "hazard.cold", "hazard.ice", "notice.gusts"}

// Reader is the rider for whom a text is rendered.
type Reader struct {
	locale.Locale
	// OmitsForecastValues gives "Strong wind" instead of "Wind of 42 km/h".
	OmitsForecastValues bool
}

func (r Reader) translateCondition(messageID string, values locale.Values) string {
	if r.OmitsForecastValues && slices.Contains(forecastMessageIDs, messageID) {
		messageID += "_without_value"
	}
	return r.Translate(messageID, values)
}

// FormatDetail returns a short description, such as "CG-3, no shoulder recorded".
func FormatDetail(reader Reader, found hazard.Hazard) string {
	facts := found.Facts
	clauses := []string{GetRoadLabel(facts.RoadRef, facts.RoadName)}
	if found.Type == hazard.Tunnel && found.Cause == hazard.CauseBicycleBan {
		clauses = append(clauses, formatCause(reader, hazard.CauseTunnel, found.Extent, facts))
	}
	if found.Cause != hazard.CauseNoShoulder {
		clauses = append(clauses, formatCause(reader, found.Cause, found.Extent, facts))
	}
	if found.Cause == hazard.CauseNoShoulder || found.Cause == hazard.CauseSpeedLimit {
		clauses = append(clauses, reader.Translate(selectShoulderMessage(facts), nil))
	}
	if found.ValidUntil != nil {
		values := locale.Values{"Date": reader.FormatDateWithYear(*found.ValidUntil)}
		clauses[len(clauses)-1] += " " + reader.Translate("hazard.until", values)
	}
	return joinClauses(clauses...)
}

// FormatAdvice returns one line on how to ride through the hazard.
func FormatAdvice(reader Reader, found hazard.Hazard) string {
	subject := string(found.Cause)
	switch {
	case found.Type == hazard.DangerousRoad && found.Facts.HasCyclewayBeside:
		subject = "cycleway_beside"
	case found.Type == hazard.Tunnel && found.Cause != hazard.CauseBicycleBan && found.Severity == hazard.SeverityHigh:
		subject = "long_tunnel"
	case found.Type == hazard.Unpaved && found.Severity == hazard.SeverityHigh:
		subject = "rough_surface"
	}
	return reader.Translate("advice."+subject, nil)
}

// FormatNotice returns a short description, such as "Steep descent, up to 12%".
func FormatNotice(reader Reader, notice hazard.Notice) string {
	values := formatValues(reader, notice.Extent, notice.Facts)
	if notice.Cause != "" {
		values["Cause"] = formatCause(reader, notice.Cause, notice.Extent, notice.Facts)
	}
	return joinClauses(GetRoadLabel(notice.Facts.RoadRef, notice.Facts.RoadName), reader.translateCondition("notice."+string(notice.Kind), values))
}

// FormatFinding returns the line that is shown beside a score, such as "Closed at km 4.2".
func FormatFinding(reader Reader, finding hazard.Finding) string {
	if notice := finding.Notice; notice != nil {
		return joinClauses(reader.Translate("notice."+string(notice.Kind), nil) + " " + reader.FormatPosition(notice.StartDistanceM))
	}
	found := finding.Hazard
	var subject string
	if found.Cause == hazard.CauseRoadClosed || found.Cause == hazard.CauseSpeedLimit {
		subject = reader.Translate("finding."+string(found.Cause), formatValues(reader, found.Extent, found.Facts))
	} else {
		subject = formatCause(reader, found.Cause, found.Extent, found.Facts)
	}
	return joinClauses(subject + " " + reader.FormatPosition(found.StartDistanceM))
}

// GetRoadLabel returns a road's first number, else its name. OSM separates several numbers with semicolons.
func GetRoadLabel(ref, name string) string {
	firstRef, _, _ := strings.Cut(ref, ";")
	return cmp.Or(strings.TrimSpace(firstRef), name)
}

func formatCause(reader Reader, cause hazard.Cause, extent hazard.Extent, facts hazard.Facts) string {
	messageID := "hazard." + string(cause)
	if cause == hazard.CauseSurface && slices.Contains(namedSurfaces, facts.Surface) {
		messageID += "_" + facts.Surface
	}
	return reader.translateCondition(messageID, formatValues(reader, extent, facts))
}

func selectShoulderMessage(facts hazard.Facts) string {
	switch {
	case facts.HasShoulder:
		return "hazard.shoulder"
	case facts.IsShoulderRecorded:
		return "hazard.no_shoulder"
	default:
		return "hazard.no_shoulder_recorded"
	}
}

func formatValues(reader Reader, extent hazard.Extent, facts hazard.Facts) locale.Values {
	values := locale.Values{
		"Length":        reader.FormatDistance(extent.LengthM),
		"SpeedLimit":    reader.FormatSpeed(float64(facts.MaxSpeedKmh)),
		"Gradient":      reader.FormatNumber(facts.GradientPercent, 0),
		"Wind":          reader.FormatSpeed(facts.WindKmh),
		"Precipitation": reader.FormatPrecipitation(facts.PrecipMm),
	}
	if facts.TempC != nil {
		values["Temperature"] = reader.FormatTemperature(*facts.TempC)
	}
	return values
}

// joinClauses skips the empty clauses and capitalises the result.
func joinClauses(clauses ...string) string {
	text := []rune(strings.Join(slices.DeleteFunc(clauses, func(clause string) bool { return clause == "" }), ", "))
	if len(text) > 0 {
		text[0] = unicode.ToUpper(text[0])
	}
	return string(text)
}
