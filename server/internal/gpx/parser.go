package gpx

import (
	"encoding/xml"
	"slices"
	"strings"

	"voral/server/internal/apperror"
	"voral/server/internal/locale"
)

const (
	maxPointCount   = 50_000
	maxElementDepth = 64
)

// parser collects the contents of a document from its tokens. Elements are identified by local name and parent, so
// that any namespace prefix works and an extension's element of the same name is not mistaken for GPX.
type parser struct {
	decoder      *xml.Decoder
	hasRoot      bool
	openElements []string
	// text is the character data since the last start tag.
	text []byte

	creator string
	name    string
	links   []string
	tracks  pathCollection
	routes  pathCollection
}

func (p *parser) parseTokens() error {
	for {
		token, err := p.decoder.RawToken()
		if err != nil {
			return p.classifyEnd(err)
		}
		switch token := token.(type) {
		case xml.StartElement:
			err = p.startElement(token)
		case xml.EndElement:
			err = p.endElement(token)
		case xml.CharData:
			p.text = append(p.text, token...)
		}
		if err != nil {
			return err
		}
	}
}

func (p *parser) startElement(element xml.StartElement) error {
	p.openElements = append(p.openElements, strings.ToLower(element.Name.Local))
	p.text = p.text[:0]
	switch {
	case len(p.openElements) > maxElementDepth:
		return ErrTooComplex
	case !p.hasRoot && p.openElements[0] != "gpx":
		return ErrNotGPX
	case !p.hasRoot:
		p.hasRoot, p.creator = true, findAttribute(element, "creator")
	case p.isAt("trk", "trkseg", "trkpt"), p.isAt("trk", "trkpt"):
		if p.tracks.pointCount == maxPointCount {
			return ErrTooManyPoints
		}
		return p.startPoint(&p.tracks, element)
	case p.isAt("rte", "rtept"):
		return p.startPoint(&p.routes, element)
	case p.isAt("trk"), p.isAt("trk", "trkseg"):
		p.tracks.endSegment()
	case p.isAt("metadata", "link"):
		p.links = append(p.links, findAttribute(element, "href"))
	}
	return nil
}

func (p *parser) startPoint(paths *pathCollection, element xml.StartElement) error {
	point, isValid := parsePosition(findAttribute(element, "lat"), findAttribute(element, "lon"))
	if !isValid {
		return p.rejectLine(ErrInvalidCoordinate)
	}
	paths.addPoint(point)
	return nil
}

func (p *parser) endElement(element xml.EndElement) error {
	if !p.hasRoot {
		return ErrNotGPX
	}
	name := strings.ToLower(element.Name.Local)
	// A description can hold unescaped HTML with unclosed tags.
	if index := slices.Index(p.openElements, name); index >= 0 && (name == "desc" || name == "cmt") {
		p.openElements = p.openElements[:index+1]
	}
	depth := len(p.openElements)
	if depth == 0 || p.openElements[depth-1] != name {
		return p.rejectLine(ErrMalformed)
	}
	switch {
	case p.isAt("trk", "trkseg", "trkpt", "ele"), p.isAt("trk", "trkpt", "ele"):
		p.tracks.setElevation(string(p.text))
	case p.isAt("rte", "rtept", "ele"):
		p.routes.setElevation(string(p.text))
	case p.isAt("trk", "name"):
		p.tracks.pathName = string(p.text)
	case p.isAt("rte", "name"):
		p.routes.pathName = string(p.text)
	case p.isAt("trk"):
		p.tracks.endPath()
	case p.isAt("rte"):
		p.routes.endPath()
	// GPX 1.0 has no metadata element.
	case p.isAt("metadata", "name"), p.isAt("name"):
		p.name = string(p.text)
	case p.isAt("url"):
		p.links = append(p.links, string(p.text))
	}
	p.openElements = p.openElements[:depth-1]
	return nil
}

// isAt reports whether path names the open elements below the root.
func (p *parser) isAt(path ...string) bool {
	return slices.Equal(p.openElements[1:], path)
}

func (p *parser) rejectLine(rejection *apperror.Error) error {
	line, _ := p.decoder.InputPos()
	return rejection.WithValues(locale.Values{"Line": line})
}

func findAttribute(element xml.StartElement, name string) string {
	for _, attribute := range element.Attr {
		if strings.EqualFold(attribute.Name.Local, name) {
			return attribute.Value
		}
	}
	return ""
}
