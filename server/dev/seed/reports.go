package seed

import (
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"foyer/internal/api"
)

func (s *seeder) createReports(ctx context.Context) {
	s.createClosedReports(ctx)
	s.createCellarDoorReport(ctx)
	s.createElevatorReports(ctx)
	s.createLeakReport(ctx)

	s.setAge(50 * time.Minute)
	s.submitReport(ctx, s.omar, api.CreateReportRequest{
		Category: api.ReportCategoryElectrical, Location: "Stairwell", Description: "The light on the 5th floor flickers and goes out",
	})
	s.setAge(4 * time.Minute)
	s.submitReport(ctx, s.yusuf, api.CreateReportRequest{
		Category: api.ReportCategoryHeating, Urgent: new(true), Description: "No heating in the whole flat",
	})
}

func (s *seeder) createClosedReports(ctx context.Context) {
	s.setAge(34 * day)
	aerial := s.submitReport(ctx, s.maria, api.CreateReportRequest{
		Category: api.ReportCategoryOther, Description: "No TV signal in the living room",
	})
	s.setAge(33 * day)
	s.changeReportStatus(ctx, aerial, api.ReportStatusRejected, "The cable provider has an outage in the whole street until tonight.")

	s.setAge(9 * day)
	radiator := s.submitReport(ctx, s.maria, api.CreateReportRequest{
		Category: api.ReportCategoryHeating, Description: "The bedroom radiator gurgles and stays cold at the top",
	})
	s.setAge(9*day - 2*time.Hour)
	s.acknowledgeReport(ctx, radiator)
	s.setAge(7*day + 3*time.Hour)
	s.changeReportStatus(ctx, radiator, api.ReportStatusInProgress, "")
	s.setAge(7*day + 95*time.Minute)
	s.changeReportStatus(ctx, radiator, api.ReportStatusResolved, "Bled the radiator and topped up the water.")
}

func (s *seeder) createCellarDoorReport(ctx context.Context) {
	s.setAge(3 * day)
	door := s.submitReport(ctx, s.david, api.CreateReportRequest{
		Category: api.ReportCategoryDoorsLocks, Location: "Cellar", Description: "Cellar door does not lock",
		PhotoKeys: []uuid.UUID{s.uploadFile(ctx, s.david, "lock.jpg", drawDoorLockPhoto())},
	})
	s.setAge(3*day - time.Hour)
	s.acknowledgeReport(ctx, door)
	s.setAge(2 * day)
	s.addReportComment(ctx, s.anna, door, api.CreateReportCommentRequest{
		Text: "The cylinder is still under warranty. Please call Schlüssel Lehmann.", Internal: new(true),
	})
}

func (s *seeder) createElevatorReports(ctx context.Context) {
	s.setAge(26 * time.Hour)
	elevator := s.submitReport(ctx, s.sofia, api.CreateReportRequest{
		Category: api.ReportCategoryElevator, Location: "Stairwell A",
		Description: "The elevator is stuck on the 2nd floor with its door half open. Nobody is inside.",
	})
	s.setAge(25 * time.Hour)
	s.acknowledgeReport(ctx, elevator)
	card := api.ShareReportRequest{Title: "Elevator, stairwell A", ExpectedRepairDate: &types.Date{Time: s.startedAt.Add(4 * day)}}
	s.sendJSON(ctx, s.jonas, http.MethodPut, getReportPath(elevator, "share"), card, nil)
	for _, subscriber := range []api.Session{s.david, s.omar} {
		s.sendJSON(ctx, subscriber, http.MethodPut, "/shared-reports/"+elevator.String()+"/subscription", nil, nil)
	}

	s.setAge(24 * time.Hour)
	duplicate := s.submitReport(ctx, s.lena, api.CreateReportRequest{
		Category: api.ReportCategoryElevator, Location: "Stairwell", Description: "The elevator does not come when I call it",
	})
	s.setAge(23 * time.Hour)
	closing := api.CloseDuplicateRequest{ClientID: uuid.New(), SharedReportID: elevator}
	s.sendJSON(ctx, s.jonas, http.MethodPost, getReportPath(duplicate, "duplicate"), closing, nil)
	s.setAge(20 * time.Hour)
	s.changeReportStatus(ctx, elevator, api.ReportStatusInProgress, "A new door drive is ordered.")
}

