CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  number bigint NOT NULL GENERATED ALWAYS AS IDENTITY UNIQUE,
  building_id uuid NOT NULL REFERENCES buildings,
  reporter_id uuid REFERENCES users ON DELETE SET NULL,
  client_id uuid NOT NULL,
  category text NOT NULL CHECK (
    category IN ('water', 'heating', 'electrical', 'doors_locks', 'elevator', 'common_area', 'other')
  ),
  location text NOT NULL,
  -- NULL for a common area.
  unit_id uuid REFERENCES units,
  description text NOT NULL,
  photo_keys uuid[] NOT NULL DEFAULT '{}',
  urgent boolean NOT NULL,
  status text NOT NULL DEFAULT 'submitted'
    CHECK (status IN ('submitted', 'acknowledged', 'in_progress', 'resolved', 'rejected')),
  is_open boolean NOT NULL GENERATED ALWAYS AS (status NOT IN ('resolved', 'rejected')) STORED,
  assignee_id uuid REFERENCES users ON DELETE SET NULL,
  shared_title text,
  shared_at timestamptz,
  created_at timestamptz NOT NULL,
  CHECK (shared_at IS NULL OR unit_id IS NULL),
  UNIQUE (reporter_id, client_id)
);

CREATE TABLE report_history (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  report_id uuid NOT NULL REFERENCES reports ON DELETE CASCADE,
  author_id uuid REFERENCES users ON DELETE SET NULL,
  client_id uuid,
  status text NOT NULL,
  note text NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (report_id, status),
  UNIQUE (author_id, client_id)
);

CREATE TABLE report_comments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  report_id uuid NOT NULL REFERENCES reports ON DELETE CASCADE,
  author_id uuid REFERENCES users ON DELETE SET NULL,
  client_id uuid NOT NULL,
  text text NOT NULL,
  photo_keys uuid[] NOT NULL DEFAULT '{}',
  internal boolean NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (author_id, client_id)
);
CREATE INDEX ON report_comments (report_id, created_at, id);

CREATE TABLE report_subscriptions (
  report_id uuid NOT NULL REFERENCES reports ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (report_id, user_id)
);
CREATE INDEX ON report_subscriptions (user_id);

CREATE VIEW report_readers AS
SELECT r.id AS report_id, m.user_id, m.is_staff
FROM reports r
JOIN memberships m ON m.building_id = r.building_id
WHERE m.is_staff OR m.user_id = r.reporter_id;

CREATE VIEW report_comment_readers AS
SELECT c.id AS comment_id, r.user_id
FROM report_comments c
JOIN report_readers r ON r.report_id = c.report_id
WHERE r.is_staff OR NOT c.internal;

CREATE VIEW shared_report_readers AS
SELECT r.id AS report_id, m.user_id
FROM reports r
JOIN memberships m ON m.building_id = r.building_id
WHERE r.shared_at IS NOT NULL;
