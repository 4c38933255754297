CREATE TABLE articles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  author_id uuid REFERENCES users ON DELETE SET NULL,
  client_id uuid NOT NULL,
  -- The user who saved the current version.
  editor_id uuid REFERENCES users ON DELETE SET NULL,
  version integer NOT NULL DEFAULT 1,
  audience text NOT NULL CHECK (audience IN ('tenant', 'owner', 'both')),
  topic text NOT NULL
    CHECK (topic IN ('heating', 'costs', 'safety', 'living', 'moving', 'ownership')),
  cover_key uuid,
  image_keys uuid[] NOT NULL DEFAULT '{}',
  report_categories text[] NOT NULL DEFAULT '{}',
  -- Stored, because counting article_reads grows with the number of members.
  reader_count integer NOT NULL DEFAULT 0,
  -- NULL for a draft.
  published_at timestamptz,
  -- The value of published_at that was last announced to the audience; NULL before the first time.
  announced_at timestamptz,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  UNIQUE (author_id, client_id)
);
CREATE INDEX ON articles (editor_id);
CREATE INDEX ON articles (published_at DESC, id DESC);
CREATE INDEX ON articles (topic, published_at DESC, id DESC);
CREATE INDEX articles_drafts_idx ON articles (updated_at DESC, id DESC) WHERE published_at IS NULL;
CREATE INDEX articles_linked_idx ON articles (id) WHERE report_categories <> '{}';
CREATE INDEX articles_unannounced_idx ON articles (published_at)
  WHERE announced_at IS DISTINCT FROM published_at;

CREATE TABLE article_translations (
  article_id uuid NOT NULL REFERENCES articles ON DELETE CASCADE,
  locale text NOT NULL CHECK (locale IN ('en', 'de')),
  title text NOT NULL,
  summary text NOT NULL,
  body_markdown text NOT NULL,
  reading_minutes integer NOT NULL CHECK (reading_minutes > 0),
  -- Excludes the destinations of links and images, which a reader does not see.
  search_vector tsvector NOT NULL GENERATED ALWAYS AS (
    to_search_vector(
      title || ' ' || summary || ' ' || regexp_replace(body_markdown, '\]\([^()\s]*\)', ' ', 'g')
    )
  ) STORED,
  PRIMARY KEY (article_id, locale)
);
CREATE INDEX ON article_translations USING gin (search_vector);

CREATE TABLE article_reads (
  article_id uuid NOT NULL REFERENCES articles ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  read_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, article_id)
);
CREATE INDEX ON article_reads (article_id);

CREATE TABLE article_bookmarks (
  article_id uuid NOT NULL REFERENCES articles ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (user_id, article_id)
);
CREATE INDEX ON article_bookmarks (article_id);

-- readable_from is NULL when the member cannot read the draft.
CREATE VIEW article_readers AS
SELECT a.id AS article_id, m.user_id,
  (CASE WHEN m.role = 'property_manager' THEN '-infinity' ELSE a.published_at END)::timestamptz
    AS readable_from
FROM articles a
JOIN memberships m ON a.audience <> 'owner' OR m.role <> 'resident';

-- Each article for each user of its audience, in the user's language or else in the other.
-- Includes drafts and scheduled articles, so a query must also check the publication time.
CREATE VIEW article_summaries AS
SELECT u.id AS user_id, a.id, a.version, a.audience, a.topic, a.cover_key, a.report_categories,
  a.published_at, t.locale, t.title, t.summary, t.reading_minutes,
  EXISTS (SELECT FROM article_reads r WHERE r.user_id = u.id AND r.article_id = a.id) AS is_read,
  EXISTS (SELECT FROM article_bookmarks b WHERE b.user_id = u.id AND b.article_id = a.id) AS is_saved
FROM users u
CROSS JOIN articles a
CROSS JOIN LATERAL (
  SELECT p.locale, p.title, p.summary, p.reading_minutes FROM article_translations p
  WHERE p.article_id = a.id
  ORDER BY p.locale <> u.locale
  LIMIT 1
) t
-- With EXISTS the planner joins all readable articles first, and loses the index order.
WHERE (SELECT true FROM article_readers r WHERE r.article_id = a.id AND r.user_id = u.id LIMIT 1);

-- Has rows for property managers only.
CREATE VIEW managed_article_summaries AS
SELECT s.user_id, a.id, a.audience, a.topic, a.cover_key, a.reader_count, a.published_at,
  a.updated_at, s.title,
  ARRAY(
    SELECT t.locale FROM article_translations t WHERE t.article_id = a.id ORDER BY t.locale DESC
  )::text[] AS locales
FROM articles a
JOIN article_summaries s ON s.id = a.id
WHERE EXISTS (SELECT FROM memberships m WHERE m.user_id = s.user_id AND m.role = 'property_manager');
