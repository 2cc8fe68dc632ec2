package community_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"voral/server/api"
	"voral/server/internal/app"
)

func TestCreateComment(t *testing.T) {
	route := createPublishedRoute(t, startServer(t))

	for name, testCase := range map[string]struct{ text, expected string }{
		"keeps markup and quotes as text":    {`<b>L'Àngel</b> & "co"`, `<b>L'Àngel</b> & "co"`},
		"keeps a composed emoji":             {"🚴\u200d♀️", "🚴\u200d♀️"},
		"accepts 500 characters of 4 bytes":  {strings.Repeat("🚲", 500), strings.Repeat("🚲", 500)},
		"reduces blank lines to one":         {" Up\r\n\r\n \r\n\r\nDown\n", "Up\n\nDown"},
		"removes control and bidi overrides": {"a\x00b\u202ec", "abc"},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, createComment(t, route.reader, route.ID, testCase.text).Text)
		})
	}

	for name, testCase := range map[string]struct{ text, expectedCode string }{
		"refuses 501 characters":    {strings.Repeat("a", 501), "invalid_request"},
		"refuses an invisible text": {" \n\u200b", "empty_comment"},
	} {
		t.Run(name, func(t *testing.T) {
			route.reader.Post(t, "/comments", api.CommentRequest{RouteID: route.ID, Text: testCase.text}).
				RequireError(t, http.StatusBadRequest, testCase.expectedCode)
		})
	}

	t.Run("names the author", func(t *testing.T) {
		route.reader.Patch(t, "/me", api.UserUpdate{DisplayName: new("Isard")}).RequireStatus(t, http.StatusOK)
		expected := &api.RiderReference{ID: route.reader.User.ID, DisplayName: "Isard"}

		assert.Equal(t, expected, createComment(t, route.reader, route.ID, "Nice").Author)
	})

	t.Run("returns the first comment for a repeated Idempotency-Key", func(t *testing.T) {
		reader := route.reader.WithHeader("Idempotency-Key", "retry")
		expected := createComment(t, reader, route.ID, "Nice").ID

		assert.Equal(t, expected, createComment(t, reader, route.ID, "Nice").ID)
	})

	t.Run("refuses a private route", func(t *testing.T) {
		route.author.Post(t, "/comments", api.CommentRequest{RouteID: route.sourceID, Text: "Nice"}).RequireStatus(t, http.StatusNotFound)
	})
}

func TestListCommentsGivesNewestFirst(t *testing.T) {
	route := createPublishedRoute(t, startServer(t))
	var ids [3]uuid.UUID
	for index := range ids {
		ids[index] = createComment(t, route.reader, route.ID, "Nice").ID
	}

	assert.Equal(t, []uuid.UUID{ids[2], ids[1], ids[0]}, listIDs(t, route.author, route.path+"/comments"))
}

func TestDeleteComment(t *testing.T) {
	route := createPublishedRoute(t, startServer(t))

	t.Run("removes an own comment", func(t *testing.T) {
		commentID := createComment(t, route.reader, route.ID, "Nice").ID

		deleteResource(t, route.reader, "/comments/"+commentID.String())

		assert.NotContains(t, listIDs(t, route.reader, route.path+"/comments"), commentID)
	})

	t.Run("refuses another rider's comment", func(t *testing.T) {
		commentID := createComment(t, route.reader, route.ID, "Nice").ID

		route.author.Delete(t, "/comments/"+commentID.String()).RequireStatus(t, http.StatusNotFound)
	})
}

func TestContributionLimit(t *testing.T) {
	server := startServer(t, func(options *app.Options) { options.Config.ContributionsPerUserPerMinute = 2 })
	route := createPublishedRoute(t, server)
	createComment(t, route.reader, route.ID, "First")
	createComment(t, route.reader, route.ID, "Second")

	t.Run("refuses every kind of contribution", func(t *testing.T) {
		for path, body := range map[string]any{
			"/comments":             api.CommentRequest{RouteID: route.ID, Text: "Third"},
			"/follows":              api.FollowRequest{FolloweeID: route.author.User.ID},
			"/reports":              api.ReportRequest{TargetType: "route", TargetID: route.ID, Reason: "spam"},
			route.path + "/rating":  api.RatingRequest{Stars: 5},
			route.path + "/publish": nil,
		} {
			route.reader.Post(t, path, body).RequireError(t, http.StatusTooManyRequests, "rate_limited")
		}
	})

	t.Run("still allows blocking", func(t *testing.T) {
		blockRider(t, route.reader, server.SignInFreeUser(t))

		assert.Len(t, listIDs(t, route.reader, "/blocks"), 1)
	})

	t.Run("ends after a minute", func(t *testing.T) {
		server.Clock.Advance(time.Minute)

		assert.Equal(t, "Third", createComment(t, route.reader, route.ID, "Third").Text)
	})
}
