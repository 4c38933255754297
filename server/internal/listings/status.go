package listings

import (
	"context"
	"strings"

	"foyer/internal/api"
	"foyer/internal/apperr"
	"foyer/internal/authz"
	"foyer/internal/db"
	"foyer/internal/postgres"
)

// ReserveListing sets or clears the reserved flag of an open listing.
func (h *Handler) ReserveListing(ctx context.Context, request api.ReserveListingRequestObject) (api.ReserveListingResponseObject, error) {
	changed, err := h.changeOwnListing(ctx, request.ID, func(tx *postgres.Tx, listing api.Listing) error {
		if listing.Status != api.ListingStatusOpen {
			return apperr.NewConflict("listing_closed", `reserved can change only while status is "open"`)
		}
		return tx.ReserveListing(ctx, db.ReserveListingParams{ID: listing.ID, Reserved: request.Body.Reserved})
	})
	return api.ReserveListing200JSONResponse(changed), err
}

// CloseListing closes a listing before it expires. A repeat changes nothing.
func (h *Handler) CloseListing(ctx context.Context, request api.CloseListingRequestObject) (api.CloseListingResponseObject, error) {
	closed, err := h.changeOwnListing(ctx, request.ID, func(tx *postgres.Tx, listing api.Listing) error {
		return tx.CloseListing(ctx, listing.ID)
	})
	return api.CloseListing200JSONResponse(closed), err
}

// ReopenListing opens a closed or expired listing for another listingLifetime, once.
func (h *Handler) ReopenListing(ctx context.Context, request api.ReopenListingRequestObject) (api.ReopenListingResponseObject, error) {
	reopened, err := h.changeOwnListing(ctx, request.ID, func(tx *postgres.Tx, listing api.Listing) error {
		if listing.Status == api.ListingStatusOpen {
			return apperr.NewConflict("listing_open", `status is already "open"`)
		}
		if !listing.CanReopen {
			return apperr.NewConflict("listing_already_reopened", "a listing can be reopened only once")
		}
		return tx.ReopenListing(ctx, db.ReopenListingParams{ID: listing.ID, ExpiresAt: h.Now().Add(listingLifetime)})
	})
	return api.ReopenListing200JSONResponse(reopened), err
}

// RemoveListing hides a listing from the building, closes its flags and tells the author the reason.
// A repeat keeps the first reason.
func (h *Handler) RemoveListing(ctx context.Context, request api.RemoveListingRequestObject) (api.RemoveListingResponseObject, error) {
	reason := strings.TrimSpace(request.Body.Reason)
	removed, err := h.changeListing(ctx, request.ID, func(tx *postgres.Tx, listing api.Listing) error {
		if err := authz.GetActor(ctx).RequirePropertyManager(listing.BuildingID); err != nil {
			return err
		}
		if listing.Status == api.ListingStatusRemoved {
			return nil
		}
		if err := h.publishRemoval(ctx, tx, listing.ID); err != nil {
			return err
		}
		if err := tx.RemoveListing(ctx, db.RemoveListingParams{ID: listing.ID, Reason: reason}); err != nil {
			return err
		}
		if err := tx.CloseListingFlags(ctx, db.CloseListingFlagsParams{ListingID: listing.ID, Now: h.Now()}); err != nil {
			return err
		}
		return h.notifyRemoval(ctx, tx, listing, reason)
	})
	return api.RemoveListing200JSONResponse(removed), err
}
