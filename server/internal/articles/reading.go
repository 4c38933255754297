package articles

import (
	"context"
	"slices"
	"strings"

	"github.com/samber/lo"

	"foyer/internal/api"
	"foyer/internal/authz"
	"foyer/internal/db"
	"foyer/internal/pagination"
)

const (
	offlineNewestCount = 20
	maxRelatedCount    = 3
)

// ListArticles returns the published articles of the actor's audiences, newest first.
func (h *Handler) ListArticles(ctx context.Context, request api.ListArticlesRequestObject) (api.ListArticlesResponseObject, error) {
	params := request.Params
	page, err := pagination.Parse(params.Cursor, params.Limit, pagination.MaxTimeKey)
	if err != nil {
		return nil, err
	}
	rows, err := h.Store.ListArticles(ctx, db.ListArticlesParams{
		UserID:     authz.GetActor(ctx).UserID,
		Now:        h.Now(),
		Audience:   (*string)(params.Audience),
		Topic:      (*string)(params.Topic),
		OnlySaved:  lo.FromPtr(params.Saved),
		SearchText: strings.TrimSpace(lo.FromPtr(params.Q)),
		AfterTime:  page.After.Time, AfterID: page.After.ID, RowLimit: page.RowLimit,
	})
	if err != nil {
		return nil, err
	}
	rows, nextCursor := pagination.Split(page, rows, getFeedKey)
	return api.ListArticles200JSONResponse{Items: toSummaries(rows), NextCursor: nextCursor}, nil
}

// ListOfflineArticles returns the articles that the app keeps on the phone, with their bodies.
func (h *Handler) ListOfflineArticles(ctx context.Context, request api.ListOfflineArticlesRequestObject) (api.ListOfflineArticlesResponseObject, error) {
	page, err := pagination.Parse(request.Params.Cursor, request.Params.Limit, pagination.MaxTimeKey)
	if err != nil {
		return nil, err
	}
	rows, err := h.Store.ListOfflineArticles(ctx, db.ListOfflineArticlesParams{
		UserID: authz.GetActor(ctx).UserID, Now: h.Now(), NewestCount: offlineNewestCount,
		AfterTime: page.After.Time, AfterID: page.After.ID, RowLimit: page.RowLimit,
	})
	if err != nil {
		return nil, err
	}
	rows, nextCursor := pagination.Split(page, rows, func(row db.ListOfflineArticlesRow) pagination.TimeKey {
		return getFeedKey(row.ArticleSummary)
	})
	topics := lo.UniqMap(rows, func(row db.ListOfflineArticlesRow, _ int) string { return row.ArticleSummary.Topic })
	candidates, err := h.listRelatedCandidates(ctx, topics...)
	if err != nil {
		return nil, err
	}
	items := lo.Map(rows, func(row db.ListOfflineArticlesRow, _ int) api.Article {
		return toArticle(row.ArticleSummary, row.BodyMarkdown, selectRelated(row.ArticleSummary, candidates))
	})
	return api.ListOfflineArticles200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// GetArticle returns an article in the actor's language, or else in the other.
func (h *Handler) GetArticle(ctx context.Context, request api.GetArticleRequestObject) (api.GetArticleResponseObject, error) {
	row, err := h.Store.GetArticle(ctx, db.GetArticleParams{ID: request.ID, UserID: authz.GetActor(ctx).UserID, Now: h.Now()})
	if err != nil {
		return nil, err
	}
	candidates, err := h.listRelatedCandidates(ctx, row.ArticleSummary.Topic)
	if err != nil {
		return nil, err
	}
	related := selectRelated(row.ArticleSummary, candidates)
	return api.GetArticle200JSONResponse(toArticle(row.ArticleSummary, row.BodyMarkdown, related)), nil
}

// MarkArticleRead counts the actor as a reader, once.
func (h *Handler) MarkArticleRead(ctx context.Context, request api.MarkArticleReadRequestObject) (api.MarkArticleReadResponseObject, error) {
	_, err := h.Store.MarkArticleRead(ctx, db.MarkArticleReadParams{ID: request.ID, UserID: authz.GetActor(ctx).UserID, Now: h.Now()})
	return api.MarkArticleRead204Response{}, err
}

// SaveArticle adds an article to the actor's Saved list.
func (h *Handler) SaveArticle(ctx context.Context, request api.SaveArticleRequestObject) (api.SaveArticleResponseObject, error) {
	_, err := h.Store.CreateArticleBookmark(ctx, db.CreateArticleBookmarkParams{ID: request.ID, UserID: authz.GetActor(ctx).UserID, Now: h.Now()})
	return api.SaveArticle204Response{}, err
}

// UnsaveArticle removes an article from the actor's Saved list. It succeeds for any id.
func (h *Handler) UnsaveArticle(ctx context.Context, request api.UnsaveArticleRequestObject) (api.UnsaveArticleResponseObject, error) {
	err := h.Store.DeleteArticleBookmark(ctx, db.DeleteArticleBookmarkParams{ID: request.ID, UserID: authz.GetActor(ctx).UserID})
	return api.UnsaveArticle204Response{}, err
}

func (h *Handler) listRelatedCandidates(ctx context.Context, topics ...string) ([]db.ArticleSummary, error) {
	return h.Store.ListRelatedArticleCandidates(ctx, db.ListRelatedArticleCandidatesParams{
		UserID: authz.GetActor(ctx).UserID, Now: h.Now(), Topics: topics,
		// One of the candidates can be the article itself.
		CountPerTopic: maxRelatedCount + 1,
	})
}

// selectRelated returns the first candidates besides article, preferring those of its topic.
func selectRelated(article db.ArticleSummary, candidates []db.ArticleSummary) []db.ArticleSummary {
	others := lo.Filter(candidates, func(candidate db.ArticleSummary, _ int) bool { return candidate.ID != article.ID })
	sameTopic, otherTopics := lo.FilterReject(others, func(candidate db.ArticleSummary, _ int) bool {
		return candidate.Topic == article.Topic
	})
	return lo.Slice(slices.Concat(sameTopic, otherTopics), 0, maxRelatedCount)
}

func getFeedKey(article db.ArticleSummary) pagination.TimeKey {
	return pagination.TimeKey{Time: *article.PublishedAt, ID: article.ID}
}
