-- name: ListArticles :many
-- With "IS NULL OR" in place of coalesce, the generic plan expects one row and sorts all articles.
SELECT s.* FROM article_summaries s
WHERE s.user_id = @user_id AND s.published_at <= @now::timestamptz
  AND (s.published_at, s.id) < (@after_time::timestamptz, @after_id::uuid)
  AND coalesce(s.audience IN (sqlc.narg(audience)::text, 'both'), true)
  AND coalesce(s.topic = sqlc.narg(topic)::text, true)
  AND (NOT @only_saved::boolean OR s.id = ANY (ARRAY(
    SELECT b.article_id FROM article_bookmarks b WHERE b.user_id = @user_id
  )))
  AND (@search_text::text = '' OR s.id IN (
    SELECT t.article_id FROM article_translations t
    WHERE t.search_vector @@ (SELECT to_search_query(@search_text::text))
  ))
ORDER BY s.published_at DESC, s.id DESC
LIMIT @row_limit::int;

-- name: ListOfflineArticles :many
SELECT sqlc.embed(s), t.body_markdown FROM article_summaries s
JOIN article_translations t ON t.article_id = s.id AND t.locale = s.locale
WHERE s.user_id = @user_id AND s.published_at <= @now::timestamptz
  AND (s.published_at, s.id) < (@after_time::timestamptz, @after_id::uuid)
  AND s.id = ANY (ARRAY(
    SELECT b.article_id FROM article_bookmarks b WHERE b.user_id = @user_id
    UNION
    SELECT linked.id FROM articles linked WHERE linked.report_categories <> '{}'
    UNION (
      SELECT newest.id FROM article_summaries newest
      WHERE newest.user_id = @user_id AND newest.published_at <= @now::timestamptz
      ORDER BY newest.published_at DESC, newest.id DESC
      LIMIT @newest_count::int
    )
  ))
ORDER BY s.published_at DESC, s.id DESC
LIMIT @row_limit::int;

-- name: GetArticle :one
SELECT sqlc.embed(s), t.body_markdown FROM article_summaries s
JOIN article_translations t ON t.article_id = s.id AND t.locale = s.locale
WHERE s.id = @id AND s.user_id = @user_id
  AND can_read_record(s.user_id, 'article', s.id, @now::timestamptz);

-- name: ListRelatedArticleCandidates :many
-- The newest articles of each of the topics and the newest of any topic, newest first. The
-- subquery around topics hides their number; otherwise PostgreSQL plans each execution again.
SELECT s.* FROM article_summaries s
WHERE s.user_id = @user_id AND s.id = ANY (ARRAY(
  SELECT unnest(ARRAY(
    SELECT same.id FROM article_summaries same
    WHERE same.user_id = @user_id AND same.published_at <= @now::timestamptz
      AND same.topic = requested.topic
    ORDER BY same.published_at DESC, same.id DESC
    LIMIT @count_per_topic::int
  ))
  FROM (SELECT unnest((SELECT @topics::text[])) AS topic) requested
  UNION (
    SELECT newest.id FROM article_summaries newest
    WHERE newest.user_id = @user_id AND newest.published_at <= @now::timestamptz
    ORDER BY newest.published_at DESC, newest.id DESC
    LIMIT @count_per_topic::int
  )
))
ORDER BY s.published_at DESC, s.id DESC;

-- name: MarkArticleRead :one
-- Returns no row for an unreadable article. Reading an unpublished article is not recorded.
WITH readable AS (
  SELECT a.id, a.published_at FROM articles a
  WHERE a.id = @id AND can_read_record(@user_id::uuid, 'article', a.id, @now::timestamptz)
  FOR NO KEY UPDATE
), inserted AS (
  INSERT INTO article_reads (article_id, user_id, read_at)
  SELECT readable.id, @user_id::uuid, @now::timestamptz FROM readable
  WHERE readable.published_at <= @now::timestamptz
  ON CONFLICT DO NOTHING
  RETURNING article_id
), counted AS (
  UPDATE articles SET reader_count = reader_count + 1
  WHERE articles.id IN (SELECT article_id FROM inserted)
)
SELECT readable.id FROM readable;

-- name: CreateArticleBookmark :one
-- Returns no row for an unreadable article.
WITH readable AS (
  SELECT a.id FROM articles a
  WHERE a.id = @id AND can_read_record(@user_id::uuid, 'article', a.id, @now::timestamptz)
  FOR KEY SHARE
), inserted AS (
  INSERT INTO article_bookmarks (article_id, user_id)
  SELECT readable.id, @user_id::uuid FROM readable
  ON CONFLICT DO NOTHING
)
SELECT readable.id FROM readable;

-- name: DeleteArticleBookmark :exec
DELETE FROM article_bookmarks WHERE user_id = @user_id AND article_id = @id;
