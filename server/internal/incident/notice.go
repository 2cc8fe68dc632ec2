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
func (c course) findNotices(incident Incident) []hazard.Notice {
	isExtentKnown := len(incident.Path) > 0 || len(incident.Points) == 1 && incident.LengthM == 0
	if isExtentKnown || incident.IsOnSideRoad {
		return nil
	}
	var stretches []hazard.Stretch
	for index, piece := range c.ride.Pieces {
		interval := c.pieceSpans[index]
		if piece.IsMatched() && hasRoadRef(piece.Edge.Road.Ref, incident.RoadRef) && c.canReach(incident.Location, interval) {
			stretches = append(stretches, hazard.Stretch{StartM: interval.startM, EndM: interval.endM})
		}
	}
	var notices []hazard.Notice
	for _, run := range hazard.MergeStretches(stretches, maxNoticeGapM) {
		if interval := (span{run.StartM(), run.EndM()}); c.isValidOnPass(incident, interval) {
			notices = append(notices, hazard.Notice{
				Kind:   hazard.NoticeUnlocatedIncident,
				Extent: c.buildExtent(interval),
				Cause:  incident.Cause,
				Facts:  hazard.Facts{RoadRef: incident.RoadRef},
			})
		}
	}
	return notices
}

// canReach reports whether location, which extends by its length in an unknown direction, can include interval.
func (c course) canReach(location Location, interval span) bool {
	start, end := c.line.InterpolatePoint(interval.startM), c.line.InterpolatePoint(interval.endM)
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
