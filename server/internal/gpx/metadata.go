package gpx

import (
	"cmp"
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"voral/server/internal/usertext"
)

// MaxNameLength is the length of the longest route name, in characters.
const MaxNameLength = 120

const wikilocNamePrefix = "Wikiloc - "

var (
	// defaultNamePattern matches the empty name, timestamps, and the names that devices and planners assign.
	defaultNamePattern = regexp.MustCompile(
		`(?i)^(active log|current track|track actual|track|route|ruta|untitled|unnamed|new file|sin nombre|sense nom)?` +
			`[\d\s#:._/+TZ-]*$`)
	fileExtensionPattern = regexp.MustCompile(`(?i)(\.(gpx|xml|txt|bin))+$`)
	wikilocTrailPattern  = regexp.MustCompile(`(?i)^https?://(?:` +
		`(?:[a-z]+\.)?wikiloc\.com/[^/?]+/[^/?]*-(\d+)/?(?:[?#]|$)|` +
		`(?:[a-z]+\.)?wikiloc\.com/wikiloc/(?:view|spatialArtifacts|open-trail-link|embedv2|download)\.do\?(?:.*&)?id=(\d+)|` +
		`loc\.wiki/t/(\d+))`)
)

// chooseName prefers a name that a person chose to a device's default. pathNames must not be empty.
func chooseName(pathNames []string, documentName, fileName string) string {
	documentName = strings.TrimPrefix(strings.TrimSpace(documentName), wikilocNamePrefix)
	candidates := []string{pathNames[0], documentName, fileName}
	if len(pathNames) > 1 {
		// The first path's name describes only a part of the route.
		candidates[0], candidates[1] = candidates[1], candidates[0]
	}
	for index, candidate := range candidates {
		candidates[index] = fileExtensionPattern.ReplaceAllString(CleanName(candidate), "")
		if !defaultNamePattern.MatchString(candidates[index]) {
			return candidates[index]
		}
	}
	return cmp.Or(candidates...)
}

// CleanName returns name as one line of valid, composed Unicode within MaxNameLength.
func CleanName(name string) string {
	words := strings.FieldsFunc(strings.ToValidUTF8(name, ""), func(character rune) bool {
		return unicode.IsSpace(character) || usertext.IsControl(character)
	})
	return truncateText(norm.NFC.String(strings.Join(words, " ")), MaxNameLength)
}

func truncateText(text string, maxCharacterCount int) string {
	characters := []rune(text)
	return strings.TrimSpace(string(characters[:min(len(characters), maxCharacterCount)]))
}

func findWikilocTrailID(links []string) string {
	for _, link := range links {
		if match := wikilocTrailPattern.FindStringSubmatch(strings.TrimSpace(link)); match != nil {
			return cmp.Or(match[1:]...)
		}
	}
	return ""
}
