package listings_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"foyer/internal/api"
	"foyer/internal/servertest"
)

func setSubscription(member *servertest.Member, kind api.ListingKind, category api.ListingCategory, subscribed bool) []api.ListingSubscription {
	request := api.SetListingSubscriptionRequest{Kind: kind, Category: category, Subscribed: subscribed}
	return servertest.Decode[api.ListingSubscriptionList](member.Put("/listing-subscriptions", request)).Items
}

func listSubscriptions(member *servertest.Member) []api.ListingSubscription {
	return servertest.Decode[api.ListingSubscriptionList](member.Get("/listing-subscriptions")).Items
}

func TestSetListingSubscriptionStoresOneRowForTheCaller(t *testing.T) {
	env := createEnvironment(t)

	setSubscription(env.neighbor, api.ListingKindOffered, api.ListingCategoryParking, true)
	actual := setSubscription(env.neighbor, api.ListingKindOffered, api.ListingCategoryParking, true)

	expected := []api.ListingSubscription{{Kind: api.ListingKindOffered, Category: api.ListingCategoryParking}}
	assert.Equal(t, expected, actual)
	assert.Equal(t, expected, listSubscriptions(env.neighbor))
	assert.Empty(t, listSubscriptions(env.author))
}

func TestSetListingSubscriptionDeletesOnlyTheNamedPair(t *testing.T) {
	env := createEnvironment(t)
	expected := setSubscription(env.neighbor, api.ListingKindWanted, api.ListingCategoryParking, true)
	setSubscription(env.neighbor, api.ListingKindOffered, api.ListingCategoryParking, true)

	actual := setSubscription(env.neighbor, api.ListingKindOffered, api.ListingCategoryParking, false)

	assert.Equal(t, expected, actual)
}

func TestCreateListingNotifiesOnlyMatchingSubscribersInItsBuilding(t *testing.T) {
	env := createEnvironment(t)
	outsider := env.server.CreateBuilding().CreateResident("1")
	for _, member := range []*servertest.Member{env.author, env.neighbor, outsider} {
		setSubscription(member, api.ListingKindOffered, api.ListingCategoryParking, true)
	}
	setSubscription(env.manager, api.ListingKindWanted, api.ListingCategoryParking, true)
	setSubscription(env.manager, api.ListingKindOffered, api.ListingCategoryItems, true)

	postListing(env.author)

	assert.Equal(t, []string{"listing.created"}, env.neighbor.ListNotificationKinds())
	assert.Empty(t, env.author.ListNotificationKinds())
	assert.Empty(t, env.manager.ListNotificationKinds())
	assert.Empty(t, outsider.ListNotificationKinds())
}
