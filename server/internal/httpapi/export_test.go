package httpapi_test

import (
	"encoding/xml"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/api"
	"voral/server/internal/apitest"
	"voral/server/internal/roadgraph"
	"voral/server/internal/roadtest"
	"voral/server/internal/track"
)

// loadFourTunnels stores a straight road with tunnels of 400 m at km 1, 2, 3 and 4, and returns a ride along it.
func loadFourTunnels(t *testing.T, server *apitest.Server) track.Track {
	t.Helper()
	var ways []roadgraph.Way
	points := []track.Point{roadtest.At(0, 0)}
	for index, northM := range []float64{500, 1000, 1400, 2000, 2400, 3000, 3400, 4000, 4400, 5000} {
		tags := "highway=tertiary"
		if int(northM)%1000 == 400 {
			tags += " tunnel=yes"
		}
		points = append(points, roadtest.At(0, northM))
		ways = append(ways, roadtest.NewWay(tags, points[index], points[index+1]))
	}
	server.LoadRoads(t, ways...)
	return track.New(points)
}

func TestExportRoute(t *testing.T) {
	server := apitest.Start(t)
	client := server.SignInTrialUser(t)
	ride := loadFourTunnels(t, server)
	content := strings.NewReplacer(
		"Ride", "Anada &amp; tornada &lt;2&gt;",
		"<trk>", strings.Repeat(`<wpt lat="42.5" lon="1.5"><name>Font</name></wpt>`, 30)+"<trk>",
	).Replace(string(apitest.EncodeGPX(t, ride)))
	route := client.AnalyseRoute(t, importFile(t, client, []byte(content)).ID, api.AnalysisRequest{})
	path := apitest.GetRoutePath(route.ID) + "/export"

	t.Run("has one waypoint per hazard, in the rider's language, and no others", func(t *testing.T) {
		type waypoint struct {
			Name        string `xml:"name"`
			Description string `xml:"desc"`
			Symbol      string `xml:"sym"`
			Type        string `xml:"type"`
		}
		var actual struct {
			Waypoints []waypoint `xml:"wpt"`
			TrackName string     `xml:"trk>name"`
		}

		require.NoError(t, xml.Unmarshal(client.WithHeader("Accept-Language", "es").Get(t, path).Body, &actual))

		assert.Equal(t, slices.Repeat([]waypoint{{"Túnel", "Túnel de 400 m", "Danger", "Danger"}}, 4), actual.Waypoints)
		assert.Equal(t, "Anada & tornada <2>", actual.TrackName)
	})

	t.Run("moves waypoints ahead by the warning distance", func(t *testing.T) {
		var actual struct {
			Waypoints []struct {
				Lat float64 `xml:"lat,attr"`
			} `xml:"wpt"`
		}

		require.NoError(t, xml.Unmarshal(client.Get(t, path+"?warningDistanceM=200").Body, &actual))

		assert.InDelta(t, roadtest.At(0, 800).Lat, actual.Waypoints[0].Lat, 2e-5)
	})

	t.Run("imports again with its name", func(t *testing.T) {
		assert.Equal(t, "Anada & tornada <2>", importFile(t, client, client.Get(t, path).Body).Name)
	})

	t.Run("has one TCX course point per hazard", func(t *testing.T) {
		assert.Equal(t, 4, strings.Count(string(client.Get(t, path+"?format=tcx").Body), "<CoursePoint>"))
	})

	t.Run("names the file after the route", func(t *testing.T) {
		assert.Equal(t, `attachment; filename="anada-tornada-2.tcx"`, client.Get(t, path+"?format=tcx").Header.Get("Content-Disposition"))
	})

	t.Run("refuses a route without analysis", func(t *testing.T) {
		pendingPath := apitest.GetRoutePath(client.ImportTrack(t, ride, nil).ID)

		client.Get(t, pendingPath+"/export").RequireError(t, http.StatusConflict, "export_needs_analysis")
	})

	t.Run("refuses a free rider", func(t *testing.T) {
		freeClient := server.SignInFreeUser(t)
		ownPath := apitest.GetRoutePath(freeClient.AnalyseTrack(t, ride).ID)

		freeClient.Get(t, ownPath+"/export").RequireError(t, http.StatusPaymentRequired, "premium_required")
	})

	t.Run("hides another rider's route", func(t *testing.T) {
		server.SignInTrialUser(t).Get(t, path).RequireStatus(t, http.StatusNotFound)
	})
}
