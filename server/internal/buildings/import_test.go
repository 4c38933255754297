package buildings_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foyer/internal/api"
	"foyer/internal/servertest"
)

const (
	importPath   = "/buildings/import?timeZone=Europe/Vienna"
	importHeader = "Building,Street,Unit\n"
	importFile   = importHeader + "Grüner Hof,Schloßweg 3,01\nGrüner Hof,Schloßweg 3,Süd\nOak House,Oak Lane 8,1.10\n"
)

func (f *fixture) postImport(content string) *servertest.Response {
	return f.manager.PostFile(importPath, "units.csv", []byte(content))
}

func (f *fixture) importUnits(content string) api.ImportResult {
	return servertest.Decode[api.ImportResult](f.postImport(content))
}

func TestImportCreatesManagedBuildingsInChosenTimeZone(t *testing.T) {
	f := createFixture(t)

	assert.True(t, f.importUnits(importFile).Saved)

	buildings := servertest.Decode[api.BuildingPage](f.manager.Get("/buildings?managed=true")).Items
	require.Len(t, buildings, 3)
	assert.Equal(t, api.BuildingSummary{
		ID: buildings[0].ID, Name: "Grüner Hof", Street: "Schloßweg 3", TimeZone: "Europe/Vienna", Stats: &api.BuildingStats{UnitCount: 2},
	}, buildings[0])
}

func TestImportPreviewCountsWithoutSaving(t *testing.T) {
	f := createFixture(t)

	result := servertest.Decode[api.ImportResult](f.manager.PostFile(importPath+"&preview=true", "units.csv", []byte(importFile)))

	assert.Equal(t, []int{2, 3}, []int{result.NewBuildingCount, result.NewUnitCount})
	assert.Equal(t, []string{"Linden Court"}, f.listBuildingNames(""))
}

func TestImportAddsOnlyMissingUnitsToExistingBuilding(t *testing.T) {
	f := createFixture(t)
	f.createUnit("Süd")

	result := f.importUnits(importHeader + "LINDEN COURT,lindenstraße 12,SÜD\nLinden Court,Lindenstraße 12,Nord\n")

	assert.Equal(t, []int{0, 1}, []int{result.NewBuildingCount, result.NewUnitCount})
	assert.Equal(t, []string{"Nord", "Süd"}, f.listUnitLabels(""))
}

func TestImportMatchesStoredStreetUnlessItsTownDiffers(t *testing.T) {
	f := createFixture(t)
	f.manager.Put(f.path, api.UpdateBuildingRequest{Name: "Oak House", Street: "Oak Lane 8, 10115 Berlin", TimeZone: "Europe/Berlin"}).RequireSuccess()

	assert.Zero(t, f.importUnits(importHeader+"Oak House,Oak Lane 8,1\n").NewBuildingCount)
	assert.Equal(t, 1, f.importUnits(importHeader+`Oak House,"Oak Lane 8, 14467 Potsdam",1`).NewBuildingCount)
}

func TestConcurrentImportsCreateNoDuplicates(t *testing.T) {
	f := createFixture(t)
	sendRequest := func() *servertest.Response { return f.postImport(importFile) }

	for _, response := range sendConcurrently(sendRequest, sendRequest, sendRequest) {
		response.RequireSuccess()
	}

	assert.Equal(t, []string{"Grüner Hof", "Linden Court", "Oak House"}, f.listBuildingNames(""))
}

func TestImportWithInvalidRowSavesNothing(t *testing.T) {
	f := createFixture(t)

	result := f.importUnits(importFile + "Oak House,Oak Lane 8,\n")

	assert.False(t, result.Saved)
	assert.Equal(t, []api.ImportError{{Row: 5, Column: "Unit", Reason: "required"}}, result.Errors)
	assert.Equal(t, []string{"Linden Court"}, f.listBuildingNames(""))
}

func TestImportRefusesBuildingOfAnotherManager(t *testing.T) {
	f := createFixture(t)
	createFixtureOn(t, f.server).createBuilding("Oak House")

	assert.Equal(t, []api.ImportError{{Row: 4, Column: "Building", Reason: "building_not_managed"}}, f.importUnits(importFile).Errors)
}

func TestImportNamesExceededLimit(t *testing.T) {
	f := createFixture(t)

	tooManyRows := f.postImport(importHeader + strings.Repeat("Oak House,Oak Lane 8,1\n", 20_001)).GetProblem()
	tooLarge := f.postImport(strings.Repeat("a", 5<<20+1)).GetProblem()

	assert.Equal(t, []any{"import_too_many_rows", int64(20_000)}, []any{tooManyRows.Reason, *tooManyRows.Limit})
	assert.Equal(t, []any{"file_too_large", int64(5 << 20)}, []any{tooLarge.Reason, *tooLarge.Limit})
}

func TestImportRefusesEmptyOrUnreadableFile(t *testing.T) {
	f := createFixture(t)

	assert.Equal(t, "import_empty", f.postImport(importHeader).GetProblem().Reason)
	assert.Equal(t, "import_unreadable", f.postImport("%PDF-1.7").GetProblem().Reason)
}

func TestImportRefusesMacintoshCodePage(t *testing.T) {
	response := createFixture(t).postImport("Geb\x8aude;Stra\xa7e;Einheit\nHaus 1;Ring 1;1\n")

	assert.Equal(t, "import_code_page", response.GetProblem().Reason)
}

func TestImportRefusesUnknownTimeZone(t *testing.T) {
	response := createFixture(t).manager.PostFile("/buildings/import?timeZone=Berlin", "units.csv", []byte(importFile))

	assert.Equal(t, map[string]string{"timeZone": "time_zone_invalid"}, response.GetFieldErrors())
}

func TestImportIsForbiddenForBuildingManager(t *testing.T) {
	caretaker := createFixture(t).building.CreateBuildingManager()

	assert.Equal(t, http.StatusForbidden, caretaker.PostFile(importPath, "units.csv", []byte(importFile)).Status)
}
