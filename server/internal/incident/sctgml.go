package incident

import (
	"encoding/xml"
	"errors"
	"io"
	"strings"

	"github.com/paulmach/orb"

	"voral/server/internal/hazard"
)

const (
	sctRoadworksType = "3"
	sctClosedPrefix  = "Calçada tallada"
	// An identifier is the DATEX II creation reference followed by a version number.
	sctVersionDigitCount = 2
)

// sctFeature is an incident in the GML feed of the Servei Català de Trànsit. Its direction is relative to kilometre
// posts, which the road graph lacks, so it counts for both directions.
type sctFeature struct {
	Identifier     string `xml:"identificador"`
	Coordinates    string `xml:"geom>Point>coordinates"`
	Type           string `xml:"tipus"`
	Description    string `xml:"descripcio"`
	Remarks        string `xml:"cap_a"`
	RoadRef        string `xml:"carretera"`
	StartKilometre string `xml:"pk_inici"`
	EndKilometre   string `xml:"pk_fi"`
}

func readSCTGML(source io.Reader, publication *Publication) error {
	hasCollection := false
	err := visitElements(source, func(decoder *xml.Decoder, element *xml.StartElement) error {
		switch element.Name.Local {
		case "FeatureCollection":
			hasCollection = true
		case "featureMember":
			var member struct {
				Feature *sctFeature `xml:"mct2_v_afectacions_data"`
			}
			if err := decoder.DecodeElement(&member, element); err != nil {
				return err
			}
			if member.Feature == nil {
				return errors.New("featureMember has no mct2_v_afectacions_data element")
			}
			publication.addIncident(member.Feature.convertToIncident())
		}
		return nil
	})
	if err == nil && !hasCollection {
		return errors.New("no FeatureCollection element")
	}
	return err
}

func (f sctFeature) convertToIncident() Incident {
	identifier := []rune(strings.TrimSpace(f.Identifier))
	incident := Incident{
		SharedReference: string(identifier[:max(len(identifier)-sctVersionDigitCount, 0)]),
		Cause:           f.classifyCause(),
		Location: Location{
			RoadRef: strings.TrimSpace(f.RoadRef),
			LengthM: parseRangeLengthM(f.StartKilometre, f.EndKilometre, metresPerKilometre),
		},
	}
	lonText, latText, _ := strings.Cut(f.Coordinates, ",")
	if point, isValid := ParsePoint(latText, lonText); isValid {
		incident.Points = orb.MultiPoint{point}
	}
	return incident
}

func (f sctFeature) classifyCause() hazard.Cause {
	remarks := strings.ToUpper(f.Remarks)
	switch {
	case strings.HasPrefix(f.Description, sctClosedPrefix):
		return hazard.CauseRoadClosed
	case f.Type != sctRoadworksType:
		return ""
	case strings.Contains(remarks, "TALLS INTERMITENTS"):
		return hazard.CauseIntermittentClosures
	case strings.Contains(remarks, "PAS ALTERNATIU"):
		return hazard.CauseAlternatingTraffic
	case strings.Contains(remarks, "CARRIL") && strings.Contains(remarks, "TALL"):
		return hazard.CauseLaneClosed
	default:
		return hazard.CauseWorks
	}
}
