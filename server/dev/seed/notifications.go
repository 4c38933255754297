package seed

import (
	"context"

	"github.com/samber/lo"
)

const (
	unreadCategoryCount = 4
	maxUnreadAge        = 7 * day
)

// markOldNotificationsRead leaves each account one unread entry in each of its most recent
// categories. It also drops the delivery jobs, so that the server does not start with old mail.
func (s *seeder) markOldNotificationsRead(ctx context.Context) {
	pool := s.factory.Store.Pool
	lo.Must(pool.Exec(ctx, `
		WITH newest AS (
			SELECT DISTINCT ON (user_id, category) id, user_id, created_at FROM notifications
			WHERE read_at IS NULL AND created_at > $3 AND can_read_record(user_id, target_type, target_id, $1)
			ORDER BY user_id, category, created_at DESC
		), ranked AS (
			SELECT id, row_number() OVER (PARTITION BY user_id ORDER BY created_at DESC) AS rank FROM newest
		)
		UPDATE notifications SET read_at = created_at
		WHERE read_at IS NULL AND id NOT IN (SELECT id FROM ranked WHERE rank <= $2)`,
		s.clock.Now(), unreadCategoryCount, s.clock.Now().Add(-maxUnreadAge)))
	// Articles are company-wide, so they have also notified the members of the empty building.
	lo.Must(pool.Exec(ctx, "DELETE FROM notifications WHERE user_id IN (SELECT id FROM users WHERE email IN ($1, $2))",
		s.logins.Accounts.EmptyBuildingResident, s.logins.Accounts.EmptyBuildingManager))
	lo.Must(pool.Exec(ctx, "DELETE FROM river_job WHERE kind IN ('send_pushes', 'send_notification_mail')"))
}
