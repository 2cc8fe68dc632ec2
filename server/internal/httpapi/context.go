package httpapi

import (
	"cmp"
	"context"
	"net/http"
	"net/netip"

	"voral/server/internal/account"
	"voral/server/internal/hazardtext"
	"voral/server/internal/locale"
)

type requestStateKey struct{}

// requestState is what the middleware knows about a request.
type requestState struct {
	request       *http.Request
	clientAddress netip.Addr
	// user is the zero value until the request is authenticated.
	user account.User
}

func attachRequestState(trustedProxies []netip.Prefix, next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		state := &requestState{request: r, clientAddress: findClientAddress(r, trustedProxies)}
		next.ServeHTTP(w, r.WithContext(context.WithValue(r.Context(), requestStateKey{}, state)))
	})
}

func getRequestState(ctx context.Context) *requestState {
	return ctx.Value(requestStateKey{}).(*requestState)
}

// getUser returns the signed-in user, as of the start of the request.
func getUser(ctx context.Context) account.User {
	return getRequestState(ctx).user
}

// getRequest returns the HTTP request, which a WebSocket upgrade needs.
func getRequest(ctx context.Context) *http.Request {
	return getRequestState(ctx).request
}

// getLocale returns the user's units and the language of Accept-Language, or else the user's language.
func getLocale(ctx context.Context) locale.Locale {
	user := getUser(ctx)
	return locale.Locale{
		Language: locale.MatchLanguage(getRequest(ctx).Header.Get("Accept-Language"), cmp.Or(user.Language, locale.English)),
		Units:    cmp.Or(user.Units, locale.Metric),
	}
}

// getReader returns how hazards are worded for the user. A free user gets forecast values only for the start.
func getReader(ctx context.Context) hazardtext.Reader {
	return hazardtext.Reader{Locale: getLocale(ctx), OmitsForecastValues: !getUser(ctx).HasPremiumAccess()}
}
