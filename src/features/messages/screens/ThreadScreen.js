import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getVisibleData, IconButton, QueryState, Screen } from '../../../components';
import { useGetDirectThreadQuery, useGetThreadQuery } from '../api';
import Chat from '../components/Chat';
import ChatSkeleton from '../components/ChatSkeleton';
import Composer from '../components/Composer';
import OpenEventButton from '../components/OpenEventButton';
import UserActionsModal from '../components/UserActionsModal';
import { getThreadTitle } from '../labels';

/** A direct thread, selected by `threadId`, or by `eventId` and the other side's `userId`. */
const ThreadScreen = ({ route }) => {
  const { t } = useTranslation();
  const { threadId, eventId, userId } = route.params ?? {};
  const queryById = useGetThreadQuery({ threadId }, { skip: !threadId });
  const queryByUser = useGetDirectThreadQuery({ eventId, userId }, { skip: Boolean(threadId) });
  const query = threadId ? queryById : queryByUser;
  const thread = getVisibleData(query);
  const [selectedUser, setSelectedUser] = useState(null);

  if (!thread) {
    return (
      <Screen title={t('messages.threads.title')}>
        <QueryState query={query} skeleton={<ChatSkeleton />} />
      </Screen>
    );
  }
  return (
    <Screen
      title={getThreadTitle(thread, t)}
      subtitle={thread.event.title}
      actions={
        <>
          <OpenEventButton eventId={thread.event.id} />
          <IconButton
            icon="dots-horizontal"
            label={t('common.actions.more')}
            onPress={() => setSelectedUser(thread.otherUser)}
          />
        </>
      }
      footer={<Composer thread={thread} />}
    >
      <Chat key={thread.id} thread={thread} />
      <UserActionsModal
        user={selectedUser}
        event={thread.event}
        onClose={() => setSelectedUser(null)}
      />
    </Screen>
  );
};

export default ThreadScreen;
