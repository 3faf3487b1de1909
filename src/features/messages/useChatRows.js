import { useEffect, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectCurrentUserId } from '../../store/sessionSlice';
import { buildChatRows } from './chatRows';
import { outgoingMessageRemoved, selectOutgoingMessages } from './outboxSlice';

/** Returns the rows of `storedMessages` (oldest first) and of the thread's outgoing messages. */
const useChatRows = (threadId, storedMessages) => {
  const dispatch = useDispatch();
  const userId = useSelector(selectCurrentUserId);
  const outgoingMessages = useSelector(selectOutgoingMessages);

  // The server has a message whose response was lost.
  useEffect(() => {
    storedMessages
      .filter(({ idempotencyKey }) => outgoingMessages[idempotencyKey])
      .forEach(({ idempotencyKey }) => dispatch(outgoingMessageRemoved(idempotencyKey)));
  }, [dispatch, outgoingMessages, storedMessages]);

  return useMemo(
    () =>
      buildChatRows({
        storedMessages,
        outgoingMessages: Object.values(outgoingMessages).filter(
          (message) => message.threadId === threadId,
        ),
        userId,
      }),
    [outgoingMessages, storedMessages, threadId, userId],
  );
};

export default useChatRows;
