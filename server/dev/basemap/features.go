package basemap

import (
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/clip"
	"github.com/paulmach/orb/encoding/mvt"
	"github.com/paulmach/orb/geojson"
	"github.com/paulmach/orb/maptile"
	"github.com/paulmach/orb/simplify"
)

const (
	vectorTileVersion = 2
	// tileBufferFraction keeps the cut ends of wide lines outside the visible tile.
	tileBufferFraction = 1.0 / 32
	// These are in tile units, of which 8 make a point on the screen.
	simplificationTolerance = 2
	minLineLength           = 1
	minPolygonArea          = 64
)

func encodeFeatureTile(features []feature, tile maptile.Tile) ([]byte, error) {
	bound := tile.Bound(tileBufferFraction)
	collectionByLayer := map[string]*geojson.FeatureCollection{}
	for _, class := range featureClasses {
		collectionByLayer[class.name] = geojson.NewFeatureCollection()
	}
	for _, feature := range features {
		if tile.Z < feature.class.minZoom || !feature.bound.Intersects(bound) {
			continue
		}
		// Clipping and projecting modify the geometry.
		geometry := clip.Geometry(bound, orb.Clone(feature.geometry))
		if geometry == nil {
			continue
		}
		tileFeature := geojson.NewFeature(geometry)
		if feature.name != "" {
			tileFeature.Properties = geojson.Properties{"name": feature.name}
		}
		collectionByLayer[feature.class.name].Append(tileFeature)
	}

	layers := mvt.NewLayers(collectionByLayer)
	for _, layer := range layers {
		layer.Version = vectorTileVersion
	}
	layers.ProjectToTile(tile)
	layers.Simplify(simplify.DouglasPeucker(simplificationTolerance))
	layers.RemoveEmpty(minLineLength, minPolygonArea)
	return mvt.Marshal(layers)
}
