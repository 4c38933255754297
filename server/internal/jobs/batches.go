package jobs

import (
	"context"

	"foyer/internal/postgres"
)

// ProcessBatches runs processBatch, each time in a new transaction, until it returns a rowCount
// below batchSize. A task that times out behind a backlog therefore keeps its finished batches.
func ProcessBatches(ctx context.Context, store *postgres.Store, batchSize int, processBatch func(*postgres.Tx) (rowCount int, err error)) error {
	for {
		var rowCount int
		err := store.RunInTx(ctx, func(tx *postgres.Tx) (err error) {
			rowCount, err = processBatch(tx)
			return err
		})
		if err != nil || rowCount < batchSize {
			return err
		}
	}
}
