package moderation

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"foyer/internal/api"
	"foyer/internal/apperr"
	"foyer/internal/authz"
	"foyer/internal/db"
	"foyer/internal/pagination"
	"foyer/internal/postgres"
)

// ListFlags returns the open flags of the actor's managed buildings, except those on the actor.
func (h *Handler) ListFlags(ctx context.Context, request api.ListFlagsRequestObject) (api.ListFlagsResponseObject, error) {
	actor := authz.GetActor(ctx)
	if err := actor.RequireAnyPropertyManager(); err != nil {
		return nil, err
	}
	page, err := pagination.Parse(request.Params.Cursor, request.Params.Limit, pagination.MaxTimeKey)
	if err != nil {
		return nil, err
	}
	rows, err := h.Store.ListFlags(ctx, db.ListFlagsParams{
		UserID: actor.UserID, AfterTime: page.After.Time, AfterID: page.After.ID, RowLimit: page.RowLimit,
	})
	if err != nil {
		return nil, err
	}
	rows, nextCursor := pagination.Split(page, rows, func(row db.ListFlagsRow) pagination.TimeKey {
		return pagination.TimeKey{Time: row.CreatedAt, ID: row.ID}
	})
	items := lo.Map(rows, func(row db.ListFlagsRow, _ int) api.Flag { return toFlag(row) })
	return api.ListFlags200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// DismissFlag closes a flag and leaves its target as it is.
func (h *Handler) DismissFlag(ctx context.Context, request api.DismissFlagRequestObject) (api.DismissFlagResponseObject, error) {
	err := h.Store.RunInTx(ctx, func(tx *postgres.Tx) error {
		_, err := h.closeFlag(ctx, tx, request.ID)
		return err
	})
	return api.DismissFlag204Response{}, err
}

// RemoveFlaggedMessage erases the text and photos of the flagged message and closes the flag. The
// row stays, so the conversation's sequence numbers have no gap.
func (h *Handler) RemoveFlaggedMessage(ctx context.Context, request api.RemoveFlaggedMessageRequestObject) (api.RemoveFlaggedMessageResponseObject, error) {
	err := h.Store.RunInTx(ctx, func(tx *postgres.Tx) error {
		messageID, err := h.closeFlag(ctx, tx, request.ID)
		if err != nil {
			return err
		}
		if messageID == nil {
			return apperr.NewConflict("flag_without_message", `the flag's targetType is not "message"`)
		}
		conversation, err := tx.RemoveFlaggedMessage(ctx, *messageID)
		if err != nil {
			return err
		}
		participantIDs := []uuid.UUID{conversation.FirstUserID, conversation.SecondUserID}
		h.Hub.PublishChanges(tx, participantIDs, api.ResourceConversations, api.ResourceNotifications, api.ResourceCounts)
		return h.Media.DetachFiles(ctx, tx, *messageID)
	})
	return api.RemoveFlaggedMessage204Response{}, err
}

// closeFlag returns the id of the flagged message, which is nil for any other target.
func (h *Handler) closeFlag(ctx context.Context, tx *postgres.Tx, flagID uuid.UUID) (*uuid.UUID, error) {
	readerIDs, err := tx.ListFlagReaderIDs(ctx, flagID)
	if err != nil {
		return nil, err
	}
	h.Hub.PublishChanges(tx, readerIDs, api.ResourceFlags, api.ResourceNotifications, api.ResourceCounts)
	return tx.CloseFlag(ctx, db.CloseFlagParams{ID: flagID, UserID: authz.GetActor(ctx).UserID, Now: h.Now()})
}

func toFlag(row db.ListFlagsRow) api.Flag {
	flag := api.Flag{
		ID:                  row.ID,
		BuildingID:          row.BuildingID,
		Reason:              api.FlagReason(row.Reason),
		Note:                row.Note,
		Subject:             api.Person{ID: row.SubjectID, DisplayName: row.SubjectName, Role: (*api.Role)(row.SubjectRole)},
		SubjectMembershipID: row.SubjectMembershipID,
		Title:               row.Title,
		Text:                row.Text,
		PhotoKeys:           row.PhotoKeys,
		CreatedAt:           row.CreatedAt,
	}
	switch {
	case row.ListingID != nil:
		flag.TargetType, flag.TargetID = api.FlagTargetTypeListing, *row.ListingID
	case row.MessageID != nil:
		flag.TargetType, flag.TargetID = api.FlagTargetTypeMessage, *row.MessageID
	default:
		flag.TargetType, flag.TargetID = api.FlagTargetTypeMember, row.SubjectID
	}
	if row.ReporterName != nil {
		flag.FlaggedBy = &api.Person{ID: row.ReporterID, DisplayName: *row.ReporterName}
	}
	return flag
}
