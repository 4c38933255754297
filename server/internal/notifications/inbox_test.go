package notifications_test

import (
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foyer/internal/api"
	"foyer/internal/notifications"
	"foyer/internal/postgres"
	"foyer/internal/servertest"
)

func TestNotifySkipsActorAndRecipientsWithoutAccess(t *testing.T) {
	s := createScenario(t)
	outsider := s.CreateBuilding().CreateResident("1")

	s.commitEvent(addRecipient(s.manager), addRecipient(outsider))

	assert.Len(t, s.resident.ListNotificationKinds(), 1)
	assert.Empty(t, s.manager.ListNotificationKinds())
	assert.Empty(t, outsider.ListNotificationKinds())
}

func TestNotifyInRolledBackTransactionNotifiesNobody(t *testing.T) {
	s := createScenario(t)
	s.resident.RegisterDevice("phone")
	socket := s.resident.OpenSocket()
	rollback := errors.New("rollback")

	err := s.App.Services.Store.RunInTx(t.Context(), func(tx *postgres.Tx) error {
		require.NoError(t, s.App.Services.Notifications.Notify(t.Context(), tx, s.createEvent()))
		return rollback
	})
	s.RunJobs()

	require.ErrorIs(t, err, rollback)
	assert.Empty(t, s.resident.ListInbox())
	assert.Empty(t, socket.DrainEvents())
	assert.Empty(t, s.listPushedTokens())
}

func TestNotifyPublishesInboxEntryOnSocket(t *testing.T) {
	s := createScenario(t)
	s.ExecuteSQL("UPDATE users SET locale = 'de' WHERE id = $1", s.resident.ID)
	socket := s.resident.OpenSocket()

	s.commitEvent()

	actual, expected := servertest.WaitForEvent[api.Notification](socket, "notification"), s.resident.ListInbox()[0]
	assert.Equal(t, "Testmitteilung", actual.Title)
	assert.WithinDuration(t, expected.CreatedAt, actual.CreatedAt, time.Millisecond)
	actual.CreatedAt = expected.CreatedAt
	assert.Equal(t, expected, actual)
}

func TestReplacesEarlierKeepsOneEntryPerTarget(t *testing.T) {
	s := createScenario(t)
	s.commitEvent()
	s.resident.Post("/notifications/test", nil).RequireSuccess()

	s.commitEvent(func(event *notifications.Event) { event.ReplacesEarlier, event.URL = true, "/documents" })

	inbox := s.resident.ListInbox()
	require.Len(t, inbox, 2)
	assert.Equal(t, "/documents", inbox[0].URL)
	assert.Equal(t, "/account/notifications", inbox[1].URL)
}

func TestListNotificationsPaginatesNewestFirst(t *testing.T) {
	s := createScenario(t)
	s.commitEvent(setCategory(api.NotificationCategoryReport))
	s.commitEvent(setCategory(api.NotificationCategoryListing))

	first := servertest.Decode[api.NotificationPage](s.resident.Get("/notifications?limit=1"))
	second := servertest.Decode[api.NotificationPage](s.resident.Get("/notifications?limit=1&cursor=" + *first.NextCursor))

	assert.Equal(t, api.NotificationCategoryListing, first.Items[0].Category)
	assert.Equal(t, api.NotificationCategoryReport, second.Items[0].Category)
	assert.Nil(t, second.NextCursor)
}

func TestNotificationDisappearsWithAccess(t *testing.T) {
	s := createScenario(t)
	s.commitEvent()

	s.ExecuteSQL("DELETE FROM memberships WHERE user_id = $1", s.resident.ID)

	assert.Empty(t, s.resident.ListInbox())
	assert.Zero(t, getCounts(s.resident))
}

func TestMarkReadByIDLeavesOtherEntriesUnread(t *testing.T) {
	s := createScenario(t)
	s.commitEvent()
	s.commitEvent()
	inbox := s.resident.ListInbox()

	counts := servertest.Decode[api.UnreadCounts](s.resident.Post("/notifications/read", api.MarkNotificationsReadRequest{ID: &inbox[0].ID}))

	assert.Equal(t, 1, counts.Notifications)
	assert.True(t, s.resident.ListInbox()[0].Read)
	assert.Equal(t, inbox[1:], servertest.Decode[api.NotificationPage](s.resident.Get("/notifications?unread=true")).Items)
}

func TestMarkReadByTargetIncludesEntriesThatLinkToIt(t *testing.T) {
	s := createScenario(t)
	s.resident.Post("/notifications/test", nil).RequireSuccess()
	s.commitEvent()
	s.commitEvent(func(event *notifications.Event) {
		event.TargetType, event.TargetID, event.URL = api.RecordTypeAccount, s.resident.ID, "/manage/buildings/"+s.building.ID.String()
	})

	s.resident.Post("/notifications/read", api.MarkNotificationsReadRequest{TargetID: &s.building.ID}).RequireSuccess()

	inbox := s.resident.ListInbox()
	assert.Equal(t, []bool{true, true, false}, []bool{inbox[0].Read, inbox[1].Read, inbox[2].Read})
}

func TestMarkReadAffectsOnlyCaller(t *testing.T) {
	s := createScenario(t)
	neighbor := s.building.CreateResident("2")
	s.commitEvent(addRecipient(neighbor))

	s.resident.Post("/notifications/read", api.MarkNotificationsReadRequest{ID: &neighbor.ListInbox()[0].ID}).RequireSuccess()
	markAllRead(s.resident)

	assert.Zero(t, getCounts(s.resident).Notifications)
	assert.Equal(t, 1, getCounts(neighbor).Notifications)
}

func TestMarkReadUpdatesOtherDevices(t *testing.T) {
	s := createScenario(t)
	s.commitEvent()
	socket := s.resident.SignInAgain().OpenSocket()

	markAllRead(s.resident)

	assert.Contains(t, servertest.WaitForEvent[api.ChangedEvent](socket, "changed").Resources, api.ResourceCounts)
}

func TestCountsSplitUnreadEntriesByTab(t *testing.T) {
	s := createScenario(t)
	for _, category := range []api.NotificationCategory{"report", "report", "listing", "article", "change"} {
		s.commitEvent(setCategory(category))
	}

	assert.Equal(t, api.UnreadCounts{Notifications: 5, Badge: 5, Reports: 2, Listings: 1, Articles: 1}, getCounts(s.resident))
}

func TestRetentionDeletesEntriesOlderThan180Days(t *testing.T) {
	s := createScenario(t)
	s.commitEvent()
	s.Clock.Advance(2 * 24 * time.Hour)
	s.commitEvent()

	s.Clock.Advance(179 * 24 * time.Hour)
	s.RunScheduledTasks()

	assert.Len(t, s.resident.ListNotificationKinds(), 1)
}
