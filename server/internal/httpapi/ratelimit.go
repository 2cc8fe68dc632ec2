package httpapi

import (
	"fmt"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/hashicorp/golang-lru/v2/simplelru"
	"golang.org/x/time/rate"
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
