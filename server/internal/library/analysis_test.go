package library

import (
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/internal/account/accounttest"
	"voral/server/internal/analysis"
	"voral/server/internal/apperror"
	"voral/server/internal/database/databasetest"
	"voral/server/internal/hazard"
	"voral/server/internal/page"
	"voral/server/internal/track"
	"voral/server/internal/track/tracktest"
)

func createRoute(t *testing.T, store *Store) RouteDetail {
	detail, err := store.CreateRoute(t.Context(), NewRoute{
		OwnerID: accounttest.CreateTrialUser(t, store.pool, store.now()).ID, Name: "Ride", BikeType: analysis.BikeRoad,
		Source: SourceGPX, Track: track.New(tracktest.BuildLine(0, 1000, 100)),
	})
	require.NoError(t, err)
	return detail
}

// saveVersion gives the route a track of lengthM with an analysis that found hazards.
func saveVersion(t *testing.T, store *Store, route Route, lengthM float64, hazards ...hazard.Hazard) RouteDetail {
	version := track.New(tracktest.BuildLine(0, lengthM, 100))
	require.NoError(t, RunLocked(t.Context(), store.pool, route.OwnerID, func(tx pgx.Tx) error {
		trackID, err := AddTrackVersion(t.Context(), tx, route, version)
		require.NoError(t, err)
		result := analysis.Result{BikeType: analysis.BikeRoad, Hazards: hazards}
		return SaveAnalysis(t.Context(), tx, route, NewAnalysis{TrackID: trackID, Track: version, Result: result, CreatedAt: store.now()})
	}))
	detail, err := store.GetRoute(t.Context(), route.OwnerID, route.ID)
	require.NoError(t, err)
	return detail
}

func TestSaveAnalysis(t *testing.T) {
	store := NewStore(databasetest.Open(t), nil, time.Now)

	t.Run("makes its track version current", func(t *testing.T) {
		assert.InDelta(t, 2000, saveVersion(t, store, createRoute(t, store).Route, 2000).DistanceM, 1)
	})

	t.Run("leaves an earlier analysis on its own track version", func(t *testing.T) {
		first := saveVersion(t, store, createRoute(t, store).Route, 2000)
		saveVersion(t, store, first.Route, 3000)

		actual, err := store.GetRouteAtAnalysis(t.Context(), first.OwnerID, first.Analysis.ID)

		require.NoError(t, err)
		assert.InDelta(t, 2000, actual.DistanceM, 1)
	})

	t.Run("gives each hazard an id", func(t *testing.T) {
		detail := saveVersion(t, store, createRoute(t, store).Route, 2000, hazard.Hazard{Type: hazard.Tunnel}, hazard.Hazard{Type: hazard.Closure})

		actual, hazardIndex, err := store.GetRouteAtHazard(t.Context(), detail.OwnerID, detail.Analysis.HazardIDs[1])

		require.NoError(t, err)
		assert.Equal(t, hazard.Closure, actual.Analysis.Result.Hazards[hazardIndex].Type)
	})

	t.Run("deletes the oldest of 201 analyses", func(t *testing.T) {
		pending := createRoute(t, store)
		oldest := saveVersion(t, store, pending.Route, 2000)
		require.NoError(t, RunLocked(t.Context(), store.pool, oldest.OwnerID, func(tx pgx.Tx) error {
			for range 200 {
				repeated := NewAnalysis{TrackID: oldest.TrackID, Track: oldest.Track, Result: oldest.Analysis.Result}
				require.NoError(t, SaveAnalysis(t.Context(), tx, pending.Route, repeated))
			}
			return nil
		}))

		history, err := store.ListHistory(t.Context(), oldest.OwnerID, page.Request{Limit: 300})
		require.NoError(t, err)
		assert.Len(t, history.Items, 200)
		_, err = store.GetRouteAtAnalysis(t.Context(), oldest.OwnerID, oldest.Analysis.ID)
		assert.ErrorIs(t, err, apperror.ErrNotFound)
	})
}
