package chat_test

import (
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foyer/dev/fake"
	"foyer/internal/api"
	"foyer/internal/servertest"
)

func listNotificationBodies(member *servertest.Member, query string) []string {
	items := servertest.Decode[api.NotificationPage](member.Get("/notifications" + query)).Items
	return lo.Map(items, func(notification api.Notification, _ int) string { return notification.Body })
}

func createChatWithRecipientDevice(t *testing.T) *chatFixture {
	chat := createChat(t)
	chat.lena.RegisterDevice("phone")
	return chat
}

func (f *chatFixture) listPushesAfter(delay time.Duration) []fake.RecordedPush {
	f.server.Clock.Advance(delay)
	f.server.RunJobs()
	return f.server.Push.ListPushes(f.lena.ID)
}

func TestMessageNotifiesRecipientOnly(t *testing.T) {
	chat := createChat(t)
	manager := chat.building.CreatePropertyManager()

	chat.sendText(chat.maria, "Hello")

	assert.Equal(t, []string{"message.received"}, chat.lena.ListNotificationKinds())
	assert.Empty(t, chat.maria.ListNotificationKinds())
	assert.Empty(t, manager.ListNotificationKinds())
}

func TestNotificationHasExcerptOfLastMessageOnly(t *testing.T) {
	chat := createChat(t)

	chat.sendText(chat.maria, "Hello")
	chat.sendText(chat.maria, "a\n\n"+strings.Repeat("🏠", 200))

	assert.Equal(t, []string{"a " + strings.Repeat("🏠", 137) + "…"}, listNotificationBodies(chat.lena, ""))
}

func TestNotificationDescribesPhotoWithoutText(t *testing.T) {
	chat := createChat(t)
	body := api.CreateMessageRequest{ClientID: uuid.New(), PhotoKeys: []uuid.UUID{chat.maria.UploadPhoto()}}

	chat.maria.Post(chat.path+"/messages", body).RequireSuccess()

	assert.Equal(t, []string{"Sent you a photo"}, listNotificationBodies(chat.lena, ""))
}

func TestUnreadMessageIsPushedWithRouteOfChat(t *testing.T) {
	chat := createChatWithRecipientDevice(t)

	chat.sendText(chat.maria, "Hello")

	pushes := chat.listPushesAfter(5 * time.Second)
	require.Len(t, pushes, 1)
	assert.Equal(t, []string{"Maria", "Hello", chat.path}, []string{pushes[0].Title, pushes[0].Body, pushes[0].URL})
}

func TestMessageReadInOpenChatIsNotPushed(t *testing.T) {
	chat := createChatWithRecipientDevice(t)

	chat.sendReceipt(chat.lena, "message:read", chat.sendText(chat.maria, "Hello").Sequence)

	assert.Empty(t, chat.listPushesAfter(5*time.Second))
}

func TestPushIsScheduledAfterTimeForReadReceipt(t *testing.T) {
	chat := createChatWithRecipientDevice(t)

	message := chat.sendText(chat.maria, "Hello")

	var scheduledAt time.Time
	require.NoError(t, chat.server.Pool.QueryRow(t.Context(), "SELECT scheduled_at FROM river_job WHERE kind = 'send_pushes'").Scan(&scheduledAt))
	assert.Greater(t, scheduledAt.Sub(message.CreatedAt), time.Second)
}

func TestNotificationStaysUnreadWhileLaterMessageIsUnread(t *testing.T) {
	chat := createChatWithHistory(t)

	chat.sendReceipt(chat.lena, "message:read", 3)

	assert.Equal(t, []string{"4"}, listNotificationBodies(chat.lena, "?unread=true"))
	assert.Equal(t, 1, servertest.Decode[api.UnreadCounts](chat.lena.Get("/me/counts")).Messages)
}

func TestRemovalDeletesOnlyNotificationOfThatMessage(t *testing.T) {
	chat := createChatWithHistory(t)

	chat.server.ExecuteSQL("UPDATE messages SET removed = true WHERE sequence = 3")
	assert.Len(t, chat.lena.ListNotificationKinds(), 1)

	chat.server.ExecuteSQL("UPDATE messages SET removed = true WHERE sequence = 4")
	assert.Empty(t, chat.lena.ListNotificationKinds())
}

func TestErasureOfSenderDeletesStoredExcerpt(t *testing.T) {
	chat := createChatWithHistory(t)

	chat.server.ExecuteSQL("DELETE FROM users WHERE id = $1", chat.maria.ID)

	assert.Empty(t, chat.lena.ListNotificationKinds())
}
