package sample

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/internal/analysis"
	"voral/server/internal/hazard"
	"voral/server/internal/roadcheck"
	"voral/server/internal/roadtest"
)

func TestSamplesShowEveryScoreAndNone(t *testing.T) {
	graph := roadtest.LoadBundledGraph(t)
	routes, err := BuildRoutes(graph)
	require.NoError(t, err)

	var actual []int
	for _, route := range routes {
		roads := roadcheck.CheckTrack(graph, route.Track, route.BikeType == analysis.BikeRoad)
		score, _ := hazard.CalculateScore(roads.Hazards, roads.Coverage)
		actual = append(actual, score.Value)
	}

	assert.Subset(t, actual, []int{0, 1, 2, 3, 4, 5})
}
