package push_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foyer/internal/api"
	"foyer/internal/app"
	"foyer/internal/db"
	"foyer/internal/push"
	"foyer/internal/push/pushtest"
	"foyer/internal/servertest"
)

// installation is a server whose gateway sends to loopback providers, with one member on iOS.
type installation struct {
	*servertest.Server
	apns, fcm *pushtest.Server
	providers map[string]push.Provider
	member    *servertest.Member
}

func createInstallation(t *testing.T) *installation {
	created := &installation{providers: map[string]push.Provider{}}
	created.apns, created.providers[push.PlatformIOS] = startAPNs(t, time.Now)
	created.fcm, created.providers[push.PlatformAndroid] = startFCM(t)
	created.Server = servertest.CreateServer(t, func(options *app.Options) {
		options.Push = &push.DirectGateway{Queries: db.New(options.Pool), Providers: created.providers, Now: options.Now}
	})
	created.member = created.CreateBuilding().CreateResident("1")
	registerDevice(created.member.Client, api.DevicePlatformIos)
	return created
}

func registerDevice(client *servertest.Client, platform api.DevicePlatform) {
	client.Put("/me/device", api.RegisterDeviceRequest{Token: string(platform), Platform: platform, TimeZone: "UTC"}).RequireSuccess()
}

func (i *installation) sendNotification() {
	i.member.Post("/notifications/test", nil).RequireSuccess()
	i.RunJobs()
}

func (i *installation) getTokenState(t *testing.T) (state string) {
	const query = "SELECT coalesce(min(CASE WHEN disabled THEN 'disabled' ELSE 'enabled' END), 'deleted') FROM device_tokens"
	require.NoError(t, i.Pool.QueryRow(t.Context(), query).Scan(&state))
	return state
}

func TestOutcomeDecidesRetryAndTokenState(t *testing.T) {
	for outcome, testCase := range map[push.Outcome]struct {
		reply                pushtest.Reply
		expectedRequestCount int
		expectedState        string
	}{
		push.OutcomeAccepted:          {pushtest.Reply{Status: 200}, 1, "enabled"},
		push.OutcomeUnavailable:       {createAPNsReply(503, "Shutdown"), 2, "enabled"},
		push.OutcomeUnauthorized:      {createAPNsReply(403, "InvalidProviderToken"), 2, "enabled"},
		push.OutcomeInvalidRequest:    {createAPNsReply(413, "PayloadTooLarge"), 1, "enabled"},
		push.OutcomeTokenMismatch:     {createAPNsReply(400, "BadDeviceToken"), 1, "disabled"},
		push.OutcomeTokenUnregistered: {createAPNsReply(410, "Unregistered"), 1, "deleted"},
	} {
		t.Run(string(outcome), func(t *testing.T) {
			server := createInstallation(t)
			server.apns.Pushes.EnqueueReplies(testCase.reply)

			server.sendNotification()
			server.RunJobsAfter(time.Minute)

			assert.Len(t, server.apns.Pushes.ListRequests(), testCase.expectedRequestCount)
			assert.Equal(t, testCase.expectedState, server.getTokenState(t))
		})
	}
}

func TestUnregisteredTokenIsKeptOnlyWhenRegisteredAfterTimestamp(t *testing.T) {
	for offset, expected := range map[time.Duration]string{-time.Hour: "enabled", time.Second: "deleted"} {
		server := createInstallation(t)
		body := fmt.Sprintf(`{"reason": "Unregistered", "timestamp": %d}`, server.Clock.Now().Add(offset).UnixMilli())
		server.apns.Pushes.EnqueueReplies(pushtest.Reply{Status: 410, Body: body})

		server.sendNotification()

		assert.Equal(t, expected, server.getTokenState(t), offset)
	}
}

func TestDisabledTokenIsSkippedUntilRegisteredAgain(t *testing.T) {
	server := createInstallation(t)
	server.apns.Pushes.EnqueueReplies(createAPNsReply(400, "BadDeviceToken"))
	server.sendNotification()

	server.sendNotification()
	assert.Len(t, server.apns.Pushes.ListRequests(), 1)

	registerDevice(server.member.Client, api.DevicePlatformIos)
	server.sendNotification()
	assert.Len(t, server.apns.Pushes.ListRequests(), 2)
}

func TestFailingDeviceCausesNoRepeatOnOtherDevice(t *testing.T) {
	server := createInstallation(t)
	registerDevice(server.member.SignInAgain(), api.DevicePlatformAndroid)
	server.fcm.Pushes.EnqueueReplies(pushtest.Reply{Status: 503})

	server.sendNotification()
	server.RunJobsAfter(time.Minute)

	assert.Len(t, server.apns.Pushes.ListRequests(), 1)
	assert.Len(t, server.fcm.Pushes.ListRequests(), 2)
}

func TestRetryWaitsForRetryAfter(t *testing.T) {
	server := createInstallation(t)
	registerDevice(server.member.Client, api.DevicePlatformAndroid)
	server.fcm.Pushes.EnqueueReplies(pushtest.Reply{Status: 429, Header: http.Header{"Retry-After": {"300"}}})
	server.sendNotification()

	server.RunJobsAfter(4 * time.Minute)
	assert.Len(t, server.fcm.Pushes.ListRequests(), 1)

	server.RunJobsAfter(2 * time.Minute)
	assert.Len(t, server.fcm.Pushes.ListRequests(), 2)
}

func TestTokenOfPlatformWithoutCredentialsStaysDisabled(t *testing.T) {
	server := createInstallation(t)
	delete(server.providers, push.PlatformIOS)

	server.sendNotification()
	assert.Equal(t, "disabled", server.getTokenState(t))

	registerDevice(server.member.Client, api.DevicePlatformIos)
	assert.Equal(t, "disabled", server.getTokenState(t))
}
