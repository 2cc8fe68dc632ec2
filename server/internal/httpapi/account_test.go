package httpapi_test

import (
	"context"
	"encoding/json"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/api"
	"voral/server/internal/account"
	"voral/server/internal/apitest"
	"voral/server/internal/app"
	"voral/server/internal/database/databasetest"
	"voral/server/internal/roadtest"
	"voral/server/internal/track"
)

func getSignedInUser(t *testing.T, client *apitest.Client) api.User {
	t.Helper()
	return apitest.Decode[api.User](t, client.Get(t, "/me"), http.StatusOK)
}

func TestTrial(t *testing.T) {
	server := apitest.Start(t)

	t.Run("is active in the last second of day 14", func(t *testing.T) {
		client := server.SignInTrialUser(t)
		server.Clock.Advance(14*24*time.Hour - time.Second)

		assert.Equal(t, api.EntitlementTrial, getSignedInUser(t, client).Entitlement)
	})

	t.Run("ends after exactly 14 days", func(t *testing.T) {
		client := server.SignInTrialUser(t)
		server.Clock.Advance(14 * 24 * time.Hour)

		assert.Equal(t, api.EntitlementFree, getSignedInUser(t, client).Entitlement)
	})

	t.Run("leaves a custom speed stored but not applied when it ends", func(t *testing.T) {
		client := server.SignInTrialUser(t)
		client.Patch(t, "/me", api.UserUpdate{RoadSpeedKmh: new(30.0)}).RequireStatus(t, http.StatusOK)
		server.Clock.Advance(14 * 24 * time.Hour)

		user := getSignedInUser(t, client)

		assert.Equal(t, 30.0, user.RoadSpeedKmh)
		assert.Equal(t, api.Pace{RoadSpeedKmh: 25, GravelSpeedKmh: 15}, user.AppliedPace)
	})
}

func TestUpdateMe(t *testing.T) {
	server := apitest.Start(t)

	t.Run("applies one speed and keeps the other", func(t *testing.T) {
		response := server.SignInTrialUser(t).Patch(t, "/me", api.UserUpdate{RoadSpeedKmh: new(30.0)})

		assert.Equal(t, api.Pace{RoadSpeedKmh: 30, GravelSpeedKmh: 15}, apitest.Decode[api.User](t, response, http.StatusOK).AppliedPace)
	})

	t.Run("refuses a free user's speed", func(t *testing.T) {
		response := server.SignInFreeUser(t).Patch(t, "/me", api.UserUpdate{GravelSpeedKmh: new(18.0)})

		response.RequireError(t, http.StatusPaymentRequired, "premium_required")
	})

	t.Run("stores a free user's language and units", func(t *testing.T) {
		client := server.SignInFreeUser(t)

		client.Patch(t, "/me", api.UserUpdate{Language: new(api.LanguageEs), Units: new(api.UnitsImperial)})

		user := getSignedInUser(t, client)
		assert.Equal(t, api.LanguageEs, user.Language)
		assert.Equal(t, api.UnitsImperial, user.Units)
	})

	t.Run("collapses the white space of a display name", func(t *testing.T) {
		response := server.SignInFreeUser(t).Patch(t, "/me", api.UserUpdate{DisplayName: new(" Àngels \n d'Ordino 🚴 ")})

		assert.Equal(t, "Àngels d'Ordino 🚴", apitest.Decode[api.User](t, response, http.StatusOK).DisplayName)
	})

	t.Run("ignores members that the schema does not validate", func(t *testing.T) {
		response := server.SignInTrialUser(t).Patch(t, "/me", []byte(`{"ROADSPEEDKMH": 500, "role": "moderator"}`))

		user := apitest.Decode[api.User](t, response, http.StatusOK)
		assert.Equal(t, 25.0, user.RoadSpeedKmh)
		assert.Equal(t, api.RoleRider, user.Role)
	})

	for name, update := range map[string]api.UserUpdate{
		"a blank name":                     {DisplayName: new("  ")},
		"an invisible name":                {DisplayName: new("\u200b")},
		"a name with NUL":                  {DisplayName: new("An\x00na")},
		"a name with a direction override": {DisplayName: new("\u202eAnna")},
		"a name of 41 characters":          {DisplayName: new(strings.Repeat("a", 41))},
		"a speed of zero":                  {RoadSpeedKmh: new(0.0)},
		"an unknown language":              {Language: new(api.Language("fr"))},
	} {
		t.Run("rejects "+name, func(t *testing.T) {
			server.SignInTrialUser(t).Patch(t, "/me", update).RequireStatus(t, http.StatusBadRequest)
		})
	}
}

// receiptStore is a ReceiptVerifier that accepts the receipts that it issued.
type receiptStore map[string]account.Purchase

func (s receiptStore) issueReceipt(purchaseID string, expiresAt time.Time) api.ReceiptSubmission {
	receipt := uuid.NewString()
	s[receipt] = account.Purchase{ID: purchaseID, Subscription: account.Subscription{Plan: account.PlanMonthly, ExpiresAt: expiresAt}}
	return api.ReceiptSubmission{Receipt: receipt}
}

func (s receiptStore) VerifyReceipt(_ context.Context, receipt string) (account.Purchase, error) {
	if purchase, exists := s[receipt]; exists {
		return purchase, nil
	}
	return account.Purchase{}, account.ErrInvalidReceipt
}

