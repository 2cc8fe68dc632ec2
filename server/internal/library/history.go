package library

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"voral/server/internal/database"
	"voral/server/internal/page"
)

// HistoryEntry is one analysis in a history.
type HistoryEntry struct {
	Summary   AnalysisSummary
	RouteName string
	IsCurrent bool
}

type historyKey struct {
	ID        uuid.UUID
	CreatedAt time.Time
}

// ListHistory returns the analyses of all ownerID's routes, newest first.
func (s *Store) ListHistory(ctx context.Context, ownerID uuid.UUID, request page.Request) (page.Page[HistoryEntry], error) {
	return s.queryHistory(ctx, `a.owner_id`, ownerID, request)
}

// ListRouteHistory returns the analyses of one route, newest first.
func (s *Store) ListRouteHistory(ctx context.Context, ownerID, routeID uuid.UUID, request page.Request) (page.Page[HistoryEntry], error) {
	if _, err := GetOwnRoute(ctx, s.pool, ownerID, routeID); err != nil {
		return page.Page[HistoryEntry]{}, err
	}
	return s.queryHistory(ctx, `a.route_id`, routeID, request)
}

func (s *Store) queryHistory(ctx context.Context, column string, id uuid.UUID, request page.Request) (page.Page[HistoryEntry], error) {
	lastKey, err := page.DecodeCursor[historyKey](request.Cursor)
	if err != nil {
		return page.Page[HistoryEntry]{}, err
	}
	key := cmp.Or(lastKey, &historyKey{})
	entries, err := database.QueryAll(ctx, s.pool, pgx.RowToStructByName[HistoryEntry], `
		SELECT a.summary, r.name AS route_name, r.analysis_id = a.id AS is_current
		FROM analyses a JOIN routes r ON r.id = a.route_id
		WHERE `+column+` = $1 AND ($2 OR (a.created_at, a.id) < ($3, $4))
		ORDER BY a.created_at DESC, a.id DESC LIMIT $5`,
		id, lastKey == nil, key.CreatedAt, key.ID, request.QueryLimit())
	if err != nil {
		return page.Page[HistoryEntry]{}, fmt.Errorf("list analyses with %s=%s: %w", column, id, err)
	}
	return page.Build(request, entries, func(entry HistoryEntry) historyKey {
		return historyKey{ID: entry.Summary.ID, CreatedAt: entry.Summary.CreatedAt}
	})
}

// GetRouteAtAnalysis returns a route with the track, bike type and score that it had in the analysis analysisID.
func (s *Store) GetRouteAtAnalysis(ctx context.Context, ownerID, analysisID uuid.UUID) (RouteDetail, error) {
	route, err := database.QueryOne(ctx, s.pool, pgx.RowToStructByName[Route], `
		SELECT `+RouteColumns+` FROM analyses a JOIN routes r ON r.id = a.route_id JOIN route_tracks t ON t.id = a.track_id
		WHERE a.id = $1 AND a.owner_id = $2`, analysisID, ownerID)
	if err != nil {
		return RouteDetail{}, fmt.Errorf("get analysis id=%s: %w", analysisID, database.MapNoRows(err))
	}
	detail, err := s.LoadDetail(ctx, route)
	if err != nil {
		return RouteDetail{}, err
	}
	detail.BikeType, detail.Score = detail.Analysis.Result.BikeType, detail.Analysis.Score
	detail.DistanceM, detail.GainM = detail.Track.LengthM(), detail.Profile.GainM()
	if !detail.Analysis.IsCurrent {
		detail.Status, detail.PreviousTrackID = StatusAnalysed, nil
	}
	return detail, nil
}

// GetRouteAtHazard is GetRouteAtAnalysis for the analysis that found hazardID. The hazard is
// detail.Analysis.Result.Hazards[hazardIndex].
func (s *Store) GetRouteAtHazard(ctx context.Context, ownerID, hazardID uuid.UUID) (detail RouteDetail, hazardIndex int, err error) {
	var analysisID uuid.UUID
	err = s.pool.QueryRow(ctx, `SELECT analysis_id, hazard_index FROM hazards WHERE id = $1`, hazardID).Scan(&analysisID, &hazardIndex)
	if err != nil {
		return RouteDetail{}, 0, fmt.Errorf("get hazard id=%s: %w", hazardID, database.MapNoRows(err))
	}
	detail, err = s.GetRouteAtAnalysis(ctx, ownerID, analysisID)
	return detail, hazardIndex, err
}
