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
  -- The first sort key of the list: 2 for open and urgent, 1 for open, 0 for closed.
  priority integer NOT NULL GENERATED ALWAYS AS (
    CASE WHEN status IN ('resolved', 'rejected') THEN 0 WHEN urgent THEN 2 ELSE 1 END
  ) STORED,
  escalation_count integer NOT NULL DEFAULT 0,
  assignee_id uuid REFERENCES users ON DELETE SET NULL,
  visit_starts_at timestamptz,
  visit_ends_at timestamptz,
  shared_title text,
  shared_at timestamptz,
  expected_repair_date date,
  duplicate_of_id uuid REFERENCES reports,
  -- The reporter's answer after resolution.
  fixed boolean,
  follow_up_of_id uuid REFERENCES reports,
  search_vector tsvector NOT NULL GENERATED ALWAYS AS (
    to_search_vector(
      number::text || ' ' || location || ' ' || description || ' ' || coalesce(shared_title, '')
    )
  ) STORED,
  created_at timestamptz NOT NULL,
  CHECK (shared_at IS NULL OR (unit_id IS NULL AND shared_title IS NOT NULL)),
  CHECK ((visit_starts_at IS NULL) = (visit_ends_at IS NULL) AND visit_starts_at < visit_ends_at),
  UNIQUE (reporter_id, client_id)
);
CREATE INDEX ON reports (building_id, priority, created_at, id);
CREATE INDEX ON reports (building_id, shared_at, id) WHERE shared_at IS NOT NULL AND is_open;
CREATE INDEX ON reports (assignee_id) WHERE assignee_id IS NOT NULL;
CREATE INDEX ON reports (unit_id) WHERE unit_id IS NOT NULL;
CREATE UNIQUE INDEX ON reports (follow_up_of_id) WHERE follow_up_of_id IS NOT NULL;

CREATE TABLE report_history (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  report_id uuid NOT NULL REFERENCES reports ON DELETE CASCADE,
  author_id uuid REFERENCES users ON DELETE SET NULL,
  client_id uuid,
  status text NOT NULL,
  note text NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (report_id, status)
);
CREATE INDEX ON report_history (author_id);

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

-- The reporter of a shared report and its subscribers who still belong to the building.
CREATE FUNCTION count_affected_members(report uuid, building uuid, shared_at timestamptz)
RETURNS integer LANGUAGE plpgsql STABLE AS $$
BEGIN
  IF shared_at IS NULL THEN
    RETURN 0;
  END IF;
  RETURN (
    SELECT 1 + count(*) FROM report_subscriptions s
    WHERE s.report_id = report
      AND EXISTS (SELECT FROM memberships m WHERE m.user_id = s.user_id AND m.building_id = building)
  );
END
$$;

-- The API's Person, with the highest role in the building. NULL for a deleted account.
CREATE FUNCTION get_report_participant(participant uuid, building uuid)
RETURNS jsonb LANGUAGE plpgsql STABLE STRICT AS $$
BEGIN
  RETURN (
    SELECT jsonb_build_object('id', u.id, 'displayName', u.display_name, 'role', m.role)
    FROM active_users u
    LEFT JOIN memberships m ON m.user_id = u.id AND m.building_id = building
    WHERE u.id = participant
    ORDER BY array_position('{property_manager, building_manager, owner, resident}', m.role)
    LIMIT 1
  );
END
$$;

-- All that a member learns about a shared report, in one row per viewer.
CREATE VIEW shared_report_cards AS
SELECT u.id AS viewer_id, r.id, r.building_id, r.shared_title::text AS title, r.category, r.status,
  r.is_open, r.expected_repair_date, r.shared_at::timestamptz AS shared_at,
  count_affected_members(r.id, r.building_id, r.shared_at)::int AS affected_count,
  EXISTS (
    SELECT FROM report_subscriptions s WHERE s.report_id = r.id AND s.user_id = u.id
  ) AS subscribed,
  (r.reporter_id IS NOT DISTINCT FROM u.id)::boolean AS own
FROM reports r
JOIN users u
  ON EXISTS (SELECT FROM memberships m WHERE m.user_id = u.id AND m.building_id = r.building_id)
WHERE r.shared_at IS NOT NULL;

CREATE VIEW shared_report_readers AS
SELECT id AS report_id, viewer_id AS user_id FROM shared_report_cards;
