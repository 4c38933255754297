CREATE TABLE documents (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  building_id uuid NOT NULL REFERENCES buildings,
  uploader_id uuid REFERENCES users ON DELETE SET NULL,
  client_id uuid NOT NULL,
  folder text NOT NULL
    CHECK (folder IN ('house_rules', 'operating_costs', 'meeting_minutes', 'contracts', 'other')),
  title text NOT NULL,
  file_key uuid NOT NULL,
  audience text NOT NULL CHECK (audience IN ('all', 'owners', 'unit')),
  unit_id uuid REFERENCES units,
  uploaded_at timestamptz NOT NULL,
  CHECK ((audience = 'unit') = (unit_id IS NOT NULL)),
  UNIQUE (uploader_id, client_id)
);
CREATE INDEX ON documents (building_id, uploaded_at DESC, id DESC);

-- The households that a unit document is addressed to.
CREATE TABLE document_occupancies (
  document_id uuid NOT NULL REFERENCES documents ON DELETE CASCADE,
  occupancy_id uuid NOT NULL REFERENCES occupancies,
  PRIMARY KEY (document_id, occupancy_id)
);

CREATE TABLE document_reads (
  document_id uuid NOT NULL REFERENCES documents ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  read_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, document_id)
);
CREATE INDEX ON document_reads (document_id);

CREATE VIEW document_readers AS
SELECT d.id AS document_id, m.user_id
FROM documents d
JOIN memberships m ON m.building_id = d.building_id
WHERE d.audience = 'all'
  OR m.role = 'property_manager'
  OR (d.audience = 'owners' AND m.role = 'owner')
  OR EXISTS (
    SELECT FROM document_occupancies o
    WHERE o.document_id = d.id AND o.occupancy_id = m.occupancy_id
  );
