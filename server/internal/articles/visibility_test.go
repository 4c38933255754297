package articles_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"foyer/internal/api"
	"foyer/internal/servertest"
)

func TestResidentCannotReachHiddenArticle(t *testing.T) {
	cases := map[string]option{
		"owner":     withAudience(api.ArticleAudienceOwner),
		"draft":     withoutPublication,
		"scheduled": withDelay(time.Hour),
	}
	for name, hideArticle := range cases {
		t.Run(name, func(t *testing.T) {
			f := createFixture(t)
			visible := f.createArticle("Visible advice")
			f.RunJobs()
			socket := f.resident.OpenSocket()
			coverKey, imageKey := f.manager.UploadPhoto(), f.manager.UploadPhoto()

			hidden := f.createArticle("Hidden advice", hideArticle, withFiles(coverKey, imageKey))
			f.RunScheduledTasks()

			for _, path := range []string{"/articles", "/articles?audience=owner", "/articles?q=advice", "/articles/offline"} {
				assert.Equal(t, []string{"Visible advice"}, listTitles(f.resident, path), path)
			}
			for _, path := range []string{getPath(hidden), "/managed-articles/" + hidden.ID.String(), "/media/" + coverKey.String(), "/media/" + imageKey.String()} {
				assert.Equal(t, http.StatusNotFound, f.resident.Get(path).Status, path)
				assert.Equal(t, http.StatusOK, f.manager.Get(path).Status, path)
			}
			assert.Equal(t, http.StatusNotFound, f.resident.Post(getPath(hidden)+"/read", nil).Status)
			assert.Equal(t, http.StatusNotFound, f.resident.Put(getPath(hidden)+"/bookmark", nil).Status)
			assert.Equal(t, http.StatusNotFound, f.resident.Delete(getPath(hidden)).Status)
			assert.Empty(t, getArticle(f.resident, visible).Related)
			assert.Len(t, f.resident.ListNotificationKinds(), 1)
			assert.Empty(t, socket.DrainEvents())
		})
	}
}

func TestOwnersAndStaffReadEveryAudience(t *testing.T) {
	f := createFixture(t)
	f.createArticle("Tenant", withAudience(api.ArticleAudienceTenant))
	f.createArticle("Owner", withAudience(api.ArticleAudienceOwner))

	for _, member := range []*servertest.Member{f.owner, f.building.CreateBuildingManager(), f.manager} {
		assert.Equal(t, []string{"Owner", "Tenant"}, listTitles(member, "/articles"), member.Membership.Role)
	}
}

func TestResidentWhoOwnsElsewhereGetsEachArticleOnce(t *testing.T) {
	f := createFixture(t)
	f.CreateBuilding().AddMembership(f.resident, api.RoleOwner, "9")
	f.createArticle("Both")
	f.createArticle("Owner", withAudience(api.ArticleAudienceOwner))
	f.RunJobs()

	assert.Equal(t, []string{"Owner", "Both"}, listTitles(f.resident, "/articles"))
	assert.Len(t, f.resident.ListNotificationKinds(), 2)
}

func TestOnlyPropertyManagersOpenDraft(t *testing.T) {
	f := createFixture(t)
	path := getPath(f.createArticle("Draft", withoutPublication))

	assert.Equal(t, http.StatusNotFound, f.owner.Get(path).Status)
	assert.Equal(t, http.StatusNotFound, f.building.CreateBuildingManager().Get(path).Status)
	assert.Equal(t, http.StatusOK, f.CreateBuilding().CreatePropertyManager().Get(path).Status)
}

func TestFeedOfPropertyManagerExcludesUnpublishedArticles(t *testing.T) {
	f := createFixture(t)
	f.createArticle("Draft", withoutPublication)
	f.createArticle("Scheduled", withDelay(time.Hour))

	assert.Empty(t, listTitles(f.manager, "/articles"))
}

func TestUserWithoutMembershipReadsNoArticle(t *testing.T) {
	f := createFixture(t)
	article := f.createArticle("Airing")
	f.ExecuteSQL("DELETE FROM memberships WHERE user_id = $1", f.resident.ID)

	assert.Empty(t, listTitles(f.resident, "/articles"))
	assert.Equal(t, http.StatusNotFound, f.resident.Get(getPath(article)).Status)
}

func TestOnlyPropertyManagersManageArticles(t *testing.T) {
	f := createFixture(t)
	article := f.createArticle("Airing")

	for _, member := range []*servertest.Member{f.resident, f.owner, f.building.CreateBuildingManager()} {
		responses := map[string]*servertest.Response{
			"create":    member.Post("/articles", f.createRequest("Other")),
			"update":    member.Put(getPath(article), toUpdateRequest(article)),
			"delete":    member.Delete(getPath(article)),
			"list":      member.Get("/managed-articles?status=published"),
			"get":       member.Get("/managed-articles/" + article.ID.String()),
			"templates": member.Get("/article-templates"),
		}
		for operation, response := range responses {
			assert.Equal(t, http.StatusForbidden, response.Status, "%s as %s", operation, member.Membership.Role)
		}
	}
}
