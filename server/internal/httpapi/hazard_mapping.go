package httpapi

import (
	"voral/server/api"
	"voral/server/internal/hazard"
	"voral/server/internal/hazardtext"
	"voral/server/internal/track"
)

// mapHazard leaves ID and PassAt to the caller.
func mapHazard(reader hazardtext.Reader, ride track.Track, found hazard.Hazard) api.Hazard {
	startIndex, endIndex := findPointRange(ride, found.Extent)
	return api.Hazard{
		Extent:     mapExtent(found.Extent),
		Type:       api.HazardType(found.Type),
		Cause:      api.HazardCause(found.Cause),
		Severity:   int(found.Severity),
		StartIdx:   startIndex,
		EndIdx:     endIndex,
		Lat:        roundCoordinate(found.Lat),
		Lon:        roundCoordinate(found.Lon),
		Detail:     hazardtext.FormatDetail(reader, found),
		Advice:     hazardtext.FormatAdvice(reader, found),
		ValidUntil: found.ValidUntil,
	}
}

func mapNotice(reader hazardtext.Reader, notice hazard.Notice) api.Notice {
	return api.Notice{
		Extent: mapExtent(notice.Extent),
		Kind:   api.NoticeKind(notice.Kind),
		Lat:    roundCoordinate(notice.Lat),
		Lon:    roundCoordinate(notice.Lon),
		Detail: hazardtext.FormatNotice(reader, notice),
	}
}

func mapSegment(ride track.Track, segment hazard.RoadSegment) api.Segment {
	fromIndex, toIndex := findPointRange(ride, segment.Extent)
	return api.Segment{
		Extent:      mapExtent(segment.Extent),
		OsmWayID:    omitZero(segment.OSMWayID),
		FromIdx:     fromIndex,
		ToIdx:       toIndex,
		RoadType:    api.RoadType(segment.RoadType),
		Surface:     api.Surface(segment.Surface),
		MaxSpeedKmh: omitZero(segment.MaxSpeedKmh),
		RoadLabel:   omitZero(hazardtext.GetRoadLabel(segment.RoadRef, segment.RoadName)),
	}
}

func mapFinding(reader hazardtext.Reader, finding hazard.Finding) api.WorstFinding {
	mapped := api.WorstFinding{Text: hazardtext.FormatFinding(reader, finding)}
	if found := finding.Hazard; found != nil {
		mapped.HazardType, mapped.StartDistanceM = new(api.HazardType(found.Type)), roundMetres(found.StartDistanceM)
	} else {
		mapped.NoticeKind, mapped.StartDistanceM = new(api.NoticeKind(finding.Notice.Kind)), roundMetres(finding.Notice.StartDistanceM)
	}
	return mapped
}

func mapExtent(extent hazard.Extent) api.Extent {
	return api.Extent{
		StartDistanceM: roundMetres(extent.StartDistanceM),
		EndDistanceM:   roundMetres(extent.EndDistanceM),
		LengthM:        roundMetres(extent.LengthM),
	}
}

// findPointRange returns the indexes of the points that enclose extent. For an extent in the gap between two segments,
// they are the two ends of the gap.
func findPointRange(ride track.Track, extent hazard.Extent) (startIndex, endIndex int) {
	startIndex, endIndex = ride.FindIndex(extent.StartDistanceM), ride.FindEndIndex(extent.EndDistanceM)
	return min(startIndex, endIndex), max(startIndex, endIndex)
}
