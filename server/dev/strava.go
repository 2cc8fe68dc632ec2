package main

import (
	"fmt"
	"net/http"
	"sync"

	"voral/server/dev/samplestrava"
	"voral/server/internal/analysis"
	"voral/server/internal/app"
)

const stravaPathPrefix = "/dev/strava"

// addSampleStrava serves the stand-in on the dev server's own port, which the preview and phones already reach.
func addSampleStrava(options *app.Options, mux *http.ServeMux) {
	if options.Config.Strava.IsEnabled() {
		return
	}
	serverURL := fmt.Sprintf("http://%s:%d", loopbackHost, options.Config.Port)
	options.Config.Strava = samplestrava.NewConfig(serverURL+stravaPathPrefix, serverURL)
	getStandIn := sync.OnceValues(buildSampleStrava)
	mux.HandleFunc(stravaPathPrefix+"/", func(w http.ResponseWriter, r *http.Request) {
		standIn, err := getStandIn()
		if err != nil {
			http.Error(w, err.Error(), http.StatusInternalServerError)
			return
		}
		http.StripPrefix(stravaPathPrefix, standIn).ServeHTTP(w, r)
	})
}

func buildSampleStrava() (*samplestrava.Server, error) {
	samples, err := loadSamples()
	if err != nil {
		return nil, err
	}
	rides := make([]samplestrava.Route, len(samples))
	for index, route := range samples {
		rides[index] = samplestrava.Route{Name: route.Name, Sport: samplestrava.SportRoad, Track: route.Track}
		if route.BikeType == analysis.BikeGravel {
			rides[index].Sport = samplestrava.SportGravel
		}
	}
	routes, err := samplestrava.BuildRoutes(rides)
	return samplestrava.NewServer(routes), err
}
