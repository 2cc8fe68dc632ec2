package main

import (
	"io"
	"net/http"
	"net/http/httptest"
	"os"
	"os/exec"
	"strings"
	"testing"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/internal/account"
	"voral/server/internal/account/accounttest"
	"voral/server/internal/apitest"
	"voral/server/internal/database"
	"voral/server/internal/database/databasetest"
)

// useTestDatabase points DATABASE_URL at a new migrated database.
func useTestDatabase(t *testing.T) *pgxpool.Pool {
	pool := databasetest.Open(t)
	databaseURL, err := database.ReplaceName(os.Getenv("DATABASE_URL"), pool.Config().ConnConfig.Database)
	require.NoError(t, err)
	t.Setenv("DATABASE_URL", databaseURL)
	return pool
}

func TestReleaseServer(t *testing.T) {
	pool := databasetest.Open(t)
	server, err := assembleServer(apitest.ParseConfig(t), pool)
	require.NoError(t, err)
	session, err := server.Services.Auth.CreateSession(accounttest.CreateFreeUser(t, pool, time.Now()))
	require.NoError(t, err)
	sendRequest := func(method, path, body string) *httptest.ResponseRecorder {
		request := httptest.NewRequestWithContext(t.Context(), method, path, strings.NewReader(body))
		request.Header = http.Header{"Authorization": {"Bearer " + session.Token}, "Content-Type": {"application/json"}}
		response := httptest.NewRecorder()
		server.Handler.ServeHTTP(response, request)
		return response
	}

	t.Run("has no dev routes", func(t *testing.T) {
		assert.Equal(t, http.StatusNotFound, sendRequest(http.MethodGet, "/dev/mail?to=trial@voral.test", "").Code)
		assert.Equal(t, http.StatusNotFound, sendRequest(http.MethodPost, "/dev/expire-trial", `{"email": "`+session.User.Email+`"}`).Code)
	})

	t.Run("refuses the fake store's receipts", func(t *testing.T) {
		response := sendRequest(http.MethodPost, "/me/subscription", `{"receipt": "fake:annual:4102444800000:abc"}`)

		assert.JSONEq(t, `{"code": "purchases_unavailable", "message": "Purchases are not available yet."}`, response.Body.String())
	})
}

func TestReleaseBinaryLinksNoDevOrTestPackage(t *testing.T) {
	dependencies, err := exec.CommandContext(t.Context(), "go", "list", "-deps", ".").Output()

	require.NoError(t, err)
	require.Contains(t, string(dependencies), "voral/server/internal/app")
	assert.NotRegexp(t, `(?m)^(voral/server/dev.*|testing)$`, string(dependencies))
}

func TestAccountCommands(t *testing.T) {
	pool := useTestDatabase(t)
	runForUser := func(t *testing.T, commandName string, values ...string) account.User {
		user := accounttest.CreateFreeUser(t, pool, time.Now())
		for _, value := range values {
			require.NoError(t, runCommand(t.Context(), []string{commandName, strings.ToUpper(user.Email), value}, io.Discard))
		}
		user, err := account.GetUser(t.Context(), pool, user.ID, time.Now())
		require.NoError(t, err)
		return user
	}

	t.Run("set-role makes a moderator", func(t *testing.T) {
		assert.Equal(t, account.RoleModerator, runForUser(t, "set-role", "moderator").Role)
	})

	t.Run("grant-premium gives premium", func(t *testing.T) {
		assert.Equal(t, account.EntitlementPremium, runForUser(t, "grant-premium", "30").Entitlement)
	})

	t.Run("grant-premium for zero days ends the grant", func(t *testing.T) {
		assert.Equal(t, account.EntitlementFree, runForUser(t, "grant-premium", "30", "0").Entitlement)
	})

	for commandLine, expectedMessage := range map[string]string{
		"set-role nobody@example.test moderator": "no account has the email nobody@example.test",
		"set-role anna@example.test admin":       `unknown role "admin"; usage: voral set-role EMAIL rider|moderator`,
		"grant-premium anna@example.test -1":     `DAYS="-1" must be an integer from 0 to 36500`,
		"grant-premium":                          "usage: voral grant-premium EMAIL DAYS",
		"grant":                                  `unknown command "grant"`,
	} {
		t.Run("explains the failure of "+commandLine, func(t *testing.T) {
			assert.ErrorContains(t, runCommand(t.Context(), strings.Fields(commandLine), io.Discard), expectedMessage)
		})
	}
}
