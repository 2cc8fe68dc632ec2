package database

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
)

// AcquireTransactionLock waits for the advisory lock lockName and holds it until tx ends.
func AcquireTransactionLock(ctx context.Context, tx pgx.Tx, lockName string) error {
	if _, err := tx.Exec(ctx, `SELECT pg_advisory_xact_lock(hashtextextended($1, 0))`, lockName); err != nil {
		return fmt.Errorf("acquire advisory lock %q: %w", lockName, err)
	}
	return nil
}

// RunExclusively runs job under the advisory lock lockName, and skips it when another instance holds that lock.
func RunExclusively(ctx context.Context, pool *pgxpool.Pool, lockName string, job func(context.Context) error) (err error) {
	// A connection outside the pool leaves the whole pool to job.
	connection, err := pgx.ConnectConfig(ctx, pool.Config().ConnConfig)
	if err != nil {
		return fmt.Errorf("connect for advisory lock %q: %w", lockName, err)
	}
	defer func() { err = errors.Join(err, connection.Close(context.WithoutCancel(ctx))) }()

	return pgx.BeginFunc(ctx, connection, func(tx pgx.Tx) error {
		var isAcquired bool
		err := tx.QueryRow(ctx, `SELECT pg_try_advisory_xact_lock(hashtextextended($1, 0))`, lockName).Scan(&isAcquired)
		if err != nil {
			return fmt.Errorf("try advisory lock %q: %w", lockName, err)
		}
		if !isAcquired {
			return nil
		}
		return job(ctx)
	})
}
