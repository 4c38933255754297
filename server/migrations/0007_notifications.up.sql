CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Shared by the notifications of all recipients of one event.
  event_id uuid NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  actor_id uuid REFERENCES users ON DELETE SET NULL,
  building_id uuid,
  kind text NOT NULL,
  category text NOT NULL,
  urgent boolean NOT NULL,
  -- Template values. Never a member's name: that is read through actor_id.
  params jsonb NOT NULL,
  target_type text NOT NULL,
  target_id uuid NOT NULL,
  url text NOT NULL,
  read_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON notifications (user_id, created_at DESC, id DESC);
CREATE INDEX ON notifications (user_id, created_at DESC, id DESC) WHERE read_at IS NULL;
CREATE INDEX ON notifications (target_id);
CREATE INDEX ON notifications (actor_id);

-- The category of each unread notification that viewer can see. The limit bounds the number of
-- access checks behind a count; the app shows any count above 99 as "99+".
CREATE FUNCTION list_unread_categories(viewer uuid, as_of timestamptz)
RETURNS text[] LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN ARRAY(
    SELECT n.category FROM notifications n
    WHERE n.user_id = viewer AND n.read_at IS NULL
      AND can_read_record(viewer, n.target_type, n.target_id, as_of)
    ORDER BY n.created_at DESC
    LIMIT 200
  );
END
$$;

CREATE TABLE device_tokens (
  token text PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  platform text NOT NULL CHECK (platform IN ('ios', 'android')),
  time_zone text NOT NULL,
  -- The server's credentials cannot reach this token. Registering it again clears the flag.
  disabled boolean NOT NULL DEFAULT false,
  updated_at timestamptz NOT NULL
);
CREATE INDEX ON device_tokens (session_id);
CREATE INDEX ON device_tokens (user_id);

CREATE VIEW enabled_devices AS
SELECT d.token, d.session_id, d.user_id, d.platform, d.time_zone, d.updated_at,
  s.expires_at AS session_expires_at
FROM device_tokens d
JOIN sessions s ON s.id = d.session_id
WHERE NOT d.disabled;

-- The devices that a retry of an event's push skips.
CREATE TABLE push_receipts (
  event_id uuid NOT NULL,
  session_id uuid NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (event_id, session_id)
);

CREATE TABLE notification_settings (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  muted_categories text[] NOT NULL DEFAULT '{}',
  mail_enabled boolean NOT NULL DEFAULT true,
  quiet_hours_enabled boolean NOT NULL DEFAULT false,
  -- HH:MM in the time zone of the user's most recently registered device.
  quiet_hours_start text NOT NULL DEFAULT '22:00',
  quiet_hours_end text NOT NULL DEFAULT '07:00'
);

-- Has a row for every user, including those who never saved their settings.
CREATE VIEW effective_notification_settings AS
SELECT u.id AS user_id,
  coalesce(s.muted_categories, '{}')::text[] AS muted_categories,
  coalesce(s.mail_enabled, true)::boolean AS mail_enabled,
  coalesce(s.quiet_hours_enabled, false)::boolean AS quiet_hours_enabled,
  coalesce(s.quiet_hours_start, '22:00')::text AS quiet_hours_start,
  coalesce(s.quiet_hours_end, '07:00')::text AS quiet_hours_end
FROM users u
LEFT JOIN notification_settings s ON s.user_id = u.id;
