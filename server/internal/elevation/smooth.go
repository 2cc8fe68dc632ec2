package elevation

const smoothingRadius = 2

// smoothElevations replaces each elevation by the mean of a centred window.
func smoothElevations(samples []sample) {
	sumsM := make([]float64, len(samples)+1)
	for index, current := range samples {
		sumsM[index+1] = sumsM[index] + current.ElevationM
	}
	for index := range samples {
		radius := min(smoothingRadius, index, len(samples)-1-index)
		samples[index].ElevationM = (sumsM[index+radius+1] - sumsM[index-radius]) / float64(2*radius+1)
	}
}
