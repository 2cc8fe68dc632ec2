package account_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/internal/account"
)

func TestCalculateLevel(t *testing.T) {
	for xp, expected := range map[int]int{0: 1, 49: 1, 50: 2, 199: 2, 200: 3, 450: 4} {
		assert.Equal(t, expected, account.CalculateLevel(xp), "xp=%d", xp)
	}
}

func TestExperienceLiesWithinItsLevel(t *testing.T) {
	for xp := range 20_000 {
		level := account.CalculateLevel(xp)

		require.GreaterOrEqual(t, xp, account.CalculateLevelStartXP(level))
		require.Less(t, xp, account.CalculateLevelStartXP(level+1))
	}
}
