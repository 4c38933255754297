-- name: ListBuildingSummaries :many
SELECT id, name, street, time_zone, photo_key FROM buildings
WHERE id = ANY (@building_ids::uuid[])
  AND (@search_text::text = '' OR address_vector @@ (SELECT to_search_query(@search_text::text)))
  AND (name, id) > (@after_name::text, @after_id::uuid)
ORDER BY name, id
LIMIT @row_limit::integer;

-- name: ListBuildingStats :many
-- reports.priority > 0 is equivalent to is_open, and is indexed.
SELECT b.id,
  (SELECT count(*) FROM units u WHERE u.building_id = b.id)::integer AS unit_count,
  (SELECT count(DISTINCT m.unit_id) FROM memberships m WHERE m.building_id = b.id)::integer
    AS joined_unit_count,
  (SELECT count(*) FROM reports r WHERE r.building_id = b.id AND r.priority > 0)::integer
    AS open_report_count,
  (
    SELECT count(*) FROM pending_invitations i
    WHERE i.building_id = b.id AND i.expires_at > @now::timestamptz
  )::integer AS unused_code_count
FROM buildings b
WHERE b.id = ANY (@building_ids::uuid[]);

-- name: GetBuildingDetails :one
SELECT b.id, b.name, b.street, b.time_zone, b.photo_key, b.house_rules, b.contacts,
  b.emergency_instructions,
  ARRAY(
    SELECT DISTINCT m.user_id FROM memberships m
    WHERE m.building_id = b.id AND m.role IN ('building_manager', 'property_manager')
  )::uuid[] AS manager_ids
FROM buildings b
WHERE b.id = @id;

-- name: CreateManagedBuilding :one
-- Returns no row for a repeated client_id.
WITH building AS (
  INSERT INTO buildings (creator_id, client_id, name, street, time_zone, created_at)
  VALUES (@user_id::uuid, sqlc.narg(client_id)::uuid, @name::text, @street::text, @time_zone::text, @now::timestamptz)
  ON CONFLICT (creator_id, client_id) DO NOTHING
  RETURNING id
)
INSERT INTO memberships (user_id, building_id, role, created_at)
SELECT @user_id::uuid, building.id, 'property_manager', @now::timestamptz FROM building
RETURNING building_id;

-- name: GetBuildingIDByClientID :one
-- Returns no row once the creator has stopped managing the building.
SELECT b.id FROM buildings b
JOIN memberships m ON m.building_id = b.id AND m.user_id = b.creator_id AND m.role = 'property_manager'
WHERE b.creator_id = @user_id::uuid AND b.client_id = @client_id;

-- name: UpdateBuilding :exec
UPDATE buildings
SET name = @name, street = @street, time_zone = @time_zone, photo_key = @photo_key,
  house_rules = @house_rules, contacts = @contacts, emergency_instructions = @emergency_instructions
WHERE id = @id;

-- name: LockBuilding :one
-- Serializes changes to a building's units, occupancies, codes and memberships. It does not block
-- inserts of rows that refer to the building.
SELECT id FROM buildings WHERE id = @id FOR NO KEY UPDATE;

-- name: HasBuildingOccupants :one
-- Considers one unit when unit_id is not NULL.
SELECT EXISTS (
  SELECT FROM memberships
  WHERE building_id = @building_id AND unit_id = coalesce(sqlc.narg(unit_id)::uuid, unit_id)
);

-- name: DeleteBuilding :exec
DELETE FROM buildings WHERE id = @id;
