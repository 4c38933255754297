package reports_test

import (
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"foyer/internal/api"
	"foyer/internal/servertest"
)

func TestListReportsOrdersUrgentThenOpenThenClosed(t *testing.T) {
	b := createTestBuilding(t)
	urgent, older, newer := b.createReport(b.resident, setUrgent), b.createReport(b.neighbor), b.createReport(b.resident)
	closed := b.resolveReport(b.createReport(b.resident, setUrgent))

	assert.Equal(t, []uuid.UUID{urgent.ID, newer.ID, older.ID, closed.ID}, listReportIDs(b.buildingManager, ""))
}

func TestReportSummaryEqualsTheFieldsOfItsReport(t *testing.T) {
	b := createTestBuilding(t)
	report := b.createSharedReport()
	assignReport(b.propertyManager, report, &b.buildingManager.ID).RequireSuccess()

	expected := servertest.Decode[api.ReportSummary](b.resident.Get(getPath(report)))

	assert.Equal(t, []api.ReportSummary{expected}, servertest.Decode[api.ReportPage](b.resident.Get("/reports")).Items)
}

func TestListReportsAppliesTheRoleOfEachBuilding(t *testing.T) {
	b := createTestBuilding(t)
	home := b.server.CreateBuilding()
	home.AddMembership(b.buildingManager, api.RoleResident, "1")
	setHome := func(request *api.CreateReportRequest) { request.BuildingID = home.ID }
	managed, own := b.createReport(b.resident), b.createReport(b.buildingManager, setHome)
	b.createReport(home.CreateResident("2"), setHome)

	assert.Equal(t, []uuid.UUID{own.ID, managed.ID}, listReportIDs(b.buildingManager, ""))
	assert.Equal(t, []uuid.UUID{own.ID}, listReportIDs(b.buildingManager, "buildingId="+home.ID.String()))
	assert.Empty(t, listReportIDs(b.neighbor, ""))
	assert.Equal(t, http.StatusNotFound, b.resident.Get("/reports?buildingId="+home.ID.String()).Status)
}

func TestListReportsPaginatesAcrossBuildings(t *testing.T) {
	b := createTestBuilding(t)
	second := b.server.CreateBuilding()
	second.AddMembership(b.buildingManager, api.RoleBuildingManager, "")
	for index := range 7 {
		b.createReport(b.buildingManager, func(request *api.CreateReportRequest) {
			request.BuildingID, request.Urgent = lo.Ternary(index%2 == 0, b.ID, second.ID), new(index%3 == 0)
		})
	}

	var actual []uuid.UUID
	for cursor := new(""); cursor != nil; {
		page := servertest.Decode[api.ReportPage](b.buildingManager.Get("/reports?limit=2" + lo.Ternary(*cursor == "", "", "&cursor="+*cursor)))
		actual = append(actual, lo.Map(page.Items, func(item api.ReportSummary, _ int) uuid.UUID { return item.ID })...)
		cursor = page.NextCursor
	}

	assert.Len(t, actual, 7)
	assert.Equal(t, listReportIDs(b.buildingManager, ""), actual)
}

func TestListReportsAppliesFilters(t *testing.T) {
	b := createTestBuilding(t)
	urgent, assigned := b.createReport(b.resident, setUrgent), b.createReport(b.resident)
	closed := b.resolveReport(b.createReport(b.resident, setUrgent))
	assignReport(b.propertyManager, assigned, &b.buildingManager.ID).RequireSuccess()
	changeStatus(b.buildingManager, assigned, api.ReportStatusAcknowledged, "").RequireSuccess()

	for query, expected := range map[string][]uuid.UUID{
		"open=true":                 {urgent.ID, assigned.ID},
		"open=false":                {closed.ID},
		"status=submitted":          {urgent.ID},
		"status=resolved":           {closed.ID},
		"status=resolved&open=true": {},
		"urgent=true":               {urgent.ID, closed.ID},
		"urgent=true&open=true":     {urgent.ID},
		"assignedToMe=true":         {assigned.ID},
	} {
		assert.Equal(t, expected, listReportIDs(b.buildingManager, query), query)
	}
}

func TestListReportsSearchesNumberLocationAndText(t *testing.T) {
	b := createTestBuilding(t)
	b.createReport(b.neighbor)
	report := b.createReport(b.resident, func(request *api.CreateReportRequest) {
		request.Location, request.Description = "3A", "Die Wohnungstür klemmt."
	})

	for _, text := range []string{fmt.Sprint(report.Number), fmt.Sprint("No. ", report.Number), "3a", "wohnungstur KLEM"} {
		assert.Equal(t, []uuid.UUID{report.ID}, listReportIDs(b.buildingManager, "q="+url.QueryEscape(text)), text)
	}
	assert.Empty(t, listReportIDs(b.neighbor, "q=klemmt"))
}

func setDescription(description string) requestOverride {
	return func(request *api.CreateReportRequest) { request.Description = description }
}

func TestListReportsSearchDistinguishesWordsThatShareASearchKey(t *testing.T) {
	b := createTestBuilding(t)
	b.createReport(b.resident, setDescription("Das Treppenhausfenster klemmt."))
	report := b.createReport(b.resident, setDescription("Das Treppenhausfensterbrett ist lose."))

	assert.Equal(t, []uuid.UUID{report.ID}, listReportIDs(b.buildingManager, "q=treppenhausfensterb"))
}

func TestListReportsSearchFindsAWordOfMaximumLength(t *testing.T) {
	b := createTestBuilding(t)
	// 2,044 bytes: with the building prefix, an untruncated key would exceed the limit of a lexeme.
	report := b.createReport(b.resident, setDescription(strings.Repeat("я", 1022)))

	assert.Equal(t, []uuid.UUID{report.ID}, listReportIDs(b.buildingManager, "q="+url.QueryEscape("яяя")))
}

func TestListReportsSearchAppliesFilters(t *testing.T) {
	b := createTestBuilding(t)
	b.createReport(b.resident, setDescription("The boiler is loud."))
	urgent := b.createReport(b.resident, setDescription("The boiler leaks."), setUrgent)

	assert.Equal(t, []uuid.UUID{urgent.ID}, listReportIDs(b.buildingManager, "q=boiler&urgent=true"))
}

func TestListReportsSearchExcludesUnmanagedBuildings(t *testing.T) {
	b := createTestBuilding(t)
	b.createReport(b.resident, setDescription("The boiler leaks."))

	assert.Empty(t, listReportIDs(b.server.CreateBuilding().CreateBuildingManager(), "q=boiler"))
}

func TestListReportsSearchWithoutAWordFindsNothing(t *testing.T) {
	b := createTestBuilding(t)
	b.createReport(b.resident)

	assert.Empty(t, listReportIDs(b.buildingManager, "q="+url.QueryEscape(`'\&:*`)))
}

func TestGetReportCountsCountsOpenReportsOfManagedBuildings(t *testing.T) {
	b := createTestBuilding(t)
	b.createReport(b.resident, setUrgent)
	b.createReport(b.resident, setUrgent)
	assignReport(b.propertyManager, b.createReport(b.resident), &b.buildingManager.ID).RequireSuccess()
	b.resolveReport(b.createReport(b.resident, setUrgent))

	expected := api.ReportCounts{UrgentCount: 2, NewCount: 3, AssignedCount: 1}
	assert.Equal(t, expected, servertest.Decode[api.ReportCounts](b.buildingManager.Get("/reports/counts")))
	assert.Zero(t, servertest.Decode[api.ReportCounts](b.neighbor.Get("/reports/counts")))
}
