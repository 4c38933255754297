package articles_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"

	"foyer/internal/api"
	"foyer/internal/servertest"
)

func TestCreateArticleIsIdempotentUnderRace(t *testing.T) {
	f := createFixture(t)
	request := f.createRequest("Airing")

	statuses := parallel.Times(2, func(int) int { return f.manager.Post("/articles", request).Status })
	f.RunJobs()

	assert.Equal(t, []int{http.StatusCreated, http.StatusCreated}, statuses)
	assert.Equal(t, []string{"Airing"}, listTitles(f.resident, "/articles"))
	assert.Len(t, f.resident.ListNotificationKinds(), 1)
}

func TestCreateArticleAcceptsIncompleteDraft(t *testing.T) {
	f := createFixture(t)

	assert.Equal(t, api.ArticleStatusDraft, f.createArticle("", withBody(""), withoutPublication).Status)
}

func TestCreateArticleRejectsInvalidContent(t *testing.T) {
	f := createFixture(t)
	withDuplicateLocale := func(request *api.CreateArticleRequest) { request.Translations[0].Locale = api.LocaleDe }
	cases := []struct {
		request       api.CreateArticleRequest
		field, reason string
	}{
		{f.createRequest("  "), "translations.0.title", "required"},
		{f.createRequest("Airing", withBody("\n")), "translations.0.bodyMarkdown", "required"},
		{f.createRequest("Airing", withBody(strings.Repeat("a", 50001))), "translations.0.bodyMarkdown", "too_long"},
		{f.createRequest("Airing", withGerman, withDuplicateLocale), "translations", "invalid"},
		{f.createRequest("Airing", withDelay(731*24*time.Hour)), "publishedAt", "article_schedule_too_far"},
		{f.createRequest("Airing", withFiles(f.manager.UploadPhoto(), f.resident.UploadPhoto())), "imageKeys", "media_not_found"},
	}
	for _, expected := range cases {
		actual := f.manager.Post("/articles", expected.request).GetFieldErrors()
		assert.Equal(t, map[string]string{expected.field: expected.reason}, actual)
	}
}

func TestCreateArticleDoesNotBackdate(t *testing.T) {
	f := createFixture(t)

	article := f.createArticle("Airing", withDelay(-48*time.Hour))

	assert.WithinDuration(t, f.Clock.Now(), *article.PublishedAt, time.Minute)
}

func TestUpdateArticleKeepsPublicationTime(t *testing.T) {
	f := createFixture(t)
	article := f.createArticle("Airing")
	f.Clock.Advance(time.Hour)

	assert.Equal(t, article.PublishedAt, f.setPublishedAt(article, new(f.Clock.Now())).PublishedAt)
}

func TestUpdateArticleReplacesTranslations(t *testing.T) {
	f := createFixture(t)
	article := f.createArticle("Airing", withGerman)
	request := toUpdateRequest(article)
	request.Translations = []api.ArticleTranslation{{Locale: api.LocaleDe, Title: "Stoßlüften", BodyMarkdown: "Neu"}}

	f.manager.Put(getPath(article), request).RequireSuccess()

	assert.Equal(t, request.Translations, getManagedArticle(f.manager, article).Translations)
}

func TestUpdateArticleRejectsStaleVersion(t *testing.T) {
	f := createFixture(t)
	article := f.createArticle("Airing")
	request := toUpdateRequest(article)
	request.Topic = api.ArticleTopicHeating
	f.manager.Put(getPath(article), request).RequireSuccess()

	response := f.building.CreatePropertyManager().Put(getPath(article), toUpdateRequest(article))

	assert.Equal(t, "article_version_conflict", response.GetProblem().Reason)
	assert.Equal(t, api.ArticleTopicHeating, getArticle(f.resident, article).Topic)
}

func TestUpdateArticleAcceptsOneOfTwoSimultaneousEdits(t *testing.T) {
	f := createFixture(t)
	article := f.createArticle("Airing")

	statuses := parallel.Times(2, func(int) int { return f.manager.Put(getPath(article), toUpdateRequest(article)).Status })

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, statuses)
}

func TestUpdateArticleByColleagueDeletesOnlyRemovedFiles(t *testing.T) {
	f := createFixture(t)
	coverKey, imageKey := f.manager.UploadPhoto(), f.manager.UploadPhoto()
	article := f.createArticle("Airing", withFiles(coverKey, imageKey))
	request := toUpdateRequest(article)
	request.CoverKey = nil

	f.building.CreatePropertyManager().Put(getPath(article), request).RequireSuccess()

	assert.Equal(t, http.StatusOK, f.resident.Get("/media/"+imageKey.String()).Status)
	assert.Equal(t, http.StatusNotFound, f.manager.Get("/media/"+coverKey.String()).Status)
}

func TestUnpublishedArticleLeavesOfflineListOfItsReaders(t *testing.T) {
	f := createFixture(t)
	article := f.createArticle("Airing")
	f.resident.Put(getPath(article)+"/bookmark", nil).RequireSuccess()
	socket := f.resident.OpenSocket()

	f.setPublishedAt(article, nil)

	assert.Contains(t, servertest.WaitForEvent[api.ChangedEvent](socket, "changed").Resources, api.ResourceArticles)
	assert.Empty(t, listTitles(f.resident, "/articles/offline"))
}

func TestDeleteArticleDeletesItsFiles(t *testing.T) {
	f := createFixture(t)
	article := f.createArticle("Airing", withFiles(f.manager.UploadPhoto(), f.manager.UploadPhoto()))

	f.manager.Delete(getPath(article)).RequireSuccess()
	f.RunJobs()

	assert.Equal(t, http.StatusNotFound, f.manager.Get(getPath(article)).Status)
	assert.Zero(t, f.CountStoredFiles())
}

func TestListManagedArticlesOrdersEachStatus(t *testing.T) {
	f := createFixture(t)
	edited := f.createArticle("Edited draft", withoutPublication, withGerman)
	f.createArticle("Other draft", withoutPublication)
	f.setPublishedAt(edited, nil)
	f.createArticle("Sooner", withDelay(time.Hour))
	f.createArticle("Later", withDelay(2*time.Hour))
	f.createArticle("Older")
	f.createArticle("Newer")

	assert.Equal(t, []string{"Edited draft", "Other draft"}, listTitles(f.manager, "/managed-articles?limit=1&status=draft"))
	assert.Equal(t, []string{"Sooner", "Later"}, listTitles(f.manager, "/managed-articles?limit=1&status=scheduled"))
	assert.Equal(t, []string{"Newer", "Older"}, listTitles(f.manager, "/managed-articles?limit=1&status=published"))
}
