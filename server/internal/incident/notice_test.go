package incident

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/internal/hazard"
)

func TestRecordsWithoutCoordinatesGiveOneNoticeOnTheirRoad(t *testing.T) {
	ride := buildRide(sideRoad.withEastings(0, 1000), mainRoad.withEastings(3000))

	actual := MatchIncidents(ride, []Incident{buildIncident(hazard.CauseWorks), buildClosure()}).Notices

	require.Len(t, actual, 1)
	assert.Equal(t, hazard.CauseRoadClosed, actual[0].Cause)
	assertExtent(t, 1000, 3000, actual[0].Extent)
}

func TestRecordWithoutCoordinatesIsIgnoredOnOtherRoads(t *testing.T) {
	assert.Equal(t, Findings{}, MatchIncidents(crossingRide, []Incident{buildClosure()}))
}

func TestPointOffTheRideGivesNoticeOnlyWithinItsPublishedLength(t *testing.T) {
	for lengthM, expectedCount := range map[float64]int{500: 0, 1500: 1} {
		closure := buildClosure(at(4000, 0))
		closure.LengthM = lengthM

		assert.Len(t, MatchIncidents(eastboundRide, []Incident{closure}).Notices, expectedCount)
	}
}
