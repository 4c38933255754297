package privacy_test

import (
	"net/http"
	"net/url"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"foyer/internal/ratelimit"
	"foyer/internal/servertest"
)

func (f *fixture) submitDeletionForm(email, password string) *servertest.Response {
	form := url.Values{"email": {email}, "password": {password}}
	headers := map[string]string{"Content-Type": "application/x-www-form-urlencoded"}
	return f.CreateAnonymousClient().SendRequest(http.MethodPost, "/delete-account", headers, strings.NewReader(form.Encode()))
}

func TestPagesUseBrowserLanguage(t *testing.T) {
	client := servertest.CreateServer(t).CreateAnonymousClient()

	for _, path := range []string{"/privacy", "/delete-account"} {
		for locale, expected := range map[string]string{"en": "without your name", "de": "ohne Ihren Namen"} {
			content := string(client.SendRequest(http.MethodGet, path, map[string]string{"Accept-Language": locale}, nil).Body)
			assert.Contains(t, content, expected, path)
			assert.NotContains(t, content, ".page.", "untranslated key in %s", path)
		}
	}
}

func TestDeletionFormCreatesRequest(t *testing.T) {
	f := createFixture(t)

	response := f.submitDeletionForm(f.resident.Email, f.resident.Password)

	assert.Contains(t, string(response.Body), "Your account is closed")
	assert.Len(t, listRequests(f.manager), 1)
}

func TestConcurrentDeletionFormsNotifyOnce(t *testing.T) {
	f := createFixture(t)

	var requests sync.WaitGroup
	for range 4 {
		requests.Go(func() {
			assert.Less(t, f.submitDeletionForm(f.resident.Email, f.resident.Password).Status, http.StatusInternalServerError)
		})
	}
	requests.Wait()

	assert.Len(t, f.manager.ListNotificationKinds(), 1)
}

func TestDeletionFormRejectsWrongCredentials(t *testing.T) {
	f := createFixture(t)

	for _, email := range []string{f.resident.Email, "nobody@example.org", "", "nul\x00", "\xff"} {
		assert.Contains(t, string(f.submitDeletionForm(email, "wrong password").Body), "address or password is wrong", "email %q", email)
	}
	assert.Empty(t, listRequests(f.manager))
}

func TestDeletionFormKeepsAddressAsEscapedText(t *testing.T) {
	f := createFixture(t)

	response := f.submitDeletionForm(`"><b>`, "wrong password")

	assert.Contains(t, string(response.Body), `value="&#34;&gt;&lt;b&gt;"`)
}

func TestDeletionFormLimitsWrongPasswords(t *testing.T) {
	f := createFixture(t)
	for range ratelimit.AccountFailures.Limit {
		f.submitDeletionForm(f.resident.Email, "wrong password")
	}

	assert.Contains(t, string(f.submitDeletionForm(f.resident.Email, f.resident.Password).Body), "Too many attempts")
}
