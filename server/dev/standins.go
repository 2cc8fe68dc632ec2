package main

import (
	"context"
	"net/http"

	"voral/server/dev/fakebilling"
	"voral/server/dev/terrain"
	"voral/server/internal/app"
)

// addStandIns points options at a stand-in for each outside service that is not configured. A stand-in stops when the
// context ends, and may add routes under /dev/ to the mux.
func addStandIns(ctx context.Context, settings devSettings, options *app.Options, mux *http.ServeMux) {
	addBasemap(ctx, settings, mux)
	addSampleFiles(mux)
	options.ReceiptVerifier = fakebilling.Verifier{}
	options.Terrain = terrain.Sample{}
	addSampleStrava(options, mux)
	addSampleWeather(ctx, settings, options)
	addIncidentStandIn(ctx, settings, options)
}
