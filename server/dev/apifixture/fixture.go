// Package apifixture has a valid request for every operation of the OpenAPI file, and a server on which each succeeds.
// Tests and benchmarks use it to cover the whole API.
package apifixture

import (
	"net/http/httptest"
	"testing"

	"github.com/google/uuid"
	"github.com/paulmach/orb"
	"github.com/stretchr/testify/require"

	"voral/server/api"
	"voral/server/dev/fakebilling"
	"voral/server/dev/samplestrava"
	"voral/server/dev/sampleweather"
	"voral/server/internal/apitest"
	"voral/server/internal/app"
	"voral/server/internal/hazard"
	"voral/server/internal/incident"
	"voral/server/internal/roadtest"
	"voral/server/internal/track"
)

const (
	stravaRouteID    = 1
	shortRideLengthM = 2000
	// unreachedLimit replaces the sign-in rate limits.
	unreachedLimit = 100_000
)

// Size is the amount of data in a Fixture.
type Size struct {
	// LengthM and PointCount describe the ride of requests that take a track. LengthM is at least 15 km.
	LengthM    float64
	PointCount int
	// RowCount is the least number of items in each list.
	RowCount int
}

// Sizes. Large is the recording of a long day, with two pages in each list.
var (
	Small = Size{LengthM: 20_000, PointCount: 200, RowCount: 2}
	Large = Size{LengthM: 200_000, PointCount: 20_000, RowCount: 60}
)

// Fixture is a server with stand-ins for the outside services, and a straight road with a closure and a bypass.
type Fixture struct {
	*apitest.Server
	// Rider sends most requests. RouteID is an analysed route of Rider.
	Rider   *apitest.Client
	RouteID uuid.UUID

	moderator *apitest.Client
	// author has published publicRouteID.
	author        *apitest.Client
	publicRouteID uuid.UUID
	listID        uuid.UUID
	// historyRouteID is the route of Rider that AddRows analyses again.
	historyRouteID    uuid.UUID
	ride              track.Track
	rideGPX           []byte
	shortRide         track.Track
	strava            *samplestrava.Server
	stravaVerifyToken string
}

// Start runs a Fixture until the test ends. overrides are applied after its own.
func Start(t testing.TB, size Size, overrides ...func(*app.Options)) *Fixture {
	t.Helper()
	ride := buildRide(size)
	f := &Fixture{ride: ride, rideGPX: apitest.EncodeGPX(t, ride), shortRide: ride.Slice(0, shortRideLengthM)}
	f.strava = samplestrava.NewServer([]samplestrava.Route{{ID: stravaRouteID, Name: "Ride", Sport: samplestrava.SportRoad, Track: f.ride}})
	strava, forecast := httptest.NewServer(f.strava), httptest.NewServer(sampleweather.NewHandler(sampleweather.GetMildConditions))
	t.Cleanup(strava.Close)
	t.Cleanup(forecast.Close)
	f.Server = apitest.Start(t, append([]func(*app.Options){func(options *app.Options) {
		options.ReceiptVerifier = fakebilling.Verifier{}
		options.Config.Forecast.URL = forecast.URL
		options.Config.Strava = samplestrava.NewConfig(strava.URL, "https://voral.test")
		options.Config.CodesPerEmailPerHour, options.Config.CodesPerClientPerHour = unreachedLimit, unreachedLimit
		f.stravaVerifyToken = options.Config.Strava.WebhookVerifyToken
	}}, overrides...)...)
	f.loadClosedRoad(t, size.LengthM)

	f.Rider, f.author, f.moderator = f.SignInTrialUser(t), f.SignInTrialUser(t), f.SignInModerator(t)
	f.RouteID, f.listID = f.Rider.AnalyseTrack(t, f.ride).ID, f.createList(t)
	f.publicRouteID = publishRoute(t, f.author, f.author.AnalyseTrack(t, f.ride).ID)
	f.historyRouteID = f.Rider.ImportTrack(t, f.shortRide, nil).ID
	f.AddRows(t, size.RowCount)
	return f
}

// AddRows adds rowCount items to every list that the database holds.
func (f *Fixture) AddRows(t testing.TB, rowCount int) {
	t.Helper()
	for range rowCount {
		f.Rider.AnalyseRoute(t, f.historyRouteID, api.AnalysisRequest{})
		f.Rider.AnalyseTrack(t, f.shortRide)
		f.createList(t)
		publishRoute(t, f.author, f.author.AnalyseTrack(t, f.shortRide).ID)

		follower := f.SignInTrialUser(t)
		postWithoutReply(t, follower, "/follows", api.FollowRequest{FolloweeID: f.author.User.ID})
		postWithoutReply(t, f.author, "/follows", api.FollowRequest{FolloweeID: follower.User.ID})
		f.blockNewRider(t)
		f.reportNewComment(t, follower)
		f.createNotification(t)
	}
}

func buildRide(size Size) track.Track {
	points := make([]track.Point, size.PointCount)
	for index := range points {
		points[index] = roadtest.At(0, size.LengthM*float64(index)/float64(size.PointCount-1))
		points[index].ElevationM, points[index].HasElevation = 700, true
	}
	return track.New(points)
}

func (f *Fixture) loadClosedRoad(t testing.TB, lengthM float64) {
	at := roadtest.At
	f.LoadRoads(t,
		roadtest.NewWay("highway=tertiary", at(0, 0), at(0, 10_000), at(0, 14_000)),
		roadtest.NewWay("highway=tertiary", roadtest.ResamplePoints(500, at(0, 14_000), at(0, lengthM))...),
		roadtest.NewWay("highway=tertiary", at(0, 10_000), at(1000, 12_000), at(0, 14_000)))
	closure := incident.Incident{Cause: hazard.CauseRoadClosed, Location: incident.Location{Points: orb.MultiPoint{at(0, 12_000).ToOrb()}}}
	_, err := f.Services.Incidents.AddIncident(t.Context(), closure)
	require.NoError(t, err)
}
