package account_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"

	"foyer/internal/api"
	"foyer/internal/ratelimit"
	"foyer/internal/servertest"
)

// registerUser creates an account through the API and returns the invitation code that it used.
func (f *fixture) registerUser(email string) string {
	code := f.building.CreateInvitationCode(api.RoleResident, "3C", time.Hour)
	f.CreateAnonymousClient().Post("/auth/register", api.RegisterRequest{
		Code: code, Email: email, Password: "the first password", DisplayName: "Nora", AcceptedHouseRules: true,
	}).RequireSuccess()
	return code
}

func TestPasswordResetReplacesPassword(t *testing.T) {
	f := createConfirmedFixture(t)

	f.confirmReset(f.resident.Email, f.receiveResetCode(f.resident.Email), nil).RequireSuccess()

	assert.Equal(t, http.StatusOK, f.SignIn(f.resident.Email, newPassword).Status)
	assert.Equal(t, http.StatusUnauthorized, f.SignIn(f.resident.Email, f.resident.Password).Status)
}

func TestPasswordResetReplacesAllSessions(t *testing.T) {
	f := createConfirmedFixture(t)

	session := servertest.Decode[api.Session](f.confirmReset(f.resident.Email, f.receiveResetCode(f.resident.Email), nil))

	assert.Equal(t, http.StatusUnauthorized, f.resident.Get("/me").Status)
	assert.Equal(t, http.StatusOK, f.CreateClient(session).Get("/me").Status)
}

func TestPasswordResetCodeSucceedsOnceForConcurrentRequests(t *testing.T) {
	f := createConfirmedFixture(t)
	code := f.receiveResetCode(f.resident.Email)

	statuses := parallel.Times(2, func(int) int { return f.confirmReset(f.resident.Email, code, nil).Status })

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusUnprocessableEntity}, statuses)
}

func TestPasswordResetRejectsConfirmationCode(t *testing.T) {
	f := createConfirmedFixture(t)

	response := f.confirmReset(f.resident.Email, f.receiveConfirmationCode(), nil)

	assert.Equal(t, wrongCodeErrors, response.GetFieldErrors())
}

func TestPasswordResetSendsNothingToUnknownAddress(t *testing.T) {
	f := createFixture(t)

	f.requestReset("nobody@example.org").RequireSuccess()
	f.RunJobs()

	assert.Empty(t, f.Mail.ListMessages(""))
}

func TestPasswordResetWithWrongCodeDoesNotRevealAccount(t *testing.T) {
	f := createFixture(t)
	f.receiveResetCode(f.resident.Email)

	expected := f.confirmReset("nobody@example.org", wrongCode, nil).GetProblem()

	assert.Equal(t, expected, f.confirmReset(f.resident.Email, wrongCode, nil).GetProblem())
}

func TestPasswordResetLimitsKnownAndUnknownAddressesEqually(t *testing.T) {
	f := createFixture(t)

	for _, email := range []string{f.resident.Email, "nobody@example.org"} {
		for range codeLimitPerHour {
			f.requestReset(email).RequireSuccess()
		}
		assert.Equal(t, http.StatusTooManyRequests, f.requestReset(email).Status)
	}
}

func TestPasswordResetLimitsRequestsPerClientAddress(t *testing.T) {
	f := createFixture(t)
	for index := range 50 {
		f.requestReset(fmt.Sprintf("user%d@example.org", index)).RequireSuccess()
	}

	assert.Equal(t, http.StatusTooManyRequests, f.requestReset(f.resident.Email).Status)
}

func TestPasswordResetLimitsWrongCodes(t *testing.T) {
	f := createConfirmedFixture(t)
	code := f.receiveResetCode(f.resident.Email)
	for range ratelimit.AccountFailures.Limit {
		f.confirmReset(f.resident.Email, wrongCode, nil)
	}

	assert.Equal(t, http.StatusTooManyRequests, f.confirmReset(f.resident.Email, code, nil).Status)
}

func TestPasswordResetSucceedsWhileSignInIsRateLimited(t *testing.T) {
	f := createConfirmedFixture(t)
	for range ratelimit.AccountFailures.Limit {
		f.SignIn(f.resident.Email, "wrong password")
	}

	assert.Equal(t, http.StatusOK, f.confirmReset(f.resident.Email, f.receiveResetCode(f.resident.Email), nil).Status)
}

func TestPasswordResetReportsDisabledMail(t *testing.T) {
	f := createFixture(t, servertest.DisableMail)

	assert.Equal(t, "mail_disabled", f.requestReset(f.resident.Email).GetProblem().Reason)
}

func TestPasswordResetOfUnconfirmedAddressRequiresInvitationCode(t *testing.T) {
	f := createFixture(t)

	response := f.confirmReset(f.resident.Email, f.receiveResetCode(f.resident.Email), nil)

	assert.Equal(t, map[string]string{"invitationCode": "invitation_code_required"}, response.GetFieldErrors())
}

func TestPasswordResetAcceptsOriginalInvitationCodeAfterItsExpiry(t *testing.T) {
	f := createFixture(t)
	invitationCode := f.registerUser("nora@example.org")
	f.Clock.Advance(2 * time.Hour)

	response := f.confirmReset("nora@example.org", f.receiveResetCode("nora@example.org"), &invitationCode)

	assert.Equal(t, http.StatusOK, response.Status)
}

func TestPasswordResetRetryWithNewInvitationCodeConfirmsAddress(t *testing.T) {
	f := createFixture(t)
	code := f.receiveResetCode(f.resident.Email)
	f.confirmReset(f.resident.Email, code, nil).GetProblem()

	response := f.confirmReset(f.resident.Email, code, new(f.building.CreateInvitationCode(api.RoleResident, "1A", time.Hour)))

	assert.True(t, servertest.Decode[api.Session](response).User.EmailConfirmed)
}

func TestPasswordResetAcceptsNewInvitationCodeOfFormerBuilding(t *testing.T) {
	f := createFixture(t)
	f.registerUser("nora@example.org")
	f.ExecuteSQL("DELETE FROM memberships")
	invitationCode := f.building.CreateInvitationCode(api.RoleResident, "1A", time.Hour)

	response := f.confirmReset("nora@example.org", f.receiveResetCode("nora@example.org"), &invitationCode)

	assert.Equal(t, http.StatusOK, response.Status)
}

func TestPasswordResetRejectsUnrelatedInvitationCodes(t *testing.T) {
	f := createFixture(t)
	code := f.receiveResetCode(f.resident.Email)

	for name, invitationCode := range map[string]string{
		"unknown":                wrongCode,
		"expired":                f.building.CreateInvitationCode(api.RoleResident, "1A", -time.Hour),
		"for another building":   f.CreateBuilding().CreateInvitationCode(api.RoleResident, "1A", time.Hour),
		"used by another member": f.registerUser("nora@example.org"),
	} {
		actual := f.confirmReset(f.resident.Email, code, &invitationCode).GetFieldErrors()
		assert.Equal(t, map[string]string{"invitationCode": "code_invalid"}, actual, name)
	}
}
