package community

import (
	"context"
	cryptorand "crypto/rand"
	"fmt"
	"math/rand/v2"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"voral/server/internal/analysis"
	"voral/server/internal/database"
	"voral/server/internal/library"
	"voral/server/internal/privacy"
	"voral/server/internal/track"
)

// trimToleranceM absorbs the rounding of the ends that an earlier trimming left on the edge of a zone.
const trimToleranceM = 1

// outdatedCopy is a public copy that has not been trimmed by every zone of its owner.
type outdatedCopy struct {
	ID            uuid.UUID
	SourceRouteID uuid.UUID
	TrackID       uuid.UUID
	BikeType      analysis.BikeType
	Points        []byte
}

// ensureZones stores the privacy zones that the ends of ride lack, and returns all of ownerID's zones.
func (s *Service) ensureZones(ctx context.Context, ownerID uuid.UUID, ride track.Track) ([]privacy.Zone, error) {
	var seed [32]byte
	if _, err := cryptorand.Read(seed[:]); err != nil {
		return nil, fmt.Errorf("seed privacy zone offsets: %w", err)
	}
	var zones []privacy.Zone
	err := library.RunLocked(ctx, s.Pool, ownerID, func(tx pgx.Tx) (err error) {
		if zones, err = listZones(ctx, tx, ownerID); err != nil {
			return err
		}
		for _, zone := range privacy.CreateZones(ride, zones, rand.New(rand.NewChaCha8(seed))) {
			if _, err := tx.Exec(ctx, `INSERT INTO privacy_zones (user_id, lat, lon) VALUES ($1, $2, $3)`, ownerID, zone.Lat, zone.Lon); err != nil {
				return err
			}
			zones = append(zones, zone)
		}
		return nil
	})
	if err != nil {
		return nil, fmt.Errorf("store privacy zones of user id=%s: %w", ownerID, err)
	}
	return zones, nil
}

func listZones(ctx context.Context, querier database.Querier, ownerID uuid.UUID) ([]privacy.Zone, error) {
	return database.QueryAll(ctx, querier, pgx.RowToStructByName[privacy.Zone], `SELECT lat, lon FROM privacy_zones WHERE user_id = $1`, ownerID)
}

// applyNewZones trims each of ownerID's public copies that hides its ends and predates one of the zones.
func (s *Service) applyNewZones(ctx context.Context, ownerID uuid.UUID) error {
	zones, err := listZones(ctx, s.Pool, ownerID)
	if err != nil {
		return fmt.Errorf("list privacy zones of user id=%s: %w", ownerID, err)
	}
	copies, err := database.QueryAll(ctx, s.Pool, pgx.RowToStructByName[outdatedCopy], `
		SELECT r.id, r.source_route_id, r.track_id, r.bike_type, t.points
		FROM routes r JOIN publications p ON p.route_id = r.id JOIN route_tracks t ON t.id = r.track_id
		WHERE r.owner_id = $1 AND r.is_public AND p.hides_ends AND NOT p.is_hidden AND p.zone_count < $2`, ownerID, len(zones))
	if err != nil {
		return fmt.Errorf("list outdated public copies of user id=%s: %w", ownerID, err)
	}
	var unaffectedTrackIDs []uuid.UUID
	for _, outdated := range copies {
		published, err := track.Decode(outdated.Points)
		if err != nil {
			return err
		}
		trimmed := privacy.TrimTrack(published, zones)
		if published.LengthM()-trimmed.LengthM() < trimToleranceM {
			unaffectedTrackIDs = append(unaffectedTrackIDs, outdated.TrackID)
		} else if err := s.saveTrimmedCopy(ctx, ownerID, outdated, trimmed, len(zones)); err != nil {
			return fmt.Errorf("trim public copy id=%s: %w", outdated.ID, err)
		}
	}
	if len(unaffectedTrackIDs) == 0 {
		return nil
	}
	return library.RunLocked(ctx, s.Pool, ownerID, func(tx pgx.Tx) error {
		_, err := setZoneCount(ctx, tx, len(zones), unaffectedTrackIDs...)
		return err
	})
}

// saveTrimmedCopy deletes the copy when trimmed is empty. It skips a copy whose track has been replaced meanwhile.
func (s *Service) saveTrimmedCopy(ctx context.Context, ownerID uuid.UUID, outdated outdatedCopy, trimmed track.Track, zoneCount int) (err error) {
	var content library.NewAnalysis
	if trimmed.LengthM() > 0 {
		if content, err = s.analysePublicTrack(ctx, trimmed, outdated.BikeType); err != nil {
			return err
		}
	}
	return library.RunLocked(ctx, s.Pool, ownerID, func(tx pgx.Tx) error {
		if copyCount, err := setZoneCount(ctx, tx, zoneCount, outdated.TrackID); err != nil || copyCount == 0 {
			return err
		}
		if trimmed.LengthM() == 0 {
			return deletePublicCopy(ctx, tx, outdated.SourceRouteID)
		}
		return library.ReplacePublicTrack(ctx, tx, outdated.ID, content)
	})
}

// setZoneCount updates the public copies that still have one of trackIDs.
func setZoneCount(ctx context.Context, tx pgx.Tx, zoneCount int, trackIDs ...uuid.UUID) (copyCount int64, err error) {
	result, err := tx.Exec(ctx, `UPDATE publications SET zone_count = $1 FROM routes r WHERE r.id = route_id AND r.track_id = ANY($2)`,
		zoneCount, trackIDs)
	if err != nil {
		return 0, fmt.Errorf("set zone_count=%d of %d public copies: %w", zoneCount, len(trackIDs), err)
	}
	return result.RowsAffected(), nil
}
