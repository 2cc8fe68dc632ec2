package analysisjob

import (
	"context"
	"log/slog"
	"os"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"voral/server/internal/account"
	"voral/server/internal/account/accounttest"
	"voral/server/internal/analysis"
	"voral/server/internal/hazard"
	"voral/server/internal/library"
	"voral/server/internal/track"
	"voral/server/internal/track/tracktest"
)

const testTimeout = 20 * time.Second

var (
	fastConfig = Config{PollInterval: 5 * time.Millisecond}
	// notifiedConfig makes a test time out unless notifications arrive.
	notifiedConfig = Config{PollInterval: time.Hour}
)

func TestMain(m *testing.M) {
	slog.SetDefault(slog.New(slog.DiscardHandler))
	os.Exit(m.Run())
}

func getTestTime() time.Time {
	return time.Date(2027, time.May, 12, 8, 0, 0, 0, time.UTC)
}

func analyseSuccessfully(context.Context, analysis.Request) (analysis.Result, error) {
	return analysis.Result{BikeType: analysis.BikeRoad, Score: &hazard.Score{Value: 5}}, nil
}

// fixture is a free rider with one pending route, and an instance that runs no jobs.
type fixture struct {
	*Service
	user    account.User
	routeID uuid.UUID
}

// outcome is what a rider is left with.
type outcome struct {
	status        library.Status
	analysisCount int
	chargedCount  int
}

var analysedOnce = outcome{status: "analysed", analysisCount: 1, chargedCount: 1}

func newFixture(t *testing.T, pool *pgxpool.Pool) fixture {
	_, err := pool.Exec(t.Context(), `DELETE FROM users`)
	require.NoError(t, err)
	f := fixture{Service: NewService(pool, analyseSuccessfully, fastConfig, getTestTime), user: accounttest.CreateFreeUser(t, pool, getTestTime())}
	f.routeID = f.createRoute(t)
	return f
}

func (f fixture) createRoute(t *testing.T) uuid.UUID {
	detail, err := library.NewStore(f.pool, nil, getTestTime).CreateRoute(t.Context(), library.NewRoute{
		OwnerID: f.user.ID, Name: "Ride", BikeType: analysis.BikeRoad, Source: library.SourceGPX, Track: track.New(tracktest.BuildLine(0, 200, 100)),
	})
	require.NoError(t, err)
	return detail.ID
}

func (f fixture) enqueueRoute(t *testing.T) {
	_, err := f.RequestAnalysis(t.Context(), f.user, Request{RouteID: f.routeID})
	require.NoError(t, err)
}

// startInstance runs another instance until stop is called or the test ends.
func (f fixture) startInstance(t *testing.T, analyse AnalyseFunc, config Config) (stop func()) {
	instance := NewService(f.pool, analyse, config, getTestTime)
	ctx, cancel := context.WithCancel(t.Context())
	var group sync.WaitGroup
	group.Go(func() { instance.Run(ctx) })
	stop = func() {
		cancel()
		group.Wait()
	}
	t.Cleanup(stop)
	return stop
}

// abandonJob leaves the job as a killed process does once its lease has expired.
func (f fixture) abandonJob(t *testing.T) job {
	claimed, err := f.claimJob(t.Context())
	require.NoError(t, err)
	require.NoError(t, f.postponeJob(t.Context(), claimed, 0))
	return claimed
}

func (f fixture) waitForOutcome(t *testing.T) (actual outcome) {
	ctx, cancel := context.WithTimeout(t.Context(), testTimeout)
	defer cancel()
	require.NoError(t, f.WatchProgress(ctx, f.user.ID, f.routeID, func(progress Progress) error {
		actual.status = progress.Status
		return nil
	}))
	require.NoError(t, f.pool.QueryRow(ctx, `SELECT count(*) FROM analyses`).Scan(&actual.analysisCount))
	actual.chargedCount = f.getChargedCount(t)
	return actual
}

func (f fixture) getChargedCount(t *testing.T) int {
	user, err := account.GetUser(t.Context(), f.pool, f.user.ID, getTestTime())
	require.NoError(t, err)
	return user.Quota.UsedCount
}

func receiveValue[Value any](t *testing.T, channel <-chan Value) (value Value) {
	select {
	case value = <-channel:
	case <-time.After(testTimeout):
		require.FailNow(t, "no value was received within testTimeout")
	}
	return value
}
