package auth_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foyer/internal/api"
	"foyer/internal/ratelimit"
	"foyer/internal/servertest"
)

func createCode(server *servertest.Server) string {
	return server.CreateBuilding().CreateInvitationCode(api.RoleResident, "1A", time.Hour)
}

func createRegistration(code string) api.RegisterRequest {
	return api.RegisterRequest{Code: code, Email: "maria@example.org", Password: "long enough", DisplayName: "Maria", AcceptedHouseRules: true}
}

func checkCode(server *servertest.Server, code string) *servertest.Response {
	return server.CreateAnonymousClient().Post("/auth/invite/check", api.InvitationCodeRequest{Code: code})
}

func registerUser(server *servertest.Server, registration api.RegisterRequest) *servertest.Response {
	return server.CreateAnonymousClient().Post("/auth/register", registration)
}

func TestCheckInvitationIgnoresCaseSpacesAndHyphens(t *testing.T) {
	server := servertest.CreateServer(t)
	code := strings.ToLower(createCode(server))

	preview := servertest.Decode[api.InvitationPreview](checkCode(server, " "+code[:4]+" - "+code[4:]))

	assert.Equal(t, "1A", *preview.UnitLabel)
}

func TestCheckInvitationRejectsUnknownCode(t *testing.T) {
	response := checkCode(servertest.CreateServer(t), "AAAAAAAA")

	assert.Equal(t, http.StatusUnprocessableEntity, response.Status)
	assert.Equal(t, "code_invalid", response.GetProblem().Reason)
}

func TestCheckInvitationLimitsUnknownCodesPerAddress(t *testing.T) {
	server := servertest.CreateServer(t)
	for range ratelimit.AddressFailures.Limit {
		checkCode(server, "AAAAAAAA")
	}

	assert.Equal(t, http.StatusTooManyRequests, checkCode(server, createCode(server)).Status)
}

func TestCheckInvitationDoesNotLimitValidCodes(t *testing.T) {
	server := servertest.CreateServer(t)
	code := createCode(server)
	for range ratelimit.AddressFailures.Limit {
		checkCode(server, code)
	}

	assert.Equal(t, http.StatusOK, checkCode(server, code).Status)
}

func TestRegisterGrantsMembershipOfCode(t *testing.T) {
	server := servertest.CreateServer(t)

	session := servertest.Decode[api.Session](registerUser(server, createRegistration(createCode(server))))

	require.Len(t, session.User.Memberships, 1)
	assert.Equal(t, api.RoleResident, session.User.Memberships[0].Role)
	assert.Equal(t, "1A", *session.User.Memberships[0].UnitLabel)
}

func TestRegisterRejectsExpiredCode(t *testing.T) {
	server := servertest.CreateServer(t)
	code := createCode(server)
	server.Clock.Advance(time.Hour)

	assert.Equal(t, "code_expired", registerUser(server, createRegistration(code)).GetProblem().Reason)
}

func TestRegisterMarksCodeUsed(t *testing.T) {
	server := servertest.CreateServer(t)
	code := createCode(server)

	registerUser(server, createRegistration(code)).RequireSuccess()

	assert.Equal(t, "code_used", checkCode(server, code).GetProblem().Reason)
}

func TestRegisterAcceptsOneOfConcurrentRequestsForCode(t *testing.T) {
	server := servertest.CreateServer(t)
	code := createCode(server)

	statuses := parallel.Times(6, func(index int) int {
		registration := createRegistration(code)
		registration.Email = fmt.Sprintf("user%d@example.org", index)
		return registerUser(server, registration).Status
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusUnprocessableEntity: 5}, lo.CountValues(statuses))
}

func TestRegisterWithTakenEmailLeavesCodeUnused(t *testing.T) {
	server := servertest.CreateServer(t)
	registration := createRegistration(createCode(server))
	registration.Email = strings.ToUpper(server.CreateBuilding().CreateResident("2B").Email)

	require.Equal(t, "email_taken", registerUser(server, registration).GetProblem().Reason)

	assert.Equal(t, http.StatusOK, checkCode(server, registration.Code).Status)
}

func TestRegisterRejectsInvalidField(t *testing.T) {
	server := servertest.CreateServer(t)
	code := createCode(server)
	for _, test := range []struct {
		field, reason string
		modify        func(*api.RegisterRequest)
	}{
		{"password", "too_short", func(r *api.RegisterRequest) { r.Password = "123456789" }},
		{"password", "password_too_long", func(r *api.RegisterRequest) { r.Password = strings.Repeat("🔑", 19) }},
		{"email", "email_invalid", func(r *api.RegisterRequest) { r.Email = "Maria <maria@example.org>" }},
		{"displayName", "required", func(r *api.RegisterRequest) { r.DisplayName = "  " }},
		{"acceptedHouseRules", "consent_required", func(r *api.RegisterRequest) { r.AcceptedHouseRules = false }},
	} {
		registration := createRegistration(code)
		test.modify(&registration)

		assert.Equal(t, map[string]string{test.field: test.reason}, registerUser(server, registration).GetFieldErrors())
	}
}

func TestRedeemInvitationAddsMembership(t *testing.T) {
	server := servertest.CreateServer(t)
	owner := server.CreateBuilding().CreateOwner("5")

	user := servertest.Decode[api.User](owner.Post("/me/memberships", api.InvitationCodeRequest{Code: createCode(server)}))

	assert.Len(t, user.Memberships, 2)
}

func TestRedeemInvitationRejectsExistingMembership(t *testing.T) {
	building := servertest.CreateServer(t).CreateBuilding()
	resident := building.CreateResident("1A")
	code := building.CreateInvitationCode(api.RoleResident, "1A", time.Hour)

	response := resident.Post("/me/memberships", api.InvitationCodeRequest{Code: code})

	assert.Equal(t, "already_member", response.GetProblem().Reason)
}
