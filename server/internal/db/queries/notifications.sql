-- name: CreateNotifications :many
INSERT INTO notifications (
  event_id, user_id, actor_id, building_id, kind, category, urgent, params,
  target_type, target_id, url, created_at
)
SELECT @event_id, u.id, sqlc.narg(actor_id)::uuid, @building_id, @kind, @category, @urgent, @params,
  @target_type::text, @target_id::uuid, @url, @now::timestamptz
FROM active_users u
WHERE u.id = ANY (@recipient_ids::uuid[])
  AND u.id IS DISTINCT FROM sqlc.narg(actor_id)::uuid
  AND can_read_record(u.id, @target_type::text, @target_id::uuid, @now::timestamptz)
RETURNING id, user_id;
