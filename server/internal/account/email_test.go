package account_test

import (
	"errors"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"foyer/internal/api"
	"foyer/internal/ratelimit"
	"foyer/internal/servertest"
)

func TestConfirmEmailAcceptsCodeInAnyFormat(t *testing.T) {
	f := createFixture(t)
	code := strings.ToLower(f.receiveConfirmationCode())

	user := servertest.Decode[api.User](f.confirmEmail(code[:4] + "-" + code[4:]))

	assert.True(t, user.EmailConfirmed)
}

func TestConfirmEmailRejectsExpiredCode(t *testing.T) {
	f := createFixture(t)
	code := f.receiveConfirmationCode()

	f.Clock.Advance(30 * time.Minute)

	assert.Equal(t, wrongCodeErrors, f.confirmEmail(code).GetFieldErrors())
}

func TestConfirmEmailRejectsReplacedCode(t *testing.T) {
	f := createFixture(t)
	firstCode := f.receiveConfirmationCode()

	f.receiveConfirmationCode()

	assert.Equal(t, wrongCodeErrors, f.confirmEmail(firstCode).GetFieldErrors())
}

func TestConfirmEmailLimitsWrongCodes(t *testing.T) {
	f := createFixture(t)
	code := f.receiveConfirmationCode()
	for range ratelimit.AccountFailures.Limit {
		f.confirmEmail(wrongCode)
	}

	assert.Equal(t, http.StatusTooManyRequests, f.confirmEmail(code).Status)
}

func TestSendEmailConfirmationIsRateLimited(t *testing.T) {
	f := createFixture(t)
	for range codeLimitPerHour {
		f.resident.Post("/me/email/code", nil).RequireSuccess()
	}

	assert.Equal(t, http.StatusTooManyRequests, f.resident.Post("/me/email/code", nil).Status)
}

func TestSendEmailConfirmationReportsDisabledMail(t *testing.T) {
	f := createFixture(t, servertest.DisableMail)

	assert.Equal(t, "mail_disabled", f.resident.Post("/me/email/code", nil).GetProblem().Reason)
}

func TestSendEmailConfirmationRetriesAfterMailOutage(t *testing.T) {
	f := createFixture(t)
	f.Mail.SetFailure(errors.New("connection refused"))
	f.resident.Post("/me/email/code", nil).RequireSuccess()
	f.RunJobs()

	f.Mail.SetFailure(nil)
	f.Clock.Advance(time.Minute)

	assert.Equal(t, http.StatusOK, f.confirmEmail(codePattern.FindString(f.receiveLatestMail().Body)).Status)
}

func TestChangeEmailMovesSignInToNormalizedAddress(t *testing.T) {
	f := createFixture(t)

	f.changeEmail(" New@Example.org ").RequireSuccess()

	assert.Equal(t, http.StatusOK, f.SignIn("new@example.org", f.resident.Password).Status)
	assert.Equal(t, http.StatusUnauthorized, f.SignIn(f.resident.Email, f.resident.Password).Status)
}

func TestChangeEmailResetsConfirmation(t *testing.T) {
	f := createConfirmedFixture(t)

	assert.False(t, servertest.Decode[api.User](f.changeEmail("new@example.org")).EmailConfirmed)
}

func TestChangeEmailToSameAddressKeepsConfirmation(t *testing.T) {
	f := createConfirmedFixture(t)

	assert.True(t, servertest.Decode[api.User](f.changeEmail(f.resident.Email)).EmailConfirmed)
}

func TestChangeEmailInvalidatesPendingCode(t *testing.T) {
	f := createFixture(t)
	code := f.receiveConfirmationCode()

	f.changeEmail("new@example.org").RequireSuccess()
	f.changeEmail(f.resident.Email).RequireSuccess()

	assert.Equal(t, wrongCodeErrors, f.confirmEmail(code).GetFieldErrors())
}

func TestChangeEmailRejectsUnusableAddress(t *testing.T) {
	f := createFixture(t)

	for reason, email := range map[string]string{"email_taken": f.building.CreateResident("2B").Email, "email_invalid": "no address"} {
		assert.Equal(t, map[string]string{"email": reason}, f.changeEmail(email).GetFieldErrors())
	}
}

func TestChangeEmailRequiresCurrentPassword(t *testing.T) {
	f := createFixture(t)

	response := f.resident.Post("/me/email", api.ChangeEmailRequest{Email: "new@example.org", CurrentPassword: "wrong password"})

	assert.Equal(t, map[string]string{"currentPassword": "password_wrong"}, response.GetFieldErrors())
}
