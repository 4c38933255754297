package buildings_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"foyer/internal/api"
	"foyer/internal/servertest"
)

func getInvitationPath(invitation api.Invitation, action string) string {
	return "/invitations/" + invitation.ID.String() + "/" + action
}

func (f *fixture) reissueInvitation(invitation api.Invitation) *servertest.Response {
	return f.manager.Post(getInvitationPath(invitation, "reissue"), api.ReissueInvitationRequest{ClientID: uuid.New()})
}

func (f *fixture) createBatch() api.InvitationBatch {
	request := api.CreateInvitationBatchRequest{ClientID: uuid.New(), Role: api.UnitRoleResident}
	return servertest.Decode[api.InvitationBatch](f.manager.Post(f.path+"/invitation-batches", request))
}

func TestInvitationGrantsItsRoleAndUnit(t *testing.T) {
	f := createFixture(t)
	invitation := f.inviteResident("1A")

	membership := servertest.Decode[api.Session](f.registerUser(invitation.Code)).User.Memberships[0]

	assert.Equal(t, api.RoleResident, membership.Role)
	assert.Equal(t, invitation.UnitID, membership.UnitID)
}

func TestInvitationExpiresAfterChosenDaysOr30(t *testing.T) {
	f := createFixture(t)
	for expected, expiresInDays := range map[time.Duration]*int{30 * day: nil, 7 * day: new(7)} {
		request := api.CreateInvitationRequest{Role: api.RoleBuildingManager, ExpiresInDays: expiresInDays}

		invitation := servertest.Decode[api.Invitation](f.manager.Post(f.path+"/invitations", request))

		assert.WithinDuration(t, invitation.CreatedAt.Add(expected), invitation.ExpiresAt, time.Minute)
	}
}

func TestCreateInvitationValidatesUnit(t *testing.T) {
	f := createFixture(t)
	getReason := func(role api.Role, unitID *uuid.UUID) string {
		return f.manager.Post(f.path+"/invitations", api.CreateInvitationRequest{Role: role, UnitID: unitID}).GetFieldErrors()["unitId"]
	}

	assert.Equal(t, "required", getReason(api.RoleOwner, nil))
	assert.Equal(t, "invalid", getReason(api.RoleOwner, new(createFixtureOn(t, f.server).createUnit("1A"))))
	assert.Equal(t, "invalid", getReason(api.RoleBuildingManager, new(f.createUnit("1A"))))
}

func TestCreateInvitationIsIdempotentForConcurrentRepeats(t *testing.T) {
	f := createFixture(t)
	request := api.CreateInvitationRequest{ClientID: new(uuid.New()), Role: api.RoleResident, UnitID: new(f.createUnit("1A"))}
	sendRequest := func() *servertest.Response { return f.manager.Post(f.path+"/invitations", request) }

	responses := sendConcurrently(sendRequest, sendRequest)

	assert.Equal(t, servertest.Decode[api.Invitation](responses[0]), servertest.Decode[api.Invitation](responses[1]))
}

func TestOpenOccupancyOfSameRoleRequiresHouseholdChoice(t *testing.T) {
	f := createFixture(t)
	unitID := *f.building.CreateOwner("1A").Membership.UnitID
	f.postResidentInvitation(unitID, nil).RequireSuccess()

	assert.Equal(t, map[string]string{"newOccupancy": "occupancy_choice_required"}, f.postResidentInvitation(unitID, nil).GetFieldErrors())
}

func TestSameHouseholdJoinsOpenOccupancy(t *testing.T) {
	f := createFixture(t)
	f.building.CreateResident("1A")
	invitation := f.inviteResident("1A")

	f.registerUser(invitation.Code).RequireSuccess()

	assert.Len(t, f.getUnit(*invitation.UnitID).Occupancies[0].Members, 2)
}

func TestNewHouseholdReplacesOccupancyWithoutMembers(t *testing.T) {
	f := createFixture(t)
	previous := f.inviteResident("1A")
	previousOccupancyID := f.getUnit(*previous.UnitID).Occupancies[0].ID

	f.postResidentInvitation(*previous.UnitID, new(true)).RequireSuccess()

	assert.NotEqual(t, previousOccupancyID, f.getUnit(*previous.UnitID).Occupancies[0].ID)
	assert.Equal(t, []string{previous.Code}, f.listCodes("status=revoked"))
}

func TestNewHouseholdIsRefusedUntilMoveOut(t *testing.T) {
	f := createFixture(t)
	unitID := *f.building.CreateResident("1A").Membership.UnitID

	assert.Equal(t, "occupancy_has_members", f.postResidentInvitation(unitID, new(true)).GetProblem().Reason)

	f.manager.Post(f.getMoveOutPath(unitID), nil).RequireSuccess()
	assert.Equal(t, http.StatusCreated, f.postResidentInvitation(unitID, new(true)).Status)
}

func TestListInvitationsFiltersByStatus(t *testing.T) {
	f := createFixture(t)
	expired, used, revoked := f.inviteResident("1"), f.inviteResident("2"), f.inviteResident("3")
	f.registerUser(used.Code).RequireSuccess()
	f.manager.Post(getInvitationPath(revoked, "revoke"), nil).RequireSuccess()
	f.server.Clock.Advance(20 * day)
	unused := f.inviteResident("4")
	f.server.Clock.Advance(11 * day)

	for status, expected := range map[string]api.Invitation{"unused": unused, "used": used, "expired": expired, "revoked": revoked} {
		assert.Equal(t, []string{expected.Code}, f.listCodes("status="+status), status)
	}
}

