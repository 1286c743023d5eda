import { guideSchema } from '@glimmerlane/core/model/guide';
import type { Guide } from '@glimmerlane/core/model/guide';
import { trailIdSchema } from '@glimmerlane/core/model/ids';
import type { TrailPack } from '@glimmerlane/core/model/pack';
import { createSelector, createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { getPackReference } from '../../storage/packFiles';
import { getPackKey } from '../../storage/packPaths';
import type { PackReference } from '../../storage/packPaths';

/** Written last, so its presence means that every file for `guides` is whole. */
export const installationSchema = z.object({
  trailId: trailIdSchema,
  packVersion: z.int(),
  guides: z.array(guideSchema),
});
type Installation = z.infer<typeof installationSchema>;

export type DownloadFailureReason = 'connection' | 'storageFull' | 'unpublished' | 'unexpected';

export type PackDownload =
  | { status: 'downloading'; progress: number; totalBytes: number | null }
  | { status: 'failed'; reason: DownloadFailureReason };

interface InstalledPacks {
  /** By pack key. */
  installations: Record<string, Installation>;
  /** By pack key. */
  manifests: Record<string, TrailPack>;
}

interface PacksState extends InstalledPacks {
  /** By trail id. */
  downloads: Record<string, PackDownload>;
}

const initialState: PacksState = { installations: {}, manifests: {}, downloads: {} };
const NO_GUIDES: Guide[] = [];

const selectPacksNewestFirst = createSelector([(state: PacksState) => state.manifests], manifests =>
  Object.values(manifests).sort((first, second) => second.packVersion - first.packVersion),
);

export const packsSlice = createSlice({
  name: 'packs',
  initialState,
  reducers: {
    installationsRestored(state, { payload }: PayloadAction<InstalledPacks['installations']>) {
      state.installations = payload;
    },
    manifestRestored(state, { payload }: PayloadAction<TrailPack>) {
      state.manifests[getPackKey(getPackReference(payload))] = payload;
    },
    downloadChanged(
      state,
      { payload }: PayloadAction<{ trailId: string; download: PackDownload }>,
    ) {
      state.downloads[payload.trailId] = payload.download;
    },
    packInstalled(
      state,
      { payload: { pack, guide } }: PayloadAction<{ pack: TrailPack; guide: Guide }>,
    ) {
      const reference = getPackReference(pack);
      const key = getPackKey(reference);
      const guides = new Set(state.installations[key]?.guides).add(guide);
      state.installations[key] = { ...reference, guides: [...guides] };
      state.manifests[key] ??= pack;
      delete state.downloads[pack.id];
    },
    downloadFailureDismissed(state, { payload: trailId }: PayloadAction<string>) {
      if (state.downloads[trailId]?.status === 'failed') delete state.downloads[trailId];
    },
    packUninstalled(state, { payload }: PayloadAction<PackReference>) {
      delete state.installations[getPackKey(payload)];
      delete state.manifests[getPackKey(payload)];
    },
  },
  selectors: {
    selectInstalledPacks: selectPacksNewestFirst,
    selectPack: (state, reference: PackReference): TrailPack | undefined =>
      state.manifests[getPackKey(reference)],
    selectNewestPack: (state, trailId: string) =>
      selectPacksNewestFirst(state).find(pack => pack.id === trailId),
    selectNewestPackWithGuide: (state, trailId: string, guide: Guide) =>
      selectPacksNewestFirst(state).find(
        pack =>
          pack.id === trailId &&
          state.installations[getPackKey(getPackReference(pack))].guides.includes(guide),
      ),
    selectInstalledGuides: (state, reference: PackReference) =>
      state.installations[getPackKey(reference)]?.guides ?? NO_GUIDES,
    selectIsAnyPackDownloading: state =>
      Object.values(state.downloads).some(({ status }) => status === 'downloading'),
    selectPackDownload: (state, trailId: string): PackDownload | undefined =>
      state.downloads[trailId],
  },
});

export const {
  installationsRestored,
  manifestRestored,
  downloadChanged,
  downloadFailureDismissed,
  packInstalled,
  packUninstalled,
} = packsSlice.actions;

export const {
  selectInstalledPacks,
  selectPack,
  selectNewestPack,
  selectNewestPackWithGuide,
  selectInstalledGuides,
  selectIsAnyPackDownloading,
  selectPackDownload,
} = packsSlice.selectors;
