package track

import (
	"crypto/sha256"
	"encoding/binary"
	"errors"
	"fmt"
	"math"
	"strings"
)

// Storage format 1 is a version byte and then signed varints. Each segment has its point count and, per point, the
// latitude, longitude and elevation as differences from the previous point. The elevation difference is shifted left
// by one bit, and the low bit is set when the point has an elevation.
const (
	storageVersion = 1
	valuesPerPoint = 3
	unitsPerDegree = 1e7
	unitsPerMetre  = 100
)

var errTruncated = errors.New("decode track: data is truncated")

// Round returns the point at storage precision (about 1 cm), which Encode and Decode preserve exactly.
func (p Point) Round() Point {
	p.Lat = math.Round(p.Lat*unitsPerDegree) / unitsPerDegree
	p.Lon = math.Round(p.Lon*unitsPerDegree) / unitsPerDegree
	p.ElevationM = math.Round(p.ElevationM*unitsPerMetre) / unitsPerMetre
	return p
}

// Encode returns the track in its storage format, about 6 bytes per point.
func (t Track) Encode() []byte {
	data := []byte{storageVersion}
	var lat, lon, elevation int64
	for _, segment := range t.Segments() {
		data = binary.AppendVarint(data, int64(len(segment)))
		for _, point := range segment {
			data = binary.AppendVarint(data, advanceValue(&lat, point.Lat*unitsPerDegree))
			data = binary.AppendVarint(data, advanceValue(&lon, point.Lon*unitsPerDegree))
			var elevationField int64
			if point.HasElevation {
				elevationField = advanceValue(&elevation, point.ElevationM*unitsPerMetre)<<1 | 1
			}
			data = binary.AppendVarint(data, elevationField)
		}
	}
	return data
}

// advanceValue sets current to the rounded target and returns the difference.
func advanceValue(current *int64, target float64) int64 {
	difference := int64(math.Round(target)) - *current
	*current += difference
	return difference
}

// Decode is the inverse of Encode.
func Decode(data []byte) (Track, error) {
	if len(data) == 0 {
		return Track{}, errTruncated
	}
	if data[0] != storageVersion {
		return Track{}, fmt.Errorf("decode track: unknown version=%d", data[0])
	}
	values, err := decodeVarints(data[1:])
	if err != nil {
		return Track{}, err
	}
	var segments [][]Point
	var lat, lon, elevation int64
	for len(values) > 0 {
		pointCount := values[0]
		values = values[1:]
		if pointCount < 0 || pointCount > int64(len(values)/valuesPerPoint) {
			return Track{}, errTruncated
		}
		segment := make([]Point, pointCount)
		for index := range segment {
			lat, lon, elevation = lat+values[0], lon+values[1], elevation+values[2]>>1
			segment[index] = Point{Lat: float64(lat) / unitsPerDegree, Lon: float64(lon) / unitsPerDegree}
			if values[2]&1 == 1 {
				segment[index].ElevationM, segment[index].HasElevation = float64(elevation)/unitsPerMetre, true
			}
			values = values[valuesPerPoint:]
		}
		segments = append(segments, segment)
	}
	return New(segments...), nil
}

func decodeVarints(data []byte) ([]int64, error) {
	values := make([]int64, 0, len(data)/2)
	for len(data) > 0 {
		value, byteCount := binary.Varint(data)
		if byteCount <= 0 {
			return nil, errTruncated
		}
		values, data = append(values, value), data[byteCount:]
	}
	return values, nil
}

// CalculateFingerprint returns a digest of the positions, in order, at a precision of about 1 m. Elevations and
// segment boundaries do not affect it.
func (t Track) CalculateFingerprint() []byte {
	digest := sha256.Sum256([]byte(strings.Join(New(t.Points).EncodePolylines(), "")))
	return digest[:]
}
