package community

import (
	"regexp"
	"strings"

	"voral/server/internal/usertext"
)

var blankLinesPattern = regexp.MustCompile(`\n[\s\pZ]*\n`)

// cleanText removes control characters and repeated blank lines from a comment or a description. It returns "" for a
// text without a visible character.
func cleanText(text string) string {
	if usertext.IsBlank(text) {
		return ""
	}
	text = strings.Map(func(character rune) rune {
		switch {
		case character == '\t':
			return ' '
		case character != '\n' && usertext.IsControl(character):
			return -1
		default:
			return character
		}
	}, text)
	return blankLinesPattern.ReplaceAllString(strings.TrimSpace(text), "\n\n")
}
