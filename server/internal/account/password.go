package account

import (
	"context"

	"github.com/google/uuid"

	"foyer/internal/api"
	"foyer/internal/apperr"
	"foyer/internal/auth"
	"foyer/internal/authz"
	"foyer/internal/db"
	"foyer/internal/postgres"
)

// ChangePassword sets a new password and ends the actor's other sessions.
func (h *Handler) ChangePassword(ctx context.Context, request api.ChangePasswordRequestObject) (api.ChangePasswordResponseObject, error) {
	user, err := h.Auth.VerifyCurrentPassword(ctx, "currentPassword", request.Body.CurrentPassword)
	if err != nil {
		return nil, err
	}
	passwordHash, err := auth.HashPassword("newPassword", request.Body.NewPassword)
	if err != nil {
		return nil, err
	}
	return api.ChangePassword204Response{}, h.Store.RunInTx(ctx, func(tx *postgres.Tx) error {
		return h.replacePassword(ctx, tx, user, passwordHash, &authz.GetActor(ctx).SessionID)
	})
}

// RevokeOtherSessions signs the actor out of every other device.
func (h *Handler) RevokeOtherSessions(ctx context.Context, _ api.RevokeOtherSessionsRequestObject) (api.RevokeOtherSessionsResponseObject, error) {
	actor := authz.GetActor(ctx)
	return api.RevokeOtherSessions204Response{}, h.Store.RunInTx(ctx, func(tx *postgres.Tx) error {
		return h.revokeSessions(ctx, tx, actor.UserID, &actor.SessionID)
	})
}

// replacePassword also invalidates the user's mailed codes and their sessions, except
// retainedSessionID, which may be nil.
func (h *Handler) replacePassword(ctx context.Context, tx *postgres.Tx, user db.User, passwordHash []byte, retainedSessionID *uuid.UUID) error {
	rowCount, err := tx.UpdateUserPassword(ctx, db.UpdateUserPasswordParams{
		ID: user.ID, PasswordHash: passwordHash, VerifiedPasswordHash: user.PasswordHash,
	})
	if err != nil {
		return err
	}
	if rowCount == 0 {
		return newOutdatedPasswordError()
	}
	if err := tx.DeleteUserEmailCodes(ctx, user.ID); err != nil {
		return err
	}
	return h.revokeSessions(ctx, tx, user.ID, retainedSessionID)
}

// revokeSessions closes the sockets of the deleted sessions. Their push tokens cascade.
func (h *Handler) revokeSessions(ctx context.Context, tx *postgres.Tx, userID uuid.UUID, retainedSessionID *uuid.UUID) error {
	sessionIDs, err := tx.DeleteUserSessions(ctx, db.DeleteUserSessionsParams{UserID: userID, RetainedSessionID: retainedSessionID})
	tx.RunAfterCommit(func() {
		for _, sessionID := range sessionIDs {
			h.Hub.DisconnectSession(userID, sessionID)
		}
	})
	return err
}

// newOutdatedPasswordError refuses a request whose currentPassword a concurrent request replaced.
func newOutdatedPasswordError() error {
	return apperr.NewInvalidField("currentPassword", "password_wrong")
}
