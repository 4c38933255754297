-- name: MarkUserForDeletion :execrows
UPDATE users SET deletion_requested_at = @now::timestamptz
WHERE id = @id AND deletion_requested_at IS NULL;

-- name: CreateDeletionRequest :one
INSERT INTO deletion_requests (user_id, building_ids, requested_at)
VALUES (
  @user_id,
  ARRAY(SELECT DISTINCT m.building_id FROM memberships m WHERE m.user_id = @user_id),
  @now
)
RETURNING id;

-- name: ListDeletionRequests :many
-- Names only the buildings that the viewer manages.
SELECT r.id, r.requested_at, u.display_name, u.email,
  ARRAY(
    SELECT b.name FROM buildings b
    WHERE b.id = ANY (r.building_ids) AND b.id = ANY (@building_ids::uuid[])
    ORDER BY b.name
  )::text[] AS building_names
FROM deletion_requests r
JOIN users u ON u.id = r.user_id
WHERE (r.requested_at, r.id) > (@after_time::timestamptz, @after_id::uuid)
  AND EXISTS (
    SELECT FROM deletion_request_readers reader
    WHERE reader.request_id = r.id AND reader.user_id = @viewer_id
  )
ORDER BY r.requested_at, r.id
LIMIT @row_limit::integer;

-- name: ListDeletionRequestReaderIDs :many
SELECT DISTINCT user_id FROM deletion_request_readers WHERE request_id = @request_id;

-- name: ListDeletionAffectedUserIDs :many
-- The users whose apps can have cached the requester's name or content.
SELECT m.user_id FROM deletion_requests r
JOIN memberships m ON m.building_id = ANY (r.building_ids)
WHERE r.id = @request_id
UNION
SELECT peer.user_id FROM deletion_requests r
JOIN conversation_members own ON own.user_id = r.user_id
JOIN conversation_members peer ON peer.conversation_id = own.conversation_id
WHERE r.id = @request_id;

-- name: ListDueDeletionRequestIDs :many
SELECT id FROM deletion_requests WHERE requested_at <= @requested_before ORDER BY requested_at, id;
