package sampleincidents_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voral/server/api"
	"voral/server/dev/sample"
	"voral/server/dev/sampleincidents"
	"voral/server/dev/terrain"
	"voral/server/internal/apitest"
	"voral/server/internal/app"
	"voral/server/internal/incident"
	"voral/server/internal/osmimport"
	"voral/server/internal/roadtest"
)

func TestSampleIncidents(t *testing.T) {
	server := apitest.Start(t, func(options *app.Options) {
		options.Terrain = terrain.Sample{}
		options.Config.IncidentFeeds = []incident.Feed{sampleincidents.StartFeed(t.Context(), sampleincidents.Records, options.Now)}
	})
	_, err := osmimport.ImportFile(t.Context(), server.Services.Roads, roadtest.GetBundledExtractPath(), osmimport.Options{})
	require.NoError(t, err)
	require.NoError(t, server.RunJob(t, "refresh-incidents"))
	routes, err := sample.BuildRoutes(roadtest.LoadBundledGraph(t))
	require.NoError(t, err)
	client := server.SignInTrialUser(t)

	scoreByFile, detoursByFile := map[string]*int{}, map[string][]api.Alternative{}
	causesByFile, statusByFile := map[string][]api.HazardCause{}, map[string]api.SourceStatus{}
	for _, route := range routes {
		analysis := client.AnalyseTrack(t, route.Track).Analysis
		scoreByFile[route.FileName] = analysis.Score
		if status := analysis.Sources.Incidents.Status; status != api.SourceStatusChecked {
			statusByFile[route.FileName] = status
		}
		for _, found := range analysis.Hazards {
			if found.Type == api.HazardTypeClosure {
				response := client.Get(t, "/hazards/"+found.ID.String()+"/alternatives")
				detoursByFile[route.FileName] = apitest.Decode[api.AlternativePage](t, response, http.StatusOK).Items
			}
			if found.Type == api.HazardTypeClosure || found.Type == api.HazardTypeRoadworks {
				causesByFile[route.FileName] = append(causesByFile[route.FileName], found.Cause)
			}
		}
	}

	t.Run("each lies on its sample route", func(t *testing.T) {
		expected := map[string][]api.HazardCause{
			sample.OrdinoLoop:     {"road_closed"},
			sample.OrdinoBeixalis: {"alternating_traffic"},
			sample.Envalira:       {"works", "works"},
			sample.CanilloEncamp:  {"alternating_traffic", "road_closed"},
			sample.SoldeuTracks:   {"works"},
		}
		assert.Equal(t, expected, causesByFile)
	})
	t.Run("coverage ends at the border", func(t *testing.T) {
		assert.Equal(t, map[string]api.SourceStatus{sample.SeuUrgell: "partial", sample.Angels: "unchecked"}, statusByFile)
	})
	t.Run("closure has detours with a known gain", func(t *testing.T) {
		actual := detoursByFile[sample.OrdinoLoop]

		require.NotEmpty(t, actual)
		for _, item := range actual {
			assert.NotContains(t, item.Result.HazardTypes, api.HazardTypeClosure)
			assert.NotNil(t, item.AddedGainM)
		}
	})
	t.Run("one route's detour raises its score", func(t *testing.T) {
		actual := []int{*scoreByFile[sample.CanilloEncamp], detoursByFile[sample.CanilloEncamp][0].NewScore}

		assert.Equal(t, []int{1, 4}, actual)
	})
}
