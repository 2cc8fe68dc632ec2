package httpapi_test

import (
	"encoding/json"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/api"
	"voral/server/dev/samplestrava"
	"voral/server/internal/apitest"
)

func TestUnconfiguredStravaIsExplained(t *testing.T) {
	client := apitest.Start(t).SignInFreeUser(t)

	assert.Equal(t, api.StravaConnection{IsConfigured: false}, getStravaConnection(t, client))
	client.Post(t, "/strava/authorizations", nil).RequireError(t, http.StatusServiceUnavailable, "strava_not_configured")
}

func TestStravaAuthorization(t *testing.T) {
	fixture := startStravaFixture(t)

	t.Run("links the athlete", func(t *testing.T) {
		client := fixture.signInLinkedUser(t, allowAllRoutes)

		assert.Equal(t, api.StravaConnection{IsConfigured: true, IsLinked: true, HasPrivateScope: true}, getStravaConnection(t, client))
		assert.True(t, getSignedInUser(t, client).StravaLinked)
	})

	t.Run("reports a partial scope", func(t *testing.T) {
		assert.False(t, getStravaConnection(t, fixture.signInLinkedUser(t, allowPublicRoutes)).HasPrivateScope)
	})

	t.Run("widens the scope when repeated", func(t *testing.T) {
		client := fixture.signInLinkedUser(t, allowPublicRoutes)

		client.Put(t, "/strava/connection", fixture.obtainGrant(t, client, allowAllRoutes))

		assert.True(t, getStravaConnection(t, client).HasPrivateScope)
	})

	t.Run("passes a denial to the app", func(t *testing.T) {
		actual := fixture.answerConsent(t, fixture.SignInFreeUser(t), denyAccess)

		assert.Regexp(t, `^voral://strava\?error=access_denied&state=\w+$`, actual.String())
	})

	t.Run("refuses a state that another user began", func(t *testing.T) {
		grant := fixture.obtainGrant(t, fixture.SignInFreeUser(t), allowAllRoutes)

		fixture.SignInFreeUser(t).Put(t, "/strava/connection", grant).RequireError(t, http.StatusBadRequest, "strava_authorization_expired")
	})

	t.Run("refuses a used state", func(t *testing.T) {
		client := fixture.SignInFreeUser(t)
		grant := fixture.obtainGrant(t, client, allowAllRoutes)
		client.Put(t, "/strava/connection", grant).RequireStatus(t, http.StatusOK)
		grant.Code = fixture.obtainGrant(t, client, allowAllRoutes).Code

		client.Put(t, "/strava/connection", grant).RequireError(t, http.StatusBadRequest, "strava_authorization_expired")
	})

	t.Run("refuses a state after 15 minutes", func(t *testing.T) {
		client := fixture.SignInFreeUser(t)
		grant := fixture.obtainGrant(t, client, allowAllRoutes)
		fixture.Clock.Advance(15 * time.Minute)

		client.Put(t, "/strava/connection", grant).RequireError(t, http.StatusBadRequest, "strava_authorization_expired")
	})

	t.Run("refuses a code that Strava rejects", func(t *testing.T) {
		client := fixture.SignInFreeUser(t)
		grant := api.StravaGrant{Code: "unknown", State: fixture.obtainGrant(t, client, allowAllRoutes).State}

		client.Put(t, "/strava/connection", grant).RequireError(t, http.StatusBadRequest, "strava_authorization_expired")
	})

	t.Run("moves an athlete to the user who connected last", func(t *testing.T) {
		firstClient := fixture.signInLinkedUser(t, allowAllRoutes)

		fixture.signInLinkedUser(t, allowAllRoutes)

		assert.False(t, getStravaConnection(t, firstClient).IsLinked)
	})
}

