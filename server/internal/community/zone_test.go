package community_test

import (
	"encoding/json"
	"math"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/api"
	"voral/server/internal/apitest"
	"voral/server/internal/roadtest"
	"voral/server/internal/track"
	"voral/server/internal/track/tracktest"
)

func previewPublication(t *testing.T, author *apitest.Client, routeID uuid.UUID, body any) api.PublicationPreview {
	t.Helper()
	response := author.Post(t, apitest.GetRoutePath(routeID)+"/publication-preview", body)
	return apitest.Decode[api.PublicationPreview](t, response, http.StatusOK)
}

// collectPositions returns every coordinate pair, polyline vertex and geohash in a JSON value.
func collectPositions(t *testing.T, server *apitest.Server, key string, value any) (positions []track.Point) {
	switch value := value.(type) {
	case []any:
		for _, element := range value {
			positions = append(positions, collectPositions(t, server, key, element)...)
		}
	case map[string]any:
		for latKey, lonKey := range map[string]string{"lat": "lon", "startLat": "startLon"} {
			if lat, isNumber := value[latKey].(float64); isNumber {
				positions = append(positions, track.Point{Lat: lat, Lon: value[lonKey].(float64)})
			}
		}
		for memberKey, member := range value {
			positions = append(positions, collectPositions(t, server, memberKey, member)...)
		}
	case string:
		switch key {
		case "polyline", "polylines", "outlines":
			line, err := track.DecodePolylines(value)
			require.NoError(t, err)
			return line.Points
		case "geohash":
			var centre track.Point
			row := server.Pool.QueryRow(t.Context(), `SELECT ST_Y(centre), ST_X(centre) FROM ST_PointFromGeoHash($1) centre`, value)
			require.NoError(t, row.Scan(&centre.Lat, &centre.Lon))
			return []track.Point{centre}
		}
	}
	return positions
}

// measureNearestM returns the distance from origin to the nearest position in a JSON value.
func measureNearestM(t *testing.T, server *apitest.Server, origin track.Point, value any) float64 {
	nearestM := math.Inf(1)
	for _, position := range collectPositions(t, server, "", value) {
		nearestM = min(nearestM, track.MeasureDistanceM(origin, position))
	}
	return nearestM
}

func TestLoopFromHome(t *testing.T) {
	server := startServer(t)
	home, inbound := northRide.Points[0], slices.Clone(northRide.Points)
	slices.Reverse(inbound)
	author, reader := server.SignInTrialUser(t), server.SignInModerator(t)
	source := author.AnalyseTrack(t, track.New(slices.Concat(northRide.Points, inbound, northRide.Points, inbound)))
	require.Equal(t, new("Home"), source.Analysis.Segments[0].RoadLabel)
	// An earlier version with its ends must leave nothing behind.
	publishRoute(t, author, source.ID, api.PublicationRequest{HidesEnds: new(false)})
	published := publishRoute(t, author, source.ID, nil)
	createComment(t, author, published.ID, "Two laps")
	followRider(t, author, reader)
	followRider(t, reader, author)
	reportItem(t, "route", published.ID, reader)
	saved := saveCopy(t, reader, published.ID)

	var replies []any
	for _, path := range []string{
		"/discover?" + worldQuery, apitest.GetRoutePath(published.ID), apitest.GetRoutePath(published.ID) + "/comments",
		getRiderPath(author), getRiderPath(author) + "/routes", getRiderPath(reader) + "/followers", getRiderPath(reader) + "/following",
		"/reports", "/routes", apitest.GetRoutePath(saved.ID), "/analyses", "/analyses/" + saved.Analysis.ID.String(), "/me/export",
	} {
		replies = append(replies, getBody[any](t, reader, path))
	}
	replyText, err := json.Marshal(replies)
	require.NoError(t, err)

	t.Run("gives another rider no position within 300 m of home", func(t *testing.T) {
		assert.InDelta(t, 500, measureNearestM(t, server, home, replies), 200)
	})

	t.Run("does not name the home street", func(t *testing.T) {
		assert.NotContains(t, string(replyText), "Home")
	})

	t.Run("does not give the author's email or private route id", func(t *testing.T) {
		assert.NotContains(t, string(replyText), author.User.Email)
		assert.NotContains(t, string(replyText), source.ID.String())
	})

	t.Run("is not found by a search around home", func(t *testing.T) {
		assert.Empty(t, listIDs(t, reader, "/discover?bbox=1.498,41.498,1.502,41.502"))
	})

	t.Run("leaves a gap where it passes home between laps", func(t *testing.T) {
		assert.Len(t, published.Polylines, 2)
	})

	t.Run("has only the hazards outside the zone", func(t *testing.T) {
		assert.Len(t, published.Analysis.Hazards, 4)
	})

	t.Run("measures distances from the trimmed start", func(t *testing.T) {
		hiddenM := track.MeasureDistanceM(home, track.Point{Lat: published.StartLat, Lon: published.StartLon})

		assert.InDelta(t, 4000, published.Analysis.Hazards[0].StartDistanceM+hiddenM, 1)
		assert.InDelta(t, 40_000, published.DistanceM+4*hiddenM, 1)
		assert.InDelta(t, 40_000, slices.Max(published.Profile.DistancesM)+4*hiddenM, 1)
	})
}

