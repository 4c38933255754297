package notifications

import (
	"crypto/hmac"
	"crypto/sha256"
	_ "embed"
	"encoding/hex"
	"net/http"
	"net/url"

	"github.com/google/uuid"

	"foyer/internal/apperr"
	"foyer/internal/page"
)

const unsubscribePath = "/mail/unsubscribe"

//go:embed unsubscribe.html
var unsubscribeSource string

var unsubscribePage = page.MustParse("notification.unsubscribe.heading", unsubscribeSource)

// serveUnsubscribePage asks on GET and unsubscribes on POST, because mail scanners follow links.
func (s *Service) serveUnsubscribePage(w http.ResponseWriter, r *http.Request) {
	query := r.URL.Query()
	userID, err := uuid.Parse(query.Get("user"))
	if err != nil || !hmac.Equal([]byte(query.Get("signature")), []byte(s.signUserID(userID))) {
		unsubscribePage.Render(w, r, http.StatusNotFound, "invalid")
		return
	}
	if r.Method != http.MethodPost {
		unsubscribePage.Render(w, r, http.StatusOK, "confirm")
		return
	}
	if err := s.Store.DisableNotificationMail(r.Context(), userID); err != nil {
		apperr.WriteProblem(w, r, err)
		return
	}
	unsubscribePage.Render(w, r, http.StatusOK, "done")
}

func (s *Service) createUnsubscribeURL(userID uuid.UUID) string {
	query := url.Values{"user": {userID.String()}, "signature": {s.signUserID(userID)}}
	return s.Settings.PublicURL + unsubscribePath + "?" + query.Encode()
}

func (s *Service) signUserID(userID uuid.UUID) string {
	mac := hmac.New(sha256.New, []byte(s.Settings.JWTSecret))
	mac.Write([]byte("unsubscribe:" + userID.String()))
	return hex.EncodeToString(mac.Sum(nil))
}
