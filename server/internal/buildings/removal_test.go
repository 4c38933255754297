package buildings_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"foyer/internal/api"
	"foyer/internal/servertest"
)

func (f *fixture) insertListing(author *servertest.Member) uuid.UUID {
	return queryValue[uuid.UUID](f, `
		INSERT INTO listings (building_id, author_id, client_id, kind, category, title, body, created_at, expires_at)
		VALUES ($1, $2, gen_random_uuid(), 'offered', 'items', 'Bookshelf', 'Oak', now(), now() + interval '60 days')
		RETURNING id`, f.building.ID, author.ID)
}

func (f *fixture) getListingStatus(listingID uuid.UUID) string {
	return queryValue[string](f, "SELECT status FROM listings WHERE id = $1", listingID)
}

func (f *fixture) getAssigneeID(reportID uuid.UUID) *uuid.UUID {
	return queryValue[*uuid.UUID](f, "SELECT assignee_id FROM reports WHERE id = $1", reportID)
}

func TestRemoveMemberEndsAccessAndKeepsSession(t *testing.T) {
	f := createFixture(t)
	resident := f.building.CreateResident("1A")

	f.removeMember(resident).RequireSuccess()

	assert.Equal(t, http.StatusNotFound, resident.Get(f.path).Status)
	assert.Empty(t, servertest.Decode[api.User](resident.Get("/me")).Memberships)
}

func TestRemoveMemberClosesSocket(t *testing.T) {
	f := createFixture(t)
	resident := f.building.CreateResident("1A")
	socket := resident.OpenSocket()

	f.removeMember(resident).RequireSuccess()

	assert.GreaterOrEqual(t, int(socket.WaitForClose()), 4000)
}

func TestRemoveMemberRefreshesConversationsOfNeighbors(t *testing.T) {
	f := createFixture(t)
	neighborSocket := f.building.CreateResident("1B").OpenSocket()

	f.removeMember(f.building.CreateResident("1A")).RequireSuccess()

	assert.Contains(t, servertest.WaitForEvent[api.ChangedEvent](neighborSocket, "changed").Resources, api.ResourceConversations)
}

func TestRemovalAndMoveOutRequirePropertyManagerOfBuilding(t *testing.T) {
	f := createFixture(t)
	resident, caretaker := f.building.CreateResident("1A"), f.building.CreateBuildingManager()
	foreignManager := f.server.CreateBuilding().CreatePropertyManager()
	moveOutPath := f.getMoveOutPath(*resident.Membership.UnitID)

	assert.Equal(t, http.StatusForbidden, caretaker.Delete(getMembershipPath(resident)).Status)
	assert.Equal(t, http.StatusForbidden, caretaker.Post(moveOutPath, nil).Status)
	assert.Equal(t, http.StatusNotFound, foreignManager.Delete(getMembershipPath(resident)).Status)
	assert.Equal(t, http.StatusNotFound, foreignManager.Post(moveOutPath, nil).Status)
}

func TestRemoveMemberRefusesLastPropertyManager(t *testing.T) {
	f := createFixture(t)

	assert.Equal(t, "last_property_manager", f.removeMember(f.manager).GetProblem().Reason)
}

func TestRemoveMemberAllowsOtherRoleOfLastPropertyManager(t *testing.T) {
	f := createFixture(t)
	membershipID := f.building.AddMembership(f.manager, api.RoleOwner, "1A")

	assert.Equal(t, http.StatusNoContent, f.manager.Delete("/memberships/"+membershipID.String()).Status)
}

func TestConcurrentRemovalsKeepOnePropertyManager(t *testing.T) {
	server := servertest.CreateServer(t)
	for range 10 {
		f := createFixtureOn(t, server)
		colleague := f.building.CreatePropertyManager()

		sendConcurrently(
			func() *servertest.Response { return f.removeMember(colleague) },
			func() *servertest.Response { return colleague.Delete(getMembershipPath(f.manager)) },
		)

		assert.Equal(t, 1, queryValue[int](f, "SELECT count(*) FROM memberships WHERE building_id = $1", f.building.ID))
	}
}

func TestRemoveLastMemberEndsOccupancyAndRevokesCodes(t *testing.T) {
	f := createFixture(t)
	resident, invitation := f.building.CreateResident("1A"), f.inviteResident("1A")

	f.removeMember(resident).RequireSuccess()

	assert.Empty(t, f.getUnit(*invitation.UnitID).Occupancies)
	assert.Equal(t, []string{invitation.Code}, f.listCodes("status=revoked"))
}

func TestRemoveMemberKeepsOccupancyWithOtherMembers(t *testing.T) {
	f := createFixture(t)
	resident, invitation := f.building.CreateResident("1A"), f.inviteResident("1A")
	f.building.CreateResident("1A")

	f.removeMember(resident).RequireSuccess()

	assert.Len(t, f.getUnit(*invitation.UnitID).Occupancies, 1)
	assert.Equal(t, []string{invitation.Code}, f.listCodes("status=unused"))
}

