package apifixture

import (
	"encoding/base64"
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"voral/server/api"
	"voral/server/dev/samplestrava"
	"voral/server/internal/apitest"
)

// Each function in this file returns nil for an operation of another subject.

func (f *Fixture) prepareAccountRequest(t testing.TB, operationID string) *Request {
	switch operationID {
	case "getHealth", "refreshSession", "getMe", "exportMyData":
		return &Request{}
	case "requestSignInCode":
		return &Request{Body: api.SignInCodeRequest{Email: f.Rider.User.Email, Language: api.LanguageCa}}
	case "verifySignInCode":
		return &Request{Body: f.obtainSignInCode(t)}
	case "updateMe":
		return &Request{Body: api.UserUpdate{DisplayName: new("Rider")}}
	case "deleteMe":
		client := f.SignInTrialUser(t)
		client.AnalyseTrack(t, f.ride)
		return &Request{Client: client}
	case "submitReceipt":
		submission := api.ReceiptSubmission{Receipt: fmt.Sprintf("fake:annual:%d:1", apitest.StartTime.UnixMilli())}
		f.Rider.Post(t, "/me/subscription", submission).RequireStatus(t, http.StatusOK)
		return &Request{Body: submission}
	}
	return nil
}

func (f *Fixture) prepareLibraryRequest(t testing.TB, operationID string) *Request {
	switch operationID {
	case "listRoutes", "listRouteLists":
		return &Request{}
	case "previewImport", "importRoute":
		return &Request{Body: Upload{"ride.gpx", f.rideGPX, map[string]string{"bikeType": "road"}}}
	case "getRoute", "exportRoute":
		return &Request{PathValue: f.RouteID}
	case "updateRoute":
		return &Request{PathValue: f.RouteID, Body: api.RouteUpdate{Name: "Renamed"}}
	case "moveRoute":
		return &Request{PathValue: f.RouteID, Body: api.RouteMove{ListID: &f.listID}}
	case "deleteRoute":
		return &Request{PathValue: f.Rider.AnalyseTrack(t, f.ride).ID}
	case "createRouteList":
		// Rider would reach the limit on lists.
		return &Request{Client: f.SignInTrialUser(t), Body: api.RouteListName{Name: "Club"}}
	case "reorderRouteLists":
		return &Request{Body: api.RouteListOrder{Ids: []api.ID{f.listID}}}
	case "renameRouteList":
		return &Request{PathValue: f.listID, Body: api.RouteListName{Name: "Renamed"}}
	case "deleteRouteList":
		return &Request{PathValue: f.createList(t)}
	}
	return nil
}

func (f *Fixture) prepareAnalysisRequest(t testing.TB, operationID string) *Request {
	switch operationID {
	case "listAnalyses":
		return &Request{}
	case "listRouteAnalyses":
		return &Request{PathValue: f.historyRouteID}
	case "analyseRoute", "getAnalysisProgress":
		return &Request{PathValue: f.RouteID}
	case "streamAnalysisProgress":
		return &Request{PathValue: f.RouteID, Header: map[string]string{
			"Connection": "Upgrade", "Upgrade": "websocket", "Sec-WebSocket-Version": "13",
			"Sec-WebSocket-Key": base64.StdEncoding.EncodeToString(make([]byte, 16)),
		}}
	case "getAnalysis":
		return &Request{PathValue: f.getClosedAnalysis(t).ID}
	case "previewRouteWeather":
		return &Request{PathValue: f.RouteID, Query: map[string]string{"startAt": apitest.StartTime.Add(24 * time.Hour).Format(time.RFC3339)}}
	case "compareStartTimes":
		return &Request{PathValue: f.RouteID, Query: map[string]string{"timeZone": "Europe/Andorra"}}
	case "listAlternatives":
		// Without stored alternatives, the request runs the search.
		_, err := f.Pool.Exec(t.Context(), `DELETE FROM alternatives`)
		require.NoError(t, err)
		return &Request{PathValue: f.getClosedAnalysis(t).Hazards[0].ID}
	case "applyAlternative":
		return &Request{PathValue: f.findAlternative(t)}
	case "undoDetour":
		f.Rider.Post(t, "/alternatives/"+f.findAlternative(t).String()+"/apply", nil).RequireStatus(t, http.StatusAccepted)
		return &Request{PathValue: f.RouteID}
	}
	return nil
}

