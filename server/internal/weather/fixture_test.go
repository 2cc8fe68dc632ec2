package weather

import (
	"math"
	"net/http"
	"net/http/httptest"
	"net/url"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"voral/server/dev/sampleweather"
	"voral/server/internal/database/databasetest"
	"voral/server/internal/elevation"
	"voral/server/internal/hazard"
	"voral/server/internal/pace"
	"voral/server/internal/track"
)

const (
	startLat    = 42.5
	startLon    = 1.5
	kmPerDegree = 111.19508023
)

type (
	query      = sampleweather.Query
	conditions = sampleweather.Conditions
)

// testNow is a midnight in UTC. At the start position, the sun rises at 04:33 and sets at 19:08.
var testNow = time.Date(2027, time.May, 15, 0, 0, 0, 0, time.UTC)

func addHours(hours float64) time.Time {
	return testNow.Add(time.Duration(hours * float64(time.Hour)))
}

func makePoint(northKm, elevationM float64) track.Point {
	return track.Point{Lat: startLat + northKm/kmPerDegree, Lon: startLon, ElevationM: elevationM, HasElevation: true}
}

func isNearKm(position query, northKm float64) bool {
	return math.Abs((position.Lat-startLat)*kmPerDegree-northKm) < 2
}

// buildRide returns a ride at 25 km/h.
func buildRide(t require.TestingT, segments ...[]track.Point) Ride {
	route := track.New(segments...)
	profile, err := elevation.BuildProfile(route, nil, nil)
	require.NoError(t, err)
	return Ride{Track: route, Profile: profile, Schedule: pace.NewSchedule(pace.Pace{RoadSpeedKmh: 25, GravelSpeedKmh: 15}, profile, nil)}
}

// buildFlatRide heads north. It is a centimetre short, so that its samples fall on multiples of 5 km.
func buildFlatRide(t require.TestingT, lengthKm float64) Ride {
	return buildRide(t, []track.Point{makePoint(0, 100), makePoint(lengthKm-1e-5, 100)})
}

// buildPassRide climbs from 1,000 m to 2,400 m at km 20 and descends again.
func buildPassRide(t require.TestingT) Ride {
	return buildRide(t, []track.Point{makePoint(0, 1000), makePoint(20, 2400), makePoint(40, 1000)})
}

// modifyMildModel returns mild weather with the changes that modify makes.
func modifyMildModel(modify func(query, *conditions)) sampleweather.Model {
	return func(position query) conditions {
		result := sampleweather.GetMildConditions(position)
		modify(position, &result)
		return result
	}
}

// buildPlan reads model directly, without the source and the database.
func buildPlan(ride Ride, now time.Time, model sampleweather.Model) samplingPlan {
	plan := newSamplingPlan(ride, now, now.Add(forecastWindow))
	for index, position := range plan.positions {
		key := position.cell
		series := &forecast{cell: key, FetchedAt: now, FirstHourAt: now.Truncate(time.Hour)}
		for at := series.FirstHourAt; at.Before(now.Add(fetchedFuture)); at = at.Add(time.Hour) {
			hour := model(query{Lat: key.lat(), Lon: key.lon(), ElevationM: key.elevationM(), Time: at})
			values := []float64{
				hour.TempC, hour.FeelsLikeC, hour.PrecipMm, hour.PrecipProbabilityPercent,
				hour.WindKmh, hour.GustKmh, hour.WindFromDeg, hour.Code,
			}
			for variableIndex, value := range values {
				target := variables[variableIndex].selectSeries(series)
				*target = append(*target, float32(value))
			}
		}
		plan.positions[index].forecast = series
	}
	return plan
}

// buildMorningReport starts at 08:00 UTC.
func buildMorningReport(ride Ride, modify func(query, *conditions)) Report {
	return buildPlan(ride, testNow, modifyMildModel(modify)).buildReport(addHours(8))
}

func listNoticeKinds(report Report) []hazard.NoticeKind {
	var kinds []hazard.NoticeKind
	for _, notice := range report.Notices {
		kinds = append(kinds, notice.Kind)
	}
	return kinds
}

func roundToKm(extent hazard.Extent) [2]float64 {
	return [2]float64{roundToTenth(extent.StartDistanceM / 1000), roundToTenth(extent.EndDistanceM / 1000)}
}

// testSource is a forecast server that records its requests, and the clock of its clients.
type testSource struct {
	config   Config
	now      time.Time
	mutex    sync.Mutex
	handler  http.Handler
	requests []url.Values
}

func startSource(t testing.TB, handler http.Handler) *testSource {
	source := &testSource{now: testNow, handler: handler}
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		source.mutex.Lock()
		source.requests = append(source.requests, request.URL.Query())
		current := source.handler
		source.mutex.Unlock()
		current.ServeHTTP(writer, request)
	}))
	t.Cleanup(server.Close)
	source.config = Config{URL: server.URL, Attribution: "Test weather", Timeout: time.Minute}
	return source
}

func startMildSource(t testing.TB) *testSource {
	return startSource(t, sampleweather.NewHandler(sampleweather.GetMildConditions))
}

func (s *testSource) getTime() time.Time {
	return s.now
}

func (s *testSource) setHandler(handler http.Handler) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.handler = handler
}

func (s *testSource) listRequests() []url.Values {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.requests)
}

func (s *testSource) openService(t testing.TB) *Service {
	return NewService(databasetest.Open(t), s.config, s.getTime)
}

func respondWith(status int, body string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) { http.Error(writer, body, status) }
}

func checkRide(t testing.TB, service *Service, ride Ride, startAt time.Time) Report {
	t.Helper()
	report, err := service.CheckRide(t.Context(), ride, startAt)
	require.NoError(t, err)
	return report
}
