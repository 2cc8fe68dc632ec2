package analysisjob

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"voral/server/internal/analysis"
	"voral/server/internal/database"
	"voral/server/internal/hazard"
	"voral/server/internal/library"
)

// StepState is StepWaiting, StepRunning or, for a finished step, its hazard.SourceStatus.
type StepState string

// States of an unfinished step.
const (
	StepWaiting StepState = "waiting"
	StepRunning StepState = "running"
)

// Progress is the state of a route's latest job.
type Progress struct {
	RouteID   uuid.UUID
	Status    library.Status
	Roads     StepState
	Incidents StepState
	Weather   StepState
}

// GetProgress returns the progress of a route in ownerID's library.
func (s *Service) GetProgress(ctx context.Context, ownerID, routeID uuid.UUID) (Progress, error) {
	return queryProgress(ctx, s.pool, ownerID, routeID)
}

// WatchProgress calls send with the present progress and then with each change, until the route is not being analysed.
// It may skip steps that pass quickly, but never the last state.
func (s *Service) WatchProgress(ctx context.Context, ownerID, routeID uuid.UUID, send func(Progress) error) error {
	signal, unsubscribe := s.hub.subscribe(routeID.String())
	defer unsubscribe()
	var previous Progress
	for {
		progress, err := s.GetProgress(ctx, ownerID, routeID)
		if err == nil && progress != previous {
			err = send(progress)
		}
		if err != nil || progress.Status != library.StatusAnalysing {
			return err
		}
		previous = progress
		if !s.waitForSignal(ctx, signal) {
			return ctx.Err()
		}
	}
}

func queryProgress(ctx context.Context, querier database.Querier, ownerID, routeID uuid.UUID) (Progress, error) {
	var status library.Status
	var isStarted bool
	var sourceStatuses map[analysis.Source]hazard.SourceStatus
	err := querier.QueryRow(ctx, `
		SELECT r.status, coalesce(j.attempt_count, 0) > 0,
			CASE WHEN r.status = 'analysed' THEN (a.summary -> 'sourceStatuses')::jsonb ELSE j.source_statuses END
		FROM routes r LEFT JOIN analysis_jobs j ON j.route_id = r.id LEFT JOIN analyses a ON a.id = r.analysis_id
		WHERE r.id = $1 AND r.owner_id = $2 AND NOT r.is_public`, routeID, ownerID).Scan(&status, &isStarted, &sourceStatuses)
	if err != nil {
		return Progress{}, fmt.Errorf("get progress of route id=%s: %w", routeID, database.MapNoRows(err))
	}
	steps := listStepStates(sourceStatuses, isStarted)
	return Progress{routeID, status, steps[analysis.SourceRoads], steps[analysis.SourceIncidents], steps[analysis.SourceWeather]}, nil
}

// listStepStates marks the first unfinished step of a started job as running.
func listStepStates(sourceStatuses map[analysis.Source]hazard.SourceStatus, isStarted bool) map[analysis.Source]StepState {
	steps := map[analysis.Source]StepState{}
	isReached := isStarted
	for _, source := range analysis.Sources {
		status, isFinished := sourceStatuses[source]
		switch {
		case isFinished:
			steps[source] = StepState(status)
		case isReached:
			steps[source] = StepRunning
		default:
			steps[source] = StepWaiting
		}
		isReached = isFinished
	}
	return steps
}
