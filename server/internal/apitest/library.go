package apitest

import (
	"bytes"
	"maps"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"voral/server/api"
	"voral/server/internal/gpx"
	"voral/server/internal/roadgraph"
	"voral/server/internal/roadtest"
	"voral/server/internal/track"
)

const (
	analysisTimeout      = 30 * time.Second
	analysisPollInterval = 5 * time.Millisecond
)

// LoadRoads stores ways as the region "Test".
func (s *Server) LoadRoads(t testing.TB, ways ...roadgraph.Way) {
	t.Helper()
	_, err := s.Services.Roads.ReplaceRegion(t.Context(), "Test", nil, roadtest.IterateWays(ways...))
	require.NoError(t, err)
}

// GetRoutePath returns the path of a route.
func GetRoutePath(routeID uuid.UUID) string {
	return "/routes/" + routeID.String()
}

// EncodeGPX returns a GPX file of ride, named "Ride".
func EncodeGPX(t testing.TB, ride track.Track) []byte {
	t.Helper()
	var content bytes.Buffer
	require.NoError(t, gpx.Write(&content, gpx.Course{Name: "Ride", Track: ride}))
	return content.Bytes()
}

// ImportTrack uploads ride as a pending route. fields may be nil; bikeType defaults to road.
func (c *Client) ImportTrack(t testing.TB, ride track.Track, fields map[string]string) api.Route {
	t.Helper()
	allFields := map[string]string{"bikeType": "road"}
	maps.Copy(allFields, fields)
	return Decode[api.Route](t, c.UploadFile(t, "/routes", "ride.gpx", EncodeGPX(t, ride), allFields), http.StatusCreated)
}

// GetRoute returns a route that the client may read.
func (c *Client) GetRoute(t testing.TB, routeID uuid.UUID) api.Route {
	t.Helper()
	return Decode[api.Route](t, c.Get(t, GetRoutePath(routeID)), http.StatusOK)
}

// AnalyseRoute requests an analysis and returns the route once it has succeeded.
func (c *Client) AnalyseRoute(t testing.TB, routeID uuid.UUID, request api.AnalysisRequest) api.Route {
	t.Helper()
	c.Post(t, GetRoutePath(routeID)+"/analyse", request).RequireStatus(t, http.StatusAccepted)
	require.Equal(t, api.RouteStatusAnalysed, c.WaitForAnalysis(t, routeID).Status)
	return c.GetRoute(t, routeID)
}

// AnalyseTrack imports ride for a road bike and returns the analysed route.
func (c *Client) AnalyseTrack(t testing.TB, ride track.Track) api.Route {
	t.Helper()
	return c.AnalyseRoute(t, c.ImportTrack(t, ride, nil).ID, api.AnalysisRequest{})
}

// WaitForAnalysis polls until the route is not being analysed.
func (c *Client) WaitForAnalysis(t testing.TB, routeID uuid.UUID) api.AnalysisProgress {
	t.Helper()
	for startedAt := time.Now(); ; time.Sleep(analysisPollInterval) {
		progress := Decode[api.AnalysisProgress](t, c.Get(t, GetRoutePath(routeID)+"/progress"), http.StatusOK)
		if progress.Status != api.RouteStatusAnalysing {
			return progress
		}
		require.Less(t, time.Since(startedAt), analysisTimeout, "route id=%s is still being analysed", routeID)
	}
}

// OpenProgressSocket connects with a browser's headers. The socket is closed when the test ends.
func (c *Client) OpenProgressSocket(t testing.TB, routeID uuid.UUID) *websocket.Conn {
	t.Helper()
	dialer := websocket.Dialer{Subprotocols: []string{"bearer", c.Token}}
	address := strings.Replace(c.baseURL, "http", "ws", 1) + GetRoutePath(routeID) + "/progress/socket"
	socket, response, err := dialer.DialContext(t.Context(), address, http.Header{"Origin": {"http://localhost"}, "Accept-Encoding": {"gzip"}})
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { require.NoError(t, socket.Close()) })
	require.NoError(t, socket.SetReadDeadline(time.Now().Add(analysisTimeout)))
	return socket
}

// ReadProgressUntil returns the first message for which isExpected holds.
func ReadProgressUntil(t testing.TB, socket *websocket.Conn, isExpected func(api.AnalysisProgress) bool) (progress api.AnalysisProgress) {
	t.Helper()
	for !isExpected(progress) {
		require.NoError(t, socket.ReadJSON(&progress))
	}
	return progress
}
