package weather

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"voral/server/dev/sampleweather"
	"voral/server/internal/hazard"
	"voral/server/internal/track"
)

// storeForecasts returns a service that has checked a flat 20 km ride at testNow.
func storeForecasts(t *testing.T) (*testSource, *Service, Ride) {
	t.Parallel()
	source, ride := startMildSource(t), buildFlatRide(t, 20)
	service := source.openService(t)
	checkRide(t, service, ride, addHours(8))
	return source, service, ride
}

func TestOtherStartTimeUsesStoredForecasts(t *testing.T) {
	source, service, ride := storeForecasts(t)

	report := checkRide(t, service, ride, addHours(160))

	assert.Equal(t, hazard.StatusChecked, report.Status)
	assert.Len(t, source.listRequests(), 1)
}

func TestOverlappingRouteRequestsOnlyMissingCells(t *testing.T) {
	source, service, _ := storeForecasts(t)

	checkRide(t, service, buildFlatRide(t, 30), addHours(8))

	assert.Equal(t, "42.725,42.775", source.listRequests()[1].Get("latitude"))
}

func TestForecastIsFetchedAgainAfterTwoHours(t *testing.T) {
	source, service, ride := storeForecasts(t)
	source.setHandler(sampleweather.NewHandler(modifyMildModel(func(_ query, hour *conditions) { hour.TempC = 5 })))
	source.now = addHours(2)

	assert.Equal(t, 5.0, findValues(checkRide(t, service, ride, addHours(8)).Samples, 0).TempC)
}

func TestStaleForecastServesWithItsAgeWhileSourceFails(t *testing.T) {
	source, service, ride := storeForecasts(t)
	source.setHandler(respondWith(http.StatusServiceUnavailable, ""))
	source.now = addHours(5.9)

	report := checkRide(t, service, ride, addHours(173))

	assert.Equal(t, hazard.StatusChecked, report.Status)
	assert.Equal(t, &testNow, report.DataAt)
}

func TestForecastExpiresAfterSixHours(t *testing.T) {
	source, service, ride := storeForecasts(t)
	source.setHandler(respondWith(http.StatusServiceUnavailable, ""))
	source.now = addHours(6)

	assert.Equal(t, hazard.StatusUnchecked, checkRide(t, service, ride, addHours(8)).Status)
}

func TestForecastOfPreviousSourceIsNotServed(t *testing.T) {
	source, service, ride := storeForecasts(t)
	source.setHandler(respondWith(http.StatusServiceUnavailable, ""))
	service.config.Attribution = "Another source"

	assert.Equal(t, hazard.StatusUnchecked, checkRide(t, service, ride, addHours(8)).Status)
}

func TestConcurrentRoutesInOppositeDirectionsDoNotDeadlock(t *testing.T) {
	source, service, _ := storeForecasts(t)
	source.now = addHours(3)
	rides := []Ride{buildFlatRide(t, 40), buildRide(t, []track.Point{makePoint(39.99, 100), makePoint(0, 100)})}
	var group errgroup.Group

	for index := range 8 {
		group.Go(func() error {
			_, err := service.CheckRide(t.Context(), rides[index%2], addHours(8))
			return err
		})
	}

	assert.NoError(t, group.Wait())
}

func TestRefreshRenewsRecentlyUsedForecasts(t *testing.T) {
	source, service, ride := storeForecasts(t)
	source.now = addHours(1.5)

	require.NoError(t, service.RefreshForecasts(t.Context()))

	assert.Equal(t, new(addHours(1.5)), checkRide(t, service, ride, addHours(8)).DataAt)
}

func TestRefreshStopsSixHoursAfterLastUse(t *testing.T) {
	source, service, ride := storeForecasts(t)
	source.now = addHours(1)
	checkRide(t, service, ride, addHours(8))
	var requestCounts []int

	for _, hours := range []float64{4, 6.5, 8} {
		source.now = addHours(hours)
		require.NoError(t, service.RefreshForecasts(t.Context()))
		requestCounts = append(requestCounts, len(source.listRequests()))
	}

	assert.Equal(t, []int{2, 3, 3}, requestCounts)
}

func TestRefreshDeletesExpiredForecasts(t *testing.T) {
	source, service, _ := storeForecasts(t)
	source.now = addHours(6)

	require.NoError(t, service.RefreshForecasts(t.Context()))

	var rowCount int
	require.NoError(t, service.pool.QueryRow(t.Context(), "SELECT count(*) FROM forecasts").Scan(&rowCount))
	assert.Zero(t, rowCount)
}
