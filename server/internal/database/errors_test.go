package database_test

import (
	"fmt"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"

	"voral/server/internal/database"
)

func TestConnectionClosedDuringStatementIsOutage(t *testing.T) {
	assert.True(t, database.IsUnavailable(fmt.Errorf("commit: %w", pgconn.ErrConnClosed)))
}
