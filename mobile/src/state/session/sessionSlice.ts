import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

export interface Credentials {
  token: string;
  userId: string;
  expiresAtMs: number;
}

export type SessionEndReason = 'signedOut' | 'expired' | 'accountDeleted';

interface SessionState {
  credentials: Credentials | null;
  hasExpired: boolean;
}

const initialState: SessionState = { credentials: null, hasExpired: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_state, { payload }: PayloadAction<Credentials>) => ({
      credentials: payload,
      hasExpired: false,
    }),
    sessionEnded: (
      _state,
      { payload }: PayloadAction<{ userId: string; reason: SessionEndReason }>,
    ) => ({
      credentials: null,
      hasExpired: payload.reason === 'expired',
    }),
  },
  selectors: {
    selectToken: state => state.credentials?.token ?? null,
    selectUserId: state => state.credentials?.userId ?? null,
    selectHasSessionExpired: state => state.hasExpired,
  },
});

export const { sessionStarted, sessionEnded } = sessionSlice.actions;
export const { selectToken, selectUserId, selectHasSessionExpired } = sessionSlice.selectors;
