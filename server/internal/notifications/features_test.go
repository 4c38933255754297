package notifications_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foyer/internal/api"
	"foyer/internal/notifications"
	"foyer/internal/servertest"
)

func (s *scenario) publishNotice(audience api.NoticeAudience, publishedAt *time.Time) api.Notice {
	return servertest.Decode[api.Notice](s.manager.Post("/notices", api.CreateNoticeRequest{
		ClientID: uuid.New(), BuildingID: s.building.ID, Type: api.NoticeTypeAnnouncement,
		Title: "Water shut off", Body: "On Tuesday.", Audience: audience, PublishedAt: publishedAt,
	}))
}

func TestNoticePublishedDuringOutageIsPushedAfterwards(t *testing.T) {
	s := createScenario(t)
	s.resident.RegisterDevice("phone")
	s.Push.SetFailure(errOutage)
	notice := s.publishNotice(api.NoticeAudienceAll, nil)
	s.RunJobs()

	s.Push.SetFailure(nil)
	s.Clock.Advance(24 * time.Hour)
	s.RunJobs()

	pushes := s.Push.ListPushes(s.resident.ID)
	require.Len(t, pushes, 1)
	assert.Equal(t, "/notices/"+notice.ID.String(), pushes[0].URL)
}

func TestNotificationDisappearsWithDeletedNotice(t *testing.T) {
	s := createScenario(t)
	s.resident.RegisterDevice("phone")
	notice := s.publishNotice(api.NoticeAudienceAll, nil)

	s.manager.Delete("/notices/" + notice.ID.String()).RequireSuccess()
	s.RunJobs()

	assert.Empty(t, s.resident.ListInbox())
	assert.Zero(t, getCounts(s.resident))
	assert.Empty(t, s.listPushedTokens())
}

func TestActorNameBecomesFormerMemberAfterDeletionRequest(t *testing.T) {
	s := createScenario(t)
	s.commitEvent(func(event *notifications.Event) { event.Kind = "message.received" })
	assert.Equal(t, "Property Manager", s.resident.ListInbox()[0].Title)

	s.ExecuteSQL("UPDATE users SET deletion_requested_at = created_at WHERE id = $1", s.manager.ID)

	assert.Equal(t, "Former member", s.resident.ListInbox()[0].Title)
}

func TestNoticeCountFollowsAudienceScheduleAndReadMarkers(t *testing.T) {
	s := createScenario(t)
	owner := s.building.CreateOwner("2")
	s.building.AddMembership(owner, api.RoleOwner, "3")
	readNotice := s.publishNotice(api.NoticeAudienceAll, nil)
	s.publishNotice(api.NoticeAudienceAll, nil)
	s.publishNotice(api.NoticeAudienceOwners, nil)
	s.publishNotice(api.NoticeAudienceAll, new(s.Clock.Now().Add(time.Hour)))

	s.resident.Post("/notices/"+readNotice.ID.String()+"/read", nil).RequireSuccess()

	assert.Equal(t, 1, getCounts(s.resident).Notices)
	assert.Equal(t, 3, getCounts(owner).Notices)
	assert.Zero(t, getCounts(s.manager).Notices)
}

func TestMessageCountSumsUnreadMessages(t *testing.T) {
	s := createScenario(t)
	conversation := servertest.Decode[api.Conversation](s.manager.Post("/conversations", map[string]any{"recipientId": s.resident.ID}))
	socket := s.manager.OpenSocket()

	for range 2 {
		socket.SendEvent("message:send", api.SendMessageEvent{ClientID: uuid.New(), ConversationID: conversation.ID, Text: "Hello"})
		servertest.WaitForEvent[api.Message](socket, "message:ack")
	}

	assert.Equal(t, api.UnreadCounts{Messages: 2, Notifications: 1, Badge: 1}, getCounts(s.resident))
}

func TestQueueCountsCoverOnlyPropertyManagersOfTheBuilding(t *testing.T) {
	s := createScenario(t)
	neighbor := s.building.CreateResident("2")
	s.resident.Post("/flags", api.CreateFlagRequest{ClientID: uuid.New(), TargetType: "member", TargetID: neighbor.ID, Reason: "spam"}).RequireSuccess()
	s.ExecuteSQL("INSERT INTO deletion_requests (user_id, building_ids, requested_at) VALUES ($1, $2, $3)",
		neighbor.ID, []uuid.UUID{s.building.ID}, s.Clock.Now())
	markAllRead(s.manager)

	assert.Equal(t, api.UnreadCounts{Flags: 1, DeletionRequests: 1}, getCounts(s.manager))
	assert.Zero(t, getCounts(s.building.CreateBuildingManager()))
	assert.Zero(t, getCounts(s.CreateBuilding().CreatePropertyManager()))
}
