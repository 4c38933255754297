// Package authz describes who makes a request and which roles they hold in which building.
package authz

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"foyer/internal/api"
	"foyer/internal/apperr"
	"foyer/internal/db"
)

// StaffRoles are the roles of a building's managers.
var StaffRoles = []api.Role{api.RoleBuildingManager, api.RolePropertyManager}

// AllRoles are the roles of a building's members.
var AllRoles = []api.Role{api.RoleResident, api.RoleOwner, api.RoleBuildingManager, api.RolePropertyManager}

// Membership is one role in one building. UnitID is nil for staff.
type Membership struct {
	BuildingID uuid.UUID
	Role       api.Role
	UnitID     *uuid.UUID
}

// Actor is a signed-in user. It is loaded for each request, so sign-out and removal apply at once.
type Actor struct {
	UserID      uuid.UUID
	SessionID   uuid.UUID
	Locale      string
	Memberships []Membership
}

// LoadActor returns the user of a session, or a 401 error when the session has ended.
func LoadActor(ctx context.Context, queries *db.Queries, sessionID uuid.UUID, now time.Time) (*Actor, error) {
	rows, err := queries.ListSessionMemberships(ctx, db.ListSessionMembershipsParams{SessionID: sessionID, Now: now})
	if err != nil {
		return nil, err
	}
	if len(rows) == 0 {
		return nil, apperr.NewUnauthorized("session_expired", "the session has ended")
	}
	actor := &Actor{UserID: rows[0].UserID, SessionID: sessionID, Locale: rows[0].Locale}
	for _, row := range rows {
		if row.BuildingID != nil {
			membership := Membership{BuildingID: *row.BuildingID, Role: api.Role(*row.Role), UnitID: row.UnitID}
			actor.Memberships = append(actor.Memberships, membership)
		}
	}
	return actor, nil
}

// HasRole reports whether the actor holds one of roles in the building.
func (a *Actor) HasRole(buildingID uuid.UUID, roles ...api.Role) bool {
	return slices.ContainsFunc(a.Memberships, func(membership Membership) bool {
		return membership.BuildingID == buildingID && slices.Contains(roles, membership.Role)
	})
}

// IsStaff reports whether the actor manages the building.
func (a *Actor) IsStaff(buildingID uuid.UUID) bool {
	return a.HasRole(buildingID, StaffRoles...)
}

// ListBuildingIDs returns the buildings in which the actor holds one of roles.
func (a *Actor) ListBuildingIDs(roles ...api.Role) []uuid.UUID {
	return lo.Uniq(lo.FilterMap(a.Memberships, func(membership Membership, _ int) (uuid.UUID, bool) {
		return membership.BuildingID, slices.Contains(roles, membership.Role)
	}))
}

// RequireMember returns a 404 error unless the actor belongs to the building.
func (a *Actor) RequireMember(buildingID uuid.UUID) error {
	return a.requireRole(buildingID, AllRoles...)
}

// RequireStaff returns a 404 error for a non-member and a 403 error for a resident or an owner.
func (a *Actor) RequireStaff(buildingID uuid.UUID) error {
	return a.requireRole(buildingID, StaffRoles...)
}

// RequirePropertyManager returns a 404 error for a non-member and a 403 error for any other role.
func (a *Actor) RequirePropertyManager(buildingID uuid.UUID) error {
	return a.requireRole(buildingID, api.RolePropertyManager)
}

// RequireAnyPropertyManager guards company-wide actions: it returns a 403 error unless the actor
// is a property manager of at least one building.
func (a *Actor) RequireAnyPropertyManager() error {
	if len(a.ListBuildingIDs(api.RolePropertyManager)) == 0 {
		return apperr.NewForbidden("the action requires the role property_manager")
	}
	return nil
}

func (a *Actor) requireRole(buildingID uuid.UUID, roles ...api.Role) error {
	switch {
	case a.HasRole(buildingID, roles...):
		return nil
	case a.HasRole(buildingID, AllRoles...):
		return apperr.NewForbidden(fmt.Sprintf("the action requires one of the roles %v", roles))
	default:
		return apperr.NewNotFound()
	}
}
