package app

import "voral/server/internal/community"

// addCommunity needs the library.
func (a *App) addCommunity(options Options) {
	a.Services.Community = &community.Service{
		Pool: options.Pool, Library: a.Services.Library, Analyser: a.Services.Analyser, Now: options.Now,
	}
}
