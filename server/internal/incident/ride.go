package incident

import (
	"math"
	"slices"
	"sort"
	"time"

	"github.com/paulmach/orb/geo"

	"voral/server/internal/hazard"
	"voral/server/internal/mapmatch"
	"voral/server/internal/roadgraph"
	"voral/server/internal/track"
)

const (
	// maxJoinGapM allows for rounding where one piece of a match ends and the next starts.
	maxJoinGapM = 1.0
	// A compass direction describes the road as a whole, so it is also compared over courseReachM on each side.
	courseReachM        = 500.0
	minOppositeAngleDeg = 120.0
)

// Ride is a track with its matched roads and pass times.
type Ride struct {
	Track  track.Track
	Pieces []mapmatch.Piece
	// GetPassTime returns the time at which the rider reaches distanceM.
	GetPassTime func(distanceM float64) time.Time
}

// course is a ride along its matched roads, or along its track where it is unmatched. Incidents are compared with
// that line, so that noise, cut corners and lost fixes in tunnels change nothing. A position is a distance along it.
type course struct {
	ride  Ride
	line  track.Track
	spans []boundedSpan
	// pieceSpans is parallel to ride.Pieces.
	pieceSpans []span
}

func newCourse(ride Ride) course {
	var segments [][]track.Point
	var lastPoint track.Point
	var lengthM float64
	pieceSpans := make([]span, len(ride.Pieces))
	for index, piece := range ride.Pieces {
		part := ride.tracePiece(piece)
		for _, points := range part.Segments() {
			if len(segments) > 0 && track.MeasureDistanceM(lastPoint, points[0]) <= maxJoinGapM {
				segments[len(segments)-1] = append(segments[len(segments)-1], points[1:]...)
			} else {
				segments = append(segments, points)
			}
			lastPoint = points[len(points)-1]
		}
		pieceSpans[index] = span{lengthM, lengthM + part.LengthM()}
		lengthM += part.LengthM()
	}
	line := track.New(segments...)
	return course{ride: ride, line: line, spans: listSpans(line), pieceSpans: pieceSpans}
}

func (r Ride) tracePiece(piece mapmatch.Piece) track.Track {
	if piece.IsMatched() {
		return track.New(roadgraph.Path{piece.Span}.ListPoints())
	}
	return r.Track.Slice(piece.StartDistanceM, piece.EndDistanceM)
}

func (c course) findPieceIndex(positionM float64) int {
	return sort.Search(len(c.pieceSpans)-1, func(index int) bool { return c.pieceSpans[index].endM > positionM })
}

// findRoad returns the road at positionM, or nil where the ride is unmatched.
func (c course) findRoad(positionM float64) *roadgraph.Road {
	if piece := c.ride.Pieces[c.findPieceIndex(positionM)]; piece.IsMatched() {
		return piece.Edge.Road
	}
	return nil
}

// convertToDistanceM returns the distance along the ride's track at positionM.
func (c course) convertToDistanceM(positionM float64) float64 {
	index := c.findPieceIndex(positionM)
	piece, pieceSpan := c.ride.Pieces[index], c.pieceSpans[index]
	if positionM >= pieceSpan.endM {
		return piece.EndDistanceM
	}
	fraction := (positionM - pieceSpan.startM) / (pieceSpan.endM - pieceSpan.startM)
	return piece.StartDistanceM + fraction*(piece.EndDistanceM-piece.StartDistanceM)
}

func (c course) buildExtent(interval span) hazard.Extent {
	start := c.line.InterpolatePoint(interval.startM)
	return hazard.Extent{
		StartDistanceM: c.convertToDistanceM(interval.startM),
		EndDistanceM:   c.convertToDistanceM(interval.endM),
		LengthM:        interval.endM - interval.startM,
		Lat:            start.Lat,
		Lon:            start.Lon,
	}
}

// isValidOnPass reports whether incident is valid at any time while the rider is within interval.
func (c course) isValidOnPass(incident Incident, interval span) bool {
	entryTime := c.ride.GetPassTime(c.convertToDistanceM(interval.startM))
	exitTime := c.ride.GetPassTime(c.convertToDistanceM(interval.endM))
	return !incident.hasEnded(entryTime) && (incident.StartsAt == nil || !incident.StartsAt.After(exitTime))
}

// isOnRoad reports whether the ride is on the road of location at positionM. In doubt it is.
func (c course) isOnRoad(location Location, positionM float64) bool {
	road := c.findRoad(positionM)
	switch {
	case road == nil || slices.Contains(location.OSMWayIDs, road.WayID):
		return true
	case location.IsOnSideRoad:
		return false
	case location.RoadRef == "" || road.Ref == "":
		return len(location.OSMWayIDs) == 0
	default:
		return hasRoadRef(road.Ref, location.RoadRef)
	}
}

func (c course) isHeadingOpposite(location Location, positionM float64) bool {
	if location.BearingDeg == nil {
		return false
	}
	isOpposite := func(headingDeg float64) bool {
		return math.Abs(math.Remainder(headingDeg-*location.BearingDeg, 360)) >= minOppositeAngleDeg
	}
	from, to := c.line.InterpolatePoint(positionM-courseReachM), c.line.InterpolatePoint(positionM+courseReachM)
	return isOpposite(c.line.MeasureHeadingDeg(positionM)) && isOpposite(geo.Bearing(from.ToOrb(), to.ToOrb()))
}

func isOneWayRoad(road *roadgraph.Road) bool {
	return road.Forward.IsWrongWay || road.Backward.IsWrongWay
}
