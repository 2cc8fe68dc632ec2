package community_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/api"
	"voral/server/internal/apitest"
)

func TestReportComment(t *testing.T) {
	server := startServer(t)
	route, moderator := createPublishedRoute(t, server), server.SignInModerator(t)
	var reporters [6]*apitest.Client
	for index := range reporters {
		reporters[index] = server.SignInFreeUser(t)
	}
	cases := []struct {
		name               string
		firstReporters     []*apitest.Client
		decision           api.Decision
		laterReporters     []*apitest.Client
		expectedVisibility bool
	}{
		{"three reporters hide it", reporters[:3], "", nil, false},
		{"three reports by two reporters do not hide it", reporters[:2], "", reporters[:1], true},
		{"a moderator hides it after one report", reporters[:1], "hide", nil, false},
		{"a dismissal restores it", reporters[:3], "dismiss", nil, true},
		{"dismissed reporters do not count again", reporters[:3], "dismiss", reporters[:5], true},
		{"three new reporters hide it again", reporters[:3], "dismiss", reporters[3:], false},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			commentID := createComment(t, route.reader, route.ID, "Buy wheels").ID

			reportItem(t, "comment", commentID, testCase.firstReporters...)
			if testCase.decision != "" {
				decideReports(t, moderator, commentID, testCase.decision).RequireStatus(t, http.StatusNoContent)
			}
			reportItem(t, "comment", commentID, testCase.laterReporters...)

			visibleIDs := listIDs(t, route.author, route.path+"/comments")
			assert.Equal(t, testCase.expectedVisibility, slices.Contains(visibleIDs, commentID))
			assert.Len(t, visibleIDs, route.author.GetRoute(t, route.ID).Publication.CommentCount)
		})
	}
}

func TestCreateReport(t *testing.T) {
	server := startServer(t)
	route := createPublishedRoute(t, server)

	t.Run("leaves a route visible after three reports", func(t *testing.T) {
		reportItem(t, "route", route.ID, server.SignInFreeUser(t), server.SignInFreeUser(t), server.SignInFreeUser(t))

		route.reader.Get(t, route.path).RequireStatus(t, http.StatusOK)
	})

	t.Run("refuses the author", func(t *testing.T) {
		route.author.Post(t, "/reports", api.ReportRequest{TargetType: "route", TargetID: route.ID, Reason: "other"}).
			RequireError(t, http.StatusForbidden, "self_report")
	})

	t.Run("refuses a private route", func(t *testing.T) {
		route.reader.Post(t, "/reports", api.ReportRequest{TargetType: "route", TargetID: route.sourceID, Reason: "other"}).
			RequireStatus(t, http.StatusNotFound)
	})

	t.Run("refuses a target of another type", func(t *testing.T) {
		route.reader.Post(t, "/reports", api.ReportRequest{TargetType: "comment", TargetID: route.ID, Reason: "other"}).
			RequireStatus(t, http.StatusNotFound)
	})
}

func TestListReports(t *testing.T) {
	server := startServer(t)
	route, moderator := createPublishedRoute(t, server), server.SignInModerator(t)
	firstID, secondID := createComment(t, route.reader, route.ID, "Buy wheels").ID, createComment(t, route.reader, route.ID, "Buy tyres").ID
	reportItem(t, "comment", firstID, route.author, moderator, server.SignInFreeUser(t))
	server.Clock.Advance(time.Minute)
	reportItem(t, "route", route.ID, route.reader)
	server.Clock.Advance(time.Minute)
	blockRider(t, route.reader, moderator)
	reportItem(t, "comment", secondID, moderator)

	t.Run("gives the oldest item first, whoever blocked the moderator", func(t *testing.T) {
		assert.Equal(t, []uuid.UUID{firstID, route.ID, secondID}, listIDs(t, moderator, "/reports"))
	})

	t.Run("shows a comment in context", func(t *testing.T) {
		expected := api.Report{
			ID: firstID, TargetType: "comment", Route: api.RouteReference{ID: route.ID, Name: "Ride"}, Outlines: route.Outlines,
			Text: "Buy wheels", Author: &api.RiderReference{ID: route.reader.User.ID},
			ReportCount: 3, Reasons: []api.ReportReason{"spam"}, Hidden: true, CreatedAt: apitest.StartTime,
		}

		assert.Equal(t, expected, listItems[api.Report](t, moderator, "/reports")[0])
	})

	t.Run("shows a route with its description and author", func(t *testing.T) {
		actual := listItems[api.Report](t, moderator, "/reports")[1]

		assert.Equal(t, "Quiet road", actual.Text)
		assert.Equal(t, route.author.User.ID, actual.Author.ID)
	})

	t.Run("refuses a rider", func(t *testing.T) {
		route.reader.Get(t, "/reports").RequireError(t, http.StatusForbidden, "moderator_required")
	})

	t.Run("drops a decided item", func(t *testing.T) {
		decideReports(t, moderator, route.ID, "dismiss").RequireStatus(t, http.StatusNoContent)

		assert.Equal(t, []uuid.UUID{firstID, secondID}, listIDs(t, moderator, "/reports"))
	})
}

