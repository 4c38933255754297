package documents_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"foyer/internal/api"
	"foyer/internal/servertest"
)

func assertAccess(t *testing.T, member *servertest.Member, document api.Document, expected bool) {
	t.Helper()
	path, expectedStatus := getDocumentPath(document), lo.Ternary(expected, http.StatusOK, http.StatusNotFound)
	listPath := "/documents?buildingId=" + document.BuildingID.String()

	assert.Equal(t, expected, strings.Contains(string(member.Get(listPath).Body), document.ID.String()), "list %s", document.Title)
	assert.Equal(t, expected, strings.Contains(string(member.Get(listPath+"&q="+document.Title).Body), document.ID.String()), "search %s", document.Title)
	assert.Equal(t, expectedStatus, member.Get(path).Status, "id %s", document.Title)
	assert.Equal(t, expectedStatus, member.Get(path+"/file").Status, "file %s", document.Title)
	assert.Equal(t, expectedStatus, member.Get("/media/"+document.FileKey.String()).Status, "media %s", document.Title)
	assert.Equal(t, expected, len(filterReadableKeys(member, document.FileKey)) == 1, "readable %s", document.Title)
	assert.Equal(t, expected, member.Post(path+"/opened", nil).Status == http.StatusNoContent, "opened %s", document.Title)
}

func TestEachAudienceAgainstEachMember(t *testing.T) {
	building := createTestBuilding(t)
	unitID := building.resident.Membership.UnitID
	documents := []api.Document{
		building.createDocument("all"),
		building.createDocument("owners", withAudience(api.DocumentAudienceOwners)),
		building.createDocument("tenancy", withUnit(unitID, api.UnitRoleResident)),
		building.createDocument("ownership", withUnit(unitID, api.UnitRoleOwner)),
		building.createDocument("both", withUnit(unitID, api.UnitRoleResident, api.UnitRoleOwner)),
	}
	checkMember := func(name string, member *servertest.Member, expectedTitles ...string) {
		t.Run(name, func(t *testing.T) {
			for _, document := range documents {
				assertAccess(t, member, document, slices.Contains(expectedTitles, document.Title))
			}
		})
	}

	checkMember("resident", building.resident, "all", "tenancy", "both")
	checkMember("owner", building.owner, "all", "owners", "ownership", "both")
	checkMember("neighbor", building.CreateResident("2B"), "all")
	checkMember("neighboring owner", building.CreateOwner("2B"), "all", "owners")
	checkMember("building manager", building.CreateBuildingManager(), "all")
	checkMember("property manager", building.CreatePropertyManager(), getTitles(documents)...)
	checkMember("owner in another building", building.server.CreateBuilding().CreateOwner("1A"))
	checkMember("manager of another building", building.server.CreateBuilding().CreatePropertyManager())

	building.recordMoveOut(building.resident)

	checkMember("former tenant", building.resident)
	checkMember("next tenant", building.CreateResident("1A"), "all")
}

func (b testBuilding) recordMoveOut(member *servertest.Member) {
	occupancyID := servertest.Decode[api.Member](b.manager.Get("/memberships/" + member.Membership.ID.String())).OccupancyID
	b.manager.Post("/occupancies/"+occupancyID.String()+"/move-out", nil).RequireSuccess()
}

func TestHouseholdFindsItsDocumentsWhenItJoins(t *testing.T) {
	building := createTestBuilding(t)
	unitID := building.server.Factory.EnsureUnit(t.Context(), building.ID, "3C")
	building.createDocument("Lease", withUnit(&unitID, api.UnitRoleResident))
	newcomer := building.server.CreateBuilding().CreateResident("1")

	invitation := servertest.Decode[api.Invitation](building.manager.Post("/buildings/"+building.ID.String()+"/invitations",
		api.CreateInvitationRequest{Role: api.RoleResident, UnitID: &unitID, NewOccupancy: new(false)}))
	newcomer.Post("/me/memberships", api.InvitationCodeRequest{Code: invitation.Code}).RequireSuccess()

	assert.Equal(t, []string{"Lease"}, building.listTitles(newcomer, ""))
}

