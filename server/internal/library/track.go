package library

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"voral/server/internal/database"
	"voral/server/internal/track"
)

// LoadTrack returns a track version.
func LoadTrack(ctx context.Context, querier database.Querier, trackID uuid.UUID) (track.Track, error) {
	var points []byte
	if err := querier.QueryRow(ctx, `SELECT points FROM route_tracks WHERE id = $1`, trackID).Scan(&points); err != nil {
		return track.Track{}, fmt.Errorf("load track id=%s: %w", trackID, database.MapNoRows(err))
	}
	return track.Decode(points)
}

// AddTrackVersion stores version as the successor of route's track and returns its id. SaveAnalysis makes it current.
func AddTrackVersion(ctx context.Context, tx pgx.Tx, route Route, version track.Track) (uuid.UUID, error) {
	trackID := database.CreateID()
	return trackID, insertTrack(ctx, tx, trackID, route.ID, &route.TrackID, version)
}

func insertTrack(ctx context.Context, tx pgx.Tx, trackID, routeID uuid.UUID, previousTrackID *uuid.UUID, version track.Track) error {
	_, err := tx.Exec(ctx, `
		INSERT INTO route_tracks (id, route_id, previous_track_id, points, fingerprint, outlines)
		VALUES ($1, $2, $3, $4, $5, $6)`,
		trackID, routeID, previousTrackID, version.Encode(), version.CalculateFingerprint(),
		version.EncodeOutlines(track.OutlineVertexCount))
	if err != nil {
		return fmt.Errorf("insert track of route id=%s: %w", routeID, err)
	}
	return nil
}
