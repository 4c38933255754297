package account

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"foyer/internal/api"
	"foyer/internal/auth"
	"foyer/internal/authz"
	"foyer/internal/db"
	"foyer/internal/postgres"
)

// UpdateProfile changes the fields that the request contains.
func (h *Handler) UpdateProfile(ctx context.Context, request api.UpdateProfileRequestObject) (api.UpdateProfileResponseObject, error) {
	params := db.UpdateUserProfileParams{ID: authz.GetActor(ctx).UserID, Locale: (*string)(request.Body.Locale)}
	if displayName := request.Body.DisplayName; displayName != nil {
		params.DisplayName = new(strings.TrimSpace(*displayName))
	}
	user, err := h.updateCurrentUser(ctx, func(tx *postgres.Tx) error { return tx.UpdateUserProfile(ctx, params) })
	return api.UpdateProfile200JSONResponse(user), err
}

// updateCurrentUser runs update in a transaction, announces the change to the actor's devices and
// returns the updated user.
func (h *Handler) updateCurrentUser(ctx context.Context, update func(tx *postgres.Tx) error) (api.User, error) {
	userID := authz.GetActor(ctx).UserID
	err := h.Store.RunInTx(ctx, func(tx *postgres.Tx) error {
		h.Hub.PublishChanges(tx, []uuid.UUID{userID}, api.ResourceMe)
		return update(tx)
	})
	if err != nil {
		return api.User{}, err
	}
	return auth.LoadUser(ctx, h.Store.Queries, userID)
}
