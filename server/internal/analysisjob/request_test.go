package analysisjob

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/internal/account"
	"voral/server/internal/database/databasetest"
	"voral/server/internal/library"
	"voral/server/internal/weather"
)

func TestRequestAnalysis(t *testing.T) {
	t.Parallel()
	pool := databasetest.Open(t)

	t.Run("costs nothing while the route has a job", func(t *testing.T) {
		f := newFixture(t, pool)

		f.enqueueRoute(t)
		f.enqueueRoute(t)

		assert.Equal(t, 1, f.getChargedCount(t))
	})

	t.Run("costs nothing for a key that first arrived while the route had a job", func(t *testing.T) {
		f := newFixture(t, pool)
		f.enqueueRoute(t)
		request := Request{RouteID: f.routeID, IdempotencyKey: new("analysis-1")}
		_, err := f.RequestAnalysis(t.Context(), f.user, request)
		require.NoError(t, err)
		f.runJob(t.Context(), f.abandonJob(t))

		_, err = f.RequestAnalysis(t.Context(), f.user, request)

		require.NoError(t, err)
		assert.Equal(t, 1, f.getChargedCount(t))
	})

	t.Run("is refunded when its queued route is deleted", func(t *testing.T) {
		f := newFixture(t, pool)
		f.enqueueRoute(t)

		require.NoError(t, library.NewStore(pool, nil, getTestTime).DeleteRoute(t.Context(), f.user.ID, f.routeID))

		assert.Equal(t, 0, f.getChargedCount(t))
	})

	t.Run("is refused without a charge when the queue is full", func(t *testing.T) {
		f := newFixture(t, pool)
		f.config.MaxQueueLength = 1
		f.enqueueRoute(t)

		_, err := f.RequestAnalysis(t.Context(), f.user, Request{RouteID: f.createRoute(t)})

		require.ErrorIs(t, err, ErrQueueFull)
		assert.Equal(t, 1, f.getChargedCount(t))
	})
}

func TestResolvePlannedStart(t *testing.T) {
	now := getTestTime()
	yesterday, friday, saturday := new(now.AddDate(0, 0, -1)), new(now.AddDate(0, 0, 2)), new(now.AddDate(0, 0, 3))
	for _, testCase := range []struct {
		name                         string
		entitlement                  account.Entitlement
		planned, requested, expected *time.Time
		expectedErr                  error
	}{
		{"keeps a future plan", "trial", saturday, nil, saturday, nil},
		{"drops a past plan", "trial", yesterday, nil, nil, nil},
		{"replaces the plan", "premium", saturday, friday, friday, nil},
		{"takes a past start as now", "trial", saturday, yesterday, nil, nil},
		{"refuses a start beyond the forecast", "trial", nil, new(now.AddDate(0, 0, 8)), nil, weather.ErrStartOutsideWindow},
		{"starts a free rider now despite a plan", "free", saturday, nil, nil, nil},
		{"takes a slightly fast clock as now", "free", nil, new(now.Add(time.Minute)), nil, nil},
		{"refuses a free rider's future start", "free", nil, saturday, nil, account.ErrPremiumRequired},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			user, route := account.User{Entitlement: testCase.entitlement}, library.Route{PlannedStartAt: testCase.planned}

			actual, err := resolvePlannedStart(user, route, testCase.requested, now)

			require.ErrorIs(t, err, testCase.expectedErr)
			assert.Equal(t, testCase.expected, actual)
		})
	}
}
