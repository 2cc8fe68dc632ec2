package account

import (
	"net/mail"
	"strings"
	"unicode"

	"voral/server/internal/apperror"
)

// ErrInvalidEmail reports text that is not one bare email address.
var ErrInvalidEmail = apperror.New(apperror.Invalid, "invalid_email")

// NormaliseEmail returns the trimmed, lower-case form that identifies an account. It accepts only ASCII addresses at a
// domain name, which every SMTP server can relay.
func NormaliseEmail(email string) (string, error) {
	email = strings.ToLower(strings.TrimSpace(email))
	address, err := mail.ParseAddress(email)
	if err != nil || address.Address != email {
		return "", ErrInvalidEmail
	}
	_, domain, _ := strings.Cut(email, "@")
	isDomainName := strings.Contains(domain, ".") && !strings.HasPrefix(domain, "[")
	if !isDomainName || strings.ContainsFunc(email, func(character rune) bool { return character > unicode.MaxASCII }) {
		return "", ErrInvalidEmail
	}
	return email, nil
}
