package account_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"foyer/internal/api"
	"foyer/internal/servertest"
)

func TestUpdateProfileTrimsDisplayName(t *testing.T) {
	f := createFixture(t)

	f.resident.Patch("/me", api.UpdateProfileRequest{DisplayName: new(" Maria Berg ")}).RequireSuccess()

	assert.Equal(t, "Maria Berg", servertest.Decode[api.User](f.resident.Get("/me")).DisplayName)
}

func TestUpdateProfileKeepsOmittedFields(t *testing.T) {
	f := createFixture(t)

	user := servertest.Decode[api.User](f.resident.Patch("/me", api.UpdateProfileRequest{Locale: new(api.LocaleDe)}))

	assert.Equal(t, api.LocaleDe, user.Locale)
	assert.Equal(t, "Resident 1A", user.DisplayName)
}

func TestUpdateProfileRejectsBlankDisplayName(t *testing.T) {
	f := createFixture(t)

	response := f.resident.Patch("/me", api.UpdateProfileRequest{DisplayName: new("  ")})

	assert.Contains(t, response.GetFieldErrors(), "displayName")
}

func TestUpdateProfilePublishesChangeToOtherDevices(t *testing.T) {
	f := createFixture(t)
	socket := f.resident.SignInAgain().OpenSocket()

	f.resident.Patch("/me", api.UpdateProfileRequest{DisplayName: new("Maria Berg")}).RequireSuccess()

	assert.Contains(t, servertest.WaitForEvent[api.ChangedEvent](socket, "changed").Resources, api.ResourceMe)
}

func TestUpdatedLocaleAppliesToMail(t *testing.T) {
	f := createFixture(t)
	f.resident.Patch("/me", api.UpdateProfileRequest{Locale: new(api.LocaleDe)}).RequireSuccess()

	f.requestReset(f.resident.Email).RequireSuccess()

	assert.Equal(t, "Ihr Foyer-Passwort zurücksetzen", f.receiveLatestMail().Subject)
}

func TestUpdateProfileRejectsNameOfUnicodeWhiteSpace(t *testing.T) {
	f := createFixture(t)

	response := f.resident.Patch("/me", api.UpdateProfileRequest{DisplayName: new("\u00a0\u3000\u0085\v")})

	assert.Equal(t, map[string]string{"displayName": "required"}, response.GetFieldErrors())
}
