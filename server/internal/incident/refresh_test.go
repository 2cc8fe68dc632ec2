package incident

import (
	"context"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/internal/database/databasetest"
	"voral/server/internal/hazard"
	"voral/server/internal/roadstore"
	"voral/server/internal/roadtest"
	"voral/server/internal/track"
)

// documentRide follows the road of the test documents.
var (
	documentPoints = []track.Point{{Lat: 42.5, Lon: 1.5}, {Lat: 42.5, Lon: 1.52}, {Lat: 42.51, Lon: 1.52}}
	documentRide   = buildRide(mainRoad.withPoints(documentPoints...))
)

type fixture struct {
	Refresher
	t     *testing.T
	now   time.Time
	roads *roadstore.Store
}

func newFixture(t *testing.T) *fixture {
	t.Parallel()
	pool := databasetest.Open(t)
	f := &fixture{t: t, now: testNow, roads: roadstore.New(pool)}
	locator, err := NewLocator(f.roads)
	require.NoError(t, err)
	f.Refresher = Refresher{
		Store:   NewStore(pool, func() time.Time { return f.now }),
		Locator: locator,
		Client:  &http.Client{Timeout: FetchTimeout},
	}
	return f
}

func buildCoverage(westLon, eastLon float64) Coverage {
	return Coverage{orb.Bound{Min: orb.Point{westLon, 42}, Max: orb.Point{eastLon, 43}}.ToPolygon()}
}

func (f *fixture) startFeed(handler http.HandlerFunc) Feed {
	server := httptest.NewServer(handler)
	f.t.Cleanup(server.Close)
	return Feed{Name: "north", Format: FormatDatex3, URL: server.URL, Attribution: "Traffic office", Coverage: buildCoverage(1, 2)}
}

func serveDocument(document string) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		http.ServeContent(writer, request, "feed.xml", time.Time{}, strings.NewReader(document))
	}
}

func (f *fixture) startWorksFeed() Feed {
	return f.startFeed(serveDocument(documentByFormat[FormatDatex3]))
}

func (f *fixture) refreshWith(feeds ...Feed) error {
	f.Feeds = feeds
	return f.RefreshFeeds(f.t.Context())
}

func (f *fixture) checkRide(ride Ride) Result {
	result, err := f.Store.CheckRide(f.t.Context(), ride)
	require.NoError(f.t, err)
	return result
}

func TestFreshFeedChecksRideInItsCoverage(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.refreshWith(f.startWorksFeed()))

	actual := f.checkRide(documentRide)

	assert.Equal(t, hazard.StatusChecked, actual.Status)
	assert.Equal(t, time.Date(2027, 5, 8, 7, 58, 0, 0, time.UTC), *actual.DataAt)
	assert.Equal(t, []string{"Traffic office"}, actual.Attributions)
}

func TestStatusFollowsCoveragePolygon(t *testing.T) {
	f := newFixture(t)
	feed := f.startWorksFeed()
	hole := orb.Bound{Min: orb.Point{1.4, 42.4}, Max: orb.Point{1.6, 42.6}}.ToRing()
	for _, testCase := range []struct {
		coverage Coverage
		expected hazard.SourceStatus
	}{
		{nil, hazard.StatusUnchecked},
		{Coverage{{buildCoverage(1, 2)[0][0], hole}}, hazard.StatusUnchecked},
		{buildCoverage(1, 1.51), hazard.StatusPartial},
		{append(buildCoverage(1, 1.515), buildCoverage(1.505, 2)...), hazard.StatusChecked},
	} {
		feed.Coverage = testCase.coverage
		require.NoError(t, f.refreshWith(feed))

		actual := f.checkRide(documentRide)

		assert.Equal(t, testCase.expected, actual.Status)
		assert.Len(t, actual.Hazards, 1)
	}
}

func TestAdjoiningFeedsCheckRideTogether(t *testing.T) {
	f := newFixture(t)
	west, east := f.startWorksFeed(), f.startWorksFeed()
	west.Coverage, east.Coverage, east.Name = buildCoverage(1, 1.51), buildCoverage(1.51, 2), "east"
	require.NoError(t, f.refreshWith(west, east))

	assert.Equal(t, hazard.StatusChecked, f.checkRide(documentRide).Status)
}

func TestFeedUnreadForTwoHoursShowsIncidentsButChecksNothing(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.refreshWith(f.startWorksFeed()))
	f.now = testNow.Add(121 * time.Minute)

	actual := f.checkRide(documentRide)

	assert.Equal(t, hazard.StatusUnchecked, actual.Status)
	assert.Len(t, actual.Hazards, 1)
}

func TestFeedThatRepeatsOldPublicationChecksNothing(t *testing.T) {
	f := newFixture(t)
	f.now = testNow.Add(25 * time.Hour)
	require.NoError(t, f.refreshWith(f.startWorksFeed()))

	assert.Equal(t, hazard.StatusUnchecked, f.checkRide(documentRide).Status)
}

