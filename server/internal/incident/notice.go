package incident

import (
	"cmp"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"

	"voral/server/internal/hazard"
)

// maxNoticeGapM keeps one notice across the roundabouts and streets of a road that carry no number.
const maxNoticeGapM = 1000.0

// findNotices returns a notice for each stretch of the ride on the road of an incident whose extent is unknown.
func (r Ride) findNotices(incident Incident) []hazard.Notice {
	isExtentKnown := len(incident.Path) > 0 || len(incident.Points) == 1 && incident.LengthM == 0
	if isExtentKnown || incident.IsOnSideRoad {
		return nil
	}
	var stretches []hazard.Stretch
	for _, segment := range r.Segments {
		if segment.RoadRef != "" && hasRoadRef(segment.RoadRef, incident.RoadRef) && r.canReach(incident.Location, segment) {
			stretches = append(stretches, hazard.Stretch{StartM: segment.StartDistanceM, EndM: segment.EndDistanceM})
		}
	}
	var notices []hazard.Notice
	for _, run := range hazard.MergeStretches(stretches, maxNoticeGapM) {
		if incident.isValidDuring(r.GetPassTime(run.StartM()), r.GetPassTime(run.EndM())) {
			notices = append(notices, hazard.Notice{
				Kind:   hazard.NoticeUnlocatedIncident,
				Extent: r.buildExtent(span{run.StartM(), run.EndM()}),
				Cause:  incident.Cause,
				Facts:  hazard.Facts{RoadRef: incident.RoadRef},
			})
		}
	}
	return notices
}

// canReach reports whether location, which extends by its length in an unknown direction, can include segment.
func (r Ride) canReach(location Location, segment hazard.RoadSegment) bool {
	start, end := r.Track.InterpolatePoint(segment.StartDistanceM), r.Track.InterpolatePoint(segment.EndDistanceM)
	return len(location.Points) == 0 || slices.ContainsFunc(location.Points, func(point orb.Point) bool {
		return min(geo.Distance(point, start.ToOrb()), geo.Distance(point, end.ToOrb())) <= location.estimateLengthM()
	})
}

// compactNotices orders notices by distance and keeps the worst of those that cover the same stretch.
func compactNotices(notices []hazard.Notice) []hazard.Notice {
	slices.SortFunc(notices, func(a, b hazard.Notice) int {
		return cmp.Or(
			cmp.Compare(a.StartDistanceM, b.StartDistanceM),
			cmp.Compare(a.EndDistanceM, b.EndDistanceM),
			compareCauses(b.Cause, a.Cause),
		)
	})
	return slices.CompactFunc(notices, func(a, b hazard.Notice) bool { return a.Extent == b.Extent })
}
