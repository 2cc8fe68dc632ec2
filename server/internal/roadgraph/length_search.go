package roadgraph

import (
	"math"
	"slices"

	"voral/server/internal/track"
)

// The number of paths grows exponentially in a street grid, so each query and all queries together have a limit.
const (
	maxQueryBranchCount = 4_000
	maxTotalBranchCount = 2_000_000
)

const noTurn = -1

// LengthSearch is a depth-first search for paths of a given length. It is not safe for concurrent use.
type LengthSearch struct {
	graph          *Graph
	branchCount    int
	maxBranchCount int

	target     Location
	goal       track.Point
	lengthM    float64
	toleranceM float64
	visit      func(Path)
	// spur is the road on which the current path runs out and back, as far as lengthM requires.
	spur Span
}

// NewLengthSearch returns a search on graph.
func NewLengthSearch(graph *Graph) *LengthSearch {
	return &LengthSearch{graph: graph}
}

// VisitPaths calls visit for the paths between two locations that are lengthM long, within toleranceM, and turn back at
// most once. It omits those beyond the search's limits.
func (s *LengthSearch) VisitPaths(from, to Location, lengthM, toleranceM float64, visit func(Path)) {
	s.target, s.goal, s.lengthM, s.toleranceM, s.visit = to, to.ToPoint(), lengthM, toleranceM, visit
	s.maxBranchCount = min(s.branchCount+maxQueryBranchCount, maxTotalBranchCount)
	for _, arc := range [...]Arc{{from.Edge, false}, {from.Edge, true}} {
		s.followArc(nil, noTurn, arc, from.OffsetM)
	}
}

// followArc extends path along arc from the offset fromM. Unless turnIndex is noTurn, s.spur precedes path[turnIndex].
func (s *LengthSearch) followArc(path Path, turnIndex int, arc Arc, fromM float64) {
	if s.branchCount >= s.maxBranchCount {
		return
	}
	s.branchCount++
	span := Span{arc.Edge, fromM, arc.ToSpan().ToM}
	if last := (Span{arc.Edge, fromM, s.target.OffsetM}); arc.Edge.ID == s.target.Edge.ID && (last.LengthM() == 0 || last.Arc() == arc) {
		s.completePath(append(path, last), turnIndex)
		if turnIndex == noTurn && last.ToM != span.ToM {
			s.spur = Span{arc.Edge, last.ToM, span.ToM}
			s.completePath(append(path, last), len(path)+1)
		}
	}
	extended := append(path, span)
	if extended.LengthM()+MeasureDisplacement(arc.EndVertex().ToPoint(), s.goal).LengthM() <= s.lengthM+s.toleranceM {
		for _, next := range s.graph.ListArcs(arc.EndVertex()) {
			if next.Edge.ID != arc.Edge.ID {
				s.followArc(extended, turnIndex, next, next.ToSpan().FromM)
			}
		}
	}
	if turnIndex == noTurn && span.LengthM() > 0 {
		s.spur = span
		s.followArc(path, len(path), arc.Reverse(), fromM)
	}
}

func (s *LengthSearch) completePath(path Path, turnIndex int) {
	path = slices.Clone(path)
	if missingM := s.lengthM - path.LengthM(); turnIndex != noTurn && missingM > 0 {
		turnM := s.spur.InterpolateLocation(min(missingM/2/s.spur.LengthM(), 1)).OffsetM
		path = slices.Insert(path, turnIndex, Span{s.spur.Edge, s.spur.FromM, turnM}, Span{s.spur.Edge, turnM, s.spur.FromM})
	}
	if math.Abs(path.LengthM()-s.lengthM) <= s.toleranceM {
		s.visit(slices.DeleteFunc(path, func(span Span) bool { return span.LengthM() == 0 }))
	}
}
