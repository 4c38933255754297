package seed

import (
	"context"
	"net/http"

	"github.com/google/uuid"

	"foyer/internal/api"
)

const houseRules = `Quiet hours are from 22:00 to 07:00, and all day on Sundays and public holidays.

Stairs and corridors are escape routes. Please keep bicycles and prams in the cellar.

Sort your waste, and flatten cardboard before it goes into the blue bin.

Keep the front door closed, but never lock it.`

const emergencyInstructions = `Fire or danger to life: call 112 first.
Smell of gas: touch no switches, leave and call from outside.
Burst pipe: close the main valve in the cellar.`

// The phone numbers are from the range that the Bundesnetzagentur reserves for fiction.
var contacts = []api.Contact{
	{Kind: api.ContactKindEmergency, Name: "24-hour emergency service", Phone: "+49 30 23125 110", Note: "Water, heating and electricity"},
	{Kind: api.ContactKindEmergency, Name: "Elevator rescue", Phone: "+49 30 23125 220", Note: "If someone is trapped"},
	{Kind: api.ContactKindOffice, Name: "Weiss Property Management", Phone: "+49 30 23125 400", Email: "office@foyer.test", Note: "Monday to Friday, 9:00 to 16:00"},
	{Kind: api.ContactKindOffice, Name: "Jonas Berg", Phone: "+49 30 23125 415", Note: "Building manager, on site on weekday mornings"},
}

func (s *seeder) createBuildingDetails(ctx context.Context) {
	for _, buildingID := range []uuid.UUID{s.lindenCourt, s.elmHouse} {
		path := "/buildings/" + buildingID.String()
		var details api.UpdateBuildingRequest
		s.sendJSON(ctx, s.anna, http.MethodGet, path, nil, &details)
		details.HouseRules, details.EmergencyInstructions, details.Contacts = new(houseRules), new(emergencyInstructions), contacts
		s.sendJSON(ctx, s.anna, http.MethodPut, path, details, nil)
	}

	var lostInvitation api.Invitation
	s.setAge(9 * day)
	s.sendJSON(ctx, s.anna, http.MethodPost, "/buildings/"+s.lindenCourt.String()+"/invitations", api.CreateInvitationRequest{
		Role: api.RoleOwner, UnitID: new(s.factory.EnsureUnit(ctx, s.lindenCourt, "3rd floor left")),
	}, &lostInvitation)
	s.setAge(2 * day)
	s.sendJSON(ctx, s.anna, http.MethodPost, "/invitations/"+lostInvitation.ID.String()+"/reissue", api.ReissueInvitationRequest{ClientID: uuid.New()}, nil)
}
