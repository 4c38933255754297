// Package privacy implements data export, account deletion and the public privacy pages.
package privacy

import (
	"foyer/internal/auth"
	"foyer/internal/jobs"
	"foyer/internal/routing"
	"foyer/internal/services"
)

// Handler implements the operations tagged "privacy".
type Handler struct {
	*services.Services
	Auth *auth.Handler
}

// RegisterJobs adds the package's workers and scheduled tasks.
func (h *Handler) RegisterJobs(*jobs.Runner) {}

// RegisterRoutes adds the handlers that the generated server does not register.
func (h *Handler) RegisterRoutes(*routing.Router) {}
