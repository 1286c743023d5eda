-- A removal stays as a row, so that an older addition from another phone cannot undo it.
CREATE TABLE favourites (
  user_id uuid REFERENCES users ON DELETE CASCADE,
  trail_id text REFERENCES trails ON DELETE CASCADE,
  stop_id uuid,
  is_favourite boolean NOT NULL,
  changed_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, trail_id, stop_id)
);

CREATE TABLE votes (
  user_id uuid REFERENCES users ON DELETE CASCADE,
  trail_id text REFERENCES trails ON DELETE CASCADE,
  stop_id uuid NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, trail_id)
);
CREATE INDEX ON votes (trail_id, stop_id);

CREATE TABLE photos (
  id uuid PRIMARY KEY,
  -- The order of upload, and the cursor of paged lists.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  trail_id text NOT NULL REFERENCES trails,
  stop_id uuid NOT NULL,
  -- Names the image's files in the media directory.
  rendered_key uuid NOT NULL,
  width integer NOT NULL,
  height integer NOT NULL,
  frame_id text NOT NULL,
  stickers jsonb NOT NULL,
  state text NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'approved', 'rejected')),
  reject_reason text CHECK (reject_reason IS NULL OR state = 'rejected'),
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON photos (trail_id, state, sequence_number);
CREATE INDEX ON photos (user_id, sequence_number);

-- A walk reaches the server only with its claim.
CREATE TABLE walks (
  id uuid PRIMARY KEY,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  trail_id text NOT NULL,
  pack_version integer NOT NULL,
  guide text NOT NULL CHECK (guide IN ('santa', 'elf')),
  visited_stop_ids uuid[] NOT NULL,
  FOREIGN KEY (trail_id, pack_version) REFERENCES packs ON DELETE CASCADE
);
CREATE INDEX ON walks (user_id);

CREATE TABLE treat_claims (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  walk_id uuid NOT NULL UNIQUE REFERENCES walks ON DELETE CASCADE,
  trail_id text NOT NULL,
  code text NOT NULL CHECK (length(code) = 6),
  claimed_at timestamptz NOT NULL DEFAULT now(),
  redeemed_at timestamptz,
  UNIQUE (trail_id, code)
);
