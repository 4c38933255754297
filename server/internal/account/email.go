package account

import (
	"context"

	"foyer/internal/api"
	"foyer/internal/apperr"
	"foyer/internal/auth"
	"foyer/internal/authz"
	"foyer/internal/db"
	"foyer/internal/postgres"
)

// ChangeEmail sets a new, unconfirmed address and invalidates the codes sent to the previous one.
func (h *Handler) ChangeEmail(ctx context.Context, request api.ChangeEmailRequestObject) (api.ChangeEmailResponseObject, error) {
	email, err := auth.ParseEmail(request.Body.Email)
	if err != nil {
		return nil, err
	}
	user, err := h.Auth.VerifyCurrentPassword(ctx, "currentPassword", request.Body.CurrentPassword)
	if err != nil {
		return nil, err
	}

	updatedUser, err := h.updateCurrentUser(ctx, func(tx *postgres.Tx) error {
		if email == user.Email {
			return nil
		}
		rowCount, err := tx.UpdateUserEmail(ctx, db.UpdateUserEmailParams{ID: user.ID, Email: email, VerifiedPasswordHash: user.PasswordHash})
		switch {
		case postgres.IsConstraintViolation(err, "users_email_key"):
			return apperr.NewInvalidField("email", "email_taken")
		case err != nil:
			return err
		case rowCount == 0:
			return newOutdatedPasswordError()
		}
		return tx.DeleteUserEmailCodes(ctx, user.ID)
	})
	return api.ChangeEmail200JSONResponse(updatedUser), err
}

// SendEmailConfirmation mails a confirmation code to the actor's address.
func (h *Handler) SendEmailConfirmation(ctx context.Context, _ api.SendEmailConfirmationRequestObject) (api.SendEmailConfirmationResponseObject, error) {
	userID := authz.GetActor(ctx).UserID
	err := h.enqueueCode(ctx, userID.String(), sendCodeArgs{UserID: userID, Purpose: purposeConfirmation})
	return api.SendEmailConfirmation204Response{}, err
}

// ConfirmEmail marks the actor's address as confirmed. Wrong codes are rate-limited.
func (h *Handler) ConfirmEmail(ctx context.Context, request api.ConfirmEmailRequestObject) (api.ConfirmEmailResponseObject, error) {
	userID := authz.GetActor(ctx).UserID
	confirmAddress := func(tx *postgres.Tx) error {
		user, err := tx.LockActiveUser(ctx, userID)
		if err != nil {
			return err
		}
		if err := h.consumeCode(ctx, tx, user, purposeConfirmation, request.Body.Code); err != nil {
			return err
		}
		return tx.ConfirmUserEmail(ctx, db.ConfirmUserEmailParams{ID: userID, Now: h.Now()})
	}

	var updatedUser api.User
	err := h.Limiter.LimitAccountFailures(ctx, purposeConfirmation.getLimitSubject(userID.String()), func() (err error) {
		updatedUser, err = h.updateCurrentUser(ctx, confirmAddress)
		return err
	})
	return api.ConfirmEmail200JSONResponse(updatedUser), err
}
