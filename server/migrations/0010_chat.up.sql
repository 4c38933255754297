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
  -- The number of the other member's messages after read_sequence.
  unread_count integer NOT NULL DEFAULT 0 CHECK (unread_count >= 0),
  -- A copy of conversations.last_message_at, so that one index orders a member's list.
  last_message_at timestamptz,
  PRIMARY KEY (conversation_id, user_id)
);
CREATE INDEX ON conversation_members (user_id, last_message_at DESC, conversation_id DESC);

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
CREATE INDEX ON messages (conversation_id, sequence) WHERE removed;

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (blocker_id, blocked_id)
);
CREATE INDEX ON blocks (blocked_id);

-- One row per member of a conversation: the other member, and whether the two can exchange messages.
CREATE VIEW conversation_states AS
SELECT own.conversation_id, own.user_id, own.unread_count, own.last_message_at,
  peer.user_id AS peer_id,
  peer.delivered_sequence AS peer_delivered_sequence,
  peer.read_sequence AS peer_read_sequence,
  peer_user.display_name AS peer_name,
  shared.role AS peer_role,
  shared.building_id,
  CASE
    WHEN shared.id IS NULL THEN 'no_shared_building'
    WHEN own_block.blocker_id IS NOT NULL THEN 'blocked_by_me'
    WHEN peer_block.blocker_id IS NOT NULL THEN 'blocked_by_peer'
    ELSE 'open'
  END::text AS state
FROM conversation_members own
JOIN conversation_members peer
  ON peer.conversation_id = own.conversation_id AND peer.user_id <> own.user_id
LEFT JOIN active_users peer_user ON peer_user.id = peer.user_id
LEFT JOIN memberships shared ON shared.id = (
  SELECT m.id FROM memberships m
  JOIN memberships own_membership USING (building_id)
  WHERE m.user_id = peer_user.id AND own_membership.user_id = own.user_id
  ORDER BY m.is_staff DESC, m.created_at, m.id
  LIMIT 1
)
LEFT JOIN blocks own_block ON own_block.blocker_id = own.user_id AND own_block.blocked_id = peer.user_id
LEFT JOIN blocks peer_block ON peer_block.blocker_id = peer.user_id AND peer_block.blocked_id = own.user_id;

-- conversation_states with the last message, and with the listing if the member can read it.
CREATE VIEW conversation_summaries AS
SELECT s.*,
  ARRAY(
    SELECT x.sequence FROM messages x WHERE x.conversation_id = c.id AND x.removed ORDER BY x.sequence
  )::bigint[] AS removed_sequences,
  m.id AS message_id,
  m.client_id AS message_client_id,
  m.sequence AS message_sequence,
  m.sender_id AS message_sender_id,
  m.text AS message_text,
  m.photo_keys AS message_photo_keys,
  m.removed AS message_removed,
  l.id AS listing_id,
  l.kind AS listing_kind,
  l.category AS listing_category,
  l.title AS listing_title,
  l.price AS listing_price,
  l.photo_keys AS listing_photo_keys
FROM conversation_states s
JOIN conversations c ON c.id = s.conversation_id
LEFT JOIN messages m ON m.conversation_id = c.id AND m.sequence = c.last_sequence
LEFT JOIN listings l ON l.id = (
  SELECT r.listing_id FROM listing_readers r
  WHERE r.listing_id = c.listing_id AND r.user_id = s.user_id
  LIMIT 1
);

-- A notification holds an excerpt of the last message. These triggers delete it with the message,
-- whether a moderator removes the message or an erasure cascades to the conversation.
CREATE FUNCTION delete_conversation_notifications() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM notifications WHERE target_id = OLD.id;
  RETURN NULL;
END
$$;
CREATE TRIGGER delete_notifications AFTER DELETE ON conversations
FOR EACH ROW EXECUTE FUNCTION delete_conversation_notifications();

CREATE FUNCTION delete_message_notification() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM notifications
  WHERE target_id = NEW.conversation_id AND params ->> 'messageId' = NEW.id::text;
  RETURN NULL;
END
$$;
CREATE TRIGGER delete_notification AFTER UPDATE OF removed ON messages
FOR EACH ROW WHEN (NEW.removed) EXECUTE FUNCTION delete_message_notification();
