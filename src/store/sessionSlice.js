import { createSlice } from '@reduxjs/toolkit';

const initialState = { isSignedIn: false, user: null };

const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionRestored: (state) => {
      state.isSignedIn = true;
    },
    userReceived: (state, { payload: user }) => {
      state.isSignedIn = true;
      // Every token refresh repeats the user; an equal one must not re-render its subscribers.
      if (JSON.stringify(state.user) !== JSON.stringify(user)) {
        state.user = user;
      }
    },
    signedOut: () => initialState,
  },
  selectors: {
    selectIsSignedIn: (state) => state.isSignedIn,
    selectCurrentUser: (state) => state.user,
    selectCurrentUserId: (state) => state.user?.id ?? null,
    selectHasProfile: (state) => Boolean(state.user?.isProfileComplete),
  },
});

export const { sessionRestored, userReceived, signedOut } = sessionSlice.actions;
export const { selectIsSignedIn, selectCurrentUser, selectCurrentUserId, selectHasProfile } =
  sessionSlice.selectors;
export default sessionSlice.reducer;
