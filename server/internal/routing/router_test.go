package routing_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"foyer/internal/api"
	"foyer/internal/servertest"
)

func createResident(t *testing.T) *servertest.Member {
	return servertest.CreateServer(t).CreateBuilding().CreateResident("1A")
}

func TestOversizedJSONBodyIsRefusedWithItsLimit(t *testing.T) {
	problem := createResident(t).Post("/me/memberships", api.InvitationCodeRequest{Code: strings.Repeat("A", 1<<20)}).GetProblem()

	assert.Equal(t, http.StatusRequestEntityTooLarge, problem.Status)
	assert.EqualValues(t, 1<<20, *problem.Limit)
}

func TestPageSizeOver100IsRefusedWithItsLimit(t *testing.T) {
	problem := createResident(t).Get("/reports?limit=101").GetProblem()

	assert.Equal(t, []api.FieldError{{Field: "limit", Reason: "too_large", Limit: new(int64(100))}}, problem.Errors)
}

func TestLengthLimitCountsCodePoints(t *testing.T) {
	response := createResident(t).Post("/me/memberships", api.InvitationCodeRequest{Code: strings.Repeat("🏠", 32)})

	assert.Equal(t, map[string]string{"code": "code_invalid"}, response.GetFieldErrors())
}

func TestCaseVariantOfPropertyDoesNotBypassValidation(t *testing.T) {
	response := createResident(t).Post("/me/memberships", map[string]string{"code": "A", "CODE": strings.Repeat("A", 33)})

	assert.Equal(t, map[string]string{"body": "invalid"}, response.GetFieldErrors())
}

func TestNULCharacterIsRefused(t *testing.T) {
	response := createResident(t).Post("/me/memberships", api.InvitationCodeRequest{Code: "A\x00"})

	assert.Equal(t, "invalid_value", response.GetProblem().Reason)
}

func TestMalformedIDIsNotFound(t *testing.T) {
	assert.Equal(t, http.StatusNotFound, createResident(t).Get("/media/1").Status)
}

func TestAuthenticationPrecedesValidation(t *testing.T) {
	response := servertest.CreateServer(t).CreateAnonymousClient().Post("/reports", "invalid")

	assert.Equal(t, http.StatusUnauthorized, response.Status)
}
