package httpapi_test

import (
	"net/http"
	"net/http/httptest"
	"net/url"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"

	"voral/server/api"
	"voral/server/dev/samplestrava"
	"voral/server/internal/apitest"
	"voral/server/internal/app"
)

// Answers on Strava's consent page.
const (
	allowAllRoutes    = "decision=allow&private=on"
	allowPublicRoutes = "decision=allow"
	denyAccess        = "decision=deny"
)

// stravaFixture is a server whose Strava is the stand-in.
type stravaFixture struct {
	*apitest.Server
	standIn      *samplestrava.Server
	requestCount atomic.Int32
	replacement  atomic.Pointer[http.HandlerFunc]
}

func startStravaFixture(t *testing.T, routes ...samplestrava.Route) *stravaFixture {
	t.Helper()
	fixture := &stravaFixture{standIn: samplestrava.NewServer(routes)}
	strava := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		fixture.requestCount.Add(1)
		if replacement := fixture.replacement.Load(); replacement != nil {
			replacement.ServeHTTP(w, r)
		} else {
			fixture.standIn.ServeHTTP(w, r)
		}
	}))
	t.Cleanup(strava.Close)
	fixture.Server = apitest.Start(t, func(options *app.Options) {
		options.Config.Strava = samplestrava.NewConfig(strava.URL, "https://voral.test")
	})
	return fixture
}

// replaceStrava makes handler answer every request to Strava until the test ends.
func (f *stravaFixture) replaceStrava(t *testing.T, handler http.HandlerFunc) {
	f.replacement.Store(&handler)
	t.Cleanup(func() { f.replacement.Store(nil) })
}

// answerConsent begins an authorisation, submits the consent page and returns the URL that reaches the app.
func (f *stravaFixture) answerConsent(t *testing.T, client *apitest.Client, answer string) *url.URL {
	t.Helper()
	consent := apitest.Decode[api.StravaAuthorization](t, client.Post(t, "/strava/authorizations", nil), http.StatusCreated)
	callbackURL, err := f.standIn.AnswerConsent(t.Context(), consent.URL, answer)
	require.NoError(t, err)
	appURL, err := url.Parse(f.NewClient().Get(t, callbackURL.RequestURI()).Header.Get("Location"))
	require.NoError(t, err)
	return appURL
}

func (f *stravaFixture) obtainGrant(t *testing.T, client *apitest.Client, answer string) api.StravaGrant {
	t.Helper()
	query := f.answerConsent(t, client, answer).Query()
	return api.StravaGrant{Code: query.Get("code"), State: query.Get("state")}
}

func (f *stravaFixture) signInLinkedUser(t *testing.T, answer string) *apitest.Client {
	t.Helper()
	client := f.SignInFreeUser(t)
	client.Put(t, "/strava/connection", f.obtainGrant(t, client, answer)).RequireStatus(t, http.StatusOK)
	return client
}

func getStravaConnection(t *testing.T, client *apitest.Client) api.StravaConnection {
	t.Helper()
	return apitest.Decode[api.StravaConnection](t, client.Get(t, "/strava/connection"), http.StatusOK)
}

func failWith(status int, resource, field, code string) http.HandlerFunc {
	return func(w http.ResponseWriter, _ *http.Request) {
		samplestrava.WriteFault(w, status, resource, field, code)
	}
}
