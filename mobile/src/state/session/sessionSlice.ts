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
  /** The account whose token expired, until someone signs in. */
  expiredUserId: string | null;
}

const initialState: SessionState = { credentials: null, expiredUserId: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_state, { payload }: PayloadAction<Credentials>) => ({
      credentials: payload,
      expiredUserId: null,
    }),
    sessionEnded: (
      _state,
      { payload }: PayloadAction<{ userId: string; reason: SessionEndReason }>,
    ) => ({
      credentials: null,
      expiredUserId: payload.reason === 'expired' ? payload.userId : null,
    }),
  },
  selectors: {
    selectToken: state => state.credentials?.token ?? null,
    selectUserId: state => state.credentials?.userId ?? null,
    selectHasSessionExpired: state => state.expiredUserId !== null,
    /** Whose local records to show: an expired token hides nothing. */
    selectOwnerId: state => state.credentials?.userId ?? state.expiredUserId,
  },
});

export const { sessionStarted, sessionEnded } = sessionSlice.actions;
export const { selectToken, selectUserId, selectHasSessionExpired, selectOwnerId } =
  sessionSlice.selectors;
