package library

import (
	"context"
	"encoding/json"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"voral/server/internal/account"
	"voral/server/internal/database"
	"voral/server/internal/track"
)

// Sections of a user's data export. They include the user's public copies.
var (
	ExportLists = account.ExportRows(`
		SELECT id, name, sort_order AS "order" FROM route_lists WHERE owner_id = $1 ORDER BY sort_order`)
	ExportRoutes = account.ExportRows(`
		SELECT id, name, bike_type AS "bikeType", source, list_id AS "listId", status, is_public AS "isPublic",
			source_route_id AS "sourceRouteId", distance_m AS "distanceM", gain_m AS "gainM", score, geohash,
			planned_start_at AS "plannedStartAt", track_id AS "trackId", analysis_id AS "analysisId", created_at AS "createdAt"
		FROM routes WHERE owner_id = $1 ORDER BY created_at, id`)
	// ExportAnalyses omits what describes the map and the weather instead of the user: the profile, road segments,
	// forecast and the facts of each hazard and notice.
	ExportAnalyses = account.ExportRows(`
		SELECT a.id, a.route_id AS "routeId", a.track_id AS "trackId", a.created_at AS "createdAt",
			result."bikeType", result.pace, result."startAt", result.score, result.checks,
			ARRAY(SELECT hazard - 'facts' FROM unnest(result.hazards) hazard) AS hazards,
			ARRAY(SELECT notice - 'facts' FROM unnest(result.notices) notice) AS notices
		FROM analyses a JOIN routes r ON r.id = a.route_id,
			json_to_record(a.result) AS result("bikeType" json, pace json, "startAt" json, score json, hazards jsonb[], notices jsonb[], checks json)
		WHERE r.owner_id = $1 ORDER BY a.created_at, a.id`)
)

type exportedTrack struct {
	ID        uuid.UUID `json:"id"`
	RouteID   uuid.UUID `json:"routeId"`
	Polylines []string  `json:"polylines"`
	// ElevationsM has one element for each point of Polylines.
	ElevationsM []*float64 `json:"elevationsM"`
}

// ExportTracks is the section of every track version of the user's routes.
func ExportTracks(ctx context.Context, querier database.Querier, userID uuid.UUID) (any, error) {
	return database.QueryAll(ctx, querier, encodeExportedTrack, `
		SELECT t.id, t.route_id, t.points FROM route_tracks t JOIN routes r ON r.id = t.route_id
		WHERE r.owner_id = $1 ORDER BY t.id`, userID)
}

// encodeExportedTrack encodes each row at once, so that only one decoded track is in memory.
func encodeExportedTrack(row pgx.CollectableRow) (json.RawMessage, error) {
	var exported exportedTrack
	var points []byte
	if err := row.Scan(&exported.ID, &exported.RouteID, &points); err != nil {
		return nil, err
	}
	version, err := track.Decode(points)
	if err != nil {
		return nil, err
	}
	exported.Polylines, exported.ElevationsM = version.EncodePolylines(), make([]*float64, len(version.Points))
	for index, point := range version.Points {
		if point.HasElevation {
			exported.ElevationsM[index] = &version.Points[index].ElevationM
		}
	}
	return json.Marshal(exported)
}
