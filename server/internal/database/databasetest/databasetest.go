// Package databasetest gives each test its own migrated database on the server of DATABASE_URL.
package databasetest

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"io/fs"
	"net/url"
	"os"
	"slices"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"voral/server/internal/database"
	"voral/server/migrations"
)

const (
	templatePrefix = "voral_template_"
	// maxConnectionCount lets parallel tests share a server with PostgreSQL's default of 100 connections.
	maxConnectionCount = "4"
)

// Open returns a pool on a new migrated database, which is dropped when the test ends.
func Open(t testing.TB) *pgxpool.Pool {
	t.Helper()
	maintenancePool := connect(t, database.MaintenanceName)
	defer maintenancePool.Close()
	templateName := templatePrefix + hashMigrations(t)
	ensureTemplate(t, maintenancePool, templateName)
	pool := connect(t, createDatabase(t, maintenancePool, templateName))
	t.Cleanup(pool.Close)
	return pool
}

// connect does not use t.Context, which has ended when cleanups run.
func connect(t testing.TB, databaseName string) *pgxpool.Pool {
	t.Helper()
	databaseURL, err := database.ReplaceName(os.Getenv("DATABASE_URL"), databaseName)
	require.NoError(t, err)
	address, err := url.Parse(databaseURL)
	require.NoError(t, err)
	query := address.Query()
	query.Set("pool_max_conns", maxConnectionCount)
	address.RawQuery = query.Encode()
	pool, err := database.Open(context.Background(), address.String())
	require.NoError(t, err)
	return pool
}

func runMaintenanceStatement(t testing.TB, sql string, arguments ...any) {
	t.Helper()
	maintenancePool := connect(t, database.MaintenanceName)
	defer maintenancePool.Close()
	_, err := maintenancePool.Exec(context.Background(), sql, arguments...)
	require.NoError(t, err)
}

func createDatabase(t testing.TB, maintenancePool *pgxpool.Pool, templateName string) string {
	t.Helper()
	name := "voral_test_" + strings.ToLower(rand.Text())
	_, err := maintenancePool.Exec(t.Context(), "CREATE DATABASE "+name+" TEMPLATE "+templateName)
	require.NoError(t, err)
	t.Cleanup(func() { runMaintenanceStatement(t, "DROP DATABASE IF EXISTS "+name+" WITH (FORCE)") })
	return name
}

// ensureTemplate builds the template once for all test processes, and drops those of other migrations. The template gets
// its name only when it is complete, so an interrupted run leaves no partial one.
func ensureTemplate(t testing.TB, maintenancePool *pgxpool.Pool, templateName string) {
	t.Helper()
	ctx := t.Context()
	require.NoError(t, pgx.BeginFunc(ctx, maintenancePool, func(tx pgx.Tx) error {
		require.NoError(t, database.AcquireTransactionLock(ctx, tx, templatePrefix))
		existingNames, err := database.QueryAll(ctx, tx, pgx.RowTo[string], `SELECT datname FROM pg_database WHERE starts_with(datname, $1)`, templatePrefix)
		if err != nil || slices.Contains(existingNames, templateName) {
			return err
		}
		for _, name := range existingNames {
			runMaintenanceStatement(t, "DROP DATABASE "+pgx.Identifier{name}.Sanitize())
		}
		temporaryName := createDatabase(t, maintenancePool, "template0")
		pool := connect(t, temporaryName)
		err = database.Migrate(ctx, pool)
		pool.Close()
		require.NoError(t, err)
		_, err = tx.Exec(ctx, "ALTER DATABASE "+temporaryName+" RENAME TO "+templateName)
		return err
	}))
}

func hashMigrations(t testing.TB) string {
	t.Helper()
	fileNames, err := fs.Glob(migrations.Files, "*.up.sql")
	require.NoError(t, err)
	hash := sha256.New()
	for _, fileName := range fileNames {
		content, err := migrations.Files.ReadFile(fileName)
		require.NoError(t, err)
		hash.Write(content)
	}
	return fmt.Sprintf("%.8x", hash.Sum(nil))
}
