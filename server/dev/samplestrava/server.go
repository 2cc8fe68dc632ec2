// Package samplestrava stands in for Strava's OAuth and route API, with one athlete.
package samplestrava

import (
	"context"
	"encoding/json"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"net/url"
	"strings"
	"sync"

	"voral/server/internal/strava"
)

// AthleteID identifies the athlete whom every authorisation connects.
const AthleteID = 81_234_567

const (
	clientID     = "10001"
	clientSecret = "sample-client-secret"
)

// Server is the stand-in's HTTP handler.
type Server struct {
	mux    *http.ServeMux
	routes []Route

	mutex        sync.Mutex
	scopesByCode map[string]string
	// grant is nil while the athlete has not authorised the application.
	grant *grant
}

type grant struct {
	accessToken  string
	refreshToken string
	scope        string
}

// NewServer returns a stand-in whose athlete has routes.
func NewServer(routes []Route) *Server {
	server := &Server{mux: http.NewServeMux(), routes: routes, scopesByCode: map[string]string{}}
	server.mux.HandleFunc("GET /oauth/mobile/authorize", server.showConsent)
	server.mux.HandleFunc("POST /oauth/mobile/authorize", server.submitConsent)
	server.mux.HandleFunc("POST /oauth/token", server.issueTokens)
	server.mux.HandleFunc("POST /oauth/revoke", server.revokeToken)
	server.mux.HandleFunc("GET /api/v3/athletes/{id}/routes", server.requireToken(server.listRoutes))
	server.mux.HandleFunc("GET /api/v3/routes/{id}/export_gpx", server.requireToken(server.exportRoute))
	return server
}

// NewConfig returns the settings with which the Voral server at voralURL uses a stand-in at standInURL.
func NewConfig(standInURL, voralURL string) strava.Config {
	return strava.Config{
		ClientID:           clientID,
		ClientSecret:       clientSecret,
		OAuthURL:           standInURL + "/oauth",
		APIURL:             standInURL + "/api/v3",
		CallbackURL:        voralURL + "/strava/callback",
		WebhookVerifyToken: "sample-verify-token",
	}
}

func (s *Server) ServeHTTP(response http.ResponseWriter, request *http.Request) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.mux.ServeHTTP(response, request)
}

// AnswerConsent submits the consent page at consentURL with the form values in answer, and returns the callback URL to
// which the browser is sent.
func (s *Server) AnswerConsent(ctx context.Context, consentURL, answer string) (*url.URL, error) {
	submission := httptest.NewRequestWithContext(ctx, http.MethodPost, consentURL, strings.NewReader(answer))
	submission.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	recorder := httptest.NewRecorder()
	s.ServeHTTP(recorder, submission)
	return url.Parse(recorder.Header().Get("Location"))
}

// IsAuthorized reports whether the application holds valid tokens.
func (s *Server) IsAuthorized() bool {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.grant != nil
}

// Deauthorize acts as the athlete who removes the application in Strava's settings.
func (s *Server) Deauthorize() {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.grant = nil
}

// WriteFault writes an error in Strava's format.
func WriteFault(response http.ResponseWriter, status int, resource, field, code string) {
	writeJSON(response, status, map[string]any{
		"message": http.StatusText(status),
		"errors":  []map[string]string{{"resource": resource, "field": field, "code": code}},
	})
}

func writeJSON(response http.ResponseWriter, status int, body any) {
	response.Header().Set("Content-Type", "application/json")
	response.WriteHeader(status)
	logWriteError(json.NewEncoder(response).Encode(body))
}

func logWriteError(err error) {
	if err != nil {
		slog.Warn("write sample Strava response", "error", err)
	}
}
