package notices_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"foyer/internal/api"
	"foyer/internal/servertest"
)

func TestChangedBodyMarksNoticeEdited(t *testing.T) {
	board := createTestBoard(t)

	edited := servertest.Decode[api.Notice](board.editNotice(board.createNotice("Welcome"), withBody("Corrected.")))

	assert.Equal(t, "Corrected.", edited.Body)
	assert.NotNil(t, edited.EditedAt)
}

func TestPinningDoesNotMarkNoticeEdited(t *testing.T) {
	board := createTestBoard(t)
	notice := board.createNotice("Water off", board.withStartAfter(day))

	pinned := servertest.Decode[api.Notice](board.editNotice(notice, withPin))

	assert.True(t, pinned.Pinned)
	assert.Nil(t, pinned.EditedAt)
	assert.Equal(t, notice.PublishedAt, pinned.PublishedAt)
}

func TestPublishedNoticeCannotBeScheduled(t *testing.T) {
	board := createTestBoard(t)

	response := board.editNotice(board.createNotice("Welcome"), board.withPublicationAfter(day))

	assert.Equal(t, map[string]string{"publishedAt": "notice_already_published"}, response.GetFieldErrors())
}

func TestAnotherManagerKeepsOneAttachmentAndRemovesAnother(t *testing.T) {
	board := createTestBoard(t)
	retainedKey, removedKey := board.manager.UploadPDF("a.pdf"), board.manager.UploadPDF("b.pdf")
	notice := board.createNotice("Works", withAttachments(retainedKey, removedKey))

	board.building.CreateBuildingManager().Put(getNoticePath(notice), createUpdateRequest(notice, withAttachments(retainedKey))).RequireSuccess()

	assert.Equal(t, http.StatusOK, board.resident.Get("/media/"+retainedKey.String()).Status)
	assert.Equal(t, http.StatusNotFound, board.manager.Get("/media/"+removedKey.String()).Status)
}

func TestDeleteNoticeDeletesItsFiles(t *testing.T) {
	board := createTestBoard(t)
	notice := board.createNotice("Works", withAttachments(board.manager.UploadPhoto()))

	board.manager.Delete(getNoticePath(notice)).RequireSuccess()
	board.server.RunJobs()

	assert.Empty(t, board.listTitles(board.resident, ""))
	assert.Zero(t, board.server.CountStoredFiles())
}

func TestStaffOperationsRefuseOtherMembers(t *testing.T) {
	board := createTestBoard(t)
	notice := board.createNotice("Meeting", withAudience(api.NoticeAudienceOwners))
	path := getNoticePath(notice)

	for member, expected := range map[*servertest.Member]int{
		board.owner:    http.StatusForbidden,
		board.resident: http.StatusNotFound,
		board.server.CreateBuilding().CreatePropertyManager(): http.StatusNotFound,
	} {
		assert.Equal(t, expected, member.Put(path, createUpdateRequest(notice)).Status)
		assert.Equal(t, expected, member.Delete(path).Status)
		assert.Equal(t, expected, member.Get(path+"/reach").Status)
		assert.Equal(t, expected, member.Post(path+"/reminder", nil).Status)
		assert.Equal(t, expected, member.Get(path+"/pdf").Status)
	}
}
