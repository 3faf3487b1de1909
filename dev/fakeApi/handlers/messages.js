import { randomUUID } from 'node:crypto';

import { buildFromSchema } from '../schemas';

/** Appends a message to `state.messages`, which holds one thread's messages oldest first. */
export const storeMessage = (state, { sender, ...fields }) => {
  state.messages ??= [];
  const message = buildFromSchema('Message', {
    id: randomUUID(),
    sequence: state.messages.length + 1,
    senderId: sender.id,
    sender: buildFromSchema('UserSummary', { id: sender.id, displayName: sender.displayName }),
    sentAt: new Date().toISOString(),
    idempotencyKey: null,
    ...fields,
  });
  state.messages.push(message);
  return message;
};

export default {
  countUnreadMessages: () => ({ unreadCount: 0 }),
  listMessages: ({ state }) => ({ items: [...(state.messages ?? [])].reverse(), nextCursor: null }),
  markThreadRead: () => '',
  sendMessage: ({ params, body, state, user }) =>
    state.messages?.find(({ idempotencyKey }) => idempotencyKey === body.idempotencyKey) ??
    storeMessage(state, { ...body, threadId: params.threadId, sender: user }),
};
