package articles_test

import (
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foyer/internal/api"
	"foyer/internal/servertest"
)

func TestListArticlesPaginatesNewestFirst(t *testing.T) {
	f := createFixture(t)
	for _, title := range []string{"First", "Second", "Third"} {
		f.createArticle(title, withGerman)
	}

	assert.Equal(t, []string{"Third", "Second", "First"}, listTitles(f.resident, "/articles?limit=2"))
}

func TestListArticlesFiltersByAudience(t *testing.T) {
	f := createFixture(t)
	f.createArticle("Both")
	f.createArticle("Tenant", withAudience(api.ArticleAudienceTenant))
	f.createArticle("Owner", withAudience(api.ArticleAudienceOwner))

	assert.Equal(t, []string{"Tenant", "Both"}, listTitles(f.owner, "/articles?audience=tenant"))
	assert.Equal(t, []string{"Owner", "Both"}, listTitles(f.owner, "/articles?audience=owner"))
}

func TestListArticlesFiltersByTopic(t *testing.T) {
	f := createFixture(t)
	f.createArticle("Statement", withTopic(api.ArticleTopicCosts))
	f.createArticle("Airing")

	assert.Equal(t, []string{"Statement"}, listTitles(f.resident, "/articles?topic=costs"))
}

func TestSearchMatchesWordBeginningsInVisibleText(t *testing.T) {
	f := createFixture(t)
	f.createArticle("Water leak", withBody("Close the **valve** and [call us](https://office.example)."))
	f.createArticle("Airing")

	assert.Equal(t, []string{"Water leak"}, listTitles(f.resident, "/articles?q=WAT+valv"))
	assert.Empty(t, listTitles(f.resident, "/articles?q=office"))
	assert.Empty(t, listTitles(f.resident, "/articles?q=%26%21"))
}

func TestSearchMatchesEitherLanguage(t *testing.T) {
	f := createFixture(t)
	f.createArticle("Airing", withGerman)

	assert.Equal(t, []string{"Richtig lüften"}, listTitles(f.createGermanResident(t), "/articles?q=luft"))
	assert.Equal(t, []string{"Airing"}, listTitles(f.resident, "/articles?q=luft"))
}

func TestGetArticlePrefersLanguageOfReader(t *testing.T) {
	f := createFixture(t)
	article := f.createArticle("Airing", withGerman)

	assert.Equal(t, "Body", getArticle(f.resident, article).BodyMarkdown)
	assert.Equal(t, "Fenster öffnen.", getArticle(f.createGermanResident(t), article).BodyMarkdown)
}

func TestGetArticleFallsBackToOtherLanguage(t *testing.T) {
	f := createFixture(t)

	actual := getArticle(f.createGermanResident(t), f.createArticle("Airing"))

	assert.Equal(t, api.LocaleEn, actual.Locale)
	assert.Equal(t, "Airing", actual.Title)
}

func TestReadingTimeCountsWordsAndRoundsUp(t *testing.T) {
	f := createFixture(t)
	article := f.createArticle("Airing", withBody(strings.Repeat("- word\n", 181)))

	assert.Equal(t, 2, getArticle(f.resident, article).ReadingMinutes)
}

func TestRelatedArticlesPreferSameTopic(t *testing.T) {
	f := createFixture(t)
	f.createArticle("Old costs", withTopic(api.ArticleTopicCosts))
	for index := range 5 {
		f.createArticle("Living " + strconv.Itoa(index))
	}
	article := f.createArticle("New costs", withTopic(api.ArticleTopicCosts))

	assert.Equal(t, []string{"Old costs", "Living 4", "Living 3"}, getTitles(getArticle(f.resident, article).Related))
}

func TestMarkArticleReadCountsEachReaderOnce(t *testing.T) {
	f := createFixture(t)
	article := f.createArticle("Airing")

	for _, member := range []*servertest.Member{f.resident, f.resident, f.owner} {
		member.Post(getPath(article)+"/read", nil).RequireSuccess()
	}

	assert.Equal(t, 2, getManagedArticle(f.manager, article).ReaderCount)
	assert.True(t, getArticle(f.resident, article).Read)
	assert.False(t, getArticle(f.manager, article).Read)
}

func TestMarkArticleReadIgnoresDraft(t *testing.T) {
	f := createFixture(t)
	article := f.createArticle("Airing", withoutPublication)

	f.manager.Post(getPath(article)+"/read", nil).RequireSuccess()

	assert.Zero(t, getManagedArticle(f.manager, article).ReaderCount)
}

func TestSaveArticleIsIdempotentAndPersonal(t *testing.T) {
	f := createFixture(t)
	article := f.createArticle("Airing")
	f.createArticle("Moving")

	f.resident.Put(getPath(article)+"/bookmark", nil).RequireSuccess()
	f.resident.Put(getPath(article)+"/bookmark", nil).RequireSuccess()

	assert.True(t, getArticle(f.resident, article).Saved)
	assert.Equal(t, []string{"Airing"}, listTitles(f.resident, "/articles?saved=true"))
	assert.Empty(t, listTitles(f.owner, "/articles?saved=true"))
}

func TestUnsaveArticleRemovesOwnBookmarkOnly(t *testing.T) {
	f := createFixture(t)
	article := f.createArticle("Airing")
	f.resident.Put(getPath(article)+"/bookmark", nil).RequireSuccess()
	f.owner.Put(getPath(article)+"/bookmark", nil).RequireSuccess()

	f.resident.Delete(getPath(article) + "/bookmark").RequireSuccess()

	assert.False(t, getArticle(f.resident, article).Saved)
	assert.True(t, getArticle(f.owner, article).Saved)
}

func TestOfflineArticlesAreNewestTwentySavedAndLinked(t *testing.T) {
	f := createFixture(t)
	f.resident.Put(getPath(f.createArticle("Saved"))+"/bookmark", nil).RequireSuccess()
	f.createArticle("Linked", func(request *api.CreateArticleRequest) {
		request.ReportCategories = []api.ReportCategory{api.ReportCategoryWater}
	})
	for index := range 21 {
		f.createArticle(strconv.Itoa(index))
	}
	f.createArticle("Owner", withAudience(api.ArticleAudienceOwner))

	titles := listTitles(f.resident, "/articles/offline?limit=8")

	require.Len(t, titles, 22)
	assert.Equal(t, []string{"2", "1", "Linked", "Saved"}, titles[18:])
}

func TestOfflineArticleEqualsItsDetail(t *testing.T) {
	f := createFixture(t)
	f.createArticle("Moving", withTopic(api.ArticleTopicMoving))
	article := f.createArticle("Airing")

	page := servertest.Decode[api.OfflineArticlePage](f.resident.Get("/articles/offline"))

	assert.Equal(t, getArticle(f.resident, article), page.Items[0])
}