func TestDecideReports(t *testing.T) {
	server := startServer(t)
	route, moderator := createPublishedRoute(t, server), server.SignInModerator(t)
	reportItem(t, "route", route.ID, route.reader)

	t.Run("refuses a rider", func(t *testing.T) {
		decideReports(t, route.reader, route.ID, "hide").RequireError(t, http.StatusForbidden, "moderator_required")
	})

	t.Run("refuses a second decision", func(t *testing.T) {
		decideReports(t, moderator, route.ID, "dismiss").RequireStatus(t, http.StatusNoContent)

		decideReports(t, moderator, route.ID, "hide").RequireStatus(t, http.StatusNotFound)
	})

	t.Run("tells a hidden comment's author", func(t *testing.T) {
		hideItem(t, server, "comment", createComment(t, route.reader, route.ID, "Buy wheels").ID)

		actual := listItems[api.Notification](t, route.reader, "/me/notifications")

		require.Len(t, actual, 1)
		expected := api.Notification{ID: actual[0].ID, TargetType: "comment", RouteName: "Ride", Text: "Buy wheels", CreatedAt: apitest.StartTime}
		assert.Equal(t, expected, actual[0])
	})

	t.Run("hides the comment of a deleted account", func(t *testing.T) {
		commenter := server.SignInFreeUser(t)
		commentID := createComment(t, commenter, route.ID, "Buy tyres").ID
		deleteResource(t, commenter, "/me")

		hideItem(t, server, "comment", commentID)

		assert.NotContains(t, listIDs(t, route.reader, route.path+"/comments"), commentID)
	})
}

func TestHiddenRoute(t *testing.T) {
	server := startServer(t)
	route := createPublishedRoute(t, server)
	savedID := saveCopy(t, route.author, route.ID).ID
	hideItem(t, server, "route", route.ID)

	t.Run("leaves every public reply", func(t *testing.T) {
		requireRouteNotFound(t, route.reader, route)
		assert.Empty(t, listIDs(t, route.reader, "/discover?"+worldQuery))
		assert.Equal(t, api.RoutePage{Items: []api.RouteSummary{}}, getBody[api.RoutePage](t, route.reader, getRiderPath(route.author)+"/routes"))
	})

	t.Run("is marked on its source", func(t *testing.T) {
		assert.True(t, route.author.GetRoute(t, route.sourceID).PublicCopy.IsHidden)
	})

	t.Run("gives its author a notification that nobody else can delete", func(t *testing.T) {
		path := "/me/notifications/" + listIDs(t, route.author, "/me/notifications")[0].String()

		deleteResource(t, route.reader, path)
		assert.Len(t, listIDs(t, route.author, "/me/notifications"), 1)
		deleteResource(t, route.author, path)
		assert.Empty(t, listIDs(t, route.author, "/me/notifications"))
	})

	t.Run("cannot be updated", func(t *testing.T) {
		route.author.Post(t, getPublishPath(route.sourceID), nil).RequireError(t, http.StatusForbidden, "route_hidden")
	})

	t.Run("cannot return as its author's saved copy", func(t *testing.T) {
		route.author.Post(t, getPublishPath(savedID), nil).RequireError(t, http.StatusForbidden, "route_hidden")
	})

	t.Run("cannot return as a new import", func(t *testing.T) {
		deleteResource(t, route.author, apitest.GetRoutePath(route.sourceID))
		importedID := route.author.AnalyseTrack(t, northRide).ID

		route.author.Post(t, getPublishPath(importedID), nil).RequireError(t, http.StatusForbidden, "route_hidden")
	})
}
