package httpapi

import (
	"context"
	"fmt"
	"net/url"

	"voral/server/api"
	"voral/server/internal/apperror"
	"voral/server/internal/library"
	"voral/server/internal/strava"
)

const appStravaURL = "voral://strava"

func (h *handler) GetStravaConnection(ctx context.Context, _ api.GetStravaConnectionRequestObject) (api.GetStravaConnectionResponseObject, error) {
	connection, err := h.describeStravaConnection(ctx)
	return api.GetStravaConnection200JSONResponse(connection), err
}

func (h *handler) CreateStravaAuthorization(ctx context.Context, _ api.CreateStravaAuthorizationRequestObject) (api.CreateStravaAuthorizationResponseObject, error) {
	consentURL, err := h.Strava.BeginAuthorization(ctx, getUser(ctx).ID)
	return api.CreateStravaAuthorization201JSONResponse{URL: consentURL}, err
}

// RedirectStravaCallback links nothing itself: the browser has no Voral token, so it cannot show who is connecting.
func (h *handler) RedirectStravaCallback(_ context.Context, request api.RedirectStravaCallbackRequestObject) (api.RedirectStravaCallbackResponseObject, error) {
	params, query := request.Params, url.Values{}
	for name, value := range map[string]*string{"code": params.Code, "state": params.State, "scope": params.Scope, "error": params.Error} {
		if value != nil {
			query.Set(name, *value)
		}
	}
	headers := api.RedirectStravaCallback302ResponseHeaders{Location: appStravaURL + "?" + query.Encode()}
	return api.RedirectStravaCallback302Response{Headers: headers}, nil
}

func (h *handler) ConnectStrava(ctx context.Context, request api.ConnectStravaRequestObject) (api.ConnectStravaResponseObject, error) {
	grant := strava.Grant{Code: request.Body.Code, State: request.Body.State, Scope: getOrZero(request.Body.Scope)}
	if err := h.Strava.FinishAuthorization(ctx, getUser(ctx).ID, grant); err != nil {
		return nil, err
	}
	connection, err := h.describeStravaConnection(ctx)
	return api.ConnectStrava200JSONResponse(connection), err
}

func (h *handler) DisconnectStrava(ctx context.Context, request api.DisconnectStravaRequestObject) (api.DisconnectStravaResponseObject, error) {
	err := h.Strava.Disconnect(ctx, getUser(ctx).ID)
	if err == nil && *request.Params.DeleteRoutes {
		err = h.Library.DeleteRoutesBySource(ctx, getUser(ctx).ID, library.SourceStrava)
	}
	return api.DisconnectStrava204Response{}, err
}

func (h *handler) ValidateStravaWebhook(_ context.Context, request api.ValidateStravaWebhookRequestObject) (api.ValidateStravaWebhookResponseObject, error) {
	if !h.Strava.IsVerifyToken(request.Params.HubVerifyToken) {
		return nil, apperror.ErrInvalidRequest
	}
	return api.ValidateStravaWebhook200JSONResponse{HubChallenge: request.Params.HubChallenge}, nil
}

func (h *handler) ReceiveStravaEvent(ctx context.Context, request api.ReceiveStravaEventRequestObject) (api.ReceiveStravaEventResponseObject, error) {
	event := request.Body
	if event.ObjectType != "athlete" || fmt.Sprint(getOrZero(event.Updates)["authorized"]) != "false" {
		return api.ReceiveStravaEvent200Response{}, nil
	}
	return api.ReceiveStravaEvent200Response{}, h.Strava.HandleDeauthorization(ctx, event.OwnerID)
}

func (h *handler) describeStravaConnection(ctx context.Context) (api.StravaConnection, error) {
	link, err := h.Strava.FindLink(ctx, getUser(ctx).ID)
	if err != nil {
		return api.StravaConnection{}, err
	}
	routeCount, err := h.Library.CountRoutesBySource(ctx, getUser(ctx).ID, library.SourceStrava)
	return api.StravaConnection{
		IsConfigured:       h.Strava.IsConfigured(),
		IsLinked:           link != nil,
		HasPrivateScope:    link != nil && link.HasPrivateScope,
		ImportedRouteCount: routeCount,
	}, err
}
