package reports

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"foyer/internal/api"
	"foyer/internal/authz"
	"foyer/internal/db"
	"foyer/internal/pagination"
	"foyer/internal/postgres"
)

// ListSharedReports returns the open reports on a building's board, most recently shared first.
func (h *Handler) ListSharedReports(ctx context.Context, request api.ListSharedReportsRequestObject) (api.ListSharedReportsResponseObject, error) {
	actor, params := authz.GetActor(ctx), request.Params
	if err := actor.RequireMember(params.BuildingID); err != nil {
		return nil, err
	}
	page, err := pagination.Parse(params.Cursor, params.Limit, pagination.MaxTimeKey)
	if err != nil {
		return nil, err
	}
	cards, err := h.Store.ListSharedReports(ctx, db.ListSharedReportsParams{
		BuildingID: params.BuildingID, UserID: actor.UserID,
		AfterTime: page.After.Time, AfterID: page.After.ID, RowLimit: page.RowLimit,
	})
	cards, nextCursor := pagination.Split(page, cards, func(card db.SharedReportCard) pagination.TimeKey {
		return pagination.TimeKey{Time: card.SharedAt, ID: card.ID}
	})
	items := lo.Map(cards, func(card db.SharedReportCard, _ int) api.SharedReport { return toSharedReport(card) })
	return api.ListSharedReports200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

// GetSharedReport returns the public part of a shared report, also after it was closed.
func (h *Handler) GetSharedReport(ctx context.Context, request api.GetSharedReportRequestObject) (api.GetSharedReportResponseObject, error) {
	card, err := loadSharedReport(ctx, h.Store.Queries, request.ID)
	return api.GetSharedReport200JSONResponse(toSharedReport(card)), err
}

// SubscribeToReport counts the actor as affected. The reporter is counted and notified already.
func (h *Handler) SubscribeToReport(ctx context.Context, request api.SubscribeToReportRequestObject) (api.SubscribeToReportResponseObject, error) {
	updated, err := h.updateSubscription(ctx, request.ID, func(tx *postgres.Tx, card db.SharedReportCard) (int64, error) {
		switch {
		case !card.IsOpen:
			return 0, newReportClosedError()
		case card.Own:
			return 0, nil
		default:
			return tx.CreateReportSubscription(ctx, db.CreateReportSubscriptionParams{ReportID: card.ID, UserID: card.ViewerID})
		}
	})
	return api.SubscribeToReport200JSONResponse(updated), err
}

// UnsubscribeFromReport ends the actor's subscription.
func (h *Handler) UnsubscribeFromReport(ctx context.Context, request api.UnsubscribeFromReportRequestObject) (api.UnsubscribeFromReportResponseObject, error) {
	updated, err := h.updateSubscription(ctx, request.ID, func(tx *postgres.Tx, card db.SharedReportCard) (int64, error) {
		return tx.DeleteReportSubscription(ctx, db.DeleteReportSubscriptionParams{ReportID: card.ID, UserID: card.ViewerID})
	})
	return api.UnsubscribeFromReport200JSONResponse(updated), err
}

type subscriptionUpdate func(tx *postgres.Tx, card db.SharedReportCard) (changedRowCount int64, err error)

func (h *Handler) updateSubscription(ctx context.Context, reportID uuid.UUID, update subscriptionUpdate) (api.SharedReport, error) {
	var card db.SharedReportCard
	err := h.Store.RunInTx(ctx, func(tx *postgres.Tx) (err error) {
		if card, err = loadSharedReport(ctx, tx.Queries, reportID); err != nil {
			return err
		}
		if changedRowCount, err := update(tx, card); err != nil || changedRowCount == 0 {
			return err
		}
		if card, err = loadSharedReport(ctx, tx.Queries, reportID); err != nil {
			return err
		}
		return h.publishBoardChange(ctx, tx, card.BuildingID)
	})
	return toSharedReport(card), err
}

func loadSharedReport(ctx context.Context, queries *db.Queries, reportID uuid.UUID) (db.SharedReportCard, error) {
	return queries.GetSharedReport(ctx, db.GetSharedReportParams{ID: reportID, UserID: authz.GetActor(ctx).UserID})
}

func toSharedReport(card db.SharedReportCard) api.SharedReport {
	return api.SharedReport{
		ID:                 card.ID,
		BuildingID:         card.BuildingID,
		Title:              card.Title,
		Category:           api.ReportCategory(card.Category),
		Status:             api.ReportStatus(card.Status),
		ExpectedRepairDate: toDate(card.ExpectedRepairDate),
		AffectedCount:      card.AffectedCount,
		Subscribed:         card.Subscribed,
		Own:                card.Own,
		SharedAt:           card.SharedAt,
	}
}
