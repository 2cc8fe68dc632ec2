package httpapi

import (
	"context"

	"voral/server/api"
	"voral/server/internal/hazardtext"
	"voral/server/internal/library"
)

// mapRoute renders a route for the signed-in user, whose speeds, entitlement and locale it depends on.
func (h *handler) mapRoute(ctx context.Context, detail library.RouteDetail) api.Route {
	schedule := detail.BuildRide(getUser(ctx).AppliedSpeeds()).Schedule
	route := api.Route{
		RouteSummary:   mapRouteSummary(getReader(ctx), detail.Route),
		DurationS:      int(schedule.EstimateElapsed(detail.Track.LengthM()).Seconds()),
		Polylines:      detail.Track.EncodePolylines(),
		StepLengthsDm:  detail.Track.MeasureStepLengthsDm(),
		PlannedStartAt: detail.GetPlannedStart(h.Now()),
		CanUndoDetour:  detail.PreviousTrackID != nil,
	}
	if detail.Analysis != nil {
		schedule = detail.Analysis.Result.BuildSchedule()
		route.Analysis = new(mapAnalysis(ctx, detail.Track, *detail.Analysis))
	}
	route.Profile = api.Profile{
		DistancesM:  detail.Profile.DistancesM,
		ElevationsM: detail.Profile.ElevationsM,
		ElapsedS:    schedule.ListProfileElapsedS(),
		Attribution: omitZero(detail.Profile.Attribution),
	}
	return route
}

func mapRouteSummary(reader hazardtext.Reader, route library.Route) api.RouteSummary {
	summary := api.RouteSummary{
		ID:        route.ID,
		OwnerID:   route.OwnerID,
		Name:      route.Name,
		BikeType:  api.BikeType(route.BikeType),
		Source:    api.RouteSource(route.Source),
		DistanceM: roundMetres(route.DistanceM),
		GainM:     route.GainM,
		ListID:    route.ListID,
		Status:    api.RouteStatus(route.Status),
		Score:     route.Score,
		IsPublic:  route.IsPublic,
		StartLat:  roundCoordinate(route.StartLat),
		StartLon:  roundCoordinate(route.StartLon),
		Geohash:   route.Geohash,
		CreatedAt: route.CreatedAt,
		UpdatedAt: route.UpdatedAt,
		Outlines:  route.Outlines,
	}
	if current := route.AnalysisSummary; current != nil {
		summary.LastAnalysedAt, summary.AnalysisSummary = &current.CreatedAt, new(mapAnalysisSummary(reader, *current))
	}
	if publicCopy := route.PublicCopy; publicCopy != nil {
		summary.PublicCopy = &api.PublicCopyReference{
			ID: publicCopy.ID, Description: publicCopy.Description, HidesEnds: publicCopy.HidesEnds, IsHidden: publicCopy.IsHidden,
		}
	}
	return summary
}
