package httpapi_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/dev/apifixture"
)

var publicOperationIDs = []string{
	"getHealth", "requestSignInCode", "verifySignInCode", "redirectStravaCallback", "validateStravaWebhook", "receiveStravaEvent",
}

// otherUserOperationIDs lists every other operation, by the status that a user gets for repeating someone else's request.
// Those that succeed act on the caller's own data or on public data.
var otherUserOperationIDs = map[int][]string{
	http.StatusOK: {
		"refreshSession", "getMe", "updateMe", "exportMyData", "listNotifications", "previewImport", "listRoutes",
		"listAnalyses", "listRouteLists", "getStravaConnection", "discoverRoutes", "rateRoute", "listComments",
		"listBlockedRiders", "getRider", "listRiderRoutes", "listFollowers", "listFollowees",
	},
	http.StatusCreated: {"importRoute", "createRouteList", "createStravaAuthorization", "copyPublicRoute", "createComment"},
	http.StatusNoContent: {
		"deleteMe", "deleteNotification", "disconnectStrava", "followRider", "unfollowRider", "blockRider", "unblockRider",
		"createReport",
	},
	http.StatusBadRequest: {"connectStrava"},
	http.StatusForbidden:  {"listReports", "decideReport"},
	http.StatusNotFound: {
		"getRoute", "updateRoute", "deleteRoute", "moveRoute", "exportRoute", "analyseRoute", "getAnalysisProgress",
		"streamAnalysisProgress", "listRouteAnalyses", "getAnalysis", "previewRouteWeather", "compareStartTimes",
		"listAlternatives", "applyAlternative", "undoDetour", "reorderRouteLists", "renameRouteList", "deleteRouteList",
		"previewPublication", "publishRoute", "unpublishRoute", "deleteComment",
	},
	http.StatusConflict: {"submitReceipt", "listStravaRoutes", "previewStravaRoute", "importStravaRoute"},
}

type operationTest func(*testing.T, *apifixture.Fixture, apifixture.Operation)

// runForEveryOperation runs test on one fixture, as a subtest for each operation of the OpenAPI file.
func runForEveryOperation(t *testing.T, test operationTest) {
	t.Parallel()
	fixture := apifixture.Start(t, apifixture.Small)
	for _, operation := range apifixture.ListOperations(t) {
		t.Run(operation.OperationID, func(t *testing.T) { test(t, fixture, operation) })
	}
}

// The client checks each reply's headers and body against the schema of its status.
func TestEveryOperationSucceedsWithDocumentedReply(t *testing.T) {
	runForEveryOperation(t, func(t *testing.T, fixture *apifixture.Fixture, operation apifixture.Operation) {
		response := operation.Send(t, fixture.PrepareRequest(t, operation))

		assert.NotNil(t, operation.Responses.Status(response.StatusCode), "status=%d body=%s", response.StatusCode, response.Body)
	})
}

func TestEveryOperationNeedsTokenUnlessListedAsPublic(t *testing.T) {
	runForEveryOperation(t, func(t *testing.T, fixture *apifixture.Fixture, operation apifixture.Operation) {
		request := fixture.PrepareRequest(t, operation)
		request.Client = fixture.NewClient()

		isRefused := operation.Send(t, request).StatusCode == http.StatusUnauthorized

		assert.Equal(t, !slices.Contains(publicOperationIDs, operation.OperationID), isRefused)
	})
}

func TestNoOperationReachesResourcesOfOtherUser(t *testing.T) {
	runForEveryOperation(t, func(t *testing.T, fixture *apifixture.Fixture, operation apifixture.Operation) {
		if slices.Contains(publicOperationIDs, operation.OperationID) {
			return
		}
		request := fixture.PrepareRequest(t, operation)
		request.Client = fixture.SignInTrialUser(t)
		expectedExport := fixture.Rider.Get(t, "/me/export")
		expectedExport.RequireStatus(t, http.StatusOK)

		response := operation.Send(t, request)

		require.Contains(t, otherUserOperationIDs[response.StatusCode], operation.OperationID, "status=%d", response.StatusCode)
		assert.NotContains(t, string(response.Body), fixture.RouteID.String())
		assert.NotContains(t, string(response.Body), fixture.Rider.User.Email)
		assert.Equal(t, string(expectedExport.Body), string(fixture.Rider.Get(t, "/me/export").Body))
	})
}

func TestEveryOperationLimitsItsBody(t *testing.T) {
	runForEveryOperation(t, func(t *testing.T, fixture *apifixture.Fixture, operation apifixture.Operation) {
		request := fixture.PrepareRequest(t, operation)
		if upload, isUpload := request.Body.(apifixture.Upload); isUpload {
			upload.Fields["padding"] = strings.Repeat("a", 12<<20)
		} else {
			request.Body = map[string]string{"padding": strings.Repeat("a", 64<<10)}
		}

		operation.Send(t, request).RequireStatus(t, http.StatusRequestEntityTooLarge)
	})
}
