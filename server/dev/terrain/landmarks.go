package terrain

// A line goes through a landmark when it comes within its radius. A village's is small, because many stand on a slope
// just above the main road.
const (
	townRadiusM    = 400
	passRadiusM    = 300
	villageRadiusM = 130
)

type landmark struct {
	name      string
	lat, lon  float64
	altitudeM float64
	radiusM   float64
}

var landmarks = []landmark{
	{"Sant Julià de Lòria", 42.466, 1.492, 908, townRadiusM},
	{"Santa Coloma", 42.495, 1.500, 970, townRadiusM},
	{"Andorra la Vella", 42.507, 1.522, 1023, townRadiusM},
	{"Escaldes", 42.510, 1.539, 1050, townRadiusM},
	{"Encamp", 42.535, 1.581, 1250, townRadiusM},
	{"Canillo", 42.567, 1.599, 1526, townRadiusM},
	{"El Tarter", 42.580, 1.650, 1710, townRadiusM},
	{"Soldeu", 42.577, 1.668, 1825, townRadiusM},
	{"Bordes d'Envalira", 42.560, 1.685, 1950, townRadiusM},
	{"Pas de la Casa", 42.543, 1.734, 2080, townRadiusM},
	{"La Massana", 42.545, 1.516, 1230, townRadiusM},
	{"Ordino", 42.556, 1.533, 1298, townRadiusM},
	{"La Cortinada", 42.575, 1.519, 1335, townRadiusM},
	{"Llorts", 42.596, 1.526, 1429, townRadiusM},
	{"El Serrat", 42.618, 1.539, 1540, townRadiusM},
	{"Erts", 42.561, 1.497, 1340, townRadiusM},
	{"Arinsal", 42.572, 1.484, 1467, townRadiusM},

	{"Pal", 42.546, 1.475, 1551, villageRadiusM},
	{"Anyós", 42.534, 1.525, 1307, villageRadiusM},
	{"Vila", 42.532, 1.567, 1328, villageRadiusM},
	{"Aixovall", 42.477, 1.489, 930, villageRadiusM},
	{"Bixessarri", 42.483, 1.458, 1180, villageRadiusM},
	{"Fontaneda", 42.454, 1.464, 1300, villageRadiusM},
	{"Aixirivall", 42.462, 1.501, 1140, villageRadiusM},
	{"Juberri", 42.440, 1.490, 1280, villageRadiusM},
	{"Engolasters", 42.511, 1.560, 1504, villageRadiusM},

	{"Port d'Envalira", 42.540, 1.720, 2408, passRadiusM},
	{"Coll d'Ordino", 42.556, 1.572, 1981, passRadiusM},
	{"Collada de Beixalís", 42.528, 1.548, 1795, passRadiusM},
	{"Coll de la Gallina", 42.459, 1.450, 1910, passRadiusM},
	{"Coll de la Botella", 42.545, 1.453, 2069, passRadiusM},
	{"Port de Cabús", 42.546, 1.420, 2302, passRadiusM},
	{"La Rabassa", 42.437, 1.523, 2037, passRadiusM},
	{"Arcalís", 42.632, 1.500, 1940, passRadiusM},
	{"Coma d'Arcalís", 42.632, 1.482, 2229, passRadiusM},
}
