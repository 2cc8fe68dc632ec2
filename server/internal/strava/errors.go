package strava

import (
	"encoding/json"
	"errors"
	"log/slog"
	"net/http"
	"strconv"
	"strings"

	"golang.org/x/oauth2"

	"voral/server/internal/apperror"
)

// Errors for the rider. None is Unauthenticated, because a 401 would sign the rider out of Voral.
var (
	ErrNotConfigured        = apperror.New(apperror.Unavailable, "strava_not_configured")
	ErrNotLinked            = apperror.New(apperror.Conflict, "strava_not_linked")
	ErrAuthorizationExpired = apperror.New(apperror.Invalid, "strava_authorization_expired")
	ErrAccessRevoked        = apperror.New(apperror.Conflict, "strava_access_revoked")
	ErrRateLimited          = apperror.New(apperror.RateLimited, "strava_rate_limited")
	ErrApplicationInactive  = apperror.New(apperror.Unavailable, "strava_application_inactive")
	ErrRouteNotFound        = apperror.New(apperror.NotFound, "strava_route_not_found")
	ErrUnavailable          = apperror.New(apperror.Unavailable, "strava_unavailable")
)

// fault is an entry of the errors array in Strava's error responses.
type fault struct {
	Resource string `json:"resource"`
	Field    string `json:"field"`
	Code     string `json:"code"`
}

// parseFault returns the zero fault for a body that names none.
func parseFault(body []byte) fault {
	var response struct {
		Errors []fault `json:"errors"`
	}
	if json.Unmarshal(body, &response) != nil || len(response.Errors) == 0 {
		return fault{}
	}
	return response.Errors[0]
}

// classifyTokenError reports ErrAccessRevoked only when Strava rejects the refresh token itself, so that a wrong client
// secret never deletes a link.
func classifyTokenError(err error) error {
	rejection, isRejection := errors.AsType[*oauth2.RetrieveError](err)
	if !isRejection {
		return reportOutage(err)
	}
	cause := parseFault(rejection.Body)
	switch {
	case rejection.Response.StatusCode == http.StatusTooManyRequests:
		return explainRateLimit(rejection.Response.Header)
	case cause.Resource == "RefreshToken":
		return ErrAccessRevoked
	case cause.Field == "code", cause.Resource == "AuthorizationCode":
		return ErrAuthorizationExpired
	case cause.Resource == "Application":
		slog.Error("Strava rejected STRAVA_CLIENT_ID or STRAVA_CLIENT_SECRET", "fault", cause)
		return ErrNotConfigured
	default:
		return reportOutage(err)
	}
}

func classifyAPIError(response *http.Response, body []byte) error {
	cause := parseFault(body)
	switch {
	case response.StatusCode == http.StatusTooManyRequests:
		return explainRateLimit(response.Header)
	case response.StatusCode == http.StatusUnauthorized:
		return ErrAccessRevoked
	case cause.Code == "Inactive":
		slog.Error("Strava application is inactive: its owner needs a Strava subscription")
		return ErrApplicationInactive
	case response.StatusCode == http.StatusNotFound:
		return ErrRouteNotFound
	default:
		slog.Warn("call Strava", "path", response.Request.URL.Path, "status", response.StatusCode, "fault", cause)
		return ErrUnavailable
	}
}

// explainRateLimit tells the daily limit from the 15-minute one. The headers hold "15-minute,daily" pairs.
func explainRateLimit(header http.Header) error {
	for _, prefix := range []string{"X-RateLimit-", "X-ReadRateLimit-"} {
		limit, limitErr := parseDailyCount(header.Get(prefix + "Limit"))
		usage, usageErr := parseDailyCount(header.Get(prefix + "Usage"))
		if limitErr == nil && usageErr == nil && usage >= limit {
			return ErrRateLimited.WithCause("strava.retry_tomorrow")
		}
	}
	return ErrRateLimited.WithCause("strava.retry_soon")
}

func parseDailyCount(pair string) (int, error) {
	_, daily, _ := strings.Cut(pair, ",")
	return strconv.Atoi(strings.TrimSpace(daily))
}

func reportOutage(err error) error {
	slog.Warn("call Strava", "error", err)
	return ErrUnavailable
}
