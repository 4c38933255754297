package notices_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"foyer/internal/api"
)

func TestListNoticesPagesPinnedFirstThenNewest(t *testing.T) {
	board := createTestBoard(t)
	board.createNotice("Old pinned", withPin)
	board.createNotice("Old")
	board.createNotice("New pinned", withPin)
	board.createNotice("New")

	first := board.getPage(board.resident, "/notices", "&limit=1")
	rest := board.getPage(board.resident, "/notices", "&cursor="+*first.NextCursor)

	assert.Equal(t, []string{"New pinned"}, getTitles(first))
	assert.Equal(t, []string{"Old pinned", "New", "Old"}, getTitles(rest))
	assert.Nil(t, rest.NextCursor)
}

func TestOwnerNoticeIsHiddenFromResident(t *testing.T) {
	board := createTestBoard(t)
	fileKey := board.manager.UploadPDF("agenda.pdf")

	notice := board.createNotice("Meeting", withAudience(api.NoticeAudienceOwners), board.withStartAfter(day), withAttachments(fileKey))

	assert.Empty(t, board.listTitles(board.resident, ""))
	assert.Empty(t, board.listTitles(board.resident, "&q=meeting"))
	assert.Empty(t, board.getPage(board.resident, "/appointments", "").Items)
	assert.Equal(t, api.BoardSummary{}, board.getSummary(board.resident))
	assert.Equal(t, http.StatusNotFound, board.resident.Get(getNoticePath(notice)).Status)
	assert.Equal(t, http.StatusNotFound, board.resident.Post(getNoticePath(notice)+"/read", nil).Status)
	assert.Equal(t, http.StatusNotFound, board.resident.Get("/media/"+fileKey.String()).Status)
}

func TestOwnerNoticeIsVisibleToOwnersAndStaff(t *testing.T) {
	board := createTestBoard(t)
	buildingManager := board.building.CreateBuildingManager()

	notice := board.createNotice("Meeting", withAudience(api.NoticeAudienceOwners))

	assert.Equal(t, []string{"Meeting"}, board.listTitles(board.owner, ""))
	assert.Equal(t, []string{"Meeting"}, board.listTitles(buildingManager, ""))
	assert.Equal(t, notice.ID, getNotice(board.owner, notice).ID)
	assert.Equal(t, notice.ID, getNotice(buildingManager, notice).ID)
}

func TestOwnershipInAnotherBuildingGrantsNoOwnerNotices(t *testing.T) {
	board := createTestBoard(t)
	board.server.CreateBuilding().AddMembership(board.resident, api.RoleOwner, "9")

	board.createNotice("Meeting", withAudience(api.NoticeAudienceOwners))

	assert.Empty(t, board.listTitles(board.resident, ""))
}

func TestBoardIsHiddenFromAnotherBuilding(t *testing.T) {
	board := createTestBoard(t)
	outsider := board.server.CreateBuilding().CreatePropertyManager()
	query := "?buildingId=" + board.building.ID.String()
	noticePath := getNoticePath(board.createNotice("Welcome"))

	for _, path := range []string{"/notices" + query, "/notices/summary" + query, "/appointments" + query, noticePath} {
		assert.Equal(t, http.StatusNotFound, outsider.Get(path).Status, path)
	}
}

func TestListNoticesFiltersByType(t *testing.T) {
	board := createTestBoard(t)
	board.createNotice("Welcome")
	board.createNotice("New bin day", withType(api.NoticeTypeChange))

	assert.Equal(t, []string{"New bin day"}, board.listTitles(board.resident, "&type=change"))
}

func TestSearchMatchesWordPrefixesOfTitleAndBodyWithoutAccents(t *testing.T) {
	board := createTestBoard(t)
	board.createNotice("Müllabfuhr")
	board.createNotice("Hof", withBody("Bitte keinen Müll abstellen."))
	board.createNotice("Heizung")

	assert.Equal(t, []string{"Hof", "Müllabfuhr"}, board.listTitles(board.resident, "&q=MULL"))
}

func TestReadMarkerBelongsToOneMember(t *testing.T) {
	board := createTestBoard(t)
	notice := board.createNotice("Welcome")

	markRead(board.resident, notice)
	markRead(board.resident, notice)

	assert.True(t, board.getPage(board.resident, "/notices", "").Items[0].Read)
	assert.False(t, board.getPage(board.owner, "/notices", "").Items[0].Read)
}

func TestUnreadCountExcludesReadOwnAndScheduledNotices(t *testing.T) {
	board := createTestBoard(t)
	markRead(board.resident, board.createNotice("Read"))
	board.createNotice("Unread")
	board.createNotice("Scheduled", board.withPublicationAfter(day))

	assert.Equal(t, 1, board.getSummary(board.resident).UnreadCount)
	assert.Zero(t, board.getSummary(board.manager).UnreadCount)
}

func TestListAppointmentsPagesThoseThatHaveNotEndedSoonestFirst(t *testing.T) {
	board := createTestBoard(t)
	board.createNotice("Next week", board.withStartAfter(7*day))
	board.createNotice("Ended", board.withStartAfter(-2*time.Hour))
	board.createNotice("Running", board.withStartAfter(-time.Minute))
	board.createNotice("Tomorrow", board.withStartAfter(day))

	first := board.getPage(board.resident, "/appointments", "&limit=2")
	rest := board.getPage(board.resident, "/appointments", "&cursor="+*first.NextCursor)

	assert.Equal(t, []string{"Running", "Tomorrow"}, getTitles(first))
	assert.Equal(t, []string{"Next week"}, getTitles(rest))
	assert.Equal(t, "Running", board.getSummary(board.resident).NextAppointment.Title)
}

func TestNoticeOmitsAuthorWhoRequestedDeletion(t *testing.T) {
	board := createTestBoard(t)
	notice := board.createNotice("Welcome")
	board.server.ExecuteSQL("UPDATE users SET deletion_requested_at = now() WHERE id = $1", board.manager.ID)

	actual := getNotice(board.resident, notice)

	assert.Nil(t, actual.Author)
	assert.Nil(t, actual.AuthorID)
}
