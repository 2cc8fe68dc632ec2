package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"voral/server/internal/account"
	"voral/server/internal/apperror"
)

const tokenLifetime = 30 * 24 * time.Hour

// ErrUnauthenticated reports a token that is missing, invalid or expired.
var ErrUnauthenticated = apperror.New(apperror.Unauthenticated, "unauthenticated")

// errAccountDeleted reports a valid token of a deleted account, so that the app erases that account's data.
var errAccountDeleted = apperror.New(apperror.Unauthenticated, "account_deleted")

// Session is a user with a bearer token.
type Session struct {
	Token string
	User  account.User
}

// CreateSession issues a token for user.
func (s *Service) CreateSession(user account.User) (Session, error) {
	now := s.Now()
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		Subject:   user.ID.String(),
		IssuedAt:  jwt.NewNumericDate(now),
		ExpiresAt: jwt.NewNumericDate(now.Add(tokenLifetime)),
	}).SignedString(s.TokenKey)
	if err != nil {
		return Session{}, fmt.Errorf("sign token of user id=%s: %w", user.ID, err)
	}
	return Session{Token: token, User: user}, nil
}

// AuthenticateToken returns the token's user. The user is read on every call, so that a deletion or a change of role or
// entitlement applies at once.
func (s *Service) AuthenticateToken(ctx context.Context, token string) (account.User, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.TokenKey, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.Now))
	if err != nil {
		return account.User{}, ErrUnauthenticated
	}
	userID, err := uuid.Parse(claims.Subject)
	if err != nil {
		return account.User{}, ErrUnauthenticated
	}
	user, err := account.GetUser(ctx, s.Pool, userID, s.Now())
	if errors.Is(err, account.ErrUserNotFound) {
		return account.User{}, errAccountDeleted
	}
	return user, err
}
