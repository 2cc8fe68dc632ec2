package main

import (
	"fmt"
	"maps"
	"path/filepath"
	"strconv"

	"voral/server/internal/config"
	"voral/server/internal/database"
)

const (
	loopbackHost  = "127.0.0.1"
	emptyScenario = "empty"
	loadTestLimit = "1000000"
)

type devSettings struct {
	config.Config
	// isEmptyScenario asks for no seed, no incidents, mild weather and rate limits for load tests.
	isEmptyScenario bool
	// extractPath is empty for the bundled extract.
	extractPath string
}

// parseSettings reads environment over the dev defaults. Mail always goes to the mailbox on mailboxPort.
func parseSettings(environment map[string]string, mailboxPort int) (devSettings, error) {
	if environment["DATABASE_URL"] == "" {
		return devSettings{}, database.ErrInvalidURL
	}
	scenario := environment["DEV_SCENARIO"]
	if scenario != "" && scenario != emptyScenario {
		return devSettings{}, fmt.Errorf("DEV_SCENARIO=%q is unknown: unset it or set it to %q", scenario, emptyScenario)
	}

	variables := map[string]string{
		"SECRET_KEY": "secret-key-of-the-dev-server-on-loopback",
		"MAIL_FROM":  "Voral <no-reply@voral.test>",
		"LOG_LEVEL":  "warn",
		// Every phone, preview and test shares the loopback address.
		"CODES_PER_CLIENT_PER_HOUR": "600",
	}
	if scenario == emptyScenario {
		variables["CODES_PER_CLIENT_PER_HOUR"] = loadTestLimit
		variables["CODES_PER_EMAIL_PER_HOUR"] = loadTestLimit
		variables["WRITES_PER_USER_PER_MINUTE"] = loadTestLimit
		variables["CONTRIBUTIONS_PER_USER_PER_MINUTE"] = loadTestLimit
	}
	for name, value := range environment {
		if value != "" {
			variables[name] = value
		}
	}
	maps.Copy(variables, map[string]string{
		"SMTP_HOST":     loopbackHost,
		"SMTP_PORT":     strconv.Itoa(mailboxPort),
		"SMTP_SECURITY": "none",
		"SMTP_USERNAME": "",
		"SMTP_PASSWORD": "",
	})

	serverConfig, err := config.Parse(variables)
	serverConfig.ElevationDirectory = resolvePath(serverConfig.ElevationDirectory, environment)
	return devSettings{
		Config:          serverConfig,
		isEmptyScenario: scenario == emptyScenario,
		extractPath:     resolvePath(environment["OSM_EXTRACT_PATH"], environment),
	}, err
}

// resolvePath resolves a relative path against the directory from which npm was run, since the dev server runs in server/.
func resolvePath(path string, environment map[string]string) string {
	if path == "" || filepath.IsAbs(path) {
		return path
	}
	return filepath.Join(environment["INIT_CWD"], path)
}
