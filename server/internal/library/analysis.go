package library

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"voral/server/internal/analysis"
	"voral/server/internal/database"
	"voral/server/internal/track"
)

// maxAnalysisCount is the length of a route's history. A further analysis deletes the oldest.
const maxAnalysisCount = 200

// Reason is the action that created an analysis.
type Reason string

// Reasons.
const (
	ReasonFirst  Reason = "first"
	ReasonRepeat Reason = "repeat"
	ReasonDetour Reason = "detour"
	ReasonUndo   Reason = "undo"
	ReasonCopy   Reason = "copy"
)

// AnalysisSummary is what a list shows of an analysis. It is stored as JSON, so field names are a storage format.
type AnalysisSummary struct {
	ID        uuid.UUID  `json:"id"`
	RouteID   uuid.UUID  `json:"routeId"`
	Reason    Reason     `json:"reason"`
	CreatedAt time.Time  `json:"createdAt"`
	StartAt   *time.Time `json:"startAt"`
	DistanceM float64    `json:"distanceM"`
	analysis.Summary
}

// Changes relates an analysis to the one that it replaced. It is stored as JSON, so field names are a storage format.
type Changes struct {
	Previous AnalysisSummary `json:"previous"`
	analysis.Changes
}

// Analysis is a stored result.
type Analysis struct {
	AnalysisSummary
	Result analysis.Result
	// HazardIDs is parallel to Result.Hazards.
	HazardIDs []uuid.UUID
	// Changes is nil on a route's first analysis and on a public copy.
	Changes   *Changes
	IsCurrent bool
}

// NewAnalysis is a result to store. TrackID is the stored version of Track.
type NewAnalysis struct {
	TrackID   uuid.UUID
	Track     track.Track
	Result    analysis.Result
	Reason    Reason
	CreatedAt time.Time
}

// SaveAnalysis stores an analysis and makes it, its track version and its bike type the current ones of route. Call it
// within RunLocked, with a route that was read in tx and has no analysis job.
func SaveAnalysis(ctx context.Context, tx pgx.Tx, route Route, newAnalysis NewAnalysis) error {
	changes, err := findChanges(ctx, tx, route, newAnalysis)
	if err != nil {
		return err
	}
	result, start := newAnalysis.Result, newAnalysis.Track.Points[0]
	summary := AnalysisSummary{
		ID:        database.CreateID(),
		RouteID:   route.ID,
		Reason:    newAnalysis.Reason,
		CreatedAt: newAnalysis.CreatedAt.UTC().Truncate(time.Millisecond),
		StartAt:   result.StartAt,
		DistanceM: newAnalysis.Track.LengthM(),
		Summary:   result.BuildSummary(),
	}
	var batch pgx.Batch
	batch.Queue(`
		INSERT INTO analyses (id, route_id, owner_id, track_id, summary, result, changes, created_at)
		VALUES ($1, $2, (SELECT owner_id FROM routes WHERE id = $2 AND NOT is_public), $3, $4, $5, $6, $7)`,
		summary.ID, route.ID, newAnalysis.TrackID, summary, result, changes, summary.CreatedAt)
	batch.Queue(`INSERT INTO hazards (analysis_id, hazard_index) SELECT $1, generate_series(0, $2 - 1)`,
		summary.ID, len(result.Hazards))
	batch.Queue(`
		UPDATE routes SET status = 'analysed', analysis_id = $2, track_id = $3, bike_type = $4, score = $5,
			distance_m = $6, gain_m = $7, start_lat = $8, start_lon = $9
		WHERE id = $1`,
		route.ID, summary.ID, newAnalysis.TrackID, result.BikeType, summary.Score,
		summary.DistanceM, result.Profile.GainM(), start.Lat, start.Lon)
	batch.Queue(`DELETE FROM analyses WHERE id IN (SELECT id FROM analyses WHERE route_id = $1 ORDER BY id DESC OFFSET $2)`,
		route.ID, maxAnalysisCount)
	if err := tx.SendBatch(ctx, &batch).Close(); err != nil {
		return fmt.Errorf("save analysis of route id=%s: %w", route.ID, err)
	}
	return nil
}

func findChanges(ctx context.Context, tx pgx.Tx, route Route, newAnalysis NewAnalysis) (*Changes, error) {
	// The changes of a public copy would reveal hazards on a stretch that its author has since hidden.
	if route.AnalysisSummary == nil || route.IsPublic {
		return nil, nil
	}
	previous, err := loadAnalysis(ctx, tx, route.AnalysisSummary.ID)
	if err != nil {
		return nil, err
	}
	previousTrack, err := LoadTrack(ctx, tx, route.TrackID)
	if err != nil {
		return nil, err
	}
	return &Changes{
		Previous: previous.AnalysisSummary,
		Changes: analysis.FindChanges(
			analysis.Version{Track: previousTrack, Result: previous.Result},
			analysis.Version{Track: newAnalysis.Track, Result: newAnalysis.Result}),
	}, nil
}

func loadAnalysis(ctx context.Context, querier database.Querier, analysisID uuid.UUID) (Analysis, error) {
	var stored Analysis
	err := querier.QueryRow(ctx, `
		SELECT summary, result, changes, ARRAY(SELECT id FROM hazards WHERE analysis_id = $1 ORDER BY hazard_index),
			EXISTS (SELECT FROM routes WHERE analysis_id = $1)
		FROM analyses WHERE id = $1`, analysisID).
		Scan(&stored.AnalysisSummary, &stored.Result, &stored.Changes, &stored.HazardIDs, &stored.IsCurrent)
	if err != nil {
		return Analysis{}, fmt.Errorf("load analysis id=%s: %w", analysisID, database.MapNoRows(err))
	}
	return stored, nil
}
