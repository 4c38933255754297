-- name: LockUnitImport :exec
-- Serializes imports, so that two of them cannot both create a building.
SELECT pg_advisory_xact_lock(hashtext('unit_import'));

-- name: ListBuildingsByNames :many
SELECT b.id, b.name, b.street,
  EXISTS (
    SELECT FROM memberships m
    WHERE m.building_id = b.id AND m.user_id = @user_id AND m.role = 'property_manager'
  ) AS is_managed,
  ARRAY(SELECT u.label FROM units u WHERE u.building_id = b.id)::text[] AS unit_labels
FROM buildings b
WHERE lower(b.name) IN (SELECT lower(unnest(@names::text[]) COLLATE natural_order))
ORDER BY is_managed, b.created_at DESC;

-- name: ImportBuildings :exec
-- ids, names and streets are parallel arrays.
WITH imported AS (
  INSERT INTO buildings (id, name, street, creator_id, time_zone, created_at)
  SELECT unnest(@ids::uuid[]), unnest(@names::text[]), unnest(@streets::text[]),
    @user_id::uuid, @time_zone::text, @now::timestamptz
  RETURNING id
)
INSERT INTO memberships (user_id, building_id, role, created_at)
SELECT @user_id::uuid, imported.id, 'property_manager', @now::timestamptz FROM imported;

-- name: ImportUnits :exec
-- building_ids and labels are parallel arrays.
INSERT INTO units (building_id, label)
SELECT unnest(@building_ids::uuid[]), unnest(@labels::text[])
ON CONFLICT (building_id, lower(label)) DO NOTHING;
