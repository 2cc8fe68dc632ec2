package httpapi_test

import (
	"encoding/binary"
	"math"
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/api"
	"voral/server/dev/sampleweather"
	"voral/server/internal/apitest"
	"voral/server/internal/app"
	"voral/server/internal/hazard"
	"voral/server/internal/incident"
	"voral/server/internal/roadtest"
	"voral/server/internal/track"
)

// closedRoute is a flat ride of 30 km with a closure at km 12, and the detour around it.
type closedRoute struct {
	api.Route
	client           *apitest.Client
	alternativesPath string
	alternative      api.Alternative
	applyPath        string
	undoPath         string
}

// startClosureServer has a road to the east, and a bypass from km 10 to 14 that reaches 1,500 m north and adds 1,000 m.
func startClosureServer(t *testing.T, overrides ...func(*app.Options)) *apitest.Server {
	t.Parallel()
	at := roadtest.At
	server := apitest.Start(t, overrides...)
	server.LoadRoads(t,
		roadtest.NewWay("highway=tertiary", at(0, 0), at(10_000, 0), at(14_000, 0), at(30_000, 0)),
		roadtest.NewWay("highway=secondary ref=CS-1", at(10_000, 0), at(12_000, 1500), at(14_000, 0)))
	location := incident.Location{Points: orb.MultiPoint{at(12_000, 0).ToOrb()}}
	_, err := server.Services.Incidents.AddIncident(t.Context(), incident.Incident{Cause: hazard.CauseRoadClosed, Location: location})
	require.NoError(t, err)
	return server
}

func analyseClosedRoute(t *testing.T, server *apitest.Server, request api.AnalysisRequest) closedRoute {
	points := make([]track.Point, 301)
	for index := range points {
		points[index] = roadtest.At(float64(index)*100, 0)
		points[index].ElevationM, points[index].HasElevation = 700, true
	}
	route := closedRoute{client: server.SignInTrialUser(t)}
	route.Route = route.client.AnalyseRoute(t, route.client.ImportTrack(t, track.New(points), nil).ID, request)
	route.alternativesPath = getAlternativesPath(route.Analysis.Hazards[0])
	items := apitest.Decode[api.AlternativePage](t, route.client.Get(t, route.alternativesPath), http.StatusOK).Items
	require.Len(t, items, 1)
	route.alternative, route.applyPath = items[0], "/alternatives/"+items[0].ID.String()+"/apply"
	route.undoPath = apitest.GetRoutePath(route.ID) + "/undo-detour"
	return route
}

func getAlternativesPath(avoided api.Hazard) string {
	return "/hazards/" + avoided.ID.String() + "/alternatives"
}

func (r closedRoute) applyDetour(t *testing.T) api.Route {
	return apitest.Decode[api.Route](t, r.client.Post(t, r.applyPath, nil), http.StatusAccepted)
}

func TestListAlternatives(t *testing.T) {
	server := startClosureServer(t)
	route := analyseClosedRoute(t, server, api.AnalysisRequest{})

	t.Run("detour has its added distance and time", func(t *testing.T) {
		assert.InDelta(t, 1000, route.alternative.AddedDistanceM, 2)
		assert.Equal(t, 144, route.alternative.AddedTimeS)
	})
	t.Run("detour raises the score", func(t *testing.T) {
		assert.Equal(t, []int{2, 5}, []int{*route.Score, route.alternative.NewScore})
	})
	t.Run("added gain is unknown without terrain", func(t *testing.T) {
		assert.Nil(t, route.alternative.AddedGainM)
	})
	t.Run("repeated request returns the same candidate", func(t *testing.T) {
		actual := apitest.Decode[api.AlternativePage](t, route.client.Get(t, route.alternativesPath), http.StatusOK)

		assert.Equal(t, []api.Alternative{route.alternative}, actual.Items)
	})
	t.Run("another rider gets 404", func(t *testing.T) {
		other := server.SignInTrialUser(t)

		other.Get(t, route.alternativesPath).RequireStatus(t, http.StatusNotFound)
		other.Post(t, route.applyPath, nil).RequireStatus(t, http.StatusNotFound)
		other.Post(t, route.undoPath, nil).RequireStatus(t, http.StatusNotFound)
	})
}

func TestApplyAlternative(t *testing.T) {
	startAt := apitest.StartTime.Add(48 * time.Hour)
	route := analyseClosedRoute(t, startClosureServer(t), api.AnalysisRequest{StartAt: &startAt})

	applied := route.applyDetour(t)

	t.Run("track changes", func(t *testing.T) {
		assert.InDelta(t, 31_000, applied.DistanceM, 5)
	})
	t.Run("analysis is the promised one", func(t *testing.T) {
		assert.Equal(t, route.alternative.Result, applied.Analysis.ScoreSummary)
	})
	t.Run("start time stays", func(t *testing.T) {
		assert.Equal(t, startAt, applied.Analysis.Weather.StartAt)
	})
	t.Run("history has a new entry", func(t *testing.T) {
		assert.Len(t, getHistory(t, route.client, apitest.GetRoutePath(route.ID)+"/analyses").Items, 2)
	})
	t.Run("repeated Apply is refused", func(t *testing.T) {
		route.client.Post(t, route.applyPath, nil).RequireError(t, http.StatusConflict, "alternative_stale")
	})
	t.Run("replaced analysis has no alternatives", func(t *testing.T) {
		route.client.Get(t, route.alternativesPath).RequireError(t, http.StatusConflict, "analysis_stale")
	})
	t.Run("new analysis of the stored track agrees", func(t *testing.T) {
		assert.Equal(t, route.alternative.Result, route.client.AnalyseRoute(t, route.ID, api.AnalysisRequest{}).Analysis.ScoreSummary)
	})
}

