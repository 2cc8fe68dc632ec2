package incident

import (
	"encoding/json"
	"errors"
	"fmt"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geojson"
)

var worldBound = orb.Bound{Min: orb.Point{-180, -90}, Max: orb.Point{180, 90}}

// Coverage is the area in which a feed reports incidents.
type Coverage orb.MultiPolygon

// geoJSONObject is a geometry, a Feature or a FeatureCollection.
type geoJSONObject struct {
	Type     string            `json:"type"`
	Geometry json.RawMessage   `json:"geometry"`
	Features []json.RawMessage `json:"features"`
}

// UnmarshalText reads a GeoJSON Polygon or MultiPolygon, or features of these.
func (c *Coverage) UnmarshalText(text []byte) error {
	polygons, err := parsePolygons(text)
	if err != nil {
		return fmt.Errorf("parse coverage GeoJSON: %w", err)
	}
	rings := slices.Concat(polygons...)
	if len(rings) == 0 {
		return errors.New("coverage GeoJSON has no polygon")
	}
	for _, ring := range rings {
		if !ring.Closed() || worldBound.Union(ring.Bound()) != worldBound {
			return errors.New("coverage GeoJSON must have closed rings in WGS84 longitude and latitude")
		}
	}
	*c = Coverage(polygons)
	return nil
}

func parsePolygons(text []byte) ([]orb.Polygon, error) {
	var object geoJSONObject
	if err := json.Unmarshal(text, &object); err != nil {
		return nil, err
	}
	switch object.Type {
	case "Polygon":
		var polygon geojson.Polygon
		err := json.Unmarshal(text, &polygon)
		return []orb.Polygon{orb.Polygon(polygon)}, err
	case "MultiPolygon":
		var polygons geojson.MultiPolygon
		err := json.Unmarshal(text, &polygons)
		return polygons, err
	case "Feature":
		return parsePolygons(object.Geometry)
	case "FeatureCollection":
		var polygons []orb.Polygon
		for _, feature := range object.Features {
			featurePolygons, err := parsePolygons(feature)
			if err != nil {
				return nil, err
			}
			polygons = append(polygons, featurePolygons...)
		}
		return polygons, nil
	default:
		return nil, fmt.Errorf("type %q is not a polygon", object.Type)
	}
}
