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

// The SQL that makes a RiderReference or a Rider of the row u of users.
const (
	riderReferenceJSON = `json_build_object('id', u.id, 'displayName', u.display_name, 'avatarUrl', u.avatar_url)`
	isBlockedByReader  = `EXISTS (SELECT FROM blocks WHERE blocker_id = @readerID AND blocked_id = u.id)`
	riderColumns       = `u.id, u.display_name, u.avatar_url, u.xp,
		(SELECT count(*) FROM routes r WHERE r.owner_id = u.id AND ` + isRouteVisible + `) AS published_count,
		(SELECT count(*) FROM follows WHERE followee_id = u.id AND follower_id NOT IN ` + excludedRiderIDs + `) AS follower_count,
		(SELECT count(*) FROM follows WHERE follower_id = u.id AND followee_id NOT IN ` + excludedRiderIDs + `) AS following_count,
		EXISTS (SELECT FROM follows WHERE follower_id = @readerID AND followee_id = u.id) AS is_followed,
		` + isBlockedByReader + ` AS is_blocked`
)

// RiderReference names a rider in public.
type RiderReference struct {
	ID          uuid.UUID `json:"id"`
	DisplayName string    `json:"displayName"`
	AvatarURL   *string   `json:"avatarUrl"`
}

// Rider is a public profile as one reader sees it. Each count equals the length of the list that this reader gets.
type Rider struct {
	RiderReference
	XP             int
	PublishedCount int
	FollowerCount  int
	FollowingCount int
	IsFollowed     bool
	IsBlocked      bool
}

// RelatedRider is a Rider with the time of the follow or block that lists it.
type RelatedRider struct {
	Rider
	RelatedAt time.Time
}

func (r RelatedRider) getTimeKey() timeKey {
	return timeKey{r.RelatedAt, r.ID}
}

// GetRider returns a profile. A rider whom the reader blocked stays visible, so that the block can be lifted.
func (s *Service) GetRider(ctx context.Context, readerID, riderID uuid.UUID) (Rider, error) {
	return getRider(ctx, s.Pool, readerID, riderID)
}

func getRider(ctx context.Context, querier database.Querier, readerID, riderID uuid.UUID) (Rider, error) {
	rider, err := database.QueryOne(ctx, querier, pgx.RowToStructByName[Rider], `
		SELECT `+riderColumns+` FROM users u WHERE u.id = @riderID AND (u.id NOT IN `+excludedRiderIDs+` OR `+isBlockedByReader+`)`,
		pgx.NamedArgs{"readerID": readerID, "riderID": riderID})
	if err != nil {
		return Rider{}, fmt.Errorf("get rider id=%s: %w", riderID, database.MapNoRows(err))
	}
	return rider, nil
}

// ListFollowers returns the riders who follow riderID, newest first.
func (s *Service) ListFollowers(ctx context.Context, readerID, riderID uuid.UUID, request page.Request) (page.Page[RelatedRider], error) {
	return s.listRelatedRiders(ctx, readerID, riderID, request,
		`SELECT follower_id, created_at FROM follows WHERE followee_id = @riderID AND follower_id NOT IN `+excludedRiderIDs)
}

// ListFollowees returns the riders whom riderID follows, newest first.
func (s *Service) ListFollowees(ctx context.Context, readerID, riderID uuid.UUID, request page.Request) (page.Page[RelatedRider], error) {
	return s.listRelatedRiders(ctx, readerID, riderID, request,
		`SELECT followee_id, created_at FROM follows WHERE follower_id = @riderID AND followee_id NOT IN `+excludedRiderIDs)
}

// ListBlockedRiders returns the riders whom userID blocked, newest first.
func (s *Service) ListBlockedRiders(ctx context.Context, userID uuid.UUID, request page.Request) (page.Page[RelatedRider], error) {
	return s.listRelatedRiders(ctx, userID, userID, request, `SELECT blocked_id, created_at FROM blocks WHERE blocker_id = @riderID`)
}

// listRelatedRiders pages relationSQL, which selects the id of each rider related to @riderID and the relation's time.
func (s *Service) listRelatedRiders(
	ctx context.Context, readerID, riderID uuid.UUID, request page.Request, relationSQL string,
) (page.Page[RelatedRider], error) {
	if _, err := s.GetRider(ctx, readerID, riderID); err != nil {
		return page.Page[RelatedRider]{}, err
	}
	return queryPage[RelatedRider](ctx, s.Pool, request, `
		SELECT `+riderColumns+`, related_at FROM (`+relationSQL+`) AS relation(related_id, related_at) JOIN users u ON u.id = related_id
		WHERE @isFirstPage OR (related_at, related_id) < (@lastCreatedAt, @lastID)
		ORDER BY related_at DESC, related_id DESC LIMIT @limit`,
		pgx.NamedArgs{"readerID": readerID, "riderID": riderID})
}
