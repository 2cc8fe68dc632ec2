package httpapi_test

import (
	"errors"
	"fmt"
	"net/http"
	"net/netip"
	"regexp"
	"sync"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/api"
	"voral/server/internal/apitest"
	"voral/server/internal/app"
	"voral/server/internal/database/databasetest"
)

var signInCodePattern = regexp.MustCompile(`\b[0-9]{6}\b`)

// signInFlow signs in with one email address.
type signInFlow struct {
	t      *testing.T
	server *apitest.Server
	client *apitest.Client
	email  string
}

func newSignInFlow(t *testing.T, server *apitest.Server) signInFlow {
	return signInFlow{t: t, server: server, client: server.NewClient(), email: uuid.NewString() + "@example.test"}
}

func (f signInFlow) requestCode() apitest.Response {
	return f.client.Post(f.t, "/auth/code", api.SignInCodeRequest{Email: f.email, Language: "ca"})
}

func (f signInFlow) receiveCode() string {
	f.requestCode().RequireStatus(f.t, http.StatusNoContent)
	return signInCodePattern.FindString(f.server.Outbox.GetLastMessage(f.email).Text)
}

func (f signInFlow) verifyCode(code string) apitest.Response {
	return f.client.Post(f.t, "/auth/verify", api.SignInVerification{Email: f.email, Code: code})
}

func (f signInFlow) signIn() api.Session {
	return apitest.Decode[api.Session](f.t, f.verifyCode(f.receiveCode()), http.StatusOK)
}

// failVerifications submits failureCount codes other than code, and returns the last response.
func (f signInFlow) failVerifications(code string, failureCount int) (response apitest.Response) {
	incorrectCode := "000000"
	if code == incorrectCode {
		incorrectCode = "000001"
	}
	for range failureCount {
		response = f.verifyCode(incorrectCode)
	}
	return response
}

// countConcurrentStatuses sends requestCount requests at once and counts the responses by status.
func countConcurrentStatuses(requestCount int, sendRequest func() apitest.Response) map[int]int {
	statuses := make([]int, requestCount)
	var group sync.WaitGroup
	for index := range statuses {
		group.Go(func() { statuses[index] = sendRequest().StatusCode })
	}
	group.Wait()
	countByStatus := map[int]int{}
	for _, status := range statuses {
		countByStatus[status]++
	}
	return countByStatus
}

