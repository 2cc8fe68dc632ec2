package analysis

import (
	"cmp"
	"slices"

	"voral/server/internal/hazard"
)

// Share is the part of a track on which a road attribute has one value.
type Share struct {
	Value   string
	Percent float64
}

// CalculateShares groups segments by the attribute that getValue returns. The largest share comes first.
func CalculateShares(segments []hazard.RoadSegment, getValue func(hazard.RoadSegment) string) []Share {
	lengthsM := map[string]float64{}
	var totalM float64
	for _, segment := range segments {
		lengthsM[getValue(segment)] += segment.LengthM
		totalM += segment.LengthM
	}
	var shares []Share
	for value, lengthM := range lengthsM {
		if lengthM > 0 {
			shares = append(shares, Share{Value: value, Percent: 100 * lengthM / totalM})
		}
	}
	slices.SortFunc(shares, func(a, b Share) int {
		return cmp.Or(cmp.Compare(b.Percent, a.Percent), cmp.Compare(a.Value, b.Value))
	})
	return shares
}
