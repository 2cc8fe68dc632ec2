package account

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"voral/server/internal/apperror"
	"voral/server/internal/database"
)

// Errors of RedeemReceipt.
var (
	ErrPurchasesUnavailable = apperror.New(apperror.Unprocessable, "purchases_unavailable")
	ErrInvalidReceipt       = apperror.New(apperror.Unprocessable, "invalid_receipt")
	ErrSubscriptionExpired  = apperror.New(apperror.Unprocessable, "subscription_expired")
	ErrReceiptInUse         = apperror.New(apperror.Conflict, "receipt_in_use")
)

// Plan is the kind of a subscription.
type Plan string

// Plans. An operator gives PlanGranted.
const (
	PlanMonthly Plan = "monthly"
	PlanAnnual  Plan = "annual"
	PlanGranted Plan = "granted"
)

// Subscription gives premium access before ExpiresAt.
type Subscription struct {
	Plan      Plan
	ExpiresAt time.Time
}

// Purchase is the content of a verified receipt.
type Purchase struct {
	// ID is the same in the receipts of every renewal.
	ID string
	Subscription
}

// ReceiptVerifier checks a store's receipts.
type ReceiptVerifier interface {
	// VerifyReceipt returns ErrInvalidReceipt when the store did not issue receipt.
	VerifyReceipt(ctx context.Context, receipt string) (Purchase, error)
}

// RedeemReceipt starts or renews the user's subscription. Repeating it with the same receipt changes nothing.
func (s *Service) RedeemReceipt(ctx context.Context, userID uuid.UUID, receipt string) (User, error) {
	if s.receiptVerifier == nil {
		return User{}, ErrPurchasesUnavailable
	}
	purchase, err := s.receiptVerifier.VerifyReceipt(ctx, receipt)
	if err != nil {
		return User{}, fmt.Errorf("verify receipt of user id=%s: %w", userID, err)
	}
	now := s.now()
	if !now.Before(purchase.ExpiresAt) {
		return User{}, ErrSubscriptionExpired
	}
	result, err := s.pool.Exec(ctx, `
		INSERT INTO subscriptions AS stored (purchase_id, user_id, plan, expires_at) VALUES ($1, $2, $3, $4)
		ON CONFLICT (purchase_id) DO UPDATE
		SET plan = CASE WHEN $4 > stored.expires_at THEN $3 ELSE stored.plan END,
			expires_at = greatest(stored.expires_at, $4)
		WHERE stored.user_id = $2`, purchase.ID, userID, purchase.Plan, purchase.ExpiresAt)
	if err != nil {
		return User{}, fmt.Errorf("store subscription of user id=%s: %w", userID, err)
	}
	if result.RowsAffected() == 0 {
		return User{}, ErrReceiptInUse
	}
	return GetUser(ctx, s.pool, userID, now)
}

// GrantPremium gives the user premium access until expiresAt. It replaces an earlier grant and leaves purchases alone.
func GrantPremium(ctx context.Context, querier database.Querier, userID uuid.UUID, expiresAt time.Time) error {
	_, err := querier.Exec(ctx, `
		INSERT INTO subscriptions (purchase_id, user_id, plan, expires_at) VALUES ($1, $2, $3, $4)
		ON CONFLICT (purchase_id) DO UPDATE SET expires_at = $4`,
		"grant:"+userID.String(), userID, PlanGranted, expiresAt)
	if err != nil {
		return fmt.Errorf("grant premium to user id=%s: %w", userID, err)
	}
	return nil
}
