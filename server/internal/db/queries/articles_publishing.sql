-- name: CreateArticle :one
-- Returns no row for a repeated client_id.
INSERT INTO articles (
  author_id, editor_id, client_id, audience, topic, cover_key, image_keys, report_categories,
  published_at, created_at, updated_at
)
VALUES (
  @author_id::uuid, @author_id::uuid, @client_id, @audience, @topic, @cover_key, @image_keys,
  @report_categories, @published_at, @now, @now
)
ON CONFLICT (author_id, client_id) DO NOTHING
RETURNING *;

-- name: GetArticleByClientID :one
SELECT * FROM articles WHERE author_id = @author_id::uuid AND client_id = @client_id;

-- name: GetManagedArticle :one
SELECT * FROM articles WHERE id = @id;

-- name: LockArticle :one
SELECT * FROM articles WHERE id = @id FOR UPDATE;

-- name: UpdateArticle :one
UPDATE articles
SET version = version + 1, editor_id = @editor_id::uuid, audience = @audience, topic = @topic,
  cover_key = @cover_key, image_keys = @image_keys, report_categories = @report_categories,
  published_at = @published_at, updated_at = @now
WHERE id = @id
RETURNING *;

-- name: DeleteArticle :exec
DELETE FROM articles WHERE id = @id;

-- name: ListArticleTranslations :many
SELECT locale, title, summary, body_markdown FROM article_translations
WHERE article_id = @article_id
ORDER BY locale DESC;

-- name: ReplaceArticleTranslations :exec
WITH removed AS (
  DELETE FROM article_translations
  WHERE article_id = @article_id::uuid AND locale <> ALL (@locales::text[])
)
INSERT INTO article_translations (article_id, locale, title, summary, body_markdown, reading_minutes)
SELECT @article_id::uuid, unnest(@locales::text[]), unnest(@titles::text[]),
  unnest(@summaries::text[]), unnest(@bodies::text[]), unnest(@reading_minutes::int[])
ON CONFLICT (article_id, locale) DO UPDATE
SET title = excluded.title, summary = excluded.summary, body_markdown = excluded.body_markdown,
  reading_minutes = excluded.reading_minutes;

-- name: ListDraftArticles :many
SELECT * FROM managed_article_summaries
WHERE user_id = @user_id AND published_at IS NULL
  AND (updated_at, id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY updated_at DESC, id DESC
LIMIT @row_limit::int;

-- name: ListScheduledArticles :many
SELECT * FROM managed_article_summaries
WHERE user_id = @user_id AND published_at > @now::timestamptz
  AND (published_at, id) > (@after_time::timestamptz, @after_id::uuid)
ORDER BY published_at, id
LIMIT @row_limit::int;

-- name: ListPublishedArticles :many
SELECT * FROM managed_article_summaries
WHERE user_id = @user_id AND published_at <= @now::timestamptz
  AND (published_at, id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY published_at DESC, id DESC
LIMIT @row_limit::int;

-- name: ListArticleReaderIDs :many
SELECT DISTINCT user_id FROM article_readers
WHERE article_id = @article_id AND readable_from <= @now::timestamptz;

-- name: ListArticleEditorIDs :many
SELECT DISTINCT user_id FROM memberships WHERE role = 'property_manager';

-- name: LockUnannouncedArticle :one
SELECT * FROM articles
WHERE published_at <= @now::timestamptz AND announced_at IS DISTINCT FROM published_at
ORDER BY published_at
LIMIT 1
FOR NO KEY UPDATE;

-- name: MarkArticleAnnounced :exec
UPDATE articles SET announced_at = published_at WHERE id = @id;
