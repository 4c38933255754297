package articles

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"foyer/internal/api"
	"foyer/internal/db"
	"foyer/internal/i18n"
	"foyer/internal/notifications"
	"foyer/internal/postgres"
)

// announceArticlesArgs moves the company-wide fan-out out of the request that publishes an article.
type announceArticlesArgs struct{}

func (announceArticlesArgs) Kind() string { return "announce_articles" }

// AnnounceDueArticles announces every article whose publication time has passed, each in its own
// transaction. Readers can open such an article whether or not it has been announced.
func (h *Handler) AnnounceDueArticles(ctx context.Context) error {
	for {
		err := h.Store.RunInTx(ctx, func(tx *postgres.Tx) error {
			article, err := tx.LockUnannouncedArticle(ctx, h.Now())
			if err != nil {
				return err
			}
			return h.announceArticle(ctx, tx, article)
		})
		if errors.Is(err, pgx.ErrNoRows) {
			return nil
		}
		if err != nil {
			return err
		}
	}
}

// announceArticle refreshes the readers' feeds, and notifies them of the first publication only.
func (h *Handler) announceArticle(ctx context.Context, tx *postgres.Tx, article db.Article) error {
	if err := tx.MarkArticleAnnounced(ctx, article.ID); err != nil {
		return err
	}
	readerIDs, err := h.listReaderIDs(ctx, tx, article)
	if err != nil {
		return err
	}
	h.Hub.PublishChanges(tx, readerIDs, api.ResourceArticles)
	if article.AnnouncedAt != nil {
		return nil
	}

	translations, err := tx.ListArticleTranslations(ctx, article.ID)
	if err != nil {
		return err
	}
	return h.Notifications.Notify(ctx, tx, notifications.Event{
		Kind:     "article.published",
		Category: api.NotificationCategoryArticle,
		Params: i18n.Params{
			"titleEn": selectTitle(translations, api.LocaleEn),
			"titleDe": selectTitle(translations, api.LocaleDe),
		},
		RecipientIDs: readerIDs,
		ActorID:      article.EditorID,
		TargetType:   api.RecordTypeArticle,
		TargetID:     article.ID,
		URL:          "/articles/" + article.ID.String(),
	})
}

// listReaderIDs returns the users who can read the article now. Only a published article needs a
// scan of the company's memberships.
func (h *Handler) listReaderIDs(ctx context.Context, tx *postgres.Tx, article db.Article) ([]uuid.UUID, error) {
	now := h.Now()
	if getStatus(article.PublishedAt, now) != api.ArticleStatusPublished {
		return tx.ListArticleEditorIDs(ctx)
	}
	return tx.ListArticleReaderIDs(ctx, db.ListArticleReaderIDsParams{ArticleID: article.ID, Now: now})
}

// selectTitle returns the title in locale, or else in the other language.
func selectTitle(translations []db.ListArticleTranslationsRow, locale api.Locale) string {
	return lo.FindOrElse(translations, translations[0], func(translation db.ListArticleTranslationsRow) bool {
		return translation.Locale == string(locale)
	}).Title
}
