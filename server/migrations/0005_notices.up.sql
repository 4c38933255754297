CREATE TABLE notices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  building_id uuid NOT NULL REFERENCES buildings,
  author_id uuid REFERENCES users ON DELETE SET NULL,
  -- The role in which the author wrote the notice.
  author_role text CHECK (author_role IN ('building_manager', 'property_manager')),
  -- Shared by the copies of a notice that was published to several buildings.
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
  -- True until the readers of a scheduled notice have been notified.
  notification_pending boolean NOT NULL DEFAULT false,
  -- NULL when no appointment reminder is outstanding.
  appointment_reminder_at timestamptz,
  unread_reminded_at timestamptz,
  edited_at timestamptz,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  search_vector tsvector GENERATED ALWAYS AS (to_search_vector(title || ' ' || body)) STORED,
  CHECK ((type = 'appointment') = (starts_at IS NOT NULL AND ends_at IS NOT NULL)),
  CHECK (ends_at > starts_at),
  UNIQUE (author_id, client_id, building_id)
);
CREATE INDEX ON notices (building_id, pinned DESC, published_at DESC, id DESC)
  INCLUDE (audience);
CREATE INDEX ON notices (building_id, ends_at) WHERE ends_at IS NOT NULL;
CREATE INDEX ON notices (published_at) WHERE notification_pending;
CREATE INDEX ON notices (appointment_reminder_at) WHERE appointment_reminder_at IS NOT NULL;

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

-- Everything that a response needs, so that a page of the board is one query. It checks no access.
CREATE VIEW notice_details AS
SELECT n.id, n.building_id, n.author_id, n.author_role, n.type, n.title, n.body, n.audience,
  n.pinned, n.starts_at, n.ends_at, n.published_at, n.edited_at, n.created_at, n.updated_at,
  -- Empty once the author's account is deleted.
  coalesce((SELECT u.display_name FROM active_users u WHERE u.id = n.author_id), '')::text
    AS author_name,
  -- NULL without attachments.
  CASE WHEN n.attachment_keys <> '{}' THEN (
    SELECT json_agg(json_build_object(
      'key', f.key, 'kind', f.kind, 'fileName', f.file_name,
      'mimeType', f.mime_type, 'sizeBytes', f.size_bytes
    ) ORDER BY array_position(n.attachment_keys, f.key))
    FROM media f WHERE f.key = ANY (n.attachment_keys)
  ) END::json AS attachments
FROM notices n;

-- Unread counts cover the notices since this time, so a newcomer does not inherit years of them.
CREATE FUNCTION get_unread_count_start(as_of timestamptz) RETURNS timestamptz
LANGUAGE sql STABLE AS $$ SELECT as_of - interval '30 days' $$;
