package httpapi_test

import (
	"context"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"voral/server/api"
	"voral/server/internal/account"
	"voral/server/internal/apitest"
	"voral/server/internal/app"
	"voral/server/internal/database/databasetest"
)

type panickingVerifier struct{}

func (panickingVerifier) VerifyReceipt(context.Context, string) (account.Purchase, error) {
	panic("expected by the test")
}

func TestFailedRequestsGetErrorBodies(t *testing.T) {
	client := apitest.Start(t, func(options *app.Options) { options.ReceiptVerifier = panickingVerifier{} }).SignInTrialUser(t)

	for name, testCase := range map[string]struct {
		method, path   string
		body           any
		expectedStatus int
		expectedCode   string
	}{
		"unknown path":           {"GET", "/unknown", nil, 404, "not_found"},
		"unsupported method":     {"PUT", "/me", nil, 405, "method_not_allowed"},
		"malformed id":           {"GET", "/routes/abc", nil, 400, "invalid_request"},
		"parameter out of range": {"GET", "/routes?limit=0", nil, 400, "invalid_request"},
		"parameter that is NaN":  {"GET", "/discover?bbox=NaN,1,2,3", nil, 400, "invalid_request"},
		"missing body":           {"PATCH", "/me", nil, 400, "invalid_request"},
		"truncated JSON":         {"PATCH", "/me", []byte(`{"units":`), 400, "invalid_request"},
		"missing member":         {"POST", "/auth/verify", []byte(`{"code": "123456"}`), 400, "invalid_request"},
		"oversized JSON":         {"PATCH", "/me", api.UserUpdate{DisplayName: new(strings.Repeat("a", 70_000))}, 413, "request_too_large"},
		"panic in a handler":     {"POST", "/me/subscription", api.ReceiptSubmission{Receipt: "any"}, 500, "internal_error"},
	} {
		t.Run(name, func(t *testing.T) {
			response := client.Send(t, testCase.method, testCase.path, testCase.body)

			response.RequireError(t, testCase.expectedStatus, testCase.expectedCode)
		})
	}

	t.Run("with the allowed methods after a 405", func(t *testing.T) {
		assert.Equal(t, "GET, PATCH, DELETE", client.Put(t, "/me", nil).Header.Get("Allow"))
	})
}

func TestErrorLanguage(t *testing.T) {
	client := apitest.Start(t).SignInFreeUser(t)
	client.Patch(t, "/me", api.UserUpdate{Language: new(api.LanguageCa)}).RequireStatus(t, http.StatusOK)
	getMessage := func(t *testing.T, client *apitest.Client) string {
		response := client.Patch(t, "/me", api.UserUpdate{RoadSpeedKmh: new(30.0)})
		return apitest.Decode[api.Error](t, response, http.StatusPaymentRequired).Message
	}

	t.Run("follows Accept-Language", func(t *testing.T) {
		assert.Equal(t, "Esta función es de Voral Premium.", getMessage(t, client.WithHeader("Accept-Language", "es-ES")))
	})

	t.Run("falls back to the user's language", func(t *testing.T) {
		assert.Equal(t, "Aquesta funció és de Voral Premium.", getMessage(t, client))
	})
}

func TestWriteRateLimit(t *testing.T) {
	server := apitest.Start(t, func(options *app.Options) { options.Config.WritesPerUserPerMinute = 2 })
	signInLimitedUser := func(t *testing.T) *apitest.Client {
		client := server.SignInTrialUser(t)
		for range 2 {
			client.Patch(t, "/me", api.UserUpdate{}).RequireStatus(t, http.StatusOK)
		}
		return client
	}

	t.Run("refuses a write over the limit", func(t *testing.T) {
		signInLimitedUser(t).Patch(t, "/me", api.UserUpdate{}).RequireError(t, http.StatusTooManyRequests, "rate_limited")
	})

	t.Run("does not apply to reads", func(t *testing.T) {
		signInLimitedUser(t).Get(t, "/me").RequireStatus(t, http.StatusOK)
	})

	t.Run("is separate for each user", func(t *testing.T) {
		signInLimitedUser(t)

		server.SignInTrialUser(t).Patch(t, "/me", api.UserUpdate{}).RequireStatus(t, http.StatusOK)
	})

	t.Run("allows writes again after a minute", func(t *testing.T) {
		client := signInLimitedUser(t)
		server.Clock.Advance(time.Minute)

		client.Patch(t, "/me", api.UserUpdate{}).RequireStatus(t, http.StatusOK)
	})
}

func TestDatabaseOutage(t *testing.T) {
	server := apitest.Start(t)
	client := server.SignInTrialUser(t)

	t.Run("gives 503 and not 401", func(t *testing.T) {
		databasetest.SimulateOutage(t, server.Pool)

		for _, path := range []string{"/me", "/me", "/healthz"} {
			client.Get(t, path).RequireError(t, http.StatusServiceUnavailable, "service_unavailable")
		}
	})

	t.Run("ends without a restart", func(t *testing.T) {
		assert.Eventually(t, func() bool { return client.Get(t, "/me").StatusCode == http.StatusOK }, time.Minute, 10*time.Millisecond)
	})
}
