CREATE TABLE notices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  building_id uuid NOT NULL REFERENCES buildings,
  author_id uuid REFERENCES users ON DELETE SET NULL,
  client_id uuid NOT NULL,
  type text NOT NULL CHECK (type IN ('announcement', 'appointment', 'document', 'change')),
  title text NOT NULL,
  body text NOT NULL,
  audience text NOT NULL CHECK (audience IN ('all', 'owners')),
  pinned boolean NOT NULL,
  starts_at timestamptz,
  ends_at timestamptz,
  attachment_keys uuid[] NOT NULL DEFAULT '{}',
  published_at timestamptz NOT NULL,
  edited_at timestamptz,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  CHECK ((type = 'appointment') = (starts_at IS NOT NULL AND ends_at IS NOT NULL)),
  CHECK (ends_at > starts_at),
  UNIQUE (author_id, client_id, building_id)
);
CREATE INDEX ON notices (building_id, pinned DESC, published_at DESC, id DESC);

CREATE TABLE notice_reads (
  notice_id uuid NOT NULL REFERENCES notices ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  read_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, notice_id)
);
CREATE INDEX ON notice_reads (notice_id);

CREATE VIEW notice_readers AS
SELECT n.id AS notice_id, m.user_id,
  (CASE WHEN m.is_staff THEN '-infinity' ELSE n.published_at END)::timestamptz AS readable_from
FROM notices n
JOIN memberships m ON m.building_id = n.building_id
WHERE n.audience = 'all' OR m.role <> 'resident';
