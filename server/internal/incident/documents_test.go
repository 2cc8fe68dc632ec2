package incident

import (
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

var testNow = time.Date(2027, 5, 8, 8, 0, 0, 0, time.UTC)

const (
	datex3Works  = `<sit:cause><sit:causeType>roadMaintenance</sit:causeType></sit:cause>`
	datex3Linear = `<loc:tpegLinearLocation>
		<loc:tpegDirection>eastBound</loc:tpegDirection>
		<loc:to>
			<loc:pointCoordinates><loc:latitude>42.51</loc:latitude><loc:longitude>1.52</loc:longitude></loc:pointCoordinates>
			<loc:_tpegNonJunctionPointExtension><loc:extendedTpegNonJunctionPoint>
				<lse:kilometerPoint>10.1</lse:kilometerPoint>
			</loc:extendedTpegNonJunctionPoint></loc:_tpegNonJunctionPointExtension>
		</loc:to>
		<loc:from>
			<loc:pointCoordinates><loc:latitude>42.5</loc:latitude><loc:longitude>1.5</loc:longitude></loc:pointCoordinates>
			<loc:_tpegNonJunctionPointExtension><loc:extendedTpegNonJunctionPoint>
				<lse:kilometerPoint>12.5</lse:kilometerPoint>
			</loc:extendedTpegNonJunctionPoint></loc:_tpegNonJunctionPointExtension>
		</loc:from>
		<loc:_tpegLinearLocationExtension><loc:extendedTpegLinearLocation>
			<lse:tpegDirectionRoad>negative</lse:tpegDirectionRoad>
		</loc:extendedTpegLinearLocation></loc:_tpegLinearLocationExtension>
	</loc:tpegLinearLocation>`
	datex1Linear = `<tpeglinearLocation>
		<tpegDirection>bothWays</tpegDirection>
		<to><pointCoordinates><latitude>42.51</latitude><longitude>1.52</longitude></pointCoordinates></to>
		<from><pointCoordinates><latitude>42.5</latitude><longitude>1.5</longitude></pointCoordinates></from>
	</tpeglinearLocation>`
)

var documentByFormat = map[Format]string{
	FormatDatex3: buildDatex3(datex3Works, ""),
	FormatDatex1: buildDatex1("", datex1Linear),
	FormatSCTGML: buildSCTGML("3", "Calçada restringida", ""),
}

func buildDatex3(recordContent, roadContent string) string {
	return fmt.Sprintf(`<?xml version="1.0" encoding="UTF-8"?>
	<d2:payload xmlns:d2="urn:d2" xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance" xsi:type="sit:SituationPublication">
		<com:publicationTime>2027-05-08T09:58:00.000+02:00</com:publicationTime>
		<sit:situation id="1">
			<sit:headerInformation><com:informationStatus>real</com:informationStatus></sit:headerInformation>
			<sit:situationRecord xsi:type="sit:RoadOrCarriagewayOrLaneManagement" id="1">
				%s
				<sit:locationReference>
					<loc:supplementaryPositionalDescription>
						%s<loc:roadInformation><loc:roadName>N-1</loc:roadName></loc:roadInformation>
					</loc:supplementaryPositionalDescription>
					%s
				</sit:locationReference>
			</sit:situationRecord>
		</sit:situation>
	</d2:payload>`, recordContent, roadContent, datex3Linear)
}

func buildElement(name, content string) string {
	return fmt.Sprintf("<%s>%s</%[1]s>", name, content)
}

func buildManagement(managementType string) string {
	return buildElement("sit:roadOrCarriagewayOrLaneManagementType", managementType)
}

func buildDatex1(recordContent, tpegLocation string) string {
	return fmt.Sprintf(`<d2LogicalModel xmlns="urn:d2" xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance">
	<payloadPublication xsi:type="_0:SituationPublication"><situation id="1">
		<situationRecord xsi:type="_0:MaintenanceWorks" id="1">
			<situationRecordCreationReference>7001</situationRecordCreationReference>
			%s
			<groupOfLocations><locationContainedInGroup>
				%s
				<referencePointLinear>
					<referencePointPrimaryLocation><referencePoint>
						<roadNumber>N-1</roadNumber><referencePointDistance>1000.0</referencePointDistance>
					</referencePoint></referencePointPrimaryLocation>
					<referencePointSecondaryLocation><referencePoint>
						<roadNumber>N-1</roadNumber><referencePointDistance>3500.0</referencePointDistance>
					</referencePoint></referencePointSecondaryLocation>
				</referencePointLinear>
			</locationContainedInGroup></groupOfLocations>
		</situationRecord>
	</situation></payloadPublication></d2LogicalModel>`, recordContent, tpegLocation)
}

func buildSCTGML(incidentType, description, remarks string) string {
	return fmt.Sprintf(`<wfs:FeatureCollection xmlns:wfs="urn:wfs"><gml:featureMember><cite:mct2_v_afectacions_data>
		<cite:geom><gml:Point><gml:coordinates>1.5,42.5</gml:coordinates></gml:Point></cite:geom>
		<cite:identificador>700103</cite:identificador>
		<cite:carretera>N-1</cite:carretera><cite:pk_inici>3.50</cite:pk_inici><cite:pk_fi>1.00</cite:pk_fi>
		<cite:tipus>%s</cite:tipus><cite:descripcio>%s</cite:descripcio><cite:cap_a>%s</cite:cap_a>
	</cite:mct2_v_afectacions_data></gml:featureMember></wfs:FeatureCollection>`, incidentType, description, remarks)
}

func readDocument(t *testing.T, format Format, document string) Publication {
	t.Helper()
	publication, err := readPublication(format, strings.NewReader(document), testNow)
	require.NoError(t, err)
	return publication
}

func readOnlyIncident(t *testing.T, format Format, document string) Incident {
	t.Helper()
	incidents := readDocument(t, format, document).Incidents
	require.Len(t, incidents, 1)
	return incidents[0]
}
