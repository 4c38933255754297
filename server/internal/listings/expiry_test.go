package listings_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"foyer/internal/api"
)

func TestListingCountsAsClosedAtExpiryWithoutTheTask(t *testing.T) {
	env := createEnvironment(t)
	listing := postListing(env.author)

	env.server.Clock.Set(listing.ExpiresAt.Add(-time.Minute))
	assert.Len(t, listTitles(env.neighbor, ""), 1)

	env.server.Clock.Set(listing.ExpiresAt)
	assert.Empty(t, listTitles(env.neighbor, ""))
	expired := reloadListing(env.author, listing)
	assert.Equal(t, api.ListingStatusClosed, expired.Status)
	assert.True(t, expired.CanReopen)
}

func TestExpiryReminderIsSentOnceThreeDaysBeforeExpiry(t *testing.T) {
	env := createEnvironment(t)
	postListing(env.author)

	env.server.Clock.Advance(57*day - time.Hour)
	env.server.RunScheduledTasks()
	assert.Empty(t, env.author.ListNotificationKinds())

	env.server.Clock.Advance(time.Hour)
	env.server.RunScheduledTasks()
	env.server.RunScheduledTasks()
	assert.Equal(t, []string{"listing.expiring"}, env.author.ListNotificationKinds())
}

func TestLateTaskSendsOneExpiryNotificationAndNoReminder(t *testing.T) {
	env := createEnvironment(t)
	postListing(env.author)
	env.server.Clock.Advance(61 * day)

	env.server.RunScheduledTasks()
	env.server.RunScheduledTasks()

	assert.Equal(t, []string{"listing.expired"}, env.author.ListNotificationKinds())
	assert.Empty(t, env.neighbor.ListNotificationKinds())
}

func TestClosedListingCausesNoExpiryNotification(t *testing.T) {
	env := createEnvironment(t)
	env.author.Post(getPath(postListing(env.author))+"/close", nil).RequireSuccess()

	for _, duration := range []time.Duration{58 * day, 3 * day} {
		env.server.Clock.Advance(duration)
		env.server.RunScheduledTasks()
	}

	assert.Empty(t, env.author.ListNotificationKinds())
}

func TestReopenedListingGetsAnotherReminder(t *testing.T) {
	env := createEnvironment(t)
	listing := postListing(env.author)
	env.server.Clock.Advance(58 * day)
	env.server.RunScheduledTasks()
	env.author.Post(getPath(listing)+"/close", nil).RequireSuccess()
	env.author.Post(getPath(listing)+"/reopen", nil).RequireSuccess()

	env.server.Clock.Advance(58 * day)
	env.server.RunScheduledTasks()

	assert.Equal(t, []string{"listing.expiring", "listing.expiring"}, env.author.ListNotificationKinds())
}

func TestExpireListingsProcessesMoreThanOneBatch(t *testing.T) {
	const listingCount = 101
	env := createEnvironment(t)
	for range listingCount {
		postListing(env.author)
	}
	env.server.Clock.Advance(60 * day)

	env.server.RunScheduledTasks()

	assert.Len(t, env.author.ListNotificationKinds(), listingCount)
}
