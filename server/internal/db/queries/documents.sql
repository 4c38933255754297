-- name: ListDocuments :many
-- The condition on unit_id only narrows the scan; document_readers decides the access.
SELECT sqlc.embed(d), r.read_at,
  is_new_document(d.uploader_id, d.uploaded_at, @user_id::uuid, r.read_at, @now::timestamptz) AS is_new
FROM document_details d
LEFT JOIN document_reads r ON r.document_id = d.id AND r.user_id = @user_id::uuid
WHERE d.building_id = @building_id
  AND (@includes_all_units::boolean OR d.unit_id IS NULL OR d.unit_id = ANY (@unit_ids::uuid[]))
  AND EXISTS (SELECT FROM document_readers v WHERE v.document_id = d.id AND v.user_id = @user_id::uuid)
  AND (sqlc.narg(folder)::text IS NULL OR d.folder = sqlc.narg(folder)::text)
  AND (@search_text::text = '' OR d.id IN (
    SELECT s.id FROM documents s
    WHERE s.building_id = @building_id
      AND s.search_vector @@ (SELECT to_search_query(@search_text::text))
  ))
  AND (d.uploaded_at, d.id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY d.uploaded_at DESC, d.id DESC
LIMIT @row_limit::integer;

-- name: ListRecentlyOpenedDocuments :many
SELECT sqlc.embed(d), r.read_at,
  is_new_document(d.uploader_id, d.uploaded_at, @user_id::uuid, r.read_at, @now::timestamptz) AS is_new
FROM document_reads r
JOIN document_details d ON d.id = r.document_id
WHERE r.user_id = @user_id::uuid AND d.building_id = @building_id
  AND EXISTS (SELECT FROM document_readers v WHERE v.document_id = d.id AND v.user_id = @user_id::uuid)
ORDER BY r.read_at DESC
LIMIT @row_limit::integer;

-- name: CountDocumentsByFolder :many
SELECT d.folder, count(*)::integer AS document_count,
  (count(*) FILTER (
    WHERE is_new_document(d.uploader_id, d.uploaded_at, @user_id::uuid, r.read_at, @now::timestamptz)
  ))::integer AS new_count
FROM (
  SELECT DISTINCT v.document_id, v.folder, v.uploader_id, v.uploaded_at FROM document_readers v
  WHERE v.building_id = @building_id AND v.user_id = @user_id::uuid
    AND (@includes_all_units::boolean OR v.unit_id IS NULL OR v.unit_id = ANY (@unit_ids::uuid[]))
) d
LEFT JOIN document_reads r ON r.document_id = d.document_id AND r.user_id = @user_id::uuid
GROUP BY d.folder;

-- name: GetDocument :one
SELECT sqlc.embed(d), r.read_at,
  is_new_document(d.uploader_id, d.uploaded_at, @user_id::uuid, r.read_at, @now::timestamptz) AS is_new
FROM document_details d
LEFT JOIN document_reads r ON r.document_id = d.id AND r.user_id = @user_id::uuid
WHERE d.id = @id
  AND EXISTS (SELECT FROM document_readers v WHERE v.document_id = d.id AND v.user_id = @user_id::uuid);

-- name: MarkDocumentOpened :execrows
-- Affects no row when the user cannot read the document.
INSERT INTO document_reads (document_id, user_id, read_at)
SELECT d.id, @user_id, @now FROM documents d
WHERE d.id = @id
  AND EXISTS (SELECT FROM document_readers v WHERE v.document_id = d.id AND v.user_id = @user_id)
FOR KEY SHARE OF d
ON CONFLICT (user_id, document_id) DO UPDATE SET read_at = excluded.read_at;

-- name: ListDocumentReaderIDs :many
SELECT DISTINCT user_id FROM document_readers WHERE document_id = @id;

-- name: ListDocumentAddressees :many
-- One row per addressed membership. Property managers read every document without being addressed.
SELECT u.id, u.display_name, m.role
FROM memberships m
JOIN active_users u ON u.id = m.user_id
WHERE m.building_id = @building_id AND m.role = ANY (@roles::text[])
  AND (sqlc.narg(unit_id)::uuid IS NULL OR m.unit_id = sqlc.narg(unit_id)::uuid)
ORDER BY u.display_name, u.id;

-- name: LockDocumentUnit :one
-- Returns no row unless the unit belongs to the building.
SELECT id FROM units WHERE id = @id AND building_id = @building_id FOR KEY SHARE;

-- name: CreateDocument :one
-- Returns no row for a repeated client_id.
INSERT INTO documents (
  building_id, uploader_id, client_id, batch_id, folder, title, file_key, audience, unit_id, uploaded_at
)
VALUES (
  @building_id, @uploader_id::uuid, @client_id, @batch_id, @folder, @title, @file_key, @audience,
  @unit_id, @now
)
ON CONFLICT (uploader_id, client_id) DO NOTHING
RETURNING id;

-- name: GetDocumentIDByClientID :one
SELECT id FROM documents WHERE uploader_id = @uploader_id::uuid AND client_id = @client_id;

-- name: AddDocumentOccupancy :exec
INSERT INTO document_occupancies (document_id, occupancy_id) VALUES (@document_id, @occupancy_id);

-- name: LockDocumentBatch :exec
SELECT pg_advisory_xact_lock(uuid_hash_extended(@batch_id::uuid, 0));

-- name: ListDocumentBatchRecipientIDs :many
-- Those of user_ids whom another document of the batch has notified.
SELECT DISTINCT n.user_id
FROM documents d
JOIN notifications n ON n.target_id = d.id
WHERE d.batch_id = @batch_id::uuid AND n.user_id = ANY (@user_ids::uuid[]);

-- name: UpdateDocument :one
-- A NULL parameter keeps its column. A replaced file counts as uploaded now.
UPDATE documents
SET title = coalesce(sqlc.narg(title), title),
  folder = coalesce(sqlc.narg(folder), folder),
  file_key = coalesce(sqlc.narg(file_key), file_key),
  uploaded_at = CASE WHEN file_key <> sqlc.narg(file_key) THEN @now::timestamptz ELSE uploaded_at END
WHERE id = @id
RETURNING (uploaded_at = @now::timestamptz)::boolean AS is_replaced;

-- name: DeleteDocument :exec
DELETE FROM documents WHERE id = @id;
