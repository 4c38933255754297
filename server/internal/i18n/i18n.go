// Package i18n renders the text of notifications, mail, pages and PDFs in a member's language.
//
// Messages live in locales/<feature>.<locale>.json. They are Go text templates with these
// functions: {{translate "report.status" .status}}, {{formatDate .time .timeZone}} and
// {{formatDateTime .time .timeZone}}, where .time is in RFC 3339 format.
package i18n

import (
	"embed"
	"io/fs"
	"log/slog"
	"sync"
	texttemplate "text/template"
	"time"

	goi18n "github.com/nicksnyder/go-i18n/v2/i18n"
	"github.com/nicksnyder/go-i18n/v2/i18n/template"
	"github.com/samber/lo"
	"golang.org/x/text/language"
)

//go:embed locales/*.json
var catalogueFiles embed.FS

// Params are the values of a message template. The value "count" selects the plural form.
type Params = map[string]any

var getBundle = sync.OnceValue(func() *goi18n.Bundle {
	bundle := goi18n.NewBundle(language.English)
	for _, path := range lo.Must(fs.Glob(catalogueFiles, "locales/*.json")) {
		lo.Must(bundle.LoadMessageFileFS(catalogueFiles, path))
	}
	return bundle
})

// cachedParser lets go-i18n cache templates with functions. That is safe here, because a message
// belongs to one locale and so always receives equivalent functions.
type cachedParser struct{ template.TextParser }

func (*cachedParser) Cacheable() bool { return true }

// Translate renders the message key. On a catalogue error it logs and returns key.
func Translate(locale, key string, params Params) string {
	config := &goi18n.LocalizeConfig{
		MessageID:      key,
		TemplateData:   params,
		PluralCount:    params["count"],
		TemplateParser: &cachedParser{template.TextParser{Funcs: createTemplateFunctions(locale)}},
	}
	// A count that was stored as JSON comes back as a float, which go-i18n rejects.
	if count, ok := config.PluralCount.(float64); ok {
		config.PluralCount = int(count)
	}
	text, err := goi18n.NewLocalizer(getBundle(), locale).Localize(config)
	if err != nil {
		slog.Error("translation failed", "locale", locale, "key", key, "error", err)
		return key
	}
	return text
}

func createTemplateFunctions(locale string) texttemplate.FuncMap {
	bindFormatter := func(format func(string, time.Time, string) string) func(string, string) (string, error) {
		return func(timestamp, timeZone string) (string, error) {
			instant, err := time.Parse(time.RFC3339, timestamp)
			return format(locale, instant, timeZone), err
		}
	}
	return texttemplate.FuncMap{
		"translate":      func(prefix, value string) string { return Translate(locale, prefix+"."+value, nil) },
		"formatDate":     bindFormatter(FormatDate),
		"formatDateTime": bindFormatter(FormatDateTime),
	}
}
