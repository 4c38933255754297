-- name: GetActiveUser :one
SELECT * FROM users WHERE id = @id AND deletion_requested_at IS NULL;

-- name: LockActiveUserByEmail :one
SELECT * FROM users WHERE email = @email AND deletion_requested_at IS NULL FOR NO KEY UPDATE;

-- name: LockActiveUser :one
SELECT * FROM users WHERE id = @id AND deletion_requested_at IS NULL FOR NO KEY UPDATE;

-- name: UpdateUserProfile :exec
UPDATE users
SET display_name = coalesce(sqlc.narg(display_name), display_name),
  locale = coalesce(sqlc.narg(locale), locale)
WHERE id = @id;

-- name: UpdateUserPassword :execrows
-- Affects no row when the password changed after it was verified.
UPDATE users SET password_hash = @password_hash
WHERE id = @id AND password_hash = @verified_password_hash;

-- name: UpdateUserEmail :execrows
-- Affects no row when the password changed after it was verified.
UPDATE users SET email = @email, email_confirmed_at = NULL
WHERE id = @id AND password_hash = @verified_password_hash;

-- name: ConfirmUserEmail :exec
UPDATE users SET email_confirmed_at = @now::timestamptz WHERE id = @id AND email_confirmed_at IS NULL;

-- name: DeleteUserSessions :many
DELETE FROM sessions
WHERE user_id = @user_id AND id IS DISTINCT FROM sqlc.narg(retained_session_id)::uuid
RETURNING id;

-- name: ReplaceEmailCode :exec
INSERT INTO email_codes (user_id, purpose, code_hash, expires_at)
VALUES (@user_id, @purpose, @code_hash, @expires_at)
ON CONFLICT (user_id, purpose)
DO UPDATE SET code_hash = excluded.code_hash, expires_at = excluded.expires_at;

-- name: ConsumeEmailCode :execrows
DELETE FROM email_codes
WHERE user_id = @user_id AND purpose = @purpose AND code_hash = @code_hash AND expires_at > @now;

-- name: DeleteUserEmailCodes :exec
DELETE FROM email_codes WHERE user_id = @user_id;

-- name: DeleteExpiredEmailCodes :exec
DELETE FROM email_codes WHERE expires_at <= @now;

-- name: IsRecoveryInvitation :one
-- True for a code that the user has redeemed, and for a usable code of one of their current
-- or former buildings.
SELECT EXISTS (
  SELECT FROM invitations i
  WHERE i.code = @code AND (
    i.used_by = @user_id::uuid
    OR (
      i.used_at IS NULL AND NOT i.revoked AND i.expires_at > @now
      AND i.building_id IN (
        SELECT m.building_id FROM memberships m WHERE m.user_id = @user_id::uuid
        UNION ALL
        SELECT redeemed.building_id FROM invitations redeemed WHERE redeemed.used_by = @user_id::uuid
      )
    )
  )
);
