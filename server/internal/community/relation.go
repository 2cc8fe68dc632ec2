package community

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"voral/server/internal/apperror"
)

// Reasons to refuse a follow or a block.
var (
	ErrSelfFollow   = apperror.New(apperror.Forbidden, "self_follow")
	ErrSelfBlock    = apperror.New(apperror.Forbidden, "self_block")
	ErrRiderBlocked = apperror.New(apperror.Conflict, "rider_blocked")
)

// FollowRider makes followerID follow followeeID. Repeating it has no effect.
func (s *Service) FollowRider(ctx context.Context, followerID, followeeID uuid.UUID) error {
	if followerID == followeeID {
		return ErrSelfFollow
	}
	return s.runLocked(ctx, followerID, followeeID, func(tx pgx.Tx) error {
		followee, err := getRider(ctx, tx, followerID, followeeID)
		if err != nil {
			return err
		}
		if followee.IsBlocked {
			return ErrRiderBlocked
		}
		_, err = tx.Exec(ctx, `INSERT INTO follows (follower_id, followee_id, created_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING`,
			followerID, followeeID, s.Now())
		if err != nil {
			return fmt.Errorf("follow rider id=%s: %w", followeeID, err)
		}
		_, err = s.awardXP(ctx, tx, followeeID, xpFollowed, xpTarget{UserID: followerID})
		return err
	})
}

// UnfollowRider ends a follow, if there is one.
func (s *Service) UnfollowRider(ctx context.Context, followerID, followeeID uuid.UUID) error {
	if _, err := s.Pool.Exec(ctx, `DELETE FROM follows WHERE follower_id = $1 AND followee_id = $2`, followerID, followeeID); err != nil {
		return fmt.Errorf("unfollow rider id=%s: %w", followeeID, err)
	}
	return nil
}

// BlockRider hides two riders from each other and ends their follows. Repeating it has no effect.
func (s *Service) BlockRider(ctx context.Context, blockerID, blockedID uuid.UUID) error {
	if blockerID == blockedID {
		return ErrSelfBlock
	}
	return s.runLocked(ctx, blockerID, blockedID, func(tx pgx.Tx) error {
		_, err := tx.Exec(ctx, `
			WITH ended AS (DELETE FROM follows WHERE (follower_id, followee_id) IN (($1, $2), ($2, $1)))
			INSERT INTO blocks (blocker_id, blocked_id, created_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING`,
			blockerID, blockedID, s.Now())
		if err != nil {
			return fmt.Errorf("block rider id=%s: %w", blockedID, err)
		}
		return nil
	})
}

// UnblockRider lifts blockerID's block, if there is one. It restores no follow.
func (s *Service) UnblockRider(ctx context.Context, blockerID, blockedID uuid.UUID) error {
	if _, err := s.Pool.Exec(ctx, `DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2`, blockerID, blockedID); err != nil {
		return fmt.Errorf("unblock rider id=%s: %w", blockedID, err)
	}
	return nil
}
