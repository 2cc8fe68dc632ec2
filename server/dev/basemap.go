package main

import (
	"cmp"
	"context"
	"net/http"

	"voral/server/dev/basemap"
)

// bundledExtractPath is relative to server/, the dev server's working directory.
const bundledExtractPath = "data/andorra.osm.pbf"

func addBasemap(ctx context.Context, settings devSettings, mux *http.ServeMux) {
	mux.Handle(basemap.PathPrefix, basemap.NewHandler(ctx, cmp.Or(settings.extractPath, bundledExtractPath)))
}
