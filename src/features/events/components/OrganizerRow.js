import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Avatar, ListRow } from '../../../components';
import { getDisplayName } from '../../../utils/displayName';

const OrganizerRow = ({ event, user, ...rowProps }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openProfile = () => navigation.navigate('UserProfile', { userId: user.id });

  return (
    <ListRow
      leading={<Avatar name={getDisplayName(user, t)} avatarUrl={user.avatarUrl} />}
      title={getDisplayName(user, t)}
      subtitle={
        user.id === event.owner.id
          ? t('events.organizers.owner')
          : t('events.organizers.coOrganizer')
      }
      onPress={user.isDeleted ? undefined : openProfile}
      {...rowProps}
    />
  );
};

export default OrganizerRow;
