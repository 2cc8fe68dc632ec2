package main

import (
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/dev/mailbox"
	"voral/server/internal/account"
	"voral/server/internal/account/accounttest"
	"voral/server/internal/database/databasetest"
	"voral/server/internal/mail"
)

func TestDevRoutes(t *testing.T) {
	pool := databasetest.Open(t)
	inbox, err := mailbox.Start(t.Context(), io.Discard)
	require.NoError(t, err)
	defer inbox.Close()
	sendRequest := func(method, path, body string) *httptest.ResponseRecorder {
		response := httptest.NewRecorder()
		newDevRoutes(pool, time.Now, inbox).ServeHTTP(response, httptest.NewRequestWithContext(t.Context(), method, path, strings.NewReader(body)))
		return response
	}

	t.Run("mail lists what arrived over SMTP for a recipient, newest first", func(t *testing.T) {
		settings, err := parseSettings(map[string]string{"DATABASE_URL": "unused"}, inbox.Port)
		require.NoError(t, err)
		for _, message := range []mail.Message{
			{To: "anna+bici@example.test", Subject: "Primer", Text: "Hola\n"},
			{To: "pau@example.test", Subject: "Un altre", Text: "Hola\n"},
			{To: "anna+bici@example.test", Subject: "Últim", Text: "Adéu\n"},
		} {
			require.NoError(t, mail.NewSMTPSender(settings.Mail).Send(t.Context(), message))
		}

		response := sendRequest(http.MethodGet, "/dev/mail?to=Anna+bici@example.test", "")

		assert.JSONEq(t, `[{"subject": "Últim", "text": "Adéu\r\n"}, {"subject": "Primer", "text": "Hola\r\n"}]`, response.Body.String())
	})

	t.Run("expire-trial makes the user free", func(t *testing.T) {
		user := accounttest.CreateTrialUser(t, pool, time.Now())

		require.Equal(t, http.StatusNoContent, sendRequest(http.MethodPost, "/dev/expire-trial", `{"email": "`+user.Email+`"}`).Code)

		user, err := account.GetUser(t.Context(), pool, user.ID, time.Now())
		require.NoError(t, err)
		assert.Equal(t, account.EntitlementFree, user.Entitlement)
	})
}
