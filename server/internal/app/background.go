package app

import (
	"context"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/robfig/cron/v3"
	"golang.org/x/sync/errgroup"

	"voral/server/internal/database"
)

// Job is work that runs when the server starts and then on a schedule, on one instance at a time.
type Job struct {
	Name string
	// Schedule is a cron expression in UTC.
	Schedule string
	Run      func(context.Context) error
}

// RunWorkers runs the background workers until ctx ends or one of them fails.
func (a *App) RunWorkers(ctx context.Context) error {
	group, ctx := errgroup.WithContext(ctx)
	for _, runWorker := range a.workers {
		group.Go(func() error { return runWorker(ctx) })
	}
	return group.Wait()
}

// runScheduler runs the jobs until ctx ends, and then waits for those in progress.
func (a *App) runScheduler(ctx context.Context) error {
	panicLogger := cron.PrintfLogger(slog.NewLogLogger(slog.Default().Handler(), slog.LevelError))
	scheduler := cron.New(cron.WithLocation(time.UTC), cron.WithChain(cron.Recover(panicLogger)))
	for _, job := range a.Jobs {
		if _, err := scheduler.AddFunc(job.Schedule, func() { a.runJob(ctx, job) }); err != nil {
			return fmt.Errorf("schedule job %q at %q: %w", job.Name, job.Schedule, err)
		}
	}
	var initialRuns sync.WaitGroup
	for _, entry := range scheduler.Entries() {
		initialRuns.Go(entry.WrappedJob.Run)
	}
	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
	initialRuns.Wait()
	return nil
}

func (a *App) runJob(ctx context.Context, job Job) {
	if err := database.RunExclusively(ctx, a.Services.Pool, "job:"+job.Name, job.Run); err != nil && ctx.Err() == nil {
		slog.Error("job failed", "job", job.Name, "error", err)
	}
}
