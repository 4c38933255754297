package articles

import (
	"context"
	"embed"
	"fmt"
	"regexp"
	"strings"
	"sync"

	"github.com/samber/lo"

	"foyer/internal/api"
	"foyer/internal/authz"
)

// Each file is named <key>.<locale>.md. Its first block is the title as a heading, the second is
// the summary, and the rest is the body.
//
//go:embed templates/*.md
var templateFiles embed.FS

var (
	cellPaddingPattern = regexp.MustCompile(` +\|`)
	delimiterPattern   = regexp.MustCompile(`-{4,}`)
)

var getTemplates = sync.OnceValue(func() []api.ArticleTemplate {
	return []api.ArticleTemplate{
		loadTemplate("water-leak", api.ArticleAudienceBoth, api.ArticleTopicSafety, api.ReportCategoryWater),
		loadTemplate("airing-and-mould", api.ArticleAudienceBoth, api.ArticleTopicLiving),
		loadTemplate("cold-heating", api.ArticleAudienceBoth, api.ArticleTopicHeating, api.ReportCategoryHeating),
		loadTemplate("power-cut", api.ArticleAudienceBoth, api.ArticleTopicSafety, api.ReportCategoryElectrical),
		loadTemplate("operating-costs", api.ArticleAudienceTenant, api.ArticleTopicCosts),
		loadTemplate("moving", api.ArticleAudienceTenant, api.ArticleTopicMoving),
		loadTemplate("owners-meeting", api.ArticleAudienceOwner, api.ArticleTopicOwnership),
		loadTemplate("maintenance-reserve", api.ArticleAudienceOwner, api.ArticleTopicOwnership),
	}
})

// ListArticleTemplates returns the built-in texts that a new article can start from.
func (h *Handler) ListArticleTemplates(ctx context.Context, _ api.ListArticleTemplatesRequestObject) (api.ListArticleTemplatesResponseObject, error) {
	if err := authz.GetActor(ctx).RequireAnyPropertyManager(); err != nil {
		return nil, err
	}
	return api.ListArticleTemplates200JSONResponse{Items: getTemplates()}, nil
}

func loadTemplate(key string, audience api.ArticleAudience, topic api.ArticleTopic, categories ...api.ReportCategory) api.ArticleTemplate {
	return api.ArticleTemplate{
		Key: key, Audience: audience, Topic: topic,
		ReportCategories: lo.CoalesceSliceOrEmpty(categories),
		Translations:     []api.ArticleTranslation{loadTranslation(key, api.LocaleEn), loadTranslation(key, api.LocaleDe)},
	}
}

func loadTranslation(key string, locale api.Locale) api.ArticleTranslation {
	content := string(lo.Must(templateFiles.ReadFile(fmt.Sprintf("templates/%s.%s.md", key, locale))))
	heading, content, _ := strings.Cut(content, "\n\n")
	summary, body, _ := strings.Cut(content, "\n\n")
	return api.ArticleTranslation{
		Locale: locale, Title: strings.TrimPrefix(heading, "# "), Summary: summary, BodyMarkdown: compactTables(body),
	}
}

// compactTables removes the column alignment that Prettier adds, which wraps badly on a phone.
func compactTables(markdown string) string {
	return delimiterPattern.ReplaceAllString(cellPaddingPattern.ReplaceAllString(markdown, " |"), "---")
}
