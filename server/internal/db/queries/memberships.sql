-- name: CreateBuilding :one
INSERT INTO buildings (name, street, time_zone, created_at)
VALUES (@name, @street, @time_zone, @now)
RETURNING id;

-- name: EnsureUnit :one
INSERT INTO units (building_id, label) VALUES (@building_id, @label)
ON CONFLICT (building_id, lower(label)) DO UPDATE SET label = units.label
RETURNING id;

-- name: EnsureOpenOccupancy :one
-- Locks the occupancy until the transaction ends.
INSERT INTO occupancies (unit_id, role, started_at) VALUES (@unit_id, @role, @now)
ON CONFLICT (unit_id, role) WHERE ended_at IS NULL DO UPDATE SET role = occupancies.role
RETURNING id;

-- name: CreateMembership :one
INSERT INTO memberships (user_id, building_id, role, unit_id, occupancy_id, created_at)
VALUES (@user_id, @building_id, @role, @unit_id, @occupancy_id, @now)
RETURNING id;

-- name: CreateInvitation :one
INSERT INTO invitations (
  code, building_id, client_id, role, unit_id, occupancy_id, created_at, expires_at
)
VALUES (@code, @building_id, @client_id, @role, @unit_id, @occupancy_id, @now, @expires_at)
RETURNING id;

-- name: ListBuildingUserIDs :many
SELECT DISTINCT user_id FROM memberships WHERE building_id = @building_id;

-- name: ListBuildingStaffIDs :many
SELECT DISTINCT user_id FROM memberships
WHERE building_id = @building_id AND role IN ('building_manager', 'property_manager');

-- name: ListPropertyManagerIDs :many
SELECT user_id FROM memberships WHERE building_id = @building_id AND role = 'property_manager';

-- name: GetBuildingAddress :one
SELECT name, street, time_zone FROM buildings WHERE id = @id;

-- name: FindBuildingsByNameOrID :many
SELECT id, street FROM buildings
WHERE lower(name) = lower(@name_or_id::text) OR id::text = @name_or_id::text;
