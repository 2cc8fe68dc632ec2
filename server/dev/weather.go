package main

import (
	"context"
	"net/http/httptest"

	"voral/server/dev/sampleweather"
	"voral/server/internal/app"
	"voral/server/internal/weather"
)

func addSampleWeather(ctx context.Context, settings devSettings, options *app.Options) {
	if options.Config.Forecast.URL != "" {
		return
	}
	model := sampleweather.NewWeekModel(options.Now)
	if settings.isEmptyScenario {
		model = sampleweather.GetMildConditions
	}
	source := httptest.NewServer(sampleweather.NewHandler(model))
	context.AfterFunc(ctx, source.Close)
	options.Config.Forecast = weather.Config{URL: source.URL, Attribution: sampleweather.Attribution}
}
