package main

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"voral/server/internal/account"
	"voral/server/internal/app"
	"voral/server/internal/locale"
)

const (
	newLoginEmail       = "new@voral.test"
	trialLoginEmail     = "trial@voral.test"
	freeLoginEmail      = "free@voral.test"
	premiumLoginEmail   = "premium@voral.test"
	moderatorLoginEmail = "moderator@voral.test"
)

// testLogin is a seeded account. It signs in with an emailed code like any other.
type testLogin struct {
	email          string
	description    string
	displayName    string
	accountAgeDays int
	analysisCount  int
	isPremium      bool
	role           account.Role
}

var testLogins = []testLogin{
	{email: trialLoginEmail, description: "in the trial", displayName: "Marta", accountAgeDays: 3, role: account.RoleRider},
	{
		email: freeLoginEmail, description: "free, quota used", displayName: "Jordi", accountAgeDays: 45,
		analysisCount: account.MonthlyAnalysisLimit, role: account.RoleRider,
	},
	{email: premiumLoginEmail, description: "premium", displayName: "Núria", accountAgeDays: 120, isPremium: true, role: account.RoleRider},
	{email: moderatorLoginEmail, description: "moderator", displayName: "Pau", accountAgeDays: 200, isPremium: true, role: account.RoleModerator},
}

func printTestLogins() {
	const rowFormat = "  %-22s %s\n"
	fmt.Println("Test logins:")
	fmt.Printf(rowFormat, newLoginEmail, "no account until its first sign-in")
	for _, login := range testLogins {
		fmt.Printf(rowFormat, login.email, login.description)
	}
}

func seedTestLogins(ctx context.Context, server *app.App) error {
	return pgx.BeginFunc(ctx, server.Services.Pool, func(tx pgx.Tx) error {
		for _, login := range testLogins {
			if err := login.createAccount(ctx, tx, server.Services.Now()); err != nil {
				return fmt.Errorf("create %s: %w", login.email, err)
			}
		}
		return nil
	})
}

func (l testLogin) createAccount(ctx context.Context, tx pgx.Tx, now time.Time) error {
	user, err := account.EnsureUser(ctx, tx, l.email, locale.English, now)
	if err != nil {
		return err
	}
	_, err = tx.Exec(ctx, `
		UPDATE users
		SET display_name = $2, role = $3, created_at = $4, trial_started_at = $4, analyses_this_month = $5, month_key = $6
		WHERE id = $1`,
		user.ID, l.displayName, l.role, now.AddDate(0, 0, -l.accountAgeDays), l.analysisCount, user.Quota.MonthKey)
	if err != nil || !l.isPremium {
		return err
	}
	return account.GrantPremium(ctx, tx, user.ID, now.AddDate(1, 0, 0))
}
