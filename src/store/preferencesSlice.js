import { createSlice } from '@reduxjs/toolkit';

import { userReceived } from './sessionSlice';

const preferencesSlice = createSlice({
  name: 'preferences',
  // A null `language` means the device's language.
  initialState: { theme: 'system', language: null },
  reducers: {
    themeSelected: (state, { payload: theme }) => {
      state.theme = theme;
    },
    languageSelected: (state, { payload: language }) => {
      state.language = language;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(userReceived, (state, { payload: user }) => {
      // Before profile setup, the account's language is only the server's default.
      if (user.isProfileComplete) {
        state.language = user.language;
      }
    });
  },
  selectors: {
    selectThemePreference: (state) => state.theme,
    selectLanguage: (state) => state.language,
  },
});

export const { themeSelected, languageSelected } = preferencesSlice.actions;
export const { selectThemePreference, selectLanguage } = preferencesSlice.selectors;
export default preferencesSlice.reducer;
