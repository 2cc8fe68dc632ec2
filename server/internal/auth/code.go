package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"net/netip"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"

	"voral/server/internal/account"
	"voral/server/internal/apperror"
	"voral/server/internal/database"
	"voral/server/internal/locale"
	"voral/server/internal/mail"
)

const (
	codeCount          = 1_000_000
	codeLifetime       = 10 * time.Minute
	maxFailuresPerCode = 5
)

var (
	errCodeIncorrect        = apperror.New(apperror.Invalid, "code_incorrect")
	errCodeExpired          = apperror.New(apperror.Invalid, "code_expired")
	errCodeAttemptsExceeded = apperror.New(apperror.Invalid, "code_attempts_exceeded")
	errMailUnavailable      = apperror.New(apperror.Unavailable, "mail_unavailable")
)

type storedCode struct {
	CodeHash     []byte
	Language     locale.Language
	FailureCount int
}

// RequestCode emails a code that replaces the address's previous one. It behaves the same with and without an account.
func (s *Service) RequestCode(ctx context.Context, email string, language locale.Language, client netip.Addr) error {
	attempt, err := s.newAttempt(email, client)
	if err != nil {
		return err
	}
	code, err := generateCode()
	if err != nil {
		return err
	}
	eventID, err := database.RunInTransaction(ctx, s.Pool, func(tx pgx.Tx) (int64, error) {
		// The failure limits apply here too, because a code that cannot be verified is useless.
		if err := attempt.enforceLimits(ctx, tx, append(s.listFailureLimits(), s.listRequestLimits()...)); err != nil {
			return 0, err
		}
		return attempt.recordEvent(ctx, tx, codeRequest)
	})
	if err != nil {
		return err
	}
	if err := s.sendCode(ctx, attempt.email, language, code); err != nil {
		return errors.Join(err, s.refundCodeRequest(context.WithoutCancel(ctx), eventID))
	}
	// The code is stored last, so that the previous one stays valid when delivery fails.
	_, err = s.Pool.Exec(ctx, `
		INSERT INTO sign_in_codes (email, code_hash, language, expires_at) VALUES ($1, $2, $3, $4)
		ON CONFLICT (email) DO UPDATE SET code_hash = $2, language = $3, expires_at = $4, failure_count = 0`,
		attempt.email, s.hashCode(attempt.email, code), language, attempt.now.Add(codeLifetime))
	if err != nil {
		return fmt.Errorf("store sign-in code: %w", err)
	}
	return nil
}

// VerifyCode exchanges a code for a session. The first sign-in creates the user and starts the trial.
func (s *Service) VerifyCode(ctx context.Context, email, code string, client netip.Addr) (Session, error) {
	attempt, err := s.newAttempt(email, client)
	if err != nil {
		return Session{}, err
	}
	// An incorrect code must commit its failure, so its error is not the transaction's.
	var incorrectCodeErr error
	user, err := database.RunInTransaction(ctx, s.Pool, func(tx pgx.Tx) (account.User, error) {
		if err := attempt.enforceLimits(ctx, tx, s.listFailureLimits()); err != nil {
			return account.User{}, err
		}
		stored, err := attempt.loadUsableCode(ctx, tx)
		if err != nil {
			return account.User{}, err
		}
		if !hmac.Equal(stored.CodeHash, s.hashCode(attempt.email, code)) {
			incorrectCodeErr = newIncorrectCodeError(stored.FailureCount + 1)
			return account.User{}, attempt.recordFailure(ctx, tx)
		}
		if err := attempt.recordSuccess(ctx, tx); err != nil {
			return account.User{}, err
		}
		return account.EnsureUser(ctx, tx, attempt.email, stored.Language, attempt.now)
	})
	if err != nil {
		return Session{}, err
	}
	if incorrectCodeErr != nil {
		return Session{}, incorrectCodeErr
	}
	return s.CreateSession(user)
}

// DeleteExpiredRecords deletes the expired codes and the events that no limit counts any more.
func (s *Service) DeleteExpiredRecords(ctx context.Context) error {
	now := s.Now()
	_, err := s.Pool.Exec(ctx, `
		WITH deleted_codes AS (DELETE FROM sign_in_codes WHERE expires_at <= $1)
		DELETE FROM sign_in_events WHERE created_at <= $2`, now, now.Add(-dailyWindow))
	if err != nil {
		return fmt.Errorf("delete expired sign-in records: %w", err)
	}
	return nil
}

func generateCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(codeCount))
	if err != nil {
		return "", fmt.Errorf("generate sign-in code: %w", err)
	}
	return fmt.Sprintf("%06d", number), nil
}

func (s *Service) hashCode(email, code string) []byte {
	return s.hashValue(email + " " + code)
}

func (s *Service) sendCode(ctx context.Context, email string, language locale.Language, code string) error {
	readerLocale := locale.Locale{Language: language}
	values := locale.Values{"Code": code, "Minutes": int(codeLifetime.Minutes())}
	err := s.MailSender.Send(ctx, mail.Message{
		To:      email,
		Subject: readerLocale.Translate("sign_in_mail.subject", values),
		Text:    readerLocale.Translate("sign_in_mail.text", values),
	})
	if err != nil {
		// SMTP servers quote the recipient in their refusals, and this error is logged.
		return fmt.Errorf("%w: %s", errMailUnavailable, strings.ReplaceAll(err.Error(), email, "RECIPIENT"))
	}
	return nil
}

func newIncorrectCodeError(failureCount int) error {
	if failureCount >= maxFailuresPerCode {
		return errCodeAttemptsExceeded
	}
	return errCodeIncorrect.WithValues(locale.Values{"Count": maxFailuresPerCode - failureCount})
}
