package hazardtext

import (
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/api"
	"voral/server/internal/hazard"
	"voral/server/internal/locale"
)

var (
	english  = Reader{Locale: locale.Locale{Language: locale.English}}
	spanish  = Reader{Locale: locale.Locale{Language: locale.Spanish}}
	catalan  = Reader{Locale: locale.Locale{Language: locale.Catalan}}
	imperial = Reader{Locale: locale.Locale{Language: locale.English, Units: locale.Imperial}}
)

func newHazard(hazardType hazard.Type, cause hazard.Cause, facts hazard.Facts) hazard.Hazard {
	return hazard.Hazard{Type: hazardType, Cause: cause, Facts: facts, Extent: hazard.Extent{StartDistanceM: 4200, LengthM: 2900}}
}

func newClosure(endDay int) hazard.Hazard {
	closure := newHazard(hazard.Closure, hazard.CauseRoadClosed, hazard.Facts{})
	closure.ValidUntil = new(time.Date(2027, time.May, endDay, 12, 0, 0, 0, time.UTC))
	return closure
}

func TestFormatDetail(t *testing.T) {
	for _, testCase := range []struct {
		reader   Reader
		found    hazard.Hazard
		expected string
	}{
		{english, newHazard(hazard.DangerousRoad, hazard.CauseNoShoulder, hazard.Facts{RoadRef: "CG-3;E-9", RoadName: "Vial"}), "CG-3, no shoulder recorded"},
		{spanish, newHazard(hazard.DangerousRoad, hazard.CauseNoShoulder, hazard.Facts{RoadName: "Vial", IsShoulderRecorded: true}), "Vial, sin arcén"},
		{imperial, newHazard(hazard.DangerousRoad, hazard.CauseSpeedLimit, hazard.Facts{MaxSpeedKmh: 80, HasShoulder: true}), "50\u00a0mph, with a shoulder"},
		{catalan, newHazard(hazard.Tunnel, hazard.CauseUnlitTunnel, hazard.Facts{}), "2,9\u00a0km de túnel sense il·luminar"},
		{english, newHazard(hazard.Tunnel, hazard.CauseBicycleBan, hazard.Facts{}), "2.9\u00a0km tunnel, no bikes allowed"},
		{imperial, newHazard(hazard.Unpaved, hazard.CauseSurface, hazard.Facts{Surface: "gravel"}), "1.8\u00a0mi of gravel"},
		{spanish, newHazard(hazard.Unpaved, hazard.CauseSurface, hazard.Facts{Surface: "unpaved"}), "2,9\u00a0km sin asfaltar"},
		{imperial, newHazard(hazard.Weather, hazard.CauseCold, hazard.Facts{TempC: new(-3.0)}), "Cold, down to 27\u00a0°F"},
		{catalan, newClosure(11), "Carretera tallada fins al dia 11\u00a0de maig de 2027"},
	} {
		t.Run(testCase.expected, func(t *testing.T) {
			assert.Equal(t, testCase.expected, FormatDetail(testCase.reader, testCase.found))
		})
	}
}

func TestFormatAdviceNamesACyclewayBesideTheRoad(t *testing.T) {
	road := newHazard(hazard.DangerousRoad, hazard.CauseNoShoulder, hazard.Facts{HasCyclewayBeside: true})

	assert.Equal(t, "A cycleway runs beside this road. Take it if you can.", FormatAdvice(english, road))
}

func TestFormatNoticeIncludesItsCause(t *testing.T) {
	notice := hazard.Notice{Kind: hazard.NoticeWeatherIfSlower, Cause: hazard.CauseRain, Facts: hazard.Facts{PrecipMm: 2.5}}

	assert.Equal(t, "Si subes más despacio: lluvia de 2,5\u00a0mm/h", FormatNotice(spanish, notice))
}

func TestFormatFindingLocatesAHazard(t *testing.T) {
	assert.Equal(t, "Closed at mile\u00a02.6", FormatFinding(imperial, hazard.Finding{Hazard: new(newClosure(30))}))
}

func TestFormatFindingLocatesANotice(t *testing.T) {
	storm := hazard.Notice{Kind: hazard.NoticeThunderstorm, Extent: hazard.Extent{StartDistanceM: 4200}}

	assert.Equal(t, "Tempesta al km\u00a04,2", FormatFinding(catalan, hazard.Finding{Notice: &storm}))
}

func TestEveryValueOfTheAPIHasACompleteText(t *testing.T) {
	spec, err := openapi3.NewLoader().LoadFromData(api.Spec)
	require.NoError(t, err)
	const completeText = `^[^<>{}_]+$`
	for _, language := range locale.Languages {
		reader := Reader{Locale: locale.Locale{Language: language}}
		for _, cause := range spec.Components.Schemas["HazardCause"].Value.Enum {
			found := newHazard("", hazard.Cause(cause.(string)), hazard.Facts{TempC: new(0.0)})
			assert.Regexp(t, completeText, FormatDetail(reader, found), "%s %s", language, cause)
			assert.Regexp(t, completeText, FormatAdvice(reader, found), "%s %s", language, cause)
		}
		for _, surface := range spec.Components.Schemas["Surface"].Value.Enum {
			found := newHazard(hazard.Unpaved, hazard.CauseSurface, hazard.Facts{Surface: surface.(string)})
			assert.Regexp(t, completeText, FormatDetail(reader, found), "%s %s", language, surface)
		}
		for _, kind := range spec.Components.Schemas["NoticeKind"].Value.Enum {
			notice := hazard.Notice{Kind: hazard.NoticeKind(kind.(string)), Cause: hazard.CauseWorks}
			assert.Regexp(t, completeText, FormatNotice(reader, notice), "%s %s", language, kind)
		}
	}
}

func TestWeatherTextsWithoutForecastValuesHaveNoNumber(t *testing.T) {
	const onlyWords = `^\pL[\pL :]*\pL$`
	facts := hazard.Facts{WindKmh: 42, PrecipMm: 3, TempC: new(-2.0)}
	for _, language := range locale.Languages {
		reader := Reader{Locale: locale.Locale{Language: language}, OmitsForecastValues: true}
		for _, cause := range []hazard.Cause{hazard.CauseWind, hazard.CauseRain, hazard.CauseHeat, hazard.CauseCold, hazard.CauseIce} {
			assert.Regexp(t, onlyWords, FormatDetail(reader, newHazard(hazard.Weather, cause, facts)))
			assert.Regexp(t, onlyWords, FormatNotice(reader, hazard.Notice{Kind: hazard.NoticeWeatherIfSlower, Cause: cause, Facts: facts}))
		}
		assert.Regexp(t, onlyWords, FormatNotice(reader, hazard.Notice{Kind: hazard.NoticeGusts, Facts: facts}))
	}
}
