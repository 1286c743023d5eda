CREATE TABLE users (
  -- Also the subject of the account's tokens.
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  password_hash text NOT NULL,
  display_name text NOT NULL,
  role text NOT NULL DEFAULT 'walker' CHECK (role IN ('walker', 'organiser')),
  -- Incrementing this ends every token issued so far.
  token_version integer NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE password_resets (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

-- The layout is rate-limiter-flexible's. Unlogged, because a crash may lose the counters.
CREATE UNLOGGED TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- trails, stops, routes and guide_lines hold the owner's draft.
CREATE TABLE trails (
  id text PRIMARY KEY CHECK (id ~ '^[0-9A-HJKMNP-TV-Z]{8}$'),
  owner_id uuid REFERENCES users ON DELETE SET NULL,
  name text NOT NULL,
  description text NOT NULL DEFAULT '',
  kind text NOT NULL CHECK (kind IN ('organiser', 'household', 'business')),
  centre jsonb,
  magic_word text,
  treat_text text,
  status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'published', 'archived')),
  voting_state text NOT NULL DEFAULT 'notStarted'
    CHECK (voting_state IN ('notStarted', 'open', 'closed')),
  revision integer NOT NULL DEFAULT 0,
  -- The last revision whose content differed from the one before.
  changed_revision integer NOT NULL DEFAULT 1,
  -- Identifies the request that made the current revision, so that a retry is recognised.
  input_hash text,
  published_revision integer NOT NULL DEFAULT 0,
  pack_version integer NOT NULL DEFAULT 0,
  updated_at timestamptz NOT NULL DEFAULT now(),
  CHECK (owner_id IS NOT NULL OR status = 'archived')
);
CREATE INDEX ON trails (owner_id);

CREATE TABLE stops (
  trail_id text REFERENCES trails ON DELETE CASCADE,
  id uuid,
  "order" integer NOT NULL CHECK ("order" >= 1),
  name text NOT NULL,
  location jsonb NOT NULL,
  radius_m integer NOT NULL CHECK (radius_m BETWEEN 15 AND 60),
  look_for text NOT NULL,
  about text NOT NULL,
  is_photo_point boolean NOT NULL,
  letter_index integer CHECK (letter_index >= 0),
  chapter_text text,
  PRIMARY KEY (trail_id, id),
  UNIQUE (trail_id, "order")
);

CREATE TABLE routes (
  trail_id text PRIMARY KEY REFERENCES trails ON DELETE CASCADE,
  -- A PlannedRoute: geometry, streets, junctions and busy zones.
  plan jsonb NOT NULL,
  stop_snaps jsonb NOT NULL,
  generated_guide_lines jsonb NOT NULL
);

CREATE TABLE guide_lines (
  trail_id text REFERENCES trails ON DELETE CASCADE,
  "order" integer,
  id text NOT NULL,
  guide text NOT NULL CHECK (guide IN ('santa', 'elf')),
  trigger_type text NOT NULL CHECK (trigger_type IN ('turn', 'approachStop', 'busyRoad', 'finish')),
  at_route_m double precision NOT NULL,
  text text NOT NULL,
  direction text,
  stop_id uuid,
  PRIMARY KEY (trail_id, "order")
);

-- The latest request to publish each trail. A build goes live only while its row remains.
CREATE TABLE publish_jobs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  trail_id text NOT NULL UNIQUE REFERENCES trails ON DELETE CASCADE,
  pack_version integer NOT NULL,
  draft jsonb NOT NULL,
  state text NOT NULL DEFAULT 'building' CHECK (state IN ('building', 'succeeded', 'failed')),
  progress real NOT NULL DEFAULT 0,
  failure_message text,
  attempt_count integer NOT NULL DEFAULT 0,
  -- A worker renews this while it builds; once it has passed, any worker may take the job.
  lease_expires_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON publish_jobs (lease_expires_at) WHERE state = 'building';

-- packs and pack_stops are immutable.
CREATE TABLE packs (
  trail_id text REFERENCES trails ON DELETE CASCADE,
  version integer,
  manifest json NOT NULL,
  published_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (trail_id, version)
);

CREATE TABLE pack_stops (
  trail_id text,
  stop_id uuid,
  pack_version integer,
  "order" integer NOT NULL,
  name text NOT NULL,
  is_photo_point boolean NOT NULL,
  PRIMARY KEY (trail_id, stop_id, pack_version),
  FOREIGN KEY (trail_id, pack_version) REFERENCES packs ON DELETE CASCADE
);

-- The summary of each trail's last published version. Explore reads the listed rows.
CREATE TABLE listings (
  trail_id text PRIMARY KEY REFERENCES trails ON DELETE CASCADE,
  is_listed boolean NOT NULL DEFAULT true,
  name text NOT NULL,
  centre geometry(Point, 4326) NOT NULL,
  summary json NOT NULL
);
CREATE INDEX ON listings USING gist (centre) WHERE is_listed;
CREATE INDEX ON listings USING gin (name gin_trgm_ops) WHERE is_listed;
CREATE INDEX listings_lng_idx ON listings (ST_X(centre)) WHERE is_listed;
CREATE INDEX listings_lat_idx ON listings (ST_Y(centre)) WHERE is_listed;
