package seed

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"foyer/internal/api"
	"foyer/internal/db"
)

func (s *seeder) createMembers(ctx context.Context) {
	accounts := s.logins.Accounts
	s.lindenCourt = s.factory.CreateBuilding(ctx, "Linden Court 12", "Lindenstraße 12, 10969 Berlin")
	s.elmHouse = s.factory.CreateBuilding(ctx, "Elm House", "Ulmenweg 4, 12163 Berlin")
	emptyBuilding := s.factory.CreateBuilding(ctx, "Birch Gardens", "Birkenallee 7, 13189 Berlin")

	s.maria = s.createMember(ctx, "Maria Keller", accounts.Resident, s.lindenCourt, api.RoleResident, "3rd floor left")
	s.lena = s.createMember(ctx, "Lena Hoffmann", accounts.Neighbor, s.lindenCourt, api.RoleResident, "2nd floor right")
	s.sofia = s.createMember(ctx, "Sofia Rossi", "sofia@foyer.test", s.lindenCourt, api.RoleResident, "4th floor left")
	s.david = s.createMember(ctx, "David Novák", "david@foyer.test", s.lindenCourt, api.RoleResident, "1st floor left")
	s.omar = s.createMember(ctx, "Omar Haddad", accounts.Owner, s.lindenCourt, api.RoleOwner, "5th floor left")
	s.jonas = s.createMember(ctx, "Jonas Berg", accounts.BuildingManager, s.lindenCourt, api.RoleBuildingManager, "")
	s.anna = s.createMember(ctx, "Anna Weiss", accounts.PropertyManager, s.lindenCourt, api.RolePropertyManager, "")
	s.yusuf = s.createMember(ctx, "Yusuf Aydın", "yusuf@foyer.test", s.elmHouse, api.RoleResident, "1st floor")
	s.createMember(ctx, "Noah Fischer", accounts.EmptyBuildingResident, emptyBuilding, api.RoleResident, "Flat 1")
	s.createMember(ctx, "Paula Brandt", accounts.EmptyBuildingManager, emptyBuilding, api.RolePropertyManager, "")

	s.factory.CreateMembership(ctx, s.omar.User.ID, s.elmHouse, api.RoleOwner, "2nd floor")
	s.factory.CreateMembership(ctx, s.jonas.User.ID, s.elmHouse, api.RoleBuildingManager, "")
	s.factory.CreateMembership(ctx, s.anna.User.ID, s.elmHouse, api.RolePropertyManager, "")

	for unitLabel, name := range map[string]string{
		"Ground floor left": "Helga Krüger", "1st floor right": "Tomasz Wójcik",
		"2nd floor left": "Amira Saleh", "3rd floor right": "Felix Baumann",
	} {
		email := strings.ToLower(strings.Fields(name)[0]) + "@foyer.test"
		s.createMember(ctx, name, email, s.lindenCourt, api.RoleResident, unitLabel)
	}
	s.factory.EnsureUnit(ctx, s.lindenCourt, "Attic")
	s.factory.EnsureUnit(ctx, s.elmHouse, "Ground floor")
	s.createInvitations(ctx)
}

func (s *seeder) createMember(ctx context.Context, name, email string, buildingID uuid.UUID, role api.Role, unitLabel string) api.Session {
	s.setAge(120 * day)
	user := s.factory.CreateUser(ctx, name, email, s.logins.Password)
	s.factory.CreateMembership(ctx, user.ID, buildingID, role, unitLabel)
	// A token that is issued now is also valid at every earlier time.
	s.setAge(0)
	return s.factory.StartSession(ctx, user)
}

func (s *seeder) createInvitations(ctx context.Context) {
	codes := s.logins.Codes
	s.setAge(40 * day)
	s.factory.CreateInvitation(ctx, codes.Expired, s.lindenCourt, api.RoleResident, "Ground floor right", 30*day)

	usedID := s.factory.CreateInvitation(ctx, codes.Used, s.lindenCourt, api.RoleResident, "5th floor right", 30*day)
	user := s.factory.CreateUser(ctx, "Ingrid Larsen", "ingrid@foyer.test", s.logins.Password)
	lo.Must(s.factory.Store.RedeemInvitation(ctx, db.RedeemInvitationParams{UserID: user.ID, InvitationID: usedID, Now: s.clock.Now()}))

	s.setAge(0)
	s.factory.CreateInvitation(ctx, codes.Valid, s.lindenCourt, api.RoleResident, "4th floor right", 365*day)
}
