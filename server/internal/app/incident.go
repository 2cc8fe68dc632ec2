package app

import (
	"net/http"

	"voral/server/internal/incident"
)

func (a *App) addIncidents(options Options) error {
	locator, err := incident.NewLocator(a.Services.Roads)
	if err != nil {
		return err
	}
	a.Services.Incidents = incident.NewStore(options.Pool, options.Now)
	a.IncidentRefresher = incident.Refresher{
		Store:   a.Services.Incidents,
		Locator: locator,
		Client:  &http.Client{Timeout: incident.FetchTimeout},
		Feeds:   options.Config.IncidentFeeds,
	}
	a.Jobs = append(a.Jobs, Job{Name: "refresh-incidents", Schedule: "*/5 * * * *", Run: a.IncidentRefresher.RefreshFeeds})
	return nil
}
