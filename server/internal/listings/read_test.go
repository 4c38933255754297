package listings_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"foyer/internal/api"
)

func TestListListingsFiltersByKindAndCategory(t *testing.T) {
	env := createEnvironment(t)
	postListing(env.author, withTitle("Garage"), withTopic(api.ListingKindOffered, api.ListingCategoryParking))
	postListing(env.author, withTitle("Sofa"), withTopic(api.ListingKindOffered, api.ListingCategoryItems))
	postListing(env.author, withTitle("Ladder"), withTopic(api.ListingKindWanted, api.ListingCategoryItems))

	for _, scope := range []string{"mine=false", "mine=true"} {
		assert.Equal(t, []string{"Ladder", "Sofa", "Garage"}, listTitles(env.author, scope))
		assert.Equal(t, []string{"Sofa", "Garage"}, listTitles(env.author, scope+"&kind=offered"))
		assert.Equal(t, []string{"Ladder", "Sofa"}, listTitles(env.author, scope+"&category=items"))
		assert.Equal(t, []string{"Sofa"}, listTitles(env.author, scope+"&kind=offered&category=items"))
	}
}

func TestListListingsSearchesWordPrefixesIgnoringCaseAndAccents(t *testing.T) {
	env := createEnvironment(t)
	postListing(env.author, withTitle("Großer Kühlschrank"))
	postListing(env.author, withTitle("Cafe table"))

	for terms, expected := range map[string][]string{
		"KUHL":        {"Großer Kühlschrank"},
		"kühl gross":  {"Großer Kühlschrank"},
		"café":        {"Cafe table"},
		"stairs tab":  {"Cafe table"},
		"schrank":     {},
		"cafe garage": {},
		"&|!:*'":      {},
	} {
		assert.Equal(t, expected, listTitles(env.neighbor, "q="+url.QueryEscape(terms)), terms)
		assert.Equal(t, expected, listTitles(env.author, "mine=true&q="+url.QueryEscape(terms)), terms)
	}
}

func TestListListingsMergesBuildingsUnlessOneIsNamed(t *testing.T) {
	env := createEnvironment(t)
	secondBuilding := env.server.CreateBuilding()
	secondBuilding.AddMembership(env.neighbor, api.RoleOwner, "1")
	secondBuilding.AddMembership(env.neighbor, api.RoleOwner, "2")
	postListing(env.author, withTitle("First building"))
	postListing(secondBuilding.CreateResident("1"), withTitle("Second building"))

	assert.Equal(t, []string{"Second building", "First building"}, listTitles(env.neighbor, ""))
	assert.Equal(t, []string{"First building"}, listTitles(env.neighbor, "buildingId="+env.building.ID.String()))
}

func TestListingIsInvisibleInOtherBuildings(t *testing.T) {
	env := createEnvironment(t)
	outsider := env.server.CreateBuilding().CreatePropertyManager()
	listing := postListing(env.author)

	assert.Empty(t, listTitles(outsider, ""))
	assert.Equal(t, http.StatusNotFound, outsider.Get("/listings?buildingId="+env.building.ID.String()).Status)
	assert.Equal(t, http.StatusNotFound, outsider.Get(getPath(listing)).Status)
}

func TestListListingsIncludesClosedAndRemovedOnlyUnderMine(t *testing.T) {
	env := createEnvironment(t)
	postListing(env.author, withTitle("Open"))
	env.author.Post(getPath(postListing(env.author, withTitle("Closed")))+"/close", nil).RequireSuccess()
	removeListing(env.manager, postListing(env.author, withTitle("Removed"))).RequireSuccess()
	postListing(env.neighbor, withTitle("Foreign"))

	assert.Equal(t, []string{"Removed", "Closed", "Open"}, listTitles(env.author, "mine=true"))
	assert.Equal(t, []string{"Foreign", "Open"}, listTitles(env.author, ""))
}

func TestListingIsInvisibleOnceAuthorRequestsDeletion(t *testing.T) {
	env := createEnvironment(t)
	listing := postListing(env.author)

	env.server.ExecuteSQL("UPDATE users SET deletion_requested_at = now() WHERE id = $1", env.author.ID)

	assert.Empty(t, listTitles(env.neighbor, ""))
	assert.Equal(t, http.StatusNotFound, env.neighbor.Get(getPath(listing)).Status)
}
