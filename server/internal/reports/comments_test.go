package reports_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"

	"foyer/internal/api"
	"foyer/internal/servertest"
)

var (
	publicComment   = api.CreateReportCommentRequest{Text: "Please use the stairs."}
	internalComment = api.CreateReportCommentRequest{Text: "Invoice the tenant.", Internal: new(true)}
)

func listComments(reader *servertest.Member, report api.Report, query string) api.ReportCommentPage {
	return servertest.Decode[api.ReportCommentPage](reader.Get(getPath(report) + "/comments?" + query))
}

func TestListReportCommentsPaginatesOldestFirst(t *testing.T) {
	b := createTestBuilding(t)
	report := b.createReport(b.resident)
	expected := lo.Times(3, func(int) api.ReportComment {
		return servertest.Decode[api.ReportComment](postComment(b.buildingManager, report, publicComment))
	})

	firstPage := listComments(b.resident, report, "limit=2")
	secondPage := listComments(b.resident, report, "limit=2&cursor="+*firstPage.NextCursor)

	assert.Equal(t, expected, append(firstPage.Items, secondPage.Items...))
	assert.Nil(t, secondPage.NextCursor)
}

func TestCreateReportCommentIsIdempotentForConcurrentRepeats(t *testing.T) {
	b := createTestBuilding(t)
	report := b.createReport(b.resident)
	comment := api.CreateReportCommentRequest{ClientID: uuid.New(), Text: "On my way."}

	for _, response := range parallel.Times(4, func(int) *servertest.Response { return postComment(b.buildingManager, report, comment) }) {
		response.RequireSuccess()
	}

	assert.Len(t, listComments(b.resident, report, "").Items, 1)
	assert.Equal(t, []string{"report.commented"}, b.resident.ListNotificationKinds())
}

func TestCreateReportCommentRequiresTextOrAPhoto(t *testing.T) {
	b := createTestBuilding(t)
	report := b.createReport(b.resident)
	photoKey := b.buildingManager.UploadPhoto()

	assert.Equal(t, "required", postComment(b.resident, report, api.CreateReportCommentRequest{Text: " "}).GetFieldErrors()["text"])
	postComment(b.buildingManager, report, api.CreateReportCommentRequest{PhotoKeys: []uuid.UUID{photoKey}}).RequireSuccess()
	assert.Equal(t, http.StatusOK, b.resident.Get("/media/"+photoKey.String()).Status)
}

func TestReporterCommentNotifiesAllManagersWhileUnassigned(t *testing.T) {
	b := createTestBuilding(t)

	postComment(b.resident, b.createReport(b.resident), publicComment).RequireSuccess()

	assert.Contains(t, b.buildingManager.ListNotificationKinds(), "report.commented")
	assert.Contains(t, b.propertyManager.ListNotificationKinds(), "report.commented")
	assert.Empty(t, b.resident.ListNotificationKinds())
}

func TestReporterCommentNotifiesAssigneeAndCommentersOnceAssigned(t *testing.T) {
	b := createTestBuilding(t)
	commenter := b.CreateBuildingManager()
	report := b.createReport(b.resident)
	postComment(commenter, report, publicComment).RequireSuccess()
	assignReport(b.propertyManager, report, &b.buildingManager.ID).RequireSuccess()

	postComment(b.resident, report, publicComment).RequireSuccess()

	assert.Contains(t, b.buildingManager.ListNotificationKinds(), "report.commented")
	assert.Contains(t, commenter.ListNotificationKinds(), "report.commented")
	assert.NotContains(t, b.propertyManager.ListNotificationKinds(), "report.commented")
}

func TestResidentCannotWriteAnInternalComment(t *testing.T) {
	b := createTestBuilding(t)

	assert.Equal(t, http.StatusForbidden, postComment(b.resident, b.createReport(b.resident), internalComment).Status)
}

func TestInternalCommentAndItsPhotoAreReadableByStaffOnly(t *testing.T) {
	b := createTestBuilding(t)
	report := b.createReport(b.resident)
	comment := internalComment
	comment.PhotoKeys = []uuid.UUID{b.buildingManager.UploadPhoto()}
	photoPath := "/media/" + comment.PhotoKeys[0].String()

	postComment(b.buildingManager, report, comment).RequireSuccess()

	assert.Empty(t, listComments(b.resident, report, "").Items)
	assert.Equal(t, http.StatusNotFound, b.resident.Get(photoPath).Status)
	assert.Len(t, listComments(b.propertyManager, report, "").Items, 1)
	assert.Equal(t, http.StatusOK, b.propertyManager.Get(photoPath).Status)
}

func TestInternalCommentNotifiesStaffOnly(t *testing.T) {
	b := createTestBuilding(t)

	postComment(b.buildingManager, b.createReport(b.resident), internalComment).RequireSuccess()

	assert.Empty(t, b.resident.ListNotificationKinds())
	assert.Contains(t, b.propertyManager.ListNotificationKinds(), "report.commented_internally")
}

func TestInternalCommentSendsSocketEventsToStaffOnly(t *testing.T) {
	b := createTestBuilding(t)
	report := b.createSharedReport()
	residentSocket, managerSocket := b.resident.OpenSocket(), b.propertyManager.OpenSocket()

	postComment(b.buildingManager, report, internalComment).RequireSuccess()

	assert.Empty(t, residentSocket.DrainEvents())
	assert.NotEmpty(t, managerSocket.DrainEvents())
}
