package reports_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"

	"foyer/internal/api"
	"foyer/internal/servertest"
)

func submitFeedback(author *servertest.Member, report api.Report, isFixed bool) *servertest.Response {
	return author.Post(getPath(report)+"/feedback", api.ReportFeedbackRequest{ClientID: uuid.New(), Fixed: isFixed})
}

func TestPositiveFeedbackCreatesNoFollowUp(t *testing.T) {
	b := createTestBuilding(t)
	report := b.resolveReport(b.createReport(b.resident))

	updated := servertest.Decode[api.Report](submitFeedback(b.resident, report, true))

	assert.Equal(t, new(true), updated.Fixed)
	assert.Nil(t, updated.FollowUp)
}

func TestNegativeFeedbackCreatesALinkedFollowUp(t *testing.T) {
	b := createTestBuilding(t)
	report := b.resolveReport(b.createReport(b.resident))
	feedback := api.ReportFeedbackRequest{
		ClientID: uuid.New(), Description: new("It stopped again today."), PhotoKeys: []uuid.UUID{b.resident.UploadPhoto()},
	}

	updated := servertest.Decode[api.Report](b.resident.Post(getPath(report)+"/feedback", feedback))

	followUp := getReport(b.buildingManager, api.Report{ID: updated.FollowUp.ID})
	assert.Equal(t, api.ReportStatusResolved, updated.Status)
	assert.Equal(t, api.ReportStatusSubmitted, followUp.Status)
	assert.Equal(t, &api.ReportLink{ID: report.ID, Number: report.Number}, followUp.FollowUpOf)
	assert.Equal(t, report.Location, followUp.Location)
	assert.Equal(t, *feedback.Description, followUp.Description)
	assert.Equal(t, feedback.PhotoKeys, followUp.PhotoKeys)
}

func TestRepeatedNegativeFeedbackCreatesOneFollowUp(t *testing.T) {
	b := createTestBuilding(t)
	report := b.resolveReport(b.createReport(b.resident))

	for _, response := range parallel.Times(3, func(int) *servertest.Response { return submitFeedback(b.resident, report, false) }) {
		response.RequireSuccess()
	}

	assert.Len(t, listReportIDs(b.resident, "open=true"), 1)
	assert.Equal(t, []string{"report.created", "report.created"}, b.propertyManager.ListNotificationKinds())
}

func TestFeedbackCannotBeReversed(t *testing.T) {
	b := createTestBuilding(t)
	report := b.resolveReport(b.createReport(b.resident))
	submitFeedback(b.resident, report, true).RequireSuccess()

	assert.Equal(t, "report_feedback_exists", submitFeedback(b.resident, report, false).GetProblem().Reason)
}

func TestFeedbackRequiresTheReporter(t *testing.T) {
	b := createTestBuilding(t)
	report := b.resolveReport(b.createReport(b.resident))

	assert.Equal(t, http.StatusForbidden, submitFeedback(b.buildingManager, report, true).Status)
}

func TestFeedbackRequiresAResolvedReport(t *testing.T) {
	b := createTestBuilding(t)

	assert.Equal(t, "report_not_resolved", submitFeedback(b.resident, b.createReport(b.resident), true).GetProblem().Reason)
}
