package privacy_test

import (
	"errors"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foyer/internal/api"
	"foyer/internal/mail"
	"foyer/internal/servertest"
)

var errMailOutage = errors.New("connection refused")

func (f *fixture) listStoredRecipients() []string {
	return f.queryStrings("SELECT encode(encrypted_email, 'escape') FROM erasure_confirmations")
}

func TestErasureConfirmationUsesLanguageOfUser(t *testing.T) {
	f := createFixture(t)
	f.resident.Patch("/me", api.UpdateProfileRequest{Locale: new(api.LocaleDe)}).RequireSuccess()

	f.eraseMember(f.resident)

	messages := f.Mail.ListMessages(f.resident.Email)
	require.Len(t, messages, 1)
	assert.Equal(t, "Ihr Foyer-Konto wurde gelöscht", messages[0].Subject)
	assert.Contains(t, messages[0].Body, "ohne Ihren Namen")
}

func TestConcurrentErasuresSendOneConfirmation(t *testing.T) {
	f := createFixture(t)
	requestDeletion(f.resident)
	path := f.getProcessPath()

	var requests sync.WaitGroup
	for range 4 {
		requests.Go(func() { f.manager.Post(path, nil) })
	}
	requests.Wait()
	f.RunJobs()

	assert.Len(t, f.Mail.ListMessages(f.resident.Email), 1)
}

func TestMailOutageLeavesAddressOnlyEncrypted(t *testing.T) {
	f := createFixture(t)
	f.Mail.SetFailure(errMailOutage)

	f.eraseMember(f.resident)

	assert.Empty(t, f.findTablesContaining(f.resident.Email))
	assert.NotContains(t, f.listStoredRecipients()[0], f.resident.Email)
}

func TestErasureConfirmationIsSentAfterMailOutage(t *testing.T) {
	f := createFixture(t)
	f.Mail.SetFailure(errMailOutage)
	f.eraseMember(f.resident)

	f.Mail.SetFailure(nil)
	f.Clock.Advance(time.Minute)
	f.RunJobs()

	assert.Len(t, f.Mail.ListMessages(f.resident.Email), 1)
	assert.Empty(t, f.listStoredRecipients())
}

func TestUnsentErasureConfirmationExpires(t *testing.T) {
	f := createFixture(t)
	f.Mail.SetFailure(errMailOutage)
	f.eraseMember(f.resident)

	f.Clock.Advance(day)
	f.RunScheduledTasks()

	assert.Empty(t, f.listStoredRecipients())
}

func TestRejectedErasureConfirmationIsDeleted(t *testing.T) {
	f := createFixture(t)
	f.Mail.SetFailure(mail.ErrRecipientRejected)

	f.eraseMember(f.resident)

	assert.Empty(t, f.listStoredRecipients())
}

func TestErasureWithDisabledMailStoresNoRecipient(t *testing.T) {
	f := createFixture(t, servertest.DisableMail)

	f.eraseMember(f.resident)

	assert.Empty(t, f.listStoredRecipients())
}