func TestRemoveMemberClosesListingsOfThatBuildingOnly(t *testing.T) {
	f := createFixture(t)
	other, resident := createFixtureOn(t, f.server), f.building.CreateResident("1A")
	other.building.AddMembership(resident, api.RoleOwner, "2B")
	listingID, otherListingID := f.insertListing(resident), other.insertListing(resident)

	f.removeMember(resident).RequireSuccess()

	assert.Equal(t, "closed", f.getListingStatus(listingID))
	assert.Equal(t, "open", f.getListingStatus(otherListingID))
}

func TestRemoveMemberKeepsListingsWhileAnotherMembershipRemains(t *testing.T) {
	f := createFixture(t)
	resident := f.building.CreateResident("1A")
	f.building.AddMembership(resident, api.RoleOwner, "2B")
	listingID := f.insertListing(resident)

	f.removeMember(resident).RequireSuccess()

	assert.Equal(t, "open", f.getListingStatus(listingID))
}

func TestRemoveStaffRoleUnassignsOpenReportsOnly(t *testing.T) {
	f := createFixture(t)
	caretaker := f.building.CreateBuildingManager()
	f.building.AddMembership(caretaker, api.RoleResident, "1A")
	openID, resolvedID := f.insertReport(f.manager, "in_progress", &caretaker.ID), f.insertReport(f.manager, "resolved", &caretaker.ID)

	f.removeMember(caretaker).RequireSuccess()

	assert.Nil(t, f.getAssigneeID(openID))
	assert.Equal(t, &caretaker.ID, f.getAssigneeID(resolvedID))
}

func TestRemoveMemberDeletesTheirReportSubscriptions(t *testing.T) {
	f := createFixture(t)
	resident, neighbor := f.building.CreateResident("1A"), f.building.CreateResident("2B")
	queryValue[uuid.UUID](f, "INSERT INTO report_subscriptions (report_id, user_id) VALUES ($1, $2), ($1, $3) RETURNING report_id",
		f.insertReport(f.manager, "submitted", nil), resident.ID, neighbor.ID)

	f.removeMember(resident).RequireSuccess()

	assert.Equal(t, []uuid.UUID{neighbor.ID}, queryValue[[]uuid.UUID](f, "SELECT array_agg(user_id) FROM report_subscriptions"))
}

func TestMoveOutRemovesHouseholdAndKeepsOwner(t *testing.T) {
	f := createFixture(t)
	resident, partner, owner := f.building.CreateResident("1A"), f.building.CreateResident("1A"), f.building.CreateOwner("1A")

	f.manager.Post(f.getMoveOutPath(*resident.Membership.UnitID), nil).RequireSuccess()

	assert.Equal(t, http.StatusNotFound, resident.Get(f.path).Status)
	assert.Equal(t, http.StatusNotFound, partner.Get(f.path).Status)
	assert.Equal(t, http.StatusOK, owner.Get(f.path).Status)
}

func TestMoveOutRevokesCodesOfHouseholdWithoutMembers(t *testing.T) {
	f := createFixture(t)
	invitation := f.inviteResident("1A")

	f.manager.Post(f.getMoveOutPath(*invitation.UnitID), nil).RequireSuccess()

	assert.Equal(t, "code_invalid", f.registerUser(invitation.Code).GetProblem().Reason)
}

func TestRepeatedMoveOutKeepsNextHousehold(t *testing.T) {
	f := createFixture(t)
	moveOutPath := f.getMoveOutPath(*f.building.CreateResident("1A").Membership.UnitID)
	f.manager.Post(moveOutPath, nil).RequireSuccess()
	nextTenant := f.building.CreateResident("1A")

	f.manager.Post(moveOutPath, nil).RequireSuccess()

	assert.Equal(t, http.StatusOK, nextTenant.Get(f.path).Status)
}

func TestMoveOutConcurrentWithRedemptionLeavesNoMember(t *testing.T) {
	f := createFixture(t)
	outsider := f.server.CreateBuilding().CreateResident("1A")
	for index := range 15 {
		invitation := f.inviteResident(fmt.Sprint(index))
		moveOutPath := f.getMoveOutPath(*invitation.UnitID)

		responses := sendConcurrently(
			func() *servertest.Response { return f.manager.Post(moveOutPath, nil) },
			func() *servertest.Response {
				return outsider.Post("/me/memberships", map[string]string{"code": invitation.Code})
			},
		)

		responses[0].RequireSuccess()
		assert.Equal(t, http.StatusNotFound, outsider.Get(f.path).Status)
	}
}

func TestRemovedPropertyManagerCannotRejoinWithEarlierStaffCode(t *testing.T) {
	building := servertest.CreateServer(t).CreateBuilding()
	removed := building.CreatePropertyManager()
	code := building.CreateInvitationCode(api.RolePropertyManager, "", time.Hour)

	building.CreatePropertyManager().Delete("/memberships/" + removed.Membership.ID.String()).RequireSuccess()

	assert.Equal(t, "code_invalid", removed.Post("/me/memberships", api.InvitationCodeRequest{Code: code}).GetProblem().Reason)
}
