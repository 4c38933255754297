-- name: ListMessageRecipients :many
-- A user with several shared memberships appears once, as staff if any of them is a staff role.
SELECT page.id, page.display_name, shared.role, shared.building_id
FROM (
  SELECT u.id, u.display_name FROM active_users u
  WHERE u.id = ANY (ARRAY(
      SELECT neighbor.user_id FROM memberships neighbor
      WHERE neighbor.building_id IN (SELECT own.building_id FROM memberships own WHERE own.user_id = @user_id)
    ))
    AND u.id <> @user_id
    AND (u.display_name COLLATE natural_order, u.id) > (@after_name::text, @after_id::uuid)
    AND (@search_text::text = '' OR u.name_vector @@ (SELECT to_search_query(@search_text::text)))
  ORDER BY u.display_name COLLATE natural_order, u.id
  LIMIT @row_limit::integer
) page
JOIN memberships shared ON shared.id = (
  SELECT m.id FROM memberships m
  JOIN memberships own USING (building_id)
  WHERE m.user_id = page.id AND own.user_id = @user_id
  ORDER BY m.is_staff DESC, m.created_at, m.id
  LIMIT 1
)
ORDER BY page.display_name COLLATE natural_order, page.id;

-- name: ListBlockedUsers :many
SELECT u.id, u.display_name
FROM blocks b
JOIN active_users u ON u.id = b.blocked_id
WHERE b.blocker_id = @user_id
  AND (u.display_name COLLATE natural_order, u.id) > (@after_name::text, @after_id::uuid)
ORDER BY u.display_name COLLATE natural_order, u.id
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
