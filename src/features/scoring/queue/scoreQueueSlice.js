import { createSlice } from '@reduxjs/toolkit';

import { selectCurrentUserId } from '../../../store/sessionSlice';

const NO_SCORES = [];

/** Mirrors the stored queues by user ID. `queueActions` writes the storage first. */
const scoreQueueSlice = createSlice({
  name: 'scoreQueue',
  initialState: {},
  reducers: {
    queueStored: (state, { payload: { userId, scores } }) => {
      state[userId] = scores;
    },
  },
});

export const { queueStored } = scoreQueueSlice.actions;

export const selectQueuedScores = (state) =>
  state.scoreQueue[selectCurrentUserId(state)] ?? NO_SCORES;

export default scoreQueueSlice.reducer;