func (s *seeder) createLeakReport(ctx context.Context) {
	s.setAge(130 * time.Minute)
	leak := s.submitReport(ctx, s.maria, api.CreateReportRequest{
		Category: api.ReportCategoryWater, Urgent: new(true), Description: "The pipe under the kitchen sink has been dripping for an hour.",
		PhotoKeys: []uuid.UUID{s.uploadFile(ctx, s.maria, "pipe.jpg", drawPipePhoto()), s.uploadFile(ctx, s.maria, "bucket.jpg", drawBucketPhoto())},
	})
	s.setAge(123 * time.Minute)
	s.acknowledgeReport(ctx, leak)
	s.setAge(121 * time.Minute)
	s.addReportComment(ctx, s.jonas, leak, api.CreateReportCommentRequest{Text: "Please close the small valve under the sink until we arrive."})
	s.setAge(115 * time.Minute)
	s.addReportComment(ctx, s.maria, leak, api.CreateReportCommentRequest{Text: "Done, it has almost stopped. Thank you!"})
	s.setAge(100 * time.Minute)
	s.addReportComment(ctx, s.anna, leak, api.CreateReportCommentRequest{
		Text: "Please also check the ceiling one floor down, for the insurance.", Internal: new(true),
	})

	s.setAge(92 * time.Minute)
	s.changeReportStatus(ctx, leak, api.ReportStatusInProgress, "Plumber is booked.")
	tomorrow := s.startedAt.Truncate(day).Add(day)
	visit := api.ScheduleVisitRequest{StartsAt: new(tomorrow.Add(8 * time.Hour)), EndsAt: new(tomorrow.Add(10 * time.Hour))}
	s.sendJSON(ctx, s.jonas, http.MethodPut, getReportPath(leak, "visit"), visit, nil)
}

// submitReport reports damage in the reporter's first building. Without a Location it is in their unit.
func (s *seeder) submitReport(ctx context.Context, reporter api.Session, request api.CreateReportRequest) uuid.UUID {
	membership := reporter.User.Memberships[0]
	request.ClientID, request.BuildingID = uuid.New(), membership.BuildingID
	if request.Location == "" {
		request.UnitID, request.Location = membership.UnitID, *membership.UnitLabel
	}
	var report api.Report
	s.sendJSON(ctx, reporter, http.MethodPost, "/reports", request, &report)
	return report.ID
}

// acknowledgeReport makes the building manager acknowledge a report and assign it to himself.
func (s *seeder) acknowledgeReport(ctx context.Context, reportID uuid.UUID) {
	s.changeReportStatus(ctx, reportID, api.ReportStatusAcknowledged, "")
	s.sendJSON(ctx, s.jonas, http.MethodPut, getReportPath(reportID, "assignee"), api.AssignReportRequest{AssigneeID: &s.jonas.User.ID}, nil)
}

func (s *seeder) changeReportStatus(ctx context.Context, reportID uuid.UUID, status api.ReportStatus, note string) {
	s.sendJSON(ctx, s.jonas, http.MethodPost, getReportPath(reportID, "status"), api.ChangeReportStatusRequest{Status: status, Note: &note}, nil)
}

func (s *seeder) addReportComment(ctx context.Context, author api.Session, reportID uuid.UUID, comment api.CreateReportCommentRequest) {
	comment.ClientID = uuid.New()
	s.sendJSON(ctx, author, http.MethodPost, getReportPath(reportID, "comments"), comment, nil)
}

func getReportPath(reportID uuid.UUID, subresource string) string {
	return "/reports/" + reportID.String() + "/" + subresource
}
