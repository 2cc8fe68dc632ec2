package incident

import (
	"cmp"
	"slices"
	"strings"

	"voral/server/internal/hazard"
)

var (
	sideRoadCarriageways = []string{"entrySlipRoad", "exitSlipRoad", "slipRoads", "serviceRoad"}
	bicycleVehicleTypes  = []string{"anyVehicle", "bicycle", "nonAuthorizedVehicle"}
)

// datex3Record is a situationRecord of DATEX II 3 in the profile of Spain's DGT.
type datex3Record struct {
	datexRecordHeader
	CauseType      string           `xml:"cause>causeType"`
	ManagementType string           `xml:"roadOrCarriagewayOrLaneManagementType"`
	Vehicles       []datex3Vehicles `xml:"forVehiclesWithCharacteristicsOf"`
	Road           struct {
		Name         string   `xml:"roadInformation>roadName"`
		Carriageways []string `xml:"carriageway>carriageway"`
		Lanes        []string `xml:"carriageway>lane>laneUsage"`
	} `xml:"locationReference>supplementaryPositionalDescription"`
	Linear struct {
		From          datexPoint `xml:"from"`
		To            datexPoint `xml:"to"`
		Direction     string     `xml:"tpegDirection"`
		RoadDirection string     `xml:"_tpegLinearLocationExtension>extendedTpegLinearLocation>tpegDirectionRoad"`
	} `xml:"locationReference>tpegLinearLocation"`
	Single struct {
		Point         datexPoint `xml:"point"`
		Direction     string     `xml:"tpegDirection"`
		RoadDirection string     `xml:"_tpegSimplePointExtension>extendedTpegSimplePoint>tpegDirectionRoad"`
	} `xml:"locationReference>tpegPointLocation"`
}

type datex3Vehicles struct {
	Types []datex3Enumeration `xml:"vehicleType"`
	// Limits are the characteristics of weight, width, height and length.
	Limits []struct {
		Operator string `xml:"comparisonOperator"`
	} `xml:",any"`
}

type datex3Enumeration struct {
	Value         string `xml:",chardata"`
	ExtendedValue string `xml:"_extendedValue,attr"`
}

func (datex3Record) getPayloadName() string {
	return "payload"
}

func (r datex3Record) convertToIncident() Incident {
	location := Location{
		RoadRef: strings.TrimSpace(r.Road.Name),
		Points:  parseDatexPoints(r.Linear.From, r.Linear.To, r.Single.Point),
		LengthM: parseRangeLengthM(r.Linear.From.Kilometre, r.Linear.To.Kilometre, metresPerKilometre),
		IsOnSideRoad: slices.ContainsFunc(r.Road.Carriageways, func(carriageway string) bool {
			return slices.Contains(sideRoadCarriageways, carriageway)
		}),
	}
	roadDirection := cmp.Or(r.Linear.RoadDirection, r.Single.RoadDirection)
	if (roadDirection == "positive" || roadDirection == "negative") && r.ManagementType != "roadClosed" {
		location.IsOneWay = true
		location.BearingDeg = parseBearingDeg(cmp.Or(r.Linear.Direction, r.Single.Direction))
	}
	return Incident{
		Cause:    r.classifyCause(),
		StartsAt: parseTime(r.StartTime),
		EndsAt:   parseTime(r.EndTime),
		Location: location,
	}
}

// classifyCause accepts a closure of any origin, and milder restrictions only when roadworks cause them.
func (r datex3Record) classifyCause() hazard.Cause {
	effect := r.classifyEffect()
	isClosure := effect == hazard.CauseRoadClosed || effect == hazard.CauseIntermittentClosures
	if isClosure || r.CauseType == "roadMaintenance" || r.hasWorksType() {
		return effect
	}
	return ""
}

func (r datex3Record) classifyEffect() hazard.Cause {
	if !r.isForBicycles() {
		return hazard.CauseWorks
	}
	switch r.ManagementType {
	case "roadClosed", "carriagewayClosures", "closedPermanentlyForTheWinter":
		return hazard.CauseRoadClosed
	case "doNotUseSpecifiedLanesOrCarriageways":
		if len(r.Road.Lanes) == 0 || slices.Contains(r.Road.Lanes, "allLanesCompleteCarriageway") {
			return hazard.CauseRoadClosed
		}
		return hazard.CauseLaneClosed
	case "intermittentShortTermClosures", "overnightClosures":
		return hazard.CauseIntermittentClosures
	case "singleAlternateLineTraffic":
		return hazard.CauseAlternatingTraffic
	case "laneClosures":
		return hazard.CauseLaneClosed
	default:
		return hazard.CauseWorks
	}
}

func (r datex3Record) isForBicycles() bool {
	return len(r.Vehicles) == 0 || slices.ContainsFunc(r.Vehicles, datex3Vehicles.includesBicycles)
}

func (v datex3Vehicles) includesBicycles() bool {
	for _, limit := range v.Limits {
		if strings.HasPrefix(limit.Operator, "greaterThan") {
			return false
		}
	}
	return len(v.Types) == 0 || slices.ContainsFunc(v.Types, func(vehicleType datex3Enumeration) bool {
		return slices.Contains(bicycleVehicleTypes, cmp.Or(vehicleType.ExtendedValue, vehicleType.Value))
	})
}
