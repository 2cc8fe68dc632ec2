package analysisjob

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"runtime/debug"
	"sync"
	"time"

	"github.com/jackc/pgx/v5"
	"golang.org/x/sync/semaphore"

	"voral/server/internal/account"
	"voral/server/internal/analysis"
	"voral/server/internal/hazard"
	"voral/server/internal/library"
)

const (
	maxAttemptCount = 3
	attemptTimeout  = time.Minute
	// cleanupTimeout limits the write that follows an unsuccessful attempt. When it fails, the lease expires instead.
	cleanupTimeout = 5 * time.Second
)

// dispatchJobs claims a job whenever a worker is free, and runs it in group.
func (s *Service) dispatchJobs(ctx context.Context, group *sync.WaitGroup) {
	signal, unsubscribe := s.hub.subscribe(queueTopic)
	defer unsubscribe()
	workers := semaphore.NewWeighted(int64(s.config.WorkerCount))
	for workers.Acquire(ctx, 1) == nil {
		claimed, err := s.claimJob(ctx)
		if err == nil {
			group.Go(func() {
				defer workers.Release(1)
				s.runJob(ctx, claimed)
			})
			continue
		}
		workers.Release(1)
		if !errors.Is(err, pgx.ErrNoRows) && ctx.Err() == nil {
			slog.Error("claim analysis job", "error", err)
		}
		s.waitForSignal(ctx, signal)
	}
}

func (s *Service) runJob(ctx context.Context, claimed job) {
	attemptErr := s.attemptJob(ctx, claimed)
	if attemptErr == nil {
		return
	}
	cleanupCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), cleanupTimeout)
	defer cancel()
	var cleanupErr error
	switch {
	case ctx.Err() != nil:
		attemptErr, cleanupErr = nil, s.releaseJob(cleanupCtx, claimed)
	case claimed.AttemptCount >= maxAttemptCount:
		cleanupErr = s.failJob(cleanupCtx, claimed)
	default:
		cleanupErr = s.postponeJob(cleanupCtx, claimed, time.Duration(claimed.AttemptCount)*s.config.PollInterval)
	}
	if err := errors.Join(attemptErr, cleanupErr); err != nil && !errors.Is(err, errJobLost) {
		slog.Error("run analysis job", "routeId", claimed.RouteID, "attempt", claimed.AttemptCount, "error", err)
	}
}

// attemptJob analyses the route while it renews the job's lease. A panic becomes an error.
func (s *Service) attemptJob(ctx context.Context, claimed job) (err error) {
	// A job that kills its process must not take down one instance after another.
	if claimed.AttemptCount > maxAttemptCount {
		return fmt.Errorf("the lease of attempt %d expired", maxAttemptCount)
	}
	ctx, cancel := context.WithTimeout(ctx, attemptTimeout)
	var heartbeat sync.WaitGroup
	heartbeat.Go(func() {
		s.renewLease(ctx, claimed)
		cancel()
	})
	defer func() {
		cancel()
		heartbeat.Wait()
		if recovered := recover(); recovered != nil {
			err = fmt.Errorf("panic: %v\n%s", recovered, debug.Stack())
		}
	}()
	return s.analyseRoute(ctx, claimed)
}

// renewLease returns when ctx ends or the job is lost.
func (s *Service) renewLease(ctx context.Context, claimed job) {
	ticker := time.NewTicker(s.config.LeaseDuration / 3)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		}
		err := s.postponeJob(ctx, claimed, s.config.LeaseDuration)
		if errors.Is(err, errJobLost) || ctx.Err() != nil {
			return
		}
		if err != nil {
			slog.Warn("renew lease of analysis job", "routeId", claimed.RouteID, "error", err)
		}
	}
}

func (s *Service) analyseRoute(ctx context.Context, claimed job) error {
	route, err := library.GetOwnRoute(ctx, s.pool, claimed.OwnerID, claimed.RouteID)
	if err != nil {
		return err
	}
	routeTrack, err := library.LoadTrack(ctx, s.pool, route.TrackID)
	if err != nil {
		return err
	}
	user, err := account.GetUser(ctx, s.pool, claimed.OwnerID, s.now())
	if err != nil {
		return err
	}
	startAt := s.now()
	if claimed.PlannedStartAt != nil && claimed.PlannedStartAt.After(startAt) {
		startAt = *claimed.PlannedStartAt
	}
	result, err := s.analyse(ctx, analysis.Request{
		Track:    routeTrack,
		BikeType: claimed.BikeType,
		Speeds:   user.AppliedSpeeds(),
		StartAt:  startAt,
		OnSourceChecked: func(source analysis.Source, status hazard.SourceStatus) error {
			return s.recordStep(ctx, claimed, source, status)
		},
	})
	if err != nil {
		return err
	}
	return s.completeJob(ctx, claimed, library.NewAnalysis{
		TrackID: route.TrackID, Track: routeTrack, Result: result, Reason: route.GetNextReason(), CreatedAt: s.now(),
	})
}
