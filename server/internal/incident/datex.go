package incident

import (
	"encoding/xml"
	"fmt"
	"io"
	"slices"
	"strings"

	"github.com/paulmach/orb"
)

const metresPerKilometre = 1000

var bearingDegByDirection = map[string]float64{
	"northBound": 0, "northEastBound": 45, "eastBound": 90, "southEastBound": 135,
	"southBound": 180, "southWestBound": 225, "westBound": 270, "northWestBound": 315,
}

// datexRecord is the situationRecord element of one DATEX II version.
type datexRecord interface {
	// getPayloadName returns the name of the element that holds the situations.
	getPayloadName() string
	isSuspended() bool
	isForBicycles() bool
	convertToIncident() Incident
}

type datexSituation[Record datexRecord] struct {
	InformationStatus string   `xml:"headerInformation>informationStatus"`
	Records           []Record `xml:"situationRecord"`
}

// datexRecordHeader holds the parts of a record that every version has.
type datexRecordHeader struct {
	Type           string `xml:"type,attr"`
	ValidityStatus string `xml:"validity>validityStatus"`
	StartTime      string `xml:"validity>validityTimeSpecification>overallStartTime"`
	EndTime        string `xml:"validity>validityTimeSpecification>overallEndTime"`
}

type datexPoint struct {
	Lat       string `xml:"pointCoordinates>latitude"`
	Lon       string `xml:"pointCoordinates>longitude"`
	Kilometre string `xml:"_tpegNonJunctionPointExtension>extendedTpegNonJunctionPoint>kilometerPoint"`
}

func readDatex[Record datexRecord](source io.Reader, publication *Publication) error {
	var version Record
	hasPayload := false
	err := visitElements(source, func(decoder *xml.Decoder, element *xml.StartElement) error {
		switch element.Name.Local {
		case version.getPayloadName():
			hasPayload = hasPayload || slices.ContainsFunc(element.Attr, isSituationPublicationType)
		case "publicationTime":
			var text string
			if err := decoder.DecodeElement(&text, element); err != nil {
				return err
			}
			if publishedAt := parseTime(text); publishedAt != nil && publishedAt.Before(publication.ReadAt) {
				publication.PublishedAt = *publishedAt
			}
		case "situation":
			var situation datexSituation[Record]
			if err := decoder.DecodeElement(&situation, element); err != nil {
				return err
			}
			situation.addRecords(publication)
		}
		return nil
	})
	if err == nil && !hasPayload {
		return fmt.Errorf("no %s element of type SituationPublication", version.getPayloadName())
	}
	return err
}

func (s datexSituation[Record]) addRecords(publication *Publication) {
	isReal := s.InformationStatus == "" || s.InformationStatus == "real"
	for _, record := range s.Records {
		incident := record.convertToIncident()
		switch {
		case !isReal || record.isSuspended():
			publication.SkipCounts[SkipInactive]++
		case incident.Cause == "" && !record.isForBicycles():
			publication.SkipCounts[SkipOtherVehicles]++
		default:
			publication.addIncident(incident)
		}
	}
}

func (h datexRecordHeader) isSuspended() bool {
	return h.ValidityStatus == "suspended"
}

func (h datexRecordHeader) hasWorksType() bool {
	recordType := stripNamespacePrefix(h.Type)
	return recordType == "MaintenanceWorks" || recordType == "ConstructionWorks"
}

func isSituationPublicationType(attribute xml.Attr) bool {
	return attribute.Name.Local == "type" && stripNamespacePrefix(attribute.Value) == "SituationPublication"
}

func stripNamespacePrefix(name string) string {
	return name[strings.LastIndex(name, ":")+1:]
}

// parseDatexPoints returns the valid, distinct positions of a linear location, or else that of a point location.
func parseDatexPoints(from, to, single datexPoint) orb.MultiPoint {
	var points orb.MultiPoint
	for _, end := range []datexPoint{from, to} {
		if point, isValid := ParsePoint(end.Lat, end.Lon); isValid {
			points = append(points, point)
		}
	}
	if point, isValid := ParsePoint(single.Lat, single.Lon); isValid && len(points) == 0 {
		return orb.MultiPoint{point}
	}
	return slices.Compact(points)
}

func parseBearingDeg(direction string) *float64 {
	if bearingDeg, isCompassDirection := bearingDegByDirection[direction]; isCompassDirection {
		return &bearingDeg
	}
	return nil
}
