package httpapi_test

import (
	"bytes"
	"io"
	"net/http"
	"sync"
	"testing"
	"testing/iotest"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/api"
	"voral/server/internal/apitest"
	"voral/server/internal/app"
	"voral/server/internal/roadgraph"
	"voral/server/internal/roadtest"
	"voral/server/internal/track"
	"voral/server/internal/track/tracktest"
)

// buildTunnelRoad returns 10 km of quiet road that leads north, with a tunnel from km 4 to tunnelEndM.
func buildTunnelRoad(tunnelEndM float64) []roadgraph.Way {
	return []roadgraph.Way{
		roadtest.NewWay("highway=tertiary ref=CS-1", roadtest.At(0, 0), roadtest.At(0, 4000)),
		roadtest.NewWay("highway=tertiary ref=CS-1 tunnel=yes", roadtest.At(0, 4000), roadtest.At(0, tunnelEndM)),
		roadtest.NewWay("highway=tertiary ref=CS-1", roadtest.At(0, tunnelEndM), roadtest.At(0, 10_000)),
	}
}

func startTunnelServer(t *testing.T, overrides ...func(*app.Options)) *apitest.Server {
	server := apitest.Start(t, overrides...)
	server.LoadRoads(t, buildTunnelRoad(4300)...)
	return server
}

// buildNorthRide returns a ride without elevation that starts with the tunnel road.
func buildNorthRide(lengthM float64) track.Track {
	return track.New(tracktest.BuildLine(0, lengthM, 50))
}

func listRoutes(t testing.TB, client *apitest.Client, query string) api.RoutePage {
	return apitest.Decode[api.RoutePage](t, client.Get(t, "/routes?"+query), http.StatusOK)
}

func getChargedCount(t *testing.T, client *apitest.Client) int {
	return apitest.Decode[api.User](t, client.Get(t, "/me"), http.StatusOK).AnalysesThisMonth
}

// sendInterruptedUpload breaks the connection after half of the file.
func sendInterruptedUpload(t *testing.T, server *apitest.Server, client *apitest.Client, idempotencyKey string, ride track.Track) {
	contentType, body := apitest.EncodeUpload(t, "ride.gpx", apitest.EncodeGPX(t, ride), map[string]string{"bikeType": "road"})
	source := io.MultiReader(bytes.NewReader(body[:len(body)/2]), iotest.ErrReader(io.ErrClosedPipe))
	request, err := http.NewRequestWithContext(t.Context(), http.MethodPost, server.URL+"/routes", source)
	require.NoError(t, err)
	request.Header = http.Header{
		"Authorization": {"Bearer " + client.Token}, "Content-Type": {contentType}, "Idempotency-Key": {idempotencyKey},
	}
	_, err = http.DefaultClient.Do(request) //nolint:bodyclose // The request fails, so there is no body.
	require.ErrorIs(t, err, io.ErrClosedPipe)
}

func TestImportRoute(t *testing.T) {
	t.Parallel()
	server, ride := startTunnelServer(t), buildNorthRide(10_000)

	t.Run("creates a pending route with the length of the track", func(t *testing.T) {
		actual := server.SignInTrialUser(t).ImportTrack(t, ride, nil)

		assert.Equal(t, api.RouteStatusPending, actual.Status)
		assert.InDelta(t, 10_000, actual.DistanceM, 1)
	})

	t.Run("gives the geohash of the start", func(t *testing.T) {
		jutland := track.New([]track.Point{{Lat: 57.64911, Lon: 10.40744}, {Lat: 57.65, Lon: 10.41}})

		assert.Equal(t, "u4pruydqq", server.SignInTrialUser(t).ImportTrack(t, jutland, nil).Geohash)
	})

	t.Run("creates no route from an empty GPX file", func(t *testing.T) {
		client := server.SignInTrialUser(t)

		response := client.UploadFile(t, "/routes", "empty.gpx", []byte("<gpx></gpx>"), map[string]string{"bikeType": "road"})

		response.RequireError(t, http.StatusUnprocessableEntity, "file_not_recognised")
		assert.Equal(t, 0, listRoutes(t, client, "").TotalCount)
	})

	t.Run("keeps a route whose list no longer exists", func(t *testing.T) {
		actual := server.SignInTrialUser(t).ImportTrack(t, ride, map[string]string{"listId": uuid.NewString()})

		assert.Nil(t, actual.ListID)
	})

	t.Run("creates one route from simultaneous uploads with one key", func(t *testing.T) {
		client := server.SignInTrialUser(t).WithHeader("Idempotency-Key", "upload-1")

		var uploads sync.WaitGroup
		for range 10 {
			uploads.Go(func() { client.ImportTrack(t, ride, nil) })
		}
		uploads.Wait()

		assert.Equal(t, 1, listRoutes(t, client, "").TotalCount)
	})

	t.Run("does not share a key between riders", func(t *testing.T) {
		first := server.SignInTrialUser(t).WithHeader("Idempotency-Key", "upload-1").ImportTrack(t, ride, nil)
		second := server.SignInTrialUser(t).WithHeader("Idempotency-Key", "upload-1").ImportTrack(t, ride, nil)

		assert.NotEqual(t, first.ID, second.ID)
	})

	t.Run("gives one route and one charged analysis when interrupted and repeated", func(t *testing.T) {
		client := server.SignInFreeUser(t).WithHeader("Idempotency-Key", "upload-1")

		sendInterruptedUpload(t, server, client, "upload-1", ride)
		client.AnalyseTrack(t, ride)
		route := client.AnalyseTrack(t, ride)

		assert.InDelta(t, 10_000, route.DistanceM, 1)
		assert.Equal(t, 1, listRoutes(t, client, "").TotalCount)
		assert.Equal(t, 1, getChargedCount(t, client))
	})

	t.Run("refuses a route beyond 5,000", func(t *testing.T) {
		client := server.SignInTrialUser(t)
		cloneRoute(t, server, client.ImportTrack(t, ride, nil).ID, 4999)

		response := client.UploadFile(t, "/routes", "ride.gpx", apitest.EncodeGPX(t, ride), map[string]string{"bikeType": "road"})

		response.RequireError(t, http.StatusConflict, "library_full")
	})
}

