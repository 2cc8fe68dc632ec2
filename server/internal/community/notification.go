package community

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"voral/server/internal/database"
	"voral/server/internal/page"
)

// Notification tells an author that a moderator hid a comment or a route.
type Notification struct {
	ID         uuid.UUID
	TargetType TargetType
	RouteName  string
	// Text is the hidden comment. It is empty for a route.
	Text      string
	CreatedAt time.Time
}

func (n Notification) getTimeKey() timeKey {
	return timeKey{n.CreatedAt, n.ID}
}

// ListNotifications returns userID's notifications, newest first.
func (s *Service) ListNotifications(ctx context.Context, userID uuid.UUID, request page.Request) (page.Page[Notification], error) {
	return queryPage[Notification](ctx, s.Pool, request, `
		SELECT id, target_type, route_name, text, created_at FROM notifications
		WHERE user_id = @userID AND (@isFirstPage OR (created_at, id) < (@lastCreatedAt, @lastID))
		ORDER BY created_at DESC, id DESC LIMIT @limit`, pgx.NamedArgs{"userID": userID})
}

// DeleteNotification deletes a notification, if userID has it.
func (s *Service) DeleteNotification(ctx context.Context, userID, notificationID uuid.UUID) error {
	if _, err := s.Pool.Exec(ctx, `DELETE FROM notifications WHERE id = $1 AND user_id = $2`, notificationID, userID); err != nil {
		return fmt.Errorf("delete notification id=%s: %w", notificationID, err)
	}
	return nil
}

func (s *Service) notifyAuthor(ctx context.Context, tx pgx.Tx, target reportTarget) error {
	if !target.AuthorID.Valid {
		return nil
	}
	_, err := tx.Exec(ctx, `
		INSERT INTO notifications (id, user_id, target_type, route_name, text, created_at) VALUES ($1, $2, $3, $4, $5, $6)`,
		database.CreateID(), target.AuthorID.UUID, target.Type, target.RouteName, target.CommentText, s.Now())
	if err != nil {
		return fmt.Errorf("notify user id=%s: %w", target.AuthorID.UUID, err)
	}
	return nil
}
