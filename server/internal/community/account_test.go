package community_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"voral/server/api"
	"voral/server/internal/apitest"
	"voral/server/internal/database/databasetest"
)

// signInActiveRider returns a rider with rows in every table of the community, who has rated and commented on route.
func signInActiveRider(t *testing.T, server *apitest.Server, route publishedRoute) *apitest.Client {
	ownRoute := createPublishedRoute(t, server)
	rider := ownRoute.author
	rateRoute(t, route.author, ownRoute.ID, 5)
	saveCopy(t, route.author, ownRoute.ID)
	hideItem(t, server, "route", ownRoute.ID)
	rateRoute(t, rider, route.ID, 1)
	createComment(t, rider, route.ID, "Too steep")
	reportItem(t, "route", route.ID, rider)
	followRider(t, rider, route.author)
	followRider(t, route.author, rider)
	blockRider(t, rider, ownRoute.reader)
	blockRider(t, ownRoute.reader, rider)
	return rider
}

func TestDataExportHoldsCommunityRecords(t *testing.T) {
	server := startServer(t)
	rider := signInActiveRider(t, server, createPublishedRoute(t, server))
	expectedRowCounts := map[string]int{
		"publications": 1, "privacyZones": 2, "hiddenTracks": 2, "ratings": 1, "comments": 1,
		"follows": 2, "blocks": 1, "xpEvents": 4, "reports": 1, "notifications": 1,
	}

	document := getBody[map[string]any](t, rider, "/me/export")

	for section, expected := range expectedRowCounts {
		assert.Len(t, document[section], expected, section)
	}
}

func TestAccountDeletion(t *testing.T) {
	server := startServer(t)
	route := createPublishedRoute(t, server)
	rateRoute(t, route.reader, route.ID, 5)
	rider := signInActiveRider(t, server, route)

	deleteResource(t, rider, "/me")

	t.Run("leaves the id and the email in no table", func(t *testing.T) {
		assert.Empty(t, databasetest.FindTablesWithText(t, server.Pool, rider.User.ID.String()))
		assert.Empty(t, databasetest.FindTablesWithText(t, server.Pool, rider.User.Email))
	})

	t.Run("keeps comments without their author", func(t *testing.T) {
		actual := listItems[api.Comment](t, route.reader, route.path+"/comments")[0]

		assert.Equal(t, "Too steep", actual.Text)
		assert.Nil(t, actual.Author)
	})

	t.Run("removes ratings from averages", func(t *testing.T) {
		actual := route.reader.GetRoute(t, route.ID)

		assert.Equal(t, new(5.0), actual.AverageRating)
		assert.Equal(t, 1, actual.Publication.RatingCount)
	})

	t.Run("removes follows from counts and keeps other riders' XP", func(t *testing.T) {
		expected := api.Rider{RiderReference: api.RiderReference{ID: route.author.User.ID}, Xp: 25, Level: 1, PublishedCount: 1}

		assert.Equal(t, expected, getBody[api.Rider](t, route.reader, getRiderPath(route.author)))
	})
}

func TestAccountDeletionDuringReactionsFailsNoRequest(t *testing.T) {
	server := startServer(t)
	for range 5 {
		route := createPublishedRoute(t, server)
		sendReaction := func(path string, body any) func() {
			return func() { assert.Less(t, route.reader.Post(t, path, body).StatusCode, http.StatusInternalServerError) }
		}

		runConcurrently(
			sendReaction(route.path+"/rating", api.RatingRequest{Stars: 4}),
			sendReaction("/comments", api.CommentRequest{RouteID: route.ID, Text: "Nice"}),
			func() { deleteResource(t, route.author, "/me") },
			sendReaction("/follows", api.FollowRequest{FolloweeID: route.author.User.ID}),
			sendReaction("/reports", api.ReportRequest{TargetType: "route", TargetID: route.ID, Reason: "spam"}))
	}
}
