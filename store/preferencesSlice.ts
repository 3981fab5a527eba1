import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '@/i18n';
import type { ThemePreference } from '@/theme/ThemeContext';

interface PreferencesState {
  /** Null follows the phone's language. */
  language: Language | null;
  theme: ThemePreference;
}

const initialState: PreferencesState = { language: null, theme: 'system' };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, { payload }: PayloadAction<Partial<PreferencesState>>) => ({ ...state, ...payload }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
