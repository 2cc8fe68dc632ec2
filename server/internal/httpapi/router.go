package httpapi

import (
	"context"
	"fmt"
	"net/http"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gorilla/websocket"

	"voral/server/api"
	"voral/server/internal/apperror"
	"voral/server/internal/auth"
)

const (
	fallbackPattern = "/"
	// bearerSubprotocol precedes the token among a WebSocket's subprotocols, because not every client can set headers.
	bearerSubprotocol = "bearer"
)

var loadSpec = sync.OnceValues(func() (*openapi3.T, error) {
	return openapi3.NewLoader().LoadFromData(api.Spec)
})

// router is the ServeMux on which the generated code registers operations. It authenticates, limits and validates each
// request as the OpenAPI file describes its operation.
type router struct {
	*http.ServeMux
	spec         *openapi3.T
	auth         *auth.Service
	writeLimiter *userRateLimiter
}

func newRouter(services Services, settings Settings) (*router, error) {
	spec, err := loadSpec()
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI description: %w", err)
	}
	writeLimiter, err := newUserRateLimiter(settings.WritesPerUserPerMinute, services.Now)
	if err != nil {
		return nil, err
	}
	rt := &router{ServeMux: http.NewServeMux(), spec: spec, auth: services.Auth, writeLimiter: writeLimiter}
	rt.ServeMux.HandleFunc(fallbackPattern, rt.rejectUnknownOperation)
	return rt, nil
}

// HandleFunc registers the operation whose pattern has the form "METHOD /path".
func (rt *router) HandleFunc(pattern string, next func(http.ResponseWriter, *http.Request)) {
	operation := describeOperation(rt.spec, pattern)
	rt.ServeMux.HandleFunc(pattern, func(w http.ResponseWriter, r *http.Request) {
		ctx, cancel := context.WithTimeout(r.Context(), operation.timeout)
		defer cancel()
		r = r.WithContext(ctx)
		r.Body = http.MaxBytesReader(w, r.Body, operation.maxBodyBytes)
		w.Header().Set("Cache-Control", "no-store")
		w.Header().Set("X-Content-Type-Options", "nosniff")

		if operation.requiresToken {
			if err := rt.authorizeRequest(r); err != nil {
				writeError(w, r, err)
				return
			}
		}
		if err := operation.validateRequest(r); err != nil {
			writeRequestError(w, r, err)
			return
		}
		next(w, r)
	})
}

// authorizeRequest stores the token's user in the request state and applies that user's write limit.
func (rt *router) authorizeRequest(r *http.Request) error {
	user, err := rt.auth.AuthenticateToken(r.Context(), readBearerToken(r))
	if err != nil {
		return err
	}
	getRequestState(r.Context()).user = user
	isWrite := r.Method != http.MethodGet && r.Method != http.MethodHead
	if isWrite && !rt.writeLimiter.allowRequest(user.ID) {
		return errRateLimited
	}
	return nil
}

func readBearerToken(r *http.Request) string {
	if subprotocols := websocket.Subprotocols(r); len(subprotocols) == 2 && subprotocols[0] == bearerSubprotocol {
		return subprotocols[1]
	}
	if scheme, token, _ := strings.Cut(r.Header.Get("Authorization"), " "); strings.EqualFold(scheme, "Bearer") {
		return token
	}
	return ""
}

// rejectUnknownOperation replaces ServeMux's plain-text 404 and 405 replies.
func (rt *router) rejectUnknownOperation(w http.ResponseWriter, r *http.Request) {
	var allowedMethods []string
	for _, method := range []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete} {
		if _, pattern := rt.Handler(&http.Request{Method: method, URL: r.URL}); pattern != fallbackPattern {
			allowedMethods = append(allowedMethods, method)
		}
	}
	if len(allowedMethods) == 0 {
		writeError(w, r, apperror.ErrNotFound)
		return
	}
	w.Header().Set("Allow", strings.Join(allowedMethods, ", "))
	writeError(w, r, errMethodNotAllowed)
}
