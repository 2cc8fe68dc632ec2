package export

import (
	"cmp"
	"regexp"
	"strings"

	"golang.org/x/text/unicode/norm"
)

const (
	maxBaseNameLength = 60
	defaultBaseName   = "voral"
)

var (
	// accentPattern includes the middle dot of the Catalan "l·l".
	accentPattern    = regexp.MustCompile(`[\p{Mn}·]`)
	separatorPattern = regexp.MustCompile(`[^a-z0-9]+`)
)

// BuildFileName returns a name of ASCII letters, digits and hyphens, which every device and file system accepts.
func BuildFileName(routeName, extension string) string {
	baseName := accentPattern.ReplaceAllString(strings.ToLower(norm.NFKD.String(routeName)), "")
	baseName = separatorPattern.ReplaceAllString(baseName, "-")
	baseName = strings.Trim(baseName[:min(len(baseName), maxBaseNameLength)], "-")
	return cmp.Or(baseName, defaultBaseName) + "." + extension
}
