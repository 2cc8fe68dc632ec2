package app

import (
	"fmt"

	"voral/server/internal/elevation"
)

// addTerrain replaces options.Terrain with the configured tiles, if there are any.
func (a *App) addTerrain(options *Options) error {
	if directory := options.Config.ElevationDirectory; directory != "" {
		tiles, err := elevation.OpenSRTM(directory)
		if err != nil {
			return fmt.Errorf("invalid ELEVATION_DIRECTORY: %w", err)
		}
		options.Terrain = tiles
	}
	a.Services.Terrain = options.Terrain
	return nil
}
