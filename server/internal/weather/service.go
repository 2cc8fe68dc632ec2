package weather

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/sync/singleflight"

	"voral/server/internal/apperror"
	"voral/server/internal/hazard"
)

// forecastWindow is how far ahead of the current time forecasts are used.
const forecastWindow = 7 * 24 * time.Hour

// ErrStartOutsideWindow reports a start time for which there is no forecast yet.
var ErrStartOutsideWindow = apperror.New(apperror.Invalid, "start_outside_forecast")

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

// ResolveStart replaces a past startAt with now. It returns ErrStartOutsideWindow for one after the forecast window.
func ResolveStart(startAt, now time.Time) (time.Time, error) {
	switch {
	case startAt.Before(now):
		return now.UTC(), nil
	case startAt.After(now.Add(forecastWindow)):
		return time.Time{}, ErrStartOutsideWindow
	default:
		return startAt.UTC(), nil
	}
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
	plan := newSamplingPlan(ride, earliestStartAt, s.now().Add(forecastWindow))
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
