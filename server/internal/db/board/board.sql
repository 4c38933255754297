-- name: ListNotices :many
-- The board queries receive the rule of notice_readers as two parameters. The session query has
-- already loaded the memberships, so the page is a range scan of one index.
SELECT sqlc.embed(n),
  (SELECT count(*) > 0 FROM notice_reads r WHERE r.user_id = @user_id AND r.notice_id = n.id)::boolean
    AS is_read
FROM notice_details n
WHERE n.building_id = @building_id
  AND (n.audience = 'all' OR @includes_owner_notices::boolean)
  AND n.published_at <= @max_published_at
  AND (sqlc.narg(type)::text IS NULL OR n.type = sqlc.narg(type)::text)
  AND (@search_text::text = '' OR n.id IN (
    SELECT s.id FROM notices s
    WHERE s.building_id = @building_id
      AND s.search_vector @@ (SELECT to_search_query(@search_text::text))
  ))
  AND (n.pinned, n.published_at, n.id)
    < (@after_pinned::boolean, @after_time::timestamptz, @after_id::uuid)
ORDER BY n.pinned DESC, n.published_at DESC, n.id DESC
LIMIT @row_limit::integer;

-- name: ListAppointments :many
-- A parameter in its own SELECT is unknown to the planner, which then reuses one plan.
SELECT sqlc.embed(n),
  EXISTS (SELECT FROM notice_reads r WHERE r.user_id = @user_id AND r.notice_id = n.id) AS is_read
FROM notice_details n
WHERE n.building_id = @building_id
  AND (n.audience = 'all' OR @includes_owner_notices::boolean)
  AND n.published_at <= @now AND n.ends_at > (SELECT @now::timestamptz)
  AND (n.starts_at, n.id) > (@after_time::timestamptz, @after_id::uuid)
ORDER BY n.starts_at, n.id
LIMIT @row_limit::integer;

-- name: CountUnreadBoardNotices :one
SELECT count(*)::integer FROM notices n
WHERE n.building_id = @building_id
  AND (n.audience = 'all' OR @includes_owner_notices::boolean)
  AND n.published_at <= @now AND n.published_at > get_unread_count_start(@now)
  AND NOT EXISTS (SELECT FROM notice_reads r WHERE r.user_id = @user_id AND r.notice_id = n.id);

-- name: GetNotice :one
SELECT sqlc.embed(n),
  EXISTS (SELECT FROM notice_reads r WHERE r.user_id = @user_id AND r.notice_id = n.id) AS is_read
FROM notice_details n
WHERE n.id = @id AND EXISTS (
  SELECT FROM notice_readers v
  WHERE v.notice_id = n.id AND v.user_id = @user_id AND v.readable_from <= @now
);
