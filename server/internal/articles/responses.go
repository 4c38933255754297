package articles

import (
	"context"
	"time"

	"github.com/samber/lo"

	"foyer/internal/api"
	"foyer/internal/db"
)

func convertStrings[To, From ~string](values []From) []To {
	return lo.Map(values, func(value From, _ int) To { return To(value) })
}

func toSummaries(rows []db.ArticleSummary) []api.ArticleSummary {
	return lo.Map(rows, func(row db.ArticleSummary, _ int) api.ArticleSummary {
		return api.ArticleSummary{
			ID: row.ID, Version: row.Version, PublishedAt: row.PublishedAt, Read: row.IsRead, Saved: row.IsSaved,
			Audience: api.ArticleAudience(row.Audience), Topic: api.ArticleTopic(row.Topic), CoverKey: row.CoverKey,
			Locale: api.Locale(row.Locale), Title: row.Title, Summary: row.Summary, ReadingMinutes: row.ReadingMinutes,
			ReportCategories: convertStrings[api.ReportCategory](row.ReportCategories),
		}
	})
}

func toArticle(row db.ArticleSummary, bodyMarkdown string, related []db.ArticleSummary) api.Article {
	return api.Article{
		ID: row.ID, Version: row.Version, PublishedAt: row.PublishedAt, Read: row.IsRead, Saved: row.IsSaved,
		Audience: api.ArticleAudience(row.Audience), Topic: api.ArticleTopic(row.Topic), CoverKey: row.CoverKey,
		Locale: api.Locale(row.Locale), Title: row.Title, Summary: row.Summary, ReadingMinutes: row.ReadingMinutes,
		ReportCategories: convertStrings[api.ReportCategory](row.ReportCategories),
		BodyMarkdown:     bodyMarkdown,
		Related:          toSummaries(related),
	}
}

func toManagedSummary(row db.ManagedArticleSummary, now time.Time) api.ManagedArticleSummary {
	return api.ManagedArticleSummary{
		ID:          row.ID,
		Status:      getStatus(row.PublishedAt, now),
		Audience:    api.ArticleAudience(row.Audience),
		Topic:       api.ArticleTopic(row.Topic),
		Title:       row.Title,
		Locales:     convertStrings[api.Locale](row.Locales),
		CoverKey:    row.CoverKey,
		ReaderCount: row.ReaderCount,
		PublishedAt: row.PublishedAt,
		UpdatedAt:   row.UpdatedAt,
	}
}

// loadManagedArticle reads the translations after article. If an edit commits in between, the
// response has the older version, so saving it is a conflict and not a lost update.
func (h *Handler) loadManagedArticle(ctx context.Context, queries *db.Queries, article db.Article) (api.ManagedArticle, error) {
	rows, err := queries.ListArticleTranslations(ctx, article.ID)
	translations := lo.Map(rows, func(row db.ListArticleTranslationsRow, _ int) api.ArticleTranslation {
		return api.ArticleTranslation{
			Locale: api.Locale(row.Locale), Title: row.Title, Summary: row.Summary, BodyMarkdown: row.BodyMarkdown,
		}
	})
	return api.ManagedArticle{
		ID:               article.ID,
		Status:           getStatus(article.PublishedAt, h.Now()),
		Version:          article.Version,
		Audience:         api.ArticleAudience(article.Audience),
		Topic:            api.ArticleTopic(article.Topic),
		CoverKey:         article.CoverKey,
		ImageKeys:        article.ImageKeys,
		ReportCategories: convertStrings[api.ReportCategory](article.ReportCategories),
		Translations:     translations,
		ReaderCount:      article.ReaderCount,
		PublishedAt:      article.PublishedAt,
		UpdatedAt:        article.UpdatedAt,
	}, err
}
