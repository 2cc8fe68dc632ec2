package analysisjob

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"voral/server/internal/account"
	"voral/server/internal/analysis"
	"voral/server/internal/apperror"
	"voral/server/internal/library"
	"voral/server/internal/weather"
)

const (
	// maxJobCountPerUser keeps one rider from filling the queue.
	maxJobCountPerUser = 50
	// maxClockSkew is how far ahead a phone's clock may be for its "now" to count as now.
	maxClockSkew = 2 * time.Minute
)

// ErrQueueFull reports that the queue, or the rider's share of it, is at its limit.
var ErrQueueFull = apperror.New(apperror.RateLimited, "analysis_queue_full")

// Request asks for the analysis of a route.
type Request struct {
	RouteID uuid.UUID
	// StartAt, when set, replaces the route's planned start. A past time means now.
	StartAt *time.Time
	// BikeType, when set, replaces the route's bike type.
	BikeType       analysis.BikeType
	IdempotencyKey *string
}

// RequestAnalysis reserves quota and queues a job. It does neither for a repeated IdempotencyKey or while the route has
// a job. The route takes the new start and bike type only when the analysis succeeds.
func (s *Service) RequestAnalysis(ctx context.Context, user account.User, request Request) (Progress, error) {
	var progress Progress
	err := library.RunLocked(ctx, s.pool, user.ID, func(tx pgx.Tx) error {
		route, err := library.GetOwnRoute(ctx, tx, user.ID, request.RouteID)
		if err != nil {
			return err
		}
		isNew, err := recordRequest(ctx, tx, request)
		if err == nil && isNew && route.Status != library.StatusAnalysing {
			err = s.enqueueJob(ctx, tx, user, route, request)
		}
		if err != nil {
			return fmt.Errorf("request analysis of route id=%s: %w", route.ID, err)
		}
		progress, err = queryProgress(ctx, tx, user.ID, route.ID)
		return err
	})
	return progress, err
}

func recordRequest(ctx context.Context, tx pgx.Tx, request Request) (isNew bool, err error) {
	if request.IdempotencyKey == nil {
		return true, nil
	}
	result, err := tx.Exec(ctx, `INSERT INTO analysis_requests (route_id, idempotency_key) VALUES ($1, $2) ON CONFLICT DO NOTHING`,
		request.RouteID, request.IdempotencyKey)
	return result.RowsAffected() == 1, err
}

func (s *Service) enqueueJob(ctx context.Context, tx pgx.Tx, user account.User, route library.Route, request Request) error {
	plannedStartAt, err := resolvePlannedStart(user, route, request.StartAt, s.now())
	if err != nil {
		return err
	}
	monthKey, err := account.ReserveAnalysis(ctx, tx, user.ID, s.now())
	if err != nil {
		return err
	}
	var isFull bool
	err = tx.QueryRow(ctx, `SELECT count(*) >= $1 OR count(*) FILTER (WHERE owner_id = $2) >= $3 FROM analysis_jobs`,
		s.config.MaxQueueLength, user.ID, maxJobCountPerUser).Scan(&isFull)
	if err != nil {
		return err
	}
	if isFull {
		return ErrQueueFull
	}
	var batch pgx.Batch
	batch.Queue(`INSERT INTO analysis_jobs (route_id, owner_id, bike_type, planned_start_at, quota_month_key) VALUES ($1, $2, $3, $4, $5)`,
		route.ID, user.ID, cmp.Or(request.BikeType, route.BikeType), plannedStartAt, monthKey)
	batch.Queue(`UPDATE routes SET status = 'analysing' WHERE id = $1`, route.ID)
	batch.Queue(`SELECT pg_notify($1, $2)`, notificationChannel, queueTopic)
	return tx.SendBatch(ctx, &batch).Close()
}

// resolvePlannedStart returns the planned start that the analysis gives the route. Nil means that the ride starts now.
func resolvePlannedStart(user account.User, route library.Route, requestedAt *time.Time, now time.Time) (*time.Time, error) {
	if requestedAt == nil && user.HasPremiumAccess() {
		return route.GetPlannedStart(now), nil
	}
	if requestedAt == nil || !requestedAt.After(now.Add(maxClockSkew)) {
		return nil, nil
	}
	if err := user.RequirePremium(); err != nil {
		return nil, err
	}
	if _, err := weather.ResolveStart(*requestedAt, now); err != nil {
		return nil, err
	}
	return requestedAt, nil
}
