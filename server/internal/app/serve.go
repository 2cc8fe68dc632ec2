package app

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/http"
	"strconv"
	"syscall"
	"time"

	"golang.org/x/sync/errgroup"

	"voral/server/internal/httpapi"
)

const (
	readHeaderTimeout = 10 * time.Second
	writeTimeout      = httpapi.UploadTimeout + 10*time.Second
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 25 * time.Second
	maxHeaderBytes    = 32 << 10
)

// Listen opens the server's port. An empty host means every interface.
func Listen(ctx context.Context, host string, port uint16) (net.Listener, error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", net.JoinHostPort(host, strconv.Itoa(int(port))))
	if errors.Is(err, syscall.EADDRINUSE) {
		return nil, fmt.Errorf("port %d is in use: stop the process that listens on it, or set PORT to a free port", port)
	}
	return listener, err
}

// Serve runs Handler, the workers and the jobs until ctx ends or one fails. Requests in progress may then finish.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	// Shutdown does not close WebSockets, so cancelRequests ends them afterwards.
	requestCtx, cancelRequests := context.WithCancel(context.WithoutCancel(ctx))
	defer cancelRequests()
	server := &http.Server{
		Handler:           a.Handler,
		BaseContext:       func(net.Listener) context.Context { return requestCtx },
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       httpapi.UploadTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
	}

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return a.RunWorkers(ctx) })
	group.Go(func() error { return a.runScheduler(ctx) })
	group.Go(func() error {
		if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			return fmt.Errorf("serve HTTP: %w", err)
		}
		return nil
	})
	group.Go(func() error {
		<-ctx.Done()
		shutdownCtx, cancel := context.WithTimeout(requestCtx, shutdownTimeout)
		defer cancel()
		if err := server.Shutdown(shutdownCtx); err != nil {
			return fmt.Errorf("finish requests within %s: %w", shutdownTimeout, err)
		}
		return nil
	})
	return group.Wait()
}
