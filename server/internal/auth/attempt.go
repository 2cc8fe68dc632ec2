package auth

import (
	"context"
	"errors"
	"fmt"
	"net/netip"
	"time"

	"github.com/jackc/pgx/v5"

	"voral/server/internal/account"
	"voral/server/internal/database"
)

// ipv6ClientPrefixLength groups the addresses that one subscriber controls.
const ipv6ClientPrefixLength = 64

type eventKind string

const (
	codeRequest        eventKind = "code_request"
	failedVerification eventKind = "failed_verification"
)

// attempt is one code request or verification, for an email address and from a client.
type attempt struct {
	email      string
	emailHash  []byte
	clientHash []byte
	now        time.Time
}

func (s *Service) newAttempt(email string, client netip.Addr) (attempt, error) {
	email, err := account.NormaliseEmail(email)
	if err != nil {
		return attempt{}, err
	}
	if client.Is6() {
		client = netip.PrefixFrom(client, ipv6ClientPrefixLength).Masked().Addr()
	}
	return attempt{email: email, emailHash: s.hashValue(email), clientHash: s.hashValue(client.String()), now: s.Now()}, nil
}

func (a attempt) loadUsableCode(ctx context.Context, tx pgx.Tx) (storedCode, error) {
	stored, err := database.QueryOne(ctx, tx, pgx.RowToStructByName[storedCode], `
		SELECT code_hash, language, failure_count FROM sign_in_codes
		WHERE email = $1 AND expires_at > $2
		FOR UPDATE`, a.email, a.now)
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return storedCode{}, errCodeExpired
	case err != nil:
		return storedCode{}, fmt.Errorf("load sign-in code: %w", err)
	case stored.FailureCount >= maxFailuresPerCode:
		return storedCode{}, errCodeAttemptsExceeded
	}
	return stored, nil
}

func (a attempt) recordEvent(ctx context.Context, tx pgx.Tx, kind eventKind) (eventID int64, err error) {
	err = tx.QueryRow(ctx, `
		INSERT INTO sign_in_events (kind, email_hash, client_hash, created_at) VALUES ($1, $2, $3, $4)
		RETURNING id`, kind, a.emailHash, a.clientHash, a.now).Scan(&eventID)
	if err != nil {
		return 0, fmt.Errorf("record sign-in event kind=%s: %w", kind, err)
	}
	return eventID, nil
}

func (a attempt) recordFailure(ctx context.Context, tx pgx.Tx) error {
	_, err := tx.Exec(ctx, `UPDATE sign_in_codes SET failure_count = failure_count + 1 WHERE email = $1`, a.email)
	if err != nil {
		return fmt.Errorf("count failed verification: %w", err)
	}
	_, err = a.recordEvent(ctx, tx, failedVerification)
	return err
}

// recordSuccess deletes the code and resets the limits of the email address, whose owner is now proven.
func (a attempt) recordSuccess(ctx context.Context, tx pgx.Tx) error {
	_, err := tx.Exec(ctx, `
		WITH deleted_code AS (DELETE FROM sign_in_codes WHERE email = $1)
		UPDATE sign_in_events SET email_hash = NULL WHERE email_hash = $2`, a.email, a.emailHash)
	if err != nil {
		return fmt.Errorf("consume sign-in code: %w", err)
	}
	return nil
}
