package articles

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"foyer/internal/api"
	"foyer/internal/authz"
	"foyer/internal/db"
	"foyer/internal/pagination"
)

// ListManagedArticles returns the drafts by last edit, the schedule with the next article first, or
// the published articles with the newest first.
func (h *Handler) ListManagedArticles(ctx context.Context, request api.ListManagedArticlesRequestObject) (api.ListManagedArticlesResponseObject, error) {
	if err := authz.GetActor(ctx).RequireAnyPropertyManager(); err != nil {
		return nil, err
	}
	params, now := request.Params, h.Now()
	initialKey := lo.Ternary(params.Status == api.ArticleStatusScheduled, pagination.TimeKey{}, pagination.MaxTimeKey)
	page, err := pagination.Parse(params.Cursor, params.Limit, initialKey)
	if err != nil {
		return nil, err
	}
	rows, err := h.listByStatus(ctx, params.Status, page, now)
	if err != nil {
		return nil, err
	}
	rows, nextCursor := pagination.Split(page, rows, func(row db.ManagedArticleSummary) pagination.TimeKey {
		return pagination.TimeKey{Time: lo.FromPtrOr(row.PublishedAt, row.UpdatedAt), ID: row.ID}
	})
	items := lo.Map(rows, func(row db.ManagedArticleSummary, _ int) api.ManagedArticleSummary { return toManagedSummary(row, now) })
	return api.ListManagedArticles200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

func (h *Handler) listByStatus(ctx context.Context, status api.ArticleStatus, page pagination.Page[pagination.TimeKey], now time.Time) ([]db.ManagedArticleSummary, error) {
	userID, after := authz.GetActor(ctx).UserID, page.After
	switch status {
	case api.ArticleStatusDraft:
		return h.Store.ListDraftArticles(ctx, db.ListDraftArticlesParams{
			UserID: userID, AfterTime: after.Time, AfterID: after.ID, RowLimit: page.RowLimit,
		})
	case api.ArticleStatusScheduled:
		return h.Store.ListScheduledArticles(ctx, db.ListScheduledArticlesParams{
			UserID: userID, Now: now, AfterTime: after.Time, AfterID: after.ID, RowLimit: page.RowLimit,
		})
	default:
		return h.Store.ListPublishedArticles(ctx, db.ListPublishedArticlesParams{
			UserID: userID, Now: now, AfterTime: after.Time, AfterID: after.ID, RowLimit: page.RowLimit,
		})
	}
}

// GetManagedArticle returns an article with all its translations, for the editor.
func (h *Handler) GetManagedArticle(ctx context.Context, request api.GetManagedArticleRequestObject) (api.GetManagedArticleResponseObject, error) {
	if err := h.requireEditor(ctx, request.ID); err != nil {
		return nil, err
	}
	article, err := h.Store.GetManagedArticle(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	response, err := h.loadManagedArticle(ctx, h.Store.Queries, article)
	return api.GetManagedArticle200JSONResponse(response), err
}

// requireEditor accepts any property manager. Others get a 403 error for an article that they can
// read, and a 404 error for any other.
func (h *Handler) requireEditor(ctx context.Context, articleID uuid.UUID) error {
	actor := authz.GetActor(ctx)
	refusal := actor.RequireAnyPropertyManager()
	if refusal == nil {
		return nil
	}
	if _, err := h.Store.GetArticle(ctx, db.GetArticleParams{ID: articleID, UserID: actor.UserID, Now: h.Now()}); err != nil {
		return err
	}
	return refusal
}
