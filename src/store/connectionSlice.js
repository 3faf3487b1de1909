import { createSlice } from '@reduxjs/toolkit';

const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOnline: true },
  reducers: {
    connectionChanged: (state, { payload: isOnline }) => {
      state.isOnline = isOnline;
    },
  },
  selectors: { selectIsOnline: (state) => state.isOnline },
});

export const { connectionChanged } = connectionSlice.actions;
export const { selectIsOnline } = connectionSlice.selectors;
export default connectionSlice.reducer;
