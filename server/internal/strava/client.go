package strava

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"
	"time"

	"golang.org/x/oauth2"

	"voral/server/internal/gpx"
)

const (
	// Strava separates scopes with commas, where OAuth has spaces.
	requestedScope = "read," + privateScope
	privateScope   = "read_all"

	oauthTimeout = 5 * time.Second
)

// client speaks Strava's protocol and stores nothing.
type client struct {
	oauth     oauth2.Config
	apiURL    string
	revokeURL string
}

// exchangeResult is the reply to an authorisation code. scope is empty when Strava omits it.
type exchangeResult struct {
	tokens    tokenPair
	athleteID int64
	scope     string
}

func newClient(config Config) client {
	oauthURL := strings.TrimSuffix(config.OAuthURL, "/")
	return client{
		oauth: oauth2.Config{
			ClientID:     config.ClientID,
			ClientSecret: config.ClientSecret,
			RedirectURL:  config.CallbackURL,
			Scopes:       []string{requestedScope},
			Endpoint: oauth2.Endpoint{
				AuthURL:   oauthURL + "/mobile/authorize",
				TokenURL:  oauthURL + "/token",
				AuthStyle: oauth2.AuthStyleInParams,
			},
		},
		apiURL:    strings.TrimSuffix(config.APIURL, "/"),
		revokeURL: oauthURL + "/revoke",
	}
}

// buildConsentURL forces the consent page, so that a rider who withheld private routes can grant them later.
func (c client) buildConsentURL(state string) string {
	return c.oauth.AuthCodeURL(state, oauth2.SetAuthURLParam("approval_prompt", "force"))
}

func (c client) exchangeCode(ctx context.Context, code string, now time.Time) (exchangeResult, error) {
	ctx, cancel := context.WithTimeout(ctx, oauthTimeout)
	defer cancel()
	token, err := c.oauth.Exchange(ctx, code)
	if err != nil {
		return exchangeResult{}, classifyTokenError(err)
	}
	athlete, _ := token.Extra("athlete").(map[string]any)
	athleteID, hasAthleteID := athlete["id"].(float64)
	if !hasAthleteID {
		return exchangeResult{}, reportOutage(errors.New("token response has no athlete.id"))
	}
	scope, _ := token.Extra("scope").(string)
	return exchangeResult{tokens: newTokenPair(token, now), athleteID: int64(athleteID), scope: scope}, nil
}

func (c client) refreshTokens(ctx context.Context, refreshToken string, now time.Time) (tokenPair, error) {
	ctx, cancel := context.WithTimeout(ctx, oauthTimeout)
	defer cancel()
	token, err := c.oauth.TokenSource(ctx, &oauth2.Token{RefreshToken: refreshToken}).Token()
	if err != nil {
		return tokenPair{}, classifyTokenError(err)
	}
	return newTokenPair(token, now), nil
}

func newTokenPair(token *oauth2.Token, now time.Time) tokenPair {
	return tokenPair{
		AccessToken:  token.AccessToken,
		RefreshToken: token.RefreshToken,
		ExpiresAt:    now.Add(time.Duration(token.ExpiresIn) * time.Second),
	}
}

func (c client) revokeToken(ctx context.Context, token string) error {
	ctx, cancel := context.WithTimeout(ctx, oauthTimeout)
	defer cancel()
	form := url.Values{"token": {token}}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, c.revokeURL, strings.NewReader(form.Encode()))
	if err != nil {
		return fmt.Errorf("build Strava revocation: %w", err)
	}
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	request.SetBasicAuth(c.oauth.ClientID, c.oauth.ClientSecret)
	_, err = sendRequest(request)
	return err
}

func (c client) fetchResource(ctx context.Context, accessToken, path string) ([]byte, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, c.apiURL+path, nil)
	if err != nil {
		return nil, fmt.Errorf("build Strava request path=%q: %w", path, err)
	}
	request.Header.Set("Authorization", "Bearer "+accessToken)
	return sendRequest(request)
}

func sendRequest(request *http.Request) ([]byte, error) {
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return nil, reportOutage(err)
	}
	defer response.Body.Close()
	// The extra byte lets gpx.Read recognise an oversized route.
	body, err := io.ReadAll(io.LimitReader(response.Body, gpx.MaxFileBytes+1))
	if err != nil {
		return nil, reportOutage(err)
	}
	if response.StatusCode != http.StatusOK {
		return nil, classifyAPIError(response, body)
	}
	return body, nil
}
