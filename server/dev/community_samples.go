package main

import (
	"voral/server/dev/sample"
	"voral/server/internal/community"
)

// The sample riders are fictional. They sign in with an emailed code like any other account.
const (
	isardEmail    = "isard@sample.voral.test"
	marmotaEmail  = "marmota@sample.voral.test"
	tortugaEmail  = "tortuga@sample.voral.test"
	platoEmail    = "plato@sample.voral.test"
	lanterneEmail = "lanterne@sample.voral.test"
	coffeeEmail   = "coffee@sample.voral.test"
	spammerEmail  = "ofertas@sample.voral.test"
)

var sampleRiderNames = map[string]string{
	isardEmail:    "Isard Veloç",
	marmotaEmail:  "Marmota Gravel",
	tortugaEmail:  "Tortuga Escaladora",
	platoEmail:    "Plato Pequeño",
	lanterneEmail: "Lanterne Rouge",
	coffeeEmail:   "Coffee Stop",
	spammerEmail:  "Ofertas Carbono",
}

var sampleFollowers = map[string][]string{
	trialLoginEmail:   {isardEmail, marmotaEmail, tortugaEmail, lanterneEmail, premiumLoginEmail},
	premiumLoginEmail: {isardEmail, coffeeEmail, freeLoginEmail},
	isardEmail:        {marmotaEmail, tortugaEmail, platoEmail, lanterneEmail, coffeeEmail, premiumLoginEmail, freeLoginEmail},
	marmotaEmail:      {isardEmail, coffeeEmail, trialLoginEmail},
	tortugaEmail:      {platoEmail, trialLoginEmail},
	lanterneEmail:     {coffeeEmail},
}

// samplePublication is a public route with its reactions.
type samplePublication struct {
	authorEmail string
	// fileName selects a sample ride. Without it, the ride is routed through waypoints and is called name.
	fileName    string
	name        string
	waypoints   [][2]float64
	isGravel    bool
	description string
	ageDays     int
	ratings     map[string]int
	comments    []sampleComment
	moderation  sampleModeration
}

type sampleComment struct {
	authorEmail string
	ageHours    int
	text        string
	moderation  sampleModeration
}

type sampleModeration struct {
	reasonByReporter map[string]string
	// decision is empty while the reports are open.
	decision community.Decision
}

