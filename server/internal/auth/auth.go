// Package auth signs riders in with emailed codes, and issues and verifies their tokens.
package auth

import (
	"crypto/hmac"
	"crypto/sha256"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"voral/server/internal/mail"
)

// Service holds the sign-in operations. Every field is required.
type Service struct {
	Pool       *pgxpool.Pool
	Now        func() time.Time
	MailSender mail.Sender
	// TokenKey signs tokens.
	TokenKey []byte
	// HashKey keys the stored hashes. Without a key, a copy of the database would reveal a 6-digit code at once.
	HashKey []byte

	CodesPerEmailPerHour int
	// CodesPerClientPerHour limits a client's code requests and, separately, its failed verifications.
	CodesPerClientPerHour int
}

func (s *Service) hashValue(value string) []byte {
	hash := hmac.New(sha256.New, s.HashKey)
	hash.Write([]byte(value))
	return hash.Sum(nil)
}
