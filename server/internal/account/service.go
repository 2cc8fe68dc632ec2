package account

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"voral/server/internal/apperror"
	"voral/server/internal/locale"
	"voral/server/internal/usertext"
)

// ErrInvalidDisplayName reports a name that is blank or has control characters.
var ErrInvalidDisplayName = apperror.New(apperror.Invalid, "invalid_display_name")

// Service holds the operations of a signed-in user on the account.
type Service struct {
	pool            *pgxpool.Pool
	now             func() time.Time
	receiptVerifier ReceiptVerifier
	exportSections  map[string]ExportSection
}

// NewService returns a Service. With a nil receiptVerifier it refuses every purchase.
func NewService(pool *pgxpool.Pool, now func() time.Time, receiptVerifier ReceiptVerifier, exportSections map[string]ExportSection) *Service {
	return &Service{pool: pool, now: now, receiptVerifier: receiptVerifier, exportSections: exportSections}
}

// SettingsUpdate holds new settings. A nil field keeps its value.
type SettingsUpdate struct {
	DisplayName    *string
	Language       *locale.Language
	Units          *locale.Units
	RoadSpeedKmh   *float64
	GravelSpeedKmh *float64
}

// UpdateSettings applies the whole update or none of it. Setting a speed needs premium access.
func (s *Service) UpdateSettings(ctx context.Context, user User, update SettingsUpdate) (User, error) {
	if update.RoadSpeedKmh != nil || update.GravelSpeedKmh != nil {
		if err := user.RequirePremium(); err != nil {
			return User{}, err
		}
	}
	if update.DisplayName != nil {
		displayName, err := normaliseDisplayName(*update.DisplayName)
		if err != nil {
			return User{}, err
		}
		update.DisplayName = &displayName
	}
	_, err := s.pool.Exec(ctx, `
		UPDATE users
		SET display_name = coalesce($2, display_name), language = coalesce($3, language), units = coalesce($4, units),
			road_speed_kmh = coalesce($5, road_speed_kmh), gravel_speed_kmh = coalesce($6, gravel_speed_kmh)
		WHERE id = $1`,
		user.ID, update.DisplayName, update.Language, update.Units, update.RoadSpeedKmh, update.GravelSpeedKmh)
	if err != nil {
		return User{}, fmt.Errorf("update settings of user id=%s: %w", user.ID, err)
	}
	return GetUser(ctx, s.pool, user.ID, s.now())
}

// DeleteUser erases the account in one statement. Every table with user data references users with ON DELETE CASCADE,
// or with SET NULL where its rows stay anonymously.
func (s *Service) DeleteUser(ctx context.Context, user User) error {
	_, err := s.pool.Exec(ctx, `
		WITH deleted_code AS (DELETE FROM sign_in_codes WHERE email = $2)
		DELETE FROM users WHERE id = $1`, user.ID, user.Email)
	if err != nil {
		return fmt.Errorf("delete user id=%s: %w", user.ID, err)
	}
	return nil
}

func normaliseDisplayName(displayName string) (string, error) {
	displayName = strings.Join(strings.Fields(displayName), " ")
	if usertext.IsBlank(displayName) || strings.ContainsFunc(displayName, usertext.IsControl) {
		return "", ErrInvalidDisplayName
	}
	return displayName, nil
}
