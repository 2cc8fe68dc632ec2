package incident

import (
	"encoding/json"
	"strings"
	"testing"
	"time"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/internal/hazard"
)

func TestDatex3ReadsOneWayExtentFromItsStart(t *testing.T) {
	actual := readOnlyIncident(t, FormatDatex3, documentByFormat[FormatDatex3])

	expected := Location{
		RoadRef: "N-1", Points: orb.MultiPoint{{1.5, 42.5}, {1.52, 42.51}}, LengthM: 2400, IsOneWay: true, BearingDeg: new(90.0),
	}
	assert.Equal(t, expected, actual.Location)
}

func TestDatex3ReadsPointLocation(t *testing.T) {
	location := `<tpegPointLocation><point><pointCoordinates><latitude>42</latitude><longitude>1</longitude></pointCoordinates></point></tpegPointLocation>`

	actual := readOnlyIncident(t, FormatDatex3, strings.Replace(documentByFormat[FormatDatex3], datex3Linear, location, 1))

	assert.Equal(t, Location{RoadRef: "N-1", Points: orb.MultiPoint{{1, 42}}}, actual.Location)
}

func TestDatex3ClassifiesRoadworksByEffect(t *testing.T) {
	for managementType, expected := range map[string]hazard.Cause{
		"roadClosed":                           hazard.CauseRoadClosed,
		"carriagewayClosures":                  hazard.CauseRoadClosed,
		"doNotUseSpecifiedLanesOrCarriageways": hazard.CauseRoadClosed,
		"intermittentShortTermClosures":        hazard.CauseIntermittentClosures,
		"singleAlternateLineTraffic":           hazard.CauseAlternatingTraffic,
		"laneClosures":                         hazard.CauseLaneClosed,
		"narrowLanes":                          hazard.CauseWorks,
		"unknownValue":                         hazard.CauseWorks,
	} {
		t.Run(managementType, func(t *testing.T) {
			allLanes := `<carriageway><lane><laneUsage>allLanesCompleteCarriageway</laneUsage></lane></carriageway>`

			actual := readOnlyIncident(t, FormatDatex3, buildDatex3(datex3Works+buildManagement(managementType), allLanes))

			assert.Equal(t, expected, actual.Cause)
		})
	}
}

func TestDatex3ClosesRoadOnlyWhenRestrictionIncludesBicycles(t *testing.T) {
	for vehicles, expected := range map[string]hazard.Cause{
		`<vehicleType>anyVehicle</vehicleType>`:                                                           hazard.CauseRoadClosed,
		`<vehicleType _extendedValue="nonAuthorizedVehicle">_extended</vehicleType>`:                      hazard.CauseRoadClosed,
		`<vehicleType>heavyVehicle</vehicleType>`:                                                         hazard.CauseWorks,
		`<widthCharacteristic><comparisonOperator>greaterThan</comparisonOperator></widthCharacteristic>`: hazard.CauseWorks,
	} {
		restriction := buildElement("forVehiclesWithCharacteristicsOf", vehicles) + buildManagement("doNotUseSpecifiedLanesOrCarriageways")

		actual := readOnlyIncident(t, FormatDatex3, buildDatex3(datex3Works+restriction, ""))

		assert.Equal(t, expected, actual.Cause, vehicles)
	}
}

func TestDatex3ClosedRoadAffectsBothDirections(t *testing.T) {
	actual := readOnlyIncident(t, FormatDatex3, buildDatex3(buildManagement("roadClosed"), ""))

	assert.False(t, actual.IsOneWay)
}

func TestDatex3LimitsClosureToSlipRoad(t *testing.T) {
	carriageways := `<carriageway><carriageway>unspecifiedCarriageway</carriageway></carriageway>
		<carriageway><carriageway>exitSlipRoad</carriageway></carriageway>`

	actual := readOnlyIncident(t, FormatDatex3, buildDatex3(buildManagement("carriagewayClosures"), carriageways))

	assert.True(t, actual.IsOnSideRoad)
}

