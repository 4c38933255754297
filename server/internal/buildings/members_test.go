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

func (f *fixture) listMemberNames(viewer *servertest.Member, query string) []string {
	page := servertest.Decode[api.MemberPage](viewer.Get(f.path + "/members?" + query))
	return lo.Map(page.Items, func(member api.Member, _ int) string { return member.DisplayName })
}

func TestListMembersPaginatesByName(t *testing.T) {
	f := createFixture(t)
	for _, name := range []string{"Zoe", "Özlem", "anton"} {
		f.building.CreateMember(name, api.RoleResident, "1A")
	}

	firstPage := servertest.Decode[api.MemberPage](f.manager.Get(f.path + "/members?limit=2"))

	assert.Equal(t, []string{"anton", "Özlem"}, f.listMemberNames(f.manager, "limit=2"))
	assert.Equal(t, []string{"Property Manager", "Zoe"}, f.listMemberNames(f.manager, "cursor="+*firstPage.NextCursor))
}

func TestListMembersFiltersByRole(t *testing.T) {
	f := createFixture(t)
	f.building.CreateOwner("1A")

	assert.Equal(t, []string{"Owner 1A"}, f.listMemberNames(f.manager, "role=owner"))
}

func TestMemberFieldsDependOnViewerRole(t *testing.T) {
	f := createFixture(t)
	resident := f.building.CreateResident("1A")
	getUnitAndEmail := func(viewer *servertest.Member) []string {
		member := servertest.Decode[api.Member](viewer.Get(getMembershipPath(resident)))
		return []string{lo.FromPtr(member.UnitLabel), lo.FromPtr(member.Email)}
	}

	assert.Equal(t, []string{"", ""}, getUnitAndEmail(f.building.CreateOwner("2B")))
	assert.Equal(t, []string{"1A", ""}, getUnitAndEmail(f.building.CreateBuildingManager()))
	assert.Equal(t, []string{"1A", resident.Email}, getUnitAndEmail(f.manager))
}

func TestMemberSearchMatchesOnlyVisibleFields(t *testing.T) {
	f := createFixture(t)
	member := f.building.CreateMember("David Novák", api.RoleResident, "Attic")
	neighbor, caretaker := f.building.CreateResident("2B"), f.building.CreateBuildingManager()
	expected := []string{"David Novák"}

	assert.Equal(t, expected, f.listMemberNames(neighbor, "q=novak"))
	assert.Empty(t, f.listMemberNames(neighbor, "q=attic"))
	assert.Equal(t, expected, f.listMemberNames(caretaker, "q=attic"))
	assert.Empty(t, f.listMemberNames(caretaker, "q="+member.Email))
	assert.Equal(t, expected, f.listMemberNames(f.manager, "q="+member.Email))
}

func TestMembersAreInvisibleFromAnotherBuilding(t *testing.T) {
	f := createFixture(t)
	foreignManager := f.server.CreateBuilding().CreatePropertyManager()

	assert.Equal(t, http.StatusNotFound, foreignManager.Get(f.path+"/members").Status)
	assert.Equal(t, http.StatusNotFound, foreignManager.Get(getMembershipPath(f.manager)).Status)
}

func TestAssignStaffAddsMembershipOnce(t *testing.T) {
	f := createFixture(t)
	other := f.server.CreateBuilding()
	other.AddMembership(f.manager, api.RolePropertyManager, "")
	caretaker := other.CreateBuildingManager()
	request := api.AssignStaffRequest{UserID: caretaker.ID, Role: api.RoleBuildingManager}

	first := servertest.Decode[api.Member](f.manager.Post(f.path+"/members", request))
	repeated := servertest.Decode[api.Member](f.manager.Post(f.path+"/members", request))

	assert.Equal(t, first.ID, repeated.ID)
	assert.Equal(t, http.StatusOK, caretaker.Get(f.path+"/units").Status)
}

func TestAssignStaffRefusesUserWhoIsNotStaffOfManagedBuilding(t *testing.T) {
	f := createFixture(t)
	for _, user := range []*servertest.Member{f.building.CreateResident("1A"), f.server.CreateBuilding().CreateBuildingManager()} {
		response := f.manager.Post(f.path+"/members", api.AssignStaffRequest{UserID: user.ID, Role: api.RoleBuildingManager})

		assert.Equal(t, map[string]string{"userId": "not_staff"}, response.GetFieldErrors())
	}
}

func TestAssignStaffRefusesUnitRole(t *testing.T) {
	f := createFixture(t)

	response := f.manager.Post(f.path+"/members", api.AssignStaffRequest{UserID: f.manager.ID, Role: api.RoleOwner})

	assert.Equal(t, map[string]string{"role": "invalid"}, response.GetFieldErrors())
}

func TestAssignStaffIsForbiddenForBuildingManager(t *testing.T) {
	f := createFixture(t)
	caretaker := f.building.CreateBuildingManager()

	response := caretaker.Post(f.path+"/members", api.AssignStaffRequest{UserID: caretaker.ID, Role: api.RolePropertyManager})

	assert.Equal(t, http.StatusForbidden, response.Status)
}

func TestGetMemberListsAssignmentsInManagedBuildingsOnly(t *testing.T) {
	f := createFixture(t)
	caretaker, managed := f.building.CreateBuildingManager(), f.server.CreateBuilding()
	managed.AddMembership(f.manager, api.RolePropertyManager, "")
	managed.AddMembership(caretaker, api.RoleBuildingManager, "")
	f.server.CreateBuilding().AddMembership(caretaker, api.RoleBuildingManager, "")

	member := servertest.Decode[api.Member](f.manager.Get(getMembershipPath(caretaker)))

	assert.ElementsMatch(t, []uuid.UUID{f.building.ID, managed.ID}, member.AssignedBuildingIds)
}
