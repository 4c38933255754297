package account_test

import (
	"regexp"
	"testing"

	"github.com/stretchr/testify/require"

	"foyer/internal/api"
	"foyer/internal/app"
	"foyer/internal/mail"
	"foyer/internal/servertest"
)

const (
	newPassword      = "a new long password"
	wrongCode        = "WRONG234"
	codeLimitPerHour = 5
)

var (
	codePattern     = regexp.MustCompile(`(?m)^[A-Z2-9]{8}$`)
	wrongCodeErrors = map[string]string{"code": "email_code_invalid"}
)

// fixture is a server with one resident, whose address is unconfirmed.
type fixture struct {
	*servertest.Server
	t        *testing.T
	building *servertest.Building
	resident *servertest.Member
}

func createFixture(t *testing.T, overrides ...func(*app.Options)) *fixture {
	server := servertest.CreateServer(t, overrides...)
	building := server.CreateBuilding()
	return &fixture{Server: server, t: t, building: building, resident: building.CreateResident("1A")}
}

func createConfirmedFixture(t *testing.T) *fixture {
	f := createFixture(t)
	f.confirmEmail(f.receiveConfirmationCode()).RequireSuccess()
	return f
}

func (f *fixture) receiveLatestMail() mail.Message {
	f.RunJobs()
	messages := f.Mail.ListMessages("")
	require.NotEmpty(f.t, messages)
	return messages[len(messages)-1]
}

func (f *fixture) receiveConfirmationCode() string {
	f.resident.Post("/me/email/code", nil).RequireSuccess()
	return codePattern.FindString(f.receiveLatestMail().Body)
}

func (f *fixture) receiveResetCode(email string) string {
	f.requestReset(email).RequireSuccess()
	return codePattern.FindString(f.receiveLatestMail().Body)
}

func (f *fixture) confirmEmail(code string) *servertest.Response {
	return f.resident.Post("/me/email/confirm", api.ConfirmEmailRequest{Code: code})
}

func (f *fixture) changeEmail(email string) *servertest.Response {
	return f.resident.Post("/me/email", api.ChangeEmailRequest{Email: email, CurrentPassword: f.resident.Password})
}

func (f *fixture) changePassword(currentPassword string) *servertest.Response {
	return f.resident.Post("/me/password", api.ChangePasswordRequest{CurrentPassword: currentPassword, NewPassword: newPassword})
}

func (f *fixture) requestReset(email string) *servertest.Response {
	return f.CreateAnonymousClient().Post("/auth/password-reset", api.PasswordResetRequest{Email: email})
}

func (f *fixture) confirmReset(email, code string, invitationCode *string) *servertest.Response {
	return f.CreateAnonymousClient().Post("/auth/password-reset/confirm", api.ConfirmPasswordResetRequest{
		Email: email, Code: code, NewPassword: newPassword, InvitationCode: invitationCode,
	})
}
