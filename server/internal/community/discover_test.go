package community_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"voral/server/api"
	"voral/server/internal/apitest"
	"voral/server/internal/roadtest"
	"voral/server/internal/track"
	"voral/server/internal/track/tracktest"
)

func publishUntrimmed(t testing.TB, author *apitest.Client, name, bikeType string, points []track.Point) uuid.UUID {
	t.Helper()
	routeID := author.ImportTrack(t, track.New(points), map[string]string{"name": name, "bikeType": bikeType}).ID
	author.AnalyseRoute(t, routeID, api.AnalysisRequest{})
	return publishRoute(t, author, routeID, api.PublicationRequest{HidesEnds: new(false)}).ID
}

func buildClimb(startM, endM, gainM float64) []track.Point {
	points := tracktest.BuildLine(startM, endM, 50)
	for index := range points {
		points[index].ElevationM, points[index].HasElevation = 100+gainM*float64(index)/float64(len(points)-1), true
	}
	return points
}

func buildShortRide(lat, lon float64) []track.Point {
	start := track.Point{Lat: lat, Lon: lon}
	return []track.Point{start, roadtest.MovePoint(start, 0, 900)}
}

func TestDiscoverRoutes(t *testing.T) {
	server := startServer(t)
	author, followee, reader := server.SignInTrialUser(t), server.SignInTrialUser(t), server.SignInFreeUser(t)
	followRider(t, reader, followee)
	publishUntrimmed(t, author, "Short", "road", buildClimb(1000, 3000, 100))
	publishUntrimmed(t, author, "Tunnel", "road", tracktest.BuildLine(2000, 10_000, 50))
	publishUntrimmed(t, followee, "Gravel", "gravel", buildClimb(5000, 10_000, 400))
	publishUntrimmed(t, author, "West of 180", "road", buildShortRide(-17, 179.5))
	publishUntrimmed(t, followee, "East of 180", "road", buildShortRide(-17, -179.9))
	publishUntrimmed(t, author, "One degree north", "road", buildShortRide(71, 20))
	publishUntrimmed(t, author, "Two degrees east", "road", buildShortRide(70, 22))
	const localQuery = "bbox=1,41,2,42"

	for name, testCase := range map[string]struct {
		query    string
		expected []string
	}{
		"sorts from the centre of the box":     {localQuery, []string{"Short", "Tunnel", "Gravel"}},
		"sorts from a given position":          {localQuery + "&near=1.5,43", []string{"Gravel", "Tunnel", "Short"}},
		"sorts by metres instead of degrees":   {"bbox=10,65,30,75", []string{"Two degrees east", "One degree north"}},
		"needs the start inside the box":       {"bbox=1,41.53,2,42", []string{"Gravel"}},
		"filters by a distance range":          {localQuery + "&distance=3000,6000", []string{"Gravel"}},
		"filters by a minimum distance":        {localQuery + "&distance=3000", []string{"Tunnel", "Gravel"}},
		"does not count an unknown gain as 0":  {localQuery + "&gain=0,200", []string{"Short"}},
		"filters by bike type":                 {localQuery + "&bikeType=gravel", []string{"Gravel"}},
		"excludes lower and absent scores":     {worldQuery + "&minScore=4", []string{"Short", "Gravel"}},
		"filters by followed riders":           {worldQuery + "&followedOnly=true", []string{"Gravel", "East of 180"}},
		"combines filters":                     {localQuery + "&followedOnly=true&bikeType=road", nil},
		"crosses the antimeridian":             {"bbox=179,-18,-179,-16", []string{"East of 180", "West of 180"}},
		"wraps a longitude beyond 180 degrees": {"bbox=178,-18,181,-16", []string{"West of 180", "East of 180"}},
		"accepts a box wider than the world":   {"bbox=-200,41,200,42", []string{"Short", "Tunnel", "Gravel"}},
	} {
		t.Run(name, func(t *testing.T) {
			var actual []string
			for _, route := range listItems[api.DiscoveredRoute](t, reader, "/discover?"+testCase.query) {
				actual = append(actual, route.Name)
			}

			assert.Equal(t, testCase.expected, actual)
		})
	}

	t.Run("gives the distance to the start", func(t *testing.T) {
		assert.InDelta(t, 1000, listItems[api.DiscoveredRoute](t, reader, "/discover?"+localQuery)[0].DistanceAwayM, 1)
	})

	t.Run("pages through routes that share a start", func(t *testing.T) {
		var expected []uuid.UUID
		for range 7 {
			expected = append(expected, publishUntrimmed(t, author, "Club ride", "road", buildShortRide(10.3, 10.7)))
		}

		assert.Equal(t, expected, listIDs(t, reader, "/discover?bbox=10,10,11,11"))
	})

	for _, query := range []string{
		"bbox=1,42,2,41", "bbox=1,41,2,91", "bbox=1,41,2", "bbox=NaN,41,2,42", localQuery + "&near=1,Inf",
		localQuery + "&distance=5000,1000", localQuery + "&near=1e-321,89.9", localQuery + "&cursor=unknown",
	} {
		t.Run("refuses "+query, func(t *testing.T) {
			reader.Get(t, "/discover?"+query).RequireError(t, http.StatusBadRequest, "invalid_request")
		})
	}
}