var samplePublications = []samplePublication{
	{
		authorEmail: isardEmail, fileName: sample.OrdinoBeixalis, ageDays: 24,
		description: "La clàssica de dissabte: Coll d’Ordino a ritme i Beixalís amb el que quedi a les cames. Ompliu el bidó a Canillo.",
		ratings:     map[string]int{marmotaEmail: 5, tortugaEmail: 4, platoEmail: 5, lanterneEmail: 4, coffeeEmail: 5},
		comments: []sampleComment{
			{authorEmail: tortugaEmail, ageHours: 200, text: "Beixalís desde Encamp no perdona. Con un 34×32 se sube, pero sin hablar."},
			{authorEmail: isardEmail, ageHours: 190, text: "Ja ho pots ben dir! Els tres primers quilòmetres són els pitjors."},
			{authorEmail: lanterneEmail, ageHours: 50, text: "Set off by eight and you’ll have the valley road almost to yourself."},
			{
				authorEmail: spammerEmail, ageHours: 9, text: "¡¡Ruedas de carbono al 70 % de descuento!! Solo hoy, escríbeme.",
				moderation: sampleModeration{reasonByReporter: map[string]string{isardEmail: "spam", tortugaEmail: "spam", coffeeEmail: "other"}},
			},
			{authorEmail: marmotaEmail, ageHours: 5, text: "Compte amb la graveta als revolts de baixada cap a Anyós."},
		},
	},
	{
		authorEmail: lanterneEmail, fileName: sample.Arcalis, ageDays: 18,
		description: "Gentle as far as El Serrat, then hairpins all the way up. Bring lights for the tunnel and a jacket for the descent.",
		ratings:     map[string]int{isardEmail: 5, coffeeEmail: 5, platoEmail: 4, trialLoginEmail: 5},
		comments: []sampleComment{
			{authorEmail: platoEmail, ageHours: 120, text: "Asfalto perfecto y casi sin coches a partir de Llorts."},
			{
				authorEmail: freeLoginEmail, ageHours: 40, text: "Venc unes rodes gairebé noves, si a algú li interessen.",
				moderation: sampleModeration{reasonByReporter: map[string]string{lanterneEmail: "spam"}, decision: community.DecisionHide},
			},
		},
	},
	{
		authorEmail: marmotaEmail, fileName: sample.SoldeuTracks, ageDays: 15,
		description: "Pista ampla fins al Forn i algun tram pedregós abans de Soldeu. Millor amb pneumàtics de 45 mm.",
		ratings:     map[string]int{isardEmail: 4, coffeeEmail: 5, trialLoginEmail: 4},
		comments: []sampleComment{
			{authorEmail: coffeeEmail, ageHours: 96, text: "Horses on the track near the top, so take the blind corners slowly."},
			{authorEmail: trialLoginEmail, ageHours: 20, text: "Quines vistes! Només vaig haver de posar el peu a terra un cop."},
		},
	},
	{
		authorEmail: platoEmail, fileName: sample.Envalira, ageDays: 6,
		description: "Subida a Envalira y vuelta por el túnel, que así te ahorras el segundo puerto.",
		ratings:     map[string]int{isardEmail: 1, lanterneEmail: 2, tortugaEmail: 3},
		comments: []sampleComment{
			{authorEmail: isardEmail, ageHours: 70, text: "Pel túnel no hi poden passar bicis. Torneu pel port!"},
		},
		moderation: sampleModeration{reasonByReporter: map[string]string{isardEmail: "dangerous", lanterneEmail: "dangerous"}},
	},
	{
		authorEmail: tortugaEmail, name: "Coll de la Gallina por Fontaneda", ageDays: 30,
		waypoints:   [][2]float64{{42.4666, 1.4920}, {42.4543, 1.4640}, {42.4593, 1.4499}, {42.4836, 1.4566}, {42.4666, 1.4920}},
		description: "Corta pero durísima. La bajada a Bixessarri es estrecha y empinada: revisad los frenos antes de salir.",
		ratings:     map[string]int{isardEmail: 5, platoEmail: 4, lanterneEmail: 4},
		comments: []sampleComment{
			{authorEmail: lanterneEmail, ageHours: 300, text: "I counted two cars on the whole climb and lost count of the hairpins."},
		},
	},
	{
		authorEmail: isardEmail, name: "Port de Cabús des de la Massana", ageDays: 12,
		waypoints:   [][2]float64{{42.5442, 1.5163}, {42.5446, 1.4535}, {42.5463, 1.4205}},
		description: "L’asfalt s’acaba a la frontera. A partir del Coll de la Botella hi ha més vaques que cotxes.",
		ratings:     map[string]int{marmotaEmail: 5, tortugaEmail: 5, coffeeEmail: 4},
		comments: []sampleComment{
			{authorEmail: tortugaEmail, ageHours: 30, text: "Arriba sopla de lo lindo. Llevad cortavientos aunque abajo haga calor."},
		},
	},
	{
		authorEmail: marmotaEmail, name: "Pistes dels boscos de Pal", isGravel: true, ageDays: 9,
		waypoints:   [][2]float64{{42.5442, 1.5163}, {42.5355, 1.4900}, {42.5275, 1.4680}, {42.5446, 1.4535}, {42.5442, 1.5163}},
		description: "Pujada a l’ombra i baixada per carretera. Després de ploure hi ha força fang.",
		ratings:     map[string]int{coffeeEmail: 4},
	},
	{
		authorEmail: coffeeEmail, name: "Engolasters before breakfast", ageDays: 4,
		waypoints:   [][2]float64{{42.5069, 1.5212}, {42.5090, 1.5404}, {42.5110, 1.5600}, {42.5180, 1.5700}},
		description: "A short, steady climb out of town, with a lake and a coffee at the top.",
	},
	{
		authorEmail: coffeeEmail, name: "Over Envalira to El Tarter", ageDays: 21,
		waypoints: [][2]float64{{42.5447, 1.7334}, {42.5401, 1.7193}, {42.5768, 1.6682}, {42.5800, 1.6500}},
		ratings:   map[string]int{lanterneEmail: 3, platoEmail: 4},
	},
	{
		authorEmail: premiumLoginEmail, fileName: sample.RabassaGallina, ageDays: 10,
		description: "Dos ports en un matí, amb parada a Sant Julià entremig.",
		ratings:     map[string]int{isardEmail: 5, tortugaEmail: 4},
	},
	{
		authorEmail: trialLoginEmail, fileName: sample.Rabassa, ageDays: 2,
		description: "La meva pujada preferida entre setmana: bosc, bon asfalt i poc trànsit.",
		ratings:     map[string]int{isardEmail: 5, marmotaEmail: 4, tortugaEmail: 5, lanterneEmail: 5},
		comments: []sampleComment{
			{authorEmail: tortugaEmail, ageHours: 26, text: "La hice ayer y me encantó. ¡Gracias por compartirla!"},
			{authorEmail: coffeeEmail, ageHours: 3, text: "Is there anywhere to fill a bottle on the way up?"},
		},
	},
	{
		authorEmail: trialLoginEmail, fileName: sample.OrdinoLoop, ageDays: 1,
		description: "El coll és preciós, però fins a Canillo hi ha molt trànsit. Porteu llums per als túnels.",
		ratings:     map[string]int{isardEmail: 3, platoEmail: 4},
	},
}
