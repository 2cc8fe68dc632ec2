package elevation

import (
	"archive/zip"
	"errors"
	"fmt"
	"io/fs"
	"math"
	"os"
	"path"
	"path/filepath"
	"regexp"
	"strings"

	lru "github.com/hashicorp/golang-lru/v2"
	"golang.org/x/sync/singleflight"

	"voral/server/internal/track"
)

// cachedTileCount bounds the cache to 207 MB of 1 arc-second tiles, or 23 MB of 3 arc-second tiles.
const cachedTileCount = 8

// tileFilePattern also accepts NASA's product infix, as in N42E001.SRTMGL1.hgt.zip.
var tileFilePattern = regexp.MustCompile(`(?i)^([NS]\d{2}[EW]\d{3})(?:\.\w+)?\.hgt(?:\.zip)?$`)

// SRTM is a Terrain that reads .hgt and .hgt.zip tiles of 1 or 3 arc-seconds on demand.
type SRTM struct {
	pathsByTileName map[string]string
	cache           *lru.Cache[string, tile]
	loads           singleflight.Group
}

// OpenSRTM indexes the tiles in directory, which must contain at least one.
func OpenSRTM(directory string) (*SRTM, error) {
	entries, err := os.ReadDir(directory)
	if err != nil {
		return nil, fmt.Errorf("list SRTM tiles: %w", err)
	}
	pathsByTileName := map[string]string{}
	for _, entry := range entries {
		if match := tileFilePattern.FindStringSubmatch(entry.Name()); match != nil {
			pathsByTileName[strings.ToUpper(match[1])] = filepath.Join(directory, entry.Name())
		}
	}
	if len(pathsByTileName) == 0 {
		return nil, fmt.Errorf("list SRTM tiles: directory=%q has no file named like N42E001.hgt or N42E001.hgt.zip", directory)
	}
	cache, err := lru.New[string, tile](cachedTileCount)
	if err != nil {
		return nil, fmt.Errorf("create SRTM cache: %w", err)
	}
	return &SRTM{pathsByTileName: pathsByTileName, cache: cache}, nil
}

// Attribution implements Terrain.
func (*SRTM) Attribution() string {
	return "NASA SRTM"
}

// AddElevations implements Terrain. It loads each tile once, however often line enters it.
func (s *SRTM) AddElevations(line []track.Point) error {
	pointsByCorner := map[tileCorner][]*track.Point{}
	for index, point := range line {
		corner := tileCorner{lat: int(math.Floor(point.Lat)), lon: int(math.Floor(point.Lon))}
		pointsByCorner[corner] = append(pointsByCorner[corner], &line[index])
	}
	for corner, points := range pointsByCorner {
		tilePath, exists := s.pathsByTileName[corner.formatName()]
		if !exists {
			continue
		}
		grid, err := s.loadTile(tilePath)
		if err != nil {
			return fmt.Errorf("load SRTM tile path=%q: %w", tilePath, err)
		}
		for _, point := range points {
			point.ElevationM, point.HasElevation = grid.interpolateElevationM(point.Lat-float64(corner.lat), point.Lon-float64(corner.lon))
		}
	}
	return nil
}

func (s *SRTM) loadTile(tilePath string) (tile, error) {
	result, err, _ := s.loads.Do(tilePath, func() (any, error) {
		if grid, isCached := s.cache.Get(tilePath); isCached {
			return grid, nil
		}
		grid, err := readTileFile(tilePath)
		if err == nil {
			s.cache.Add(tilePath, grid)
		}
		return grid, err
	})
	return result.(tile), err
}

func readTileFile(tilePath string) (tile, error) {
	if !strings.EqualFold(filepath.Ext(tilePath), ".zip") {
		return readTile(os.DirFS(filepath.Dir(tilePath)), filepath.Base(tilePath))
	}
	archive, err := zip.OpenReader(tilePath)
	if err != nil {
		return tile{}, err
	}
	defer archive.Close()
	for _, file := range archive.File {
		if tileFilePattern.MatchString(path.Base(file.Name)) {
			return readTile(archive, file.Name)
		}
	}
	return tile{}, errors.New("archive has no .hgt file")
}

func readTile(fileSystem fs.FS, name string) (tile, error) {
	data, err := fs.ReadFile(fileSystem, name)
	if err != nil {
		return tile{}, err
	}
	return parseTile(data)
}
