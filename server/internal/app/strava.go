package app

import "voral/server/internal/strava"

func (a *App) addStrava(options Options) (err error) {
	tokenKey := options.Config.DeriveKey("strava-tokens")
	a.Services.Strava, err = strava.NewService(options.Pool, options.Now, options.Config.Strava, tokenKey)
	return err
}
