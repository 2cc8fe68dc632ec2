package locale

import (
	"io/fs"
	"maps"
	"regexp"
	"slices"
	"testing"

	"github.com/nicksnyder/go-i18n/v2/i18n"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var placeholderPattern = regexp.MustCompile(`\{\{\.(\w+)\}\}`)

// readPlaceholders returns the sorted names of the values that each message of a language prints, by message id.
func readPlaceholders(t *testing.T, language Language) map[string][]string {
	paths, err := fs.Glob(catalogues, "catalogues/*."+string(language)+".json")
	require.NoError(t, err)
	placeholdersByID := map[string][]string{}
	for _, path := range paths {
		content, err := catalogues.ReadFile(path)
		require.NoError(t, err)
		file, err := i18n.ParseMessageFileBytes(content, path, nil)
		require.NoError(t, err)
		for _, message := range file.Messages {
			_, isDuplicate := placeholdersByID[message.ID]
			require.False(t, isDuplicate, "%s repeats the id %s of another catalogue", path, message.ID)
			var names []string
			for _, match := range placeholderPattern.FindAllStringSubmatch(message.Other, -1) {
				names = append(names, match[1])
			}
			slices.Sort(names)
			placeholdersByID[message.ID] = slices.Compact(names)
		}
	}
	return placeholdersByID
}

func TestEveryLanguageHasTheSameMessagesAndPlaceholders(t *testing.T) {
	expected := readPlaceholders(t, English)

	for _, language := range []Language{Spanish, Catalan} {
		actual := readPlaceholders(t, language)
		require.ElementsMatch(t, slices.Collect(maps.Keys(expected)), slices.Collect(maps.Keys(actual)), "ids in %s", language)
		for messageID := range expected {
			assert.Equal(t, expected[messageID], actual[messageID], "message %s in %s", messageID, language)
		}
	}
}

func TestEveryMessageIsAValidTemplate(t *testing.T) {
	for _, language := range Languages {
		for messageID, names := range readPlaceholders(t, language) {
			values := Values{}
			for _, name := range names {
				values[name] = "2"
			}

			_, err := i18n.NewLocalizer(bundle, string(language)).Localize(&i18n.LocalizeConfig{MessageID: messageID, TemplateData: values})

			assert.NoError(t, err, "message %s in %s", messageID, language)
		}
	}
}
