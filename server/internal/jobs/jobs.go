// Package jobs configures the River job queue and its recurring tasks.
package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"maps"
	"os"
	"slices"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"github.com/robfig/cron/v3"
)

// The queues besides river.QueueDefault. Each has its own workers, so a backlog in one does not
// delay the others.
const (
	QueueUrgent   = "urgent"
	QueueDelivery = "delivery"
)

const (
	jobTimeout = time.Minute
	// A job that a crashed instance left running is retried after this time.
	rescueTimeout = 90 * time.Second
)

// Runner holds the job client and everything that it can run.
type Runner struct {
	Client  *river.Client[pgx.Tx]
	Workers *river.Workers
	tasks   map[string]func(context.Context) error
}

type scheduledTaskArgs struct {
	Name string `json:"name"`
}

func (scheduledTaskArgs) Kind() string { return "scheduled_task" }

// NewRunner returns a runner that looks for due jobs at least every pollInterval once started.
func NewRunner(pool *pgxpool.Pool, pollInterval time.Duration) (*Runner, error) {
	runner := &Runner{Workers: river.NewWorkers(), tasks: map[string]func(context.Context) error{}}
	AddWorker(runner, func(ctx context.Context, args scheduledTaskArgs) error {
		return runner.RunTask(ctx, args.Name)
	})

	client, err := river.NewClient(riverpgxv5.New(pool), &river.Config{
		Workers: runner.Workers,
		Queues: map[string]river.QueueConfig{
			river.QueueDefault: {MaxWorkers: 8},
			QueueUrgent:        {MaxWorkers: 16},
			QueueDelivery:      {MaxWorkers: 32},
		},
		FetchCooldown:        pollInterval / 10,
		FetchPollInterval:    pollInterval,
		JobTimeout:           jobTimeout,
		RescueStuckJobsAfter: rescueTimeout,
		Logger:               slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})),
	})
	runner.Client = client
	return runner, err
}

// AddWorker makes work run the jobs of type Args. A job can run more than once, so work must be
// idempotent. Finished jobs are retained for days: put ids in Args, never personal text.
func AddWorker[Args river.JobArgs](runner *Runner, work func(ctx context.Context, args Args) error) {
	river.AddWorker(runner.Workers, river.WorkFunc(func(ctx context.Context, job *river.Job[Args]) error {
		return work(ctx, job.Args)
	}))
}

// ScheduleTask runs task on one instance, at start and then by cronSpec. A missed run is not made
// up, so task must process every row that is due.
func (r *Runner) ScheduleTask(name, cronSpec string, task func(context.Context) error) {
	schedule, err := cron.ParseStandard(cronSpec)
	if err != nil {
		panic(fmt.Errorf("parse cronSpec %q of task %q: %w", cronSpec, name, err))
	}
	r.tasks[name] = task
	createJob := func() (river.JobArgs, *river.InsertOpts) {
		return scheduledTaskArgs{Name: name}, &river.InsertOpts{MaxAttempts: 3}
	}
	r.Client.PeriodicJobs().Add(river.NewPeriodicJob(schedule, createJob, &river.PeriodicJobOpts{RunOnStart: true}))
}

// ListTaskNames returns the names of the scheduled tasks in alphabetical order.
func (r *Runner) ListTaskNames() []string {
	return slices.Sorted(maps.Keys(r.tasks))
}

// RunTask runs one scheduled task now.
func (r *Runner) RunTask(ctx context.Context, name string) error {
	task, ok := r.tasks[name]
	if !ok {
		return fmt.Errorf("unknown scheduled task %q", name)
	}
	return task(ctx)
}