func TestUndoDetour(t *testing.T) {
	route := analyseClosedRoute(t, startClosureServer(t), api.AnalysisRequest{})
	require.True(t, route.applyDetour(t).CanUndoDetour)

	restored := apitest.Decode[api.Route](t, route.client.Post(t, route.undoPath, nil), http.StatusOK)

	t.Run("track and score return", func(t *testing.T) {
		assert.Equal(t, route.Polylines, restored.Polylines)
		assert.Equal(t, new(2), restored.Score)
	})
	t.Run("repeated Undo is refused", func(t *testing.T) {
		route.client.Post(t, route.undoPath, nil).RequireError(t, http.StatusConflict, "no_detour_to_undo")
	})
}

func TestOnlyOneOfSimultaneousAppliesSucceeds(t *testing.T) {
	route := analyseClosedRoute(t, startClosureServer(t), api.AnalysisRequest{})

	actual := countConcurrentStatuses(8, func() apitest.Response { return route.client.Post(t, route.applyPath, nil) })

	assert.Equal(t, map[int]int{http.StatusAccepted: 1, http.StatusConflict: 7}, actual)
}

func TestAlternativesAfterNewAnalysis(t *testing.T) {
	route := analyseClosedRoute(t, startClosureServer(t), api.AnalysisRequest{})

	closure := route.client.AnalyseRoute(t, route.ID, api.AnalysisRequest{}).Analysis.Hazards[0]

	t.Run("earlier candidate is refused", func(t *testing.T) {
		route.client.Post(t, route.applyPath, nil).RequireError(t, http.StatusConflict, "alternative_stale")
	})
	t.Run("simultaneous first requests all succeed", func(t *testing.T) {
		actual := countConcurrentStatuses(4, func() apitest.Response { return route.client.Get(t, getAlternativesPath(closure)) })

		assert.Equal(t, map[int]int{http.StatusOK: 4}, actual)
	})
}

func TestAlternativesExpireAfterOneHour(t *testing.T) {
	server := startClosureServer(t)
	route := analyseClosedRoute(t, server, api.AnalysisRequest{})

	server.Clock.Advance(61 * time.Minute)

	route.client.Get(t, route.alternativesPath).RequireError(t, http.StatusConflict, "analysis_stale")
	route.client.Post(t, route.applyPath, nil).RequireError(t, http.StatusConflict, "alternative_stale")
	require.NoError(t, server.RunJob(t, "clear-expired-alternatives"))
	route.client.Post(t, route.applyPath, nil).RequireError(t, http.StatusConflict, "alternative_stale")
}

func TestAlternativesAfterTrial(t *testing.T) {
	server := startClosureServer(t)
	route := analyseClosedRoute(t, server, api.AnalysisRequest{})
	route.applyDetour(t)

	server.Clock.Advance(15 * 24 * time.Hour)

	t.Run("list and Apply need premium", func(t *testing.T) {
		route.client.Get(t, route.alternativesPath).RequireError(t, http.StatusPaymentRequired, "premium_required")
		route.client.Post(t, route.applyPath, nil).RequireError(t, http.StatusPaymentRequired, "premium_required")
	})
	t.Run("Undo does not", func(t *testing.T) {
		route.client.Post(t, route.undoPath, nil).RequireStatus(t, http.StatusOK)
	})
}

// writeHillTile writes terrain that is 500 m high up to 41.5 degrees north, and rises by 10% from there.
func writeHillTile(t *testing.T) (directory string) {
	const cellsPerSide, cellHeightM = 1201, 92.66
	var data []byte
	for row := range cellsPerSide {
		elevationM := 500 + math.Round(0.1*cellHeightM*float64(max(cellsPerSide/2-row, 0)))
		for range cellsPerSide {
			data = binary.BigEndian.AppendUint16(data, uint16(elevationM))
		}
	}
	directory = t.TempDir()
	require.NoError(t, os.WriteFile(filepath.Join(directory, "N41E001.hgt"), data, 0o600))
	return directory
}

func TestDetourOverHillReportsAddedGainAndTime(t *testing.T) {
	// The track's own elevations lie 200 m above the terrain, which must not count as a climb.
	server := startClosureServer(t, func(options *app.Options) { options.Config.ElevationDirectory = writeHillTile(t) })

	actual := analyseClosedRoute(t, server, api.AnalysisRequest{}).alternative

	assert.InDelta(t, 150, *actual.AddedGainM, 8)
	assert.InDelta(t, 144+90, actual.AddedTimeS, 5)
}

func TestWeatherHazardOffersBetterStartInsteadOfDetours(t *testing.T) {
	t.Parallel()
	client := startForecastServer(t, sampleweather.NewHandler(getWindyMorningConditions)).SignInTrialUser(t)
	route := client.AnalyseRoute(t, client.ImportTrack(t, buildMountainTrack(30), nil).ID, api.AnalysisRequest{StartAt: &windyStartAt})

	actual := apitest.Decode[api.AlternativePage](t, client.Get(t, getAlternativesPath(route.Analysis.Hazards[0])), http.StatusOK)

	assert.Empty(t, actual.Items)
	assert.Equal(t, 0, actual.BetterStart.HazardCount)
}