// cloneRoute adds cloneCount routes that share the track of routeID, and returns the id of one.
func cloneRoute(t *testing.T, server *apitest.Server, routeID uuid.UUID, cloneCount int) (cloneID uuid.UUID) {
	const columns = `owner_id, name, folded_name, bike_type, source, track_id, distance_m, start_lat, start_lon, created_at`
	require.NoError(t, server.Pool.QueryRow(t.Context(), `
		INSERT INTO routes (id, `+columns+`)
		SELECT gen_random_uuid(), `+columns+` FROM routes, generate_series(1, $2) WHERE id = $1 RETURNING id`,
		routeID, cloneCount).Scan(&cloneID))
	return cloneID
}

func TestEditRoute(t *testing.T) {
	t.Parallel()
	server, ride := startTunnelServer(t), buildNorthRide(10_000)
	client := server.SignInTrialUser(t)

	t.Run("puts a new name on one line", func(t *testing.T) {
		path := apitest.GetRoutePath(client.ImportTrack(t, ride, nil).ID)

		response := client.Patch(t, path, api.RouteUpdate{Name: " Anada &\n\x00tornada <2> "})

		assert.Equal(t, "Anada & tornada <2>", apitest.Decode[api.Route](t, response, http.StatusOK).Name)
	})

	t.Run("refuses a blank name", func(t *testing.T) {
		path := apitest.GetRoutePath(client.ImportTrack(t, ride, nil).ID)

		client.Patch(t, path, api.RouteUpdate{Name: " \t"}).RequireError(t, http.StatusBadRequest, "invalid_name")
	})

	t.Run("deletes the analyses with the route", func(t *testing.T) {
		route := client.AnalyseTrack(t, ride)

		client.Delete(t, apitest.GetRoutePath(route.ID)).RequireStatus(t, http.StatusNoContent)

		client.Get(t, "/analyses/"+route.Analysis.ID.String()).RequireError(t, http.StatusNotFound, "not_found")
	})
}

func TestDataExportHoldsTheLibrary(t *testing.T) {
	t.Parallel()
	server := startTunnelServer(t)
	server.SignInTrialUser(t).AnalyseTrack(t, buildNorthRide(1000))
	client := server.SignInTrialUser(t)
	createList(t, client, "Club")
	route := client.AnalyseTrack(t, buildNorthRide(10_000))

	actual := apitest.Decode[struct {
		Lists, Routes []struct{ Name string }
		Tracks        []struct{ Polylines []string }
		Analyses      []struct{ Hazards []struct{ Type string } }
	}](t, client.Get(t, "/me/export"), http.StatusOK)

	assert.Equal(t, []struct{ Name string }{{"Club"}}, actual.Lists)
	assert.Equal(t, []struct{ Name string }{{"Ride"}}, actual.Routes)
	assert.Equal(t, []struct{ Polylines []string }{{route.Polylines}}, actual.Tracks)
	require.Len(t, actual.Analyses, 1)
	assert.Equal(t, []struct{ Type string }{{"tunnel"}}, actual.Analyses[0].Hazards)
}
