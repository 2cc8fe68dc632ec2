package weather

import "slices"

// WMO weather codes. Within the set that forecasts use, a higher code is more significant weather.
const firstPrecipitationCode = 50

var (
	fogCodes          = []int{45, 48}
	snowCodes         = []int{71, 73, 75, 77, 85, 86}
	thunderstormCodes = []int{95, 96, 97, 98, 99}
)

func (v *Values) hasCode(codes []int) bool {
	return v != nil && v.Code != nil && slices.Contains(codes, *v.Code)
}
