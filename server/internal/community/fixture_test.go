package community_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/google/uuid"

	"voral/server/api"
	"voral/server/internal/apitest"
	"voral/server/internal/app"
	"voral/server/internal/roadtest"
	"voral/server/internal/track"
	"voral/server/internal/track/tracktest"
)

const worldQuery = "bbox=-180,-90,180,90"

// northRide follows the whole road of startServer.
var northRide = track.New(tracktest.BuildLine(0, 10_000, 50))

// startServer has 10 km of road that leads north. Its first 250 m, "Home", and km 4 to 4.3 are tunnels.
func startServer(t *testing.T, overrides ...func(*app.Options)) *apitest.Server {
	t.Parallel()
	server := apitest.Start(t, overrides...)
	server.LoadRoads(t,
		roadtest.NewWay("highway=tertiary name=Home tunnel=yes", roadtest.At(0, 0), roadtest.At(0, 250)),
		roadtest.NewWay("highway=tertiary", roadtest.At(0, 250), roadtest.At(0, 4000)),
		roadtest.NewWay("highway=tertiary tunnel=yes", roadtest.At(0, 4000), roadtest.At(0, 4300)),
		roadtest.NewWay("highway=tertiary", roadtest.At(0, 4300), roadtest.At(0, 10_000)))
	return server
}

// publishedRoute is northRide, published by a new author, and a new rider who reads it.
type publishedRoute struct {
	api.PublishedRoute
	path     string
	sourceID uuid.UUID
	author   *apitest.Client
	reader   *apitest.Client
}

func createPublishedRoute(t *testing.T, server *apitest.Server) publishedRoute {
	t.Helper()
	route := publishedRoute{author: server.SignInTrialUser(t), reader: server.SignInFreeUser(t)}
	route.sourceID = route.author.AnalyseTrack(t, northRide).ID
	route.PublishedRoute = publishRoute(t, route.author, route.sourceID, api.PublicationRequest{Description: new("Quiet road")})
	route.path = apitest.GetRoutePath(route.ID)
	return route
}

func getPublishPath(routeID uuid.UUID) string {
	return apitest.GetRoutePath(routeID) + "/publish"
}

func getRiderPath(rider *apitest.Client) string {
	return "/riders/" + rider.User.ID.String()
}

func getBody[Body any](t testing.TB, client *apitest.Client, path string) Body {
	t.Helper()
	return apitest.Decode[Body](t, client.Get(t, path), http.StatusOK)
}

// listItems reads a list in pages of two items, so that every test of a list also tests its cursor.
func listItems[Item any](t *testing.T, client *apitest.Client, path string) (items []Item) {
	t.Helper()
	path, query, _ := strings.Cut(path, "?")
	for cursorQuery := ""; ; {
		listPage := getBody[struct {
			Items      []Item
			NextCursor *string
		}](t, client, path+"?limit=2&"+query+cursorQuery)
		items = append(items, listPage.Items...)
		if listPage.NextCursor == nil {
			return items
		}
		cursorQuery = "&cursor=" + *listPage.NextCursor
	}
}

func listIDs(t *testing.T, client *apitest.Client, path string) (ids []uuid.UUID) {
	t.Helper()
	for _, item := range listItems[struct{ ID uuid.UUID }](t, client, path) {
		ids = append(ids, item.ID)
	}
	return ids
}

func getXP(t *testing.T, client *apitest.Client) int {
	t.Helper()
	return getBody[api.User](t, client, "/me").Xp
}

func publishRoute(t testing.TB, author *apitest.Client, routeID uuid.UUID, body any) api.PublishedRoute {
	t.Helper()
	return apitest.Decode[api.PublishedRoute](t, author.Post(t, getPublishPath(routeID), body), http.StatusOK)
}

func saveCopy(t *testing.T, client *apitest.Client, routeID uuid.UUID) api.Route {
	t.Helper()
	return apitest.Decode[api.Route](t, client.Post(t, apitest.GetRoutePath(routeID)+"/copy", nil), http.StatusCreated)
}

func rateRoute(t *testing.T, client *apitest.Client, routeID uuid.UUID, stars int) api.RatingResult {
	t.Helper()
	response := client.Post(t, apitest.GetRoutePath(routeID)+"/rating", api.RatingRequest{Stars: stars})
	return apitest.Decode[api.RatingResult](t, response, http.StatusOK)
}

func createComment(t *testing.T, client *apitest.Client, routeID uuid.UUID, text string) api.CreatedComment {
	t.Helper()
	response := client.Post(t, "/comments", api.CommentRequest{RouteID: routeID, Text: text})
	return apitest.Decode[api.CreatedComment](t, response, http.StatusCreated)
}

func followRider(t *testing.T, follower, followee *apitest.Client) {
	t.Helper()
	follower.Post(t, "/follows", api.FollowRequest{FolloweeID: followee.User.ID}).RequireStatus(t, http.StatusNoContent)
}

func blockRider(t *testing.T, blocker, blocked *apitest.Client) {
	t.Helper()
	blocker.Post(t, "/blocks", api.BlockRequest{RiderID: blocked.User.ID}).RequireStatus(t, http.StatusNoContent)
}

func reportItem(t *testing.T, targetType api.ReportTargetType, targetID uuid.UUID, reporters ...*apitest.Client) {
	t.Helper()
	for _, reporter := range reporters {
		reporter.Post(t, "/reports", api.ReportRequest{TargetType: targetType, TargetID: targetID, Reason: "spam"}).
			RequireStatus(t, http.StatusNoContent)
	}
}

func decideReports(t *testing.T, moderator *apitest.Client, targetID uuid.UUID, decision api.Decision) apitest.Response {
	t.Helper()
	return moderator.Post(t, "/reports/"+targetID.String()+"/decision", api.ReportDecision{Decision: decision})
}

func hideItem(t *testing.T, server *apitest.Server, targetType api.ReportTargetType, targetID uuid.UUID) {
	t.Helper()
	moderator := server.SignInModerator(t)
	reportItem(t, targetType, targetID, moderator)
	decideReports(t, moderator, targetID, "hide").RequireStatus(t, http.StatusNoContent)
}

func deleteResource(t *testing.T, client *apitest.Client, path string) {
	t.Helper()
	client.Delete(t, path).RequireStatus(t, http.StatusNoContent)
}

func runConcurrently(actions ...func()) {
	var group sync.WaitGroup
	for _, action := range actions {
		group.Go(action)
	}
	group.Wait()
}

func requireRouteNotFound(t *testing.T, reader *apitest.Client, route publishedRoute) {
	t.Helper()
	for _, response := range []apitest.Response{
		reader.Get(t, route.path),
		reader.Get(t, route.path+"/comments"),
		reader.Post(t, route.path+"/copy", nil),
		reader.Post(t, route.path+"/rating", api.RatingRequest{Stars: 1}),
		reader.Post(t, "/comments", api.CommentRequest{RouteID: route.ID, Text: "Nice"}),
	} {
		response.RequireStatus(t, http.StatusNotFound)
	}
}
