package basemap

import (
	"bytes"
	"image"
	"image/color"
	"image/png"
	"math"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"
	"github.com/paulmach/orb/project"
)

const (
	// minPassCount tells a mountain region from a flat one, which gets no shading.
	minPassCount = 10
	// gridMarginFraction is the room around the waterways.
	gridMarginFraction = 0.65
	// fadeWidthCells is the border of the grid in which the shading fades out.
	fadeWidthCells = 150
	// The ground levels off at about these distances from a river and from any waterway.
	riverValleyWidthCells    = 70
	waterwayValleyWidthCells = 35
	// riverWeight is the share of the height that comes from the main valleys.
	riverWeight    = 0.35
	flatShade      = 0.35
	slopeContrast  = 0.3
	reliefTileSize = 256
)

// A relief is decorative hill shading for an extract without elevation data: the ground is assumed to rise with the
// distance from rivers and streams. Nothing is measured from it.
type relief struct {
	// bound is the square that the grid covers, in Web Mercator scaled to the unit square.
	bound orb.Bound
	// shades run from 0 (lit) to 1 (dark).
	shades grid
}

// newRelief returns nil for an extract without mountains or waterways.
func newRelief(features []feature) *relief {
	var rivers, streams orb.MultiLineString
	passCount := 0
	for _, feature := range features {
		line, isLine := feature.geometry.(orb.LineString)
		switch {
		case feature.class == passClass:
			passCount++
		case isLine && feature.class == riverClass:
			rivers = append(rivers, project.LineString(line.Clone(), projectToUnitSquare))
		case isLine && feature.class == streamClass:
			streams = append(streams, project.LineString(line.Clone(), projectToUnitSquare))
		}
	}
	if passCount < minPassCount || len(rivers) == 0 {
		return nil
	}

	waterways := append(rivers.Clone(), streams...)
	extent := waterways.Bound()
	side := max(extent.Right()-extent.Left(), extent.Top()-extent.Bottom())
	result := &relief{bound: extent.Center().Bound().Pad(side * (0.5 + gridMarginFraction))}
	result.shades = calculateShades(
		measureDistances(project.MultiLineString(rivers, result.projectToGrid)),
		measureDistances(project.MultiLineString(waterways, result.projectToGrid)),
	)
	return result
}

func calculateShades(riverDistances, waterwayDistances grid) grid {
	heights := make(grid, len(riverDistances))
	for index := range heights {
		heights[index] = riverWeight*saturateValue(riverDistances[index], riverValleyWidthCells) +
			(1-riverWeight)*saturateValue(waterwayDistances[index], waterwayValleyWidthCells)
	}
	addRidges(heights, waterwayDistances)
	heights = blurGrid(heights)

	shades := make(grid, len(heights))
	for index := range shades {
		x, y := index%gridSize, index/gridSize
		// The light comes from the north-west.
		descent := (heights.getValue(x-1, y-1) - heights.getValue(x+1, y+1)) / 2
		opacity := float64(min(x, y, gridSize-1-x, gridSize-1-y)) / fadeWidthCells
		shades[index] = clampToUnit(flatShade+slopeContrast*descent) * clampToUnit(opacity)
	}
	return shades
}

// encodeReliefTile returns a black PNG whose opacity is the shade. A nil source gives a transparent one.
func encodeReliefTile(source *relief, tile maptile.Tile) ([]byte, error) {
	picture := image.NewNRGBA(image.Rect(0, 0, reliefTileSize, reliefTileSize))
	if source != nil {
		source.drawTile(picture, tile)
	}
	var buffer bytes.Buffer
	encoder := png.Encoder{CompressionLevel: png.BestSpeed}
	err := encoder.Encode(&buffer, picture)
	return buffer.Bytes(), err
}

func (r *relief) drawTile(picture *image.NRGBA, tile maptile.Tile) {
	tileCount := float64(uint32(1) << tile.Z)
	for y := range reliefTileSize {
		for x := range reliefTileSize {
			cell := r.projectToGrid(orb.Point{
				(float64(tile.X) + float64(x)/reliefTileSize) / tileCount,
				(float64(tile.Y) + float64(y)/reliefTileSize) / tileCount,
			})
			picture.SetNRGBA(x, y, color.NRGBA{A: uint8(255 * r.shades.interpolateValue(cell.X(), cell.Y()))})
		}
	}
}

func (r *relief) projectToGrid(point orb.Point) orb.Point {
	scale := gridSize / (r.bound.Right() - r.bound.Left())
	return orb.Point{(point.X() - r.bound.Min.X()) * scale, (point.Y() - r.bound.Min.Y()) * scale}
}

func projectToUnitSquare(point orb.Point) orb.Point {
	return maptile.Fraction(point, 0)
}

// saturateValue is close to value near zero and approaches limit smoothly.
func saturateValue(value, limit float64) float64 {
	return limit * math.Tanh(value/limit)
}

func clampToUnit(value float64) float64 {
	return min(max(value, 0), 1)
}
