package community

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

type xpKind string

const (
	xpPublish  xpKind = "publish"
	xpComment  xpKind = "comment"
	xpFollowed xpKind = "followed"
	xpRate     xpKind = "rate"
)

var pointsByKind = map[xpKind]int{xpPublish: 20, xpComment: 5, xpFollowed: 3, xpRate: 2}

// xpTarget is a route's author and import fingerprint, which survive republishing and a new import, or a follower.
type xpTarget struct {
	UserID      uuid.UUID
	Fingerprint []byte
}

// awardXP returns the points that userID gains: 0 when kind was already awarded for target.
func (s *Service) awardXP(ctx context.Context, tx pgx.Tx, userID uuid.UUID, kind xpKind, target xpTarget) (int, error) {
	result, err := tx.Exec(ctx, `
		WITH event AS (
			INSERT INTO xp_events (user_id, kind, target_user_id, target_fingerprint, points, created_at)
			VALUES ($1, $2, $3, coalesce($4::bytea, ''), $5, $6)
			ON CONFLICT DO NOTHING RETURNING points)
		UPDATE users SET xp = xp + event.points FROM event WHERE id = $1`,
		userID, kind, target.UserID, target.Fingerprint, pointsByKind[kind], s.Now())
	if err != nil {
		return 0, fmt.Errorf("award XP kind=%s to user id=%s: %w", kind, userID, err)
	}
	if result.RowsAffected() == 0 {
		return 0, nil
	}
	return pointsByKind[kind], nil
}
