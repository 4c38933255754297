package notifications_test

import (
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"foyer/internal/api"
)

// createQuietScenario starts at the instant now, which must be later than the real time, because
// River runs a job at once when its scheduled time has passed on the real clock.
func createQuietScenario(t *testing.T, now, timeZone, start, end string) *scenario {
	s := createScenario(t)
	s.Clock.Set(parseInstant(now))
	s.resident.Client = s.resident.SignInAgain()
	s.resident.Put("/me/device", api.RegisterDeviceRequest{Token: "phone", Platform: api.DevicePlatformAndroid, TimeZone: timeZone}).RequireSuccess()
	updateSettings(s.resident, func(settings *api.NotificationSettings) {
		settings.QuietHours = api.QuietHours{Enabled: true, Start: start, End: end}
	})
	return s
}

func createNightScenario(t *testing.T) *scenario {
	return createQuietScenario(t, "2100-01-10T23:00:00Z", "UTC", "22:00", "07:00")
}

func parseInstant(text string) time.Time { return lo.Must(time.Parse(time.RFC3339, text)) }

func TestQuietHoursHoldPushUntilTheyEnd(t *testing.T) {
	for name, testCase := range map[string]struct{ now, timeZone, start, end, expected string }{
		"before midnight":       {"2100-01-10T22:00:01+01:00", "Europe/Berlin", "22:00", "07:00", "2100-01-11T07:00:00+01:00"},
		"after midnight":        {"2100-01-11T03:00:00+09:00", "Asia/Tokyo", "22:00", "07:00", "2100-01-11T07:00:00+09:00"},
		"within one day":        {"2100-01-10T13:30:00Z", "UTC", "13:00", "15:00", "2100-01-10T15:00:00Z"},
		"daylight saving start": {"2100-03-27T23:00:00+01:00", "Europe/Berlin", "22:00", "07:00", "2100-03-28T07:00:00+02:00"},
	} {
		t.Run(name, func(t *testing.T) {
			s := createQuietScenario(t, testCase.now, testCase.timeZone, testCase.start, testCase.end)
			s.commitEvent()
			s.RunJobs()

			s.Clock.Set(parseInstant(testCase.expected).Add(-time.Minute))
			s.RunJobs()
			assert.Empty(t, s.listPushedTokens())

			s.Clock.Advance(time.Minute)
			s.RunJobs()
			assert.Equal(t, []string{"phone"}, s.listPushedTokens())
		})
	}
}

func TestPushOutsideQuietHoursIsSentAtOnce(t *testing.T) {
	for _, hours := range [][2]string{{"22:00", "12:00"}, {"13:00", "15:00"}, {"09:00", "11:00"}} {
		s := createQuietScenario(t, "2100-01-10T12:00:01Z", "UTC", hours[0], hours[1])

		s.commitEvent()
		s.RunJobs()

		assert.Len(t, s.listPushedTokens(), 1, hours)
	}
}

func TestDisabledQuietHoursHoldNothing(t *testing.T) {
	s := createNightScenario(t)
	updateSettings(s.resident, func(settings *api.NotificationSettings) { settings.QuietHours.Enabled = false })

	s.commitEvent()
	s.RunJobs()

	assert.Len(t, s.listPushedTokens(), 1)
}

func TestUrgentAndTestPushesIgnoreQuietHours(t *testing.T) {
	s := createNightScenario(t)

	s.commitEvent(setUrgent)
	s.resident.Post("/notifications/test", nil).RequireSuccess()
	s.RunJobs()

	assert.Len(t, s.listPushedTokens(), 2)
}

func TestQuietHoursDoNotDelayOtherRecipients(t *testing.T) {
	s := createNightScenario(t)
	neighbor := s.building.CreateResident("2")
	neighbor.RegisterDevice("neighbor")

	s.commitEvent(addRecipient(neighbor))
	s.RunJobs()

	assert.Equal(t, []string{"neighbor"}, s.listPushedTokens())
}
