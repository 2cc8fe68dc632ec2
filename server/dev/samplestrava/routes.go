package samplestrava

import (
	"fmt"
	"net/http"
	"slices"
	"strconv"

	"voral/server/internal/gpx"
	"voral/server/internal/track"
)

const (
	defaultPageSize = 30
	maxPageSize     = 200
)

// Sport is a route's type and sub_type.
type Sport struct{ routeType, subType int }

// Sports.
var (
	SportRoad         = Sport{1, 1}
	SportRun          = Sport{2, 1}
	SportGravel       = Sport{6, 3}
	SportMountainBike = Sport{7, 2}
)

// Route is one of the athlete's routes. Its track has one segment.
type Route struct {
	ID        int64
	Name      string
	Sport     Sport
	IsPrivate bool
	Track     track.Track
	GainM     *float64
}

func (s *Server) listVisibleRoutes() []Route {
	return slices.DeleteFunc(slices.Clone(s.routes), func(route Route) bool {
		return route.IsPrivate && s.grant.scope != fullScope
	})
}

func (s *Server) listRoutes(response http.ResponseWriter, request *http.Request) {
	if request.PathValue("id") != strconv.Itoa(AthleteID) {
		WriteFault(response, http.StatusForbidden, "Athlete", "id", "invalid")
		return
	}
	routes := s.listVisibleRoutes()
	pageSize := min(parseCount(request.FormValue("per_page"), defaultPageSize), maxPageSize)
	routes = routes[min((parseCount(request.FormValue("page"), 1)-1)*pageSize, len(routes)):]
	records := []map[string]any{}
	for _, route := range routes[:min(pageSize, len(routes))] {
		records = append(records, map[string]any{
			"id":             route.ID,
			"id_str":         fmt.Sprint(route.ID),
			"athlete":        map[string]any{"id": AthleteID},
			"name":           route.Name,
			"distance":       route.Track.LengthM(),
			"elevation_gain": route.GainM,
			"private":        route.IsPrivate,
			"type":           route.Sport.routeType,
			"sub_type":       route.Sport.subType,
			"map":            map[string]any{"summary_polyline": route.Track.EncodeOutlines(track.OutlineVertexCount)[0]},
		})
	}
	writeJSON(response, http.StatusOK, records)
}

func (s *Server) exportRoute(response http.ResponseWriter, request *http.Request) {
	for _, route := range s.listVisibleRoutes() {
		if fmt.Sprint(route.ID) == request.PathValue("id") {
			response.Header().Set("Content-Type", "application/gpx+xml")
			logWriteError(gpx.Write(response, gpx.Course{Name: route.Name, Track: route.Track}))
			return
		}
	}
	response.WriteHeader(http.StatusNotFound)
}

func parseCount(text string, defaultCount int) int {
	if count, err := strconv.ParseUint(text, 10, 16); err == nil && count > 0 {
		return int(count)
	}
	return defaultCount
}
