CREATE TABLE documents (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  building_id uuid NOT NULL REFERENCES buildings,
  uploader_id uuid REFERENCES users ON DELETE SET NULL,
  client_id uuid NOT NULL,
  -- Shared by documents that were uploaded together and cause one notification.
  batch_id uuid,
  folder text NOT NULL
    CHECK (folder IN ('house_rules', 'operating_costs', 'meeting_minutes', 'contracts', 'other')),
  title text NOT NULL,
  file_key uuid NOT NULL,
  audience text NOT NULL CHECK (audience IN ('all', 'owners', 'unit')),
  unit_id uuid REFERENCES units,
  uploaded_at timestamptz NOT NULL,
  search_vector tsvector GENERATED ALWAYS AS (to_search_vector(title)) STORED,
  CHECK ((audience = 'unit') = (unit_id IS NOT NULL)),
  UNIQUE (uploader_id, client_id)
);
CREATE INDEX ON documents (building_id, uploaded_at DESC, id DESC);
CREATE INDEX ON documents (unit_id, building_id);
CREATE INDEX ON documents (batch_id) WHERE batch_id IS NOT NULL;

-- The households that a unit document is addressed to.
CREATE TABLE document_occupancies (
  document_id uuid NOT NULL REFERENCES documents ON DELETE CASCADE,
  occupancy_id uuid NOT NULL REFERENCES occupancies,
  PRIMARY KEY (document_id, occupancy_id)
);
CREATE INDEX ON document_occupancies (occupancy_id);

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

-- Everything that a response needs, so that a page of documents is one query. It checks no access.
CREATE VIEW document_details AS
SELECT d.id, d.building_id, d.uploader_id, d.folder, d.title, d.file_key, d.audience, d.unit_id,
  d.uploaded_at, f.file_name, f.mime_type, f.size_bytes,
  coalesce((SELECT u.label FROM units u WHERE u.id = d.unit_id), '')::text AS unit_label,
  ARRAY(
    SELECT o.role FROM document_occupancies a JOIN occupancies o ON o.id = a.occupancy_id
    WHERE a.document_id = d.id ORDER BY o.role DESC
  )::text[] AS unit_roles
FROM documents d
JOIN media f ON f.key = d.file_key;

-- A document is new to a viewer other than its uploader for 30 days, or until they open its
-- current file. read_at is NULL when they never opened it.
CREATE FUNCTION is_new_document(
  uploader uuid, uploaded_at timestamptz, viewer uuid, read_at timestamptz, as_of timestamptz
) RETURNS boolean LANGUAGE sql STABLE AS $$
  SELECT uploader IS DISTINCT FROM viewer
    AND uploaded_at > greatest(read_at, as_of - interval '30 days')
$$;
