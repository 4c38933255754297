package articles_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foyer/internal/api"
	"foyer/internal/servertest"
)

func TestEveryTemplateIsPublishableInBothLanguages(t *testing.T) {
	f := createFixture(t)

	templates := servertest.Decode[api.ArticleTemplateList](f.manager.Get("/article-templates")).Items

	require.Len(t, templates, 8)
	for _, template := range templates {
		article := f.createArticle("", func(request *api.CreateArticleRequest) { request.Translations = template.Translations })
		require.Len(t, article.Translations, 2, template.Key)
		for _, translation := range article.Translations {
			assert.Regexp(t, `^[^#\n]+$`, translation.Title)
			assert.Regexp(t, `^[^#\n]+$`, translation.Summary)
			assert.NotContains(t, translation.BodyMarkdown, "  |")
		}
	}
}

func TestNewInstallationPublishesNothing(t *testing.T) {
	f := createFixture(t)

	f.RunScheduledTasks()

	assert.Empty(t, listTitles(f.manager, "/articles"))
}
