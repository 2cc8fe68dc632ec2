// Package analysisjob queues analyses in PostgreSQL, runs them on any instance and reports their progress.
package analysisjob

import (
	"cmp"
	"context"
	"sync"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"voral/server/internal/analysis"
)

const (
	defaultWorkerCount    = 8
	defaultMaxQueueLength = 1000
	defaultLeaseDuration  = 10 * time.Second
	defaultPollInterval   = time.Second
)

// Config sizes the queue and its workers. A zero field selects its default.
type Config struct {
	// WorkerCount is the number of simultaneous analyses on this instance.
	WorkerCount uint `env:"ANALYSIS_WORKER_COUNT"`
	// MaxQueueLength is the number of unfinished jobs, on all instances, from which requests are refused.
	MaxQueueLength uint `env:"ANALYSIS_MAX_QUEUE_LENGTH"`
	// LeaseDuration is the time without a heartbeat after which another worker may claim a job.
	LeaseDuration time.Duration
	// PollInterval is the longest delay before an expired lease or a lost notification is noticed. It is also the delay
	// before the first retry.
	PollInterval time.Duration
}

// AnalyseFunc is analysis.Analyser.Analyse.
type AnalyseFunc func(context.Context, analysis.Request) (analysis.Result, error)

// Service is one instance's side of the queue. Requests and progress work without Run, while another instance runs
// the jobs.
type Service struct {
	pool    *pgxpool.Pool
	analyse AnalyseFunc
	config  Config
	now     func() time.Time
	hub     hub
}

// NewService returns a Service that is safe for concurrent use. Leases use the database's clock instead of now, so that
// instances agree on them.
func NewService(pool *pgxpool.Pool, analyse AnalyseFunc, config Config, now func() time.Time) *Service {
	config.WorkerCount = cmp.Or(config.WorkerCount, defaultWorkerCount)
	config.MaxQueueLength = cmp.Or(config.MaxQueueLength, defaultMaxQueueLength)
	config.LeaseDuration = cmp.Or(config.LeaseDuration, defaultLeaseDuration)
	config.PollInterval = cmp.Or(config.PollInterval, defaultPollInterval)
	return &Service{pool: pool, analyse: analyse, config: config, now: now}
}

// Run runs jobs until ctx ends, and returns once the interrupted ones are back in the queue. It outlives database
// failures.
func (s *Service) Run(ctx context.Context) {
	var group sync.WaitGroup
	group.Go(func() { s.relayNotifications(ctx) })
	s.dispatchJobs(ctx, &group)
	group.Wait()
}

// waitForSignal returns when signal fires or PollInterval passes, or false when ctx ends.
func (s *Service) waitForSignal(ctx context.Context, signal <-chan struct{}) bool {
	select {
	case <-signal:
	case <-time.After(s.config.PollInterval):
	case <-ctx.Done():
	}
	return ctx.Err() == nil
}
