package main

import (
	"context"
	"fmt"

	"voral/server/internal/app"
	"voral/server/internal/database"
)

// seedStep adds sample data once for each database. An interrupted step runs again at the next start.
type seedStep struct {
	name string
	run  func(ctx context.Context, server *app.App) error
}

var seedSteps = []seedStep{
	{"logins", seedTestLogins},
	{"libraries", seedLibraries},
	{"community", seedCommunity},
}

func seedDatabase(ctx context.Context, settings devSettings, server *app.App) error {
	_, err := server.Services.Pool.Exec(ctx, `CREATE TABLE IF NOT EXISTS dev_state (key text PRIMARY KEY, value text NOT NULL)`)
	if err != nil {
		return fmt.Errorf("create table dev_state: %w", err)
	}
	if err := loadExtract(ctx, settings, server); err != nil {
		return err
	}
	if err := readSampleIncidents(ctx, settings, server); err != nil {
		return err
	}
	if settings.isEmptyScenario {
		return nil
	}
	for _, step := range seedSteps {
		if err := runSeedStep(ctx, step, server); err != nil {
			return fmt.Errorf("seed %s: %w", step.name, err)
		}
	}
	return nil
}

func runSeedStep(ctx context.Context, step seedStep, server *app.App) error {
	key := "seed:" + step.name
	if state, err := readState(ctx, server.Services.Pool, key); err != nil || state != "" {
		return err
	}
	if err := step.run(ctx, server); err != nil {
		return err
	}
	return writeState(ctx, server.Services.Pool, key, "done")
}

// readState returns what an earlier start stored under key, or "".
func readState(ctx context.Context, querier database.Querier, key string) (string, error) {
	var value string
	if err := querier.QueryRow(ctx, `SELECT coalesce((SELECT value FROM dev_state WHERE key = $1), '')`, key).Scan(&value); err != nil {
		return "", fmt.Errorf("read dev state key=%s: %w", key, err)
	}
	return value, nil
}

func writeState(ctx context.Context, querier database.Querier, key, value string) error {
	_, err := querier.Exec(ctx, `INSERT INTO dev_state VALUES ($1, $2) ON CONFLICT (key) DO UPDATE SET value = $2`, key, value)
	if err != nil {
		return fmt.Errorf("write dev state key=%s: %w", key, err)
	}
	return nil
}
