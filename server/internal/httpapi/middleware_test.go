package httpapi

import (
	"bytes"
	"log"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"net/netip"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestFindClientAddress(t *testing.T) {
	trustedProxies := []netip.Prefix{netip.MustParsePrefix("10.0.0.0/8")}
	for name, testCase := range map[string]struct{ remoteAddress, forwardedFor, expected string }{
		"ignores the header of an untrusted peer":  {"192.0.2.1:4000", "192.0.2.9", "192.0.2.1"},
		"reads the header of a trusted proxy":      {"10.0.0.1:4000", "192.0.2.9", "192.0.2.9"},
		"skips a chain of trusted proxies":         {"10.0.0.1:4000", "192.0.2.9, 10.0.0.2", "192.0.2.9"},
		"ignores entries that the client wrote":    {"10.0.0.1:4000", "192.0.2.7, 192.0.2.9", "192.0.2.9"},
		"uses the proxy when its entry is invalid": {"10.0.0.1:4000", "192.0.2.7, unknown", "10.0.0.1"},
		"unmaps an IPv4 address":                   {"[::ffff:192.0.2.1]:4000", "", "192.0.2.1"},
	} {
		t.Run(name, func(t *testing.T) {
			request := &http.Request{RemoteAddr: testCase.remoteAddress, Header: http.Header{"X-Forwarded-For": {testCase.forwardedFor}}}

			assert.Equal(t, testCase.expected, findClientAddress(request, trustedProxies).String())
		})
	}
}

func TestReadBearerTokenFromSubprotocols(t *testing.T) {
	request := &http.Request{Header: http.Header{"Sec-Websocket-Protocol": {"bearer, a.b.c"}}}

	assert.Equal(t, "a.b.c", readBearerToken(request))
}

func TestValidateRequestLeavesUploadUnread(t *testing.T) {
	spec, err := loadSpec()
	require.NoError(t, err)
	body := strings.NewReader("0123456789")
	request := httptest.NewRequestWithContext(t.Context(), http.MethodPost, "/routes", body)

	require.NoError(t, describeOperation(spec, "POST /routes").validateRequest(request))

	assert.Equal(t, 10, body.Len())
}

func TestRequestLogHasPatternInsteadOfURL(t *testing.T) {
	var output bytes.Buffer
	previousWriter, previousLevel := log.Writer(), slog.SetLogLoggerLevel(slog.LevelInfo)
	log.SetOutput(&output)
	mux := http.NewServeMux()
	mux.Handle("GET /riders/{id}", http.NotFoundHandler())
	request := httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/riders/anna?near=1.52,42.51", nil)

	logRequests(mux).ServeHTTP(httptest.NewRecorder(), request)

	log.SetOutput(previousWriter)
	slog.SetLogLoggerLevel(previousLevel)
	assert.Regexp(t, `INFO request route="GET /riders/\{id\}" status=404 durationMs=\d+\n`, output.String())
}
