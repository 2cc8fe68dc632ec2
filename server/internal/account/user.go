// Package account holds users: their settings, entitlement, quota, subscriptions, data export and deletion.
package account

import (
	"math"
	"time"

	"github.com/google/uuid"

	"voral/server/internal/apperror"
	"voral/server/internal/locale"
)

// TrialDuration is the length of the trial that the first sign-in starts.
const TrialDuration = 14 * 24 * time.Hour

const xpPerSquaredLevel = 50

// DefaultSpeeds are the speeds of a new user, and the ones applied for a free user.
var DefaultSpeeds = Speeds{RoadKmh: 25, GravelKmh: 15}

// Errors about a user and what the user may do.
var (
	ErrUserNotFound      = apperror.New(apperror.NotFound, "user_not_found")
	ErrPremiumRequired   = apperror.New(apperror.PaymentRequired, "premium_required")
	ErrModeratorRequired = apperror.New(apperror.Forbidden, "moderator_required")
)

// Entitlement is a user's tier.
type Entitlement string

// Entitlements.
const (
	EntitlementFree    Entitlement = "free"
	EntitlementTrial   Entitlement = "trial"
	EntitlementPremium Entitlement = "premium"
)

// Role is a user's permission level.
type Role string

// Roles.
const (
	RoleRider     Role = "rider"
	RoleModerator Role = "moderator"
)

// Speeds are average speeds on paved and unpaved ground.
type Speeds struct {
	RoadKmh   float64
	GravelKmh float64
}

// User is an account at the time when it was loaded: Entitlement, Subscription and Quota depend on that time.
type User struct {
	ID    uuid.UUID
	Email string
	// DisplayName is empty until the rider chooses one.
	DisplayName string
	AvatarURL   *string
	Language    locale.Language
	Units       locale.Units
	// StoredSpeeds is the setting. Durations use AppliedSpeeds.
	StoredSpeeds   Speeds
	TrialStartedAt time.Time
	Entitlement    Entitlement
	// Subscription is nil unless one is active.
	Subscription   *Subscription
	Quota          Quota
	XP             int
	Role           Role
	IsStravaLinked bool
	CreatedAt      time.Time
}

// TrialEndsAt returns the first instant after the trial.
func (u User) TrialEndsAt() time.Time {
	return u.TrialStartedAt.Add(TrialDuration)
}

// HasPremiumAccess reports whether the user is in the trial or has a subscription.
func (u User) HasPremiumAccess() bool {
	return u.Entitlement == EntitlementTrial || u.Entitlement == EntitlementPremium
}

// RequirePremium returns ErrPremiumRequired for a free user.
func (u User) RequirePremium() error {
	if !u.HasPremiumAccess() {
		return ErrPremiumRequired
	}
	return nil
}

// RequireModerator returns ErrModeratorRequired for any other role.
func (u User) RequireModerator() error {
	if u.Role != RoleModerator {
		return ErrModeratorRequired
	}
	return nil
}

// AppliedSpeeds returns the speeds for the user's durations and pass times.
func (u User) AppliedSpeeds() Speeds {
	if u.HasPremiumAccess() {
		return u.StoredSpeeds
	}
	return DefaultSpeeds
}

// CalculateLevel returns the level that xp reaches, from 1.
func CalculateLevel(xp int) int {
	return int(math.Sqrt(float64(xp)/xpPerSquaredLevel)) + 1
}

// CalculateLevelStartXP returns the least experience that reaches level.
func CalculateLevelStartXP(level int) int {
	return (level - 1) * (level - 1) * xpPerSquaredLevel
}

func calculateEntitlement(user User, now time.Time) Entitlement {
	switch {
	case user.Subscription != nil:
		return EntitlementPremium
	case now.Before(user.TrialEndsAt()):
		return EntitlementTrial
	default:
		return EntitlementFree
	}
}
