import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Avatar, ListRow, PagedList, StatusBadge } from '../../../components';
import { selectCurrentUserId } from '../../../store/sessionSlice';
import { getDisplayName } from '../../../utils/displayName';
import { joinDetails } from '../../../utils/text';
import UserActionsModal from './UserActionsModal';

const getMemberKey = (member) => member.entryId;

/** `query` is the rooms query that `room` came from. */
const RoomMembers = ({ room, query }) => {
  const { t } = useTranslation();
  const userId = useSelector(selectCurrentUserId);
  const [selectedUser, setSelectedUser] = useState(null);

  const renderMember = ({ item: { user, displayName, teamName, isCaptain } }) => {
    const name = user ? getDisplayName(user, t) : displayName;
    const isOwn = user?.id === userId;
    const details = [
      room.thread.kind !== 'team' && teamName,
      isCaptain && t('messages.room.captain'),
      !user && t('messages.room.guest'),
    ];
    return (
      <ListRow
        title={name}
        subtitle={joinDetails(details)}
        leading={<Avatar name={name} avatarUrl={user?.avatarUrl} />}
        trailing={isOwn && <StatusBadge tone="brand" label={t('common.you')} />}
        onPress={user && !isOwn ? () => setSelectedUser(user) : undefined}
      />
    );
  };

  return (
    <>
      <PagedList
        query={query}
        getItems={() => room.members}
        keyExtractor={getMemberKey}
        renderItem={renderMember}
        gap="xs"
      />
      <UserActionsModal
        user={selectedUser}
        event={room.thread.event}
        onClose={() => setSelectedUser(null)}
      />
    </>
  );
};

export default RoomMembers;
