package buildings_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"foyer/internal/api"
	"foyer/internal/servertest"
)

func createBuildingRequest(name string) api.CreateBuildingRequest {
	return api.CreateBuildingRequest{ClientID: new(uuid.New()), Name: name, Street: "Oak Lane 8", TimeZone: "Europe/London"}
}

func createUpdateRequest() api.UpdateBuildingRequest {
	return api.UpdateBuildingRequest{Name: "Oak House", Street: "Oak Lane 8", TimeZone: "Europe/London"}
}

func (f *fixture) createBuilding(name string) api.Building {
	return servertest.Decode[api.Building](f.manager.Post("/buildings", createBuildingRequest(name)))
}

func (f *fixture) listBuildingNames(query string) []string {
	page := servertest.Decode[api.BuildingPage](f.manager.Get("/buildings?" + query))
	return lo.Map(page.Items, func(building api.BuildingSummary, _ int) string { return building.Name })
}

func TestCreateBuildingReturnsEmptyBuildingManagedByCreator(t *testing.T) {
	f := createFixture(t)

	building := f.createBuilding(" Oak  House ")

	assert.Equal(t, "Oak House", building.Name)
	assert.Equal(t, []uuid.UUID{f.manager.ID}, building.ManagerIds)
	assert.Equal(t, &api.BuildingStats{}, building.Stats)
}

func TestCreateBuildingIsIdempotentForConcurrentRepeats(t *testing.T) {
	f := createFixture(t)
	request := createBuildingRequest("Oak House")
	sendRequest := func() *servertest.Response { return f.manager.Post("/buildings", request) }

	responses := sendConcurrently(sendRequest, sendRequest)

	assert.Equal(t, servertest.Decode[api.Building](responses[0]), servertest.Decode[api.Building](responses[1]))
}

func TestCreateBuildingRefusesUnknownTimeZone(t *testing.T) {
	f := createFixture(t)
	request := createBuildingRequest("Oak House")
	request.TimeZone = "Europe/Atlantis"

	assert.Equal(t, map[string]string{"timeZone": "time_zone_invalid"}, f.manager.Post("/buildings", request).GetFieldErrors())
	assert.Equal(t, []string{"Linden Court"}, f.listBuildingNames(""))
}

func TestBuildingWritesAreForbiddenForOtherRoles(t *testing.T) {
	f := createFixture(t)
	for _, member := range []*servertest.Member{f.building.CreateResident("1A"), f.building.CreateOwner("1A"), f.building.CreateBuildingManager()} {
		assert.Equal(t, http.StatusForbidden, member.Post("/buildings", createBuildingRequest("Oak House")).Status)
		assert.Equal(t, http.StatusForbidden, member.Put(f.path, createUpdateRequest()).Status)
		assert.Equal(t, http.StatusForbidden, member.Delete(f.path).Status)
	}
}

func TestResidentReadsUpdatedDetailsWithoutStats(t *testing.T) {
	f := createFixture(t)
	request := createUpdateRequest()
	request.HouseRules, request.EmergencyInstructions = new("Quiet after ten."), new("Close the valve.")
	request.Contacts = []api.Contact{{Kind: api.ContactKindEmergency, Name: "Plumber", Phone: "030 23125 110"}}
	f.manager.Put(f.path, request).RequireSuccess()

	actual := servertest.Decode[api.Building](f.building.CreateResident("1A").Get(f.path))

	assert.Equal(t, api.Building{
		ID: f.building.ID, Name: "Oak House", Street: "Oak Lane 8", TimeZone: "Europe/London", ManagerIds: []uuid.UUID{f.manager.ID},
		HouseRules: "Quiet after ten.", EmergencyInstructions: "Close the valve.", Contacts: request.Contacts,
	}, actual)
}

func TestUpdateBuildingPublishesChangeToMembers(t *testing.T) {
	f := createFixture(t)
	socket := f.building.CreateResident("1A").OpenSocket()

	f.manager.Put(f.path, createUpdateRequest()).RequireSuccess()

	assert.Equal(t, []api.Resource{api.ResourceMe, api.ResourceBuildings}, servertest.WaitForEvent[api.ChangedEvent](socket, "changed").Resources)
}

