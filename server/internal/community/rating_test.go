package community_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"voral/server/api"
	"voral/server/internal/apitest"
)

func TestRateRoute(t *testing.T) {
	server := startServer(t)

	t.Run("updates the average and awards 2 XP", func(t *testing.T) {
		route := createPublishedRoute(t, server)
		rateRoute(t, server.SignInFreeUser(t), route.ID, 1)

		assert.Equal(t, api.RatingResult{AverageRating: 2.5, RatingCount: 2, XpAwarded: 2}, rateRoute(t, route.reader, route.ID, 4))
	})

	t.Run("replaces the rider's first rating", func(t *testing.T) {
		route := createPublishedRoute(t, server)
		rateRoute(t, route.reader, route.ID, 4)

		assert.Equal(t, api.RatingResult{AverageRating: 5, RatingCount: 1}, rateRoute(t, route.reader, route.ID, 5))
	})

	route := createPublishedRoute(t, server)

	t.Run("shows each rider only their own stars", func(t *testing.T) {
		rateRoute(t, route.reader, route.ID, 4)

		assert.Equal(t, new(4), route.reader.GetRoute(t, route.ID).Publication.MyRating)
		assert.Nil(t, route.author.GetRoute(t, route.ID).Publication.MyRating)
	})

	t.Run("refuses the author", func(t *testing.T) {
		route.author.Post(t, route.path+"/rating", api.RatingRequest{Stars: 5}).RequireError(t, http.StatusForbidden, "self_rating")
	})

	t.Run("refuses 6 stars", func(t *testing.T) {
		route.reader.Post(t, route.path+"/rating", api.RatingRequest{Stars: 6}).RequireStatus(t, http.StatusBadRequest)
	})

	t.Run("refuses a private route", func(t *testing.T) {
		route.reader.Post(t, apitest.GetRoutePath(route.sourceID)+"/rating", api.RatingRequest{Stars: 5}).RequireStatus(t, http.StatusNotFound)
	})
}
