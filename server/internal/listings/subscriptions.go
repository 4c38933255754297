package listings

import (
	"context"

	"github.com/samber/lo"

	"foyer/internal/api"
	"foyer/internal/authz"
	"foyer/internal/db"
)

// ListListingSubscriptions returns the pairs of kind and category that the actor follows.
func (h *Handler) ListListingSubscriptions(ctx context.Context, _ api.ListListingSubscriptionsRequestObject) (api.ListListingSubscriptionsResponseObject, error) {
	subscriptions, err := h.loadSubscriptions(ctx)
	return api.ListListingSubscriptions200JSONResponse{Items: subscriptions}, err
}

// SetListingSubscription creates or deletes one subscription and returns all of the actor's.
func (h *Handler) SetListingSubscription(ctx context.Context, request api.SetListingSubscriptionRequestObject) (api.SetListingSubscriptionResponseObject, error) {
	if err := h.storeSubscription(ctx, request.Body); err != nil {
		return nil, err
	}
	subscriptions, err := h.loadSubscriptions(ctx)
	return api.SetListingSubscription200JSONResponse{Items: subscriptions}, err
}

func (h *Handler) storeSubscription(ctx context.Context, body *api.SetListingSubscriptionRequest) error {
	userID, kind, category := authz.GetActor(ctx).UserID, string(body.Kind), string(body.Category)
	if body.Subscribed {
		return h.Store.CreateListingSubscription(ctx, db.CreateListingSubscriptionParams{UserID: userID, Kind: kind, Category: category})
	}
	return h.Store.DeleteListingSubscription(ctx, db.DeleteListingSubscriptionParams{UserID: userID, Kind: kind, Category: category})
}

func (h *Handler) loadSubscriptions(ctx context.Context) ([]api.ListingSubscription, error) {
	rows, err := h.Store.ListListingSubscriptions(ctx, authz.GetActor(ctx).UserID)
	return lo.Map(rows, func(row db.ListListingSubscriptionsRow, _ int) api.ListingSubscription {
		return api.ListingSubscription{Kind: api.ListingKind(row.Kind), Category: api.ListingCategory(row.Category)}
	}), err
}
