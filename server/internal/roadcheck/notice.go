package roadcheck

import (
	"cmp"
	"slices"

	"voral/server/internal/hazard"
	"voral/server/internal/roadgraph"
)

const (
	noticeMergeGapM = 300.0
	// Noise at the foot of a stairway matches up to this length of it.
	minStepsLengthM = 1.0
)

// noticeRule gives a notice for each run of roads to which it applies for more than minLengthM.
type noticeRule struct {
	kind       hazard.NoticeKind
	minLengthM float64
	appliesTo  func(*roadgraph.Road) bool
}

var noticeRules = []noticeRule{
	{hazard.NoticeBicycleBan, maxCrossingLengthM, func(road *roadgraph.Road) bool {
		return road.Access == roadgraph.AccessNoBicycles || road.Access == roadgraph.AccessNoVehicles
	}},
	{hazard.NoticePrivateWay, maxCrossingLengthM, func(road *roadgraph.Road) bool { return road.Access == roadgraph.AccessPrivate }},
	{hazard.NoticeSeasonalClosure, maxCrossingLengthM, func(road *roadgraph.Road) bool { return road.IsSeasonal }},
	{hazard.NoticeSteps, minStepsLengthM, func(road *roadgraph.Road) bool { return road.Class == roadgraph.ClassSteps }},
}

func findNotices(route matchedRoute) []hazard.Notice {
	notices := buildNotices(route, hazard.NoticeFord, hazard.MergeStretches(listFords(route), noticeMergeGapM))
	for _, rule := range noticeRules {
		stretches := route.listStretches(func(arc roadgraph.Arc) (hazard.Stretch, bool) {
			return hazard.Stretch{}, rule.appliesTo(arc.Edge.Road)
		})
		runs := slices.DeleteFunc(hazard.MergeStretches(stretches, noticeMergeGapM), func(run hazard.Run) bool {
			return run.CoveredLengthM() <= rule.minLengthM
		})
		notices = append(notices, buildNotices(route, rule.kind, runs)...)
	}
	return notices
}

func buildNotices(route matchedRoute, kind hazard.NoticeKind, runs []hazard.Run) []hazard.Notice {
	var notices []hazard.Notice
	for _, run := range runs {
		extent := route.locateExtent(run.StartM(), run.EndM())
		notices = append(notices, hazard.Notice{Kind: kind, Extent: extent, Facts: run.FindRepresentative().Facts})
	}
	return notices
}

// listFords returns the fords that are mapped as ways, and those mapped as nodes as stretches without length.
func listFords(route matchedRoute) []hazard.Stretch {
	var fords []hazard.Stretch
	for _, piece := range route.pieces {
		if !piece.IsMatched() {
			continue
		}
		if piece.Edge.Road.IsFord {
			fords = append(fords, hazard.Stretch{StartM: piece.startM, EndM: piece.endM})
			continue
		}
		for _, offsetM := range piece.Edge.FordOffsetsM {
			if fraction := (offsetM - piece.FromM) / (piece.ToM - piece.FromM); fraction >= 0 && fraction <= 1 {
				axisM := piece.startM + piece.LengthM()*fraction
				fords = append(fords, hazard.Stretch{StartM: axisM, EndM: axisM})
			}
		}
	}
	slices.SortFunc(fords, func(a, b hazard.Stretch) int { return cmp.Compare(a.EndM, b.EndM) })
	return fords
}
