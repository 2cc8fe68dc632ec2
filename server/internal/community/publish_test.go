package community_test

import (
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/api"
	"voral/server/dev/sampleweather"
	"voral/server/internal/apitest"
	"voral/server/internal/app"
	"voral/server/internal/library"
)

func TestPublishRoute(t *testing.T) {
	server := startServer(t)
	route := createPublishedRoute(t, server)

	t.Run("shows the copy to another rider", func(t *testing.T) {
		expected := &api.Publication{
			Author: api.RiderReference{ID: route.author.User.ID}, Description: "Quiet road", PublishedAt: apitest.StartTime,
		}

		assert.Equal(t, expected, route.reader.GetRoute(t, route.ID).Publication)
	})

	t.Run("names the copy on the author's route", func(t *testing.T) {
		expected := &api.PublicCopyReference{ID: route.ID, Description: "Quiet road", HidesEnds: true}

		assert.Equal(t, expected, route.author.GetRoute(t, route.sourceID).PublicCopy)
	})

	t.Run("keeps the source private", func(t *testing.T) {
		route.reader.Get(t, apitest.GetRoutePath(route.sourceID)).RequireStatus(t, http.StatusNotFound)
	})

	t.Run("keeps the copy out of the library and the history", func(t *testing.T) {
		assert.Equal(t, []uuid.UUID{route.sourceID}, listIDs(t, route.author, "/routes"))
		assert.Len(t, listIDs(t, route.author, "/analyses"), 1)
	})

	t.Run("uses no quota", func(t *testing.T) {
		author := server.SignInFreeUser(t)

		publishRoute(t, author, author.AnalyseTrack(t, northRide).ID, nil)

		assert.Equal(t, 1, getBody[api.User](t, author, "/me").AnalysesThisMonth)
	})

	t.Run("refuses another rider's route", func(t *testing.T) {
		route.reader.Post(t, getPublishPath(route.sourceID), nil).RequireStatus(t, http.StatusNotFound)
	})

	t.Run("refuses a pending route", func(t *testing.T) {
		pendingID := route.reader.ImportTrack(t, northRide, nil).ID

		route.reader.Post(t, getPublishPath(pendingID), nil).RequireError(t, http.StatusConflict, "publication_needs_analysis")
	})

	t.Run("refuses a route from Strava", func(t *testing.T) {
		imported, err := server.Services.Library.CreateRoute(t.Context(), library.NewRoute{
			OwnerID: route.reader.User.ID, Name: "Ride", BikeType: "road", Source: library.SourceStrava, Track: northRide,
		})
		require.NoError(t, err)
		route.reader.AnalyseRoute(t, imported.ID, api.AnalysisRequest{})

		route.reader.Post(t, getPublishPath(imported.ID), nil).RequireError(t, http.StatusForbidden, "strava_route_not_publishable")
	})
}

func TestPublicAnalysis(t *testing.T) {
	forecast := httptest.NewServer(sampleweather.NewHandler(func(query sampleweather.Query) sampleweather.Conditions {
		conditions := sampleweather.GetMildConditions(query)
		conditions.WindKmh = 65
		return conditions
	}))
	t.Cleanup(forecast.Close)
	server := startServer(t, func(options *app.Options) { options.Config.Forecast.URL = forecast.URL })
	author := server.SignInTrialUser(t)
	author.Patch(t, "/me", api.UserUpdate{RoadSpeedKmh: new(40.0)}).RequireStatus(t, http.StatusOK)
	source := author.AnalyseTrack(t, northRide)
	require.Equal(t, new(1), source.Score)
	actual := publishRoute(t, author, source.ID, api.PublicationRequest{HidesEnds: new(false)})

	t.Run("scores without the author's weather", func(t *testing.T) {
		assert.Equal(t, new(2), actual.Score)
		assert.Equal(t, []api.HazardType{"tunnel"}, actual.Analysis.HazardTypes)
	})

	t.Run("marks the weather as unchecked", func(t *testing.T) {
		assert.Contains(t, actual.AnalysisSummary.UncheckedSources, api.SourceWeather)
		assert.Equal(t, api.SourceStatusUnchecked, actual.Analysis.Sources.Weather.Status)
	})

	t.Run("has no start or pass time", func(t *testing.T) {
		assert.Nil(t, actual.Analysis.WeatherFor)
		assert.Nil(t, actual.Analysis.Weather)
		assert.Nil(t, actual.Analysis.Hazards[0].PassAt)
	})

	t.Run("times the profile at the default speed", func(t *testing.T) {
		assert.InDelta(t, 1440, actual.Profile.ElapsedS[len(actual.Profile.ElapsedS)-1], 1)
	})
}

