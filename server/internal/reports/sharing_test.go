package reports_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foyer/internal/api"
	"foyer/internal/servertest"
)

var datedCard = api.ShareReportRequest{Title: sharedTitle, ExpectedRepairDate: &types.Date{Time: visitStart}}

func (b *testBuilding) listSharedReports(reader *servertest.Member) []api.SharedReport {
	return servertest.Decode[api.SharedReportPage](reader.Get("/shared-reports?buildingId=" + b.ID.String())).Items
}

func closeDuplicate(author *servertest.Member, duplicate, original api.Report) *servertest.Response {
	return author.Post(getPath(duplicate)+"/duplicate", api.CloseDuplicateRequest{ClientID: duplicate.ClientID, SharedReportID: original.ID})
}

func TestListSharedReportsReturnsOpenSharedReportsOnce(t *testing.T) {
	b := createTestBuilding(t)
	b.AddMembership(b.neighbor, api.RoleOwner, "4A")
	b.createReport(b.resident)
	b.resolveReport(b.createSharedReport())
	report := b.createSharedReport()

	cards := b.listSharedReports(b.neighbor)

	require.Len(t, cards, 1)
	assert.Equal(t, api.SharedReport{
		ID: report.ID, BuildingID: b.ID, Title: sharedTitle, Category: report.Category, Status: report.Status,
		AffectedCount: 1, SharedAt: cards[0].SharedAt,
	}, cards[0])
}

func TestSharedReportIsInvisibleInOtherBuildings(t *testing.T) {
	b := createTestBuilding(t)
	report, outsider := b.createSharedReport(), b.server.CreateBuilding().CreatePropertyManager()

	assert.Equal(t, http.StatusNotFound, outsider.Get("/shared-reports?buildingId="+b.ID.String()).Status)
	assert.Equal(t, http.StatusNotFound, outsider.Get(getSharedPath(report)).Status)
	assert.Equal(t, http.StatusNotFound, outsider.Put(getSharedPath(report)+"/subscription", nil).Status)
}

func TestShareReportRefusesAUnitReport(t *testing.T) {
	b := createTestBuilding(t)
	report := b.createReport(b.resident, func(request *api.CreateReportRequest) { request.UnitID = b.resident.Membership.UnitID })

	assert.Equal(t, "report_not_common_area", b.buildingManager.Put(getPath(report)+"/share", datedCard).GetProblem().Reason)
}

func TestUnshareReportHidesItAndStopsUpdates(t *testing.T) {
	b := createTestBuilding(t)
	report := b.createSharedReport()
	subscribeToReport(b.neighbor, report)

	b.buildingManager.Delete(getPath(report) + "/share").RequireSuccess()
	b.resolveReport(report)

	assert.Equal(t, http.StatusNotFound, b.neighbor.Get(getSharedPath(report)).Status)
	assert.Empty(t, b.neighbor.ListNotificationKinds())
}

func TestAffectedCountIncludesEachMemberOnce(t *testing.T) {
	b := createTestBuilding(t)
	report := b.createSharedReport()

	assert.Equal(t, 1, subscribeToReport(b.resident, report).AffectedCount)
	assert.Equal(t, 2, subscribeToReport(b.neighbor, report).AffectedCount)
	assert.Equal(t, 2, subscribeToReport(b.neighbor, report).AffectedCount)
	assert.Equal(t, 2, getReport(b.buildingManager, report).AffectedCount)
	assert.Equal(t, 1, servertest.Decode[api.SharedReport](b.neighbor.Delete(getSharedPath(report)+"/subscription")).AffectedCount)
}

func TestSubscribeToReportRequiresAnOpenReport(t *testing.T) {
	b := createTestBuilding(t)
	report := b.resolveReport(b.createSharedReport())

	assert.Equal(t, "report_closed", b.neighbor.Put(getSharedPath(report)+"/subscription", nil).GetProblem().Reason)
}

func TestSubscriberIsNotifiedOfStatusAndDateOnly(t *testing.T) {
	b := createTestBuilding(t)
	report, nonSubscriber := b.createSharedReport(), b.CreateResident("1A")
	subscribeToReport(b.neighbor, report)

	changeStatus(b.buildingManager, report, api.ReportStatusAcknowledged, "").RequireSuccess()
	postComment(b.buildingManager, report, publicComment).RequireSuccess()
	b.buildingManager.Put(getPath(report)+"/visit", visit).RequireSuccess()
	b.buildingManager.Put(getPath(report)+"/share", datedCard).RequireSuccess()
	b.buildingManager.Put(getPath(report)+"/share", datedCard).RequireSuccess()

	assert.Equal(t, []string{"shared_report.status_changed", "shared_report.date_changed"}, b.neighbor.ListNotificationKinds())
	assert.Empty(t, nonSubscriber.ListNotificationKinds())
}

