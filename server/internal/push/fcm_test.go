package push_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foyer/internal/push"
	"foyer/internal/push/pushtest"
)

func startFCM(t *testing.T) (*pushtest.Server, *push.FCM) {
	server := pushtest.StartServer(t)
	provider, err := push.NewFCM(server.GetEndpoint(), server.CreateFCMCredentials(), getFixedTime)
	require.NoError(t, err)
	return server, provider
}

// createFCMReply adds a BadRequest entry unless invalidField is empty.
func createFCMReply(status int, errorCode, invalidField string) pushtest.Reply {
	details := fmt.Sprintf(`{"@type": "type.googleapis.com/google.firebase.fcm.v1.FcmError", "errorCode": %q}`, errorCode)
	if invalidField != "" {
		details += fmt.Sprintf(`, {"@type": "type.googleapis.com/google.rpc.BadRequest", "fieldViolations": [{"field": %q}]}`, invalidField)
	}
	return pushtest.Reply{Status: status, Body: fmt.Sprintf(`{"error": {"code": %d, "details": [%s]}}`, status, details)}
}

func TestFCMRequestOfUrgentPush(t *testing.T) {
	server, provider := startFCM(t)

	result := provider.Deliver(t.Context(), createUrgentMessage())

	assert.Equal(t, push.OutcomeAccepted, result.Outcome)
	request := server.Pushes.ListRequests()[0]
	assert.Equal(t, "/v1/projects/foyer-test/messages:send", request.Path)
	assert.Equal(t, "Bearer "+pushtest.AccessToken, request.Header.Get("Authorization"))
	var body struct {
		Message struct{ Data struct{ Body string } }
	}
	require.NoError(t, json.Unmarshal([]byte(request.Body), &body))
	assert.JSONEq(t, expectedAppData, body.Message.Data.Body)
	assert.JSONEq(t, fmt.Sprintf(`{"message": {
		"token": "abc123",
		"notification": {"title": "Urgent report", "body": "Water, cellar"},
		"data": {"body": %q},
		"android": {
			"priority": "high", "ttl": "3600s",
			"notification": {"channel_id": "urgent", "tag": "05000000-0000-0000-0000-000000000000"}
		}
	}}`, body.Message.Data.Body), request.Body)
}

func TestFCMOrdinaryPushUsesChannelOfCategory(t *testing.T) {
	server, provider := startFCM(t)
	message := createUrgentMessage()
	message.Urgent = false

	provider.Deliver(t.Context(), message)

	assert.Contains(t, server.Pushes.ListRequests()[0].Body, `"channel_id":"report"`)
}

func TestFCMRequestsOneAccessTokenWithSignedAssertion(t *testing.T) {
	server, provider := startFCM(t)

	provider.Deliver(t.Context(), createUrgentMessage())
	provider.Deliver(t.Context(), createUrgentMessage())

	requests := server.Tokens.ListRequests()
	require.Len(t, requests, 1)
	form, err := url.ParseQuery(requests[0].Body)
	require.NoError(t, err)
	getKey := func(*jwt.Token) (any, error) { return pushtest.GetServiceAccountKey().Public(), nil }
	assertion, err := jwt.Parse(form.Get("assertion"), getKey, jwt.WithIssuer("push@foyer.test"))
	require.NoError(t, err)
	assert.Equal(t, "https://www.googleapis.com/auth/cloud-platform", assertion.Claims.(jwt.MapClaims)["scope"])
}

func TestFCMTokenEndpointFailureOutcomes(t *testing.T) {
	for status, expected := range map[int]push.Outcome{400: push.OutcomeUnauthorized, 503: push.OutcomeUnavailable} {
		server, provider := startFCM(t)
		server.Tokens.EnqueueReplies(pushtest.Reply{Status: status})

		assert.Equal(t, expected, provider.Deliver(t.Context(), createUrgentMessage()).Outcome, status)
	}
}

func TestFCMReplyOutcomes(t *testing.T) {
	for name, testCase := range map[string]struct {
		reply    pushtest.Reply
		expected push.Outcome
	}{
		"unregistered":      {createFCMReply(404, "UNREGISTERED", ""), push.OutcomeTokenUnregistered},
		"bare 404":          {pushtest.Reply{Status: 404, Body: "<html>"}, push.OutcomeInvalidRequest},
		"invalid token":     {createFCMReply(400, "INVALID_ARGUMENT", "message.token"), push.OutcomeTokenUnregistered},
		"invalid payload":   {createFCMReply(400, "INVALID_ARGUMENT", "message.android.ttl"), push.OutcomeInvalidRequest},
		"invalid argument":  {createFCMReply(400, "INVALID_ARGUMENT", ""), push.OutcomeInvalidRequest},
		"other project":     {createFCMReply(403, "SENDER_ID_MISMATCH", ""), push.OutcomeTokenMismatch},
		"unauthenticated":   {pushtest.Reply{Status: 401}, push.OutcomeUnauthorized},
		"permission denied": {pushtest.Reply{Status: 403}, push.OutcomeUnauthorized},
		"quota exceeded":    {createFCMReply(429, "QUOTA_EXCEEDED", ""), push.OutcomeUnavailable},
		"internal":          {createFCMReply(500, "INTERNAL", ""), push.OutcomeUnavailable},
		"unavailable":       {createFCMReply(503, "UNAVAILABLE", ""), push.OutcomeUnavailable},
	} {
		t.Run(name, func(t *testing.T) {
			server, provider := startFCM(t)
			server.Pushes.EnqueueReplies(testCase.reply)

			assert.Equal(t, testCase.expected, provider.Deliver(t.Context(), createUrgentMessage()).Outcome)
		})
	}
}

func TestFCMQuotaDelayFollowsRetryAfterOrIsOneMinute(t *testing.T) {
	server, provider := startFCM(t)
	server.Pushes.EnqueueReplies(pushtest.Reply{Status: 429, Header: http.Header{"Retry-After": {"120"}}}, pushtest.Reply{Status: 429})

	assert.Equal(t, 2*time.Minute, provider.Deliver(t.Context(), createUrgentMessage()).RetryAfter)
	assert.Equal(t, time.Minute, provider.Deliver(t.Context(), createUrgentMessage()).RetryAfter)
}
