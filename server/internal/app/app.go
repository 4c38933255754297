// Package app wires the features into one HTTP handler and one job runner.
package app

import (
	"cmp"
	"context"
	"errors"
	"net"
	"net/http"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"gocloud.dev/blob"
	"golang.org/x/sync/errgroup"

	"foyer/internal/config"
	"foyer/internal/db"
	"foyer/internal/db/board"
	"foyer/internal/jobs"
	"foyer/internal/mail"
	"foyer/internal/media"
	"foyer/internal/notifications"
	"foyer/internal/postgres"
	"foyer/internal/push"
	"foyer/internal/ratelimit"
	"foyer/internal/realtime"
	"foyer/internal/routing"
	"foyer/internal/services"
)

const (
	readHeaderTimeout = 10 * time.Second
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 25 * time.Second
	maxHeaderBytes    = 32 << 10
)

// Options are what an entry point supplies.
type Options struct {
	Settings config.Settings
	// Pool is connected to a migrated database.
	Pool   *pgxpool.Pool
	Bucket *blob.Bucket
	Push   push.Gateway
	Mail   mail.Sender
	Now    func() time.Time
	// JobPollInterval defaults to one second.
	JobPollInterval time.Duration
}

// App is one server instance.
type App struct {
	Handler  http.Handler
	Jobs     *jobs.Runner
	Services *services.Services
	// MetricsHandler serves Prometheus metrics. It belongs on a private address.
	MetricsHandler http.Handler
}

// New wires an instance. It starts nothing.
func New(options Options) (*App, error) {
	runner, err := jobs.NewRunner(options.Pool, cmp.Or(options.JobPollInterval, time.Second))
	if err != nil {
		return nil, err
	}
	store := &postgres.Store{Queries: db.New(options.Pool), Board: board.New(options.Pool), Pool: options.Pool, Jobs: runner.Client}
	hub := realtime.NewHub(store, options.Now)
	shared := &services.Services{
		Settings: options.Settings,
		Store:    store,
		Hub:      hub,
		Media:    media.NewService(store, options.Bucket, options.Now),
		Notifications: &notifications.Service{
			Settings: options.Settings, Store: store, Hub: hub, Push: options.Push, Mail: options.Mail, Now: options.Now,
		},
		Mail:    options.Mail,
		Limiter: &ratelimit.Limiter{Queries: store.Queries, Now: options.Now},
		Now:     options.Now,
	}

	handlers := newFeatures(shared)
	handlers.registerJobs(runner)
	observer := newObserver(shared)
	handler := observer.observeRequests(setSecurityHeaders(handlers.createRouter(shared)))
	return &App{
		Handler:        routing.IdentifyClient(options.Settings.TrustedProxies, handler),
		Jobs:           runner,
		Services:       shared,
		MetricsHandler: observer.metricsHandler,
	}, nil
}

// Serve handles requests, sockets and jobs until ctx is done, and then lets running work finish.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	if err := a.Jobs.Client.Start(context.WithoutCancel(ctx)); err != nil {
		return err
	}
	server := &http.Server{
		Handler:           a.Handler,
		ReadHeaderTimeout: readHeaderTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
	}

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error {
		if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			return err
		}
		return nil
	})
	group.Go(func() error {
		a.Services.Hub.Run(ctx)
		return nil
	})
	group.Go(func() error {
		<-ctx.Done()
		shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return errors.Join(server.Shutdown(shutdownContext), a.Jobs.Client.Stop(shutdownContext))
	})
	return group.Wait()
}
