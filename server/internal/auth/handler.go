// Package auth implements joining with an invitation code, sign-in and sessions.
package auth

import (
	"context"

	lru "github.com/hashicorp/golang-lru/v2"
	"github.com/samber/lo"

	"foyer/internal/jobs"
	"foyer/internal/services"
)

// verifiedTokenCapacity bounds the cache of access tokens at about 2 MB.
const verifiedTokenCapacity = 10_000

// Handler implements the operations tagged "auth".
type Handler struct {
	*services.Services
	verifiedTokens *lru.Cache[tokenDigest, verifiedToken]
}

// NewHandler returns a Handler with an empty token cache.
func NewHandler(shared *services.Services) *Handler {
	return &Handler{Services: shared, verifiedTokens: lo.Must(lru.New[tokenDigest, verifiedToken](verifiedTokenCapacity))}
}

// RegisterJobs adds the package's scheduled tasks.
func (h *Handler) RegisterJobs(runner *jobs.Runner) {
	runner.ScheduleTask("delete_expired_attempt_counters", "7 * * * *", h.Limiter.DeleteExpiredCounters)
	runner.ScheduleTask("delete_expired_sessions", "11 * * * *", func(ctx context.Context) error {
		return h.Store.DeleteExpiredSessions(ctx, h.Now())
	})
}
