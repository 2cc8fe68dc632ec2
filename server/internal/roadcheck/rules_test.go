package roadcheck

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/internal/hazard"
	"voral/server/internal/roadtest"
	"voral/server/internal/track"
)

func TestDangerousRoadSeverityAndCause(t *testing.T) {
	type rating struct {
		severity hazard.Severity
		cause    hazard.Cause
	}
	for tags, expected := range map[string]rating{
		"highway=primary":                            {1, hazard.CauseNoShoulder},
		"highway=trunk_link maxspeed=70":             {1, hazard.CauseNoShoulder},
		"highway=primary shoulder=left":              {1, hazard.CauseNoShoulder},
		"highway=secondary maxspeed=90 shoulder=yes": {1, hazard.CauseSpeedLimit},
		"highway=tertiary maxspeed=80":               {2, hazard.CauseSpeedLimit},
		"highway=primary maxspeed=100 shoulder=yes":  {3, hazard.CauseSpeedLimit},
		"highway=motorway shoulder=yes":              {3, hazard.CauseMotorway},
		"highway=trunk motorroad=yes":                {3, hazard.CauseMotorway},
		"highway=trunk bicycle=no":                   {3, hazard.CauseBicycleBan},
	} {
		t.Run(tags, func(t *testing.T) {
			hazards := checkSections(section{tags, 1000}).Hazards

			require.Len(t, hazards, 1)
			assert.Equal(t, expected, rating{hazards[0].Severity, hazards[0].Cause})
		})
	}
}

func TestRoadIsNotDangerous(t *testing.T) {
	for _, tags := range []string{
		"highway=secondary",
		"highway=secondary maxspeed=70 bicycle=no",
		"highway=secondary maxspeed:backward=90",
		"highway=primary shoulder=right",
		"highway=trunk cycleway=lane",
	} {
		assert.Empty(t, checkSections(section{tags, 1000}).Hazards, tags)
	}
}

func TestUpTo50MOnDangerousRoadIsCrossing(t *testing.T) {
	result := checkSections(section{trunk, 45}, section{street, 1455}, section{trunk, 60})

	assert.Equal(t, []summary{{hazard.DangerousRoad, 1, 2000, 60}}, summariseHazards(result))
}

func TestDangerousRoadsMergeOnlyAcrossGapsUnder1Km(t *testing.T) {
	result := checkSections(section{trunk, 200}, section{street, 990}, section{trunk, 200}, section{street, 1010}, section{trunk, 200})

	assert.Equal(t, []summary{{hazard.DangerousRoad, 1, 500, 1390}, {hazard.DangerousRoad, 1, 2900, 200}}, summariseHazards(result))
}

func TestLongDangerousRoadSplitsIntoEqualParts(t *testing.T) {
	result := checkSections(section{trunk, 11_000}, section{trunk + " maxspeed=90", 1000})

	assert.Equal(t, []summary{{hazard.DangerousRoad, 1, 500, 6000}, {hazard.DangerousRoad, 2, 6500, 6000}}, summariseHazards(result))
}

func TestDangerousRoadCarriesFactsForItsText(t *testing.T) {
	hazards := checkSections(section{"highway=primary ref=N-260 name=Eix maxspeed=90 shoulder=no", 1000}).Hazards

	require.Len(t, hazards, 1)
	assert.Equal(t, hazard.Facts{RoadRef: "N-260", RoadName: "Eix", MaxSpeedKmh: 90, IsShoulderRecorded: true}, hazards[0].Facts)
}

func TestCyclewayIsAdvisedOnlyBesideMostOfRoad(t *testing.T) {
	for cyclewayLengthM, expected := range map[float64]bool{700: false, 1300: true} {
		graph := roadtest.BuildGraph(newWay(trunk, at(0, 0), at(2000, 0)), newWay("highway=cycleway", at(0, 15), at(cyclewayLengthM, 15)))

		hazards := checkSegments(graph, drawLine(at(0, 0), at(2000, 0))).Hazards

		require.Len(t, hazards, 1)
		assert.Equal(t, expected, hazards[0].Facts.HasCyclewayBeside, "cycleway of %v m", cyclewayLengthM)
	}
}

func TestUnpavedSeverity(t *testing.T) {
	for tags, expected := range map[string]hazard.Severity{
		"highway=track surface=fine_gravel": 1,
		"highway=track":                     2,
		"highway=tertiary surface=gravel":   2,
		"highway=path surface=mud":          3,
	} {
		assert.Equal(t, []summary{{hazard.Unpaved, expected, 500, 400}}, summariseHazards(checkSections(section{tags, 400})), tags)
	}
}

func TestUnpavedRunCountsOnlyItsUnpavedLength(t *testing.T) {
	assert.Empty(t, checkSections(section{dirt, 95}, section{street, 90}, section{dirt, 95}).Hazards)
}

func TestUnpavedStretchesMergeOnlyAcrossGapsUnder100M(t *testing.T) {
	result := checkSections(section{dirt, 110}, section{street, 90}, section{dirt, 110}, section{street, 110}, section{dirt, 110})

	assert.Equal(t, []summary{{hazard.Unpaved, 2, 500, 310}}, summariseHazards(result))
}

func TestUnpavedIsNoHazardForGravelBike(t *testing.T) {
	graph, end := buildRoad(section{dirt, 1000})

	assert.Empty(t, CheckTrack(graph, track.New(drawLine(at(0, 0), end)), false).Hazards)
}

func TestRoadGivesNotice(t *testing.T) {
	for tags, expected := range map[string]hazard.NoticeKind{
		"highway=footway bicycle=no":                       hazard.NoticeBicycleBan,
		"highway=service access=no":                        hazard.NoticeBicycleBan,
		"highway=service access=private":                   hazard.NoticePrivateWay,
		"highway=steps":                                    hazard.NoticeSteps,
		"highway=service ford=yes":                         hazard.NoticeFord,
		"highway=tertiary access:conditional=no@(Nov-May)": hazard.NoticeSeasonalClosure,
	} {
		t.Run(tags, func(t *testing.T) {
			notices := checkSections(section{tags, 80}).Notices

			require.Len(t, notices, 1)
			assert.Equal(t, expected, notices[0].Kind)
			assert.InDelta(t, 500, notices[0].StartDistanceM, 1)
			assert.InDelta(t, 80, notices[0].LengthM, 1)
		})
	}
}

func TestBicyclePermissionLiftsAccessNotice(t *testing.T) {
	assert.Empty(t, checkSections(section{"highway=service access=private bicycle=yes", 400}).Notices)
}

func TestFordNodeGivesNoticeOnEachPass(t *testing.T) {
	way := newWay(street, at(0, 0), at(310, 0), at(1000, 0))
	way.FordIndexes = []int32{1}

	notices := checkSegments(roadtest.BuildGraph(way), drawLine(at(0, 0), at(1000, 0), at(0, 0))).Notices

	require.Len(t, notices, 2)
	assert.Equal(t, []float64{310, 1690}, []float64{roundTo10(notices[0].StartDistanceM), roundTo10(notices[1].StartDistanceM)})
}
