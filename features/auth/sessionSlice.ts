import { createSlice, isRejectedWithValue, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiError } from '@/services/api/errors';
import { api, type Profile } from '@/services/api/generated';
import { sessionEnded } from '@/store/actions';

interface SessionState {
  /** Null while signed out. */
  accountId: string | null;
  /** Kept on disk, so the app opens without a network. Null for an account that has no profile. */
  profile: Profile | null;
  hasExpired: boolean;
}

export type SessionStage = 'signedOut' | 'profileMissing' | 'passwordChangeRequired' | 'ready';

const initialState: SessionState = { accountId: null, profile: null, hasExpired: false };

function getStage({ accountId, profile }: SessionState): SessionStage {
  if (!accountId) return 'signedOut';
  if (!profile) return 'profileMissing';
  return profile.mustChangePassword ? 'passwordChangeRequired' : 'ready';
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (state, { payload }: PayloadAction<Omit<SessionState, 'hasExpired'>>) => ({
      ...state,
      ...payload,
      hasExpired: false,
    }),
    passwordChanged(state) {
      if (state.profile) state.profile.mustChangePassword = false;
    },
  },
  extraReducers(builder) {
    builder
      .addCase(sessionEnded, (state, { payload }) => ({ ...state, ...initialState, ...payload }))
      .addMatcher(api.endpoints.getProfile.matchFulfilled, (state, { payload }) => {
        if (state.accountId === payload.authSubject) state.profile = payload;
      })
      .addMatcher(isRejectedWithValue, (state, { payload }) => {
        const { code } = payload as ApiError;
        if (code === 'PROFILE_NOT_FOUND') state.profile = null;
        if (code === 'PASSWORD_CHANGE_REQUIRED' && state.profile) state.profile.mustChangePassword = true;
      });
  },
  selectors: {
    selectSessionStage: getStage,
    selectProfile: (state) => state.profile,
    /** The user on whose behalf the app may send and receive right now. */
    selectActiveUserId: (state) => (getStage(state) === 'ready' ? state.profile?.id : undefined),
  },
});

export const { sessionStarted, passwordChanged } = sessionSlice.actions;
export const { selectSessionStage, selectProfile, selectActiveUserId } = sessionSlice.selectors;
