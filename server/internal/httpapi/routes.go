package httpapi

import (
	"context"
	"errors"

	"voral/server/api"
	"voral/server/internal/analysis"
	"voral/server/internal/apperror"
	"voral/server/internal/library"
	"voral/server/internal/page"
)

func (h *handler) ListRoutes(ctx context.Context, request api.ListRoutesRequestObject) (api.ListRoutesResponseObject, error) {
	routes, err := h.Library.ListRoutes(ctx, getUser(ctx).ID, library.RouteQuery{
		ListID: request.Params.ListID,
		Search: getOrZero(request.Params.Search),
		Sort:   library.Sort(getOrZero(request.Params.Sort)),
		Page:   page.Request{Cursor: request.Params.Cursor, Limit: *request.Params.Limit},
	})
	if err != nil {
		return nil, err
	}
	reader := getReader(ctx)
	return api.ListRoutes200JSONResponse{
		Items:      mapSlice(routes.Items, func(route library.Route) api.RouteSummary { return mapRouteSummary(reader, route) }),
		NextCursor: routes.NextCursor,
		TotalCount: routes.TotalCount,
	}, nil
}

func (h *handler) ImportRoute(ctx context.Context, request api.ImportRouteRequestObject) (api.ImportRouteResponseObject, error) {
	upload, err := readRouteUpload(ctx, request.Body)
	if err != nil {
		return nil, err
	}
	detail, err := h.Library.CreateRoute(ctx, library.NewRoute{
		OwnerID:        getUser(ctx).ID,
		Name:           upload.Name,
		BikeType:       analysis.BikeType(upload.BikeType),
		Source:         library.Source(upload.Source),
		ListID:         upload.ListID,
		IdempotencyKey: request.Params.IdempotencyKey,
		Track:          upload.File.Track,
	})
	if err != nil {
		return nil, err
	}
	return api.ImportRoute201JSONResponse(h.mapRoute(ctx, detail)), nil
}

func (h *handler) GetRoute(ctx context.Context, request api.GetRouteRequestObject) (api.GetRouteResponseObject, error) {
	detail, err := h.Library.GetRoute(ctx, getUser(ctx).ID, request.ID)
	if errors.Is(err, apperror.ErrNotFound) {
		publicCopy, err := h.getPublicRoute(ctx, request.ID)
		return api.GetRoute200JSONResponse(publicCopy), err
	}
	if err != nil {
		return nil, err
	}
	return api.GetRoute200JSONResponse(h.mapRoute(ctx, detail)), nil
}

func (h *handler) UpdateRoute(ctx context.Context, request api.UpdateRouteRequestObject) (api.UpdateRouteResponseObject, error) {
	if err := h.Library.RenameRoute(ctx, getUser(ctx).ID, request.ID, request.Body.Name); err != nil {
		return nil, err
	}
	detail, err := h.Library.GetRoute(ctx, getUser(ctx).ID, request.ID)
	if err != nil {
		return nil, err
	}
	return api.UpdateRoute200JSONResponse(h.mapRoute(ctx, detail)), nil
}

func (h *handler) MoveRoute(ctx context.Context, request api.MoveRouteRequestObject) (api.MoveRouteResponseObject, error) {
	return api.MoveRoute204Response{}, h.Library.MoveRoute(ctx, getUser(ctx).ID, request.ID, request.Body.ListID)
}

func (h *handler) DeleteRoute(ctx context.Context, request api.DeleteRouteRequestObject) (api.DeleteRouteResponseObject, error) {
	return api.DeleteRoute204Response{}, h.Library.DeleteRoute(ctx, getUser(ctx).ID, request.ID)
}
