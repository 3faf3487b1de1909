import outboxReducer from '../features/messages/outboxSlice';

/** Feature state by key. It is persisted, and reset at sign-out. */
export const featureReducers = { outbox: outboxReducer };
