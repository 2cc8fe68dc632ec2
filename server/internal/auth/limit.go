package auth

import (
	"context"
	"errors"
	"fmt"
	"math"
	"time"

	"github.com/jackc/pgx/v5"

	"voral/server/internal/apperror"
	"voral/server/internal/database"
	"voral/server/internal/locale"
)

const (
	// The failure limits span codes, so that requesting new codes yields no more guesses.
	failuresPerEmailPerHour = 10
	failuresPerEmailPerDay  = 20

	dailyWindow = 24 * time.Hour
)

var (
	errRateLimited = apperror.New(apperror.RateLimited, "sign_in_rate_limited")
	errLocked      = apperror.New(apperror.RateLimited, "sign_in_locked")
)

// rateLimit allows maxCount events of one kind in a sliding window, for each email address or each client.
type rateLimit struct {
	kind        eventKind
	isPerClient bool
	maxCount    int
	window      time.Duration
}

func (s *Service) listRequestLimits() []rateLimit {
	return []rateLimit{
		{kind: codeRequest, maxCount: s.CodesPerEmailPerHour, window: time.Hour},
		{kind: codeRequest, maxCount: s.CodesPerClientPerHour, window: time.Hour, isPerClient: true},
	}
}

func (s *Service) listFailureLimits() []rateLimit {
	return []rateLimit{
		{kind: failedVerification, maxCount: failuresPerEmailPerDay, window: dailyWindow},
		{kind: failedVerification, maxCount: failuresPerEmailPerHour, window: time.Hour},
		{kind: failedVerification, maxCount: s.CodesPerClientPerHour, window: time.Hour, isPerClient: true},
	}
}

// enforceLimits returns an error when one of limits is reached. It locks the client and the email address until tx
// ends, so that concurrent attempts cannot exceed a limit.
func (a attempt) enforceLimits(ctx context.Context, tx pgx.Tx, limits []rateLimit) error {
	for _, hash := range [][]byte{a.clientHash, a.emailHash} {
		if err := database.AcquireTransactionLock(ctx, tx, fmt.Sprintf("sign-in:%x", hash)); err != nil {
			return err
		}
	}
	var longestDelay time.Duration
	for _, limit := range limits {
		delay, err := a.findRetryDelay(ctx, tx, limit)
		if err != nil {
			return err
		}
		longestDelay = max(longestDelay, delay)
	}
	switch {
	case longestDelay > time.Hour:
		return errLocked.WithValues(locale.Values{"Hours": int(math.Ceil(longestDelay.Hours()))})
	case longestDelay > 0:
		return errRateLimited.WithValues(locale.Values{"Count": int(math.Ceil(longestDelay.Minutes()))})
	}
	return nil
}

// findRetryDelay returns the time until limit allows another event, or 0 when it does now.
func (a attempt) findRetryDelay(ctx context.Context, tx pgx.Tx, limit rateLimit) (time.Duration, error) {
	column, hash := "email_hash", a.emailHash
	if limit.isPerClient {
		column, hash = "client_hash", a.clientHash
	}
	var oldestCountedAt time.Time
	err := tx.QueryRow(ctx, `
		SELECT created_at FROM sign_in_events
		WHERE `+column+` = $1 AND kind = $2 AND created_at > $3
		ORDER BY created_at DESC
		OFFSET $4 LIMIT 1`, hash, limit.kind, a.now.Add(-limit.window), limit.maxCount-1).Scan(&oldestCountedAt)
	if errors.Is(err, pgx.ErrNoRows) {
		return 0, nil
	}
	if err != nil {
		return 0, fmt.Errorf("count sign-in events kind=%s by %s: %w", limit.kind, column, err)
	}
	return oldestCountedAt.Add(limit.window).Sub(a.now), nil
}

// refundCodeRequest stops counting an undelivered code against its email address. It still counts against the client.
func (s *Service) refundCodeRequest(ctx context.Context, eventID int64) error {
	if _, err := s.Pool.Exec(ctx, `UPDATE sign_in_events SET email_hash = NULL WHERE id = $1`, eventID); err != nil {
		return fmt.Errorf("refund sign-in event id=%d: %w", eventID, err)
	}
	return nil
}
