package gpx_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestReadChoosesName(t *testing.T) {
	const metadata = "<metadata><name>Wikiloc - Volta</name><author><name>Anna</name></author></metadata><trk>"
	const secondTrack = "</trk><trk>" + extraPoint + extraPoint + "</trk>"
	for name, testCase := range map[string]struct{ content, fileName, expected string }{
		"track before metadata":             {editFile("<trk>", metadata), "a.gpx", "Àngels"},
		"metadata for an unnamed track":     {editFile("<trk>", metadata, "Àngels", " "), "a.gpx", "Volta"},
		"metadata for several tracks":       {editFile("<trk>", metadata, "</trk>", secondTrack), "a.gpx", "Volta"},
		"file name without its extensions":  {editFile("Àngels", ""), "Coll d'Ordino.GPX.xml", "Coll d'Ordino"},
		"file name before a device default": {editFile("Àngels", "ACTIVE LOG #2"), "Pal.gpx", "Pal"},
		"timestamp as the last resort":      {editFile("Àngels", "2027-01-09 08:00"), "track.gpx", "2027-01-09 08:00"},
		"one line":                          {editFile("Àngels", " Els\n\tÀngels "), "", "Els Àngels"},
		"at most 120 characters":            {editFile("Àngels", strings.Repeat("é", 200)), "", strings.Repeat("é", 120)},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, readFile(t, testCase.content, testCase.fileName).Name)
		})
	}
}

func TestReadRecognisesWikilocByCreator(t *testing.T) {
	assert.True(t, readFile(t, editFile("Test", "Wikiloc - https://www.wikiloc.com"), "").IsWikiloc)
}

func TestReadFindsWikilocTrailID(t *testing.T) {
	const author = `<author><link href="https://www.wikiloc.com/wikiloc/user.do?id=7"/></author>`
	for link, expected := range map[string]string{
		"https://ca.wikiloc.com/rutes-btt/volta-2026-3-ports-123456": "123456",
		"https://www.wikiloc.com/wikiloc/view.do?a=1&amp;id=123456":  "123456",
		"https://loc.wiki/t/123456?h=abc":                            "123456",
		"https://www.wikiloc.com/wikiloc/user.do?id=123456":          "",
		"https://example.test/rutes-btt/volta-123456":                "",
	} {
		t.Run(link, func(t *testing.T) {
			content := editFile("<trk>", "<metadata>"+author+`<link href="`+link+`"/></metadata><trk>`)

			assert.Equal(t, expected, readFile(t, content, "").WikilocTrailID)
		})
	}
}
