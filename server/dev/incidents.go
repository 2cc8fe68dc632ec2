package main

import (
	"context"

	"voral/server/dev/sampleincidents"
	"voral/server/internal/app"
	"voral/server/internal/incident"
)

// addIncidentStandIn configures the sample feed unless the environment names a feed.
func addIncidentStandIn(ctx context.Context, settings devSettings, options *app.Options) {
	if len(settings.IncidentFeeds) > 0 {
		return
	}
	records := sampleincidents.Records
	if settings.isEmptyScenario {
		records = nil
	}
	options.Config.IncidentFeeds = []incident.Feed{sampleincidents.StartFeed(ctx, records, options.Now)}
}

// readSampleIncidents reads the sample feed before the first analysis. A configured feed, which may be slow, is left
// to the scheduled job.
func readSampleIncidents(ctx context.Context, settings devSettings, server *app.App) error {
	if len(settings.IncidentFeeds) > 0 {
		return nil
	}
	return server.IncidentRefresher.RefreshFeeds(ctx)
}
