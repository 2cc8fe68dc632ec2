package community

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"voral/server/internal/apperror"
)

// ErrSelfRating reports a rating by the route's author.
var ErrSelfRating = apperror.New(apperror.Forbidden, "self_rating")

// RatingResult is the state of a route's ratings after one was saved.
type RatingResult struct {
	AverageRating float64
	RatingCount   int
	XPAwarded     int
}

// RateRoute saves userID's rating of a public route, replacing an earlier one.
func (s *Service) RateRoute(ctx context.Context, userID, routeID uuid.UUID, stars int) (RatingResult, error) {
	var result RatingResult
	err := s.runOnPublicRoute(ctx, userID, routeID, func(tx pgx.Tx, target xpTarget) error {
		if target.UserID == userID {
			return ErrSelfRating
		}
		_, err := tx.Exec(ctx, `
			INSERT INTO ratings (route_id, user_id, stars) VALUES ($1, $2, $3)
			ON CONFLICT (route_id, user_id) DO UPDATE SET stars = $3`, routeID, userID, stars)
		if err != nil {
			return fmt.Errorf("save rating of route id=%s: %w", routeID, err)
		}
		err = tx.QueryRow(ctx, `SELECT avg(stars)::float8, count(*) FROM ratings WHERE route_id = $1`, routeID).
			Scan(&result.AverageRating, &result.RatingCount)
		if err != nil {
			return fmt.Errorf("average ratings of route id=%s: %w", routeID, err)
		}
		result.XPAwarded, err = s.awardXP(ctx, tx, userID, xpRate, target)
		return err
	})
	return result, err
}
