package basemap

import (
	"context"
	"image/png"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/encoding/mvt"
	"github.com/paulmach/orb/geojson"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/internal/roadtest"
)

const (
	ordinoTile  = "12/2065/1511"
	andorraTile = "8/129/94"
)

var bundledHandler = NewHandler(context.Background(), roadtest.GetBundledExtractPath())

func requestTile(t *testing.T, handler http.Handler, path string) *httptest.ResponseRecorder {
	t.Helper()
	response := httptest.NewRecorder()
	handler.ServeHTTP(response, httptest.NewRequestWithContext(t.Context(), http.MethodGet, PathPrefix+path, nil))
	return response
}

func readLayers(t *testing.T, tile string) map[string]*geojson.FeatureCollection {
	t.Helper()
	response := requestTile(t, bundledHandler, "features/"+tile)
	require.Equal(t, http.StatusOK, response.Code)
	layers, err := mvt.Unmarshal(response.Body.Bytes())
	require.NoError(t, err)
	return layers.ToFeatureCollections()
}

func TestFeatureTileHoldsRoadsRiversAndWoods(t *testing.T) {
	layers := readLayers(t, ordinoTile)

	for _, name := range []string{"primary", "secondary", "street", "trail", "river", "wood"} {
		assert.NotEmpty(t, layers[name].Features, name)
	}
}

func TestFeatureTileNamesTowns(t *testing.T) {
	var actual []string
	for _, town := range readLayers(t, ordinoTile)["town"].Features {
		actual = append(actual, town.Properties.MustString("name"))
	}

	assert.Contains(t, actual, "Ordino")
}

func TestFeatureTileOmitsStreetsWhenZoomedOut(t *testing.T) {
	layers := readLayers(t, andorraTile)

	require.NotEmpty(t, layers["primary"].Features)
	assert.Empty(t, layers["street"].Features)
}

func TestReliefTileIsShadedOnlyInsideTheExtract(t *testing.T) {
	for tile, expected := range map[string]bool{ordinoTile: true, "12/0/0": false} {
		picture, err := png.Decode(requestTile(t, bundledHandler, "relief/"+tile).Body)
		require.NoError(t, err)

		var alphaSum uint32
		for offset := range reliefTileSize {
			_, _, _, alpha := picture.At(offset, offset).RGBA()
			alphaSum += alpha
		}
		assert.Equal(t, expected, alphaSum > 0, tile)
	}
}

func TestRegionWithoutPassesHasNoRelief(t *testing.T) {
	river := feature{class: riverClass, geometry: orb.LineString{{12.3, 51.3}, {12.4, 51.4}}}

	assert.Nil(t, newRelief([]feature{river}))
}

func TestInvalidTileIsRejected(t *testing.T) {
	for _, tile := range []string{"a/b/c", "3/8/0", "3/-1/0", "40/0/0", "3/1"} {
		assert.Equal(t, http.StatusBadRequest, requestTile(t, bundledHandler, "features/"+tile).Code, tile)
	}
}

func TestMissingExtractIsNamedInTheError(t *testing.T) {
	response := requestTile(t, NewHandler(t.Context(), "missing.osm.pbf"), "features/"+ordinoTile)

	assert.Contains(t, response.Body.String(), "missing.osm.pbf")
}
