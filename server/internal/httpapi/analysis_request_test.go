package httpapi_test

import (
	"net/http"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/api"
	"voral/server/internal/apitest"
)

func TestAnalysisQuota(t *testing.T) {
	t.Parallel()
	server, ride := startTunnelServer(t), buildNorthRide(1000)

	t.Run("refuses the fourth free analysis and leaves its route pending", func(t *testing.T) {
		client := server.SignInFreeUser(t)
		for range 3 {
			client.AnalyseTrack(t, ride)
		}
		routeID := client.ImportTrack(t, ride, nil).ID

		response := client.Post(t, apitest.GetRoutePath(routeID)+"/analyse", nil)

		response.RequireError(t, http.StatusPaymentRequired, "quota_exceeded")
		assert.Equal(t, api.RouteStatusPending, client.GetRoute(t, routeID).Status)
	})

	t.Run("lets exactly 3 of 20 simultaneous analyses through", func(t *testing.T) {
		client := server.SignInFreeUser(t)
		paths := make([]string, 20)
		for index := range paths {
			paths[index] = apitest.GetRoutePath(client.ImportTrack(t, ride, nil).ID) + "/analyse"
		}

		actual := make([]int, len(paths))
		var requests sync.WaitGroup
		for index, path := range paths {
			requests.Go(func() { actual[index] = client.Post(t, path, nil).StatusCode })
		}
		requests.Wait()

		assert.ElementsMatch(t, append(slices.Repeat([]int{402}, 17), 202, 202, 202), actual)
	})

	t.Run("is not used outside coverage", func(t *testing.T) {
		client := server.SignInFreeUser(t)

		require.Nil(t, client.AnalyseTrack(t, buildNorthRide(25_000)).Score)

		assert.Equal(t, 0, getChargedCount(t, client))
	})

	t.Run("accepts next month the key of a refused request", func(t *testing.T) {
		client := server.SignInFreeUser(t)
		for range 3 {
			client.AnalyseTrack(t, ride)
		}
		routeID, client := client.ImportTrack(t, ride, nil).ID, client.WithHeader("Idempotency-Key", "analysis-1")
		client.Post(t, apitest.GetRoutePath(routeID)+"/analyse", nil).RequireStatus(t, http.StatusPaymentRequired)

		server.Clock.Set(time.Date(2027, time.June, 1, 0, 0, 0, 0, time.UTC))

		assert.Equal(t, new(5), client.AnalyseRoute(t, routeID, api.AnalysisRequest{}).Score)
	})
}

func TestPlannedStart(t *testing.T) {
	t.Parallel()
	server, saturday := startTunnelServer(t), time.Date(2027, time.May, 15, 7, 0, 0, 0, time.UTC)
	client := server.SignInTrialUser(t)
	routeID := client.ImportTrack(t, buildNorthRide(1000), nil).ID
	client.AnalyseRoute(t, routeID, api.AnalysisRequest{StartAt: &saturday})

	t.Run("still holds for an analysis on the day before", func(t *testing.T) {
		server.Clock.Set(saturday.Add(-12 * time.Hour))

		actual := client.AnalyseRoute(t, routeID, api.AnalysisRequest{})

		assert.Equal(t, &saturday, actual.PlannedStartAt)
		assert.Equal(t, &saturday, actual.Analysis.WeatherFor)
	})

	t.Run("is withheld once it has passed", func(t *testing.T) {
		server.Clock.Set(saturday.Add(time.Hour))

		assert.Nil(t, client.GetRoute(t, routeID).PlannedStartAt)
	})
}

func TestAnalysisOutsideCoverageNamesRegionsInsteadOfScore(t *testing.T) {
	t.Parallel()

	actual := startTunnelServer(t).SignInFreeUser(t).AnalyseTrack(t, buildNorthRide(25_000))

	assert.Nil(t, actual.Score)
	assert.Equal(t, new(api.NoScoreReasonOutsideCoverage), actual.Analysis.NoScoreReason)
	assert.Equal(t, []string{"Test"}, actual.Analysis.CoveredRegions)
}
