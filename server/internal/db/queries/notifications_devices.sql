-- name: SaveDeviceToken :exec
-- Replaces the session's previous token, and takes the token from any other session.
WITH replaced AS (
  DELETE FROM device_tokens previous
  WHERE previous.session_id = @session_id AND previous.token <> @token
)
INSERT INTO device_tokens (token, session_id, user_id, platform, time_zone, disabled, updated_at)
VALUES (@token, @session_id, @user_id, @platform, @time_zone, @disabled, @now)
ON CONFLICT (token) DO UPDATE
SET session_id = excluded.session_id, user_id = excluded.user_id, platform = excluded.platform,
  time_zone = excluded.time_zone, disabled = excluded.disabled, updated_at = excluded.updated_at;

-- name: ListSessionDeviceTokens :many
SELECT token FROM device_tokens WHERE session_id = @session_id;

-- name: DeleteDeviceToken :exec
DELETE FROM device_tokens WHERE token = @token AND updated_at <= @registered_until;

-- name: DisableDeviceToken :exec
UPDATE device_tokens SET disabled = true WHERE token = @token;

-- name: ListDevicesWithoutReceipt :many
SELECT d.* FROM enabled_devices d
WHERE d.user_id = ANY (@user_ids::uuid[]) AND d.session_expires_at > @now
  AND NOT EXISTS (
    SELECT FROM push_receipts r WHERE r.event_id = @event_id AND r.session_id = d.session_id
  );

-- name: CreatePushReceipts :exec
INSERT INTO push_receipts (event_id, session_id, expires_at)
SELECT @event_id::uuid, unnest(@sessions::uuid[]), @expires_at::timestamptz
ON CONFLICT DO NOTHING;

-- name: DeleteExpiredPushReceipts :exec
DELETE FROM push_receipts WHERE expires_at < @now;
