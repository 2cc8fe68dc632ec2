// Package alternative offers riders the detours around a hazard, applies one to its route and undoes it.
package alternative

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"voral/server/internal/account"
	"voral/server/internal/analysis"
	"voral/server/internal/apperror"
	"voral/server/internal/database"
	"voral/server/internal/detour"
	"voral/server/internal/hazard"
	"voral/server/internal/library"
	"voral/server/internal/pace"
	"voral/server/internal/track"
	"voral/server/internal/weather"
)

// maxAnalysisAge is how long an analysis has alternatives.
const maxAnalysisAge = time.Hour

// Errors that are shown to riders.
var (
	ErrAnalysisStale    = apperror.New(apperror.Conflict, "analysis_stale")
	ErrAlternativeStale = apperror.New(apperror.Conflict, "alternative_stale")
	ErrNoDetour         = apperror.New(apperror.Conflict, "no_detour_to_undo")
	ErrRouteChanged     = apperror.New(apperror.Conflict, "route_changed")
)

// Service holds the operations on alternatives. For each, another rider's item gives apperror.ErrNotFound.
type Service struct {
	Pool     *pgxpool.Pool
	Now      func() time.Time
	Library  *library.Store
	Analyser *analysis.Analyser
}

// Alternative is a stored detour.
type Alternative struct {
	ID     uuid.UUID
	Detour Description
	// Result is the analysis of the whole route with the detour.
	Result analysis.Result
	// AddedTime derives from the rider's current speeds.
	AddedTime time.Duration `db:"-"`
}

// Description is what riders see of a detour. It is stored as JSON, so field names are a storage format.
type Description struct {
	Polyline       string  `json:"polyline"`
	StartDistanceM float64 `json:"startDistanceM"`
	EndDistanceM   float64 `json:"endDistanceM"`
	AddedDistanceM float64 `json:"addedDistanceM"`
	// AddedGainM is nil without terrain data.
	AddedGainM *float64   `json:"addedGainM"`
	Via        detour.Via `json:"via"`
}

// Offer holds the ways to avoid one hazard.
type Offer struct {
	Alternatives []Alternative
	// BetterStart is set only for a weather hazard.
	BetterStart *weather.Suggestion
}

// FindOffer returns the alternatives for a hazard. A repeated call returns the same ones.
func (s *Service) FindOffer(ctx context.Context, user account.User, hazardID uuid.UUID) (Offer, error) {
	if err := user.RequirePremium(); err != nil {
		return Offer{}, err
	}
	route, hazardIndex, err := s.Library.GetRouteAtHazard(ctx, user.ID, hazardID)
	if err != nil {
		return Offer{}, err
	}
	if !route.Analysis.IsCurrent || !s.isFresh(route.Route, route.Analysis.ID) {
		return Offer{}, ErrAnalysisStale
	}
	current := analysis.Version{Track: route.Track, Result: route.Analysis.Result}
	target := current.Result.Hazards[hazardIndex]
	if target.Type == hazard.Weather {
		betterStart, err := s.Analyser.Weather.FindBetterStart(ctx, route.BuildRide(user.AppliedSpeeds()), *current.Result.StartAt, target.Extent)
		return Offer{BetterStart: betterStart}, err
	}
	alternatives, err := listAlternatives(ctx, s.Pool, hazardID)
	if err == nil && len(alternatives) == 0 {
		alternatives, err = s.createAlternatives(ctx, route, hazardID, detour.Problem{Version: current, Target: target})
	}
	for index, offered := range alternatives {
		alternatives[index].AddedTime = estimateDuration(user, offered.Result, route.Track.LengthM()+offered.Detour.AddedDistanceM) -
			estimateDuration(user, current.Result, route.Track.LengthM())
	}
	return Offer{Alternatives: alternatives}, err
}

// isFresh reports whether analysisID is the current analysis of route, and recent. That of a saved copy is not, because
// it has no start time to analyse detours for.
func (s *Service) isFresh(route library.Route, analysisID uuid.UUID) bool {
	current := route.AnalysisSummary
	return current != nil && current.ID == analysisID && current.StartAt != nil &&
		route.Status != library.StatusAnalysing && s.Now().Sub(current.CreatedAt) < maxAnalysisAge
}

func (s *Service) createAlternatives(ctx context.Context, route library.RouteDetail, hazardID uuid.UUID, problem detour.Problem) ([]Alternative, error) {
	candidates, err := s.buildFinder(problem.Result).FindCandidates(ctx, problem)
	if err != nil || len(candidates) == 0 {
		return nil, err
	}
	var batch pgx.Batch
	alternatives := make([]Alternative, len(candidates))
	for index, candidate := range candidates {
		description, err := s.describeCandidate(candidate, problem.Result)
		if err != nil {
			return nil, err
		}
		alternatives[index] = Alternative{ID: database.CreateID(), Detour: description, Result: candidate.Result}
		batch.Queue(insertAlternative, alternatives[index].ID, hazardID, index, s.Now(), description, candidate.Track.Encode(), candidate.Result)
	}
	err = library.RunLocked(ctx, s.Pool, route.OwnerID, func(tx pgx.Tx) error {
		locked, err := library.GetOwnRoute(ctx, tx, route.OwnerID, route.ID)
		if err != nil {
			return err
		}
		if !s.isFresh(locked, route.Analysis.ID) {
			return ErrAnalysisStale
		}
		alternatives, err = insertUnlessListed(ctx, tx, hazardID, alternatives, &batch)
		return err
	})
	return alternatives, err
}

func (s *Service) buildFinder(current analysis.Result) detour.Finder {
	speeds := account.Speeds{RoadKmh: current.Pace.RoadSpeedKmh, GravelKmh: current.Pace.GravelSpeedKmh}
	return detour.Finder{
		LoadAlongTrack: s.Analyser.Roads.LoadAlongTrack,
		LoadArea:       s.Analyser.Roads.LoadArea,
		AnalyseTrack: func(ctx context.Context, route track.Track) (analysis.Result, error) {
			return s.Analyser.Analyse(ctx, analysis.Request{Track: route, BikeType: current.BikeType, Speeds: speeds, StartAt: *current.StartAt})
		},
	}
}

func (s *Service) describeCandidate(candidate detour.Candidate, current analysis.Result) (Description, error) {
	addedGainM, err := candidate.MeasureAddedGainM(current.Profile, s.Analyser.Terrain)
	return Description{
		Polyline:       track.New(candidate.Path.ListPoints()).EncodePolylines()[0],
		StartDistanceM: candidate.StartDistanceM,
		EndDistanceM:   candidate.EndDistanceM,
		AddedDistanceM: candidate.AddedDistanceM,
		AddedGainM:     addedGainM,
		Via:            candidate.FindVia(),
	}, err
}

func estimateDuration(user account.User, result analysis.Result, lengthM float64) time.Duration {
	return pace.NewSchedule(analysis.NewPace(user.AppliedSpeeds(), result.BikeType), result.Profile, result.Segments).EstimateElapsed(lengthM)
}
