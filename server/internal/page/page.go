// Package page renders the server's few public web pages in one layout.
package page

import (
	"bytes"
	_ "embed"
	"html/template"
	"net/http"

	"golang.org/x/text/language"

	"foyer/internal/apperr"
	"foyer/internal/i18n"
)

//go:embed layout.html
var layoutSource string

var localeMatcher = language.NewMatcher([]language.Tag{language.English, language.German})

// Template is a page in the shared layout.
type Template struct {
	titleKey string
	html     *template.Template
}

// view is the value of a template: it reads {{.Data}} and calls {{.Translate "key"}}.
type view struct {
	Locale string
	Title  string
	Data   any
}

func (v view) Translate(key string) string { return i18n.Translate(v.Locale, key, nil) }

// MustParse returns the page whose heading is the message titleKey and whose body is contentSource.
func MustParse(titleKey, contentSource string) *Template {
	layout := template.Must(template.New("layout").Parse(layoutSource))
	template.Must(layout.New("content").Parse(contentSource))
	return &Template{titleKey: titleKey, html: layout}
}

// Render responds with the page in the browser's language.
func (t *Template) Render(w http.ResponseWriter, r *http.Request, status int, data any) {
	tag, _ := language.MatchStrings(localeMatcher, r.Header.Get("Accept-Language"))
	base, _ := tag.Base()
	locale := base.String()

	var content bytes.Buffer
	if err := t.html.Execute(&content, view{Locale: locale, Title: i18n.Translate(locale, t.titleKey, nil), Data: data}); err != nil {
		apperr.WriteProblem(w, r, err)
		return
	}
	w.Header().Set("Content-Type", "text/html; charset=utf-8")
	w.Header().Set("Content-Security-Policy", "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'")
	w.WriteHeader(status)
	// A write error means that the client has disconnected.
	_, _ = content.WriteTo(w)
}
