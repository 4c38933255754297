package notices_test

import (
	"bytes"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"foyer/internal/api"
	"foyer/internal/servertest"
)

func (b testBoard) getReach(notice api.Notice) api.NoticeReach {
	return servertest.Decode[api.NoticeReach](b.manager.Get(getNoticePath(notice) + "/reach"))
}

func TestReachCountsUnitsNotMembers(t *testing.T) {
	board := createTestBoard(t)
	board.server.Factory.EnsureUnit(t.Context(), board.building.ID, "Flat 10")
	board.server.Factory.EnsureUnit(t.Context(), board.building.ID, "Flat 9")
	notice := board.createNotice("Welcome")
	markRead(board.resident, notice)
	markRead(board.building.CreateResident("1A"), notice)

	expected := api.NoticeReach{ReadUnitCount: 1, UnreadUnitCount: 1, UnitsWithoutApp: []string{"Flat 9", "Flat 10"}}
	assert.Equal(t, expected, board.getReach(notice))
}

func TestReachOfOwnerNoticeIgnoresResidents(t *testing.T) {
	board := createTestBoard(t)

	actual := board.getReach(board.createNotice("Meeting", withAudience(api.NoticeAudienceOwners)))

	assert.Equal(t, api.NoticeReach{UnreadUnitCount: 1, UnitsWithoutApp: []string{"1A"}}, actual)
}

func TestReminderReachesOnlyHouseholdsThatHaveNotRead(t *testing.T) {
	board := createTestBoard(t)
	partner, tenantOfOwner := board.building.CreateResident("1A"), board.building.CreateResident("2B")
	buildingManager := board.building.CreateBuildingManager()
	notice := board.createNotice("Welcome")
	markRead(board.resident, notice)
	markRead(board.owner, notice)

	reach := servertest.Decode[api.NoticeReach](board.manager.Post(getNoticePath(notice)+"/reminder", nil))

	assert.NotNil(t, reach.RemindedAt)
	assert.Contains(t, tenantOfOwner.ListNotificationKinds(), "notice.unread")
	for _, member := range []*servertest.Member{board.resident, partner, board.owner, buildingManager} {
		assert.NotContains(t, member.ListNotificationKinds(), "notice.unread")
	}
}

func TestSecondReminderIsRefused(t *testing.T) {
	board := createTestBoard(t)
	path := getNoticePath(board.createNotice("Welcome")) + "/reminder"
	board.manager.Post(path, nil).RequireSuccess()

	assert.Equal(t, "already_reminded", board.manager.Post(path, nil).GetProblem().Reason)
	assert.Equal(t, []string{"notice.published", "notice.unread"}, board.resident.ListNotificationKinds())
}

func TestReminderOfScheduledNoticeIsRefused(t *testing.T) {
	board := createTestBoard(t)
	notice := board.createNotice("Later", board.withPublicationAfter(day))

	assert.Equal(t, "notice_not_published", board.manager.Post(getNoticePath(notice)+"/reminder", nil).GetProblem().Reason)
}

func TestNoticePdfShrinksTextBeforeAddingPages(t *testing.T) {
	board := createTestBoard(t)
	for sentenceCount, expectedPageCount := range map[int]int{1: 1, 80: 1, 200: 2} {
		body := strings.Repeat("Bitte Tür schließen 🚪. ", sentenceCount)
		notice := board.createNotice("Wasser abgestellt", withBody(body), board.withStartAfter(day))

		response := board.manager.Get(getNoticePath(notice) + "/pdf")

		assert.Equal(t, "application/pdf", response.Header.Get("Content-Type"))
		assert.Equal(t, expectedPageCount, bytes.Count(response.Body, []byte("/Type /Page\n")), "sentenceCount %d", sentenceCount)
	}
}
