package app

import "voral/server/internal/weather"

func (a *App) addWeather(options Options) {
	a.Services.Weather = weather.NewService(options.Pool, options.Config.Forecast, options.Now)
	a.Jobs = append(a.Jobs, Job{Name: "refresh-forecasts", Schedule: weather.RefreshSchedule, Run: a.Services.Weather.RefreshForecasts})
}
