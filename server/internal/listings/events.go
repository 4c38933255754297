package listings

import (
	"context"

	"github.com/google/uuid"

	"foyer/internal/api"
	"foyer/internal/authz"
	"foyer/internal/db"
	"foyer/internal/i18n"
	"foyer/internal/notifications"
	"foyer/internal/postgres"
)

func (h *Handler) notifySubscribers(ctx context.Context, tx *postgres.Tx, listing api.Listing) error {
	subscriberIDs, err := tx.ListListingSubscriberIDs(ctx, db.ListListingSubscriberIDsParams{
		BuildingID: listing.BuildingID, Kind: string(listing.Kind), Category: string(listing.Category),
	})
	if err != nil || len(subscriberIDs) == 0 {
		return err
	}
	return h.sendNotification(ctx, tx, listing.ID, notifications.Event{
		Kind:         "listing.created",
		Params:       i18n.Params{"title": listing.Title, "kind": listing.Kind, "category": listing.Category},
		RecipientIDs: subscriberIDs,
		ActorID:      &listing.AuthorID,
		BuildingID:   &listing.BuildingID,
	})
}

func (h *Handler) notifyRemoval(ctx context.Context, tx *postgres.Tx, listing api.Listing, reason string) error {
	return h.sendNotification(ctx, tx, listing.ID, notifications.Event{
		Kind:         "listing.removed",
		Params:       i18n.Params{"title": listing.Title, "reason": reason},
		RecipientIDs: []uuid.UUID{listing.AuthorID},
		ActorID:      &authz.GetActor(ctx).UserID,
		BuildingID:   &listing.BuildingID,
	})
}

// sendNotification completes event with the category and the target of a listing.
func (h *Handler) sendNotification(ctx context.Context, tx *postgres.Tx, listingID uuid.UUID, event notifications.Event) error {
	event.Category = api.NotificationCategoryListing
	event.TargetType, event.TargetID = api.RecordTypeListing, listingID
	event.URL = "/listings/" + listingID.String()
	return h.Notifications.Notify(ctx, tx, event)
}

func (h *Handler) publishToReaders(ctx context.Context, tx *postgres.Tx, listingID uuid.UUID, resources ...api.Resource) error {
	readerIDs, err := tx.ListListingReaderIDs(ctx, listingID)
	h.Hub.PublishChanges(tx, readerIDs, resources...)
	return err
}

// publishToFlagReaders refreshes the queue of flagged content wherever it shows the listing.
func (h *Handler) publishToFlagReaders(ctx context.Context, tx *postgres.Tx, listingID uuid.UUID) error {
	readerIDs, err := tx.ListListingFlagReaderIDs(ctx, listingID)
	h.Hub.PublishChanges(tx, readerIDs, api.ResourceFlags)
	return err
}

// publishRemoval announces that a listing disappears from every resource that refers to it. Call it
// before the write, while the listing still has its readers.
func (h *Handler) publishRemoval(ctx context.Context, tx *postgres.Tx, listingID uuid.UUID) error {
	if err := h.publishToFlagReaders(ctx, tx, listingID); err != nil {
		return err
	}
	return h.publishToReaders(ctx, tx, listingID,
		api.ResourceListings, api.ResourceConversations, api.ResourceNotifications, api.ResourceCounts)
}
