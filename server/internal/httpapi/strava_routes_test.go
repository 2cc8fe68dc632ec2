package httpapi_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/api"
	"voral/server/dev/samplestrava"
	"voral/server/internal/apitest"
	"voral/server/internal/track"
)

var stravaTrack = track.New([]track.Point{{Lat: 42, Lon: 1}, {Lat: 42.09, Lon: 1}})

// stravaRoutes have ids that round to the same float64.
var stravaRoutes = []samplestrava.Route{
	{ID: 3412345678901234501, Name: "Coll d'Arcalís", Sport: samplestrava.SportRoad, Track: stravaTrack, GainM: new(640.0)},
	{ID: 3412345678901234502, Name: "Pal", Sport: samplestrava.SportGravel, Track: stravaTrack, IsPrivate: true},
	{ID: 3412345678901234503, Name: "Cursa", Sport: samplestrava.SportRun, Track: stravaTrack},
}

func listStravaRoutes(t *testing.T, client *apitest.Client, query url.Values) api.StravaRoutePage {
	t.Helper()
	return apitest.Decode[api.StravaRoutePage](t, client.Get(t, "/strava/routes?"+query.Encode()), http.StatusOK)
}

func importStravaRoute(t *testing.T, client *apitest.Client) api.Route {
	t.Helper()
	response := client.Post(t, "/strava/routes/3412345678901234502/import", api.StravaImport{BikeType: api.BikeTypeGravel})
	return apitest.Decode[api.Route](t, response, http.StatusCreated)
}

func TestListStravaRoutes(t *testing.T) {
	fixture := startStravaFixture(t, stravaRoutes...)

	t.Run("gives cycling routes with their bike type and outline", func(t *testing.T) {
		actual := listStravaRoutes(t, fixture.signInLinkedUser(t, allowAllRoutes), nil)

		outlines := []string{"_cj_G_ibEoqP?"}
		assert.Equal(t, api.StravaRoutePage{Items: []api.StravaRoute{
			{ID: "3412345678901234501", Name: "Coll d'Arcalís", BikeType: "road", DistanceM: 10_007.6, GainM: new(640.0), Outlines: outlines},
			{ID: "3412345678901234502", Name: "Pal", BikeType: "gravel", DistanceM: 10_007.6, IsPrivate: true, Outlines: outlines},
		}}, actual)
	})

	t.Run("omits private routes under a partial scope", func(t *testing.T) {
		assert.Empty(t, listStravaRoutes(t, fixture.signInLinkedUser(t, allowPublicRoutes), url.Values{"search": {"Pal"}}).Items)
	})

	t.Run("searches regardless of case, accents and apostrophe style", func(t *testing.T) {
		actual := listStravaRoutes(t, fixture.signInLinkedUser(t, allowAllRoutes), url.Values{"search": {"D’ARCALIS"}})

		require.Len(t, actual.Items, 1)
		assert.Equal(t, "Coll d'Arcalís", actual.Items[0].Name)
	})

	t.Run("searches a listed athlete without calling Strava", func(t *testing.T) {
		client := fixture.signInLinkedUser(t, allowAllRoutes)
		listStravaRoutes(t, client, nil)
		fixture.requestCount.Store(0)

		listStravaRoutes(t, client, url.Values{"search": {"Pal"}})

		assert.EqualValues(t, 0, fixture.requestCount.Load())
	})
}

func TestListStravaRoutesPagesPastStravaPageOfRuns(t *testing.T) {
	routes := make([]samplestrava.Route, 420)
	for index := range routes {
		routes[index] = samplestrava.Route{ID: int64(index), Sport: samplestrava.SportRun, Track: stravaTrack}
		if index < 45 || index >= 400 {
			routes[index].Sport = samplestrava.SportMountainBike
		}
	}
	client := startStravaFixture(t, routes...).signInLinkedUser(t, allowAllRoutes)

	var actualRanges []string
	for cursor := new(""); cursor != nil; {
		page := listStravaRoutes(t, client, url.Values{"cursor": {*cursor}})
		actualRanges, cursor = append(actualRanges, page.Items[0].ID+"-"+page.Items[len(page.Items)-1].ID), page.NextCursor
	}

	assert.Equal(t, []string{"0-29", "30-414", "415-419"}, actualRanges)
}

