package incident

import (
	"cmp"
	"slices"
	"time"

	"voral/server/internal/hazard"
)

// mergeToleranceM allows for the different coordinates that two records give to one incident.
const mergeToleranceM = 100.0

// encounter is a pass by one incident, or by several that count as one hazard.
type encounter struct {
	pass
	cause           hazard.Cause
	roadRef         string
	validUntil      *time.Time
	incidentIndexes []int
}

// Findings holds the hazards and notices of a ride, each ordered by distance.
type Findings struct {
	Hazards []hazard.Hazard
	Notices []hazard.Notice
	// FeedNames lists the feeds that they come from.
	FeedNames []string
}

// MatchIncidents returns the incidents that ride meets while they are valid.
func MatchIncidents(ride Ride, incidents []Incident) Findings {
	if len(incidents) == 0 {
		return Findings{}
	}
	course := newCourse(ride)
	var findings Findings
	var encounters []encounter
	for index, records := range groupSharedRecords(incidents) {
		incident := combineRecords(records)
		met := course.findEncounters(incident, index)
		encounters = append(encounters, met...)
		var notices []hazard.Notice
		if len(met) == 0 {
			notices = course.findNotices(incident)
		}
		findings.Notices = append(findings.Notices, notices...)
		if len(met) > 0 || len(notices) > 0 {
			for _, record := range records {
				findings.FeedNames = append(findings.FeedNames, record.FeedName)
			}
		}
	}
	for _, current := range dropRedundantEncounters(mergeEncounters(encounters)) {
		findings.Hazards = append(findings.Hazards, course.buildHazard(current))
	}
	findings.Notices = compactNotices(findings.Notices)
	return findings
}

func (c course) findEncounters(incident Incident, incidentIndex int) []encounter {
	if incident.Cause == hazard.CauseAlternatingTraffic {
		// Both directions wait, whichever lane is closed.
		incident.IsOneWay, incident.BearingDeg = false, nil
	}
	var encounters []encounter
	for _, current := range c.findPasses(incident.Location) {
		if !c.isValidOnPass(incident, current.span) {
			continue
		}
		cause := incident.Cause
		if !current.isRidden && cause == hazard.CauseRoadClosed {
			cause = hazard.CauseNearbyRoadClosed
		} else if !current.isRidden {
			cause = hazard.CauseWorks
		}
		encounters = append(encounters, encounter{
			pass:            current,
			cause:           cause,
			roadRef:         incident.RoadRef,
			validUntil:      incident.EndsAt,
			incidentIndexes: []int{incidentIndex},
		})
	}
	return encounters
}

// mergeEncounters joins the overlapping encounters of different incidents, and orders the result by distance.
func mergeEncounters(encounters []encounter) []encounter {
	slices.SortStableFunc(encounters, func(a, b encounter) int { return cmp.Compare(a.startM, b.startM) })
	var merged []encounter
	for _, next := range encounters {
		index := slices.IndexFunc(merged, next.canMergeWith)
		if index < 0 {
			merged = append(merged, next)
			continue
		}
		current := &merged[index]
		current.endM = max(current.endM, next.endM)
		current.isRidden = current.isRidden || next.isRidden
		current.incidentIndexes = append(current.incidentIndexes, next.incidentIndexes...)
		order := compareCauses(next.cause, current.cause)
		if order > 0 || order == 0 && endsLater(next.validUntil, current.validUntil) {
			current.cause, current.validUntil = next.cause, next.validUntil
		}
	}
	return merged
}

func (e encounter) canMergeWith(other encounter) bool {
	isSameKind := e.cause == other.cause || e.getType() == hazard.Roadworks && other.getType() == hazard.Roadworks
	return isSameKind && e.overlaps(other.span, mergeToleranceM) && !slices.Contains(other.incidentIndexes, e.incidentIndexes[0])
}

// dropRedundantEncounters removes what lies within a closure: feeds publish its works, its speed limit and its other
// direction as further records.
func dropRedundantEncounters(encounters []encounter) []encounter {
	return slices.DeleteFunc(slices.Clone(encounters), func(current encounter) bool {
		return slices.ContainsFunc(encounters, func(closure encounter) bool {
			return closure.getType() == hazard.Closure && closure.cause != current.cause &&
				(closure.isRidden || !current.isRidden) && closure.contains(current.span, mergeToleranceM)
		})
	})
}

func (e encounter) getType() hazard.Type {
	if e.cause == hazard.CauseRoadClosed || e.cause == hazard.CauseNearbyRoadClosed {
		return hazard.Closure
	}
	return hazard.Roadworks
}

func (c course) buildHazard(met encounter) hazard.Hazard {
	facts := hazard.Facts{RoadRef: met.roadRef}
	if road := c.findRoad((met.startM + met.endM) / 2); road != nil && met.isRidden {
		facts = hazard.Facts{RoadRef: cmp.Or(road.Ref, met.roadRef), RoadName: road.Name}
	}
	return hazard.Hazard{
		Type:       met.getType(),
		Severity:   severityByCause[met.cause],
		Extent:     c.buildExtent(met.span),
		Cause:      met.cause,
		Facts:      facts,
		ValidUntil: met.validUntil,
	}
}

// endsLater compares two end times, where nil means no end.
func endsLater(end, otherEnd *time.Time) bool {
	return otherEnd != nil && (end == nil || end.After(*otherEnd))
}
