// Package gpx reads GPX files, and writes courses as GPX and TCX.
package gpx

import (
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

// Read parses a GPX file in one pass. fileName is only a fallback for the route's name. An unusable file gives a
// *RejectionError; any other error comes from source.
func Read(source io.Reader, fileName string) (File, error) {
	limitedSource := &io.LimitedReader{R: source, N: MaxFileBytes + 1}
	document := parser{decoder: newDecoder(limitedSource)}
	err := document.parseTokens()
	if limitedSource.N == 0 {
		return File{}, &RejectionError{Cause: CauseTooLarge}
	}
	if err != nil {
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
		return File{}, &RejectionError{Cause: CauseTooManyPoints}
	case document.tracks.pointCount+document.routes.pointCount == 1:
		return File{}, &RejectionError{Cause: CauseSinglePoint}
	case len(route.Points) == 0:
		return File{}, &RejectionError{Cause: CauseNoPoints}
	}
	trailID := findWikilocTrailID(document.links)
	return File{
		Name:           chooseName(paths.names, document.name, fileName),
		Track:          route,
		IsWikiloc:      trailID != "" || strings.Contains(strings.ToLower(document.creator), "wikiloc"),
		WikilocTrailID: trailID,
	}, nil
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
			return nil, &RejectionError{Cause: CauseEncoding, Line: 1}
		}
		return decoded, nil
	}
	return decoder
}

// classifyEnd converts the error that ended tokenising. It returns nil after a complete document, whatever follows it.
func (p *parser) classifyEnd(err error) error {
	if rejection, isRejection := errors.AsType[*RejectionError](err); isRejection {
		return rejection
	}
	syntaxError, isSyntaxError := errors.AsType[*xml.SyntaxError](err)
	switch {
	case !isSyntaxError && !errors.Is(err, io.EOF):
		return fmt.Errorf("read GPX: %w", err)
	case !p.hasRoot && p.decoder.InputOffset() == 0:
		return &RejectionError{Cause: CauseNoPoints}
	case !p.hasRoot:
		return &RejectionError{Cause: CauseNotGPX}
	case len(p.openElements) == 0:
		return nil
	// encoding/xml distinguishes syntax errors only by their text.
	case !isSyntaxError || strings.HasPrefix(syntaxError.Msg, "unexpected EOF"):
		return &RejectionError{Cause: CauseTruncated}
	case syntaxError.Msg == "invalid UTF-8":
		return p.rejectLine(CauseEncoding)
	default:
		return p.rejectLine(CauseMalformed)
	}
}
