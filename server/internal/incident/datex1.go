package incident

import (
	"cmp"
	"slices"
	"strings"

	"voral/server/internal/hazard"
)

// datex1Record is a situationRecord of DATEX II 1.0 as the Servei Català de Trànsit publishes it.
type datex1Record struct {
	datexRecordHeader
	CreationReference string   `xml:"situationRecordCreationReference"`
	ImpactOnTraffic   string   `xml:"impact>impactOnTraffic"`
	Effects           []string `xml:"effectOnRoadLayout"`
	Location          struct {
		From           datexPoint           `xml:"tpeglinearLocation>from"`
		To             datexPoint           `xml:"tpeglinearLocation>to"`
		Direction      string               `xml:"tpeglinearLocation>tpegDirection"`
		Point          datexPoint           `xml:"tpegpointLocation>point"`
		PointDirection string               `xml:"tpegpointLocation>tpegDirection"`
		Primary        datex1ReferencePoint `xml:"referencePointLinear>referencePointPrimaryLocation>referencePoint"`
		Secondary      datex1ReferencePoint `xml:"referencePointLinear>referencePointSecondaryLocation>referencePoint"`
		Single         datex1ReferencePoint `xml:"referencePoint"`
	} `xml:"groupOfLocations>locationContainedInGroup"`
}

type datex1ReferencePoint struct {
	RoadNumber string `xml:"roadNumber"`
	DistanceM  string `xml:"referencePointDistance"`
}

func (datex1Record) getPayloadName() string {
	return "payloadPublication"
}

func (datex1Record) isForBicycles() bool {
	return true
}

func (r datex1Record) convertToIncident() Incident {
	location := r.Location
	bearingDeg := parseBearingDeg(cmp.Or(location.Direction, location.PointDirection))
	return Incident{
		SharedReference: strings.TrimSpace(r.CreationReference),
		Cause:           r.classifyCause(),
		StartsAt:        parseTime(r.StartTime),
		EndsAt:          parseTime(r.EndTime),
		Location: Location{
			RoadRef:    strings.TrimSpace(cmp.Or(location.Primary.RoadNumber, location.Single.RoadNumber)),
			Points:     parseDatexPoints(location.From, location.To, location.Point),
			IsRounded:  true,
			LengthM:    parseRangeLengthM(location.Primary.DistanceM, location.Secondary.DistanceM, 1),
			IsOneWay:   bearingDeg != nil,
			BearingDeg: bearingDeg,
		},
	}
}

func (r datex1Record) classifyCause() hazard.Cause {
	switch {
	case r.ImpactOnTraffic == "impossible":
		return hazard.CauseRoadClosed
	case !r.hasWorksType():
		return ""
	case slices.Contains(r.Effects, "temporaryTrafficLights"):
		return hazard.CauseAlternatingTraffic
	case slices.Contains(r.Effects, "laneClosures"), slices.Contains(r.Effects, "carriagewayClosures"):
		return hazard.CauseLaneClosed
	default:
		return hazard.CauseWorks
	}
}
