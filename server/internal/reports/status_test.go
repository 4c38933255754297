package reports_test

import (
	"math/rand/v2"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foyer/internal/api"
	"foyer/internal/servertest"
)

func TestChangeReportStatusAppendsToTheHistory(t *testing.T) {
	b := createTestBuilding(t)
	report := b.createReport(b.resident)

	changeStatus(b.buildingManager, report, api.ReportStatusAcknowledged, " Mechanic is booked ").RequireSuccess()

	history := getReport(b.resident, report).History
	require.Len(t, history, 2)
	assert.Equal(t, api.ReportStatusAcknowledged, history[1].Status)
	assert.Equal(t, "Mechanic is booked", history[1].Note)
	assert.Equal(t, &api.Person{ID: b.buildingManager.ID, DisplayName: "Building Manager", Role: new(api.RoleBuildingManager)}, history[1].By)
}

func TestChangeReportStatusNotifiesTheReporterOfEachChange(t *testing.T) {
	b := createTestBuilding(t)

	b.resolveReport(b.createReport(b.resident))

	assert.Equal(t, slices.Repeat([]string{"report.status_changed"}, 3), b.resident.ListNotificationKinds())
	assert.Equal(t, []string{"report.created"}, b.propertyManager.ListNotificationKinds())
	assert.Empty(t, b.neighbor.ListNotificationKinds())
}

func countUnreadReportNotifications(member *servertest.Member) int {
	return servertest.Decode[api.UnreadCounts](member.Get("/me/counts")).Reports
}

func TestAcknowledgementMarksOnlyTheActorsAlertRead(t *testing.T) {
	b := createTestBuilding(t)

	changeStatus(b.buildingManager, b.createReport(b.resident), api.ReportStatusAcknowledged, "").RequireSuccess()

	assert.Zero(t, countUnreadReportNotifications(b.buildingManager))
	assert.Equal(t, 1, countUnreadReportNotifications(b.propertyManager))
}

func TestResolutionMarksTheAlertsOfAllStaffRead(t *testing.T) {
	b := createTestBuilding(t)
	b.createReport(b.neighbor)

	b.resolveReport(b.createReport(b.resident))

	assert.Equal(t, 1, countUnreadReportNotifications(b.propertyManager))
	assert.Equal(t, 3, countUnreadReportNotifications(b.resident))
}

func TestChangeReportStatusIgnoresALateRepeat(t *testing.T) {
	b := createTestBuilding(t)
	report := b.createReport(b.resident)
	request := api.ChangeReportStatusRequest{ClientID: new(uuid.New()), Status: api.ReportStatusAcknowledged, ExpectedStatus: &report.Status}
	b.buildingManager.Post(getPath(report)+"/status", request).RequireSuccess()
	changeStatus(b.propertyManager, report, api.ReportStatusInProgress, "").RequireSuccess()

	repeated := servertest.Decode[api.Report](b.buildingManager.Post(getPath(report)+"/status", request))

	assert.Equal(t, api.ReportStatusInProgress, repeated.Status)
	assert.Len(t, b.resident.ListNotificationKinds(), 2)
}

func TestChangeReportStatusRefusesOneOfTwoConcurrentChanges(t *testing.T) {
	b := createTestBuilding(t)
	report := b.createReport(b.resident)
	managers := []*servertest.Member{b.buildingManager, b.propertyManager}
	statuses := []api.ReportStatus{api.ReportStatusAcknowledged, api.ReportStatusRejected}

	responses := parallel.Times(2, func(index int) *servertest.Response {
		request := api.ChangeReportStatusRequest{Status: statuses[index], ExpectedStatus: &report.Status, Note: new("Checked")}
		return managers[index].Post(getPath(report)+"/status", request)
	})

	refused := lo.Filter(responses, func(response *servertest.Response, _ int) bool { return response.Status != http.StatusOK })
	require.Len(t, refused, 1)
	assert.Equal(t, "report_status_conflict", refused[0].GetProblem().Reason)
	assert.Len(t, getReport(b.resident, report).History, 2)
}

// Sends random status requests and compares each response with a model of the rules.
func TestStatusRulesHoldForRandomRequestSequences(t *testing.T) {
	const seed, reportCount, requestCount = 20270108, 16, 24
	b := createTestBuilding(t)
	random := rand.New(rand.NewPCG(seed, seed))
	sequence := []api.ReportStatus{api.ReportStatusSubmitted, api.ReportStatusAcknowledged, api.ReportStatusInProgress, api.ReportStatusResolved}
	statuses := slices.Concat(sequence, sequence, []api.ReportStatus{api.ReportStatusRejected})
	authors := []*servertest.Member{b.resident, b.neighbor, b.buildingManager, b.buildingManager, b.propertyManager, b.propertyManager}
	var finalStatuses []api.ReportStatus

	for range reportCount {
		report := b.createReport(b.resident)
		expectedHistory := []api.ReportStatus{api.ReportStatusSubmitted}
		for range requestCount {
			author, to := lo.SampleBy(authors, random.IntN), lo.SampleBy(statuses, random.IntN)
			from, note := lo.LastOrEmpty(expectedHistory), lo.SampleBy([]string{"", " ", "Checked"}, random.IntN)
			isClosed := from == api.ReportStatusResolved || from == api.ReportStatusRejected

			expected := http.StatusOK
			switch {
			case author == b.neighbor:
				expected = http.StatusNotFound
			case author == b.resident:
				expected = http.StatusForbidden
			case isClosed, to != api.ReportStatusRejected && slices.Index(sequence, to) != slices.Index(sequence, from)+1:
				expected = http.StatusConflict
			case to == api.ReportStatusRejected && strings.TrimSpace(note) == "":
				expected = http.StatusUnprocessableEntity
			default:
				expectedHistory = append(expectedHistory, to)
			}
			actual := changeStatus(author, report, to, note).Status
			require.Equal(t, expected, actual, "seed %d: %s to %s by %s with note %q", seed, from, to, author.Membership.Role, note)
		}

		report = getReport(b.resident, report)
		require.Equal(t, expectedHistory, lo.Map(report.History, func(entry api.ReportHistoryEntry, _ int) api.ReportStatus { return entry.Status }))
		require.Equal(t, lo.LastOrEmpty(expectedHistory), report.Status)
		finalStatuses = append(finalStatuses, report.Status)
	}
	assert.Subset(t, finalStatuses, []api.ReportStatus{api.ReportStatusResolved, api.ReportStatusRejected})
}
