package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/api"
	"voral/server/internal/apitest"
)

// ownerOnlyRouteCalls lists the calls under /routes/{id} that need a route of the caller's library.
var ownerOnlyRouteCalls = []struct {
	method, pathSuffix string
	body               any
}{
	{http.MethodPatch, "", api.RouteUpdate{Name: "Mine"}},
	{http.MethodDelete, "", nil},
	{http.MethodPut, "/list", api.RouteMove{}},
	{http.MethodPost, "/analyse", nil},
	{http.MethodGet, "/progress", nil},
	{http.MethodGet, "/progress/socket", nil},
	{http.MethodGet, "/analyses", nil},
}

func TestLibraryIsInvisibleToOtherRiders(t *testing.T) {
	t.Parallel()
	server, ride := startTunnelServer(t), buildNorthRide(10_000)
	owner, other := server.SignInTrialUser(t), server.SignInModerator(t)
	route, listID := owner.AnalyseTrack(t, ride), createList(t, owner, "Club")
	routePath, listPath := apitest.GetRoutePath(route.ID), "/lists/"+listID.String()
	otherRoute := other.ImportTrack(t, ride, map[string]string{"name": "Other", "listId": listID.String()})

	for _, call := range ownerOnlyRouteCalls {
		t.Run(call.method+" route"+call.pathSuffix, func(t *testing.T) {
			other.Send(t, call.method, routePath+call.pathSuffix, call.body).RequireError(t, http.StatusNotFound, "not_found")
		})
	}
	for _, call := range []struct {
		name, method, path string
		body               any
	}{
		{"GET route", http.MethodGet, routePath, nil},
		{"GET analysis", http.MethodGet, "/analyses/" + route.Analysis.ID.String(), nil},
		{"PATCH list", http.MethodPatch, listPath, api.RouteListName{Name: "Mine"}},
		{"DELETE list", http.MethodDelete, listPath, nil},
		{"PUT list order", http.MethodPut, "/lists/order", api.RouteListOrder{Ids: []api.ID{listID}}},
		{"PUT own route in list", http.MethodPut, apitest.GetRoutePath(otherRoute.ID) + "/list", api.RouteMove{ListID: &listID}},
	} {
		t.Run(call.name, func(t *testing.T) {
			other.Send(t, call.method, call.path, call.body).RequireError(t, http.StatusNotFound, "not_found")
		})
	}
	t.Run("POST route in list", func(t *testing.T) { assert.Nil(t, otherRoute.ListID) })
	t.Run("GET routes", func(t *testing.T) { assert.Equal(t, []string{"Other"}, listRouteNames(t, other, "")) })
	t.Run("GET lists", func(t *testing.T) { assert.Empty(t, getLists(t, other)) })
	t.Run("GET analyses", func(t *testing.T) { assert.Empty(t, getHistory(t, other, "/analyses").Items) })
}

func TestPublicCopyIsOutsideItsOwnersLibrary(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	owner := server.SignInTrialUser(t)
	sourceID := owner.ImportTrack(t, buildNorthRide(1000), nil).ID
	copyID := cloneRoute(t, server, sourceID, 1)
	_, err := server.Pool.Exec(t.Context(), `UPDATE routes SET source_route_id = $2 WHERE id = $1`, copyID, sourceID)
	require.NoError(t, err)

	for _, call := range ownerOnlyRouteCalls {
		t.Run(call.method+" route"+call.pathSuffix, func(t *testing.T) {
			owner.Send(t, call.method, apitest.GetRoutePath(copyID)+call.pathSuffix, call.body).RequireStatus(t, http.StatusNotFound)
		})
	}
	t.Run("GET routes", func(t *testing.T) { assert.Equal(t, 1, listRoutes(t, owner, "").TotalCount) })
}
