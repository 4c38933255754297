-- name: ListNoticeReaderIDs :many
SELECT DISTINCT user_id FROM notice_readers WHERE notice_id = @id AND readable_from <= @now;

-- name: CreateNotice :one
-- Returns no row for a repeated client_id. The author has read their own notice.
WITH created AS (
  INSERT INTO notices (
    building_id, author_id, author_role, client_id, type, title, body, audience, pinned,
    starts_at, ends_at, attachment_keys, published_at, notification_pending,
    appointment_reminder_at, created_at, updated_at
  )
  VALUES (
    @building_id, @author_id::uuid, @author_role::text, @client_id, @type, @title, @body, @audience,
    @pinned, @starts_at, @ends_at, coalesce(@attachment_keys::uuid[], '{}'), @published_at,
    @notification_pending, @appointment_reminder_at, @now, @now
  )
  ON CONFLICT (author_id, client_id, building_id) DO NOTHING
  RETURNING id, author_id, created_at
)
INSERT INTO notice_reads (notice_id, user_id, read_at)
SELECT id, author_id, created_at FROM created
RETURNING notice_id;

-- name: GetNoticeIDByClientID :one
SELECT id FROM notices
WHERE author_id = @author_id::uuid AND client_id = @client_id AND building_id = @building_id;

-- name: LockNotices :many
SELECT n.id, n.building_id, n.author_id, n.client_id, n.type, n.title, n.body, n.starts_at,
  n.ends_at, n.attachment_keys, n.published_at, n.notification_pending, n.unread_reminded_at,
  n.edited_at, b.time_zone
FROM notices n
JOIN buildings b ON b.id = n.building_id
WHERE n.id = ANY (@ids::uuid[])
ORDER BY array_position(@ids::uuid[], n.id)
FOR UPDATE OF n;

-- name: UpdateNotice :exec
UPDATE notices
SET type = @type, title = @title, body = @body, audience = @audience, pinned = @pinned,
  starts_at = @starts_at, ends_at = @ends_at,
  attachment_keys = coalesce(@attachment_keys::uuid[], '{}'),
  published_at = @published_at, notification_pending = @notification_pending,
  appointment_reminder_at = CASE WHEN @resets_reminder::boolean
    THEN sqlc.narg(appointment_reminder_at)::timestamptz ELSE appointment_reminder_at END,
  edited_at = @edited_at, updated_at = @now
WHERE id = @id;

-- name: DeleteNotice :exec
DELETE FROM notices WHERE id = @id;

-- name: ClaimDueScheduledNotices :many
-- The order keeps the copies of a notice together.
WITH due AS (
  SELECT d.id FROM notices d WHERE d.notification_pending AND d.published_at <= @now
  ORDER BY d.client_id LIMIT @row_limit::integer FOR UPDATE SKIP LOCKED
)
UPDATE notices n SET notification_pending = false FROM due WHERE n.id = due.id
RETURNING n.id;

-- name: ClaimDueAppointmentReminders :many
WITH due AS (
  SELECT d.id FROM notices d WHERE d.appointment_reminder_at <= @now::timestamptz
  ORDER BY d.client_id LIMIT @row_limit::integer FOR UPDATE SKIP LOCKED
)
UPDATE notices n SET appointment_reminder_at = NULL FROM due WHERE n.id = due.id
RETURNING n.id;
