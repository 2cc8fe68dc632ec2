// Package gpx reads GPX files, and writes courses as GPX and TCX.
package gpx

import (
	"cmp"
	"encoding/xml"
	"errors"
	"io"
	"strings"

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

// classifyEnd converts the error that ended tokenising. It returns nil after a complete document, whatever follows it.
func (p *parser) classifyEnd(err error) error {
	syntaxError, isSyntaxError := errors.AsType[*xml.SyntaxError](err)
	switch {
	case errors.Is(err, ErrEncoding), errors.Is(err, ErrTooComplex):
		return err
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
