package weather

import (
	"cmp"
	"slices"
	"time"

	"voral/server/internal/hazard"
)

const (
	minNoticeGustKmh = 60
	// slowClimbDelayPerM is the extra time of a slow climber: 3 minutes per 100 m.
	slowClimbDelayPerM = 3 * time.Minute / 100
)

// findNotices returns the notices that come from the forecast, grouped by kind.
func (p samplingPlan) findNotices(samples []Sample) []hazard.Notice {
	matchCodes := func(codes []int) func(int) (hazard.Stretch, bool) {
		return func(index int) (hazard.Stretch, bool) { return hazard.Stretch{}, samples[index].Values.hasCode(codes) }
	}
	return slices.Concat(
		p.collectNotices(hazard.NoticeThunderstorm, matchCodes(thunderstormCodes)),
		p.collectNotices(hazard.NoticeGusts, func(index int) (hazard.Stretch, bool) {
			return findGusts(samples[index].Values)
		}),
		p.collectNotices(hazard.NoticeSnow, matchCodes(snowCodes)),
		p.collectNotices(hazard.NoticeFog, matchCodes(fogCodes)),
		p.collectNotices(hazard.NoticeWeatherIfSlower, func(index int) (hazard.Stretch, bool) {
			return p.findWeatherIfSlower(index, samples[index])
		}),
	)
}

// collectNotices makes one notice of each run of sections for which findCondition succeeds, with the cause and facts
// of its worst section.
func (p samplingPlan) collectNotices(kind hazard.NoticeKind, findCondition func(index int) (hazard.Stretch, bool)) []hazard.Notice {
	var stretches []hazard.Stretch
	for index := range p.positions {
		if stretch, isFound := findCondition(index); isFound {
			stretch.StartM, stretch.EndM = p.positions[index].sectionStartM, p.positions[index].sectionEndM
			stretches = append(stretches, stretch)
		}
	}
	var notices []hazard.Notice
	for _, run := range hazard.MergeStretches(stretches, 0) {
		worst := slices.MaxFunc(run, func(first, second hazard.Stretch) int {
			return cmp.Or(cmp.Compare(first.Severity, second.Severity), cmp.Compare(first.Facts.WindKmh, second.Facts.WindKmh))
		})
		extent := p.ride.buildExtent(run.StartM(), run.EndM())
		notices = append(notices, hazard.Notice{Kind: kind, Extent: extent, Cause: worst.Cause, Facts: worst.Facts})
	}
	return notices
}

// findGusts puts the speed of the gusts in Facts.WindKmh.
func findGusts(values *Values) (hazard.Stretch, bool) {
	if values == nil || values.GustKmh == nil || *values.GustKmh < minNoticeGustKmh {
		return hazard.Stretch{}, false
	}
	return hazard.Stretch{Facts: hazard.Facts{WindKmh: *values.GustKmh}}, true
}

// findWeatherIfSlower returns the worst weather up to a slow climber's pass time, when it is worse than that at the
// estimated one. Values change linearly or stepwise between full hours, so those and the end cover the whole period.
func (p samplingPlan) findWeatherIfSlower(index int, sample Sample) (worst hazard.Stretch, isFound bool) {
	worst.Severity, _ = classifyValues(sample.Values)
	latestAt := sample.PassAt.Add(time.Duration(p.positions[index].climbedM * float64(slowClimbDelayPerM)))
	for at := sample.PassAt; at.Before(latestAt) && at.Before(p.windowEndAt); {
		if at = at.Truncate(time.Hour).Add(time.Hour); at.After(latestAt) {
			at = latestAt
		}
		values := p.readValues(index, at)
		if severity, cause := classifyValues(values); severity > worst.Severity {
			worst, isFound = hazard.Stretch{Severity: severity, Cause: cause, Facts: values.buildFacts()}, true
		}
	}
	return worst, isFound
}
