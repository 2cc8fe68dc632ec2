package roadgraph

import (
	"math"
	"slices"

	"voral/server/internal/track"
)

// Span is travel along part of an edge. FromM and ToM are offsets from the edge's first vertex.
type Span struct {
	Edge  *Edge
	FromM float64
	ToM   float64
}

// LengthM returns the length along the road.
func (s Span) LengthM() float64 {
	return math.Abs(s.ToM - s.FromM)
}

// Arc returns the span's edge and direction.
func (s Span) Arc() Arc {
	return Arc{s.Edge, s.ToM < s.FromM}
}

// InterpolateLocation returns the location at fraction of the span, from 0 (its start) to 1 (its end).
func (s Span) InterpolateLocation(fraction float64) Location {
	return Location{s.Edge, s.FromM*(1-fraction) + s.ToM*fraction}
}

// Path is a connected sequence of spans, none of which is empty.
type Path []Span

// LengthM returns the length along the roads.
func (p Path) LengthM() float64 {
	var lengthM float64
	for _, span := range p {
		lengthM += span.LengthM()
	}
	return lengthM
}

// ListPoints returns the path's two ends and every vertex between them. An empty path has no points.
func (p Path) ListPoints() []track.Point {
	if len(p) == 0 {
		return nil
	}
	points := []track.Point{p[0].InterpolateLocation(0).ToPoint()}
	for _, span := range p {
		firstIndex := len(points)
		lowM, highM := float32(min(span.FromM, span.ToM)), float32(max(span.FromM, span.ToM))
		for index, offsetM := range span.Edge.offsetsM {
			if offsetM > lowM && offsetM < highM {
				points = append(points, span.Edge.Vertices[index].ToPoint())
			}
		}
		if span.Arc().IsReversed {
			slices.Reverse(points[firstIndex:])
		}
		points = append(points, span.InterpolateLocation(1).ToPoint())
	}
	return points
}
