package analysisjob

import (
	"context"
	"errors"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/internal/analysis"
	"voral/server/internal/database/databasetest"
)

func TestJobFailures(t *testing.T) {
	t.Parallel()
	pool := databasetest.Open(t)

	t.Run("a failing job is refunded after three attempts", func(t *testing.T) {
		f := newFixture(t, pool)
		var attemptCount atomic.Int32
		f.startInstance(t, func(context.Context, analysis.Request) (analysis.Result, error) {
			attemptCount.Add(1)
			return analysis.Result{}, errors.New("source failed")
		}, fastConfig)

		f.enqueueRoute(t)

		assert.Equal(t, outcome{status: "failed"}, f.waitForOutcome(t))
		assert.EqualValues(t, 3, attemptCount.Load())
	})

	t.Run("a panic costs one attempt", func(t *testing.T) {
		f := newFixture(t, pool)
		var hasPanicked atomic.Bool
		f.startInstance(t, func(ctx context.Context, request analysis.Request) (analysis.Result, error) {
			if !hasPanicked.Swap(true) {
				panic("index out of range")
			}
			return analyseSuccessfully(ctx, request)
		}, fastConfig)

		f.enqueueRoute(t)

		assert.Equal(t, analysedOnce, f.waitForOutcome(t))
	})

	t.Run("another instance finishes a job whose lease expired", func(t *testing.T) {
		f := newFixture(t, pool)
		f.enqueueRoute(t)
		_, err := NewService(pool, nil, Config{LeaseDuration: 50 * time.Millisecond}, getTestTime).claimJob(t.Context())
		require.NoError(t, err)

		f.startInstance(t, analyseSuccessfully, fastConfig)

		assert.Equal(t, analysedOnce, f.waitForOutcome(t))
	})

	t.Run("a job that was abandoned three times is refunded without a fourth run", func(t *testing.T) {
		f := newFixture(t, pool)
		f.enqueueRoute(t)
		for range 3 {
			f.abandonJob(t)
		}

		f.startInstance(t, analyseSuccessfully, fastConfig)

		assert.Equal(t, outcome{status: "failed"}, f.waitForOutcome(t))
	})

	t.Run("a worker that lost its lease stores nothing", func(t *testing.T) {
		f := newFixture(t, pool)
		f.enqueueRoute(t)
		staleClaim, currentClaim := f.abandonJob(t), f.abandonJob(t)

		require.ErrorIs(t, f.attemptJob(t.Context(), staleClaim), errJobLost)
		f.runJob(t.Context(), currentClaim)

		assert.Equal(t, analysedOnce, f.waitForOutcome(t))
	})

	t.Run("shutdowns use no attempt", func(t *testing.T) {
		f := newFixture(t, pool)
		f.enqueueRoute(t)
		for range 3 {
			isStarted := make(chan struct{})
			stop := f.startInstance(t, analyseUntilCancelled(isStarted), fastConfig)
			receiveValue(t, isStarted)
			stop()
		}

		f.startInstance(t, analyseSuccessfully, fastConfig)

		assert.Equal(t, analysedOnce, f.waitForOutcome(t))
	})

	t.Run("a slow analysis renews its lease", func(t *testing.T) {
		f := newFixture(t, pool)
		f.enqueueRoute(t)
		isStarted := make(chan struct{})
		f.startInstance(t, analyseUntilCancelled(isStarted), Config{WorkerCount: 1, LeaseDuration: 30 * time.Millisecond})
		receiveValue(t, isStarted)
		getLeaseEnd := func() (leaseEnd time.Time) {
			assert.NoError(t, pool.QueryRow(t.Context(), `SELECT available_at FROM analysis_jobs`).Scan(&leaseEnd))
			return leaseEnd
		}

		firstLeaseEnd := getLeaseEnd()

		assert.Eventually(t, func() bool { return getLeaseEnd().After(firstLeaseEnd) }, testTimeout, 5*time.Millisecond)
	})
}

func analyseUntilCancelled(isStarted chan<- struct{}) AnalyseFunc {
	return func(ctx context.Context, _ analysis.Request) (analysis.Result, error) {
		close(isStarted)
		<-ctx.Done()
		return analysis.Result{}, ctx.Err()
	}
}
