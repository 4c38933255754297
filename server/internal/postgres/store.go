// Package postgres connects to PostgreSQL, migrates it and runs transactions.
package postgres

import (
	"context"
	"errors"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"

	"foyer/internal/db"
	"foyer/internal/db/board"
)

// Store runs the generated queries, each on its own or together in a transaction.
type Store struct {
	*db.Queries
	Board *board.Queries
	Pool  *pgxpool.Pool
	Jobs  *river.Client[pgx.Tx]
}

// Tx runs the generated queries in one transaction.
type Tx struct {
	*db.Queries
	transaction pgx.Tx
	jobs        *river.Client[pgx.Tx]
	callbacks   []func()
}

// RunInTx commits when body returns nil and rolls back otherwise. body must query through tx: a
// query on the Store takes a second connection and can exhaust the pool.
func (s *Store) RunInTx(ctx context.Context, body func(tx *Tx) error) error {
	tx := &Tx{jobs: s.Jobs}
	err := pgx.BeginFunc(ctx, s.Pool, func(transaction pgx.Tx) error {
		tx.Queries, tx.transaction = s.WithTx(transaction), transaction
		return body(tx)
	})
	if err != nil {
		return err
	}
	for _, callback := range tx.callbacks {
		callback()
	}
	return nil
}

// EnqueueJob inserts a job that runs only if the transaction commits. options may be nil.
func (tx *Tx) EnqueueJob(ctx context.Context, args river.JobArgs, options *river.InsertOpts) error {
	return tx.EnqueueJobs(ctx, []river.InsertManyParams{{Args: args, InsertOpts: options}})
}

// EnqueueJobs inserts several jobs in one statement.
func (tx *Tx) EnqueueJobs(ctx context.Context, jobs []river.InsertManyParams) error {
	if len(jobs) == 0 {
		return nil
	}
	_, err := tx.jobs.InsertManyTx(ctx, tx.transaction, jobs)
	return err
}

// RunAfterCommit calls callback once the transaction has committed, and never after a rollback.
func (tx *Tx) RunAfterCommit(callback func()) {
	tx.callbacks = append(tx.callbacks, callback)
}

// IsConstraintViolation reports whether err is a violation of the named constraint or index.
func IsConstraintViolation(err error, constraintName string) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgError.ConstraintName == constraintName
}
