package community

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"voral/server/internal/database"
	"voral/server/internal/library"
	"voral/server/internal/page"
)

// Publication is what a public copy has in addition to a route, as one reader sees it.
type Publication struct {
	Author      RiderReference
	Description string
	// AverageRating is nil without ratings.
	AverageRating *float64
	RatingCount   int
	ReaderRating  *int
	CommentCount  int
}

// PublicRoute is a public copy without its points and the result of its analysis. It was published at CreatedAt.
type PublicRoute struct {
	library.Route
	Publication
}

func (r PublicRoute) getTimeKey() timeKey {
	return timeKey{r.CreatedAt, r.ID}
}

// The columns and joins that make a PublicRoute of the row r of routes.
const (
	publicRouteColumns = library.RouteColumns + `, ` + riderReferenceJSON + ` AS author, p.description, rating.*,
		(SELECT count(*) FROM comments c WHERE c.route_id = r.id AND ` + isCommentVisible + `) AS comment_count`
	publicRouteJoins = library.RouteJoins + `
		JOIN publications p ON p.route_id = r.id
		JOIN users u ON u.id = r.owner_id
		CROSS JOIN LATERAL (
			SELECT avg(stars)::float8 AS average_rating, count(*) AS rating_count,
				max(stars) FILTER (WHERE user_id = @readerID) AS reader_rating
			FROM ratings WHERE route_id = r.id) rating`
)

// GetPublicRoute returns a public copy with its track and analysis.
func (s *Service) GetPublicRoute(ctx context.Context, readerID, routeID uuid.UUID) (library.RouteDetail, Publication, error) {
	var route PublicRoute
	var detail library.RouteDetail
	// An update deletes the track and analysis that it replaces, so the reads share a snapshot.
	err := database.RunInSnapshot(ctx, s.Pool, func(tx pgx.Tx) (err error) {
		route, err = database.QueryOne(ctx, tx, pgx.RowToStructByName[PublicRoute],
			`SELECT `+publicRouteColumns+` FROM routes r `+publicRouteJoins+` WHERE r.id = @routeID AND `+isRouteVisible,
			pgx.NamedArgs{"readerID": readerID, "routeID": routeID})
		if err != nil {
			return fmt.Errorf("get public route id=%s: %w", routeID, database.MapNoRows(err))
		}
		detail, err = s.Library.LoadDetailFrom(ctx, tx, route.Route)
		return err
	})
	return detail, route.Publication, err
}

// SaveCopy adds a public route to userID's library. The copy uses no quota and does not depend on the original.
func (s *Service) SaveCopy(ctx context.Context, userID, routeID uuid.UUID) (library.RouteDetail, error) {
	original, _, err := s.GetPublicRoute(ctx, userID, routeID)
	if err != nil {
		return library.RouteDetail{}, err
	}
	return s.Library.CopyRoute(ctx, userID, original)
}

// ListRiderRoutes returns riderID's public copies, newest first.
func (s *Service) ListRiderRoutes(ctx context.Context, readerID, riderID uuid.UUID, request page.Request) (page.Page[PublicRoute], error) {
	return queryPage[PublicRoute](ctx, s.Pool, request, `
		SELECT `+publicRouteColumns+` FROM (
			SELECT * FROM routes r
			WHERE r.owner_id = @riderID AND `+isRouteVisible+` AND (@isFirstPage OR (r.created_at, r.id) < (@lastCreatedAt, @lastID))
			ORDER BY r.created_at DESC, r.id DESC LIMIT @limit) r
		`+publicRouteJoins+` ORDER BY r.created_at DESC, r.id DESC`,
		pgx.NamedArgs{"readerID": readerID, "riderID": riderID})
}

// runOnPublicRoute runs operation while routeID is visible to userID, under the locks of that rider and the author.
func (s *Service) runOnPublicRoute(ctx context.Context, userID, routeID uuid.UUID, operation func(pgx.Tx, xpTarget) error) error {
	target, err := findRouteTarget(ctx, s.Pool, userID, routeID)
	if err != nil {
		return err
	}
	return s.runLocked(ctx, userID, target.UserID, func(tx pgx.Tx) error {
		if _, err := findRouteTarget(ctx, tx, userID, routeID); err != nil {
			return err
		}
		return operation(tx, target)
	})
}

func findRouteTarget(ctx context.Context, querier database.Querier, readerID, routeID uuid.UUID) (xpTarget, error) {
	target, err := database.QueryOne(ctx, querier, pgx.RowToStructByPos[xpTarget], `
		SELECT r.owner_id, p.import_fingerprint FROM routes r JOIN publications p ON p.route_id = r.id
		WHERE r.id = @routeID AND `+isRouteVisible, pgx.NamedArgs{"readerID": readerID, "routeID": routeID})
	if err != nil {
		return xpTarget{}, fmt.Errorf("find public route id=%s: %w", routeID, database.MapNoRows(err))
	}
	return target, nil
}
