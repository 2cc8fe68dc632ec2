package database

import (
	"errors"
	"fmt"
	"io"
	"net"
	"slices"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

// ErrMissingDatabase reports that the server has no database of the name in the URL.
var ErrMissingDatabase = errors.New("database does not exist")

// HasErrorCode reports whether err is a PostgreSQL error with one of the pgerrcode codes.
func HasErrorCode(err error, codes ...string) bool {
	serverError, isServerError := errors.AsType[*pgconn.PgError](err)
	return isServerError && slices.Contains(codes, serverError.Code)
}

// IsUnavailable reports whether err is a lost or refused connection, or a conflict between transactions. Repeating the
// operation later may succeed.
func IsUnavailable(err error) bool {
	if _, isConnectError := errors.AsType[*pgconn.ConnectError](err); isConnectError {
		return true
	}
	if serverError, isServerError := errors.AsType[*pgconn.PgError](err); isServerError {
		return pgerrcode.IsConnectionException(serverError.Code) || pgerrcode.IsOperatorIntervention(serverError.Code) ||
			pgerrcode.IsInsufficientResources(serverError.Code) || pgerrcode.IsTransactionRollback(serverError.Code)
	}
	// pgx passes on the socket's error when an open connection breaks.
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isNetworkError || errors.Is(err, io.ErrUnexpectedEOF) || errors.Is(err, pgconn.ErrConnClosed) || pgconn.SafeToRetry(err)
}

// explainConnectionError replaces pgx's report of every connection attempt with one line for the operator.
func explainConnectionError(err error, config *pgx.ConnConfig) error {
	if HasErrorCode(err, pgerrcode.InvalidCatalogName) {
		return fmt.Errorf("%w: create %q or correct DATABASE_URL", ErrMissingDatabase, config.Database)
	}
	if serverError, isServerError := errors.AsType[*pgconn.PgError](err); isServerError {
		return fmt.Errorf("PostgreSQL refused the connection (%s): check the server and the user and password in DATABASE_URL",
			serverError.Message)
	}
	return fmt.Errorf("cannot reach PostgreSQL at %s:%d (%w): start it or correct DATABASE_URL",
		config.Host, config.Port, findRootCause(err))
}

// findRootCause unwraps err completely, following the last error of a join.
func findRootCause(err error) error {
	if joined, isJoined := err.(interface{ Unwrap() []error }); isJoined {
		causes := joined.Unwrap()
		return findRootCause(causes[len(causes)-1])
	}
	if cause := errors.Unwrap(err); cause != nil {
		return findRootCause(cause)
	}
	return err
}
