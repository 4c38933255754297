package moderation_test

import (
	"testing"

	"github.com/google/uuid"

	"foyer/internal/api"
	"foyer/internal/servertest"
)

type testEnvironment struct {
	server                     *servertest.Server
	building                   *servertest.Building
	reporter, subject, manager *servertest.Member
}

func createEnvironment(t *testing.T) testEnvironment {
	env := testEnvironment{server: servertest.CreateServer(t)}
	env.building = env.server.CreateBuilding()
	env.reporter = env.building.CreateMember("Maria Keller", api.RoleResident, "1")
	env.subject = env.building.CreateMember("David Novák", api.RoleResident, "2")
	env.manager = env.building.CreatePropertyManager()
	return env
}

func postListing(author *servertest.Member) uuid.UUID {
	return servertest.Decode[api.Listing](author.Post("/listings", api.CreateListingRequest{
		ClientID: uuid.New(), BuildingID: author.Membership.BuildingID,
		Kind: api.ListingKindOffered, Category: api.ListingCategoryServices, Title: "Cheap loans", Body: "Send your bank details.",
	})).ID
}

func createFlagRequest(targetType api.FlagTargetType, targetID uuid.UUID) api.CreateFlagRequest {
	return api.CreateFlagRequest{
		ClientID: uuid.New(), TargetType: targetType, TargetID: targetID, Reason: api.FlagReasonFraud, Note: new(" Please check. "),
	}
}

func postFlag(reporter *servertest.Member, targetType api.FlagTargetType, targetID uuid.UUID) *servertest.Response {
	return reporter.Post("/flags", createFlagRequest(targetType, targetID))
}

func listFlags(manager *servertest.Member) []api.Flag {
	return servertest.Decode[api.FlagPage](manager.Get("/flags")).Items
}

// createFlag flags a target as env.reporter and returns the flag as env.manager reads it.
func (env testEnvironment) createFlag(targetType api.FlagTargetType, targetID uuid.UUID) api.Flag {
	postFlag(env.reporter, targetType, targetID).RequireSuccess()
	return listFlags(env.manager)[0]
}

func dismissFlag(member *servertest.Member, flag api.Flag) *servertest.Response {
	return member.Post("/flags/"+flag.ID.String()+"/dismiss", nil)
}

func removeMessage(member *servertest.Member, flag api.Flag) *servertest.Response {
	return member.Post("/flags/"+flag.ID.String()+"/remove-message", nil)
}
