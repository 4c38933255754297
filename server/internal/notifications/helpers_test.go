package notifications_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"foyer/dev/fake"
	"foyer/internal/api"
	"foyer/internal/app"
	"foyer/internal/notifications"
	"foyer/internal/postgres"
	"foyer/internal/servertest"
)

// scenario is a building with one resident, whom its property manager notifies.
type scenario struct {
	*servertest.Server
	t        *testing.T
	building *servertest.Building
	manager  *servertest.Member
	resident *servertest.Member
}

func createScenario(t *testing.T, overrides ...func(*app.Options)) *scenario {
	server := servertest.CreateServer(t, overrides...)
	building := server.CreateBuilding()
	return &scenario{
		Server: server, t: t, building: building,
		manager: building.CreatePropertyManager(), resident: building.CreateResident("1"),
	}
}

// createEvent returns an announcement about the building, from the manager to the resident.
func (s *scenario) createEvent() notifications.Event {
	return notifications.Event{
		Kind:         "notification.test",
		Category:     api.NotificationCategoryAnnouncement,
		RecipientIDs: []uuid.UUID{s.resident.ID},
		ActorID:      &s.manager.ID,
		BuildingID:   &s.building.ID,
		TargetType:   api.RecordTypeBuilding,
		TargetID:     s.building.ID,
		URL:          "/contacts",
	}
}

// commitEvent passes the event of createEvent, changed by overrides, to Notify.
func (s *scenario) commitEvent(overrides ...func(*notifications.Event)) {
	event := s.createEvent()
	for _, override := range overrides {
		override(&event)
	}
	require.NoError(s.t, s.App.Services.Store.RunInTx(s.t.Context(), func(tx *postgres.Tx) error {
		return s.App.Services.Notifications.Notify(s.t.Context(), tx, event)
	}))
}

func setUrgent(event *notifications.Event) { event.Urgent = true }

func setCategory(category api.NotificationCategory) func(*notifications.Event) {
	return func(event *notifications.Event) { event.Category = category }
}

func addRecipient(member *servertest.Member) func(*notifications.Event) {
	return func(event *notifications.Event) { event.RecipientIDs = append(event.RecipientIDs, member.ID) }
}

func (s *scenario) listPushedTokens() []string {
	return lo.Map(s.Push.ListPushes(uuid.Nil), func(recorded fake.RecordedPush, _ int) string { return recorded.Token })
}

func getCounts(member *servertest.Member) api.UnreadCounts {
	return servertest.Decode[api.UnreadCounts](member.Get("/me/counts"))
}

func getSettings(member *servertest.Member) api.NotificationSettings {
	return servertest.Decode[api.NotificationSettings](member.Get("/me/notification-settings"))
}

func updateSettings(member *servertest.Member, change func(*api.NotificationSettings)) {
	settings := getSettings(member)
	change(&settings)
	member.Put("/me/notification-settings", settings).RequireSuccess()
}

func markAllRead(member *servertest.Member) {
	member.Post("/notifications/read", api.MarkNotificationsReadRequest{}).RequireSuccess()
}
