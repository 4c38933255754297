CREATE TABLE listings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  building_id uuid NOT NULL REFERENCES buildings,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  client_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('wanted', 'offered')),
  category text NOT NULL CHECK (category IN ('services', 'parking', 'items', 'other')),
  title text NOT NULL,
  body text NOT NULL,
  price text NOT NULL DEFAULT '',
  photo_keys uuid[] NOT NULL DEFAULT '{}',
  -- A row that is still 'open' counts as closed from expires_at on.
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'closed', 'removed')),
  reserved boolean NOT NULL DEFAULT false,
  reopened boolean NOT NULL DEFAULT false,
  expiry_reminder_sent boolean NOT NULL DEFAULT false,
  removal_reason text CHECK (removal_reason IS NULL OR status = 'removed'),
  search_vector tsvector NOT NULL
    GENERATED ALWAYS AS (to_search_vector(title || ' ' || body || ' ' || price)) STORED,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  UNIQUE (author_id, client_id)
);
CREATE INDEX ON listings (building_id, created_at DESC, id DESC) WHERE status = 'open';
CREATE INDEX ON listings (author_id, created_at DESC, id DESC);
CREATE INDEX ON listings (expires_at) WHERE status = 'open';

-- A subscription applies in every building of the user.
CREATE TABLE listing_subscriptions (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('wanted', 'offered')),
  category text NOT NULL CHECK (category IN ('services', 'parking', 'items', 'other')),
  PRIMARY KEY (user_id, kind, category)
);

CREATE VIEW listing_readers AS
SELECT l.id AS listing_id, m.user_id
FROM listings l
JOIN active_users author ON author.id = l.author_id
JOIN memberships m ON m.building_id = l.building_id
WHERE l.status <> 'removed' OR m.user_id = l.author_id OR m.role = 'property_manager';

-- The columns of a response. author_role is empty once the author has left the building.
CREATE VIEW listing_details AS
SELECT l.id, l.building_id, l.author_id, l.kind, l.category, l.title, l.body, l.price, l.photo_keys,
  l.status, l.reserved, l.reopened, l.removal_reason, l.created_at, l.expires_at,
  author.display_name AS author_name,
  coalesce((
    SELECT m.role FROM memberships m
    WHERE m.user_id = l.author_id AND m.building_id = l.building_id
    ORDER BY m.is_staff DESC, m.created_at LIMIT 1
  ), '')::text AS author_role
FROM listings l
JOIN active_users author ON author.id = l.author_id;
