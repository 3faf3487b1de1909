/** Feature state by key. It is persisted, and reset at sign-out. */
export const featureReducers = {};
