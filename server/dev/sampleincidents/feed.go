// Package sampleincidents stands in for a DATEX II 3 feed that covers Andorra, with invented incidents on the sample
// routes.
package sampleincidents

import (
	"context"
	_ "embed"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"text/template"
	"time"

	"github.com/paulmach/orb"

	"voral/server/internal/incident"
)

// Record is a situation record in both directions.
type Record struct {
	ManagementType string
	RoadRef        string
	From, To       orb.Point
	// DayCount is the duration from yesterday at noon, or 0 for no end.
	DayCount int
}

// Records lie on the sample routes.
var Records = []Record{
	// Avinguda de Joan Martí in Encamp, which has a detour on either side.
	{"roadClosed", "", orb.Point{1.57386, 42.53207}, orb.Point{1.57652, 42.53278}, 0},
	// Below the Collada de Beixalís.
	{"singleAlternateLineTraffic", "CS-210", orb.Point{1.55412, 42.52928}, orb.Point{1.54791, 42.52775}, 21},
	// Ransol to El Tarter, on the way to the Port d'Envalira.
	{"narrowLanes", "CG-2", orb.Point{1.63986, 42.57920}, orb.Point{1.65177, 42.57830}, 0},
}

// andorraOutline runs a little outside the border.
var andorraOutline = orb.Ring{
	{1.43, 42.42}, {1.54, 42.41}, {1.68, 42.46}, {1.75, 42.50}, {1.80, 42.58}, {1.74, 42.63},
	{1.60, 42.65}, {1.47, 42.67}, {1.41, 42.60}, {1.39, 42.48}, {1.43, 42.42},
}

//go:embed feed.xml.tmpl
var documentSource string

var documentTemplate = template.Must(template.New("feed").
	Funcs(template.FuncMap{"formatTime": func(value time.Time) string { return value.Format(time.RFC3339) }}).
	Parse(documentSource))

// StartFeed serves records on loopback until ctx ends, and returns the configuration that reads them.
func StartFeed(ctx context.Context, records []Record, now func() time.Time) incident.Feed {
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("Content-Type", "application/xml")
		startedAt := now().Truncate(24 * time.Hour).Add(-12 * time.Hour)
		values := map[string]any{"PublishedAt": now(), "StartedAt": startedAt, "Records": records}
		if err := documentTemplate.Execute(writer, values); err != nil {
			slog.Warn("write sample incident feed", "error", err)
		}
	}))
	context.AfterFunc(ctx, server.Close)
	return incident.Feed{
		Name:        "sample",
		Format:      incident.FormatDatex3,
		URL:         server.URL,
		Attribution: "Sample incidents",
		Coverage:    incident.Coverage{{andorraOutline}},
	}
}
