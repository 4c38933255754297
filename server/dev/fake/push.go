package fake

import (
	"context"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/samber/lo"

	"foyer/internal/db"
	"foyer/internal/push"
)

// RecordedPush is one push to one device.
type RecordedPush = push.Message

// PushGateway is the production gateway with a provider that records pushes in memory.
type PushGateway struct {
	push.DirectGateway

	mutex   sync.Mutex
	pushes  []RecordedPush
	failure error
}

// NewPushGateway returns a gateway without recorded pushes.
func NewPushGateway(pool *pgxpool.Pool, now func() time.Time) *PushGateway {
	gateway := &PushGateway{DirectGateway: push.DirectGateway{Queries: db.New(pool), Now: now}}
	gateway.Providers = map[string]push.Provider{push.PlatformIOS: gateway, push.PlatformAndroid: gateway}
	return gateway
}

// Deliver records message, or reports the outage of SetFailure.
func (g *PushGateway) Deliver(ctx context.Context, message push.Message) push.Result {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	if g.failure != nil {
		return push.Result{Outcome: push.OutcomeUnavailable, Reason: g.failure.Error()}
	}
	slog.InfoContext(ctx, "push recorded", "userId", message.UserID, "title", message.Title, "body", message.Body)
	g.pushes = append(g.pushes, message)
	return push.Result{Outcome: push.OutcomeAccepted}
}

// SetFailure makes every push fail with err, until it is called with nil.
func (g *PushGateway) SetFailure(err error) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	g.failure = err
}

// ListPushes returns the pushes to userID, or all for uuid.Nil, oldest first.
func (g *PushGateway) ListPushes(userID uuid.UUID) []RecordedPush {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	return lo.Filter(g.pushes, func(recorded RecordedPush, _ int) bool { return userID == uuid.Nil || recorded.UserID == userID })
}
