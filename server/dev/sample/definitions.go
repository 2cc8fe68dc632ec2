package sample

import "voral/server/internal/analysis"

// File names of the samples.
const (
	OrdinoBeixalis = "ordino-beixalis.gpx"
	OrdinoLoop     = "volta-coll-ordino.gpx"
	Rabassa        = "la-rabassa.gpx"
	RabassaGallina = "rabassa-gallina.gpx"
	Envalira       = "port-envalira.gpx"
	Arcalis        = "arcalis.gpx"
	SoldeuTracks   = "pistes-soldeu.gpx"
	PalTracks      = "pal-botella.gpx"
	SeuUrgell      = "seu-urgell.gpx"
	Angels         = "els-angels.gpx"
	CanilloEncamp  = "canillo-encamp.gpx"
)

var (
	andorraLaVella = [2]float64{42.5069, 1.5212}
	escaldes       = [2]float64{42.5090, 1.5404}
	santJulia      = [2]float64{42.4666, 1.4920}
	ordino         = [2]float64{42.5561, 1.5334}
	laMassana      = [2]float64{42.5442, 1.5163}
	collBotella    = [2]float64{42.5446, 1.4535}
	canillo        = [2]float64{42.5668, 1.5977}
	collOrdino     = [2]float64{42.5560, 1.5723}
	beixalis       = [2]float64{42.5277, 1.5479}
	aixirivall     = [2]float64{42.4620, 1.5016}
	laRabassa      = [2]float64{42.4370, 1.5230}
	juberri        = [2]float64{42.4400, 1.4900}
	collGallina    = [2]float64{42.4593, 1.4499}
	portEnvalira   = [2]float64{42.5401, 1.7193}
	pasDeLaCasa    = [2]float64{42.5447, 1.7334}
	soldeu         = [2]float64{42.5768, 1.6682}
)

var definitions = []struct {
	name     string
	fileName string
	bikeType analysis.BikeType
	plan     Plan
}{
	{"Coll d'Ordino i Beixalís", OrdinoBeixalis, analysis.BikeRoad, Plan{
		Waypoints: [][2]float64{ordino, collOrdino, canillo, beixalis, ordino},
	}},
	{"Volta al Coll d'Ordino", OrdinoLoop, analysis.BikeRoad, Plan{
		Waypoints:   [][2]float64{escaldes, {42.5327, 1.5762}, {42.5368, 1.5835}, canillo, collOrdino, ordino, {42.5190, 1.5235}, escaldes},
		UsesTunnels: true,
	}},
	{"La Rabassa", Rabassa, analysis.BikeRoad, Plan{
		Waypoints: [][2]float64{aixirivall, laRabassa, juberri},
	}},
	{"La Rabassa i la Gallina", RabassaGallina, analysis.BikeRoad, Plan{
		Waypoints: [][2]float64{santJulia, aixirivall, laRabassa, juberri, {42.4543, 1.4640}, collGallina, {42.4836, 1.4566}, santJulia},
	}},
	{"Port d'Envalira", Envalira, analysis.BikeRoad, Plan{
		Waypoints:     [][2]float64{canillo, portEnvalira, pasDeLaCasa, canillo},
		UsesTunnels:   true,
		IgnoresAccess: true,
	}},
	{"Arcalís, anada i tornada", Arcalis, analysis.BikeRoad, Plan{
		Waypoints:   [][2]float64{ordino, {42.6320, 1.4820}, ordino},
		UsesTunnels: true,
	}},
	{"Pistes del Forn i Soldeu", SoldeuTracks, analysis.BikeGravel, Plan{
		Waypoints:   [][2]float64{canillo, {42.5535, 1.6300}, {42.5600, 1.6700}, soldeu, canillo},
		UsesUnpaved: true,
	}},
	{"Boscos de Pal i Coll de la Botella", PalTracks, analysis.BikeRoad, Plan{
		Waypoints:   [][2]float64{laMassana, {42.5355, 1.4900}, {42.5275, 1.4680}, collBotella, laMassana},
		UsesUnpaved: true,
	}},
	{"D'Ordino a la Seu d'Urgell", SeuUrgell, analysis.BikeRoad, Plan{
		Waypoints: [][2]float64{ordino, andorraLaVella, {42.4355, 1.4728}},
		Sketch: [][3]float64{
			{42.4330, 1.4690, 845}, {42.4270, 1.4625, 835}, {42.4190, 1.4620, 820}, {42.4120, 1.4670, 805},
			{42.4030, 1.4660, 790}, {42.3960, 1.4600, 770}, {42.3870, 1.4590, 750}, {42.3790, 1.4540, 730},
			{42.3700, 1.4560, 715}, {42.3630, 1.4560, 700}, {42.3580, 1.4610, 690},
		},
	}},
	{"Volta als Àngels", Angels, analysis.BikeRoad, Plan{
		Sketch: [][3]float64{
			{41.9794, 2.8214, 70}, {41.9720, 2.8330, 80}, {41.9680, 2.8480, 110}, {41.9750, 2.8580, 170},
			{41.9710, 2.8690, 230}, {41.9800, 2.8770, 300}, {41.9770, 2.8900, 340}, {41.9870, 2.8980, 410},
			{41.9830, 2.9090, 480}, {41.9900, 2.9200, 400}, {41.9830, 2.9350, 290}, {41.9890, 2.9560, 180},
			{42.0050, 2.9520, 150}, {42.0180, 2.9330, 110}, {42.0430, 2.9140, 45}, {42.0320, 2.8800, 60},
			{42.0260, 2.8480, 60}, {42.0100, 2.8300, 65}, {41.9950, 2.8240, 68}, {41.9794, 2.8214, 70},
		},
	}},
	{"De Canillo a Encamp pels colls", CanilloEncamp, analysis.BikeRoad, Plan{
		Waypoints: [][2]float64{canillo, collOrdino, ordino, beixalis, {42.5325, 1.5752}, {42.5360, 1.5830}},
	}},
}
