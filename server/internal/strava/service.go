// Package strava links users to their Strava athletes and fetches their routes.
package strava

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/hashicorp/golang-lru/v2/expirable"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/sync/semaphore"

	"voral/server/internal/account"
	"voral/server/internal/database"
)

const linkColumns = `user_id, athlete_id, encrypted_tokens, has_private_scope, linked_at`

// ExportLink is the Strava section of a user's data export. It has no tokens.
var ExportLink = account.ExportRows(`
	SELECT athlete_id AS "athleteId", has_private_scope AS "hasPrivateScope", linked_at AS "linkedAt"
	FROM strava_links WHERE user_id = $1`)

// Service holds the operations on Strava links. Tokens never leave it.
type Service struct {
	pool     *pgxpool.Pool
	now      func() time.Time
	config   Config
	client   client
	cipher   tokenCipher
	listings *expirable.LRU[listingKey, listing]
	// refreshSlots leaves most of the pool free while Strava hangs, because a refresh holds a connection.
	refreshSlots *semaphore.Weighted
}

// Link is a user's connection to a Strava athlete.
type Link struct {
	AthleteID       int64
	HasPrivateScope bool
	LinkedAt        time.Time
}

type linkRow struct {
	Link
	UserID          uuid.UUID
	EncryptedTokens []byte
}

// NewService returns a Service that encrypts tokens with the 32-byte tokenKey. With a disabled config, whatever needs
// Strava gives ErrNotConfigured.
func NewService(pool *pgxpool.Pool, now func() time.Time, config Config, tokenKey []byte) (*Service, error) {
	cipher, err := newTokenCipher(tokenKey)
	if err != nil {
		return nil, fmt.Errorf("create Strava token cipher: %w", err)
	}
	listings := expirable.NewLRU[listingKey, listing](cachedListingCount, nil, listingLifetime)
	return &Service{
		pool: pool, now: now, config: config, client: newClient(config), cipher: cipher, listings: listings,
		refreshSlots: semaphore.NewWeighted(int64(max(pool.Config().MaxConns/connectionsPerRefreshSlot, 1))),
	}, nil
}

// IsConfigured reports whether the server has a Strava application.
func (s *Service) IsConfigured() bool {
	return s.config.IsEnabled()
}

// FindLink returns the user's link, or nil.
func (s *Service) FindLink(ctx context.Context, userID uuid.UUID) (*Link, error) {
	row, err := s.getLink(ctx, userID)
	if errors.Is(err, ErrNotLinked) {
		return nil, nil
	}
	if err != nil {
		return nil, err
	}
	return &row.Link, nil
}

// Disconnect deletes the user's tokens, if any, and revokes them. A failed revocation is only logged: Strava's state
// must not stop a rider from removing their data.
func (s *Service) Disconnect(ctx context.Context, userID uuid.UUID) error {
	row, err := queryLink(ctx, s.pool, `DELETE FROM strava_links WHERE user_id = $1 RETURNING `+linkColumns, userID)
	if errors.Is(err, ErrNotLinked) {
		return nil
	}
	if err != nil {
		return err
	}
	if err := s.revokeLink(context.WithoutCancel(ctx), row); err != nil {
		slog.Warn("revoke Strava tokens", "userId", userID, "error", err)
	}
	return nil
}

func (s *Service) revokeLink(ctx context.Context, row linkRow) error {
	tokens, err := s.cipher.decryptTokens(row.EncryptedTokens, row.UserID)
	if err != nil {
		return err
	}
	return s.client.revokeToken(ctx, tokens.RefreshToken)
}

func (s *Service) getLink(ctx context.Context, userID uuid.UUID) (linkRow, error) {
	return queryLink(ctx, s.pool, `SELECT `+linkColumns+` FROM strava_links WHERE user_id = $1`, userID)
}

// queryLink returns ErrNotLinked when query gives no row.
func queryLink(ctx context.Context, querier database.Querier, query string, key any) (linkRow, error) {
	row, err := database.QueryOne(ctx, querier, pgx.RowToStructByName[linkRow], query, key)
	if errors.Is(err, pgx.ErrNoRows) {
		return linkRow{}, ErrNotLinked
	}
	if err != nil {
		return linkRow{}, fmt.Errorf("read Strava link key=%v: %w", key, err)
	}
	return row, nil
}
