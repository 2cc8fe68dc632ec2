package sampleweather

import (
	"math"
	"time"
)

const (
	lapseRateCPerM = 0.0065
	// windDoublingHeightM is the elevation at which the wind is twice that at sea level.
	windDoublingHeightM = 2400
	gustFactor          = 1.45
	windChillCPerKmh    = 0.12
	warmestHour         = 14.5
	warmestDayOfYear    = 200
	secondsPerDay       = 24 * 60 * 60
)

// WMO weather codes.
const (
	codeClear        = 0
	codeMainlyClear  = 1
	codePartlyCloudy = 2
	codeOvercast     = 3
	codeFog          = 45
	codeDrizzle      = 51
	codeLightRain    = 61
	codeRain         = 63
	codeSnow         = 73
	codeThunderstorm = 95
)

// peak is a value that rises and falls smoothly around a solar hour.
type peak struct{ value, hour, halfWidthHours float64 }

// dayPattern is the weather of one day at sea level.
type dayPattern struct {
	skyCode                 float64
	tempOffsetC, tempSwingC float64
	windKmh, windFromDeg    float64
	extraWindKmh, precipMm  peak
	fogUntilHour            float64
	hasThunder, allowsFrost bool
}

// week starts today.
var week = []dayPattern{
	// Free of hazards at any hour, on any road pass and in any season.
	{skyCode: codeMainlyClear, tempOffsetC: 2, tempSwingC: 4.5, windKmh: 6, windFromDeg: 300, extraWindKmh: peak{6, 15, 8}},
	// Wind on the passes at dawn and a thunderstorm in the afternoon, with good starts in between.
	{
		skyCode: codePartlyCloudy, tempOffsetC: 2, tempSwingC: 4.5, windKmh: 6, windFromDeg: 340,
		extraWindKmh: peak{19, 7.5, 3.5}, precipMm: peak{7, 17, 3}, hasThunder: true,
	},
	// Wet.
	{skyCode: codeOvercast, tempOffsetC: -1, tempSwingC: 2, windKmh: 11, windFromDeg: 200, precipMm: peak{4, 12, 12}},
	// Windy.
	{skyCode: codePartlyCloudy, tempOffsetC: -2, tempSwingC: 3, windKmh: 18, windFromDeg: 320, extraWindKmh: peak{27, 14, 10}},
	// Fog and frost in the morning.
	{skyCode: codeMainlyClear, tempOffsetC: -1, tempSwingC: 7, windKmh: 4, windFromDeg: 40, fogUntilHour: 9, allowsFrost: true},
	// Fine.
	{skyCode: codeClear, tempOffsetC: 2, tempSwingC: 5, windKmh: 4, windFromDeg: 150, extraWindKmh: peak{4, 15, 6}},
	// Showers that clear by midday.
	{skyCode: codePartlyCloudy, tempSwingC: 4, windKmh: 9, windFromDeg: 250, precipMm: peak{3, 7, 5}},
}

// GetMildConditions is a Model without hazards or notices, equal at every position and time.
func GetMildConditions(Query) Conditions {
	return Conditions{TempC: 18, FeelsLikeC: 17, WindKmh: 8, GustKmh: 12, WindFromDeg: 270, Code: codeMainlyClear}
}

// NewWeekModel returns a Model that repeats a varied week, whose first day is the current day of now.
func NewWeekModel(now func() time.Time) Model {
	return func(query Query) Conditions {
		solarOffset := time.Duration(query.Lon / 15 * float64(time.Hour))
		solarTime := query.Time.UTC().Add(solarOffset)
		dayCount := int(solarTime.Unix()/secondsPerDay - now().Add(solarOffset).Unix()/secondsPerDay)
		pattern := week[(dayCount%len(week)+len(week))%len(week)]
		return pattern.calculateConditions(query, float64(solarTime.Hour())+float64(solarTime.Minute())/60)
	}
}

func (p dayPattern) calculateConditions(query Query, solarHour float64) Conditions {
	// variation ranges from -1 to 1 over about 20 km, so that the places of one route differ.
	variation := math.Sin(query.Lat*17) * math.Cos(query.Lon*13)

	tempC := calculateSeaLevelMeanC(query) + p.tempOffsetC + 0.5*variation - query.ElevationM*lapseRateCPerM +
		p.tempSwingC*math.Cos((solarHour-warmestHour)/24*2*math.Pi)
	if !p.allowsFrost {
		tempC = compressAboveFreezing(tempC)
	}
	exposure := (1 + max(query.ElevationM, 0)/windDoublingHeightM) * (1 + 0.08*variation)
	windKmh := (p.windKmh + p.extraWindKmh.calculateValue(solarHour)) * exposure
	precipMm := math.Round(p.precipMm.calculateValue(solarHour)*(1+0.25*variation)*10) / 10
	return Conditions{
		TempC:                    tempC,
		FeelsLikeC:               tempC - windKmh*windChillCPerKmh,
		PrecipMm:                 precipMm,
		PrecipProbabilityPercent: min(5*p.skyCode+55*math.Sqrt(precipMm), 100),
		WindKmh:                  windKmh,
		GustKmh:                  windKmh * gustFactor,
		WindFromDeg:              math.Mod(p.windFromDeg+15*variation+2*(solarHour-12)+360, 360),
		Code:                     p.selectCode(solarHour, tempC, precipMm),
	}
}

func (p dayPattern) selectCode(solarHour, tempC, precipMm float64) float64 {
	switch {
	case precipMm > 0 && tempC <= 0:
		return codeSnow
	case precipMm >= 2.5 && p.hasThunder:
		return codeThunderstorm
	case precipMm >= 2.5:
		return codeRain
	case precipMm >= 0.5:
		return codeLightRain
	case precipMm > 0:
		return codeDrizzle
	case solarHour < p.fogUntilHour:
		return codeFog
	default:
		return p.skyCode
	}
}

func (p peak) calculateValue(solarHour float64) float64 {
	offsetHours := math.Abs(solarHour - p.hour)
	if offsetHours >= p.halfWidthHours {
		return 0
	}
	return p.value * (1 + math.Cos(offsetHours/p.halfWidthHours*math.Pi)) / 2
}

// calculateSeaLevelMeanC falls with latitude and follows the season of the hemisphere.
func calculateSeaLevelMeanC(query Query) float64 {
	season := math.Cos(float64(query.Time.YearDay()-warmestDayOfYear) / 365 * 2 * math.Pi)
	return 27 - 0.2*math.Abs(query.Lat) + 0.13*query.Lat*season
}

// compressAboveFreezing maps temperatures under 8 °C into the range from 2 to 8 °C and keeps their order.
func compressAboveFreezing(tempC float64) float64 {
	const minimumC, thresholdC = 2.0, 8.0
	if tempC >= thresholdC {
		return tempC
	}
	return minimumC + (thresholdC-minimumC)*math.Exp((tempC-thresholdC)/(thresholdC-minimumC))
}
