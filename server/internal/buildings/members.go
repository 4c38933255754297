package buildings

import (
	"context"
	"errors"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"foyer/internal/api"
	"foyer/internal/apperr"
	"foyer/internal/authz"
	"foyer/internal/db"
	"foyer/internal/pagination"
	"foyer/internal/postgres"
)

// ListMembers returns a building's memberships by name, with the fields that the actor may see.
func (h *Handler) ListMembers(ctx context.Context, request api.ListMembersRequestObject) (api.ListMembersResponseObject, error) {
	actor, params := authz.GetActor(ctx), request.Params
	if err := actor.RequireMember(request.ID); err != nil {
		return nil, err
	}
	page, err := pagination.Parse(params.Cursor, params.Limit, pagination.TextKey{})
	if err != nil {
		return nil, err
	}
	rows, err := h.Store.ListMemberDetails(ctx, db.ListMemberDetailsParams{
		BuildingID: request.ID, Role: (*string)(params.Role), SearchText: strings.TrimSpace(lo.FromPtr(params.Q)),
		CanSeeUnit: actor.IsStaff(request.ID), CanSeeEmail: actor.HasRole(request.ID, api.RolePropertyManager),
		AfterName: page.After.Text, AfterID: page.After.ID, RowLimit: page.RowLimit,
	})
	rows, nextCursor := pagination.Split(page, rows, func(row db.MemberDetail) pagination.TextKey {
		return pagination.TextKey{Text: row.DisplayName, ID: row.ID}
	})
	items := lo.Map(rows, func(row db.MemberDetail, _ int) api.Member { return toMember(actor, row) })
	return api.ListMembers200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

// GetMember returns a membership to the members of its building.
func (h *Handler) GetMember(ctx context.Context, request api.GetMemberRequestObject) (api.GetMemberResponseObject, error) {
	member, err := h.loadMember(ctx, request.ID)
	return api.GetMember200JSONResponse(member), err
}

// AssignStaff gives a staff role in a building to staff of any building that the actor manages. A
// repeat returns the existing membership.
func (h *Handler) AssignStaff(ctx context.Context, request api.AssignStaffRequestObject) (api.AssignStaffResponseObject, error) {
	body := request.Body
	var membershipID uuid.UUID
	err := h.runManagementTx(ctx, request.ID, func(tx *postgres.Tx) (err error) {
		if !slices.Contains(authz.StaffRoles, body.Role) {
			return apperr.NewInvalidField("role", "invalid")
		}
		membershipID, err = tx.AssignStaffMembership(ctx, db.AssignStaffMembershipParams{
			UserID: body.UserID, BuildingID: request.ID, Role: string(body.Role), Now: h.Now(),
			StaffBuildingIDs: authz.GetActor(ctx).ListBuildingIDs(api.RolePropertyManager),
		})
		if errors.Is(err, pgx.ErrNoRows) {
			return apperr.NewInvalidField("userId", "not_staff")
		}
		h.Hub.PublishChanges(tx, []uuid.UUID{body.UserID}, api.ResourceMe, api.ResourceReports, api.ResourceCounts)
		return err
	})
	if err != nil {
		return nil, err
	}
	member, err := h.loadMember(ctx, membershipID)
	return api.AssignStaff201JSONResponse(member), err
}

func (h *Handler) loadMember(ctx context.Context, membershipID uuid.UUID) (api.Member, error) {
	actor := authz.GetActor(ctx)
	row, err := h.Store.GetMemberDetails(ctx, membershipID)
	if err != nil {
		return api.Member{}, err
	}
	if err := actor.RequireMember(row.BuildingID); err != nil {
		return api.Member{}, err
	}
	member := toMember(actor, row)
	if slices.Contains(authz.StaffRoles, member.Role) && actor.HasRole(row.BuildingID, api.RolePropertyManager) {
		member.AssignedBuildingIds, err = h.Store.ListAssignedBuildingIDs(ctx, db.ListAssignedBuildingIDsParams{
			UserID: row.UserID, Role: row.Role, BuildingIDs: actor.ListBuildingIDs(api.RolePropertyManager),
		})
	}
	return member, err
}

func toMember(actor *authz.Actor, row db.MemberDetail) api.Member {
	member := api.Member{ID: row.ID, UserID: row.UserID, BuildingID: row.BuildingID, DisplayName: row.DisplayName, Role: api.Role(row.Role)}
	if actor.IsStaff(row.BuildingID) {
		member.UnitID, member.UnitLabel = row.UnitID, row.UnitLabel
	}
	if actor.HasRole(row.BuildingID, api.RolePropertyManager) {
		member.OccupancyID, member.Email, member.JoinedAt = row.OccupancyID, &row.Email, &row.CreatedAt
	}
	return member
}
