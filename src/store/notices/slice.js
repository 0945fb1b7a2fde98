import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'notices',
  initialState: { latestNotice: null },
  reducers: {
    noticePosted(state, { payload }) {
      state.latestNotice = { ...payload, id: (state.latestNotice?.id ?? 0) + 1 };
    },
  },
});

export const noticesReducer = slice.reducer;
export const { noticePosted } = slice.actions;

export const selectLatestNotice = state => state.notices.latestNotice;

export function createErrorNotice(errorCode) {
  return noticePosted({ key: `common.errors.${errorCode}`, tone: 'error' });
}
