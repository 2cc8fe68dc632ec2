package httpapi

import (
	"context"
	"net/http"
	"slices"

	"voral/server/api"
)

// contributionOperations are the writes that reach other riders or moderators. Blocking, unpublishing and deleting are
// not among them, so that a rider at the limit can still withdraw.
var contributionOperations = []string{"PublishRoute", "RateRoute", "CreateComment", "FollowRider", "CreateReport"}

// limitContributions applies limiter to contributionOperations, in addition to the limit on all writes.
func limitContributions(limiter *userRateLimiter) api.StrictMiddlewareFunc {
	return func(next api.StrictHandlerFunc, operationID string) api.StrictHandlerFunc {
		if !slices.Contains(contributionOperations, operationID) {
			return next
		}
		return func(ctx context.Context, w http.ResponseWriter, r *http.Request, request any) (any, error) {
			if !limiter.allowRequest(getUser(ctx).ID) {
				return nil, errRateLimited
			}
			return next(ctx, w, r, request)
		}
	}
}
