package elevation_test

import (
	"archive/zip"
	"bytes"
	"encoding/binary"
	"math"
	"os"
	"path/filepath"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/internal/elevation"
	"voral/server/internal/track"
)

// encodeTile returns a tile that rises 1 m per cell southwards and 2 m eastwards, with a square void at its centre.
func encodeTile(cellsPerSide, voidRadius int) []byte {
	data := make([]byte, 0, 2*cellsPerSide*cellsPerSide)
	centre := cellsPerSide / 2
	for row := range cellsPerSide {
		for column := range cellsPerSide {
			value := row + 2*column
			if max(row-centre, centre-row, column-centre, centre-column) < voidRadius {
				value = math.MinInt16
			}
			data = binary.BigEndian.AppendUint16(data, uint16(value))
		}
	}
	return data
}

func zipFile(t *testing.T, name string, data []byte) []byte {
	t.Helper()
	var buffer bytes.Buffer
	archive := zip.NewWriter(&buffer)
	require.NoError(t, archive.AddFS(fstest.MapFS{name: {Data: data}}))
	require.NoError(t, archive.Close())
	return buffer.Bytes()
}

func openTerrain(t *testing.T, fileName string, data []byte) *elevation.SRTM {
	t.Helper()
	directory := t.TempDir()
	require.NoError(t, os.WriteFile(filepath.Join(directory, fileName), data, 0o600))
	terrain, err := elevation.OpenSRTM(directory)
	require.NoError(t, err)
	return terrain
}

func TestSRTM(t *testing.T) {
	tile := encodeTile(1201, 0)
	for name, testCase := range map[string]struct {
		fileName  string
		data      []byte
		lat, lon  float64
		expectedM *float64
	}{
		"reads a 3 arc-second tile":       {"N42E001.hgt", tile, 42.75, 1.5, new(1500.0)},
		"reads a 1 arc-second tile":       {"N42E001.hgt", encodeTile(3601, 0), 42.75, 1.5, new(4500.0)},
		"reads a zipped tile":             {"N42E001.SRTMGL3.hgt.zip", zipFile(t, "N42E001.hgt", tile), 42.75, 1.5, new(1500.0)},
		"reads a south-western tile":      {"s01w004.hgt", tile, -0.25, -3.5, new(1500.0)},
		"reads the southern edge":         {"N42E001.hgt", tile, 42, 1, new(1200.0)},
		"interpolates between cells":      {"N42E001.hgt", tile, 42.75, 1.5 + 0.5/1200, new(1501.0)},
		"fills a small void":              {"N42E001.hgt", encodeTile(1201, 3), 42.5, 1.5, new(1800.0)},
		"has no data inside a large void": {"N42E001.hgt", encodeTile(1201, 50), 42.5, 1.5, nil},
		"has no data outside its tiles":   {"N42E001.hgt", tile, 41.5, 1.5, nil},
	} {
		t.Run(name, func(t *testing.T) {
			line := []track.Point{{Lat: testCase.lat, Lon: testCase.lon}}

			require.NoError(t, openTerrain(t, testCase.fileName, testCase.data).AddElevations(line))

			var actualM *float64
			if line[0].HasElevation {
				actualM = new(line[0].Round().ElevationM)
			}
			assert.Equal(t, testCase.expectedM, actualM)
		})
	}
}

func TestSRTMReportsTruncatedTile(t *testing.T) {
	err := openTerrain(t, "N42E001.hgt", make([]byte, 100)).AddElevations([]track.Point{{Lat: 42.5, Lon: 1.5}})

	assert.ErrorContains(t, err, `N42E001.hgt": byte_count=100`)
}

func TestOpenSRTMRejectsDirectoryWithoutTiles(t *testing.T) {
	_, err := elevation.OpenSRTM(t.TempDir())

	assert.ErrorContains(t, err, "has no file named like N42E001.hgt")
}
