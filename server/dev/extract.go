package main

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"os"
	"strings"

	"voral/server/internal/app"
	"voral/server/internal/osmimport"
	"voral/server/internal/roadstore"
)

const (
	extractFingerprintKey = "extract:fingerprint"
	extractRegionKey      = "extract:region"
)

// loadExtract imports the configured extract unless an earlier start did, and removes the one that it replaces. Regions
// added with "voral import-osm" stay.
func loadExtract(ctx context.Context, settings devSettings, server *app.App) error {
	pool, roads := server.Services.Pool, server.Services.Roads
	path := cmp.Or(settings.extractPath, bundledExtractPath)
	file, err := os.Stat(path)
	if err != nil {
		return fmt.Errorf("cannot read the extract (%w): set OSM_EXTRACT_PATH to an .osm.pbf file", err)
	}
	fingerprint := fmt.Sprintf("%s size=%d", path, file.Size())
	if loaded, err := readState(ctx, pool, extractFingerprintKey); err != nil || loaded == fingerprint {
		return err
	}

	fmt.Printf("Loading roads from %s\n", path)
	region, err := osmimport.ImportFile(ctx, roads, path, osmimport.Options{})
	if err != nil {
		return err
	}
	previousName, err := readState(ctx, pool, extractRegionKey)
	if err != nil {
		return err
	}
	if !strings.EqualFold(previousName, region.Name) {
		if err := roads.RemoveRegion(ctx, previousName); err != nil && !errors.Is(err, roadstore.ErrRegionNotFound) {
			return err
		}
	}
	if err := writeState(ctx, pool, extractRegionKey, region.Name); err != nil {
		return err
	}
	return writeState(ctx, pool, extractFingerprintKey, fingerprint)
}
