-- name: ListMessageRecipients :many
-- A user with several shared memberships appears once, as staff if any of them is a staff role.
SELECT DISTINCT ON (lower(u.display_name), u.id)
  u.id, u.display_name, lower(u.display_name) AS sort_name, m.role, m.building_id
FROM memberships m
JOIN active_users u ON u.id = m.user_id
WHERE m.building_id = ANY (@building_ids::uuid[]) AND u.id <> @user_id
  AND (lower(u.display_name), u.id) > (@after_name::text, @after_id::uuid)
  AND (
    @search_text::text = ''
    OR u.name_vector @@ (SELECT to_search_query(@search_text::text))
  )
ORDER BY lower(u.display_name), u.id, m.is_staff DESC, m.created_at, m.id
LIMIT @row_limit::integer;

-- name: ListBlockedUsers :many
SELECT u.id, u.display_name, lower(u.display_name) AS sort_name
FROM blocks b
JOIN active_users u ON u.id = b.blocked_id
WHERE b.blocker_id = @user_id AND (lower(u.display_name), u.id) > (@after_name::text, @after_id::uuid)
ORDER BY lower(u.display_name), u.id
LIMIT @row_limit::integer;

-- name: CreateBlock :one
-- Returns no row unless the two users share a building or a conversation.
INSERT INTO blocks (blocker_id, blocked_id)
SELECT @blocker_id::uuid, @blocked_id::uuid
WHERE EXISTS (
  SELECT FROM memberships own JOIN memberships peer USING (building_id)
  WHERE own.user_id = @blocker_id::uuid AND peer.user_id = @blocked_id::uuid
) OR EXISTS (
  SELECT FROM conversation_members own JOIN conversation_members peer USING (conversation_id)
  WHERE own.user_id = @blocker_id::uuid AND peer.user_id = @blocked_id::uuid
)
ON CONFLICT (blocker_id, blocked_id) DO UPDATE SET blocked_id = excluded.blocked_id
RETURNING blocked_id;

-- name: DeleteBlock :execrows
DELETE FROM blocks WHERE blocker_id = @blocker_id AND blocked_id = @blocked_id;
