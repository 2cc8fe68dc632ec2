package account

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"voral/server/internal/database"
)

// ExportSection returns one part of what is stored about a user, as a value that encodes to JSON.
type ExportSection func(ctx context.Context, querier database.Querier, userID uuid.UUID) (any, error)

// ExportRows returns a section with one object for each row of query, in which $1 is the user's id.
func ExportRows(query string) ExportSection {
	return func(ctx context.Context, querier database.Querier, userID uuid.UUID) (any, error) {
		return database.QueryAll(ctx, querier, pgx.RowTo[json.RawMessage],
			`SELECT to_json(exported) FROM (`+query+`) AS exported`, userID)
	}
}

// ExportSubscriptions is the section of the user's purchases and grants.
var ExportSubscriptions = ExportRows(`
	SELECT purchase_id AS "purchaseId", plan, expires_at AS "expiresAt"
	FROM subscriptions WHERE user_id = $1 ORDER BY expires_at`)

// ExportData returns every section by its name, all read from one snapshot.
func (s *Service) ExportData(ctx context.Context, userID uuid.UUID) (map[string]any, error) {
	document := make(map[string]any, len(s.exportSections))
	err := database.RunInSnapshot(ctx, s.pool, func(tx pgx.Tx) (err error) {
		for name, exportSection := range s.exportSections {
			if document[name], err = exportSection(ctx, tx, userID); err != nil {
				return fmt.Errorf("export section %q of user id=%s: %w", name, userID, err)
			}
		}
		return nil
	})
	return document, err
}
