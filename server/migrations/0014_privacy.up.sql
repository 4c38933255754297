CREATE TABLE deletion_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
  -- The buildings whose memberships the request ended.
  building_ids uuid[] NOT NULL,
  requested_at timestamptz NOT NULL
);
CREATE INDEX ON deletion_requests (requested_at, id);

CREATE VIEW deletion_request_readers AS
SELECT r.id AS request_id, m.user_id
FROM deletion_requests r
JOIN memberships m ON m.building_id = ANY (r.building_ids) AND m.role = 'property_manager';

-- The recipient of the mail that confirms an erasure, stored until that mail is sent or expires.
CREATE TABLE erasure_confirmations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  encrypted_email bytea NOT NULL,
  locale text NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE FUNCTION redact_matches(content text, pattern text) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE AS $$
  SELECT regexp_replace(content, pattern, '[…]', 'gi')
$$;
