package httpapi_test

import (
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"

	"voral/server/api"
	"voral/server/internal/apitest"
	"voral/server/internal/app"
)

func TestProgressSocket(t *testing.T) {
	t.Parallel()
	isForecastReleased := make(chan struct{})
	forecast := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) {
		<-isForecastReleased
		w.WriteHeader(http.StatusServiceUnavailable)
	}))
	defer forecast.Close()
	releaseForecast := sync.OnceFunc(func() { close(isForecastReleased) })
	defer releaseForecast()
	server := startTunnelServer(t, func(options *app.Options) { options.Config.Forecast.URL = forecast.URL })
	client := server.SignInTrialUser(t)
	routeID := client.ImportTrack(t, buildNorthRide(1000), nil).ID
	client.Post(t, apitest.GetRoutePath(routeID)+"/analyse", nil).RequireStatus(t, http.StatusAccepted)
	socket := client.OpenProgressSocket(t, routeID)

	t.Run("sends the finished steps while a later one runs", func(t *testing.T) {
		expected := api.AnalysisProgress{RouteID: routeID, Status: "analysing", Roads: "checked", Incidents: "unchecked", Weather: "running"}

		assert.Equal(t, expected, apitest.ReadProgressUntil(t, socket, func(progress api.AnalysisProgress) bool { return progress.Weather == "running" }))
	})

	t.Run("closes after the last state", func(t *testing.T) {
		releaseForecast()
		apitest.ReadProgressUntil(t, socket, func(progress api.AnalysisProgress) bool { return progress.Status == "analysed" })

		_, _, err := socket.ReadMessage()

		assert.Equal(t, &websocket.CloseError{Code: websocket.CloseNormalClosure}, err)
	})

	t.Run("answers a plain request with an API error", func(t *testing.T) {
		client.Get(t, apitest.GetRoutePath(routeID)+"/progress/socket").RequireError(t, http.StatusBadRequest, "invalid_request")
	})
}
