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
)

// maxWordsPerElement exceeds the line count of an embedded base64 image of MaxFileBytes.
const maxWordsPerElement = 200_000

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

// attributeLimiter stops a tag with millions of attributes, for which encoding/xml would allocate 70 times the file's
// size. It counts the words from one "<" to the next, other than in comments and CDATA.
type attributeLimiter struct {
	source       io.Reader
	previousByte byte
	isCounting   bool
	wordCount    int
}

func (l *attributeLimiter) Read(buffer []byte) (int, error) {
	readCount, err := l.source.Read(buffer)
	for _, currentByte := range buffer[:readCount] {
		if l.previousByte == '<' {
			l.isCounting, l.wordCount = currentByte != '!', 0
		} else if l.isCounting && isSeparator(l.previousByte) && !isSeparator(currentByte) {
			l.wordCount++
		}
		l.previousByte = currentByte
	}
	if l.wordCount > maxWordsPerElement {
		return 0, ErrTooComplex
	}
	return readCount, err
}

func isSeparator(character byte) bool {
	return character <= ' ' || character == '=' || character == '"' || character == '\''
}

func newDecoder(source io.Reader) *xml.Decoder {
	decoder := xml.NewDecoder(&attributeLimiter{source: transform.NewReader(source, unicode.BOMOverride(transform.Nop))})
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
