package weather

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/jackc/pgx/v5"

	"voral/server/internal/database"
)

// usePrecision limits how often reading a forecast writes its used_at.
const usePrecision = 30 * time.Minute

// selectForecasts returns the unexpired forecasts of cells and records their use. It skips locked rows for the
// latter, so that a read neither waits for nor deadlocks with a write.
func (s *Service) selectForecasts(ctx context.Context, cells []cell) (map[cell]*forecast, error) {
	var latIndexes, lonIndexes, elevationBands []int32
	for _, key := range cells {
		latIndexes = append(latIndexes, key.LatIndex)
		lonIndexes = append(lonIndexes, key.LonIndex)
		elevationBands = append(elevationBands, key.ElevationBand)
	}
	now := s.now()
	rows, err := database.QueryAll(ctx, s.pool, pgx.RowToAddrOfStructByName[forecast], `
		WITH requested AS (
			SELECT * FROM unnest($1::integer[], $2::integer[], $3::integer[])
		), used AS (
			UPDATE forecasts SET used_at = $4
			WHERE (lat_index, lon_index, elevation_band) IN (
				SELECT lat_index, lon_index, elevation_band FROM forecasts
				WHERE (lat_index, lon_index, elevation_band) IN (TABLE requested) AND used_at < $5
				FOR UPDATE SKIP LOCKED
			)
		)
		SELECT lat_index, lon_index, elevation_band, fetched_at, first_hour_at, temp_c, feels_like_c, precip_mm,
			precip_probability_percent, wind_kmh, gust_kmh, wind_from_deg, code
		FROM forecasts
		WHERE (lat_index, lon_index, elevation_band) IN (TABLE requested) AND fetched_at > $6 AND attribution = $7`,
		latIndexes, lonIndexes, elevationBands, now, now.Add(-usePrecision), now.Add(-maxAge), s.config.Attribution)
	if err != nil {
		return nil, fmt.Errorf("select forecasts of %d cells: %w", len(cells), err)
	}
	forecasts := make(map[cell]*forecast, len(rows))
	for _, row := range rows {
		forecasts[row.cell] = row
	}
	return forecasts, nil
}

// upsertForecasts keeps the used_at of an existing row, so that refreshing a forecast does not count as using it.
func (s *Service) upsertForecasts(ctx context.Context, forecasts []*forecast) error {
	// A common lock order prevents deadlocks between overlapping routes.
	slices.SortFunc(forecasts, func(first, second *forecast) int {
		return cmp.Or(
			cmp.Compare(first.LatIndex, second.LatIndex),
			cmp.Compare(first.LonIndex, second.LonIndex),
			cmp.Compare(first.ElevationBand, second.ElevationBand),
		)
	})
	var batch pgx.Batch
	for _, row := range forecasts {
		batch.Queue(`
			INSERT INTO forecasts (lat_index, lon_index, elevation_band, fetched_at, used_at, first_hour_at, temp_c,
				feels_like_c, precip_mm, precip_probability_percent, wind_kmh, gust_kmh, wind_from_deg, code, attribution)
			VALUES ($1, $2, $3, $4, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14)
			ON CONFLICT (lat_index, lon_index, elevation_band) DO UPDATE
			SET fetched_at = $4, first_hour_at = $5, temp_c = $6, feels_like_c = $7, precip_mm = $8,
				precip_probability_percent = $9, wind_kmh = $10, gust_kmh = $11, wind_from_deg = $12, code = $13,
				attribution = $14`,
			row.LatIndex, row.LonIndex, row.ElevationBand, row.FetchedAt, row.FirstHourAt, row.TempC, row.FeelsLikeC,
			row.PrecipMm, row.PrecipProbabilityPercent, row.WindKmh, row.GustKmh, row.WindFromDeg, row.Code,
			s.config.Attribution)
	}
	if err := s.pool.SendBatch(ctx, &batch).Close(); err != nil {
		return fmt.Errorf("store forecasts of %d cells: %w", len(forecasts), err)
	}
	return nil
}

func (s *Service) listCellsToRefresh(ctx context.Context) ([]cell, error) {
	now := s.now()
	cells, err := database.QueryAll(ctx, s.pool, pgx.RowToStructByName[cell], `
		SELECT lat_index, lon_index, elevation_band FROM forecasts
		WHERE fetched_at <= $1 AND used_at > $2
		ORDER BY used_at DESC LIMIT $3`,
		now.Add(-refreshAge), now.Add(-recentUsePeriod), maxSampleCount)
	if err != nil {
		return nil, fmt.Errorf("list forecast cells to refresh: %w", err)
	}
	return cells, nil
}

// deleteExpiredForecasts skips locked rows, which are being renewed.
func (s *Service) deleteExpiredForecasts(ctx context.Context) error {
	_, err := s.pool.Exec(ctx, `
		DELETE FROM forecasts WHERE (lat_index, lon_index, elevation_band) IN (
			SELECT lat_index, lon_index, elevation_band FROM forecasts WHERE fetched_at <= $1 FOR UPDATE SKIP LOCKED
		)`, s.now().Add(-maxAge))
	if err != nil {
		return fmt.Errorf("delete expired forecasts: %w", err)
	}
	return nil
}