func TestUpdateBuildingValidatesContacts(t *testing.T) {
	f := createFixture(t)
	request := createUpdateRequest()

	request.Contacts = []api.Contact{{Kind: api.ContactKindOffice, Name: "Office"}}
	assert.Equal(t, map[string]string{"contacts.0.phone": "contact_unreachable"}, f.manager.Put(f.path, request).GetFieldErrors())

	request.Contacts[0].Email = "office"
	assert.Equal(t, map[string]string{"contacts.0.email": "email_invalid"}, f.manager.Put(f.path, request).GetFieldErrors())
}

func TestBuildingPhotoIsReadableByMembersUntilRemoved(t *testing.T) {
	f := createFixture(t)
	resident, request := f.building.CreateResident("1A"), createUpdateRequest()
	request.PhotoKey = new(f.manager.UploadPhoto())
	photoPath := "/media/" + request.PhotoKey.String()

	f.manager.Put(f.path, request).RequireSuccess()
	assert.Equal(t, http.StatusOK, resident.Get(photoPath).Status)

	f.manager.Put(f.path, createUpdateRequest()).RequireSuccess()
	assert.Equal(t, http.StatusNotFound, resident.Get(photoPath).Status)
}

func TestBuildingStatsCountJoinedUnitsOpenReportsAndUnusedCodes(t *testing.T) {
	f := createFixture(t)
	resident := f.building.CreateResident("1A")
	f.building.CreateOwner("1A")
	f.inviteResident("2B")
	f.building.CreateInvitationCode(api.RoleResident, "3C", -day)
	f.insertReport(resident, "submitted", nil)
	f.insertReport(resident, "resolved", nil)

	expected := &api.BuildingStats{UnitCount: 3, JoinedUnitCount: 1, OpenReportCount: 1, UnusedCodeCount: 1}
	assert.Equal(t, expected, servertest.Decode[api.Building](f.manager.Get(f.path)).Stats)
}

func TestListBuildingsTotalsIncludeManagedBuildingsOfLaterPages(t *testing.T) {
	f := createFixture(t)
	f.inviteResident("1A")
	f.server.Factory.EnsureUnit(t.Context(), f.createBuilding("Oak House").ID, "1")
	f.server.CreateBuilding().AddMembership(f.manager, api.RoleResident, "9")

	page := servertest.Decode[api.BuildingPage](f.manager.Get("/buildings?managed=true&limit=1"))

	assert.Equal(t, &api.BuildingStats{UnitCount: 2, UnusedCodeCount: 1}, page.Totals)
}

func TestListBuildingsPaginatesInNaturalOrder(t *testing.T) {
	f := createFixture(t)
	f.createBuilding("Block 10")
	f.createBuilding("Block 2")

	firstPage := servertest.Decode[api.BuildingPage](f.manager.Get("/buildings?limit=1"))

	assert.Equal(t, []string{"Block 10", "Linden Court"}, f.listBuildingNames("cursor="+*firstPage.NextCursor))
}

func TestListBuildingsSearchesNameAndStreet(t *testing.T) {
	f := createFixture(t)
	f.createBuilding("Mühlenhof")

	assert.Equal(t, []string{"Mühlenhof"}, f.listBuildingNames("q=muhl+lane"))
}

func TestListManagedBuildingsExcludesOtherMemberships(t *testing.T) {
	f := createFixture(t)
	f.server.CreateBuilding().AddMembership(f.manager, api.RoleResident, "1A")
	f.server.CreateBuilding()

	assert.Len(t, f.listBuildingNames(""), 2)
	assert.Len(t, f.listBuildingNames("managed=true"), 1)
}

func TestDeleteBuildingWithUnitsCodesAndStaff(t *testing.T) {
	f := createFixture(t)
	invitation, caretaker := f.inviteResident("1A"), f.building.CreateBuildingManager()

	f.manager.Delete(f.path).RequireSuccess()

	assert.Equal(t, http.StatusNotFound, caretaker.Get(f.path).Status)
	assert.Equal(t, "code_invalid", f.registerUser(invitation.Code).GetProblem().Reason)
}

func TestDeleteBuildingRefusesWithOccupantsAndKeepsCodes(t *testing.T) {
	f := createFixture(t)
	f.building.CreateOwner("1A")
	invitation := f.inviteResident("2B")

	assert.Equal(t, "building_has_members", f.manager.Delete(f.path).GetProblem().Reason)
	assert.Equal(t, []string{invitation.Code}, f.listCodes("status=unused"))
}

func TestDeleteBuildingRefusesWithRecords(t *testing.T) {
	f := createFixture(t)
	f.insertReport(f.manager, "resolved", nil)

	assert.Equal(t, "building_has_records", f.manager.Delete(f.path).GetProblem().Reason)
}
