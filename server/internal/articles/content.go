package articles

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"
	"unicode"

	"github.com/samber/lo"

	"foyer/internal/api"
	"foyer/internal/apperr"
	"foyer/internal/db"
	"foyer/internal/media"
	"foyer/internal/postgres"
)

const (
	wordsPerMinute  = 180
	maxScheduleDays = 730
)

func getStatus(publishedAt *time.Time, now time.Time) api.ArticleStatus {
	switch {
	case publishedAt == nil:
		return api.ArticleStatusDraft
	case publishedAt.After(now):
		return api.ArticleStatusScheduled
	default:
		return api.ArticleStatusPublished
	}
}

// resolvePublishedAt returns the publication time to store. A requested time in the past publishes
// the article now, or keeps the time of an article that is already published.
func resolvePublishedAt(requested, current *time.Time, now time.Time) *time.Time {
	switch {
	case getStatus(requested, now) != api.ArticleStatusPublished:
		return requested
	case getStatus(current, now) == api.ArticleStatusPublished:
		return current
	default:
		return &now
	}
}

// validateContent accepts incomplete translations in a draft only.
func validateContent(translations []api.ArticleTranslation, publishedAt *time.Time, now time.Time) error {
	getLocale := func(translation api.ArticleTranslation) api.Locale { return translation.Locale }
	if len(lo.FindDuplicatesBy(translations, getLocale)) > 0 {
		return apperr.NewInvalidField("translations", "invalid")
	}
	if publishedAt == nil {
		return nil
	}
	if publishedAt.After(now.AddDate(0, 0, maxScheduleDays)) {
		return apperr.NewInvalidField("publishedAt", "article_schedule_too_far").WithLimit(maxScheduleDays)
	}
	for index, translation := range translations {
		if strings.TrimSpace(translation.Title) == "" {
			return apperr.NewInvalidField(fmt.Sprintf("translations.%d.title", index), "required")
		}
		if strings.TrimSpace(translation.BodyMarkdown) == "" {
			return apperr.NewInvalidField(fmt.Sprintf("translations.%d.bodyMarkdown", index), "required")
		}
	}
	return nil
}

// storeContent writes what belongs to the saved row article: its translations, its files and the
// job that announces it.
func (h *Handler) storeContent(ctx context.Context, tx *postgres.Tx, article db.Article, translations []api.ArticleTranslation) error {
	params := db.ReplaceArticleTranslationsParams{ArticleID: article.ID}
	for _, translation := range translations {
		params.Locales = append(params.Locales, string(translation.Locale))
		params.Titles = append(params.Titles, strings.TrimSpace(translation.Title))
		params.Summaries = append(params.Summaries, strings.TrimSpace(translation.Summary))
		params.Bodies = append(params.Bodies, translation.BodyMarkdown)
		params.ReadingMinutes = append(params.ReadingMinutes, estimateReadingMinutes(translation.BodyMarkdown))
	}
	if err := tx.ReplaceArticleTranslations(ctx, params); err != nil {
		return err
	}

	keys := slices.Clone(article.ImageKeys)
	if article.CoverKey != nil {
		keys = append(keys, *article.CoverKey)
	}
	err := h.Media.ReplaceFiles(ctx, tx, media.Attachments{
		RecordType: api.RecordTypeArticle,
		RecordID:   article.ID,
		Keys:       keys,
		Field:      "imageKeys",
	})
	if err != nil {
		return err
	}
	if article.AnnouncedAt == nil && getStatus(article.PublishedAt, h.Now()) == api.ArticleStatusPublished {
		return tx.EnqueueJob(ctx, announceArticlesArgs{}, nil)
	}
	return nil
}

// estimateReadingMinutes counts the tokens that contain a letter, which skips Markdown's markers.
func estimateReadingMinutes(bodyMarkdown string) int {
	wordCount := lo.CountBy(strings.Fields(bodyMarkdown), func(token string) bool {
		return strings.ContainsFunc(token, unicode.IsLetter)
	})
	return max(1, (wordCount+wordsPerMinute-1)/wordsPerMinute)
}
