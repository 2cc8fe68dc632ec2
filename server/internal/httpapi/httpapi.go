// Package httpapi serves the operations of api/openapi.yaml. Each resource has a file of handlers, which convert
// between the API's models and the subjects' types and return errors unchanged.
package httpapi

import (
	"context"
	"fmt"
	"net/http"
	"net/netip"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/klauspost/compress/gzhttp"

	"voral/server/api"
	"voral/server/internal/account"
	"voral/server/internal/alternative"
	"voral/server/internal/analysis"
	"voral/server/internal/analysisjob"
	"voral/server/internal/auth"
	"voral/server/internal/community"
	"voral/server/internal/elevation"
	"voral/server/internal/incident"
	"voral/server/internal/library"
	"voral/server/internal/roadstore"
	"voral/server/internal/strava"
	"voral/server/internal/weather"
)

// Services holds what the handlers call.
type Services struct {
	Pool         *pgxpool.Pool
	Now          func() time.Time
	Auth         *auth.Service
	Accounts     *account.Service
	Weather      *weather.Service
	Strava       *strava.Service
	Terrain      elevation.Terrain
	Roads        *roadstore.Store
	Incidents    *incident.Store
	Alternatives *alternative.Service
	Library      *library.Store
	Analyser     *analysis.Analyser
	AnalysisJobs *analysisjob.Service
	Community    *community.Service
}

// Settings holds the configuration of the middleware.
type Settings struct {
	// TrustedProxies are the networks whose X-Forwarded-For header is read.
	TrustedProxies                []netip.Prefix
	WritesPerUserPerMinute        int
	ContributionsPerUserPerMinute int
}

// handler implements api.StrictServerInterface.
type handler struct {
	Services
}

// NewHandler returns the whole HTTP API.
func NewHandler(services Services, settings Settings) (http.Handler, error) {
	router, err := newRouter(services, settings)
	if err != nil {
		return nil, err
	}
	contributionLimiter, err := newUserRateLimiter(settings.ContributionsPerUserPerMinute, services.Now)
	if err != nil {
		return nil, err
	}
	middlewares := []api.StrictMiddlewareFunc{limitContributions(contributionLimiter)}
	strictHandler := api.NewStrictHandlerWithOptions(&handler{Services: services}, middlewares, api.StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  writeRequestError,
		ResponseErrorHandlerFunc: writeError,
	})
	operations := api.HandlerWithOptions(strictHandler, api.StdHTTPServerOptions{
		BaseRouter:       router,
		ErrorHandlerFunc: writeRequestError,
	})
	return gzhttp.GzipHandler(attachRequestState(settings.TrustedProxies, logRequests(recoverPanics(operations)))), nil
}

func (h *handler) GetHealth(ctx context.Context, _ api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	if err := h.Pool.Ping(ctx); err != nil {
		return nil, fmt.Errorf("%w: ping database: %w", errServiceUnavailable, err)
	}
	return api.GetHealth200Response{}, nil
}