func (f *Fixture) prepareStravaRequest(t testing.TB, operationID string) *Request {
	switch operationID {
	case "createStravaAuthorization":
		return &Request{}
	case "redirectStravaCallback":
		return &Request{Query: map[string]string{"code": "code", "state": "state"}}
	case "connectStrava":
		return &Request{Body: f.obtainStravaGrant(t)}
	case "validateStravaWebhook":
		return &Request{Query: map[string]string{"hub.challenge": "challenge", "hub.verify_token": f.stravaVerifyToken}}
	case "receiveStravaEvent":
		f.connectStrava(t)
		f.strava.Deauthorize()
		return &Request{Body: api.StravaEvent{ObjectType: "athlete", OwnerID: samplestrava.AthleteID, Updates: &map[string]any{"authorized": "false"}}}
	case "getStravaConnection", "disconnectStrava", "listStravaRoutes":
		f.connectStrava(t)
		return &Request{}
	case "previewStravaRoute":
		f.connectStrava(t)
		return &Request{PathValue: stravaRouteID}
	case "importStravaRoute":
		f.connectStrava(t)
		return &Request{PathValue: stravaRouteID, Body: api.StravaImport{BikeType: api.BikeTypeRoad}}
	}
	return nil
}

func (f *Fixture) prepareCommunityRequest(t testing.TB, operationID string) *Request {
	switch operationID {
	case "listBlockedRiders", "listNotifications":
		return &Request{}
	case "previewPublication", "publishRoute":
		return &Request{PathValue: f.RouteID}
	case "unpublishRoute":
		return &Request{PathValue: publishRoute(t, f.Rider, f.RouteID)}
	case "discoverRoutes":
		return &Request{Query: map[string]string{"bbox": "0,40,3,45"}}
	case "copyPublicRoute":
		// A second copy of the same version would only return the first.
		return &Request{Client: f.SignInTrialUser(t), PathValue: f.publicRouteID}
	case "listComments":
		return &Request{PathValue: f.publicRouteID}
	case "rateRoute":
		return &Request{PathValue: f.publicRouteID, Body: api.RatingRequest{Stars: 4}}
	case "createComment":
		return &Request{Body: api.CommentRequest{RouteID: f.publicRouteID, Text: "Fine views"}}
	case "deleteComment":
		return &Request{PathValue: f.createComment(t, f.Rider)}
	case "getRider", "listRiderRoutes", "listFollowers", "listFollowees":
		return &Request{PathValue: f.author.User.ID}
	case "followRider":
		return &Request{Body: api.FollowRequest{FolloweeID: f.SignInTrialUser(t).User.ID}}
	case "unfollowRider":
		postWithoutReply(t, f.Rider, "/follows", api.FollowRequest{FolloweeID: f.author.User.ID})
		return &Request{PathValue: f.author.User.ID}
	case "blockRider":
		return &Request{Body: api.BlockRequest{RiderID: f.SignInTrialUser(t).User.ID}}
	case "unblockRider":
		return &Request{PathValue: f.blockNewRider(t)}
	case "deleteNotification":
		return &Request{PathValue: f.createNotification(t)}
	case "createReport":
		return &Request{Body: f.buildReport(t, f.author)}
	case "listReports":
		return &Request{Client: f.moderator}
	case "decideReport":
		return &Request{Client: f.moderator, PathValue: f.reportNewComment(t, f.Rider), Body: api.ReportDecision{Decision: api.DecisionHide}}
	}
	return nil
}
