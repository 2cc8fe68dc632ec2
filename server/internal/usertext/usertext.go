// Package usertext classifies the characters of the names and texts that riders enter.
package usertext

import (
	"strings"
	"unicode"
)

// IsBlank reports whether text has no letter, digit, punctuation mark or symbol.
func IsBlank(text string) bool {
	return !strings.ContainsFunc(text, func(character rune) bool {
		return unicode.In(character, unicode.L, unicode.N, unicode.P, unicode.S)
	})
}

// IsControl reports whether character is a control character or changes the direction of writing.
func IsControl(character rune) bool {
	return unicode.In(character, unicode.Cc, unicode.Bidi_Control)
}
