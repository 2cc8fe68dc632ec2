package gpx

import (
	"math"
	"slices"
	"strconv"
	"strings"

	"voral/server/internal/track"
)

const (
	// Values outside this range are placeholders, such as -32768 or 1e25.
	minElevationM = -500
	maxElevationM = 9000
	// maxStepToSeaLevelM is the largest change to an elevation of exactly 0 that is not a sensor dropout.
	maxStepToSeaLevelM = 100
	// maxOriginDistanceM is how close a track must come to 0°N 0°E for that position to be a real fix.
	maxOriginDistanceM = 200_000
)

// pathCollection accumulates either the trk or the rte elements of a document.
type pathCollection struct {
	segments [][]track.Point
	// names holds the name, possibly empty, of each path that has points.
	names      []string
	pointCount int

	openSegment    []track.Point
	pathName       string
	pathPointCount int
	isNearSeaLevel bool
}

func (c *pathCollection) addPoint(point track.Point) {
	c.pointCount++
	c.pathPointCount++
	c.openSegment = append(c.openSegment, point)
}

// setElevation applies to the last point. Devices write 0 while they have no altitude, so a 0 counts only after an
// elevation near sea level.
func (c *pathCollection) setElevation(text string) {
	elevationM, isValid := parseNumber(text, minElevationM, maxElevationM)
	if !isValid || (elevationM == 0 && !c.isNearSeaLevel) {
		return
	}
	c.isNearSeaLevel = math.Abs(elevationM) <= maxStepToSeaLevelM
	point := &c.openSegment[len(c.openSegment)-1]
	point.ElevationM, point.HasElevation = elevationM, true
	*point = point.Round()
}

func (c *pathCollection) endSegment() {
	if len(c.openSegment) > 0 {
		c.segments, c.openSegment = append(c.segments, c.openSegment), nil
	}
}

func (c *pathCollection) endPath() {
	c.endSegment()
	if c.pathPointCount > 0 {
		c.names = append(c.names, c.pathName)
	}
	c.pathName, c.pathPointCount = "", 0
}

// buildTrack omits the points at 0°N 0°E that devices write without a fix, and the segments of a single point.
func (c *pathCollection) buildTrack() track.Track {
	var segments [][]track.Point
	for _, segment := range c.segments {
		if slices.ContainsFunc(segment, isOrigin) && !slices.ContainsFunc(segment, isNearOrigin) {
			segment = slices.DeleteFunc(segment, isOrigin)
		}
		if len(segment) > 1 {
			segments = append(segments, segment)
		}
	}
	return track.New(segments...)
}

func isOrigin(point track.Point) bool {
	return point.Lat == 0 && point.Lon == 0
}

func isNearOrigin(point track.Point) bool {
	return !isOrigin(point) && track.MeasureDistanceM(track.Point{}, point) < maxOriginDistanceM
}

func parsePosition(latText, lonText string) (track.Point, bool) {
	lat, isLatValid := parseNumber(latText, -90, 90)
	lon, isLonValid := parseNumber(lonText, -180, 180)
	return track.Point{Lat: lat, Lon: lon}.Round(), isLatValid && isLonValid
}

// parseNumber also accepts the decimal comma that programs write under a Spanish or Catalan locale.
func parseNumber(text string, minValue, maxValue float64) (float64, bool) {
	value, err := strconv.ParseFloat(strings.Replace(strings.TrimSpace(text), ",", ".", 1), 64)
	return value, err == nil && value >= minValue && value <= maxValue
}
