package httpapi

import (
	"context"

	"voral/server/api"
	"voral/server/internal/library"
)

func (h *handler) ListRouteLists(ctx context.Context, _ api.ListRouteListsRequestObject) (api.ListRouteListsResponseObject, error) {
	lists, err := h.Library.GetLists(ctx, getUser(ctx).ID)
	return api.ListRouteLists200JSONResponse{Items: mapSlice(lists, mapRouteList)}, err
}

func (h *handler) CreateRouteList(ctx context.Context, request api.CreateRouteListRequestObject) (api.CreateRouteListResponseObject, error) {
	list, err := h.Library.CreateList(ctx, getUser(ctx).ID, request.Body.Name)
	return api.CreateRouteList201JSONResponse(mapRouteList(list)), err
}

func (h *handler) RenameRouteList(ctx context.Context, request api.RenameRouteListRequestObject) (api.RenameRouteListResponseObject, error) {
	list, err := h.Library.RenameList(ctx, getUser(ctx).ID, request.ID, request.Body.Name)
	return api.RenameRouteList200JSONResponse(mapRouteList(list)), err
}

func (h *handler) ReorderRouteLists(ctx context.Context, request api.ReorderRouteListsRequestObject) (api.ReorderRouteListsResponseObject, error) {
	return api.ReorderRouteLists204Response{}, h.Library.ReorderLists(ctx, getUser(ctx).ID, request.Body.Ids)
}

func (h *handler) DeleteRouteList(ctx context.Context, request api.DeleteRouteListRequestObject) (api.DeleteRouteListResponseObject, error) {
	return api.DeleteRouteList204Response{}, h.Library.DeleteList(ctx, getUser(ctx).ID, request.ID)
}

func mapRouteList(list library.List) api.RouteList {
	return api.RouteList{ID: list.ID, OwnerID: list.OwnerID, Name: list.Name, Order: list.SortOrder, RouteCount: list.RouteCount}
}
