package gpx_test

import (
	"encoding/xml"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/internal/gpx"
	"voral/server/internal/track"
	"voral/server/internal/track/tracktest"
)

func writeGPX(t *testing.T, course gpx.Course) string {
	t.Helper()
	var output strings.Builder
	require.NoError(t, gpx.Write(&output, course))
	return output.String()
}

func writeTCX(t *testing.T, course gpx.Course) string {
	t.Helper()
	var output strings.Builder
	require.NoError(t, gpx.WriteTCX(&output, course, gpx.Timing{
		StartAt:         time.Date(2027, time.May, 12, 8, 0, 0, 0, time.UTC),
		EstimateElapsed: func(distanceM float64) time.Duration { return time.Duration(distanceM/10) * time.Second },
	}))
	return output.String()
}

func TestReadReversesWrite(t *testing.T) {
	names := []string{"Anada & tornada <2>", `"Coll" d'Ordino ]]>`, "Col·lada 🚲 &amp;"}
	for seed := range uint64(100) {
		expected := gpx.File{Name: names[seed%3], Track: tracktest.GenerateTrack(seed)}

		actual := readFile(t, writeGPX(t, gpx.Course{Name: expected.Name, Track: expected.Track}), "")

		require.Equal(t, expected, actual, "seed=%d", seed)
	}
}

func TestWritePutsWaypointOnTrackPoint(t *testing.T) {
	route := track.New(tracktest.BuildLine(0, 1000, 500), tracktest.BuildLine(5000, 6000, 500))
	for name, testCase := range map[string]struct {
		waypoint                          gpx.Waypoint
		expectedIndex, expectedPointCount int
	}{
		"existing point":     {gpx.Waypoint{DistanceM: 500.4}, 1, 6},
		"between two points": {gpx.Waypoint{DistanceM: 700}, 2, 7},
		"before a gap":       {gpx.Waypoint{DistanceM: route.DistancesM[2], IsBeforeGap: true}, 2, 6},
		"after a gap":        {gpx.Waypoint{DistanceM: route.DistancesM[2]}, 3, 6},
		"beyond the finish":  {gpx.Waypoint{DistanceM: 2005}, 5, 6},
	} {
		t.Run(name, func(t *testing.T) {
			type position struct {
				Lat string `xml:"lat,attr"`
				Lon string `xml:"lon,attr"`
			}
			var actual struct {
				Waypoint position   `xml:"wpt"`
				Points   []position `xml:"trk>trkseg>trkpt"`
			}

			content := writeGPX(t, gpx.Course{Track: route, Waypoints: []gpx.Waypoint{testCase.waypoint}})

			require.NoError(t, xml.Unmarshal([]byte(content), &actual))
			assert.Len(t, actual.Points, testCase.expectedPointCount)
			assert.Equal(t, testCase.expectedIndex, slices.Index(actual.Points, actual.Waypoint))
		})
	}
}

func TestWriteUsesNoExponentNearGreenwich(t *testing.T) {
	route := track.New([]track.Point{{Lat: 40, Lon: 0.00001}, {Lat: 40, Lon: 0.1}})

	assert.Contains(t, writeGPX(t, gpx.Course{Track: route}), `lon="0.00001"`)
}

func TestWriteTCXOrdersCoursePointsOfOutAndBackByDistance(t *testing.T) {
	back := tracktest.BuildLine(0, 4500, 3)
	slices.Reverse(back)
	route := track.New(append(tracktest.BuildLine(0, 4500, 3), back...))
	type point struct {
		Time           string
		DistanceMeters float64
	}
	var document struct {
		Trackpoints  []point `xml:"Courses>Course>Track>Trackpoint"`
		CoursePoints []point `xml:"Courses>Course>CoursePoint"`
	}

	content := writeTCX(t, gpx.Course{Track: route, Waypoints: []gpx.Waypoint{{DistanceM: 7000}, {DistanceM: 2000}}})

	require.NoError(t, xml.Unmarshal([]byte(content), &document))
	var actualDistancesM []float64
	for _, coursePoint := range document.CoursePoints {
		index := slices.IndexFunc(document.Trackpoints, func(candidate point) bool { return candidate.Time == coursePoint.Time })
		actualDistancesM = append(actualDistancesM, document.Trackpoints[index].DistanceMeters)
	}
	require.Len(t, actualDistancesM, 2)
	assert.InDeltaSlice(t, []float64{2000, 7000}, actualDistancesM, 1)
}

func TestWriteTCXCutsCourseNameTo15Characters(t *testing.T) {
	course := gpx.Course{Name: "Collada de Beixalís", Track: track.New(tracktest.BuildLine(0, 100, 100))}

	assert.Contains(t, writeTCX(t, course), "<Name>Collada de Beix</Name>")
}
