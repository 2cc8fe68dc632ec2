package app

import (
	"context"
	"fmt"
	"net/http"

	"voral/server/internal/account"
	"voral/server/internal/alternative"
	"voral/server/internal/analysis"
	"voral/server/internal/analysisjob"
	"voral/server/internal/auth"
	"voral/server/internal/community"
	"voral/server/internal/elevation"
	"voral/server/internal/incident"
	"voral/server/internal/library"
	"voral/server/internal/strava"
	"voral/server/internal/weather"
)

func (a *App) addAccounts(options Options) {
	a.Services.Accounts = account.NewService(options.Pool, options.Now, options.ReceiptVerifier, exportSections)
	a.Services.Auth = &auth.Service{
		Pool:                  options.Pool,
		Now:                   options.Now,
		MailSender:            options.MailSender,
		TokenKey:              options.Config.DeriveKey("session-token"),
		HashKey:               options.Config.DeriveKey("sign-in-hash"),
		CodesPerEmailPerHour:  options.Config.CodesPerEmailPerHour,
		CodesPerClientPerHour: options.Config.CodesPerClientPerHour,
	}
	a.Jobs = append(a.Jobs, Job{Name: "delete-expired-sign-ins", Schedule: "*/10 * * * *", Run: a.Services.Auth.DeleteExpiredRecords})
}

func (a *App) addWeather(options Options) {
	a.Services.Weather = weather.NewService(options.Pool, options.Config.Forecast, options.Now)
	a.Jobs = append(a.Jobs, Job{Name: "refresh-forecasts", Schedule: weather.RefreshSchedule, Run: a.Services.Weather.RefreshForecasts})
}

func (a *App) addIncidents(options Options) error {
	locator, err := incident.NewLocator(a.Services.Roads)
	if err != nil {
		return err
	}
	a.Services.Incidents = incident.NewStore(options.Pool, options.Now)
	a.IncidentRefresher = incident.Refresher{
		Store:   a.Services.Incidents,
		Locator: locator,
		Client:  &http.Client{Timeout: incident.FetchTimeout},
		Feeds:   options.Config.IncidentFeeds,
	}
	a.Jobs = append(a.Jobs, Job{Name: "refresh-incidents", Schedule: "*/5 * * * *", Run: a.IncidentRefresher.RefreshFeeds})
	return nil
}

// addTerrain replaces options.Terrain with the configured tiles, if there are any.
func (a *App) addTerrain(options *Options) error {
	if directory := options.Config.ElevationDirectory; directory != "" {
		tiles, err := elevation.OpenSRTM(directory)
		if err != nil {
			return fmt.Errorf("invalid ELEVATION_DIRECTORY: %w", err)
		}
		options.Terrain = tiles
	}
	a.Services.Terrain = options.Terrain
	return nil
}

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

// addCommunity needs the library.
func (a *App) addCommunity(options Options) {
	a.Services.Community = &community.Service{
		Pool: options.Pool, Library: a.Services.Library, Analyser: a.Services.Analyser, Now: options.Now,
	}
}

func (a *App) addAlternatives(options Options) {
	a.Services.Alternatives = &alternative.Service{
		Pool:     options.Pool,
		Now:      options.Now,
		Library:  a.Services.Library,
		Analyser: a.Services.Analyser,
	}
	a.Jobs = append(a.Jobs, Job{Name: "clear-expired-alternatives", Schedule: "*/10 * * * *", Run: a.Services.Alternatives.ClearExpired})
}

func (a *App) addStrava(options Options) (err error) {
	tokenKey := options.Config.DeriveKey("strava-tokens")
	a.Services.Strava, err = strava.NewService(options.Pool, options.Now, options.Config.Strava, tokenKey)
	return err
}
