package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/api"
	"voral/server/internal/apitest"
	"voral/server/internal/roadtest"
)

func getHistory(t *testing.T, client *apitest.Client, path string) api.HistoryPage {
	return apitest.Decode[api.HistoryPage](t, client.Get(t, path), http.StatusOK)
}

func TestAnalyseRoute(t *testing.T) {
	t.Parallel()
	server, ride := startTunnelServer(t), buildNorthRide(10_000)
	client := server.SignInTrialUser(t)
	route := client.AnalyseTrack(t, ride)
	require.Len(t, route.Analysis.Hazards, 1)
	tunnel := route.Analysis.Hazards[0]

	t.Run("places the tunnel at its portal", func(t *testing.T) {
		assert.InDelta(t, 4000, tunnel.StartDistanceM, 1)
		assert.InDelta(t, roadtest.At(0, 4000).Lat, tunnel.Lat, 1e-5)
	})

	t.Run("gives the pass time at the default speed", func(t *testing.T) {
		assert.Equal(t, "08:09:36", tunnel.PassAt.Format(time.TimeOnly))
	})

	t.Run("explains the score", func(t *testing.T) {
		expected := []api.ScoreTerm{{Type: "tunnel", HazardCount: 1, SeveritySum: 1, Weight: 1.5, Points: 1.5}}

		assert.Equal(t, expected, route.Analysis.ScoreBreakdown.Terms)
	})

	t.Run("marks the sources that the server lacks", func(t *testing.T) {
		assert.Equal(t, []api.Source{"incidents", "weather"}, route.Analysis.UncheckedSources)
	})

	t.Run("gives the share of each surface", func(t *testing.T) {
		expected := []api.SurfaceShare{{Surface: "paved", Percent: 100}}

		assert.Equal(t, expected, route.Analysis.SurfaceShares)
	})

	t.Run("marks the score of a partly checked route", func(t *testing.T) {
		actual := client.AnalyseTrack(t, buildNorthRide(15_000)).Analysis

		assert.True(t, actual.IsPartial)
		assert.Equal(t, 66, actual.CheckedPercent)
		assert.Equal(t, api.SourceStatusPartial, actual.Sources.Roads.Status)
	})

	t.Run("gives no score to a track within 100 m", func(t *testing.T) {
		assert.Equal(t, new(api.NoScoreReasonTooShort), client.AnalyseTrack(t, buildNorthRide(50)).Analysis.NoScoreReason)
	})

	t.Run("renders a stored hazard in the reader's language and units", func(t *testing.T) {
		client := server.SignInTrialUser(t)
		routeID := client.AnalyseTrack(t, ride).ID
		client.Patch(t, "/me", api.UserUpdate{Units: new(api.UnitsImperial)}).RequireStatus(t, http.StatusOK)

		actual := client.WithHeader("Accept-Language", "ca").GetRoute(t, routeID)

		assert.Equal(t, "CS-1, 984\u00a0ft de túnel", actual.Analysis.Hazards[0].Detail)
	})
}

func TestRouteAfterSpeedChange(t *testing.T) {
	t.Parallel()
	server := startTunnelServer(t)
	client := server.SignInTrialUser(t)
	before := client.AnalyseTrack(t, buildNorthRide(10_000))
	client.Patch(t, "/me", api.UserUpdate{RoadSpeedKmh: new(30.0)}).RequireStatus(t, http.StatusOK)
	after := client.GetRoute(t, before.ID)

	t.Run("has a proportionally shorter duration", func(t *testing.T) {
		assert.Equal(t, []int{1440, 1200}, []int{before.DurationS, after.DurationS})
	})

	t.Run("keeps its pass times and marks them outdated", func(t *testing.T) {
		assert.Equal(t, "08:09:36", after.Analysis.Hazards[0].PassAt.Format(time.TimeOnly))
		assert.Equal(t, []bool{false, true}, []bool{before.Analysis.IsPaceOutdated, after.Analysis.IsPaceOutdated})
	})

	t.Run("returns to the default speed after the trial", func(t *testing.T) {
		server.Clock.Advance(15 * 24 * time.Hour)

		assert.Equal(t, 1440, client.GetRoute(t, before.ID).DurationS)
	})
}

func TestAnalyseRouteUsesRegionAddedWhileRunning(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	client := server.SignInTrialUser(t)
	route := client.AnalyseTrack(t, buildNorthRide(3000))
	require.Nil(t, route.Score)

	server.LoadRoads(t, buildTunnelRoad(4300)...)

	assert.Equal(t, new(5), client.AnalyseRoute(t, route.ID, api.AnalysisRequest{}).Score)
}

func TestAnalysisHistory(t *testing.T) {
	t.Parallel()
	server := startTunnelServer(t)
	client := server.SignInTrialUser(t)
	otherRoute := client.AnalyseTrack(t, buildNorthRide(1000))
	first := client.AnalyseTrack(t, buildNorthRide(10_000))
	server.LoadRoads(t, buildTunnelRoad(5500)...)
	second := client.AnalyseRoute(t, first.ID, api.AnalysisRequest{BikeType: new(api.BikeTypeGravel)})

	t.Run("lists one route's analyses from the newest", func(t *testing.T) {
		actual := getHistory(t, client, apitest.GetRoutePath(first.ID)+"/analyses").Items

		require.Len(t, actual, 2)
		assert.Equal(t, []api.AnalysisReason{"repeat", "first"}, []api.AnalysisReason{actual[0].Reason, actual[1].Reason})
		assert.Equal(t, []bool{true, false}, []bool{actual[0].IsCurrent, actual[1].IsCurrent})
	})

	t.Run("pages through the analyses of all routes", func(t *testing.T) {
		cursor := getHistory(t, client, "/analyses?limit=2").NextCursor

		actual := getHistory(t, client, "/analyses?limit=2&cursor="+*cursor)

		require.Len(t, actual.Items, 1)
		assert.Equal(t, otherRoute.ID, actual.Items[0].RouteID)
	})

	t.Run("opens a past analysis as it was", func(t *testing.T) {
		actual := apitest.Decode[api.Route](t, client.Get(t, "/analyses/"+first.Analysis.ID.String()), http.StatusOK)

		require.False(t, actual.Analysis.IsCurrent)
		actual.UpdatedAt, actual.Analysis.IsCurrent = first.UpdatedAt, true
		assert.Equal(t, first, actual)
	})

	t.Run("changes the bike type with the analysis", func(t *testing.T) {
		assert.Equal(t, api.BikeTypeGravel, second.BikeType)
	})

	t.Run("reports a hazard that became worse", func(t *testing.T) {
		expected := []api.HazardChange{{
			Kind: "worse", Type: "tunnel", Cause: "tunnel", StartDistanceM: 4000, Detail: "CS-1, 1.5\u00a0km tunnel",
			HazardID: &second.Analysis.Hazards[0].ID,
		}}

		assert.Equal(t, expected, second.Analysis.Changes.Items)
	})

	t.Run("names the worst hazard beside each score", func(t *testing.T) {
		assert.Equal(t, "1.5\u00a0km tunnel at km\u00a04", getHistory(t, client, "/analyses").Items[0].WorstFinding.Text)
	})
}
