package httpapi

import (
	"context"

	"voral/server/api"
	"voral/server/internal/analysis"
	"voral/server/internal/hazard"
	"voral/server/internal/hazardtext"
	"voral/server/internal/library"
	"voral/server/internal/track"
)

func mapAnalysis(ctx context.Context, ride track.Track, stored library.Analysis) api.Analysis {
	user, reader, result := getUser(ctx), getReader(ctx), stored.Result
	mapped := api.Analysis{
		AnalysisSummary: mapAnalysisSummary(reader, stored.AnalysisSummary),
		IsCurrent:       stored.IsCurrent,
		IsPaceOutdated:  result.StartAt != nil && result.Pace != analysis.NewPace(user.AppliedSpeeds(), result.BikeType),
		Hazards:         mapStoredHazards(reader, ride, stored),
		Notices:         mapSlice(result.Notices, func(notice hazard.Notice) api.Notice { return mapNotice(reader, notice) }),
		Segments:        mapSlice(result.Segments, func(segment hazard.RoadSegment) api.Segment { return mapSegment(ride, segment) }),
		Sources: api.Sources{
			Roads:     mapSourceCheck(result.Checks[analysis.SourceRoads]),
			Incidents: mapSourceCheck(result.Checks[analysis.SourceIncidents]),
			Weather:   mapSourceCheck(result.Checks[analysis.SourceWeather]),
		},
		CoveredRegions: mapStrings[string](result.CoveredRegions),
		RoadTypeShares: mapRoadTypeShares(result.Segments),
		SurfaceShares:  mapSurfaceShares(result.Segments),
	}
	switch {
	case result.Score != nil:
		mapped.ScoreBreakdown = new(mapScoreBreakdown(*result.Score, result.Coverage))
	case result.Coverage.IsTooShort:
		mapped.NoScoreReason = new(api.NoScoreReasonTooShort)
	default:
		mapped.NoScoreReason = new(api.NoScoreReasonOutsideCoverage)
	}
	if result.Weather != nil {
		mapped.Weather = new(mapRouteWeather(*result.Weather, user.HasPremiumAccess()))
	}
	if stored.Changes != nil {
		mapped.Changes = new(mapChanges(reader, stored))
	}
	return mapped
}

func mapAnalysisSummary(reader hazardtext.Reader, summary library.AnalysisSummary) api.AnalysisSummary {
	return api.AnalysisSummary{
		ScoreSummary: mapScoreSummary(reader, summary.Summary),
		ID:           summary.ID,
		RouteID:      summary.RouteID,
		CreatedAt:    summary.CreatedAt,
		WeatherFor:   summary.StartAt,
		Reason:       api.AnalysisReason(summary.Reason),
	}
}

func mapScoreSummary(reader hazardtext.Reader, summary analysis.Summary) api.ScoreSummary {
	mapped := api.ScoreSummary{
		Score:            summary.Score,
		HazardCount:      summary.HazardCount,
		HazardTypes:      mapStrings[api.HazardType](summary.HazardTypes),
		CheckedPercent:   summary.CheckedPercent,
		IsPartial:        summary.IsPartial,
		UncheckedSources: mapStrings[api.Source](summary.ListUncheckedSources()),
	}
	if summary.WorstFinding != nil {
		mapped.WorstFinding = new(mapFinding(reader, *summary.WorstFinding))
	}
	return mapped
}

func mapStoredHazards(reader hazardtext.Reader, ride track.Track, stored library.Analysis) []api.Hazard {
	schedule := stored.Result.BuildSchedule()
	hazards := make([]api.Hazard, len(stored.Result.Hazards))
	for index, found := range stored.Result.Hazards {
		hazards[index] = mapHazard(reader, ride, found)
		hazards[index].ID = stored.HazardIDs[index]
		if stored.StartAt != nil {
			hazards[index].PassAt = new(stored.StartAt.Add(schedule.EstimateElapsed(found.StartDistanceM)))
		}
	}
	return hazards
}

func mapSourceCheck(check analysis.SourceCheck) api.SourceCheck {
	return api.SourceCheck{Status: api.SourceStatus(check.Status), DataAt: check.DataAt, Attributions: mapStrings[string](check.Attributions)}
}

func mapRoadTypeShares(segments []hazard.RoadSegment) []api.RoadTypeShare {
	shares := analysis.CalculateShares(segments, func(segment hazard.RoadSegment) string { return segment.RoadType })
	return mapSlice(shares, func(share analysis.Share) api.RoadTypeShare {
		return api.RoadTypeShare{RoadType: api.RoadType(share.Value), Percent: roundDecimals(share.Percent, 2)}
	})
}

func mapSurfaceShares(segments []hazard.RoadSegment) []api.SurfaceShare {
	shares := analysis.CalculateShares(segments, func(segment hazard.RoadSegment) string { return segment.Surface })
	return mapSlice(shares, func(share analysis.Share) api.SurfaceShare {
		return api.SurfaceShare{Surface: api.Surface(share.Value), Percent: roundDecimals(share.Percent, 2)}
	})
}

func mapScoreBreakdown(score hazard.Score, coverage hazard.Coverage) api.ScoreBreakdown {
	return api.ScoreBreakdown{
		Terms: mapSlice(score.Terms, func(term hazard.ScoreTerm) api.ScoreTerm {
			return api.ScoreTerm{
				Type: api.HazardType(term.Type), HazardCount: term.HazardCount, SeveritySum: term.SeveritySum,
				Weight: term.Weight, Points: term.Points,
			}
		}),
		WeightedSum:      score.WeightedSum,
		CheckedDistanceM: roundMetres(coverage.CheckedDistanceM),
		Penalty:          roundDecimals(score.Penalty, 3),
	}
}

func mapChanges(reader hazardtext.Reader, stored library.Analysis) api.AnalysisChanges {
	previous := stored.Changes.Previous
	return api.AnalysisChanges{
		PreviousAnalysisID:  previous.ID,
		PreviousCreatedAt:   previous.CreatedAt,
		PreviousScore:       previous.Score,
		NotRecheckedSources: mapStrings[api.Source](stored.Changes.NotRecheckedSources),
		Items: mapSlice(stored.Changes.Items, func(change analysis.Change) api.HazardChange {
			mapped := api.HazardChange{
				Kind:           api.ChangeKind(change.Kind),
				Type:           api.HazardType(change.Hazard.Type),
				Cause:          api.HazardCause(change.Hazard.Cause),
				StartDistanceM: roundMetres(change.Hazard.StartDistanceM),
				Detail:         hazardtext.FormatDetail(reader, change.Hazard),
			}
			if change.HazardIndex != nil {
				mapped.HazardID = &stored.HazardIDs[*change.HazardIndex]
			}
			return mapped
		}),
	}
}
