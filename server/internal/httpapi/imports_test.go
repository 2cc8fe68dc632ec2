package httpapi_test

import (
	"bytes"
	"fmt"
	"math"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"voral/server/api"
	"voral/server/internal/apitest"
)

const unnamedGPX = `<gpx><trk><trkseg><trkpt lat="42" lon="1"/><trkpt lat="42.09" lon="1"/></trkseg></trk></gpx>`

func previewFile(t *testing.T, client *apitest.Client, fileName, content string) api.ImportPreview {
	t.Helper()
	return apitest.Decode[api.ImportPreview](t, client.UploadFile(t, "/imports/preview", fileName, []byte(content), nil), http.StatusOK)
}

func importFile(t testing.TB, client *apitest.Client, content []byte) api.Route {
	t.Helper()
	response := client.UploadFile(t, "/routes", "document", content, map[string]string{"bikeType": "road"})
	return apitest.Decode[api.Route](t, response, http.StatusCreated)
}

func countRoutes(t *testing.T, client *apitest.Client) int {
	t.Helper()
	return apitest.Decode[api.RoutePage](t, client.Get(t, "/routes"), http.StatusOK).TotalCount
}

func TestPreviewImport(t *testing.T) {
	server := apitest.Start(t)
	client := server.SignInFreeUser(t)

	t.Run("describes the file without storing it", func(t *testing.T) {
		actual := previewFile(t, client, "Pal.gpx", unnamedGPX)

		assert.Equal(t, api.ImportPreview{Name: "Pal", Source: "gpx", DistanceM: 10_007.6, Outlines: []string{"_cj_G_ibEoqP?"}}, actual)
		assert.Equal(t, 0, countRoutes(t, client))
	})

	t.Run("decodes a percent-encoded file name", func(t *testing.T) {
		assert.Equal(t, "Els Àngels", previewFile(t, client, "Els%20%C3%80ngels.gpx", unnamedGPX).Name)
	})

	t.Run("names a file without any name in the rider's language", func(t *testing.T) {
		assert.Equal(t, "Ruta importada", previewFile(t, client.WithHeader("Accept-Language", "ca"), ".gpx", unnamedGPX).Name)
	})

	t.Run("recognises a Wikiloc trail", func(t *testing.T) {
		metadata := `<metadata><link href="https://es.wikiloc.com/rutas-ciclismo/pal-4321"/></metadata>`

		actual := previewFile(t, client, "document", strings.Replace(unnamedGPX, "<trk>", metadata+"<trk>", 1))

		assert.Equal(t, api.RouteSourceWikiloc, actual.Source)
		assert.Equal(t, new("4321"), actual.WikilocTrailID)
	})

	t.Run("finds a duplicate only in the rider's own library", func(t *testing.T) {
		owner := server.SignInFreeUser(t)
		route := importFile(t, owner, []byte(unnamedGPX))

		assert.Equal(t, &api.RouteReference{ID: route.ID, Name: "document"}, previewFile(t, owner, "copy.gpx", unnamedGPX).Duplicate)
		assert.Nil(t, previewFile(t, client, "copy.gpx", unnamedGPX).Duplicate)
	})
}

func TestUploadRejectsFileWithCauseAndCreatesNoRoute(t *testing.T) {
	client := apitest.Start(t).SignInFreeUser(t)
	const tooLarge = "It's over 10\u00a0MB. Export a simplified track or split it into stages."
	for name, testCase := range map[string]struct {
		content        string
		expectedStatus int
		expectedCause  string
	}{
		"empty":                  {"", 422, "It has no track points. Export the route again as a GPX track."},
		"damaged":                {"<gpx>\n<trk>\n</gpx>", 422, "It's damaged at line 3. Download or export it again."},
		"over the file limit":    {unnamedGPX + strings.Repeat(" ", 10<<20), 413, tooLarge},
		"over the request limit": {unnamedGPX + strings.Repeat(" ", 12<<20), 413, tooLarge},
	} {
		t.Run(name, func(t *testing.T) {
			response := client.UploadFile(t, "/routes", "a.gpx", []byte(testCase.content), map[string]string{"bikeType": "road"})

			expected := api.Error{Code: "file_not_recognised", Message: "File not recognised. " + testCase.expectedCause, Cause: &testCase.expectedCause}
			assert.Equal(t, expected, apitest.Decode[api.Error](t, response, testCase.expectedStatus))
			assert.Equal(t, 0, countRoutes(t, client))
		})
	}
}

func TestUploadForm(t *testing.T) {
	client := apitest.Start(t).SignInFreeUser(t).WithHeader("Content-Type", "multipart/form-data; boundary=b")
	formatPart := func(name, value string) string {
		return fmt.Sprintf("--b\r\nContent-Disposition: form-data; name=%q\r\nContent-Type: application/octet-stream\r\n\r\n%s\r\n", name, value)
	}
	file, bikeType, end := formatPart("file", unnamedGPX), formatPart("bikeType", "gravel"), "--b--\r\n"
	for name, testCase := range map[string]struct {
		body           string
		expectedStatus int
	}{
		"accepts a file without extension or GPX type": {file + bikeType + end, 201},
		"accepts fields before the file":               {bikeType + file + end, 201},
		"requires a file":                              {bikeType + end, 400},
		"requires a bike type":                         {file + end, 400},
		"rejects an unknown bike type":                 {file + formatPart("bikeType", "tandem") + end, 400},
		"rejects a malformed list id":                  {file + bikeType + formatPart("listId", "7") + end, 400},
		"rejects an interrupted body":                  {bikeType + file, 400},
	} {
		t.Run(name, func(t *testing.T) {
			client.Post(t, "/routes", []byte(testCase.body)).RequireStatus(t, testCase.expectedStatus)
		})
	}
}

// BenchmarkImportLargestFile uploads a recording of 10 MB and 50,000 points. Its allocations include the client's.
func BenchmarkImportLargestFile(b *testing.B) {
	client := apitest.Start(b).SignInTrialUser(b)
	content := bytes.NewBufferString("<gpx><trk><trkseg>\n")
	for index := range 50_000 {
		step := float64(index)
		fmt.Fprintf(content, `<trkpt lat="%.7f" lon="%.7f"><ele>%.1f</ele><time>2027-05-12T08:00:00.000Z</time>`+
			"<extensions><ns3:TrackPointExtension><ns3:hr>140</ns3:hr></ns3:TrackPointExtension></extensions></trkpt>\n  ",
			41+step*3e-5, 1.5+math.Sin(step/300)/100, 1500+400*math.Sin(step/2000))
	}
	content.WriteString("</trkseg></trk></gpx>")
	b.SetBytes(int64(content.Len()))
	b.ReportAllocs()
	for b.Loop() {
		importFile(b, client, content.Bytes())
	}
}
