package httpapi

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"time"

	"github.com/gorilla/websocket"

	"voral/server/api"
	"voral/server/internal/analysisjob"
)

const (
	socketWriteTimeout    = 10 * time.Second
	maxSocketMessageBytes = 512
)

var socketUpgrader = websocket.Upgrader{
	Subprotocols: []string{bearerSubprotocol},
	// The client presents a token and not a cookie, so a page on another origin gains nothing.
	CheckOrigin: func(*http.Request) bool { return true },
	Error:       func(w http.ResponseWriter, r *http.Request, _ int, err error) { writeRequestError(w, r, err) },
}

func (h *handler) GetAnalysisProgress(ctx context.Context, request api.GetAnalysisProgressRequestObject) (api.GetAnalysisProgressResponseObject, error) {
	progress, err := h.AnalysisJobs.GetProgress(ctx, getUser(ctx).ID, request.ID)
	return api.GetAnalysisProgress200JSONResponse(mapProgress(progress)), err
}

func (h *handler) StreamAnalysisProgress(ctx context.Context, request api.StreamAnalysisProgressRequestObject) (api.StreamAnalysisProgressResponseObject, error) {
	if _, err := h.AnalysisJobs.GetProgress(ctx, getUser(ctx).ID, request.ID); err != nil {
		return nil, err
	}
	return socketResponse(func(w http.ResponseWriter) {
		// No HTTP reply is possible any more. The client falls back to polling, which reports a lasting failure.
		if err := h.streamProgress(ctx, w, request.ID); err != nil {
			slog.DebugContext(ctx, "stream analysis progress", "routeId", request.ID, "error", err)
		}
	}), nil
}

// socketResponse hands the connection to a function.
type socketResponse func(http.ResponseWriter)

func (serve socketResponse) VisitStreamAnalysisProgressResponse(w http.ResponseWriter) error {
	serve(w)
	return nil
}

func (h *handler) streamProgress(ctx context.Context, w http.ResponseWriter, routeID api.ID) error {
	connection, err := socketUpgrader.Upgrade(w, getRequest(ctx).WithContext(ctx), nil)
	if err != nil {
		return err
	}
	ctx, cancel := context.WithCancelCause(ctx)
	defer cancel(nil)
	go func() { cancel(discardMessages(connection)) }()

	err = h.AnalysisJobs.WatchProgress(ctx, getUser(ctx).ID, routeID, func(progress analysisjob.Progress) error {
		return errors.Join(connection.SetWriteDeadline(time.Now().Add(socketWriteTimeout)), connection.WriteJSON(mapProgress(progress)))
	})
	closeCode := websocket.CloseNormalClosure
	if err != nil {
		closeCode = websocket.CloseGoingAway
	}
	closeMessage := websocket.FormatCloseMessage(closeCode, "")
	return errors.Join(err, connection.WriteControl(websocket.CloseMessage, closeMessage, time.Now().Add(socketWriteTimeout)), connection.Close())
}

// discardMessages reads until the connection ends, because only a read answers a ping or notices a close.
func discardMessages(connection *websocket.Conn) error {
	connection.SetReadLimit(maxSocketMessageBytes)
	for {
		if _, _, err := connection.NextReader(); err != nil {
			return err
		}
	}
}

func mapProgress(progress analysisjob.Progress) api.AnalysisProgress {
	return api.AnalysisProgress{
		RouteID:   progress.RouteID,
		Status:    api.RouteStatus(progress.Status),
		Roads:     api.StepState(progress.Roads),
		Incidents: api.StepState(progress.Incidents),
		Weather:   api.StepState(progress.Weather),
	}
}
