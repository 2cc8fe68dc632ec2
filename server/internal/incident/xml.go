package incident

import (
	"encoding/xml"
	"errors"
	"io"
	"math"
	"strconv"
	"strings"
	"time"

	"github.com/paulmach/orb"
	"golang.org/x/net/html/charset"
)

// visitElements calls visit for each start tag, except inside the elements that visit decodes.
func visitElements(source io.Reader, visit func(*xml.Decoder, *xml.StartElement) error) error {
	decoder := xml.NewDecoder(source)
	decoder.CharsetReader = charset.NewReaderLabel
	for {
		token, err := decoder.Token()
		if errors.Is(err, io.EOF) {
			return nil
		}
		if err != nil {
			return err
		}
		if element, isStart := token.(xml.StartElement); isStart {
			if err := visit(decoder, &element); err != nil {
				return err
			}
		}
	}
}

// The parsers below treat a malformed value as absent, so that one bad field hides neither its record nor the feed.

func parseNumber(text string) (number float64, isValid bool) {
	number, err := strconv.ParseFloat(strings.TrimSpace(text), 64)
	return number, err == nil && !math.IsNaN(number) && !math.IsInf(number, 0)
}

// ParsePoint reads WGS84 degrees. It rejects 0,0, which stands for an unknown position.
func ParsePoint(latText, lonText string) (point orb.Point, isValid bool) {
	lat, isLatValid := parseNumber(latText)
	lon, isLonValid := parseNumber(lonText)
	point = orb.Point{lon, lat}
	return point, isLatValid && isLonValid && math.Abs(lat) <= 90 && math.Abs(lon) <= 180 && point != orb.Point{}
}

// parseRangeLengthM returns the distance between two positions on a road, given in units of unitM.
func parseRangeLengthM(startText, endText string, unitM float64) float64 {
	start, isStartValid := parseNumber(startText)
	end, isEndValid := parseNumber(endText)
	lengthM := math.Round(math.Abs(end-start) * unitM)
	if !isStartValid || !isEndValid || lengthM > maxLengthM {
		return 0
	}
	return lengthM
}

func parseTime(text string) *time.Time {
	parsed, err := time.Parse(time.RFC3339, strings.TrimSpace(text))
	if err != nil {
		return nil
	}
	return new(parsed.UTC())
}
