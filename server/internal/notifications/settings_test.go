package notifications_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"foyer/internal/api"
)

func TestDefaultSettingsEnableEverythingExceptQuietHours(t *testing.T) {
	assert.Equal(t, api.NotificationSettings{
		NotifPrefs: api.NotificationPreferences{
			Announcement: true, Appointment: true, Document: true, Change: true, Message: true, Report: true, Listing: true, Article: true,
		},
		QuietHours:  api.QuietHours{Start: "22:00", End: "07:00"},
		MailEnabled: true,
	}, getSettings(createScenario(t).resident))
}

func TestUpdateSettingsReplacesPreviousValues(t *testing.T) {
	s := createScenario(t)
	updateSettings(s.resident, func(settings *api.NotificationSettings) { settings.NotifPrefs.Report = false })
	expected := api.NotificationSettings{
		NotifPrefs: api.NotificationPreferences{Report: true, Document: true},
		QuietHours: api.QuietHours{Enabled: true, Start: "21:30", End: "06:15"},
	}

	s.resident.Put("/me/notification-settings", expected).RequireSuccess()

	assert.Equal(t, expected, getSettings(s.resident))
}

func TestUpdateSettingsRejectsEqualStartAndEnd(t *testing.T) {
	settings := api.NotificationSettings{QuietHours: api.QuietHours{Enabled: true, Start: "07:00", End: "07:00"}}

	response := createScenario(t).resident.Put("/me/notification-settings", settings)

	assert.Equal(t, map[string]string{"quietHours.end": "quiet_hours_empty"}, response.GetFieldErrors())
}
