package httpapi_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"voral/server/api"
	"voral/server/internal/apitest"
	"voral/server/internal/track"
)

// listRouteNames follows the cursor through pages of one route.
func listRouteNames(t *testing.T, client *apitest.Client, query string) []string {
	var names []string
	for cursor := new(""); cursor != nil; {
		page := listRoutes(t, client, query+"&limit=1"+*cursor)
		for _, route := range page.Items {
			names = append(names, route.Name)
		}
		if cursor = page.NextCursor; cursor != nil {
			cursor = new("&cursor=" + *cursor)
		}
	}
	return names
}

func buildNorthClimb(lengthM, gainM float64) track.Track {
	ride := buildNorthRide(lengthM)
	for index, distanceM := range ride.DistancesM {
		ride.Points[index].ElevationM, ride.Points[index].HasElevation = 1000+gainM*distanceM/lengthM, true
	}
	return ride
}

func TestListRoutes(t *testing.T) {
	t.Parallel()
	client := startTunnelServer(t).SignInTrialUser(t)
	importNamed := func(name string, ride track.Track) api.ID {
		return client.ImportTrack(t, ride, map[string]string{"name": name}).ID
	}
	client.AnalyseRoute(t, importNamed("Coll d'Ordino", buildNorthClimb(3000, 200)), api.AnalysisRequest{})
	client.AnalyseRoute(t, importNamed("Àngels", buildNorthClimb(10_000, 100)), api.AnalysisRequest{})
	importNamed("beixalís 100%", buildNorthRide(5000))
	importNamed("Paral·lel", buildNorthRide(5000))

	for sort, expected := range map[string][]string{
		"newest":   {"Paral·lel", "beixalís 100%", "Àngels", "Coll d'Ordino"},
		"name":     {"Àngels", "beixalís 100%", "Coll d'Ordino", "Paral·lel"},
		"distance": {"Àngels", "Paral·lel", "beixalís 100%", "Coll d'Ordino"},
		"gain":     {"Coll d'Ordino", "Àngels", "Paral·lel", "beixalís 100%"},
		"score":    {"Coll d'Ordino", "Àngels", "Paral·lel", "beixalís 100%"},
	} {
		t.Run("sorts by "+sort+" across pages", func(t *testing.T) {
			assert.Equal(t, expected, listRouteNames(t, client, "sort="+sort))
		})
	}

	for _, testCase := range []struct{ name, search, expected string }{
		{"ignores case and accents", "ANGELS", "Àngels"},
		{"ignores a decomposed accent", "beixali\u0301s", "beixalís 100%"},
		{"ignores the style of an apostrophe", "d’ordino", "Coll d'Ordino"},
		{"ignores the dot of l·l", "parallel", "Paral·lel"},
		{"takes a percent sign literally", "%", "beixalís 100%"},
		{"drops characters that PostgreSQL refuses", "coll\x00\xff", "Coll d'Ordino"},
	} {
		t.Run("search "+testCase.name, func(t *testing.T) {
			assert.Equal(t, []string{testCase.expected}, listRouteNames(t, client, "search="+url.QueryEscape(testCase.search)))
		})
	}

	t.Run("counts the matches of all pages", func(t *testing.T) {
		assert.Equal(t, 2, listRoutes(t, client, "search=el&limit=1").TotalCount)
	})

	t.Run("gives each card its outline and analysis summary", func(t *testing.T) {
		actual := listRoutes(t, client, "search=angels").Items[0]

		assert.Len(t, actual.Outlines, 1)
		assert.Equal(t, []api.HazardType{"tunnel"}, actual.AnalysisSummary.HazardTypes)
	})

	t.Run("refuses a damaged cursor", func(t *testing.T) {
		client.Get(t, "/routes?cursor=damaged").RequireError(t, http.StatusBadRequest, "invalid_request")
	})
}
