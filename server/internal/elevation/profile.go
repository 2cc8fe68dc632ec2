// Package elevation derives a route's profile and gain from its track and from terrain data.
package elevation

import (
	"math"
	"sort"

	"voral/server/internal/hazard"
	"voral/server/internal/track"
)

const (
	maxProfileSampleCount = 2000
	// minKnownShare is the share of a track that needs an elevation for its gain to be known.
	minKnownShare = 0.8
)

// Terrain supplies elevations to tracks that lack them. Implementations are safe for concurrent use.
type Terrain interface {
	// AddElevations sets, in place, the elevation of each point of a continuous line for which it has data.
	AddElevations(line []track.Point) error
	// Attribution returns the credit that is shown with the elevations.
	Attribution() string
}

// Profile is the smoothed elevation along a track. It is stored as JSON, so field names are a storage format.
type Profile struct {
	// DistancesM holds at most 2,000 ascending distances, from 0 to the track's length.
	DistancesM []float64 `json:"distancesM"`
	// ElevationsM is parallel to DistancesM. An unknown elevation is nil.
	ElevationsM []*float64 `json:"elevationsM"`
	// GainsM is the cumulative gain, parallel to DistancesM. It is empty when the gain is unknown.
	GainsM []float64 `json:"gainsM,omitempty"`
	// SummitDistancesM locates the top of each climb.
	SummitDistancesM []float64       `json:"summitDistancesM,omitempty"`
	SteepDescents    []hazard.Notice `json:"steepDescents,omitempty"`
	// Attribution is the terrain's credit, when it supplied elevations.
	Attribution string `json:"attribution,omitempty"`
}

// BuildProfile returns the profile of a non-empty track. terrain may be nil; it fills only stretches without recorded
// elevation. roadSegments may be nil; elevation is interpolated through their tunnels and over their bridges.
func BuildProfile(route track.Track, terrain Terrain, roadSegments []hazard.RoadSegment) (Profile, error) {
	var profile Profile
	var allSamples []sample
	var gainM float64
	structures := findStructures(roadSegments)
	for _, samples := range sampleSegments(route) {
		if terrain != nil {
			isFilled, err := fillFromTerrain(samples, terrain)
			if err != nil {
				return Profile{}, err
			}
			if isFilled {
				profile.Attribution = terrain.Attribution()
			}
		}
		interpolateStructures(samples, structures)
		for _, run := range findRuns(samples, hasElevation) {
			smoothElevations(samples[run.start:run.end])
			profile.SteepDescents = append(profile.SteepDescents, findSteepDescents(samples[run.start:run.end])...)
		}
		gainM = accumulateGain(samples, gainM)
		allSamples = append(allSamples, samples...)
	}
	profile.SummitDistancesM = findSummitDistances(allSamples)
	profile.setSamples(allSamples)
	return profile, nil
}

func (p *Profile) setSamples(samples []sample) {
	knownCount := 0
	for _, run := range findRuns(samples, hasElevation) {
		knownCount += run.end - run.start
	}
	isGainKnown := float64(knownCount) >= minKnownShare*float64(len(samples))
	selectedCount := min(len(samples), maxProfileSampleCount)
	for index := range selectedCount {
		selected := samples[index*(len(samples)-1)/(selectedCount-1)]
		var elevationM *float64
		if selected.HasElevation {
			elevationM = new(roundToDecimetre(selected.ElevationM))
		}
		p.DistancesM = append(p.DistancesM, roundToDecimetre(selected.distanceM))
		p.ElevationsM = append(p.ElevationsM, elevationM)
		if isGainKnown {
			p.GainsM = append(p.GainsM, roundToDecimetre(selected.gainM))
		}
	}
}

// GainM returns the total gain, or nil when it is unknown.
func (p Profile) GainM() *float64 {
	if len(p.GainsM) == 0 {
		return nil
	}
	return new(p.GainsM[len(p.GainsM)-1])
}

// InterpolateElevationM returns the elevation at distanceM, and whether it is known.
func (p Profile) InterpolateElevationM(distanceM float64) (float64, bool) {
	if len(p.ElevationsM) == 0 {
		return 0, false
	}
	fromIndex, toIndex, fraction := p.findInterval(distanceM)
	fromM, toM := p.ElevationsM[fromIndex], p.ElevationsM[toIndex]
	if fromM == nil || toM == nil {
		return 0, false
	}
	return interpolateValue(*fromM, *toM, fraction), true
}

// InterpolateGainM returns the gain from the start to distanceM, or 0 when the gain is unknown.
func (p Profile) InterpolateGainM(distanceM float64) float64 {
	if len(p.GainsM) == 0 {
		return 0
	}
	fromIndex, toIndex, fraction := p.findInterval(distanceM)
	return interpolateValue(p.GainsM[fromIndex], p.GainsM[toIndex], fraction)
}

func (p Profile) findInterval(distanceM float64) (fromIndex, toIndex int, fraction float64) {
	toIndex = min(sort.SearchFloat64s(p.DistancesM, distanceM), len(p.DistancesM)-1)
	if toIndex == 0 || distanceM >= p.DistancesM[toIndex] {
		return toIndex, toIndex, 0
	}
	fromM, toM := p.DistancesM[toIndex-1], p.DistancesM[toIndex]
	return toIndex - 1, toIndex, (distanceM - fromM) / (toM - fromM)
}

func interpolateValue(from, to, fraction float64) float64 {
	return from + fraction*(to-from)
}

func roundToDecimetre(valueM float64) float64 {
	return math.Round(valueM*10) / 10
}
