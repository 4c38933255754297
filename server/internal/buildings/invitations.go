package buildings

import (
	"context"
	"math"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"foyer/internal/api"
	"foyer/internal/apperr"
	"foyer/internal/auth"
	"foyer/internal/authz"
	"foyer/internal/db"
	"foyer/internal/pagination"
	"foyer/internal/postgres"
)

// ListInvitations returns a building's codes, newest first. The search matches the start of a code,
// the unit and the name of the member who used the code.
func (h *Handler) ListInvitations(ctx context.Context, request api.ListInvitationsRequestObject) (api.ListInvitationsResponseObject, error) {
	if err := authz.GetActor(ctx).RequirePropertyManager(request.ID); err != nil {
		return nil, err
	}
	params, searchText := request.Params, strings.TrimSpace(lo.FromPtr(request.Params.Q))
	page, err := pagination.Parse[int64](params.Cursor, params.Limit, math.MaxInt64)
	if err != nil {
		return nil, err
	}
	rows, err := h.Store.ListInvitations(ctx, db.ListInvitationsParams{
		BuildingID: request.ID, Status: (*string)(params.Status), SearchText: searchText, CodePrefix: auth.NormalizeCode(searchText),
		Now: h.Now(), BeforeSerialNumber: page.After, RowLimit: page.RowLimit,
	})
	rows, nextCursor := pagination.Split(page, rows, func(row db.ListInvitationsRow) int64 { return row.Invitation.SerialNumber })
	items := lo.Map(rows, func(row db.ListInvitationsRow, _ int) api.Invitation { return h.toInvitation(db.GetInvitationRow(row)) })
	return api.ListInvitations200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

// RevokeInvitation invalidates a code that has not been used.
func (h *Handler) RevokeInvitation(ctx context.Context, request api.RevokeInvitationRequestObject) (api.RevokeInvitationResponseObject, error) {
	row, err := h.findInvitation(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	err = h.runManagementTx(ctx, row.Invitation.BuildingID, func(tx *postgres.Tx) error {
		return revokeUnusedInvitation(ctx, tx, request.ID)
	})
	if err != nil {
		return nil, err
	}
	row, err = h.findInvitation(ctx, request.ID)
	return api.RevokeInvitation200JSONResponse(h.toInvitation(row)), err
}

func revokeUnusedInvitation(ctx context.Context, tx *postgres.Tx, invitationID uuid.UUID) error {
	rowCount, err := tx.RevokeInvitation(ctx, invitationID)
	if err == nil && rowCount == 0 {
		return apperr.NewConflict("invitation_used", "the code has been used")
	}
	return err
}

// findInvitation returns a 404 error unless the actor is a property manager of the code's building.
func (h *Handler) findInvitation(ctx context.Context, invitationID uuid.UUID) (db.GetInvitationRow, error) {
	row, err := h.Store.GetInvitation(ctx, db.GetInvitationParams{ID: invitationID, Now: h.Now()})
	if err == nil && !authz.GetActor(ctx).HasRole(row.Invitation.BuildingID, api.RolePropertyManager) {
		return db.GetInvitationRow{}, apperr.NewNotFound()
	}
	return row, err
}

func (h *Handler) toInvitation(row db.GetInvitationRow) api.Invitation {
	invitation := row.Invitation
	return api.Invitation{
		ID:         invitation.ID,
		Code:       invitation.Code,
		URL:        h.getJoinURL(invitation.Code),
		BuildingID: invitation.BuildingID,
		UnitID:     invitation.UnitID,
		UnitLabel:  row.UnitLabel,
		Role:       api.Role(invitation.Role),
		Status:     api.InvitationStatus(row.Status),
		UsedBy:     row.RedeemerID,
		UsedByName: row.RedeemerName,
		Revoked:    invitation.Revoked,
		ExpiresAt:  invitation.ExpiresAt,
		CreatedAt:  invitation.CreatedAt,
	}
}

func (h *Handler) getJoinURL(code string) string {
	return h.Settings.PublicURL + "/join/" + code
}
