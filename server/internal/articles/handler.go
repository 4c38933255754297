// Package articles implements advice articles. They belong to the company, not to a building.
package articles

import (
	"context"

	"foyer/internal/jobs"
	"foyer/internal/services"
)

// Handler implements the operations tagged "articles".
type Handler struct {
	*services.Services
}

// RegisterJobs adds the package's workers and scheduled tasks.
func (h *Handler) RegisterJobs(runner *jobs.Runner) {
	jobs.AddWorker(runner, func(ctx context.Context, _ announceArticlesArgs) error { return h.AnnounceDueArticles(ctx) })
	runner.ScheduleTask("announce_due_articles", "* * * * *", h.AnnounceDueArticles)
}
