package community_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"voral/server/api"
)

func TestFollowRider(t *testing.T) {
	server := startServer(t)
	route := createPublishedRoute(t, server)
	followRider(t, route.reader, route.author)

	t.Run("shows on the followee's profile", func(t *testing.T) {
		expected := api.Rider{
			RiderReference: api.RiderReference{ID: route.author.User.ID}, Xp: 23, Level: 1, PublishedCount: 1, FollowerCount: 1, IsFollowed: true,
		}

		assert.Equal(t, expected, getBody[api.Rider](t, route.reader, getRiderPath(route.author)))
	})

	t.Run("lists the followee", func(t *testing.T) {
		assert.Equal(t, []uuid.UUID{route.author.User.ID}, listIDs(t, route.author, getRiderPath(route.reader)+"/following"))
	})

	t.Run("lists the newest follower first", func(t *testing.T) {
		followee := server.SignInFreeUser(t)
		var ids [3]uuid.UUID
		for index := range ids {
			follower := server.SignInFreeUser(t)
			followRider(t, follower, followee)
			ids[index] = follower.User.ID
			server.Clock.Advance(time.Second)
		}

		assert.Equal(t, []uuid.UUID{ids[2], ids[1], ids[0]}, listIDs(t, followee, getRiderPath(followee)+"/followers"))
	})

	t.Run("ends with unfollowing", func(t *testing.T) {
		follower := server.SignInFreeUser(t)
		followRider(t, follower, route.reader)

		deleteResource(t, follower, "/follows/"+route.reader.User.ID.String())

		assert.False(t, getBody[api.Rider](t, follower, getRiderPath(route.reader)).IsFollowed)
	})

	t.Run("refuses oneself", func(t *testing.T) {
		route.author.Post(t, "/follows", api.FollowRequest{FolloweeID: route.author.User.ID}).RequireError(t, http.StatusForbidden, "self_follow")
	})

	t.Run("refuses an unknown rider", func(t *testing.T) {
		route.author.Post(t, "/follows", api.FollowRequest{FolloweeID: uuid.New()}).RequireStatus(t, http.StatusNotFound)
	})
}

func TestListRiderRoutesGivesNewestFirst(t *testing.T) {
	route := createPublishedRoute(t, startServer(t))
	secondID := publishRoute(t, route.author, route.author.AnalyseTrack(t, northRide).ID, nil).ID
	thirdID := publishRoute(t, route.author, route.author.AnalyseTrack(t, northRide).ID, nil).ID

	assert.Equal(t, []uuid.UUID{thirdID, secondID, route.ID}, listIDs(t, route.reader, getRiderPath(route.author)+"/routes"))
}

func TestBlockHidesAuthor(t *testing.T) {
	server := startServer(t)
	for name, isReaderBlocker := range map[string]bool{"from the blocker": true, "from the blocked rider": false} {
		t.Run(name, func(t *testing.T) {
			route, otherRoute := createPublishedRoute(t, server), createPublishedRoute(t, server)
			author, reader := route.author, route.reader
			createComment(t, author, otherRoute.ID, "Nice")
			followRider(t, author, otherRoute.author)
			followRider(t, otherRoute.author, author)
			if isReaderBlocker {
				blockRider(t, reader, author)
			} else {
				blockRider(t, author, reader)
			}

			t.Run("in Discover", func(t *testing.T) {
				assert.NotContains(t, listIDs(t, reader, "/discover?"+worldQuery), route.ID)
			})

			t.Run("in every operation on the route", func(t *testing.T) {
				requireRouteNotFound(t, reader, route)
			})

			t.Run("in another route's comments", func(t *testing.T) {
				assert.Empty(t, listIDs(t, reader, otherRoute.path+"/comments"))
				assert.Equal(t, 0, reader.GetRoute(t, otherRoute.ID).Publication.CommentCount)
			})

			t.Run("in another rider's follows", func(t *testing.T) {
				profile := getBody[api.Rider](t, reader, getRiderPath(otherRoute.author))

				assert.Equal(t, 0, profile.FollowerCount+profile.FollowingCount)
				assert.Empty(t, listIDs(t, reader, getRiderPath(otherRoute.author)+"/followers"))
				assert.Empty(t, listIDs(t, reader, getRiderPath(otherRoute.author)+"/following"))
			})

			t.Run("but not from a third rider", func(t *testing.T) {
				assert.Len(t, listIDs(t, otherRoute.reader, otherRoute.path+"/comments"), 1)
			})
		})
	}
}

func TestBlockRider(t *testing.T) {
	server := startServer(t)
	route := createPublishedRoute(t, server)
	blocker, blocked := route.reader, route.author
	followRider(t, blocker, blocked)
	followRider(t, blocked, blocker)
	blockRider(t, blocker, blocked)

	t.Run("ends both follows", func(t *testing.T) {
		profile := getBody[api.Rider](t, server.SignInFreeUser(t), getRiderPath(blocked))

		assert.Equal(t, 0, profile.FollowerCount+profile.FollowingCount)
	})

	t.Run("leaves the blocker a profile without routes", func(t *testing.T) {
		assert.True(t, getBody[api.Rider](t, blocker, getRiderPath(blocked)).IsBlocked)
		assert.Equal(t, api.RoutePage{Items: []api.RouteSummary{}}, getBody[api.RoutePage](t, blocker, getRiderPath(blocked)+"/routes"))
	})

	t.Run("hides the blocker's profile", func(t *testing.T) {
		for _, suffix := range []string{"", "/routes", "/followers", "/following"} {
			blocked.Get(t, getRiderPath(blocker)+suffix).RequireStatus(t, http.StatusNotFound)
		}
	})

	t.Run("prevents new follows", func(t *testing.T) {
		blocker.Post(t, "/follows", api.FollowRequest{FolloweeID: blocked.User.ID}).RequireError(t, http.StatusConflict, "rider_blocked")
		blocked.Post(t, "/follows", api.FollowRequest{FolloweeID: blocker.User.ID}).RequireStatus(t, http.StatusNotFound)
	})

	t.Run("is listed only for the blocker", func(t *testing.T) {
		assert.Equal(t, []uuid.UUID{blocked.User.ID}, listIDs(t, blocker, "/blocks"))
		assert.Empty(t, listIDs(t, blocked, "/blocks"))
	})

	t.Run("cannot be lifted by the blocked rider", func(t *testing.T) {
		deleteResource(t, blocked, "/blocks/"+blocker.User.ID.String())

		assert.Len(t, listIDs(t, blocker, "/blocks"), 1)
	})

	t.Run("ends with unblocking", func(t *testing.T) {
		reader := server.SignInFreeUser(t)
		blockRider(t, reader, route.author)

		deleteResource(t, reader, "/blocks/"+route.author.User.ID.String())

		reader.Get(t, route.path).RequireStatus(t, http.StatusOK)
	})

	t.Run("refuses oneself", func(t *testing.T) {
		blocker.Post(t, "/blocks", api.BlockRequest{RiderID: blocker.User.ID}).RequireError(t, http.StatusForbidden, "self_block")
	})

	t.Run("refuses an unknown rider", func(t *testing.T) {
		blocker.Post(t, "/blocks", api.BlockRequest{RiderID: uuid.New()}).RequireStatus(t, http.StatusNotFound)
	})
}
