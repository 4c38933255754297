package auth

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"foyer/internal/api"
	"foyer/internal/authz"
	"foyer/internal/db"
)

// GetCurrentUser returns the signed-in user.
func (h *Handler) GetCurrentUser(ctx context.Context, _ api.GetCurrentUserRequestObject) (api.GetCurrentUserResponseObject, error) {
	user, err := LoadUser(ctx, h.Store.Queries, authz.GetActor(ctx).UserID)
	return api.GetCurrentUser200JSONResponse(user), err
}

// LoadUser returns a user's own view of their account and memberships.
func LoadUser(ctx context.Context, queries *db.Queries, userID uuid.UUID) (api.User, error) {
	user, err := queries.GetUser(ctx, userID)
	if err != nil {
		return api.User{}, err
	}
	memberships, err := queries.ListUserMemberships(ctx, userID)
	return api.User{
		ID:             user.ID,
		DisplayName:    user.DisplayName,
		Email:          user.Email,
		EmailConfirmed: user.EmailConfirmedAt != nil,
		Locale:         api.Locale(user.Locale),
		Memberships:    lo.Map(memberships, toMembership),
		CreatedAt:      user.CreatedAt,
	}, err
}

func toMembership(row db.ListUserMembershipsRow, _ int) api.Membership {
	return api.Membership{
		ID:               row.ID,
		BuildingID:       row.BuildingID,
		BuildingName:     row.BuildingName,
		Street:           row.Street,
		TimeZone:         row.TimeZone,
		BuildingPhotoKey: row.PhotoKey,
		Role:             api.Role(row.Role),
		UnitID:           row.UnitID,
		UnitLabel:        row.UnitLabel,
	}
}
