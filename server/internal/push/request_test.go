package push_test

import (
	"context"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"foyer/internal/push"
	"foyer/internal/push/pushtest"
)

const expectedAppData = `{
	"eventId": "01000000-0000-0000-0000-000000000000", "userId": "02000000-0000-0000-0000-000000000000",
	"targetId": "03000000-0000-0000-0000-000000000000", "buildingId": "04000000-0000-0000-0000-000000000000",
	"kind": "report.created", "url": "/reports/42"
}`

func getFixedTime() time.Time { return time.Unix(1_800_000_000, 0) }

func createUrgentMessage() push.Message {
	return push.Message{
		UserID: uuid.UUID{2}, Token: "abc123", BadgeCount: 3,
		Payload: push.Payload{
			EventID: uuid.UUID{1}, TargetID: uuid.UUID{3}, BuildingID: &uuid.UUID{4}, CollapseID: uuid.UUID{5},
			Kind: "report.created", Category: "report", Urgent: true, Title: "Urgent report", Body: "Water, cellar",
			URL: "/reports/42", ExpiresAt: getFixedTime().Add(time.Hour),
		},
	}
}

func runForEachProvider(t *testing.T, test func(*testing.T, *pushtest.Server, push.Provider)) {
	t.Run("APNs", func(t *testing.T) {
		server, provider := startAPNs(t, getFixedTime)
		test(t, server, provider)
	})
	t.Run("FCM", func(t *testing.T) {
		server, provider := startFCM(t)
		test(t, server, provider)
	})
}

func TestLongTextFitsPayloadLimit(t *testing.T) {
	runForEachProvider(t, func(t *testing.T, server *pushtest.Server, provider push.Provider) {
		for index, character := range []string{"a", "🏠", "<", "\x01"} {
			message := createUrgentMessage()
			message.Title, message.Body = strings.Repeat(character, 5000), strings.Repeat(character, 5000)

			provider.Deliver(t.Context(), message)

			body := server.Pushes.ListRequests()[index].Body
			assert.LessOrEqual(t, len(body), 4096)
			assert.Equal(t, 2, strings.Count(body, `…"`))
			assert.NotContains(t, body, `\ufffd`)
		}
	})
}

func TestNetworkErrorIsRetriedAndOmitsToken(t *testing.T) {
	runForEachProvider(t, func(t *testing.T, server *pushtest.Server, provider push.Provider) {
		provider.Deliver(t.Context(), createUrgentMessage())
		server.Pushes.EnqueueReplies(pushtest.Reply{IsAborted: true})

		result := provider.Deliver(t.Context(), createUrgentMessage())

		assert.Equal(t, push.OutcomeUnavailable, result.Outcome)
		assert.NotContains(t, result.Reason, "abc123")
	})
}

func TestTimeoutIsRetried(t *testing.T) {
	runForEachProvider(t, func(t *testing.T, server *pushtest.Server, provider push.Provider) {
		provider.Deliver(t.Context(), createUrgentMessage())
		server.Pushes.EnqueueReplies(pushtest.Reply{IsStalled: true})
		ctx, cancel := context.WithTimeout(t.Context(), 50*time.Millisecond)
		defer cancel()

		assert.Equal(t, push.OutcomeUnavailable, provider.Deliver(ctx, createUrgentMessage()).Outcome)
	})
}

func TestProviderReconnectsAfterGoAway(t *testing.T) {
	runForEachProvider(t, func(t *testing.T, server *pushtest.Server, provider push.Provider) {
		// Go's HTTP/2 server turns this header into a GOAWAY frame.
		server.Pushes.EnqueueReplies(pushtest.Reply{Status: 200}, pushtest.Reply{Status: 200, Header: map[string][]string{"Connection": {"close"}}})

		for range 3 {
			assert.Equal(t, push.OutcomeAccepted, provider.Deliver(t.Context(), createUrgentMessage()).Outcome)
		}

		requests := server.Pushes.ListRequests()
		assert.Equal(t, requests[0].RemoteAddress, requests[1].RemoteAddress)
		assert.NotEqual(t, requests[1].RemoteAddress, requests[2].RemoteAddress)
	})
}
