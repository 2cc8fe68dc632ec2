package library

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"voral/server/internal/database"
)

// SavePublicCopy creates or replaces the public copy of source and returns its id, which a replacement keeps. The copy
// holds only the track and result of content, whose TrackID is ignored. Call it within RunLocked.
func SavePublicCopy(ctx context.Context, tx pgx.Tx, source Route, content NewAnalysis) (uuid.UUID, error) {
	content.TrackID = database.CreateID()
	start := content.Track.Points[0]
	var publicID uuid.UUID
	err := tx.QueryRow(ctx, `
		INSERT INTO routes (id, owner_id, source_route_id, name, folded_name, bike_type, source, track_id,
			distance_m, start_lat, start_lon, created_at)
		VALUES ($1, $2, $3, $4, fold_name($4), $5, $6, $7, $8, $9, $10, $11)
		ON CONFLICT (source_route_id) DO UPDATE SET name = excluded.name, folded_name = excluded.folded_name
		RETURNING id`,
		database.CreateID(), source.OwnerID, source.ID, source.Name, source.BikeType, source.Source, content.TrackID,
		content.Track.LengthM(), start.Lat, start.Lon, content.CreatedAt).Scan(&publicID)
	if err != nil {
		return uuid.Nil, fmt.Errorf("save public copy of route id=%s: %w", source.ID, err)
	}
	return publicID, savePublicTrack(ctx, tx, publicID, content)
}

// ReplacePublicTrack is SavePublicCopy for an existing public copy that keeps its name.
func ReplacePublicTrack(ctx context.Context, tx pgx.Tx, publicID uuid.UUID, content NewAnalysis) error {
	content.TrackID = database.CreateID()
	return savePublicTrack(ctx, tx, publicID, content)
}

func savePublicTrack(ctx context.Context, tx pgx.Tx, publicID uuid.UUID, content NewAnalysis) error {
	if err := insertTrack(ctx, tx, content.TrackID, publicID, nil, content.Track); err != nil {
		return err
	}
	if err := SaveAnalysis(ctx, tx, Route{ID: publicID, IsPublic: true}, content); err != nil {
		return err
	}
	if _, err := tx.Exec(ctx, `DELETE FROM route_tracks WHERE route_id = $1 AND id <> $2`, publicID, content.TrackID); err != nil {
		return fmt.Errorf("delete replaced track of public copy id=%s: %w", publicID, err)
	}
	return nil
}

// CopyRoute adds an analysed route to ownerID's library, with its analysis and that analysis's date. Copying the same
// analysis again returns the first copy.
func (s *Store) CopyRoute(ctx context.Context, ownerID uuid.UUID, original RouteDetail) (RouteDetail, error) {
	newRoute := NewRoute{
		OwnerID: ownerID, Name: original.Name, BikeType: original.BikeType, Source: SourceCopy, Track: original.Track,
		IdempotencyKey: new("copy:" + original.Analysis.ID.String()),
	}
	var routeID uuid.UUID
	err := RunLocked(ctx, s.pool, ownerID, func(tx pgx.Tx) (err error) {
		if routeID, err = findRepeatedImport(ctx, tx, newRoute); !errors.Is(err, pgx.ErrNoRows) {
			return err
		}
		if routeID, err = s.insertRoute(ctx, tx, newRoute, original.GainM); err != nil {
			return err
		}
		route, err := GetOwnRoute(ctx, tx, ownerID, routeID)
		if err != nil {
			return err
		}
		return SaveAnalysis(ctx, tx, route, NewAnalysis{
			TrackID: route.TrackID, Track: original.Track, Result: original.Analysis.Result,
			Reason: ReasonCopy, CreatedAt: original.Analysis.CreatedAt,
		})
	})
	if err != nil {
		return RouteDetail{}, fmt.Errorf("copy route id=%s: %w", original.ID, err)
	}
	return s.GetRoute(ctx, ownerID, routeID)
}