func TestImportStravaRoute(t *testing.T) {
	fixture := startStravaFixture(t, stravaRoutes...)

	t.Run("fetches the route of a 19-digit id", func(t *testing.T) {
		actual := importStravaRoute(t, fixture.signInLinkedUser(t, allowAllRoutes))

		assert.Equal(t, "Pal", actual.Name)
		assert.Equal(t, api.RouteSourceStrava, actual.Source)
	})

	t.Run("previews an imported route as a duplicate", func(t *testing.T) {
		client := fixture.signInLinkedUser(t, allowAllRoutes)
		route := importStravaRoute(t, client)

		actual := apitest.Decode[api.ImportPreview](t, client.Get(t, "/strava/routes/3412345678901234502/preview"), http.StatusOK)

		assert.Equal(t, &api.RouteReference{ID: route.ID, Name: "Pal"}, actual.Duplicate)
	})

	t.Run("keeps imported routes on disconnecting", func(t *testing.T) {
		client := fixture.signInLinkedUser(t, allowAllRoutes)
		importStravaRoute(t, client)

		client.Delete(t, "/strava/connection")

		assert.Equal(t, api.StravaConnection{IsConfigured: true, ImportedRouteCount: 1}, getStravaConnection(t, client))
	})

	t.Run("deletes only Strava routes when asked", func(t *testing.T) {
		client := fixture.signInLinkedUser(t, allowAllRoutes)
		importStravaRoute(t, client)
		client.ImportTrack(t, stravaTrack, nil)

		client.Delete(t, "/strava/connection?deleteRoutes=true")

		assert.Equal(t, 0, getStravaConnection(t, client).ImportedRouteCount)
		assert.Equal(t, 1, countRoutes(t, client))
	})
}

func TestStravaFailuresAreExplained(t *testing.T) {
	fixture := startStravaFixture(t)
	client := fixture.signInLinkedUser(t, allowAllRoutes)
	exceedLimit := func(usage string) http.HandlerFunc {
		return func(w http.ResponseWriter, _ *http.Request) {
			w.Header().Set("X-ReadRateLimit-Limit", "100,1000")
			w.Header().Set("X-ReadRateLimit-Usage", usage)
			samplestrava.WriteFault(w, http.StatusTooManyRequests, "Application", "read rate limit", "exceeded")
		}
	}
	for name, testCase := range map[string]struct {
		strava                     http.HandlerFunc
		expectedStatus             int
		expectedCode, expectedText string
	}{
		"15-minute limit":      {exceedLimit("101,400"), 429, "strava_rate_limited", "in 15 minutes"},
		"daily limit":          {exceedLimit("3,1001"), 429, "strava_rate_limited", "tomorrow"},
		"inactive application": {failWith(403, "Application", "Status", "Inactive"), 503, "strava_application_inactive", "paused"},
		"deleted route":        {http.NotFound, 404, "strava_route_not_found", "deleted"},
		"server error":         {failWith(500, "", "", ""), 503, "strava_unavailable", "isn't responding"},
		"dropped connection":   {func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) }, 503, "strava_unavailable", "isn't responding"},
	} {
		t.Run(name, func(t *testing.T) {
			fixture.replaceStrava(t, testCase.strava)

			actual := apitest.Decode[api.Error](t, client.Get(t, "/strava/routes/1/preview"), testCase.expectedStatus)

			assert.Equal(t, testCase.expectedCode, actual.Code)
			assert.Contains(t, actual.Message, testCase.expectedText)
		})
	}
}
