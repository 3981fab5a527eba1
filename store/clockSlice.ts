import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { MINUTE_MS } from '@domain/time';
import { api } from '@/services/api/generated';

export interface ClockState {
  /** The server's clock minus the phone's, at the last response. */
  offsetMs: number;
  lastServerTimeMs: number;
  /** The directorate's time zone. An offset stands in for it because Hermes has unreliable zone data on Android. */
  utcOffsetMinutes: number;
}

const initialState: ClockState = { offsetMs: 0, lastServerTimeMs: 0, utcOffsetMinutes: 0 };

export const clockSlice = createSlice({
  name: 'clock',
  initialState,
  reducers: {
    serverTimeReceived: {
      prepare: (serverTimeMs: number) => ({
        payload: { lastServerTimeMs: serverTimeMs, offsetMs: serverTimeMs - Date.now() },
      }),
      reducer: (state, { payload }: PayloadAction<Omit<ClockState, 'utcOffsetMinutes'>>) => ({ ...state, ...payload }),
    },
  },
  extraReducers(builder) {
    builder.addMatcher(api.endpoints.getProfile.matchFulfilled, (state, { payload }) => {
      state.utcOffsetMinutes = payload.utcOffsetMinutes;
    });
  },
});

export const { serverTimeReceived } = clockSlice.actions;

/** Estimates the server's time in epoch milliseconds. It is never earlier than the last response. */
export function getServerTime({ offsetMs, lastServerTimeMs }: ClockState): number {
  return Math.max(Date.now() + offsetMs, lastServerTimeMs);
}

/** Returns today's `YYYY-MM-DD` date in the directorate's time zone. */
export function getServerDate(clock: ClockState): string {
  return new Date(getServerTime(clock) + clock.utcOffsetMinutes * MINUTE_MS).toISOString().slice(0, 10);
}
