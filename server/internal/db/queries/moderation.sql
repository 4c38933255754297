-- name: LockFlaggableListing :one
-- The lock keeps a concurrent removal or deletion from missing the new flag.
SELECT l.author_id, l.building_id FROM listings l
WHERE l.id = @id AND l.status <> 'removed'
  AND EXISTS (SELECT FROM listing_readers r WHERE r.listing_id = @id AND r.user_id = @user_id)
FOR SHARE;

-- name: LockFlaggableMessage :one
SELECT m.sender_id FROM messages m
WHERE m.id = @id AND NOT m.removed AND EXISTS (
  SELECT FROM conversation_members c WHERE c.conversation_id = m.conversation_id AND c.user_id = @user_id
)
FOR KEY SHARE;

-- name: FindFlagBuilding :one
-- The building whose property managers receive a flag on a message or a member. In order of
-- preference: both users belong to it, it has a manager who may read the flag, it is the subject's.
SELECT m.building_id, count(DISTINCT m.user_id) = 2 AS is_shared
FROM memberships m
JOIN active_users u ON u.id = m.user_id
WHERE m.user_id IN (@reporter_id::uuid, @subject_id::uuid)
GROUP BY m.building_id
ORDER BY count(DISTINCT m.user_id) DESC,
  EXISTS (
    SELECT FROM memberships manager
    WHERE manager.building_id = m.building_id AND manager.role = 'property_manager'
      AND manager.user_id <> @subject_id::uuid
  ) DESC,
  bool_or(m.user_id = @subject_id::uuid) DESC,
  min(m.created_at)
LIMIT 1;

-- name: CreateFlag :one
-- Returns no row for a repeated client_id, or when the reporter has an open flag on the target.
INSERT INTO flags (
  building_id, reporter_id, client_id, subject_id, listing_id, message_id, reason, note, created_at
)
VALUES (
  @building_id, @reporter_id, @client_id, @subject_id, @listing_id, @message_id, @reason, @note, @now
)
ON CONFLICT DO NOTHING
RETURNING id;

-- name: HasFlagWithClientID :one
SELECT EXISTS (SELECT FROM flags WHERE reporter_id = @reporter_id AND client_id = @client_id);

-- name: ListFlags :many
SELECT f.id, f.building_id, f.reporter_id, f.subject_id, f.listing_id, f.message_id, f.reason,
  f.note, f.created_at,
  reporter.display_name AS reporter_name, subject.display_name AS subject_name,
  membership.id AS subject_membership_id, membership.role AS subject_role,
  coalesce(l.title, '')::text AS title,
  coalesce(l.body, message.text, '')::text AS text,
  coalesce(l.photo_keys, message.photo_keys, '{}')::uuid[] AS photo_keys
FROM flags f
JOIN active_users subject ON subject.id = f.subject_id
LEFT JOIN active_users reporter ON reporter.id = f.reporter_id
LEFT JOIN listings l ON l.id = f.listing_id
LEFT JOIN messages message ON message.id = f.message_id
LEFT JOIN memberships membership ON membership.id = (
  SELECT m.id FROM memberships m
  WHERE m.user_id = f.subject_id AND m.building_id = f.building_id
  ORDER BY m.is_staff DESC, m.created_at LIMIT 1
)
-- The array makes the planner select the user's flags before it joins the other tables.
WHERE f.id = ANY (ARRAY(SELECT r.flag_id FROM flag_readers r WHERE r.user_id = @user_id))
  AND (f.created_at, f.id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY f.created_at DESC, f.id DESC
LIMIT @row_limit::int;

-- name: ListFlagReaderIDs :many
SELECT user_id FROM flag_readers WHERE flag_id = @flag_id;

-- name: ListListingFlagReaderIDs :many
SELECT DISTINCT r.user_id FROM flags f
JOIN flag_readers r ON r.flag_id = f.id
WHERE f.listing_id = @listing_id::uuid;

-- name: CloseFlag :one
UPDATE flags f SET closed_at = @now::timestamptz
WHERE f.id = @id AND f.closed_at IS NULL
  AND EXISTS (SELECT FROM flag_readers r WHERE r.flag_id = @id AND r.user_id = @user_id)
RETURNING f.message_id;

-- name: CloseListingFlags :exec
UPDATE flags SET closed_at = @now::timestamptz
WHERE listing_id = @listing_id::uuid AND closed_at IS NULL;

-- name: RemoveFlaggedMessage :one
UPDATE messages m SET removed = true, text = '', photo_keys = '{}'
FROM conversations c
WHERE m.id = @id AND c.id = m.conversation_id
RETURNING c.first_user_id, c.second_user_id;
