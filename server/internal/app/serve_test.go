package app

import (
	"context"
	"errors"
	"net"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/internal/database/databasetest"
	"voral/server/internal/httpapi"
)

func listenOnFreePort(t *testing.T) net.Listener {
	listener, err := Listen(t.Context(), "127.0.0.1", 0)
	require.NoError(t, err)
	return listener
}

func TestListenExplainsUsedPort(t *testing.T) {
	listener := listenOnFreePort(t)
	defer listener.Close()

	_, err := Listen(t.Context(), "127.0.0.1", listener.Addr().(*net.TCPAddr).AddrPort().Port())

	assert.ErrorContains(t, err, "set PORT to a free port")
}

func TestServeFinishesRequestInProgressOnShutdown(t *testing.T) {
	ctx, stop := context.WithCancel(t.Context())
	workerStopped := make(chan struct{})
	server := &App{
		Handler: http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			stop()
			<-workerStopped
			if r.Context().Err() == nil {
				w.WriteHeader(http.StatusNoContent)
			}
		}),
		workers: []func(context.Context) error{func(ctx context.Context) error {
			<-ctx.Done()
			close(workerStopped)
			return nil
		}},
	}
	listener := listenOnFreePort(t)
	serveResult := make(chan error)
	go func() { serveResult <- server.Serve(ctx, listener) }()
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, "http://"+listener.Addr().String(), nil)
	require.NoError(t, err)

	response, err := http.DefaultClient.Do(request)

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusNoContent, response.StatusCode)
	assert.NoError(t, <-serveResult)
}

func TestServeStopsWhenWorkerFails(t *testing.T) {
	expected := errors.New("worker failed")
	server := &App{workers: []func(context.Context) error{func(context.Context) error { return expected }}}

	assert.ErrorIs(t, server.Serve(t.Context(), listenOnFreePort(t)), expected)
}

func TestServeRunsJobAtStart(t *testing.T) {
	ctx, stop := context.WithCancel(t.Context())
	runCount := 0
	job := Job{Name: "yearly", Schedule: "@yearly", Run: func(context.Context) error {
		runCount++
		stop()
		return nil
	}}
	server := &App{Services: httpapi.Services{Pool: databasetest.Open(t)}, Jobs: []Job{job}}

	require.NoError(t, server.Serve(ctx, listenOnFreePort(t)))

	assert.Equal(t, 1, runCount)
}
