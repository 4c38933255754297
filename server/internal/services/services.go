// Package services bundles what the feature packages depend on.
package services

import (
	"time"

	"foyer/internal/config"
	"foyer/internal/mail"
	"foyer/internal/media"
	"foyer/internal/notifications"
	"foyer/internal/postgres"
	"foyer/internal/ratelimit"
	"foyer/internal/realtime"
)

// Services is embedded in each feature's Handler.
type Services struct {
	Settings      config.Settings
	Store         *postgres.Store
	Hub           *realtime.Hub
	Media         *media.Service
	Notifications *notifications.Service
	Mail          mail.Sender
	Limiter       *ratelimit.Limiter
	// Now is the only clock. Queries receive its value and never call now().
	Now func() time.Time
}
