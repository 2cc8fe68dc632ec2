package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"voral/server/internal/database"
	"voral/server/internal/locale"
)

// GetUser returns the user as of now, or ErrUserNotFound.
func GetUser(ctx context.Context, querier database.Querier, userID uuid.UUID, now time.Time) (User, error) {
	user := User{ID: userID}
	var usedCount int
	var monthKey string
	var plan *Plan
	var expiresAt *time.Time
	err := querier.QueryRow(ctx, `
		SELECT email, display_name, avatar_url, language, units, road_speed_kmh, gravel_speed_kmh, trial_started_at,
			xp, role, created_at, analyses_this_month, month_key, plan, expires_at,
			EXISTS (SELECT FROM strava_links WHERE strava_links.user_id = users.id)
		FROM users
		LEFT JOIN subscriptions ON user_id = users.id AND expires_at > $2
		WHERE users.id = $1
		ORDER BY expires_at DESC
		LIMIT 1`, userID, now).Scan(
		&user.Email, &user.DisplayName, &user.AvatarURL, &user.Language, &user.Units,
		&user.StoredSpeeds.RoadKmh, &user.StoredSpeeds.GravelKmh, &user.TrialStartedAt,
		&user.XP, &user.Role, &user.CreatedAt, &usedCount, &monthKey, &plan, &expiresAt, &user.IsStravaLinked)
	if errors.Is(err, pgx.ErrNoRows) {
		return User{}, ErrUserNotFound
	}
	if err != nil {
		return User{}, fmt.Errorf("load user id=%s: %w", userID, err)
	}
	if plan != nil {
		user.Subscription = &Subscription{Plan: *plan, ExpiresAt: *expiresAt}
	}
	user.Entitlement = calculateEntitlement(user, now)
	user.Quota = calculateQuota(usedCount, monthKey, now)
	return user, nil
}

// FindUserID returns the id of the user with a normalised email address, or ErrUserNotFound.
func FindUserID(ctx context.Context, querier database.Querier, email string) (uuid.UUID, error) {
	var userID uuid.UUID
	err := querier.QueryRow(ctx, `SELECT id FROM users WHERE email = $1`, email).Scan(&userID)
	if errors.Is(err, pgx.ErrNoRows) {
		return uuid.Nil, ErrUserNotFound
	}
	if err != nil {
		return uuid.Nil, fmt.Errorf("find user by email: %w", err)
	}
	return userID, nil
}

// EnsureUser returns the user with a normalised email address. A new user gets language and a trial that starts now.
func EnsureUser(ctx context.Context, querier database.Querier, email string, language locale.Language, now time.Time) (User, error) {
	var userID uuid.UUID
	// DO NOTHING would return no row for an existing user.
	err := querier.QueryRow(ctx, `
		INSERT INTO users (email, language, road_speed_kmh, gravel_speed_kmh, trial_started_at, created_at)
		VALUES ($1, $2, $3, $4, $5, $5)
		ON CONFLICT (email) DO UPDATE SET language = users.language
		RETURNING id`, email, language, DefaultSpeeds.RoadKmh, DefaultSpeeds.GravelKmh, now).Scan(&userID)
	if err != nil {
		return User{}, fmt.Errorf("insert user: %w", err)
	}
	return GetUser(ctx, querier, userID, now)
}

// SetRole changes a user's role.
func SetRole(ctx context.Context, querier database.Querier, userID uuid.UUID, role Role) error {
	if _, err := querier.Exec(ctx, `UPDATE users SET role = $2 WHERE id = $1`, userID, role); err != nil {
		return fmt.Errorf("set role=%s of user id=%s: %w", role, userID, err)
	}
	return nil
}
