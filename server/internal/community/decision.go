package community

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"voral/server/internal/account"
	"voral/server/internal/apperror"
)

// Decision is a moderator's answer to the open reports of an item.
type Decision string

// Decisions.
const (
	DecisionHide    Decision = "hide"
	DecisionDismiss Decision = "dismiss"
)

// DecideReports closes the open reports of targetID. DecisionHide hides the item permanently and notifies its author.
func (s *Service) DecideReports(ctx context.Context, moderator account.User, targetID uuid.UUID, decision Decision) error {
	if err := moderator.RequireModerator(); err != nil {
		return err
	}
	return s.runOnReportTarget(ctx, moderator.ID, targetID, func(tx pgx.Tx, target reportTarget) error {
		result, err := tx.Exec(ctx, `UPDATE reports SET decision = $2 WHERE target_id = $1 AND decision IS NULL`, targetID, decision)
		switch {
		case err != nil:
			return fmt.Errorf("close reports of %s id=%s: %w", target.Type, targetID, err)
		case result.RowsAffected() == 0:
			return apperror.ErrNotFound
		case decision == DecisionDismiss:
			return nil
		}
		if target.Type == TargetRoute {
			err = hideRoute(ctx, tx, targetID)
		} else {
			_, err = tx.Exec(ctx, `UPDATE comments SET is_hidden = true WHERE id = $1`, targetID)
		}
		if err != nil {
			return fmt.Errorf("hide %s id=%s: %w", target.Type, targetID, err)
		}
		return s.notifyAuthor(ctx, tx, target)
	})
}

// hideRoute also bars the author from publishing the public track or any version of its source again.
func hideRoute(ctx context.Context, tx pgx.Tx, publicID uuid.UUID) error {
	var authorID, sourceID uuid.UUID
	err := tx.QueryRow(ctx, `
		UPDATE publications SET is_hidden = true FROM routes r WHERE route_id = $1 AND r.id = $1
		RETURNING r.owner_id, r.source_route_id`, publicID).Scan(&authorID, &sourceID)
	if err != nil {
		return err
	}
	_, err = tx.Exec(ctx, `
		INSERT INTO hidden_tracks (user_id, fingerprint) SELECT $1, fingerprint FROM route_tracks WHERE route_id IN ($2, $3)
		ON CONFLICT DO NOTHING`, authorID, publicID, sourceID)
	if err != nil {
		return err
	}
	return touchRoute(ctx, tx, sourceID)
}