func TestOnlyPropertyManagersOfTheBuildingManageDocuments(t *testing.T) {
	building := createTestBuilding(t)
	path := getDocumentPath(building.createDocument("Rules"))
	preview := api.AudiencePreviewRequest{BuildingID: building.ID, Audience: api.DocumentAudienceAll}

	for member, expected := range map[*servertest.Member]int{
		building.resident:                http.StatusForbidden,
		building.owner:                   http.StatusForbidden,
		building.CreateBuildingManager(): http.StatusForbidden,
		building.server.CreateBuilding().CreatePropertyManager(): http.StatusNotFound,
	} {
		assert.Equal(t, expected, member.Post("/documents", building.createRequest("Other")).Status)
		assert.Equal(t, expected, member.Post("/documents/audience-preview", preview).Status)
		assert.Equal(t, expected, member.Patch(path, api.UpdateDocumentRequest{Title: new("Renamed")}).Status)
		assert.Equal(t, expected, member.Delete(path).Status)
	}
}

func TestAudiencePreviewNamesMembersAndPendingHouseholds(t *testing.T) {
	building := createTestBuilding(t)
	request := api.AudiencePreviewRequest{
		BuildingID: building.ID, Audience: api.DocumentAudienceUnit,
		UnitID: building.CreateResident("2B").Membership.UnitID, UnitRoles: []api.UnitRole{api.UnitRoleResident, api.UnitRoleOwner},
	}

	actual := servertest.Decode[api.AudiencePreview](building.manager.Post("/documents/audience-preview", request))

	assert.Equal(t, api.AudiencePreview{MemberCount: 1, Names: []string{"Resident 2B"}, PendingRoles: []api.UnitRole{api.UnitRoleOwner}}, actual)
}

func TestAudiencePreviewCountsOwnerOfTwoUnitsOnce(t *testing.T) {
	building := createTestBuilding(t)
	building.AddMembership(building.owner, api.RoleOwner, "2B")
	request := api.AudiencePreviewRequest{BuildingID: building.ID, Audience: api.DocumentAudienceOwners}

	actual := servertest.Decode[api.AudiencePreview](building.manager.Post("/documents/audience-preview", request))

	assert.Equal(t, api.AudiencePreview{MemberCount: 1, Names: []string{"Owner 1A"}, PendingRoles: []api.UnitRole{}}, actual)
}

func TestCreateDocumentRejectsInvalidAudienceOrFile(t *testing.T) {
	building := createTestBuilding(t)
	unitID, foreignUnitID := building.resident.Membership.UnitID, building.server.CreateBuilding().CreateResident("1").Membership.UnitID
	withUnknownFile := func(request *api.CreateDocumentRequest) { request.FileKey = uuid.New() }
	for _, testCase := range []struct {
		field, expectedReason string
		options               []documentOption
	}{
		{"audience", "invalid", []documentOption{withAudience("")}},
		{"audience", "invalid", []documentOption{withUnit(unitID, api.UnitRoleResident), withAudience(api.DocumentAudienceAll)}},
		{"unitId", "choice_required", []documentOption{withUnit(nil, api.UnitRoleResident)}},
		{"unitId", "not_found", []documentOption{withUnit(foreignUnitID, api.UnitRoleResident)}},
		{"unitRoles", "choice_required", []documentOption{withUnit(unitID)}},
		{"fileKey", "media_not_found", []documentOption{withUnknownFile}},
	} {
		response := building.manager.Post("/documents", building.createRequest("Lease", testCase.options...))

		assert.Equal(t, map[string]string{testCase.field: testCase.expectedReason}, response.GetFieldErrors())
	}
	assert.Empty(t, building.listTitles(building.manager, ""))
}
