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
CREATE INDEX ON notifications (event_id);
CREATE INDEX ON notifications (actor_id);

CREATE TABLE device_tokens (
  session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token text NOT NULL UNIQUE,
  platform text NOT NULL CHECK (platform IN ('ios', 'android')),
  time_zone text NOT NULL,
  updated_at timestamptz NOT NULL
);
CREATE INDEX ON device_tokens (user_id);

CREATE TABLE notification_settings (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  muted_categories text[] NOT NULL DEFAULT '{}',
  mail_enabled boolean NOT NULL DEFAULT true
);
