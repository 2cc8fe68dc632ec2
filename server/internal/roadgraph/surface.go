package roadgraph

import "strings"

var surfaceByValue = map[string]Surface{
	"asphalt": SurfaceAsphalt, "chipseal": SurfaceAsphalt, "concrete": SurfaceConcrete,
	"paved": SurfacePaved, "paving_stones": SurfacePaved, "bricks": SurfacePaved, "metal": SurfacePaved,
	"metal_grid": SurfacePaved, "wood": SurfacePaved, "rubber": SurfacePaved,
	"sett": SurfaceCobbles, "cobblestone": SurfaceCobbles, "unhewn_cobblestone": SurfaceCobbles,
	"compacted": SurfaceCompacted, "fine_gravel": SurfaceCompacted, "gravel": SurfaceGravel, "pebblestone": SurfaceGravel,
	"ground": SurfaceDirt, "dirt": SurfaceDirt, "earth": SurfaceDirt, "clay": SurfaceDirt,
	"grass": SurfaceGrass, "sand": SurfaceSand, "mud": SurfaceMud, "rock": SurfaceRock,
	"unpaved": SurfaceUnpaved, "grass_paver": SurfaceUnpaved, "woodchips": SurfaceUnpaved,
}

func parseSurface(tags Tags) Surface {
	// Of a list such as "asphalt;gravel", the first unpaved value counts. "concrete:plates" is a kind of concrete.
	var recorded Surface
	for value := range strings.SplitSeq(tags["surface"], ";") {
		material, _, _ := strings.Cut(strings.TrimSpace(value), ":")
		if surface, isKnown := surfaceByValue[material]; isKnown && (recorded == "" || !recorded.IsUnpaved()) {
			recorded = surface
		}
	}
	if recorded != "" {
		return recorded
	}
	highway := tags["highway"]
	if (highway == "track" || highway == "path" || highway == "bridleway") && tags["tracktype"] != "grade1" {
		return SurfaceUnpaved
	}
	return SurfacePaved
}
