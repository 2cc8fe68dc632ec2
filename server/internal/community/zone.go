package community

import (
	"context"
	cryptorand "crypto/rand"
	"fmt"
	"math/rand/v2"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"voral/server/internal/database"
	"voral/server/internal/library"
	"voral/server/internal/privacy"
	"voral/server/internal/track"
)

// ensureZones stores the privacy zones that the ends of ride lack, and returns all of ownerID's zones.
func (s *Service) ensureZones(ctx context.Context, ownerID uuid.UUID, ride track.Track) ([]privacy.Zone, error) {
	var seed [32]byte
	if _, err := cryptorand.Read(seed[:]); err != nil {
		return nil, fmt.Errorf("seed privacy zone offsets: %w", err)
	}
	var zones []privacy.Zone
	err := library.RunLocked(ctx, s.Pool, ownerID, func(tx pgx.Tx) (err error) {
		zones, err = database.QueryAll(ctx, tx, pgx.RowToStructByName[privacy.Zone],
			`SELECT lat, lon FROM privacy_zones WHERE user_id = $1`, ownerID)
		if err != nil {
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
