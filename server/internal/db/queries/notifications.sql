-- name: CreateNotifications :many
-- A subquery hides the length of an array, so that PostgreSQL keeps one plan for every length.
WITH replaced AS (
  DELETE FROM notifications earlier
  WHERE @replaces_earlier::boolean AND earlier.target_id = @target_id::uuid
    AND earlier.kind = @kind::text AND earlier.user_id = ANY ((SELECT @recipient_ids::uuid[])::uuid[])
    AND earlier.user_id IS DISTINCT FROM sqlc.narg(actor_id)::uuid
), created AS (
  INSERT INTO notifications (
    event_id, user_id, actor_id, building_id, kind, category, urgent, params,
    target_type, target_id, url, created_at
  )
  SELECT @event_id::uuid, u.id, sqlc.narg(actor_id)::uuid, sqlc.narg(building_id)::uuid,
    @kind::text, @category::text, @urgent::boolean, @params::jsonb,
    @target_type::text, @target_id::uuid, @url::text, @now::timestamptz
  FROM active_users u
  WHERE u.id = ANY ((SELECT @recipient_ids::uuid[])::uuid[])
    AND u.id IS DISTINCT FROM sqlc.narg(actor_id)::uuid
    AND can_read_record(u.id, @target_type::text, @target_id::uuid, @now::timestamptz)
  RETURNING id, user_id
)
SELECT created.id, created.user_id, recipient.locale,
  (recipient.email_confirmed_at IS NOT NULL)::boolean AS has_confirmed_email,
  EXISTS (
    SELECT FROM enabled_devices d
    WHERE d.user_id = created.user_id AND d.session_expires_at > @now::timestamptz
  ) AS has_device,
  actor.display_name AS actor_name
FROM created
JOIN users recipient ON recipient.id = created.user_id
LEFT JOIN active_users actor ON actor.id = sqlc.narg(actor_id)::uuid;

-- name: ListInboxNotifications :many
SELECT sqlc.embed(n), actor.display_name AS actor_name
FROM notifications n
LEFT JOIN active_users actor ON actor.id = n.actor_id
WHERE n.user_id = @user_id
  AND (n.created_at, n.id) < (@after_time::timestamptz, @after_id::uuid)
  AND (n.read_at IS NULL OR NOT @unread_only::boolean)
  AND can_read_record(n.user_id, n.target_type, n.target_id, @now::timestamptz)
ORDER BY n.created_at DESC, n.id DESC
LIMIT @row_limit::integer;

-- name: MarkInboxNotificationsRead :execrows
-- A notification is also about the record in its URL, such as the report of a comment.
UPDATE notifications SET read_at = @now::timestamptz
WHERE user_id = @user_id AND read_at IS NULL
  AND (sqlc.narg(id)::uuid IS NULL OR id = sqlc.narg(id)::uuid)
  AND (
    sqlc.narg(target_id)::uuid IS NULL OR target_id = sqlc.narg(target_id)::uuid
    OR strpos(url, sqlc.narg(target_id)::uuid::text) > 0
  );

-- name: GetUnreadCounts :one
-- Like the board, it applies the rule of notice_readers once per building and not once per notice.
SELECT list_unread_categories(@user_id::uuid, @now::timestamptz)::text[] AS unread_categories,
  (
    SELECT count(*)
    FROM (
      SELECT m.building_id, bool_or(m.role <> 'resident') AS includes_owner_notices
      FROM memberships m WHERE m.user_id = @user_id::uuid GROUP BY m.building_id
    ) board
    JOIN notices n ON n.building_id = board.building_id
    WHERE (n.audience = 'all' OR board.includes_owner_notices) AND n.published_at <= @now::timestamptz
      AND n.published_at > get_unread_count_start(@now::timestamptz)
      AND NOT EXISTS (SELECT FROM notice_reads r WHERE r.notice_id = n.id AND r.user_id = @user_id::uuid)
  )::integer AS notice_count,
  (
    SELECT coalesce(sum(c.unread_count), 0) FROM conversation_members c WHERE c.user_id = @user_id::uuid
  )::integer AS message_count,
  (
    SELECT count(DISTINCT f.flag_id) FROM flag_readers f WHERE f.user_id = @user_id::uuid
  )::integer AS flag_count,
  (
    SELECT count(DISTINCT d.request_id) FROM deletion_request_readers d WHERE d.user_id = @user_id::uuid
  )::integer AS deletion_request_count;

-- name: GetNotificationSettings :one
SELECT * FROM effective_notification_settings WHERE user_id = @user_id;

-- name: SaveNotificationSettings :exec
INSERT INTO notification_settings (
  user_id, muted_categories, mail_enabled, quiet_hours_enabled, quiet_hours_start, quiet_hours_end
)
VALUES (
  @user_id, @muted_categories, @mail_enabled, @quiet_hours_enabled, @quiet_hours_start, @quiet_hours_end
)
ON CONFLICT (user_id) DO UPDATE
SET muted_categories = excluded.muted_categories, mail_enabled = excluded.mail_enabled,
  quiet_hours_enabled = excluded.quiet_hours_enabled,
  quiet_hours_start = excluded.quiet_hours_start, quiet_hours_end = excluded.quiet_hours_end;

-- name: DisableNotificationMail :exec
INSERT INTO notification_settings (user_id, mail_enabled)
SELECT u.id, false FROM users u WHERE u.id = @user_id
ON CONFLICT (user_id) DO UPDATE SET mail_enabled = false;

-- name: ListDeliverableNotifications :many
-- Omits the notifications whose recipient can no longer read the target. device_time_zone is
-- empty for a recipient without a device.
SELECT sqlc.embed(n), sqlc.embed(settings), actor.display_name AS actor_name,
  b.name AS building_name, recipient.locale, recipient.email,
  (recipient.email_confirmed_at IS NOT NULL)::boolean AS has_confirmed_email,
  coalesce((
    SELECT d.time_zone FROM enabled_devices d
    WHERE d.user_id = n.user_id AND d.session_expires_at > @now::timestamptz
    ORDER BY d.updated_at DESC LIMIT 1
  ), '')::text AS device_time_zone,
  cardinality(list_unread_categories(n.user_id, @now::timestamptz))::integer AS badge_count
FROM notifications n
JOIN users recipient ON recipient.id = n.user_id AND recipient.deletion_requested_at IS NULL
JOIN effective_notification_settings settings ON settings.user_id = n.user_id
LEFT JOIN active_users actor ON actor.id = n.actor_id
LEFT JOIN buildings b ON b.id = n.building_id
WHERE n.id = ANY ((SELECT @ids::uuid[])::uuid[]) AND n.created_at > @created_after::timestamptz
  AND can_read_record(n.user_id, n.target_type, n.target_id, @now::timestamptz)
ORDER BY n.id;

-- name: DeleteOldNotifications :execrows
DELETE FROM notifications
WHERE id IN (
  SELECT n.id FROM notifications n WHERE n.created_at < @created_before LIMIT @row_limit::integer
);
