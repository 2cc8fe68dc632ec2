package community

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"voral/server/internal/account"
	"voral/server/internal/analysis"
	"voral/server/internal/apperror"
	"voral/server/internal/database"
	"voral/server/internal/library"
	"voral/server/internal/privacy"
	"voral/server/internal/track"
)

// Reasons to refuse a publication.
var (
	ErrStravaRoute      = apperror.New(apperror.Forbidden, "strava_route_not_publishable")
	ErrRouteHidden      = apperror.New(apperror.Forbidden, "route_hidden")
	ErrAnalysisRequired = apperror.New(apperror.Conflict, "publication_needs_analysis")
	ErrNothingToPublish = apperror.New(apperror.Unprocessable, "nothing_to_publish")
)

// PublicationRequest asks to publish a route of OwnerID's library.
type PublicationRequest struct {
	OwnerID uuid.UUID
	RouteID uuid.UUID
	// Description is nil to keep that of an existing public copy.
	Description *string
	// ShowsEnds switches the privacy zones off.
	ShowsEnds bool
}

// Preview is a route with the track that other riders would see. PublicTrack is empty when zones cover all of it.
type Preview struct {
	Source      library.Route
	PublicTrack track.Track
	// zoneCount is the number of zones that trimmed PublicTrack.
	zoneCount int
}

// PreviewPublication stores the privacy zones that the route needs, so that PublishRoute gives the same track.
func (s *Service) PreviewPublication(ctx context.Context, request PublicationRequest) (Preview, error) {
	source, err := getPublishableRoute(ctx, s.Pool, request)
	if err != nil {
		return Preview{}, err
	}
	ride, err := library.LoadTrack(ctx, s.Pool, source.TrackID)
	if err != nil {
		return Preview{}, err
	}
	if request.ShowsEnds {
		return Preview{Source: source, PublicTrack: ride}, nil
	}
	zones, err := s.ensureZones(ctx, request.OwnerID, ride)
	if err != nil {
		return Preview{}, err
	}
	return Preview{Source: source, PublicTrack: privacy.TrimTrack(ride, zones), zoneCount: len(zones)}, nil
}

// PublishRoute creates a route's public copy, or updates it and keeps its id, ratings and comments. It then
// applies new privacy zones to the owner's other copies.
func (s *Service) PublishRoute(ctx context.Context, request PublicationRequest) (publicID uuid.UUID, xpAwarded int, err error) {
	preview, err := s.PreviewPublication(ctx, request)
	if err != nil {
		return uuid.Nil, 0, err
	}
	if preview.PublicTrack.LengthM() == 0 {
		return uuid.Nil, 0, ErrNothingToPublish
	}
	content, err := s.analysePublicTrack(ctx, preview.PublicTrack, preview.Source.BikeType)
	if err != nil {
		return uuid.Nil, 0, err
	}
	err = library.RunLocked(ctx, s.Pool, request.OwnerID, func(tx pgx.Tx) error {
		// The route can have been deleted or hidden during the analysis.
		source, err := getPublishableRoute(ctx, tx, request)
		if err != nil {
			return err
		}
		if publicID, err = library.SavePublicCopy(ctx, tx, source, content); err != nil {
			return err
		}
		target, err := savePublication(ctx, tx, publicID, request, preview.zoneCount)
		if err != nil || source.Source == library.SourceCopy {
			return err
		}
		xpAwarded, err = s.awardXP(ctx, tx, request.OwnerID, xpPublish, target)
		return err
	})
	if err != nil {
		return uuid.Nil, 0, err
	}
	return publicID, xpAwarded, s.applyNewZones(ctx, request.OwnerID)
}

// UnpublishRoute deletes a public copy with its ratings and comments. routeID is the copy or its source.
func (s *Service) UnpublishRoute(ctx context.Context, ownerID, routeID uuid.UUID) error {
	return library.RunLocked(ctx, s.Pool, ownerID, func(tx pgx.Tx) error {
		var sourceID uuid.UUID
		err := tx.QueryRow(ctx, `SELECT coalesce(source_route_id, id) FROM routes WHERE id = $1 AND owner_id = $2`,
			routeID, ownerID).Scan(&sourceID)
		if err != nil {
			return fmt.Errorf("find source of route id=%s: %w", routeID, database.MapNoRows(err))
		}
		return deletePublicCopy(ctx, tx, sourceID)
	})
}

