// Package mapmatch finds the roads that a track follows, with a hidden Markov model (Newson and Krumm, 2009).
//
// The hidden states are locations on roads near each observed point, plus one state off the network. The Viterbi
// algorithm finds the sequence of states with the least cost, where a cost is a negative log-likelihood.
package mapmatch

import (
	"voral/server/internal/roadgraph"
	"voral/server/internal/track"
)

// Piece is a stretch of a track and the span of road that it follows.
type Piece struct {
	// Span is the zero value when the stretch is unmatched.
	roadgraph.Span
	StartDistanceM float64
	EndDistanceM   float64
	// GapBeforeM is the width of the gap between two track segments that precedes the piece, or 0.
	GapBeforeM float64
}

// IsMatched reports whether the piece follows a road.
func (p Piece) IsMatched() bool {
	return p.Edge != nil
}

// MatchTrack returns ordered pieces that cover the whole of ride. It matches on every road whatever its access rules,
// because a road that is closed to bicycles is the one that a rider most needs to hear about.
func MatchTrack(graph *roadgraph.Graph, ride track.Track) []Piece {
	model := estimateModel(graph, ride)
	decoder := newDecoder(graph, model)
	var pieces []Piece
	var gapM float64
	for segmentIndex, points := range ride.Segments() {
		firstIndex := ride.SegmentStarts[segmentIndex]
		if firstIndex > 0 {
			gapM += track.MeasureDistanceM(ride.Points[firstIndex-1], points[0])
		}
		observations := decoder.removeInterpolations(model.selectObservations(points, ride.DistancesM[firstIndex:]))
		matched := removeRetraces(decoder.decodePieces(observations), model.maxRetraceM)
		if len(matched) == 0 {
			continue
		}
		if len(pieces) > 0 {
			if path, isTunnel := decoder.findGapTunnel(pieces[len(pieces)-1], matched[0], gapM); isTunnel {
				pieces, gapM = appendPieces(pieces, path, matched[0].StartDistanceM, matched[0].StartDistanceM), 0
			}
		}
		matched[0].GapBeforeM, gapM = gapM, 0
		pieces = append(pieces, matched...)
	}
	return pieces
}

// appendPieces spreads the spans of path in proportion over the track from startDistanceM to endDistanceM.
func appendPieces(pieces []Piece, path roadgraph.Path, startDistanceM, endDistanceM float64) []Piece {
	scale := (endDistanceM - startDistanceM) / path.LengthM()
	for index, span := range path {
		piece := Piece{Span: span, StartDistanceM: startDistanceM, EndDistanceM: endDistanceM}
		if index < len(path)-1 {
			piece.EndDistanceM = min(startDistanceM+span.LengthM()*scale, endDistanceM)
		}
		pieces, startDistanceM = append(pieces, piece), piece.EndDistanceM
	}
	return pieces
}
