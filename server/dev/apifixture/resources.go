package apifixture

import (
	"crypto/rand"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"voral/server/api"
	"voral/server/internal/apitest"
)

const signInCodeLength = 6

func postWithoutReply(t testing.TB, client *apitest.Client, path string, body any) {
	client.Post(t, path, body).RequireStatus(t, http.StatusNoContent)
}

func publishRoute(t testing.TB, owner *apitest.Client, routeID uuid.UUID) uuid.UUID {
	return apitest.Decode[api.RouteReference](t, owner.Post(t, apitest.GetRoutePath(routeID)+"/publish", nil), http.StatusOK).ID
}

func (f *Fixture) obtainSignInCode(t testing.TB) api.SignInVerification {
	email := f.Rider.User.Email
	postWithoutReply(t, f.NewClient(), "/auth/code", api.SignInCodeRequest{Email: email, Language: api.LanguageEn})
	return api.SignInVerification{Email: email, Code: f.Outbox.GetLastMessage(email).Subject[:signInCodeLength]}
}

func (f *Fixture) createList(t testing.TB) uuid.UUID {
	return apitest.Decode[api.RouteList](t, f.Rider.Post(t, "/lists", api.RouteListName{Name: rand.Text()}), http.StatusCreated).ID
}

// getClosedAnalysis returns the current analysis of RouteID, after undoing a detour that an earlier request applied.
func (f *Fixture) getClosedAnalysis(t testing.TB) *api.Analysis {
	route := f.Rider.GetRoute(t, f.RouteID)
	if route.CanUndoDetour {
		route = apitest.Decode[api.Route](t, f.Rider.Post(t, apitest.GetRoutePath(f.RouteID)+"/undo-detour", nil), http.StatusOK)
	}
	return route.Analysis
}

func (f *Fixture) findAlternative(t testing.TB) uuid.UUID {
	response := f.Rider.Get(t, "/hazards/"+f.getClosedAnalysis(t).Hazards[0].ID.String()+"/alternatives")
	return apitest.Decode[api.AlternativePage](t, response, http.StatusOK).Items[0].ID
}

func (f *Fixture) obtainStravaGrant(t testing.TB) api.StravaGrant {
	consent := apitest.Decode[api.StravaAuthorization](t, f.Rider.Post(t, "/strava/authorizations", nil), http.StatusCreated)
	callbackURL, err := f.strava.AnswerConsent(t.Context(), consent.URL, "decision=allow")
	require.NoError(t, err)
	return api.StravaGrant{Code: callbackURL.Query().Get("code"), State: callbackURL.Query().Get("state")}
}

func (f *Fixture) connectStrava(t testing.TB) {
	f.Rider.Put(t, "/strava/connection", f.obtainStravaGrant(t)).RequireStatus(t, http.StatusOK)
}

func (f *Fixture) createComment(t testing.TB, commenter *apitest.Client) uuid.UUID {
	response := commenter.Post(t, "/comments", api.CommentRequest{RouteID: f.publicRouteID, Text: "Quiet road"})
	return apitest.Decode[api.Comment](t, response, http.StatusCreated).ID
}

func (f *Fixture) buildReport(t testing.TB, commenter *apitest.Client) api.ReportRequest {
	return api.ReportRequest{TargetType: api.ReportTargetTypeComment, TargetID: f.createComment(t, commenter), Reason: api.ReportReasonSpam}
}

func (f *Fixture) reportNewComment(t testing.TB, commenter *apitest.Client) (commentID uuid.UUID) {
	report := f.buildReport(t, commenter)
	postWithoutReply(t, f.author, "/reports", report)
	return report.TargetID
}

func (f *Fixture) createNotification(t testing.TB) uuid.UUID {
	commentID := f.reportNewComment(t, f.Rider)
	postWithoutReply(t, f.moderator, "/reports/"+commentID.String()+"/decision", api.ReportDecision{Decision: api.DecisionHide})
	return apitest.Decode[api.NotificationPage](t, f.Rider.Get(t, "/me/notifications"), http.StatusOK).Items[0].ID
}

func (f *Fixture) blockNewRider(t testing.TB) uuid.UUID {
	riderID := f.SignInTrialUser(t).User.ID
	postWithoutReply(t, f.Rider, "/blocks", api.BlockRequest{RiderID: riderID})
	return riderID
}
