// Package databasetest gives each test its own migrated database on the server of DATABASE_URL.
package databasetest

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"io/fs"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"voral/server/internal/database"
	"voral/server/migrations"
)

// Open returns a pool on a new migrated database, which is dropped when the test ends.
func Open(t testing.TB) *pgxpool.Pool {
	t.Helper()
	maintenancePool := connect(t, database.MaintenanceName)
	templateName := "voral_template_" + hashMigrations(t)
	ensureTemplate(t, maintenancePool, templateName)
	return connect(t, createDatabase(t, maintenancePool, templateName))
}

func connect(t testing.TB, databaseName string) *pgxpool.Pool {
	t.Helper()
	databaseURL, err := database.ReplaceName(os.Getenv("DATABASE_URL"), databaseName)
	require.NoError(t, err)
	pool, err := database.Open(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	return pool
}

func createDatabase(t testing.TB, maintenancePool *pgxpool.Pool, templateName string) string {
	t.Helper()
	name := "voral_test_" + strings.ToLower(rand.Text())
	_, err := maintenancePool.Exec(t.Context(), "CREATE DATABASE "+name+" TEMPLATE "+templateName)
	require.NoError(t, err)
	t.Cleanup(func() {
		_, err := maintenancePool.Exec(context.Background(), "DROP DATABASE IF EXISTS "+name+" WITH (FORCE)")
		require.NoError(t, err)
	})
	return name
}

// ensureTemplate builds the template once for all test processes. It gets its name only when it is complete, so an
// interrupted run leaves no partial template.
func ensureTemplate(t testing.TB, maintenancePool *pgxpool.Pool, templateName string) {
	t.Helper()
	ctx := t.Context()
	require.NoError(t, pgx.BeginFunc(ctx, maintenancePool, func(tx pgx.Tx) error {
		require.NoError(t, database.AcquireTransactionLock(ctx, tx, templateName))
		var exists bool
		err := tx.QueryRow(ctx, `SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)`, templateName).Scan(&exists)
		if err != nil || exists {
			return err
		}
		temporaryName := createDatabase(t, maintenancePool, "template0")
		pool := connect(t, temporaryName)
		require.NoError(t, database.Migrate(ctx, pool))
		pool.Close()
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
