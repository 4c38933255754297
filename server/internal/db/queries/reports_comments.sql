-- name: CreateReportComment :one
-- Returns no row for a repeated client_id.
INSERT INTO report_comments (report_id, author_id, client_id, text, photo_keys, internal, created_at)
VALUES (
  @report_id, @author_id::uuid, @client_id, @text, coalesce(@photo_keys::uuid[], '{}'), @internal, @now
)
ON CONFLICT (author_id, client_id) DO NOTHING
RETURNING id;

-- name: GetReportCommentByClientID :one
SELECT sqlc.embed(c), get_report_participant(c.author_id, r.building_id) AS author
FROM report_comments c
JOIN reports r ON r.id = c.report_id
WHERE c.author_id = @author_id::uuid AND c.client_id = @client_id
  AND EXISTS (SELECT FROM report_comment_readers v WHERE v.comment_id = c.id AND v.user_id = c.author_id);

-- name: ListReportComments :many
SELECT sqlc.embed(c), get_report_participant(c.author_id, r.building_id) AS author
FROM report_comments c
JOIN reports r ON r.id = c.report_id
WHERE c.report_id = @report_id
  AND (c.created_at, c.id) > (sqlc.arg(after_time)::timestamptz, sqlc.arg(after_id)::uuid)
  AND (sqlc.arg(include_internal)::boolean OR NOT c.internal)
  AND EXISTS (SELECT FROM report_comment_readers v WHERE v.comment_id = c.id AND v.user_id = @user_id)
ORDER BY c.created_at, c.id
LIMIT sqlc.arg(row_limit)::int;

-- name: CanReadReport :one
SELECT EXISTS (SELECT FROM report_readers WHERE report_id = @report_id AND user_id = @user_id);

-- name: ListReportCommentReaders :many
SELECT DISTINCT v.user_id,
  EXISTS (
    SELECT FROM report_comments c WHERE c.report_id = @report_id AND c.author_id = v.user_id
  ) AS has_commented
FROM report_comment_readers v
WHERE v.comment_id = @comment_id;