func TestFailedFetchKeepsStoredIncidents(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.refreshWith(f.startWorksFeed()))
	for expectedError, handler := range map[string]http.HandlerFunc{
		"status=404":     http.NotFound,
		"unexpected EOF": serveDocument(documentByFormat[FormatDatex3][:300]),
		"no payload":     serveDocument("<html>Maintenance</html>"),
		"too large":      serveDocument(strings.Repeat(" ", maxFeedBytes+1)),
	} {
		assert.ErrorContains(t, f.refreshWith(f.startFeed(handler)), expectedError)

		assert.Len(t, f.checkRide(documentRide).Hazards, 1)
	}
}

func TestHangingFeedTimesOut(t *testing.T) {
	f := newFixture(t)
	f.Client.Timeout = 50 * time.Millisecond
	feed := f.startFeed(func(_ http.ResponseWriter, request *http.Request) { <-request.Context().Done() })

	assert.ErrorIs(t, f.refreshWith(feed), context.DeadlineExceeded)
}

func TestFailedFeedDoesNotStopAnother(t *testing.T) {
	f := newFixture(t)
	failing := f.startFeed(http.NotFound)
	failing.Name = "failing"

	require.Error(t, f.refreshWith(failing, f.startWorksFeed()))

	assert.Equal(t, hazard.StatusChecked, f.checkRide(documentRide).Status)
}

func TestIncidentEndsWhenItLeavesTheFeed(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.refreshWith(f.startWorksFeed()))

	require.NoError(t, f.refreshWith(f.startFeed(serveDocument(`<payload type="SituationPublication"/>`))))

	assert.Empty(t, f.checkRide(documentRide).Hazards)
}

func TestFeedRemovedFromConfigurationIsDeleted(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.refreshWith(f.startWorksFeed()))

	require.NoError(t, f.refreshWith())

	actual := f.checkRide(documentRide)
	assert.Equal(t, hazard.StatusUnchecked, actual.Status)
	assert.Empty(t, actual.Hazards)
}

func TestRefreshAfterRoadImportResolvesPath(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.refreshWith(f.startWorksFeed()))
	_, err := f.roads.ReplaceRegion(t.Context(), "Test", nil, roadtest.IterateWays(roadtest.NewWay("highway=primary ref=N-1", documentPoints...)))
	require.NoError(t, err)
	cornerRide := buildRide(mainRoad.withPoints(track.Point{Lat: 42.5, Lon: 1.515}, documentPoints[1]))

	require.NoError(t, f.refreshWith(f.startWorksFeed()))

	assert.Len(t, f.checkRide(cornerRide).Hazards, 1)
}

func TestStoredRecordWithoutCoordinatesGivesNotice(t *testing.T) {
	f := newFixture(t)
	feed := f.startFeed(serveDocument(buildDatex1("", "")))
	feed.Format = FormatDatex1
	require.NoError(t, f.refreshWith(feed))

	assert.Len(t, f.checkRide(documentRide).Notices, 1)
}

func TestOperatorIncidentLastsUntilItIsEnded(t *testing.T) {
	f := newFixture(t)
	id, err := f.Store.AddIncident(t.Context(), buildClosure(at(1000, 0)))
	require.NoError(t, err)
	require.NoError(t, f.refreshWith())
	require.Len(t, f.checkRide(eastboundRide).Hazards, 1)

	require.NoError(t, f.Store.EndIncident(t.Context(), id))

	assert.Empty(t, f.checkRide(eastboundRide).Hazards)
}

func TestEndIncidentRefusesIncidentOfFeed(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.refreshWith(f.startWorksFeed()))
	incidents, err := f.Store.ListIncidents(t.Context(), "north")
	require.NoError(t, err)

	assert.EqualError(t, f.Store.EndIncident(t.Context(), incidents[0].ID), "no incident added by an operator has id=1")
}

func TestValidateIncidentNamesTheFault(t *testing.T) {
	road := Location{RoadRef: "N-1"}
	for expected, incident := range map[string]Incident{
		`cause "flood" is not one of`: {Cause: "flood", Location: road},
		"a position or a road number": {Cause: "works"},
		"two different positions":     {Cause: "works", Location: Location{RoadRef: "N-1", IsOneWay: true}},
		"must be in the future":       {Cause: "works", Location: road, EndsAt: &testNow},
	} {
		assert.ErrorContains(t, incident.Validate(testNow), expected)
	}
}

func TestErrorOfFailedFetchOmitsFeedURL(t *testing.T) {
	f := newFixture(t)
	feed := f.startFeed(func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) })
	feed.URL += "?apikey=secret"

	assert.EqualError(t, f.refreshWith(feed), `refresh incident feed "north": EOF`)
}
