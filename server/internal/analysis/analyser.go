package analysis

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"time"

	"voral/server/internal/account"
	"voral/server/internal/elevation"
	"voral/server/internal/hazard"
	"voral/server/internal/incident"
	"voral/server/internal/roadcheck"
	"voral/server/internal/roadstore"
	"voral/server/internal/track"
	"voral/server/internal/weather"
)

const roadAttribution = "© OpenStreetMap contributors"

// Analyser checks tracks against every Source. It is safe for concurrent use.
type Analyser struct {
	Roads     *roadstore.Store
	Incidents *incident.Store
	Weather   *weather.Service
	// Terrain may be nil.
	Terrain elevation.Terrain
}

// Request is a ride to analyse.
type Request struct {
	// Track must not be empty.
	Track    track.Track
	BikeType BikeType
	Speeds   account.Speeds
	StartAt  time.Time
	// SkipsWeather leaves SourceWeather unchecked.
	SkipsWeather bool
	// OnSourceChecked, when set, is called after each Source. Its error ends the analysis.
	OnSourceChecked func(Source, hazard.SourceStatus) error
}

// Analyse returns the full analysis of a ride. A source without data is not an error: its check says so.
func (a *Analyser) Analyse(ctx context.Context, request Request) (Result, error) {
	result := Result{
		BikeType: request.BikeType,
		Pace:     NewPace(request.Speeds, request.BikeType),
		StartAt:  new(request.StartAt.UTC().Truncate(time.Second)),
		Checks:   map[Source]SourceCheck{},
	}
	checkers := map[Source]func(context.Context, track.Track, *Result) (SourceCheck, error){
		SourceRoads:     a.checkRoads,
		SourceIncidents: a.checkIncidents,
		SourceWeather:   a.checkWeather,
	}
	if request.SkipsWeather {
		checkers[SourceWeather] = skipSource
	}
	for _, source := range Sources {
		check, err := checkers[source](ctx, request.Track, &result)
		if err == nil && request.OnSourceChecked != nil {
			err = request.OnSourceChecked(source, check.Status)
		}
		if err != nil {
			return Result{}, fmt.Errorf("check %s: %w", source, err)
		}
		result.Checks[source] = check
	}
	slices.SortStableFunc(result.Hazards, func(a, b hazard.Hazard) int { return cmp.Compare(a.StartDistanceM, b.StartDistanceM) })
	slices.SortStableFunc(result.Notices, func(a, b hazard.Notice) int { return cmp.Compare(a.StartDistanceM, b.StartDistanceM) })
	if score, isScored := hazard.CalculateScore(result.Hazards, result.Coverage); isScored {
		result.Score = &score
	}
	return result, nil
}

// checkRoads also builds the profile, which depends on the tunnels and which the pass times depend on.
func (a *Analyser) checkRoads(ctx context.Context, ride track.Track, result *Result) (SourceCheck, error) {
	graph, err := a.Roads.LoadAlongTrack(ctx, ride)
	if err != nil {
		return SourceCheck{}, err
	}
	regions, err := a.Roads.ListRegions(ctx)
	if err != nil {
		return SourceCheck{}, err
	}
	roads := roadcheck.CheckTrack(graph, ride, result.BikeType == BikeRoad)
	if result.Profile, err = elevation.BuildProfile(ride, a.Terrain, roads.Segments); err != nil {
		return SourceCheck{}, err
	}
	result.Segments, result.Coverage, result.pieces = roads.Segments, roads.Coverage, roads.Pieces
	result.addFindings(roads.Hazards, slices.Concat(roads.Notices, result.Profile.SteepDescents))
	for _, region := range regions {
		result.CoveredRegions = append(result.CoveredRegions, region.Name)
	}
	if roads.Coverage.CheckedDistanceM == 0 {
		return SourceCheck{Status: hazard.StatusUnchecked}, nil
	}
	check := SourceCheck{Status: hazard.StatusChecked, DataAt: roadstore.FindDataDate(regions, ride), Attributions: []string{roadAttribution}}
	if roads.Coverage.IsPartial() {
		check.Status = hazard.StatusPartial
	}
	return check, nil
}

func (a *Analyser) checkIncidents(ctx context.Context, ride track.Track, result *Result) (SourceCheck, error) {
	schedule := result.BuildSchedule()
	incidents, err := a.Incidents.CheckRide(ctx, incident.Ride{
		Track:       ride,
		Pieces:      result.pieces,
		GetPassTime: func(distanceM float64) time.Time { return result.StartAt.Add(schedule.EstimateElapsed(distanceM)) },
	})
	if err != nil {
		return SourceCheck{}, err
	}
	result.addFindings(incidents.Hazards, incidents.Notices)
	return SourceCheck{
		Status:             incidents.Status,
		DataAt:             incidents.DataAt,
		Attributions:       incidents.Attributions,
		UncheckedDistanceM: incidents.UncheckedDistanceM,
	}, nil
}

func (a *Analyser) checkWeather(ctx context.Context, ride track.Track, result *Result) (SourceCheck, error) {
	report, err := a.Weather.CheckRide(ctx, weather.Ride{Track: ride, Profile: result.Profile, Schedule: result.BuildSchedule()}, *result.StartAt)
	if err != nil {
		return SourceCheck{}, err
	}
	result.addFindings(report.Hazards, report.Notices)
	report.Hazards, report.Notices = nil, nil
	result.Weather = &report
	check := SourceCheck{Status: report.Status, DataAt: report.DataAt}
	if report.Attribution.Text != "" {
		check.Attributions = []string{report.Attribution.Text}
	}
	return check, nil
}

func skipSource(context.Context, track.Track, *Result) (SourceCheck, error) {
	return SourceCheck{Status: hazard.StatusUnchecked}, nil
}

func (r *Result) addFindings(hazards []hazard.Hazard, notices []hazard.Notice) {
	r.Hazards, r.Notices = append(r.Hazards, hazards...), append(r.Notices, notices...)
}
