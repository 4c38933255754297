-- The readers of an unpublished article.
CREATE INDEX ON memberships (user_id) WHERE role = 'property_manager';

-- The document's columns let a query count readable documents without joining them again.
CREATE OR REPLACE VIEW document_readers AS
SELECT d.id AS document_id, m.user_id, d.building_id, d.unit_id, d.folder, d.uploader_id, d.uploaded_at
FROM documents d
JOIN memberships m ON m.building_id = d.building_id
WHERE d.audience = 'all'
  OR m.role = 'property_manager'
  OR (d.audience = 'owners' AND m.role = 'owner')
  OR EXISTS (
    SELECT FROM document_occupancies o
    WHERE o.document_id = d.id AND o.occupancy_id = m.occupancy_id
  );

-- Omits the search vectors, which no response needs.
DROP VIEW member_details;
CREATE VIEW member_details AS
SELECT m.id, m.user_id, m.building_id, m.role, m.unit_id, m.occupancy_id, m.created_at,
  u.display_name, u.email, units.label AS unit_label
FROM memberships m
JOIN users u ON u.id = m.user_id AND u.deletion_requested_at IS NULL
LEFT JOIN units ON units.id = m.unit_id;
