package documents

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"foyer/internal/api"
	"foyer/internal/authz"
	"foyer/internal/db"
	"foyer/internal/i18n"
	"foyer/internal/notifications"
	"foyer/internal/postgres"
)

const (
	kindDocumentPublished = "document.published"
	kindBatchPublished    = "document.batch_published"
	kindDocumentReplaced  = "document.replaced"
)

// publishDocumentChange includes the inbox, whose entries are visible only while their document is.
func (h *Handler) publishDocumentChange(ctx context.Context, tx *postgres.Tx, id uuid.UUID) error {
	readerIDs, err := tx.ListDocumentReaderIDs(ctx, id)
	h.Hub.PublishChanges(tx, readerIDs, api.ResourceDocuments, api.ResourceNotifications, api.ResourceCounts)
	return err
}

// notifyAddressees skips those whom another document of batchID has notified. batchID may be nil.
func (h *Handler) notifyAddressees(ctx context.Context, tx *postgres.Tx, kind string, id uuid.UUID, batchID *uuid.UUID) error {
	document, err := h.getReadableDocument(ctx, tx.Queries, id)
	if err != nil {
		return err
	}
	// For an old document this lists the unit's later households too; Notify skips them as non-readers.
	addressees, err := listAddressees(ctx, tx.Queries, audience{
		BuildingID: document.BuildingID, Audience: document.Audience, UnitID: document.UnitID, UnitRoles: document.UnitRoles,
	})
	if err != nil {
		return err
	}
	event := notifications.Event{
		Kind:         kind,
		Category:     api.NotificationCategoryDocument,
		Params:       i18n.Params{"title": document.Title, "folder": string(document.Folder)},
		RecipientIDs: lo.UniqMap(addressees, func(row addressee, _ int) uuid.UUID { return row.ID }),
		ActorID:      &authz.GetActor(ctx).UserID,
		BuildingID:   &document.BuildingID,
		TargetType:   api.RecordTypeDocument,
		TargetID:     id,
		URL:          "/documents/" + id.String(),
	}
	if batchID != nil {
		if event.RecipientIDs, err = excludeBatchRecipients(ctx, tx, *batchID, event.RecipientIDs); err != nil {
			return err
		}
	}
	return h.Notifications.Notify(ctx, tx, event)
}

func excludeBatchRecipients(ctx context.Context, tx *postgres.Tx, batchID uuid.UUID, userIDs []uuid.UUID) ([]uuid.UUID, error) {
	// The lock makes parallel requests of one batch see each other's notifications.
	if err := tx.LockDocumentBatch(ctx, batchID); err != nil {
		return nil, err
	}
	notifiedIDs, err := tx.ListDocumentBatchRecipientIDs(ctx, db.ListDocumentBatchRecipientIDsParams{BatchID: batchID, UserIDs: userIDs})
	return lo.Without(userIDs, notifiedIDs...), err
}
