package httpapi

import (
	"context"

	"github.com/google/uuid"

	"voral/server/api"
	"voral/server/internal/community"
	"voral/server/internal/track"
)

func (h *handler) PreviewPublication(ctx context.Context, request api.PreviewPublicationRequestObject) (api.PreviewPublicationResponseObject, error) {
	preview, err := h.Community.PreviewPublication(ctx, readPublicationRequest(ctx, request.ID, getOrZero(request.Body)))
	if err != nil {
		return nil, err
	}
	return api.PreviewPublication200JSONResponse{
		Outlines:        preview.PublicTrack.EncodeOutlines(track.OutlineVertexCount),
		DistanceM:       roundMetres(preview.PublicTrack.LengthM()),
		HiddenDistanceM: roundMetres(max(preview.Source.DistanceM-preview.PublicTrack.LengthM(), 0)),
	}, nil
}

func (h *handler) PublishRoute(ctx context.Context, request api.PublishRouteRequestObject) (api.PublishRouteResponseObject, error) {
	publicID, xpAwarded, err := h.Community.PublishRoute(ctx, readPublicationRequest(ctx, request.ID, getOrZero(request.Body)))
	if err != nil {
		return nil, err
	}
	route, err := h.getPublicRoute(ctx, publicID)
	return api.PublishRoute200JSONResponse{Route: route, XpAwarded: xpAwarded}, err
}

func (h *handler) UnpublishRoute(ctx context.Context, request api.UnpublishRouteRequestObject) (api.UnpublishRouteResponseObject, error) {
	return api.UnpublishRoute204Response{}, h.Community.UnpublishRoute(ctx, getUser(ctx).ID, request.ID)
}

func (h *handler) CopyPublicRoute(ctx context.Context, request api.CopyPublicRouteRequestObject) (api.CopyPublicRouteResponseObject, error) {
	detail, err := h.Community.SaveCopy(ctx, getUser(ctx).ID, request.ID)
	if err != nil {
		return nil, err
	}
	return api.CopyPublicRoute201JSONResponse(h.mapRoute(ctx, detail)), nil
}

func (h *handler) RateRoute(ctx context.Context, request api.RateRouteRequestObject) (api.RateRouteResponseObject, error) {
	result, err := h.Community.RateRoute(ctx, getUser(ctx).ID, request.ID, request.Body.Stars)
	return api.RateRoute200JSONResponse{AverageRating: result.AverageRating, RatingCount: result.RatingCount, XpAwarded: result.XPAwarded}, err
}

func (h *handler) getPublicRoute(ctx context.Context, routeID uuid.UUID) (api.Route, error) {
	detail, publication, err := h.Community.GetPublicRoute(ctx, getUser(ctx).ID, routeID)
	if err != nil {
		return api.Route{}, err
	}
	route := h.mapRoute(ctx, detail)
	route.RouteSummary = addPublication(route.RouteSummary, publication)
	return route, nil
}

func readPublicationRequest(ctx context.Context, routeID uuid.UUID, body api.PublicationRequest) community.PublicationRequest {
	return community.PublicationRequest{
		OwnerID:     getUser(ctx).ID,
		RouteID:     routeID,
		Description: body.Description,
		ShowsEnds:   body.HidesEnds != nil && !*body.HidesEnds,
	}
}

func mapPublicRoute(ctx context.Context, route community.PublicRoute) api.RouteSummary {
	return addPublication(mapRouteSummary(getReader(ctx), route.Route), route.Publication)
}

func addPublication(summary api.RouteSummary, publication community.Publication) api.RouteSummary {
	summary.AverageRating = publication.AverageRating
	summary.Publication = &api.Publication{
		Author:       *mapRiderReference(&publication.Author),
		Description:  publication.Description,
		PublishedAt:  summary.CreatedAt,
		RatingCount:  publication.RatingCount,
		CommentCount: publication.CommentCount,
		MyRating:     publication.ReaderRating,
	}
	return summary
}
