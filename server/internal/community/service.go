// Package community holds public routes and what riders do with them: ratings, comments, follows, blocks, experience
// and moderation. Counts and averages are derived on read, so that no deletion leaves one stale.
package community

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"voral/server/internal/analysis"
	"voral/server/internal/database"
	"voral/server/internal/library"
	"voral/server/internal/page"
)

// Service holds the community's operations. An item that the reader may not see gives apperror.ErrNotFound.
type Service struct {
	Pool     *pgxpool.Pool
	Library  *library.Store
	Analyser *analysis.Analyser
	Now      func() time.Time
}

// runLocked is library.RunLocked for a write that concerns two riders. It orders the write against their blocks, the
// deletion of their routes and the deletion of their accounts. The locks are taken by id, which prevents deadlocks.
func (s *Service) runLocked(ctx context.Context, userID, otherID uuid.UUID, operation func(pgx.Tx) error) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		if _, err := tx.Exec(ctx, `SELECT FROM users WHERE id IN ($1, $2) ORDER BY id FOR NO KEY UPDATE`, userID, otherID); err != nil {
			return fmt.Errorf("lock users id=%s and id=%s: %w", userID, otherID, err)
		}
		return operation(tx)
	})
}

// timeKey is the sort key of a chronological list.
type timeKey struct {
	CreatedAt time.Time
	ID        uuid.UUID
}

type chronological interface {
	getTimeKey() timeKey
}

// queryPage runs a query that also takes @limit and the cursor's @lastCreatedAt and @lastID, or else @isFirstPage.
func queryPage[Item chronological](
	ctx context.Context, querier database.Querier, request page.Request, sql string, arguments pgx.NamedArgs,
) (page.Page[Item], error) {
	lastKey, err := page.DecodeCursor[timeKey](request.Cursor)
	if err != nil {
		return page.Page[Item]{}, err
	}
	arguments["limit"], arguments["isFirstPage"] = request.QueryLimit(), lastKey == nil
	if lastKey != nil {
		arguments["lastCreatedAt"], arguments["lastID"] = lastKey.CreatedAt, lastKey.ID
	}
	items, err := database.QueryAll(ctx, querier, pgx.RowToStructByName[Item], sql, arguments)
	if err != nil {
		return page.Page[Item]{}, fmt.Errorf("query page of %T: %w", items, err)
	}
	return page.Build(request, items, Item.getTimeKey)
}
