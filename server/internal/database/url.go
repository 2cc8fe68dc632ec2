package database

import (
	"errors"
	"net/url"
)

// MaintenanceName is the database that every PostgreSQL server has, from which others are created and dropped.
const MaintenanceName = "postgres"

// ReplaceName returns the URL of the database databaseName on the server of databaseURL.
func ReplaceName(databaseURL, databaseName string) (string, error) {
	parsedURL, err := url.Parse(databaseURL)
	if err != nil || parsedURL.Scheme == "" {
		// The parse error is left out because it quotes the password.
		return "", errors.New("DATABASE_URL must have the form postgres://USER:PASSWORD@HOST:PORT/DATABASE")
	}
	parsedURL.Path = "/" + databaseName
	return parsedURL.String(), nil
}
