package push_test

import (
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foyer/dev/fake"
	"foyer/internal/push"
	"foyer/internal/push/pushtest"
)

func startAPNs(t *testing.T, now func() time.Time) (*pushtest.Server, *push.APNs) {
	server := pushtest.StartServer(t)
	provider, err := push.NewAPNs(server.GetEndpoint(), pushtest.CreateAPNsCredentials(), now)
	require.NoError(t, err)
	return server, provider
}

func createAPNsReply(status int, reason string) pushtest.Reply {
	return pushtest.Reply{Status: status, Body: fmt.Sprintf(`{"reason": %q}`, reason)}
}

func listProviderTokens(server *pushtest.Server) []string {
	return lo.Map(server.Pushes.ListRequests(), func(request pushtest.Request, _ int) string {
		return strings.TrimPrefix(request.Header.Get("Authorization"), "bearer ")
	})
}

func TestAPNsRequestOfUrgentPush(t *testing.T) {
	server, provider := startAPNs(t, getFixedTime)

	result := provider.Deliver(t.Context(), createUrgentMessage())

	assert.Equal(t, push.OutcomeAccepted, result.Outcome)
	request := server.Pushes.ListRequests()[0]
	assert.Equal(t, "HTTP/2.0", request.Protocol)
	assert.Equal(t, "/3/device/abc123", request.Path)
	for name, expected := range map[string]string{
		"apns-topic": "test.foyer", "apns-push-type": "alert", "apns-priority": "10",
		"apns-expiration": "1800003600", "apns-collapse-id": "05000000-0000-0000-0000-000000000000",
	} {
		assert.Equal(t, expected, request.Header.Get(name), name)
	}
	assert.JSONEq(t, `{
		"aps": {
			"alert": {"title": "Urgent report", "body": "Water, cellar"}, "sound": "default", "badge": 3,
			"thread-id": "03000000-0000-0000-0000-000000000000", "interruption-level": "time-sensitive"
		},
		"body": `+expectedAppData+`}`, request.Body)
}

func TestAPNsOrdinaryPushIsNotTimeSensitive(t *testing.T) {
	server, provider := startAPNs(t, getFixedTime)
	message := createUrgentMessage()
	message.Urgent = false

	provider.Deliver(t.Context(), message)

	assert.NotContains(t, server.Pushes.ListRequests()[0].Body, "interruption-level")
}

func TestAPNsEscapesDeviceTokenInPath(t *testing.T) {
	server, provider := startAPNs(t, getFixedTime)
	message := createUrgentMessage()
	message.Token = "a/b?c"

	provider.Deliver(t.Context(), message)

	assert.Equal(t, "/3/device/a%2Fb%3Fc", server.Pushes.ListRequests()[0].Path)
}

func TestAPNsProviderTokenIsSignedWithOperatorKey(t *testing.T) {
	server, provider := startAPNs(t, getFixedTime)

	provider.Deliver(t.Context(), createUrgentMessage())

	getKey := func(*jwt.Token) (any, error) { return pushtest.GetAPNsKey().Public(), nil }
	token, err := jwt.Parse(listProviderTokens(server)[0], getKey, jwt.WithValidMethods([]string{"ES256"}))
	require.NoError(t, err)
	assert.Equal(t, "KEY1", token.Header["kid"])
	assert.Equal(t, jwt.MapClaims{"iss": "TEAM1", "iat": 1.8e9}, token.Claims)
}

func TestAPNsProviderTokenIsReusedFor50Minutes(t *testing.T) {
	var clock fake.Clock
	server, provider := startAPNs(t, clock.Now)

	for _, elapsed := range []time.Duration{0, 49 * time.Minute, 2 * time.Minute} {
		clock.Advance(elapsed)
		provider.Deliver(t.Context(), createUrgentMessage())
	}

	tokens := listProviderTokens(server)
	assert.Equal(t, tokens[0], tokens[1])
	assert.NotEqual(t, tokens[1], tokens[2])
}

func TestAPNsExpiredProviderTokenIsReplaced(t *testing.T) {
	server, provider := startAPNs(t, getFixedTime)
	server.Pushes.EnqueueReplies(createAPNsReply(403, "ExpiredProviderToken"))

	result := provider.Deliver(t.Context(), createUrgentMessage())

	assert.Equal(t, push.OutcomeAccepted, result.Outcome)
	assert.Len(t, lo.Uniq(listProviderTokens(server)), 2)
}

func TestAPNsRepeatedExpiryDoesNotSignMoreTokens(t *testing.T) {
	server, provider := startAPNs(t, getFixedTime)
	expired := createAPNsReply(403, "ExpiredProviderToken")
	server.Pushes.EnqueueReplies(expired, expired, expired, expired)

	for range 2 {
		assert.Equal(t, push.OutcomeUnauthorized, provider.Deliver(t.Context(), createUrgentMessage()).Outcome)
	}

	assert.Len(t, lo.Uniq(listProviderTokens(server)), 2)
}

func TestAPNsTooManyTokenUpdatesWaitsAndKeepsToken(t *testing.T) {
	server, provider := startAPNs(t, getFixedTime)
	server.Pushes.EnqueueReplies(createAPNsReply(429, "TooManyProviderTokenUpdates"))

	result := provider.Deliver(t.Context(), createUrgentMessage())
	provider.Deliver(t.Context(), createUrgentMessage())

	assert.Equal(t, push.Result{Outcome: push.OutcomeUnavailable, Reason: "429 TooManyProviderTokenUpdates", RetryAfter: time.Minute}, result)
	assert.Len(t, lo.Uniq(listProviderTokens(server)), 1)
}

func TestAPNsReplyOutcomes(t *testing.T) {
	for _, testCase := range []struct {
		status   int
		reason   string
		expected push.Outcome
	}{
		{410, "Unregistered", push.OutcomeTokenUnregistered},
		{410, "ExpiredToken", push.OutcomeTokenUnregistered},
		{400, "BadDeviceToken", push.OutcomeTokenMismatch},
		{400, "DeviceTokenNotForTopic", push.OutcomeTokenMismatch},
		{403, "InvalidProviderToken", push.OutcomeUnauthorized},
		{403, "MissingProviderToken", push.OutcomeUnauthorized},
		{403, "Forbidden", push.OutcomeUnauthorized},
		{413, "PayloadTooLarge", push.OutcomeInvalidRequest},
		{400, "BadPriority", push.OutcomeInvalidRequest},
		{404, "BadPath", push.OutcomeInvalidRequest},
		{405, "MethodNotAllowed", push.OutcomeInvalidRequest},
		{429, "TooManyRequests", push.OutcomeUnavailable},
		{500, "InternalServerError", push.OutcomeUnavailable},
		{503, "ServiceUnavailable", push.OutcomeUnavailable},
		{400, "IdleTimeout", push.OutcomeUnavailable},
	} {
		t.Run(testCase.reason, func(t *testing.T) {
			server, provider := startAPNs(t, getFixedTime)
			server.Pushes.EnqueueReplies(createAPNsReply(testCase.status, testCase.reason))

			assert.Equal(t, testCase.expected, provider.Deliver(t.Context(), createUrgentMessage()).Outcome)
		})
	}
}
