package account_test

import (
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/internal/account"
	"voral/server/internal/account/accounttest"
	"voral/server/internal/database"
	"voral/server/internal/database/databasetest"
)

var (
	startOfJanuary = time.Date(2028, time.January, 1, 0, 0, 0, 0, time.UTC)
	endOfDecember  = startOfJanuary.Add(-time.Second)
)

type quotaFixture struct {
	pool   *pgxpool.Pool
	userID uuid.UUID
}

// createQuotaFixture stores a free user who made usedCount analyses in December.
func createQuotaFixture(t *testing.T, pool *pgxpool.Pool, usedCount int) quotaFixture {
	fixture := quotaFixture{pool: pool, userID: accounttest.CreateFreeUser(t, pool, endOfDecember).ID}
	for range usedCount {
		require.NoError(t, fixture.reserveAnalysis(t, endOfDecember))
	}
	return fixture
}

func (f quotaFixture) reserveAnalysis(t *testing.T, now time.Time) error {
	_, err := database.RunInTransaction(t.Context(), f.pool, func(tx pgx.Tx) (string, error) {
		return account.ReserveAnalysis(t.Context(), tx, f.userID, now)
	})
	return err
}

func (f quotaFixture) getQuota(t *testing.T, now time.Time) account.Quota {
	user, err := account.GetUser(t.Context(), f.pool, f.userID, now)
	require.NoError(t, err)
	return user.Quota
}

func TestQuota(t *testing.T) {
	pool := databasetest.Open(t)

	t.Run("refuses a fourth analysis in the last second of the UTC month", func(t *testing.T) {
		fixture := createQuotaFixture(t, pool, 3)

		err := fixture.reserveAnalysis(t, endOfDecember.In(time.FixedZone("CET", 3600)))

		assert.ErrorIs(t, err, account.ErrQuotaExceeded)
	})

	t.Run("reads as unused in the first second of the next month", func(t *testing.T) {
		fixture := createQuotaFixture(t, pool, 3)

		expected := account.Quota{MonthKey: "2028-01", ResetsAt: time.Date(2028, time.February, 1, 0, 0, 0, 0, time.UTC)}
		assert.Equal(t, expected, fixture.getQuota(t, startOfJanuary))
	})

	t.Run("counts from one in the next month", func(t *testing.T) {
		fixture := createQuotaFixture(t, pool, 3)

		require.NoError(t, fixture.reserveAnalysis(t, startOfJanuary))

		assert.Equal(t, 1, fixture.getQuota(t, startOfJanuary).UsedCount)
	})

	t.Run("accepts exactly three of twenty concurrent reservations", func(t *testing.T) {
		fixture := createQuotaFixture(t, pool, 0)
		var acceptedCount atomic.Int32
		var group sync.WaitGroup

		for range 20 {
			group.Go(func() {
				if fixture.reserveAnalysis(t, endOfDecember) == nil {
					acceptedCount.Add(1)
				}
			})
		}
		group.Wait()

		assert.EqualValues(t, 3, acceptedCount.Load())
	})

	t.Run("does not count the analyses of a trial", func(t *testing.T) {
		fixture := quotaFixture{pool: pool, userID: accounttest.CreateTrialUser(t, pool, endOfDecember).ID}

		for range 4 {
			require.NoError(t, fixture.reserveAnalysis(t, endOfDecember))
		}

		assert.Equal(t, 0, fixture.getQuota(t, endOfDecember).UsedCount)
	})

	for name, testCase := range map[string]struct {
		chargedMonthKey   string
		expectedUsedCount int
	}{
		"refunds an analysis of this month":           {"2027-12", 2},
		"ignores a refund of an earlier month":        {"2027-11", 3},
		"ignores a refund of an analysis not charged": {"", 3},
	} {
		t.Run(name, func(t *testing.T) {
			fixture := createQuotaFixture(t, pool, 3)

			require.NoError(t, account.RefundAnalysis(t.Context(), pool, fixture.userID, testCase.chargedMonthKey))

			assert.Equal(t, testCase.expectedUsedCount, fixture.getQuota(t, endOfDecember).UsedCount)
		})
	}
}
