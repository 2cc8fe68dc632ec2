package main

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/internal/account"
	"voral/server/internal/apitest"
)

func TestSeededLoginsCoverEveryTier(t *testing.T) {
	server := apitest.Start(t)

	require.NoError(t, seedTestLogins(t.Context(), server.App))

	for email, expected := range map[string]string{
		"trial@voral.test":     "trial rider, 0 analyses used",
		"free@voral.test":      "free rider, 3 analyses used",
		"premium@voral.test":   "premium rider, 0 analyses used",
		"moderator@voral.test": "premium moderator, 0 analyses used",
	} {
		userID, err := account.FindUserID(t.Context(), server.Pool, email)
		require.NoError(t, err)
		user, err := account.GetUser(t.Context(), server.Pool, userID, server.Clock.Now())
		require.NoError(t, err)
		assert.Equal(t, expected, fmt.Sprintf("%s %s, %d analyses used", user.Entitlement, user.Role, user.Quota.UsedCount))
	}
}
