package documents

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"foyer/internal/api"
	"foyer/internal/apperr"
	"foyer/internal/authz"
	"foyer/internal/db"
)

const previewNameCount = 8

// audience identifies whom a document is addressed to.
type audience = api.AudiencePreviewRequest

type addressee = db.ListDocumentAddresseesRow

// PreviewDocumentAudience names the members whom a document with this audience would reach.
func (h *Handler) PreviewDocumentAudience(ctx context.Context, request api.PreviewDocumentAudienceRequestObject) (api.PreviewDocumentAudienceResponseObject, error) {
	if err := authz.GetActor(ctx).RequirePropertyManager(request.Body.BuildingID); err != nil {
		return nil, err
	}
	target := *request.Body
	if err := validateAudience(ctx, h.Store.Queries, target); err != nil {
		return nil, err
	}
	addressees, err := listAddressees(ctx, h.Store.Queries, target)
	members := lo.UniqBy(addressees, func(row addressee) uuid.UUID { return row.ID })
	joinedRoles := lo.Map(addressees, func(row addressee, _ int) api.UnitRole { return api.UnitRole(row.Role) })
	return api.PreviewDocumentAudience200JSONResponse{
		MemberCount:  len(members),
		Names:        lo.Map(lo.Slice(members, 0, previewNameCount), func(row addressee, _ int) string { return row.DisplayName }),
		PendingRoles: lo.Without(target.UnitRoles, joinedRoles...),
	}, err
}

// validateAudience checks the unit and its roles. It refuses them with a wider audience, since
// ignoring them would show one household's document to the whole building.
func validateAudience(ctx context.Context, queries *db.Queries, target audience) error {
	if target.Audience != api.DocumentAudienceUnit {
		if target.UnitID != nil || len(target.UnitRoles) > 0 {
			return apperr.NewInvalidField("audience", "invalid")
		}
		return nil
	}
	if target.UnitID == nil {
		return apperr.NewInvalidField("unitId", "choice_required")
	}
	if len(target.UnitRoles) == 0 {
		return apperr.NewInvalidField("unitRoles", "choice_required")
	}
	_, err := queries.LockDocumentUnit(ctx, db.LockDocumentUnitParams{ID: *target.UnitID, BuildingID: target.BuildingID})
	if errors.Is(err, pgx.ErrNoRows) {
		return apperr.NewInvalidField("unitId", "not_found")
	}
	return err
}

func listAddressees(ctx context.Context, queries *db.Queries, target audience) ([]addressee, error) {
	var roles []string
	switch target.Audience {
	case api.DocumentAudienceAll:
		roles = toStrings(authz.AllRoles)
	case api.DocumentAudienceOwners:
		roles = []string{string(api.RoleOwner)}
	case api.DocumentAudienceUnit:
		roles = toStrings(target.UnitRoles)
	}
	return queries.ListDocumentAddressees(ctx, db.ListDocumentAddresseesParams{BuildingID: target.BuildingID, Roles: roles, UnitID: target.UnitID})
}

func toStrings[Value ~string](values []Value) []string {
	return lo.Map(values, func(value Value, _ int) string { return string(value) })
}
