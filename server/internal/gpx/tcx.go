package gpx

import (
	"encoding/xml"
	"io"
	"strconv"
	"time"
)

const (
	maxCourseNameLength = 15
	tcxTimeLayout       = "2006-01-02T15:04:05.999Z"
)

// Timing gives a TCX course its times, from which devices pace their virtual partner.
type Timing struct {
	StartAt time.Time
	// EstimateElapsed returns the riding time from the start to distanceM.
	EstimateElapsed func(distanceM float64) time.Duration
}

type tcxDocument struct {
	XMLName xml.Name  `xml:"http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2 TrainingCenterDatabase"`
	Course  tcxCourse `xml:"Courses>Course"`
}

type tcxCourse struct {
	Name         string
	Lap          tcxLap
	Tracks       []tcxTrack       `xml:"Track"`
	Notes        string           `xml:",omitempty"`
	CoursePoints []tcxCoursePoint `xml:"CoursePoint"`
}

type tcxLap struct {
	TotalTimeSeconds string
	DistanceMeters   string
	BeginPosition    tcxPosition
	EndPosition      tcxPosition
	Intensity        string
}

type tcxPosition struct {
	LatitudeDegrees  string
	LongitudeDegrees string
}

type tcxTrack struct {
	Points []tcxTrackpoint `xml:"Trackpoint"`
}

type tcxTrackpoint struct {
	Time           string
	Position       tcxPosition
	AltitudeMeters string `xml:",omitempty"`
	DistanceMeters string
}

type tcxCoursePoint struct {
	Name      string
	Time      string
	Position  tcxPosition
	PointType string
	Notes     string
}

// WriteTCX writes a course with a non-empty track as TCX. Each course point has the time and position of a trackpoint.
// Times increase strictly, so that a time identifies one trackpoint even where the track passes a position twice.
func WriteTCX(output io.Writer, course Course, timing Timing) error {
	result := tcxCourse{Name: truncateText(course.Name, maxCourseNameLength), Notes: course.Description}
	startAt := timing.StartAt.UTC().Truncate(time.Second)
	elapsed := -time.Millisecond
	for _, points := range course.layOutPoints() {
		var segment tcxTrack
		for _, point := range points {
			elapsed = max(timing.EstimateElapsed(point.distanceM), elapsed+time.Millisecond)
			trackpoint := tcxTrackpoint{
				Time:           startAt.Add(elapsed).Format(tcxTimeLayout),
				Position:       tcxPosition{formatDecimal(point.Lat), formatLongitude(point.Lon)},
				AltitudeMeters: formatElevation(point.Point),
				DistanceMeters: strconv.FormatFloat(point.distanceM, 'f', 1, 64),
			}
			segment.Points = append(segment.Points, trackpoint)
			for _, waypoint := range point.waypoints {
				result.CoursePoints = append(result.CoursePoints, tcxCoursePoint{
					Name:      waypoint.ShortName,
					Time:      trackpoint.Time,
					Position:  trackpoint.Position,
					PointType: dangerType,
					Notes:     waypoint.Description,
				})
			}
		}
		result.Tracks = append(result.Tracks, segment)
	}
	result.Lap = summariseLap(result.Tracks, elapsed)
	return writeDocument(output, tcxDocument{Course: result})
}

func summariseLap(tracks []tcxTrack, duration time.Duration) tcxLap {
	lastPoints := tracks[len(tracks)-1].Points
	finish := lastPoints[len(lastPoints)-1]
	return tcxLap{
		TotalTimeSeconds: formatDecimal(duration.Round(time.Second).Seconds()),
		DistanceMeters:   finish.DistanceMeters,
		BeginPosition:    tracks[0].Points[0].Position,
		EndPosition:      finish.Position,
		Intensity:        "Active",
	}
}
