import { isInsideBounds } from '@glimmerlane/core/geo/bounds';
import { toLngLat } from '@glimmerlane/core/geo/projection';
import { lngLatSchema } from '@glimmerlane/core/model/geometry';
import type { Bounds } from '@glimmerlane/core/model/geometry';
import { trailSummarySchema } from '@glimmerlane/core/model/trail';
import type { TrailSummary } from '@glimmerlane/core/model/trail';
import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { trailQueries } from '../queries/trailQueries';

export const exploreViewSchema = z.object({ centre: lngLatSchema, zoom: z.number() });
type ExploreView = z.infer<typeof exploreViewSchema>;

export const cachedTrailSchema = trailSummarySchema.extend({ cachedAtMs: z.number() });
type CachedTrails = Record<string, z.infer<typeof cachedTrailSchema>>;

interface ExploreState {
  /** Holds one record, `last`, once the user has moved the map. */
  storedViews: Record<string, ExploreView>;
  /** Where the map was last told to go. Null leaves it on the published trails. */
  requestedView: ExploreView | Bounds | null;
  /** By trail id. */
  cachedTrails: CachedTrails;
}

export const MAX_CACHED_TRAIL_COUNT = 100;

const initialState: ExploreState = { storedViews: {}, requestedView: null, cachedTrails: {} };

function cacheTrails(cache: CachedTrails, trails: TrailSummary[], cachedAtMs: number): void {
  const newTrails = trails.slice(0, MAX_CACHED_TRAIL_COUNT);
  for (const trail of newTrails) {
    const cached = cache[trail.id];
    // An unchanged record keeps its identity, so that panning writes nothing to storage.
    if (cached?.packVersion !== trail.packVersion || cached.votingState !== trail.votingState) {
      cache[trail.id] = { ...trail, cachedAtMs };
    }
  }

  const newIds = new Set(newTrails.map(trail => trail.id));
  const evictedTrails = Object.values(cache)
    .filter(trail => !newIds.has(trail.id))
    .sort((first, second) => second.cachedAtMs - first.cachedAtMs)
    .slice(MAX_CACHED_TRAIL_COUNT - newIds.size);
  for (const { id } of evictedTrails) delete cache[id];
}

export const exploreSlice = createSlice({
  name: 'explore',
  initialState,
  reducers: {
    viewsRestored(state, { payload }: PayloadAction<Record<string, ExploreView>>) {
      state.storedViews = payload;
      state.requestedView = payload.last ?? null;
    },
    viewRequested(state, { payload }: PayloadAction<ExploreView>) {
      state.storedViews.last = payload;
      state.requestedView = payload;
    },
    overviewRequested(state, { payload }: PayloadAction<Bounds>) {
      state.storedViews = {};
      // A copy, so that the map moves even if these bounds were its last target.
      state.requestedView = [...payload];
    },
    viewMoved(state, { payload }: PayloadAction<ExploreView>) {
      state.storedViews.last = payload;
    },
    cachedTrailsRestored(state, { payload }: PayloadAction<CachedTrails>) {
      state.cachedTrails = payload;
    },
  },
  extraReducers: builder => {
    const { listTrails, getTrail } = trailQueries.endpoints;
    builder.addMatcher(listTrails.matchFulfilled, ({ cachedTrails }, { payload, meta }) => {
      cacheTrails(cachedTrails, payload.trails, meta.fulfilledTimeStamp);
      if (payload.isTruncated) return;
      const listedIds = new Set(payload.trails.map(trail => trail.id));
      for (const { id, centre } of Object.values(cachedTrails)) {
        const isUnpublished =
          !listedIds.has(id) && isInsideBounds(toLngLat(centre), meta.arg.originalArgs);
        if (isUnpublished) delete cachedTrails[id];
      }
    });
    builder.addMatcher(getTrail.matchRejected, ({ cachedTrails }, { payload, meta }) => {
      if (payload?.code === 'not_found') delete cachedTrails[meta.arg.originalArgs];
    });
  },
  selectors: {
    selectRequestedView: state => state.requestedView,
    /** True if the user has moved the map away from the published trails, and only by hand. */
    selectIsViewFree: state => state.requestedView === null && 'last' in state.storedViews,
    selectCachedTrails: state => state.cachedTrails,
  },
});

export const { viewsRestored, viewRequested, overviewRequested, viewMoved, cachedTrailsRestored } =
  exploreSlice.actions;

export const { selectRequestedView, selectIsViewFree, selectCachedTrails } = exploreSlice.selectors;
