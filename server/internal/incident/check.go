package incident

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/encoding/wkb"

	"voral/server/internal/database"
	"voral/server/internal/hazard"
	"voral/server/internal/track"
)

const (
	maxReadAge = 2 * time.Hour
	// maxPublicationAge catches a feed that still answers but is no longer updated.
	maxPublicationAge = 24 * time.Hour

	coverageSpacingM     = 250.0
	maxCoverageStepCount = 1000
)

// Result holds the incidents on a ride. It can have hazards under any Status.
type Result struct {
	Hazards []hazard.Hazard
	Notices []hazard.Notice
	Status  hazard.SourceStatus
	// UncheckedDistanceM estimates the length outside the coverage of fresh feeds.
	UncheckedDistanceM float64
	// DataAt is the time of the oldest feed data used, or nil when no feed was used.
	DataAt       *time.Time
	Attributions []string
}

// feedState is the age of a feed and its coverage of one ride.
type feedState struct {
	Name        string
	Attribution string
	ReadAt      time.Time
	PublishedAt time.Time
	// CoveredIndexes lists the ride's coverage points that lie in the feed's polygon.
	CoveredIndexes []int
}

// CheckRide returns the roadworks and closures on ride, and how much of it fresh feeds cover.
func (s *Store) CheckRide(ctx context.Context, ride Ride) (Result, error) {
	points := listCoveragePoints(ride.Track)
	// Feeds are read first: a refresh between the two queries then understates the freshness, never overstates it.
	feeds, err := s.listFeedStates(ctx, points)
	if err != nil {
		return Result{}, err
	}
	incidents, err := s.listRideIncidents(ctx, ride)
	if err != nil {
		return Result{}, err
	}
	return buildResult(MatchIncidents(ride, incidents), feeds, len(points), ride.Track.LengthM(), s.now()), nil
}

func listCoveragePoints(route track.Track) orb.MultiPoint {
	stepCount := min(int(route.LengthM()/coverageSpacingM)+1, maxCoverageStepCount)
	points := make(orb.MultiPoint, stepCount+1)
	for index := range points {
		points[index] = route.InterpolatePoint(route.LengthM() * float64(index) / float64(stepCount)).ToOrb()
	}
	return points
}

func (s *Store) listFeedStates(ctx context.Context, points orb.MultiPoint) ([]feedState, error) {
	feeds, err := database.QueryAll(ctx, s.pool, pgx.RowToStructByPos[feedState], `
		SELECT name, attribution, read_at, published_at, ARRAY(
			SELECT point.path[1] FROM ST_Dump(ST_GeomFromWKB($1::bytea, 4326)) AS point
			WHERE ST_Intersects(coverage, point.geom))
		FROM incident_feeds ORDER BY name`, wkb.Value(points))
	if err != nil {
		return nil, fmt.Errorf("list incident feeds: %w", err)
	}
	return feeds, nil
}

func buildResult(findings Findings, feeds []feedState, pointCount int, lengthM float64, now time.Time) Result {
	result := Result{Hazards: findings.Hazards, Notices: findings.Notices}
	var coveredIndexes []int
	for _, feed := range feeds {
		isFresh := now.Sub(feed.ReadAt) <= maxReadAge && now.Sub(feed.PublishedAt) <= maxPublicationAge
		if isFresh && len(feed.CoveredIndexes) > 0 {
			coveredIndexes = append(coveredIndexes, feed.CoveredIndexes...)
		} else if !slices.Contains(findings.FeedNames, feed.Name) {
			continue
		}
		if result.DataAt == nil || feed.PublishedAt.Before(*result.DataAt) {
			result.DataAt = &feed.PublishedAt
		}
		if !slices.Contains(result.Attributions, feed.Attribution) {
			result.Attributions = append(result.Attributions, feed.Attribution)
		}
	}
	slices.Sort(coveredIndexes)
	coveredCount := len(slices.Compact(coveredIndexes))
	result.UncheckedDistanceM = lengthM * float64(pointCount-coveredCount) / float64(pointCount)
	switch coveredCount {
	case 0:
		result.Status = hazard.StatusUnchecked
	case pointCount:
		result.Status = hazard.StatusChecked
	default:
		result.Status = hazard.StatusPartial
	}
	return result
}
