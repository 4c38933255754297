package notices_test

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"foyer/internal/api"
)

func TestScheduledNoticeNotifiesNobodyBeforeItsTime(t *testing.T) {
	board := createTestBoard(t)
	buildingManager := board.building.CreateBuildingManager()
	notice := board.createNotice("Later", board.withPublicationAfter(day))

	board.editNotice(notice, board.withPublicationAfter(3*day)).RequireSuccess()
	board.runTasksAfter(2 * day)

	assert.Empty(t, board.resident.ListNotificationKinds())
	assert.Empty(t, buildingManager.ListNotificationKinds())
}

func TestScheduledNoticeNotifiesOnceAfterDowntime(t *testing.T) {
	board := createTestBoard(t)
	board.createNotice("Later", board.withPublicationAfter(time.Hour))
	board.server.Clock.Advance(3 * day)

	var group sync.WaitGroup
	for range 3 {
		group.Go(func() { assert.NoError(t, board.server.App.Jobs.RunTask(t.Context(), "publish_scheduled_notices")) })
	}
	group.Wait()
	board.runTasksAfter(time.Minute)

	assert.Equal(t, []string{"notice.published"}, board.resident.ListNotificationKinds())
	assert.Empty(t, board.manager.ListNotificationKinds())
}

func TestRemovingScheduleNotifiesAtOnceAndNotAgain(t *testing.T) {
	board := createTestBoard(t)

	board.editNotice(board.createNotice("Later", board.withPublicationAfter(day))).RequireSuccess()

	assert.Equal(t, []string{"notice.published"}, board.resident.ListNotificationKinds())
	board.runTasksAfter(2 * day)
	assert.Len(t, board.resident.ListNotificationKinds(), 1)
}

func TestAppointmentReminderIsSentOnceTheDayBefore(t *testing.T) {
	board := createTestBoard(t)
	board.createNotice("Meeting", withAudience(api.NoticeAudienceOwners), board.withStartAfter(3*day))

	board.runTasksAfter(2*day - time.Hour)
	assert.Equal(t, []string{"appointment.published"}, board.owner.ListNotificationKinds())
	board.runTasksAfter(time.Hour)
	board.runTasksAfter(time.Hour)

	assert.Equal(t, []string{"appointment.published", "appointment.reminder"}, board.owner.ListNotificationKinds())
	assert.Empty(t, board.resident.ListNotificationKinds())
}

func TestAppointmentReminderFollowsMovedAppointment(t *testing.T) {
	board := createTestBoard(t)
	board.editNotice(board.createNotice("Water off", board.withStartAfter(2*day)), board.withStartAfter(5*day)).RequireSuccess()

	board.runTasksAfter(day)
	assert.NotContains(t, board.resident.ListNotificationKinds(), "appointment.reminder")
	board.runTasksAfter(3 * day)

	assert.Contains(t, board.resident.ListNotificationKinds(), "appointment.reminder")
}

func TestTextEditKeepsDueAppointmentReminder(t *testing.T) {
	board := createTestBoard(t)
	notice := board.createNotice("Water off", board.withStartAfter(2*day))
	board.server.Clock.Advance(day)

	board.editNotice(notice, withBody("Corrected.")).RequireSuccess()
	board.runTasksAfter(time.Minute)

	assert.Contains(t, board.resident.ListNotificationKinds(), "appointment.reminder")
}

func TestAppointmentPublishedWithinItsLastDayHasNoReminder(t *testing.T) {
	board := createTestBoard(t)
	board.createNotice("Water off", board.withStartAfter(5*time.Hour))

	board.runTasksAfter(time.Hour)

	assert.Equal(t, []string{"appointment.published"}, board.resident.ListNotificationKinds())
}

func TestAppointmentThatStartedDuringDowntimeHasNoReminder(t *testing.T) {
	board := createTestBoard(t)
	board.createNotice("Water off", board.withStartAfter(2*day))

	board.runTasksAfter(3 * day)

	assert.Equal(t, []string{"appointment.published"}, board.resident.ListNotificationKinds())
}
