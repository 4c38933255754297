package buildings_test

import (
	"bytes"
	"errors"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foyer/internal/api"
	"foyer/internal/mail"
	"foyer/internal/servertest"
)

const recipientAddress = "nora@example.test"

var mailRequest = api.MailInvitationRequest{Email: " Nora@Example.test ", Locale: api.LocaleDe}

func (f *fixture) mailInvitation(invitation api.Invitation) *servertest.Response {
	return f.manager.Post(getInvitationPath(invitation, "mail"), mailRequest)
}

func (f *fixture) countStoredAddresses() int {
	return queryValue[int](f, "SELECT count(*) FROM invitation_mails")
}

func (f *fixture) countLetterPages(query string) int {
	response := f.manager.Get(f.path + "/invitation-letters?" + query)
	response.RequireSuccess()
	return bytes.Count(response.Body, []byte("/Type /Page\n"))
}

func TestMailInvitationSendsLinkInChosenLanguage(t *testing.T) {
	f := createFixture(t)
	invitation := f.inviteResident("1A")

	f.mailInvitation(invitation).RequireSuccess()
	f.server.RunJobs()

	messages := f.server.Mail.ListMessages(recipientAddress)
	require.Len(t, messages, 1)
	assert.Equal(t, "Ihre Einladung zu Foyer für Linden Court", messages[0].Subject)
	assert.Contains(t, messages[0].Body, "https://foyer.test/join/"+invitation.Code)
	assert.Zero(t, f.countStoredAddresses())
}

func TestMailInvitationRetriesFailedSend(t *testing.T) {
	f := createFixture(t)
	f.server.Mail.SetFailure(errors.New("connection refused"))
	f.mailInvitation(f.inviteResident("1A")).RequireSuccess()
	f.server.RunJobs()

	f.server.Mail.SetFailure(nil)
	f.server.Clock.Advance(time.Hour)
	f.server.RunJobs()

	assert.Len(t, f.server.Mail.ListMessages(recipientAddress), 1)
}

func TestAddressOfUndeliverableMailIsDeleted(t *testing.T) {
	f := createFixture(t)
	f.server.Mail.SetFailure(errors.New("connection refused"))
	f.mailInvitation(f.inviteResident("1A")).RequireSuccess()

	f.server.Clock.Advance(4 * day)
	f.server.RunScheduledTasks()

	assert.Zero(t, f.countStoredAddresses())
}

func TestRejectedAddressIsDeletedWithoutRetry(t *testing.T) {
	f := createFixture(t)
	f.server.Mail.SetFailure(mail.ErrRecipientRejected)
	f.mailInvitation(f.inviteResident("1A")).RequireSuccess()

	f.server.RunJobs()

	assert.Zero(t, f.countStoredAddresses())
}

func TestRevokedInvitationIsNotMailed(t *testing.T) {
	f := createFixture(t)
	invitation := f.inviteResident("1A")
	f.mailInvitation(invitation).RequireSuccess()

	f.manager.Post(getInvitationPath(invitation, "revoke"), nil).RequireSuccess()
	f.server.RunJobs()

	assert.Empty(t, f.server.Mail.ListMessages(recipientAddress))
	assert.Equal(t, "invitation_not_usable", f.mailInvitation(invitation).GetProblem().Reason)
}

func TestMailInvitationRefusesWithoutSMTPHost(t *testing.T) {
	f := createFixtureOn(t, servertest.CreateServer(t, servertest.DisableMail))

	assert.Equal(t, "invitation_mail_disabled", f.mailInvitation(f.inviteResident("1A")).GetProblem().Reason)
}

func TestLettersHaveOnePagePerSelectedUnusedCode(t *testing.T) {
	f := createFixture(t)
	invitation := f.inviteResident("1")
	f.building.CreateInvitationCode(api.RoleResident, "2", -day)
	f.building.CreateInvitationCode(api.RoleBuildingManager, "", day)
	f.createUnit("3")
	batch := f.createBatch()

	assert.Equal(t, 4, f.countLetterPages("locale=en"))
	assert.Equal(t, 2, f.countLetterPages("locale=de&batchId="+batch.ID.String()))
	assert.Equal(t, 1, f.countLetterPages("locale=en&invitationId="+invitation.ID.String()))
}

func TestLetterWithMaximumLengthNamesIsOnePage(t *testing.T) {
	f := createFixture(t)
	request := api.UpdateBuildingRequest{Name: strings.Repeat("Ж", 100), Street: strings.Repeat("Οδός ", 40), TimeZone: "Europe/Athens"}
	f.manager.Put(f.path, request).RequireSuccess()
	f.inviteResident(strings.Repeat("Ł", 59) + "🏠")

	assert.Equal(t, 1, f.countLetterPages("locale=de"))
}

func TestLettersExcludeCodeOfAnotherBuilding(t *testing.T) {
	f := createFixture(t)
	foreignInvitation := createFixtureOn(t, f.server).inviteResident("1A")

	response := f.manager.Get(f.path + "/invitation-letters?locale=en&invitationId=" + foreignInvitation.ID.String())

	assert.Equal(t, "no_unused_codes", response.GetProblem().Reason)
}

func TestInvitationURLServesLinkToApp(t *testing.T) {
	f := createFixture(t)
	invitation := f.inviteResident("1A")

	response := f.server.CreateAnonymousClient().Get(strings.TrimPrefix(invitation.URL, "https://foyer.test"))

	assert.Contains(t, string(response.Body), `href="foyer://join/`+invitation.Code+`">Open in Foyer`)
}

func TestJoinPageDoesNotRevealWhetherCodeExists(t *testing.T) {
	f := createFixture(t)
	client := f.server.CreateAnonymousClient()
	expected := client.Get("/join/ABCD2345")
	expected.RequireSuccess()

	f.server.Factory.CreateInvitation(t.Context(), "ABCD2345", f.building.ID, api.RoleResident, "1A", day)

	assert.Equal(t, expected.Body, client.Get("/join/ABCD2345").Body)
}

func TestJoinPageRefusesMalformedCode(t *testing.T) {
	client := servertest.CreateServer(t).CreateAnonymousClient()

	assert.Equal(t, http.StatusNotFound, client.Get("/join/not-an-invitation-code").Status)
}
