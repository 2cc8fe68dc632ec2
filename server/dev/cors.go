package main

import (
	"net/http"
	"net/url"
	"slices"
)

// allowLoopbackOrigins lets the browser preview, which has its own port, call the API.
func allowLoopbackOrigins(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		w.Header().Add("Vary", "Origin")
		origin := r.Header.Get("Origin")
		if !isLoopbackOrigin(origin) {
			next.ServeHTTP(w, r)
			return
		}
		w.Header().Set("Access-Control-Allow-Origin", origin)
		w.Header().Set("Access-Control-Expose-Headers", "Content-Disposition")
		if r.Method == http.MethodOptions {
			w.Header().Set("Access-Control-Allow-Methods", r.Header.Get("Access-Control-Request-Method"))
			w.Header().Set("Access-Control-Allow-Headers", r.Header.Get("Access-Control-Request-Headers"))
			w.Header().Set("Access-Control-Max-Age", "3600")
			w.WriteHeader(http.StatusNoContent)
			return
		}
		// A WebSocket upgrade ignores CORS and refuses an Origin other than the server's own.
		r.Header.Del("Origin")
		next.ServeHTTP(w, r)
	})
}

func isLoopbackOrigin(origin string) bool {
	originURL, err := url.Parse(origin)
	return err == nil && slices.Contains([]string{"localhost", loopbackHost, "::1"}, originURL.Hostname())
}
