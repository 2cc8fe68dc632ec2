package apitest

import (
	"sync/atomic"
	"time"
)

// Clock changes only through Set and Advance. It is safe for concurrent use.
type Clock struct {
	unixNanoseconds atomic.Int64
}

// Now returns the clock's time in UTC.
func (c *Clock) Now() time.Time {
	return time.Unix(0, c.unixNanoseconds.Load()).UTC()
}

// Set changes the time to now.
func (c *Clock) Set(now time.Time) {
	c.unixNanoseconds.Store(now.UnixNano())
}

// Advance adds duration to the time.
func (c *Clock) Advance(duration time.Duration) {
	c.unixNanoseconds.Add(duration.Nanoseconds())
}
