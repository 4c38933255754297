package notices_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"foyer/internal/api"
	"foyer/internal/servertest"
)

func TestUnreadCountsExcludeNoticesOlderThan30Days(t *testing.T) {
	server := servertest.CreateServer(t)
	building := server.CreateBuilding()
	manager := building.CreatePropertyManager()
	for range 2 {
		manager.Post("/notices", api.CreateNoticeRequest{
			ClientID: uuid.New(), BuildingID: building.ID, Type: api.NoticeTypeAnnouncement, Title: "Cleaning", Audience: api.NoticeAudienceAll,
		}).RequireSuccess()
		server.Clock.Advance(16 * 24 * time.Hour)
	}

	newcomer := building.CreateResident("1A")

	assert.Equal(t, 1, servertest.Decode[api.BoardSummary](newcomer.Get("/notices/summary?buildingId="+building.ID.String())).UnreadCount)
	assert.Equal(t, 1, servertest.Decode[api.UnreadCounts](newcomer.Get("/me/counts")).Notices)
}
