package notifications

import (
	"time"

	"foyer/internal/config"
	"foyer/internal/jobs"
	"foyer/internal/mail"
	"foyer/internal/postgres"
	"foyer/internal/push"
	"foyer/internal/realtime"
	"foyer/internal/routing"
)

// Service implements the notification operations and Notify.
type Service struct {
	Settings config.Settings
	Store    *postgres.Store
	Hub      *realtime.Hub
	Push     push.Gateway
	Mail     mail.Sender
	Now      func() time.Time
}

// RegisterJobs adds the package's workers and scheduled tasks.
func (s *Service) RegisterJobs(runner *jobs.Runner) {
	jobs.AddWorker(runner, s.sendPushes)
	jobs.AddWorker(runner, s.sendMail)
	runner.ScheduleTask("delete_old_notifications", "40 3 * * *", s.deleteOldNotifications)
}

// RegisterRoutes adds the package's pages.
func (s *Service) RegisterRoutes(router *routing.Router) {
	router.HandlePage("GET "+unsubscribePath, s.serveUnsubscribePage)
	router.HandlePage("POST "+unsubscribePath, s.serveUnsubscribePage)
}
