import { createSlice } from '@reduxjs/toolkit';

// Ascents stay in the database's indexes, because Redux would copy all of them on each save.
const hillsSlice = createSlice({
  name: 'hills',
  initialState: { progressVersion: 0, listFilter: 'all', listOrder: 'height' },
  reducers: {
    progressChanged(state) {
      state.progressVersion += 1;
    },
    listFilterChanged(state, { payload }) {
      state.listFilter = payload;
    },
    listOrderChanged(state, { payload }) {
      state.listOrder = payload;
    },
  },
});

export const { progressChanged, listFilterChanged, listOrderChanged } = hillsSlice.actions;
export default hillsSlice;
