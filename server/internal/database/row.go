package database

import (
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"voral/server/internal/apperror"
)

// CreateID returns a time-ordered id, so that rows with equal timestamps keep their order of creation.
func CreateID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}

// MapNoRows replaces pgx.ErrNoRows with apperror.ErrNotFound.
func MapNoRows(err error) error {
	if errors.Is(err, pgx.ErrNoRows) {
		return apperror.ErrNotFound
	}
	return err
}
