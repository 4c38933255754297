package moderation_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"

	"foyer/internal/api"
	"foyer/internal/servertest"
)

func TestCreateFlagQueuesListingWithItsContent(t *testing.T) {
	env := createEnvironment(t)
	listingID := postListing(env.subject)

	actual := env.createFlag(api.FlagTargetTypeListing, listingID)

	expected := api.Flag{
		ID: actual.ID, CreatedAt: actual.CreatedAt, BuildingID: env.building.ID,
		TargetType: api.FlagTargetTypeListing, TargetID: listingID, Reason: api.FlagReasonFraud, Note: "Please check.",
		Title: "Cheap loans", Text: "Send your bank details.", PhotoKeys: []uuid.UUID{},
		FlaggedBy:           &api.Person{ID: env.reporter.ID, DisplayName: "Maria Keller"},
		Subject:             api.Person{ID: env.subject.ID, DisplayName: "David Novák", Role: new(api.RoleResident)},
		SubjectMembershipID: &env.subject.Membership.ID,
	}
	assert.Equal(t, expected, actual)
}

func TestCreateFlagQueuesMember(t *testing.T) {
	env := createEnvironment(t)

	flag := env.createFlag(api.FlagTargetTypeMember, env.subject.ID)

	assert.Equal(t, api.FlagTargetTypeMember, flag.TargetType)
	assert.Equal(t, env.subject.ID, flag.TargetID)
	assert.Equal(t, &env.subject.Membership.ID, flag.SubjectMembershipID)
}

func TestCreateFlagNotifiesOnlyPropertyManagersOfTheBuilding(t *testing.T) {
	env := createEnvironment(t)
	others := []*servertest.Member{
		env.reporter, env.subject, env.building.CreateBuildingManager(), env.server.CreateBuilding().CreatePropertyManager(),
	}

	env.createFlag(api.FlagTargetTypeListing, postListing(env.subject))

	assert.Equal(t, []string{"flag.created"}, env.manager.ListNotificationKinds())
	for _, member := range others {
		assert.Empty(t, member.ListNotificationKinds(), member.Membership.Role)
	}
}

func TestFlagNotificationNamesTargetTypeAndReason(t *testing.T) {
	env := createEnvironment(t)
	env.createFlag(api.FlagTargetTypeListing, postListing(env.subject))

	notification := env.manager.ListInbox()[0]

	assert.Equal(t, "A listing was flagged", notification.Title)
	assert.Equal(t, "Reason: Suspected fraud", notification.Body)
	assert.Equal(t, "/manage/flags", notification.URL)
}

func TestCreateFlagRejectsTargetsOutsideTheReportersBuildings(t *testing.T) {
	env := createEnvironment(t)
	outsider := env.server.CreateBuilding().CreateResident("1")

	assert.Equal(t, http.StatusNotFound, postFlag(outsider, api.FlagTargetTypeListing, postListing(env.subject)).Status)
	assert.Equal(t, http.StatusNotFound, postFlag(outsider, api.FlagTargetTypeMember, env.subject.ID).Status)
}

func TestCreateFlagRejectsUnknownTargets(t *testing.T) {
	env := createEnvironment(t)

	for _, targetType := range []api.FlagTargetType{api.FlagTargetTypeListing, api.FlagTargetTypeMessage, api.FlagTargetTypeMember} {
		assert.Equal(t, http.StatusNotFound, postFlag(env.reporter, targetType, uuid.New()).Status, targetType)
	}
}

func TestCreateFlagRejectsOwnContent(t *testing.T) {
	env := createEnvironment(t)

	assert.Equal(t, "flag_own_content", postFlag(env.subject, api.FlagTargetTypeListing, postListing(env.subject)).GetProblem().Reason)
	assert.Equal(t, "flag_own_content", postFlag(env.subject, api.FlagTargetTypeMember, env.subject.ID).GetProblem().Reason)
}

func TestCreateFlagIsIdempotentUnderConcurrentRepeats(t *testing.T) {
	env := createEnvironment(t)
	request := createFlagRequest(api.FlagTargetTypeListing, postListing(env.subject))

	statuses := parallel.Times(6, func(int) int { return env.reporter.Post("/flags", request).Status })

	assert.Equal(t, []int{http.StatusNoContent}, lo.Uniq(statuses))
	assert.Len(t, listFlags(env.manager), 1)
	assert.Len(t, env.manager.ListNotificationKinds(), 1)
}

func TestCreateFlagAllowsOneOpenFlagPerReporterAndTarget(t *testing.T) {
	env := createEnvironment(t)
	flag := env.createFlag(api.FlagTargetTypeMember, env.subject.ID)

	assert.Equal(t, "already_flagged", postFlag(env.reporter, api.FlagTargetTypeMember, env.subject.ID).GetProblem().Reason)

	dismissFlag(env.manager, flag).RequireSuccess()
	assert.Equal(t, http.StatusNoContent, postFlag(env.reporter, api.FlagTargetTypeMember, env.subject.ID).Status)
}

func TestFlagOnPropertyManagerIsInvisibleToThatManager(t *testing.T) {
	env := createEnvironment(t)
	flaggedManager := env.building.CreatePropertyManager()
	listingID := postListing(flaggedManager)
	socket := flaggedManager.OpenSocket()

	env.createFlag(api.FlagTargetTypeMember, flaggedManager.ID)
	flag := env.createFlag(api.FlagTargetTypeListing, listingID)

	assert.Empty(t, listFlags(flaggedManager))
	assert.Empty(t, flaggedManager.ListNotificationKinds())
	assert.Empty(t, socket.DrainEvents())
	assert.Equal(t, http.StatusNotFound, dismissFlag(flaggedManager, flag).Status)
}

func TestCreateFlagPrefersSharedBuildingWithAnotherPropertyManager(t *testing.T) {
	env := createEnvironment(t)
	secondBuilding := env.server.CreateBuilding()
	secondBuilding.AddMembership(env.reporter, api.RoleOwner, "1")
	secondBuilding.AddMembership(env.manager, api.RolePropertyManager, "")
	secondManager := secondBuilding.CreatePropertyManager()

	postFlag(env.reporter, api.FlagTargetTypeMember, env.manager.ID).RequireSuccess()

	assert.Len(t, listFlags(secondManager), 1)
}

func TestCreateFlagRejectsFlagOnOnlyPropertyManager(t *testing.T) {
	env := createEnvironment(t)

	response := postFlag(env.reporter, api.FlagTargetTypeMember, env.manager.ID)

	assert.Equal(t, "flag_without_reviewer", response.GetProblem().Reason)
	assert.Empty(t, listFlags(env.building.CreatePropertyManager()))
}
