// Package servertest runs the real routes in process, on a database per test, with fake push, mail
// and clock. Every response is validated against the OpenAPI document.
package servertest

import (
	"context"
	"log/slog"
	"net/http/httptest"
	"sync"
	"testing"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"
	"gocloud.dev/blob"
	"gocloud.dev/blob/memblob"

	"foyer/dev/fake"
	"foyer/dev/fixture"
	"foyer/internal/app"
	"foyer/internal/mail"
	"foyer/internal/postgres"
)

const (
	waitTimeout  = 30 * time.Second
	pollInterval = 10 * time.Millisecond
)

// Server is one running instance. Its jobs run only during RunJobs and RunScheduledTasks.
type Server struct {
	URL     string
	App     *app.App
	Pool    *pgxpool.Pool
	Bucket  *blob.Bucket
	Clock   *fake.Clock
	Push    *fake.PushGateway
	Mail    *fake.MailSender
	Factory fixture.Factory

	t       testing.TB
	options app.Options
}

// CreateServer starts a server on an empty database. Each override can change its options.
func CreateServer(t testing.TB, overrides ...func(*app.Options)) *Server {
	slog.SetLogLoggerLevel(slog.LevelWarn)
	pool, err := postgres.Connect(t.Context(), CreateDatabase(t))
	require.NoError(t, err)
	t.Cleanup(pool.Close)

	server := &Server{t: t, Pool: pool, Clock: &fake.Clock{}, Mail: &fake.MailSender{}}
	server.Push = fake.NewPushGateway(pool, server.Clock.Now)
	server.options = app.Options{
		Settings: fixture.CreateSettings("https://foyer.test"),
		Pool:     pool, Bucket: memblob.OpenBucket(nil), Push: server.Push, Mail: server.Mail, Now: server.Clock.Now,
		JobPollInterval: 2 * pollInterval,
	}
	for _, override := range overrides {
		override(&server.options)
	}
	server.Bucket = server.options.Bucket
	server.startInstance()
	return server
}

// DisableMail is an override for an installation without an SMTP host.
func DisableMail(options *app.Options) { options.Mail = mail.DisabledSender{} }

// CreateSecondInstance starts another server on the same database, storage and fakes.
func (s *Server) CreateSecondInstance() *Server {
	second := *s
	second.startInstance()
	s.waitUntil("SELECT count(*) >= 2 FROM pg_stat_activity WHERE datname = current_database() AND query = 'LISTEN foyer_events' AND state = 'idle'")
	return &second
}

func (s *Server) startInstance() {
	instance, err := app.New(s.options)
	require.NoError(s.t, err)
	httpServer := httptest.NewServer(instance.Handler)
	s.App, s.URL, s.Factory = instance, httpServer.URL, fixture.Factory{Services: instance.Services}

	var hub sync.WaitGroup
	ctx, stopHub := context.WithCancel(context.Background())
	hub.Go(func() { instance.Services.Hub.Run(ctx) })
	s.t.Cleanup(func() {
		stopHub()
		hub.Wait()
		httpServer.Close()
	})
}

// RunJobs runs the jobs that are due by the fake clock, and the jobs that they enqueue. A failed
// job is retried by a later call, once the clock has passed its backoff.
func (s *Server) RunJobs() {
	ctx := s.t.Context()
	s.ExecuteSQL(`
		UPDATE river_job SET state = 'available', scheduled_at = now()
		WHERE state IN ('available', 'scheduled', 'retryable') AND scheduled_at <= $1`, s.Clock.Now())

	require.NoError(s.t, s.App.Jobs.Client.Start(ctx))
	s.waitUntil("SELECT NOT EXISTS (SELECT FROM river_job WHERE state = 'running' OR (state = 'available' AND scheduled_at <= now()))")
	require.NoError(s.t, s.App.Jobs.Client.Stop(ctx))
}

// RunJobsAfter advances the fake clock by delay, and then calls RunJobs.
func (s *Server) RunJobsAfter(delay time.Duration) {
	s.Clock.Advance(delay)
	s.RunJobs()
}

// RunScheduledTasks runs every recurring task once, and then RunJobs.
func (s *Server) RunScheduledTasks() {
	for _, name := range s.App.Jobs.ListTaskNames() {
		require.NoError(s.t, s.App.Jobs.RunTask(s.t.Context(), name), name)
	}
	s.RunJobs()
}

// ExecuteSQL runs a statement that prepares a state which the API cannot produce directly.
func (s *Server) ExecuteSQL(statement string, arguments ...any) {
	s.t.Helper()
	_, err := s.Pool.Exec(s.t.Context(), statement, arguments...)
	require.NoError(s.t, err)
}

// CountStoredFiles returns the number of objects in the bucket, thumbnails included.
func (s *Server) CountStoredFiles() int {
	objects, _, err := s.Bucket.ListPage(s.t.Context(), blob.FirstPageToken, 10000, nil)
	require.NoError(s.t, err)
	return len(objects)
}

func (s *Server) waitUntil(conditionQuery string) {
	require.Eventually(s.t, func() (isMet bool) {
		return s.Pool.QueryRow(s.t.Context(), conditionQuery).Scan(&isMet) == nil && isMet
	}, waitTimeout, pollInterval, conditionQuery)
}
