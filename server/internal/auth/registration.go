package auth

import (
	"context"
	"errors"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"foyer/internal/api"
	"foyer/internal/apperr"
	"foyer/internal/authz"
	"foyer/internal/db"
	"foyer/internal/postgres"
)

// CheckInvitation describes what a code grants without using it.
func (h *Handler) CheckInvitation(ctx context.Context, request api.CheckInvitationRequestObject) (api.CheckInvitationResponseObject, error) {
	row, err := h.findUsableInvitation(ctx, request.Body.Code)
	if err != nil {
		return nil, err
	}
	return api.CheckInvitation200JSONResponse{
		BuildingID:   row.Invitation.BuildingID,
		BuildingName: row.BuildingName,
		Street:       row.Street,
		UnitLabel:    row.UnitLabel,
		Role:         api.Role(row.Invitation.Role),
		HouseRules:   row.HouseRules,
	}, nil
}

// RegisterUser creates an account with the membership of a code. A refusal leaves the code unused.
func (h *Handler) RegisterUser(ctx context.Context, request api.RegisterUserRequestObject) (api.RegisterUserResponseObject, error) {
	body := request.Body
	if !body.AcceptedHouseRules {
		return nil, apperr.NewInvalidField("acceptedHouseRules", "consent_required")
	}
	email, err := ParseEmail(body.Email)
	if err != nil {
		return nil, err
	}
	row, err := h.findUsableInvitation(ctx, body.Code)
	if err != nil {
		return nil, err
	}
	passwordHash, err := HashPassword("password", body.Password)
	if err != nil {
		return nil, err
	}

	var session api.Session
	err = h.Store.RunInTx(ctx, func(tx *postgres.Tx) error {
		user, err := tx.CreateUser(ctx, db.CreateUserParams{
			Email:        email,
			PasswordHash: passwordHash,
			DisplayName:  strings.TrimSpace(body.DisplayName),
			Locale:       string(lo.FromPtrOr(body.Locale, api.LocaleEn)),
			Now:          h.Now(),
		})
		if postgres.IsConstraintViolation(err, "users_email_key") {
			return apperr.NewInvalidField("email", "email_taken")
		}
		if err != nil {
			return err
		}
		if err := h.createMembership(ctx, tx, user.ID, row.Invitation); err != nil {
			return err
		}
		session, err = h.StartSession(ctx, tx.Queries, user)
		return err
	})
	return api.RegisterUser201JSONResponse(session), err
}

// RedeemInvitation adds the membership of a code to the signed-in user.
func (h *Handler) RedeemInvitation(ctx context.Context, request api.RedeemInvitationRequestObject) (api.RedeemInvitationResponseObject, error) {
	row, err := h.findUsableInvitation(ctx, request.Body.Code)
	if err != nil {
		return nil, err
	}
	userID := authz.GetActor(ctx).UserID
	err = h.Store.RunInTx(ctx, func(tx *postgres.Tx) error {
		h.Hub.PublishChanges(tx, []uuid.UUID{userID}, api.ResourceMe)
		return h.createMembership(ctx, tx, userID, row.Invitation)
	})
	if err != nil {
		return nil, err
	}
	user, err := LoadUser(ctx, h.Store.Queries, userID)
	return api.RedeemInvitation201JSONResponse(user), err
}

func (h *Handler) findUsableInvitation(ctx context.Context, code string) (db.GetInvitationByCodeRow, error) {
	var row db.GetInvitationByCodeRow
	err := h.Limiter.LimitAddressFailures(ctx, func() (err error) {
		row, err = h.Store.GetInvitationByCode(ctx, NormalizeCode(code))
		if errors.Is(err, pgx.ErrNoRows) || row.Invitation.Revoked {
			return apperr.NewInvalidField("code", "code_invalid")
		}
		return err
	})
	switch {
	case err != nil:
		return row, err
	case row.Invitation.UsedAt != nil:
		return row, apperr.NewInvalidField("code", "code_used")
	case !row.Invitation.ExpiresAt.After(h.Now()):
		return row, apperr.NewInvalidField("code", "code_expired")
	default:
		return row, nil
	}
}

func (h *Handler) createMembership(ctx context.Context, tx *postgres.Tx, userID uuid.UUID, invitation db.Invitation) error {
	rowCount, err := tx.RedeemInvitation(ctx, db.RedeemInvitationParams{UserID: userID, InvitationID: invitation.ID, Now: h.Now()})
	switch {
	case postgres.IsConstraintViolation(err, "memberships_key"):
		return apperr.NewInvalidField("code", "already_member")
	case err != nil:
		return err
	case rowCount == 0:
		return apperr.NewInvalidField("code", "code_used")
	}
	managerIDs, err := tx.ListPropertyManagerIDs(ctx, invitation.BuildingID)
	h.Hub.PublishChanges(tx, managerIDs, api.ResourceBuildings)
	return err
}
