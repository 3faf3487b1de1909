import { useCallback, useRef } from 'react';
import { useDispatch } from 'react-redux';

import useAction from '../../api/useAction';
import { receiveMessage, useSendMessageMutation } from './api';
import { outgoingMessageRemoved, sendingFailed, sendingStarted } from './outboxSlice';

/**
 * Returns a function that stores an outgoing message and sends it. Requests run one at a time,
 * so the server receives messages in the order in which they were typed.
 */
const useSendMessage = () => {
  const dispatch = useDispatch();
  const [postMessage] = useAction(useSendMessageMutation);
  const lastRequestRef = useRef(Promise.resolve());

  return useCallback(
    (message) => {
      const { threadId, body, idempotencyKey } = message;
      dispatch(sendingStarted(message));
      lastRequestRef.current = lastRequestRef.current.then(async () => {
        const { data, error } = await postMessage({ threadId, body: { body, idempotencyKey } });
        if (error) {
          dispatch(sendingFailed(idempotencyKey));
          return;
        }
        dispatch(receiveMessage(data));
        dispatch(outgoingMessageRemoved(idempotencyKey));
      });
    },
    [dispatch, postMessage],
  );
};

export default useSendMessage;
