package buildings

import (
	_ "embed"
	"net/http"
	"regexp"

	"foyer/internal/apperr"
	"foyer/internal/auth"
	"foyer/internal/page"
)

//go:embed join.html
var joinPageSource string

var (
	joinPage    = page.MustParse("invitation.page.heading", joinPageSource)
	codePattern = regexp.MustCompile(`^[A-Z2-9]{8}$`)
)

// serveJoinPage passes the code of an invitation link to the app. It runs no query, so the response
// does not reveal whether the code exists.
func serveJoinPage(w http.ResponseWriter, r *http.Request) {
	code := auth.NormalizeCode(r.PathValue("code"))
	if !codePattern.MatchString(code) {
		apperr.WriteProblem(w, r, apperr.NewNotFound())
		return
	}
	w.Header().Set("X-Robots-Tag", "noindex")
	joinPage.Render(w, r, http.StatusOK, struct{ Code, FormattedCode string }{code, formatCode(code)})
}
