package incident

import (
	"fmt"
	"io"
	"time"
)

// Format is the document format of a feed.
type Format string

// Formats.
const (
	FormatDatex3 Format = "datex2-v3"
	FormatDatex1 Format = "datex2-v1"
	FormatSCTGML Format = "sct-gml"
)

var readerByFormat = map[Format]func(io.Reader, *Publication) error{
	FormatDatex3: readDatex[datex3Record],
	FormatDatex1: readDatex[datex1Record],
	FormatSCTGML: readSCTGML,
}

// SkipReason tells why a record of a feed is not stored.
type SkipReason string

// Skip reasons.
const (
	// SkipUnrelated is a record of neither roadworks nor a closure, such as congestion or a stopped vehicle.
	SkipUnrelated SkipReason = "unrelated"
	// SkipOtherVehicles is a restriction, without roadworks, that does not apply to bicycles.
	SkipOtherVehicles SkipReason = "other_vehicles"
	// SkipInactive is a suspended record, a test or an exercise.
	SkipInactive SkipReason = "inactive"
	SkipExpired  SkipReason = "expired"
	// SkipNoLocation is a record with neither coordinates nor a road number.
	SkipNoLocation SkipReason = "no_location"
)

// Publication is the content of a feed at one time. Each record is in Incidents or is counted in SkipCounts.
type Publication struct {
	ReadAt time.Time
	// PublishedAt equals ReadAt when the document states no earlier time.
	PublishedAt time.Time
	Incidents   []Incident
	SkipCounts  map[SkipReason]int
}

// readPublication streams a document. A truncated document, or one in another format, is an error.
func readPublication(format Format, source io.Reader, readAt time.Time) (Publication, error) {
	read, isKnown := readerByFormat[format]
	if !isKnown {
		return Publication{}, fmt.Errorf("unknown feed format %q", format)
	}
	publication := Publication{ReadAt: readAt, PublishedAt: readAt, SkipCounts: map[SkipReason]int{}}
	if err := read(source, &publication); err != nil {
		return Publication{}, fmt.Errorf("read document format=%s: %w", format, err)
	}
	return publication, nil
}

// addIncident keeps or counts a record. An empty Cause stands for neither roadworks nor a closure.
func (p *Publication) addIncident(incident Incident) {
	switch {
	case incident.Cause == "":
		p.SkipCounts[SkipUnrelated]++
	case incident.hasEnded(p.ReadAt):
		p.SkipCounts[SkipExpired]++
	case len(incident.Points) == 0 && normaliseRoadRef(incident.RoadRef) == "":
		p.SkipCounts[SkipNoLocation]++
	default:
		p.Incidents = append(p.Incidents, incident)
	}
}
