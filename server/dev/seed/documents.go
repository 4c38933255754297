package seed

import (
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"

	"foyer/dev/fixture"
	"foyer/internal/api"
)

type seedDocument struct {
	age         time.Duration
	folder      api.DocumentFolder
	title, text string
	audience    api.DocumentAudience
	// household is a member of the addressed household of a unit document.
	household api.Session
	openedBy  []api.Session
}

func (s *seeder) createDocuments(ctx context.Context) {
	const all, owners, unit = api.DocumentAudienceAll, api.DocumentAudienceOwners, api.DocumentAudienceUnit
	for _, document := range []seedDocument{
		{
			age: 110 * day, folder: api.DocumentFolderContracts, audience: unit, household: s.maria, openedBy: []api.Session{s.maria},
			title: "Tenancy agreement", text: "Three rooms, kitchen, bathroom and balcony on the 3rd floor, 74 m², with cellar compartment 7.",
		},
		{
			age: 100 * day, folder: api.DocumentFolderOther, audience: all,
			title: "Energy certificate", text: "Final energy demand: 96 kWh per m² and year, class C. District heating.",
		},
		{
			age: 90 * day, folder: api.DocumentFolderMeetingMinutes, audience: owners, openedBy: []api.Session{s.omar, s.anna},
			title: "Minutes of the last owners’ meeting", text: "The accounts were approved. The management will obtain three quotes for the roof insulation.",
		},
		{
			age: 75 * day, folder: api.DocumentFolderContracts, audience: owners,
			title: "Elevator service contract", text: "Four inspections a year and an emergency service around the clock.",
		},
		{
			age: 20 * day, folder: api.DocumentFolderOther, audience: all, openedBy: []api.Session{s.maria, s.lena, s.omar, s.anna},
			title: "Waste collection calendar", text: "Household waste: Monday\nPackaging: Wednesday\nPaper: Friday",
		},
		{
			age: 5 * day, folder: api.DocumentFolderOperatingCosts, audience: unit, household: s.omar,
			title: "Service charge statement", text: "Share of the costs: €3,412.80\nAdvance payments: €3,360.00\nBalance due: €52.80",
		},
		{
			age: 3 * day, folder: api.DocumentFolderOperatingCosts, audience: unit, household: s.lena,
			title: "Operating-cost statement", text: "Share of the costs: €1,902.15\nAdvance payments: €1,860.00\nBalance due: €42.15",
		},
		{
			age: 3 * day, folder: api.DocumentFolderOperatingCosts, audience: unit, household: s.maria,
			title: "Operating-cost statement", text: "Share of the costs: €2,134.60\nAdvance payments: €2,220.00\nYour credit: €85.40",
		},
		{
			age: 25 * time.Hour, folder: api.DocumentFolderHouseRules, audience: all, openedBy: []api.Session{s.lena},
			title: "House rules", text: "Quiet hours are from 22:00 to 7:00.\nThe stairwell is an escape route and stays clear.\nPrams may stand under the stairs.",
		},
	} {
		s.createDocument(ctx, document)
	}
}

func (s *seeder) createDocument(ctx context.Context, document seedDocument) {
	s.setAge(document.age)
	request := api.CreateDocumentRequest{
		ClientID: uuid.New(), BuildingID: s.lindenCourt, Folder: document.folder, Title: document.title, Audience: document.audience,
		FileKey: s.uploadFile(ctx, s.anna, document.title+".pdf", fixture.CreatePDF(document.title, document.text)),
	}
	if document.audience == api.DocumentAudienceUnit {
		membership := document.household.User.Memberships[0]
		request.UnitID, request.UnitRoles = membership.UnitID, []api.UnitRole{api.UnitRole(membership.Role)}
	}
	var created api.Document
	s.sendJSON(ctx, s.anna, http.MethodPost, "/documents", request, &created)
	for _, reader := range document.openedBy {
		s.sendJSON(ctx, reader, http.MethodPost, "/documents/"+created.ID.String()+"/opened", nil, nil)
	}
}