func TestSubmitReceipt(t *testing.T) {
	const path = "/me/subscription"
	store := receiptStore{}
	server := apitest.Start(t, func(options *app.Options) { options.ReceiptVerifier = store })
	firstExpiry, renewedExpiry := apitest.StartTime.AddDate(0, 0, 10), apitest.StartTime.AddDate(0, 0, 20)
	signInSubscriber := func(t *testing.T, expiresAt time.Time) *apitest.Client {
		client := server.SignInFreeUser(t)
		client.Post(t, path, store.issueReceipt(t.Name(), expiresAt)).RequireStatus(t, http.StatusOK)
		return client
	}

	t.Run("grants premium", func(t *testing.T) {
		user := getSignedInUser(t, signInSubscriber(t, firstExpiry))

		assert.Equal(t, api.EntitlementPremium, user.Entitlement)
		assert.Equal(t, &api.Subscription{Plan: "monthly", ExpiresAt: firstExpiry}, user.Subscription)
	})

	t.Run("grants nothing from the expiry on", func(t *testing.T) {
		client := signInSubscriber(t, firstExpiry)
		server.Clock.Set(firstExpiry)
		t.Cleanup(func() { server.Clock.Set(apitest.StartTime) })

		assert.Equal(t, api.EntitlementFree, getSignedInUser(t, client).Entitlement)
	})

	t.Run("extends the subscription on a renewal", func(t *testing.T) {
		response := signInSubscriber(t, firstExpiry).Post(t, path, store.issueReceipt(t.Name(), renewedExpiry))

		assert.Equal(t, renewedExpiry, apitest.Decode[api.User](t, response, http.StatusOK).Subscription.ExpiresAt)
	})

	t.Run("does not shorten the subscription when an older receipt is restored", func(t *testing.T) {
		response := signInSubscriber(t, renewedExpiry).Post(t, path, store.issueReceipt(t.Name(), firstExpiry))

		assert.Equal(t, renewedExpiry, apitest.Decode[api.User](t, response, http.StatusOK).Subscription.ExpiresAt)
	})

	t.Run("refuses a purchase that serves another account", func(t *testing.T) {
		signInSubscriber(t, firstExpiry)

		response := server.SignInFreeUser(t).Post(t, path, store.issueReceipt(t.Name(), firstExpiry))

		response.RequireError(t, http.StatusConflict, "receipt_in_use")
	})

	t.Run("refuses an expired receipt", func(t *testing.T) {
		response := server.SignInFreeUser(t).Post(t, path, store.issueReceipt(t.Name(), apitest.StartTime))

		response.RequireError(t, http.StatusUnprocessableEntity, "subscription_expired")
	})

	t.Run("refuses a receipt that the store did not issue", func(t *testing.T) {
		response := server.SignInFreeUser(t).Post(t, path, api.ReceiptSubmission{Receipt: "unknown"})

		response.RequireError(t, http.StatusUnprocessableEntity, "invalid_receipt")
	})
}

func TestDeleteMe(t *testing.T) {
	server := apitest.Start(t)

	t.Run("invalidates the account's token", func(t *testing.T) {
		client := server.SignInTrialUser(t)

		client.Delete(t, "/me").RequireStatus(t, http.StatusNoContent)

		client.Get(t, "/me").RequireError(t, http.StatusUnauthorized, "account_deleted")
	})

	t.Run("keeps the old token invalid when the address signs in again", func(t *testing.T) {
		flow := newSignInFlow(t, server)
		flow.client.Token = flow.signIn().Token
		flow.client.Delete(t, "/me").RequireStatus(t, http.StatusNoContent)

		flow.signIn()

		flow.client.Get(t, "/me").RequireStatus(t, http.StatusUnauthorized)
	})

	t.Run("leaves the user's id and email in no table", func(t *testing.T) {
		client := server.SignInTrialUser(t)
		require.NoError(t, account.GrantPremium(t.Context(), server.Pool, client.User.ID, apitest.StartTime.AddDate(1, 0, 0)))
		start, end := roadtest.At(0, 0), roadtest.At(500, 0)
		server.LoadRoads(t, roadtest.NewWay("highway=primary", start, end))
		client.AnalyseTrack(t, track.New([]track.Point{start, end}))
		client.Post(t, "/auth/code", api.SignInCodeRequest{Email: client.User.Email, Language: "en"})
		require.Equal(t, []string{"sign_in_codes", "users"}, databasetest.FindTablesWithText(t, server.Pool, client.User.Email))

		client.Delete(t, "/me").RequireStatus(t, http.StatusNoContent)

		assert.Empty(t, databasetest.FindTablesWithText(t, server.Pool, client.User.Email))
		assert.Empty(t, databasetest.FindTablesWithText(t, server.Pool, client.User.ID.String()))
	})

	t.Run("keeps other accounts", func(t *testing.T) {
		otherClient := server.SignInTrialUser(t)

		server.SignInTrialUser(t).Delete(t, "/me").RequireStatus(t, http.StatusNoContent)

		otherClient.Get(t, "/me").RequireStatus(t, http.StatusOK)
	})
}

func TestExportMyData(t *testing.T) {
	server := apitest.Start(t)
	subscriber := server.SignInFreeUser(t)
	require.NoError(t, account.GrantPremium(t.Context(), server.Pool, subscriber.User.ID, apitest.StartTime.AddDate(1, 0, 0)))

	t.Run("holds the account and its subscriptions", func(t *testing.T) {
		document := apitest.Decode[struct {
			User          api.User
			Subscriptions []struct{ Plan string }
		}](t, subscriber.Get(t, "/me/export"), http.StatusOK)

		assert.Equal(t, subscriber.User.Email, document.User.Email)
		assert.Equal(t, []struct{ Plan string }{{"granted"}}, document.Subscriptions)
	})

	t.Run("holds nothing of another user", func(t *testing.T) {
		document := apitest.Decode[map[string]json.RawMessage](t, server.SignInFreeUser(t).Get(t, "/me/export"), http.StatusOK)

		assert.JSONEq(t, `[]`, string(document["subscriptions"]))
	})
}
