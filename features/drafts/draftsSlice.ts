import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Draft {
  /** The id under which the form will be submitted, so that a restored draft cannot become a second record. */
  clientId: string;
  values: object;
}

export const draftsSlice = createSlice({
  name: 'drafts',
  // The key is `<user id>:<form key>`.
  initialState: { entries: {} as Record<string, Draft> },
  reducers: {
    draftSaved(state, { payload: { key, ...draft } }: PayloadAction<Draft & { key: string }>) {
      state.entries[key] = draft;
    },
    draftsRemoved(state, { payload: clientIds }: PayloadAction<string[]>) {
      for (const [key, { clientId }] of Object.entries(state.entries)) {
        if (clientIds.includes(clientId)) delete state.entries[key];
      }
    },
  },
});

export const { draftSaved, draftsRemoved } = draftsSlice.actions;
