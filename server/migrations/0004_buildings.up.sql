CREATE TABLE buildings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  creator_id uuid REFERENCES users ON DELETE SET NULL,
  client_id uuid,
  name text NOT NULL,
  street text NOT NULL,
  time_zone text NOT NULL,
  photo_key uuid,
  house_rules text NOT NULL DEFAULT '',
  contacts jsonb NOT NULL DEFAULT '[]',
  emergency_instructions text NOT NULL DEFAULT '',
  created_at timestamptz NOT NULL,
  UNIQUE (creator_id, client_id)
);

CREATE TABLE units (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  building_id uuid NOT NULL REFERENCES buildings ON DELETE CASCADE,
  client_id uuid,
  label text NOT NULL
);
CREATE UNIQUE INDEX units_label_key ON units (building_id, lower(label));

-- One household's tenancy, or one ownership, of a unit.
CREATE TABLE occupancies (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  unit_id uuid NOT NULL REFERENCES units ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('resident', 'owner')),
  started_at timestamptz NOT NULL,
  ended_at timestamptz
);
CREATE UNIQUE INDEX occupancies_open_key ON occupancies (unit_id, role) WHERE ended_at IS NULL;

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

CREATE TABLE invitations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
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
