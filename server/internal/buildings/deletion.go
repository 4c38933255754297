package buildings

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"

	"foyer/internal/api"
	"foyer/internal/apperr"
	"foyer/internal/db"
	"foyer/internal/postgres"
)

// DeleteBuilding deletes a building with its units, codes and staff memberships. It refuses while
// the building has residents, owners or content.
func (h *Handler) DeleteBuilding(ctx context.Context, request api.DeleteBuildingRequestObject) (api.DeleteBuildingResponseObject, error) {
	err := h.runManagementTx(ctx, request.ID, func(tx *postgres.Tx) error {
		if err := prepareDeletion(ctx, tx, request.ID, nil, "building_has_members"); err != nil {
			return err
		}
		staffIDs, err := tx.ListBuildingStaffIDs(ctx, request.ID)
		if err != nil {
			return err
		}
		if err := tx.DeleteBuilding(ctx, request.ID); err != nil {
			return convertForeignKeyViolation(err, "building_has_records")
		}
		tx.RunAfterCommit(func() { h.Hub.DisconnectUsers(staffIDs...) })
		return h.Media.DetachFiles(ctx, tx, request.ID)
	})
	return api.DeleteBuilding204Response{}, err
}

// DeleteUnit deletes a unit with its codes. It refuses while the unit has members, reports or
// documents.
func (h *Handler) DeleteUnit(ctx context.Context, request api.DeleteUnitRequestObject) (api.DeleteUnitResponseObject, error) {
	unit, err := h.Store.GetBuildingUnit(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	err = h.runManagementTx(ctx, unit.BuildingID, func(tx *postgres.Tx) error {
		if err := prepareDeletion(ctx, tx, unit.BuildingID, &unit.ID, "unit_has_members"); err != nil {
			return err
		}
		return convertForeignKeyViolation(tx.DeleteUnit(ctx, unit.ID), "unit_has_records")
	})
	return api.DeleteUnit204Response{}, err
}

// prepareDeletion deletes the codes of a building, or of the unit unitID, and returns a conflict
// with reason when it has occupants. Deleting the codes first waits for redemptions in progress.
func prepareDeletion(ctx context.Context, tx *postgres.Tx, buildingID uuid.UUID, unitID *uuid.UUID, reason string) error {
	if err := tx.DeleteBuildingInvitations(ctx, db.DeleteBuildingInvitationsParams{BuildingID: buildingID, UnitID: unitID}); err != nil {
		return err
	}
	hasOccupants, err := tx.HasBuildingOccupants(ctx, db.HasBuildingOccupantsParams{BuildingID: buildingID, UnitID: unitID})
	if hasOccupants {
		return apperr.NewConflict(reason, "memberships of residents or owners refer to the record")
	}
	return err
}

func convertForeignKeyViolation(err error, reason string) error {
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok && pgError.Code == pgerrcode.ForeignKeyViolation {
		return apperr.NewConflict(reason, "other records refer to the record")
	}
	return err
}
