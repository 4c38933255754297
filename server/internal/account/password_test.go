package account_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"foyer/internal/api"
	"foyer/internal/ratelimit"
)

func TestChangePasswordReplacesPassword(t *testing.T) {
	f := createFixture(t)

	f.changePassword(f.resident.Password).RequireSuccess()

	assert.Equal(t, http.StatusOK, f.SignIn(f.resident.Email, newPassword).Status)
	assert.Equal(t, http.StatusUnauthorized, f.SignIn(f.resident.Email, f.resident.Password).Status)
}

func TestChangePasswordEndsOnlyOtherSessions(t *testing.T) {
	f := createFixture(t)
	otherDevice := f.resident.SignInAgain()

	f.changePassword(f.resident.Password).RequireSuccess()

	assert.Equal(t, http.StatusUnauthorized, otherDevice.Get("/me").Status)
	assert.Equal(t, http.StatusOK, f.resident.Get("/me").Status)
}

func TestChangePasswordReportsWrongPasswordAsFieldError(t *testing.T) {
	f := createFixture(t)

	response := f.changePassword("wrong password")

	assert.Equal(t, http.StatusUnprocessableEntity, response.Status)
	assert.Equal(t, map[string]string{"currentPassword": "password_wrong"}, response.GetFieldErrors())
}

func TestChangePasswordLimitsWrongPasswords(t *testing.T) {
	f := createFixture(t)
	for range ratelimit.AccountFailures.Limit {
		f.changePassword("wrong password")
	}

	assert.Equal(t, http.StatusTooManyRequests, f.changePassword(f.resident.Password).Status)
}

func TestChangePasswordRejectsMoreThan72Bytes(t *testing.T) {
	f := createFixture(t)

	response := f.resident.Post("/me/password", api.ChangePasswordRequest{
		CurrentPassword: f.resident.Password, NewPassword: strings.Repeat("ü", 37),
	})

	assert.Equal(t, map[string]string{"newPassword": "password_too_long"}, response.GetFieldErrors())
}

func TestChangePasswordInvalidatesResetCode(t *testing.T) {
	f := createConfirmedFixture(t)
	code := f.receiveResetCode(f.resident.Email)

	f.changePassword(f.resident.Password).RequireSuccess()

	assert.Equal(t, wrongCodeErrors, f.confirmReset(f.resident.Email, code, nil).GetFieldErrors())
}

func TestRevokeOtherSessionsKeepsCurrentSessionAndOtherUsers(t *testing.T) {
	f := createFixture(t)
	otherDevice, neighbor := f.resident.SignInAgain(), f.building.CreateResident("2B")

	f.resident.Delete("/me/other-sessions").RequireSuccess()

	assert.Equal(t, http.StatusUnauthorized, otherDevice.Get("/me").Status)
	assert.Equal(t, http.StatusOK, f.resident.Get("/me").Status)
	assert.Equal(t, http.StatusOK, neighbor.Get("/me").Status)
}

func TestRevokeOtherSessionsClosesTheirSockets(t *testing.T) {
	f := createFixture(t)
	socket := f.resident.SignInAgain().OpenSocket()

	f.resident.Delete("/me/other-sessions").RequireSuccess()

	assert.Positive(t, socket.WaitForClose())
}
