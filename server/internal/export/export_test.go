package export_test

import (
	"strings"
	"testing"
	"time"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/internal/analysis"
	"voral/server/internal/elevation"
	"voral/server/internal/export"
	"voral/server/internal/gpx"
	"voral/server/internal/hazard"
	"voral/server/internal/library"
	"voral/server/internal/locale"
	"voral/server/internal/roadtest"
	"voral/server/internal/track"
	"voral/server/internal/track/tracktest"
)

// gappedTrack has a gap at km 1, between 1 km and 5 km north.
var gappedTrack = track.New(tracktest.BuildLine(0, 1000, 500), tracktest.BuildLine(5000, 6000, 500))

func buildCourse(t *testing.T, result analysis.Result, language locale.Language, warningDistanceM float64) gpx.Course {
	t.Helper()
	stored := library.Analysis{Result: result}
	stored.CreatedAt = time.Date(2027, time.May, 12, 8, 0, 0, 0, time.UTC)
	if result.Checks == nil {
		stored.Result.Checks = buildChecks(hazard.StatusChecked)
	}
	route := library.RouteDetail{Track: gappedTrack, Profile: result.Profile, Analysis: &stored}
	course, err := export.BuildCourse(route, locale.Locale{Language: language}, warningDistanceM)
	require.NoError(t, err)
	return course
}

func buildChecks(status hazard.SourceStatus) map[analysis.Source]analysis.SourceCheck {
	checks := map[analysis.Source]analysis.SourceCheck{}
	for _, source := range analysis.Sources {
		checks[source] = analysis.SourceCheck{Status: status}
	}
	return checks
}

func TestBuildCourseLocatesWaypoint(t *testing.T) {
	gapM := gappedTrack.DistancesM[2]
	for name, testCase := range map[string]struct {
		hazardM, northM, warningM float64
		expected                  gpx.Waypoint
	}{
		"at the hazard's start":             {700, 700, 0, gpx.Waypoint{DistanceM: 700}},
		"at the warning distance":           {700, 700, 200, gpx.Waypoint{DistanceM: 500}},
		"no earlier than the start":         {100, 100, 500, gpx.Waypoint{DistanceM: 0}},
		"no earlier than its segment":       {1100, 5100, 500, gpx.Waypoint{DistanceM: 1000}},
		"at the entry of a tunnel in a gap": {gapM, 1000, 0, gpx.Waypoint{DistanceM: 1000, IsBeforeGap: true}},
		"ahead of a tunnel in a gap":        {gapM, 1000, 200, gpx.Waypoint{DistanceM: 800}},
		"after the gap when the hazard is":  {gapM, 5000, 200, gpx.Waypoint{DistanceM: 1000}},
	} {
		t.Run(name, func(t *testing.T) {
			start := roadtest.At(0, testCase.northM)
			extent := hazard.Extent{StartDistanceM: testCase.hazardM, Lat: start.Lat, Lon: start.Lon}
			result := analysis.Result{Hazards: []hazard.Hazard{{Type: hazard.Tunnel, Cause: hazard.CauseTunnel, Extent: extent}}}

			actual := buildCourse(t, result, locale.English, testCase.warningM).Waypoints[0]

			assert.InDelta(t, testCase.expected.DistanceM, actual.DistanceM, 0.01)
			assert.Equal(t, testCase.expected.IsBeforeGap, actual.IsBeforeGap)
		})
	}
}

func TestWaypointNamesFitDevicesInEveryLanguage(t *testing.T) {
	var result analysis.Result
	for _, hazardType := range []hazard.Type{hazard.Tunnel, hazard.DangerousRoad, hazard.Roadworks, hazard.Closure, hazard.Unpaved, hazard.Weather} {
		result.Hazards = append(result.Hazards, hazard.Hazard{Type: hazardType, Cause: hazard.CauseWorks})
	}
	for _, language := range locale.Languages {
		for _, waypoint := range buildCourse(t, result, language, 0).Waypoints {
			assert.NotContains(t, []string{waypoint.Name, waypoint.ShortName}, "")
			assert.LessOrEqual(t, len(waypoint.Name), 15, waypoint.Name)
			assert.LessOrEqual(t, utf8.RuneCountInString(waypoint.ShortName), 10, waypoint.ShortName)
		}
	}
}

func TestWaypointDescriptionHasASCIISpacesAndMinusSigns(t *testing.T) {
	cold := hazard.Hazard{Type: hazard.Weather, Cause: hazard.CauseCold, Facts: hazard.Facts{TempC: new(-3.0)}}

	actual := buildCourse(t, analysis.Result{Hazards: []hazard.Hazard{cold}}, locale.English, 0)

	assert.Equal(t, "Cold, down to -3 °C", actual.Waypoints[0].Description)
}

func TestCourseDescriptionHasASCIISpaces(t *testing.T) {
	coverage := hazard.Coverage{CheckedDistanceM: 1500, UncheckedDistanceM: 500}

	actual := buildCourse(t, analysis.Result{Coverage: coverage}, locale.Spanish, 0)

	assert.Contains(t, actual.Description, "solo en un 75 % de la ruta")
}

func TestDescriptionSaysWhatWasNotChecked(t *testing.T) {
	const opening = "Analysed by Voral on 12 May 2027. "
	const disclaimer = "There may be other hazards: these warnings don't replace your judgement or the traffic rules."
	for name, testCase := range map[string]struct {
		status     hazard.SourceStatus
		uncheckedM float64
		expected   string
	}{
		"everything checked":      {hazard.StatusChecked, 0, ""},
		"short unmatched stretch": {hazard.StatusChecked, 100, "Roads checked on only 95% of the route. "},
		"nothing checked":         {hazard.StatusUnchecked, 2000, "Roads not checked. Roadworks and closures not checked. Weather not checked. "},
		"partly checked": {hazard.StatusPartial, 500, "Roads checked on only 75% of the route. " +
			"Roadworks and closures not checked on part of the route. Weather not checked on part of the route. "},
	} {
		t.Run(name, func(t *testing.T) {
			coverage := hazard.Coverage{CheckedDistanceM: 2000 - testCase.uncheckedM, UncheckedDistanceM: testCase.uncheckedM}

			actual := buildCourse(t, analysis.Result{Checks: buildChecks(testCase.status), Coverage: coverage}, locale.English, 0)

			assert.Equal(t, opening+testCase.expected+disclaimer, actual.Description)
		})
	}
}

func TestBuildCourseTakesMissingElevationFromCreditedTerrain(t *testing.T) {
	profile := elevation.Profile{DistancesM: []float64{0, 2000}, ElevationsM: []*float64{new(1000.0), new(1200.0)}, Attribution: "NASA SRTM"}

	actual := buildCourse(t, analysis.Result{Profile: profile}, locale.English, 0)

	assert.InDelta(t, 1050, actual.Track.Points[1].ElevationM, 0.01)
	assert.Contains(t, actual.Description, "Data: NASA SRTM.")
}

func TestBuildFileNameKeepsOnlySafeCharacters(t *testing.T) {
	for routeName, expected := range map[string]string{
		"Coll d'Ordino i Beixalís": "coll-d-ordino-i-beixalis.gpx",
		"Paral·lel":                "parallel.gpx",
		"../a\\b: \"c\"\r\n":       "a-b-c.gpx",
		"🚲":                        "voral.gpx",
		strings.Repeat("a", 120):   strings.Repeat("a", 60) + ".gpx",
	} {
		assert.Equal(t, expected, export.BuildFileName(routeName, "gpx"))
	}
}
