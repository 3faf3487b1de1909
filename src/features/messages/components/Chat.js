import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryState } from '../../../components';
import { getThreadTitle } from '../labels';
import useChatRows from '../useChatRows';
import useLiveMessages from '../useLiveMessages';
import useMutes from '../useMutes';
import useReadMark from '../useReadMark';
import useSendMessage from '../useSendMessage';
import ChatSkeleton from './ChatSkeleton';
import MessageActionsModal from './MessageActionsModal';
import MessageList from './MessageList';
import MessageRow from './MessageRow';

/** The messages of `thread`. Give it the thread's ID as its `key`. */
const Chat = ({ thread }) => {
  const { t } = useTranslation();
  const { query, messages, newestSequence } = useLiveMessages(thread.id);
  const rows = useChatRows(thread.id, messages);
  const { mutedUserIds, buildMuteAction } = useMutes();
  const sendMessage = useSendMessage();
  const [selectedMessage, setSelectedMessage] = useState(null);
  const isRoom = thread.kind !== 'direct';

  useReadMark(thread.id, newestSequence);

  const renderRow = useCallback(
    ({ item: { message, isOwn, startsDay, startsRun } }) => (
      <MessageRow
        message={message}
        isOwn={isOwn}
        isMuted={mutedUserIds.has(message.senderId)}
        isRoom={isRoom}
        startsDay={startsDay}
        startsRun={startsRun}
        onPress={setSelectedMessage}
        onRetry={sendMessage}
      />
    ),
    [isRoom, mutedUserIds, sendMessage],
  );

  // Outgoing messages stay visible even when the history has not loaded.
  const hasVisibleRows = rows.length > 0 && query.error?.status !== 404;

  return (
    <>
      {hasVisibleRows ? (
        <MessageList query={query} rows={rows} renderRow={renderRow} />
      ) : (
        <QueryState query={query} skeleton={<ChatSkeleton />}>
          {() => (
            <EmptyState
              isCompact
              icon="message-text-outline"
              title={t('messages.chat.emptyTitle')}
              message={t(`messages.chat.emptyMessages.${thread.kind}`, {
                name: getThreadTitle(thread, t),
              })}
            />
          )}
        </QueryState>
      )}
      <MessageActionsModal
        message={selectedMessage}
        eventId={thread.event.id}
        buildMuteAction={buildMuteAction}
        onClose={() => setSelectedMessage(null)}
      />
    </>
  );
};

export default Chat;
