import { isDeepStrictEqual } from 'node:util';
import type { TrailDraft } from '@glimmerlane/core/model/draft';
import type { GuideLine } from '@glimmerlane/core/model/guide';
import type { Stop } from '@glimmerlane/core/model/stop';
import { toTrailDraft } from '@glimmerlane/core/rules/drafting';
import type { DraftDocument, DraftMetadata, DraftRoute } from '@glimmerlane/core/rules/drafting';
import type { Queryable } from '../database/pool';

interface StoredDraft extends DraftMetadata {
  document: DraftDocument;
}

/** One statement, so the draft is consistent without a transaction. The trail must exist. */
export async function getStoredDraft(db: Queryable, trailId: string): Promise<StoredDraft> {
  const { rows } = await db.query(
    `SELECT id, revision, status, voting_state AS "votingState", pack_version AS "packVersion",
       changed_revision > published_revision AS "hasUnpublishedChanges", updated_at AS "updatedAt",
       (SELECT json_build_object('state', state, 'packVersion', publish_jobs.pack_version,
                                 'progress', progress, 'failureMessage', failure_message)
        FROM publish_jobs WHERE trail_id = $1) AS "publishJob",
       json_build_object(
         'name', name, 'description', description, 'kind', kind, 'centre', centre,
         'magicWord', magic_word, 'treatText', treat_text,
         'stops', ARRAY(
           SELECT json_build_object('id', id, 'order', "order", 'name', name, 'location', location,
                                    'radiusM', radius_m, 'lookFor', look_for, 'about', about,
                                    'isPhotoPoint', is_photo_point, 'letterIndex', letter_index,
                                    'chapterText', chapter_text)
           FROM stops WHERE trail_id = $1 ORDER BY "order"),
         'guideLines', ARRAY(
           SELECT json_build_object('id', id, 'guide', guide, 'triggerType', trigger_type,
                                    'atRouteM', at_route_m, 'text', text, 'direction', direction,
                                    'stopId', stop_id)
           FROM guide_lines WHERE trail_id = $1 ORDER BY "order"),
         'route', (
           SELECT json_build_object('plan', plan, 'stopSnaps', stop_snaps,
                                    'generatedGuideLines', generated_guide_lines)
           FROM routes WHERE trail_id = $1)
       ) AS document
     FROM trails WHERE id = $1`,
    [trailId],
  );
  return rows[0];
}

export async function getDraft(db: Queryable, trailId: string): Promise<TrailDraft> {
  const { document, ...metadata } = await getStoredDraft(db, trailId);
  return toTrailDraft(metadata, document);
}

export async function isLatestInput(
  db: Queryable,
  trailId: string,
  inputHash: string | null,
): Promise<boolean> {
  const { rowCount } = await db.query('SELECT FROM trails WHERE id = $1 AND input_hash = $2', [
    trailId,
    inputHash,
  ]);
  return rowCount === 1;
}

async function replaceStops(db: Queryable, trailId: string, stops: Stop[]): Promise<void> {
  await db.query('DELETE FROM stops WHERE trail_id = $1', [trailId]);
  await db.query(
    `INSERT INTO stops (trail_id, id, "order", name, location, radius_m, look_for, about,
                        is_photo_point, letter_index, chapter_text)
     SELECT $1, * FROM jsonb_to_recordset($2) AS stop(
       id uuid, "order" int, name text, location jsonb, "radiusM" int, "lookFor" text, about text,
       "isPhotoPoint" boolean, "letterIndex" int, "chapterText" text)`,
    [trailId, JSON.stringify(stops)],
  );
}

async function replaceGuideLines(
  db: Queryable,
  trailId: string,
  guideLines: GuideLine[],
): Promise<void> {
  await db.query('DELETE FROM guide_lines WHERE trail_id = $1', [trailId]);
  await db.query(
    `INSERT INTO guide_lines (trail_id, "order", id, guide, trigger_type, at_route_m, text,
                              direction, stop_id)
     SELECT $1, * FROM jsonb_to_recordset($2) AS line(
       "order" int, id text, guide text, "triggerType" text, "atRouteM" float8, text text,
       direction text, "stopId" uuid)`,
    [trailId, JSON.stringify(guideLines.map((line, index) => ({ ...line, order: index + 1 })))],
  );
}

async function saveRoute(db: Queryable, trailId: string, route: DraftRoute): Promise<void> {
  await db.query(
    `INSERT INTO routes (trail_id, plan, stop_snaps, generated_guide_lines) VALUES ($1, $2, $3, $4)
     ON CONFLICT (trail_id) DO UPDATE SET plan = $2, stop_snaps = $3, generated_guide_lines = $4`,
    [
      trailId,
      route.plan,
      JSON.stringify(route.stopSnaps),
      JSON.stringify(route.generatedGuideLines),
    ],
  );
}

/** Stores `document` as the next revision. The trail's row must be locked. */
export async function saveDraftDocument(
  db: Queryable,
  trailId: string,
  document: DraftDocument,
  previous: DraftDocument | undefined,
  inputHash: string | null = null,
): Promise<void> {
  const { name, description, kind, centre, magicWord, treatText, stops, guideLines, route } =
    document;
  const hasChanged = !isDeepStrictEqual(document, previous);
  await db.query(
    `UPDATE trails
     SET name = $2, description = $3, kind = $4, centre = $5, magic_word = $6, treat_text = $7,
         revision = revision + 1, updated_at = now(), input_hash = $9,
         changed_revision = CASE WHEN $8 THEN revision + 1 ELSE changed_revision END
     WHERE id = $1`,
    [trailId, name, description, kind, centre, magicWord, treatText, hasChanged, inputHash],
  );
  if (!isDeepStrictEqual(stops, previous?.stops)) await replaceStops(db, trailId, stops);
  if (!isDeepStrictEqual(guideLines, previous?.guideLines)) {
    await replaceGuideLines(db, trailId, guideLines);
  }
  if (route && !isDeepStrictEqual(route, previous?.route)) await saveRoute(db, trailId, route);
}
