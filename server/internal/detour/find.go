package detour

import (
	"context"
	"slices"

	"github.com/paulmach/orb"

	"voral/server/internal/analysis"
	"voral/server/internal/mapmatch"
	"voral/server/internal/roadcheck"
	"voral/server/internal/roadgraph"
	"voral/server/internal/track"
)

const (
	maxCandidateCount = 3
	// These limits bound the work for one hazard.
	maxSearchesPerSection = 5
	maxAnalysisCount      = 8
	// extraSectionCount wider sections are tried after the first that gives a candidate.
	extraSectionCount = 2
)

// Finder finds detours with the data that its functions supply.
type Finder struct {
	LoadAlongTrack func(context.Context, track.Track) (*roadgraph.Graph, error)
	LoadArea       func(context.Context, orb.Bound) (*roadgraph.Graph, error)
	// AnalyseTrack must use the bike type, pace and start time of the Problem's result.
	AnalyseTrack func(context.Context, track.Track) (analysis.Result, error)
}

// search is the state of one call of FindCandidates.
type search struct {
	Finder
	*planner
	proposed      []Detour
	accepted      []Candidate
	analysisCount int
}

// FindCandidates returns up to 3 distinct detours around the hazard of problem, the best first.
func (f Finder) FindCandidates(ctx context.Context, problem Problem) ([]Candidate, error) {
	if problem.Result.Score == nil {
		return nil, nil
	}
	graph, err := f.LoadAlongTrack(ctx, problem.Track)
	if err != nil {
		return nil, err
	}
	s := search{Finder: f, planner: newPlanner(problem, mapmatch.MatchTrack(graph, problem.Track))}
	remainingCount := extraSectionCount
	for _, current := range s.listSections(s.anchors) {
		if err := s.searchSection(ctx, current); err != nil {
			return nil, err
		}
		if len(s.accepted) > 0 {
			remainingCount--
		}
		if remainingCount < 0 || s.isFinished() {
			break
		}
	}
	slices.SortStableFunc(s.accepted, compareCandidates)
	return s.accepted, nil
}

func (s *search) isFinished() bool {
	return len(s.accepted) == maxCandidateCount || s.analysisCount == maxAnalysisCount
}

func (s *search) searchSection(ctx context.Context, searched section) error {
	graph, err := s.LoadArea(ctx, s.calculateSearchBound(searched))
	if err != nil {
		return err
	}
	s.costs.strategy = strategyLeastChange
	for searchCount := 0; searchCount < maxSearchesPerSection && s.costs.strategy <= strategyDirect && !s.isFinished(); searchCount++ {
		proposed, isFound := s.proposeDetour(graph, searched)
		if !isFound || proposed.isTooLong(proposed.estimateAddedDistanceM()) {
			s.costs.strategy++
			continue
		}
		s.costs.penalisePath(proposed.Path)
		if !s.screenDetour(graph, proposed) {
			continue
		}
		if err := s.evaluateDetour(ctx, proposed); err != nil {
			return err
		}
	}
	return nil
}

// screenDetour applies the rules that need only the road graph, and reports whether a full analysis is worthwhile.
func (s *search) screenDetour(graph *roadgraph.Graph, proposed Detour) bool {
	isRepeated := slices.ContainsFunc(s.proposed, proposed.hasSamePath)
	s.proposed = append(s.proposed, proposed)
	isSimilar := func(other Candidate) bool { return proposed.measureSharedShare(other.Detour) > maxSharedShare }
	if isRepeated || slices.ContainsFunc(s.accepted, isSimilar) || s.formsSpur(proposed) || s.isTooShort(proposed.estimateAddedDistanceM()) {
		return false
	}
	roads := roadcheck.CheckTrack(graph, track.New(proposed.listTrackPoints()), s.costs.isRoadBike)
	disqualifying := slices.DeleteFunc(roads.Hazards, s.isTolerable)
	s.avoidHazards(proposed.Path, 0, disqualifying)
	return len(disqualifying) == 0
}

func (s *search) evaluateDetour(ctx context.Context, proposed Detour) error {
	route := proposed.spliceInto(s.Track)
	result, err := s.AnalyseTrack(ctx, route)
	if err != nil {
		return err
	}
	s.analysisCount++
	candidate := Candidate{proposed, analysis.Version{Track: route, Result: result}, route.LengthM() - s.Track.LengthM()}
	disqualifying := s.listDisqualifyingHazards(candidate)
	s.avoidHazards(proposed.Path, proposed.StartDistanceM, disqualifying)
	if len(disqualifying) == 0 && s.isNoWorse(candidate) &&
		!proposed.isTooLong(candidate.AddedDistanceM) && !s.isTooShort(candidate.AddedDistanceM) {
		s.accepted = append(s.accepted, candidate)
	}
	return nil
}
