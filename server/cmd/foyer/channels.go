package main

import (
	"context"
	"errors"
	"log/slog"
	"os"
	"strings"

	"github.com/caarlos0/env/v11"
	"github.com/samber/lo"

	"foyer/internal/app"
	"foyer/internal/db"
	"foyer/internal/mail"
	"foyer/internal/push"
)

// providerURLs are the base URLs of the push services.
type providerURLs struct {
	apns, apnsSandbox, fcm string
}

type apnsConfig struct {
	push.APNsCredentials
	// IsSandbox selects the environment of development builds.
	IsSandbox bool `env:"SANDBOX"`
}

// configureChannels sets the push gateway and the mail sender of options. Its error names every
// missing variable.
func configureChannels(ctx context.Context, options *app.Options) error {
	return applyChannelVariables(ctx, options, env.ToMap(os.Environ()), providerURLs{
		apns:        "https://api.push.apple.com",
		apnsSandbox: "https://api.sandbox.push.apple.com",
		fcm:         "https://fcm.googleapis.com",
	})
}

func applyChannelVariables(ctx context.Context, options *app.Options, variables map[string]string, urls providerURLs) error {
	client, providers := push.NewHTTPClient(), map[string]push.Provider{}
	options.Push = &push.DirectGateway{Queries: db.New(options.Pool), Providers: providers, Now: options.Now}
	options.Mail = mail.DisabledSender{}

	return errors.Join(
		loadChannel(ctx, variables, "iOS push", "APNS_", func(config apnsConfig) (err error) {
			endpoint := push.Endpoint{BaseURL: lo.Ternary(config.IsSandbox, urls.apnsSandbox, urls.apns), Client: client}
			providers[push.PlatformIOS], err = push.NewAPNs(endpoint, config.APNsCredentials, options.Now)
			return err
		}),
		loadChannel(ctx, variables, "Android push", "FCM_", func(credentials push.FCMCredentials) (err error) {
			providers[push.PlatformAndroid], err = push.NewFCM(push.Endpoint{BaseURL: urls.fcm, Client: client}, credentials, options.Now)
			return err
		}),
		loadChannel(ctx, variables, "mail", "SMTP_", func(config mail.SMTPConfig) (err error) {
			options.Mail, err = mail.NewSMTPSender(config)
			return err
		}),
	)
}

// loadChannel passes the variables that start with prefix to enable, unless all of them are empty.
func loadChannel[Config any](ctx context.Context, variables map[string]string, channel, prefix string, enable func(Config) error) error {
	channelVariables := lo.PickBy(variables, func(name, value string) bool { return strings.HasPrefix(name, prefix) && value != "" })
	if len(channelVariables) == 0 {
		slog.WarnContext(ctx, channel+" is off: no "+prefix+"* variable is set")
		return nil
	}
	config, err := env.ParseAsWithOptions[Config](env.Options{Prefix: prefix, Environment: channelVariables})
	if err != nil {
		return err
	}
	return enable(config)
}
