package notices_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"

	"foyer/internal/api"
	"foyer/internal/servertest"
)

func TestBuildingManagerPublishesNotice(t *testing.T) {
	board := createTestBoard(t)
	author := board.building.CreateBuildingManager()

	notice := servertest.Decode[api.Notice](author.Post("/notices", board.createRequest("  Welcome ")))

	assert.Equal(t, "Welcome", notice.Title)
	assert.Equal(t, &api.Person{ID: author.ID, DisplayName: "Building Manager", Role: new(api.RoleBuildingManager)}, notice.Author)
}

func TestCreateNoticeIsForbiddenForResidentsAndOwners(t *testing.T) {
	board := createTestBoard(t)

	assert.Equal(t, http.StatusForbidden, board.resident.Post("/notices", board.createRequest("Party")).Status)
	assert.Equal(t, http.StatusForbidden, board.owner.Post("/notices", board.createRequest("Party")).Status)
}

func TestCreateNoticeRejectsInvalidFields(t *testing.T) {
	board := createTestBoard(t)
	endAtStart := func(request *api.CreateNoticeRequest) { request.EndsAt = request.StartsAt }
	for _, testCase := range []struct {
		field, expectedReason string
		options               []noticeOption
	}{
		{"body", "too_long", []noticeOption{withBody(strings.Repeat("a", 5001))}},
		{"startsAt", "required", []noticeOption{withType(api.NoticeTypeAppointment)}},
		{"endsAt", "appointment_ends_before_start", []noticeOption{board.withStartAfter(day), endAtStart}},
		{"endsAt", "notice_time_out_of_range", []noticeOption{board.withStartAfter(4000 * day)}},
		{"publishedAt", "notice_time_out_of_range", []noticeOption{board.withPublicationAfter(4000 * day)}},
		{"publishedAt", "published_after_appointment", []noticeOption{board.withStartAfter(day), board.withPublicationAfter(2 * day)}},
		{"attachmentIds", "media_not_found", []noticeOption{withAttachments(board.resident.UploadPhoto())}},
		{"attachmentIds", "too_many", []noticeOption{withAttachments(lo.Times(11, func(int) uuid.UUID { return uuid.New() })...)}},
	} {
		response := board.manager.Post("/notices", board.createRequest("Title", testCase.options...))

		assert.Equal(t, map[string]string{testCase.field: testCase.expectedReason}, response.GetFieldErrors())
	}
	assert.Empty(t, board.listTitles(board.manager, ""))
}

func TestAttachmentsKeepTheirOrderAndAreReadable(t *testing.T) {
	board := createTestBoard(t)
	photoKey, pdfKey := board.manager.UploadPhoto(), board.manager.UploadPDF("Übersicht.pdf")

	notice := getNotice(board.resident, board.createNotice("Works", withAttachments(pdfKey, photoKey)))

	assert.Equal(t, []uuid.UUID{pdfKey, photoKey}, notice.AttachmentIds)
	assert.Equal(t, "Übersicht.pdf", notice.Attachments[0].FileName)
	assert.Len(t, board.resident.Get("/media/"+pdfKey.String()).Body, int(notice.Attachments[0].SizeBytes))
}

func TestConcurrentRepeatsCreateAndNotifyOnce(t *testing.T) {
	board := createTestBoard(t)
	request := board.createRequest("Welcome")

	responses := parallel.Times(4, func(int) *servertest.Response { return board.manager.Post("/notices", request) })

	for _, response := range responses {
		assert.Equal(t, servertest.Decode[api.Notice](responses[0]), servertest.Decode[api.Notice](response))
	}
	assert.Equal(t, []string{"notice.published"}, board.resident.ListNotificationKinds())
}

func TestEachAdditionalBuildingGetsIndependentCopy(t *testing.T) {
	board := createTestBoard(t)
	second := testBoard{building: board.server.CreateBuilding()}
	second.building.AddMembership(board.manager, api.RolePropertyManager, "")
	secondResident, fileKey := second.building.CreateResident("1"), board.manager.UploadPDF("hours.pdf")
	original := board.createNotice("Office hours", withAdditionalBuilding(second.building), withAttachments(fileKey))

	board.manager.Delete(getNoticePath(original)).RequireSuccess()

	assert.Equal(t, []string{"Office hours"}, second.listTitles(secondResident, ""))
	assert.Equal(t, []string{"notice.published"}, secondResident.ListNotificationKinds())
	assert.Equal(t, http.StatusOK, secondResident.Get("/media/"+fileKey.String()).Status)
}

func TestUnmanagedAdditionalBuildingRefusesEveryCopy(t *testing.T) {
	board := createTestBoard(t)
	rentedBuilding := board.server.CreateBuilding()
	rentedBuilding.AddMembership(board.manager, api.RoleResident, "1")

	response := board.manager.Post("/notices", board.createRequest("Office hours", withAdditionalBuilding(rentedBuilding)))

	assert.Equal(t, http.StatusForbidden, response.Status)
	assert.Empty(t, board.listTitles(board.manager, ""))
}

func TestScheduledNoticeIsVisibleToStaffOnlyUntilItsTime(t *testing.T) {
	board := createTestBoard(t)
	notice := board.createNotice("Later", board.withPublicationAfter(day))

	assert.True(t, notice.Scheduled)
	assert.Equal(t, []string{"Later"}, board.listTitles(board.building.CreateBuildingManager(), ""))
	assert.Empty(t, board.listTitles(board.resident, ""))
	assert.Equal(t, http.StatusNotFound, board.resident.Get(getNoticePath(notice)).Status)

	board.server.Clock.Advance(day)

	assert.Equal(t, []string{"Later"}, board.listTitles(board.resident, ""))
	assert.False(t, getNotice(board.resident, notice).Scheduled)
}
