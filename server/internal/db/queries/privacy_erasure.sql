-- name: LockUserForErasure :one
-- The lock also blocks inserts of rows that reference the user.
SELECT u.* FROM users u
JOIN deletion_requests r ON r.user_id = u.id
WHERE r.id = @request_id
FOR UPDATE OF u;

-- name: ListErasedRecordIDs :many
-- The records that cascade from the user and can have files or notifications.
SELECT l.id FROM listings l WHERE l.author_id = @user_id
UNION ALL
SELECT c.conversation_id FROM conversation_members c WHERE c.user_id = @user_id
UNION ALL
SELECT m.id FROM messages m
JOIN conversation_members c ON c.conversation_id = m.conversation_id
WHERE c.user_id = @user_id
UNION ALL
SELECT f.id FROM flags f WHERE f.reporter_id = @user_id OR f.subject_id = @user_id
UNION ALL
SELECT r.id FROM deletion_requests r WHERE r.user_id = @user_id;

-- name: RedactRetainedRecords :many
-- Removes the matches of pattern from the user's reports and from the texts that the user wrote.
-- Returns the ids of the changed records.
WITH own_reports AS (
  SELECT id FROM reports WHERE reporter_id = @user_id::uuid
), redacted_reports AS (
  UPDATE reports t
  SET location = redact_matches(t.location, @pattern::text),
    description = redact_matches(t.description, @pattern::text),
    shared_title = redact_matches(t.shared_title, @pattern::text)
  WHERE t.reporter_id = @user_id::uuid
    AND concat_ws(' ', t.location, t.description, t.shared_title) ~* @pattern::text
  RETURNING t.id
), redacted_comments AS (
  UPDATE report_comments t SET text = redact_matches(t.text, @pattern::text)
  WHERE (t.author_id = @user_id::uuid OR t.report_id = ANY (ARRAY(SELECT id FROM own_reports)))
    AND t.text ~* @pattern::text
  RETURNING t.report_id
), redacted_history AS (
  UPDATE report_history t SET note = redact_matches(t.note, @pattern::text)
  WHERE (t.author_id = @user_id::uuid OR t.report_id = ANY (ARRAY(SELECT id FROM own_reports)))
    AND t.note ~* @pattern::text
  RETURNING t.report_id
), redacted_notices AS (
  UPDATE notices t
  SET title = redact_matches(t.title, @pattern::text), body = redact_matches(t.body, @pattern::text)
  WHERE t.author_id = @user_id::uuid AND concat_ws(' ', t.title, t.body) ~* @pattern::text
  RETURNING t.id
), redacted_documents AS (
  UPDATE documents t SET title = redact_matches(t.title, @pattern::text)
  WHERE t.uploader_id = @user_id::uuid AND t.title ~* @pattern::text
  RETURNING t.id
), redacted_articles AS (
  UPDATE article_translations t
  SET title = redact_matches(t.title, @pattern::text),
    summary = redact_matches(t.summary, @pattern::text),
    body_markdown = redact_matches(t.body_markdown, @pattern::text)
  FROM articles a
  WHERE a.id = t.article_id AND (a.author_id = @user_id::uuid OR a.editor_id = @user_id::uuid)
    AND concat_ws(' ', t.title, t.summary, t.body_markdown) ~* @pattern::text
  RETURNING t.article_id
), redacted_media AS (
  UPDATE media t SET file_name = redact_matches(t.file_name, @pattern::text)
  WHERE t.uploader_id = @user_id::uuid AND t.file_name ~* @pattern::text
)
SELECT id FROM redacted_reports
UNION SELECT report_id FROM redacted_comments
UNION SELECT report_id FROM redacted_history
UNION SELECT id FROM redacted_notices
UNION SELECT id FROM redacted_documents
UNION SELECT article_id FROM redacted_articles;

-- name: DeleteErasedNotifications :exec
-- The params of a notification quote its target. The second condition covers the targets that the
-- user deleted or edited earlier.
DELETE FROM notifications
WHERE target_id = ANY (@record_ids::uuid[])
  OR (actor_id = @user_id::uuid AND (kind = 'listing.created' OR params::text ~* @pattern::text));

-- name: ListUploadedMediaKeys :many
SELECT key FROM media WHERE uploader_id = @user_id::uuid;

-- name: EraseUser :exec
WITH deleted_mails AS (
  DELETE FROM invitation_mails WHERE invitation_mails.email = @email
)
DELETE FROM users WHERE users.id = @id;

-- name: CreateErasureConfirmation :one
INSERT INTO erasure_confirmations (encrypted_email, locale, expires_at)
VALUES (@encrypted_email, @locale, @expires_at)
RETURNING id;

-- name: GetErasureConfirmation :one
SELECT * FROM erasure_confirmations WHERE id = @id;

-- name: DeleteErasureConfirmation :exec
DELETE FROM erasure_confirmations WHERE id = @id;

-- name: DeleteExpiredErasureConfirmations :exec
DELETE FROM erasure_confirmations WHERE expires_at <= @now;
