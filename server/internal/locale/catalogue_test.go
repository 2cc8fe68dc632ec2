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

// readMessages returns the messages of a language by id.
func readMessages(t *testing.T, language Language) map[string]*i18n.Message {
	paths, err := fs.Glob(catalogues, "catalogues/*."+string(language)+".json")
	require.NoError(t, err)
	messagesByID := map[string]*i18n.Message{}
	for _, path := range paths {
		content, err := catalogues.ReadFile(path)
		require.NoError(t, err)
		file, err := i18n.ParseMessageFileBytes(content, path, nil)
		require.NoError(t, err)
		for _, message := range file.Messages {
			_, isDuplicate := messagesByID[message.ID]
			require.False(t, isDuplicate, "%s repeats the id %s of another catalogue", path, message.ID)
			messagesByID[message.ID] = message
		}
	}
	return messagesByID
}

// readPlaceholders returns the sorted names of the values that each message of a language prints, by message id.
func readPlaceholders(t *testing.T, language Language) map[string][]string {
	placeholdersByID := map[string][]string{}
	for messageID, message := range readMessages(t, language) {
		var names []string
		for _, match := range placeholderPattern.FindAllStringSubmatch(message.Other, -1) {
			names = append(names, match[1])
		}
		slices.Sort(names)
		placeholdersByID[messageID] = slices.Compact(names)
	}
	return placeholdersByID
}

// findMatchingTexts returns the texts of a language, in any plural form, that match pattern.
func findMatchingTexts(t *testing.T, language Language, pattern *regexp.Regexp) []string {
	var texts []string
	for _, message := range readMessages(t, language) {
		for _, text := range []string{message.One, message.Many, message.Other} {
			if pattern.MatchString(text) {
				texts = append(texts, text)
			}
		}
	}
	return texts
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

// The spelling of these words depends on the value: "de 12 km" but "d'11 km", "al 2 de maig" but "a l'1 de maig".
func TestNoCatalanValueFollowsAnElidableWord(t *testing.T) {
	pattern := regexp.MustCompile(`(?i)(^|[\s(])((de|el|la|al|del|pel) |[dl]')\{\{`)

	// A year, read as "dos mil…", starts with a consonant.
	assert.Equal(t, []string{"{{.Date}} de {{.Year}}"}, findMatchingTexts(t, Catalan, pattern))
}

func TestNoMessageCanWrapBetweenANumberAndItsUnit(t *testing.T) {
	pattern := regexp.MustCompile(`(\d|\}\}) (%|km|m|MB)(\PL|$)|\b(km|mile|milla) \{\{`)

	for _, language := range Languages {
		assert.Empty(t, findMatchingTexts(t, language, pattern), "messages in %s", language)
	}
}
