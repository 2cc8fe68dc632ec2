package strava

import (
	"errors"
	"fmt"

	"voral/server/internal/httpurl"
)

// Config holds the settings of a Strava application. Without a ClientID, Strava is switched off.
type Config struct {
	ClientID     string `env:"STRAVA_CLIENT_ID"`
	ClientSecret string `env:"STRAVA_CLIENT_SECRET"`
	// OAuthURL is the parent of the authorize, token and revoke endpoints.
	OAuthURL string `env:"STRAVA_OAUTH_URL"`
	APIURL   string `env:"STRAVA_API_URL"`
	// CallbackURL is the public address of this server's /strava/callback.
	CallbackURL        string `env:"STRAVA_CALLBACK_URL"`
	WebhookVerifyToken string `env:"STRAVA_WEBHOOK_VERIFY_TOKEN"`
}

// IsEnabled reports whether a Strava application is configured.
func (c Config) IsEnabled() bool {
	return c.ClientID != ""
}

// Validate names each variable that an enabled configuration lacks.
func (c Config) Validate() error {
	if !c.IsEnabled() {
		return nil
	}
	var problems []error
	requireSetting := func(isValid bool, requirement string) {
		if !isValid {
			problems = append(problems, fmt.Errorf("with STRAVA_CLIENT_ID set, %s", requirement))
		}
	}
	requireSetting(c.ClientSecret != "", "STRAVA_CLIENT_SECRET is required")
	requireSetting(httpurl.IsValid(c.OAuthURL), "STRAVA_OAUTH_URL must be an http or https URL")
	requireSetting(httpurl.IsValid(c.APIURL), "STRAVA_API_URL must be an http or https URL")
	requireSetting(httpurl.IsValid(c.CallbackURL), "STRAVA_CALLBACK_URL must be an http or https URL")
	requireSetting(c.WebhookVerifyToken != "", "STRAVA_WEBHOOK_VERIFY_TOKEN is required")
	return errors.Join(problems...)
}
