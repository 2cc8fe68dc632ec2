package httpapi

import (
	"context"
	"math"

	"voral/server/api"
	"voral/server/internal/analysis"
	"voral/server/internal/community"
	"voral/server/internal/page"
	"voral/server/internal/track"
)

func (h *handler) DiscoverRoutes(ctx context.Context, request api.DiscoverRoutesRequestObject) (api.DiscoverRoutesResponseObject, error) {
	routes, err := h.Community.DiscoverRoutes(ctx, getUser(ctx).ID, readDiscoverQuery(request.Params))
	if err != nil {
		return nil, err
	}
	items := mapSlice(routes.Items, func(route community.DiscoveredRoute) api.DiscoveredRoute {
		return api.DiscoveredRoute{RouteSummary: mapPublicRoute(ctx, route.PublicRoute), DistanceAwayM: roundMetres(route.DistanceAwayM)}
	})
	return api.DiscoverRoutes200JSONResponse{Items: items, NextCursor: routes.NextCursor}, nil
}

func readDiscoverQuery(params api.DiscoverRoutesParams) community.DiscoverQuery {
	query := community.DiscoverQuery{
		Area:           community.Area{West: params.Bbox[0], South: params.Bbox[1], East: params.Bbox[2], North: params.Bbox[3]},
		DistanceM:      readRange(getOrZero(params.Distance)),
		GainM:          readRange(getOrZero(params.Gain)),
		MinScore:       getOrZero(params.MinScore),
		BikeType:       analysis.BikeType(getOrZero(params.BikeType)),
		IsFollowedOnly: getOrZero(params.FollowedOnly),
		Page:           page.Request{Cursor: params.Cursor, Limit: *params.Limit},
	}
	if near := getOrZero(params.Near); len(near) == 2 {
		query.Origin = &track.Point{Lon: near[0], Lat: near[1]}
	}
	return query
}

// readRange reads a minimum and an optional maximum.
func readRange(bounds []float64) *community.Range {
	switch len(bounds) {
	case 0:
		return nil
	case 1:
		return &community.Range{Min: bounds[0], Max: math.Inf(1)}
	default:
		return &community.Range{Min: bounds[0], Max: bounds[1]}
	}
}
