package main

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"voral/server/internal/database"
)

func openOrCreateDatabase(ctx context.Context, databaseURL string) (*pgxpool.Pool, error) {
	pool, err := database.Open(ctx, databaseURL)
	if !errors.Is(err, database.ErrMissingDatabase) {
		return pool, err
	}
	if err := createDatabase(ctx, databaseURL); err != nil {
		return nil, err
	}
	return database.Open(ctx, databaseURL)
}

func createDatabase(ctx context.Context, databaseURL string) error {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil || config.Database == "" {
		return database.ErrInvalidURL
	}
	maintenanceURL, err := database.ReplaceName(databaseURL, database.MaintenanceName)
	if err != nil {
		return err
	}
	maintenancePool, err := database.Open(ctx, maintenanceURL)
	if err != nil {
		return err
	}
	defer maintenancePool.Close()
	if _, err := maintenancePool.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{config.Database}.Sanitize()); err != nil {
		return fmt.Errorf("cannot create database %q (%w): create it yourself or name a superuser in DATABASE_URL", config.Database, err)
	}
	return nil
}