func TestStravaTokens(t *testing.T) {
	fixture := startStravaFixture(t)

	t.Run("are encrypted at rest", func(t *testing.T) {
		fixture.signInLinkedUser(t, allowAllRoutes)

		var stored []byte
		require.NoError(t, fixture.Pool.QueryRow(t.Context(), `SELECT encrypted_tokens FROM strava_links`).Scan(&stored))

		assert.NotRegexp(t, "access-|refresh-", string(stored))
	})

	t.Run("are left out of the data export", func(t *testing.T) {
		response := fixture.signInLinkedUser(t, allowAllRoutes).Get(t, "/me/export")

		actual := apitest.Decode[map[string]json.RawMessage](t, response, http.StatusOK)["strava"]

		assert.Regexp(t, `^\[\{"athleteId":81234567,"hasPrivateScope":true,"linkedAt":"2027-[^"]+"\}\]$`, string(actual))
	})

	t.Run("survive concurrent refreshes", func(t *testing.T) {
		client := fixture.signInLinkedUser(t, allowAllRoutes)
		fixture.Clock.Advance(6 * time.Hour)
		fixture.requestCount.Store(0)

		actual := countConcurrentStatuses(8, func() apitest.Response { return client.Get(t, "/strava/routes") })

		assert.Equal(t, map[int]int{http.StatusOK: 8}, actual)
		assert.EqualValues(t, 9, fixture.requestCount.Load(), "one refresh and eight lists")
	})

	t.Run("are deleted when Strava reports them revoked", func(t *testing.T) {
		client := fixture.signInLinkedUser(t, allowAllRoutes)
		fixture.standIn.Deauthorize()

		client.Get(t, "/strava/routes").RequireError(t, http.StatusConflict, "strava_access_revoked")

		assert.False(t, getStravaConnection(t, client).IsLinked)
	})

	t.Run("are kept when Strava rejects the server's credentials", func(t *testing.T) {
		client := fixture.signInLinkedUser(t, allowAllRoutes)
		fixture.Clock.Advance(6 * time.Hour)
		fixture.replaceStrava(t, failWith(http.StatusBadRequest, "Application", "client_id", "invalid"))

		client.Get(t, "/strava/routes").RequireError(t, http.StatusServiceUnavailable, "strava_not_configured")

		assert.True(t, getStravaConnection(t, client).IsLinked)
	})

	for _, path := range []string{"/strava/connection", "/me"} {
		t.Run("are revoked by DELETE "+path, func(t *testing.T) {
			fixture.signInLinkedUser(t, allowAllRoutes).Delete(t, path).RequireStatus(t, http.StatusNoContent)

			assert.False(t, fixture.standIn.IsAuthorized())
		})
	}

	t.Run("are deleted on disconnecting while Strava is down", func(t *testing.T) {
		client := fixture.signInLinkedUser(t, allowAllRoutes)
		fixture.replaceStrava(t, failWith(http.StatusBadGateway, "", "", ""))

		client.Delete(t, "/strava/connection").RequireStatus(t, http.StatusNoContent)

		client.Get(t, "/strava/routes").RequireError(t, http.StatusConflict, "strava_not_linked")
	})
}

func TestStravaWebhook(t *testing.T) {
	fixture := startStravaFixture(t)
	strava := fixture.NewClient()
	event := api.StravaEvent{ObjectType: "athlete", OwnerID: samplestrava.AthleteID, Updates: &map[string]any{"authorized": "false"}}

	t.Run("echoes the challenge", func(t *testing.T) {
		response := strava.Get(t, "/strava/webhook?hub.mode=subscribe&hub.challenge=abc&hub.verify_token=sample-verify-token")

		assert.JSONEq(t, `{"hub.challenge":"abc"}`, string(response.Body))
	})

	t.Run("refuses a wrong verify token", func(t *testing.T) {
		strava.Get(t, "/strava/webhook?hub.challenge=abc&hub.verify_token=wrong").RequireStatus(t, http.StatusBadRequest)
	})

	t.Run("deletes the link after a confirmed deauthorisation", func(t *testing.T) {
		client := fixture.signInLinkedUser(t, allowAllRoutes)
		fixture.standIn.Deauthorize()

		strava.Post(t, "/strava/webhook", event).RequireStatus(t, http.StatusOK)

		assert.Eventually(t, func() bool { return !getStravaConnection(t, client).IsLinked }, 10*time.Second, 10*time.Millisecond)
	})

	t.Run("keeps a link that still works", func(t *testing.T) {
		client := fixture.signInLinkedUser(t, allowAllRoutes)

		strava.Post(t, "/strava/webhook", event).RequireStatus(t, http.StatusOK)

		client.Get(t, "/strava/routes").RequireStatus(t, http.StatusOK)
	})

	t.Run("acknowledges an unknown athlete", func(t *testing.T) {
		strava.Post(t, "/strava/webhook", api.StravaEvent{ObjectType: "athlete", OwnerID: 1, Updates: event.Updates}).RequireStatus(t, http.StatusOK)
	})
}
