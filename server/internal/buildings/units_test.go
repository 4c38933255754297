package buildings_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foyer/internal/api"
	"foyer/internal/servertest"
)

func (f *fixture) listUnitLabels(query string) []string {
	page := servertest.Decode[api.UnitPage](f.manager.Get(f.path + "/units?" + query))
	return lo.Map(page.Items, func(unit api.Unit, _ int) string { return unit.Label })
}

func TestListUnitsPaginatesInNaturalOrder(t *testing.T) {
	f := createFixture(t)
	for _, label := range []string{"Flat 10", "Flat 2", "Flat 1"} {
		f.createUnit(label)
	}

	firstPage := servertest.Decode[api.UnitPage](f.manager.Get(f.path + "/units?limit=1"))

	assert.Equal(t, []string{"Flat 2", "Flat 10"}, f.listUnitLabels("cursor="+*firstPage.NextCursor))
}

func TestListUnitsSearchesLabel(t *testing.T) {
	f := createFixture(t)
	f.createUnit("2. OG, Süd")
	f.createUnit("2. OG, Nord")

	assert.Equal(t, []string{"2. OG, Süd"}, f.listUnitLabels("q=og+sud"))
}

func TestGetUnitGroupsMembersAndCodesByOccupancy(t *testing.T) {
	f := createFixture(t)
	owner := f.building.CreateOwner("1A")
	f.building.CreateResident("1A")
	f.building.CreateResident("1A")

	occupancies := f.getUnit(*f.inviteResident("1A").UnitID).Occupancies

	require.Len(t, occupancies, 2)
	assert.Len(t, occupancies[0].Members, 2)
	assert.Equal(t, 1, occupancies[0].UnusedCodeCount)
	assert.Equal(t, []api.Person{{ID: owner.ID, DisplayName: "Owner 1A"}}, occupancies[1].Members)
}

func TestUnitsAreReadableByStaffOnly(t *testing.T) {
	f := createFixture(t)
	unitPath := "/units/" + f.createUnit("1A").String()
	for expected, member := range map[int]*servertest.Member{
		http.StatusOK:        f.building.CreateBuildingManager(),
		http.StatusForbidden: f.building.CreateResident("1A"),
		http.StatusNotFound:  f.server.CreateBuilding().CreatePropertyManager(),
	} {
		assert.Equal(t, expected, member.Get(f.path+"/units").Status)
		assert.Equal(t, expected, member.Get(unitPath).Status)
	}
}

func TestUnitWritesAreForbiddenForBuildingManager(t *testing.T) {
	f := createFixture(t)
	caretaker, unitPath := f.building.CreateBuildingManager(), "/units/"+f.createUnit("1A").String()

	assert.Equal(t, http.StatusForbidden, caretaker.Post(f.path+"/units", api.CreateUnitRequest{Label: "2B"}).Status)
	assert.Equal(t, http.StatusForbidden, caretaker.Put(unitPath, api.UpdateUnitRequest{Label: "2B"}).Status)
	assert.Equal(t, http.StatusForbidden, caretaker.Delete(unitPath).Status)
}

func TestCreateUnitIsIdempotentForConcurrentRepeats(t *testing.T) {
	f := createFixture(t)
	request := api.CreateUnitRequest{ClientID: new(uuid.New()), Label: " Attic "}
	sendRequest := func() *servertest.Response { return f.manager.Post(f.path+"/units", request) }

	responses := sendConcurrently(sendRequest, sendRequest)

	assert.Equal(t, servertest.Decode[api.Unit](responses[0]), servertest.Decode[api.Unit](responses[1]))
	assert.Equal(t, []string{"Attic"}, f.listUnitLabels(""))
}

func TestUnitLabelIsUniqueInAnyLetterCase(t *testing.T) {
	f := createFixture(t)
	f.createUnit("Süd")
	expected := map[string]string{"label": "label_taken"}

	assert.Equal(t, expected, f.manager.Post(f.path+"/units", api.CreateUnitRequest{Label: "SÜD"}).GetFieldErrors())
	assert.Equal(t, expected, f.manager.Put("/units/"+f.createUnit("Nord").String(), api.UpdateUnitRequest{Label: "süd"}).GetFieldErrors())
}

func TestRenameUnitChangesMembership(t *testing.T) {
	f := createFixture(t)
	resident := f.building.CreateResident("1A")

	f.manager.Put("/units/"+resident.Membership.UnitID.String(), api.UpdateUnitRequest{Label: "Attic"}).RequireSuccess()

	assert.Equal(t, "Attic", *servertest.Decode[api.User](resident.Get("/me")).Memberships[0].UnitLabel)
}

func TestDeleteUnitDeletesOnlyItsCodes(t *testing.T) {
	f := createFixture(t)
	deleted, retained := f.inviteResident("1A"), f.inviteResident("2B")
	f.building.CreateResident("2B")

	f.manager.Delete("/units/" + deleted.UnitID.String()).RequireSuccess()

	assert.Equal(t, []string{"2B"}, f.listUnitLabels(""))
	assert.Equal(t, []string{retained.Code}, f.listCodes(""))
}

func TestDeleteUnitRefusesWithMembers(t *testing.T) {
	f := createFixture(t)
	unitID := f.building.CreateResident("1A").Membership.UnitID

	assert.Equal(t, "unit_has_members", f.manager.Delete("/units/"+unitID.String()).GetProblem().Reason)
}

func TestDeleteUnitRefusesWithReportOfFormerTenant(t *testing.T) {
	f := createFixture(t)
	resident := f.building.CreateResident("1A")
	f.insertReport(resident, "resolved", nil)
	f.removeMember(resident).RequireSuccess()

	assert.Equal(t, "unit_has_records", f.manager.Delete("/units/"+resident.Membership.UnitID.String()).GetProblem().Reason)
}
