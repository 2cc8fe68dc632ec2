package main

import (
	"context"
	"log/slog"
	"net/http"
	"sync"

	"voral/server/api"
	"voral/server/dev/sample"
	"voral/server/internal/gpx"
	"voral/server/internal/osmimport"
	"voral/server/internal/roadgraph"
)

var loadBundledGraph = sync.OnceValues(func() (*roadgraph.Graph, error) {
	return osmimport.ReadGraph(context.Background(), bundledExtractPath)
})

// loadSamples routes the sample rides at its first call, on the bundled extract whatever OSM_EXTRACT_PATH says.
var loadSamples = sync.OnceValues(func() ([]sample.Route, error) {
	graph, err := loadBundledGraph()
	if err != nil {
		return nil, err
	}
	return sample.BuildRoutes(graph)
})

// addSampleFiles serves the sample rides to the preview's document picker.
func addSampleFiles(mux *http.ServeMux) {
	mux.HandleFunc("GET /dev/samples", withSamples(listSampleFiles))
	mux.HandleFunc("GET /dev/samples/{fileName}", withSamples(writeSampleFile))
}

func withSamples(handle func(http.ResponseWriter, *http.Request, []sample.Route)) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		routes, err := loadSamples()
		if err != nil {
			writeJSON(w, http.StatusInternalServerError, api.Error{Code: "internal_error", Message: err.Error()})
			return
		}
		handle(w, r, routes)
	}
}

func listSampleFiles(w http.ResponseWriter, _ *http.Request, routes []sample.Route) {
	files := make([]map[string]string, len(routes))
	for index, route := range routes {
		files[index] = map[string]string{"name": route.Name, "fileName": route.FileName}
	}
	writeJSON(w, http.StatusOK, files)
}

func writeSampleFile(w http.ResponseWriter, r *http.Request, routes []sample.Route) {
	route, isFound := sample.FindRoute(routes, r.PathValue("fileName"))
	if !isFound {
		writeJSON(w, http.StatusNotFound, api.Error{Code: "not_found", Message: "GET /dev/samples lists the file names."})
		return
	}
	w.Header().Set("Content-Type", "application/gpx+xml")
	if err := gpx.Write(w, gpx.Course{Name: route.Name, Track: route.Track}); err != nil {
		slog.Debug("write sample file", "error", err)
	}
}
