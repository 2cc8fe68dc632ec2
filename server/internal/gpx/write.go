package gpx

import (
	"encoding/xml"
	"io"
)

// dangerType is the symbol and point type for which cycling computers show a warning icon.
const dangerType = "Danger"

type gpxDocument struct {
	XMLName     xml.Name      `xml:"http://www.topografix.com/GPX/1/1 gpx"`
	Version     string        `xml:"version,attr"`
	Creator     string        `xml:"creator,attr"`
	Name        string        `xml:"metadata>name"`
	Description string        `xml:"metadata>desc,omitempty"`
	Waypoints   []gpxWaypoint `xml:"wpt"`
	Track       gpxTrack      `xml:"trk"`
}

type gpxTrack struct {
	Name        string       `xml:"name"`
	Description string       `xml:"desc,omitempty"`
	Segments    []gpxSegment `xml:"trkseg"`
}

type gpxSegment struct {
	Points []gpxPoint `xml:"trkpt"`
}

type gpxPoint struct {
	Lat       string `xml:"lat,attr"`
	Lon       string `xml:"lon,attr"`
	Elevation string `xml:"ele,omitempty"`
}

type gpxWaypoint struct {
	gpxPoint
	Name        string `xml:"name"`
	Description string `xml:"desc"`
	Symbol      string `xml:"sym"`
	Type        string `xml:"type"`
}

// Write writes a course as GPX 1.1, with its waypoints in riding order.
func Write(output io.Writer, course Course) error {
	document := gpxDocument{
		Version:     "1.1",
		Creator:     "Voral",
		Name:        course.Name,
		Description: course.Description,
		Track:       gpxTrack{Name: course.Name, Description: course.Description},
	}
	for _, points := range course.layOutPoints() {
		var segment gpxSegment
		for _, point := range points {
			position := gpxPoint{formatDecimal(point.Lat), formatLongitude(point.Lon), formatElevation(point.Point)}
			segment.Points = append(segment.Points, position)
			for _, waypoint := range point.waypoints {
				document.Waypoints = append(document.Waypoints, gpxWaypoint{
					gpxPoint:    position,
					Name:        waypoint.Name,
					Description: waypoint.Description,
					Symbol:      dangerType,
					Type:        dangerType,
				})
			}
		}
		document.Track.Segments = append(document.Track.Segments, segment)
	}
	return writeDocument(output, document)
}
