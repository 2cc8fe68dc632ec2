// Package export turns an analysed route into a course for a cycling computer.
package export

import (
	"slices"
	"strings"

	"voral/server/internal/analysis"
	"voral/server/internal/apperror"
	"voral/server/internal/elevation"
	"voral/server/internal/gpx"
	"voral/server/internal/hazard"
	"voral/server/internal/hazardtext"
	"voral/server/internal/library"
	"voral/server/internal/locale"
	"voral/server/internal/track"
)

// ErrNeedsAnalysis reports a route without an analysis, whose file would look free of hazards.
var ErrNeedsAnalysis = apperror.New(apperror.Conflict, "export_needs_analysis")

// BuildCourse returns the route with one waypoint per hazard, warningDistanceM before the hazard's start.
func BuildCourse(route library.RouteDetail, reader locale.Locale, warningDistanceM float64) (gpx.Course, error) {
	if route.Analysis == nil {
		return gpx.Course{}, ErrNeedsAnalysis
	}
	course := gpx.Course{
		Name:        route.Name,
		Description: locale.SimplifyTypography(describeAnalysis(*route.Analysis, reader)),
		Track:       fillElevations(route.Track, route.Profile),
	}
	for _, found := range route.Analysis.Result.Hazards {
		waypoint := locateWarning(route.Track, found.Extent, warningDistanceM)
		waypoint.Name = reader.Translate("waypoint."+string(found.Type), nil)
		waypoint.ShortName = reader.Translate("course_point."+string(found.Type), nil)
		waypoint.Description = locale.SimplifyTypography(hazardtext.FormatDetail(hazardtext.Reader{Locale: reader}, found))
		course.Waypoints = append(course.Waypoints, waypoint)
	}
	return course, nil
}

// locateWarning keeps the waypoint within the segment in which the hazard starts.
func locateWarning(route track.Track, extent hazard.Extent, warningDistanceM float64) gpx.Waypoint {
	// Both sides of a gap have the same distance, so the hazard's position selects one.
	start := track.Point{Lat: extent.Lat, Lon: extent.Lon}
	index, otherIndex := route.FindIndex(extent.StartDistanceM), route.FindEndIndex(extent.StartDistanceM)
	if track.MeasureDistanceM(route.Points[otherIndex], start) < track.MeasureDistanceM(route.Points[index], start) {
		index = otherIndex
	}
	firstIndex, lastIndex := route.FindSegmentRange(index)
	distanceM := max(extent.StartDistanceM-warningDistanceM, route.DistancesM[firstIndex])
	return gpx.Waypoint{DistanceM: distanceM, IsBeforeGap: distanceM >= route.DistancesM[lastIndex]}
}

// fillElevations gives the points without a recorded elevation, such as those of a detour, that of the profile.
func fillElevations(route track.Track, profile elevation.Profile) track.Track {
	route.Points = slices.Clone(route.Points)
	for index := range route.Points {
		if point := &route.Points[index]; !point.HasElevation {
			point.ElevationM, point.HasElevation = profile.InterpolateElevationM(route.DistancesM[index])
		}
	}
	return route
}

// describeAnalysis says what was not checked, because the file is read far from the app's own warnings.
func describeAnalysis(stored library.Analysis, reader locale.Locale) string {
	result := stored.Result
	values := locale.Values{"Date": reader.FormatDateWithYear(stored.CreatedAt), "Percent": result.Coverage.CheckedPercent()}
	sentences := []string{reader.Translate("export.analysed", values)}
	var credits []string
	for _, source := range analysis.Sources {
		if status := getStrictStatus(result, source); status != hazard.StatusChecked {
			sentences = append(sentences, reader.Translate("export."+string(source)+"_"+string(status), values))
		}
		credits = append(credits, result.Checks[source].Attributions...)
	}
	sentences = append(sentences, reader.Translate("export.disclaimer", nil))
	if result.Profile.Attribution != "" {
		credits = append(credits, result.Profile.Attribution)
	}
	if len(credits) > 0 {
		sentences = append(sentences, reader.Translate("export.credits", locale.Values{"Credits": strings.Join(credits, "; ")}))
	}
	return strings.Join(sentences, " ")
}

// getStrictStatus treats any unmatched stretch as partial, because a file cannot mark it as the map does.
func getStrictStatus(result analysis.Result, source analysis.Source) hazard.SourceStatus {
	if percent := result.Coverage.CheckedPercent(); source == analysis.SourceRoads && percent > 0 && percent < 100 {
		return hazard.StatusPartial
	}
	return result.Checks[source].Status
}
