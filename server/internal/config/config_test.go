package config

import (
	"maps"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/internal/mail"
)

func parseWithOverrides(overrides map[string]string) (Config, error) {
	environment := map[string]string{
		"DATABASE_URL": "postgres://localhost/voral",
		"SECRET_KEY":   strings.Repeat("k", 32),
		"SMTP_HOST":    "smtp.example.test",
		"MAIL_FROM":    "Voral <no-reply@example.test>",
	}
	maps.Copy(environment, overrides)
	return Parse(environment)
}

func TestParseNamesEveryMissingVariable(t *testing.T) {
	_, err := Parse(map[string]string{})

	assert.Regexp(t, `DATABASE_URL.*SECRET_KEY.*SMTP_HOST.*MAIL_FROM`, err)
}

func TestParseRequiresEncryptedMailByDefault(t *testing.T) {
	config, err := parseWithOverrides(nil)

	require.NoError(t, err)
	assert.Equal(t, mail.SecurityStartTLS, config.Mail.Security)
}

func TestParseNamesInvalidVariable(t *testing.T) {
	for name, value := range map[string]string{
		"SECRET_KEY":                 "short",
		"PORT":                       "70000",
		"TRUSTED_PROXIES":            "proxy.example.test",
		"LOG_LEVEL":                  "verbose",
		"SMTP_PORT":                  "submission",
		"SMTP_SECURITY":              "ssl",
		"SMTP_USERNAME":              "user-without-password",
		"MAIL_FROM":                  "Voral",
		"WRITES_PER_USER_PER_MINUTE": "0",
	} {
		t.Run(name, func(t *testing.T) {
			_, err := parseWithOverrides(map[string]string{name: value})

			assert.ErrorContains(t, err, name)
		})
	}
}

func TestDeriveKeyDependsOnPurpose(t *testing.T) {
	config := Config{SecretKey: "secret"}

	assert.NotEqual(t, config.DeriveKey("first"), config.DeriveKey("second"))
}

func TestDeriveKeyDependsOnSecretKey(t *testing.T) {
	assert.NotEqual(t, Config{SecretKey: "first"}.DeriveKey("token"), Config{SecretKey: "second"}.DeriveKey("token"))
}
