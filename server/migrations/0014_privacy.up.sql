CREATE TABLE deletion_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
  -- The buildings whose memberships the request ended.
  building_ids uuid[] NOT NULL,
  requested_at timestamptz NOT NULL
);

CREATE VIEW deletion_request_readers AS
SELECT r.id AS request_id, m.user_id
FROM deletion_requests r
JOIN memberships m ON m.building_id = ANY (r.building_ids) AND m.role = 'property_manager';
