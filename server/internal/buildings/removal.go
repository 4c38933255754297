package buildings

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"foyer/internal/api"
	"foyer/internal/apperr"
	"foyer/internal/db"
	"foyer/internal/postgres"
	"foyer/internal/services"
)

// RemoveMember ends a membership, unless it is that of the building's last property manager.
func (h *Handler) RemoveMember(ctx context.Context, request api.RemoveMemberRequestObject) (api.RemoveMemberResponseObject, error) {
	member, err := h.Store.GetMemberDetails(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	err = h.runManagementTx(ctx, member.BuildingID, func(tx *postgres.Tx) error {
		if api.Role(member.Role) == api.RolePropertyManager {
			if err := prepareManagerRemoval(ctx, tx, member); err != nil {
				return err
			}
		}
		return EndMemberships(ctx, h.Services, tx, []uuid.UUID{member.ID})
	})
	return api.RemoveMember204Response{}, err
}

// prepareManagerRemoval also revokes the unused staff codes, with which the manager could rejoin.
func prepareManagerRemoval(ctx context.Context, tx *postgres.Tx, manager db.MemberDetail) error {
	managerIDs, err := tx.ListPropertyManagerIDs(ctx, manager.BuildingID)
	if err != nil {
		return err
	}
	if slices.Equal(managerIDs, []uuid.UUID{manager.UserID}) {
		return apperr.NewConflict("last_property_manager", "the building has no other property manager")
	}
	return tx.RevokeStaffInvitations(ctx, manager.BuildingID)
}

// RecordMoveOut ends an occupancy with its memberships and unused codes. A repeat changes nothing.
func (h *Handler) RecordMoveOut(ctx context.Context, request api.RecordMoveOutRequestObject) (api.RecordMoveOutResponseObject, error) {
	buildingID, err := h.Store.GetOccupancyBuildingID(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	occupancyIDs := []uuid.UUID{request.ID}
	err = h.runManagementTx(ctx, buildingID, func(tx *postgres.Tx) error {
		if err := tx.LockOccupancyInvitations(ctx, occupancyIDs); err != nil {
			return err
		}
		membershipIDs, err := tx.ListOccupancyMembershipIDs(ctx, request.ID)
		if err != nil {
			return err
		}
		if len(membershipIDs) > 0 {
			return EndMemberships(ctx, h.Services, tx, membershipIDs)
		}
		_, err = tx.EndEmptyOccupancies(ctx, db.EndEmptyOccupanciesParams{OccupancyIDs: occupancyIDs, Now: h.Now()})
		return err
	})
	return api.RecordMoveOut204Response{}, err
}

// EndMemberships deletes memberships, ends the occupancies that they leave empty and revokes those
// occupancies' unused codes. In a building where a user has no other membership, it closes their
// listings and deletes their report subscriptions; where they have no other staff role, it
// unassigns their open reports. After the commit it closes the users' sockets.
//
// It checks no access and does not protect a building's last property manager.
func EndMemberships(ctx context.Context, shared *services.Services, tx *postgres.Tx, membershipIDs []uuid.UUID) error {
	if err := tx.LockMembershipBuildings(ctx, membershipIDs); err != nil {
		return err
	}
	memberships, err := tx.DeleteMemberships(ctx, membershipIDs)
	if err != nil {
		return err
	}
	var userIDs, buildingIDs, occupancyIDs []uuid.UUID
	for _, membership := range memberships {
		userIDs, buildingIDs = append(userIDs, membership.UserID), append(buildingIDs, membership.BuildingID)
		if membership.OccupancyID != nil {
			occupancyIDs = append(occupancyIDs, *membership.OccupancyID)
		}
	}
	if _, err := endEmptyOccupancies(ctx, shared, tx, occupancyIDs); err != nil {
		return err
	}
	remainingUserIDs, err := tx.ReleaseFormerMemberRecords(ctx, db.ReleaseFormerMemberRecordsParams{UserIDs: userIDs, BuildingIDs: buildingIDs})
	shared.Hub.PublishChanges(tx, remainingUserIDs, api.ResourceBuildings, api.ResourceConversations, api.ResourceListings, api.ResourceReports)
	tx.RunAfterCommit(func() { shared.Hub.DisconnectUsers(lo.Uniq(userIDs)...) })
	return err
}

// endEmptyOccupancies ends those of occupancyIDs that have no members, and returns their number.
func endEmptyOccupancies(ctx context.Context, shared *services.Services, tx *postgres.Tx, occupancyIDs []uuid.UUID) (int64, error) {
	if err := tx.LockOccupancyInvitations(ctx, occupancyIDs); err != nil {
		return 0, err
	}
	return tx.EndEmptyOccupancies(ctx, db.EndEmptyOccupanciesParams{OccupancyIDs: occupancyIDs, Now: shared.Now()})
}
