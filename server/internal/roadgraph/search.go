package roadgraph

import (
	"container/heap"
	"math"
	"slices"

	"voral/server/internal/track"
)

// CostFunc returns the cost per metre of an arc: at least 1, or +Inf to forbid the arc.
type CostFunc func(Arc) float64

// FindPath returns the cheapest path between two locations, or false when none costs less than maxCost.
func (g *Graph) FindPath(from, to Location, getCost CostFunc, maxCost float64) (Path, bool) {
	search := NewSearch(g, getCost)
	search.Start(from, to.ToPoint(), 0)
	return search.AppendPath(nil, to, maxCost)
}

// Search is an A* search from one origin to any number of targets near one goal. It resumes for each target, and
// reuses its memory from one origin to the next. It is not safe for concurrent use.
type Search struct {
	// GetTurnCost, when set, gives the cost of passing from one arc to the next. It must not be negative.
	GetTurnCost func(from, to Arc) float64
	// OriginArrival, when set before Start, is the arc that led to the origin. The turn from it has a cost too.
	OriginArrival Arc
	// SettledCount is the number of junctions settled since NewSearch, a measure of the work done.
	SettledCount int

	graph       *Graph
	getCost     CostFunc
	origin      Location
	goal        plane
	goalRadiusM float64

	labels               []label
	labelIndexByJunction map[Vertex]int32
	queue                labelQueue
}

const noLabel = -1

// label is a way to reach a junction: the parent label's path, then arc. Without a parent, arc is the origin's edge.
type label struct {
	arc         Arc
	cost        float64
	parentIndex int32
	// siblingIndex is the index of the previous label of the same junction, or noLabel.
	siblingIndex int32
	isSuperseded bool
}

// NewSearch returns a search on graph. Call Start before AppendPath.
func NewSearch(graph *Graph, getCost CostFunc) *Search {
	return &Search{graph: graph, getCost: getCost, labelIndexByJunction: map[Vertex]int32{}}
}

// Start begins a search from origin for targets within goalRadiusM of goal.
func (s *Search) Start(origin Location, goal track.Point, goalRadiusM float64) {
	s.origin, s.goal, s.goalRadiusM = origin, newPlane(goal), goalRadiusM
	// Clearing the map would cost its capacity, which one large search leaves high for all the small ones after it.
	for _, label := range s.labels {
		delete(s.labelIndexByJunction, label.arc.EndVertex())
	}
	s.labels, s.queue = s.labels[:0], s.queue[:0]
	for _, arc := range [...]Arc{{origin.Edge, false}, {origin.Edge, true}} {
		s.addLabel(label{arc: arc, cost: s.measureCostAfter(noLabel, s.cutAtOrigin(arc)), parentIndex: noLabel})
	}
}

// AppendPath appends to path the cheapest path to target, or returns false when none costs less than maxCost.
func (s *Search) AppendPath(path Path, target Location, maxCost float64) (Path, bool) {
	bestCost, bestIndex, lastSpan := maxCost, int32(noLabel), Span{}
	considerArrival := func(labelIndex int32, fromM float64) {
		span := Span{target.Edge, fromM, target.OffsetM}
		if cost := s.measureCostAfter(labelIndex, span); cost < bestCost {
			bestCost, bestIndex, lastSpan = cost, labelIndex, span
		}
	}
	if target.Edge.ID == s.origin.Edge.ID {
		considerArrival(noLabel, s.origin.OffsetM)
	}
	entries := [...]Arc{{target.Edge, false}, {target.Edge, true}}
	for _, entry := range entries {
		for index := s.findLastLabel(entry.StartVertex()); index != noLabel; index = s.labels[index].siblingIndex {
			considerArrival(index, entry.ToSpan().FromM)
		}
	}
	for len(s.queue) > 0 && s.queue[0].estimatedCost < bestCost {
		index := s.queue.popMin()
		settled := s.labels[index]
		if settled.isSuperseded {
			continue
		}
		s.SettledCount++
		junction := settled.arc.EndVertex()
		for _, entry := range entries {
			if entry.StartVertex() == junction {
				considerArrival(index, entry.ToSpan().FromM)
			}
		}
		for _, arc := range s.graph.ListArcs(junction) {
			if arc.Edge.ID != settled.arc.Edge.ID {
				s.addLabel(label{arc: arc, cost: s.measureCostAfter(index, arc.ToSpan()), parentIndex: index})
			}
		}
	}
	if lastSpan.Edge == nil {
		return path, false
	}
	return s.appendSpans(path, bestIndex, lastSpan), true
}

