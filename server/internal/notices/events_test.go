package notices_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"foyer/internal/api"
	"foyer/internal/servertest"
)

func TestNoticeNotifiesItsAudienceExceptTheAuthor(t *testing.T) {
	board := createTestBoard(t)
	buildingManager, outsider := board.building.CreateBuildingManager(), board.server.CreateBuilding().CreateOwner("1")

	board.createNotice("Meeting", withAudience(api.NoticeAudienceOwners))

	assert.Equal(t, []string{"notice.published"}, board.owner.ListNotificationKinds())
	assert.Equal(t, []string{"notice.published"}, buildingManager.ListNotificationKinds())
	assert.Empty(t, board.resident.ListNotificationKinds())
	assert.Empty(t, board.manager.ListNotificationKinds())
	assert.Empty(t, outsider.ListNotificationKinds())
}

func TestOwnerNoticeSendsNoSocketEventToResident(t *testing.T) {
	board := createTestBoard(t)
	ownerSocket, residentSocket := board.owner.OpenSocket(), board.resident.OpenSocket()

	board.createNotice("Meeting", withAudience(api.NoticeAudienceOwners))

	assert.NotEmpty(t, servertest.WaitForEvent[api.ChangedEvent](ownerSocket, "changed").Resources)
	assert.Empty(t, residentSocket.DrainEvents())
}

func TestMemberOfSeveralBuildingsIsNotifiedOfOneCopy(t *testing.T) {
	board := createTestBoard(t)
	second := board.server.CreateBuilding()
	second.AddMembership(board.manager, api.RolePropertyManager, "")
	second.AddMembership(board.owner, api.RoleOwner, "1")

	board.createNotice("Meter reading", withAdditionalBuilding(second), board.withStartAfter(2*day))
	board.runTasksAfter(day)

	assert.Equal(t, []string{"appointment.published", "appointment.reminder"}, board.owner.ListNotificationKinds())
}

func TestTextEditNotifiesNobody(t *testing.T) {
	board := createTestBoard(t)

	board.editNotice(board.createNotice("Water off", board.withStartAfter(day)), withBody("Corrected.")).RequireSuccess()

	assert.Equal(t, []string{"appointment.published"}, board.resident.ListNotificationKinds())
}

func TestWidenedAudienceNotifiesOnlyTheNewReaders(t *testing.T) {
	board := createTestBoard(t)
	notice := board.createNotice("Roof works", withAudience(api.NoticeAudienceOwners))

	board.editNotice(notice, withAudience(api.NoticeAudienceAll)).RequireSuccess()

	assert.Equal(t, []string{"notice.published"}, board.resident.ListNotificationKinds())
	assert.Equal(t, []string{"notice.published"}, board.owner.ListNotificationKinds())
}

func TestMovedAppointmentNotifiesReadersAndIsUnreadAgain(t *testing.T) {
	board := createTestBoard(t)
	notice := board.createNotice("Water off", board.withStartAfter(day))
	markRead(board.resident, notice)

	board.editNotice(notice, board.withStartAfter(2*day)).RequireSuccess()

	assert.Equal(t, []string{"appointment.published", "appointment.moved"}, board.resident.ListNotificationKinds())
	assert.Empty(t, board.manager.ListNotificationKinds())
	assert.False(t, getNotice(board.resident, notice).Read)
}

func TestDeletedAppointmentNotifiesOnlyItsReaders(t *testing.T) {
	board := createTestBoard(t)
	notice := board.createNotice("Meeting", withAudience(api.NoticeAudienceOwners), board.withStartAfter(day))

	board.manager.Delete(getNoticePath(notice)).RequireSuccess()

	assert.Contains(t, board.owner.ListNotificationKinds(), "appointment.cancelled")
	assert.Empty(t, board.resident.ListNotificationKinds())
	assert.Empty(t, board.manager.ListNotificationKinds())
}

func TestChangingAppointmentToAnotherTypeCancelsIt(t *testing.T) {
	board := createTestBoard(t)
	notice := board.createNotice("Water off", board.withStartAfter(2*day))

	board.editNotice(notice, withType(api.NoticeTypeChange)).RequireSuccess()
	board.runTasksAfter(day)

	assert.Equal(t, []string{"appointment.published", "appointment.cancelled"}, board.resident.ListNotificationKinds())
}

func TestDeletingEndedOrScheduledAppointmentCancelsNothing(t *testing.T) {
	board := createTestBoard(t)
	buildingManager := board.building.CreateBuildingManager()
	ended := board.createNotice("Ended", board.withStartAfter(-2*time.Hour))
	scheduled := board.createNotice("Scheduled", board.withStartAfter(2*day), board.withPublicationAfter(day))

	board.manager.Delete(getNoticePath(ended)).RequireSuccess()
	board.manager.Delete(getNoticePath(scheduled)).RequireSuccess()

	assert.NotContains(t, buildingManager.ListNotificationKinds(), "appointment.cancelled")
}