func TestPrivacyZones(t *testing.T) {
	server := startServer(t)

	t.Run("give the preview's track to the public copy", func(t *testing.T) {
		author := server.SignInTrialUser(t)
		routeID := author.AnalyseTrack(t, northRide).ID
		preview := previewPublication(t, author, routeID, nil)

		actual := publishRoute(t, author, routeID, nil)

		assert.Equal(t, preview.Outlines, actual.Outlines)
		assert.Equal(t, preview.DistanceM, actual.DistanceM)
		assert.InDelta(t, 10_000, actual.DistanceM+preview.HiddenDistanceM, 1)
	})

	t.Run("can be switched off", func(t *testing.T) {
		route := createPublishedRoute(t, server)

		actual := publishRoute(t, route.author, route.sourceID, api.PublicationRequest{HidesEnds: new(false)})

		assert.InDelta(t, 10_000, actual.DistanceM, 1)
	})

	t.Run("cut a later route from the same start at the same position", func(t *testing.T) {
		route := createPublishedRoute(t, server)

		actual := publishRoute(t, route.author, route.author.AnalyseTrack(t, northRide.Slice(0, 6000)).ID, nil)

		assert.Equal(t, route.Geohash, actual.Geohash)
	})

	t.Run("cut a long step of another route", func(t *testing.T) {
		author := createPublishedRoute(t, server).author
		crossing := track.New([]track.Point{roadtest.At(-3000, 0), roadtest.At(3000, 0)})

		assert.Len(t, publishRoute(t, author, author.AnalyseTrack(t, crossing).ID, nil).Polylines, 2)
	})

	t.Run("are stored once by simultaneous previews", func(t *testing.T) {
		author := server.SignInTrialUser(t)
		routeID := author.AnalyseTrack(t, northRide).ID

		runConcurrently(slices.Repeat([]func(){func() { previewPublication(t, author, routeID, nil) }}, 8)...)

		assert.Len(t, getBody[map[string]any](t, author, "/me/export")["privacyZones"], 2)
	})

	author := server.SignInTrialUser(t)
	shortRouteID := author.AnalyseTrack(t, track.New(tracktest.BuildLine(0, 500, 50))).ID

	t.Run("give an empty preview of a route that they cover", func(t *testing.T) {
		expected := api.PublicationPreview{Outlines: []string{}, HiddenDistanceM: 500}

		assert.Equal(t, expected, previewPublication(t, author, shortRouteID, api.PublicationRequest{}))
	})

	t.Run("prevent publishing a route that they cover", func(t *testing.T) {
		author.Post(t, getPublishPath(shortRouteID), nil).RequireError(t, http.StatusUnprocessableEntity, "nothing_to_publish")
	})
}

// publishFromMidpoint gives author a zone within 200 m of km 5 of northRide.
func publishFromMidpoint(t *testing.T, author *apitest.Client) {
	t.Helper()
	publishRoute(t, author, author.AnalyseTrack(t, northRide.Slice(5000, 10_000)).ID, nil)
}

func TestEarlierPublicCopyThroughNewZone(t *testing.T) {
	server := startServer(t)
	route := createPublishedRoute(t, server)
	rateRoute(t, route.reader, route.ID, 4)
	route.author.Patch(t, apitest.GetRoutePath(route.sourceID), map[string]string{"name": "Private name"}).RequireStatus(t, http.StatusOK)

	publishFromMidpoint(t, route.author)

	t.Run("has no position within 300 m of the new start", func(t *testing.T) {
		reply := getBody[any](t, route.reader, route.path)

		assert.InDelta(t, 500, measureNearestM(t, server, roadtest.At(0, 5000), reply), 200)
	})

	t.Run("keeps its rating", func(t *testing.T) {
		assert.Equal(t, new(4.0), route.reader.GetRoute(t, route.ID).AverageRating)
	})

	t.Run("keeps its published name", func(t *testing.T) {
		assert.Equal(t, "Ride", route.reader.GetRoute(t, route.ID).Name)
	})
}

func TestNewPrivacyZone(t *testing.T) {
	server := startServer(t)

	t.Run("does not trim a copy that shows its ends", func(t *testing.T) {
		route := createPublishedRoute(t, server)
		publishRoute(t, route.author, route.sourceID, api.PublicationRequest{HidesEnds: new(false)})

		publishFromMidpoint(t, route.author)

		assert.InDelta(t, 10_000, route.reader.GetRoute(t, route.ID).DistanceM, 1)
	})

	t.Run("does not analyse a copy that lies outside it", func(t *testing.T) {
		route := createPublishedRoute(t, server)

		publishRoute(t, route.author, route.author.AnalyseTrack(t, track.New(tracktest.BuildLine(20_000, 25_000, 50))).ID, nil)

		assert.Equal(t, route.Analysis.ID, route.reader.GetRoute(t, route.ID).Analysis.ID)
	})

	t.Run("unpublishes a copy that it covers", func(t *testing.T) {
		author := server.SignInTrialUser(t)
		// These zones leave 200 m around km 5.
		for _, centre := range []track.Point{roadtest.At(0, 4400), roadtest.At(0, 5600)} {
			_, err := server.Pool.Exec(t.Context(), `INSERT INTO privacy_zones VALUES ($1, $2, $3)`, author.User.ID, centre.Lat, centre.Lon)
			require.NoError(t, err)
		}
		covered := publishRoute(t, author, author.AnalyseTrack(t, northRide.Slice(4400, 5600)).ID, nil)

		publishFromMidpoint(t, author)

		author.Get(t, apitest.GetRoutePath(covered.ID)).RequireStatus(t, http.StatusNotFound)
	})
}
