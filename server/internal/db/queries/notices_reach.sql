-- name: MarkNoticeRead :execrows
-- Affects no row when the user cannot read the notice. A repeat keeps the first read_at.
INSERT INTO notice_reads (notice_id, user_id, read_at)
SELECT n.id, @user_id, @now FROM notices n
WHERE n.id = @id AND EXISTS (
  SELECT FROM notice_readers v
  WHERE v.notice_id = n.id AND v.user_id = @user_id AND v.readable_from <= @now
)
FOR KEY SHARE OF n
ON CONFLICT (user_id, notice_id) DO UPDATE SET read_at = notice_reads.read_at;

-- name: ResetNoticeReads :exec
DELETE FROM notice_reads WHERE notice_id = @id AND user_id <> @editor_id;

-- name: GetNoticeReach :one
WITH unit_states AS (
  SELECT u.label, count(m.id) > 0 AS has_account, count(r.user_id) > 0 AS has_read
  FROM notices n
  JOIN units u ON u.building_id = n.building_id
  LEFT JOIN memberships m ON m.unit_id = u.id AND (n.audience = 'all' OR m.role = 'owner')
    AND EXISTS (SELECT FROM active_users a WHERE a.id = m.user_id)
  LEFT JOIN notice_reads r ON r.notice_id = n.id AND r.user_id = m.user_id
  WHERE n.id = @id
  GROUP BY u.id
)
SELECT
  (SELECT count(*) FROM unit_states WHERE has_read)::integer AS read_unit_count,
  (SELECT count(*) FROM unit_states WHERE has_account AND NOT has_read)::integer
    AS unread_unit_count,
  ARRAY(SELECT label FROM unit_states WHERE NOT has_account ORDER BY label)::text[]
    AS units_without_app,
  notices.unread_reminded_at
FROM notices WHERE notices.id = @id;

-- name: ListUnreadNoticeRecipientIDs :many
-- The members of the addressed households in which nobody has read the notice.
SELECT DISTINCT m.user_id
FROM notices n
JOIN memberships m ON m.building_id = n.building_id
WHERE n.id = @id AND NOT m.is_staff AND (n.audience = 'all' OR m.role = 'owner')
  AND NOT EXISTS (
    SELECT FROM memberships household
    JOIN notice_reads r ON r.user_id = household.user_id AND r.notice_id = @id
    WHERE household.occupancy_id = m.occupancy_id
  );

-- name: SetNoticeRemindedAt :exec
UPDATE notices SET unread_reminded_at = @now::timestamptz WHERE id = @id;