func TestSubscriberCanReadNothingPrivate(t *testing.T) {
	b := createTestBuilding(t)
	photoKey := b.resident.UploadPhoto()
	report := b.createReport(b.resident, func(request *api.CreateReportRequest) { request.PhotoKeys = []uuid.UUID{photoKey} })
	b.buildingManager.Put(getPath(report)+"/share", datedCard).RequireSuccess()
	subscribeToReport(b.neighbor, report)
	socket := b.neighbor.OpenSocket()
	changeStatus(b.buildingManager, report, api.ReportStatusAcknowledged, "Private note").RequireSuccess()
	postComment(b.buildingManager, report, publicComment).RequireSuccess()

	for _, path := range []string{getPath(report), getPath(report) + "/comments", getPath(report) + "/pdf", "/media/" + photoKey.String()} {
		assert.Equal(t, http.StatusNotFound, b.neighbor.Get(path).Status, path)
	}
	var readable string
	query := "SELECT string_agg(params::text, '') FROM notifications WHERE user_id = $1"
	require.NoError(t, b.server.Pool.QueryRow(t.Context(), query, b.neighbor.ID).Scan(&readable))
	readable += string(b.neighbor.Get(getSharedPath(report)).Body) + string(b.neighbor.Get("/reports").Body)
	for _, frame := range socket.DrainEvents() {
		readable += string(frame.Data)
	}
	assert.Contains(t, readable, sharedTitle)
	for _, secret := range []string{
		report.Description, report.Location, report.Reporter.DisplayName, b.resident.ID.String(),
		photoKey.String(), "Private note", publicComment.Text,
	} {
		assert.NotContains(t, readable, secret)
	}
}

func TestCloseDuplicateRejectsItAndSubscribesItsReporter(t *testing.T) {
	b := createTestBuilding(t)
	original, duplicate := b.createSharedReport(), b.createReport(b.neighbor)

	closeDuplicate(b.buildingManager, duplicate, original).RequireSuccess()
	closed := servertest.Decode[api.Report](closeDuplicate(b.buildingManager, duplicate, original))

	assert.Equal(t, api.ReportStatusRejected, closed.Status)
	assert.Equal(t, &original.ID, closed.DuplicateOfID)
	assert.True(t, b.listSharedReports(b.neighbor)[0].Subscribed)
	assert.Equal(t, []string{"report.closed_as_duplicate"}, b.neighbor.ListNotificationKinds())
}

func TestCloseDuplicateWritesTheNoteInTheReportersLanguage(t *testing.T) {
	b := createTestBuilding(t)
	b.server.ExecuteSQL("UPDATE users SET locale = 'de' WHERE id = $1", b.neighbor.ID)

	closed := servertest.Decode[api.Report](closeDuplicate(b.buildingManager, b.createReport(b.neighbor), b.createSharedReport()))

	assert.Contains(t, closed.History[1].Note, "bereits bekannt („"+sharedTitle+"“)")
}

func TestCloseDuplicateMovesItsSubscribersWithoutNotifyingThem(t *testing.T) {
	b := createTestBuilding(t)
	original, duplicate := b.createSharedReport(), b.createSharedReport()
	subscribeToReport(b.neighbor, duplicate)

	closeDuplicate(b.buildingManager, duplicate, original).RequireSuccess()

	assert.Equal(t, 2, getReport(b.resident, original).AffectedCount)
	assert.Empty(t, b.neighbor.ListNotificationKinds())
}

func TestCloseDuplicateRequiresAnotherOpenSharedReportOfTheBuilding(t *testing.T) {
	b := createTestBuilding(t)
	second := b.server.CreateBuilding()
	second.AddMembership(b.buildingManager, api.RoleBuildingManager, "")
	foreign := b.createReport(b.buildingManager, func(request *api.CreateReportRequest) { request.BuildingID = second.ID })
	b.buildingManager.Put(getPath(foreign)+"/share", datedCard).RequireSuccess()
	duplicate := b.createSharedReport()

	for _, original := range []api.Report{duplicate, foreign, b.createReport(b.resident), b.resolveReport(b.createSharedReport())} {
		assert.Equal(t, "report_original_invalid", closeDuplicate(b.buildingManager, duplicate, original).GetProblem().Reason)
	}
}
