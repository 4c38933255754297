package main

import (
	"context"
	"log/slog"

	"foyer/internal/app"
	"foyer/internal/mail"
)

// configureChannels sets the push gateway and the mail sender of options.
func configureChannels(ctx context.Context, options *app.Options) error {
	slog.InfoContext(ctx, "push and mail are off")
	options.Mail = mail.DisabledSender{}
	return nil
}
