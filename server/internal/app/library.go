package app

import (
	"context"

	"voral/server/internal/analysis"
	"voral/server/internal/analysisjob"
	"voral/server/internal/library"
)

// addLibrary needs the roads, incidents and weather.
func (a *App) addLibrary(options Options) {
	services := &a.Services
	services.Library = library.NewStore(options.Pool, options.Terrain, options.Now)
	services.Analyser = &analysis.Analyser{
		Roads: services.Roads, Incidents: services.Incidents, Weather: services.Weather, Terrain: options.Terrain,
	}
	services.AnalysisJobs = analysisjob.NewService(options.Pool, services.Analyser.Analyse, options.Config.Analysis, options.Now)
	a.workers = append(a.workers, func(ctx context.Context) error {
		services.AnalysisJobs.Run(ctx)
		return nil
	})
}
