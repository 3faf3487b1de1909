import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, IconButton, PagedList, Screen } from '../../../components';
import { threadList } from '../api';
import ThreadRow from '../components/ThreadRow';
import useMutes from '../useMutes';

const ThreadsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const query = threadList.useList({});
  const { mutedUserIds } = useMutes();

  const openThread = useCallback(
    ({ id, kind, event }) =>
      kind === 'direct'
        ? navigation.navigate('Thread', { threadId: id })
        : navigation.navigate('Room', { eventId: event.id, threadId: id }),
    [navigation],
  );

  return (
    <Screen
      title={t('messages.threads.title')}
      actions={
        <IconButton
          icon="volume-off"
          label={t('messages.mute.title')}
          onPress={() => navigation.navigate('MutedUsers')}
        />
      }
    >
      <PagedList
        query={query}
        gap="sm"
        renderItem={({ item: thread }) => (
          <ThreadRow
            thread={thread}
            isSenderMuted={mutedUserIds.has(thread.lastMessage?.senderId)}
            onPress={openThread}
          />
        )}
        empty={
          <EmptyState
            icon="message-text"
            title={t('messages.threads.emptyTitle')}
            message={t('messages.threads.emptyMessage')}
            actionLabel={t('common.tabs.myEvents')}
            onAction={() => navigation.popTo('Tabs', { screen: 'MyEvents' })}
          />
        }
      />
    </Screen>
  );
};

export default ThreadsScreen;
