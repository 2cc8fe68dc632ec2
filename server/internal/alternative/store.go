package alternative

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"voral/server/internal/analysis"
	"voral/server/internal/database"
)

const insertAlternative = `
	INSERT INTO alternatives (id, hazard_id, sort_order, analysed_at, detour, points, result) VALUES ($1, $2, $3, $4, $5, $6, $7)`

// storedVersion is the route that an alternative would create. Points and Result are nil once it has expired.
type storedVersion struct {
	RouteID    uuid.UUID
	AnalysisID uuid.UUID
	AnalysedAt time.Time
	Points     []byte
	Result     *analysis.Result
}

func listAlternatives(ctx context.Context, querier database.Querier, hazardID uuid.UUID) ([]Alternative, error) {
	alternatives, err := database.QueryAll(ctx, querier, pgx.RowToStructByName[Alternative],
		`SELECT id, detour, result FROM alternatives WHERE hazard_id = $1 AND result IS NOT NULL ORDER BY sort_order`, hazardID)
	if err != nil {
		return nil, fmt.Errorf("list alternatives of hazard id=%s: %w", hazardID, err)
	}
	return alternatives, nil
}

// insertUnlessListed sends inserts and returns created, unless a simultaneous request has stored alternatives first. It
// then returns those. The caller holds the library's lock.
func insertUnlessListed(ctx context.Context, tx pgx.Tx, hazardID uuid.UUID, created []Alternative, inserts *pgx.Batch) ([]Alternative, error) {
	if existing, err := listAlternatives(ctx, tx, hazardID); err != nil || len(existing) > 0 {
		return existing, err
	}
	if err := tx.SendBatch(ctx, inserts).Close(); err != nil {
		return nil, fmt.Errorf("insert alternatives of hazard id=%s: %w", hazardID, err)
	}
	return created, nil
}

func getOwnVersion(ctx context.Context, querier database.Querier, ownerID, alternativeID uuid.UUID) (storedVersion, error) {
	version, err := database.QueryOne(ctx, querier, pgx.RowToStructByName[storedVersion], `
		SELECT route_id, analysis_id, analysed_at, points, alternatives.result
		FROM alternatives JOIN hazards ON hazards.id = hazard_id JOIN analyses ON analyses.id = analysis_id
		WHERE alternatives.id = $1 AND owner_id = $2`, alternativeID, ownerID)
	if err != nil {
		return storedVersion{}, fmt.Errorf("get alternative id=%s: %w", alternativeID, database.MapNoRows(err))
	}
	return version, nil
}

// ClearExpired deletes the tracks and results that can no longer be applied.
func (s *Service) ClearExpired(ctx context.Context) error {
	_, err := s.Pool.Exec(ctx, `
		UPDATE alternatives SET detour = NULL, points = NULL, result = NULL WHERE result IS NOT NULL AND analysed_at < $1`,
		s.Now().Add(-maxAnalysisAge))
	if err != nil {
		return fmt.Errorf("clear expired alternatives: %w", err)
	}
	return nil
}
