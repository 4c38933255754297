package reports_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"foyer/internal/api"
	"foyer/internal/servertest"
)

var (
	visitStart = time.Date(2090, time.January, 12, 13, 0, 0, 0, time.UTC)
	visit      = api.ScheduleVisitRequest{StartsAt: &visitStart, EndsAt: new(visitStart.Add(2 * time.Hour))}
)

func TestAssignReportNotifiesTheAssigneeOnce(t *testing.T) {
	b := createTestBuilding(t)
	report := b.createReport(b.resident)

	assignReport(b.propertyManager, report, &b.buildingManager.ID).RequireSuccess()
	assignReport(b.propertyManager, report, &b.buildingManager.ID).RequireSuccess()

	assert.Equal(t, "Building Manager", getReport(b.resident, report).Assignee.DisplayName)
	assert.Equal(t, []string{"report.created", "report.assigned"}, b.buildingManager.ListNotificationKinds())
	assert.Empty(t, b.resident.ListNotificationKinds())
}

func TestAssignReportClearsTheAssignee(t *testing.T) {
	b := createTestBuilding(t)
	report := b.createReport(b.resident)
	assignReport(b.propertyManager, report, &b.buildingManager.ID).RequireSuccess()

	assert.Nil(t, servertest.Decode[api.Report](assignReport(b.propertyManager, report, nil)).AssigneeID)
}

func TestAssignReportAcceptsOnlyABuildingManagerOfTheBuilding(t *testing.T) {
	b := createTestBuilding(t)
	report := b.createReport(b.resident)

	for _, assigneeID := range []uuid.UUID{b.neighbor.ID, b.propertyManager.ID, b.server.CreateBuilding().CreateBuildingManager().ID, uuid.New()} {
		assert.Equal(t, "report_assignee_invalid", assignReport(b.propertyManager, report, &assigneeID).GetFieldErrors()["assigneeId"])
	}
}

func TestScheduleVisitNotifiesReporterAndAssigneeOfEachChange(t *testing.T) {
	b := createTestBuilding(t)
	report := b.createReport(b.resident)
	assignReport(b.buildingManager, report, &b.buildingManager.ID).RequireSuccess()

	for _, request := range []api.ScheduleVisitRequest{visit, visit, {}, {}} {
		updated := servertest.Decode[api.Report](b.propertyManager.Put(getPath(report)+"/visit", request))
		assert.Equal(t, request.StartsAt == nil, updated.VisitStartsAt == nil)
	}

	assert.Equal(t, []string{"report.visit_scheduled", "report.visit_cancelled"}, b.resident.ListNotificationKinds())
	assert.Equal(t, []string{"report.created", "report.visit_scheduled", "report.visit_cancelled"}, b.buildingManager.ListNotificationKinds())
}

func TestScheduleVisitRejectsInvalidTimes(t *testing.T) {
	b := createTestBuilding(t)
	path := getPath(b.createReport(b.resident)) + "/visit"
	yesterday := b.server.Clock.Now().AddDate(0, 0, -1)

	for expected, request := range map[string]api.ScheduleVisitRequest{
		"required":                {StartsAt: visit.StartsAt},
		"visit_ends_before_start": {StartsAt: visit.StartsAt, EndsAt: visit.StartsAt},
		"visit_in_past":           {StartsAt: &yesterday, EndsAt: new(yesterday.Add(time.Hour))},
	} {
		assert.Equal(t, expected, b.buildingManager.Put(path, request).GetProblem().Reason)
	}
}

func sendPlanningRequests(b *testBuilding, author *servertest.Member, report api.Report) []*servertest.Response {
	return []*servertest.Response{
		assignReport(author, report, &b.buildingManager.ID),
		author.Put(getPath(report)+"/visit", visit),
		author.Put(getPath(report)+"/share", api.ShareReportRequest{Title: sharedTitle}),
		closeDuplicate(author, report, b.createSharedReport()),
	}
}

func TestPlanningRequiresAStaffRole(t *testing.T) {
	b := createTestBuilding(t)

	for index, response := range sendPlanningRequests(b, b.resident, b.createReport(b.resident)) {
		assert.Equal(t, http.StatusForbidden, response.Status, "request %d", index)
	}
}

func TestPlanningRequiresAnOpenReport(t *testing.T) {
	b := createTestBuilding(t)

	for index, response := range sendPlanningRequests(b, b.propertyManager, b.resolveReport(b.createReport(b.resident))) {
		assert.Equal(t, "report_closed", response.GetProblem().Reason, "request %d", index)
	}
}
