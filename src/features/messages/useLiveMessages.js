import { useEffect, useMemo, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { useSocketEvent, useSocketRoom } from '../../services/socketHooks';
import { dropOlderMessages, messageList, receiveMessage } from './api';

/** Returns the thread's query and its `messages`, oldest first, which follow the socket. */
const useLiveMessages = (threadId) => {
  const dispatch = useDispatch();
  const query = messageList.useList({ threadId });
  const { items, isFetching, refetch } = query;
  const messages = useMemo(
    () => [...items].sort((first, second) => first.sequence - second.sequence),
    [items],
  );
  const newestSequence = messages[messages.length - 1]?.sequence ?? 0;
  const [announcedSequence, setAnnouncedSequence] = useState(0);
  const refetchedSequenceRef = useRef(0);

  useSocketRoom(`thread:${threadId}`);
  useSocketEvent('message:new', (message) => {
    if (message.threadId === threadId) {
      dispatch(receiveMessage(message));
    }
  });
  useSocketEvent('thread:updated', (update) => {
    if (update.threadId === threadId) {
      setAnnouncedSequence((sequence) => Math.max(sequence, update.sequence));
    }
  });

  // A message is missing if it was sent before the room was joined, or if an older REST response
  // replaced it. One refetch per announcement is enough: the message may have been erased.
  const isBehind = newestSequence < announcedSequence;
  useEffect(() => {
    if (isBehind && !isFetching && refetchedSequenceRef.current < announcedSequence) {
      refetchedSequenceRef.current = announcedSequence;
      refetch();
    }
  }, [announcedSequence, isBehind, isFetching, refetch]);

  useEffect(
    () => () => {
      dispatch(dropOlderMessages(threadId));
    },
    [dispatch, threadId],
  );

  return { query, messages, newestSequence };
};

export default useLiveMessages;
