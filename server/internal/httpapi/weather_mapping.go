package httpapi

import (
	"github.com/oapi-codegen/runtime/types"

	"voral/server/api"
	"voral/server/internal/hazard"
	"voral/server/internal/weather"
)

// mapRouteWeather gives a free rider only the start's values.
func mapRouteWeather(report weather.Report, isPremium bool) api.RouteWeather {
	mapped := api.RouteWeather{
		Status:         api.SourceStatus(report.Status),
		StartAt:        report.StartAt,
		FinishAt:       report.FinishAt,
		SunriseAt:      report.SunriseAt,
		SunsetAt:       report.SunsetAt,
		Start:          mapWeatherSample(report.Samples[0]),
		Attribution:    omitZero(report.Attribution.Text),
		AttributionURL: omitZero(report.Attribution.URL),
	}
	if isPremium && report.Status != hazard.StatusUnchecked {
		mapped.Details = mapWeatherDetails(report)
	}
	return mapped
}

func mapWeatherDetails(report weather.Report) *api.WeatherDetails {
	extremes := report.FindExtremes()
	return &api.WeatherDetails{
		Samples: mapSlice(report.Samples, mapWeatherSample),
		WindSections: mapSlice(report.WindSections, func(section weather.WindSection) api.WindSection {
			return api.WindSection{
				StartDistanceM: roundMetres(section.StartDistanceM),
				EndDistanceM:   roundMetres(section.EndDistanceM),
				Relation:       api.WindRelation(section.Relation),
			}
		}),
		WindShares: mapSlice(report.WindShares, func(share weather.WindShare) api.WindShare {
			return api.WindShare{Relation: api.WindRelation(share.Relation), Percent: share.Percent}
		}),
		MinTempC:    extremes.MinTempC,
		MaxTempC:    extremes.MaxTempC,
		MaxPrecipMm: extremes.MaxPrecipMm,
		MaxWindKmh:  extremes.MaxWindKmh,
	}
}

func mapWeatherSample(sample weather.Sample) api.WeatherSample {
	return api.WeatherSample{
		Kind:         api.WeatherSampleKind(sample.Kind),
		DistanceM:    roundMetres(sample.DistanceM),
		Lat:          roundCoordinate(sample.Lat),
		Lon:          roundCoordinate(sample.Lon),
		ElevationM:   sample.ElevationM,
		HeadingDeg:   sample.HeadingDeg,
		PassAt:       sample.PassAt,
		IsDaylight:   sample.IsDaylight,
		Values:       mapWeatherValues(sample.Values),
		WindRelation: omitZero(api.WindRelation(sample.WindRelation)),
	}
}

func mapWeatherValues(values *weather.Values) *api.WeatherValues {
	if values == nil {
		return nil
	}
	return &api.WeatherValues{
		TempC:                    values.TempC,
		FeelsLikeC:               values.FeelsLikeC,
		PrecipMm:                 values.PrecipMm,
		PrecipProbabilityPercent: values.PrecipProbabilityPercent,
		WindKmh:                  values.WindKmh,
		GustKmh:                  values.GustKmh,
		WindFromDeg:              values.WindFromDeg,
		Code:                     values.Code,
	}
}

func mapStartDay(day weather.StartDay) api.StartDay {
	return api.StartDay{
		Date: types.Date{Time: day.Date},
		Code: day.Code,
		Best: mapBestStart(day.Best),
		Starts: mapSlice(day.Starts, func(start weather.StartOption) api.StartOption {
			return api.StartOption{
				StartAt:     start.StartAt,
				Rating:      api.StartRating(start.Rating),
				Discomfort:  start.Discomfort,
				HazardCount: start.HazardCount,
				IsDaylight:  start.IsDaylight,
			}
		}),
	}
}

func mapBestStart(suggestion *weather.Suggestion) *api.BestStart {
	if suggestion == nil {
		return nil
	}
	return &api.BestStart{
		StartAt:     suggestion.StartAt,
		Reason:      api.BestStartReason(suggestion.Reason),
		HazardCount: suggestion.HazardCount,
	}
}
