package privacy

import (
	_ "embed"
	"net/http"

	"foyer/internal/apperr"
	"foyer/internal/page"
)

var (
	//go:embed privacy.html
	privacySource string
	privacyPage   = page.MustParse("privacy.page.title", privacySource)

	//go:embed delete_account.html
	deletionSource string
	deletionPage   = page.MustParse("deletion.page.title", deletionSource)
)

// Each section has the messages "privacy.page.<section>.title" and "privacy.page.<section>.text".
var privacySections = []string{"controller", "stored", "visibility", "services", "retention", "rights"}

type deletionForm struct {
	Email      string
	ErrorKey   string
	IsAccepted bool
}

func servePrivacyPage(w http.ResponseWriter, r *http.Request) {
	privacyPage.Render(w, r, http.StatusOK, privacySections)
}

func serveDeletionForm(w http.ResponseWriter, r *http.Request) {
	deletionPage.Render(w, r, http.StatusOK, deletionForm{})
}

// submitDeletionForm needs no CSRF token, because the request's only credential is in its body.
func (h *Handler) submitDeletionForm(w http.ResponseWriter, r *http.Request) {
	email := r.PostFormValue("email")
	user, err := h.Auth.VerifyCredentials(r.Context(), email, r.PostFormValue("password"))
	if err == nil {
		err = h.createDeletionRequest(r.Context(), user.ID)
	}
	if err != nil {
		status := apperr.ToProblem(r.Context(), err).Status
		deletionPage.Render(w, r, status, deletionForm{Email: email, ErrorKey: getErrorKey(status)})
		return
	}
	deletionPage.Render(w, r, http.StatusOK, deletionForm{IsAccepted: true})
}

func getErrorKey(status int) string {
	switch {
	case status == http.StatusTooManyRequests:
		return "deletion.page.error.attempts"
	case status < http.StatusInternalServerError:
		return "deletion.page.error.credentials"
	default:
		return "deletion.page.error.internal"
	}
}
