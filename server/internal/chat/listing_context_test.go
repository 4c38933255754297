package chat_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"foyer/internal/api"
	"foyer/internal/servertest"
)

func createListing(author *servertest.Member, buildingID uuid.UUID) api.Listing {
	return servertest.Decode[api.Listing](author.Post("/listings", map[string]any{
		"clientId": uuid.New(), "buildingId": buildingID, "kind": "offered", "category": "parking",
		"title": "Garage space", "body": "Next to the stairs.", "price": "€65", "photoKeys": []uuid.UUID{author.UploadPhoto()},
	}))
}

func (f *chatFixture) startWithListing(listingID uuid.UUID) *servertest.Response {
	return f.maria.Post("/conversations", api.CreateConversationRequest{RecipientID: f.lena.ID, ListingID: &listingID})
}

func TestListingBecomesContextForBothMembers(t *testing.T) {
	chat := createChat(t)
	listing := createListing(chat.lena, chat.building.ID)

	conversation := servertest.Decode[api.Conversation](chat.startWithListing(listing.ID))

	expected := &api.ListingContext{
		ID: listing.ID, Kind: api.ListingKindOffered, Category: api.ListingCategoryParking,
		Title: "Garage space", Price: "€65", PhotoKey: &listing.PhotoKeys[0],
	}
	assert.Equal(t, expected, conversation.Listing)
	assert.Equal(t, expected, startConversation(chat.lena, chat.maria).Listing)
}

func TestListingOfThirdMemberIsRejectedAsContext(t *testing.T) {
	chat := createChat(t)
	listing := createListing(chat.building.CreateOwner("3C"), chat.building.ID)

	assert.Equal(t, http.StatusNotFound, chat.startWithListing(listing.ID).Status)
}

func TestListingOfAnotherBuildingIsRejectedAsContext(t *testing.T) {
	chat := createChat(t)
	otherBuilding := chat.server.CreateBuilding()
	otherBuilding.AddMembership(chat.lena, api.RoleOwner, "3C")

	assert.Equal(t, http.StatusNotFound, chat.startWithListing(createListing(chat.lena, otherBuilding.ID).ID).Status)
}

func TestRemovedListingIsOmittedFromContext(t *testing.T) {
	chat := createChat(t)
	listing := createListing(chat.lena, chat.building.ID)
	chat.startWithListing(listing.ID).RequireSuccess()

	chat.building.CreatePropertyManager().Post("/listings/"+listing.ID.String()+"/remove", api.RemoveListingRequest{Reason: "Commercial advertising"}).RequireSuccess()

	assert.Nil(t, chat.getConversation(chat.maria).Listing)
}

func TestBlockedUserCannotSetListingContext(t *testing.T) {
	chat := createChat(t)
	blockUser(chat.lena, chat.maria)

	chat.startWithListing(createListing(chat.lena, chat.building.ID).ID).RequireSuccess()

	assert.Nil(t, chat.getConversation(chat.lena).Listing)
}
