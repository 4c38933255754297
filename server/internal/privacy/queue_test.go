package privacy_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foyer/internal/api"
	"foyer/internal/servertest"
)

func TestListDeletionRequestsShowsRequesterAndDueDate(t *testing.T) {
	f := createFixture(t)
	requestDeletion(f.resident)

	request := listRequests(f.manager)[0]

	assert.Equal(t, displayName, request.DisplayName)
	assert.Equal(t, 28*day, request.DueAt.Sub(request.RequestedAt))
}

func TestListDeletionRequestsNamesOnlyManagedBuildings(t *testing.T) {
	f := createFixture(t)
	f.CreateBuilding().AddMembership(f.resident, api.RoleOwner, "9Z")
	requestDeletion(f.resident)

	assert.Equal(t, []string{"Linden Court"}, listRequests(f.manager)[0].BuildingNames)
}

func TestListDeletionRequestsPaginatesOldestFirst(t *testing.T) {
	f := createFixture(t)
	requestDeletion(f.resident)
	requestDeletion(f.neighbor)

	first := servertest.Decode[api.DeletionRequestPage](f.manager.Get("/deletion-requests?limit=1"))
	require.NotNil(t, first.NextCursor)
	second := servertest.Decode[api.DeletionRequestPage](f.manager.Get("/deletion-requests?limit=1&cursor=" + *first.NextCursor))

	assert.Equal(t, f.resident.Email, first.Items[0].Email)
	assert.Equal(t, f.neighbor.Email, second.Items[0].Email)
	assert.Nil(t, second.NextCursor)
}

func TestListDeletionRequestsExcludesOtherBuildings(t *testing.T) {
	f := createFixture(t)
	requestDeletion(f.resident)

	assert.Empty(t, listRequests(f.CreateBuilding().CreatePropertyManager()))
}

func TestListDeletionRequestsRequiresPropertyManager(t *testing.T) {
	f := createFixture(t)

	for _, member := range []*servertest.Member{f.neighbor, f.building.CreateOwner("1A"), f.building.CreateBuildingManager()} {
		assert.Equal(t, http.StatusForbidden, member.Get("/deletion-requests").Status, member.Membership.Role)
	}
}

func TestProcessDeletionRequestRequiresPropertyManagerOfBuilding(t *testing.T) {
	f := createFixture(t)
	requestDeletion(f.resident)

	for _, member := range []*servertest.Member{f.neighbor, f.building.CreateBuildingManager(), f.CreateBuilding().CreatePropertyManager()} {
		assert.Equal(t, http.StatusNotFound, member.Post(f.getProcessPath(), nil).Status, member.Membership.Role)
	}
}

func TestScheduledErasureProcessesOnlyDueRequests(t *testing.T) {
	f := createFixture(t)
	requestDeletion(f.resident)
	f.Clock.Advance(day)
	requestDeletion(f.neighbor)

	f.Clock.Advance(27 * day)
	f.RunScheduledTasks()

	assert.ElementsMatch(t, []string{f.neighbor.Email, f.manager.Email}, f.queryStrings("SELECT email FROM users"))
}

func TestScheduledErasureProcessesRequestsThatNoManagerSees(t *testing.T) {
	f := createFixture(t)
	f.manager.Delete("/memberships/" + f.resident.Membership.ID.String()).RequireSuccess()
	requestDeletion(f.resident)
	requestDeletion(f.manager)

	f.Clock.Advance(28 * day)
	f.RunScheduledTasks()

	assert.Equal(t, []string{f.neighbor.Email}, f.queryStrings("SELECT email FROM users"))
}
