// Package library stores riders' routes with their track versions, analyses and lists.
package library

import (
	"time"

	"github.com/google/uuid"

	"voral/server/internal/account"
	"voral/server/internal/analysis"
	"voral/server/internal/elevation"
	"voral/server/internal/hazard"
	"voral/server/internal/pace"
	"voral/server/internal/track"
	"voral/server/internal/weather"
)

// Source is the origin of a route.
type Source string

// Route sources.
const (
	SourceGPX     Source = "gpx"
	SourceStrava  Source = "strava"
	SourceWikiloc Source = "wikiloc"
	SourceCopy    Source = "copy"
)

// Status is the state of a route's latest analysis job. A route keeps its current analysis under any Status.
type Status string

// Route statuses.
const (
	StatusPending   Status = "pending"
	StatusAnalysing Status = "analysing"
	StatusAnalysed  Status = "analysed"
	StatusFailed    Status = "failed"
)

// Route is a route without its points and without the result of its analysis.
type Route struct {
	ID             uuid.UUID
	OwnerID        uuid.UUID
	Name           string
	BikeType       analysis.BikeType
	Source         Source
	ListID         *uuid.UUID
	Status         Status
	IsPublic       bool
	DistanceM      float64
	GainM          *float64
	Score          *int
	StartLat       float64
	StartLon       float64
	Geohash        string
	PlannedStartAt *time.Time
	CreatedAt      time.Time
	UpdatedAt      time.Time
	TrackID        uuid.UUID
	// PreviousTrackID is the track version that the last detour replaced.
	PreviousTrackID *uuid.UUID
	Outlines        []string
	// AnalysisSummary is nil until the first analysis.
	AnalysisSummary *AnalysisSummary
	// PublicCopy is nil unless the route is published.
	PublicCopy *PublicCopy
}

// PublicCopy is what the owner of a published route sees of its public copy.
type PublicCopy struct {
	ID          uuid.UUID `json:"id"`
	Description string    `json:"description"`
	HidesEnds   bool      `json:"hidesEnds"`
	// IsHidden is true once a moderator has hidden the copy.
	IsHidden bool `json:"isHidden"`
}

// RouteReference names a route.
type RouteReference struct {
	ID   uuid.UUID
	Name string
}

// RouteDetail is a route with its track and analysis.
type RouteDetail struct {
	Route
	Track track.Track
	// Profile is that of Analysis, when there is one.
	Profile elevation.Profile
	// Analysis is nil until the first analysis.
	Analysis *Analysis
}

// GetPlannedStart returns the planned start, or nil when it is absent or past.
func (r Route) GetPlannedStart(now time.Time) *time.Time {
	if r.PlannedStartAt == nil || !r.PlannedStartAt.After(now) {
		return nil
	}
	return r.PlannedStartAt
}

// GetNextReason returns the Reason of a new analysis of the route's current track.
func (r Route) GetNextReason() Reason {
	if r.AnalysisSummary == nil {
		return ReasonFirst
	}
	return ReasonRepeat
}

// BuildRide returns the route with its riding times at speeds, which can differ from those of the analysis.
func (d RouteDetail) BuildRide(speeds account.Speeds) weather.Ride {
	var segments []hazard.RoadSegment
	if d.Analysis != nil {
		segments = d.Analysis.Result.Segments
	}
	schedule := pace.NewSchedule(analysis.NewPace(speeds, d.BikeType), d.Profile, segments)
	return weather.Ride{Track: d.Track, Profile: d.Profile, Schedule: schedule}
}
