package buildings_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/require"

	"foyer/internal/api"
	"foyer/internal/servertest"
)

const day = 24 * time.Hour

// fixture is a server with one building and its property manager.
type fixture struct {
	t        *testing.T
	server   *servertest.Server
	building *servertest.Building
	manager  *servertest.Member
	// path is the URL path of the building.
	path string
}

func createFixture(t *testing.T) *fixture {
	return createFixtureOn(t, servertest.CreateServer(t))
}

func createFixtureOn(t *testing.T, server *servertest.Server) *fixture {
	building := server.CreateBuilding()
	return &fixture{t: t, server: server, building: building, manager: building.CreatePropertyManager(), path: "/buildings/" + building.ID.String()}
}

func (f *fixture) createUnit(label string) uuid.UUID {
	return f.server.Factory.EnsureUnit(f.t.Context(), f.building.ID, label)
}

func (f *fixture) getUnit(unitID uuid.UUID) api.Unit {
	return servertest.Decode[api.Unit](f.manager.Get("/units/" + unitID.String()))
}

func (f *fixture) postResidentInvitation(unitID uuid.UUID, newOccupancy *bool) *servertest.Response {
	return f.manager.Post(f.path+"/invitations", api.CreateInvitationRequest{Role: api.RoleResident, UnitID: &unitID, NewOccupancy: newOccupancy})
}

// inviteResident issues a code for the open tenancy of a unit, which is created if necessary.
func (f *fixture) inviteResident(unitLabel string) api.Invitation {
	return servertest.Decode[api.Invitation](f.postResidentInvitation(f.createUnit(unitLabel), new(false)))
}

func (f *fixture) listCodes(query string) []string {
	page := servertest.Decode[api.InvitationPage](f.manager.Get(f.path + "/invitations?" + query))
	return lo.Map(page.Items, func(invitation api.Invitation, _ int) string { return invitation.Code })
}

func (f *fixture) registerUser(code string) *servertest.Response {
	return f.server.CreateAnonymousClient().Post("/auth/register", api.RegisterRequest{
		Code: code, Email: uuid.NewString() + "@foyer.test", Password: uuid.NewString(), DisplayName: "Nora Neumann", AcceptedHouseRules: true,
	})
}

func (f *fixture) removeMember(member *servertest.Member) *servertest.Response {
	return f.manager.Delete(getMembershipPath(member))
}

func (f *fixture) getMoveOutPath(unitID uuid.UUID) string {
	return "/occupancies/" + f.getUnit(unitID).Occupancies[0].ID.String() + "/move-out"
}

// insertReport inserts a report of reporter about their unit, or about a common area for staff.
func (f *fixture) insertReport(reporter *servertest.Member, status string, assigneeID *uuid.UUID) uuid.UUID {
	return queryValue[uuid.UUID](f, `
		INSERT INTO reports (building_id, reporter_id, unit_id, status, assignee_id, client_id, category, location, description, urgent, created_at)
		VALUES ($1, $2, $3, $4, $5, gen_random_uuid(), 'water', 'Kitchen', 'The tap is leaking.', false, now())
		RETURNING id`, f.building.ID, reporter.ID, reporter.Membership.UnitID, status, assigneeID)
}

func queryValue[Value any](f *fixture, query string, arguments ...any) (value Value) {
	require.NoError(f.t, f.server.Pool.QueryRow(f.t.Context(), query, arguments...).Scan(&value))
	return value
}

func getMembershipPath(member *servertest.Member) string {
	return "/memberships/" + member.Membership.ID.String()
}

// sendConcurrently returns the responses in the order of requests.
func sendConcurrently(requests ...func() *servertest.Response) []*servertest.Response {
	return parallel.Times(len(requests), func(index int) *servertest.Response { return requests[index]() })
}
