// Package database connects to PostgreSQL, migrates its schema and holds the query helpers that subjects share.
package database

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/pgxpool"
)

const (
	defaultMaxConnections = 16
	defaultConnectTimeout = 5 * time.Second
)

// Querier is a pool or a transaction.
type Querier interface {
	Begin(ctx context.Context) (pgx.Tx, error)
	Exec(ctx context.Context, sql string, arguments ...any) (pgconn.CommandTag, error)
	Query(ctx context.Context, sql string, arguments ...any) (pgx.Rows, error)
	QueryRow(ctx context.Context, sql string, arguments ...any) pgx.Row
	SendBatch(ctx context.Context, batch *pgx.Batch) pgx.BatchResults
	CopyFrom(ctx context.Context, table pgx.Identifier, columns []string, rows pgx.CopyFromSource) (int64, error)
}

// Open returns a pool that has reached the database. It scans timestamptz values in UTC.
func Open(ctx context.Context, databaseURL string) (*pgxpool.Pool, error) {
	if databaseURL == "" {
		return nil, ErrInvalidURL
	}
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if !strings.Contains(databaseURL, "pool_max_conns") {
		config.MaxConns = defaultMaxConnections
	}
	if config.ConnConfig.ConnectTimeout == 0 {
		config.ConnConfig.ConnectTimeout = defaultConnectTimeout
	}
	config.AfterConnect = func(_ context.Context, connection *pgx.Conn) error {
		codec := &pgtype.TimestamptzCodec{ScanLocation: time.UTC}
		connection.TypeMap().RegisterType(&pgtype.Type{Name: "timestamptz", OID: pgtype.TimestamptzOID, Codec: codec})
		return nil
	}
	pool, err := pgxpool.NewWithConfig(ctx, config)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	if err := pool.Ping(ctx); err != nil {
		pool.Close()
		return nil, explainConnectionError(err, config.ConnConfig)
	}
	return pool, nil
}

// RunInTransaction commits when operation succeeds and rolls back otherwise. For an operation without a result, use
// pgx.BeginFunc.
func RunInTransaction[T any](ctx context.Context, querier Querier, operation func(pgx.Tx) (T, error)) (T, error) {
	var result T
	err := pgx.BeginFunc(ctx, querier, func(tx pgx.Tx) (err error) {
		result, err = operation(tx)
		return err
	})
	return result, err
}

// RunInSnapshot runs read in a read-only transaction whose statements all see the same committed data.
func RunInSnapshot(ctx context.Context, pool *pgxpool.Pool, read func(pgx.Tx) error) error {
	return pgx.BeginTxFunc(ctx, pool, pgx.TxOptions{IsoLevel: pgx.RepeatableRead, AccessMode: pgx.ReadOnly}, read)
}

// QueryAll converts every row with scanRow, such as pgx.RowToStructByName[T]. Without rows, the slice is empty, not nil.
func QueryAll[T any](ctx context.Context, querier Querier, scanRow pgx.RowToFunc[T], sql string, arguments ...any) ([]T, error) {
	rows, err := querier.Query(ctx, sql, arguments...)
	if err != nil {
		return nil, err
	}
	return pgx.CollectRows(rows, scanRow)
}

// QueryOne converts the first row with scanRow. Without rows, the error is pgx.ErrNoRows.
func QueryOne[T any](ctx context.Context, querier Querier, scanRow pgx.RowToFunc[T], sql string, arguments ...any) (T, error) {
	rows, err := querier.Query(ctx, sql, arguments...)
	if err != nil {
		var zero T
		return zero, err
	}
	return pgx.CollectOneRow(rows, scanRow)
}
