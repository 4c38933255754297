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

func TestCreateReportReturnsTheStoredReport(t *testing.T) {
	b := createTestBuilding(t)
	photoKeys := []uuid.UUID{b.resident.UploadPhoto(), b.resident.UploadPhoto()}

	created := b.createReport(b.resident, func(request *api.CreateReportRequest) {
		request.UnitID, request.PhotoKeys = b.resident.Membership.UnitID, photoKeys
	})

	assert.Equal(t, api.ReportStatusSubmitted, created.Status)
	assert.Equal(t, photoKeys, created.PhotoKeys)
	stored := getReport(b.resident, created)
	assert.WithinDuration(t, stored.History[0].At, created.History[0].At, 0)
	stored.History[0].At = created.History[0].At
	assert.Equal(t, stored, created)
}

func TestCreateReportNotifiesOnlyTheManagers(t *testing.T) {
	b := createTestBuilding(t)
	otherManager := b.server.CreateBuilding().CreatePropertyManager()

	b.createReport(b.resident)

	assert.Equal(t, []string{"report.created"}, b.buildingManager.ListNotificationKinds())
	assert.Equal(t, []string{"report.created"}, b.propertyManager.ListNotificationKinds())
	for _, member := range []*servertest.Member{b.resident, b.neighbor, otherManager} {
		assert.Empty(t, member.ListNotificationKinds())
	}
}

func TestCreateReportIsIdempotentForConcurrentRepeats(t *testing.T) {
	b := createTestBuilding(t)
	request := b.buildRequest()

	responses := parallel.Times(6, func(int) *servertest.Response { return b.resident.Post("/reports", request) })

	reportIDs := lo.UniqMap(responses, func(response *servertest.Response, _ int) uuid.UUID {
		return servertest.Decode[api.Report](response).ID
	})
	assert.Len(t, reportIDs, 1)
	assert.Equal(t, reportIDs, listReportIDs(b.resident, ""))
	assert.Len(t, b.buildingManager.ListNotificationKinds(), 1)
}

func TestCreateReportRejectsInvalidFields(t *testing.T) {
	b := createTestBuilding(t)
	cases := []struct {
		field, reason string
		override      requestOverride
	}{
		{"description", "too_short", func(request *api.CreateReportRequest) { request.Description = "Leaks" }},
		{"description", "too_short", func(request *api.CreateReportRequest) { request.Description = "Leaks     " }},
		{"location", "required", func(request *api.CreateReportRequest) { request.Location = " " }},
		{"unitId", "report_unit_invalid", func(request *api.CreateReportRequest) { request.UnitID = b.neighbor.Membership.UnitID }},
		{"photoKeys", "media_not_found", func(request *api.CreateReportRequest) { request.PhotoKeys = []uuid.UUID{b.neighbor.UploadPhoto()} }},
		{"photoKeys", "too_many", func(request *api.CreateReportRequest) {
			request.PhotoKeys = lo.Times(7, func(int) uuid.UUID { return uuid.New() })
		}},
	}
	for _, testCase := range cases {
		response := b.resident.Post("/reports", b.buildRequest(testCase.override))
		assert.Equal(t, map[string]string{testCase.field: testCase.reason}, response.GetFieldErrors())
	}
	assert.Empty(t, listReportIDs(b.buildingManager, ""))
}

func TestCreateReportRequiresMembership(t *testing.T) {
	b := createTestBuilding(t)
	outsider := b.server.CreateBuilding().CreateResident("1")

	assert.Equal(t, http.StatusNotFound, outsider.Post("/reports", b.buildRequest()).Status)
}

func TestReportIsReadableByReporterAndManagersOnly(t *testing.T) {
	b := createTestBuilding(t)
	photoKey := b.resident.UploadPhoto()
	report := b.createReport(b.resident, func(request *api.CreateReportRequest) { request.PhotoKeys = []uuid.UUID{photoKey} })
	expectedStatuses := map[*servertest.Member]int{
		b.resident: http.StatusOK, b.buildingManager: http.StatusOK, b.propertyManager: http.StatusOK,
		b.neighbor: http.StatusNotFound, b.CreateOwner("3A"): http.StatusNotFound,
		b.server.CreateBuilding().CreatePropertyManager(): http.StatusNotFound,
	}

	for member, expected := range expectedStatuses {
		for _, path := range []string{getPath(report), getPath(report) + "/comments", getPath(report) + "/pdf", "/media/" + photoKey.String()} {
			assert.Equal(t, expected, member.Get(path).Status, "%s as %s", path, member.Membership.Role)
		}
	}
}

func TestReportIsKeptWithoutNamesAfterErasure(t *testing.T) {
	b := createTestBuilding(t)
	report := b.createReport(b.resident)

	b.server.ExecuteSQL("DELETE FROM users WHERE id = $1", b.resident.ID)

	kept := getReport(b.buildingManager, report)
	assert.Nil(t, kept.Reporter)
	assert.Nil(t, kept.ReporterID)
	assert.Nil(t, kept.History[0].By)
}
