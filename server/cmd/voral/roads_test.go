package main

import (
	"io"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/internal/roadtest"
)

func TestImportedRegionIsListedWithGivenNameAndDate(t *testing.T) {
	useTestDatabase(t)
	arguments := []string{"import-osm", "-name", "Pirineu", "-date", "2020-05-17", roadtest.GetBundledExtractPath()}
	require.NoError(t, runCommand(t.Context(), arguments, io.Discard))

	var output strings.Builder
	require.NoError(t, runCommand(t.Context(), []string{"list-regions"}, &output))

	assert.Contains(t, output.String(), "Pirineu  3960  2020-05-17")
}

func TestRemovingUnknownRegionFails(t *testing.T) {
	useTestDatabase(t)

	err := runCommand(t.Context(), []string{"remove-region", "Pirineu"}, io.Discard)

	assert.EqualError(t, err, `remove region "Pirineu": no region has this name`)
}

func TestImportWithInvalidDateShowsUsage(t *testing.T) {
	assert.ErrorIs(t, runCommand(t.Context(), []string{"import-osm", "-date", "17/05/2020", "region.osm.pbf"}, io.Discard), errUsage)
}
