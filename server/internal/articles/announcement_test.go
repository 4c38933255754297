package articles_test

import (
	"sync"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"foyer/internal/api"
	"foyer/internal/servertest"
)

var publishedKinds = []string{"article.published"}

func TestPublishingNotifiesAudienceOfEveryBuildingExceptPublisher(t *testing.T) {
	f := createFixture(t)
	otherOwner := f.CreateBuilding().CreateOwner("1")

	f.createArticle("Reserve", withAudience(api.ArticleAudienceOwner))
	f.RunJobs()

	assert.Equal(t, publishedKinds, f.owner.ListNotificationKinds())
	assert.Equal(t, publishedKinds, otherOwner.ListNotificationKinds())
	assert.Empty(t, f.resident.ListNotificationKinds())
	assert.Empty(t, f.manager.ListNotificationKinds())
}

func TestPublishingRefreshesFeedsOfAudience(t *testing.T) {
	f := createFixture(t)
	socket := f.resident.OpenSocket()

	f.createArticle("Airing")
	f.RunJobs()

	assert.Contains(t, servertest.WaitForEvent[api.ChangedEvent](socket, "changed").Resources, api.ResourceArticles)
}

func TestDraftRefreshesListsOfEveryPropertyManager(t *testing.T) {
	f := createFixture(t)
	socket := f.CreateBuilding().CreatePropertyManager().OpenSocket()

	f.createArticle("Airing", withoutPublication)

	assert.Contains(t, servertest.WaitForEvent[api.ChangedEvent](socket, "changed").Resources, api.ResourceArticles)
}

func TestPublishingDraftNotifiesAudience(t *testing.T) {
	f := createFixture(t)

	f.setPublishedAt(f.createArticle("Airing", withoutPublication), new(f.Clock.Now()))
	f.RunJobs()

	assert.Equal(t, publishedKinds, f.resident.ListNotificationKinds())
}

func TestScheduledArticleAppearsOnTimeWithoutJob(t *testing.T) {
	f := createFixture(t)
	f.createArticle("Airing", withDelay(time.Hour))

	f.Clock.Advance(59 * time.Minute)
	assert.Empty(t, listTitles(f.resident, "/articles"))
	f.Clock.Advance(time.Minute)
	assert.Equal(t, []string{"Airing"}, listTitles(f.resident, "/articles"))
}

func TestOverdueArticlesNotifyOnceWhenTasksRace(t *testing.T) {
	f := createFixture(t)
	f.createArticle("Airing", withDelay(time.Hour))
	f.createArticle("Moving", withDelay(2*time.Hour))
	f.Clock.Advance(72 * time.Hour)

	var tasks sync.WaitGroup
	for range 3 {
		tasks.Go(func() { assert.NoError(t, f.App.Jobs.RunTask(t.Context(), "announce_due_articles")) })
	}
	tasks.Wait()

	assert.Len(t, f.resident.ListNotificationKinds(), 2)
}

func TestCanceledScheduleNotifiesNobody(t *testing.T) {
	f := createFixture(t)
	f.setPublishedAt(f.createArticle("Airing", withDelay(time.Hour)), nil)

	f.Clock.Advance(2 * time.Hour)
	f.RunScheduledTasks()

	assert.Empty(t, f.resident.ListNotificationKinds())
}

func TestRepublishingRefreshesFeedsWithoutSecondNotification(t *testing.T) {
	f := createFixture(t)
	article := f.createArticle("Airing")
	f.RunJobs()
	f.setPublishedAt(article, new(f.Clock.Now().Add(time.Hour)))
	f.Clock.Advance(time.Hour)
	socket := f.resident.OpenSocket()

	f.RunScheduledTasks()

	assert.Contains(t, servertest.WaitForEvent[api.ChangedEvent](socket, "changed").Resources, api.ResourceArticles)
	assert.Equal(t, publishedKinds, f.resident.ListNotificationKinds())
}

func TestNotificationNamesArticleInLanguageOfReader(t *testing.T) {
	f := createFixture(t)
	germanResident := f.createGermanResident(t)
	f.createArticle("Moving")
	f.createArticle("Airing", withGerman)
	f.RunJobs()

	assert.Equal(t, []string{"New advice: Airing", "New advice: Moving"}, listNotificationTexts(f.resident))
	assert.Equal(t, []string{"Neu im Ratgeber: Richtig lüften", "Neu im Ratgeber: Moving"}, listNotificationTexts(germanResident))
}

func TestUnpublishingHidesNotification(t *testing.T) {
	f := createFixture(t)
	article := f.createArticle("Airing")
	f.RunJobs()

	f.setPublishedAt(article, nil)

	assert.Empty(t, listNotificationTexts(f.resident))
}

func listNotificationTexts(member *servertest.Member) []string {
	page := servertest.Decode[api.NotificationPage](member.Get("/notifications"))
	return lo.Map(page.Items, func(item api.Notification, _ int) string { return item.Title + ": " + item.Body })
}
