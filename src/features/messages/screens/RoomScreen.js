import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  getVisibleData,
  QueryState,
  Screen,
  SegmentedControl,
  Tabs,
} from '../../../components';
import Chat from '../components/Chat';
import ChatSkeleton from '../components/ChatSkeleton';
import Composer from '../components/Composer';
import OpenEventButton from '../components/OpenEventButton';
import RoomMatches from '../components/RoomMatches';
import RoomMembers from '../components/RoomMembers';
import { getThreadTitle } from '../labels';
import useLiveRooms from '../useLiveRooms';

/** The user's team room and group room in an event. `threadId` selects one of the two. */
const RoomScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { eventId, threadId } = route.params;
  const query = useLiveRooms(eventId);
  const [tab, setTab] = useState('chat');
  const rooms = getVisibleData(query)?.items ?? [];
  const room = rooms.find(({ thread }) => thread.id === threadId) ?? rooms[0];

  if (!room) {
    return (
      <Screen title={t('messages.room.title')}>
        <QueryState query={query} skeleton={<ChatSkeleton />}>
          {() => (
            <EmptyState
              icon="account-group"
              title={t('messages.room.emptyTitle')}
              message={t('messages.room.emptyMessage')}
              actionLabel={t('messages.actions.openEvent')}
              onAction={() => navigation.popTo('EventDetail', { eventId })}
            />
          )}
        </QueryState>
      </Screen>
    );
  }

  const { thread } = room;
  const roomOptions = rooms.map(({ thread: { id, kind, unreadCount } }) => ({
    value: id,
    label: t(`messages.room.kinds.${kind}`),
    count: (id !== thread.id && unreadCount) || undefined,
  }));
  const tabs = thread.kind === 'table' ? ['chat', 'members'] : ['chat', 'members', 'matches'];
  const tabOptions = tabs.map((value) => ({ value, label: t(`messages.room.tabs.${value}`) }));

  return (
    <Screen
      title={getThreadTitle(thread, t)}
      subtitle={thread.event.title}
      actions={<OpenEventButton eventId={eventId} />}
      toolbar={
        <>
          {rooms.length > 1 && (
            <SegmentedControl
              label={t('messages.room.title')}
              options={roomOptions}
              value={thread.id}
              onChange={(id) => navigation.setParams({ threadId: id })}
            />
          )}
          <Tabs options={tabOptions} value={tab} onChange={setTab} />
        </>
      }
      footer={tab === 'chat' && <Composer thread={thread} />}
    >
      {tab === 'chat' && <Chat key={thread.id} thread={thread} />}
      {tab === 'members' && <RoomMembers room={room} query={query} />}
      {tab === 'matches' && <RoomMatches room={room} />}
    </Screen>
  );
};

export default RoomScreen;
