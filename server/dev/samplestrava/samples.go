package samplestrava

import (
	"fmt"
	"slices"

	"voral/server/dev/terrain"
	"voral/server/internal/elevation"
	"voral/server/internal/track"
)

// firstRouteID has 19 digits, like current Strava routes. Consecutive ids round to the same float64.
const firstRouteID = 3_412_345_678_901_234_501

// variants multiply a few rides into a list of more than one page.
var variants = []struct {
	nameSuffix           string
	startShare, endShare float64
	isReversed           bool
	isPrivate            bool
	isRun                bool
}{
	{endShare: 1},
	{nameSuffix: " (curta)", endShare: 0.6},
	{nameSuffix: " (al revés)", endShare: 1, isReversed: true, isPrivate: true},
	{nameSuffix: " (sèries)", startShare: 0.2, endShare: 0.5, isPrivate: true},
	{nameSuffix: " (amb el club)", startShare: 0.1, endShare: 0.9},
	{nameSuffix: " (tram final)", startShare: 0.5, endShare: 1},
	{nameSuffix: " (escalfament)", endShare: 0.3},
	{nameSuffix: " (corrent)", endShare: 0.2, isRun: true},
}

// BuildRoutes returns the athlete's routes: each ride, of which it uses Name, Sport and Track, and variants of it. As on
// Strava, they have elevations.
func BuildRoutes(rides []Route) ([]Route, error) {
	var routes []Route
	for _, variant := range variants {
		for _, ride := range rides {
			points := slices.Clone(ride.Track.Points)
			if variant.isReversed {
				slices.Reverse(points)
			}
			if err := (terrain.Sample{}).AddElevations(points); err != nil {
				return nil, fmt.Errorf("add elevations to ride name=%q: %w", ride.Name, err)
			}
			whole := track.New(points)
			ride.Track = whole.Slice(variant.startShare*whole.LengthM(), variant.endShare*whole.LengthM())
			profile, err := elevation.BuildProfile(ride.Track, nil, nil)
			if err != nil {
				return nil, fmt.Errorf("build profile of ride name=%q: %w", ride.Name, err)
			}
			ride.ID, ride.Name = firstRouteID+int64(len(routes)), ride.Name+variant.nameSuffix
			ride.GainM, ride.IsPrivate = profile.GainM(), variant.isPrivate
			if variant.isRun {
				ride.Sport = SportRun
			}
			routes = append(routes, ride)
		}
	}
	return routes, nil
}
