// Package config reads and validates the server's environment variables. docs/configuration.md describes each.
package config

import (
	"crypto/hmac"
	"crypto/sha256"
	"errors"
	"fmt"
	"log/slog"
	"net/netip"

	"github.com/caarlos0/env/v11"

	"voral/server/internal/analysisjob"
	"voral/server/internal/incident"
	"voral/server/internal/mail"
	"voral/server/internal/strava"
	"voral/server/internal/weather"
)

const minSecretKeyLength = 32

// Config holds every setting of a running server.
type Config struct {
	DatabaseURL    string         `env:"DATABASE_URL,notEmpty"`
	SecretKey      string         `env:"SECRET_KEY,notEmpty"`
	ListenHost     string         `env:"LISTEN_HOST"`
	Port           uint16         `env:"PORT" envDefault:"8080"`
	TrustedProxies []netip.Prefix `env:"TRUSTED_PROXIES"`
	LogLevel       slog.Level     `env:"LOG_LEVEL" envDefault:"info"`
	// ElevationDirectory holds SRTM tiles. Empty means no terrain.
	ElevationDirectory string `env:"ELEVATION_DIRECTORY"`

	WritesPerUserPerMinute        int `env:"WRITES_PER_USER_PER_MINUTE" envDefault:"120"`
	ContributionsPerUserPerMinute int `env:"CONTRIBUTIONS_PER_USER_PER_MINUTE" envDefault:"30"`
	CodesPerEmailPerHour          int `env:"CODES_PER_EMAIL_PER_HOUR" envDefault:"5"`
	CodesPerClientPerHour         int `env:"CODES_PER_CLIENT_PER_HOUR" envDefault:"60"`

	Mail          mail.Config
	Analysis      analysisjob.Config
	Forecast      weather.Config
	Strava        strava.Config
	IncidentFeeds []incident.Feed `envPrefix:"INCIDENT_FEED"`
}

// Parse returns the settings in environment, or an error that names the invalid variables.
func Parse(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err == nil {
		err = config.validate()
	}
	if err != nil {
		return Config{}, fmt.Errorf("invalid configuration (see docs/configuration.md): %w", nameUnparsableVariable(err, environment))
	}
	return config, nil
}

// DeriveKey returns a 32-byte key from SECRET_KEY. Keys of different purposes are independent.
func (c Config) DeriveKey(purpose string) []byte {
	hash := hmac.New(sha256.New, []byte(c.SecretKey))
	hash.Write([]byte(purpose))
	return hash.Sum(nil)
}

func (c Config) validate() error {
	return errors.Join(
		validateSecretKey(c.SecretKey),
		validatePositive("WRITES_PER_USER_PER_MINUTE", c.WritesPerUserPerMinute),
		validatePositive("CONTRIBUTIONS_PER_USER_PER_MINUTE", c.ContributionsPerUserPerMinute),
		validatePositive("CODES_PER_EMAIL_PER_HOUR", c.CodesPerEmailPerHour),
		validatePositive("CODES_PER_CLIENT_PER_HOUR", c.CodesPerClientPerHour),
		c.Mail.Validate(),
		c.Forecast.Validate(),
		incident.ValidateFeeds(c.IncidentFeeds),
		c.Strava.Validate(),
	)
}

func validateSecretKey(secretKey string) error {
	if len(secretKey) < minSecretKeyLength {
		return fmt.Errorf(`SECRET_KEY must have at least %d characters: generate it with "openssl rand -hex 32"`, minSecretKeyLength)
	}
	return nil
}

func validatePositive(name string, value int) error {
	if value <= 0 {
		return fmt.Errorf("%s=%d must be positive", name, value)
	}
	return nil
}
