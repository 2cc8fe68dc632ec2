package community

import (
	"cmp"
	"context"
	"fmt"
	"maps"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"voral/server/internal/analysis"
	"voral/server/internal/apperror"
	"voral/server/internal/database"
	"voral/server/internal/page"
	"voral/server/internal/track"
)

const (
	// chordLength is the sort key of routes_discover_index: the distance from the origin through the unit sphere.
	chordLength = `to_unit_vector(r.start_lat, r.start_lon) <-> (SELECT to_unit_vector(@originLat, @originLon))`

	// followedRoutes reads by author. OFFSET 0 keeps the planner from scanning every route by distance instead.
	followedRoutes = `(SELECT * FROM routes
		WHERE is_public AND owner_id = ANY(ARRAY(SELECT followee_id FROM follows WHERE follower_id = @readerID)) OFFSET 0)`
)

// Range is a closed interval. Max may be infinite.
type Range struct {
	Min, Max float64
}

// DiscoverQuery selects the public copies that start in Area. A filter at its zero value accepts every route.
type DiscoverQuery struct {
	Area Area
	// Origin is the point to sort from. It defaults to the centre of Area.
	Origin    *track.Point
	DistanceM *Range
	// GainM and MinScore reject a route whose value is unknown.
	GainM          *Range
	MinScore       int
	BikeType       analysis.BikeType
	IsFollowedOnly bool
	Page           page.Request
}

// DiscoveredRoute is a public copy with the distance from the origin to its start.
type DiscoveredRoute struct {
	PublicRoute
	ChordLength   float64
	DistanceAwayM float64 `db:"-"`
}

type discoverKey struct {
	ChordLength float64
	ID          uuid.UUID
}

// DiscoverRoutes returns a page of public copies, nearest first.
func (s *Service) DiscoverRoutes(ctx context.Context, readerID uuid.UUID, query DiscoverQuery) (page.Page[DiscoveredRoute], error) {
	query.Origin = cmp.Or(query.Origin, new(query.Area.findCentre()))
	if err := query.validate(); err != nil {
		return page.Page[DiscoveredRoute]{}, err
	}
	lastKey, err := page.DecodeCursor[discoverKey](query.Page.Cursor)
	if err != nil {
		return page.Page[DiscoveredRoute]{}, err
	}
	sql, arguments := query.buildSQL(readerID, lastKey)
	routes, err := database.QueryAll(ctx, s.Pool, pgx.RowToStructByName[DiscoveredRoute], sql, arguments)
	if err != nil {
		return page.Page[DiscoveredRoute]{}, fmt.Errorf("discover routes: %w", err)
	}
	for index, route := range routes {
		routes[index].DistanceAwayM = track.MeasureDistanceM(*query.Origin, track.Point{Lat: route.StartLat, Lon: route.StartLon})
	}
	return page.Build(query.Page, routes, func(route DiscoveredRoute) discoverKey { return discoverKey{route.ChordLength, route.ID} })
}

func (q DiscoverQuery) validate() error {
	isRangeValid := func(bounds *Range) bool { return bounds == nil || bounds.Min <= bounds.Max }
	switch {
	case !q.Area.isValid() || !isPositionValid(q.Origin.Lat, q.Origin.Lon):
		return fmt.Errorf("%w: area=%v or origin=%v is out of range", apperror.ErrInvalidRequest, q.Area, *q.Origin)
	case !isRangeValid(q.DistanceM) || !isRangeValid(q.GainM):
		return fmt.Errorf("%w: distanceM=%v or gainM=%v is not ascending", apperror.ErrInvalidRequest, q.DistanceM, q.GainM)
	}
	return nil
}

// buildSQL includes only the filters in use, because an index cannot evaluate "parameter IS NULL OR condition".
func (q DiscoverQuery) buildSQL(readerID uuid.UUID, lastKey *discoverKey) (string, pgx.NamedArgs) {
	wests, easts := q.Area.splitLongitudes()
	arguments := pgx.NamedArgs{
		"readerID": readerID, "originLat": q.Origin.Lat, "originLon": q.Origin.Lon, "limit": q.Page.QueryLimit(),
		"south": q.Area.South, "north": q.Area.North, "wests": wests, "easts": easts,
	}
	conditions := []string{`r.start_lat BETWEEN @south AND @north`, `r.start_lon BETWEEN box.west AND box.east`, isRouteVisible}
	addCondition := func(condition string, values pgx.NamedArgs) {
		conditions = append(conditions, condition)
		maps.Copy(arguments, values)
	}
	if q.DistanceM != nil {
		addCondition(`r.distance_m BETWEEN @minDistanceM AND @maxDistanceM`,
			pgx.NamedArgs{"minDistanceM": q.DistanceM.Min, "maxDistanceM": q.DistanceM.Max})
	}
	if q.GainM != nil {
		addCondition(`r.gain_m BETWEEN @minGainM AND @maxGainM`, pgx.NamedArgs{"minGainM": q.GainM.Min, "maxGainM": q.GainM.Max})
	}
	if q.MinScore != 0 {
		addCondition(`r.score >= @minScore`, pgx.NamedArgs{"minScore": q.MinScore})
	}
	if q.BikeType != "" {
		addCondition(`r.bike_type = @bikeType`, pgx.NamedArgs{"bikeType": q.BikeType})
	}
	if lastKey != nil {
		addCondition(`(`+chordLength+`, r.id) > (@lastChordLength, @lastID)`,
			pgx.NamedArgs{"lastChordLength": lastKey.ChordLength, "lastID": lastKey.ID})
	}
	candidates := `routes`
	if q.IsFollowedOnly {
		candidates = followedRoutes
	}
	// The index orders by distance alone, so the scan keeps ties and the enclosing query orders them by id.
	return `
		SELECT ` + publicRouteColumns + `, r.chord_length FROM (
			SELECT nearest.* FROM unnest(@wests::float8[], @easts::float8[]) AS box(west, east), LATERAL (
				SELECT r.*, ` + chordLength + ` AS chord_length FROM ` + candidates + ` r
				WHERE ` + strings.Join(conditions, ` AND `) + `
				ORDER BY chord_length FETCH FIRST (@limit) ROWS WITH TIES) nearest
			ORDER BY chord_length, id LIMIT @limit) r
		` + publicRouteJoins + ` ORDER BY r.chord_length, r.id`, arguments
}
