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
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'closed', 'removed')),
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  UNIQUE (author_id, client_id)
);

CREATE VIEW listing_readers AS
SELECT l.id AS listing_id, m.user_id
FROM listings l
JOIN active_users author ON author.id = l.author_id
JOIN memberships m ON m.building_id = l.building_id
WHERE l.status <> 'removed' OR m.user_id = l.author_id OR m.role = 'property_manager';
