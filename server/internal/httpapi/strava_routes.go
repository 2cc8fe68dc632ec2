package httpapi

import (
	"context"

	"voral/server/api"
	"voral/server/internal/analysis"
	"voral/server/internal/library"
	"voral/server/internal/strava"
)

func (h *handler) ListStravaRoutes(ctx context.Context, request api.ListStravaRoutesRequestObject) (api.ListStravaRoutesResponseObject, error) {
	routes, err := h.Strava.ListRoutes(ctx, getUser(ctx).ID, getOrZero(request.Params.Search), request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	return api.ListStravaRoutes200JSONResponse{Items: mapSlice(routes.Items, mapStravaRoute), NextCursor: routes.NextCursor}, nil
}

func (h *handler) PreviewStravaRoute(ctx context.Context, request api.PreviewStravaRouteRequestObject) (api.PreviewStravaRouteResponseObject, error) {
	file, err := h.Strava.FetchRoute(ctx, getUser(ctx).ID, request.StravaRouteID)
	if err != nil {
		return nil, err
	}
	preview, err := h.buildImportPreview(ctx, file, api.RouteSourceStrava)
	return api.PreviewStravaRoute200JSONResponse(preview), err
}

func (h *handler) ImportStravaRoute(ctx context.Context, request api.ImportStravaRouteRequestObject) (api.ImportStravaRouteResponseObject, error) {
	file, err := h.Strava.FetchRoute(ctx, getUser(ctx).ID, request.StravaRouteID)
	if err != nil {
		return nil, err
	}
	detail, err := h.Library.CreateRoute(ctx, library.NewRoute{
		OwnerID:        getUser(ctx).ID,
		Name:           chooseRouteName(ctx, getOrZero(request.Body.Name), file),
		BikeType:       analysis.BikeType(request.Body.BikeType),
		Source:         library.SourceStrava,
		ListID:         request.Body.ListID,
		IdempotencyKey: request.Params.IdempotencyKey,
		Track:          file.Track,
	})
	if err != nil {
		return nil, err
	}
	return api.ImportStravaRoute201JSONResponse(h.mapRoute(ctx, detail)), nil
}

func mapStravaRoute(route strava.Route) api.StravaRoute {
	bikeType := api.BikeTypeRoad
	if route.IsGravel {
		bikeType = api.BikeTypeGravel
	}
	return api.StravaRoute{
		ID:        route.ID,
		Name:      route.Name,
		DistanceM: roundMetres(route.DistanceM),
		GainM:     route.GainM,
		BikeType:  bikeType,
		IsPrivate: route.IsPrivate,
		Outlines:  route.Outlines,
	}
}
