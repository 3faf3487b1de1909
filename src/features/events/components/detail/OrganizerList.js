import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton, ListGroup, SectionHeader, Stack } from '../../../../components';
import { hasOpenEntry, isEventOrganizer } from '../../eventRules';
import OrganizerRow from '../OrganizerRow';

const OrganizerList = ({ event }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const organizers = event.organizers ?? [event.owner];
  const canMessage = hasOpenEntry(event) && !isEventOrganizer(event);

  const renderMessageButton = (user) => (
    <IconButton
      icon="message-text-outline"
      label={t('events.detail.message', { name: user.displayName })}
      onPress={() => navigation.navigate('Thread', { eventId: event.id, userId: user.id })}
    />
  );

  return (
    <Stack gap="sm">
      <SectionHeader title={t('events.detail.hostedBy')} />
      <ListGroup>
        {organizers.map((user) => (
          <OrganizerRow
            key={user.id}
            event={event}
            user={user}
            trailing={canMessage && !user.isDeleted && renderMessageButton(user)}
          />
        ))}
      </ListGroup>
    </Stack>
  );
};

export default OrganizerList;
