package incident

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"voral/server/internal/hazard"
	"voral/server/internal/track"
)

// Ride is a track with its matched roads and pass times.
type Ride struct {
	Track    track.Track
	Segments []hazard.RoadSegment
	// GetPassTime returns the time at which the rider reaches distanceM.
	GetPassTime func(distanceM float64) time.Time
}

// Status tells how much of a ride lies in the coverage of fresh feeds. Its values are the API's SourceStatus.
type Status string

// Statuses.
const (
	StatusChecked   Status = "checked"
	StatusPartial   Status = "partial"
	StatusUnchecked Status = "unchecked"
)

// Result holds the incidents on a ride. It can have hazards under any Status.
type Result struct {
	Hazards []hazard.Hazard
	Notices []hazard.Notice
	Status  Status
	// DataAt is the time of the oldest feed data used, or nil when no feed was used.
	DataAt       *time.Time
	Attributions []string
}

// Store keeps incidents and the state of their feeds in PostgreSQL.
type Store struct {
	pool *pgxpool.Pool
	now  func() time.Time
}

// NewStore returns a Store that judges the age of feeds by now.
func NewStore(pool *pgxpool.Pool, now func() time.Time) *Store {
	return &Store{pool: pool, now: now}
}

// CheckRide returns the roadworks and closures on ride.
func (s *Store) CheckRide(_ context.Context, _ Ride) (Result, error) {
	return Result{Status: StatusUnchecked}, nil
}
