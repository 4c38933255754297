-- name: CreateUser :one
INSERT INTO users (email, password_hash, display_name, locale, created_at)
VALUES (@email, @password_hash, @display_name, @locale, @now)
RETURNING *;

-- name: GetUser :one
SELECT * FROM users WHERE id = @id;

-- name: GetActiveUserByEmail :one
SELECT * FROM users WHERE email = @email AND deletion_requested_at IS NULL;

-- name: ListUserMemberships :many
SELECT m.id, m.building_id, m.role, m.unit_id, u.label AS unit_label,
  b.name AS building_name, b.street, b.time_zone, b.photo_key
FROM memberships m
JOIN buildings b ON b.id = m.building_id
LEFT JOIN units u ON u.id = m.unit_id
WHERE m.user_id = @user_id
ORDER BY m.created_at, b.name, m.id;

-- name: CreateSession :one
-- Returns no row when the password changed or deletion was requested after the password check.
INSERT INTO sessions (user_id, created_at, expires_at)
SELECT u.id, @now, @expires_at FROM users u
WHERE u.id = @user_id AND u.password_hash = @password_hash AND u.deletion_requested_at IS NULL
FOR SHARE
RETURNING *;

-- name: RotateSession :one
-- The newest token advances the generation. Its predecessor leaves it unchanged, so a repeated or
-- parallel refresh receives the same successor.
UPDATE sessions
SET generation = sqlc.arg(generation)::bigint + 1, expires_at = @expires_at
WHERE id = @id AND expires_at > @now AND generation - sqlc.arg(generation)::bigint IN (0, 1)
RETURNING *;

-- name: DeleteSession :one
DELETE FROM sessions WHERE id = @id RETURNING user_id;

-- name: DeleteExpiredSessions :exec
DELETE FROM sessions WHERE expires_at <= @now;

-- name: ListSessionMemberships :many
-- One row with NULL membership columns for a user without memberships; none for an ended session.
SELECT s.user_id, u.locale, m.building_id, m.role, m.unit_id
FROM sessions s
JOIN users u ON u.id = s.user_id
LEFT JOIN memberships m ON m.user_id = s.user_id
WHERE s.id = @session_id AND s.expires_at > @now;

-- name: GetInvitationByCode :one
SELECT sqlc.embed(i), b.name AS building_name, b.street, b.house_rules, u.label AS unit_label
FROM invitations i
JOIN buildings b ON b.id = i.building_id
LEFT JOIN units u ON u.id = i.unit_id
WHERE i.code = @code;

-- name: RedeemInvitation :execrows
-- Affects no row when a concurrent request has used or revoked the code.
WITH redeemed AS (
  UPDATE invitations SET used_by = @user_id::uuid, used_at = @now::timestamptz
  WHERE invitations.id = @invitation_id AND used_at IS NULL AND NOT revoked
  RETURNING building_id, role, unit_id, occupancy_id
)
INSERT INTO memberships (user_id, building_id, role, unit_id, occupancy_id, created_at)
SELECT @user_id::uuid, building_id, role, unit_id, occupancy_id, @now::timestamptz FROM redeemed;
