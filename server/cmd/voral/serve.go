package main

import (
	"context"
	"fmt"
	"io"
	"log/slog"
	"os"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/jackc/pgx/v5/pgxpool"

	"voral/server/internal/app"
	"voral/server/internal/config"
	"voral/server/internal/database"
	"voral/server/internal/mail"
)

func runServe(ctx context.Context, arguments []string, output io.Writer) error {
	if len(arguments) != 0 {
		return errUsage
	}
	settings, err := config.Parse(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	slog.SetDefault(slog.New(slog.NewJSONHandler(output, &slog.HandlerOptions{Level: settings.LogLevel})))

	pool, err := database.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()
	if err := database.Migrate(ctx, pool); err != nil {
		return err
	}
	server, err := assembleServer(settings, pool)
	if err != nil {
		return err
	}
	listener, err := app.Listen(ctx, settings.ListenHost, settings.Port)
	if err != nil {
		return err
	}
	slog.Info("listening", "address", listener.Addr().String())
	return server.Serve(ctx, listener)
}

func assembleServer(settings config.Config, pool *pgxpool.Pool) (*app.App, error) {
	return app.New(app.Options{Config: settings, Pool: pool, Now: time.Now, MailSender: mail.NewSMTPSender(settings.Mail)})
}

func runMigrate(ctx context.Context, arguments []string, output io.Writer) error {
	if len(arguments) != 0 {
		return errUsage
	}
	pool, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()
	if err := database.Migrate(ctx, pool); err != nil {
		return err
	}
	_, err = fmt.Fprintln(output, "The database schema is up to date.")
	return err
}
