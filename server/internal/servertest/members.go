package servertest

import (
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"foyer/internal/api"
	"foyer/internal/auth"
)

// Building is a building in the time zone Europe/Berlin.
type Building struct {
	ID     uuid.UUID
	server *Server
}

// Member is a signed-in client. Membership is the one that the member was created with.
type Member struct {
	*Client
	ID         uuid.UUID
	Email      string
	Password   string
	Membership api.Membership
}

// CreateBuilding returns a building named "Linden Court" without members.
func (s *Server) CreateBuilding() *Building {
	return &Building{ID: s.Factory.CreateBuilding(s.t.Context(), "Linden Court", "Lindenstraße 12"), server: s}
}

// CreateResident adds a member to the open tenancy of a unit, which is created if necessary.
func (b *Building) CreateResident(unitLabel string) *Member {
	return b.CreateMember("Resident "+unitLabel, api.RoleResident, unitLabel)
}

// CreateOwner adds a member to the open ownership of a unit, which is created if necessary.
func (b *Building) CreateOwner(unitLabel string) *Member {
	return b.CreateMember("Owner "+unitLabel, api.RoleOwner, unitLabel)
}

// CreateBuildingManager adds a building manager.
func (b *Building) CreateBuildingManager() *Member {
	return b.CreateMember("Building Manager", api.RoleBuildingManager, "")
}

// CreatePropertyManager adds a property manager.
func (b *Building) CreatePropertyManager() *Member {
	return b.CreateMember("Property Manager", api.RolePropertyManager, "")
}

// CreateMember adds a member with any name. unitLabel is empty for staff.
func (b *Building) CreateMember(displayName string, role api.Role, unitLabel string) *Member {
	ctx, factory := b.server.t.Context(), b.server.Factory
	password := uuid.NewString()
	user := factory.CreateUser(ctx, displayName, uuid.NewString()+"@foyer.test", password)
	factory.CreateMembership(ctx, user.ID, b.ID, role, unitLabel)
	session := factory.StartSession(ctx, user)
	return &Member{
		Client: b.server.CreateClient(session), ID: user.ID, Email: user.Email, Password: password,
		Membership: session.User.Memberships[0],
	}
}

// AddMembership gives an existing member another role, and returns the membership's id.
func (b *Building) AddMembership(member *Member, role api.Role, unitLabel string) uuid.UUID {
	return b.server.Factory.CreateMembership(b.server.t.Context(), member.ID, b.ID, role, unitLabel)
}

// CreateInvitationCode returns a code that expires after lifetime.
func (b *Building) CreateInvitationCode(role api.Role, unitLabel string, lifetime time.Duration) string {
	code := auth.GenerateCode()
	b.server.Factory.CreateInvitation(b.server.t.Context(), code, b.ID, role, unitLabel, lifetime)
	return code
}

// SignInAgain returns a client with another session of the member, as on a second device.
func (m *Member) SignInAgain() *Client {
	return m.server.CreateClient(Decode[api.Session](m.server.SignIn(m.Email, m.Password)))
}

// ListInbox returns the first page of the member's inbox, newest first.
func (m *Member) ListInbox() []api.Notification {
	return Decode[api.NotificationPage](m.Get("/notifications")).Items
}

// ListNotificationKinds returns the kinds of the member's stored notifications, oldest first.
func (m *Member) ListNotificationKinds() []string {
	t := m.server.t
	rows, err := m.server.Pool.Query(t.Context(), "SELECT kind FROM notifications WHERE user_id = $1 ORDER BY created_at", m.ID)
	require.NoError(t, err)
	kinds, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)
	return kinds
}
