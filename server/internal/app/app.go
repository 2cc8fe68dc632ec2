// Package app assembles the server. The release entry, the dev entry and the API tests differ only in their Options.
package app

import (
	"context"
	"net/http"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"voral/server/internal/account"
	"voral/server/internal/config"
	"voral/server/internal/elevation"
	"voral/server/internal/httpapi"
	"voral/server/internal/incident"
	"voral/server/internal/mail"
	"voral/server/internal/roadstore"
)

// Options holds what an entry point hands in.
type Options struct {
	Config     config.Config
	Pool       *pgxpool.Pool
	Now        func() time.Time
	MailSender mail.Sender
	// ReceiptVerifier is nil while purchases are not available.
	ReceiptVerifier account.ReceiptVerifier
	// Terrain is nil when the server has no elevation data.
	Terrain elevation.Terrain
}

// App is an assembled server.
type App struct {
	Services httpapi.Services
	Handler  http.Handler
	Jobs     []Job
	// IncidentRefresher also runs as one of Jobs.
	IncidentRefresher incident.Refresher
	// workers run until their context ends, and then return nil.
	workers []func(context.Context) error
}

// New builds the services and the HTTP API. It starts nothing.
func New(options Options) (*App, error) {
	app := &App{Services: httpapi.Services{Pool: options.Pool, Now: options.Now, Roads: roadstore.New(options.Pool)}}
	app.addAccounts(options)
	app.addWeather(options)
	if err := app.addIncidents(options); err != nil {
		return nil, err
	}
	if err := app.addTerrain(&options); err != nil {
		return nil, err
	}
	app.addLibrary(options)
	app.addCommunity(options)
	app.addAlternatives(options)
	if err := app.addStrava(options); err != nil {
		return nil, err
	}

	var err error
	app.Handler, err = httpapi.NewHandler(app.Services, httpapi.Settings{
		TrustedProxies:                options.Config.TrustedProxies,
		WritesPerUserPerMinute:        options.Config.WritesPerUserPerMinute,
		ContributionsPerUserPerMinute: options.Config.ContributionsPerUserPerMinute,
	})
	return app, err
}
