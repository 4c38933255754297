package listings_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"

	"foyer/internal/api"
	"foyer/internal/servertest"
)

func TestReserveListingTogglesFlagAndKeepsListingOpen(t *testing.T) {
	env := createEnvironment(t)
	listing := postListing(env.author)

	for _, expected := range []bool{true, false} {
		reserveListing(env.author, listing, expected).RequireSuccess()

		assert.Equal(t, expected, reloadListing(env.neighbor, listing).Reserved)
		assert.Len(t, listTitles(env.neighbor, ""), 1)
	}
}

func TestReserveListingRejectsExpiredListing(t *testing.T) {
	env := createEnvironment(t)
	listing := postListing(env.author)
	env.server.Clock.Advance(60 * day)

	assert.Equal(t, "listing_closed", reserveListing(env.author, listing, true).GetProblem().Reason)
}

func TestCloseListingEndsReservation(t *testing.T) {
	env := createEnvironment(t)
	listing := postListing(env.author)
	reserveListing(env.author, listing, true).RequireSuccess()

	closed := servertest.Decode[api.Listing](env.author.Post(getPath(listing)+"/close", nil))
	reopened := servertest.Decode[api.Listing](env.author.Post(getPath(listing)+"/reopen", nil))

	assert.Equal(t, api.ListingStatusClosed, closed.Status)
	assert.False(t, closed.Reserved)
	assert.False(t, reopened.Reserved)
}

func TestReopenListingGrantsSixtyDaysFromNow(t *testing.T) {
	env := createEnvironment(t)
	listing := postListing(env.author)
	env.server.Clock.Advance(65 * day)

	reopened := servertest.Decode[api.Listing](env.author.Post(getPath(listing)+"/reopen", nil))

	assert.WithinDuration(t, env.server.Clock.Now().Add(60*day), reopened.ExpiresAt, time.Minute)
	assert.Equal(t, []string{listing.Title}, listTitles(env.neighbor, ""))
}

func TestReopenListingRejectsSecondReopening(t *testing.T) {
	env := createEnvironment(t)
	listing := postListing(env.author)
	env.author.Post(getPath(listing)+"/close", nil).RequireSuccess()
	env.author.Post(getPath(listing)+"/reopen", nil).RequireSuccess()
	env.server.Clock.Advance(60 * day)

	assert.False(t, reloadListing(env.author, listing).CanReopen)
	assert.Equal(t, "listing_already_reopened", env.author.Post(getPath(listing)+"/reopen", nil).GetProblem().Reason)
}

func TestReopenListingRejectsOpenListing(t *testing.T) {
	env := createEnvironment(t)
	listing := postListing(env.author)

	assert.Equal(t, "listing_open", env.author.Post(getPath(listing)+"/reopen", nil).GetProblem().Reason)
}

func TestReopenListingSucceedsOnceUnderConcurrentRequests(t *testing.T) {
	env := createEnvironment(t)
	listing := postListing(env.author)
	env.author.Post(getPath(listing)+"/close", nil).RequireSuccess()

	statuses := parallel.Times(6, func(int) int { return env.author.Post(getPath(listing)+"/reopen", nil).Status })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 5}, lo.CountValues(statuses))
}

func TestRemoveListingRequiresPropertyManagerOfItsBuilding(t *testing.T) {
	env := createEnvironment(t)
	listing := postListing(env.author)
	otherBuilding := env.server.CreateBuilding()
	otherBuilding.AddMembership(env.neighbor, api.RolePropertyManager, "")

	for _, member := range []*servertest.Member{env.author, env.neighbor, env.building.CreateOwner("1"), env.building.CreateBuildingManager()} {
		assert.Equal(t, http.StatusForbidden, removeListing(member, listing).Status, member.Membership.Role)
	}
	assert.Equal(t, http.StatusNotFound, removeListing(otherBuilding.CreatePropertyManager(), listing).Status)
}

func TestRemovedListingIsVisibleOnlyToAuthorAndPropertyManagers(t *testing.T) {
	env := createEnvironment(t)
	listing := postListing(env.author, withPhotos(env.author.UploadPhoto()))

	removeListing(env.manager, listing).RequireSuccess()

	for _, reader := range []*servertest.Member{env.author, env.manager} {
		assert.Equal(t, new("No advertising."), reloadListing(reader, listing).RemovalReason)
	}
	for _, member := range []*servertest.Member{env.neighbor, env.building.CreateBuildingManager()} {
		assert.Equal(t, http.StatusNotFound, member.Get(getPath(listing)).Status)
		assert.Equal(t, http.StatusNotFound, member.Get("/media/"+listing.PhotoKeys[0].String()).Status)
	}
}

func TestRemoveListingNotifiesAuthorOnce(t *testing.T) {
	env := createEnvironment(t)
	listing := postListing(env.author)

	removeListing(env.manager, listing).RequireSuccess()
	removeListing(env.manager, listing).RequireSuccess()

	assert.Equal(t, []string{"listing.removed"}, env.author.ListNotificationKinds())
	assert.Empty(t, env.neighbor.ListNotificationKinds())
}

func TestRemoveListingPublishesChangeToFormerReaders(t *testing.T) {
	env := createEnvironment(t)
	listing := postListing(env.author)
	socket := env.neighbor.OpenSocket()

	removeListing(env.manager, listing).RequireSuccess()

	assert.Contains(t, listChangedResources(t, socket), api.ResourceListings)
}

func TestAuthorCanOnlyDeleteRemovedListing(t *testing.T) {
	env := createEnvironment(t)
	listing := postListing(env.author)
	removeListing(env.manager, listing).RequireSuccess()

	for _, response := range []*servertest.Response{
		env.author.Put(getPath(listing), createUpdate()),
		reserveListing(env.author, listing, true),
		env.author.Post(getPath(listing)+"/close", nil),
		env.author.Post(getPath(listing)+"/reopen", nil),
	} {
		assert.Equal(t, "listing_removed", response.GetProblem().Reason)
	}
	assert.Equal(t, http.StatusNoContent, env.author.Delete(getPath(listing)).Status)
}
