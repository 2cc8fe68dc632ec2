package account

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"voral/server/internal/apperror"
	"voral/server/internal/database"
	"voral/server/internal/locale"
)

// MonthlyAnalysisLimit is the number of analyses that a free user gets in each UTC month.
const MonthlyAnalysisLimit = 3

// ErrQuotaExceeded reports that a free user has no analysis left this month.
var ErrQuotaExceeded = apperror.New(apperror.PaymentRequired, "quota_exceeded")

// Quota is the use of the free analyses in one UTC month. Analyses made with premium access are not counted.
type Quota struct {
	// MonthKey has the form YYYY-MM.
	MonthKey  string
	UsedCount int
	ResetsAt  time.Time
}

func calculateQuota(storedCount int, storedMonthKey string, now time.Time) Quota {
	now = now.UTC()
	quota := Quota{
		MonthKey: now.Format("2006-01"),
		ResetsAt: time.Date(now.Year(), now.Month()+1, 1, 0, 0, 0, 0, time.UTC),
	}
	if storedMonthKey == quota.MonthKey {
		quota.UsedCount = storedCount
	}
	return quota
}

// ReserveAnalysis atomically charges one analysis to a free user, or returns ErrQuotaExceeded. Call it in the
// transaction that queues the analysis, and keep chargedMonthKey for RefundAnalysis. It is empty when nothing was charged.
func ReserveAnalysis(ctx context.Context, querier database.Querier, userID uuid.UUID, now time.Time) (chargedMonthKey string, err error) {
	user, err := GetUser(ctx, querier, userID, now)
	if err != nil || user.HasPremiumAccess() {
		return "", err
	}
	result, err := querier.Exec(ctx, `
		UPDATE users
		SET analyses_this_month = CASE WHEN month_key = $2 THEN analyses_this_month + 1 ELSE 1 END, month_key = $2
		WHERE id = $1 AND (month_key <> $2 OR analyses_this_month < $3)`,
		userID, user.Quota.MonthKey, MonthlyAnalysisLimit)
	if err != nil {
		return "", fmt.Errorf("reserve analysis for user id=%s: %w", userID, err)
	}
	if result.RowsAffected() == 0 {
		return "", ErrQuotaExceeded.WithValues(locale.Values{"Limit": MonthlyAnalysisLimit, "ResetDate": user.Quota.ResetsAt})
	}
	return user.Quota.MonthKey, nil
}

// RefundAnalysis undoes one ReserveAnalysis. It does nothing when chargedMonthKey is empty or a later month was charged.
func RefundAnalysis(ctx context.Context, querier database.Querier, userID uuid.UUID, chargedMonthKey string) error {
	_, err := querier.Exec(ctx, `
		UPDATE users SET analyses_this_month = analyses_this_month - 1
		WHERE id = $1 AND month_key = $2 AND analyses_this_month > 0`, userID, chargedMonthKey)
	if err != nil {
		return fmt.Errorf("refund analysis of month=%s to user id=%s: %w", chargedMonthKey, userID, err)
	}
	return nil
}
