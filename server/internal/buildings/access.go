package buildings

import (
	"context"

	"github.com/google/uuid"

	"foyer/internal/api"
	"foyer/internal/authz"
	"foyer/internal/postgres"
)

// runManagementTx requires the role property_manager, runs body in a transaction that holds the
// building's lock, and makes the apps of the building's staff refetch it.
func (h *Handler) runManagementTx(ctx context.Context, buildingID uuid.UUID, body func(tx *postgres.Tx) error) error {
	if err := authz.GetActor(ctx).RequirePropertyManager(buildingID); err != nil {
		return err
	}
	return h.Store.RunInTx(ctx, func(tx *postgres.Tx) error {
		if _, err := tx.LockBuilding(ctx, buildingID); err != nil {
			return err
		}
		if err := body(tx); err != nil {
			return err
		}
		staffIDs, err := tx.ListBuildingStaffIDs(ctx, buildingID)
		h.Hub.PublishChanges(tx, staffIDs, api.ResourceBuildings)
		return err
	})
}
