package gpx

import (
	"cmp"
	"encoding/xml"
	"fmt"
	"io"
	"slices"
	"strconv"

	"voral/server/internal/track"
)

// snapDistanceM is how close an existing track point must be for a waypoint to use it instead of a new one.
const snapDistanceM = 1

// Course is a track with the warnings that a cycling computer shows along it.
type Course struct {
	Name        string
	Description string
	Track       track.Track
	Waypoints   []Waypoint
}

// Waypoint is a warning at a distance along a course's track.
type Waypoint struct {
	DistanceM float64
	// IsBeforeGap selects the end of the earlier segment when DistanceM is at a gap.
	IsBeforeGap bool
	// Name has at most 15 bytes.
	Name string
	// ShortName replaces Name in TCX, which allows 10 characters.
	ShortName   string
	Description string
}

type coursePoint struct {
	track.Point
	distanceM float64
	waypoints []Waypoint
}

// layOutPoints returns the points of each segment with the waypoints attached. A waypoint between two points gets a
// new point, because devices only announce waypoints that coincide with one.
func (c Course) layOutPoints() [][]coursePoint {
	segments := make([][]coursePoint, len(c.Track.SegmentStarts))
	for segmentIndex, points := range c.Track.Segments() {
		distancesM := c.Track.DistancesM[c.Track.SegmentStarts[segmentIndex]:]
		for index, point := range points {
			segments[segmentIndex] = append(segments[segmentIndex], coursePoint{Point: point.Round(), distanceM: distancesM[index]})
		}
	}
	for _, waypoint := range c.Waypoints {
		distanceM := min(max(waypoint.DistanceM, 0), c.Track.LengthM())
		pointIndex := c.Track.FindIndex(distanceM)
		if waypoint.IsBeforeGap {
			pointIndex = c.Track.FindEndIndex(distanceM)
		}
		nextSegmentIndex, _ := slices.BinarySearch(c.Track.SegmentStarts, pointIndex+1)
		points := segments[nextSegmentIndex-1]
		index, _ := slices.BinarySearchFunc(points, distanceM-snapDistanceM, func(point coursePoint, targetM float64) int {
			return cmp.Compare(point.distanceM, targetM)
		})
		if points[index].distanceM > distanceM+snapDistanceM {
			inserted := coursePoint{Point: c.Track.InterpolatePoint(distanceM).Round(), distanceM: distanceM}
			points = slices.Insert(points, index, inserted)
		}
		points[index].waypoints = append(points[index].waypoints, waypoint)
		segments[nextSegmentIndex-1] = points
	}
	return segments
}

// formatDecimal never uses an exponent, which xsd:decimal forbids.
func formatDecimal(value float64) string {
	return strconv.FormatFloat(value, 'f', -1, 64)
}

// formatLongitude writes the antimeridian as -180, because both schemas exclude 180.
func formatLongitude(lon float64) string {
	if lon == 180 {
		lon = -180
	}
	return formatDecimal(lon)
}

func formatElevation(point track.Point) string {
	if !point.HasElevation {
		return ""
	}
	return formatDecimal(point.ElevationM)
}

func writeDocument(output io.Writer, document any) error {
	if _, err := io.WriteString(output, xml.Header); err != nil {
		return fmt.Errorf("write XML declaration: %w", err)
	}
	encoder := xml.NewEncoder(output)
	encoder.Indent("", " ")
	if err := encoder.Encode(document); err != nil {
		return fmt.Errorf("write %T: %w", document, err)
	}
	return nil
}
