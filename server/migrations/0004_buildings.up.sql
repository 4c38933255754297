-- Compares digit sequences by value, so that "Flat 2" precedes "Flat 10".
CREATE COLLATION natural_order (provider = icu, locale = 'und-u-kn-true');

CREATE TABLE buildings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  creator_id uuid REFERENCES users ON DELETE SET NULL,
  client_id uuid,
  name text COLLATE natural_order NOT NULL,
  street text NOT NULL,
  time_zone text NOT NULL,
  photo_key uuid,
  house_rules text NOT NULL DEFAULT '',
  contacts jsonb NOT NULL DEFAULT '[]',
  emergency_instructions text NOT NULL DEFAULT '',
  created_at timestamptz NOT NULL,
  address_vector tsvector NOT NULL
    GENERATED ALWAYS AS (to_search_vector(name || ' ' || street)) STORED,
  UNIQUE (creator_id, client_id)
);
CREATE INDEX ON buildings (lower(name));

CREATE TABLE units (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  building_id uuid NOT NULL REFERENCES buildings ON DELETE CASCADE,
  client_id uuid,
  label text COLLATE natural_order NOT NULL,
  label_vector tsvector NOT NULL GENERATED ALWAYS AS (to_search_vector(label)) STORED
);
CREATE UNIQUE INDEX units_label_key ON units (building_id, lower(label));
CREATE UNIQUE INDEX ON units (building_id, client_id) WHERE client_id IS NOT NULL;
CREATE INDEX ON units (building_id, label, id);

-- One household's tenancy, or one ownership, of a unit.
CREATE TABLE occupancies (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  unit_id uuid NOT NULL REFERENCES units ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('resident', 'owner')),
  started_at timestamptz NOT NULL,
  ended_at timestamptz
);
CREATE UNIQUE INDEX occupancies_open_key ON occupancies (unit_id, role) WHERE ended_at IS NULL;
CREATE INDEX ON occupancies (unit_id);

CREATE TABLE memberships (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  building_id uuid NOT NULL REFERENCES buildings ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('resident', 'owner', 'building_manager', 'property_manager')),
  is_staff boolean NOT NULL
    GENERATED ALWAYS AS (role IN ('building_manager', 'property_manager')) STORED,
  unit_id uuid REFERENCES units,
  occupancy_id uuid REFERENCES occupancies,
  created_at timestamptz NOT NULL,
  CHECK (is_staff = (unit_id IS NULL) AND is_staff = (occupancy_id IS NULL)),
  CONSTRAINT memberships_key UNIQUE NULLS NOT DISTINCT (user_id, building_id, role, occupancy_id)
);
CREATE INDEX ON memberships (building_id, role);
CREATE INDEX ON memberships (unit_id);
CREATE INDEX ON memberships (occupancy_id);

-- One request for the codes of a whole building.
CREATE TABLE invitation_batches (
  id uuid PRIMARY KEY,
  building_id uuid NOT NULL REFERENCES buildings ON DELETE CASCADE,
  client_id uuid NOT NULL,
  created_count integer NOT NULL,
  skipped_count integer NOT NULL,
  UNIQUE (building_id, client_id)
);

CREATE TABLE invitations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- The sort key: the codes of a batch have the same created_at.
  serial_number bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  code text NOT NULL UNIQUE CHECK (code ~ '^[A-Z2-9]{8}$'),
  building_id uuid NOT NULL REFERENCES buildings ON DELETE CASCADE,
  client_id uuid,
  batch_id uuid,
  role text NOT NULL CHECK (role IN ('resident', 'owner', 'building_manager', 'property_manager')),
  unit_id uuid REFERENCES units ON DELETE CASCADE,
  occupancy_id uuid REFERENCES occupancies ON DELETE CASCADE,
  revoked boolean NOT NULL DEFAULT false,
  used_by uuid REFERENCES users ON DELETE SET NULL,
  used_at timestamptz,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  CHECK ((role IN ('resident', 'owner')) = (occupancy_id IS NOT NULL)),
  UNIQUE (building_id, client_id)
);
CREATE INDEX ON invitations (occupancy_id);
CREATE INDEX ON invitations (used_by);
CREATE INDEX ON invitations (unit_id);
CREATE INDEX ON invitations (building_id, serial_number DESC);
CREATE INDEX ON invitations (building_id, expires_at) WHERE used_at IS NULL AND NOT revoked;

-- The recipient of a code, stored until the e-mail has been sent.
CREATE TABLE invitation_mails (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  invitation_id uuid NOT NULL REFERENCES invitations ON DELETE CASCADE,
  email text NOT NULL,
  locale text NOT NULL CHECK (locale IN ('en', 'de')),
  created_at timestamptz NOT NULL
);
CREATE INDEX ON invitation_mails (invitation_id);

-- The codes that can be redeemed until expires_at.
CREATE VIEW pending_invitations AS
SELECT id, building_id, occupancy_id, expires_at FROM invitations
WHERE used_at IS NULL AND NOT revoked;

CREATE FUNCTION get_invitation_status(invitation invitations, as_of timestamptz) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
  SELECT CASE
    WHEN invitation.used_at IS NOT NULL THEN 'used'
    WHEN invitation.revoked THEN 'revoked'
    WHEN invitation.expires_at <= as_of THEN 'expired'
    ELSE 'unused'
  END
$$;

CREATE VIEW member_details AS
SELECT m.id, m.user_id, m.building_id, m.role, m.unit_id, m.occupancy_id, m.created_at,
  u.display_name, u.email, units.label AS unit_label,
  u.name_vector, u.email_vector, coalesce(units.label_vector, '') AS unit_vector
FROM memberships m
JOIN users u ON u.id = m.user_id AND u.deletion_requested_at IS NULL
LEFT JOIN units ON units.id = m.unit_id;
