CREATE TABLE conversations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  first_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  second_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  listing_id uuid REFERENCES listings ON DELETE SET NULL,
  last_sequence bigint NOT NULL DEFAULT 0,
  last_message_at timestamptz,
  CHECK (first_user_id < second_user_id),
  UNIQUE (first_user_id, second_user_id)
);
CREATE INDEX ON conversations (second_user_id);
CREATE INDEX ON conversations (listing_id) WHERE listing_id IS NOT NULL;

CREATE TABLE conversation_members (
  conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  delivered_sequence bigint NOT NULL DEFAULT 0,
  read_sequence bigint NOT NULL DEFAULT 0,
  unread_count integer NOT NULL DEFAULT 0,
  PRIMARY KEY (conversation_id, user_id)
);
CREATE INDEX ON conversation_members (user_id);

CREATE TABLE messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
  sequence bigint NOT NULL,
  sender_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  client_id uuid NOT NULL,
  text text NOT NULL,
  photo_keys uuid[] NOT NULL DEFAULT '{}',
  removed boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  UNIQUE (conversation_id, sequence),
  UNIQUE (sender_id, client_id)
);

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (blocker_id, blocked_id)
);
CREATE INDEX ON blocks (blocked_id);
