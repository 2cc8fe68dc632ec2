package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"strconv"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"voral/server/internal/account"
)

const maxGrantDays = 36_500

func runSetRole(ctx context.Context, arguments []string, output io.Writer) error {
	if len(arguments) != 2 {
		return errUsage
	}
	email, role := arguments[0], account.Role(arguments[1])
	if role != account.RoleRider && role != account.RoleModerator {
		return fmt.Errorf("%w: unknown role %q", errUsage, role)
	}
	err := updateUser(ctx, email, func(pool *pgxpool.Pool, userID uuid.UUID) error {
		return account.SetRole(ctx, pool, userID, role)
	})
	if err != nil {
		return err
	}
	_, err = fmt.Fprintf(output, "%s is now a %s.\n", email, role)
	return err
}

func runGrantPremium(ctx context.Context, arguments []string, output io.Writer) error {
	if len(arguments) != 2 {
		return errUsage
	}
	dayCount, err := strconv.Atoi(arguments[1])
	if err != nil || dayCount < 0 || dayCount > maxGrantDays {
		return fmt.Errorf("%w: DAYS=%q must be an integer from 0 to %d", errUsage, arguments[1], maxGrantDays)
	}
	email, expiresAt := arguments[0], time.Now().UTC().AddDate(0, 0, dayCount)
	err = updateUser(ctx, email, func(pool *pgxpool.Pool, userID uuid.UUID) error {
		return account.GrantPremium(ctx, pool, userID, expiresAt)
	})
	if err != nil {
		return err
	}
	_, err = fmt.Fprintf(output, "The premium grant of %s ends at %s.\n", email, expiresAt.Format(time.RFC3339))
	return err
}

// updateUser connects to the database and calls update with the id of the user who signs in with email.
func updateUser(ctx context.Context, email string, update func(*pgxpool.Pool, uuid.UUID) error) error {
	normalisedEmail, err := account.NormaliseEmail(email)
	if err != nil {
		return fmt.Errorf("%w: %q is not an email address", errUsage, email)
	}
	pool, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()
	userID, err := account.FindUserID(ctx, pool, normalisedEmail)
	if errors.Is(err, account.ErrUserNotFound) {
		return fmt.Errorf("no account has the email %s: the rider must sign in once first", normalisedEmail)
	}
	if err != nil {
		return err
	}
	return update(pool, userID)
}
