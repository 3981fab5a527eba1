import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface ConnectionState {
  isOnline: boolean;
  /** Whether the live socket is open. */
  isLive: boolean;
}

const initialState: ConnectionState = { isOnline: true, isLive: false };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    networkChanged: (state, { payload }: PayloadAction<boolean>) => ({ ...state, isOnline: payload }),
    socketChanged: (state, { payload }: PayloadAction<boolean>) => ({ ...state, isLive: payload }),
  },
  selectors: { selectIsOnline: (state) => state.isOnline, selectIsLive: (state) => state.isLive },
});

export const { networkChanged, socketChanged } = connectionSlice.actions;
export const { selectIsOnline, selectIsLive } = connectionSlice.selectors;
