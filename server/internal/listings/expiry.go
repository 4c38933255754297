package listings

import (
	"context"
	"time"

	"github.com/google/uuid"

	"foyer/internal/api"
	"foyer/internal/db"
	"foyer/internal/i18n"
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
	claimBatch := func(tx *postgres.Tx) ([]db.ClaimListingExpiryRemindersRow, error) {
		return tx.ClaimListingExpiryReminders(ctx, db.ClaimListingExpiryRemindersParams{
			Now: now, ExpiresBefore: now.Add(reminderLeadTime), RowLimit: batchSize,
		})
	}
	return processBatches(ctx, h.Store, claimBatch, func(tx *postgres.Tx, row db.ClaimListingExpiryRemindersRow) error {
		return h.sendNotification(ctx, tx, row.ID, notifications.Event{
			Kind:         "listing.expiring",
			Params:       i18n.Params{"title": row.Title, "expiresAt": row.ExpiresAt.Format(time.RFC3339), "timeZone": row.TimeZone},
			RecipientIDs: []uuid.UUID{row.AuthorID},
			BuildingID:   &row.BuildingID,
		})
	})
}

// expireListings stores the status "closed" for the expired listings and notifies their authors.
func (h *Handler) expireListings(ctx context.Context) error {
	claimBatch := func(tx *postgres.Tx) ([]db.CloseExpiredListingsRow, error) {
		return tx.CloseExpiredListings(ctx, db.CloseExpiredListingsParams{Now: h.Now(), RowLimit: batchSize})
	}
	return processBatches(ctx, h.Store, claimBatch, func(tx *postgres.Tx, row db.CloseExpiredListingsRow) error {
		if err := h.publishToReaders(ctx, tx, row.ID, api.ResourceListings); err != nil {
			return err
		}
		return h.sendNotification(ctx, tx, row.ID, notifications.Event{
			Kind:         "listing.expired",
			Params:       i18n.Params{"title": row.Title, "canReopen": !row.Reopened},
			RecipientIDs: []uuid.UUID{row.AuthorID},
			BuildingID:   &row.BuildingID,
		})
	})
}

// processBatches runs one transaction per batch until claimBatch returns fewer than batchSize rows,
// so a task that times out behind a backlog keeps its progress.
func processBatches[Row any](
	ctx context.Context, store *postgres.Store,
	claimBatch func(*postgres.Tx) ([]Row, error), processRow func(*postgres.Tx, Row) error,
) error {
	for {
		var rowCount int
		err := store.RunInTx(ctx, func(tx *postgres.Tx) error {
			rows, err := claimBatch(tx)
			if err != nil {
				return err
			}
			rowCount = len(rows)
			for _, row := range rows {
				if err := processRow(tx, row); err != nil {
					return err
				}
			}
			return nil
		})
		if err != nil || rowCount < batchSize {
			return err
		}
	}
}
