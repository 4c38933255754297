package listings

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"foyer/internal/api"
	"foyer/internal/authz"
	"foyer/internal/db"
	"foyer/internal/pagination"
)

// ListListings returns the open listings of the actor's buildings, or the actor's own in any status.
func (h *Handler) ListListings(ctx context.Context, request api.ListListingsRequestObject) (api.ListListingsResponseObject, error) {
	params := request.Params
	if params.BuildingID != nil {
		if err := authz.GetActor(ctx).RequireMember(*params.BuildingID); err != nil {
			return nil, err
		}
	}
	page, err := pagination.Parse(params.Cursor, params.Limit, pagination.MaxTimeKey)
	if err != nil {
		return nil, err
	}
	rows, err := h.listRows(ctx, params, page)
	if err != nil {
		return nil, err
	}
	rows, nextCursor := pagination.Split(page, rows, func(row db.ListingDetail) pagination.TimeKey {
		return pagination.TimeKey{Time: row.CreatedAt, ID: row.ID}
	})
	items := lo.Map(rows, func(row db.ListingDetail, _ int) api.Listing { return h.toListing(row) })
	return api.ListListings200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

func (h *Handler) listRows(ctx context.Context, params api.ListListingsParams, page pagination.Page[pagination.TimeKey]) ([]db.ListingDetail, error) {
	userID := authz.GetActor(ctx).UserID
	kind, category, searchText := (*string)(params.Kind), (*string)(params.Category), strings.TrimSpace(lo.FromPtr(params.Q))
	if lo.FromPtr(params.Mine) {
		return h.Store.ListOwnListings(ctx, db.ListOwnListingsParams{
			UserID: userID, BuildingID: params.BuildingID, Kind: kind, Category: category, SearchText: searchText,
			AfterTime: page.After.Time, AfterID: page.After.ID, RowLimit: page.RowLimit,
		})
	}
	return h.Store.ListOpenListings(ctx, db.ListOpenListingsParams{
		UserID: userID, BuildingID: params.BuildingID, Kind: kind, Category: category, SearchText: searchText,
		AfterTime: page.After.Time, AfterID: page.After.ID, RowLimit: page.RowLimit, Now: h.Now(),
	})
}

// GetListing returns one listing. A removed one is visible to its author and to property managers.
func (h *Handler) GetListing(ctx context.Context, request api.GetListingRequestObject) (api.GetListingResponseObject, error) {
	listing, err := h.loadListing(ctx, h.Store.Queries, request.ID)
	return api.GetListing200JSONResponse(listing), err
}

func (h *Handler) loadListing(ctx context.Context, queries *db.Queries, listingID uuid.UUID) (api.Listing, error) {
	row, err := queries.GetListing(ctx, db.GetListingParams{ID: listingID, UserID: authz.GetActor(ctx).UserID})
	return h.toListing(row), err
}

// toListing reports an expired listing as closed, whether or not expireListings has run.
func (h *Handler) toListing(row db.ListingDetail) api.Listing {
	status := api.ListingStatus(row.Status)
	if status == api.ListingStatusOpen && !row.ExpiresAt.After(h.Now()) {
		status = api.ListingStatusClosed
	}
	return api.Listing{
		ID:            row.ID,
		BuildingID:    row.BuildingID,
		AuthorID:      row.AuthorID,
		Author:        api.Person{ID: row.AuthorID, DisplayName: row.AuthorName, Role: lo.EmptyableToPtr(api.Role(row.AuthorRole))},
		Kind:          api.ListingKind(row.Kind),
		Category:      api.ListingCategory(row.Category),
		Title:         row.Title,
		Body:          row.Body,
		Price:         row.Price,
		PhotoKeys:     row.PhotoKeys,
		Status:        status,
		Reserved:      row.Reserved && status == api.ListingStatusOpen,
		CanReopen:     !row.Reopened && status == api.ListingStatusClosed,
		RemovalReason: row.RemovalReason,
		CreatedAt:     row.CreatedAt,
		ExpiresAt:     row.ExpiresAt,
	}
}
