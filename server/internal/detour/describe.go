package detour

import (
	"fmt"
	"slices"

	"voral/server/internal/elevation"
	"voral/server/internal/hazardtext"
	"voral/server/internal/track"
)

// minViaShare is the share of a detour that one road must carry to give it its name.
const minViaShare = 0.3

// Via tells riders which way a detour goes. It is stored as JSON, so field names are a storage format.
type Via struct {
	// RoadType is a value of the API's RoadType enumeration.
	RoadType string `json:"roadType"`
	// RoadLabel is empty when no one road carries enough of the detour.
	RoadLabel string `json:"roadLabel,omitempty"`
}

// FindVia returns the type of road and the named road that carry most of the detour.
func (c Candidate) FindVia() Via {
	var via Via
	lengthByType, lengthByLabel := map[string]float64{}, map[string]float64{}
	for _, segment := range c.Result.Segments {
		if !c.overlapsDetour(segment.Extent) {
			continue
		}
		lengthM := min(segment.EndDistanceM, c.EndDistanceM+c.AddedDistanceM) - max(segment.StartDistanceM, c.StartDistanceM)
		if lengthByType[segment.RoadType] += lengthM; lengthByType[segment.RoadType] > lengthByType[via.RoadType] {
			via.RoadType = segment.RoadType
		}
		if label := hazardtext.GetRoadLabel(segment.RoadRef, segment.RoadName); label != "" {
			if lengthByLabel[label] += lengthM; lengthByLabel[label] > lengthByLabel[via.RoadLabel] {
				via.RoadLabel = label
			}
		}
	}
	if lengthByLabel[via.RoadLabel] < c.Path.LengthM()*minViaShare {
		via.RoadLabel = ""
	}
	return via
}

// MeasureAddedGainM returns the gain that the detour adds to current. It is nil unless terrain, which may be nil, covers
// the detour.
func (c Candidate) MeasureAddedGainM(current elevation.Profile, terrain elevation.Terrain) (*float64, error) {
	currentGainM, newGainM := current.GainM(), c.Result.Profile.GainM()
	if terrain == nil || currentGainM == nil || newGainM == nil {
		return nil, nil
	}
	startIndex, endIndex := c.Track.FindIndex(c.StartDistanceM), c.Track.FindEndIndex(c.EndDistanceM+c.AddedDistanceM)
	// The profile asks the terrain for the whole track segment, and the answer may depend on the line.
	firstIndex, lastIndex := c.Track.FindSegmentRange(startIndex)
	points := slices.Clone(c.Track.Points)
	for index := range points {
		points[index].HasElevation = false
	}
	if err := terrain.AddElevations(points[firstIndex : lastIndex+1]); err != nil {
		return nil, fmt.Errorf("read terrain of detour: %w", err)
	}
	if slices.ContainsFunc(points[startIndex:endIndex], func(point track.Point) bool { return !point.HasElevation }) {
		return nil, nil
	}
	return new(*newGainM - *currentGainM), nil
}
