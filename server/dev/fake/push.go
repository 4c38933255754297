package fake

import (
	"context"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/samber/lo"

	"foyer/internal/push"
)

// RecordedPush is one push to one user.
type RecordedPush struct {
	UserID uuid.UUID `json:"userId"`
	push.Payload
}

// PushGateway records sends in memory.
type PushGateway struct {
	mutex  sync.Mutex
	pushes []RecordedPush
}

// NewPushGateway returns a gateway without recorded pushes.
func NewPushGateway(*pgxpool.Pool, func() time.Time) *PushGateway { return &PushGateway{} }

// Register accepts any device.
func (*PushGateway) Register(context.Context, push.Device) error { return nil }

// Unregister accepts any token.
func (*PushGateway) Unregister(context.Context, string) error { return nil }

// Send records one push per user.
func (g *PushGateway) Send(ctx context.Context, userIDs []uuid.UUID, payload push.Payload) error {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	for _, userID := range userIDs {
		slog.InfoContext(ctx, "push recorded", "userId", userID, "title", payload.Title, "body", payload.Body)
		g.pushes = append(g.pushes, RecordedPush{UserID: userID, Payload: payload})
	}
	return nil
}

// ListPushes returns the pushes to userID, or all for uuid.Nil, oldest first.
func (g *PushGateway) ListPushes(userID uuid.UUID) []RecordedPush {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	return lo.Filter(g.pushes, func(recorded RecordedPush, _ int) bool { return userID == uuid.Nil || recorded.UserID == userID })
}
