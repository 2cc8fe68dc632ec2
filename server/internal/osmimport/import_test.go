package osmimport_test

import (
	"context"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/internal/database/databasetest"
	"voral/server/internal/osmimport"
	"voral/server/internal/roadcheck"
	"voral/server/internal/roadstore"
	"voral/server/internal/roadtest"
	"voral/server/internal/track"
)

func TestImportOfBundledExtract(t *testing.T) {
	store, progress := roadstore.New(databasetest.Open(t)), &strings.Builder{}
	region, err := osmimport.ImportFile(t.Context(), store, roadtest.GetBundledExtractPath(), osmimport.Options{Progress: progress})
	require.NoError(t, err)

	t.Run("takes name and date from the file", func(t *testing.T) {
		assert.Equal(t, "Andorra 2018-03-01", region.Name+" "+region.DataAt.UTC().Format(time.DateOnly))
	})
	t.Run("stores only roads", func(t *testing.T) {
		assert.EqualValues(t, 3960, region.WayCount)
	})
	t.Run("shows progress", func(t *testing.T) {
		assert.Contains(t, progress.String(), "3/3 Storing roads")
	})
	t.Run("gives the results of the file read whole", func(t *testing.T) {
		whole := roadtest.LoadBundledGraph(t)
		for seed := range uint64(10) {
			random := roadtest.NewRandom(seed)
			path := roadtest.GeneratePath(random, whole, roadtest.BundledBound, 15_000)
			ride := track.New(roadtest.Receiver{IntervalM: 7, NoiseM: 5, CorrelationM: 100}.RecordPath(random, path))

			stored, err := store.LoadAlongTrack(t.Context(), ride)

			require.NoError(t, err)
			assert.Equal(t, roadcheck.CheckTrack(whole, ride, true).Segments, roadcheck.CheckTrack(stored, ride, true).Segments, "seed %d", seed)
		}
	})
}

func TestBadFileIsRefusedWithItsCause(t *testing.T) {
	extract, err := os.ReadFile(roadtest.GetBundledExtractPath())
	require.NoError(t, err)
	for name, testCase := range map[string]struct {
		content  []byte
		expected string
	}{
		"empty":     {nil, "is not an OSM extract in PBF format"},
		"XML":       {[]byte(`<?xml version="1.0"?><osm/>`), "is not an OSM extract in PBF format"},
		"truncated": {extract[:len(extract)-100], "is truncated or corrupt"},
	} {
		t.Run(name, func(t *testing.T) {
			path := filepath.Join(t.TempDir(), "region.osm.pbf")
			require.NoError(t, os.WriteFile(path, testCase.content, 0o600))

			_, err := osmimport.ReadGraph(t.Context(), path)

			assert.ErrorContains(t, err, testCase.expected)
		})
	}
}

func TestCancelledReadFails(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := osmimport.ReadGraph(ctx, roadtest.GetBundledExtractPath())

	assert.ErrorIs(t, err, context.Canceled)
}

func TestRegionNameIgnoresDownloadSuffix(t *testing.T) {
	for _, path := range []string{"/maps/pais-vasco-latest.osm.pbf", "pais-vasco-270101.osm.pbf", "pais_vasco.pbf"} {
		assert.Equal(t, "Pais Vasco", osmimport.DeriveRegionName(path))
	}
}
