package notifications_test

import (
	"errors"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foyer/internal/api"
	"foyer/internal/jobs"
	"foyer/internal/notifications"
)

var errOutage = errors.New("outage")

func TestPushUsesLanguageAndBadgeCountOfEachRecipient(t *testing.T) {
	s := createScenario(t)
	neighbor := s.building.CreateResident("2")
	s.ExecuteSQL("UPDATE users SET locale = 'de' WHERE id = $1", neighbor.ID)
	s.commitEvent()
	s.resident.RegisterDevice("english")
	neighbor.RegisterDevice("german")

	s.commitEvent(addRecipient(neighbor))
	s.RunJobs()

	require.ElementsMatch(t, []string{"english", "german"}, s.listPushedTokens())
	english, german := s.Push.ListPushes(s.resident.ID)[0], s.Push.ListPushes(neighbor.ID)[0]
	assert.Equal(t, []any{"Test notification", "/contacts", 2}, []any{english.Title, english.URL, english.BadgeCount})
	assert.Equal(t, []any{"Testmitteilung", "/contacts", 1}, []any{german.Title, german.URL, german.BadgeCount})
}

func TestPushReachesRecipientsOfSeveralBatchesOnce(t *testing.T) {
	s := createScenario(t)
	var expectedTokens []string
	var overrides []func(*notifications.Event)
	for index := range 101 {
		member, token := s.building.CreateResident("2"), strconv.Itoa(index)
		member.RegisterDevice(token)
		expectedTokens, overrides = append(expectedTokens, token), append(overrides, addRecipient(member))
	}

	s.commitEvent(overrides...)
	s.RunJobs()

	assert.ElementsMatch(t, expectedTokens, s.listPushedTokens())
}

func TestToggleSilencesPushAndKeepsInboxEntry(t *testing.T) {
	s := createScenario(t)
	s.resident.RegisterDevice("phone")
	updateSettings(s.resident, func(settings *api.NotificationSettings) { settings.NotifPrefs.Listing = false })

	s.commitEvent(setCategory(api.NotificationCategoryListing))
	s.commitEvent(setCategory(api.NotificationCategoryArticle))
	s.RunJobs()

	pushes := s.Push.ListPushes(s.resident.ID)
	require.Len(t, pushes, 1)
	assert.Equal(t, "article", pushes[0].Category)
	assert.Len(t, s.resident.ListInbox(), 2)
}

func TestUrgentPushIgnoresToggle(t *testing.T) {
	s := createScenario(t)
	s.resident.RegisterDevice("phone")
	updateSettings(s.resident, func(settings *api.NotificationSettings) { settings.NotifPrefs.Announcement = false })

	s.commitEvent(setUrgent)
	s.RunJobs()

	pushes := s.Push.ListPushes(s.resident.ID)
	require.Len(t, pushes, 1)
	assert.True(t, pushes[0].Urgent)
}

func TestUrgentPushUsesUrgentQueue(t *testing.T) {
	s := createScenario(t)
	s.resident.RegisterDevice("phone")

	s.commitEvent()
	s.commitEvent(setUrgent)

	var queues []string
	require.NoError(t, s.Pool.QueryRow(t.Context(), "SELECT array_agg(queue ORDER BY id) FROM river_job WHERE kind = 'send_pushes'").Scan(&queues))
	assert.Equal(t, []string{jobs.QueueDelivery, jobs.QueueUrgent}, queues)
}

func TestPushRetryWaitsAtLeastTenSeconds(t *testing.T) {
	s := createScenario(t)
	s.failFirstPush()

	s.Clock.Advance(3 * time.Second)
	s.RunJobs()
	assert.Empty(t, s.listPushedTokens())

	s.Clock.Advance(10 * time.Second)
	s.RunJobs()
	assert.Equal(t, []string{"phone"}, s.listPushedTokens())
}

func TestPushRetryEndsAfterThreeDays(t *testing.T) {
	s := createScenario(t)
	s.failFirstPush()

	s.Clock.Advance(73 * time.Hour)
	s.RunJobs()

	assert.Empty(t, s.listPushedTokens())
}

func TestLatePushIsDroppedOnceEntryIsRead(t *testing.T) {
	s := createScenario(t)
	s.failFirstPush()
	markAllRead(s.resident)

	s.Clock.Advance(time.Hour)
	s.RunJobs()

	assert.Empty(t, s.listPushedTokens())
}

func TestPushOfReadMessageIsDropped(t *testing.T) {
	s := createScenario(t)
	s.resident.RegisterDevice("phone")
	s.commitEvent(setCategory(api.NotificationCategoryMessage))
	markAllRead(s.resident)

	s.RunJobs()

	assert.Empty(t, s.listPushedTokens())
}

func TestPushChecksAccessAndSessionAtSendTime(t *testing.T) {
	for name, statement := range map[string]string{
		"membership removed": "DELETE FROM memberships WHERE user_id = $1",
		"session revoked":    "DELETE FROM sessions WHERE user_id = $1",
		"session expired":    "UPDATE sessions SET expires_at = created_at WHERE user_id = $1",
	} {
		t.Run(name, func(t *testing.T) {
			s := createScenario(t)
			s.resident.RegisterDevice("phone")
			s.commitEvent()

			s.ExecuteSQL(statement, s.resident.ID)
			s.RunJobs()

			assert.Empty(t, s.listPushedTokens())
		})
	}
}

func TestOnlyReplacingPushesShareCollapseID(t *testing.T) {
	s := createScenario(t)
	s.resident.RegisterDevice("phone")

	for _, replacesEarlier := range []bool{true, true, false} {
		s.commitEvent(func(event *notifications.Event) { event.ReplacesEarlier = replacesEarlier })
		s.RunJobs()
	}

	pushes := s.Push.ListPushes(s.resident.ID)
	require.Len(t, pushes, 3)
	assert.Equal(t, pushes[0].CollapseID, pushes[1].CollapseID)
	assert.NotEqual(t, pushes[1].CollapseID, pushes[2].CollapseID)
}

// failFirstPush leaves a push to the resident waiting for its retry, after the outage has ended.
func (s *scenario) failFirstPush() {
	s.resident.RegisterDevice("phone")
	s.Push.SetFailure(errOutage)
	s.commitEvent()
	s.RunJobs()
	s.Push.SetFailure(nil)
}
