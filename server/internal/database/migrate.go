package database

import (
	"context"
	"errors"
	"fmt"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"

	"voral/server/migrations"
)

// Migrate applies the migrations that the database lacks. Concurrent calls are safe.
func Migrate(ctx context.Context, pool *pgxpool.Pool) error {
	if err := enablePostGIS(ctx, pool); err != nil {
		return err
	}
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return fmt.Errorf("read migrations: %w", err)
	}
	driver, err := migratepgx.WithInstance(stdlib.OpenDBFromPool(pool), &migratepgx.Config{})
	if err != nil {
		return fmt.Errorf("open migration driver: %w", err)
	}
	migrator, err := migrate.NewWithInstance("iofs", source, "pgx5", driver)
	if err == nil {
		err = migrator.Up()
	}
	if err != nil && !errors.Is(err, migrate.ErrNoChange) {
		return errors.Join(fmt.Errorf("apply migrations: %w", err), driver.Close())
	}
	return driver.Close()
}

// enablePostGIS runs before the migrations, because a failure inside one marks the schema as dirty and the operator
// could not simply retry.
func enablePostGIS(ctx context.Context, pool *pgxpool.Pool) error {
	err := pgx.BeginFunc(ctx, pool, func(tx pgx.Tx) error {
		if err := AcquireTransactionLock(ctx, tx, "enable-postgis"); err != nil {
			return err
		}
		_, err := tx.Exec(ctx, `CREATE EXTENSION IF NOT EXISTS postgis`)
		return err
	})
	switch {
	case HasErrorCode(err, pgerrcode.FeatureNotSupported, pgerrcode.UndefinedFile):
		return errors.New("the PostgreSQL server lacks PostGIS: install it (on Debian, postgresql-VERSION-postgis-3)")
	case HasErrorCode(err, pgerrcode.InsufficientPrivilege):
		return fmt.Errorf(`enabling PostGIS needs a superuser: as one, run "CREATE EXTENSION postgis" in database %q`,
			pool.Config().ConnConfig.Database)
	case err != nil:
		return fmt.Errorf("enable PostGIS: %w", err)
	}
	return nil
}
