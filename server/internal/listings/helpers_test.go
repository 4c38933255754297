package listings_test

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"foyer/internal/api"
	"foyer/internal/servertest"
)

const day = 24 * time.Hour

type testEnvironment struct {
	server                    *servertest.Server
	building                  *servertest.Building
	author, neighbor, manager *servertest.Member
}

func createEnvironment(t *testing.T) testEnvironment {
	server := servertest.CreateServer(t)
	building := server.CreateBuilding()
	return testEnvironment{
		server: server, building: building,
		author: building.CreateResident("1"), neighbor: building.CreateResident("2"), manager: building.CreatePropertyManager(),
	}
}

type requestOption func(*api.CreateListingRequest)

func withTitle(title string) requestOption {
	return func(request *api.CreateListingRequest) { request.Title = title }
}

func withTopic(kind api.ListingKind, category api.ListingCategory) requestOption {
	return func(request *api.CreateListingRequest) { request.Kind, request.Category = kind, category }
}

func withPhotos(keys ...uuid.UUID) requestOption {
	return func(request *api.CreateListingRequest) { request.PhotoKeys = keys }
}

// createRequest describes an offered parking listing in the author's first building.
func createRequest(author *servertest.Member, options ...requestOption) api.CreateListingRequest {
	request := api.CreateListingRequest{
		ClientID: uuid.New(), BuildingID: author.Membership.BuildingID,
		Kind: api.ListingKindOffered, Category: api.ListingCategoryParking, Title: "Garage space", Body: "Next to the stairs.",
	}
	for _, applyOption := range options {
		applyOption(&request)
	}
	return request
}

func createUpdate(photoKeys ...uuid.UUID) api.UpdateListingRequest {
	return api.UpdateListingRequest{
		Kind: api.ListingKindWanted, Category: api.ListingCategoryItems,
		Title: "Ladder", Body: "For one day.", Price: new("€5"), PhotoKeys: photoKeys,
	}
}

func postListing(author *servertest.Member, options ...requestOption) api.Listing {
	return servertest.Decode[api.Listing](author.Post("/listings", createRequest(author, options...)))
}

func getPath(listing api.Listing) string {
	return "/listings/" + listing.ID.String()
}

func reloadListing(reader *servertest.Member, listing api.Listing) api.Listing {
	return servertest.Decode[api.Listing](reader.Get(getPath(listing)))
}

func reserveListing(member *servertest.Member, listing api.Listing, reserved bool) *servertest.Response {
	return member.Put(getPath(listing)+"/reservation", api.ReserveListingRequest{Reserved: reserved})
}

func removeListing(member *servertest.Member, listing api.Listing) *servertest.Response {
	return member.Post(getPath(listing)+"/remove", api.RemoveListingRequest{Reason: "No advertising."})
}

func listTitles(reader *servertest.Member, query string) []string {
	page := servertest.Decode[api.ListingPage](reader.Get("/listings?" + query))
	return lo.Map(page.Items, func(listing api.Listing, _ int) string { return listing.Title })
}

func listChangedResources(t *testing.T, socket *servertest.Socket) []api.Resource {
	var resources []api.Resource
	for _, frame := range socket.DrainEvents() {
		var event api.ChangedEvent
		require.NoError(t, json.Unmarshal(frame.Data, &event))
		resources = append(resources, event.Resources...)
	}
	return resources
}
