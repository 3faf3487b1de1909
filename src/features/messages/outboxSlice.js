import { createSlice } from '@reduxjs/toolkit';

/**
 * Text that the server does not have yet. `drafts` maps a thread ID to its composer's text, and
 * `messages` maps an idempotency key to `{idempotencyKey, threadId, body, sentAt, status}`.
 */
const outboxSlice = createSlice({
  name: 'outbox',
  initialState: { drafts: {}, messages: {} },
  reducers: {
    draftChanged: (state, { payload: { threadId, text } }) => {
      if (text) {
        state.drafts[threadId] = text;
      } else {
        delete state.drafts[threadId];
      }
    },
    sendingStarted: (state, { payload: message }) => {
      state.messages[message.idempotencyKey] = { ...message, status: 'sending' };
    },
    sendingFailed: (state, { payload: idempotencyKey }) => {
      if (state.messages[idempotencyKey]) {
        state.messages[idempotencyKey].status = 'failed';
      }
    },
    sendingInterrupted: (state) => {
      Object.values(state.messages).forEach((message) => {
        message.status = 'failed';
      });
    },
    outgoingMessageRemoved: (state, { payload: idempotencyKey }) => {
      delete state.messages[idempotencyKey];
    },
  },
  selectors: {
    selectDraft: (state, threadId) => state.drafts[threadId] ?? '',
    selectOutgoingMessages: (state) => state.messages,
  },
});

export const {
  draftChanged,
  outgoingMessageRemoved,
  sendingFailed,
  sendingInterrupted,
  sendingStarted,
} = outboxSlice.actions;
export const { selectDraft, selectOutgoingMessages } = outboxSlice.selectors;
export default outboxSlice.reducer;