func TestSignIn(t *testing.T) {
	server := apitest.Start(t)

	t.Run("starts a 14-day trial at the first sign-in", func(t *testing.T) {
		server.Clock.Set(time.Date(2027, time.May, 12, 8, 0, 0, 0, time.UTC))

		user := newSignInFlow(t, server).signIn().User

		assert.Equal(t, api.EntitlementTrial, user.Entitlement)
		assert.Equal(t, time.Date(2027, time.May, 26, 8, 0, 0, 0, time.UTC), user.TrialEndsAt)
	})

	t.Run("does not restart the trial at a later sign-in", func(t *testing.T) {
		flow := newSignInFlow(t, server)
		flow.signIn()
		server.Clock.Advance(15 * 24 * time.Hour)

		assert.Equal(t, api.EntitlementFree, flow.signIn().User.Entitlement)
	})

	t.Run("writes the email in the requested language", func(t *testing.T) {
		flow := newSignInFlow(t, server)

		code := flow.receiveCode()

		assert.Equal(t, code+" és el teu codi de Voral", server.Outbox.GetLastMessage(flow.email).Subject)
	})

	t.Run("gives a new user the requested language", func(t *testing.T) {
		assert.Equal(t, api.LanguageCa, newSignInFlow(t, server).signIn().User.Language)
	})

	t.Run("does not derive a display name from the email address", func(t *testing.T) {
		assert.Empty(t, newSignInFlow(t, server).signIn().User.DisplayName)
	})

	t.Run("rejects an address that would add a mail header", func(t *testing.T) {
		flow := newSignInFlow(t, server)
		flow.email = "anna@example.test\r\nBcc: other@example.test"

		flow.requestCode().RequireError(t, http.StatusBadRequest, "invalid_email")
	})

	t.Run("accepts a code in its last second", func(t *testing.T) {
		flow := newSignInFlow(t, server)
		code := flow.receiveCode()
		server.Clock.Advance(10*time.Minute - time.Second)

		flow.verifyCode(code).RequireStatus(t, http.StatusOK)
	})

	t.Run("rejects a code after ten minutes", func(t *testing.T) {
		flow := newSignInFlow(t, server)
		code := flow.receiveCode()
		server.Clock.Advance(10 * time.Minute)

		flow.verifyCode(code).RequireError(t, http.StatusBadRequest, "code_expired")
	})

	t.Run("accepts a code once among concurrent verifications", func(t *testing.T) {
		flow := newSignInFlow(t, server)
		code := flow.receiveCode()

		actual := countConcurrentStatuses(8, func() apitest.Response { return flow.verifyCode(code) })

		assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusBadRequest: 7}, actual)
	})

	t.Run("says how many tries are left", func(t *testing.T) {
		flow := newSignInFlow(t, server)

		actual := apitest.Decode[api.Error](t, flow.failVerifications(flow.receiveCode(), 4), http.StatusBadRequest)

		assert.Equal(t, "That code isn't right. You have 1 try left.", actual.Message)
	})

	t.Run("accepts the right code at the fifth try", func(t *testing.T) {
		flow := newSignInFlow(t, server)
		code := flow.receiveCode()
		flow.failVerifications(code, 4)

		flow.verifyCode(code).RequireStatus(t, http.StatusOK)
	})

	t.Run("rejects the right code after five concurrent failures", func(t *testing.T) {
		flow := newSignInFlow(t, server)
		code := flow.receiveCode()
		countConcurrentStatuses(5, func() apitest.Response { return flow.failVerifications(code, 1) })

		flow.verifyCode(code).RequireError(t, http.StatusBadRequest, "code_attempts_exceeded")
	})

	t.Run("keeps the previous code when delivery fails", func(t *testing.T) {
		flow := newSignInFlow(t, server)
		code := flow.receiveCode()
		server.Outbox.SendError = errors.New("connection refused")
		t.Cleanup(func() { server.Outbox.SendError = nil })
		flow.requestCode().RequireError(t, http.StatusServiceUnavailable, "mail_unavailable")

		flow.verifyCode(code).RequireStatus(t, http.StatusOK)
	})

	t.Run("deletes the address of an expired code", func(t *testing.T) {
		flow := newSignInFlow(t, server)
		flow.receiveCode()
		server.Clock.Advance(10 * time.Minute)

		require.NoError(t, server.RunJob(t, "delete-expired-sign-ins"))

		assert.Empty(t, databasetest.FindTablesWithText(t, server.Pool, flow.email))
	})
}

func TestSignInLimitsPerEmail(t *testing.T) {
	server := apitest.Start(t)

	t.Run("sends five of eight concurrently requested codes", func(t *testing.T) {
		actual := countConcurrentStatuses(8, newSignInFlow(t, server).requestCode)

		assert.Equal(t, map[int]int{http.StatusNoContent: 5, http.StatusTooManyRequests: 3}, actual)
	})

	t.Run("says when the next code is available", func(t *testing.T) {
		flow := newSignInFlow(t, server)
		countConcurrentStatuses(5, flow.requestCode)
		server.Clock.Advance(45 * time.Minute)

		actual := apitest.Decode[api.Error](t, flow.requestCode(), http.StatusTooManyRequests)

		assert.Equal(t, "Too many sign-in attempts. Try again in 15 minutes.", actual.Message)
	})

	t.Run("sends codes again after an hour", func(t *testing.T) {
		flow := newSignInFlow(t, server)
		countConcurrentStatuses(5, flow.requestCode)
		server.Clock.Advance(time.Hour)

		flow.requestCode().RequireStatus(t, http.StatusNoContent)
	})

	t.Run("does not count the codes before a successful sign-in", func(t *testing.T) {
		flow := newSignInFlow(t, server)
		for range 5 {
			flow.signIn()
		}

		flow.requestCode().RequireStatus(t, http.StatusNoContent)
	})

	t.Run("does not count undelivered codes", func(t *testing.T) {
		flow := newSignInFlow(t, server)
		server.Outbox.SendError = errors.New("connection refused")
		countConcurrentStatuses(5, flow.requestCode)
		server.Outbox.SendError = nil

		flow.requestCode().RequireStatus(t, http.StatusNoContent)
	})

	t.Run("allows ten guesses an hour across codes", func(t *testing.T) {
		flow := newSignInFlow(t, server)
		flow.failVerifications(flow.receiveCode(), 5)
		flow.failVerifications(flow.receiveCode(), 4)
		code := flow.receiveCode()

		actual := countConcurrentStatuses(4, func() apitest.Response { return flow.failVerifications(code, 1) })

		assert.Equal(t, map[int]int{http.StatusBadRequest: 1, http.StatusTooManyRequests: 3}, actual)
	})

	t.Run("allows twenty guesses a day", func(t *testing.T) {
		flow := newSignInFlow(t, server)
		for range 4 {
			flow.failVerifications(flow.receiveCode(), 5)
			server.Clock.Advance(2 * time.Hour)
		}

		actual := apitest.Decode[api.Error](t, flow.requestCode(), http.StatusTooManyRequests)

		assert.Equal(t, "Too many wrong codes. Try again in 16 hours.", actual.Message)
	})
}