func TestUpdatePublication(t *testing.T) {
	server := startServer(t)

	t.Run("keeps the id, ratings and comments", func(t *testing.T) {
		route := createPublishedRoute(t, server)
		rateRoute(t, route.reader, route.ID, 4)
		createComment(t, route.reader, route.ID, "Nice")

		actual := publishRoute(t, route.author, route.sourceID, nil)

		assert.Equal(t, route.ID, actual.ID)
		assert.Equal(t, new(4.0), actual.AverageRating)
		assert.Equal(t, 1, actual.Publication.CommentCount)
	})

	t.Run("takes the new name and description", func(t *testing.T) {
		route := createPublishedRoute(t, server)
		route.author.Patch(t, apitest.GetRoutePath(route.sourceID), api.RouteUpdate{Name: "Renamed"}).RequireStatus(t, http.StatusOK)

		actual := publishRoute(t, route.author, route.sourceID, api.PublicationRequest{Description: new(" Resurfaced\n")})

		assert.Equal(t, "Renamed", actual.Name)
		assert.Equal(t, "Resurfaced", actual.Publication.Description)
	})

	t.Run("keeps the description when the request has none", func(t *testing.T) {
		route := createPublishedRoute(t, server)

		assert.Equal(t, "Quiet road", publishRoute(t, route.author, route.sourceID, nil).Publication.Description)
	})
}

func TestUnpublishRoute(t *testing.T) {
	server := startServer(t)
	getPathByName := map[string]func(publishedRoute) string{
		"deletes the copy by its source's id": func(route publishedRoute) string { return getPublishPath(route.sourceID) },
		"deletes the copy by its own id":      func(route publishedRoute) string { return getPublishPath(route.ID) },
		"deletes the copy with its source":    func(route publishedRoute) string { return apitest.GetRoutePath(route.sourceID) },
	}
	for name, getPath := range getPathByName {
		t.Run(name, func(t *testing.T) {
			route := createPublishedRoute(t, server)
			createComment(t, route.reader, route.ID, "Nice")

			deleteResource(t, route.author, getPath(route))

			route.reader.Get(t, route.path).RequireStatus(t, http.StatusNotFound)
		})
	}

	t.Run("marks the source as changed", func(t *testing.T) {
		route := createPublishedRoute(t, server)
		publishedAt := route.author.GetRoute(t, route.sourceID).UpdatedAt

		deleteResource(t, route.author, getPublishPath(route.ID))

		assert.Greater(t, route.author.GetRoute(t, route.sourceID).UpdatedAt, publishedAt)
	})

	t.Run("refuses another rider", func(t *testing.T) {
		route := createPublishedRoute(t, server)

		route.reader.Delete(t, getPublishPath(route.ID)).RequireStatus(t, http.StatusNotFound)
	})
}

func TestSaveCopy(t *testing.T) {
	server := startServer(t)
	route := createPublishedRoute(t, server)
	server.Clock.Advance(48 * time.Hour)
	saved := saveCopy(t, route.reader, route.ID)

	t.Run("carries the public track and score", func(t *testing.T) {
		assert.Equal(t, route.Polylines, saved.Polylines)
		assert.Equal(t, new(3), saved.Score)
	})

	t.Run("carries the date of the public analysis", func(t *testing.T) {
		assert.Equal(t, &apitest.StartTime, saved.LastAnalysedAt)
	})

	t.Run("uses no quota", func(t *testing.T) {
		assert.Equal(t, 0, getBody[api.User](t, route.reader, "/me").AnalysesThisMonth)
	})

	t.Run("returns the first copy when repeated", func(t *testing.T) {
		assert.Equal(t, saved.ID, saveCopy(t, route.reader, route.ID).ID)
	})

	t.Run("refuses a private route", func(t *testing.T) {
		route.reader.Post(t, apitest.GetRoutePath(route.sourceID)+"/copy", nil).RequireStatus(t, http.StatusNotFound)
	})

	t.Run("survives the deletion of the original", func(t *testing.T) {
		original := createPublishedRoute(t, server)
		copyID := saveCopy(t, original.reader, original.ID).ID

		deleteResource(t, original.author, apitest.GetRoutePath(original.sourceID))

		assert.Len(t, original.reader.GetRoute(t, copyID).Analysis.Hazards, 1)
	})
}
