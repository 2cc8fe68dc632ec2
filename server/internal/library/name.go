package library

import (
	"unicode/utf8"

	"voral/server/internal/apperror"
	"voral/server/internal/gpx"
	"voral/server/internal/locale"
)

const maxListNameLength = 40

// ErrInvalidName reports a name that is blank or too long.
var ErrInvalidName = apperror.New(apperror.Invalid, "invalid_name")

func cleanName(name string, maxLength int) (string, error) {
	if name = gpx.CleanName(name); name == "" || utf8.RuneCountInString(name) > maxLength {
		return "", ErrInvalidName.WithValues(locale.Values{"Limit": maxLength})
	}
	return name, nil
}
