// Package accounttest creates users for tests.
package accounttest

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"voral/server/internal/account"
	"voral/server/internal/database"
	"voral/server/internal/locale"
)

// CreateTrialUser stores a user whose trial starts now.
func CreateTrialUser(t testing.TB, querier database.Querier, now time.Time) account.User {
	t.Helper()
	user, err := account.EnsureUser(t.Context(), querier, uuid.NewString()+"@example.test", locale.English, now)
	require.NoError(t, err)
	return user
}

// CreateFreeUser stores a user whose trial ends now.
func CreateFreeUser(t testing.TB, querier database.Querier, now time.Time) account.User {
	t.Helper()
	userID := CreateTrialUser(t, querier, now.Add(-account.TrialDuration)).ID
	user, err := account.GetUser(t.Context(), querier, userID, now)
	require.NoError(t, err)
	return user
}
