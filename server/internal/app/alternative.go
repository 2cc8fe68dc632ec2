package app

import "voral/server/internal/alternative"

func (a *App) addAlternatives(options Options) {
	a.Services.Alternatives = &alternative.Service{
		Pool:     options.Pool,
		Now:      options.Now,
		Library:  a.Services.Library,
		Analyser: a.Services.Analyser,
	}
	a.Jobs = append(a.Jobs, Job{Name: "clear-expired-alternatives", Schedule: "*/10 * * * *", Run: a.Services.Alternatives.ClearExpired})
}
