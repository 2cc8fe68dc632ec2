package httpapi

import (
	"context"

	"voral/server/api"
	"voral/server/internal/auth"
	"voral/server/internal/locale"
)

func (h *handler) RequestSignInCode(ctx context.Context, request api.RequestSignInCodeRequestObject) (api.RequestSignInCodeResponseObject, error) {
	err := h.Auth.RequestCode(ctx, request.Body.Email, locale.Language(request.Body.Language), getRequestState(ctx).clientAddress)
	return api.RequestSignInCode204Response{}, err
}

func (h *handler) VerifySignInCode(ctx context.Context, request api.VerifySignInCodeRequestObject) (api.VerifySignInCodeResponseObject, error) {
	session, err := h.Auth.VerifyCode(ctx, request.Body.Email, request.Body.Code, getRequestState(ctx).clientAddress)
	if err != nil {
		return nil, err
	}
	return api.VerifySignInCode200JSONResponse(mapSession(session)), nil
}

func (h *handler) RefreshSession(ctx context.Context, _ api.RefreshSessionRequestObject) (api.RefreshSessionResponseObject, error) {
	session, err := h.Auth.CreateSession(getUser(ctx))
	if err != nil {
		return nil, err
	}
	return api.RefreshSession200JSONResponse(mapSession(session)), nil
}

func mapSession(session auth.Session) api.Session {
	return api.Session{Token: session.Token, User: mapUser(session.User)}
}
