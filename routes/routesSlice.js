import { createSlice } from '@reduxjs/toolkit';

const routesSlice = createSlice({
  name: 'routes',
  initialState: { isGroundShown: false, startAt: null },
  reducers: {
    groundToggled(state) {
      state.isGroundShown = !state.isGroundShown;
    },
    startChanged(state, { payload }) {
      state.startAt = payload;
    },
  },
});

export const { groundToggled, startChanged } = routesSlice.actions;
export default routesSlice;
