package samplestrava

import (
	"crypto/rand"
	_ "embed"
	"net/http"
	"net/url"
	"time"
)

const (
	accessTokenLifetime = 6 * time.Hour
	publicScope         = "read"
	fullScope           = "read,read_all"
)

//go:embed consent.html
var consentPage []byte

func (s *Server) showConsent(response http.ResponseWriter, request *http.Request) {
	switch query := request.URL.Query(); {
	case query.Get("client_id") != clientID:
		WriteFault(response, http.StatusBadRequest, "Application", "client_id", "invalid")
	case query.Get("response_type") != "code":
		WriteFault(response, http.StatusBadRequest, "Authorize", "response_type", "invalid")
	case query.Get("scope") != fullScope:
		WriteFault(response, http.StatusBadRequest, "Authorize", "scope", "invalid")
	default:
		_, err := response.Write(consentPage)
		logWriteError(err)
	}
}

func (s *Server) submitConsent(response http.ResponseWriter, request *http.Request) {
	callback := url.Values{"state": {request.FormValue("state")}}
	if request.FormValue("decision") == "allow" {
		code, scope := rand.Text(), publicScope
		if request.FormValue("private") != "" {
			scope = fullScope
		}
		s.scopesByCode[code] = scope
		callback.Set("code", code)
		callback.Set("scope", scope)
	} else {
		callback.Set("error", "access_denied")
	}
	http.Redirect(response, request, request.FormValue("redirect_uri")+"?"+callback.Encode(), http.StatusFound)
}

func (s *Server) issueTokens(response http.ResponseWriter, request *http.Request) {
	if request.FormValue("client_id") != clientID || request.FormValue("client_secret") != clientSecret {
		WriteFault(response, http.StatusBadRequest, "Application", "client_id", "invalid")
		return
	}
	if request.FormValue("grant_type") == "refresh_token" {
		if s.grant == nil || request.FormValue("refresh_token") != s.grant.refreshToken {
			WriteFault(response, http.StatusBadRequest, "RefreshToken", "refresh_token", "invalid")
			return
		}
		writeJSON(response, http.StatusOK, s.rotateTokens(s.grant.scope))
		return
	}
	scope, isIssued := s.scopesByCode[request.FormValue("code")]
	if !isIssued || request.FormValue("grant_type") != "authorization_code" {
		WriteFault(response, http.StatusBadRequest, "RequestToken", "code", "invalid")
		return
	}
	delete(s.scopesByCode, request.FormValue("code"))
	body := s.rotateTokens(scope)
	body["scope"], body["athlete"] = scope, map[string]any{"id": AthleteID}
	writeJSON(response, http.StatusOK, body)
}

// rotateTokens invalidates the previous tokens and returns the body that announces the new ones.
func (s *Server) rotateTokens(scope string) map[string]any {
	s.grant = &grant{accessToken: "access-" + rand.Text(), refreshToken: "refresh-" + rand.Text(), scope: scope}
	return map[string]any{
		"token_type":    "Bearer",
		"access_token":  s.grant.accessToken,
		"refresh_token": s.grant.refreshToken,
		"expires_at":    time.Now().Add(accessTokenLifetime).Unix(),
		"expires_in":    int(accessTokenLifetime.Seconds()),
	}
}

func (s *Server) revokeToken(response http.ResponseWriter, request *http.Request) {
	if id, secret, _ := request.BasicAuth(); id != clientID || secret != clientSecret {
		WriteFault(response, http.StatusUnauthorized, "Application", "", "invalid")
		return
	}
	if token := request.FormValue("token"); s.grant != nil && (token == s.grant.accessToken || token == s.grant.refreshToken) {
		s.grant = nil
	}
}

func (s *Server) requireToken(next http.HandlerFunc) http.HandlerFunc {
	return func(response http.ResponseWriter, request *http.Request) {
		if s.grant == nil || request.Header.Get("Authorization") != "Bearer "+s.grant.accessToken {
			WriteFault(response, http.StatusUnauthorized, "Athlete", "access_token", "invalid")
			return
		}
		next(response, request)
	}
}
