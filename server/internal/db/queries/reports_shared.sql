-- name: ShareReport :exec
UPDATE reports
SET shared_title = @title::text, expected_repair_date = @expected_repair_date,
  shared_at = coalesce(shared_at, @now::timestamptz)
WHERE id = @id;

-- name: UnshareReport :exec
UPDATE reports SET shared_title = NULL, expected_repair_date = NULL, shared_at = NULL WHERE id = @id;

-- name: ListSharedReports :many
SELECT * FROM shared_report_cards
WHERE building_id = @building_id AND viewer_id = @user_id AND is_open
  AND (shared_at, id) < (sqlc.arg(after_time)::timestamptz, sqlc.arg(after_id)::uuid)
ORDER BY shared_at DESC, id DESC
LIMIT sqlc.arg(row_limit)::int;

-- name: GetSharedReport :one
SELECT * FROM shared_report_cards WHERE id = @id AND viewer_id = @user_id;

-- name: CreateReportSubscription :execrows
INSERT INTO report_subscriptions (report_id, user_id) VALUES (@report_id, @user_id)
ON CONFLICT DO NOTHING;

-- name: DeleteReportSubscription :execrows
DELETE FROM report_subscriptions WHERE report_id = @report_id AND user_id = @user_id;

-- name: ListReportSubscriberIDs :many
SELECT user_id FROM report_subscriptions WHERE report_id = @report_id;

-- name: MoveReportSubscriptions :exec
-- Subscribes the reporter of a duplicate, and any subscribers that it has, to the shared report.
WITH moved AS (
  DELETE FROM report_subscriptions s WHERE s.report_id = sqlc.arg(duplicate_id)::uuid RETURNING s.user_id
), affected AS (
  SELECT moved.user_id FROM moved
  UNION
  SELECT d.reporter_id FROM reports d WHERE d.id = sqlc.arg(duplicate_id)::uuid AND d.reporter_id IS NOT NULL
)
INSERT INTO report_subscriptions (report_id, user_id)
SELECT r.id, a.user_id
FROM reports r
JOIN affected a ON a.user_id IS DISTINCT FROM r.reporter_id
WHERE r.id = sqlc.arg(shared_report_id)::uuid
ON CONFLICT DO NOTHING;

-- name: GetReporterLocale :one
SELECT u.locale FROM reports r LEFT JOIN users u ON u.id = r.reporter_id WHERE r.id = @id;
