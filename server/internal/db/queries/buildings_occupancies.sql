-- name: GetOccupancyBuildingID :one
SELECT u.building_id FROM occupancies o JOIN units u ON u.id = o.unit_id WHERE o.id = @id;

-- name: GetOpenOccupancyID :one
SELECT id FROM occupancies WHERE unit_id = @unit_id AND role = @role AND ended_at IS NULL;

-- name: ListOccupancyMembershipIDs :many
SELECT id FROM memberships WHERE occupancy_id = @occupancy_id::uuid;

-- name: LockOccupancyInvitations :exec
-- Waits for redemptions in progress and blocks new ones, so that later statements of the
-- transaction see every member of the occupancies.
SELECT FROM pending_invitations WHERE occupancy_id = ANY (@occupancy_ids::uuid[]) FOR NO KEY UPDATE;

-- name: EndEmptyOccupancies :one
-- Also revokes their unused codes. Returns the number of ended occupancies.
WITH ended AS (
  UPDATE occupancies o SET ended_at = @now::timestamptz
  WHERE o.id = ANY (@occupancy_ids::uuid[]) AND o.ended_at IS NULL
    AND NOT EXISTS (SELECT FROM memberships m WHERE m.occupancy_id = o.id)
  RETURNING o.id
), revoked_invitations AS (
  UPDATE invitations i SET revoked = true FROM ended
  WHERE i.occupancy_id = ended.id AND i.used_at IS NULL
)
SELECT count(*) FROM ended;
