package library

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"voral/server/internal/database"
	"voral/server/internal/gpx"
	"voral/server/internal/page"
)

// Sort is an order of routes.
type Sort string

// Sort orders. All but SortName are descending.
const (
	SortNewest   Sort = "newest"
	SortName     Sort = "name"
	SortDistance Sort = "distance"
	SortGain     Sort = "gain"
	SortScore    Sort = "score"
)

// sortClauses holds each order and the condition that selects the rows after a routeKey. Unknown values sort last.
var sortClauses = map[Sort]struct{ order, after string }{
	SortNewest:   {`r.created_at DESC, r.id DESC`, `(r.created_at, r.id) < (@createdAt, @id)`},
	SortName:     {`r.folded_name, r.id`, `(r.folded_name, r.id) > (fold_name(@name), @id)`},
	SortDistance: {`r.distance_m DESC, r.id DESC`, `(r.distance_m, r.id) < (@distanceM, @id)`},
	SortGain:     {`coalesce(r.gain_m, -1) DESC, r.id DESC`, `(coalesce(r.gain_m, -1), r.id) < (coalesce(@gainM::float8, -1), @id)`},
	SortScore:    {`coalesce(r.score, 0) DESC, r.id DESC`, `(coalesce(r.score, 0), r.id) < (coalesce(@score::bigint, 0), @id)`},
}

const matchingRoutes = `routes r WHERE r.owner_id = @ownerID AND NOT r.is_public
	AND (@listID::uuid IS NULL OR r.list_id = @listID) AND strpos(r.folded_name, (SELECT fold_name(@search))) > 0`

// RouteQuery selects a page of a library.
type RouteQuery struct {
	ListID *uuid.UUID
	// Search is a part of the name. Case and accents are ignored.
	Search string
	// Sort defaults to SortNewest.
	Sort Sort
	Page page.Request
}

// RoutePage is a page of routes. TotalCount covers all pages.
type RoutePage struct {
	page.Page[Route]
	TotalCount int
}

type routeKey struct {
	ID        uuid.UUID
	CreatedAt time.Time
	Name      string
	DistanceM float64
	GainM     *float64
	Score     *int
}

// ListRoutes returns a page of ownerID's library.
func (s *Store) ListRoutes(ctx context.Context, ownerID uuid.UUID, query RouteQuery) (RoutePage, error) {
	lastKey, err := page.DecodeCursor[routeKey](query.Page.Cursor)
	if err != nil {
		return RoutePage{}, err
	}
	key := cmp.Or(lastKey, &routeKey{})
	clause := sortClauses[cmp.Or(query.Sort, SortNewest)]
	arguments := pgx.NamedArgs{
		"ownerID": ownerID, "listID": query.ListID, "search": gpx.CleanName(query.Search),
		"isFirstPage": lastKey == nil, "limit": query.Page.QueryLimit(),
		"id": key.ID, "createdAt": key.CreatedAt, "name": gpx.CleanName(key.Name),
		"distanceM": key.DistanceM, "gainM": key.GainM, "score": key.Score,
	}
	routes, err := database.QueryAll(ctx, s.pool, pgx.RowToStructByName[Route], `
		SELECT `+RouteColumns+`
		FROM (SELECT * FROM `+matchingRoutes+` AND (@isFirstPage OR `+clause.after+`) ORDER BY `+clause.order+` LIMIT @limit) r
		`+RouteJoins+` ORDER BY `+clause.order, arguments)
	if err != nil {
		return RoutePage{}, fmt.Errorf("list routes of user id=%s: %w", ownerID, err)
	}
	var result RoutePage
	if err := s.pool.QueryRow(ctx, `SELECT count(*) FROM `+matchingRoutes, arguments).Scan(&result.TotalCount); err != nil {
		return RoutePage{}, fmt.Errorf("count routes of user id=%s: %w", ownerID, err)
	}
	result.Page, err = page.Build(query.Page, routes, getRouteKey)
	return result, err
}

func getRouteKey(route Route) routeKey {
	return routeKey{route.ID, route.CreatedAt, route.Name, route.DistanceM, route.GainM, route.Score}
}
