package auth_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"foyer/internal/api"
	"foyer/internal/ratelimit"
	"foyer/internal/servertest"
)

func createServerWithResident(t *testing.T) (*servertest.Server, *servertest.Member) {
	server := servertest.CreateServer(t)
	return server, server.CreateBuilding().CreateResident("1A")
}

func refreshSession(server *servertest.Server, refreshToken string) *servertest.Response {
	return server.CreateAnonymousClient().Post("/auth/refresh", api.RefreshRequest{RefreshToken: refreshToken})
}

func exhaustSignInAttempts(server *servertest.Server, email string) {
	for range ratelimit.AccountFailures.Limit {
		server.SignIn(email, "wrong password")
	}
}

func TestSignInIgnoresCaseAndSpacesInEmail(t *testing.T) {
	server, resident := createServerWithResident(t)

	session := servertest.Decode[api.Session](server.SignIn(" "+strings.ToUpper(resident.Email), resident.Password))

	assert.Equal(t, resident.ID, session.User.ID)
}

func TestSignInDoesNotRevealWhetherAccountExists(t *testing.T) {
	server, resident := createServerWithResident(t)

	expected := server.SignIn(resident.Email, "wrong password").GetProblem()

	assert.Equal(t, expected, server.SignIn("nobody@example.org", "wrong password").GetProblem())
}

func TestSignInIsLimitedAfterRepeatedFailures(t *testing.T) {
	server, resident := createServerWithResident(t)
	exhaustSignInAttempts(server, resident.Email)

	assert.Equal(t, http.StatusTooManyRequests, server.SignIn(resident.Email, resident.Password).Status)
}

func TestSignInLimitEndsAfterWindow(t *testing.T) {
	server, resident := createServerWithResident(t)
	exhaustSignInAttempts(server, resident.Email)
	server.Clock.Advance(ratelimit.AccountFailures.Window)

	assert.Equal(t, http.StatusOK, server.SignIn(resident.Email, resident.Password).Status)
}

func TestAccessTokenExpires(t *testing.T) {
	server, resident := createServerWithResident(t)
	client := server.CreateClient(api.Session{AccessToken: resident.GetSession().AccessToken})
	server.Clock.Advance(16 * time.Minute)

	assert.Equal(t, http.StatusUnauthorized, client.Get("/me").Status)
}

func TestCachedAccessTokenExpires(t *testing.T) {
	server, resident := createServerWithResident(t)
	client := server.CreateClient(api.Session{AccessToken: resident.GetSession().AccessToken})
	client.Get("/me").RequireSuccess()
	server.Clock.Advance(15 * time.Minute)

	assert.Equal(t, http.StatusUnauthorized, client.Get("/me").Status)
}

func TestSignOutInvalidatesCachedAccessToken(t *testing.T) {
	_, resident := createServerWithResident(t)
	resident.Get("/me").RequireSuccess()

	resident.Post("/auth/logout", nil).RequireSuccess()

	assert.Equal(t, http.StatusUnauthorized, resident.Get("/me").Status)
}

func TestRefreshTokenIsNotAcceptedAsAccessToken(t *testing.T) {
	server, resident := createServerWithResident(t)
	client := server.CreateClient(api.Session{AccessToken: resident.GetSession().RefreshToken})

	assert.Equal(t, http.StatusUnauthorized, client.Get("/me").Status)
}

func TestRefreshCanBeRepeatedAfterLostResponse(t *testing.T) {
	server, resident := createServerWithResident(t)
	token := resident.GetSession().RefreshToken
	refreshSession(server, token).RequireSuccess()
	server.Clock.Advance(24 * time.Hour)

	assert.Equal(t, http.StatusOK, refreshSession(server, token).Status)
}

func TestRefreshTokenIsRejectedOnceSuccessorIsUsed(t *testing.T) {
	server, resident := createServerWithResident(t)
	token := resident.GetSession().RefreshToken
	successor := servertest.Decode[api.Session](refreshSession(server, token))
	refreshSession(server, successor.RefreshToken).RequireSuccess()

	assert.Equal(t, http.StatusUnauthorized, refreshSession(server, token).Status)
}

func TestSignOutInvalidatesBothTokens(t *testing.T) {
	server, resident := createServerWithResident(t)

	resident.Post("/auth/logout", nil).RequireSuccess()

	assert.Equal(t, http.StatusUnauthorized, resident.Get("/me").Status)
	assert.Equal(t, http.StatusUnauthorized, refreshSession(server, resident.GetSession().RefreshToken).Status)
}

func TestSignOutAcceptsExpiredAccessToken(t *testing.T) {
	server, resident := createServerWithResident(t)
	session := resident.GetSession()
	server.Clock.Advance(24 * time.Hour)

	server.CreateClient(api.Session{AccessToken: session.AccessToken}).Post("/auth/logout", nil).RequireSuccess()

	assert.Equal(t, http.StatusUnauthorized, refreshSession(server, session.RefreshToken).Status)
}

func TestSignOutKeepsOtherSessions(t *testing.T) {
	_, resident := createServerWithResident(t)
	secondDevice := resident.SignInAgain()

	resident.Post("/auth/logout", nil).RequireSuccess()

	assert.Equal(t, http.StatusOK, secondDevice.Get("/me").Status)
}
