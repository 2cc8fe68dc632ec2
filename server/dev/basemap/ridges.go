package basemap

import (
	"math"
	"math/rand/v2"
)

const (
	maxRidgeWavelengthCells = 72
	minRidgeWavelengthCells = 8
	// ridgeSlope is an octave's amplitude as a fraction of its wavelength.
	ridgeSlope = 0.34
	// octaveRotationRadians keeps the octaves' lattices from lining up.
	octaveRotationRadians = 0.7
)

// addRidges adds fractal noise to heights, so that the ground beyond the extract is mountainous too. Each octave fades
// out within its wavelength of a waterway, which keeps the real valleys.
func addRidges(heights, waterwayDistances grid) {
	random := rand.New(rand.NewPCG(1, 2)) //nolint:gosec // The fixed seed makes the shading reproducible.
	lattice := make(grid, len(heights))
	for index := range lattice {
		lattice[index] = 2*random.Float64() - 1
	}
	angle := 0.0
	for wavelength := float64(maxRidgeWavelengthCells); wavelength >= minRidgeWavelengthCells; wavelength /= 2 {
		angle += octaveRotationRadians
		sine, cosine := math.Sincos(angle)
		for index := range heights {
			x, y := float64(index%gridSize)/wavelength, float64(index/gridSize)/wavelength
			noise := lattice.interpolateValue(gridSize/2+x*cosine-y*sine, gridSize/2+x*sine+y*cosine)
			heights[index] += ridgeSlope * min(wavelength, waterwayDistances[index]) * (1 - 2*math.Abs(noise))
		}
	}
}
