CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  email_confirmed_at timestamptz,
  password_hash bytea NOT NULL,
  display_name text NOT NULL,
  locale text NOT NULL CHECK (locale IN ('en', 'de')),
  deletion_requested_at timestamptz,
  created_at timestamptz NOT NULL,
  name_vector tsvector NOT NULL GENERATED ALWAYS AS (to_search_vector(display_name)) STORED,
  email_vector tsvector NOT NULL GENERATED ALWAYS AS (to_search_vector(email)) STORED
);

-- The users whom other members may see. Join this view, not users, to show a name.
CREATE VIEW active_users AS
SELECT id, display_name, name_vector FROM users WHERE deletion_requested_at IS NULL;

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The number of the newest refresh token.
  generation bigint NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

-- Fixed-window counters of the rate limits, shared by all instances.
CREATE TABLE attempt_counters (
  key_hash bytea PRIMARY KEY,
  attempt_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);
