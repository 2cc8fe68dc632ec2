package basemap

import (
	"slices"

	"github.com/paulmach/orb/maptile"
	"github.com/paulmach/osm"
)

// Geometry dimensions, as orb.Geometry reports them.
const (
	pointDimension = iota
	lineDimension
	areaDimension
)

// A featureClass is one layer of the vector tiles. dev/preview/map/baseLayers.ts styles it by name.
type featureClass struct {
	name        string
	dimension   int
	minZoom     maptile.Zoom
	valuesByKey map[string][]string
}

var (
	riverClass  = &featureClass{"river", lineDimension, 7, map[string][]string{"waterway": {"river", "canal"}}}
	streamClass = &featureClass{"stream", lineDimension, 11, map[string][]string{"waterway": {"stream"}}}
	passClass   = &featureClass{"pass", pointDimension, 12, map[string][]string{"mountain_pass": {"yes"}}}
)

var featureClasses = []*featureClass{
	{"primary", lineDimension, 5, map[string][]string{
		"highway": {"motorway", "motorway_link", "trunk", "trunk_link", "primary", "primary_link"},
	}},
	{"secondary", lineDimension, 8, map[string][]string{
		"highway": {"secondary", "secondary_link", "tertiary", "tertiary_link"},
	}},
	{"street", lineDimension, 10, map[string][]string{
		"highway": {"unclassified", "residential", "living_street", "pedestrian"},
	}},
	{"trail", lineDimension, 12, map[string][]string{"highway": {"service", "track", "cycleway", "path"}}},
	{"wood", areaDimension, 6, map[string][]string{"natural": {"wood"}, "landuse": {"forest"}, "leisure": {"park"}}},
	{"lake", areaDimension, 8, map[string][]string{"natural": {"water"}}},
	riverClass,
	streamClass,
	passClass,
	{"town", pointDimension, 7, map[string][]string{"place": {"city", "town"}}},
	{"village", pointDimension, 11, map[string][]string{"place": {"village", "suburb"}}},
	{"hamlet", pointDimension, 12, map[string][]string{"place": {"hamlet", "neighbourhood"}}},
}

// findClass returns nil for an element that the map does not draw.
func findClass(tags osm.Tags) *featureClass {
	for _, class := range featureClasses {
		for _, tag := range tags {
			if slices.Contains(class.valuesByKey[tag.Key], tag.Value) {
				return class
			}
		}
	}
	return nil
}
