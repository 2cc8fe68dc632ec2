package alternative

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"voral/server/internal/account"
	"voral/server/internal/analysis"
	"voral/server/internal/library"
	"voral/server/internal/track"
)

// ApplyAlternative makes an alternative's track and analysis the current ones of its route.
func (s *Service) ApplyAlternative(ctx context.Context, user account.User, alternativeID uuid.UUID) (library.RouteDetail, error) {
	if err := user.RequirePremium(); err != nil {
		return library.RouteDetail{}, err
	}
	version, err := getOwnVersion(ctx, s.Pool, user.ID, alternativeID)
	if err != nil {
		return library.RouteDetail{}, err
	}
	return s.updateRoute(ctx, user, version.RouteID, func(tx pgx.Tx, route library.Route) error {
		if version.Result == nil || !s.isFresh(route, version.AnalysisID) {
			return ErrAlternativeStale
		}
		newTrack, err := track.Decode(version.Points)
		if err != nil {
			return err
		}
		trackID, err := library.AddTrackVersion(ctx, tx, route, newTrack)
		if err != nil {
			return err
		}
		return library.SaveAnalysis(ctx, tx, route, library.NewAnalysis{
			TrackID: trackID, Track: newTrack, Result: *version.Result, Reason: library.ReasonDetour, CreatedAt: version.AnalysedAt,
		})
	})
}

// UndoDetour restores the track from before the last detour and analyses it for current conditions. It needs neither
// premium nor quota, so that a rider can always get the imported track back.
func (s *Service) UndoDetour(ctx context.Context, user account.User, routeID uuid.UUID) (library.RouteDetail, error) {
	route, err := library.GetOwnRoute(ctx, s.Pool, user.ID, routeID)
	if err != nil {
		return library.RouteDetail{}, err
	}
	if route.PreviousTrackID == nil {
		return library.RouteDetail{}, ErrNoDetour
	}
	restored, err := s.analysePreviousTrack(ctx, user, route)
	if err != nil {
		return library.RouteDetail{}, err
	}
	return s.updateRoute(ctx, user, routeID, func(tx pgx.Tx, locked library.Route) error {
		if locked.Status == library.StatusAnalysing || locked.AnalysisSummary.ID != route.AnalysisSummary.ID {
			return ErrRouteChanged
		}
		return library.SaveAnalysis(ctx, tx, locked, restored)
	})
}

func (s *Service) analysePreviousTrack(ctx context.Context, user account.User, route library.Route) (library.NewAnalysis, error) {
	previousTrack, err := library.LoadTrack(ctx, s.Pool, *route.PreviousTrackID)
	if err != nil {
		return library.NewAnalysis{}, err
	}
	request := analysis.Request{Track: previousTrack, BikeType: route.BikeType, Speeds: user.AppliedSpeeds(), StartAt: s.Now()}
	if plannedStartAt := route.GetPlannedStart(s.Now()); plannedStartAt != nil && user.HasPremiumAccess() {
		request.StartAt = *plannedStartAt
	}
	result, err := s.Analyser.Analyse(ctx, request)
	return library.NewAnalysis{
		TrackID: *route.PreviousTrackID, Track: previousTrack, Result: result, Reason: library.ReasonUndo, CreatedAt: s.Now(),
	}, err
}

// updateRoute runs update on the route as it is under the library's lock, and returns the updated route.
func (s *Service) updateRoute(
	ctx context.Context, user account.User, routeID uuid.UUID, update func(pgx.Tx, library.Route) error,
) (library.RouteDetail, error) {
	err := library.RunLocked(ctx, s.Pool, user.ID, func(tx pgx.Tx) error {
		route, err := library.GetOwnRoute(ctx, tx, user.ID, routeID)
		if err != nil {
			return err
		}
		return update(tx, route)
	})
	if err != nil {
		return library.RouteDetail{}, err
	}
	return s.Library.GetRoute(ctx, user.ID, routeID)
}
