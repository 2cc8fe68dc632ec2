package database

import (
	"errors"
	"net/url"
)

// MaintenanceName is the database that every PostgreSQL server has, from which others are created and dropped.
const MaintenanceName = "postgres"

// ErrInvalidURL reports a database URL that is missing or malformed.
var ErrInvalidURL = errors.New("set DATABASE_URL to PostgreSQL's address, in the form postgres://USER:PASSWORD@HOST:5432/voral")

// ReplaceName returns the URL of the database databaseName on the server of databaseURL.
func ReplaceName(databaseURL, databaseName string) (string, error) {
	parsedURL, err := url.Parse(databaseURL)
	if err != nil || parsedURL.Scheme == "" {
		// The parse error is left out because it quotes the password.
		return "", ErrInvalidURL
	}
	parsedURL.Path = "/" + databaseName
	return parsedURL.String(), nil
}
