package strava

import (
	"cmp"
	"context"
	"crypto/rand"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

// stateLifetime leaves time to sign in to Strava by an emailed code.
const stateLifetime = 15 * time.Minute

// Grant holds the parameters of Strava's callback.
type Grant struct {
	Code  string
	State string
	Scope string
}

// BeginAuthorization returns the URL of Strava's consent page, with a single-use state that only this user can redeem.
func (s *Service) BeginAuthorization(ctx context.Context, userID uuid.UUID) (string, error) {
	if !s.IsConfigured() {
		return "", ErrNotConfigured
	}
	state := rand.Text()
	_, err := s.pool.Exec(ctx, `
		WITH pruned AS (DELETE FROM strava_authorizations WHERE expires_at <= $3)
		INSERT INTO strava_authorizations (state_hash, user_id, expires_at) VALUES (sha256($1), $2, $4)`,
		[]byte(state), userID, s.now(), s.now().Add(stateLifetime))
	if err != nil {
		return "", fmt.Errorf("store Strava state of user id=%s: %w", userID, err)
	}
	return s.client.buildConsentURL(state), nil
}

// FinishAuthorization exchanges the grant for tokens. It replaces the user's link, and any other user's link to the
// same athlete.
func (s *Service) FinishAuthorization(ctx context.Context, userID uuid.UUID, grant Grant) error {
	if !s.IsConfigured() {
		return ErrNotConfigured
	}
	if err := s.redeemState(ctx, userID, grant.State); err != nil {
		return err
	}
	result, err := s.client.exchangeCode(ctx, grant.Code, s.now())
	if err != nil {
		return err
	}
	encryptedTokens, err := s.cipher.encryptTokens(result.tokens, userID)
	if err != nil {
		return err
	}
	scopes := strings.Fields(strings.ReplaceAll(cmp.Or(result.scope, grant.Scope), ",", " "))
	batch := &pgx.Batch{}
	batch.Queue(`DELETE FROM strava_links WHERE user_id = $1 OR athlete_id = $2`, userID, result.athleteID)
	batch.Queue(`INSERT INTO strava_links (`+linkColumns+`) VALUES ($1, $2, $3, $4, $5)`,
		userID, result.athleteID, encryptedTokens, slices.Contains(scopes, privateScope), s.now())
	if err := s.pool.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("store Strava link of user id=%s: %w", userID, err)
	}
	return nil
}

func (s *Service) redeemState(ctx context.Context, userID uuid.UUID, state string) error {
	result, err := s.pool.Exec(ctx,
		`DELETE FROM strava_authorizations WHERE state_hash = sha256($1) AND user_id = $2 AND expires_at > $3`,
		[]byte(state), userID, s.now())
	if err != nil {
		return fmt.Errorf("redeem Strava state of user id=%s: %w", userID, err)
	}
	if result.RowsAffected() == 0 {
		return ErrAuthorizationExpired
	}
	return nil
}
