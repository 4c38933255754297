-- name: CreateMedia :one
-- Returns the first row for a repeated client_id.
INSERT INTO media (key, uploader_id, client_id, kind, file_name, mime_type, size_bytes, created_at)
VALUES (@key, @uploader_id::uuid, @client_id, @kind, @file_name, @mime_type, @size_bytes, @now)
ON CONFLICT (uploader_id, client_id) DO UPDATE SET created_at = excluded.created_at
RETURNING *;

-- name: ListReadableMedia :many
-- An unattached file is readable by its uploader only.
SELECT m.* FROM media m
WHERE m.key = ANY (@keys::uuid[]) AND coalesce(
  (
    SELECT bool_or(can_read_record(@user_id::uuid, a.record_type, a.record_id, @now::timestamptz))
    FROM media_attachments a WHERE a.media_key = m.key
  ),
  m.uploader_id = @user_id::uuid
);

-- name: LockAttachableMedia :many
-- The lock keeps a concurrent cleanup from deleting the files before they are attached.
SELECT m.kind FROM media m
WHERE m.key = ANY (@keys::uuid[]) AND (
  m.uploader_id = @user_id::uuid
  OR EXISTS (SELECT FROM media_attachments a WHERE a.record_id = @record_id AND a.media_key = m.key)
)
FOR KEY SHARE;

-- name: AttachMedia :exec
INSERT INTO media_attachments (record_type, record_id, media_key)
SELECT @record_type, @record_id, unnest(@keys::uuid[])
ON CONFLICT DO NOTHING;

-- name: DetachMedia :many
DELETE FROM media_attachments
WHERE record_id = ANY (@record_ids::uuid[]) AND media_key <> ALL (coalesce(@retained_keys::uuid[], '{}'))
RETURNING media_key;

-- name: DeleteUnattachedMedia :many
DELETE FROM media m
WHERE m.key = ANY (@keys::uuid[])
  AND NOT EXISTS (SELECT FROM media_attachments a WHERE a.media_key = m.key)
RETURNING m.key;

-- name: ListOrphanedMediaKeys :many
SELECT m.key FROM media m
WHERE m.created_at <= @created_before
  AND NOT EXISTS (SELECT FROM media_attachments a WHERE a.media_key = m.key);
