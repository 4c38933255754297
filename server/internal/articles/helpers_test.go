package articles_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"foyer/internal/api"
	"foyer/internal/servertest"
)

// fixture is a building with a resident, an owner and a property manager.
type fixture struct {
	*servertest.Server
	building                 *servertest.Building
	resident, owner, manager *servertest.Member
}

type option func(*api.CreateArticleRequest)

var germanTranslation = api.ArticleTranslation{
	Locale: api.LocaleDe, Title: "Richtig lüften", Summary: "Kurz und kräftig", BodyMarkdown: "Fenster öffnen.",
}

func createFixture(t *testing.T) *fixture {
	server := servertest.CreateServer(t)
	building := server.CreateBuilding()
	return &fixture{
		Server: server, building: building,
		resident: building.CreateResident("1"), owner: building.CreateOwner("2"), manager: building.CreatePropertyManager(),
	}
}

func (f *fixture) createGermanResident(t *testing.T) *servertest.Member {
	member := f.building.CreateResident("3")
	lo.Must(f.Pool.Exec(t.Context(), "UPDATE users SET locale = 'de' WHERE id = $1", member.ID))
	return member
}

// createRequest returns an English article for both audiences that is published now.
func (f *fixture) createRequest(title string, options ...option) api.CreateArticleRequest {
	request := api.CreateArticleRequest{
		ClientID: uuid.New(), Audience: api.ArticleAudienceBoth, Topic: api.ArticleTopicLiving, PublishedAt: new(f.Clock.Now()),
		ImageKeys: []uuid.UUID{}, ReportCategories: []api.ReportCategory{},
		Translations: []api.ArticleTranslation{{Locale: api.LocaleEn, Title: title, Summary: "Summary", BodyMarkdown: "Body"}},
	}
	for _, applyOption := range options {
		applyOption(&request)
	}
	return request
}

func (f *fixture) createArticle(title string, options ...option) api.ManagedArticle {
	return servertest.Decode[api.ManagedArticle](f.manager.Post("/articles", f.createRequest(title, options...)))
}

func (f *fixture) setPublishedAt(article api.ManagedArticle, publishedAt *time.Time) api.ManagedArticle {
	request := toUpdateRequest(article)
	request.PublishedAt = publishedAt
	return servertest.Decode[api.ManagedArticle](f.manager.Put(getPath(article), request))
}

func withAudience(audience api.ArticleAudience) option {
	return func(request *api.CreateArticleRequest) { request.Audience = audience }
}

func withTopic(topic api.ArticleTopic) option {
	return func(request *api.CreateArticleRequest) { request.Topic = topic }
}

func withBody(bodyMarkdown string) option {
	return func(request *api.CreateArticleRequest) { request.Translations[0].BodyMarkdown = bodyMarkdown }
}

func withDelay(delay time.Duration) option {
	return func(request *api.CreateArticleRequest) { request.PublishedAt = new(request.PublishedAt.Add(delay)) }
}

func withFiles(coverKey, imageKey uuid.UUID) option {
	return func(request *api.CreateArticleRequest) {
		request.CoverKey, request.ImageKeys = &coverKey, []uuid.UUID{imageKey}
	}
}

func withGerman(request *api.CreateArticleRequest) {
	request.Translations = append(request.Translations, germanTranslation)
}

func withoutPublication(request *api.CreateArticleRequest) { request.PublishedAt = nil }

func toUpdateRequest(article api.ManagedArticle) api.UpdateArticleRequest {
	return api.UpdateArticleRequest{
		Version: article.Version, Audience: article.Audience, Topic: article.Topic, CoverKey: article.CoverKey,
		ImageKeys: article.ImageKeys, ReportCategories: article.ReportCategories, Translations: article.Translations,
		PublishedAt: article.PublishedAt,
	}
}

func getPath(article api.ManagedArticle) string { return "/articles/" + article.ID.String() }

func getArticle(member *servertest.Member, article api.ManagedArticle) api.Article {
	return servertest.Decode[api.Article](member.Get(getPath(article)))
}

func getManagedArticle(member *servertest.Member, article api.ManagedArticle) api.ManagedArticle {
	return servertest.Decode[api.ManagedArticle](member.Get("/managed-articles/" + article.ID.String()))
}

func getTitles(articles []api.ArticleSummary) []string {
	return lo.Map(articles, func(article api.ArticleSummary, _ int) string { return article.Title })
}

// listTitles follows the cursors of any article list to its end. A path with several pages needs a query string.
func listTitles(member *servertest.Member, path string) []string {
	var titles []string
	for cursor := new(""); cursor != nil; {
		page := servertest.Decode[api.ArticlePage](member.Get(path + lo.Ternary(*cursor == "", "", "&cursor="+*cursor)))
		titles, cursor = append(titles, getTitles(page.Items)...), page.NextCursor
	}
	return titles
}
