package library

import (
	"strings"
	"unicode"

	"voral/server/internal/apperror"
)

const (
	maxRouteNameLength = 120
	maxListNameLength  = 40
)

// ErrBlankName reports a name without a visible character.
var ErrBlankName = apperror.New(apperror.Invalid, "blank_name")

// cleanText returns text on one line, without control characters and cut to maxLength characters.
func cleanText(text string, maxLength int) string {
	words := strings.FieldsFunc(text, func(character rune) bool {
		return unicode.In(character, unicode.White_Space, unicode.Cc, unicode.Bidi_Control)
	})
	characters := []rune(strings.Join(words, " "))
	return strings.TrimSpace(string(characters[:min(len(characters), maxLength)]))
}

func cleanName(name string, maxLength int) (string, error) {
	if name = cleanText(name, maxLength); name == "" {
		return "", ErrBlankName
	}
	return name, nil
}
