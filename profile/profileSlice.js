import { createSlice } from '@reduxjs/toolkit';

const profileSlice = createSlice({
  name: 'profile',
  initialState: { celebratedBadgeIds: [] },
  reducers: {
    // Badges earned while a celebration is showing join it.
    badgesEarned(state, { payload }) {
      state.celebratedBadgeIds.push(...payload);
    },
    celebrationEnded(state) {
      state.celebratedBadgeIds = [];
    },
  },
});

export const { badgesEarned, celebrationEnded } = profileSlice.actions;
export default profileSlice;
