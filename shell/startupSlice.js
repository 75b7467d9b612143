import { createSlice } from '@reduxjs/toolkit';
import { UserFacingError } from '../common/errors';
import features from './features';

const startupSlice = createSlice({
  name: 'startup',
  initialState: { isReady: false, errorMessage: null },
  reducers: {
    startupBegan: () => ({ isReady: false, errorMessage: null }),
    startupFinished: () => ({ isReady: true, errorMessage: null }),
    startupFailed: (state, { payload }) => ({ isReady: false, errorMessage: payload }),
  },
});

const { startupBegan, startupFinished, startupFailed } = startupSlice.actions;

const UNREADABLE_MESSAGE = 'Fellmark could not read its files. Nothing has been changed.';

export const startApp = () => async (dispatch, getState, runtime) => {
  dispatch(startupBegan());
  try {
    await runtime.database.open();
  } catch (error) {
    runtime.reportError(error);
    dispatch(startupFailed(error instanceof UserFacingError ? error.message : UNREADABLE_MESSAGE));
    return;
  }
  for (const feature of features) {
    try {
      await feature.start?.(runtime);
    } catch (error) {
      // One feature's failure must not keep a walker from the map or their position.
      runtime.reportError(error);
    }
  }
  dispatch(startupFinished());
};

export default startupSlice;
