package moderation_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foyer/internal/api"
	"foyer/internal/servertest"
)

func TestQueueRejectsEveryRoleButPropertyManager(t *testing.T) {
	env := createEnvironment(t)
	flag := env.createFlag(api.FlagTargetTypeListing, postListing(env.subject))

	for _, member := range []*servertest.Member{env.reporter, env.subject, env.building.CreateOwner("1"), env.building.CreateBuildingManager()} {
		assert.Equal(t, http.StatusForbidden, member.Get("/flags").Status, member.Membership.Role)
		assert.Equal(t, http.StatusNotFound, dismissFlag(member, flag).Status, member.Membership.Role)
	}
}

func TestQueueExcludesBuildingsWhereTheManagerIsOnlyResident(t *testing.T) {
	env := createEnvironment(t)
	foreignManager := env.server.CreateBuilding().CreatePropertyManager()
	env.building.AddMembership(foreignManager, api.RoleResident, "3")

	flag := env.createFlag(api.FlagTargetTypeListing, postListing(env.subject))

	assert.Empty(t, listFlags(foreignManager))
	assert.Equal(t, http.StatusNotFound, dismissFlag(foreignManager, flag).Status)
}

func TestListFlagsPaginatesNewestFirst(t *testing.T) {
	env := createEnvironment(t)
	older := env.createFlag(api.FlagTargetTypeMember, env.subject.ID)
	newer := env.createFlag(api.FlagTargetTypeListing, postListing(env.subject))

	firstPage := servertest.Decode[api.FlagPage](env.manager.Get("/flags?limit=1"))
	require.NotNil(t, firstPage.NextCursor)
	secondPage := servertest.Decode[api.FlagPage](env.manager.Get("/flags?limit=1&cursor=" + *firstPage.NextCursor))

	assert.Equal(t, []api.Flag{newer}, firstPage.Items)
	assert.Equal(t, api.FlagPage{Items: []api.Flag{older}}, secondPage)
}

func TestDismissFlagClosesFlagAndKeepsListing(t *testing.T) {
	env := createEnvironment(t)
	flag := env.createFlag(api.FlagTargetTypeListing, postListing(env.subject))

	dismissFlag(env.manager, flag).RequireSuccess()

	assert.Empty(t, listFlags(env.manager))
	assert.Equal(t, http.StatusOK, env.reporter.Get("/listings/"+flag.TargetID.String()).Status)
	assert.Empty(t, env.subject.ListNotificationKinds())
}

func TestDismissFlagPublishesChangeToOtherManagers(t *testing.T) {
	env := createEnvironment(t)
	flag := env.createFlag(api.FlagTargetTypeMember, env.subject.ID)
	socket := env.building.CreatePropertyManager().OpenSocket()

	dismissFlag(env.manager, flag).RequireSuccess()

	assert.Contains(t, servertest.WaitForEvent[api.ChangedEvent](socket, "changed").Resources, api.ResourceFlags)
}

func TestRemoveListingClosesAllOfItsFlags(t *testing.T) {
	env := createEnvironment(t)
	listingID := postListing(env.subject)
	env.createFlag(api.FlagTargetTypeListing, listingID)
	postFlag(env.building.CreateOwner("3"), api.FlagTargetTypeListing, listingID).RequireSuccess()
	memberFlag := env.createFlag(api.FlagTargetTypeMember, env.subject.ID)

	env.manager.Post("/listings/"+listingID.String()+"/remove", api.RemoveListingRequest{Reason: "Fraud"}).RequireSuccess()

	assert.Equal(t, []api.Flag{memberFlag}, listFlags(env.manager))
}

func TestDeleteListingDeletesItsFlags(t *testing.T) {
	env := createEnvironment(t)
	flag := env.createFlag(api.FlagTargetTypeListing, postListing(env.subject))

	env.subject.Delete("/listings/" + flag.TargetID.String()).RequireSuccess()

	assert.Empty(t, listFlags(env.manager))
}

func TestRemoveFlaggedMessageLeavesListingFlagOpen(t *testing.T) {
	env := createEnvironment(t)
	flag := env.createFlag(api.FlagTargetTypeListing, postListing(env.subject))

	assert.Equal(t, "flag_without_message", removeMessage(env.manager, flag).GetProblem().Reason)
	assert.Equal(t, []api.Flag{flag}, listFlags(env.manager))
}
