// Package fakebilling verifies the receipts of the app's fake store, dev/billing.fake.ts.
package fakebilling

import (
	"context"
	"regexp"
	"strconv"
	"time"

	"voral/server/internal/account"
)

var (
	receiptPattern   = regexp.MustCompile(`^fake:(monthly|annual):([0-9]{1,14}):[!-~]{1,128}$`)
	monthCountByPlan = map[account.Plan]int{account.PlanMonthly: 1, account.PlanAnnual: 12}
)

// Verifier accepts every receipt of the form fake:PLAN:PURCHASED_AT_UNIX_MS:RANDOM.
type Verifier struct{}

// VerifyReceipt implements account.ReceiptVerifier. The purchase lasts one period of its plan and never renews.
func (Verifier) VerifyReceipt(_ context.Context, receipt string) (account.Purchase, error) {
	match := receiptPattern.FindStringSubmatch(receipt)
	if match == nil {
		return account.Purchase{}, account.ErrInvalidReceipt
	}
	purchasedAtMs, err := strconv.ParseInt(match[2], 10, 64)
	if err != nil {
		return account.Purchase{}, account.ErrInvalidReceipt
	}
	plan := account.Plan(match[1])
	expiresAt := time.UnixMilli(purchasedAtMs).UTC().AddDate(0, monthCountByPlan[plan], 0)
	return account.Purchase{ID: receipt, Subscription: account.Subscription{Plan: plan, ExpiresAt: expiresAt}}, nil
}
