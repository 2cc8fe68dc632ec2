package httpapi_test

import (
	"net/http"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"voral/server/api"
	"voral/server/internal/apitest"
)

func createList(t *testing.T, client *apitest.Client, name string) api.ID {
	return apitest.Decode[api.RouteList](t, client.Post(t, "/lists", api.RouteListName{Name: name}), http.StatusCreated).ID
}

func getLists(t *testing.T, client *apitest.Client) []api.RouteList {
	return apitest.Decode[api.RouteListPage](t, client.Get(t, "/lists"), http.StatusOK).Items
}

func getListNames(t *testing.T, client *apitest.Client) (names []string) {
	for _, list := range getLists(t, client) {
		names = append(names, list.Name)
	}
	return names
}

func TestRouteLists(t *testing.T) {
	t.Parallel()
	server, ride := apitest.Start(t), buildNorthRide(1000)

	t.Run("reordering puts the omitted lists last", func(t *testing.T) {
		client := server.SignInFreeUser(t)
		createList(t, client, "Ports")
		createList(t, client, "Club")
		gravelID := createList(t, client, "Gravel")

		client.Put(t, "/lists/order", api.RouteListOrder{Ids: []api.ID{gravelID}}).RequireStatus(t, http.StatusNoContent)

		assert.Equal(t, []string{"Gravel", "Ports", "Club"}, getListNames(t, client))
	})

	t.Run("a list can change only the case of its name", func(t *testing.T) {
		client := server.SignInFreeUser(t)
		listID := createList(t, client, "club")

		client.Patch(t, "/lists/"+listID.String(), api.RouteListName{Name: "Club"}).RequireStatus(t, http.StatusOK)

		assert.Equal(t, []string{"Club"}, getListNames(t, client))
	})

	t.Run("two lists cannot share a name", func(t *testing.T) {
		client := server.SignInFreeUser(t)
		createList(t, client, "Club")

		client.Post(t, "/lists", api.RouteListName{Name: " club"}).RequireError(t, http.StatusConflict, "list_name_in_use")
	})

	t.Run("a name has at most 40 characters", func(t *testing.T) {
		client := server.SignInFreeUser(t)
		createList(t, client, strings.Repeat("à", 40))

		client.Post(t, "/lists", api.RouteListName{Name: strings.Repeat("à", 41)}).RequireStatus(t, http.StatusBadRequest)
	})

	t.Run("a rider has at most 100 lists", func(t *testing.T) {
		client := server.SignInFreeUser(t)
		for index := range 100 {
			createList(t, client, strconv.Itoa(index))
		}

		client.Post(t, "/lists", api.RouteListName{Name: "Club"}).RequireError(t, http.StatusConflict, "too_many_lists")
	})

	t.Run("a list holds the routes that were moved to it", func(t *testing.T) {
		client := server.SignInFreeUser(t)
		listID := createList(t, client, "Club")
		client.ImportTrack(t, ride, nil)
		route := client.ImportTrack(t, ride, map[string]string{"name": "Moved"})

		client.Put(t, apitest.GetRoutePath(route.ID)+"/list", api.RouteMove{ListID: &listID}).RequireStatus(t, http.StatusNoContent)

		assert.Equal(t, []string{"Moved"}, listRouteNames(t, client, "listId="+listID.String()))
		assert.Equal(t, 1, getLists(t, client)[0].RouteCount)
	})

	t.Run("moving to no list takes a route out of its list", func(t *testing.T) {
		client := server.SignInFreeUser(t)
		route := client.ImportTrack(t, ride, map[string]string{"listId": createList(t, client, "Club").String()})

		client.Put(t, apitest.GetRoutePath(route.ID)+"/list", api.RouteMove{}).RequireStatus(t, http.StatusNoContent)

		assert.Equal(t, 0, getLists(t, client)[0].RouteCount)
	})

	t.Run("deleting a list keeps its routes and marks them updated", func(t *testing.T) {
		client := server.SignInFreeUser(t)
		route := client.ImportTrack(t, ride, map[string]string{"listId": createList(t, client, "Club").String()})

		client.Delete(t, "/lists/"+route.ListID.String()).RequireStatus(t, http.StatusNoContent)

		actual := client.GetRoute(t, route.ID)
		assert.Nil(t, actual.ListID)
		assert.Greater(t, actual.UpdatedAt, route.UpdatedAt)
	})
}
