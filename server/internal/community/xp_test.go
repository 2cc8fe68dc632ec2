package community_test

import (
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/internal/apitest"
	"voral/server/internal/library"
	"voral/server/internal/track"
)

func TestSimultaneousActionsAwardXPOnce(t *testing.T) {
	server := startServer(t)
	repeatConcurrently := func(action func()) { runConcurrently(slices.Repeat([]func(){action}, 8)...) }
	routeID := createPublishedRoute(t, server).ID

	t.Run("publishing earns 20", func(t *testing.T) {
		rider := server.SignInTrialUser(t)
		sourceID := rider.AnalyseTrack(t, northRide).ID

		repeatConcurrently(func() { publishRoute(t, rider, sourceID, nil) })

		assert.Equal(t, 20, getXP(t, rider))
	})

	t.Run("commenting earns 5", func(t *testing.T) {
		rider := server.SignInTrialUser(t)

		repeatConcurrently(func() { createComment(t, rider, routeID, "Nice") })

		assert.Equal(t, 5, getXP(t, rider))
	})

	t.Run("rating earns 2", func(t *testing.T) {
		rider := server.SignInTrialUser(t)

		repeatConcurrently(func() { rateRoute(t, rider, routeID, 4) })

		assert.Equal(t, 2, getXP(t, rider))
	})

	t.Run("two riders who follow each other earn 3 each", func(t *testing.T) {
		first, second := server.SignInTrialUser(t), server.SignInTrialUser(t)

		repeatConcurrently(func() {
			runConcurrently(func() { followRider(t, first, second) }, func() { followRider(t, second, first) })
		})

		assert.Equal(t, []int{3, 3}, []int{getXP(t, first), getXP(t, second)})
	})
}

// replaceTrack gives the source a new track version, as a detour does.
func replaceTrack(t *testing.T, server *apitest.Server, route publishedRoute, version track.Track) {
	source, err := server.Services.Library.GetRoute(t.Context(), route.OwnerID, route.sourceID)
	require.NoError(t, err)
	require.NoError(t, library.RunLocked(t.Context(), server.Pool, route.OwnerID, func(tx pgx.Tx) error {
		trackID, err := library.AddTrackVersion(t.Context(), tx, source.Route, version)
		require.NoError(t, err)
		return library.SaveAnalysis(t.Context(), tx, source.Route,
			library.NewAnalysis{TrackID: trackID, Track: version, Result: source.Analysis.Result, Reason: library.ReasonDetour})
	}))
}

func TestRepublishingAwardsNobodyMoreXP(t *testing.T) {
	server := startServer(t)
	withdrawByName := map[string]func(*testing.T, publishedRoute) (sourceID uuid.UUID){
		"after unpublishing": func(t *testing.T, route publishedRoute) uuid.UUID {
			deleteResource(t, route.author, getPublishPath(route.ID))
			return route.sourceID
		},
		"after unpublishing and changing the track": func(t *testing.T, route publishedRoute) uuid.UUID {
			deleteResource(t, route.author, getPublishPath(route.ID))
			replaceTrack(t, server, route, northRide.Slice(0, 9000))
			return route.sourceID
		},
		"after deleting and importing again": func(t *testing.T, route publishedRoute) uuid.UUID {
			deleteResource(t, route.author, apitest.GetRoutePath(route.sourceID))
			return route.author.AnalyseTrack(t, northRide).ID
		},
	}
	for name, withdrawRoute := range withdrawByName {
		t.Run(name, func(t *testing.T) {
			route := createPublishedRoute(t, server)
			rateRoute(t, route.reader, route.ID, 4)
			createComment(t, route.reader, route.ID, "Nice")

			republishedID := publishRoute(t, route.author, withdrawRoute(t, route), map[string]bool{"hidesEnds": false}).ID
			rateRoute(t, route.reader, republishedID, 4)
			createComment(t, route.reader, republishedID, "Nice")

			assert.Equal(t, []int{20, 7}, []int{getXP(t, route.author), getXP(t, route.reader)})
		})
	}
}

func TestXP(t *testing.T) {
	server := startServer(t)
	route := createPublishedRoute(t, server)

	t.Run("is awarded for publishing another track", func(t *testing.T) {
		sourceID := route.author.AnalyseTrack(t, northRide.Slice(0, 6000)).ID

		assert.Equal(t, 20, publishRoute(t, route.author, sourceID, nil).XpAwarded)
	})

	t.Run("is awarded for rating another author's route with the same track", func(t *testing.T) {
		rateRoute(t, route.reader, route.ID, 4)

		assert.Equal(t, 2, rateRoute(t, route.reader, createPublishedRoute(t, server).ID, 4).XpAwarded)
	})

	t.Run("is not awarded for publishing a saved copy", func(t *testing.T) {
		assert.Equal(t, 0, publishRoute(t, route.reader, saveCopy(t, route.reader, route.ID).ID, nil).XpAwarded)
	})

	t.Run("is not awarded for a comment on an own route", func(t *testing.T) {
		assert.Equal(t, 0, createComment(t, route.author, route.ID, "Thanks").XpAwarded)
	})

	t.Run("is not awarded for replacing a deleted comment", func(t *testing.T) {
		deleteResource(t, route.reader, "/comments/"+createComment(t, route.reader, route.ID, "Nice").ID.String())

		assert.Equal(t, 0, createComment(t, route.reader, route.ID, "Nice").XpAwarded)
	})

	t.Run("goes to the followee once despite refollowing", func(t *testing.T) {
		follower, followee := server.SignInFreeUser(t), server.SignInFreeUser(t)
		followRider(t, follower, followee)
		deleteResource(t, follower, "/follows/"+followee.User.ID.String())

		followRider(t, follower, followee)

		assert.Equal(t, []int{0, 3}, []int{getXP(t, follower), getXP(t, followee)})
	})
}
