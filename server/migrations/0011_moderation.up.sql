CREATE TABLE flags (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  building_id uuid NOT NULL REFERENCES buildings ON DELETE CASCADE,
  reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  client_id uuid NOT NULL,
  -- The flagged member, or the author of the flagged listing or message.
  subject_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  listing_id uuid REFERENCES listings ON DELETE CASCADE,
  message_id uuid REFERENCES messages ON DELETE CASCADE,
  reason text NOT NULL CHECK (reason IN ('spam', 'offensive', 'harassment', 'fraud', 'other')),
  note text NOT NULL,
  created_at timestamptz NOT NULL,
  closed_at timestamptz,
  CHECK (listing_id IS NULL OR message_id IS NULL),
  UNIQUE (reporter_id, client_id)
);
CREATE UNIQUE INDEX flags_open_key ON flags (reporter_id, subject_id, listing_id, message_id)
  NULLS NOT DISTINCT WHERE closed_at IS NULL;
CREATE INDEX ON flags (building_id, created_at DESC, id DESC) WHERE closed_at IS NULL;
CREATE INDEX ON flags (subject_id);
CREATE INDEX ON flags (listing_id) WHERE listing_id IS NOT NULL;
CREATE INDEX ON flags (message_id) WHERE message_id IS NOT NULL;

-- The subject never reads a flag: its note, or the flagged message, would identify the reporter.
CREATE VIEW flag_readers AS
SELECT f.id AS flag_id, f.message_id, m.user_id
FROM flags f
JOIN active_users subject ON subject.id = f.subject_id
JOIN memberships m ON m.building_id = f.building_id AND m.role = 'property_manager'
WHERE f.closed_at IS NULL AND m.user_id <> f.subject_id;
