// Package weather evaluates the forecast along a ride and compares start times.
package weather

import (
	"math"
	"sort"
	"time"

	"voral/server/internal/hazard"
)

// Report is the weather of one ride at one start time. It is stored as JSON, so field names are a storage format.
type Report struct {
	Status hazard.SourceStatus `json:"status"`
	// DataAt is the fetch time of the oldest forecast used. It is nil, and Attribution is empty, for hazard.StatusUnchecked.
	DataAt      *time.Time  `json:"dataAt,omitempty"`
	Attribution Attribution `json:"attribution,omitzero"`
	StartAt     time.Time   `json:"startAt"`
	FinishAt    time.Time   `json:"finishAt"`
	// SunriseAt and SunsetAt apply to the start's position and day. They are nil during polar day and polar night.
	SunriseAt *time.Time `json:"sunriseAt,omitempty"`
	SunsetAt  *time.Time `json:"sunsetAt,omitempty"`
	// Samples is ordered by distance and always holds the start and the finish.
	Samples      []Sample        `json:"samples"`
	WindSections []WindSection   `json:"windSections,omitempty"`
	WindShares   []WindShare     `json:"windShares,omitempty"`
	Hazards      []hazard.Hazard `json:"hazards,omitempty"`
	Notices      []hazard.Notice `json:"notices,omitempty"`
}

// Attribution credits the forecast source.
type Attribution struct {
	Text string `json:"text,omitempty"`
	URL  string `json:"url,omitempty"`
}

// SampleKind is the reason why a position is sampled.
type SampleKind string

// Sample kinds.
const (
	SampleStart    SampleKind = "start"
	SampleFinish   SampleKind = "finish"
	SampleSummit   SampleKind = "summit"
	SampleInterval SampleKind = "interval"
)

// Sample is the forecast at one position at its pass time. It stands for the section that reaches halfway to each
// neighbour.
type Sample struct {
	Kind       SampleKind `json:"kind"`
	DistanceM  float64    `json:"distanceM"`
	Lat        float64    `json:"lat"`
	Lon        float64    `json:"lon"`
	ElevationM *float64   `json:"elevationM,omitempty"`
	HeadingDeg float64    `json:"headingDeg"`
	PassAt     time.Time  `json:"passAt"`
	IsDaylight bool       `json:"isDaylight"`
	// Values is nil where the forecast is unavailable.
	Values *Values `json:"values,omitempty"`
	// WindRelation is empty when the wind direction is unknown.
	WindRelation WindRelation `json:"windRelation,omitempty"`
}

// Values is the forecast for one position and time. The three values that define a hazard are always present; the
// others are nil when the source omits them.
type Values struct {
	TempC float64 `json:"tempC"`
	// PrecipMm is the sum over the clock hour that contains the time.
	PrecipMm                 float64  `json:"precipMm"`
	WindKmh                  float64  `json:"windKmh"`
	FeelsLikeC               *float64 `json:"feelsLikeC,omitempty"`
	PrecipProbabilityPercent *int     `json:"precipProbabilityPercent,omitempty"`
	GustKmh                  *float64 `json:"gustKmh,omitempty"`
	WindFromDeg              *float64 `json:"windFromDeg,omitempty"`
	// Code is a WMO weather code.
	Code *int `json:"code,omitempty"`
}

// WindRelation is the direction of the wind relative to the rider's heading.
type WindRelation string

// Wind relations.
const (
	Headwind  WindRelation = "head"
	Crosswind WindRelation = "cross"
	Tailwind  WindRelation = "tail"
)

// WindSection is a stretch with one prevailing WindRelation.
type WindSection struct {
	StartDistanceM float64      `json:"startDistanceM"`
	EndDistanceM   float64      `json:"endDistanceM"`
	Relation       WindRelation `json:"relation"`
}

// WindShare is the share of one WindRelation in the distance that has a wind direction.
type WindShare struct {
	Relation WindRelation `json:"relation"`
	Percent  float64      `json:"percent"`
}

// findValues returns the forecast of the section that contains distanceM, or nil when it is unavailable.
func findValues(samples []Sample, distanceM float64) *Values {
	index := sort.Search(len(samples)-1, func(index int) bool {
		return distanceM < (samples[index].DistanceM+samples[index+1].DistanceM)/2
	})
	return samples[index].Values
}

// Extremes holds the range of the available values of a ride.
type Extremes struct {
	MinTempC, MaxTempC, MaxPrecipMm, MaxWindKmh float64
}

// FindExtremes requires a Status other than hazard.StatusUnchecked.
func (r Report) FindExtremes() Extremes {
	extremes := Extremes{MinTempC: math.Inf(1), MaxTempC: math.Inf(-1)}
	for _, sample := range r.Samples {
		if values := sample.Values; values != nil {
			extremes.MinTempC = min(extremes.MinTempC, values.TempC)
			extremes.MaxTempC = max(extremes.MaxTempC, values.TempC)
			extremes.MaxPrecipMm = max(extremes.MaxPrecipMm, values.PrecipMm)
			extremes.MaxWindKmh = max(extremes.MaxWindKmh, values.WindKmh)
		}
	}
	return extremes
}
