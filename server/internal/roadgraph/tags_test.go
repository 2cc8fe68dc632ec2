package roadgraph_test

import (
	"maps"
	"testing"

	"github.com/stretchr/testify/assert"

	"voral/server/internal/roadgraph"
	"voral/server/internal/roadtest"
)

// parseRoad parses the tags that an import keeps. The way is a secondary road unless pairs says otherwise.
func parseRoad(pairs string) roadgraph.Road {
	tags := roadtest.ParseTags("highway=secondary " + pairs)
	maps.DeleteFunc(tags, func(key, _ string) bool { return !roadgraph.IsRelevantKey(key) })
	return roadgraph.ParseRoad(1, tags)
}

func TestSpeedLimitForwardAndBackward(t *testing.T) {
	for pairs, expected := range map[string][2]int16{
		"":                                {0, 0},
		"maxspeed=80":                     {80, 80},
		"maxspeed=50mph":                  {80, 80},
		"maxspeed=50;70":                  {70, 70},
		"maxspeed=60 maxspeed:forward=90": {90, 60},
		"maxspeed:backward=40":            {0, 40},
		"maxspeed=walk":                   {6, 6},
		"maxspeed=ES:zone30":              {30, 30},
		"zone:maxspeed=DE:30":             {30, 30},
		"maxspeed=signals maxspeed:type=ES:rural": {90, 90},
		"maxspeed=70 source:maxspeed=DE:rural":    {70, 70},
		"maxspeed:type=ES:rural surface=gravel":   {30, 30},
		"maxspeed:type=AD:rural":                  {0, 0},
		"maxspeed=ES:urban":                       {0, 0},
		"maxspeed=none":                           {0, 0},
		"maxspeed=900":                            {0, 0},
		"maxspeed=-90":                            {0, 0},
	} {
		road := parseRoad(pairs)

		assert.Equal(t, expected, [2]int16{road.Forward.MaxSpeedKmh, road.Backward.MaxSpeedKmh}, pairs)
	}
}

func TestShoulderForwardAndBackward(t *testing.T) {
	const unrecorded, absent, present = roadgraph.ShoulderUnrecorded, roadgraph.ShoulderAbsent, roadgraph.ShoulderPresent
	for pairs, expected := range map[string][2]roadgraph.Shoulder{
		"":                                {unrecorded, unrecorded},
		"shoulder=both":                   {present, present},
		"shoulder=no":                     {absent, absent},
		"shoulder=left":                   {absent, present},
		"shoulder=yes shoulder:left=no":   {present, absent},
		"shoulder:width=1.5":              {present, present},
		"shoulder:width=0":                {absent, absent},
		"shoulder=no cycleway:right=lane": {present, absent},
		"cycleway:both=track":             {present, present},
		"cycleway=shared_lane":            {unrecorded, unrecorded},
		"cycleway=separate":               {unrecorded, unrecorded},
	} {
		road := parseRoad(pairs)

		assert.Equal(t, expected, [2]roadgraph.Shoulder{road.Forward.Shoulder, road.Backward.Shoulder}, pairs)
	}
}

func TestWrongWayForwardAndBackward(t *testing.T) {
	for pairs, expected := range map[string][2]bool{
		"":                                  {false, false},
		"oneway=yes":                        {false, true},
		"oneway=-1":                         {true, false},
		"junction=roundabout":               {false, true},
		"oneway=yes oneway:bicycle=no":      {false, false},
		"oneway=yes cycleway=opposite_lane": {false, false},
	} {
		road := parseRoad(pairs)

		assert.Equal(t, expected, [2]bool{road.Forward.IsWrongWay, road.Backward.IsWrongWay}, pairs)
	}
}

func TestSurface(t *testing.T) {
	for pairs, expected := range map[string]roadgraph.Surface{
		"":                               "paved",
		"surface=concrete:plates":        "concrete",
		"surface=sett":                   "cobbles",
		"surface=asphalt;gravel":         "gravel",
		"highway=track":                  "unpaved",
		"highway=path surface=terra":     "unpaved",
		"highway=track tracktype=grade1": "paved",
		"highway=track tracktype=grade1 surface=gravel": "gravel",
	} {
		assert.Equal(t, expected, parseRoad(pairs).Surface, pairs)
	}
}

func TestAccess(t *testing.T) {
	for pairs, expected := range map[string]roadgraph.Access{
		"":                                 roadgraph.AccessAllowed,
		"access=no bicycle=yes":            roadgraph.AccessAllowed,
		"access=private vehicle=yes":       roadgraph.AccessAllowed,
		"highway=motorway bicycle=yes":     roadgraph.AccessAllowed,
		"highway=motorway access=yes":      roadgraph.AccessRestricted,
		"highway=footway":                  roadgraph.AccessRestricted,
		"highway=construction bicycle=yes": roadgraph.AccessRestricted,
		"bicycle=use_sidepath":             roadgraph.AccessRestricted,
		"access=private":                   roadgraph.AccessPrivate,
		"access=yes vehicle=no":            roadgraph.AccessNoVehicles,
		"access=yes bicycle=no":            roadgraph.AccessNoBicycles,
	} {
		assert.Equal(t, expected, parseRoad(pairs).Access, pairs)
	}
}

func TestClass(t *testing.T) {
	for pairs, expected := range map[string]roadgraph.Class{
		"highway=trunk_link":                        roadgraph.ClassTrunk,
		"highway=construction construction=primary": roadgraph.ClassPrimary,
		"highway=path bicycle=designated":           roadgraph.ClassCycleway,
	} {
		assert.Equal(t, expected, parseRoad(pairs).Class, pairs)
	}
}

func TestSeasonalClosureNamesMonthOrWinter(t *testing.T) {
	for condition, expected := range map[string]bool{
		"no @ (Nov 01-May 15)": true,
		"no @ winter":          true,
		"no @ (22:00-06:00)":   false,
		"yes @ (Jun-Sep)":      false,
	} {
		road := roadgraph.ParseRoad(1, roadgraph.Tags{"highway": "tertiary", "access:conditional": condition})

		assert.Equal(t, expected, road.IsSeasonal, condition)
	}
}

func FuzzParseRoad(f *testing.F) {
	f.Add("highway=trunk_link oneway=-1 cycleway:left=lane", "maxspeed", "55 mph;ES:zone30")
	f.Add("highway=track tracktype=grade1 shoulder:width=NaN", "surface", "concrete:plates; ;grass")
	f.Add("highway=construction construction=steps", "bicycle:conditional", "no @ (Dec-Mar)")
	f.Add("highway=path bicycle=designated maxspeed:forward=1e9", "zone:traffic", "DE:zone:\x00")
	f.Fuzz(func(t *testing.T, pairs, key, value string) {
		tags := roadtest.ParseTags("highway=road " + pairs)
		if tags[key] = value; !roadgraph.IsRoad(tags["highway"]) {
			t.Skip("not a road")
		}

		road := roadgraph.ParseRoad(1, tags)

		assert.NotZero(t, road.Class)
		assert.NotEmpty(t, road.Surface)
		assert.InDeltaSlice(t, []int16{100, 100}, []int16{road.Forward.MaxSpeedKmh, road.Backward.MaxSpeedKmh}, 100)
		assert.False(t, road.Forward.IsWrongWay && road.Backward.IsWrongWay)
		maps.DeleteFunc(tags, func(key, _ string) bool { return !roadgraph.IsRelevantKey(key) })
		assert.Equal(t, road, roadgraph.ParseRoad(1, tags), "the import drops a tag that ParseRoad reads")
	})
}
