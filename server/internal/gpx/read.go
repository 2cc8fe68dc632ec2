// Package gpx reads GPX files, and writes courses as GPX and TCX.
package gpx

import (
	"cmp"
	"encoding/xml"
	"errors"
	"fmt"
	"io"
	"strings"

	"golang.org/x/net/html/charset"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"voral/server/internal/track"
)

// MaxFileBytes is the size of the largest file that Read accepts.
const MaxFileBytes = 10 << 20

// File is what is kept of a GPX file. Timestamps, sensor data, waypoints and author metadata are discarded.
type File struct {
	// Name is empty only when neither the content nor the file name has one.
	Name string
	// Track has at least two points in each segment, and at least one segment.
	Track     track.Track
	IsWikiloc bool
	// WikilocTrailID is empty unless a Wikiloc file links to its trail.
	WikilocTrailID string
}

// Read parses a GPX file in one pass. fileName is only a fallback for the route's name. An unusable file gives one
// of the package's errors; any other error comes from source.
func Read(source io.Reader, fileName string) (File, error) {
	input := &limitedInput{source: source}
	document := parser{decoder: newDecoder(input)}
	parseErr := document.parseTokens()
	if err := cmp.Or(input.err, parseErr); err != nil {
		return File{}, err
	}
	paths := &document.tracks
	route := paths.buildTrack()
	if len(route.Points) == 0 {
		paths = &document.routes
		route = paths.buildTrack()
	}
	switch {
	case paths.pointCount > maxPointCount:
		return File{}, ErrTooManyPoints
	case document.tracks.pointCount+document.routes.pointCount == 1:
		return File{}, ErrSinglePoint
	case len(route.Points) == 0:
		return File{}, ErrNoPoints
	}
	trailID := findWikilocTrailID(document.links)
	return File{
		Name:           chooseName(paths.names, document.name, fileName),
		Track:          route,
		IsWikiloc:      trailID != "" || strings.Contains(strings.ToLower(document.creator), "wikiloc"),
		WikilocTrailID: trailID,
	}, nil
}

// limitedInput enforces MaxFileBytes. It keeps its error, so that a failed transfer is not taken for a faulty file.
type limitedInput struct {
	source    io.Reader
	byteCount int
	err       error
}

func (l *limitedInput) Read(buffer []byte) (int, error) {
	readCount, err := l.source.Read(buffer)
	l.byteCount += readCount
	if l.byteCount > MaxFileBytes {
		l.err = ErrTooLarge
	} else if err != nil && !errors.Is(err, io.EOF) {
		l.err = fmt.Errorf("read GPX at byte_count=%d: %w", l.byteCount, err)
	}
	return readCount, cmp.Or(l.err, err)
}

func newDecoder(source io.Reader) *xml.Decoder {
	decoder := xml.NewDecoder(transform.NewReader(source, unicode.BOMOverride(transform.Nop)))
	// Some producers leave ampersands and HTML entities in names and links.
	decoder.Strict = false
	decoder.Entity = xml.HTMLEntity
	decoder.CharsetReader = func(label string, input io.Reader) (io.Reader, error) {
		// A declaration of UTF-16 is readable only after BOMOverride has decoded the input.
		if strings.HasPrefix(strings.ToLower(label), "utf-16") {
			return input, nil
		}
		decoded, err := charset.NewReaderLabel(label, input)
		if err != nil {
			return nil, ErrEncoding
		}
		return decoded, nil
	}
	return decoder
}

// classifyEnd converts the error that ended tokenising. It returns nil after a complete document, whatever follows it.
func (p *parser) classifyEnd(err error) error {
	syntaxError, isSyntaxError := errors.AsType[*xml.SyntaxError](err)
	switch {
	case errors.Is(err, ErrEncoding):
		return ErrEncoding
	case !p.hasRoot && p.decoder.InputOffset() == 0:
		return ErrNoPoints
	case !p.hasRoot:
		return ErrNotGPX
	case len(p.openElements) == 0:
		return nil
	// encoding/xml distinguishes syntax errors only by their text.
	case errors.Is(err, io.EOF), isSyntaxError && strings.HasPrefix(syntaxError.Msg, "unexpected EOF"):
		return ErrTruncated
	case isSyntaxError && syntaxError.Msg == "invalid UTF-8":
		return ErrEncoding
	default:
		return p.rejectLine(ErrMalformed)
	}
}
