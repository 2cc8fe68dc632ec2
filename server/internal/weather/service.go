package weather

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/sync/singleflight"

	"voral/server/internal/hazard"
)

// Window is how far ahead of the current time forecasts are used.
const Window = 7 * 24 * time.Hour

// Service evaluates rides against stored forecasts and fetches those that it lacks. Its methods return an error only
// when the database fails or the context ends: a failure of the source is logged and leaves values unavailable.
type Service struct {
	pool    *pgxpool.Pool
	config  Config
	now     func() time.Time
	client  *client
	fetches singleflight.Group
}

// NewService returns a Service that is safe for concurrent use.
func NewService(pool *pgxpool.Pool, config Config, now func() time.Time) *Service {
	return &Service{pool: pool, config: config, now: now, client: newClient(config, now)}
}

// ResolveStart replaces a past startAt with now, and reports whether the result lies within the Window.
func ResolveStart(startAt, now time.Time) (time.Time, bool) {
	if startAt.Before(now) {
		return now.UTC(), true
	}
	return startAt.UTC(), !startAt.After(now.Add(Window))
}

// CheckRide returns the weather that a rider who starts at startAt will meet.
func (s *Service) CheckRide(ctx context.Context, ride Ride, startAt time.Time) (Report, error) {
	plan, err := s.loadPlan(ctx, ride, startAt)
	if err != nil {
		return Report{}, err
	}
	report := plan.buildReport(startAt.UTC())
	if report.Status != hazard.StatusUnchecked {
		report.Attribution = Attribution{Text: s.config.Attribution, URL: s.config.AttributionURL}
	}
	return report, nil
}

// loadPlan returns the sampled positions with their forecasts, for starts at or after earliestStartAt.
func (s *Service) loadPlan(ctx context.Context, ride Ride, earliestStartAt time.Time) (samplingPlan, error) {
	plan := newSamplingPlan(ride, earliestStartAt, s.now().Add(Window))
	var cells []cell
	for _, position := range plan.positions {
		if !earliestStartAt.Add(position.elapsed).After(plan.windowEndAt) {
			cells = append(cells, position.cell)
		}
	}
	forecasts, err := s.loadForecasts(ctx, cells)
	if err != nil {
		return samplingPlan{}, err
	}
	for index, position := range plan.positions {
		plan.positions[index].forecast = forecasts[position.cell]
	}
	return plan, nil
}
