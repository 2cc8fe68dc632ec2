// Package analysis checks a track against roads, incidents and weather, and compares the results. It stores nothing.
package analysis

import (
	"slices"
	"time"

	"voral/server/internal/account"
	"voral/server/internal/elevation"
	"voral/server/internal/hazard"
	"voral/server/internal/mapmatch"
	"voral/server/internal/pace"
	"voral/server/internal/weather"
)

// BikeType selects the hazards that apply and the speed on unchecked stretches.
type BikeType string

// Bike types.
const (
	BikeRoad   BikeType = "road"
	BikeGravel BikeType = "gravel"
)

// Source is a kind of data against which a track is checked.
type Source string

// Sources.
const (
	SourceRoads     Source = "roads"
	SourceIncidents Source = "incidents"
	SourceWeather   Source = "weather"
)

// Sources lists the sources in the order in which they are checked.
var Sources = []Source{SourceRoads, SourceIncidents, SourceWeather}

// SourceCheck is the outcome of one Source.
type SourceCheck struct {
	Status hazard.SourceStatus `json:"status"`
	// DataAt is the date of the oldest data used, when known.
	DataAt       *time.Time `json:"dataAt,omitempty"`
	Attributions []string   `json:"attributions,omitempty"`
	// UncheckedDistanceM is set for SourceIncidents.
	UncheckedDistanceM float64 `json:"uncheckedDistanceM,omitempty"`
}

// Result is the analysis of one track. It is stored as JSON, so field names are a storage format.
type Result struct {
	BikeType BikeType  `json:"bikeType"`
	Pace     pace.Pace `json:"pace"`
	// StartAt and Weather are nil on public and saved copies.
	StartAt *time.Time `json:"startAt,omitempty"`
	// Weather has no hazards or notices of its own: they are in Hazards and Notices.
	Weather  *weather.Report      `json:"weather,omitempty"`
	Profile  elevation.Profile    `json:"profile"`
	Segments []hazard.RoadSegment `json:"segments"`
	// Hazards and Notices are ordered by distance.
	Hazards  []hazard.Hazard `json:"hazards"`
	Notices  []hazard.Notice `json:"notices"`
	Coverage hazard.Coverage `json:"coverage"`
	// Score is nil when Coverage is not scorable.
	Score *hazard.Score `json:"score,omitempty"`
	// Checks has an entry for each of Sources.
	Checks map[Source]SourceCheck `json:"checks"`
	// CoveredRegions names the road regions that the server had.
	CoveredRegions []string `json:"coveredRegions"`

	// pieces carries the match from the road step to the incident step.
	pieces []mapmatch.Piece
}

// Summary is a score with everything that is shown beside it. It is stored as JSON, so field names are a storage
// format.
type Summary struct {
	Score          *int                           `json:"score"`
	HazardCount    int                            `json:"hazardCount"`
	HazardTypes    []hazard.Type                  `json:"hazardTypes"`
	CheckedPercent int                            `json:"checkedPercent"`
	IsPartial      bool                           `json:"isPartial"`
	SourceStatuses map[Source]hazard.SourceStatus `json:"sourceStatuses"`
	WorstFinding   *hazard.Finding                `json:"worstFinding,omitempty"`
}

// NewPace returns the pace of a rider with speeds on a bike of bikeType.
func NewPace(speeds account.Speeds, bikeType BikeType) pace.Pace {
	return pace.Pace{RoadSpeedKmh: speeds.RoadKmh, GravelSpeedKmh: speeds.GravelKmh, IsGravelBike: bikeType == BikeGravel}
}

// BuildSchedule returns the riding times at the pace of the analysis.
func (r Result) BuildSchedule() pace.Schedule {
	return pace.NewSchedule(r.Pace, r.Profile, r.Segments)
}

// BuildSummary returns the summary of r.
func (r Result) BuildSummary() Summary {
	summary := Summary{
		HazardCount:    len(r.Hazards),
		CheckedPercent: r.Coverage.CheckedPercent(),
		IsPartial:      r.Coverage.IsPartial(),
		SourceStatuses: map[Source]hazard.SourceStatus{},
	}
	if r.Score != nil {
		summary.Score = new(r.Score.Value)
	}
	for _, hazardType := range hazard.Types {
		if slices.ContainsFunc(r.Hazards, func(found hazard.Hazard) bool { return found.Type == hazardType }) {
			summary.HazardTypes = append(summary.HazardTypes, hazardType)
		}
	}
	for source, check := range r.Checks {
		summary.SourceStatuses[source] = check.Status
	}
	if finding, isFound := hazard.FindWorst(r.Hazards, r.Notices); isFound {
		summary.WorstFinding = &finding
	}
	return summary
}

// ListUncheckedSources returns the sources that were not checked in full.
func (s Summary) ListUncheckedSources() []Source {
	return slices.DeleteFunc(slices.Clone(Sources), func(source Source) bool { return s.SourceStatuses[source] == hazard.StatusChecked })
}
