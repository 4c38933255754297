package articles

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/jackc/pgx/v5"

	"foyer/internal/api"
	"foyer/internal/apperr"
	"foyer/internal/authz"
	"foyer/internal/db"
	"foyer/internal/postgres"
)

// A change of an article's readers also shows or hides its notification.
var visibilityResources = []api.Resource{api.ResourceArticles, api.ResourceNotifications, api.ResourceCounts}

// CreateArticle saves a draft, schedules an article or publishes it.
func (h *Handler) CreateArticle(ctx context.Context, request api.CreateArticleRequestObject) (api.CreateArticleResponseObject, error) {
	if err := authz.GetActor(ctx).RequireAnyPropertyManager(); err != nil {
		return nil, err
	}
	if err := validateContent(request.Body.Translations, request.Body.PublishedAt, h.Now()); err != nil {
		return nil, err
	}
	var response api.ManagedArticle
	err := h.Store.RunInTx(ctx, func(tx *postgres.Tx) error {
		article, err := h.insertArticle(ctx, tx, request.Body)
		if err != nil {
			return err
		}
		response, err = h.loadManagedArticle(ctx, tx.Queries, article)
		return err
	})
	return api.CreateArticle201JSONResponse(response), err
}

// insertArticle returns the existing article for a repeated body.ClientID.
func (h *Handler) insertArticle(ctx context.Context, tx *postgres.Tx, body *api.CreateArticleRequest) (db.Article, error) {
	authorID, now := authz.GetActor(ctx).UserID, h.Now()
	article, err := tx.CreateArticle(ctx, db.CreateArticleParams{
		AuthorID: authorID, ClientID: body.ClientID, Now: now,
		Audience: string(body.Audience), Topic: string(body.Topic), CoverKey: body.CoverKey, ImageKeys: body.ImageKeys,
		ReportCategories: convertStrings[string](body.ReportCategories),
		PublishedAt:      resolvePublishedAt(body.PublishedAt, nil, now),
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return tx.GetArticleByClientID(ctx, db.GetArticleByClientIDParams{AuthorID: authorID, ClientID: body.ClientID})
	}
	if err != nil {
		return article, err
	}
	if err := h.storeContent(ctx, tx, article, body.Translations); err != nil {
		return article, err
	}
	// The announcement refreshes the feeds of the other readers.
	editorIDs, err := tx.ListArticleEditorIDs(ctx)
	h.Hub.PublishChanges(tx, editorIDs, api.ResourceArticles)
	return article, err
}

// UpdateArticle replaces an article, unless somebody has saved it since the request's version.
func (h *Handler) UpdateArticle(ctx context.Context, request api.UpdateArticleRequestObject) (api.UpdateArticleResponseObject, error) {
	if err := h.requireEditor(ctx, request.ID); err != nil {
		return nil, err
	}
	if err := validateContent(request.Body.Translations, request.Body.PublishedAt, h.Now()); err != nil {
		return nil, err
	}
	var response api.ManagedArticle
	err := h.Store.RunInTx(ctx, func(tx *postgres.Tx) error {
		previous, err := tx.LockArticle(ctx, request.ID)
		if err != nil {
			return err
		}
		if previous.Version != request.Body.Version {
			detail := fmt.Sprintf("version %d is not the current version %d", request.Body.Version, previous.Version)
			return apperr.NewConflict("article_version_conflict", detail)
		}
		article, err := h.replaceArticle(ctx, tx, previous, request.Body)
		if err != nil {
			return err
		}
		response, err = h.loadManagedArticle(ctx, tx.Queries, article)
		return err
	})
	return api.UpdateArticle200JSONResponse(response), err
}

func (h *Handler) replaceArticle(ctx context.Context, tx *postgres.Tx, previous db.Article, body *api.UpdateArticleRequest) (db.Article, error) {
	previousReaderIDs, err := h.listReaderIDs(ctx, tx, previous)
	if err != nil {
		return previous, err
	}
	now := h.Now()
	article, err := tx.UpdateArticle(ctx, db.UpdateArticleParams{
		ID: previous.ID, EditorID: authz.GetActor(ctx).UserID, Now: now,
		Audience: string(body.Audience), Topic: string(body.Topic), CoverKey: body.CoverKey, ImageKeys: body.ImageKeys,
		ReportCategories: convertStrings[string](body.ReportCategories),
		PublishedAt:      resolvePublishedAt(body.PublishedAt, previous.PublishedAt, now),
	})
	if err != nil {
		return article, err
	}
	if err := h.storeContent(ctx, tx, article, body.Translations); err != nil {
		return article, err
	}

	if article.Audience == previous.Audience && getStatus(article.PublishedAt, now) == getStatus(previous.PublishedAt, now) {
		h.Hub.PublishChanges(tx, previousReaderIDs, api.ResourceArticles)
		return article, nil
	}
	readerIDs, err := h.listReaderIDs(ctx, tx, article)
	h.Hub.PublishChanges(tx, slices.Concat(previousReaderIDs, readerIDs), visibilityResources...)
	return article, err
}

// DeleteArticle deletes an article with its files.
func (h *Handler) DeleteArticle(ctx context.Context, request api.DeleteArticleRequestObject) (api.DeleteArticleResponseObject, error) {
	if err := h.requireEditor(ctx, request.ID); err != nil {
		return nil, err
	}
	return api.DeleteArticle204Response{}, h.Store.RunInTx(ctx, func(tx *postgres.Tx) error {
		article, err := tx.LockArticle(ctx, request.ID)
		if err != nil {
			return err
		}
		readerIDs, err := h.listReaderIDs(ctx, tx, article)
		if err != nil {
			return err
		}
		h.Hub.PublishChanges(tx, readerIDs, visibilityResources...)
		if err := tx.DeleteArticle(ctx, request.ID); err != nil {
			return err
		}
		return h.Media.DetachFiles(ctx, tx, request.ID)
	})
}
