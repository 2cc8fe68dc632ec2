package analysisjob

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/internal/analysis"
	"voral/server/internal/database/databasetest"
	"voral/server/internal/hazard"
)

func TestInstancesShareJobsAndProgress(t *testing.T) {
	t.Parallel()
	f := newFixture(t, databasetest.Open(t))
	isStepSeen := make(chan struct{}, 3)
	f.startInstance(t, func(ctx context.Context, request analysis.Request) (analysis.Result, error) {
		receiveValue(t, isStepSeen)
		assert.NoError(t, request.OnSourceChecked(analysis.SourceRoads, hazard.StatusPartial))
		receiveValue(t, isStepSeen)
		return analyseSuccessfully(ctx, request)
	}, notifiedConfig)
	f.config.PollInterval = notifiedConfig.PollInterval
	ctx, cancel := context.WithTimeout(t.Context(), testTimeout)
	defer cancel()
	go f.relayNotifications(ctx)
	f.waitForListeners(t, 2)
	f.enqueueRoute(t)

	var actual [][2]StepState
	err := f.WatchProgress(ctx, f.user.ID, f.routeID, func(progress Progress) error {
		if progress.Roads != StepWaiting {
			actual = append(actual, [2]StepState{progress.Roads, progress.Incidents})
			isStepSeen <- struct{}{}
		}
		return nil
	})

	require.NoError(t, err)
	assert.Equal(t, [][2]StepState{{"running", "waiting"}, {"partial", "running"}}, actual)
}

func TestInstanceListensAgainAfterLosingItsConnection(t *testing.T) {
	t.Parallel()
	f := newFixture(t, databasetest.Open(t))
	f.startInstance(t, analyseSuccessfully, fastConfig)
	f.waitForListeners(t, 1)

	_, err := f.pool.Exec(t.Context(), `SELECT pg_terminate_backend(pid, $1) `+fromListeners, testTimeout.Milliseconds())

	require.NoError(t, err)
	f.waitForListeners(t, 1)
}

const fromListeners = `FROM pg_stat_activity WHERE datname = current_database() AND query = 'LISTEN analysis_jobs' AND state = 'idle'`

func (f fixture) waitForListeners(t *testing.T, expectedCount int) {
	require.EventuallyWithT(t, func(collector *assert.CollectT) {
		var actualCount int
		require.NoError(collector, f.pool.QueryRow(t.Context(), `SELECT count(*) `+fromListeners).Scan(&actualCount))
		assert.Equal(collector, expectedCount, actualCount)
	}, testTimeout, 5*time.Millisecond)
}
