package seed

import (
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"

	"foyer/internal/api"
)

func (s *seeder) createListings(ctx context.Context) {
	s.setAge(60 * day)
	s.sendJSON(ctx, s.maria, http.MethodPut, "/listing-subscriptions", api.SetListingSubscriptionRequest{
		Kind: api.ListingKindOffered, Category: api.ListingCategoryParking, Subscribed: true,
	}, nil)
	s.createWantedListings(ctx)
	s.createOfferedListings(ctx)
	s.createFlaggedListing(ctx)
}

func (s *seeder) createWantedListings(ctx context.Context) {
	s.postListing(ctx, s.maria, 9*day, api.CreateListingRequest{
		Kind: api.ListingKindWanted, Category: api.ListingCategoryParking,
		Title: "Parking space for a small car", Price: new("Up to €70 a month"),
		Body: "I start a job outside the city in February and need somewhere to leave a small hatchback. Garage or courtyard, either is fine.",
	})
	s.postListing(ctx, s.lena, 16*day, api.CreateListingRequest{
		Kind: api.ListingKindWanted, Category: api.ListingCategoryOther,
		Title: "Company for a Sunday run",
		Body:  "An easy 6 km along the canal, leaving from the front door at nine. Slow enough to talk.",
	})
	s.postListing(ctx, s.omar, 27*time.Hour, api.CreateListingRequest{
		Kind: api.ListingKindWanted, Category: api.ListingCategoryServices,
		Title: "Cat sitter for one weekend",
		Body:  "We are away on the last weekend of the month. Miso needs food twice a day and ten minutes of attention. Happy to water your plants in return.",
	})
}

func (s *seeder) createOfferedListings(ctx context.Context) {
	boxes := s.postListing(ctx, s.maria, 41*day, api.CreateListingRequest{
		Kind: api.ListingKindOffered, Category: api.ListingCategoryItems,
		Title: "Twelve moving boxes", Price: new("Free"),
		Body: "Used once, dry and folded flat. Ring any evening.",
	})
	s.sendJSON(ctx, s.maria, http.MethodPost, "/listings/"+boxes.ID.String()+"/close", nil, nil)

	s.postListing(ctx, s.david, 6*day, api.CreateListingRequest{
		Kind: api.ListingKindOffered, Category: api.ListingCategoryItems,
		Title: "Mustard armchair", Price: new("€40"),
		Body:      "Comfortable, no stains, from a home without pets. I can help carry it to your floor.",
		PhotoKeys: []uuid.UUID{s.uploadFile(ctx, s.david, "armchair.jpg", drawArmchairPhoto())},
	})
	s.postListing(ctx, s.yusuf, 5*day, api.CreateListingRequest{
		BuildingID: s.elmHouse, Kind: api.ListingKindOffered, Category: api.ListingCategoryServices,
		Title: "Maths tutoring, years 5 to 10", Price: new("€15 an hour"),
		Body: "I study engineering and have two free afternoons a week.",
	})

	bicycle := s.postListing(ctx, s.sofia, 3*day, api.CreateListingRequest{
		Kind: api.ListingKindOffered, Category: api.ListingCategoryItems,
		Title: "Child’s bike, 20 inch", Price: new("Free"),
		Body: "Our daughter has outgrown it. Three gears, working lights and new tyres last spring. Right for ages six to nine.",
		PhotoKeys: []uuid.UUID{
			s.uploadFile(ctx, s.sofia, "bicycle.jpg", drawBicyclePhoto(fullFrame)),
			s.uploadFile(ctx, s.sofia, "handlebar.jpg", drawBicyclePhoto(handlebarFrame)),
		},
	})
	s.sendJSON(ctx, s.sofia, http.MethodPut, "/listings/"+bicycle.ID.String()+"/reservation", api.ReserveListingRequest{Reserved: true}, nil)

	s.postListing(ctx, s.lena, 2*time.Hour, api.CreateListingRequest{
		Kind: api.ListingKindOffered, Category: api.ListingCategoryParking,
		Title: "Garage space from February", Price: new("€65 a month"),
		Body: "We have sold our car, so our space in the underground garage is free from 1 February. Dry, well lit and close to the stairs. The remote for the gate is included.",
	})
}

func (s *seeder) createFlaggedListing(ctx context.Context) {
	advertisement := s.postListing(ctx, s.david, 12*day, api.CreateListingRequest{
		Kind: api.ListingKindOffered, Category: api.ListingCategoryServices,
		Title: "Cheaper electricity contracts",
		Body:  "I arrange energy contracts on commission. Send me your last bill and your bank details and I will switch you this week.",
	})
	s.setAge(5 * time.Hour)
	s.sendJSON(ctx, s.sofia, http.MethodPost, "/flags", api.CreateFlagRequest{
		ClientID: uuid.New(), TargetType: api.FlagTargetTypeListing, TargetID: advertisement.ID,
		Reason: api.FlagReasonSpam, Note: new("This is a sales pitch, and it asks for bank details."),
	}, nil)
}

// postListing posts in Linden Court unless request names a building.
func (s *seeder) postListing(ctx context.Context, author api.Session, age time.Duration, request api.CreateListingRequest) api.Listing {
	request.ClientID = uuid.New()
	if request.BuildingID == uuid.Nil {
		request.BuildingID = s.lindenCourt
	}
	s.setAge(age)
	var listing api.Listing
	s.sendJSON(ctx, author, http.MethodPost, "/listings", request, &listing)
	return listing
}
