-- The extent of each imported file.
CREATE TABLE map_areas (
  west double precision NOT NULL,
  south double precision NOT NULL,
  east double precision NOT NULL,
  north double precision NOT NULL,
  imported_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  PRIMARY KEY (west, south, east, north)
);

-- One row for each OpenStreetMap element that is drawn, routed on or searched for.
CREATE TABLE map_features (
  -- The element's type and id, such as w123, so that overlapping imports share rows.
  id text COLLATE "C" PRIMARY KEY,
  -- The tile layer and the first zoom that draws the feature; null if it is not drawn.
  layer text,
  min_zoom smallint,
  class text,
  name text,
  search_name text COLLATE "C",
  address_street text,
  -- An array of core's EncodedWay.
  street_ways json,
  geometry geometry(Geometry, 3857) NOT NULL,
  CHECK ((layer IS NULL) = (min_zoom IS NULL))
);

CREATE INDEX map_features_geometry ON map_features USING gist (geometry);
-- Low-zoom tiles cover many buildings and draw none of them.
CREATE INDEX map_features_regional ON map_features USING gist (geometry) WHERE min_zoom <= 11;
CREATE INDEX map_features_local ON map_features USING gist (geometry) WHERE min_zoom <= 13;
CREATE INDEX map_features_streets ON map_features USING gist (geometry)
  WHERE street_ways IS NOT NULL;
CREATE INDEX map_features_places ON map_features USING gist (geometry) WHERE layer = 'places';
CREATE INDEX map_features_search ON map_features USING gin (search_name gin_trgm_ops)
  WHERE search_name IS NOT NULL;

-- Web Mercator has no value at the poles, so latitudes are clamped to its range.
CREATE FUNCTION make_mercator_point(lng double precision, lat double precision) RETURNS geometry
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
  SELECT ST_SetSRID(ST_MakePoint(
    6378137 * radians(lng),
    6378137 * asinh(tan(radians(least(85.0511, greatest(-85.0511, lat)))))
  ), 3857)
$$;

-- `bounds` is west, south, east, north.
CREATE FUNCTION make_mercator_box(bounds double precision[]) RETURNS geometry
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
  SELECT ST_Envelope(ST_MakeLine(
    make_mercator_point(bounds[1], bounds[2]),
    make_mercator_point(bounds[3], bounds[4])
  ))
$$;
