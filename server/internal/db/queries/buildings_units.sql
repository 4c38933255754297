-- name: ListBuildingUnits :many
SELECT id, building_id, label FROM units
WHERE building_id = @building_id
  AND (@search_text::text = '' OR label_vector @@ (SELECT to_search_query(@search_text::text)))
  AND (label, id) > (@after_label::text, @after_id::uuid)
ORDER BY label, id
LIMIT @row_limit::integer;

-- name: GetBuildingUnit :one
SELECT id, building_id, label FROM units WHERE id = @id;

-- name: ListOpenOccupancyMembers :many
-- One row per member, and one with NULL member columns for an occupancy without members.
SELECT o.id, o.unit_id, o.role, o.started_at, u.id AS user_id, u.display_name,
  (
    SELECT count(*) FROM pending_invitations i
    WHERE i.occupancy_id = o.id AND i.expires_at > @now::timestamptz
  )::integer AS unused_code_count
FROM occupancies o
LEFT JOIN memberships m ON m.occupancy_id = o.id
LEFT JOIN active_users u ON u.id = m.user_id
WHERE o.unit_id = ANY (@unit_ids::uuid[]) AND o.ended_at IS NULL
ORDER BY o.role DESC, m.created_at, m.id;

-- name: CreateUnit :one
-- Returns the first row for a repeated client_id.
INSERT INTO units (building_id, client_id, label) VALUES (@building_id, @client_id, @label)
ON CONFLICT (building_id, client_id) WHERE client_id IS NOT NULL DO UPDATE SET label = units.label
RETURNING id;

-- name: RenameUnit :exec
UPDATE units SET label = @label WHERE id = @id;

-- name: DeleteUnit :exec
DELETE FROM units WHERE id = @id;
