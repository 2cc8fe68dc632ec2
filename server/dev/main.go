// Command dev runs the server on loopback with stand-ins for outside services, sample data and test logins.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"

	"voral/server/dev/mailbox"
	"voral/server/internal/app"
	"voral/server/internal/database"
	"voral/server/internal/mail"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	context.AfterFunc(ctx, stop)
	if err := runServer(ctx); err != nil && ctx.Err() == nil {
		fmt.Fprintln(os.Stderr, "dev server:", err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context) error {
	inbox, err := mailbox.Start(ctx, os.Stdout)
	if err != nil {
		return err
	}
	defer inbox.Close()
	settings, err := parseSettings(env.ToMap(os.Environ()), inbox.Port)
	if err != nil {
		return err
	}
	slog.SetDefault(slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel})))

	// The port opens first, so that a used one is reported before the slow steps. Requests wait until Serve.
	listener, err := app.Listen(ctx, loopbackHost, settings.Port)
	if err != nil {
		return err
	}
	pool, err := openOrCreateDatabase(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()
	if err := database.Migrate(ctx, pool); err != nil {
		return err
	}

	options := app.Options{Config: settings.Config, Pool: pool, Now: time.Now, MailSender: mail.NewSMTPSender(settings.Mail)}
	devRoutes := newDevRoutes(pool, options.Now, inbox)
	addStandIns(ctx, settings, &options, devRoutes)
	server, err := app.New(options)
	if err != nil {
		return err
	}
	if err := seedDatabase(ctx, settings, server); err != nil {
		return err
	}
	devRoutes.Handle("/", server.Handler)
	server.Handler = devRoutes

	fmt.Printf("Voral dev server: http://%s\n", listener.Addr())
	if !settings.isEmptyScenario {
		printTestLogins()
	}
	fmt.Printf("Sign-in codes are printed here and listed at http://%s/dev/mail?to=EMAIL\n", listener.Addr())
	return server.Serve(ctx, listener)
}