func TestDatex3ReadsValidityInUTC(t *testing.T) {
	validity := `<validity><validityTimeSpecification>
		<overallStartTime>2027-05-01T08:00:00.000+02:00</overallStartTime><overallEndTime>2027-06-01T18:00:00+02:00</overallEndTime>
	</validityTimeSpecification></validity>`

	actual := readOnlyIncident(t, FormatDatex3, buildDatex3(datex3Works+validity, ""))

	assert.Equal(t, time.Date(2027, 5, 1, 6, 0, 0, 0, time.UTC), *actual.StartsAt)
	assert.Equal(t, time.Date(2027, 6, 1, 16, 0, 0, 0, time.UTC), *actual.EndsAt)
}

func TestDatex3ReadsPublicationTime(t *testing.T) {
	actual := readDocument(t, FormatDatex3, documentByFormat[FormatDatex3])

	assert.Equal(t, time.Date(2027, 5, 8, 7, 58, 0, 0, time.UTC), actual.PublishedAt)
}

func TestDatex3CountsEachSkippedRecord(t *testing.T) {
	works := documentByFormat[FormatDatex3]
	ended := `<validity><validityTimeSpecification><overallEndTime>2027-05-08T07:00:00Z</overallEndTime></validityTimeSpecification></validity>`
	lorries := buildElement("forVehiclesWithCharacteristicsOf", `<vehicleType>lorry</vehicleType>`)
	for reason, document := range map[SkipReason]string{
		SkipUnrelated:     buildDatex3(`<cause><causeType>accident</causeType></cause>`+buildManagement("laneClosures"), ""),
		SkipOtherVehicles: buildDatex3(lorries+buildManagement("roadClosed"), ""),
		SkipExpired:       buildDatex3(datex3Works+ended, ""),
		SkipInactive:      strings.Replace(works, ">real<", ">test<", 1),
		SkipNoLocation:    strings.NewReplacer(datex3Linear, "", "N-1", "").Replace(works),
	} {
		t.Run(string(reason), func(t *testing.T) {
			assert.Equal(t, map[SkipReason]int{reason: 1}, readDocument(t, FormatDatex3, document).SkipCounts)
		})
	}
}

func TestDatex3KeepsRecordWithOneMalformedEnd(t *testing.T) {
	actual := readOnlyIncident(t, FormatDatex3, strings.Replace(documentByFormat[FormatDatex3], "42.51", "NaN", 1))

	assert.Equal(t, orb.MultiPoint{{1.5, 42.5}}, actual.Points)
}

func TestDatex1ReadsRecord(t *testing.T) {
	actual := readOnlyIncident(t, FormatDatex1, documentByFormat[FormatDatex1])

	location := Location{RoadRef: "N-1", Points: orb.MultiPoint{{1.5, 42.5}, {1.52, 42.51}}, IsRounded: true, LengthM: 2500}
	assert.Equal(t, Incident{SharedReference: "7001", Cause: hazard.CauseWorks, Location: location}, actual)
}

func TestDatex1ClassifiesRoadworksByImpactAndEffect(t *testing.T) {
	impossible := `<impact><impactOnTraffic>impossible</impactOnTraffic></impact>`
	buildEffect := func(effect string) string { return buildElement("effectOnRoadLayout", effect) }
	for content, expected := range map[string]hazard.Cause{
		impossible + buildEffect("carriagewayClosures"):            hazard.CauseRoadClosed,
		buildEffect("laneClosures") + buildEffect("lanesDeviated"): hazard.CauseLaneClosed,
		buildEffect("temporaryTrafficLights"):                      hazard.CauseAlternatingTraffic,
		buildEffect("roadLayoutUnchanged"):                         hazard.CauseWorks,
	} {
		assert.Equal(t, expected, readOnlyIncident(t, FormatDatex1, buildDatex1(content, datex1Linear)).Cause, content)
	}
}

