// Package osmimport reads the roads of an OpenStreetMap extract in PBF format.
package osmimport

import (
	"cmp"
	"context"
	"io"
	"path/filepath"
	"regexp"
	"strings"
	"time"

	"golang.org/x/text/cases"
	"golang.org/x/text/language"

	"voral/server/internal/roadgraph"
	"voral/server/internal/roadstore"
)

// Options adjusts an import. The zero value is valid.
type Options struct {
	// RegionName is shown to riders. It defaults to DeriveRegionName of the path.
	RegionName string
	// DataAt overrides the date in the extract's header.
	DataAt *time.Time
	// Progress receives a progress bar, unless it is nil.
	Progress io.Writer
}

// ImportFile adds the extract at path to store as a region, or replaces the region of the same name.
func ImportFile(ctx context.Context, store *roadstore.Store, path string, options Options) (roadstore.Region, error) {
	extract, err := indexExtract(ctx, path, cmp.Or(options.Progress, io.Discard))
	if err != nil {
		return roadstore.Region{}, err
	}
	name := cmp.Or(strings.TrimSpace(options.RegionName), DeriveRegionName(path))
	return store.ReplaceRegion(ctx, name, cmp.Or(options.DataAt, extract.dataAt), extract.iterateWays(ctx))
}

// ReadGraph returns all the roads of the extract at path, without a database. It suits small extracts only.
func ReadGraph(ctx context.Context, path string) (*roadgraph.Graph, error) {
	extract, err := indexExtract(ctx, path, io.Discard)
	if err != nil {
		return nil, err
	}
	var builder roadgraph.Builder
	for way, err := range extract.iterateWays(ctx) {
		if err != nil {
			return nil, err
		}
		builder.AddWay(way)
	}
	return roadgraph.NewGraph(builder.BuildTiles()), nil
}

var fileSuffixPattern = regexp.MustCompile(`(-latest|-\d{6,8})?(\.osm)?\.pbf$`)

// DeriveRegionName returns "Pais Vasco" for "pais-vasco-latest.osm.pbf" and for "pais-vasco-270101.osm.pbf", so that a
// newer download replaces the older one.
func DeriveRegionName(path string) string {
	stem := fileSuffixPattern.ReplaceAllString(filepath.Base(path), "")
	return cases.Title(language.Und).String(strings.NewReplacer("-", " ", "_", " ").Replace(stem))
}
