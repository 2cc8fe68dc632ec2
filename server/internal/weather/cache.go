package weather

import (
	"context"
	"fmt"
	"log/slog"
	"slices"
	"time"

	"golang.org/x/sync/errgroup"
)

// RefreshSchedule is the cron schedule of RefreshForecasts.
const RefreshSchedule = "*/15 * * * *"

const (
	// refreshAge is the age at which RefreshForecasts renews a forecast that was used within recentUsePeriod.
	refreshAge      = 90 * time.Minute
	recentUsePeriod = 6 * time.Hour
	// staleAge is the age at which a request fetches a forecast again.
	staleAge = 2 * time.Hour
	// maxAge is the age up to which a stale forecast still serves while the source fails.
	maxAge = 6 * time.Hour

	// fetchedPast covers a detour, which is analysed with the start time of an earlier analysis.
	fetchedPast = 2 * time.Hour
	// fetchedFuture lets a forecast cover forecastWindow, and the end of its last hour, until it reaches maxAge.
	fetchedFuture = forecastWindow + maxAge + 2*time.Hour
)

// RefreshForecasts deletes expired forecasts and renews one batch of recently used ones.
func (s *Service) RefreshForecasts(ctx context.Context) error {
	if err := s.deleteExpiredForecasts(ctx); err != nil {
		return err
	}
	if s.config.URL == "" {
		return nil
	}
	cells, err := s.listCellsToRefresh(ctx)
	if err != nil {
		return err
	}
	return s.updateForecasts(ctx, cells)
}

// loadForecasts omits the cells that have no forecast younger than maxAge.
func (s *Service) loadForecasts(ctx context.Context, cells []cell) (map[cell]*forecast, error) {
	if s.config.URL == "" {
		return nil, nil
	}
	forecasts, err := s.selectForecasts(ctx, cells)
	if err != nil {
		return nil, err
	}
	var staleCells []cell
	for _, key := range cells {
		stored, isStored := forecasts[key]
		if (!isStored || s.now().Sub(stored.FetchedAt) >= staleAge) && !slices.Contains(staleCells, key) {
			staleCells = append(staleCells, key)
		}
	}
	if len(staleCells) == 0 {
		return forecasts, nil
	}
	// The app requests a preview and the start comparison together. They share one fetch, which either may abandon.
	update := s.fetches.DoChan(fmt.Sprint(staleCells), func() (any, error) {
		return nil, s.updateForecasts(context.WithoutCancel(ctx), staleCells)
	})
	select {
	case <-ctx.Done():
		return nil, ctx.Err()
	case result := <-update:
		if result.Err != nil {
			return nil, result.Err
		}
		return s.selectForecasts(ctx, cells)
	}
}

// updateForecasts fetches and stores cells in one request, or in two when only some of them have an elevation.
func (s *Service) updateForecasts(ctx context.Context, cells []cell) error {
	batches := map[bool][]cell{}
	for _, key := range cells {
		batches[key.hasElevation()] = append(batches[key.hasElevation()], key)
	}
	var group errgroup.Group
	for _, batch := range batches {
		group.Go(func() error {
			forecasts, err := s.client.fetchForecasts(ctx, batch)
			if err != nil {
				slog.WarnContext(ctx, "forecast source failed", "error", err)
				return nil
			}
			return s.upsertForecasts(ctx, forecasts)
		})
	}
	return group.Wait()
}
