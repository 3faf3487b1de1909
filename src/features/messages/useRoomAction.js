import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { hasOpenEntry } from '../events/eventRules';
import useLiveRooms from './useLiveRooms';

/** Returns `{label, icon, onPress}` for the user's room in `event`, or false without a room. */
const useRoomAction = (event) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasTeam = hasOpenEntry(event) && Boolean(event.myEntry.teamId);
  const canHaveGroup = event.myEntry?.status === 'approved';
  const rooms = useLiveRooms(event.id, { skip: hasTeam || !canHaveGroup }).currentData?.items ?? [];

  return (
    (hasTeam || rooms.length > 0) && {
      label: t(hasTeam ? 'events.detail.teamRoom' : 'events.detail.groupRoom'),
      icon: 'chat-outline',
      onPress: () => navigation.navigate('Room', { eventId: event.id }),
    }
  );
};

export default useRoomAction;
