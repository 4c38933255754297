package listings

import (
	"context"
	"time"

	"github.com/google/uuid"

	"foyer/internal/api"
	"foyer/internal/db"
	"foyer/internal/i18n"
	"foyer/internal/jobs"
	"foyer/internal/notifications"
	"foyer/internal/postgres"
)

const (
	listingLifetime  = 60 * 24 * time.Hour
	reminderLeadTime = 3 * 24 * time.Hour
	batchSize        = 100
)

// sendExpiryReminders notifies the authors of the listings that expire within reminderLeadTime.
func (h *Handler) sendExpiryReminders(ctx context.Context) error {
	now := h.Now()
	return jobs.ProcessBatches(ctx, h.Store, batchSize, func(tx *postgres.Tx) (int, error) {
		rows, err := tx.ClaimListingExpiryReminders(ctx, db.ClaimListingExpiryRemindersParams{
			Now: now, ExpiresBefore: now.Add(reminderLeadTime), RowLimit: batchSize,
		})
		if err != nil {
			return 0, err
		}
		for _, row := range rows {
			err := h.sendNotification(ctx, tx, row.ID, notifications.Event{
				Kind:         "listing.expiring",
				Params:       i18n.Params{"title": row.Title, "expiresAt": row.ExpiresAt.Format(time.RFC3339), "timeZone": row.TimeZone},
				RecipientIDs: []uuid.UUID{row.AuthorID},
				BuildingID:   &row.BuildingID,
			})
			if err != nil {
				return 0, err
			}
		}
		return len(rows), nil
	})
}

// expireListings stores the status "closed" for the expired listings and notifies their authors.
func (h *Handler) expireListings(ctx context.Context) error {
	return jobs.ProcessBatches(ctx, h.Store, batchSize, func(tx *postgres.Tx) (int, error) {
		rows, err := tx.CloseExpiredListings(ctx, db.CloseExpiredListingsParams{Now: h.Now(), RowLimit: batchSize})
		if err != nil {
			return 0, err
		}
		for _, row := range rows {
			if err := h.publishToReaders(ctx, tx, row.ID, api.ResourceListings); err != nil {
				return 0, err
			}
			err := h.sendNotification(ctx, tx, row.ID, notifications.Event{
				Kind:         "listing.expired",
				Params:       i18n.Params{"title": row.Title, "canReopen": !row.Reopened},
				RecipientIDs: []uuid.UUID{row.AuthorID},
				BuildingID:   &row.BuildingID,
			})
			if err != nil {
				return 0, err
			}
		}
		return len(rows), nil
	})
}
