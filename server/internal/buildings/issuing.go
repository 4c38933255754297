package buildings

import (
	"context"
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"foyer/internal/api"
	"foyer/internal/apperr"
	"foyer/internal/auth"
	"foyer/internal/authz"
	"foyer/internal/db"
	"foyer/internal/postgres"
)

// CreateInvitation issues a code for a staff role, or for a role in a unit.
func (h *Handler) CreateInvitation(ctx context.Context, request api.CreateInvitationRequestObject) (api.CreateInvitationResponseObject, error) {
	body := request.Body
	params := db.CreateInvitationParams{
		BuildingID: request.ID, ClientID: body.ClientID, Role: string(body.Role), UnitID: body.UnitID,
		ExpiresAt: h.getExpiry(body.ExpiresInDays),
	}
	invitation, err := h.issueInvitation(ctx, params, func(tx *postgres.Tx) (*uuid.UUID, error) {
		if err := validateInvitationUnit(ctx, tx, request.ID, body); err != nil || body.UnitID == nil {
			return nil, err
		}
		if err := h.applyOccupancyChoice(ctx, tx, body); err != nil {
			return nil, err
		}
		occupancyID, err := tx.EnsureOpenOccupancy(ctx, db.EnsureOpenOccupancyParams{UnitID: *body.UnitID, Role: params.Role, Now: h.Now()})
		return &occupancyID, err
	})
	return api.CreateInvitation201JSONResponse(invitation), err
}

// ReissueInvitation revokes a code and issues another for the same role and occupancy.
func (h *Handler) ReissueInvitation(ctx context.Context, request api.ReissueInvitationRequestObject) (api.ReissueInvitationResponseObject, error) {
	row, err := h.findInvitation(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	previous := row.Invitation
	params := db.CreateInvitationParams{
		BuildingID: previous.BuildingID, ClientID: &request.Body.ClientID, Role: previous.Role, UnitID: previous.UnitID,
		ExpiresAt: h.getExpiry(request.Body.ExpiresInDays),
	}
	invitation, err := h.issueInvitation(ctx, params, func(tx *postgres.Tx) (*uuid.UUID, error) {
		hasEnded, err := tx.HasInvitationOccupancyEnded(ctx, previous.ID)
		if err != nil {
			return nil, err
		}
		if hasEnded {
			return nil, apperr.NewConflict("occupancy_ended", "the occupancy of the code has ended")
		}
		return previous.OccupancyID, revokeUnusedInvitation(ctx, tx, previous.ID)
	})
	return api.ReissueInvitation201JSONResponse(invitation), err
}

// issueInvitation inserts a new code for the occupancy that resolveOccupancy returns, which is nil
// for staff. For a repeated params.ClientID it returns the first code without calling it.
func (h *Handler) issueInvitation(ctx context.Context, params db.CreateInvitationParams, resolveOccupancy func(*postgres.Tx) (*uuid.UUID, error)) (api.Invitation, error) {
	var invitationID uuid.UUID
	err := h.runManagementTx(ctx, params.BuildingID, func(tx *postgres.Tx) (err error) {
		invitationID, err = tx.GetInvitationIDByClientID(ctx, db.GetInvitationIDByClientIDParams{BuildingID: params.BuildingID, ClientID: params.ClientID})
		if !errors.Is(err, pgx.ErrNoRows) {
			return err
		}
		if params.OccupancyID, err = resolveOccupancy(tx); err != nil {
			return err
		}
		params.Code, params.Now = auth.GenerateCode(), h.Now()
		invitationID, err = tx.CreateInvitation(ctx, params)
		return err
	})
	if err != nil {
		return api.Invitation{}, err
	}
	row, err := h.findInvitation(ctx, invitationID)
	return h.toInvitation(row), err
}

// validateInvitationUnit requires a unit of the building for a resident or an owner, and no unit
// for staff.
func validateInvitationUnit(ctx context.Context, tx *postgres.Tx, buildingID uuid.UUID, body *api.CreateInvitationRequest) error {
	isStaff := slices.Contains(authz.StaffRoles, body.Role)
	if body.UnitID == nil {
		if isStaff {
			return nil
		}
		return apperr.NewInvalidField("unitId", "required")
	}
	unit, err := tx.GetBuildingUnit(ctx, *body.UnitID)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return err
	}
	if isStaff || unit.BuildingID != buildingID {
		return apperr.NewInvalidField("unitId", "invalid")
	}
	return nil
}

// applyOccupancyChoice requires body.NewOccupancy when the unit has an open occupancy of the role,
// and ends that occupancy when the value is true.
func (h *Handler) applyOccupancyChoice(ctx context.Context, tx *postgres.Tx, body *api.CreateInvitationRequest) error {
	occupancyID, err := tx.GetOpenOccupancyID(ctx, db.GetOpenOccupancyIDParams{UnitID: *body.UnitID, Role: string(body.Role)})
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return nil
	case err != nil:
		return err
	case body.NewOccupancy == nil:
		return apperr.NewInvalidField("newOccupancy", "occupancy_choice_required")
	case !*body.NewOccupancy:
		return nil
	}
	endedCount, err := endEmptyOccupancies(ctx, h.Services, tx, []uuid.UUID{occupancyID})
	if err == nil && endedCount == 0 {
		return apperr.NewConflict("occupancy_has_members", "newOccupancy is true, but the open occupancy has members")
	}
	return err
}

func (h *Handler) getExpiry(expiresInDays *int) time.Time {
	if expiresInDays == nil {
		return h.Now().Add(auth.DefaultInvitationLifetime)
	}
	return h.Now().Add(time.Duration(*expiresInDays) * 24 * time.Hour)
}
