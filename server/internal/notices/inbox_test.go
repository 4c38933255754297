package notices_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"foyer/internal/api"
	"foyer/internal/i18n"
	"foyer/internal/servertest"
)

// listInboxTexts returns "category: title: body" for each entry, newest first.
func listInboxTexts(member *servertest.Member) []string {
	entries := member.ListInbox()
	return lo.Map(entries, func(entry api.Notification, _ int) string {
		return fmt.Sprintf("%s: %s: %s", entry.Category, entry.Title, entry.Body)
	})
}

func TestEachNoticeTypeHasItsOwnTextAndCategory(t *testing.T) {
	board := createTestBoard(t)
	board.createNotice("Bin day", withType(api.NoticeTypeChange))
	board.createNotice("Rules", withType(api.NoticeTypeDocument))

	board.manager.Post(getNoticePath(board.createNotice("Welcome"))+"/reminder", nil).RequireSuccess()

	assert.Equal(t, []string{
		"announcement: Please read this notice: Welcome",
		"announcement: New announcement: Welcome",
		"document: New document on the board: Rules",
		"change: A change in your building: Bin day",
	}, listInboxTexts(board.resident))
}

func TestAppointmentTextsNameTheStartInTheBuildingsTimeZone(t *testing.T) {
	board := createTestBoard(t)
	firstStart, secondStart := time.Now().UTC().Add(2*day), time.Now().UTC().Add(3*day)

	board.editNotice(board.createNotice("Water off", withStartAt(firstStart)), withStartAt(secondStart)).RequireSuccess()
	board.runTasksAfter(2 * day)

	assert.Equal(t, []string{
		"appointment: Appointment reminder: Water off · " + i18n.FormatDateTime("en", secondStart, "Europe/Berlin"),
		"appointment: Appointment moved: Water off · now " + i18n.FormatDateTime("en", secondStart, "Europe/Berlin"),
		"appointment: New appointment: Water off · " + i18n.FormatDateTime("en", firstStart, "Europe/Berlin"),
	}, listInboxTexts(board.resident))
}

func TestCancellationOutlivesTheDeletedNoticeInEachLanguage(t *testing.T) {
	board := createTestBoard(t)
	board.owner.Patch("/me", api.UpdateProfileRequest{Locale: new(api.LocaleDe)}).RequireSuccess()
	startsAt := time.Now().Add(day)

	board.manager.Delete(getNoticePath(board.createNotice("Water off", withStartAt(startsAt)))).RequireSuccess()

	assert.Equal(t, []string{
		"appointment: Appointment cancelled: Water off · was planned for " + i18n.FormatDateTime("en", startsAt, "Europe/Berlin"),
	}, listInboxTexts(board.resident))
	assert.Equal(t, []string{
		"appointment: Termin abgesagt: Water off · war geplant für " + i18n.FormatDateTime("de", startsAt, "Europe/Berlin"),
	}, listInboxTexts(board.owner))
}