func TestSignInLimitsPerClient(t *testing.T) {
	server := apitest.Start(t, func(options *app.Options) {
		options.Config.CodesPerClientPerHour = 2
		options.Config.TrustedProxies = []netip.Prefix{netip.MustParsePrefix("127.0.0.0/8")}
	})
	newFlowFrom := func(t *testing.T, clientAddress string) signInFlow {
		flow := newSignInFlow(t, server)
		flow.client = flow.client.WithHeader("X-Forwarded-For", clientAddress)
		return flow
	}

	for name, testCase := range map[string]struct {
		firstAddress, secondAddress string
		expectedStatus              int
	}{
		"limits one client across email addresses": {"192.0.2.1", "192.0.2.1", http.StatusTooManyRequests},
		"does not limit another client":            {"192.0.2.2", "192.0.2.3", http.StatusNoContent},
		"treats an IPv6 /64 as one client":         {"2001:db8::1", "2001:db8::2", http.StatusTooManyRequests},
	} {
		t.Run(name, func(t *testing.T) {
			newFlowFrom(t, testCase.firstAddress).signIn()
			newFlowFrom(t, testCase.firstAddress).signIn()

			newFlowFrom(t, testCase.secondAddress).requestCode().RequireStatus(t, testCase.expectedStatus)
		})
	}

	t.Run("limits the guesses of one client", func(t *testing.T) {
		flow := newFlowFrom(t, "192.0.2.4")

		flow.failVerifications(flow.receiveCode(), 3).RequireError(t, http.StatusTooManyRequests, "sign_in_rate_limited")
	})
}

func TestTokens(t *testing.T) {
	server := apitest.Start(t)

	t.Run("expire after thirty days", func(t *testing.T) {
		client := server.SignInTrialUser(t)
		server.Clock.Advance(30 * 24 * time.Hour)

		client.Post(t, "/auth/refresh", nil).RequireError(t, http.StatusUnauthorized, "unauthenticated")
	})

	t.Run("last another thirty days after a refresh", func(t *testing.T) {
		client := server.SignInTrialUser(t)
		server.Clock.Advance(29 * 24 * time.Hour)

		client.Token = apitest.Decode[api.Session](t, client.Post(t, "/auth/refresh", nil), http.StatusOK).Token

		server.Clock.Advance(29 * 24 * time.Hour)
		client.Get(t, "/me").RequireStatus(t, http.StatusOK)
	})

	for method, key := range map[jwt.SigningMethod]any{
		jwt.SigningMethodHS256: []byte("another key"),
		jwt.SigningMethodNone:  jwt.UnsafeAllowNoneSignatureType,
	} {
		t.Run(fmt.Sprintf("are rejected without the server's signature, alg=%s", method.Alg()), func(t *testing.T) {
			client := server.SignInTrialUser(t)
			claims := jwt.MapClaims{"sub": client.User.ID, "exp": server.Clock.Now().Add(time.Hour).Unix()}
			token, err := jwt.NewWithClaims(method, claims).SignedString(key)
			require.NoError(t, err)
			client.Token = token

			client.Get(t, "/me").RequireError(t, http.StatusUnauthorized, "unauthenticated")
		})
	}
}
