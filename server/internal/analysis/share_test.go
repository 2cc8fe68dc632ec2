package analysis

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"voral/server/internal/hazard"
)

func TestCalculateSharesSumsEqualValuesAndPutsTheLargestFirst(t *testing.T) {
	segments := []hazard.RoadSegment{
		{Surface: "asphalt", Extent: hazard.Extent{LengthM: 400}},
		{Surface: "gravel", Extent: hazard.Extent{LengthM: 300}},
		{Surface: "unknown"},
		{Surface: "gravel", Extent: hazard.Extent{LengthM: 300}},
	}

	actual := CalculateShares(segments, func(segment hazard.RoadSegment) string { return segment.Surface })

	assert.Equal(t, []Share{{"gravel", 60}, {"asphalt", 40}}, actual)
}
