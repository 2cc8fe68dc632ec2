package community

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"voral/server/internal/apperror"
	"voral/server/internal/database"
	"voral/server/internal/page"
)

// ErrEmptyComment reports a comment without a visible character.
var ErrEmptyComment = apperror.New(apperror.Invalid, "empty_comment")

const commentColumns = `c.id, c.route_id, c.text, c.created_at,
	(SELECT ` + riderReferenceJSON + ` FROM users u WHERE u.id = c.user_id) AS author`

// Comment is a comment on a public route.
type Comment struct {
	ID        uuid.UUID
	RouteID   uuid.UUID
	Text      string
	CreatedAt time.Time
	// Author is nil once the account is deleted.
	Author *RiderReference
}

func (c Comment) getTimeKey() timeKey {
	return timeKey{c.CreatedAt, c.ID}
}

// CreateComment adds userID's comment to a public route. A repeated idempotencyKey returns the first comment.
func (s *Service) CreateComment(
	ctx context.Context, userID, routeID uuid.UUID, text string, idempotencyKey *string,
) (comment Comment, xpAwarded int, err error) {
	if text = cleanText(text); text == "" {
		return Comment{}, 0, ErrEmptyComment
	}
	err = s.runOnPublicRoute(ctx, userID, routeID, func(tx pgx.Tx, target xpTarget) (err error) {
		comment, err = database.QueryOne(ctx, tx, pgx.RowToStructByName[Comment],
			`INSERT INTO comments AS c (id, route_id, user_id, idempotency_key, text, created_at) VALUES ($1, $2, $3, $4, $5, $6)
			ON CONFLICT (user_id, route_id, idempotency_key) DO UPDATE SET text = c.text RETURNING `+commentColumns,
			database.CreateID(), routeID, userID, idempotencyKey, text, s.Now())
		if err != nil {
			return fmt.Errorf("insert comment on route id=%s: %w", routeID, err)
		}
		if target.UserID != userID {
			xpAwarded, err = s.awardXP(ctx, tx, userID, xpComment, target)
		}
		return err
	})
	return comment, xpAwarded, err
}

// ListComments returns a public route's comments, newest first.
func (s *Service) ListComments(ctx context.Context, readerID, routeID uuid.UUID, request page.Request) (page.Page[Comment], error) {
	if _, err := findRouteTarget(ctx, s.Pool, readerID, routeID); err != nil {
		return page.Page[Comment]{}, err
	}
	return queryPage[Comment](ctx, s.Pool, request, `
		SELECT `+commentColumns+` FROM comments c
		WHERE c.route_id = @routeID AND `+isCommentVisible+` AND (@isFirstPage OR (c.created_at, c.id) < (@lastCreatedAt, @lastID))
		ORDER BY c.created_at DESC, c.id DESC LIMIT @limit`,
		pgx.NamedArgs{"readerID": readerID, "routeID": routeID})
}

// DeleteComment deletes a comment that userID wrote.
func (s *Service) DeleteComment(ctx context.Context, userID, commentID uuid.UUID) error {
	result, err := s.Pool.Exec(ctx, `DELETE FROM comments WHERE id = $1 AND user_id = $2`, commentID, userID)
	if err != nil {
		return fmt.Errorf("delete comment id=%s: %w", commentID, err)
	}
	if result.RowsAffected() == 0 {
		return apperror.ErrNotFound
	}
	return nil
}
