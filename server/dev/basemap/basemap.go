// Package basemap serves map tiles of an OSM extract to the browser preview, which cannot show Google's map.
package basemap

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"sync"

	"github.com/paulmach/orb/maptile"
)

// PathPrefix is where the handler expects to be mounted.
const PathPrefix = "/dev/basemap/"

const maxZoom = 22

// NewHandler serves PathPrefix + "features/Z/X/Y" (Mapbox vector tiles) and "relief/Z/X/Y" (PNG).
// It reads the PBF file at extractPath into memory on the first request, so it does not delay the server's start.
func NewHandler(ctx context.Context, extractPath string) http.Handler {
	getFeatures := sync.OnceValues(func() ([]feature, error) { return readFeatures(ctx, extractPath) })
	getRelief := sync.OnceValues(func() (*relief, error) {
		features, err := getFeatures()
		return newRelief(features), err
	})

	mux := http.NewServeMux()
	mux.Handle("GET "+PathPrefix+"features/{tile...}",
		newTileHandler("application/vnd.mapbox-vector-tile", getFeatures, encodeFeatureTile))
	mux.Handle("GET "+PathPrefix+"relief/{tile...}", newTileHandler("image/png", getRelief, encodeReliefTile))
	return mux
}

// newTileHandler encodes each tile once and keeps it for the life of the process.
func newTileHandler[Source any](
	contentType string,
	getSource func() (Source, error),
	encodeTile func(Source, maptile.Tile) ([]byte, error),
) http.HandlerFunc {
	var mutex sync.Mutex
	bodyByTile := map[maptile.Tile][]byte{}

	getBody := func(tile maptile.Tile) ([]byte, error) {
		mutex.Lock()
		defer mutex.Unlock()
		if body, ok := bodyByTile[tile]; ok {
			return body, nil
		}
		source, err := getSource()
		if err != nil {
			return nil, err
		}
		body, err := encodeTile(source, tile)
		if err != nil {
			return nil, fmt.Errorf("encode tile z=%d x=%d y=%d: %w", tile.Z, tile.X, tile.Y, err)
		}
		bodyByTile[tile] = body
		return body, nil
	}

	return func(w http.ResponseWriter, r *http.Request) {
		tile, err := parseTile(r.PathValue("tile"))
		if err != nil {
			http.Error(w, err.Error(), http.StatusBadRequest)
			return
		}
		body, err := getBody(tile)
		if err != nil {
			slog.ErrorContext(r.Context(), "serve basemap tile", "error", err)
			http.Error(w, err.Error(), http.StatusInternalServerError)
			return
		}
		w.Header().Set("Content-Type", contentType)
		if _, err := w.Write(body); err != nil {
			// The map cancels the requests for tiles that leave the view.
			slog.DebugContext(r.Context(), "write basemap tile", "error", err)
		}
	}
}

func parseTile(path string) (maptile.Tile, error) {
	var tile maptile.Tile
	if _, err := fmt.Sscanf(path, "%d/%d/%d", &tile.Z, &tile.X, &tile.Y); err != nil {
		return tile, fmt.Errorf("parse tile %q as Z/X/Y: %w", path, err)
	}
	if tile.Z > maxZoom || !tile.Valid() {
		return tile, fmt.Errorf("tile %q is out of range", path)
	}
	return tile, nil
}
