package detour

import (
	"context"
	"slices"

	"github.com/paulmach/orb"
	"golang.org/x/sync/errgroup"

	"voral/server/internal/analysis"
	"voral/server/internal/mapmatch"
	"voral/server/internal/roadcheck"
	"voral/server/internal/roadgraph"
	"voral/server/internal/track"
)

const (
	maxCandidateCount = 3
	// Detours that an analysis rejects are replaced in further rounds, until maxAnalysisCount is reached.
	maxAnalysisCount      = 8
	maxSearchesPerSection = 5
	// extraSectionCount wider sections are tried after the first that gives a detour.
	extraSectionCount = 2
)

// Finder finds detours with the data that its functions supply.
type Finder struct {
	LoadAlongTrack func(context.Context, track.Track) (*roadgraph.Graph, error)
	LoadArea       func(context.Context, orb.Bound) (*roadgraph.Graph, error)
	// AnalyseTrack is called concurrently. It must use the bike type, pace and start time of the Problem's result.
	AnalyseTrack func(context.Context, track.Track) (analysis.Result, error)
}

// search is the state of one call of FindCandidates.
type search struct {
	Finder
	*planner
	// screened holds every detour so far, and pending those of this round that await their analysis.
	screened, pending []Detour
	accepted          []Candidate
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
	sections := problem.listSections(s.anchors)
	for analysisCount := 0; analysisCount < maxAnalysisCount; analysisCount += len(s.pending) {
		if sections, err = s.searchSections(ctx, sections); err != nil {
			return nil, err
		}
		candidates, err := s.analysePending(ctx)
		if err != nil {
			return nil, err
		}
		if rejectedCount := s.judgeCandidates(candidates); rejectedCount == 0 {
			break
		}
	}
	slices.SortStableFunc(s.accepted, compareCandidates)
	return s.accepted, nil
}

// searchSections fills s.pending, and returns sections from the first one that gave a detour.
func (s *search) searchSections(ctx context.Context, sections []section) ([]section, error) {
	s.pending = nil
	firstIndex := 0
	for index := 0; index < len(sections) && index <= firstIndex+extraSectionCount && !s.isFull(); index++ {
		graph, err := s.LoadArea(ctx, s.calculateSearchBound(sections[index]))
		if err != nil {
			return nil, err
		}
		s.searchSection(graph, sections[index])
		if len(s.listSelected()) == 0 {
			firstIndex++
		}
	}
	return sections[firstIndex:], nil
}

func (s *search) searchSection(graph *roadgraph.Graph, searched section) {
	s.costs.strategy = strategyLeastChange
	for searchCount := 0; searchCount < maxSearchesPerSection && s.costs.strategy <= strategyDirect && !s.isFull(); searchCount++ {
		proposed, isFound := s.proposeDetour(graph, searched)
		if !isFound || proposed.isTooLong(proposed.estimateAddedDistanceM()) {
			s.costs.strategy++
			continue
		}
		if len(s.listSelected()) == 0 {
			s.selectOneSidedDetour(graph, searched, proposed)
		}
		s.costs.penalisePath(proposed.Path)
		s.selectDetour(graph, proposed)
	}
}

// selectOneSidedDetour selects the smallest detour that changes less than wide by staying near the hazard on one side.
func (s *search) selectOneSidedDetour(graph *roadgraph.Graph, searched section, wide Detour) {
	parallel := *s.planner
	parallel.costs.strategy = max(s.costs.strategy, strategyParallel)
	var smaller []Detour
	for _, oneSided := range s.listOneSidedSections(s.anchors, searched) {
		proposed, isFound := parallel.proposeDetour(graph, oneSided)
		if isFound && !proposed.isTooLong(proposed.estimateAddedDistanceM()) && compareChanges(proposed, wide) < 0 {
			smaller = append(smaller, proposed)
		}
	}
	slices.SortStableFunc(smaller, compareChanges)
	for _, proposed := range smaller {
		if s.selectDetour(graph, proposed) {
			return
		}
	}
}

// selectDetour adds proposed to s.pending if it passes screenDetour.
func (s *search) selectDetour(graph *roadgraph.Graph, proposed Detour) (isSelected bool) {
	if isSelected = s.screenDetour(graph, proposed); isSelected {
		s.pending = append(s.pending, proposed)
	}
	s.screened = append(s.screened, proposed)
	return isSelected
}

// screenDetour applies the rules that need only the road graph, and reports whether a full analysis is worthwhile.
func (s *search) screenDetour(graph *roadgraph.Graph, proposed Detour) bool {
	if slices.ContainsFunc(s.screened, proposed.hasSamePath) || slices.ContainsFunc(s.listSelected(), proposed.isSimilarTo) ||
		s.formsSpur(proposed) || s.isTooShort(proposed.estimateAddedDistanceM()) {
		return false
	}
	roads := roadcheck.CheckTrack(graph, track.New(proposed.listTrackPoints()), s.costs.isRoadBike)
	disqualifying := slices.DeleteFunc(roads.Hazards, s.isTolerable)
	s.avoidHazards(proposed.Path, 0, disqualifying)
	return len(disqualifying) == 0
}

func (s *search) analysePending(ctx context.Context) ([]Candidate, error) {
	candidates := make([]Candidate, len(s.pending))
	group, ctx := errgroup.WithContext(ctx)
	for index, proposed := range s.pending {
		group.Go(func() error {
			route := proposed.spliceInto(s.Track)
			result, err := s.AnalyseTrack(ctx, route)
			candidates[index] = Candidate{proposed, analysis.Version{Track: route, Result: result}, route.LengthM() - s.Track.LengthM()}
			return err
		})
	}
	return candidates, group.Wait()
}

func (s *search) judgeCandidates(candidates []Candidate) (rejectedCount int) {
	for _, candidate := range candidates {
		disqualifying := s.listDisqualifyingHazards(candidate)
		s.avoidHazards(candidate.Path, candidate.StartDistanceM, disqualifying)
		if len(disqualifying) > 0 || !s.isNoWorse(candidate) ||
			candidate.isTooLong(candidate.AddedDistanceM) || s.isTooShort(candidate.AddedDistanceM) {
			rejectedCount++
		} else {
			s.accepted = append(s.accepted, candidate)
		}
	}
	return rejectedCount
}

// listSelected returns the detours that are offered unless a pending one is rejected.
func (s *search) listSelected() []Detour {
	selected := slices.Clone(s.pending)
	for _, candidate := range s.accepted {
		selected = append(selected, candidate.Detour)
	}
	return selected
}

func (s *search) isFull() bool {
	return len(s.accepted)+len(s.pending) == maxCandidateCount
}
