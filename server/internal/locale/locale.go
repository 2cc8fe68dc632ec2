// Package locale renders texts and quantities in a reader's language and units.
//
// Messages are go-i18n catalogues named catalogues/SUBJECT.LANGUAGE.json.
package locale

import (
	"embed"
	"fmt"
	"io/fs"
	"log/slog"
	"slices"
	"time"

	"github.com/nicksnyder/go-i18n/v2/i18n"
	"golang.org/x/text/language"
)

// Language is an ISO 639-1 code.
type Language string

// Supported languages.
const (
	English Language = "en"
	Spanish Language = "es"
	Catalan Language = "ca"
)

// Languages lists the supported languages.
var Languages = []Language{English, Spanish, Catalan}

// Units is a system of measurement.
type Units string

// Systems of measurement.
const (
	Metric   Units = "metric"
	Imperial Units = "imperial"
)

// Locale is a reader's language and units. The zero value is English and metric.
type Locale struct {
	Language Language
	Units    Units
}

// Values fills a message's template. An int is rendered by FormatNumber and a time.Time by FormatDate. The int under
// the key "Count" also selects the plural form.
type Values map[string]any

//go:embed catalogues/*.json
var catalogues embed.FS

var bundle = mustLoadBundle()

func mustLoadBundle() *i18n.Bundle {
	bundle := i18n.NewBundle(language.English)
	paths, err := fs.Glob(catalogues, "catalogues/*.json")
	if err != nil {
		panic(err)
	}
	for _, path := range paths {
		if _, err := bundle.LoadMessageFileFS(catalogues, path); err != nil {
			panic(fmt.Errorf("load catalogue %s: %w", path, err))
		}
	}
	return bundle
}

// MatchLanguage returns the supported language that an Accept-Language header prefers, or else fallback.
func MatchLanguage(acceptLanguage string, fallback Language) Language {
	tags, _, err := language.ParseAcceptLanguage(acceptLanguage)
	if err != nil {
		return fallback
	}
	for _, tag := range tags {
		base, _ := tag.Base()
		if candidate := Language(base.String()); slices.Contains(Languages, candidate) {
			return candidate
		}
	}
	return fallback
}

// Translate renders the catalogue message messageID. values may be nil. A missing message is logged and rendered
// empty, so that a rider never sees an identifier.
func (l Locale) Translate(messageID string, values Values) string {
	text, err := i18n.NewLocalizer(bundle, string(l.Language)).Localize(&i18n.LocalizeConfig{
		MessageID:    messageID,
		TemplateData: l.formatValues(values),
		PluralCount:  values["Count"],
	})
	if err != nil {
		slog.Error("translate message", "messageId", messageID, "language", l.Language, "error", err)
	}
	return text
}

func (l Locale) formatValues(values Values) Values {
	formatted := make(Values, len(values))
	for name, value := range values {
		switch value := value.(type) {
		case int:
			formatted[name] = l.FormatNumber(float64(value), 0)
		case time.Time:
			formatted[name] = l.FormatDate(value)
		default:
			formatted[name] = value
		}
	}
	return formatted
}
