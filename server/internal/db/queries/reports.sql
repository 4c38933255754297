-- name: CreateReport :one
-- Returns everything that the response and the notification need, or no row for a repeated client_id.
WITH report AS (
  INSERT INTO reports (
    building_id, reporter_id, client_id, category, location, unit_id, description, photo_keys,
    urgent, follow_up_of_id, created_at
  )
  VALUES (
    @building_id, @reporter_id::uuid, @client_id, @category, @location, @unit_id, @description,
    @photo_keys, @urgent, @follow_up_of_id, @now
  )
  ON CONFLICT (reporter_id, client_id) DO NOTHING
  RETURNING id, number, building_id, reporter_id, status, created_at
), history AS (
  INSERT INTO report_history (report_id, author_id, status, note, created_at)
  SELECT id, reporter_id, status, '', created_at FROM report
)
SELECT r.id, r.number, r.created_at, b.name AS building_name,
  get_report_participant(r.reporter_id, r.building_id) AS reporter,
  ARRAY(
    SELECT DISTINCT m.user_id FROM memberships m
    WHERE m.building_id = r.building_id AND m.role IN ('building_manager', 'property_manager')
  )::uuid[] AS manager_ids
FROM report r
JOIN buildings b ON b.id = r.building_id;

-- name: GetReportIDByClientID :one
SELECT id FROM reports WHERE reporter_id = @reporter_id::uuid AND client_id = @client_id;

-- name: GetReport :one
SELECT r.id, r.client_id, r.number, r.building_id, r.reporter_id, r.category, r.location, r.unit_id,
  r.description, r.photo_keys, r.urgent, r.status, r.assignee_id, r.visit_starts_at, r.visit_ends_at,
  r.shared_title, r.expected_repair_date, r.duplicate_of_id, r.fixed, r.created_at,
  count_affected_members(r.id, r.building_id, r.shared_at)::int AS affected_count,
  -- The nested fields of the API's Report.
  jsonb_build_object(
    'reporter', get_report_participant(r.reporter_id, r.building_id),
    'assignee', get_report_participant(r.assignee_id, r.building_id),
    'followUp', (
      SELECT jsonb_build_object('id', f.id, 'number', f.number)
      FROM reports f WHERE f.follow_up_of_id = r.id
    ),
    'followUpOf', (
      SELECT jsonb_build_object('id', o.id, 'number', o.number)
      FROM reports o WHERE o.id = r.follow_up_of_id
    ),
    'history', ARRAY(
      SELECT jsonb_build_object(
        'status', h.status, 'note', h.note, 'at', h.created_at, 'byId', h.author_id,
        'by', get_report_participant(h.author_id, r.building_id)
      )
      FROM report_history h WHERE h.report_id = r.id ORDER BY h.id
    )
  ) AS nested_fields
FROM reports r
WHERE r.id = @id
  AND EXISTS (SELECT FROM report_readers v WHERE v.report_id = r.id AND v.user_id = @user_id);

-- name: ListReports :many
-- Reads one page from the ordered index of each managed building, or its matches from the index of
-- search keys, and merges those with the user's own reports in the other buildings.
-- A parameter in its own SELECT is unknown to the planner, which then reuses one plan. Planning this
-- statement takes longer than running it.
WITH filtered AS NOT MATERIALIZED (
  SELECT c.id, c.building_id, c.reporter_id, c.priority, c.created_at, c.search_vector
  FROM reports c
  WHERE (c.priority, c.created_at, c.id)
      < (sqlc.arg(after_priority)::int, sqlc.arg(after_time)::timestamptz, sqlc.arg(after_id)::uuid)
    AND c.priority >= sqlc.arg(min_priority)::int
    AND (sqlc.narg(status)::text IS NULL OR c.status = sqlc.narg(status)::text)
    AND (sqlc.narg(urgent)::boolean IS NULL OR c.urgent = sqlc.narg(urgent)::boolean)
    AND (sqlc.narg(assignee_id)::uuid IS NULL OR c.assignee_id = sqlc.narg(assignee_id)::uuid)
), matching AS NOT MATERIALIZED (
  SELECT f.* FROM filtered f
  WHERE sqlc.arg(search_text)::text = ''
    OR f.search_vector @@ (SELECT to_search_query(sqlc.arg(search_text)::text))
), staff_buildings AS NOT MATERIALIZED (
  SELECT unnest((SELECT sqlc.arg(staff_building_ids)::uuid[])) AS id
), candidates AS (
  SELECT managed.id, managed.priority, managed.created_at
  FROM staff_buildings b
  CROSS JOIN LATERAL (
    SELECT f.id, f.priority, f.created_at FROM filtered f
    WHERE f.building_id = b.id
    ORDER BY f.priority DESC, f.created_at DESC, f.id DESC
    LIMIT sqlc.arg(row_limit)::int
  ) managed
  WHERE (SELECT sqlc.arg(search_text)::text = '')
  UNION ALL
  SELECT hit.id, hit.priority, hit.created_at
  FROM staff_buildings b
  JOIN matching hit ON hit.building_id = b.id
    AND to_search_keys(hit.building_id, hit.search_vector)
      @@ to_search_key_query(b.id, (SELECT to_search_vector(sqlc.arg(search_text)::text)))
  WHERE (SELECT sqlc.arg(search_text)::text <> '')
  UNION ALL
  SELECT own.id, own.priority, own.created_at FROM matching own
  WHERE own.reporter_id = sqlc.arg(user_id)::uuid
    AND own.building_id = ANY (sqlc.arg(building_ids)::uuid[])
)
SELECT r.id, r.client_id, r.number, r.building_id, r.reporter_id, r.category, r.location, r.unit_id,
  r.description, r.photo_keys, r.urgent, r.status, r.assignee_id, r.shared_title, r.priority,
  r.created_at, count_affected_members(r.id, r.building_id, r.shared_at)::int AS affected_count
