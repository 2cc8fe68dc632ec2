package detour_test

import (
	"fmt"
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"voral/server/internal/analysis"
	"voral/server/internal/detour"
	"voral/server/internal/hazard"
	"voral/server/internal/roadgraph"
	"voral/server/internal/roadtest"
	"voral/server/internal/track"
)

var (
	bannedTags = []string{"highway=construction", "highway=footway", "highway=residential bicycle=no", "highway=service access=private"}
	onewayTags = "highway=residential oneway=yes"
	streetTags = slices.Concat(bannedTags, slices.Repeat([]string{quietRoad}, 20),
		[]string{onewayTags, onewayTags, onewayTags, tunnelRoad, tunnelRoad, "highway=primary", "highway=trunk maxspeed=100", "highway=track"})
)

// generateGrid returns streets of random kinds around the line northM=0, three closures, and the tags by way id.
func generateGrid(random *rand.Rand) (*network, map[int64]string) {
	const blockLengthM, blockWidthM = 500.0, 70.0
	var ways []roadgraph.Way
	tagsByWayID := map[int64]string{}
	addStreet := func(ends ...track.Point) {
		random.Shuffle(2, func(i, j int) { ends[i], ends[j] = ends[j], ends[i] })
		tags := streetTags[random.IntN(len(streetTags))]
		ways = append(ways, roadtest.NewWay(tags, ends...))
		tagsByWayID[int64(len(ways))] = tags
	}
	for eastM := 0.0; eastM <= 8000; eastM += blockLengthM {
		for northM := -3 * blockWidthM; northM <= 3*blockWidthM; northM += blockWidthM {
			addStreet(at(eastM, northM), at(eastM+blockLengthM, northM))
			addStreet(at(eastM, northM), at(eastM, northM+blockWidthM))
		}
	}
	grid := &network{graph: roadtest.BuildGraph(ways...), bikeType: analysis.BikeRoad}
	for _, northM := range []float64{-blockWidthM, 0, blockWidthM} {
		grid.addIncident(hazard.CauseRoadClosed, at((float64(random.IntN(16))+0.5)*blockLengthM, northM))
	}
	return grid, tagsByWayID
}

func TestEveryCandidateIsConnectedLegalWithin30PercentAndNoWorse(t *testing.T) {
	candidateCount := 0
	for seed := range uint64(25) {
		t.Run(fmt.Sprint("seed=", seed), func(t *testing.T) {
			grid, tagsByWayID := generateGrid(rand.New(rand.NewPCG(seed, 0)))
			current := grid.analyseTrack(track.New(listEastboundPoints(0, 8000)))
			for hazardIndex := range current.Result.Hazards {
				for _, candidate := range grid.findCandidates(t, current, hazardIndex) {
					candidateCount++
					assertConnectedWithoutSpur(t, current.Track, candidate)
					assertLegal(t, tagsByWayID, candidate)
					assert.LessOrEqual(t, candidate.Track.LengthM()-current.Track.LengthM(), 0.3*(candidate.EndDistanceM-candidate.StartDistanceM))
					assert.GreaterOrEqual(t, candidate.Result.Score.Value, current.Result.Score.Value)
					assert.LessOrEqual(t, candidate.Result.Score.WeightedSum, current.Result.Score.WeightedSum)
				}
			}
		})
	}
	assert.Greater(t, candidateCount, 100)
}

func assertConnectedWithoutSpur(t *testing.T, route track.Track, candidate detour.Candidate) {
	junctions := []roadgraph.Vertex{candidate.Path[0].Arc().StartVertex()}
	for _, span := range candidate.Path {
		assert.Equal(t, junctions[len(junctions)-1], span.Arc().StartVertex())
		assert.NotContains(t, junctions, span.Arc().EndVertex())
		junctions = append(junctions, span.Arc().EndVertex())
	}
	assert.Less(t, track.MeasureDistanceM(route.InterpolatePoint(candidate.StartDistanceM), junctions[0].ToPoint()), 1.0)
	assert.Less(t, track.MeasureDistanceM(route.InterpolatePoint(candidate.EndDistanceM), junctions[len(junctions)-1].ToPoint()), 1.0)
	assert.Len(t, candidate.Track.SegmentStarts, 1)
}

func assertLegal(t *testing.T, tagsByWayID map[int64]string, candidate detour.Candidate) {
	for _, span := range candidate.Path {
		tags := tagsByWayID[span.Edge.Road.WayID]
		assert.NotContains(t, bannedTags, tags)
		assert.False(t, tags == onewayTags && span.Arc().IsReversed)
	}
	for _, found := range candidate.Result.Hazards {
		isOnDetour := found.StartDistanceM > candidate.StartDistanceM && found.StartDistanceM < candidate.EndDistanceM+candidate.AddedDistanceM
		assert.False(t, isOnDetour && found.Type == hazard.Closure)
	}
}
