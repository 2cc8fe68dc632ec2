package community

import (
	"regexp"
	"strings"
	"unicode"
)

var blankLinesPattern = regexp.MustCompile(`\n[\s\pZ]*\n`)

// cleanText removes control characters and repeated blank lines from a comment or a description. It returns "" for a
// text without a visible character.
func cleanText(text string) string {
	isVisible := func(character rune) bool { return unicode.In(character, unicode.L, unicode.N, unicode.P, unicode.S) }
	if !strings.ContainsFunc(text, isVisible) {
		return ""
	}
	text = strings.Map(func(character rune) rune {
		switch {
		case character == '\t':
			return ' '
		case character != '\n' && unicode.In(character, unicode.Cc, unicode.Bidi_Control):
			return -1
		default:
			return character
		}
	}, text)
	return blankLinesPattern.ReplaceAllString(strings.TrimSpace(text), "\n\n")
}