func TestListInvitationsSearchesCodeUnitAndMember(t *testing.T) {
	f := createFixture(t)
	invitation := f.inviteResident("Attic")
	f.inviteResident("Basement")
	f.registerUser(invitation.Code).RequireSuccess()

	for _, terms := range []string{strings.ToLower(invitation.Code[:4] + "-" + invitation.Code[4:7]), "attic", "neumann"} {
		assert.Equal(t, []string{invitation.Code}, f.listCodes("q="+terms), terms)
	}
}

func TestInvitationsAreUnavailableToBuildingManager(t *testing.T) {
	f := createFixture(t)
	caretaker, invitation := f.building.CreateBuildingManager(), f.inviteResident("1A")
	batch := api.CreateInvitationBatchRequest{ClientID: uuid.New(), Role: api.UnitRoleOwner}

	assert.Equal(t, http.StatusForbidden, caretaker.Get(f.path+"/invitations").Status)
	assert.Equal(t, http.StatusForbidden, caretaker.Get(f.path+"/invitation-letters?locale=en").Status)
	assert.Equal(t, http.StatusForbidden, caretaker.Post(f.path+"/invitations", api.CreateInvitationRequest{Role: api.RolePropertyManager}).Status)
	assert.Equal(t, http.StatusForbidden, caretaker.Post(f.path+"/invitation-batches", batch).Status)
	assert.Equal(t, http.StatusNotFound, caretaker.Post(getInvitationPath(invitation, "revoke"), nil).Status)
	assert.Equal(t, http.StatusNotFound, caretaker.Post(getInvitationPath(invitation, "reissue"), api.ReissueInvitationRequest{ClientID: uuid.New()}).Status)
	assert.Equal(t, http.StatusNotFound, caretaker.Post(getInvitationPath(invitation, "mail"), mailRequest).Status)
}

func TestReissueReplacesCodeInSameOccupancy(t *testing.T) {
	f := createFixture(t)
	f.building.CreateResident("1A")
	previous := f.inviteResident("1A")

	replacement := servertest.Decode[api.Invitation](f.reissueInvitation(previous))

	assert.Equal(t, "code_invalid", f.registerUser(previous.Code).GetProblem().Reason)
	f.registerUser(replacement.Code).RequireSuccess()
	assert.Len(t, f.getUnit(*previous.UnitID).Occupancies[0].Members, 2)
}

func TestReissueRefusesEndedOccupancy(t *testing.T) {
	f := createFixture(t)
	invitation := f.inviteResident("1A")
	f.manager.Post(f.getMoveOutPath(*invitation.UnitID), nil).RequireSuccess()

	assert.Equal(t, "occupancy_ended", f.reissueInvitation(invitation).GetProblem().Reason)
}

func TestUsedInvitationCannotBeRevokedOrReissued(t *testing.T) {
	f := createFixture(t)
	invitation := f.inviteResident("1A")
	f.registerUser(invitation.Code).RequireSuccess()

	assert.Equal(t, "invitation_used", f.manager.Post(getInvitationPath(invitation, "revoke"), nil).GetProblem().Reason)
	assert.Equal(t, "invitation_used", f.reissueInvitation(invitation).GetProblem().Reason)
}

func TestBatchSkipsUnitsWithMembersOrUnusedCodeOfRole(t *testing.T) {
	f := createFixture(t)
	f.building.CreateResident("joined")
	f.inviteResident("invited")
	f.building.CreateOwner("owned")
	f.building.CreateInvitationCode(api.RoleResident, "expired", -day)
	f.createUnit("vacant")

	batch := f.createBatch()

	assert.Equal(t, api.InvitationBatch{ID: batch.ID, CreatedCount: 3, SkippedCount: 2}, batch)
	page := servertest.Decode[api.InvitationPage](f.manager.Get(f.path + "/invitations?limit=3"))
	assert.Equal(t, []string{"expired", "owned", "vacant"}, lo.Map(page.Items, func(item api.Invitation, _ int) string { return *item.UnitLabel }))
}

func TestBatchIsIdempotentForConcurrentRepeats(t *testing.T) {
	f := createFixture(t)
	f.createUnit("1A")
	request := api.CreateInvitationBatchRequest{ClientID: uuid.New(), Role: api.UnitRoleOwner}
	sendRequest := func() *servertest.Response { return f.manager.Post(f.path+"/invitation-batches", request) }

	responses := sendConcurrently(sendRequest, sendRequest)

	assert.Equal(t, servertest.Decode[api.InvitationBatch](responses[0]), servertest.Decode[api.InvitationBatch](responses[1]))
	assert.Len(t, f.listCodes(""), 1)
}

func TestListInvitationsPaginatesWithinBatch(t *testing.T) {
	f := createFixture(t)
	for _, label := range []string{"1", "2", "3"} {
		f.createUnit(label)
	}
	f.createBatch()

	firstPage := servertest.Decode[api.InvitationPage](f.manager.Get(f.path + "/invitations?limit=1"))

	assert.Equal(t, f.listCodes("")[1:3], f.listCodes("cursor="+*firstPage.NextCursor))
}
