package notifications

import (
	"context"
	"time"

	"foyer/internal/db"
)

const (
	retentionPeriod = 180 * 24 * time.Hour
	// Each batch commits, so a run that reaches the job timeout keeps its progress.
	deletionBatchSize = 10000
)

func (s *Service) deleteOldNotifications(ctx context.Context) error {
	if err := s.Store.DeleteExpiredPushReceipts(ctx, s.Now()); err != nil {
		return err
	}
	params := db.DeleteOldNotificationsParams{CreatedBefore: s.Now().Add(-retentionPeriod), RowLimit: deletionBatchSize}
	for {
		rowCount, err := s.Store.DeleteOldNotifications(ctx, params)
		if err != nil || rowCount < deletionBatchSize {
			return err
		}
	}
}
