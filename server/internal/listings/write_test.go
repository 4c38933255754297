package listings_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"

	"foyer/internal/api"
	"foyer/internal/servertest"
)

func TestCreateListingReturnsTrimmedOpenListing(t *testing.T) {
	env := createEnvironment(t)
	request := createRequest(env.author, withTitle("  Garage space "))
	request.Price = new(" €65 a month ")

	actual := servertest.Decode[api.Listing](env.author.Post("/listings", request))

	expected := api.Listing{
		ID: actual.ID, BuildingID: env.building.ID, AuthorID: env.author.ID,
		Author: api.Person{ID: env.author.ID, DisplayName: "Resident 1", Role: new(api.RoleResident)},
		Kind:   api.ListingKindOffered, Category: api.ListingCategoryParking, Status: api.ListingStatusOpen,
		Title: "Garage space", Body: "Next to the stairs.", Price: "€65 a month", PhotoKeys: []uuid.UUID{},
		CreatedAt: actual.CreatedAt, ExpiresAt: actual.CreatedAt.Add(60 * day),
	}
	assert.Equal(t, expected, actual)
}

func TestCreateListingAcceptsEveryRole(t *testing.T) {
	env := createEnvironment(t)

	for _, author := range []*servertest.Member{env.author, env.building.CreateOwner("3"), env.building.CreateBuildingManager(), env.manager} {
		assert.Equal(t, &author.Membership.Role, postListing(author).Author.Role)
	}
}

func TestCreateListingRejectsForeignBuilding(t *testing.T) {
	env := createEnvironment(t)
	outsider := env.server.CreateBuilding().CreatePropertyManager()

	assert.Equal(t, http.StatusNotFound, outsider.Post("/listings", createRequest(env.author)).Status)
}

func TestCreateListingReportsEachFieldPastItsLimit(t *testing.T) {
	env := createEnvironment(t)
	request := createRequest(env.author, withTitle(strings.Repeat("a", 81)), withPhotos(uuid.New(), uuid.New(), uuid.New(), uuid.New()))
	request.Body, request.Price = strings.Repeat("a", 1501), new(strings.Repeat("a", 41))

	fieldErrors := env.author.Post("/listings", request).GetFieldErrors()

	assert.ElementsMatch(t, []string{"title", "body", "price", "photoKeys"}, lo.Keys(fieldErrors))
}

func TestCreateListingRollsBackForAnotherMembersPhoto(t *testing.T) {
	env := createEnvironment(t)

	response := env.author.Post("/listings", createRequest(env.author, withPhotos(env.neighbor.UploadPhoto())))

	assert.Equal(t, map[string]string{"photoKeys": "media_not_found"}, response.GetFieldErrors())
	assert.Empty(t, listTitles(env.author, "mine=true"))
}

func TestCreateListingIsIdempotentUnderConcurrentRepeats(t *testing.T) {
	env := createEnvironment(t)
	setSubscription(env.neighbor, api.ListingKindOffered, api.ListingCategoryParking, true)
	request := createRequest(env.author)

	listingIDs := parallel.Times(6, func(int) uuid.UUID {
		return servertest.Decode[api.Listing](env.author.Post("/listings", request)).ID
	})

	assert.Len(t, lo.Uniq(listingIDs), 1)
	assert.Equal(t, []string{"listing.created"}, env.neighbor.ListNotificationKinds())
}

func TestCreateListingPublishesChangeOnlyInItsBuilding(t *testing.T) {
	env := createEnvironment(t)
	neighborSocket := env.neighbor.OpenSocket()
	outsiderSocket := env.server.CreateBuilding().CreateResident("1").OpenSocket()

	postListing(env.author)

	assert.Equal(t, []api.Resource{api.ResourceListings}, listChangedResources(t, neighborSocket))
	assert.Empty(t, outsiderSocket.DrainEvents())
}

func TestListingPhotoIsReadableOnlyInItsBuilding(t *testing.T) {
	env := createEnvironment(t)
	outsider := env.server.CreateBuilding().CreateResident("1")
	photoKey := env.author.UploadPhoto()

	postListing(env.author, withPhotos(photoKey))

	assert.Equal(t, http.StatusOK, env.neighbor.Get("/media/"+photoKey.String()).Status)
	assert.Equal(t, http.StatusNotFound, outsider.Get("/media/"+photoKey.String()).Status)
}

func TestUpdateListingReplacesContentAndKeepsExpiry(t *testing.T) {
	env := createEnvironment(t)
	expected := postListing(env.author)
	env.server.Clock.Advance(10 * day)

	env.author.Put(getPath(expected), createUpdate()).RequireSuccess()

	expected.Kind, expected.Category = api.ListingKindWanted, api.ListingCategoryItems
	expected.Title, expected.Body, expected.Price = "Ladder", "For one day.", "€5"
	assert.Equal(t, expected, reloadListing(env.neighbor, expected))
}

func TestUpdateListingDeletesOmittedPhotos(t *testing.T) {
	env := createEnvironment(t)
	retainedKey, omittedKey, addedKey := env.author.UploadPhoto(), env.author.UploadPhoto(), env.author.UploadPhoto()
	listing := postListing(env.author, withPhotos(retainedKey, omittedKey))

	updated := servertest.Decode[api.Listing](env.author.Put(getPath(listing), createUpdate(addedKey, retainedKey)))

	assert.Equal(t, []uuid.UUID{addedKey, retainedKey}, updated.PhotoKeys)
	assert.Equal(t, http.StatusNotFound, env.author.Get("/media/"+omittedKey.String()).Status)
}

func TestDeleteListingDeletesRowAndFiles(t *testing.T) {
	env := createEnvironment(t)
	listing := postListing(env.author, withPhotos(env.author.UploadPhoto()))

	env.author.Delete(getPath(listing)).RequireSuccess()
	env.server.RunJobs()

	assert.Equal(t, http.StatusNotFound, env.author.Get(getPath(listing)).Status)
	assert.Zero(t, env.server.CountStoredFiles())
}

func TestAuthorOperationsRejectEveryOtherMember(t *testing.T) {
	env := createEnvironment(t)
	listing := postListing(env.author)
	cases := map[string]struct {
		member   *servertest.Member
		expected int
	}{
		"same household":   {env.building.CreateResident("1"), http.StatusForbidden},
		"neighbor":         {env.neighbor, http.StatusForbidden},
		"owner":            {env.building.CreateOwner("1"), http.StatusForbidden},
		"building manager": {env.building.CreateBuildingManager(), http.StatusForbidden},
		"property manager": {env.manager, http.StatusForbidden},
		"other building":   {env.server.CreateBuilding().CreatePropertyManager(), http.StatusNotFound},
	}

	for name, testCase := range cases {
		member, path := testCase.member, getPath(listing)
		assert.Equal(t, testCase.expected, member.Put(path, createUpdate()).Status, name)
		assert.Equal(t, testCase.expected, reserveListing(member, listing, true).Status, name)
		assert.Equal(t, testCase.expected, member.Post(path+"/close", nil).Status, name)
		assert.Equal(t, testCase.expected, member.Post(path+"/reopen", nil).Status, name)
		assert.Equal(t, testCase.expected, member.Delete(path).Status, name)
	}
	assert.Equal(t, listing, reloadListing(env.author, listing))
}
