package httpapi_test

import (
	"context"
	"net/http"
	"net/http/httptest"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/api"
	"voral/server/internal/apitest"
	"voral/server/internal/app"
	"voral/server/internal/database/databasetest"
	"voral/server/internal/mail"
)

// hangingService is an HTTP handler and a mail.Sender that answers no call until isReleased is closed.
type hangingService struct {
	callCount  atomic.Int32
	isReleased chan struct{}
}

func newHangingService() *hangingService {
	return &hangingService{isReleased: make(chan struct{})}
}

func (s *hangingService) waitForRelease() {
	s.callCount.Add(1)
	<-s.isReleased
}

func (s *hangingService) waitForCall(t *testing.T) {
	require.Eventually(t, func() bool { return s.callCount.Load() > 0 }, time.Minute, time.Millisecond)
}

func (s *hangingService) ServeHTTP(w http.ResponseWriter, _ *http.Request) {
	s.waitForRelease()
	w.WriteHeader(http.StatusGatewayTimeout)
}

func (s *hangingService) Send(context.Context, mail.Message) error {
	s.waitForRelease()
	return nil
}

// assertConnectionsInUse sends as many simultaneous requests as the pool has connections, and checks the pool once
// the first has reached the service.
func (s *hangingService) assertConnectionsInUse(t *testing.T, server *apitest.Server, expected int32, sendRequest func()) {
	var requests sync.WaitGroup
	defer requests.Wait()
	defer close(s.isReleased)
	for range server.Pool.Config().MaxConns {
		requests.Go(sendRequest)
	}
	s.waitForCall(t)

	// Another rider's requests also give those that wait behind the first the time to arrive.
	server.SignInTrialUser(t).ImportTrack(t, buildNorthRide(1000), nil)

	assert.Eventually(t, func() bool { return server.Pool.Stat().AcquiredConns() <= expected }, 3*time.Second, time.Millisecond)
}

func TestHangingStravaOccupiesOneOfFourConnections(t *testing.T) {
	t.Parallel()
	fixture, service := startStravaFixture(t), newHangingService()
	client := fixture.signInLinkedUser(t, allowAllRoutes)
	fixture.Clock.Advance(24 * time.Hour)
	fixture.replaceStrava(t, service.ServeHTTP)

	service.assertConnectionsInUse(t, fixture.Server, 1, func() { client.Get(t, "/strava/routes") })
}

func TestHangingForecastSourceOccupiesNoConnection(t *testing.T) {
	t.Parallel()
	service := newHangingService()
	source := httptest.NewServer(service)
	t.Cleanup(source.Close)
	server := apitest.Start(t, func(options *app.Options) { options.Config.Forecast.URL = source.URL })
	client := server.SignInTrialUser(t)
	path := apitest.GetRoutePath(client.ImportTrack(t, buildNorthRide(1000), nil).ID) + "/weather/starts?timeZone=UTC"

	service.assertConnectionsInUse(t, server, 0, func() { client.Get(t, path) })
}

func TestHangingMailServerOccupiesNoConnection(t *testing.T) {
	t.Parallel()
	service := newHangingService()
	server := apitest.Start(t, func(options *app.Options) { options.MailSender = service })

	service.assertConnectionsInUse(t, server, 0, func() {
		server.NewClient().Post(t, "/auth/code", api.SignInCodeRequest{Email: "rider@example.test", Language: api.LanguageEn})
	})
}

func assertAnalysedAndChargedOnce(t *testing.T, client *apitest.Client, routeID api.ID) {
	t.Helper()
	assert.Equal(t, api.RouteStatusAnalysed, client.WaitForAnalysis(t, routeID).Status)
	assert.Len(t, getHistory(t, client, "/analyses").Items, 1)
	assert.Equal(t, 1, apitest.Decode[api.User](t, client.Get(t, "/me"), http.StatusOK).AnalysesThisMonth)
}

func TestAnalysisSurvivesDatabaseOutage(t *testing.T) {
	t.Parallel()
	service := newHangingService()
	source := httptest.NewServer(service)
	t.Cleanup(source.Close)
	server := startTunnelServer(t, func(options *app.Options) {
		options.Config.Forecast.URL, options.Config.Analysis.LeaseDuration = source.URL, 2*time.Second
	})
	client := server.SignInFreeUser(t)
	routeID := client.ImportTrack(t, buildNorthRide(10_000), nil).ID
	client.Post(t, apitest.GetRoutePath(routeID)+"/analyse", nil).RequireStatus(t, http.StatusAccepted)
	service.waitForCall(t)

	t.Run("outage during the weather step", func(t *testing.T) {
		databasetest.SimulateOutage(t, server.Pool)
		close(service.isReleased)
		client.Get(t, "/me").RequireStatus(t, http.StatusServiceUnavailable)
		// Each broken connection would otherwise fail one of the requests below.
		server.Pool.Reset()
	})

	assertAnalysedAndChargedOnce(t, client, routeID)
}

func TestSimultaneousRidersWhoRepeatRequestsAreChargedOnce(t *testing.T) {
	t.Parallel()
	server := startTunnelServer(t)
	routeIDs := map[*apitest.Client]api.ID{}
	for range 20 {
		client := server.SignInFreeUser(t).WithHeader("Idempotency-Key", "key")
		routeIDs[client] = client.ImportTrack(t, buildNorthRide(10_000), nil).ID
	}

	var requests sync.WaitGroup
	for client, routeID := range routeIDs {
		for range 3 {
			requests.Go(func() {
				assert.Equal(t, http.StatusAccepted, client.Post(t, apitest.GetRoutePath(routeID)+"/analyse", nil).StatusCode)
			})
		}
	}
	requests.Wait()

	for client, routeID := range routeIDs {
		assertAnalysedAndChargedOnce(t, client, routeID)
	}
}
