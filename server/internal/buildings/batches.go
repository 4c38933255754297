package buildings

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"foyer/internal/api"
	"foyer/internal/auth"
	"foyer/internal/db"
	"foyer/internal/postgres"
)

// CreateInvitationBatch issues a code for every unit that has neither a member nor an unused code
// of the role. An open occupancy continues, because no move-out has been recorded for it.
func (h *Handler) CreateInvitationBatch(ctx context.Context, request api.CreateInvitationBatchRequestObject) (api.CreateInvitationBatchResponseObject, error) {
	body := request.Body
	var batch db.InvitationBatch
	err := h.runManagementTx(ctx, request.ID, func(tx *postgres.Tx) (err error) {
		batch, err = tx.GetInvitationBatch(ctx, db.GetInvitationBatchParams{BuildingID: request.ID, ClientID: body.ClientID})
		if !errors.Is(err, pgx.ErrNoRows) {
			return err
		}
		template := db.CreateBatchInvitationsParams{
			BuildingID: request.ID, BatchID: uuid.New(), Role: string(body.Role), Now: h.Now(), ExpiresAt: h.getExpiry(body.ExpiresInDays),
		}
		createdCount, err := insertBatchInvitations(ctx, tx, template)
		if err != nil {
			return err
		}
		batch, err = tx.CreateInvitationBatch(ctx, db.CreateInvitationBatchParams{
			ID: template.BatchID, BuildingID: request.ID, ClientID: body.ClientID, CreatedCount: createdCount,
		})
		return err
	})
	return api.CreateInvitationBatch201JSONResponse{ID: batch.ID, CreatedCount: batch.CreatedCount, SkippedCount: batch.SkippedCount}, err
}

// insertBatchInvitations returns the number of inserted codes. It repeats the insert for the units
// whose random code collided with an existing one.
func insertBatchInvitations(ctx context.Context, tx *postgres.Tx, template db.CreateBatchInvitationsParams) (int, error) {
	err := tx.EnsureBuildingOccupancies(ctx, db.EnsureBuildingOccupanciesParams{BuildingID: template.BuildingID, Role: template.Role, Now: template.Now})
	if err != nil {
		return 0, err
	}
	createdCount := 0
	for {
		occupancies, err := tx.ListUninvitedOccupancies(ctx, db.ListUninvitedOccupanciesParams{BuildingID: template.BuildingID, Role: template.Role, Now: template.Now})
		if err != nil {
			return 0, err
		}
		params := template
		for _, occupancy := range occupancies {
			params.Codes = append(params.Codes, auth.GenerateCode())
			params.UnitIDs = append(params.UnitIDs, occupancy.UnitID)
			params.OccupancyIDs = append(params.OccupancyIDs, occupancy.ID)
		}
		rowCount, err := tx.CreateBatchInvitations(ctx, params)
		createdCount += int(rowCount)
		if err != nil || int(rowCount) == len(occupancies) {
			return createdCount, err
		}
	}
}
