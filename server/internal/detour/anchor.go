package detour

import (
	"math"
	"slices"

	"voral/server/internal/hazard"
	"voral/server/internal/mapmatch"
	"voral/server/internal/roadgraph"
)

// sectionMarginsM are the steps in which the replaced section grows on each side of the hazard.
var sectionMarginsM = []float64{0, 100, 300, 600, 1000, 1600, 2500}

const (
	// majorMarginM is a further step for a hazard of severity 3 or over majorLengthM. A lesser one is not worth
	// replacing that much of a ride.
	majorMarginM = 6000.0
	majorLengthM = 1000.0
	// maxAnchorMarginM exceeds the widest step, because the ends of a section move outwards to the next junction.
	maxAnchorMarginM = 10_000.0
	// junctionToleranceM lets a track that starts or ends beside a junction count as passing it.
	junctionToleranceM = 10.0
)

// anchor is a junction that the track passes, at which a detour can leave or rejoin it.
type anchor struct {
	junction  roadgraph.Vertex
	location  roadgraph.Location
	distanceM float64
	// arrivalEdgeID and departureEdgeID are 0 where the track is unmatched or ends.
	arrivalEdgeID, departureEdgeID roadgraph.EdgeID
}

// section is the part of the track between the anchors at two indexes. It contains the hazard.
type section struct{ startIndex, endIndex int }

// listAnchors returns the anchors on both sides of the hazard, in the order of the track and up to its nearest gaps.
func (p Problem) listAnchors(pieces []mapmatch.Piece) []anchor {
	var anchors []anchor
	for index, piece := range pieces {
		if !piece.IsMatched() {
			continue
		}
		arc := piece.Arc()
		start, end := arc.ToSpan().InterpolateLocation(0), arc.ToSpan().InterpolateLocation(1)
		if isAtJunction(piece.FromM, start, index == 0) {
			if count := len(anchors); count == 0 || anchors[count-1].junction != arc.StartVertex() || anchors[count-1].departureEdgeID != 0 {
				anchors = append(anchors, anchor{junction: arc.StartVertex(), location: start, distanceM: piece.StartDistanceM})
			}
			anchors[len(anchors)-1].departureEdgeID = piece.Edge.ID
		}
		if isAtJunction(piece.ToM, end, index == len(pieces)-1) {
			anchors = append(anchors, anchor{junction: arc.EndVertex(), location: end, distanceM: piece.EndDistanceM, arrivalEdgeID: piece.Edge.ID})
		}
	}
	firstIndex, _ := p.Track.FindSegmentRange(p.Track.FindIndex(p.Target.StartDistanceM))
	_, lastIndex := p.Track.FindSegmentRange(p.Track.FindEndIndex(p.Target.EndDistanceM))
	return slices.DeleteFunc(anchors, func(current anchor) bool {
		marginM := p.measureMarginM(current)
		return marginM < -overlapToleranceM || marginM > maxAnchorMarginM ||
			current.distanceM < p.Track.DistancesM[firstIndex] || current.distanceM > p.Track.DistancesM[lastIndex]
	})
}

func isAtJunction(offsetM float64, junction roadgraph.Location, isTrackEnd bool) bool {
	return offsetM == junction.OffsetM || isTrackEnd && math.Abs(offsetM-junction.OffsetM) <= junctionToleranceM
}

// measureMarginM returns the distance between an anchor and the hazard, which is negative within the hazard.
func (p Problem) measureMarginM(at anchor) float64 {
	return max(p.Target.StartDistanceM-at.distanceM, at.distanceM-p.Target.EndDistanceM)
}

func (p Problem) isAfterHazard(at anchor) bool {
	return at.distanceM > (p.Target.StartDistanceM+p.Target.EndDistanceM)/2
}

// listSections returns the distinct sections, from the narrowest to the widest.
func (p Problem) listSections(anchors []anchor) []section {
	firstAfterIndex := slices.IndexFunc(anchors, p.isAfterHazard)
	if firstAfterIndex <= 0 {
		return nil
	}
	marginsM := slices.Clone(sectionMarginsM)
	if p.Target.Severity == hazard.SeverityHigh || p.Target.LengthM > majorLengthM {
		marginsM = append(marginsM, majorMarginM)
	}
	var sections []section
	current := section{firstAfterIndex - 1, firstAfterIndex}
	for _, marginM := range marginsM {
		for current.startIndex > 0 && p.measureMarginM(anchors[current.startIndex]) < marginM {
			current.startIndex--
		}
		for current.endIndex < len(anchors)-1 && p.measureMarginM(anchors[current.endIndex]) < marginM {
			current.endIndex++
		}
		sections = append(sections, current)
	}
	return slices.Compact(sections)
}

// listOneSidedSections returns the sections that have one end of wide and the other end of a narrower section.
func (p Problem) listOneSidedSections(anchors []anchor, wide section) []section {
	var earlierEnds, laterStarts []section
	for _, narrow := range p.listSections(anchors) {
		if narrow.endIndex < wide.endIndex {
			earlierEnds = append(earlierEnds, section{wide.startIndex, narrow.endIndex})
		}
		if narrow.startIndex > wide.startIndex {
			laterStarts = append(laterStarts, section{narrow.startIndex, wide.endIndex})
		}
	}
	return slices.Compact(append(earlierEnds, laterStarts...))
}