func deletePublicCopy(ctx context.Context, tx pgx.Tx, sourceID uuid.UUID) error {
	if _, err := tx.Exec(ctx, `DELETE FROM routes WHERE source_route_id = $1`, sourceID); err != nil {
		return fmt.Errorf("delete public copy of route id=%s: %w", sourceID, err)
	}
	return touchRoute(ctx, tx, sourceID)
}

func getPublishableRoute(ctx context.Context, querier database.Querier, request PublicationRequest) (library.Route, error) {
	route, err := library.GetOwnRoute(ctx, querier, request.OwnerID, request.RouteID)
	if err != nil {
		return library.Route{}, err
	}
	var isHidden bool
	err = querier.QueryRow(ctx, `
		SELECT EXISTS (SELECT FROM route_tracks JOIN hidden_tracks USING (fingerprint) WHERE route_id = $1 AND user_id = $2)`,
		route.ID, route.OwnerID).Scan(&isHidden)
	switch {
	case err != nil:
		return library.Route{}, fmt.Errorf("find hidden tracks of route id=%s: %w", route.ID, err)
	case route.Source == library.SourceStrava:
		return library.Route{}, ErrStravaRoute
	case isHidden:
		return library.Route{}, ErrRouteHidden
	case route.AnalysisSummary == nil:
		// Publishing uses no quota, so it must not be a way to analyse a pending route.
		return library.Route{}, ErrAnalysisRequired
	}
	return route, nil
}

// analysePublicTrack analyses publicTrack on its own. Nothing comes from the author's analysis, which would disclose
// hidden stretches, the planned start and the author's speeds.
func (s *Service) analysePublicTrack(ctx context.Context, publicTrack track.Track, bikeType analysis.BikeType) (library.NewAnalysis, error) {
	now := s.Now()
	result, err := s.Analyser.Analyse(ctx, analysis.Request{
		Track: publicTrack, BikeType: bikeType, Speeds: account.DefaultSpeeds, StartAt: now, SkipsWeather: true,
	})
	if err != nil {
		return library.NewAnalysis{}, fmt.Errorf("analyse public track: %w", err)
	}
	result.StartAt = nil
	return library.NewAnalysis{Track: publicTrack, Result: result, Reason: library.ReasonFirst, CreatedAt: now}, nil
}

func savePublication(ctx context.Context, tx pgx.Tx, publicID uuid.UUID, request PublicationRequest, zoneCount int) (xpTarget, error) {
	if request.Description != nil {
		request.Description = new(cleanText(*request.Description))
	}
	target := xpTarget{UserID: request.OwnerID}
	err := tx.QueryRow(ctx, `
		INSERT INTO publications (route_id, description, hides_ends, zone_count, import_fingerprint)
		SELECT $1, coalesce($2, ''), $3, $5, fingerprint FROM route_tracks WHERE route_id = $4 AND previous_track_id IS NULL
		ON CONFLICT (route_id) DO UPDATE SET description = coalesce($2, publications.description), hides_ends = $3, zone_count = $5
		RETURNING import_fingerprint`,
		publicID, request.Description, !request.ShowsEnds, request.RouteID, zoneCount).Scan(&target.Fingerprint)
	if err != nil {
		return xpTarget{}, fmt.Errorf("save publication of route id=%s: %w", request.RouteID, err)
	}
	return target, touchRoute(ctx, tx, request.RouteID)
}

// touchRoute fires the trigger that advances updated_at, so that phones reload a route whose public copy changed.
func touchRoute(ctx context.Context, tx pgx.Tx, routeID uuid.UUID) error {
	if _, err := tx.Exec(ctx, `UPDATE routes SET updated_at = DEFAULT WHERE id = $1`, routeID); err != nil {
		return fmt.Errorf("touch route id=%s: %w", routeID, err)
	}
	return nil
}
