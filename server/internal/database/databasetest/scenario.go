package databasetest

import (
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"voral/server/internal/database"
)

// FindTablesWithText returns the sorted names of the tables in which any column of any row contains text.
func FindTablesWithText(t testing.TB, pool *pgxpool.Pool, text string) []string {
	t.Helper()
	tableNames, err := database.QueryAll(t.Context(), pool, pgx.RowTo[string],
		`SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'spatial_ref_sys' ORDER BY 1`)
	require.NoError(t, err)
	var matchingNames []string
	for _, tableName := range tableNames {
		query := `SELECT EXISTS (SELECT FROM ` + pgx.Identifier{tableName}.Sanitize() + ` AS stored WHERE strpos(stored::text, $1) > 0)`
		var hasText bool
		require.NoError(t, pool.QueryRow(t.Context(), query, text).Scan(&hasText))
		if hasText {
			matchingNames = append(matchingNames, tableName)
		}
	}
	return matchingNames
}

// SimulateOutage closes the connections to pool's database and refuses new ones until the test ends.
func SimulateOutage(t testing.TB, pool *pgxpool.Pool) {
	t.Helper()
	name := pool.Config().ConnConfig.Database
	runMaintenanceStatement(t, "ALTER DATABASE "+name+" ALLOW_CONNECTIONS false")
	runMaintenanceStatement(t, `SELECT pg_terminate_backend(pid, timeout => 10000) FROM pg_stat_activity WHERE datname = $1`, name)
	t.Cleanup(func() { runMaintenanceStatement(t, "ALTER DATABASE "+name+" ALLOW_CONNECTIONS true") })
}
