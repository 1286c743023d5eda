import type { Guidance } from '@glimmerlane/core/walk/guidance';
import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

/** What the voice is playing. `id` is a guide line's id, a chapter's stop id or a sample's path. */
export interface PlayingClip {
  kind: 'guideLine' | 'stockLine' | 'chapter' | 'sample' | 'chime';
  id: string;
}

interface GuidanceState {
  /** Null unless a walk is being tracked. */
  live: { walkId: string; guidance: Guidance } | null;
  /** The guide's latest line. It stays while it applies, and is set while muted too. */
  caption: string | null;
  playingClip: PlayingClip | null;
  isHoldHandsCardVisible: boolean;
  /** The foreground service did not start, so no fixes would arrive in the background. */
  isServiceFailing: boolean;
}

const initialState: GuidanceState = {
  live: null,
  caption: null,
  playingClip: null,
  isHoldHandsCardVisible: false,
  isServiceFailing: false,
};

function getPlayingId({ playingClip }: GuidanceState, kind: PlayingClip['kind']): string | null {
  return playingClip?.kind === kind ? playingClip.id : null;
}

/** Never stored: it holds the family's position. */
export const guidanceSlice = createSlice({
  name: 'guidance',
  initialState,
  reducers: {
    guidanceChanged(state, { payload }: PayloadAction<{ walkId: string; guidance: Guidance }>) {
      state.live = payload;
    },
    guidanceEnded: ({ playingClip, isServiceFailing }) => ({
      ...initialState,
      playingClip,
      isServiceFailing,
    }),
    captionChanged(state, { payload }: PayloadAction<string | null>) {
      state.caption = payload;
    },
    playingClipChanged(state, { payload }: PayloadAction<PlayingClip | null>) {
      state.playingClip = payload;
    },
    serviceFailingChanged(state, { payload }: PayloadAction<boolean>) {
      state.isServiceFailing = payload;
    },
    holdHandsCardToggled(state, { payload }: PayloadAction<boolean>) {
      state.isHoldHandsCardVisible = payload;
    },
  },
  selectors: {
    selectLiveGuidance: ({ live }, walkId: string) =>
      live?.walkId === walkId ? live.guidance : undefined,
    selectIsServiceFailing: state => state.isServiceFailing,
    selectCaption: state => state.caption,
    selectIsClipPlaying: state => state.playingClip !== null,
    selectIsSpeaking: ({ playingClip }) => playingClip !== null && playingClip.kind !== 'chime',
    selectPlayingLineId: state => getPlayingId(state, 'guideLine'),
    selectPlayingChapterStopId: state => getPlayingId(state, 'chapter'),
    selectPlayingSamplePath: state => getPlayingId(state, 'sample'),
    selectIsHoldHandsCardVisible: state => state.isHoldHandsCardVisible,
  },
});

export const {
  guidanceChanged,
  guidanceEnded,
  captionChanged,
  playingClipChanged,
  serviceFailingChanged,
  holdHandsCardToggled,
} = guidanceSlice.actions;

export const {
  selectLiveGuidance,
  selectIsServiceFailing,
  selectCaption,
  selectIsClipPlaying,
  selectIsSpeaking,
  selectPlayingLineId,
  selectPlayingChapterStopId,
  selectPlayingSamplePath,
  selectIsHoldHandsCardVisible,
} = guidanceSlice.selectors;
