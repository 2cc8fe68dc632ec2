package httpapi

import (
	"context"

	"voral/server/api"
	"voral/server/internal/account"
	"voral/server/internal/community"
	"voral/server/internal/page"
)

func (h *handler) GetRider(ctx context.Context, request api.GetRiderRequestObject) (api.GetRiderResponseObject, error) {
	rider, err := h.Community.GetRider(ctx, getUser(ctx).ID, request.ID)
	return api.GetRider200JSONResponse(mapRider(rider)), err
}

func (h *handler) ListRiderRoutes(ctx context.Context, request api.ListRiderRoutesRequestObject) (api.ListRiderRoutesResponseObject, error) {
	readerID := getUser(ctx).ID
	rider, err := h.Community.GetRider(ctx, readerID, request.ID)
	if err != nil {
		return nil, err
	}
	routes, err := h.Community.ListRiderRoutes(ctx, readerID, rider.ID, page.Request{Cursor: request.Params.Cursor, Limit: *request.Params.Limit})
	return api.ListRiderRoutes200JSONResponse{
		Items:      mapSlice(routes.Items, func(route community.PublicRoute) api.RouteSummary { return mapPublicRoute(ctx, route) }),
		NextCursor: routes.NextCursor,
		TotalCount: rider.PublishedCount,
	}, err
}

func (h *handler) ListFollowers(ctx context.Context, request api.ListFollowersRequestObject) (api.ListFollowersResponseObject, error) {
	riders, err := h.Community.ListFollowers(ctx, getUser(ctx).ID, request.ID,
		page.Request{Cursor: request.Params.Cursor, Limit: *request.Params.Limit})
	return api.ListFollowers200JSONResponse(mapRiderPage(riders)), err
}

func (h *handler) ListFollowees(ctx context.Context, request api.ListFolloweesRequestObject) (api.ListFolloweesResponseObject, error) {
	riders, err := h.Community.ListFollowees(ctx, getUser(ctx).ID, request.ID,
		page.Request{Cursor: request.Params.Cursor, Limit: *request.Params.Limit})
	return api.ListFollowees200JSONResponse(mapRiderPage(riders)), err
}

func (h *handler) FollowRider(ctx context.Context, request api.FollowRiderRequestObject) (api.FollowRiderResponseObject, error) {
	return api.FollowRider204Response{}, h.Community.FollowRider(ctx, getUser(ctx).ID, request.Body.FolloweeID)
}

func (h *handler) UnfollowRider(ctx context.Context, request api.UnfollowRiderRequestObject) (api.UnfollowRiderResponseObject, error) {
	return api.UnfollowRider204Response{}, h.Community.UnfollowRider(ctx, getUser(ctx).ID, request.ID)
}

func (h *handler) ListBlockedRiders(ctx context.Context, request api.ListBlockedRidersRequestObject) (api.ListBlockedRidersResponseObject, error) {
	riders, err := h.Community.ListBlockedRiders(ctx, getUser(ctx).ID, page.Request{Cursor: request.Params.Cursor, Limit: *request.Params.Limit})
	return api.ListBlockedRiders200JSONResponse(mapRiderPage(riders)), err
}

func (h *handler) BlockRider(ctx context.Context, request api.BlockRiderRequestObject) (api.BlockRiderResponseObject, error) {
	return api.BlockRider204Response{}, h.Community.BlockRider(ctx, getUser(ctx).ID, request.Body.RiderID)
}

func (h *handler) UnblockRider(ctx context.Context, request api.UnblockRiderRequestObject) (api.UnblockRiderResponseObject, error) {
	return api.UnblockRider204Response{}, h.Community.UnblockRider(ctx, getUser(ctx).ID, request.ID)
}

func mapRiderPage(riders page.Page[community.RelatedRider]) api.RiderPage {
	return api.RiderPage{
		Items:      mapSlice(riders.Items, func(related community.RelatedRider) api.Rider { return mapRider(related.Rider) }),
		NextCursor: riders.NextCursor,
	}
}

func mapRider(rider community.Rider) api.Rider {
	return api.Rider{
		RiderReference: *mapRiderReference(&rider.RiderReference),
		Xp:             rider.XP,
		Level:          account.CalculateLevel(rider.XP),
		PublishedCount: rider.PublishedCount,
		FollowerCount:  rider.FollowerCount,
		FollowingCount: rider.FollowingCount,
		IsFollowed:     rider.IsFollowed,
		IsBlocked:      rider.IsBlocked,
	}
}

func mapRiderReference(rider *community.RiderReference) *api.RiderReference {
	if rider == nil {
		return nil
	}
	return &api.RiderReference{ID: rider.ID, DisplayName: rider.DisplayName, AvatarURL: rider.AvatarURL}
}
