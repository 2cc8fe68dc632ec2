package database_test

import (
	"context"
	"errors"
	"io/fs"
	"slices"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/internal/database"
	"voral/server/internal/database/databasetest"
	"voral/server/migrations"
)

func TestOpenRequiresURL(t *testing.T) {
	_, err := database.Open(t.Context(), "")

	assert.ErrorIs(t, err, database.ErrInvalidURL)
}

func TestMigratedDatabase(t *testing.T) {
	pool := databasetest.Open(t)
	queryNames := func(t *testing.T, query string) []string {
		names, err := database.QueryAll(t.Context(), pool, pgx.RowTo[string], query)
		require.NoError(t, err)
		return names
	}

	t.Run("accepts a second migration", func(t *testing.T) {
		assert.NoError(t, database.Migrate(t.Context(), pool))
	})

	t.Run("has no reference that blocks the deletion of a user", func(t *testing.T) {
		assert.Empty(t, queryNames(t, `
			SELECT conname FROM pg_constraint WHERE confrelid = 'users'::regclass AND confdeltype NOT IN ('c', 'n')`))
	})

	t.Run("has none of its tables after the down migrations", func(t *testing.T) {
		fileNames, err := fs.Glob(migrations.Files, "*.down.sql")
		require.NoError(t, err)
		for _, fileName := range slices.Backward(fileNames) {
			statements, err := migrations.Files.ReadFile(fileName)
			require.NoError(t, err)
			_, err = pool.Exec(t.Context(), string(statements))
			require.NoError(t, err, fileName)
		}

		actual := queryNames(t, `SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1`)

		assert.Equal(t, []string{"schema_migrations", "spatial_ref_sys"}, actual)
	})
}

func TestRunExclusively(t *testing.T) {
	pool := databasetest.Open(t)
	errJobRan := errors.New("job ran")
	runFailingJob := func(ctx context.Context) error {
		return database.RunExclusively(ctx, pool, "job", func(context.Context) error { return errJobRan })
	}

	t.Run("skips a job whose lock is held", func(t *testing.T) {
		assert.NoError(t, database.RunExclusively(t.Context(), pool, "job", runFailingJob))
	})

	t.Run("runs a job while another lock is held", func(t *testing.T) {
		assert.ErrorIs(t, database.RunExclusively(t.Context(), pool, "other-job", runFailingJob), errJobRan)
	})

	t.Run("releases the lock after a failure", func(t *testing.T) {
		require.ErrorIs(t, runFailingJob(t.Context()), errJobRan)

		assert.ErrorIs(t, runFailingJob(t.Context()), errJobRan)
	})
}
