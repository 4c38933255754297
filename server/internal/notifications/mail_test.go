package notifications_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foyer/internal/api"
	"foyer/internal/mail"
	"foyer/internal/notifications"
)

// createMailScenario gives the resident a confirmed address and no device.
func createMailScenario(t *testing.T) *scenario {
	s := createScenario(t)
	s.ExecuteSQL("UPDATE users SET email_confirmed_at = created_at WHERE id = $1", s.resident.ID)
	return s
}

func setAlwaysMail(event *notifications.Event) { event.AlwaysMail = true }

// deliverMail commits an event, runs its jobs and returns all mail to the resident.
func (s *scenario) deliverMail(overrides ...func(*notifications.Event)) []mail.Message {
	s.commitEvent(overrides...)
	s.RunJobs()
	return s.Mail.ListMessages(s.resident.Email)
}

func (s *scenario) receiveUnsubscribePath() string {
	_, path, isFound := strings.Cut(s.deliverMail()[0].Body, "https://foyer.test")
	require.True(s.t, isFound)
	return path
}

func TestMemberWithoutDeviceGetsMailInOwnLanguage(t *testing.T) {
	s := createMailScenario(t)
	s.ExecuteSQL("UPDATE users SET locale = 'de'")

	messages := s.deliverMail()

	require.Len(t, messages, 1)
	assert.Equal(t, "Linden Court: Testmitteilung", messages[0].Subject)
	assert.Contains(t, messages[0].Body, "So informiert Foyer Sie")
}

func TestMailCoversOnlyNoticesAndReports(t *testing.T) {
	s := createMailScenario(t)
	for _, category := range []api.NotificationCategory{"message", "listing", "article", "system"} {
		assert.Empty(t, s.deliverMail(setCategory(category)), category)
	}
	for index, category := range []api.NotificationCategory{"announcement", "appointment", "document", "change", "report"} {
		assert.Len(t, s.deliverMail(setCategory(category)), index+1, category)
	}
}

func TestOnlyAlwaysMailPassesDeviceAndSettings(t *testing.T) {
	for name, prepare := range map[string]func(*scenario){
		"push device": func(s *scenario) { s.resident.RegisterDevice("phone") },
		"mail off": func(s *scenario) {
			updateSettings(s.resident, func(settings *api.NotificationSettings) { settings.MailEnabled = false })
		},
		"toggle off": func(s *scenario) {
			updateSettings(s.resident, func(settings *api.NotificationSettings) { settings.NotifPrefs.Announcement = false })
		},
	} {
		t.Run(name, func(t *testing.T) {
			s := createMailScenario(t)
			prepare(s)

			assert.Empty(t, s.deliverMail())
			assert.Len(t, s.deliverMail(setAlwaysMail), 1)
		})
	}
}

func TestUnconfirmedAddressGetsNoMail(t *testing.T) {
	s := createMailScenario(t)
	s.commitEvent()

	s.ExecuteSQL("UPDATE users SET email_confirmed_at = NULL")

	assert.Empty(t, s.deliverMail(setAlwaysMail))
}

func TestFailedMailIsRetriedUnlessRecipientIsRejected(t *testing.T) {
	for failure, expectedCount := range map[error]int{errOutage: 1, mail.ErrRecipientRejected: 0} {
		s := createMailScenario(t)
		s.Mail.SetFailure(failure)
		s.deliverMail()

		s.Mail.SetFailure(nil)
		s.Clock.Advance(time.Hour)
		s.RunJobs()

		assert.Len(t, s.Mail.ListMessages(""), expectedCount, failure)
	}
}

func TestUnsubscribeLinkOnlyAsksOnGet(t *testing.T) {
	s := createMailScenario(t)

	response := s.CreateAnonymousClient().Get(s.receiveUnsubscribePath())

	assert.Contains(t, string(response.Body), `<form method="post">`)
	assert.True(t, getSettings(s.resident).MailEnabled)
}

func TestUnsubscribeFormTurnsOnlyMailOff(t *testing.T) {
	s := createMailScenario(t)
	expected := getSettings(s.resident)
	expected.MailEnabled = false

	response := s.CreateAnonymousClient().Post(s.receiveUnsubscribePath(), nil)

	assert.Contains(t, string(response.Body), "E-mail updates are off.")
	assert.Equal(t, expected, getSettings(s.resident))
}

func TestUnsubscribeLinkOfOtherMemberIsRefused(t *testing.T) {
	s := createMailScenario(t)
	path := strings.Replace(s.receiveUnsubscribePath(), s.resident.ID.String(), s.manager.ID.String(), 1)

	assert.Equal(t, http.StatusNotFound, s.CreateAnonymousClient().Post(path, nil).Status)
	assert.True(t, getSettings(s.manager).MailEnabled)
}
