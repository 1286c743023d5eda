import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { MAP_FONT_STACK, SERVER_MAP } from '@glimmerlane/core/model/tiles';
import { parseInput } from '@glimmerlane/core/rules/parseInput';
import { Router } from 'express';
import type { Request, Response } from 'express';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import type pg from 'pg';
import { z } from 'zod';
import { formatGlyphRange, getGlyphRange } from '../maps/glyphs';
import { buildWorldOutline } from '../maps/worldOutline';
import { renderTile } from '../queries/tiles';

const CACHE_SIZE_BYTES = 48 * 1024 * 1024;
/** Makes empty tiles count towards the cache's size. */
const CACHE_ENTRY_OVERHEAD_BYTES = 1024;
/** A newly imported area reaches running servers within this time. */
const CACHE_TTL_MS = 5 * 60 * 1000;
const CACHE_CONTROL = 'public, max-age=3600';
/** Leaves most of the pool's connections to the rest of the API. */
const MAX_CONCURRENT_TILE_QUERIES = 3;

const indexSchema = z
  .string()
  .regex(/^(0|[1-9]\d{0,5})$/)
  .transform(Number);

const tileSchema = z
  .object({
    z: indexSchema.pipe(z.number().min(SERVER_MAP.minZoom).max(SERVER_MAP.maxZoom)),
    x: indexSchema,
    y: indexSchema,
  })
  .refine(tile => Math.max(tile.x, tile.y) < 2 ** tile.z, 'x and y must be below 2^z');

const glyphSchema = z.object({
  fontStack: z.literal(MAP_FONT_STACK),
  range: z
    .string()
    .regex(/^\d{1,6}-\d{1,6}$/)
    .refine(range => range === formatGlyphRange(parseInt(range, 10)), 'Not a block of 256 glyphs'),
});

interface MapResource {
  content: Buffer;
  gzippedContent: Buffer;
}

type ContentLoader = () => Promise<Buffer>;

export function createMapRouter({ pool }: { pool: pg.Pool }): Router {
  const router = Router();
  const limitTileQuery = pLimit(MAX_CONCURRENT_TILE_QUERIES);
  const cache = new LRUCache<string, MapResource, ContentLoader>({
    maxSize: CACHE_SIZE_BYTES,
    ttl: CACHE_TTL_MS,
    ignoreFetchAbort: true,
    sizeCalculation: ({ content, gzippedContent }) =>
      content.length + gzippedContent.buffer.byteLength + CACHE_ENTRY_OVERHEAD_BYTES,
    async fetchMethod(_path, _staleValue, { context: loadContent }) {
      const content = await loadContent();
      return { content, gzippedContent: await promisify(gzip)(content) };
    },
  });

  async function sendResource(
    request: Request,
    response: Response,
    contentType: string,
    loadContent: ContentLoader,
  ): Promise<void> {
    const resource = await cache.forceFetch(request.path, { context: loadContent });
    response.type(contentType).set('Cache-Control', CACHE_CONTROL).vary('Accept-Encoding');
    if (request.acceptsEncodings('gzip')) {
      response.set('Content-Encoding', 'gzip').send(resource.gzippedContent);
    } else {
      response.send(resource.content);
    }
  }

  router.get('/map/tiles/:z/:x/:y.pbf', async (request, response) => {
    const coordinates = parseInput(tileSchema, request.params);
    await sendResource(request, response, 'application/vnd.mapbox-vector-tile', async () => {
      const tile = await limitTileQuery(() => renderTile(pool, coordinates));
      return tile.content;
    });
  });

  router.get('/map/glyphs/:fontStack/:range.pbf', async (request, response) => {
    const { range } = parseInput(glyphSchema, request.params);
    await sendResource(request, response, 'application/x-protobuf', () => getGlyphRange(range));
  });

  router.get(SERVER_MAP.worldOutline, async (request, response) => {
    await sendResource(request, response, 'application/geo+json', async () =>
      Buffer.from(JSON.stringify(buildWorldOutline())),
    );
  });

  return router;
}
