CREATE TABLE articles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  author_id uuid REFERENCES users ON DELETE SET NULL,
  client_id uuid NOT NULL,
  audience text NOT NULL CHECK (audience IN ('tenant', 'owner', 'both')),
  -- NULL for a draft.
  published_at timestamptz,
  created_at timestamptz NOT NULL,
  UNIQUE (author_id, client_id)
);

CREATE TABLE article_translations (
  article_id uuid NOT NULL REFERENCES articles ON DELETE CASCADE,
  locale text NOT NULL CHECK (locale IN ('en', 'de')),
  title text NOT NULL,
  summary text NOT NULL,
  body_markdown text NOT NULL,
  PRIMARY KEY (article_id, locale)
);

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

-- readable_from is NULL when the member cannot read the draft.
CREATE VIEW article_readers AS
SELECT a.id AS article_id, m.user_id,
  (CASE WHEN m.role = 'property_manager' THEN '-infinity' ELSE a.published_at END)::timestamptz
    AS readable_from
FROM articles a
JOIN memberships m ON a.audience <> 'owner' OR m.role <> 'resident';
