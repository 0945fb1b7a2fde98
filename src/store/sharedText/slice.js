import { createSlice } from '@reduxjs/toolkit';

// A text waits here until an Editor can open: after the load, the first run and any alert.
const slice = createSlice({
  name: 'sharedText',
  initialState: { pendingTexts: [] },
  reducers: {
    textShared(state, { payload: text }) {
      state.pendingTexts.push(text);
    },
    sharedTextsOpened(state, { payload: count }) {
      state.pendingTexts.splice(0, count);
    },
  },
});

export const sharedTextReducer = slice.reducer;
export const { sharedTextsOpened, textShared } = slice.actions;

export const selectPendingSharedTexts = state => state.sharedText.pendingTexts;
