-- name: ListMemberDetails :many
-- Selects the page first, so that only a search reads the other members' units. search_text matches
-- only the columns that the caller may see.
SELECT d.* FROM member_details d
WHERE d.id = ANY (ARRAY(
  SELECT m.id FROM memberships m
  JOIN users u ON u.id = m.user_id AND u.deletion_requested_at IS NULL
  WHERE m.building_id = @building_id
    AND m.role = coalesce(sqlc.narg(role)::text, m.role)
    AND (
      @search_text::text = ''
      OR (
        u.name_vector
        || coalesce((SELECT s.label_vector FROM units s WHERE s.id = m.unit_id AND @can_see_unit::boolean), '')
        || CASE WHEN @can_see_email::boolean THEN u.email_vector ELSE '' END
      ) @@ (SELECT to_search_query(@search_text::text))
    )
    AND (u.display_name COLLATE natural_order, m.id) > (@after_name::text, @after_id::uuid)
  ORDER BY u.display_name COLLATE natural_order, m.id
  LIMIT @row_limit::integer
))
ORDER BY d.display_name COLLATE natural_order, d.id;

-- name: GetMemberDetails :one
SELECT * FROM member_details WHERE id = @id;

-- name: ListAssignedBuildingIDs :many
SELECT building_id FROM memberships
WHERE user_id = @user_id AND role = @role AND building_id = ANY (@building_ids::uuid[]);

-- name: AssignStaffMembership :one
-- Returns no row unless the user is staff of one of staff_building_ids. The lock keeps a concurrent
-- removal from ending that membership first.
INSERT INTO memberships (user_id, building_id, role, created_at)
(
  SELECT m.user_id, @building_id::uuid, @role::text, @now::timestamptz FROM memberships m
  WHERE m.user_id = @user_id AND m.is_staff AND m.building_id = ANY (@staff_building_ids::uuid[])
  LIMIT 1
  FOR KEY SHARE
)
ON CONFLICT ON CONSTRAINT memberships_key DO UPDATE SET created_at = memberships.created_at
RETURNING id;

-- name: LockMembershipBuildings :exec
-- Takes the lock of LockBuilding, in a fixed order.
SELECT FROM buildings b
WHERE b.id IN (SELECT m.building_id FROM memberships m WHERE m.id = ANY (@ids::uuid[]))
ORDER BY b.id
FOR NO KEY UPDATE;

-- name: DeleteMemberships :many
DELETE FROM memberships WHERE id = ANY (@ids::uuid[])
RETURNING user_id, building_id, occupancy_id;

-- name: ReleaseFormerMemberRecords :many
-- user_ids and building_ids are parallel arrays. Returns the buildings' remaining members.
WITH former AS (
  SELECT ended.user_id, ended.building_id, count(m.id) > 0 AS is_member,
    coalesce(bool_or(m.is_staff), false) AS is_staff
  FROM (SELECT unnest(@user_ids::uuid[]) AS user_id, unnest(@building_ids::uuid[]) AS building_id) ended
  LEFT JOIN memberships m ON m.user_id = ended.user_id AND m.building_id = ended.building_id
  GROUP BY ended.user_id, ended.building_id
), closed_listings AS (
  UPDATE listings l SET status = 'closed' FROM former f
  WHERE NOT f.is_member AND l.author_id = f.user_id AND l.building_id = f.building_id
    AND l.status = 'open'
), unassigned_reports AS (
  UPDATE reports r SET assignee_id = NULL FROM former f
  WHERE NOT f.is_staff AND r.assignee_id = f.user_id AND r.building_id = f.building_id AND r.is_open
), deleted_subscriptions AS (
  DELETE FROM report_subscriptions s USING former f, reports r
  WHERE NOT f.is_member AND s.user_id = f.user_id AND r.id = s.report_id
    AND r.building_id = f.building_id
)
SELECT DISTINCT remaining.user_id FROM memberships remaining
WHERE remaining.building_id = ANY (@building_ids::uuid[]);