func (s *Search) addLabel(added label) {
	if math.IsInf(added.cost, 1) {
		return
	}
	junction := added.arc.EndVertex()
	added.siblingIndex = s.findLastLabel(junction)
	for index := added.siblingIndex; index != noLabel; index = s.labels[index].siblingIndex {
		sibling := &s.labels[index]
		if s.isDominated(&added, sibling) {
			return
		}
		sibling.isSuperseded = sibling.isSuperseded || s.isDominated(sibling, &added)
	}
	index := int32(len(s.labels))
	s.labels = append(s.labels, added)
	s.labelIndexByJunction[junction] = index
	remainingM := max(s.goal.projectVertex(junction).LengthM()-s.goalRadiusM, 0)
	s.queue.pushEntry(queueEntry{added.cost + remainingM, index})
}

func (s *Search) findLastLabel(junction Vertex) int32 {
	if index, isReached := s.labelIndexByJunction[junction]; isReached {
		return index
	}
	return noLabel
}

func (s *Search) appendSpans(path Path, labelIndex int32, lastSpan Span) Path {
	firstIndex := len(path)
	if lastSpan.LengthM() > 0 {
		path = append(path, lastSpan)
	}
	for labelIndex != noLabel {
		label := s.labels[labelIndex]
		span := label.arc.ToSpan()
		if labelIndex = label.parentIndex; labelIndex == noLabel {
			span = s.cutAtOrigin(label.arc)
		}
		if span.LengthM() > 0 {
			path = append(path, span)
		}
	}
	slices.Reverse(path[firstIndex:])
	return path
}

func (s *Search) cutAtOrigin(arc Arc) Span {
	return Span{arc.Edge, s.origin.OffsetM, arc.ToSpan().ToM}
}

// measureCostAfter returns the cost of the path of the label at labelIndex, if any, followed by span.
func (s *Search) measureCostAfter(labelIndex int32, span Span) float64 {
	var cost float64
	if labelIndex != noLabel {
		cost = s.labels[labelIndex].cost
	}
	// A location at a junction belongs to an edge that the path need not use, so an empty span has no cost or turn.
	if span.FromM == span.ToM {
		return cost
	}
	previous := s.OriginArrival
	if cost > 0 {
		previous = s.labels[labelIndex].arc
	}
	return cost + s.measureTurnCost(previous, span.Arc()) + span.LengthM()*s.getCost(span.Arc())
}

func (s *Search) measureTurnCost(from, to Arc) float64 {
	if s.GetTurnCost == nil || from.Edge == nil {
		return 0
	}
	return s.GetTurnCost(from, to)
}

// isDominated reports whether other reaches the same junction at no more than candidate's cost, even after the turn
// that candidate has already paid for.
func (s *Search) isDominated(candidate, other *label) bool {
	return other.cost <= candidate.cost && other.cost+s.measureTurnCost(other.arc, candidate.arc) <= candidate.cost
}

type queueEntry struct {
	estimatedCost float64
	labelIndex    int32
}

// labelQueue is a min-heap. pushEntry and popMin pass no entry through an interface, which would allocate.
type labelQueue []queueEntry

func (q *labelQueue) Len() int           { return len(*q) }
func (q *labelQueue) Less(i, j int) bool { return (*q)[i].estimatedCost < (*q)[j].estimatedCost }
func (q *labelQueue) Swap(i, j int)      { (*q)[i], (*q)[j] = (*q)[j], (*q)[i] }
func (q *labelQueue) Push(entry any)     { *q = append(*q, entry.(queueEntry)) }
func (q *labelQueue) Pop() any           { *q = (*q)[:len(*q)-1]; return nil }

func (q *labelQueue) pushEntry(entry queueEntry) {
	*q = append(*q, entry)
	heap.Fix(q, len(*q)-1)
}

func (q *labelQueue) popMin() int32 {
	labelIndex := (*q)[0].labelIndex
	heap.Pop(q)
	return labelIndex
}
