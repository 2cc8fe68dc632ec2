package incident

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestCoverageReadsEachGeoJSONForm(t *testing.T) {
	polygon := `{"type":"Polygon","coordinates":[[[1,41],[2,41],[2,42],[1,41]]]}`
	feature := `{"type":"Feature","properties":null,"geometry":` + polygon + `}`
	for _, text := range []string{
		polygon,
		feature,
		`{"type":"FeatureCollection","features":[` + feature + `]}`,
		`{"type":"MultiPolygon","coordinates":[[[[1,41,0],[2,41,0],[2,42,0],[1,41,0]]]]}`,
	} {
		var actual Coverage

		require.NoError(t, actual.UnmarshalText([]byte(text)))

		assert.Equal(t, Coverage{{{{1, 41}, {2, 41}, {2, 42}, {1, 41}}}}, actual)
	}
}

func TestFeedReadsCoverageFromFileWhenPathIsSet(t *testing.T) {
	coveragePath := filepath.Join(t.TempDir(), "coverage.geojson")
	require.NoError(t, os.WriteFile(coveragePath, []byte(`{"type":"Polygon","coordinates":[[[1,41],[2,41],[2,42],[1,41]]]}`), 0o600))
	for path, expectedPolygonCount := range map[string]int{coveragePath: 1, "": 0} {
		variables := map[string]string{"NAME": "north", "FORMAT": "sct-gml", "URL": "https://feeds.example", "ATTRIBUTION": "SCT", "COVERAGE_PATH": path}

		actual, err := env.ParseAsWithOptions[Feed](env.Options{Environment: variables})

		require.NoError(t, err)
		assert.Len(t, actual.Coverage, expectedPolygonCount)
	}
}

func TestCoverageErrorNamesTheFault(t *testing.T) {
	for text, expected := range map[string]string{
		`{"type":"Point","coordinates":[1,41]}`:                                      "is not a polygon",
		`{"type":"FeatureCollection","features":[]}`:                                 "has no polygon",
		`{"type":"Polygon","coordinates":[[[1,41],[2,41],[2,42],[1,42]]]}`:           "closed rings",
		`{"type":"Polygon","coordinates":[[[4e5,4e6],[5e5,4e6],[0,5e6],[4e5,4e6]]]}`: "WGS84",
	} {
		assert.ErrorContains(t, new(Coverage).UnmarshalText([]byte(text)), expected)
	}
}

func TestValidateFeedsNamesTheFault(t *testing.T) {
	valid := Feed{Name: "north", Format: FormatDatex3, URL: "https://feeds.example/north.xml"}
	for expected, feeds := range map[string][]Feed{
		`name "north" is used twice`: {valid, valid},
		`format "csv" is not one of`: {{Format: "csv", URL: valid.URL}},
		`absolute http or https`:     {{Format: FormatSCTGML, URL: "north.xml"}},
	} {
		assert.ErrorContains(t, ValidateFeeds(feeds), expected)
	}
}
