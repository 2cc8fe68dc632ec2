package analysisjob

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"voral/server/internal/account"
	"voral/server/internal/analysis"
	"voral/server/internal/database"
	"voral/server/internal/hazard"
	"voral/server/internal/library"
)

// errJobLost reports that a job's route was deleted, or that another worker claimed the job after its lease expired.
var errJobLost = errors.New("the job is no longer held by this worker")

// job is a claimed row of analysis_jobs. AttemptCount is the fencing token: each claim raises it, and every later write
// requires it unchanged.
type job struct {
	ID             uuid.UUID
	AttemptCount   int
	RouteID        uuid.UUID
	OwnerID        uuid.UUID
	BikeType       analysis.BikeType
	PlannedStartAt *time.Time
	QuotaMonthKey  string
}

// claimJob leases the job that has waited longest. It returns pgx.ErrNoRows when none is available.
func (s *Service) claimJob(ctx context.Context) (job, error) {
	return database.QueryOne(ctx, s.pool, pgx.RowToStructByName[job], `
		WITH claimed AS (
			UPDATE analysis_jobs SET attempt_count = attempt_count + 1, available_at = now() + $1, source_statuses = '{}'
			WHERE id = (SELECT id FROM analysis_jobs WHERE available_at <= now() ORDER BY available_at LIMIT 1 FOR UPDATE SKIP LOCKED)
			RETURNING id, attempt_count, route_id, owner_id, bike_type, planned_start_at, quota_month_key
		)
		SELECT claimed.* FROM claimed, pg_notify($2, route_id::text)`, s.config.LeaseDuration, notificationChannel)
}

// writeJob runs an UPDATE or DELETE of analysis_jobs on the claimed row and notifies the route's watchers. The
// placeholders of arguments start at $4.
func writeJob(ctx context.Context, querier database.Querier, claimed job, statement string, arguments ...any) error {
	result, err := querier.Exec(ctx, statement+` WHERE id = $1 AND attempt_count = $2 RETURNING pg_notify($3, route_id::text)`,
		append([]any{claimed.ID, claimed.AttemptCount, notificationChannel}, arguments...)...)
	if err != nil {
		return fmt.Errorf("write analysis job id=%s: %w", claimed.ID, err)
	}
	if result.RowsAffected() == 0 {
		return errJobLost
	}
	return nil
}

// postponeJob keeps other workers from claiming the job until delay has passed.
func (s *Service) postponeJob(ctx context.Context, claimed job, delay time.Duration) error {
	return writeJob(ctx, s.pool, claimed, `UPDATE analysis_jobs SET available_at = now() + $4`, delay)
}

// releaseJob returns the job to the queue without counting its attempt.
func (s *Service) releaseJob(ctx context.Context, claimed job) error {
	return writeJob(ctx, s.pool, claimed, `UPDATE analysis_jobs SET available_at = now(), attempt_count = attempt_count - 1`)
}

func (s *Service) recordStep(ctx context.Context, claimed job, source analysis.Source, status hazard.SourceStatus) error {
	return writeJob(ctx, s.pool, claimed, `UPDATE analysis_jobs SET source_statuses = source_statuses || $4`,
		map[analysis.Source]hazard.SourceStatus{source: status})
}

// completeJob replaces the job by its analysis in one transaction. An analysis without a score is refunded.
func (s *Service) completeJob(ctx context.Context, claimed job, newAnalysis library.NewAnalysis) error {
	return s.finishJob(ctx, claimed, newAnalysis.Result.Score == nil, func(tx pgx.Tx) error {
		route, err := library.GetOwnRoute(ctx, tx, claimed.OwnerID, claimed.RouteID)
		if err != nil {
			return err
		}
		if err := library.SetPlannedStart(ctx, tx, route.ID, claimed.PlannedStartAt); err != nil {
			return err
		}
		return library.SaveAnalysis(ctx, tx, route, newAnalysis)
	})
}

func (s *Service) failJob(ctx context.Context, claimed job) error {
	return s.finishJob(ctx, claimed, true, func(tx pgx.Tx) error {
		_, err := tx.Exec(ctx, `UPDATE routes SET status = 'failed' WHERE id = $1`, claimed.RouteID)
		return err
	})
}

func (s *Service) finishJob(ctx context.Context, claimed job, isRefunded bool, updateRoute func(pgx.Tx) error) error {
	return library.RunLocked(ctx, s.pool, claimed.OwnerID, func(tx pgx.Tx) error {
		if err := writeJob(ctx, tx, claimed, `DELETE FROM analysis_jobs`); err != nil {
			return err
		}
		if isRefunded {
			if err := account.RefundAnalysis(ctx, tx, claimed.OwnerID, claimed.QuotaMonthKey); err != nil {
				return err
			}
		}
		return updateRoute(tx)
	})
}
