// Package incident reads roadworks and closures from traffic feeds, stores them and finds those on a ride.
package incident

import (
	"cmp"
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"
	"unicode"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"

	"voral/server/internal/hazard"
)

// maxLengthM is the longest plausible extent of an incident.
const maxLengthM = 200_000.0

// Incident is a record of roadworks or of a closure.
type Incident struct {
	// ID is assigned by the Store.
	ID int64
	// FeedName is empty for an incident that an operator added.
	FeedName string
	// SharedReference is equal in the records that two feeds publish for one incident. It can be empty.
	SharedReference string
	// Cause is a cause of roadworks, or hazard.CauseRoadClosed.
	Cause hazard.Cause
	// StartsAt and EndsAt are nil when the validity is unbounded on that side.
	StartsAt *time.Time
	EndsAt   *time.Time
	Location
}

// Location is the part of a road, and the direction of travel, that an Incident affects. It is stored as JSON, so
// field names are a storage format.
type Location struct {
	RoadRef string `json:"roadRef,omitempty"`
	// Points holds no position, one position, or the two ends in the affected direction.
	Points orb.MultiPoint `json:"points,omitempty"`
	// IsRounded is true when Points are kilometre posts near the incident.
	IsRounded bool `json:"isRounded,omitempty"`
	// LengthM is the length of the published kilometre range, or 0.
	LengthM float64 `json:"lengthM,omitempty"`
	// IsOneWay is true when only travel from the first to the second of Points is affected.
	IsOneWay bool `json:"isOneWay,omitempty"`
	// BearingDeg is the compass direction of the affected traffic, or nil.
	BearingDeg *float64 `json:"bearingDeg,omitempty"`
	// IsOnSideRoad is true when only a slip road or service road of RoadRef is affected.
	IsOnSideRoad bool `json:"isOnSideRoad,omitempty"`
	// Path is the road between two Points, and OSMWayIDs are the affected ways. Both come from the road graph and
	// are empty where it lacks the road.
	Path      orb.LineString `json:"path,omitempty"`
	OSMWayIDs []int64        `json:"osmWayIds,omitempty"`
}

var severityByCause = map[hazard.Cause]hazard.Severity{
	hazard.CauseWorks:                hazard.SeverityLow,
	hazard.CauseLaneClosed:           hazard.SeverityMedium,
	hazard.CauseAlternatingTraffic:   hazard.SeverityMedium,
	hazard.CauseIntermittentClosures: hazard.SeverityHigh,
	hazard.CauseNearbyRoadClosed:     hazard.SeverityLow,
	hazard.CauseRoadClosed:           hazard.SeverityHigh,
}

// orderedCauses lists the causes that an Incident can have, from the mildest to the worst.
var orderedCauses = []hazard.Cause{
	hazard.CauseWorks,
	hazard.CauseLaneClosed,
	hazard.CauseAlternatingTraffic,
	hazard.CauseIntermittentClosures,
	hazard.CauseRoadClosed,
}

func compareCauses(a, b hazard.Cause) int {
	return cmp.Compare(slices.Index(orderedCauses, a), slices.Index(orderedCauses, b))
}

// estimateLengthM returns the published length or the distance between the ends, whichever is greater.
func (l Location) estimateLengthM() float64 {
	return max(l.LengthM, geo.Length(orb.LineString(l.Points)))
}

// Validate returns the first fault in an incident that an operator enters.
func (i Incident) Validate(now time.Time) error {
	switch {
	case !slices.Contains(orderedCauses, i.Cause):
		return fmt.Errorf("cause %q is not one of %v", i.Cause, orderedCauses)
	case len(i.Points) == 0 && normaliseRoadRef(i.RoadRef) == "":
		return errors.New("an incident needs a position or a road number")
	case i.IsOneWay && len(i.Points) < 2:
		return errors.New("a one-way incident needs two different positions")
	case i.hasEnded(now) || i.StartsAt != nil && i.hasEnded(*i.StartsAt):
		return fmt.Errorf("end time %s must be in the future and after the start time", i.EndsAt.Format(time.RFC3339))
	default:
		return nil
	}
}

func (i Incident) hasEnded(at time.Time) bool {
	return i.EndsAt != nil && !i.EndsAt.After(at)
}

// normaliseRoadRef returns a key that is equal for spellings of one road number, such as "N-340a" and "N 340 A".
func normaliseRoadRef(ref string) string {
	return strings.Map(func(character rune) rune {
		if character == '-' || unicode.IsSpace(character) {
			return -1
		}
		return unicode.ToUpper(character)
	}, ref)
}

// listRoadKeys returns the key of each road number in an OSM ref, which can list several.
func listRoadKeys(osmRef string) []string {
	return strings.FieldsFunc(normaliseRoadRef(osmRef), func(character rune) bool {
		return strings.ContainsRune(";,/", character)
	})
}

func hasRoadRef(osmRef, ref string) bool {
	return osmRef != "" && slices.Contains(listRoadKeys(osmRef), normaliseRoadRef(ref))
}
