package main

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"strings"
	"time"

	"voral/server/api"
	"voral/server/dev/mailbox"
	"voral/server/internal/account"
	"voral/server/internal/database"
)

// newDevRoutes returns the routes under /dev/, which need no token.
func newDevRoutes(querier database.Querier, now func() time.Time, inbox *mailbox.Mailbox) *http.ServeMux {
	mux := http.NewServeMux()
	mux.HandleFunc("GET /dev/mail", func(w http.ResponseWriter, r *http.Request) {
		// An address has no spaces, so one here is an unescaped plus sign.
		recipient := strings.ReplaceAll(r.URL.Query().Get("to"), " ", "+")
		writeJSON(w, http.StatusOK, inbox.ListMessages(recipient))
	})
	mux.HandleFunc("POST /dev/expire-trial", func(w http.ResponseWriter, r *http.Request) {
		var body struct{ Email string }
		if err := json.NewDecoder(r.Body).Decode(&body); err != nil {
			writeJSON(w, http.StatusBadRequest, api.Error{Code: "invalid_request", Message: `The body must be {"email": EMAIL}.`})
			return
		}
		switch err := expireTrial(r.Context(), querier, body.Email, now()); {
		case errors.Is(err, account.ErrUserNotFound):
			writeJSON(w, http.StatusNotFound, api.Error{Code: "user_not_found", Message: "No account has that email."})
		case err != nil:
			writeJSON(w, http.StatusInternalServerError, api.Error{Code: "internal_error", Message: err.Error()})
		default:
			w.WriteHeader(http.StatusNoContent)
		}
	})
	return mux
}

// expireTrial moves the start of a user's trial back, so that it ended an hour before now.
func expireTrial(ctx context.Context, querier database.Querier, email string, now time.Time) error {
	result, err := querier.Exec(ctx, `UPDATE users SET trial_started_at = $2 WHERE email = lower($1)`,
		email, now.Add(-account.TrialDuration-time.Hour))
	if err != nil {
		return fmt.Errorf("expire trial of %s: %w", email, err)
	}
	if result.RowsAffected() == 0 {
		return account.ErrUserNotFound
	}
	return nil
}

func writeJSON(w http.ResponseWriter, status int, body any) {
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(status)
	if err := json.NewEncoder(w).Encode(body); err != nil {
		slog.Debug("write dev response", "error", err)
	}
}
