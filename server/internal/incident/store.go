package incident

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/encoding/wkb"
	"github.com/paulmach/orb/geo"

	"voral/server/internal/database"
)

// maxTunnelSeparationM bounds the distance between a curved tunnel and a track that joins its portals.
const maxTunnelSeparationM = 1000.0

const (
	selectIncidents = `SELECT id, coalesce(feed_name, ''), shared_reference, cause, starts_at, ends_at, location FROM incidents `
	insertIncident  = `
		INSERT INTO incidents (feed_name, shared_reference, cause, starts_at, ends_at, location, road_key, bounds)
		VALUES (nullif($1, ''), $2, $3, $4, $5, $6, $7, ST_GeomFromWKB($8::bytea, 4326))
		RETURNING id`
)

// Store keeps incidents and the state of their feeds in PostgreSQL.
type Store struct {
	pool *pgxpool.Pool
	now  func() time.Time
}

// NewStore returns a Store that judges the age of feeds by now.
func NewStore(pool *pgxpool.Pool, now func() time.Time) *Store {
	return &Store{pool: pool, now: now}
}

// AddIncident stores an operator's valid incident and returns its id.
func (s *Store) AddIncident(ctx context.Context, incident Incident) (int64, error) {
	var id int64
	if err := s.pool.QueryRow(ctx, insertIncident, listInsertArguments("", incident)...).Scan(&id); err != nil {
		return 0, fmt.Errorf("insert incident: %w", err)
	}
	return id, nil
}

// EndIncident removes an operator's incident. That of a feed would return with the next refresh.
func (s *Store) EndIncident(ctx context.Context, id int64) error {
	tag, err := s.pool.Exec(ctx, `DELETE FROM incidents WHERE id = $1 AND feed_name IS NULL`, id)
	if err != nil {
		return fmt.Errorf("delete incident id=%d: %w", id, err)
	}
	if tag.RowsAffected() == 0 {
		return fmt.Errorf("no incident added by an operator has id=%d", id)
	}
	return nil
}

// ListIncidents returns the current and future incidents of a feed, or the operator's when feedName is empty.
func (s *Store) ListIncidents(ctx context.Context, feedName string) ([]Incident, error) {
	incidents, err := database.QueryAll(ctx, s.pool, scanIncident, selectIncidents+`
		WHERE coalesce(feed_name, '') = $1 AND (ends_at IS NULL OR ends_at > $2) ORDER BY id`, feedName, s.now())
	if err != nil {
		return nil, fmt.Errorf("list incidents feed=%q: %w", feedName, err)
	}
	return incidents, nil
}

// listRideIncidents returns the incidents in the ride's bounding box, and those without coordinates on its roads.
func (s *Store) listRideIncidents(ctx context.Context, ride Ride) ([]Incident, error) {
	var roadKeys []string
	for _, piece := range ride.Pieces {
		if piece.IsMatched() {
			roadKeys = append(roadKeys, listRoadKeys(piece.Edge.Road.Ref)...)
		}
	}
	bound := geo.BoundPad(ride.Track.CalculateBound(), maxTunnelSeparationM)
	incidents, err := database.QueryAll(ctx, s.pool, scanIncident, selectIncidents+`
		WHERE bounds && ST_GeomFromWKB($1::bytea, 4326) OR (bounds IS NULL AND road_key = ANY($2))
		ORDER BY feed_name, id`, wkb.Value(bound), slices.Compact(roadKeys))
	if err != nil {
		return nil, fmt.Errorf("list incidents in bound=%v: %w", bound, err)
	}
	return incidents, nil
}

// replaceFeed makes publication the whole content of feed, in one transaction.
func (s *Store) replaceFeed(ctx context.Context, feed Feed, publication Publication) error {
	var batch pgx.Batch
	batch.Queue(`DELETE FROM incident_feeds WHERE name = $1`, feed.Name)
	batch.Queue(`
		INSERT INTO incident_feeds (name, attribution, read_at, published_at, coverage)
		SELECT $1, $2, $3, $4, ST_Union(ST_MakeValid(geom)) FROM ST_Dump(ST_GeomFromWKB($5::bytea, 4326))`,
		feed.Name, feed.Attribution, publication.ReadAt, publication.PublishedAt, wkb.Value(orb.MultiPolygon(feed.Coverage)))
	for _, incident := range publication.Incidents {
		batch.Queue(insertIncident, listInsertArguments(feed.Name, incident)...)
	}
	if err := s.pool.SendBatch(ctx, &batch).Close(); err != nil {
		return fmt.Errorf("replace stored incidents: %w", err)
	}
	return nil
}

func (s *Store) deleteOtherFeeds(ctx context.Context, feeds []Feed) error {
	names := make([]string, len(feeds))
	for index, feed := range feeds {
		names[index] = feed.Name
	}
	if _, err := s.pool.Exec(ctx, `DELETE FROM incident_feeds WHERE name <> ALL($1)`, names); err != nil {
		return fmt.Errorf("delete incident feeds other than %q: %w", names, err)
	}
	return nil
}

func listInsertArguments(feedName string, incident Incident) []any {
	return []any{
		feedName, incident.SharedReference, incident.Cause, incident.StartsAt, incident.EndsAt, incident.Location,
		normaliseRoadRef(incident.RoadRef), wkb.Value(incident.calculateBounds()),
	}
}

// calculateBounds returns the box that the location can reach, or nil when it has no coordinates.
func (l Location) calculateBounds() orb.Geometry {
	switch {
	case len(l.Path) > 0:
		return l.Path.Bound()
	case len(l.Points) > 0:
		return geo.BoundPad(l.Points.Bound(), l.estimateLengthM())
	default:
		return nil
	}
}

func scanIncident(row pgx.CollectableRow) (Incident, error) {
	var incident Incident
	err := row.Scan(&incident.ID, &incident.FeedName, &incident.SharedReference, &incident.Cause,
		&incident.StartsAt, &incident.EndsAt, &incident.Location)
	return incident, err
}
