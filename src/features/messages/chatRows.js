const MAX_RUN_INTERVAL_MS = 5 * 60 * 1000;

const isSameDay = (firstDate, secondDate) => firstDate.toDateString() === secondDate.toDateString();

/**
 * Returns `{key, message, isOwn, startsDay, startsRun}` for each message, oldest first. A run is
 * a series of messages that one user sent in quick succession. A row depends only on the message
 * before it, so a new message changes no existing row.
 */
export const buildChatRows = ({ storedMessages, outgoingMessages, userId }) => {
  const storedKeys = new Set(storedMessages.map((message) => message.idempotencyKey));
  const messages = [
    ...storedMessages,
    ...outgoingMessages.filter((message) => !storedKeys.has(message.idempotencyKey)),
  ];

  return messages.map((message, index) => {
    const previousMessage = messages[index - 1];
    const sentAt = new Date(message.sentAt);
    const previousSentAt = new Date(previousMessage?.sentAt);
    const isOwn = message.senderId === userId;
    const startsDay = !previousMessage || !isSameDay(sentAt, previousSentAt);
    return {
      // An own message keeps its key when the server confirms it.
      key: (isOwn && message.idempotencyKey) || message.id,
      message,
      isOwn,
      startsDay,
      startsRun:
        startsDay ||
        message.senderId !== previousMessage.senderId ||
        sentAt - previousSentAt > MAX_RUN_INTERVAL_MS,
    };
  });
};
