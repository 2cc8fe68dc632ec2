package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"net/http"

	"github.com/jackc/pgerrcode"

	"voral/server/api"
	"voral/server/internal/apperror"
	"voral/server/internal/database"
)

var (
	errMethodNotAllowed   = apperror.New(apperror.MethodNotAllowed, "method_not_allowed")
	errRequestTooLarge    = apperror.New(apperror.TooLarge, "request_too_large")
	errRateLimited        = apperror.New(apperror.RateLimited, "rate_limited")
	errServiceUnavailable = apperror.New(apperror.Unavailable, "service_unavailable")
	errInternal           = apperror.New(apperror.Internal, "internal_error")
)

var statusByKind = map[apperror.Kind]int{
	apperror.Internal:         http.StatusInternalServerError,
	apperror.Invalid:          http.StatusBadRequest,
	apperror.Unauthenticated:  http.StatusUnauthorized,
	apperror.PaymentRequired:  http.StatusPaymentRequired,
	apperror.Forbidden:        http.StatusForbidden,
	apperror.NotFound:         http.StatusNotFound,
	apperror.MethodNotAllowed: http.StatusMethodNotAllowed,
	apperror.Conflict:         http.StatusConflict,
	apperror.TooLarge:         http.StatusRequestEntityTooLarge,
	apperror.Unprocessable:    http.StatusUnprocessableEntity,
	apperror.RateLimited:      http.StatusTooManyRequests,
	apperror.Unavailable:      http.StatusServiceUnavailable,
}

// classifyError returns what the rider is told about err.
func classifyError(err error) *apperror.Error {
	if appError, isAppError := errors.AsType[*apperror.Error](err); isAppError {
		return appError
	}
	switch {
	case isBodyTooLarge(err):
		return errRequestTooLarge
	case database.HasErrorCode(err, pgerrcode.CharacterNotInRepertoire, pgerrcode.UntranslatableCharacter):
		// PostgreSQL stores neither NUL nor invalid UTF-8, which any text of a request can hold.
		return apperror.ErrInvalidRequest
	case database.HasErrorCode(err, pgerrcode.ForeignKeyViolation):
		// The referenced row was deleted while the request ran.
		return apperror.ErrNotFound
	case database.IsUnavailable(err), errors.Is(err, context.DeadlineExceeded), errors.Is(err, context.Canceled):
		return errServiceUnavailable
	default:
		return errInternal
	}
}

func isBodyTooLarge(err error) bool {
	_, isTooLarge := errors.AsType[*http.MaxBytesError](err)
	return isTooLarge
}

// writeRequestError replies to a request that could not be read or does not match its schema.
func writeRequestError(w http.ResponseWriter, r *http.Request, err error) {
	if !isBodyTooLarge(err) {
		err = fmt.Errorf("%w: %w", apperror.ErrInvalidRequest, err)
	}
	writeError(w, r, err)
}

func writeError(w http.ResponseWriter, r *http.Request, err error) {
	appError := classifyError(err)
	status := statusByKind[appError.Kind]
	// The text of a client error can quote the request, so only server errors are logged.
	if status >= http.StatusInternalServerError && !errors.Is(r.Context().Err(), context.Canceled) {
		slog.Error("request failed", "route", r.Pattern, "error", err)
	}
	message, cause := appError.Translate(getLocale(r.Context()))
	body := api.Error{Code: appError.Code, Message: message}
	if cause != "" {
		body.Cause = &cause
	}
	if status == http.StatusUnauthorized {
		w.Header().Set("WWW-Authenticate", "Bearer")
	}
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(status)
	if err := json.NewEncoder(w).Encode(body); err != nil {
		slog.Debug("write error response", "route", r.Pattern, "error", err)
	}
}