func TestDatex1KeepsRecordWithoutCoordinates(t *testing.T) {
	actual := readOnlyIncident(t, FormatDatex1, buildDatex1("", ""))

	assert.Equal(t, Location{RoadRef: "N-1", IsRounded: true, LengthM: 2500}, actual.Location)
}

func TestDatex1ReadsIdenticalEndsAsOnePoint(t *testing.T) {
	location := strings.NewReplacer("42.51", "42.5", "1.52", "1.5").Replace(datex1Linear)

	assert.Equal(t, orb.MultiPoint{{1.5, 42.5}}, readOnlyIncident(t, FormatDatex1, buildDatex1("", location)).Points)
}

func TestSCTGMLReadsRecordWithoutItsVersion(t *testing.T) {
	actual := readOnlyIncident(t, FormatSCTGML, documentByFormat[FormatSCTGML])

	location := Location{RoadRef: "N-1", Points: orb.MultiPoint{{1.5, 42.5}}, LengthM: 2500}
	assert.Equal(t, Incident{SharedReference: "7001", Cause: hazard.CauseWorks, Location: location}, actual)
}

func TestSCTGMLReadsClosureUnderAnyType(t *testing.T) {
	actual := readOnlyIncident(t, FormatSCTGML, buildSCTGML("5", "Calçada tallada. Desviaments", ""))

	assert.Equal(t, hazard.CauseRoadClosed, actual.Cause)
}

func TestSCTGMLReadsClosedLaneFromRemarks(t *testing.T) {
	actual := readOnlyIncident(t, FormatSCTGML, buildSCTGML("3", "Calçada restringida", "VIC-UN CARRIL TALLAT"))

	assert.Equal(t, hazard.CauseLaneClosed, actual.Cause)
}

func TestSCTGMLSkipsCongestion(t *testing.T) {
	actual := readDocument(t, FormatSCTGML, buildSCTGML("2", "Circulació intensa", ""))

	assert.Equal(t, map[SkipReason]int{SkipUnrelated: 1}, actual.SkipCounts)
}

func TestReadPublicationRejectsEveryTruncation(t *testing.T) {
	for format, document := range documentByFormat {
		for length := range len(document) {
			_, err := readPublication(format, strings.NewReader(document[:length]), testNow)

			require.Error(t, err, "format=%s length=%d", format, length)
		}
	}
}

func TestReadPublicationRejectsDocumentOfAnotherFormat(t *testing.T) {
	for format := range documentByFormat {
		for documentFormat, document := range documentByFormat {
			_, err := readPublication(format, strings.NewReader(document), testNow)

			assert.Equal(t, format != documentFormat, err != nil, "format=%s documentFormat=%s", format, documentFormat)
		}
	}
}

func FuzzReadDatex3(f *testing.F) { fuzzReader(f, FormatDatex3) }
func FuzzReadDatex1(f *testing.F) { fuzzReader(f, FormatDatex1) }
func FuzzReadSCTGML(f *testing.F) { fuzzReader(f, FormatSCTGML) }

// fuzzReader checks that every incident read can be stored and matched.
func fuzzReader(f *testing.F, format Format) {
	f.Add(documentByFormat[format])
	f.Add(strings.NewReplacer("12.5", "1e308", "3.50", "1e308", "42.5", "90").Replace(documentByFormat[format]))
	ride := buildRide(mainRoad.withEastings(0, 1000))
	f.Fuzz(func(t *testing.T, document string) {
		publication, err := readPublication(format, strings.NewReader(document), testNow)
		if err != nil {
			return
		}
		for _, incident := range publication.Incidents {
			assert.Contains(t, orderedCauses, incident.Cause)
			_, err := json.Marshal(incident.Location)
			require.NoError(t, err)
		}
		assert.LessOrEqual(t, len(MatchIncidents(ride, publication.Incidents).Hazards), len(publication.Incidents))
	})
}
