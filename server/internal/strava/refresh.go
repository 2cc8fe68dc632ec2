package strava

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

const (
	// expiryMargin keeps an access token from expiring during a request.
	expiryMargin = time.Minute
	// refreshTimeout covers waiting for another instance's refresh and then making one.
	refreshTimeout = 2*oauthTimeout + time.Second

	connectionsPerRefreshSlot = 4
)

// fetchAsUser gets an API resource with the user's access token, which it refreshes when expired or rejected.
func (s *Service) fetchAsUser(ctx context.Context, userID uuid.UUID, path string) ([]byte, error) {
	row, err := s.getLink(ctx, userID)
	if err != nil {
		return nil, err
	}
	tokens, err := s.cipher.decryptTokens(row.EncryptedTokens, userID)
	if err != nil {
		return nil, err
	}
	if s.now().Add(expiryMargin).Before(tokens.ExpiresAt) {
		body, err := s.client.fetchResource(ctx, tokens.AccessToken, path)
		if !errors.Is(err, ErrAccessRevoked) {
			return body, err
		}
	}
	if tokens, err = s.refreshLink(ctx, row); err != nil {
		return nil, err
	}
	return s.client.fetchResource(ctx, tokens.AccessToken, path)
}

// refreshLink returns tokens that are newer than those of staleRow, and deletes a link that Strava reports as revoked.
// A refresh invalidates the previous refresh token at once. Therefore a row lock serialises it across instances, and
// cancelling ctx does not interrupt it.
func (s *Service) refreshLink(ctx context.Context, staleRow linkRow) (tokenPair, error) {
	if err := s.acquireRefreshSlot(ctx); err != nil {
		return tokenPair{}, err
	}
	defer s.refreshSlots.Release(1)
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), refreshTimeout)
	defer cancel()
	var tokens tokenPair
	var isRevoked bool
	err := pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		row, err := queryLink(ctx, tx, `SELECT `+linkColumns+` FROM strava_links WHERE user_id = $1 FOR UPDATE`, staleRow.UserID)
		if err != nil {
			return err
		}
		tokens, err = s.cipher.decryptTokens(row.EncryptedTokens, row.UserID)
		if isAlreadyRefreshed := !bytes.Equal(row.EncryptedTokens, staleRow.EncryptedTokens); err != nil || isAlreadyRefreshed {
			return err
		}
		tokens, err = s.client.refreshTokens(ctx, tokens.RefreshToken, s.now())
		if isRevoked = errors.Is(err, ErrAccessRevoked); isRevoked {
			_, err = tx.Exec(ctx, `DELETE FROM strava_links WHERE user_id = $1`, row.UserID)
			return err
		}
		if err != nil {
			return err
		}
		return s.updateTokens(ctx, tx, row.UserID, tokens)
	})
	if err != nil {
		return tokenPair{}, fmt.Errorf("refresh Strava link of user id=%s: %w", staleRow.UserID, err)
	}
	if isRevoked {
		return tokenPair{}, ErrAccessRevoked
	}
	return tokens, nil
}

func (s *Service) acquireRefreshSlot(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, oauthTimeout)
	defer cancel()
	if err := s.refreshSlots.Acquire(ctx, 1); err != nil {
		return reportOutage(fmt.Errorf("wait for other token refreshes: %w", err))
	}
	return nil
}

func (s *Service) updateTokens(ctx context.Context, tx pgx.Tx, userID uuid.UUID, tokens tokenPair) error {
	encryptedTokens, err := s.cipher.encryptTokens(tokens, userID)
	if err != nil {
		return err
	}
	_, err = tx.Exec(ctx, `UPDATE strava_links SET encrypted_tokens = $2 WHERE user_id = $1`, userID, encryptedTokens)
	return err
}
