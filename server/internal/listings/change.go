package listings

import (
	"context"

	"github.com/google/uuid"

	"foyer/internal/api"
	"foyer/internal/apperr"
	"foyer/internal/authz"
	"foyer/internal/postgres"
)

// A changeFunc validates and writes one change. listing is the state before it, under a row lock.
type changeFunc func(tx *postgres.Tx, listing api.Listing) error

// changeListing runs applyChange on a listing that the actor can see, and returns the new state.
func (h *Handler) changeListing(ctx context.Context, listingID uuid.UUID, applyChange changeFunc) (api.Listing, error) {
	var changed api.Listing
	err := h.Store.RunInTx(ctx, func(tx *postgres.Tx) error {
		listing, err := h.lockListing(ctx, tx, listingID)
		if err != nil {
			return err
		}
		if err := applyChange(tx, listing); err != nil {
			return err
		}
		changed, err = h.loadListing(ctx, tx.Queries, listingID)
		return err
	})
	return changed, err
}

// changeOwnListing is changeListing for the author, who cannot change a removed listing.
func (h *Handler) changeOwnListing(ctx context.Context, listingID uuid.UUID, applyChange changeFunc) (api.Listing, error) {
	return h.changeListing(ctx, listingID, func(tx *postgres.Tx, listing api.Listing) error {
		if err := requireAuthor(ctx, listing); err != nil {
			return err
		}
		if listing.Status == api.ListingStatusRemoved {
			return apperr.NewConflict("listing_removed", `a listing with status "removed" cannot be changed`)
		}
		if err := applyChange(tx, listing); err != nil {
			return err
		}
		return h.publishToReaders(ctx, tx, listingID, api.ResourceListings)
	})
}

func (h *Handler) lockListing(ctx context.Context, tx *postgres.Tx, listingID uuid.UUID) (api.Listing, error) {
	if err := tx.LockListing(ctx, listingID); err != nil {
		return api.Listing{}, err
	}
	return h.loadListing(ctx, tx.Queries, listingID)
}

func requireAuthor(ctx context.Context, listing api.Listing) error {
	if listing.AuthorID != authz.GetActor(ctx).UserID {
		return apperr.NewForbidden("the action is restricted to the author of the listing")
	}
	return nil
}
