package community

import (
	"cmp"
	"context"
	"fmt"
	"math"

	"github.com/google/uuid"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"

	"voral/server/internal/analysis"
	"voral/server/internal/apperror"
	"voral/server/internal/database"
	"voral/server/internal/page"
	"voral/server/internal/track"
)

const (
	// filterPoint and chordLength use the two columns of routes_discover_index.
	filterPoint = `to_filter_point(r.start_lat, r.start_lon, r.distance_m, r.gain_m, r.score, r.bike_type)`
	chordLength = `to_unit_vector(r.start_lat, r.start_lon) <-> (SELECT to_unit_vector(@originLat, @originLon))`

	// filterBoxes contain the filterPoint of every match. There is one for each range of longitudes.
	filterBoxes = `ARRAY(SELECT cube_union(
			to_filter_point(@south, west, @minDistanceM, @minGainM, @minScore, @minBikeType),
			to_filter_point(@north, east, @maxDistanceM, @maxGainM, @maxScore, @maxBikeType))
		FROM unnest(@wests::float8[], @easts::float8[]) AS longitudes(west, east))`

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
	// ChordLength is the sort key: the same distance, in a straight line through the unit sphere.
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
	var routes []DiscoveredRoute
	var batch pgx.Batch
	// The planner cannot estimate the matches of a box. When it expects few, it fetches and sorts them all instead of
	// stopping after the nearest, and when it expects many, it compiles the query. The settings end with the batch.
	batch.Queue(`SELECT set_config('enable_bitmapscan', 'off', true), set_config('jit', 'off', true)`)
	batch.Queue(query.buildSQL(), query.buildArguments(readerID, lastKey)).Query(func(rows pgx.Rows) (err error) {
		routes, err = pgx.CollectRows(rows, pgx.RowToStructByName[DiscoveredRoute])
		return err
	})
	err = s.Pool.SendBatch(ctx, &batch).Close()
	if database.HasErrorCode(err, pgerrcode.NumericValueOutOfRange) {
		// A longitude such as 1e-321 underflows in PostgreSQL's arithmetic.
		err = apperror.ErrInvalidRequest
	}
	if err != nil {
		return page.Page[DiscoveredRoute]{}, fmt.Errorf("discover routes: %w", err)
	}
	for index, route := range routes {
		routes[index].DistanceAwayM = track.MeasureDistanceM(*query.Origin, track.Point{Lat: route.StartLat, Lon: route.StartLon})
	}
	return page.Build(query.Page, routes, func(route DiscoveredRoute) discoverKey { return discoverKey{route.ChordLength, route.ID} })
}

func (q DiscoverQuery) validate() error {
	isRangeValid := func(bounds *Range) bool { return bounds == nil || 0 <= bounds.Min && bounds.Min <= bounds.Max }
	switch {
	case !q.Area.isValid() || !isPositionValid(q.Origin.Lat, q.Origin.Lon):
		return fmt.Errorf("%w: area=%v or origin=%v is out of range", apperror.ErrInvalidRequest, q.Area, *q.Origin)
	case !isRangeValid(q.DistanceM) || !isRangeValid(q.GainM):
		return fmt.Errorf("%w: distanceM=%v or gainM=%v is negative or descending", apperror.ErrInvalidRequest, q.DistanceM, q.GainM)
	}
	return nil
}

func (q DiscoverQuery) buildSQL() string {
	candidates := `routes`
	if q.IsFollowedOnly {
		candidates = followedRoutes
	}
	// The index orders by distance alone, so the scan keeps ties and the enclosing query orders them by id.
	return `
		SELECT ` + publicRouteColumns + `, r.chord_length FROM (
			SELECT nearest.* FROM unnest(` + filterBoxes + `) AS filter_box, LATERAL (
				SELECT r.*, ` + chordLength + ` AS chord_length FROM ` + candidates + ` r
				WHERE ` + filterPoint + ` <@ filter_box AND (` + chordLength + `, r.id) > (@lastChordLength, @lastID) AND ` + isRouteVisible + `
				ORDER BY chord_length FETCH FIRST (@limit) ROWS WITH TIES) nearest
			ORDER BY chord_length, id LIMIT @limit) r
		` + publicRouteJoins + ` ORDER BY r.chord_length, r.id`
}

func (q DiscoverQuery) buildArguments(readerID uuid.UUID, lastKey *discoverKey) pgx.NamedArgs {
	unbounded := &Range{math.Inf(-1), math.Inf(1)}
	distanceM, gainM := cmp.Or(q.DistanceM, unbounded), cmp.Or(q.GainM, unbounded)
	wests, easts := q.Area.splitLongitudes()
	lastKey = cmp.Or(lastKey, &discoverKey{ChordLength: -1})
	return pgx.NamedArgs{
		"readerID": readerID, "originLat": q.Origin.Lat, "originLon": q.Origin.Lon,
		"south": q.Area.South, "north": q.Area.North, "wests": wests, "easts": easts,
		"minDistanceM": distanceM.Min, "maxDistanceM": distanceM.Max, "minGainM": gainM.Min, "maxGainM": gainM.Max,
		"minScore": q.MinScore, "maxScore": math.MaxInt32,
		"minBikeType": cmp.Or(q.BikeType, analysis.BikeRoad), "maxBikeType": cmp.Or(q.BikeType, analysis.BikeGravel),
		"lastChordLength": lastKey.ChordLength, "lastID": lastKey.ID, "limit": q.Page.QueryLimit(),
	}
}
