package account

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"foyer/internal/api"
	"foyer/internal/apperr"
	"foyer/internal/auth"
	"foyer/internal/db"
	"foyer/internal/postgres"
)

// RequestPasswordReset mails a reset code. An unknown address also gets a job, for the nil user
// id, so that neither the response nor its duration reveals whether an account exists.
func (h *Handler) RequestPasswordReset(ctx context.Context, request api.RequestPasswordResetRequestObject) (api.RequestPasswordResetResponseObject, error) {
	if err := h.Limiter.ConsumeAddressAttempt(ctx, codesPerClientAddress); err != nil {
		return nil, err
	}
	email := auth.NormalizeEmail(request.Body.Email)
	user, err := h.Store.GetActiveUserByEmail(ctx, email)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return nil, err
	}
	err = h.enqueueCode(ctx, email, sendCodeArgs{UserID: user.ID, Purpose: purposePasswordReset})
	return api.RequestPasswordReset204Response{}, err
}

// ConfirmPasswordReset sets a new password, ends all sessions and starts a new one. Wrong codes
// are rate-limited.
func (h *Handler) ConfirmPasswordReset(ctx context.Context, request api.ConfirmPasswordResetRequestObject) (api.ConfirmPasswordResetResponseObject, error) {
	body := *request.Body
	body.Email = auth.NormalizeEmail(body.Email)

	var session api.Session
	err := h.Limiter.LimitAccountFailures(ctx, purposePasswordReset.getLimitSubject(body.Email), func() (err error) {
		session, err = h.resetPassword(ctx, body)
		return err
	})
	return api.ConfirmPasswordReset200JSONResponse(session), err
}

func (h *Handler) resetPassword(ctx context.Context, body api.ConfirmPasswordResetRequest) (api.Session, error) {
	passwordHash, err := auth.HashPassword("newPassword", body.NewPassword)
	if err != nil {
		return api.Session{}, err
	}

	var session api.Session
	err = h.Store.RunInTx(ctx, func(tx *postgres.Tx) error {
		user, err := h.verifyResetCodes(ctx, tx, body)
		if err != nil {
			return err
		}
		if err := tx.ConfirmUserEmail(ctx, db.ConfirmUserEmailParams{ID: user.ID, Now: h.Now()}); err != nil {
			return err
		}
		if err := h.replacePassword(ctx, tx, user, passwordHash, nil); err != nil {
			return err
		}
		user.PasswordHash = passwordHash
		session, err = h.Auth.StartSession(ctx, tx.Queries, user)
		return err
	})
	return session, err
}

// verifyResetCodes checks the mailed code first, so only its recipient learns that the account
// exists and that its address is unconfirmed.
func (h *Handler) verifyResetCodes(ctx context.Context, tx *postgres.Tx, body api.ConfirmPasswordResetRequest) (db.User, error) {
	user, err := tx.LockActiveUserByEmail(ctx, body.Email)
	if errors.Is(err, pgx.ErrNoRows) {
		return db.User{}, newCodeError()
	}
	if err != nil {
		return db.User{}, err
	}
	if err := h.consumeCode(ctx, tx, user, purposePasswordReset, body.Code); err != nil {
		return db.User{}, err
	}
	if user.EmailConfirmedAt != nil {
		return user, nil
	}
	return user, h.verifyInvitationCode(ctx, tx, user.ID, body.InvitationCode)
}

// verifyInvitationCode is the second factor for an unconfirmed address, which may belong to another
// person. It does not redeem code.
func (h *Handler) verifyInvitationCode(ctx context.Context, tx *postgres.Tx, userID uuid.UUID, code *string) error {
	if code == nil {
		return apperr.NewInvalidField("invitationCode", "invitation_code_required")
	}
	isValid, err := tx.IsRecoveryInvitation(ctx, db.IsRecoveryInvitationParams{Code: auth.NormalizeCode(*code), UserID: userID, Now: h.Now()})
	if err == nil && !isValid {
		return apperr.NewInvalidField("invitationCode", "code_invalid")
	}
	return err
}
