package seed

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"foyer/internal/api"
	"foyer/internal/articles"
)

const recyclingBodyFormat = `Four bins stand in the courtyard. Sorting well keeps the most expensive one, the grey bin, half empty.

![From the left: paper, packaging, food waste and everything else](media:%s)

## What goes where

| Bin | What goes in |
| --- | --- |
| **Blue** | Paper and flattened boxes |
| **Yellow** | Plastic, cans and cartons |
| **Brown** | Food scraps and flowers |
| **Grey** | Everything else |

> Batteries and old appliances belong in none of them. Take them back to a shop or to the recycling centre.
`

func (s *seeder) createArticles(ctx context.Context) {
	var templates api.ArticleTemplateList
	s.sendJSON(ctx, s.anna, http.MethodGet, "/article-templates", nil, &templates)
	requests := lo.SliceToMap(templates.Items, func(template api.ArticleTemplate) (string, *api.CreateArticleRequest) {
		return template.Key, &api.CreateArticleRequest{
			ClientID: uuid.New(), Audience: template.Audience, Topic: template.Topic, ImageKeys: []uuid.UUID{},
			ReportCategories: template.ReportCategories, Translations: template.Translations,
		}
	})
	requests["moving"].CoverKey = new(s.uploadFile(ctx, s.anna, "boxes.jpg", drawArticleCover()))

	s.publishArticle(ctx, requests["maintenance-reserve"], 43*day, s.omar)
	s.publishArticle(ctx, s.createRecyclingArticleRequest(ctx), 36*day, s.maria, s.lena, s.david, s.jonas)
	heatingPath := s.publishArticle(ctx, requests["cold-heating"], 29*day, s.maria, s.sofia, s.yusuf, s.omar, s.jonas)
	s.sendJSON(ctx, s.maria, http.MethodPut, heatingPath+"/bookmark", nil, nil)
	s.publishArticle(ctx, requests["moving"], 22*day, s.maria, s.david)
	s.publishArticle(ctx, requests["water-leak"], 15*day, s.maria, s.lena, s.sofia, s.david, s.omar, s.yusuf)
	s.publishArticle(ctx, requests["operating-costs"], 8*day, s.lena, s.sofia, s.david)
	s.publishArticle(ctx, requests["airing-and-mould"], day, s.lena, s.omar)

	s.setAge(3 * time.Hour)
	requests["power-cut"].PublishedAt = new(s.startedAt.Truncate(day).Add(6*day + 8*time.Hour))
	s.sendJSON(ctx, s.anna, http.MethodPost, "/articles", requests["power-cut"], nil)
	s.sendJSON(ctx, s.anna, http.MethodPost, "/articles", requests["owners-meeting"], nil)
}

// publishArticle returns the API path of a new article that readers have read.
func (s *seeder) publishArticle(ctx context.Context, request *api.CreateArticleRequest, age time.Duration, readers ...api.Session) string {
	s.setAge(age)
	request.PublishedAt = new(s.clock.Now())
	var article api.ManagedArticle
	s.sendJSON(ctx, s.anna, http.MethodPost, "/articles", request, &article)
	// The queued job would run after the seed, and so date the notifications today.
	lo.Must0((&articles.Handler{Services: s.factory.Services}).AnnounceDueArticles(ctx))

	path := "/articles/" + article.ID.String()
	for _, reader := range readers {
		s.sendJSON(ctx, reader, http.MethodPost, path+"/read", nil, nil)
	}
	return path
}

func (s *seeder) createRecyclingArticleRequest(ctx context.Context) *api.CreateArticleRequest {
	imageKey := s.uploadFile(ctx, s.anna, "bins.jpg", drawArticleImage())
	return &api.CreateArticleRequest{
		ClientID: uuid.New(), Audience: api.ArticleAudienceBoth, Topic: api.ArticleTopicLiving,
		ImageKeys: []uuid.UUID{imageKey}, ReportCategories: []api.ReportCategory{},
		Translations: []api.ArticleTranslation{{
			Locale:       api.LocaleEn,
			Title:        "Which bin is the right one?",
			Summary:      "A short guide to the courtyard, colour by colour.",
			BodyMarkdown: fmt.Sprintf(recyclingBodyFormat, imageKey),
		}},
	}
}
