package notifications_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"foyer/internal/api"
)

func TestRegisterDeviceMovesTokenToNewAccount(t *testing.T) {
	s := createScenario(t)
	neighbor := s.building.CreateResident("2")
	s.resident.RegisterDevice("phone")
	s.commitEvent()

	neighbor.RegisterDevice("phone")
	s.commitEvent(addRecipient(neighbor))
	s.RunJobs()

	assert.Empty(t, s.Push.ListPushes(s.resident.ID))
	assert.Len(t, s.Push.ListPushes(neighbor.ID), 1)
}

func TestRegisterDeviceReplacesTokenOfSameSession(t *testing.T) {
	s := createScenario(t)
	s.resident.RegisterDevice("old")
	s.resident.SignInAgain().RegisterDevice("tablet")

	s.resident.RegisterDevice("new")
	s.commitEvent()
	s.RunJobs()

	assert.ElementsMatch(t, []string{"new", "tablet"}, s.listPushedTokens())
}

func TestUnregisterDeviceKeepsTokensOfOtherSessions(t *testing.T) {
	s := createScenario(t)
	s.resident.RegisterDevice("phone")
	s.resident.SignInAgain().RegisterDevice("tablet")

	s.resident.Delete("/me/device").RequireSuccess()
	s.commitEvent()
	s.RunJobs()

	assert.Equal(t, []string{"tablet"}, s.listPushedTokens())
}

func TestRegisterDeviceRejectsInvalidField(t *testing.T) {
	s := createScenario(t)
	for field, request := range map[string]api.RegisterDeviceRequest{
		"timeZone": {Token: "phone", Platform: api.DevicePlatformIos, TimeZone: "Europe/Nowhere"},
		"token":    {Token: "📱", Platform: api.DevicePlatformIos, TimeZone: "UTC"},
	} {
		assert.Equal(t, map[string]string{field: "invalid"}, s.resident.Put("/me/device", request).GetFieldErrors())
	}
}
