package listings_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"foyer/internal/api"
	"foyer/internal/i18n"
	"foyer/internal/servertest"
)

func getNewestNotification(member *servertest.Member) api.Notification {
	return member.ListInbox()[0]
}

func TestCreatedNotificationNamesKindAuthorAndCategory(t *testing.T) {
	env := createEnvironment(t)
	setSubscription(env.neighbor, api.ListingKindOffered, api.ListingCategoryParking, true)
	listing := postListing(env.author)

	notification := getNewestNotification(env.neighbor)

	assert.Equal(t, "Offered: Garage space", notification.Title)
	assert.Equal(t, "Resident 1 posted in “Parking”, which you follow.", notification.Body)
	assert.Equal(t, getPath(listing), notification.URL)
}

func TestExpiringNotificationNamesDateInBuildingTimeZone(t *testing.T) {
	env := createEnvironment(t)
	listing := postListing(env.author)
	env.server.Clock.Advance(57 * day)
	env.server.RunScheduledTasks()

	expected := "“Garage space” closes on " + i18n.FormatDate("en", listing.ExpiresAt, "Europe/Berlin") + "."
	assert.Equal(t, expected, getNewestNotification(env.author).Body)
}

func TestExpiredNotificationOffersReopeningOnlyTheFirstTime(t *testing.T) {
	env := createEnvironment(t)
	listing := postListing(env.author)

	env.server.Clock.Advance(60 * day)
	env.server.RunScheduledTasks()
	assert.Equal(t, "“Garage space” closed after 60 days. You can reopen it once, for another 60 days.", getNewestNotification(env.author).Body)

	env.author.Post(getPath(listing)+"/reopen", nil).RequireSuccess()
	env.server.Clock.Advance(60 * day)
	env.server.RunScheduledTasks()
	assert.Equal(t, "“Garage space” closed after 60 days.", getNewestNotification(env.author).Body)
}

func TestRemovedNotificationStatesReason(t *testing.T) {
	env := createEnvironment(t)
	removeListing(env.manager, postListing(env.author)).RequireSuccess()

	notification := getNewestNotification(env.author)

	assert.Equal(t, "The management removed your listing", notification.Title)
	assert.Equal(t, "“Garage space”: No advertising.", notification.Body)
}
