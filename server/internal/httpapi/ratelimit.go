package httpapi

import (
	"context"
	"fmt"
	"net/http"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/hashicorp/golang-lru/v2/simplelru"
	"golang.org/x/time/rate"

	"voral/server/api"
)

const maxRateLimitedUsers = 50_000

// userRateLimiter keeps a token bucket for each recently active user of this instance.
type userRateLimiter struct {
	requestsPerMinute int
	now               func() time.Time

	mutex   sync.Mutex
	buckets *simplelru.LRU[uuid.UUID, *rate.Limiter]
}

func newUserRateLimiter(requestsPerMinute int, now func() time.Time) (*userRateLimiter, error) {
	buckets, err := simplelru.NewLRU[uuid.UUID, *rate.Limiter](maxRateLimitedUsers, nil)
	if err != nil {
		return nil, fmt.Errorf("create rate limiter cache: %w", err)
	}
	return &userRateLimiter{requestsPerMinute: requestsPerMinute, now: now, buckets: buckets}, nil
}

func (l *userRateLimiter) allowRequest(userID uuid.UUID) bool {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	bucket, exists := l.buckets.Get(userID)
	if !exists {
		bucket = rate.NewLimiter(rate.Every(time.Minute/time.Duration(l.requestsPerMinute)), l.requestsPerMinute)
		l.buckets.Add(userID, bucket)
	}
	return bucket.AllowN(l.now(), 1)
}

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
