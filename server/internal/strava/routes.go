package strava

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"net/url"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"golang.org/x/text/language"
	"golang.org/x/text/search"

	"voral/server/internal/gpx"
	"voral/server/internal/page"
	"voral/server/internal/track"
)

const (
	pageSize       = 30
	stravaPageSize = 200
	// maxStravaPageCount bounds what one athlete can use of the application's rate limit.
	maxStravaPageCount = 15
	// operationTimeout is below the app's request timeout, so that the rider learns that Strava is the slow party.
	operationTimeout = 15 * time.Second

	cachedListingCount = 200
	listingLifetime    = 5 * time.Minute
)

// Values of a Strava route's type and sub_type.
const (
	typeRide         = 1
	typeGravel       = 6
	typeMountainBike = 7
	subTypeRoad      = 1
)

// Route summarises one of an athlete's cycling routes.
type Route struct {
	ID        string
	Name      string
	DistanceM float64
	GainM     *float64
	IsGravel  bool
	IsPrivate bool
	Outlines  []string
}

type routeRecord struct {
	// The numeric id has up to 19 digits and is rounded by JSON tools.
	ID            string   `json:"id_str"`
	Name          string   `json:"name"`
	Distance      float64  `json:"distance"`
	ElevationGain *float64 `json:"elevation_gain"`
	Type          int      `json:"type"`
	SubType       int      `json:"sub_type"`
	Private       bool     `json:"private"`
	Map           struct {
		SummaryPolyline string `json:"summary_polyline"`
	} `json:"map"`
}

// listing holds the cycling routes of the Strava pages read so far. Strava has no search, and its rate limit is shared
// by all riders, so searching and paging reuse it.
type listing struct {
	routes     []Route
	pageCount  int
	isComplete bool
}

type listingKey struct {
	athleteID       int64
	hasPrivateScope bool
}

// ListRoutes returns the user's cycling routes whose names contain searchText, ignoring case and accents. The
// first page without searchText is always read from Strava.
func (s *Service) ListRoutes(ctx context.Context, userID uuid.UUID, searchText string, cursor *string) (page.Page[Route], error) {
	if !s.IsConfigured() {
		return page.Page[Route]{}, ErrNotConfigured
	}
	ctx, cancel := context.WithTimeout(ctx, operationTimeout)
	defer cancel()
	row, err := s.getLink(ctx, userID)
	if err != nil {
		return page.Page[Route]{}, err
	}
	lastID, err := page.DecodeCursor[string](cursor)
	if err != nil {
		return page.Page[Route]{}, err
	}
	key := listingKey{row.AthleteID, row.HasPrivateScope}
	var current listing
	if searchText != "" || lastID != nil {
		current, _ = s.listings.Get(key)
	}
	for {
		matches := filterRoutes(selectRoutesAfter(current.routes, lastID), strings.TrimSpace(searchText))
		if len(matches) > pageSize || current.isComplete {
			return page.Build(page.Request{Limit: pageSize}, matches, func(route Route) string { return route.ID })
		}
		if current, err = s.extendListing(ctx, row, current); err != nil {
			return page.Page[Route]{}, err
		}
		s.listings.Add(key, current)
	}
}

func (s *Service) extendListing(ctx context.Context, row linkRow, current listing) (listing, error) {
	current.pageCount++
	path := fmt.Sprintf("/athletes/%d/routes?page=%d&per_page=%d", row.AthleteID, current.pageCount, stravaPageSize)
	body, err := s.fetchAsUser(ctx, row.UserID, path)
	if err != nil {
		return listing{}, err
	}
	var records []routeRecord
	if err := json.Unmarshal(body, &records); err != nil {
		return listing{}, reportOutage(fmt.Errorf("decode path=%q: %w", path, err))
	}
	// Strava can return a short page before the last one.
	current.isComplete = len(records) == 0 || current.pageCount == maxStravaPageCount
	// Clipping makes append copy the slice, which concurrent requests share through the cache.
	current.routes = slices.Clip(current.routes)
	for _, record := range records {
		if record.Type == typeRide || record.Type == typeGravel || record.Type == typeMountainBike {
			current.routes = append(current.routes, convertRecord(record))
		}
	}
	return current, nil
}

func convertRecord(record routeRecord) Route {
	outline, err := track.DecodePolylines(record.Map.SummaryPolyline)
	if err != nil {
		slog.Warn("list Strava route without its outline", "stravaRouteId", record.ID, "error", err)
	}
	return Route{
		ID:        record.ID,
		Name:      gpx.CleanName(record.Name),
		DistanceM: record.Distance,
		GainM:     record.ElevationGain,
		IsGravel:  record.Type != typeRide || record.SubType > subTypeRoad,
		IsPrivate: record.Private,
		Outlines:  outline.EncodeOutlines(track.OutlineVertexCount),
	}
}

func selectRoutesAfter(routes []Route, lastID *string) []Route {
	if lastID == nil {
		return routes
	}
	if index := slices.IndexFunc(routes, func(route Route) bool { return route.ID == *lastID }); index >= 0 {
		return routes[index+1:]
	}
	return nil
}

func filterRoutes(routes []Route, searchText string) []Route {
	if searchText == "" {
		return routes
	}
	// Phone keyboards type a curly apostrophe, and computers a straight one.
	apostrophes := strings.NewReplacer("’", "'")
	pattern := search.New(language.Und, search.Loose).CompileString(apostrophes.Replace(searchText))
	return slices.DeleteFunc(slices.Clone(routes), func(route Route) bool {
		startIndex, _ := pattern.IndexString(apostrophes.Replace(route.Name))
		return startIndex < 0
	})
}

// FetchRoute downloads and parses a route's GPX export.
func (s *Service) FetchRoute(ctx context.Context, userID uuid.UUID, stravaRouteID string) (gpx.File, error) {
	if !s.IsConfigured() {
		return gpx.File{}, ErrNotConfigured
	}
	ctx, cancel := context.WithTimeout(ctx, operationTimeout)
	defer cancel()
	body, err := s.fetchAsUser(ctx, userID, "/routes/"+url.PathEscape(stravaRouteID)+"/export_gpx")
	if err != nil {
		return gpx.File{}, err
	}
	return gpx.Read(bytes.NewReader(body), "")
}