FROM reports r
WHERE r.id = ANY (ARRAY(
  SELECT p.id FROM candidates p
  ORDER BY p.priority DESC, p.created_at DESC, p.id DESC
  LIMIT sqlc.arg(row_limit)::int
))
ORDER BY r.priority DESC, r.created_at DESC, r.id DESC;

-- name: CountOpenReports :one
SELECT (count(*) FILTER (WHERE assignee_id = @user_id::uuid))::int AS assigned_count,
  (count(*) FILTER (WHERE status = 'submitted'))::int AS new_count,
  (count(*) FILTER (WHERE urgent))::int AS urgent_count
FROM reports
WHERE building_id = ANY (@staff_building_ids::uuid[]) AND priority > 0;

-- name: LockReport :one
-- Serializes the writes to one report that the user can read.
SELECT r.id, r.number, r.building_id, r.reporter_id, r.category, r.location, r.unit_id,
  r.description, r.urgent, r.status, r.is_open, r.assignee_id,
  r.shared_title, r.expected_repair_date, r.fixed, b.name AS building_name, b.time_zone
FROM reports r
JOIN buildings b ON b.id = r.building_id
WHERE r.id = @id
  AND EXISTS (SELECT FROM report_readers v WHERE v.report_id = r.id AND v.user_id = @user_id)
FOR NO KEY UPDATE OF r;

-- name: ListReportReaderIDs :many
SELECT DISTINCT user_id FROM report_readers WHERE report_id = @report_id;

-- name: HasReportStatusChange :one
SELECT EXISTS (SELECT FROM report_history WHERE report_id = @report_id AND client_id = @client_id);

-- name: SetReportStatus :exec
WITH report AS (
  UPDATE reports SET status = @status, duplicate_of_id = @duplicate_of_id
  WHERE reports.id = @id
  RETURNING id, status
)
INSERT INTO report_history (report_id, author_id, client_id, status, note, created_at)
SELECT id, @author_id::uuid, sqlc.narg(client_id)::uuid, status, @note, @now FROM report;

-- name: MarkReportAlertsRead :many
-- Marks the notifications that ask staff to act on a report: those of user_id, or of every user when
-- it is NULL. Returns their recipients.
UPDATE notifications SET read_at = @now::timestamptz
WHERE target_id = @report_id AND read_at IS NULL
  AND kind IN ('report.created', 'report.escalated', 'report.assigned')
  AND user_id = coalesce(sqlc.narg(user_id)::uuid, user_id)
RETURNING user_id;

-- name: IsAssignableToReports :one
SELECT EXISTS (
  SELECT FROM memberships
  WHERE user_id = @user_id AND building_id = @building_id AND role = 'building_manager'
);

-- name: SetReportAssignee :exec
UPDATE reports SET assignee_id = @assignee_id WHERE id = @id;

-- name: SetReportVisit :execrows
UPDATE reports
SET visit_starts_at = sqlc.narg(starts_at)::timestamptz, visit_ends_at = sqlc.narg(ends_at)::timestamptz
WHERE id = @id AND (visit_starts_at, visit_ends_at)
  IS DISTINCT FROM (sqlc.narg(starts_at)::timestamptz, sqlc.narg(ends_at)::timestamptz);

-- name: SetReportFixed :exec
UPDATE reports SET fixed = @fixed::boolean WHERE id = @id;

-- name: EscalateReport :one
-- Returns no row once the report is acknowledged or this escalation has been sent.
UPDATE reports r SET escalation_count = sqlc.arg(escalation_count)::int
FROM buildings b
WHERE r.id = @id AND b.id = r.building_id
  AND r.status = 'submitted' AND r.escalation_count < sqlc.arg(escalation_count)::int
RETURNING r.id, r.number, r.building_id, b.name AS building_name, r.category, r.location, r.description;
