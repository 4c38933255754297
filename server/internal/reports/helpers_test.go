package reports_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"foyer/internal/api"
	"foyer/internal/servertest"
)

const sharedTitle = "Elevator out of service"

// testBuilding is a building with one member of each kind.
type testBuilding struct {
	*servertest.Building
	server                                               *servertest.Server
	resident, neighbor, buildingManager, propertyManager *servertest.Member
}

type requestOverride func(*api.CreateReportRequest)

func createTestBuilding(t *testing.T) *testBuilding {
	server := servertest.CreateServer(t)
	building := server.CreateBuilding()
	return &testBuilding{
		Building: building, server: server,
		resident: building.CreateResident("3A"), neighbor: building.CreateResident("3B"),
		buildingManager: building.CreateBuildingManager(), propertyManager: building.CreatePropertyManager(),
	}
}

func (b *testBuilding) buildRequest(overrides ...requestOverride) api.CreateReportRequest {
	request := api.CreateReportRequest{
		ClientID: uuid.New(), BuildingID: b.ID, Category: api.ReportCategoryElevator,
		Location: "Stairwell", Description: "The cabin is stuck on the second floor.",
	}
	for _, override := range overrides {
		override(&request)
	}
	return request
}

func (b *testBuilding) createReport(reporter *servertest.Member, overrides ...requestOverride) api.Report {
	return servertest.Decode[api.Report](reporter.Post("/reports", b.buildRequest(overrides...)))
}

func (b *testBuilding) createSharedReport() api.Report {
	path := getPath(b.createReport(b.resident)) + "/share"
	return servertest.Decode[api.Report](b.buildingManager.Put(path, api.ShareReportRequest{Title: sharedTitle}))
}

func (b *testBuilding) resolveReport(report api.Report) api.Report {
	for _, status := range []api.ReportStatus{api.ReportStatusAcknowledged, api.ReportStatusInProgress, api.ReportStatusResolved} {
		report = servertest.Decode[api.Report](changeStatus(b.buildingManager, report, status, ""))
	}
	return report
}

func setUrgent(request *api.CreateReportRequest) { request.Urgent = new(true) }

func getPath(report api.Report) string { return "/reports/" + report.ID.String() }

func getSharedPath(report api.Report) string { return "/shared-reports/" + report.ID.String() }

func getReport(reader *servertest.Member, report api.Report) api.Report {
	return servertest.Decode[api.Report](reader.Get(getPath(report)))
}

func listReportIDs(reader *servertest.Member, query string) []uuid.UUID {
	page := servertest.Decode[api.ReportPage](reader.Get("/reports?" + query))
	return lo.Map(page.Items, func(item api.ReportSummary, _ int) uuid.UUID { return item.ID })
}

func changeStatus(author *servertest.Member, report api.Report, status api.ReportStatus, note string) *servertest.Response {
	return author.Post(getPath(report)+"/status", api.ChangeReportStatusRequest{Status: status, Note: &note})
}

func assignReport(author *servertest.Member, report api.Report, assigneeID *uuid.UUID) *servertest.Response {
	return author.Put(getPath(report)+"/assignee", api.AssignReportRequest{AssigneeID: assigneeID})
}

func postComment(author *servertest.Member, report api.Report, comment api.CreateReportCommentRequest) *servertest.Response {
	comment.ClientID = lo.CoalesceOrEmpty(comment.ClientID, uuid.New())
	return author.Post(getPath(report)+"/comments", comment)
}

func subscribeToReport(member *servertest.Member, report api.Report) api.SharedReport {
	return servertest.Decode[api.SharedReport](member.Put(getSharedPath(report)+"/subscription", nil))
}
