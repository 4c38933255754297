package main

import (
	"context"
	"log/slog"

	"foyer/internal/app"
	"foyer/internal/db"
	"foyer/internal/mail"
	"foyer/internal/push"
)

// configureChannels sets the push gateway and the mail sender of options.
func configureChannels(ctx context.Context, options *app.Options) error {
	slog.InfoContext(ctx, "push and mail are off")
	options.Push = &push.DirectGateway{Queries: db.New(options.Pool), Now: options.Now}
	options.Mail = mail.DisabledSender{}
	return nil
}
