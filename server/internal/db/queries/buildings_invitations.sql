-- name: ListInvitations :many
-- Selects the page first, so that only its rows are joined.
SELECT sqlc.embed(i), get_invitation_status(i, @now::timestamptz)::text AS status,
  u.label AS unit_label, redeemer.id AS redeemer_id, redeemer.display_name AS redeemer_name
FROM invitations i
LEFT JOIN units u ON u.id = i.unit_id
LEFT JOIN active_users redeemer ON redeemer.id = i.used_by
WHERE i.id = ANY (ARRAY(
  SELECT page.id FROM invitations page
  WHERE page.building_id = @building_id AND page.serial_number < @before_serial_number
    AND (
      sqlc.narg(status)::text IS NULL
      OR get_invitation_status(page, @now::timestamptz) = sqlc.narg(status)::text
    )
    AND (
      @search_text::text = ''
      OR starts_with(page.code, nullif(@code_prefix::text, ''))
      OR (SELECT s.label_vector FROM units s WHERE s.id = page.unit_id)
        @@ (SELECT to_search_query(@search_text::text))
      OR (SELECT s.name_vector FROM active_users s WHERE s.id = page.used_by)
        @@ (SELECT to_search_query(@search_text::text))
    )
  ORDER BY page.serial_number DESC
  LIMIT @row_limit::integer
))
ORDER BY i.serial_number DESC;

-- name: GetInvitation :one
SELECT sqlc.embed(i), get_invitation_status(i, @now::timestamptz)::text AS status,
  u.label AS unit_label, redeemer.id AS redeemer_id, redeemer.display_name AS redeemer_name
FROM invitations i
LEFT JOIN units u ON u.id = i.unit_id
LEFT JOIN active_users redeemer ON redeemer.id = i.used_by
WHERE i.id = @id;

-- name: GetInvitationIDByClientID :one
SELECT id FROM invitations WHERE building_id = @building_id AND client_id = @client_id;

-- name: RevokeInvitation :execrows
-- Affects no row when the code has been used.
UPDATE invitations SET revoked = true WHERE id = @id AND used_at IS NULL;

-- name: HasInvitationOccupancyEnded :one
SELECT EXISTS (
  SELECT FROM invitations i JOIN occupancies o ON o.id = i.occupancy_id
  WHERE i.id = @id AND o.ended_at IS NOT NULL
);

-- name: DeleteBuildingInvitations :exec
-- Deletes only the codes of one unit when unit_id is not NULL.
DELETE FROM invitations
WHERE building_id = @building_id
  AND (sqlc.narg(unit_id)::uuid IS NULL OR unit_id = sqlc.narg(unit_id)::uuid);

-- name: GetInvitationBatch :one
SELECT * FROM invitation_batches WHERE building_id = @building_id AND client_id = @client_id;

-- name: CreateInvitationBatch :one
INSERT INTO invitation_batches (id, building_id, client_id, created_count, skipped_count)
SELECT @id::uuid, @building_id::uuid, @client_id::uuid, sqlc.arg(created_count)::integer,
  count(*) - sqlc.arg(created_count)::integer
FROM units u WHERE u.building_id = @building_id::uuid
RETURNING *;

-- name: EnsureBuildingOccupancies :exec
INSERT INTO occupancies (unit_id, role, started_at)
SELECT u.id, @role::text, @now::timestamptz FROM units u WHERE u.building_id = @building_id
ON CONFLICT (unit_id, role) WHERE ended_at IS NULL DO NOTHING;

-- name: ListUninvitedOccupancies :many
-- The descending order makes the list of codes, which is newest first, ascend by unit.
SELECT o.id, o.unit_id FROM units u
JOIN occupancies o ON o.unit_id = u.id AND o.role = @role AND o.ended_at IS NULL
WHERE u.building_id = @building_id
  AND NOT EXISTS (SELECT FROM memberships m WHERE m.occupancy_id = o.id)
  AND NOT EXISTS (
    SELECT FROM pending_invitations i WHERE i.occupancy_id = o.id AND i.expires_at > @now::timestamptz
  )
ORDER BY u.label DESC;

-- name: CreateBatchInvitations :execrows
-- codes, unit_ids and occupancy_ids are parallel arrays. A code that already exists is skipped.
INSERT INTO invitations (
  code, unit_id, occupancy_id, building_id, batch_id, role, created_at, expires_at
)
SELECT unnest(@codes::text[]), unnest(@unit_ids::uuid[]), unnest(@occupancy_ids::uuid[]),
  @building_id::uuid, @batch_id::uuid, @role::text, @now::timestamptz, @expires_at::timestamptz
ON CONFLICT (code) DO NOTHING;

-- name: ListInvitationLetters :many
SELECT i.code, i.role, i.expires_at, u.label AS unit_label
FROM invitations i
LEFT JOIN units u ON u.id = i.unit_id
WHERE i.building_id = @building_id AND get_invitation_status(i, @now::timestamptz) = 'unused'
  AND (sqlc.narg(batch_id)::uuid IS NULL OR i.batch_id = sqlc.narg(batch_id)::uuid)
  AND i.id = coalesce(sqlc.narg(invitation_id)::uuid, i.id)
ORDER BY u.label, i.serial_number;

-- name: CreateInvitationMail :one
INSERT INTO invitation_mails (invitation_id, email, locale, created_at)
VALUES (@invitation_id, @email, @locale, @now)
RETURNING id;

-- name: GetInvitationMail :one
-- Returns no row once the e-mail has been sent or the code cannot be redeemed.
SELECT mail.email, mail.locale, i.code, i.role, i.expires_at, u.label AS unit_label,
  b.name AS building_name, b.street, b.time_zone
FROM invitation_mails mail
JOIN invitations i ON i.id = mail.invitation_id
JOIN buildings b ON b.id = i.building_id
LEFT JOIN units u ON u.id = i.unit_id
WHERE mail.id = @id AND get_invitation_status(i, @now::timestamptz) = 'unused';

-- name: DeleteInvitationMail :exec
DELETE FROM invitation_mails WHERE id = @id;

-- name: DeleteStaleInvitationMails :exec
DELETE FROM invitation_mails WHERE created_at <= @created_before;

-- name: RevokeStaffInvitations :exec
UPDATE invitations SET revoked = true
WHERE building_id = @building_id AND occupancy_id IS NULL AND used_at IS NULL;
