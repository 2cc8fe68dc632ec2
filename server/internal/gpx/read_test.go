package gpx_test

import (
	"bytes"
	"io"
	"strings"
	"testing"
	"testing/iotest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"

	"voral/server/internal/apperror"
	"voral/server/internal/gpx"
	"voral/server/internal/locale"
	"voral/server/internal/track"
)

const (
	cleanFile = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Test" xmlns="http://www.topografix.com/GPX/1/1">
<trk><name>Àngels</name><trkseg>
<trkpt lat="42.5" lon="1.5"><ele>1000.5</ele></trkpt>
<trkpt lat="42.6" lon="1.5"><ele>1100</ele></trkpt>
</trkseg></trk>
</gpx>`
	extraPoint = `<trkpt lat="42.7" lon="1.5"/>`
)

// editFile applies pairs of old and new text to cleanFile.
func editFile(replacements ...string) string {
	return strings.NewReplacer(replacements...).Replace(cleanFile)
}

func encodeText(t *testing.T, textEncoding encoding.Encoding, text string) string {
	t.Helper()
	encoded, err := textEncoding.NewEncoder().String(text)
	require.NoError(t, err)
	return encoded
}

func readFile(t *testing.T, content, fileName string) gpx.File {
	t.Helper()
	file, err := gpx.Read(strings.NewReader(content), fileName)
	require.NoError(t, err)
	return file
}

func TestReadGivesSameRouteForEachFormOfFile(t *testing.T) {
	expected := gpx.File{Name: "Àngels", Track: track.New([]track.Point{
		{Lat: 42.5, Lon: 1.5, ElevationM: 1000.5, HasElevation: true},
		{Lat: 42.6, Lon: 1.5, ElevationM: 1100, HasElevation: true},
	})}
	for name, content := range map[string]string{
		"no time elements":           cleanFile,
		"time elements":              editFile("</ele>", "</ele><time>2027-01-01T08:00:00Z</time>"),
		"GPX 1.0":                    editFile("1/1", "1/0", `"1.1"`, `"1.0"`),
		"only rte points":            editFile("<trkseg>", "", "</trkseg>", "", "trk", "rte"),
		"rte beside trk":             editFile("<trk>", `<rte><name>Other</name><rtept lat="1" lon="1"/><rtept lat="2" lon="2"/></rte><trk>`),
		"waypoint":                   editFile("<trk>", `<wpt lat="1" lon="1"><ele>5</ele><name>Font</name></wpt><trk>`),
		"no trkseg":                  editFile("<trkseg>", "", "</trkseg>", ""),
		"empty track and segment":    editFile("<trk>", "<trk><name>Empty</name><trkseg/></trk><trk>"),
		"segment of one point":       editFile("<trkseg>", "<trkseg>"+extraPoint+"</trkseg><trkseg>"),
		"point without a fix":        editFile("<trkseg>", `<trkseg><trkpt lat="0" lon="0"/>`),
		"UTF-8 byte order mark":      "\uFEFF" + cleanFile,
		"ISO-8859-1":                 encodeText(t, charmap.ISO8859_1, editFile("UTF-8", "ISO-8859-1")),
		"UTF-16 little-endian":       encodeText(t, unicode.UTF16(unicode.LittleEndian, unicode.UseBOM), editFile("UTF-8", "UTF-16")),
		"UTF-16 declared as UTF-8":   encodeText(t, unicode.UTF16(unicode.BigEndian, unicode.UseBOM), cleanFile),
		"UTF-8 declared as UTF-16":   editFile("UTF-8", "utf-16"),
		"decomposed accent":          editFile("À", "A\u0300"),
		"CRLF after a blank line":    "\r\n" + editFile("\n", "\r\n"),
		"padding after the document": cleanFile + "\x00\x00\x1a",
		"CDATA":                      editFile("Àngels", "\n <![CDATA[Àngels]]> ", "1100", "<![CDATA[1100]]>"),
		"HTML entity":                editFile("À", "&Agrave;"),
		"bare ampersand":             editFile("<trkseg>", "<desc>Pa & vi</desc><trkseg>"),
		"unclosed HTML tag":          editFile("<trkseg>", "<desc>Pa<br>vi</desc><trkseg>"),
		"namespace prefix":           editFile("<?", "<?", "</", "</g:", "<", "<g:", "xmlns", "xmlns:g"),
		"vendor extensions":          editFile("</ele>", "</ele><extensions><x:ele>5</x:ele><x:name>Other</x:name></extensions>"),
		"decimal commas":             editFile(".5", ",5"),
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, expected, readFile(t, content, "route.gpx"))
		})
	}
}

func TestReadOmitsGapFromLength(t *testing.T) {
	const first = `<gpx><trk><trkseg><trkpt lat="42" lon="1"/><trkpt lat="42.045" lon="1"/></trkseg>`
	for name, second := range map[string]string{
		"adjoining segments":   `<trkseg><trkpt lat="42.045" lon="1"/><trkpt lat="42.09" lon="1"/>`,
		"segments 20 km apart": `<trkseg><trkpt lat="42.225" lon="1"/><trkpt lat="42.27" lon="1"/>`,
		"tracks 20 km apart":   `</trk><trk><trkseg><trkpt lat="42.225" lon="1"/><trkpt lat="42.27" lon="1"/>`,
	} {
		t.Run(name, func(t *testing.T) {
			actual := readFile(t, first+second+"</trkseg></trk></gpx>", "").Track

			assert.InDelta(t, 10_000, actual.LengthM(), 10)
			assert.Equal(t, []int{0, 2}, actual.SegmentStarts)
		})
	}
}

func TestReadTellsAbsentFromKnownElevations(t *testing.T) {
	for name, testCase := range map[string]struct {
		first, second string
		expected      []bool
	}{
		"empty":             {"", "1100", []bool{false, true}},
		"not a number":      {"NaN", "n/a", []bool{false, false}},
		"placeholder":       {"-32768", "1e25", []bool{false, false}},
		"leading zero":      {"0.0", "12", []bool{false, true}},
		"zero in mountains": {"1000", "0", []bool{true, false}},
		"zero at the coast": {"12", "0", []bool{true, true}},
	} {
		t.Run(name, func(t *testing.T) {
			points := readFile(t, editFile("1000.5", testCase.first, "1100", testCase.second), "").Track.Points

			assert.Equal(t, testCase.expected, []bool{points[0].HasElevation, points[1].HasElevation})
		})
	}
}

func TestReadAcceptsFileAtBothLimits(t *testing.T) {
	content := editFile("<trkseg>", "<trkseg>"+strings.Repeat(extraPoint, 49_998))
	content += strings.Repeat(" ", gpx.MaxFileBytes-len(content))

	assert.Len(t, readFile(t, content, "").Track.Points, 50_000)
}

func TestReadRejectsFileWithItsCause(t *testing.T) {
	for name, testCase := range map[string]struct {
		content  string
		expected *apperror.Error
	}{
		"empty file":         {"", gpx.ErrNoPoints},
		"only waypoints":     {`<gpx><wpt lat="1" lon="1"/><wpt lat="2" lon="2"/></gpx>`, gpx.ErrNoPoints},
		"one point":          {"<gpx><trk>" + extraPoint + "</trk></gpx>", gpx.ErrSinglePoint},
		"over 10 MB":         {cleanFile + strings.Repeat(" ", gpx.MaxFileBytes), gpx.ErrTooLarge},
		"over 50,000 trkpt":  {"<gpx><trk>" + strings.Repeat(extraPoint, 50_001), gpx.ErrTooManyPoints},
		"over 50,000 rtept":  {"<gpx><rte>" + strings.Repeat(`<rtept lat="1" lon="1"/>`, 50_001) + "</rte></gpx>", gpx.ErrTooManyPoints},
		"deep nesting":       {"<gpx>" + strings.Repeat("<a>", 100), gpx.ErrTooComplex},
		"attribute flood":    {"<gpx " + strings.Repeat("a ", 300_000) + "/>", gpx.ErrTooComplex},
		"KML":                {"<kml><Document/></kml>", gpx.ErrNotGPX},
		"web page":           {"<!doctype html><html><body>Sign in", gpx.ErrNotGPX},
		"ZIP":                {"PK\x03\x04\x14\x00<gpx>", gpx.ErrNotGPX},
		"plain text":         {"42.5,1.5", gpx.ErrNotGPX},
		"cut between tags":   {editFile("</gpx>", ""), gpx.ErrTruncated},
		"cut inside a tag":   {cleanFile[:170], gpx.ErrTruncated},
		"unclosed point":     {editFile("1000.5</ele></trkpt>", "1000.5</ele>"), gpx.ErrMalformed},
		"unknown encoding":   {editFile("UTF-8", "x-unknown"), gpx.ErrEncoding},
		"wrong encoding":     {editFile("À", "\xc0"), gpx.ErrEncoding},
		"latitude beyond 90": {editFile("42.6", "142.6"), gpx.ErrInvalidCoordinate},
		"missing longitude":  {editFile(` lon="1.5"`, ""), gpx.ErrInvalidCoordinate},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := gpx.Read(strings.NewReader(testCase.content), "")

			assert.ErrorIs(t, err, testCase.expected)
			assert.NotEmpty(t, locale.Locale{}.Translate(testCase.expected.CauseID, locale.Values{"Line": 1}))
		})
	}
}

func TestReadReturnsErrorOfSource(t *testing.T) {
	_, err := gpx.Read(io.MultiReader(strings.NewReader("<gpx>"), iotest.ErrReader(io.ErrClosedPipe)), "")

	assert.ErrorIs(t, err, io.ErrClosedPipe)
}

func TestReadDoesNotExpandDeclaredEntities(t *testing.T) {
	content := editFile("<gpx", `<!DOCTYPE gpx [<!ENTITY title "Expanded">]><gpx`, "Àngels", "&title;")

	assert.Equal(t, "&title;", readFile(t, content, "").Name)
}

func FuzzRead(f *testing.F) {
	f.Add([]byte(cleanFile))
	f.Add([]byte(editFile("UTF-8", "ISO-8859-1", "<trkseg>", "", "</trkseg>", "", "trk", "rte")))
	f.Add([]byte(editFile("<trk>", `<metadata><name><![CDATA[a]]></name><link href="https://loc.wiki/t/1"/></metadata><trk>`+extraPoint)))
	f.Fuzz(func(t *testing.T, content []byte) {
		file, err := gpx.Read(bytes.NewReader(content), "")
		if err != nil {
			require.ErrorIs(t, err, &apperror.Error{Code: "file_not_recognised"})
			return
		}
		written := readFile(t, writeGPX(t, gpx.Course{Name: file.Name, Track: file.Track}), "")
		require.InDelta(t, file.Track.LengthM(), written.Track.LengthM(), 1)
	})
}
