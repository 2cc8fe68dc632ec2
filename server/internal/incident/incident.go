// Package incident reads roadworks and closures from traffic feeds, stores them and finds those on a ride.
package incident

import (
	"strings"
	"time"
	"unicode"

	"github.com/paulmach/orb"

	"voral/server/internal/hazard"
)

// Incident is a record of roadworks or of a closure.
type Incident struct {
	// ID is assigned by the Store.
	ID int64
	// FeedName is empty for an incident that an operator added.
	FeedName string
	// SharedReference is equal in the records that two feeds publish for one incident. It can be empty.
	SharedReference string
	// Cause is one of Causes.
	Cause hazard.Cause
	// StartsAt and EndsAt are nil when the validity is unbounded on that side.
	StartsAt *time.Time
	EndsAt   *time.Time
	Location
}

// Location is the part of a road, and the direction of travel, that an Incident affects.
type Location struct {
	RoadRef string
	// Points holds no position, one position, or the two ends in the affected direction.
	Points orb.MultiPoint
	// IsRounded is true when Points are kilometre posts near the incident.
	IsRounded bool
	// LengthM is the length of the published kilometre range, or 0.
	LengthM float64
	// IsOneWay is true when only travel from the first to the second of Points is affected.
	IsOneWay bool
	// BearingDeg is the compass direction of the affected traffic, or nil.
	BearingDeg *float64
	// IsOnSideRoad is true when only a slip road or service road of RoadRef is affected.
	IsOnSideRoad bool
	// Path is the road between two Points, and OSMWayIDs are the affected ways. Both come from the road graph and
	// are empty where it lacks the road.
	Path      orb.LineString
	OSMWayIDs []int64
}

var severityByCause = map[hazard.Cause]hazard.Severity{
	hazard.CauseWorks:                hazard.SeverityLow,
	hazard.CauseLaneClosed:           hazard.SeverityMedium,
	hazard.CauseAlternatingTraffic:   hazard.SeverityMedium,
	hazard.CauseIntermittentClosures: hazard.SeverityHigh,
	hazard.CauseNearbyRoadClosed:     hazard.SeverityLow,
	hazard.CauseRoadClosed:           hazard.SeverityHigh,
}

// Causes lists the causes that an Incident can have, from the mildest to the worst.
var Causes = []hazard.Cause{
	hazard.CauseWorks,
	hazard.CauseLaneClosed,
	hazard.CauseAlternatingTraffic,
	hazard.CauseIntermittentClosures,
	hazard.CauseRoadClosed,
}

// isValidDuring reports whether the incident is valid at any time from start to end.
func (i Incident) isValidDuring(start, end time.Time) bool {
	return !i.hasEnded(start) && (i.StartsAt == nil || !i.StartsAt.After(end))
}

func (i Incident) hasEnded(at time.Time) bool {
	return i.EndsAt != nil && !i.EndsAt.After(at)
}

// normalizeRoadRef returns a key that is equal for spellings of one road number, such as "N-340a" and "N 340 A".
func normalizeRoadRef(ref string) string {
	return strings.Map(func(character rune) rune {
		if character == '-' || unicode.IsSpace(character) {
			return -1
		}
		return unicode.ToUpper(character)
	}, ref)
}
