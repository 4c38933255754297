package privacy_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foyer/internal/api"
	"foyer/internal/servertest"
)

func TestRequestDeletionRequiresPassword(t *testing.T) {
	f := createFixture(t)

	response := f.resident.Post("/me/deletion", api.AccountDeletionRequest{Password: "wrong password"})

	assert.Equal(t, map[string]string{"password": "password_wrong"}, response.GetFieldErrors())
	assert.Empty(t, listRequests(f.manager))
}

func TestRequestDeletionEndsEverySession(t *testing.T) {
	f := createFixture(t)
	otherDevice := f.resident.SignInAgain()

	requestDeletion(f.resident)

	assert.Equal(t, http.StatusUnauthorized, f.resident.Get("/me").Status)
	assert.Equal(t, http.StatusUnauthorized, otherDevice.Get("/me").Status)
}

func TestRequestDeletionClosesSockets(t *testing.T) {
	f := createFixture(t)
	socket := f.resident.OpenSocket()

	requestDeletion(f.resident)

	assert.Positive(t, socket.WaitForClose())
}

func TestRequestDeletionRemovesPushTokens(t *testing.T) {
	f := createFixture(t)
	f.resident.RegisterDevice("push-token")

	requestDeletion(f.resident)

	assert.Empty(t, f.queryStrings("SELECT token FROM device_tokens"))
}

func TestRequestDeletionBlocksSignIn(t *testing.T) {
	f := createFixture(t)

	requestDeletion(f.resident)

	response := f.SignIn(f.resident.Email, f.resident.Password)
	assert.Equal(t, http.StatusUnauthorized, response.Status)
}

func TestRequestDeletionBlocksPasswordReset(t *testing.T) {
	f := createFixture(t)
	requestDeletion(f.resident)

	f.CreateAnonymousClient().Post("/auth/password-reset", api.PasswordResetRequest{Email: f.resident.Email}).RequireSuccess()
	f.RunJobs()

	assert.Empty(t, f.Mail.ListMessages(f.resident.Email))
}

func TestRequestDeletionHidesListings(t *testing.T) {
	f := createFixture(t)
	listingID := f.createListing(f.resident, "Bicycle")

	requestDeletion(f.resident)

	assert.Equal(t, http.StatusNotFound, f.neighbor.Get("/listings/"+listingID.String()).Status)
}

func TestRequestDeletionHidesName(t *testing.T) {
	f := createFixture(t)
	reportPath := f.createReport(f.resident, "The pipe is leaking")
	sendMessage(f.resident, f.manager, "Hello")

	requestDeletion(f.resident)

	for _, path := range []string{reportPath, "/conversations", "/notifications", "/recipients", "/buildings/" + f.building.ID.String() + "/members"} {
		response := f.manager.Get(path)
		response.RequireSuccess()
		assert.NotContains(t, string(response.Body), surname, path)
	}
}

func TestRequestDeletionEndsOccupancyOfLastMember(t *testing.T) {
	f := createFixture(t)

	requestDeletion(f.resident)

	occupiedUnits := f.queryStrings("SELECT label FROM units JOIN occupancies ON unit_id = units.id WHERE ended_at IS NULL")
	assert.Equal(t, []string{"2B"}, occupiedUnits)
}

func TestRequestDeletionNotifiesOnlyPropertyManagersOfBuilding(t *testing.T) {
	f := createFixture(t)
	others := []*servertest.Member{f.neighbor, f.building.CreateBuildingManager(), f.CreateBuilding().CreatePropertyManager()}

	requestDeletion(f.resident)

	assert.Equal(t, []string{"deletion.requested"}, f.manager.ListNotificationKinds())
	for _, member := range others {
		assert.Empty(t, member.ListNotificationKinds())
	}
}

func TestDeletionNotificationText(t *testing.T) {
	f := createFixture(t)

	requestDeletion(f.resident)

	inbox := f.manager.ListInbox()
	require.Len(t, inbox, 1)
	assert.Equal(t, "New deletion request", inbox[0].Title)
	assert.Equal(t, "A member has asked for their account to be deleted.", inbox[0].Body)
}
