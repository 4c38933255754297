package listings

import (
	"context"
	"errors"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"foyer/internal/api"
	"foyer/internal/authz"
	"foyer/internal/db"
	"foyer/internal/media"
	"foyer/internal/postgres"
)

// CreateListing posts a listing and notifies the subscribers of its kind and category.
func (h *Handler) CreateListing(ctx context.Context, request api.CreateListingRequestObject) (api.CreateListingResponseObject, error) {
	if err := authz.GetActor(ctx).RequireMember(request.Body.BuildingID); err != nil {
		return nil, err
	}
	var listing api.Listing
	err := h.Store.RunInTx(ctx, func(tx *postgres.Tx) error {
		listingID, isRepeat, err := h.insertListing(ctx, tx, request.Body)
		if err != nil {
			return err
		}
		if listing, err = h.loadListing(ctx, tx.Queries, listingID); err != nil || isRepeat {
			return err
		}
		if err := h.Media.AttachFiles(ctx, tx, createAttachments(listingID, listing.PhotoKeys)); err != nil {
			return err
		}
		if err := h.notifySubscribers(ctx, tx, listing); err != nil {
			return err
		}
		return h.publishToReaders(ctx, tx, listingID, api.ResourceListings)
	})
	return api.CreateListing201JSONResponse(listing), err
}

func (h *Handler) insertListing(ctx context.Context, tx *postgres.Tx, body *api.CreateListingRequest) (listingID uuid.UUID, isRepeat bool, err error) {
	authorID, now := authz.GetActor(ctx).UserID, h.Now()
	listingID, err = tx.CreateListing(ctx, db.CreateListingParams{
		BuildingID: body.BuildingID,
		AuthorID:   authorID,
		ClientID:   body.ClientID,
		Kind:       string(body.Kind),
		Category:   string(body.Category),
		Title:      strings.TrimSpace(body.Title),
		Body:       strings.TrimSpace(body.Body),
		Price:      strings.TrimSpace(lo.FromPtr(body.Price)),
		PhotoKeys:  body.PhotoKeys,
		Now:        now,
		ExpiresAt:  now.Add(listingLifetime),
	})
	if isRepeat = errors.Is(err, pgx.ErrNoRows); isRepeat {
		listingID, err = tx.GetListingIDByClientID(ctx, db.GetListingIDByClientIDParams{AuthorID: authorID, ClientID: body.ClientID})
	}
	return listingID, isRepeat, err
}

// UpdateListing replaces the content of an open or closed listing. Its expiry does not move.
func (h *Handler) UpdateListing(ctx context.Context, request api.UpdateListingRequestObject) (api.UpdateListingResponseObject, error) {
	body := request.Body
	updated, err := h.changeOwnListing(ctx, request.ID, func(tx *postgres.Tx, listing api.Listing) error {
		if err := h.Media.ReplaceFiles(ctx, tx, createAttachments(listing.ID, body.PhotoKeys)); err != nil {
			return err
		}
		if err := h.publishToFlagReaders(ctx, tx, listing.ID); err != nil {
			return err
		}
		return tx.UpdateListing(ctx, db.UpdateListingParams{
			ID:        listing.ID,
			Kind:      string(body.Kind),
			Category:  string(body.Category),
			Title:     strings.TrimSpace(body.Title),
			Body:      strings.TrimSpace(body.Body),
			Price:     strings.TrimSpace(lo.FromPtr(body.Price)),
			PhotoKeys: body.PhotoKeys,
		})
	})
	return api.UpdateListing200JSONResponse(updated), err
}

// DeleteListing deletes the actor's listing, in any status, with its photos and flags.
func (h *Handler) DeleteListing(ctx context.Context, request api.DeleteListingRequestObject) (api.DeleteListingResponseObject, error) {
	err := h.Store.RunInTx(ctx, func(tx *postgres.Tx) error {
		listing, err := h.lockListing(ctx, tx, request.ID)
		if err != nil {
			return err
		}
		if err := requireAuthor(ctx, listing); err != nil {
			return err
		}
		if err := h.publishRemoval(ctx, tx, listing.ID); err != nil {
			return err
		}
		if err := h.Media.DetachFiles(ctx, tx, listing.ID); err != nil {
			return err
		}
		return tx.DeleteListing(ctx, listing.ID)
	})
	return api.DeleteListing204Response{}, err
}

func createAttachments(listingID uuid.UUID, photoKeys []uuid.UUID) media.Attachments {
	return media.Attachments{RecordType: api.RecordTypeListing, RecordID: listingID, Keys: photoKeys, Field: "photoKeys"}
}
