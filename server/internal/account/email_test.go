package account_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/internal/account"
)

func TestNormaliseEmailTrimsAndLowersCase(t *testing.T) {
	actual, err := account.NormaliseEmail(" Anna.O'Neill+Bici@Example.test ")

	require.NoError(t, err)
	assert.Equal(t, "anna.o'neill+bici@example.test", actual)
}

func TestNormaliseEmailRejects(t *testing.T) {
	for name, email := range map[string]string{
		"a missing at sign":      "anna.example.test",
		"a domain without a dot": "anna@example",
		"an IP address":          "anna@[192.0.2.1]",
		"a display name":         "Anna <anna@example.test>",
		"two addresses":          "anna@example.test, pau@example.test",
		"an accent":              "núria@example.test",
	} {
		t.Run(name, func(t *testing.T) {
			_, err := account.NormaliseEmail(email)

			assert.ErrorIs(t, err, account.ErrInvalidEmail)
		})
	}
}

func FuzzNormalisedEmailIsSafeInMailHeader(f *testing.F) {
	f.Add("anna@example.test")
	f.Add("anna@example.test\r\nBcc: pau@example.test")
	f.Add(`"anna puig"@example.test`)
	f.Fuzz(func(t *testing.T, text string) {
		if email, err := account.NormaliseEmail(text); err == nil {
			assert.Regexp(t, `^[^\x00-\x20<>,;"@]+@[^\x00-\x20<>,;"@]+$`, email)
		}
	})
}
