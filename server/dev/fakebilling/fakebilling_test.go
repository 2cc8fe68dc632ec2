package fakebilling

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/internal/account"
)

func TestPurchaseLastsOnePeriodOfItsPlan(t *testing.T) {
	// 1798761600000 is the start of 2027.
	for receipt, expected := range map[string]time.Time{
		"fake:monthly:1798761600000:abc": time.Date(2027, time.February, 1, 0, 0, 0, 0, time.UTC),
		"fake:annual:1798761600000:abc":  time.Date(2028, time.January, 1, 0, 0, 0, 0, time.UTC),
	} {
		purchase, err := Verifier{}.VerifyReceipt(t.Context(), receipt)

		require.NoError(t, err)
		assert.Equal(t, expected, purchase.ExpiresAt)
	}
}

func TestMalformedReceiptIsInvalid(t *testing.T) {
	for _, receipt := range []string{"fake:granted:1798761600000:abc", "fake:annual:today:abc", "fake:annual:1798761600000", "other"} {
		_, err := Verifier{}.VerifyReceipt(t.Context(), receipt)

		assert.ErrorIs(t, err, account.ErrInvalidReceipt, receipt)
	}
}
