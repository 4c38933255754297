package buildings

import (
	"context"
	"strings"

	"github.com/samber/lo"

	"foyer/internal/api"
	"foyer/internal/apperr"
	"foyer/internal/authz"
	"foyer/internal/db"
	"foyer/internal/i18n"
)

// GetInvitationLetters renders a page for each unused code of a building, a batch or one invitation,
// ordered by unit.
func (h *Handler) GetInvitationLetters(ctx context.Context, request api.GetInvitationLettersRequestObject) (api.GetInvitationLettersResponseObject, error) {
	if err := authz.GetActor(ctx).RequirePropertyManager(request.ID); err != nil {
		return nil, err
	}
	invitations, err := h.Store.ListInvitationLetters(ctx, db.ListInvitationLettersParams{
		BuildingID: request.ID, BatchID: request.Params.BatchID, InvitationID: request.Params.InvitationID, Now: h.Now(),
	})
	if err != nil {
		return nil, err
	}
	if len(invitations) == 0 {
		return nil, apperr.NewConflict("no_unused_codes", "no unused code matches the parameters")
	}
	building, err := h.loadBuilding(ctx, request.ID)
	if err != nil {
		return nil, err
	}

	document := newLetterDocument(string(request.Params.Locale), building, h.Now())
	for _, invitation := range invitations {
		if err := ctx.Err(); err != nil {
			return nil, err
		}
		document.addLetter(invitation, h.getJoinURL(invitation.Code))
	}
	content, err := document.Render()
	return api.GetInvitationLetters200ApplicationPdfResponse{Body: content, ContentLength: int64(content.Len())}, err
}

// formatCode splits a code into two groups, which are easier to copy by hand.
func formatCode(code string) string {
	return strings.Join(lo.ChunkString(code, 4), "-")
}

// describeRecipient returns a text such as "Resident · 3rd floor left". unitLabel is nil for staff.
func describeRecipient(locale, role string, unitLabel *string) string {
	return joinDetails(i18n.Translate(locale, "role."+role, nil), lo.FromPtr(unitLabel))
}

func joinDetails(details ...string) string {
	return strings.Join(lo.Compact(details), " · ")
}
